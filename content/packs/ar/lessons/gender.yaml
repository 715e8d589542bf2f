title: Masculine and feminine
note: |
  Every Arabic noun is masculine or feminine. Most feminine nouns end in *ة* (-a), like *سيارة* (sayyāra), "car". Most others are masculine, like *بيت* (bayt), "house".

  Add *ة* to make a job or an adjective feminine:

  | Masculine | Feminine | English |
  |---|---|---|
  | *طالب* (ṭālib) | *طالبة* (ṭāliba) | student |
  | *طبيب* (ṭabīb) | *طبيبة* (ṭabība) | doctor |
  | *كبير* (kabīr) | *كبيرة* (kabīra) | big |

  **Unlike English**, an adjective comes after its noun and matches its gender: *بيت كبير* (bayt kabīr), "a big house", but *سيارة كبيرة* (sayyāra kabīra), "a big car".

  There is no separate "it". A house is *هو* (huwa) and a car is *هي* (hiya).

  **Watch out:** some feminine nouns have no *ة*. They include words for women, such as *أم* (umm) and *بنت* (bint), most cities and countries, and a few others such as *شمس* (shams), "sun". Their adjectives still take *ة*.
vocabulary:
  - سَيَّارَة = car = sayyāra
  - مَدِينَة = city = madīna
  - طَالِبَة = student (a woman) = ṭāliba
  - طَبِيبَة = doctor (a woman) = ṭabība
  - مُعَلِّمَة = teacher (a woman) = muʿallima
  - كَبِيرَة = big (feminine) = kabīra
  - صَغِيرَة = small (feminine) = ṣaghīra
  - جَمِيلَة = beautiful (feminine) = jamīla
  - جَدِيد = new = jadīd
  - جَدِيدَة = new (feminine) = jadīda
examples:
  - <ليلى|Layla|subject> <طالبة جديدة|a new student|complement>. = Layla is a new student. = Laylā ṭāliba jadīda.
  - <بيروت|Beirut|subject> <مدينة جميلة|a beautiful city|complement>. = Beirut is a beautiful city. = Bayrūt madīna jamīla.
exercises:
  feminine-noun:
    choice: Which noun is feminine?
    answer: مَدِينَة
    wrong: قَلَم | بَاب
    why: The ending *ة* (-a) marks *مدينة* (madīna) as feminine.
  big-car:
    choice: سيارة ___ = a big car = sayyāra ___
    answer: كَبِيرَة
    wrong: كَبِير | صَغِير
    why: The noun *سيارة* (sayyāra) is feminine, so its adjective takes *ة* too.
  she-doctor:
    choice: هي ___. = She is a doctor. = hiya ___.
    answer: طَبِيبَة
    wrong: طَبِيب | مُعَلِّم
    why: A woman's job takes the feminine ending, giving *طبيبة* (ṭabība).
  small-girl:
    choice: بنت ___ = a small girl = bint ___
    answer: صَغِيرَة
    wrong: صَغِير | كَبِير
    why: Although *بنت* (bint) has no *ة*, a girl is feminine, and the adjective shows it.
  new-pen:
    gap: قلم ___ = a new pen = qalam ___
    answer: جَدِيد
    wrong: جَدِيدَة | جَمِيلَة
    why: The noun *قلم* (qalam) is masculine, so the adjective has no ending.
  you-student:
    gap: أنتِ ___. = You are a student. (to a woman) = anti ___.
    answer: طَالِبَة | تلميذة
    wrong: طَالِب | طَبِيب
    why: The pronoun *أنتِ* (anti) addresses a woman, so "student" needs *ة*.
  it-city:
    gap: ___ مدينة صغيرة. = It is a small city. (use a pronoun) = ___ madīna ṣaghīra.
    answer: هِيَ | إنها
    wrong: هُوَ | هُمْ
    why: A city is feminine, so "it" is *هي* (hiya).
  tunis-big-city:
    order: Tunis is a big city.
    answer: تُونِس مَدِينَة كَبِيرَة.
    wrong: كَبِير
    why: The adjective follows *مدينة* (madīna) and copies its feminine ending.
  omar-new-teacher:
    order: Omar is a new teacher.
    answer: عُمَر مُعَلِّم جَدِيد.
    wrong: جَدِيدَة
    why: Omar is a man, so the noun and the adjective after it are both masculine.
  she-teacher:
    translate: She is a teacher.
    answer: هِيَ (مُعَلِّمَة/مدرسة/أستاذة). | إنها (مُعَلِّمَة/مدرسة/أستاذة).
    wrong: مُعَلِّم | هُوَ
    why: Adding *ة* to *معلم* (muʿallim) makes it a woman teacher.
  beautiful-car:
    translate: a beautiful car
    answer: سَيَّارَة جَمِيلَة
    wrong: جَمِيل
    why: The noun comes first, and feminine *جميلة* (jamīla) agrees with it.
  small-house:
    translate: a small house
    answer: (بَيْت/منزل) صَغِير
    wrong: صَغِيرَة
    why: The word *بيت* (bayt) ends in an ordinary t, not *ة*, and is masculine.
