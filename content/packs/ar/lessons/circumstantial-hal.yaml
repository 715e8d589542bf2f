title: Describing the circumstances
note: |
  The **ḥāl**, or "state", tells how someone was while doing something. There are four common ways to build it:

  | Kind | Example | English |
  |---|---|---|
  | one word | *دخل مبتسمًا* | He came in smiling. |
  | present verb | *دخل يبتسم* | He came in smiling. |
  | *و* and a pronoun | *دخل وهو يبتسم* | He came in, smiling as he did so. |
  | *وقد* and a past verb | *وصل وقد بدأ الدرس* | He arrived when the lesson had already begun. |

  A one-word ḥāl is usually a participle. It is always **indefinite and accusative**, and agrees in gender and number: *دخلت مبتسمةً*, *دخلوا مبتسمين*.

  The *و* here means "while" or "when", not "and": *زرتُ مصر وأنا صغير*, "I visited Egypt when I was little." What follows it is an ordinary sentence, so its description is nominative.

  **Unlike English**, a simultaneous action stays in the present even in a story about the past.

  **Watch out:** with the article, the word becomes a plain adjective. *دخل الرجل المبتسم* is "The smiling man came in."
vocabulary:
  - مُبْتَسِم = smiling = mubtasim
  - مُتَأَخِّر = late = mutaʾakhkhir
  - مُسْرِع = hurrying = musriʿ
  - مُتْعَب = tired = mutʿab
  - يَضْحَك = he laughs = yaḍḥak
  - يَبْكِي = he cries = yabkī
  - وَقَدْ = when already = wa-qad
  - بَدَأَ = he began, it began = badaʾa
examples:
  - <رجع|returned|verb> <المسافرون|the travellers|subject> <متعبين|tired|detail>. = The travellers came back tired. = rajaʿa l-musāfirūn mutʿabīn.
  - <قرأت|read|verb> <ليلى|Layla|subject> <الرسالة|the letter|object> <وهي تضحك|while she laughs|detail>. = Layla laughed as she read the letter. = qaraʾat Laylā r-risāla wa-hiya taḍḥak.
exercises:
  arrived-late:
    choice: وصل المدير ___. = The manager arrived late. = waṣala l-mudīr ___.
    answer: مُتَأَخِّرًا
    wrong: مُتَأَخِّر | الْمُتَأَخِّر
    why: His state on arriving is indefinite and accusative.
  left-hurrying:
    choice: خرج الموظفون ___. = The employees left in a hurry. = kharaja l-muwaẓẓafūn ___.
    answer: مُسْرِعِين
    wrong: مُسْرِعُون | مُسْرِعًا
    why: The ḥāl is plural like the employees, and accusative, so it ends in -īn.
  girl-crying:
    choice: دخلت البنت ___ تبكي. = The girl came in crying. = dakhalat al-bint ___ tabkī.
    answer: وهي
    wrong: وهو | أن
    why: The pronoun after *و* matches the girl.
  when-i-was-little:
    choice: تعلمتُ العربية وأنا ___. = I learned Arabic when I was little. = taʿallamtu l-ʿarabiyya wa-anā ___.
    answer: صَغِير
    wrong: صَغِيرًا | الصَّغِير
    why: After *وأنا* comes an ordinary verbless sentence, so there is no -an.
  mother-smiling:
    gap: فتحت أمي الباب ___. = My mother opened the door smiling. (use a participle) = fataḥat ummī l-bāb ___.
    answer: مُبْتَسِمَةً | باسمةً | وهي مبتسمة
    wrong: مُبْتَسِمًا | الْمُبْتَسِمَةَ
    why: The ḥāl is feminine like the mother, but stays indefinite.
  had-already-begun:
    gap: وصلنا ___ بدأ الفيلم. = We arrived when the film had already begun. = waṣalnā ___ badaʾa l-fīlm.
    answer: وقد
    wrong: وهو | ونحن
    why: An action that was already complete is introduced by *وقد*.
  boys-laughing:
    gap: خرج الأولاد وهم ___. = The boys went out laughing. (use a verb) = kharaja l-awlād wa-hum ___.
    answer: يضحكون
    wrong: ضحكوا | يضحك
    why: The laughing happens at the same time, so the verb is present, and plural after *هم*.
  dont-eat-walking:
    order: Don't eat while you are walking. (to a man)
    answer: لا تأكل وأنت تمشي.
    wrong: مشيت
    why: The main verb comes first, then *وأنت* with a present verb.
  saw-him-sitting:
    order: I saw him sitting in the park.
    answer: رأيته جالسًا في الحديقة. | رأيته في الحديقة جالسًا.
    wrong: الجالس
    why: A ḥāl can describe the object too, and is still indefinite.
  he-returned-tired:
    translate: He came back tired.
    answer: (/هو) (رجع/عاد) (متعبًا/وهو متعب/تعبًا/مرهقًا/وهو مرهق).
    wrong: متعب | المتعب
    why: "\"Tired\" is his state on returning, so it takes -an."
  we-arrived-late:
    translate: We arrived late. (a mixed group; use a participle)
    answer: (/نحن) وصلنا متأخرين.
    wrong: متأخرون | متأخر
    why: English "late" never changes, but the ḥāl agrees with "we".
  she-left-laughing:
    translate: She went out laughing.
    answer: (/هي) خرجت (وهي تضحك/تضحك/ضاحكة/وهي ضاحكة).
    wrong: ضحكت | وهو
    why: The main verb is past, while the action that goes with it stays in the present.
