title: Saying where things are
note: |
  To say where something is, name it and add a preposition and a place. No verb is needed: *الكتاب على المكتب* (al-kitāb ʿalā l-maktab), "The book is on the desk."

  | Preposition | Reading | English |
  |---|---|---|
  | *في* | fī | in, at |
  | *على* | ʿalā | on |
  | *تحت* | taḥta | under |
  | *أمام* | amāma | in front of |
  | *وراء* | warāʾa | behind |
  | *بجانب* | bi-jānib | next to |
  | *مع* | maʿa | with |

  For "there is", turn the sentence round. Put the place first, then the noun without *الـ* (al-): *على المكتب كتاب* (ʿalā l-maktab kitāb), "There is a book on the desk." You can also begin with *هناك* (hunāka), "there": *هناك كتاب على المكتب*.

  **Watch out:** a sentence does not normally open with a lone indefinite noun. *كتاب على المكتب* (kitāb ʿalā l-maktab) is only the phrase "a book on the desk".
vocabulary:
  - تَحْتَ = under = taḥta
  - أَمَامَ = in front of = amāma
  - وَرَاءَ = behind = warāʾa
  - بِجَانِب = next to = bi-jānib
  - مَعَ = with = maʿa
  - هُنَاكَ = there, there is = hunāka
  - الْمَكْتَب = the desk, the office = al-maktab
  - الْقَلَم = the pen = al-qalam
  - الْكَلْب = the dog = al-kalb
  - فُنْدُق = hotel = funduq
  - الْفُنْدُق = the hotel = al-funduq
  - الْمَدْرَسَة = the school = al-madrasa
examples:
  - <السيارة|the car|subject> <أمام الفندق|in front of the hotel|place>. = The car is in front of the hotel. = as-sayyāra amāma l-funduq.
  - <في الغرفة|in the room|place> <مكتب|a desk|subject>. = There is a desk in the room. = fī l-ghurfa maktab.
exercises:
  pen-on-desk:
    choice: القلم ___ المكتب. = The pen is on the desk. = al-qalam ___ l-maktab.
    answer: عَلَى
    wrong: إِلَى | تَحْتَ
    why: "\"On\" is *على* (ʿalā). The similar *إلى* (ilā) means \"to\"."
  dog-under-car:
    choice: الكلب ___ السيارة. = The dog is under the car. = al-kalb ___ s-sayyāra.
    answer: تَحْتَ
    wrong: فِي | أَمَامَ
    why: The word *تحت* (taḥta), "under", follows the subject with no verb between.
  restaurant-in-hotel:
    choice: في الفندق ___. = There is a restaurant in the hotel. = fī l-funduq ___.
    answer: مَطْعَم
    wrong: الْمَطْعَم | الْمَدْرَسَة
    why: "\"There is\" introduces something new, so the noun has no article."
  layla-at-school:
    choice: ليلى ___ المدرسة. = Layla is at school. = Laylā ___ l-madrasa.
    answer: فِي
    wrong: عَلَى | مَعَ
    why: Being at a place is *في* (fī), the same word as "in".
  with-teacher:
    gap: الولد ___ المعلم. = The boy is with the teacher. = al-walad ___ l-muʿallim.
    answer: مَعَ
    wrong: فِي | عَلَى
    why: Being in someone's company is *مع* (maʿa).
  behind-hotel:
    gap: المدرسة ___ الفندق. = The school is behind the hotel. = al-madrasa ___ l-funduq.
    answer: وَرَاءَ | خلف
    wrong: أَمَامَ | تَحْتَ
    why: "\"Behind\" is *وراء* (warāʾa). A preposition does not change for a feminine subject."
  there-is-dog:
    gap: ___ كلب في البيت. = There is a dog in the house. = ___ kalb fī l-bayt.
    answer: هُنَاكَ | يوجد | ثمة | هنالك
    wrong: هُوَ | هَذِهِ
    why: When the noun comes before the place, *هناك* (hunāka) opens the sentence.
  restaurant-next-to-school:
    order: The restaurant is next to the school.
    answer: الْمَطْعَم بِجَانِب الْمَدْرَسَة.
    wrong: إِلَى
    why: The single word *بجانب* (bi-jānib) covers "next to", so no word for "to" is added.
  hotel-in-city:
    order: There is a hotel in the city.
    answer: فِي الْمَدِينَة فُنْدُق.
    wrong: الْفُنْدُق
    why: Putting the place first and the bare noun last gives "there is".
  book-in-car:
    translate: The book is in the car.
    answer: الْكِتَاب فِي السَّيَّارَة.
    wrong: كِتَاب | عَلَى
    why: A known book has the article and comes first, followed by its place.
  we-in-front:
    translate: We are in front of the restaurant.
    answer: نَحْنُ أَمَامَ الْمَطْعَم.
    wrong: وَرَاءَ | فِي
    why: All of "in front of" is the one word *أمام* (amāma).
  pen-under-book:
    translate: There is a pen under the book.
    answer: (هُنَاكَ/يوجد) قَلَم تَحْتَ الْكِتَاب. | (/هُنَاكَ/يوجد) تَحْتَ الْكِتَاب قَلَم. | (ثمة/هنالك) قَلَم تَحْتَ الْكِتَاب.
    wrong: الْقَلَم
    why: The pen is indefinite, so begin with *هناك* (hunāka) or with the place.
