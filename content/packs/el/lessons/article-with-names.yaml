title: Names take the article
note: |
  When you talk about someone in Greek, you put "the" before the name. Men take *ο* (o) and women take *η* (i). This holds even when you introduce yourself: *Είμαι η Μαρία* (Eímai i María) is literally "I am the Maria".

  | Kind of name | Greek | English |
  |---|---|---|
  | a man | *ο Νίκος* (o Níkos) | Nikos |
  | a woman | *η Ελένη* (i Eléni) | Eleni |
  | with a title | *η κυρία Άννα* (i kyría Ánna) | Mrs Anna |
  | a country | *η Ελλάδα* (i Elláda) | Greece |
  | a city | *το Λονδίνο* (to Londíno) | London |

  Places have a gender like any other noun, and the ending is your guide. Most countries are feminine, but Canada is masculine: *ο Καναδάς* (o Kanadás). With two names, repeat the article before each.

  **Watch out:** drop the article when you speak directly to the person. "Good morning, Maria" is simply *Καλημέρα, Μαρία* (Kaliméra, María). Most men's names then lose their last letter too: *Καλημέρα, Νίκο* (Kaliméra, Níko).
tip: Many Greeks make as much of their name day as of their birthday. Every Nikos celebrates on 6 December and every Eleni on 21 May. Wish them *χρόνια πολλά* (chrónia pollá), "many years".
vocabulary:
  - Μαρία = Maria = María
  - Ελένη = Eleni = Eléni
  - Άννα = Anna = Ánna
  - Νίκος = Nikos = Níkos
  - Κώστας = Kostas = Kóstas
  - Ελλάδα = Greece = Elláda
  - Αθήνα = Athens = Athína
  - Λονδίνο = London = Londíno
  - Καναδάς = Canada = Kanadás
  - κυρία = Mrs, lady = kyría
  - κύριος = Mr, gentleman = kýrios
  - μακριά = far away = makriá
  - κοντά = near = kontá
examples:
  - <Η Μαρία|the Maria|subject> <είναι|is|verb> <εδώ|here|place>. = Maria is here. = I María eínai edó.
  - <Καλημέρα|good day|expression>, <είμαι|I am|verb> <ο Νίκος|the Nikos|complement>. = Good morning, I am Nikos. = Kaliméra, eímai o Níkos.
exercises:
  kostas-doctor:
    choice: ___ Κώστας είναι γιατρός. = Kostas is a doctor. = ___ Kóstas eínai giatrós.
    answer: Ο
    wrong: Η | Το
    why: A man's name takes the masculine article *ο* (o).
  i-am-eleni:
    choice: Είμαι ___ Ελένη. = I am Eleni. = Eímai ___ Eléni.
    answer: η
    wrong: ο | το
    why: A woman puts *η* (i) before her own name too.
  london-far-away:
    choice: ___ Λονδίνο είναι μακριά. = London is far away. = ___ Londíno eínai makriá.
    answer: Το
    wrong: Ο | Η
    why: The name *Λονδίνο* (Londíno) ends in *-ο* (-o), so it is neuter.
  how-you-greet-anna-in:
    choice: How do you greet Anna in the morning?
    answer: Καλημέρα, Άννα!
    wrong: Καλημέρα, η Άννα! | Καλημέρα, το Άννα!
    why: You are speaking to Anna, not about her, so there is no article.
  athens-is-near:
    gap: ___ Αθήνα είναι κοντά. = Athens is near. = ___ Athína eínai kontá.
    answer: Η
    wrong: Το | Ο
    why: Cities need an article, and *Αθήνα* (Athína) is feminine.
  this-mr-nikos:
    gap: Αυτός είναι ___ κύριος Νίκος. = This is Mr Nikos. = Aftós eínai ___ kýrios Níkos.
    answer: ο
    wrong: η | το
    why: The article goes before the title *κύριος* (kýrios).
  canada-far-away:
    gap: ___ Καναδάς είναι μακριά. = Canada is far away. = ___ Kanadás eínai makriá.
    answer: Ο
    wrong: Η | Το
    why: The ending of *Καναδάς* (Kanadás) makes it masculine.
  anna-and-nikos-here:
    order: Anna and Nikos are here.
    answer: Η Άννα και ο Νίκος είναι εδώ. | Ο Νίκος και η Άννα είναι εδώ. | Εδώ είναι η Άννα και ο Νίκος. | Είναι εδώ η Άννα και ο Νίκος.
    wrong: το
    why: Each name has its own article.
  this-is-maria:
    order: This is Maria.
    answer: Αυτή είναι η Μαρία. | Η Μαρία είναι αυτή.
    wrong: ο
    why: To introduce a woman, say *αυτή είναι* (aftí eínai) and keep *η* (i) before her name.
  i-am-kostas:
    translate: I am Kostas.
    answer: (/Εγώ) είμαι ο Κώστας. | Ο Κώστας είμαι.
    wrong: η
    why: After *είμαι* (eímai), a man's name still needs *ο* (o).
  eleni-is-fine:
    translate: Eleni is fine.
    answer: Η Ελένη είναι καλά. | Είναι καλά η Ελένη. | Καλά είναι η Ελένη.
    wrong: ο
    why: You are talking about Eleni, so her name takes *η* (i).
  greece-far-away:
    translate: Greece is far away.
    answer: Η Ελλάδα είναι μακριά. | Είναι μακριά η Ελλάδα.
    wrong: το
    why: Countries take the article, and *Ελλάδα* (Elláda) is feminine.
