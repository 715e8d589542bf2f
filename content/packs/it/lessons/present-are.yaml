title: The present tense of “-are” verbs
note: |
  Most Italian verbs end in *-are* in the dictionary, like *parlare*, "to speak". For the present tense, remove *-are* and add the ending for the person.

  | Person | Ending | Parlare |
  |---|---|---|
  | *io* | *-o* | *parlo* |
  | *tu* | *-i* | *parli* |
  | *lui, lei, Lei* | *-a* | *parla* |
  | *noi* | *-iamo* | *parliamo* |
  | *voi* | *-ate* | *parlate* |
  | *loro* | *-ano* | *parlano* |

  **Unlike English**, one form covers "I speak", "I am speaking" and "I do speak". Never put *sono* in front of it.

  Two spelling rules keep the sound steady. Verbs in *-care* and *-gare* add an h before i: *pagare, tu paghi*. Most verbs in *-iare* do not double the i: *mangiare, tu mangi*.

  **Watch out:** some verbs already contain the English preposition. *Aspettare* is "to wait for", *cercare* is "to look for" and *ascoltare* is "to listen to".
vocabulary:
  - parlare = to speak
  - lavorare = to work
  - mangiare = to eat
  - studiare = to study
  - abitare = to live (somewhere)
  - pagare = to pay
  - aspettare = to wait for
  - cercare = to look for
  - ascoltare = to listen to
  - radio = radio (feminine)
  - oggi = today
examples:
  - <Parlo|I speak|verb> <inglese|English|object>. = I speak English.
  - <Aspettiamo|we wait for|verb> <il treno|the train|object>. = We are waiting for the train.
exercises:
  i-speak:
    choice: Io ___ italiano. = I speak Italian.
    answer: parlo
    wrong: parla | parlare
    why: The ending for *io* is *-o*.
  anna-works:
    choice: Anna ___ qui. = Anna works here.
    answer: lavora
    wrong: lavori | è lavora
    why: One other person takes *-a*, with no helping verb.
  parents-live:
    choice: I miei genitori ___ qui vicino. = My parents live near here.
    answer: abitano
    wrong: abita | abitate
    why: The parents are "they", so the ending is *-ano*.
  you-pay:
    choice: Oggi ___ tu. = You're paying today.
    answer: paghi
    wrong: pagi | pago
    why: The h keeps the hard g of *pagare* before the *tu* ending.
  we-listen:
    gap: Noi ___ la radio. = We listen to the radio. (ascoltare)
    answer: ascoltiamo
    why: The ending for *noi* is *-iamo*.
  you-eat:
    gap: Tu ___ la pizza? = Do you eat pizza? (mangiare)
    answer: mangi
    why: The stem *mangi-* already ends in i, so no second i is added.
  you-all-work:
    gap: Voi ___ oggi? = Are you all working today? (lavorare)
    answer: lavorate
    why: With *voi*, an *-are* verb ends in *-ate*.
  looking-for-station:
    order: I am looking for the station.
    answer: Cerco la stazione.
    wrong: sono
    why: The single word *cerco* means "I am looking for".
  father-no-english:
    order: My father doesn't speak English.
    answer: Mio padre non parla inglese.
    wrong: parlo
    why: Put *non* before *parla*; there is no word for "does".
  i-study:
    translate: I study Italian.
    answer: (/Io) studio (italiano/l'italiano).
    why: Remove *-are* from *studiare* and add *-o*.
  we-live-here:
    translate: We live here.
    answer: (/Noi) (abitiamo/viviamo) (qui/qua).
    why: The ending *-iamo* shows that the subject is "we".
  they-wait:
    translate: They are waiting for Marco.
    answer: (/Loro) (aspettano/stanno aspettando) Marco.
    why: The verb *aspettare* includes "for", so Marco follows directly.
