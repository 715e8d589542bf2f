title: Wanting, liking and the ending “-an”
note: |
  The object follows the verb: *أشرب القهوة* (ashrab al-qahwa), "I drink coffee." Two very useful verbs have u in their prefix: *أريد* (urīd), "I want", and *أحب* (uḥibb), "I like" or "I love".

  An **indefinite object** takes the ending -an. On most masculine nouns it is written with an extra alif, so you see it even without vowel marks.

  | Object | Example | Extra alif? |
  |---|---|---|
  | indefinite | *أريد كتابًا* (urīd kitāban) | yes |
  | with *الـ* or an owner | *أريد الكتاب* (urīd al-kitāb) | no |
  | ending in *ة* or *اء* | *أريد قهوة* (urīd qahwa) | no |

  Where no alif is written, relaxed speech drops the -an, and so do our readings. An adjective copies the ending: *أريد بيتًا كبيرًا* (urīd baytan kabīran).

  Before a verb, "what" is *ماذا* (mādhā).

  **Watch out:** things you like in general take the article. "I like tea" is *أحب الشاي* (uḥibb ash-shāy).
tip: In the Gulf, your host keeps refilling your tiny coffee cup. To show that you have had enough, rock it gently from side to side as you hand it back with your right hand.
vocabulary:
  - أُرِيد = I want = urīd
  - يُرِيد = he wants = yurīd
  - تُرِيد = she wants, you want = turīd
  - أُحِبّ = I like, I love = uḥibb
  - تُحِبّ = she likes, you like = tuḥibb
  - أَشْرَب = I drink = ashrab
  - تَشْرَب = she drinks, you drink = tashrab
  - مَاذَا = what (before a verb) = mādhā
  - كِتَابًا = a book (as object) = kitāban
  - قَلَمًا = a pen (as object) = qalaman
  - بَيْتًا = a house (as object) = baytan
  - خُبْزًا = some bread (as object) = khubzan
  - كَبِيرًا = big (with an object) = kabīran
  - جَدِيدًا = new (with an object) = jadīdan
  - الشَّاي = the tea = ash-shāy
  - الْقَهْوَة = the coffee = al-qahwa
examples:
  - <أريد|I want|verb> <حليبًا|some milk|object>، <من فضلك|please|expression>. = I'd like some milk, please. = urīd ḥalīban, min faḍlak.
  - <أمي|my mother|subject> <تحب|likes|verb> <الشاي|the tea|object>. = My mother likes tea. = ummī tuḥibb ash-shāy.
exercises:
  want-pen:
    choice: أريد ___. = I want a pen. = urīd ___.
    answer: قَلَمًا
    wrong: قَلَم | الْقَلَم
    why: "\"A pen\" is an indefinite object, so it ends in -an, written with an alif."
  like-coffee:
    choice: أحب ___. = I like coffee. = uḥibb ___.
    answer: الْقَهْوَة
    wrong: قَهْوَة | الشَّاي
    why: Coffee in general takes the article, although English has none.
  what-drink:
    choice: ___ تشرب؟ = What are you drinking? = ___ tashrab?
    answer: مَاذَا
    wrong: هَلْ | مَتَى
    why: Before a verb, ask "what" with *ماذا* (mādhā).
  big-house:
    choice: يريد بيتًا ___. = He wants a big house. = yurīd baytan ___.
    answer: كَبِيرًا
    wrong: كَبِير | الْكَبِير
    why: The adjective copies the -an of *بيتًا* (baytan).
  some-bread:
    gap: هل تريد ___؟ = Do you want some bread? = hal turīd ___?
    answer: خُبْزًا | بعض الْخُبْز
    wrong: خُبْز | قَلَمًا
    why: "\"Some bread\" is indefinite, so *خبز* (khubz) adds -an."
  layla-wants:
    gap: ليلى ___ سيارة. = Layla wants a car. = Laylā ___ sayyāra.
    answer: تُرِيد
    wrong: يُرِيد | أُرِيد
    why: "\"She\" takes the t prefix, which is tu- in *تريد* (turīd)."
  want-the-book:
    gap: أريد ___. = I want the book. = urīd ___.
    answer: الْكِتَاب
    wrong: كِتَابًا | كِتَاب
    why: A noun with *الـ* (al-) never takes -an.
  new-book:
    order: I want a new book.
    answer: أُرِيد كِتَابًا جَدِيدًا.
    wrong: جَدِيد
    why: The verb comes first, then the object and its adjective, both with -an.
  not-drink-tea:
    order: I don't drink tea.
    answer: لَا أَشْرَب الشَّاي.
    wrong: تَشْرَب
    why: The order is *لا* (lā), verb, object, and tea in general has the article.
  want-room:
    translate: I want a room.
    answer: (/أَنَا) أُرِيد (غُرْفَة/حجرة).
    wrong: الْغُرْفَة | يُرِيد
    why: A noun ending in *ة* takes no extra alif as an object.
  love-this-city:
    translate: I love this city.
    answer: (/أَنَا) أُحِبّ هَذِهِ الْمَدِينَة.
    wrong: هَذَا | مَدِينَة
    why: The object "this city" is definite and follows *أحب* (uḥibb) unchanged.
  he-wants-house:
    translate: He wants a house.
    answer: (/هُوَ) يُرِيد (بَيْتًا/منزلًا).
    wrong: بَيْت | تُرِيد
    why: The house is masculine and indefinite, so as an object it is *بيتًا* (baytan).
