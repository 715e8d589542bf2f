title: Participles with and without “ge-”
note: |
  Not every past participle starts with *ge-*. Where it goes, and whether it appears at all, depends on the type of verb.

  | Type | Infinitive | Participle |
  |---|---|---|
  | separable | *einkaufen* | *eingekauft* |
  | separable | *anrufen* | *angerufen* |
  | inseparable | *bezahlen* | *bezahlt* |
  | inseparable | *verstehen* | *verstanden* |
  | ending in *-ieren* | *reservieren* | *reserviert* |

  A separable verb puts *ge* in the middle, after its prefix, and is written as one word. A verb with an inseparable prefix such as *be-, ver-, er-* or *ent-* has no *ge* at all, and neither has a verb in *-ieren*. Your ear can help: as a rule, only verbs stressed on their first syllable get *ge*.

  The ending comes from the base verb. Just as English "stood" gives "understood", *gestanden* gives *verstanden* and *aufgestanden*.

  **Watch out:** a prefix can change the helping verb. It is *Ich habe geschlafen*, but *Ich bin eingeschlafen*, because falling asleep is a change of state. *Passieren*, "to happen", also takes *sein*.
vocabulary:
  - reservieren = to reserve
  - studieren = to study (at university)
  - passieren = to happen
  - einschlafen = to fall asleep
  - einladen, eingeladen = to invite, invited
  - vergessen, vergessen = to forget, forgotten
  - verlieren, verloren = to lose, lost
examples:
  - <Ich|I|subject> <habe|have|verb> <dich|you|object> <gestern|yesterday|time> <angerufen|called|verb>. = I called you yesterday.
  - <Wir|we|subject> <haben|have|verb> <einen Tisch|a table|object> <reserviert|reserved|verb>. = We have reserved a table.
exercises:
  shopped:
    choice: Ich habe schon ___. = I have already done the shopping.
    answer: eingekauft
    wrong: geeinkauft | einkauft
    why: The prefix *ein-* is separable, so *ge* goes after it.
  visited:
    choice: Wir haben Anna ___. = We visited Anna.
    answer: besucht
    wrong: gebesucht | begesucht
    why: The inseparable prefix *be-* leaves no room for *ge*.
  studied:
    choice: Er hat in Bonn ___. = He studied in Bonn.
    answer: studiert
    wrong: gestudiert | studieren
    why: Verbs with the suffix *-ieren* take *-t* and no *ge*.
  fell-asleep:
    choice: Das Kind ___ eingeschlafen. = The child has fallen asleep.
    answer: ist
    wrong: hat | sind
    why: Falling asleep is a change of state, so it takes *sein*.
  arrived:
    gap: Der Zug ist um neun Uhr ___. = The train arrived at nine o'clock. (ankommen)
    answer: angekommen
    why: Put the separable *an* in front of *gekommen*.
  understood:
    gap: Ich habe die Frage nicht ___. = I didn't understand the question. (verstehen)
    answer: verstanden
    why: The prefix *ver-* replaces the *ge* of *gestanden*.
  reserved:
    gap: Haben Sie ein Zimmer ___? = Have you reserved a room? (reservieren)
    answer: reserviert
    why: The stress is on *-ieren* rather than the first syllable, so there is no *ge*.
  invited-us:
    order: Paul has invited us.
    answer: Paul hat uns eingeladen. | Uns hat Paul eingeladen.
    wrong: einladen
    why: Separable *einladen* takes *ge* in the middle and stays whole at the end.
  lost-phone:
    order: I have lost my mobile phone.
    answer: Ich habe mein Handy verloren. | Mein Handy habe ich verloren.
    wrong: verliert
    why: The verb *verlieren* has the prefix *ver-* and an irregular participle with *o*.
  what-happened:
    translate: What happened? (use the perfect)
    answer: Was ist (passiert/geschehen)?
    why: The verb *passieren* takes *sein*, and its participle has no *ge*.
  already-paid:
    translate: We have already paid.
    answer: Wir haben (schon/bereits) (bezahlt/gezahlt).
    why: With its prefix *be-*, *bezahlen* only needs the ending *-t*.
  he-phoned:
    translate: He phoned me. (use the perfect)
    answer: Er hat mich angerufen. | Mich hat er angerufen.
    why: The participle is built from *an*, *ge* and *rufen*.
