title: “Avoir” for possessions, age and hunger
note: |
  The verb *avoir* means "to have". It is irregular, and you will use it constantly.

  | Singular | Plural |
  |---|---|
  | *j'ai* | *nous avons* |
  | *tu as* | *vous avez* |
  | *il, elle, on a* | *ils, elles ont* |

  **Unlike English**, French uses "have" for age and for many things that you feel.

  | French | English |
  |---|---|
  | *J'ai vingt ans.* | I am twenty. |
  | *J'ai faim, j'ai soif.* | I am hungry, I am thirsty. |
  | *J'ai chaud, j'ai froid.* | I am hot, I am cold. |
  | *J'ai peur.* | I am afraid. |

  In these phrases the word after *avoir* stays the same, whoever is speaking.

  **Watch out:** never give an age with *être*, and never drop *ans*, "years". Listen, too, for the difference between *ils ont*, "they have", with a "z" sound, and *ils sont*, "they are", with an "s".
vocabulary:
  - avoir = to have
  - un an = a year
  - avoir faim = to be hungry
  - avoir soif = to be thirsty
  - avoir chaud = to be hot
  - avoir froid = to be cold
  - avoir peur = to be afraid
  - un frère = a brother
  - une sœur = a sister
  - un chien = a dog
  - un chat = a cat
examples:
  - <Nous|we|subject> <avons|have|verb> <un chien|a dog|object>. = We have a dog.
  - <J'|I|subject><ai|have|verb> <vingt ans|twenty years|object>. = I am twenty.
  - <Les enfants|the children|subject> <ont|have|verb> <faim|hunger|object>. = The children are hungry.
exercises:
  tu-as:
    choice: Tu ___ une sœur. = You have a sister.
    answer: as
    wrong: a | es
    why: With *tu*, *avoir* is *as*, with a silent *s*.
  i-am-thirty:
    choice: ___ trente ans. = I am thirty.
    answer: J'ai
    wrong: Je suis | J'a
    why: In French you have your years, so age takes *j'ai*.
  they-thirsty:
    choice: Ils ___ soif. = They are thirsty.
    answer: ont
    wrong: sont | avons
    why: Thirst is something that you have, and *ils* takes *ont*.
  she-has-cat:
    choice: Elle ___ un chat. = She has a cat.
    answer: a
    wrong: à | as
    why: The verb form for *elle* is *a*, with no accent.
  we-cold:
    gap: Nous ___ froid. = We are cold.
    answer: avons
    why: Feeling cold is *avoir froid*, and *nous* takes *avons*.
  you-have-keys:
    gap: Vous ___ les clés. = You have the keys.
    answer: avez
    why: The *vous* form has the usual *-ez* ending on the stem *av-*.
  years:
    gap: Léa a neuf ___. = Léa is nine.
    answer: ans
    why: English can stop at the number, but French needs *ans*.
  dog-afraid:
    order: The dog is afraid.
    answer: Le chien a peur.
    wrong: est
    why: The noun *peur* means "fear", so the dog has it.
  two-brothers:
    order: They have two brothers.
    answer: Elles ont deux frères.
    wrong: sont
    why: Having is *ont*. The similar *sont* would say what they are.
  i-hungry:
    translate: I am hungry.
    answer: J'ai faim.
    why: French says "I have hunger", with no article before *faim*.
  he-twenty:
    translate: He is twenty years old.
    answer: Il a (vingt/20) ans.
    why: Age is *avoir*, the number and *ans*, with no word for "old".
  we-have-car:
    translate: We have a car.
    answer: (Nous avons/On a) une voiture. | (Nous avons/On a) une auto.
    why: The subject *nous* takes *avons*, while conversational *on* takes *a*.
