title: Breathy and curled-back consonants
teachesScript: true
note: |
  Hindi hears two differences that English ignores. The first is **breath**: each plain consonant below has a partner said with a puff of air, shown by h in the reading.

  The second is **tongue position**. For dental t and d, the tongue touches the teeth. For retroflex ṭ and ḍ, marked with a dot, it curls back.

  | Made at | Plain | With breath |
  |---|---|---|
  | Back of the mouth | *क* (ka) | *ख* (kha) |
  | Back of the mouth | *ग* (ga) | *घ* (gha) |
  | Palate | *च* (ca) | *छ* (cha) |
  | Palate | *ज* (ja) | *झ* (jha) |
  | Roof, tongue curled | *ट* (ṭa) | *ठ* (ṭha) |
  | Roof, tongue curled | *ड* (ḍa) | *ढ* (ḍha) |
  | Teeth | *त* (ta) | *थ* (tha) |
  | Teeth | *द* (da) | *ध* (dha) |
  | Lips | *प* (pa) | *फ* (pha) |
  | Lips | *ब* (ba) | *भ* (bha) |

  Three more letters complete the everyday set: *श* (śa) and *ष* (ṣa) both sound like "sh", and *ण* (ṇa) is a curled-back n.

  **Watch out:** in readings, c is the sound in "cheese", and ch is the same with more breath. *थ* (tha) is a breathy t, never the sound in "think". These differences change words: *सात* (sāt) is "seven", but *साथ* (sāth) is "together".
tip: Hindi speakers hear English t and d as curled-back sounds, so loanwords on signs are spelt with *ट* (ṭa) and *ड* (ḍa). Look out for *होटल* (hoṭal) and *टिकट* (ṭikaṭ).
vocabulary:
  - घर = house, home = ghar
  - खाना = food = khānā
  - चाय = tea = cāy
  - सात = seven = sāt
  - साथ = together = sāth
  - दूध = milk = dūdh
  - फल = fruit = phal
  - ठीक = fine = ṭhīk
  - भारत = India = bhārat
  - रोटी = flatbread = roṭī
  - दाल = lentils = dāl
  - छोटा = small = choṭā
  - शहर = city = śahar
examples:
  - <दाल|lentils|subject> <और|and|connector> <रोटी|flatbread|subject> = dal and roti = dāl aur roṭī
  - <छोटा|small|detail> <शहर|city|subject> = a small city = choṭā śahar
exercises:
  which-letter-kha-puff-air:
    choice: Which letter is kha, with a puff of air?
    answer: ख
    wrong: क | घ
    why: The breathy partner of *क* (ka) is *ख* (kha).
  which-letter-ta-tongue-curled:
    choice: Which letter is ṭa, with the tongue curled back?
    answer: ट
    wrong: त | थ
    why: The letter *ट* (ṭa) is retroflex. The other two are made at the teeth.
  which-word-means-seven:
    choice: Which word means seven (sāt)?
    answer: सात
    wrong: साथ | साठ
    why: It ends in the plain dental *त* (ta), with no puff of air.
  which-word-means-house:
    choice: Which word means house (ghar)?
    answer: घर
    wrong: धर | भर
    why: The top line of *घ* (gha) is unbroken, while *ध* (dha) and *भ* (bha) leave a gap in it.
  fruit:
    gap: ___ल = fruit = ___al
    answer: फ
    wrong: प | भ
    why: The word *फल* (phal) starts with a breathy p.
  milk:
    gap: दू___ = milk = dū___
    answer: ध
    wrong: द | घ
    why: The word *दूध* (dūdh) starts with a plain d and ends with a breathy one.
  fine:
    gap: ___क = fine = ___k
    answer: ठी
    wrong: थी | टी
    why: The first sound of *ठीक* (ṭhīk) is both curled back and breathy.
  hot-tea:
    order: hot tea (garam cāy)
    answer: गरम चाय
    wrong: दाल
    why: The word *चाय* (cāy) starts with *च* (ca), the sound in "cheese".
  small-house:
    order: a small house (choṭā ghar)
    answer: छोटा घर
    wrong: शहर
    why: The word *छोटा* (choṭā) has breathy *छ* (cha) and curled-back *ट* (ṭa).
  india:
    translate: India (bhārat)
    answer: भारत
    wrong: बारात | भरत
    why: Start with breathy *भ* (bha) and a long ā, and end with dental *त* (ta).
  food:
    translate: food (khānā)
    answer: खाना
    wrong: काना | गाना
    why: The breath matters, so start with *ख* (kha).
  flatbread:
    translate: flatbread (roṭī)
    answer: रोटी
    wrong: रोती | रोठी
    why: The ṭ of *रोटी* (roṭī) is curled back but has no puff of air.
