title: Emphasis with “c'est qui” and “c'est que”
note: |
  English highlights a word by stressing it. French rebuilds the sentence, framing the important part with *c'est*.

  | Highlighted | Frame | Example |
  |---|---|---|
  | The subject | *c'est … qui* | *C'est Léa qui a appelé.* |
  | Anything else | *c'est … que* | *C'est demain que je pars.* |

  A preposition moves into the frame with its noun: *C'est à toi que je parle*. Even places and times take *que* here, not *où*. A pronoun in the frame is stressed, and a plural noun takes *ce sont* in careful French.

  To build suspense instead, save the key point for the end. Open with *ce qui*, *ce que* or *ce dont*, and resume with *c'est*: *Ce que j'aime, c'est la mer*.

  **Watch out:** after *qui*, the verb agrees with the highlighted person. English says "It's me who has paid", but French says *C'est moi qui ai payé* and *C'est vous qui avez raison*.
tip: If a French friend says *C'est moi qui invite* at a restaurant, they mean that they are paying. The verb *inviter* carries that promise, so use it with care.
vocabulary:
  - le silence = silence
  - compter = to matter
  - casser = to break
  - inquiéter = to worry someone
examples:
  - <C'est moi qui|it is me who|subject> <ai fait|have made|verb> <ce gâteau|this cake|object>. = I'm the one who made this cake.
  - <Ce que j'aime|that which I like|topic>, <c'|it|subject><est|is|verb> <le silence|the silence|complement>. = What I like is the silence.
exercises:
  paul-broke:
    choice: C'est Paul ___ a cassé le verre. = It was Paul who broke the glass.
    answer: qui
    wrong: que | dont
    why: Paul is the subject of *a cassé*, so the frame ends in *qui*.
  me-who-am:
    choice: C'est moi qui ___ en retard. = I'm the one who is late.
    answer: suis
    wrong: est | es
    why: The verb agrees with *moi*, so it takes the *je* form.
  in-lyon-that:
    choice: C'est à Lyon ___ nous nous sommes rencontrés. = It was in Lyon that we met.
    answer: que
    wrong: qui | dont
    why: A highlighted place is not the subject, so the frame ends in *que*.
  what-worries:
    choice: ___ m'inquiète, c'est le prix. = What worries me is the price.
    answer: Ce qui
    wrong: Ce que | Qu'est-ce qui
    why: The opening "what" is the subject of *inquiète*.
  you-who-decide:
    gap: C'est vous qui ___. = You're the one who decides. (décider)
    answer: décidez
    why: After *vous qui*, the verb takes the *vous* ending.
  what-i-want:
    gap: Ce que je veux, ___ dormir. = What I want is to sleep.
    answer: c'est | c'est de
    why: After the pause, French resumes with *c'est*.
  he-who:
    gap: C'est ___ qui a raison. = He's the one who is right.
    answer: lui
    why: Inside the frame, *il* becomes the stressed pronoun.
  to-you-speaking:
    order: It's you that I am speaking to.
    answer: C'est à toi que je parle.
    wrong: tu
    why: The preposition *à* moves into the frame along with *toi*.
  what-matters:
    order: What matters is the family.
    answer: Ce qui compte, c'est la famille. | C'est la famille qui compte.
    wrong: que
    why: The sentence opens with the subject form *ce qui* and saves the point for last.
  i-paid:
    translate: I'm the one who paid.
    answer: C'est moi qui ai payé. | Je suis (celui/celle) qui a payé.
    why: The helper agrees with *moi*, so it is *ai* and not *a*.
  tomorrow-leaving:
    translate: It's tomorrow that she is leaving.
    answer: C'est demain qu'elle (part/s'en va). | C'est demain qu'elle (partira/va partir).
    why: A highlighted time takes *que*, shortened before *elle*.
  what-i-prefer:
    translate: What I prefer is the sea.
    answer: Ce que je préfère, c'est la mer.
    why: Open with the object form *ce que*, then resume with *c'est*.
