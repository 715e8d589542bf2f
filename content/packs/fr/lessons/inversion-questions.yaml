title: Formal questions with inversion
note: |
  In writing and in polite speech, French asks a question by swapping the verb and its subject pronoun. A hyphen joins them.

  | Statement | Question |
  |---|---|
  | *Vous avez une chambre.* | *Avez-vous une chambre ?* |
  | *Il parle anglais.* | *Parle-t-il anglais ?* |
  | *Marie est là.* | *Marie est-elle là ?* |

  When the verb ends in a vowel, *-t-* is added before *il*, *elle* or *on*, purely for the sound. A noun subject stays in front and is echoed by a pronoun. With two verbs, only the first is inverted: *Voulez-vous danser ?*

  A question word goes first: *Où allez-vous ?* "What" is plain *que*: *Que faites-vous ?* Before a noun, "what" or "which" is *quel*, which agrees: *quel train*, *quelle taille*, *quels jours*, *quelles langues*.

  **Unlike English**, which inverts only helpers such as "do" and "can", French can invert any verb.

  **Watch out:** use inversion or *est-ce que*, never both in one question.
vocabulary:
  - quel, quelle = which, what
  - une chambre = a bedroom, a hotel room
  - la taille = size
  - une langue = a language
  - l'âge = age (masculine)
  - ouvert = open
examples:
  - <Avez|have|verb>-<vous|you|subject> <une chambre|a room|object> ? = Do you have a room?
  - <Quelles langues|which languages|question> <parle-t-elle|speaks she|verb> ? = Which languages does she speak?
exercises:
  does-he-work:
    choice: ___ ici ? = Does he work here?
    answer: Travaille-t-il
    wrong: Travaille-il | Travaille-t'il
    why: The verb ends in a vowel, so a *t* between two hyphens comes before *il*.
  is-bank-open:
    choice: La banque ___ ouverte ? = Is the bank open?
    answer: est-elle
    wrong: est-il | est-t-elle
    why: Feminine *la banque* is echoed by *elle*, and *est* already ends in *t*.
  what-size:
    choice: ___ taille cherchez-vous ? = What size are you looking for?
    answer: Quelle
    wrong: Quel | Que
    why: Before a noun, "what" is *quel*, here agreeing with feminine *taille*.
  what-want:
    choice: ___ voulez-vous ? = What do you want?
    answer: Que
    wrong: Qu'est-ce que | Quoi
    why: The verb is already inverted, so "what" is *que* without *est-ce que*.
  can-you-repeat:
    gap: ___ répéter ? = Can you repeat that? (vous, with inversion)
    answer: Pouvez-vous | Pourriez-vous
    why: Only the conjugated verb swaps with *vous*, and a hyphen joins them.
  how-old:
    gap: Quel âge ___ ? = How old is she? (with inversion)
    answer: a-t-elle
    why: Age takes *avoir*, and *a* needs *-t-* before *elle*.
  which-days:
    gap: ___ jours travaillez-vous ? = Which days do you work?
    answer: Quels
    why: The noun *jours* is masculine plural, so *quel* adds *-s*.
  which-train:
    order: Which train are you taking?
    answer: Quel train prenez-vous ?
    wrong: est-ce | quelle
    why: The phrase with *quel* comes first, followed by the inverted verb.
  is-there-pharmacy:
    order: Is there a pharmacy?
    answer: Y a-t-il une pharmacie ?
    wrong: est
    why: When *il y a* is inverted, *y* stays before the verb and *-t-* is added.
  where-live:
    translate: Where do you live? (vous, with inversion)
    answer: Où (habitez-vous/vivez-vous) ?
    why: The question word leads, then the verb and its pronoun.
  have-children:
    translate: Do you have children? (vous, with inversion)
    answer: Avez-vous des enfants ?
    why: The verb *avez* itself moves to the front, with no word for "do".
  speak-french:
    translate: Does he speak French? (with inversion)
    answer: Parle-t-il (français/le français) ?
    why: The final *e* of *parle* is separated from *il* by *-t-*.
