title: Long vowels and letters that do not join
teachesScript: true
note: |
  Short vowels are marks, but the three long vowels are full letters. Hold them twice as long. Readings show them with a bar: ā, ī, ū.

  | Letter | Sound | Example |
  |---|---|---|
  | *ا* | ā | *بَاب* (bāb), door |
  | *و* | ū or w | *نُور* (nūr), light |
  | *ي* | ī or y | *كَبِير* (kabīr), big |
  | *د* | d | *وَلَد* (walad), boy |
  | *ذ* | dh, the th of "this" | *لَذِيذ* (ladhīdh), delicious |
  | *ر* | tapped r | *نَار* (nār), fire |
  | *ز* | z | *زَيْت* (zayt), oil |

  Before another letter, *ي* shrinks to *يـ*, with two dots below. After a short a, *و* and *ي* make the glides aw and ay, as in *بَيْت* (bayt), "house".

  Six letters **never join to the next letter**: *ا د ذ ر ز و*. They leave a small break inside the word, and the next letter starts afresh.

  **Watch out:** *ا* (ā) and *ل* (l) are both tall, but only l joins onward.
vocabulary:
  - بَاب = door = bāb
  - بَيْت = house = bayt
  - نُور = light; Nur (a woman's name) = nūr
  - نَار = fire = nār
  - وَلَد = boy = walad
  - زَيْت = oil = zayt
  - كَبِير = big = kabīr
  - لَذِيذ = delicious = ladhīdh
  - زَيْد = Zayd (a man's name) = Zayd
  - بَيْرُوت = Beirut = Bayrūt
examples:
  - <زَيْد|Zayd|subject> <وَلَد كَبِير|a big boy|complement>. = Zayd is a big boy. = Zayd walad kabīr.
  - <نُور|Nur|subject> <مِنْ بَيْرُوت|from Beirut|place>. = Nur is from Beirut. = Nūr min Bayrūt.
exercises:
  letter-z:
    choice: Which letter is z, as in “zoo”?
    answer: ز
    wrong: ر | ذ
    why: The letter *ز* (z) is *ر* (r) with a dot. Both drop below the line.
  letter-d:
    choice: Which letter is d, as in “door”?
    answer: د
    wrong: ذ | و
    why: The letter *د* (d) sits on the line and has no dot.
  word-nur:
    choice: Which word reads nūr, "light"?
    answer: نُور
    wrong: نَار | وَلَد
    why: Long ū is written with *و*. With *ا* the word is nār, "fire".
  non-joining-letter:
    choice: Which letter never joins to the next one?
    answer: ر
    wrong: ل | ي
    why: The letter *ر* (r) is one of the six that leave a break after them.
  bab-vowel:
    gap: بَ___ب = door (add long ā) = b___b
    answer: ا
    wrong: و | ل
    why: Long ā is *ا*. It does not join onward, so the last b stands alone.
  kabir-vowel:
    gap: كَبِ___ر = big (add long ī) = kab___r
    answer: ي
    wrong: ا | و
    why: Long ī is *ي*, which becomes a tooth with two dots below inside a word.
  ladhidh-last-letter:
    gap: لَذِي___ = delicious (add dh) = ladhī___
    answer: ذ
    wrong: د | ز
    why: A dot turns *د* (d) into *ذ* (dh), the sound that begins "this".
  letters-of-walad:
    order: Spell “walad” (w, l, d). The first letter goes on the right.
    answer: و ل د
    wrong: ر
    why: At the start of *وَلَد* (walad), the letter *و* is the consonant w.
  zayd-big-boy:
    order: Zayd is a big boy. (Zayd walad kabīr)
    answer: زَيْد وَلَد كَبِير.
    wrong: زَيْت
    why: The name *زَيْد* (Zayd) ends in d. With a final t it would be zayt, "oil".
  write-bayt:
    translate: house (bayt)
    answer: بَيْت
    wrong: بِنْت | بَاب
    why: The middle letter has two dots below, so it is y. One dot above would give bint.
  write-nar:
    translate: fire (nār)
    answer: نَار
    wrong: نُور | بَاب
    why: The long ā needs the letter *ا* between n and r.
  write-zayt:
    translate: oil (zayt)
    answer: زَيْت
    wrong: بَيْت | زَيْد
    why: The first letter, *ز* (z), stands apart because it never joins onward.
