title: My, your, his and her
note: |
  **Unlike English**, Arabic shows the owner with an ending on the noun. Here is *بيت* (bayt), "house":

  | Arabic | Reading | English |
  |---|---|---|
  | *بَيْتِي* | baytī | my house |
  | *بَيْتُكَ* | baytuka | your house (to a man) |
  | *بَيْتُكِ* | baytuki | your house (to a woman) |
  | *بَيْتُهُ* | baytuhu | his house |
  | *بَيْتُهَا* | baytuhā | her house |
  | *بَيْتُنَا* | baytunā | our house |
  | *بَيْتُكُمْ* | baytukum | your house (to a group) |
  | *بَيْتُهُمْ* | baytuhum | their house |

  The linking u can become a or i, depending on the word's job in the sentence. The letters stay the same.

  Before an ending, *ة* opens into an ordinary *ت* (t): *سيارة* (sayyāra) becomes *سيارتي* (sayyāratī), "my car".

  **Watch out:** a noun with an owner is already definite, so it never takes *الـ* (al-). Its adjective does: *بيتي الجديد* (baytī l-jadīd) is "my new house", while *بيتي جديد* (baytī jadīd) is "My house is new."
tip: "\"Please\" is literally \"from your kindness\", so it carries one of these endings. In conversation *من فضلك* is said min faḍlak to a man and min faḍlik to a woman."
vocabulary:
  - اِسْمِي = my name = ismī
  - اِسْمُكَ = your name (to a man) = ismuka
  - اِسْمُكِ = your name (to a woman) = ismuki
  - اِسْمُهُ = his name = ismuhu
  - اِسْمُهَا = her name = ismuhā
  - بَيْتِي = my house = baytī
  - بَيْتُنَا = our house = baytunā
  - بَيْتُكُمْ = your house (to a group) = baytukum
  - بَيْتُهُمْ = their house = baytuhum
  - سَيَّارَتِي = my car = sayyāratī
  - سَيَّارَتُهُ = his car = sayyāratuhu
  - غُرْفَتِي = my room = ghurfatī
  - غُرْفَتُهَا = her room = ghurfatuhā
  - أُمِّي = my mother = ummī
examples:
  - <اسمي|my name|subject> <نور|Nur|complement>. = My name is Nur. = ismī Nūr.
  - <سيارته|his car|subject> <أمام بيتنا|in front of our house|place>. = His car is in front of our house. = sayyāratuhu amāma baytinā.
exercises:
  her-name:
    choice: ___ ليلى. = Her name is Layla. = ___ Laylā.
    answer: اِسْمُهَا
    wrong: اِسْمُهُ | اِسْمِي
    why: The ending *ـها* (-hā) means "her".
  your-name-woman:
    choice: ما ___؟ = What is your name? (to a woman) = mā ___?
    answer: اِسْمُكِ
    wrong: اِسْمُكَ | اِسْمُهَا
    why: The ending -ki addresses a woman, with the same vowel as *أنتِ* (anti).
  our-house:
    choice: هذا ___. = This is our house. = hādhā ___.
    answer: بَيْتُنَا
    wrong: بَيْتُكُمْ | بَيْتُهُمْ
    why: "\"Our\" is the ending *ـنا* (-nā)."
  my-new-car:
    choice: سيارتي ___ صغيرة. = My new car is small. = sayyāratī ___ ṣaghīra.
    answer: الْجَدِيدَة
    wrong: جَدِيد | الْجَدِيد
    why: "\"My car\" is definite and feminine, so its adjective takes both *الـ* (al-) and *ة*."
  where-my-room:
    gap: أين ___؟ = Where is my room? = ayna ___?
    answer: غُرْفَتِي | حجرتي
    wrong: غُرْفَتُهَا | الْغُرْفَة
    why: The *ة* of *غرفة* (ghurfa) opens into t before the ending -ī.
  their-house:
    gap: ___ كبير. = Their house is big. = ___ kabīr.
    answer: بَيْتُهُمْ | منزلهم | (بيتهن/بيتهما/منزلهن/منزلهما)
    wrong: بَيْتُكُمْ | بَيْتُنَا
    why: "\"Their\" is *ـهم* (-hum), just like the pronoun \"they\"."
  his-car:
    gap: ___ قديمة. = His car is old. = ___ qadīma.
    answer: سَيَّارَتُهُ
    wrong: سَيَّارَتِي | السَّيَّارَة
    why: The ending -hu matches the male owner, while the adjective matches the feminine car.
  my-house-next-to-school:
    order: My house is next to the school.
    answer: بَيْتِي بِجَانِب الْمَدْرَسَة.
    wrong: أَنَا
    why: The ending of *بيتي* (baytī) already says "my", so no pronoun is needed.
  your-new-house:
    order: Your new house is beautiful. (to a group)
    answer: بَيْتُكُمْ الْجَدِيد جَمِيل.
    wrong: جَدِيد
    why: The ending -kum makes the house definite, so "new" takes the article.
  my-name-omar:
    translate: My name is Omar.
    answer: اِسْمِي (/هُوَ) عُمَر. | أَنَا اِسْمِي عُمَر.
    wrong: اِسْمُهُ
    why: Add -ī to *اسم* (ism), "name", and follow it with the name.
  my-mother-doctor:
    translate: My mother is a doctor.
    answer: (أُمِّي/والدتي) (طَبِيبَة/دكتورة).
    wrong: طَبِيب | أُمّ
    why: "\"My mother\" is *أمي* (ummī), and her job takes the feminine ending."
  her-room-small:
    translate: Her room is small.
    answer: (غُرْفَتُهَا/حجرتها) صَغِيرَة.
    wrong: الصَّغِيرَة | غُرْفَتِي
    why: A bare adjective after *غرفتها* (ghurfatuhā) makes a sentence. With the article it would be "her small room".
