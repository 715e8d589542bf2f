title: The passive and its alternatives
note: |
  The passive puts the focus on what is affected by an action. As in English, it is *être* plus a past participle. The participle agrees with the subject, and the doer follows *par*.

  | Tense | Example |
  |---|---|
  | Present | *La lettre est signée par le maire.* |
  | Passé composé | *La lettre a été signée.* |
  | Future | *La lettre sera signée.* |

  French uses the passive less than English does. When the doer is unknown, speech prefers *on*, "someone": *On a volé mon vélo*. For what is generally done, a reflexive verb is common: *Ce plat se mange froid*, "This dish is eaten cold".

  **Watch out:** only a direct object can become the subject of a passive. Verbs such as *dire à*, *donner à* and *demander à* cannot copy English "I was told" or "she was given". Use *on*: *On m'a dit*, *On lui a donné un livre*.
vocabulary:
  - par = by
  - voler = to steal
  - construire = to build (construit)
  - annuler = to cancel
  - réparer = to repair
  - le vol = the flight
  - le maire = the mayor
  - se prononcer = to be pronounced
examples:
  - <Ce pont|this bridge|subject> <a été construit|has been built|verb> <par les Romains|by the Romans|detail>. = This bridge was built by the Romans.
  - <On|someone|subject> <m'|to me|recipient><a donné|has given|verb> <un billet|a ticket|object>. = I was given a ticket.
exercises:
  house-sold:
    choice: La maison a été ___. = The house has been sold.
    answer: vendue
    wrong: vendu | vendre
    why: In the passive, the participle agrees with the subject *la maison*.
  written-by:
    choice: Ce livre a été écrit ___ une journaliste. = This book was written by a journalist.
    answer: par
    wrong: pour | avec
    why: The person who did the action follows *par*.
  i-was-told:
    choice: ___ d'attendre. = I was told to wait.
    answer: On m'a dit
    wrong: J'ai été dit | J'étais dit
    why: The verb is *dire à*, so the person told cannot be a passive subject.
  eaten-cold:
    choice: Cette soupe ___ froide. = This soup is eaten cold.
    answer: se mange
    wrong: mange | est mangé
    why: A reflexive verb describes how something is normally done.
  will-be-repaired:
    gap: Votre voiture ___ réparée demain. = Your car will be repaired tomorrow.
    answer: sera | va être
    why: The tense of a passive is shown by *être*, here in the future.
  flights-cancelled:
    gap: Tous les vols ont ___ annulés. = All the flights have been cancelled.
    answer: été
    why: The participle *été* never changes. Only *annulés* agrees.
  school-built:
    gap: L'école a été ___ en 1950. = The school was built in 1950. (construire)
    answer: construite
    why: The noun *école* is feminine, so *construit* adds *-e*.
  invited-by-mayor:
    order: We were invited by the mayor.
    answer: Nous avons été invités par le maire.
    wrong: sommes
    why: A past event in the passive is *avons été* plus the participle.
  letter-silent:
    order: This letter is not pronounced.
    answer: Cette lettre ne se prononce pas.
    wrong: est
    why: A general rule is expressed with the reflexive *se prononce*.
  bicycle-stolen:
    translate: My bicycle has been stolen.
    answer: Mon vélo a été volé. | On (a/m'a) volé mon vélo. | Je me suis fait voler mon vélo. | Ma bicyclette a été volée.
    why: Use *a été volé*, or make the unknown thief *on*.
  meeting-cancelled:
    translate: The meeting is cancelled.
    answer: La réunion est annulée. | La réunion a été annulée. | Le rendez-vous (est/a été) annulé.
    why: The participle takes *-e* to match *la réunion*.
  she-was-given:
    translate: She was given a key.
    answer: On lui a (donné/remis) une (clé/clef). | Une (clé/clef) lui a été (donnée/remise). | Elle a reçu une (clé/clef).
    why: She is the indirect object, so French says "someone gave her a key".
