title: Verbs with fixed prepositions
note: |
  Many verbs come with a fixed preposition, and it is often not the one that English uses. Learn the verb, the preposition and the case together.

  | Verb | Case | Meaning |
  |---|---|---|
  | *warten auf* | accusative | wait for |
  | *sich freuen auf* | accusative | look forward to |
  | *denken an* | accusative | think of |
  | *sprechen über* | accusative | talk about |
  | *sich interessieren für* | accusative | be interested in |
  | *träumen von* | dative | dream of |
  | *Angst haben vor* | dative | be afraid of |

  To refer back to a **thing**, join *da-* to the preposition: *Ich träume davon*, "I dream of it". To ask about a thing, use *wo-*: *Wovon träumst du?* Before a vowel, add an *r*: *darauf, worüber*. Old-fashioned English "thereof" and "whereof" work the same way.

  **Watch out:** these short forms are not used for people. Say *Ich warte auf ihn*, and ask with *wen* in the accusative or *wem* in the dative: *Auf wen wartest du?*
vocabulary:
  - warten auf = to wait for
  - sich freuen auf = to look forward to
  - denken an = to think of
  - sprechen über = to talk about
  - sich interessieren für = to be interested in
  - träumen von = to dream of
  - Angst haben vor = to be afraid of
  - die Prüfung = exam
  - oft = often
examples:
  - <Wir|we|subject> <warten|wait|verb> <auf den Bus|for the bus|object>. = We are waiting for the bus.
  - <Woran|of what|question> <denkst|think|verb> <du|you|subject>? = What are you thinking about?
  - <Ich|I|subject> <freue mich|look forward|verb> <darauf|to it|object>. = I am looking forward to it.
exercises:
  wait-for-train:
    choice: Ich warte ___ den Zug. = I am waiting for the train.
    answer: auf
    wrong: für | an
    why: What you wait for follows *auf*, although English suggests *für*.
  think-of-father:
    choice: Sie denkt oft an ___ Vater. = She often thinks of her father.
    answer: ihren
    wrong: ihrem | ihr
    why: With *denken*, the preposition *an* takes the accusative.
  talk-about-what:
    choice: ___ sprecht ihr? = What are you talking about?
    answer: Worüber
    wrong: Darüber | Über wen
    why: A question about a thing joins *wo*, a linking *r* and *über*.
  wait-for-person:
    choice: Wo ist Paul? Wir warten ___. = Where is Paul? We are waiting for him.
    answer: auf ihn
    wrong: darauf | auf ihm
    why: Paul is a person, so use the preposition with an accusative pronoun.
  afraid-of-exam:
    gap: Er hat Angst ___ der Prüfung. = He is afraid of the exam.
    answer: vor
    why: The thing feared follows *vor*, in the dative.
  dream-of-it:
    gap: Ein Haus am See? Ich träume ___. = A house by the lake? I dream of it.
    answer: davon
    why: The house is a thing, so "of it" is *da* plus *von*.
  interested-in:
    gap: Interessierst du dich ___ Musik? = Are you interested in music?
    answer: für
    why: The verb *sich interessieren* takes *für* where English has "in".
  forward-to-holiday:
    order: We are looking forward to the holiday.
    answer: Wir freuen uns auf den Urlaub. | Auf den Urlaub freuen wir uns.
    wrong: dem | zu
    why: Looking forward is *sich freuen auf* with the accusative.
  who-waiting-for:
    order: Who are you waiting for?
    answer: Auf wen wartest du?
    wrong: Worauf | wer
    why: For a person, the preposition stands in front of accusative *wen*.
  thinking-of-you:
    translate: I am thinking of you. (to one friend)
    answer: Ich (denke/denk) an dich. | Ich (denke/denk) gerade an dich.
    why: Having someone in mind is *denken an*, with accusative *dich*.
  talk-weather:
    translate: We are talking about the weather.
    answer: Wir (sprechen/reden) (über das/übers/vom) Wetter. | Wir unterhalten uns (über das/übers) Wetter. | Wir (sprechen/reden) gerade (über das/übers/vom) Wetter.
    why: The topic follows *über* in the accusative.
  forward-to-it:
    translate: She is looking forward to it.
    answer: Sie freut sich (darauf/drauf). | Sie freut sich schon darauf. | Darauf freut sie sich.
    why: Since *auf* starts with a vowel, "to it" is *darauf* with an *r*.
