title: Irregular past participles
note: |
  As in English, the commonest verbs have irregular participles. They are easier to learn in groups by ending.

  | Ending | Infinitives | Participles |
  |---|---|---|
  | *-u* | *voir, lire, boire* | *vu, lu, bu* |
  | *-u* | *pouvoir, vouloir, devoir* | *pu, voulu, dû* |
  | *-u* | *avoir, savoir, recevoir* | *eu, su, reçu* |
  | *-is* | *prendre, mettre* | *pris, mis* |
  | *-it* | *faire, dire, écrire* | *fait, dit, écrit* |
  | *-ert* | *ouvrir, offrir* | *ouvert, offert* |

  *Être* stands alone with *été*. Both it and *avoir* use *avoir* as their helper: *j'ai été*, *j'ai eu*. The participle *eu* is pronounced like the French letter *u*.

  A verb built on another one follows it, so *comprendre* gives *compris* and *apprendre* gives *appris*.

  **Watch out:** the infinitive can mislead you. *Prendre* looks like *vendre* and *ouvrir* looks like *finir*, but neither takes the regular ending. The accent on *dû* separates it from the article *du*.
vocabulary:
  - boire = to drink
  - dire = to say, to tell
  - recevoir = to receive
  - offrir = to give (a present)
  - une lettre = a letter
  - un problème = a problem
  - un accident = an accident
examples:
  - <J'|I|subject><ai pris|have taken|verb> <le train|the train|object>. = I took the train.
  - <Qu'est-ce que|what|question> <tu|you|subject> <as fait|have done|verb> <hier|yesterday|time> ? = What did you do yesterday?
exercises:
  took-taxi:
    choice: Nous avons ___ un taxi. = We took a taxi.
    answer: pris
    wrong: prendu | prené
    why: Unlike *vendre*, *prendre* has a participle in *-is*.
  opened-window:
    choice: Qui a ___ la fenêtre ? = Who opened the window?
    answer: ouvert
    wrong: ouvri | ouvre
    why: The verbs *ouvrir* and *offrir* have participles in *-ert*.
  had-accident:
    choice: Il a ___ un accident. = He had an accident.
    answer: eu
    wrong: été | avu
    why: The participle of *avoir* is *eu*, while *été* belongs to *être*.
  had-to-leave:
    choice: Elle a ___ partir. = She had to leave.
    answer: dû
    wrong: du | pu
    why: The participle of *devoir* carries a circumflex.
  read-book:
    gap: Tu as ___ ce livre ? = Have you read this book?
    answer: lu
    why: The verb *lire* shrinks to two letters, like *vu* and *bu*.
  wrote-letter:
    gap: J'ai ___ une lettre. = I wrote a letter.
    answer: écrit
    why: The participle of *écrire* ends in a silent *t*.
  put-keys:
    gap: Où est-ce que tu as ___ les clés ? = Where did you put the keys? (mettre)
    answer: mis
    why: Like *prendre*, *mettre* has a short participle in *-is*.
  said-nothing:
    order: He didn't say anything.
    answer: Il n'a rien dit.
    wrong: pas | dire
    why: The word *rien* comes before the participle *dit*.
  could-not-come:
    order: They weren't able to come.
    answer: Ils n'ont pas pu venir.
    wrong: peuvent
    why: The participle of *pouvoir* is *pu*, and the infinitive follows it.
  saw-paul:
    translate: I saw Paul.
    answer: J'ai vu Paul.
    why: The participle of *voir* is *vu*, after the helper *ai*.
  not-understand:
    translate: I didn't understand. (passé composé)
    answer: Je n'ai pas compris.
    why: Built on *prendre*, *comprendre* gives *compris*.
  made-cake:
    translate: She made a cake.
    answer: Elle a (fait/préparé) un gâteau.
    why: The participle *fait* looks like the present, so *a* is what marks the past.
