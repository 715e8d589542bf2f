title: My, your, his and her
note: |
  The French words for "my", "your" and so on agree with the thing that is owned.

  | English | Masculine, feminine | Plural |
  |---|---|---|
  | my | *mon, ma* | *mes* |
  | your (*tu*) | *ton, ta* | *tes* |
  | his, her | *son, sa* | *ses* |
  | our | *notre* | *nos* |
  | your (*vous*) | *votre* | *vos* |
  | their | *leur* | *leurs* |

  **Unlike English**, the owner's gender plays no part. *Sa mère* is "his mother" or "her mother", and *son père* is "his father" or "her father". The context tells you which.

  French has no possessive apostrophe. Name the thing first, then *de* and the owner: *la sœur de Paul* is "Paul's sister".

  **Watch out:** before a vowel or silent *h*, *ma*, *ta* and *sa* become *mon*, *ton* and *son* to keep the vowels apart. The noun stays feminine: *Mon école est grande*.
tip: The words *mon copain* and *ma copine* usually mean "my boyfriend" and "my girlfriend". For someone who is just a friend, French speakers say *un copain* or *une copine*.
vocabulary:
  - le père = father
  - la mère = mother
  - les parents = parents
  - la fille = daughter, girl
  - le fils = son
  - une amie = a friend (female)
  - un passeport = a passport
  - un sac = a bag
examples:
  - <Ma sœur|my sister|subject> <habite|lives|verb> <à Lille|in Lille|place>. = My sister lives in Lille.
  - <Léa|Léa|subject> <cherche|looks for|verb> <son passeport|her passport|object>. = Léa is looking for her passport.
exercises:
  my-mother:
    choice: Voici ___ mère. = This is my mother.
    answer: ma
    wrong: mon | mes
    why: The noun *mère* is feminine, so it takes *ma* whoever is speaking.
  her-bag:
    choice: Marie cherche ___ sac. = Marie is looking for her bag.
    answer: son
    wrong: sa | ses
    why: The possessive agrees with masculine *sac*, not with Marie.
  my-friend:
    choice: Léa est ___ amie. = Léa is my friend.
    answer: mon
    wrong: ma | mes
    why: Feminine *amie* starts with a vowel, so *ma* gives way to *mon*.
  their-daughter:
    choice: ___ fille a dix ans. = Their daughter is ten.
    answer: Leur
    wrong: Leurs | Ses
    why: There are several owners but one daughter, so *leur* has no *-s*.
  your-passport:
    gap: ___ passeport, s'il vous plaît. = Your passport, please.
    answer: Votre
    why: Someone you call *vous* gets *votre* before a singular noun.
  our-children:
    gap: ___ enfants ont faim. = Our children are hungry.
    answer: Nos
    why: Before a plural noun, *notre* becomes *nos*.
  your-keys:
    gap: Tu as ___ clés ? = Do you have your keys?
    answer: tes
    why: The owner is *tu* and the keys are plural, which gives *tes*.
  pauls-sister:
    order: It's Paul's sister.
    answer: C'est la sœur de Paul.
    wrong: sa
    why: French says "the sister of Paul", with the owner last.
  his-parents:
    order: His parents live in Nice.
    answer: Ses parents habitent à Nice. | Ses parents habitent Nice.
    wrong: leurs
    why: One owner with a plural noun takes *ses*. The form *leurs* would mean "their".
  his-car:
    translate: It's his car.
    answer: C'est sa voiture.
    why: Feminine *voiture* takes *sa* even when a man owns it.
  father-doctor:
    translate: My father is a doctor.
    answer: Mon père est (médecin/docteur).
    why: Masculine *père* takes *mon*, and the job has no article.
  my-address:
    translate: Here is my address.
    answer: (Voici/Voilà) mon adresse.
    why: Although *adresse* is feminine, its first vowel calls for *mon*.
