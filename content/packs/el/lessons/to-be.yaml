title: Saying who you are with είμαι
note: |
  The verb "to be" changes with the person. Greek has no infinitive, so dictionaries list every verb under its "I" form.

  | Person | Verb | English |
  |---|---|---|
  | *εγώ* (egó) | *είμαι* (eímai) | I am |
  | *εσύ* (esý) | *είσαι* (eísai) | you are, to a friend |
  | *αυτός, αυτή, αυτό* (aftós, aftí, aftó) | *είναι* (eínai) | he, she, it is |
  | *εμείς* (emeís) | *είμαστε* (eímaste) | we are |
  | *εσείς* (eseís) | *είστε* (eíste) | you are, plural or polite |
  | *αυτοί, αυτές, αυτά* (aftoí, aftés, aftá) | *είναι* | they are |

  **Unlike English**, Greek usually leaves the pronoun out, since the verb shows the person. *Είμαι εδώ* (Eímai edó) is a whole sentence, "I am here". Add the pronoun only for contrast or emphasis.

  Use the plural "you" for any group, and also to be polite to one person.

  **Watch out:** there is no word for "a" before a job. "I am a doctor" is *Είμαι γιατρός* (Eímai giatrós).
tip: The everyday greeting follows the two words for "you". Say *γεια σου* (geia sou) to a friend and *γεια σας* (geia sas) to a stranger or a group. Both wish the person health, and both also mean goodbye.
vocabulary:
  - εγώ = I = egó
  - εσύ = you (a friend) = esý
  - αυτός = he, this = aftós
  - αυτή = she, this = aftí
  - αυτό = it, this = aftó
  - εμείς = we = emeís
  - εσείς = you (plural or polite) = eseís
  - αυτοί = they = aftoí
  - είμαι = I am = eímai
  - είσαι = you are = eísai
  - είναι = is, they are = eínai
  - είμαστε = we are = eímaste
  - είστε = you are (plural or polite) = eíste
  - γιατρός = doctor = giatrós
  - καλά = well, fine = kalá
examples:
  - <Είμαι|I am|verb> <γιατρός|doctor|complement>. = I am a doctor. = Eímai giatrós.
  - <Εμείς|we|subject> <είμαστε|are|verb> <εδώ|here|place>. = We are here. = Emeís eímaste edó.
exercises:
  i-am-fine:
    choice: Εγώ ___ καλά. = I am fine. = Egó ___ kalá.
    answer: είμαι
    wrong: είσαι | είναι
    why: The form that goes with *εγώ* (egó) is *είμαι* (eímai).
  she-doctor:
    choice: Αυτή ___ γιατρός. = She is a doctor. = Aftí ___ giatrós.
    answer: είναι
    wrong: είμαι | είστε
    why: He, she and it all take *είναι* (eínai).
  you-are-here:
    choice: Εσείς ___ εδώ. = You are here. (polite) = Eseís ___ edó.
    answer: είστε
    wrong: είσαι | είμαστε
    why: Polite *εσείς* (eseís) takes the plural form even for one person.
  we-are-fine:
    choice: ___ είμαστε καλά. = We are fine. = ___ eímaste kalá.
    answer: Εμείς
    wrong: Εσείς | Αυτοί
    why: The verb *είμαστε* (eímaste) means "we are", so its pronoun is *εμείς* (emeís).
  you-are-there:
    gap: Εσύ ___ εκεί. = You are there. = Esý ___ ekeí.
    answer: είσαι
    wrong: είστε | είμαι
    why: Friendly *εσύ* (esý) has its own form, *είσαι* (eísai).
  they-are-here:
    gap: Αυτοί ___ εδώ. = They are here. = Aftoí ___ edó.
    answer: είναι
    wrong: είμαστε | είστε
    why: The one form *είναι* (eínai) serves for both "is" and "they are".
  you-and-i-here:
    gap: Εσύ και εγώ ___ εδώ. = You and I are here. = Esý kai egó ___ edó.
    answer: είμαστε
    wrong: είμαι | είσαι
    why: You plus I makes "we", so the verb is *είμαστε* (eímaste).
  he-doctor:
    order: He is a doctor.
    answer: Αυτός είναι γιατρός. | Είναι γιατρός αυτός. | Γιατρός είναι αυτός. | Είναι γιατρός. | Γιατρός είναι.
    wrong: είσαι
    why: After *αυτός* (aftós) comes *είναι* (eínai), then the job with no article.
  we-are-there:
    order: We are there.
    answer: Εμείς είμαστε εκεί. | Εκεί είμαστε εμείς. | Εμείς εκεί είμαστε. | Είμαστε εκεί. | Εκεί είμαστε.
    wrong: είστε
    why: The pronoun *εμείς* (emeís) pairs with *είμαστε* (eímaste).
  i-am-here:
    translate: I am here.
    answer: (/Εγώ) είμαι εδώ. | Εδώ είμαι. | Εγώ εδώ είμαι.
    wrong: είναι
    why: The verb *είμαι* (eímai) already means "I am", so no pronoun is needed.
  you-doctor:
    translate: You are a doctor. (to a friend)
    answer: (/Εσύ) είσαι γιατρός. | Γιατρός είσαι.
    wrong: είστε
    why: A friend takes *είσαι* (eísai), and the job needs no word for "a".
  she-is-fine:
    translate: She is fine.
    answer: (Αυτή/Εκείνη/) είναι καλά. | Καλά είναι.
    wrong: είμαι
    why: For "she", use *είναι* (eínai). The word *καλά* (kalá) never changes here.
