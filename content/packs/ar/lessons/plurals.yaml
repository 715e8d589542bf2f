title: Regular and broken plurals
note: |
  The Arabic plural is for three or more. There are three ways to make it.

  | Kind | Singular | Plural |
  |---|---|---|
  | men or mixed groups add *ون* (-ūn) | *معلم* (muʿallim) | *معلمون* (muʿallimūn) |
  | *ة* becomes *ات* (-āt) | *معلمة* (muʿallima) | *معلمات* (muʿallimāt) |
  | broken | *كتاب* (kitāb) | *كتب* (kutub) |
  | broken | *بيت* (bayt) | *بيوت* (buyūt) |
  | broken | *ولد* (walad) | *أولاد* (awlād) |
  | broken | *طالب* (ṭālib) | *طلاب* (ṭullāb) |

  A **broken plural** keeps the consonants and changes the vowels, like "foot" and "feet". **Unlike English**, Arabic does this with a great many everyday nouns, so learn each plural with its singular.

  Adjectives describing people become plural too: *المعلمون مشغولون* (al-muʿallimūn mashghūlūn), "The teachers are busy."

  After a preposition, or as an object, -ūn becomes *ين* (-īn): *مع المعلمين* (maʿa l-muʿallimīn).

  **Watch out:** -ūn is for people. Do not add it to a book or a house.
vocabulary:
  - مُعَلِّمُون = teachers = muʿallimūn
  - مُعَلِّمَات = teachers (women) = muʿallimāt
  - الْمُعَلِّمُون = the teachers = al-muʿallimūn
  - الْمُعَلِّمِين = the teachers (after a preposition) = al-muʿallimīn
  - طُلَّاب = students = ṭullāb
  - الطُّلَّاب = the students = aṭ-ṭullāb
  - الطَّالِبَات = the students (women) = aṭ-ṭālibāt
  - سَيَّارَات = cars = sayyārāt
  - بُيُوت = houses = buyūt
  - الْأَوْلَاد = the boys, the children = al-awlād
  - الْكُتُب = the books = al-kutub
  - مَشْغُول = busy = mashghūl
  - مَشْغُولُون = busy (men or a mixed group) = mashghūlūn
  - مَشْغُولَات = busy (women) = mashghūlāt
examples:
  - <هم|they|subject> <طلاب|students|complement> <من لبنان|from Lebanon|place>. = They are students from Lebanon. = hum ṭullāb min Lubnān.
  - <المعلمات|the women teachers|subject> <مشغولات|busy|complement>. = The teachers are busy. = al-muʿallimāt mashghūlāt.
exercises:
  they-teachers:
    choice: هم ___. = They are teachers. (men) = hum ___.
    answer: مُعَلِّمُون
    wrong: مُعَلِّمَات | مُعَلِّم
    why: A group of men adds -ūn to *معلم* (muʿallim).
  plural-of-house:
    choice: What is the plural of bayt, "house"?
    answer: بُيُوت
    wrong: بَيْتُون | بَيْتِي
    why: A house is not a person, so it cannot take -ūn. Its broken plural is *بيوت* (buyūt).
  women-busy:
    choice: الطالبات ___. = The students are busy. (women) = aṭ-ṭālibāt ___.
    answer: مَشْغُولَات
    wrong: مَشْغُولُون | مَشْغُول
    why: An adjective for a group of women ends in -āt, like the noun.
  with-teachers:
    choice: المدير مع ___. = The manager is with the teachers. = al-mudīr maʿa ___.
    answer: الْمُعَلِّمِين
    wrong: الْمُعَلِّمُون | الْمُعَلِّم
    why: After the preposition *مع* (maʿa), -ūn becomes -īn.
  cars-in-front:
    gap: أمام الفندق ___. = There are cars in front of the hotel. = amāma l-funduq ___.
    answer: سَيَّارَات
    wrong: سَيَّارَة | سَيَّارَتِي
    why: Drop the *ة* of *سيارة* (sayyāra) and add -āt.
  i-have-books:
    gap: عندي ___. = I have books. = ʿindī ___.
    answer: كُتُب
    wrong: كِتَاب | كِتَابًا
    why: The broken plural *كُتُب* (kutub) keeps k, t and b and changes the vowels.
  are-you-busy:
    gap: هل أنتم ___؟ = Are you busy? (to a mixed group) = hal antum ___?
    answer: مَشْغُولُون
    wrong: مَشْغُول | مَشْغُولَات
    why: A mixed group takes the masculine plural ending -ūn.
  boys-at-school:
    order: The boys are at school.
    answer: الْأَوْلَاد فِي الْمَدْرَسَة.
    wrong: الْوَلَد
    why: The plural of *ولد* (walad) is *أولاد* (awlād), and it takes the usual article.
  teachers-very-busy:
    order: The teachers are very busy. (men)
    answer: الْمُعَلِّمُون مَشْغُولُون جِدًّا.
    wrong: مَشْغُول
    why: The subject and its adjective both end in -ūn.
  we-students:
    translate: We are students.
    answer: نَحْنُ (طُلَّاب/طالبات/طلبة/تلاميذ).
    wrong: طَالِب | الطُّلَّاب
    why: Although it names a person, *طالب* (ṭālib) has a broken plural, *طلاب* (ṭullāb).
  where-books:
    translate: Where are the books?
    answer: أَيْنَ (/هِيَ) الْكُتُب؟
    wrong: الْكِتَاب | هَلْ
    why: The plural *الكتب* (al-kutub) loses the long ā of the singular.
  we-women-teachers:
    translate: We are teachers. (all women)
    answer: نَحْنُ (مُعَلِّمَات/مدرسات/أستاذات).
    wrong: مُعَلِّمُون | مُعَلِّمَة
    why: A group of women changes the *ة* of *معلمة* (muʿallima) to -āt.
