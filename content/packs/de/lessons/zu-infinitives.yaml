title: Infinitives with “zu” and “um ... zu”
note: |
  After most verbs, nouns and adjectives, a second verb needs *zu*, like English "to". The difference is its position: *zu* and the infinitive come **last**, after everything that belongs to them.

  | After | Example |
  |---|---|
  | a verb | *Ich versuche, mehr Wasser zu trinken.* |
  | a noun | *Hast du Lust, ins Kino zu gehen?* |
  | an adjective | *Es ist wichtig, früh anzufangen.* |

  A separable verb takes *zu* in the middle and stays one word: *anzufangen, einzukaufen*. An inseparable verb does not: *zu bezahlen*.

  To express a purpose, open the phrase with *um*: *Ich lerne Deutsch, um in Berlin zu arbeiten*. English can shorten "in order to" to "to", but German keeps *um*. The same frame with *ohne* means "without doing": *ohne zu fragen*.

  **Watch out:** modal verbs, *möchte* and *würde* never take *zu*. Compare *Ich will schlafen* with *Ich versuche zu schlafen*.
vocabulary:
  - versuchen = to try
  - Lust haben = to feel like
  - vorhaben = to plan
  - aufhören = to stop
  - sparen = to save (money)
  - rauchen = to smoke
  - wichtig = important
  - schwer = difficult
  - pünktlich = on time
examples:
  - <Ich|I|subject> <habe|have|verb> <vergessen|forgotten|verb>, <dich|you|object> <anzurufen|to call|verb>. = I forgot to call you.
  - <Wir|we|subject> <sparen|save|verb>, <um|in order|connector> <ein Haus|a house|object> <zu kaufen|to buy|verb>. = We are saving to buy a house.
exercises:
  try-on-time:
    choice: Ich versuche, pünktlich ___. = I try to be on time.
    answer: zu sein
    wrong: sein | zu bin
    why: The verb *versuchen* is not a modal, so the infinitive needs *zu*.
  modal-no-zu:
    choice: Wir wollen am Sonntag ___. = We want to swim on Sunday.
    answer: schwimmen
    wrong: zu schwimmen | um zu schwimmen
    why: The modal *wollen* takes a bare infinitive, despite English "want to".
  hard-to-get-up:
    choice: Es ist schwer, früh ___. = It is hard to get up early.
    answer: aufzustehen
    wrong: zu aufstehen | aufstehen
    why: In a separable verb, *zu* goes between the prefix and the base.
  purpose-study:
    choice: Sie geht nach Bonn, ___ Musik zu studieren. = She is going to Bonn to study music.
    answer: um
    wrong: für | weil
    why: Studying is the purpose of the move, so the phrase opens with *um*.
  forgot-shopping:
    gap: Er hat vergessen ___. = He forgot to do the shopping. (einkaufen)
    answer: einzukaufen
    why: After *vergessen* you need *zu*, which sits inside *einkaufen*.
  without-paying:
    gap: Er ist gegangen, ___ zu bezahlen. = He left without paying.
    answer: ohne
    why: English "without" plus "-ing" is *ohne* with a *zu* infinitive.
  stopped-smoking:
    gap: Mein Vater hat aufgehört ___. = My father has stopped smoking.
    answer: zu rauchen | mit dem Rauchen
    why: Where English uses "-ing" after "stop", German uses *zu* and the infinitive.
  feel-like-cinema:
    order: Do you feel like going to the cinema?
    answer: Hast du Lust, ins Kino zu gehen?
    wrong: um
    why: The destination comes first in the phrase, and *zu gehen* ends it.
  plan-to-visit:
    order: We plan to visit our parents.
    answer: Wir haben vor, unsere Eltern zu besuchen.
    why: The prefix *vor* closes the main clause, and inseparable *besuchen* has *zu* in front.
  important-german:
    translate: It is important to learn German.
    answer: Es ist wichtig, Deutsch zu lernen. | Deutsch zu lernen, ist wichtig. | Deutsch lernen ist wichtig.
    why: The object *Deutsch* comes before *zu lernen*, the reverse of English.
  here-to-help:
    translate: I am here to help.
    answer: Ich bin (hier/da), um zu helfen.
    why: You could say "in order to help", so German needs *um*.
  trying-to-sleep:
    translate: He is trying to sleep.
    answer: Er versucht zu schlafen. | Er versucht, zu schlafen. | Er versucht einzuschlafen. | Er versucht gerade, zu schlafen. | Er probiert, (zu schlafen/einzuschlafen).
    why: A second verb after *versuchen* is introduced by *zu*.
