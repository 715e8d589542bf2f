title: The passive
note: |
  **Unlike English**, Arabic makes a verb passive by changing its vowels. The past has u first and i before the last root letter. The present has u in the prefix and a before the last root letter.

  | Active | Past passive | Present passive |
  |---|---|---|
  | *كَتَبَ* | *كُتِبَ* (kutiba) | *يُكْتَب* (yuktab) |
  | *اِسْتَخْدَمَ* | *اُسْتُخْدِمَ* (ustukhdima) | *يُسْتَخْدَم* (yustakhdam) |
  | *قَالَ* | *قِيلَ* (qīla) | *يُقَال* (yuqāl) |
  | *بَنَى* | *بُنِيَ* (buniya) | *يُبْنَى* (yubnā) |

  The old object becomes the subject. It is nominative, and the verb agrees with it: *كُتِبَت الرسالة*, "The letter was written." Writers often add just the first u as a hint.

  News reports also use *تمّ* (tamma), "was completed", with a verbal noun: *تمّ توقيع العقد*, "The contract was signed."

  **Watch out:** the passive is for when the doer goes unnamed. Newspapers do write *من قِبَل* for "by", but careful style turns "It was written by Omar" into "Omar wrote it".
vocabulary:
  - نَشَرَ = he published = nashara
  - بَنَى = he built = banā
  - سَرَقَ = he stole = saraqa
  - وُلِدَ = he was born = wulida
  - تَرْجَمَ = he translated = tarjama
  - تَمَّ = it was completed = tamma
  - تَوْقِيع = signing = tawqīʿ
  - تَأْجِيل = postponing = taʾjīl
  - الْعَقْد = the contract = al-ʿaqd
  - الرِّوَايَة = the novel = ar-riwāya
  - الْمَسْجِد = the mosque = al-masjid
  - الْكَلِمَة = the word = al-kalima
  - يَتِمّ = it is completed = yatimm
examples:
  - <تُرجمت|was translated|verb> <الرواية|the novel|subject> <إلى عشرين لغة|into twenty languages|detail>. = The novel was translated into twenty languages. = turjimat ar-riwāya ilā ʿishrīn lugha.
  - <تم|was completed|verb> <توقيع العقد|the signing of the contract|subject> <أمس|yesterday|time>. = The contract was signed yesterday. = tamma tawqīʿ al-ʿaqd ams.
exercises:
  book-published:
    choice: ___ الكتاب قبل سنة. = The book was published a year ago. = ___ l-kitāb qabla sana.
    answer: نُشِرَ
    wrong: نَشَرَ | يُنْشَر
    why: The past passive has the vowels u and i.
  how-written:
    choice: كيف ___ هذه الكلمة؟ = How is this word written? = kayfa ___ hādhihi l-kalima?
    answer: تُكْتَب
    wrong: تَكْتُب | كَتَبَتْ
    why: The present passive has u in the prefix and a in the stem.
  i-was-born:
    choice: ___ في بيروت. = I was born in Beirut. = ___ fī Bayrūt.
    answer: وُلِدْتُ
    wrong: وَلَدْتُ | وُلِدَتْ
    why: The passive takes the usual ending -tu. With active vowels it would mean "I gave birth".
  subject-case:
    choice: فُتِحَ ___. = The door was opened. = futiḥa ___.
    answer: البابُ
    wrong: البابَ | البابِ
    why: The door is now the subject, so it is nominative.
  mosque-built:
    gap: ___ هذا المسجد قبل ألف سنة. = This mosque was built a thousand years ago. = ___ hādhā l-masjid qabla alf sana.
    answer: بُنِيَ | تم بناء
    wrong: بَنَى | يُبْنَى
    why: The i of the passive turns the final *ى* into *ي*.
  it-is-said:
    gap: ___ إن الامتحان صعب. = It is said that the exam is difficult. = ___ inna l-imtiḥān ṣaʿb.
    answer: يُقَال | قِيلَ
    wrong: يَقُول | قَالَ
    why: A hollow verb has long ā in the present passive.
  meeting-postponed:
    gap: تم ___ الاجتماع. = The meeting was postponed. = tamma ___ al-ijtimāʿ.
    answer: تَأْجِيل | إرجاء
    wrong: أُجِّلَ | التَّأْجِيل
    why: After *تم* comes a verbal noun, here as the first part of an iḍāfa.
  room-not-used:
    order: This room is not used.
    answer: لا تُسْتَخْدَم هذه الغرفة. | هذه الغرفة لا تُسْتَخْدَم.
    wrong: تَسْتَخْدِم
    why: The room does not use anything, so choose the form with u and a.
  contract-will-be-signed:
    order: The contract will be signed tomorrow.
    answer: سيتم توقيع العقد غدًا. | غدًا سيتم توقيع العقد. | سيتم غدًا توقيع العقد. | توقيع العقد سيتم غدًا.
    wrong: تم
    why: The future of *تم* is *سيتم*, followed by the verbal noun.
  car-stolen:
    translate: My car was stolen.
    answer: (/لقد) سُرِقَتْ سيارتي. | سيارتي سُرِقَتْ. | (/لقد) (تمت/تم) سرقة سيارتي.
    wrong: سَرَقَتْ | كانت
    why: The passive agrees with the feminine car, and needs no word for "was".
  where-born:
    translate: Where were you born? (to a man)
    answer: أين وُلِدْتَ؟
    wrong: كُنْتَ | وُلِدَ
    why: All of "were you born" is the one passive verb *وُلِدْتَ*.
  book-translated:
    translate: The book was translated into Arabic.
    answer: (تُرْجِمَ الكتاب/الكتاب تُرْجِمَ/تمت ترجمة الكتاب) إلى (/اللغة) العربية.
    wrong: تَرْجَمَ | كان
    why: Longer verbs follow the same rule, with u first and i before the last letter.
