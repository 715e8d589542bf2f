title: The past with “haben”
note: |
  In conversation, Germans talk about the past in the **perfect** tense. Conjugate *haben* in second position and put a past participle at the end: *Ich habe einen Tisch gekauft*.

  Regular verbs wrap the stem in *ge-* and *-t*. Many common verbs end in *-en* instead and may change their vowel, as English "drink, drunk" does.

  | Infinitive | Participle |
  |---|---|
  | *machen* | *gemacht* |
  | *arbeiten* | *gearbeitet* |
  | *sehen* | *gesehen* |
  | *lesen* | *gelesen* |
  | *schlafen* | *geschlafen* |
  | *essen* | *gegessen* |
  | *trinken* | *getrunken* |
  | *finden* | *gefunden* |

  The participle is the same for every person. Only *haben* changes.

  **Unlike English**, this one tense means both "I have bought" and "I bought", so it is fine with *gestern*, "yesterday". There is no "did" either: "Did you sleep?" is *Hast du geschlafen?*

  **Watch out:** don't keep the two verbs together. Objects, times and places all go before the participle.
vocabulary:
  - gestern = yesterday
  - schon = already
  - die Pizza = pizza
  - gegessen = eaten
  - getrunken = drunk
  - gefunden = found
examples:
  - <Ich|I|subject> <habe|have|verb> <einen Tisch|a table|object> <gekauft|bought|verb>. = I bought a table.
  - <Gestern|yesterday|time> <haben|have|verb> <wir|we|subject> <Pizza|pizza|object> <gegessen|eaten|verb>. = Yesterday we ate pizza.
exercises:
  played:
    choice: Wir haben Tennis ___. = We played tennis.
    answer: gespielt
    wrong: gespielen | spielen
    why: Regular *spielen* wraps its stem in *ge-* and *-t*.
  drank:
    choice: Er hat einen Tee ___. = He drank a tea.
    answer: getrunken
    wrong: getrinkt | getrinken
    why: Like English "drunk", this participle changes its vowel to *u*. It ends in *-en*.
  participle-last:
    choice: I bought a bicycle.
    answer: Ich habe ein Fahrrad gekauft.
    wrong: Ich habe gekauft ein Fahrrad. | Ich gekauft ein Fahrrad.
    why: The object stands between *habe* and the participle.
  already-eaten:
    choice: ___ ihr schon gegessen? = Have you already eaten? (to several friends)
    answer: Habt
    wrong: Hat | Haben
    why: The helping verb agrees with *ihr*, and the participle never changes.
  worked:
    gap: Anna hat gestern ___. = Anna worked yesterday. (arbeiten)
    answer: gearbeitet
    why: The stem ends in *-t*, so the participle ends in *-et*.
  read:
    gap: Ich habe das Buch ___. = I have read the book. (lesen)
    answer: gelesen
    why: The verb *lesen* keeps its vowel but takes *-en*.
  father-cooked:
    gap: Mein Vater ___ gekocht. = My father cooked.
    answer: hat
    why: A participle needs a helping verb, here the *er* form of *haben*.
  what-did-you-do:
    order: What did you do yesterday?
    answer: Was hast du gestern gemacht?
    wrong: machen
    why: The helping verb follows the question word and the participle is last.
  found-key:
    order: He has found his key.
    answer: Er hat seinen Schlüssel gefunden. | Seinen Schlüssel hat er gefunden.
    wrong: findet
    why: The object keeps its accusative ending and comes before *gefunden*.
  learned-german:
    translate: We have learned German.
    answer: Wir haben Deutsch gelernt.
    why: Regular *lernen* gives *gelernt*, which follows the object.
  sleep-well:
    translate: Did you sleep well? (to one friend)
    answer: Hast du gut geschlafen?
    why: The question opens with *hast*, and *schlafen* has an *-en* participle.
  seen-film:
    translate: I have seen the film.
    answer: Ich (habe/hab) den Film gesehen. | Den Film habe ich gesehen. | Ich (habe/hab) den Film schon gesehen. | Den Film habe ich schon gesehen.
    why: The accusative *den Film* goes between *habe* and *gesehen*.
