title: Asking where, when, what and why
note: |
  To ask for information, put a question word in front of *est-ce que*: *Où est-ce que tu habites ?*

  | French | English |
  |---|---|
  | *où* | where |
  | *quand* | when |
  | *comment* | how |
  | *pourquoi* | why |
  | *combien* | how much |
  | *qui* | who |

  "What" is *que*, which merges with the opener to give *qu'est-ce que*: *Qu'est-ce que tu cherches ?*

  In conversation, the question word often simply goes last: *Tu habites où ?* In that position *que* becomes *quoi*: *Tu cherches quoi ?*

  Short questions need no opener: *Où est la gare ?* Nor does *qui* when it is the subject: *Qui parle ?* "How many" is *combien de* plus a noun, and the answer to *pourquoi* begins with *parce que*, "because".

  **Watch out:** *est-ce que* and *qu'est-ce que* look alike. *Est-ce que tu manges ?* asks whether you are eating; *Qu'est-ce que tu manges ?* asks what.
vocabulary:
  - quand = when
  - comment = how
  - pourquoi = why
  - combien = how much, how many
  - qui = who
  - qu'est-ce que = what
  - quoi = what (after the verb)
  - parce que = because
  - manger = to eat
  - voyager = to travel
examples:
  - <Où|where|question> <est-ce que|is it that|particle> <tu|you|subject> <habites|live|verb> ? = Where do you live?
  - <Qu'est-ce que|what is it that|question> <vous|you|subject> <cherchez|look for|verb> ? = What are you looking for?
  - <Ça|that|subject> <coûte|costs|verb> <combien|how much|question> ? = How much does that cost?
exercises:
  when-arrive:
    choice: ___ est-ce que tu arrives ? = When are you arriving?
    answer: Quand
    wrong: Comment | Combien
    why: The question is about time, which calls for *quand*.
  what-watching:
    choice: ___ vous regardez ? = What are you watching?
    answer: Qu'est-ce que
    wrong: Est-ce que | Quoi
    why: At the start of a question, "what" is *qu'est-ce que*.
  what-last:
    choice: Tu manges ___ ? = What are you eating?
    answer: quoi
    wrong: que | qui
    why: After the verb, *que* takes its strong form *quoi*.
  how-many-brothers:
    choice: Tu as ___ frères ? = How many brothers do you have?
    answer: combien de
    wrong: combien | comment de
    why: A noun is linked to *combien* by *de*.
  who-sings:
    gap: ___ chante ? = Who is singing?
    answer: Qui | Qui est-ce qui
    why: As the subject, *qui* goes straight before the verb.
  how-travel:
    gap: ___ est-ce que vous voyagez ? = How do you travel?
    answer: Comment
    why: Asking about the way something is done takes *comment*.
  because-hungry:
    gap: Je mange ___ j'ai faim. = I am eating because I am hungry.
    answer: parce que | car
    why: A reason is introduced by *parce que*, written as two words.
  why-afraid:
    order: Why are you afraid?
    answer: Pourquoi est-ce que tu as peur ? | Pourquoi tu as peur ?
    wrong: quoi
    why: The question word comes first, then *est-ce que*, then the statement.
  what-she-looking-for:
    order: What is she looking for?
    answer: Qu'est-ce qu'elle cherche ?
    wrong: qui
    why: The last *que* of *qu'est-ce que* shortens before *elle*.
  where-station:
    translate: Where is the station?
    answer: Où (est/se trouve) la gare ? | La gare est où ? | (C'est/Elle est) où, la gare ? | La gare, (c'est/elle est) où ?
    why: A short question with *être* needs only *où est* and the noun.
  where-work:
    translate: Where do you work? (to a friend)
    answer: Où (est-ce que) tu travailles ? | Tu travailles où ? | Où travailles-tu ?
    why: Put *où* before *est-ce que*, or leave it to the end.
  who-speaks-english:
    translate: Who speaks English?
    answer: (Qui/Qui est-ce qui) parle (anglais/l'anglais) ?
    why: The subject *qui* takes the same verb form as *il*.
