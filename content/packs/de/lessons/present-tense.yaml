title: Regular verbs in the present
note: |
  Dictionaries list verbs in the infinitive, which usually ends in *-en*. Take that off to find the stem, then add the ending for the person.

  | Person | Wohnen (to live) | Arbeiten (to work) |
  |---|---|---|
  | *ich* | *wohne* | *arbeite* |
  | *du* | *wohnst* | *arbeitest* |
  | *er, sie, es* | *wohnt* | *arbeitet* |
  | *wir* | *wohnen* | *arbeiten* |
  | *ihr* | *wohnt* | *arbeitet* |
  | *sie, Sie* | *wohnen* | *arbeiten* |

  A stem in *-t* or *-d* adds an *e* so that you can hear the ending: *er arbeitet*. After *s*, *ß* or *z*, the *du* ending is just *-t*: *du heißt*.

  **Unlike English**, German has only one present tense. *Ich lerne Deutsch* means both "I learn German" and "I am learning German".

  **Watch out:** don't translate the "am" or "is" of an "-ing" form. "She is working" is simply *Sie arbeitet*, with no *ist*.
vocabulary:
  - wohnen = to live (somewhere)
  - kommen = to come
  - lernen = to learn
  - trinken = to drink
  - arbeiten = to work
  - heißen = to be called
  - spielen = to play
  - Deutsch = German
  - der Tee = tea
examples:
  - <Ich|I|subject> <wohne|live|verb> <in Berlin|in Berlin|place>. = I live in Berlin.
  - <Du|you|subject> <lernst|learn|verb> <Deutsch|German|object>. = You are learning German.
  - <Anna|Anna|subject> <arbeitet|works|verb> <hier|here|place>. = Anna works here.
exercises:
  ich-komme:
    choice: Ich ___ aus England. = I come from England.
    answer: komme
    wrong: kommt | kommen
    why: With *ich*, the stem *komm-* takes *-e*.
  du-spielst:
    choice: Du ___ gut. = You play well.
    answer: spielst
    wrong: spielt | spiele
    why: The ending for *du* is *-st*.
  paul-working:
    choice: Paul ___. = Paul is working.
    answer: arbeitet
    wrong: ist arbeitet | arbeit | arbeitest
    why: One verb covers "is working", and the stem in *-t* needs an *e* before the ending.
  ihr-lernt:
    choice: Ihr ___ Deutsch. = You are learning German. (to several friends)
    answer: lernt
    wrong: lernen | lernst
    why: The ending for *ihr* is *-t*.
  wir-wohnen:
    gap: Wir ___ in Bremen. = We live in Bremen.
    answer: wohnen | leben
    why: The *wir* form looks just like the infinitive.
  anna-trinkt:
    gap: Anna ___ Kaffee. = Anna is drinking coffee. (trinken)
    answer: trinkt
    why: Anna is "she", so the stem takes *-t*.
  du-heisst:
    gap: Du ___ Max. = You are called Max. (heißen)
    answer: heißt | heisst
    why: The stem already ends in an s sound, so *du* adds only *-t*.
  we-playing:
    order: We are playing tennis.
    answer: Wir spielen Tennis.
    wrong: sind | spielt
    why: The form *spielen* covers "are playing", so *sind* is not needed.
  weber-from-bonn:
    order: Ms Weber comes from Bonn.
    answer: Frau Weber kommt aus Bonn.
    wrong: kommen
    why: You are talking about her, not to her, so the ending is *-t*.
  i-learning:
    translate: I am learning German.
    answer: Ich lerne Deutsch. | Ich lerne gerade Deutsch.
    why: German has no "-ing" tense, so "am learning" is just *lerne*.
  he-lives:
    translate: He lives in Hamburg.
    answer: Er (wohnt/lebt) in Hamburg.
    why: With *er*, the stem *wohn-* takes *-t*.
  they-drink:
    translate: They drink tea.
    answer: Sie trinken Tee.
    why: The ending *-en* shows that *sie* means "they" rather than "she".
