title: Linking two nouns with “iḍāfa”
note: |
  Arabic has no apostrophe-s, and needs no word for "of". It sets two nouns side by side, **the thing first and its owner second**. This pair is called an iḍāfa.

  | Arabic | Reading | English |
  |---|---|---|
  | *باب البيت* | bāb al-bayt | the door of the house |
  | *كتاب ليلى* | kitāb Laylā | Layla's book |
  | *سيارة المعلم* | sayyārat al-muʿallim | the teacher's car |
  | *فنجان قهوة* | finjān qahwa | a cup of coffee |

  The last noun decides whether the whole pair is definite. If the first noun ends in *ة*, that ending is said -at.

  An adjective cannot split the pair, so it waits until the end: *سيارة المعلم الجديدة* (sayyārat al-muʿallim al-jadīda), "the teacher's new car".

  **Watch out:** English says "the" twice in "the door of the house", but the first noun of an iḍāfa never takes *الـ* (al-). *الباب البيت* is wrong.
tip: Parents are often addressed with an iḍāfa built on their eldest son's name. Omar's mother is *أم عمر* (Umm ʿUmar) and his father *أبو عمر* (Abū ʿUmar). It is both warm and respectful.
vocabulary:
  - مِفْتَاح = key = miftāḥ
  - الْمِفْتَاح = the key = al-miftāḥ
  - مُدِير = manager = mudīr
  - الْمُدِير = the manager = al-mudīr
  - اِسْم = name = ism
  - رَقْم = number = raqm
  - الرَّقْم = the number = ar-raqm
  - فِنْجَان = cup = finjān
examples:
  - <مفتاح السيارة|the key of the car|subject> <على المكتب|on the desk|place>. = The car key is on the desk. = miftāḥ as-sayyāra ʿalā l-maktab.
  - <هذه|this|subject> <غرفة سامي|the room of Sami|complement>. = This is Sami's room. = hādhihi ghurfat Sāmī.
exercises:
  house-door:
    choice: ___ البيت قديم. = The door of the house is old. = ___ al-bayt qadīm.
    answer: بَاب
    wrong: الْبَاب | الْمِفْتَاح
    why: The first noun has no article. It is made definite by *البيت* (al-bayt).
  teachers-book:
    choice: Which means "the teacher's book"?
    answer: كِتَاب الْمُعَلِّم
    wrong: الْمُعَلِّم كِتَاب | الْكِتَاب الْمُعَلِّم
    why: The thing comes first without an article, then the owner, as in kitāb al-muʿallim.
  hotel-manager:
    choice: هو مدير ___. = He is the manager of the hotel. = huwa mudīr ___.
    answer: الْفُنْدُق
    wrong: فُنْدُق | الْمُدِير
    why: The article on the last noun makes the whole pair definite. Without it he is "a hotel manager".
  omars-car-new:
    choice: سيارة عمر ___. = Omar's car is new. = sayyārat ʿUmar ___.
    answer: جَدِيدَة
    wrong: جَدِيد | الْجَدِيد
    why: The car is what is new, so the adjective agrees with feminine *سيارة* (sayyāra).
  room-key:
    gap: أين ___ الغرفة؟ = Where is the room key? = ayna ___ al-ghurfa?
    answer: مِفْتَاح
    wrong: الْمِفْتَاح | الرَّقْم
    why: Arabic says "key the-room", with bare *مفتاح* (miftāḥ) first.
  restaurant-name:
    gap: ما ___ المطعم؟ = What is the name of the restaurant? = mā ___ al-maṭʿam?
    answer: اِسْم
    wrong: اِسْمُهُ | اِسْمِي
    why: The owner is named next, so *اسم* (ism) takes no ending and no article.
  managers-car:
    gap: هذه ___ المدير. = This is the manager's car. = hādhihi ___ al-mudīr.
    answer: سَيَّارَة
    wrong: السَّيَّارَة | سَيَّارَتُهُ
    why: As the first noun, *سيارة* keeps its spelling but is said sayyārat.
  layla-house-big:
    order: Layla's house is big.
    answer: بَيْت لَيْلَى كَبِير.
    wrong: الْبَيْت
    why: The house comes before its owner, the reverse of English.
  cup-of-coffee:
    order: This is a cup of coffee.
    answer: هَذَا فِنْجَان قَهْوَة.
    wrong: هَذِهِ
    why: Neither noun has an article, so the pair is indefinite. "This" matches masculine *فنجان* (finjān).
  room-number:
    translate: the number of the room
    answer: رَقْم (الْغُرْفَة/الحجرة)
    wrong: الرَّقْم | غُرْفَة
    why: Only the last noun carries *الـ* (al-), and nothing stands for "of".
  omars-mother:
    translate: Omar's mother is a teacher.
    answer: (أُمّ/والدة) عُمَر (مُعَلِّمَة/مدرسة/أستاذة).
    wrong: مُعَلِّم | أُمِّي
    why: The subject is *أم* (umm), the first noun of the pair, so the job is feminine.
  where-school-door:
    translate: Where is the door of the school?
    answer: أَيْنَ (/هُوَ) بَاب الْمَدْرَسَة؟
    wrong: الْبَاب
    why: The word *باب* (bāb) drops "the" because another noun follows as its owner.
