title: Was, had and could
note: |
  Spoken German prefers the perfect, but not for *sein*, *haben* and the modals. These normally use a one-word past tense, the **simple past**.

  | Person | Sein | Haben |
  |---|---|---|
  | *ich, er, sie, es* | *war* | *hatte* |
  | *du* | *warst* | *hattest* |
  | *wir, sie, Sie* | *waren* | *hatten* |
  | *ihr* | *wart* | *hattet* |

  The modals lose their umlaut and take the same endings as *hatte*: *ich konnte* (could), *ich musste* (had to), *ich wollte* (wanted to) and *ich durfte* (was allowed to). The infinitive still goes to the end: *Ich musste gestern arbeiten*.

  **Unlike English**, the choice of tense here is a habit of the verb rather than a difference in meaning, so you can mix the two freely: *Ich war müde und habe geschlafen*.

  **Watch out:** leave off the dots. *Konnte* and *hatte* are past, while *könnte* and *hätte* mean "would be able to" and "would have".
vocabulary:
  - der Urlaub = holiday
  - das Wetter = weather
  - das Glück = luck
  - lange = for a long time
  - früher = in the past
  - als Kind = as a child
examples:
  - <Gestern|yesterday|time> <war|was|verb> <ich|I|subject> <krank|ill|complement>. = Yesterday I was ill.
  - <Wir|we|subject> <mussten|had to|verb> <lange|long|time> <warten|wait|verb>. = We had to wait a long time.
exercises:
  how-was-holiday:
    choice: Wie ___ dein Urlaub? = How was your holiday?
    answer: war
    wrong: warst | wart
    why: The subject is the holiday, and the *er* form has no ending.
  we-were-lucky:
    choice: Wir ___ Glück. = We were lucky.
    answer: hatten
    wrong: waren | hattet
    why: German "has" luck, and the past of *wir haben* is *wir hatten*.
  could-not-sleep:
    choice: Gestern ___ ich nicht schlafen. = Yesterday I couldn't sleep.
    answer: konnte
    wrong: könnte | kannte
    why: The past of *können* has a plain *o* with no umlaut.
  not-allowed:
    choice: Als Kind ___ er nicht fernsehen. = As a child he wasn't allowed to watch TV.
    answer: durfte
    wrong: darfte | musste
    why: Permission is *dürfen*, which loses its umlaut in the past.
  where-were-you:
    gap: Wo ___ du am Sonntag? = Where were you on Sunday?
    answer: warst
    why: With *du*, *war* adds *-st*.
  had-a-dog:
    gap: Früher ___ Anna einen Hund. = Anna used to have a dog.
    answer: hatte
    why: The simple past with *früher* expresses "used to".
  wanted-to-swim:
    gap: Die Kinder ___ schwimmen. = The children wanted to swim.
    answer: wollten
    why: The past form *wollte* adds *-n* for a plural subject.
  had-to-get-up:
    order: He had to get up early.
    answer: Er musste früh aufstehen. | Früh musste er aufstehen.
    wrong: hatte
    why: English "had to" is the past of *müssen*, and *haben* plays no part in it.
  weather-lovely:
    order: The weather was lovely.
    answer: Das Wetter war schön. | Schön war das Wetter.
    wrong: waren
    why: Singular *Wetter* takes *war*.
  had-no-time:
    translate: I had no time. (use the simple past)
    answer: Ich hatte keine Zeit.
    why: The single word *hatte* replaces the longer *habe gehabt*.
  were-in-berlin:
    translate: We were in Berlin. (use the simple past)
    answer: Wir waren in Berlin.
    why: With *wir*, *war* adds *-en*.
  could-not-come:
    translate: She couldn't come.
    answer: Sie konnte nicht kommen.
    why: The past modal is second, and the infinitive stays at the end.
