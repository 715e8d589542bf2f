title: “The” with sun and moon letters
note: |
  "The" is *الـ* (al-), written as part of the next word. It is the same for every gender and number: *البيت* (al-bayt), "the house"; *المدينة* (al-madīna), "the city".

  Before 14 **sun letters**, made with the front of the tongue, the l is silent and the next sound doubles. They are *ت ث د ذ ر ز س ش ص ض ط ظ ل ن*. The rest are **moon letters**, which keep the l.

  | Written | Said | English |
  |---|---|---|
  | *الْقَمَر* | al-qamar | the moon |
  | *الشَّمْس* | ash-shams | the sun |
  | *السَّيَّارَة* | as-sayyāra | the car |

  A noun with "the" followed by a bare adjective is a whole sentence: *البيت كبير* (al-bayt kabīr), "The house is big."

  After a vowel, the a of al- drops out in speech: *في البيت* (fī l-bayt), "in the house".

  **Watch out:** only the sound changes. You always write both letters of *الـ*, and never put a space after them.
vocabulary:
  - الْبَيْت = the house = al-bayt
  - الْقَمَر = the moon = al-qamar
  - الشَّمْس = the sun = ash-shams
  - السَّيَّارَة = the car = as-sayyāra
  - الْمَدِينَة = the city = al-madīna
  - الْوَلَد = the boy = al-walad
  - الْبِنْت = the girl = al-bint
  - الطَّالِب = the student = aṭ-ṭālib
  - الْمُعَلِّم = the teacher = al-muʿallim
  - الْخُبْز = the bread = al-khubz
  - الْبَاب = the door = al-bāb
examples:
  - <الْقَمَر|the moon|subject> <جميل|beautiful|complement>. = The moon is beautiful. = al-qamar jamīl.
  - <الطَّالِب|the student|subject> <في البيت|in the house|place>. = The student is at home. = aṭ-ṭālib fī l-bayt.
exercises:
  silent-l:
    choice: In which word is the *ل* of “al-” silent?
    answer: الشَّمْس
    wrong: الْقَمَر | الْبَيْت
    why: The letter *ش* (sh) is a sun letter, so the word is said ash-shams.
  sounded-l:
    choice: In which word do you hear the *ل* of “al-”?
    answer: الْبَاب
    wrong: السَّيَّارَة | الطَّالِب
    why: The letter *ب* (b) is made with the lips. It is a moon letter, so you say al-bāb.
  bread-delicious:
    choice: ___ لذيذ. = The bread is delicious. = ___ ladhīdh.
    answer: الْخُبْز
    wrong: خُبْز | الْبَاب
    why: The article joins the noun. Without it, the words mean just "delicious bread".
  city-beautiful:
    choice: المدينة ___. = The city is beautiful. = al-madīna ___.
    answer: جَمِيلَة
    wrong: جَمِيل | جَدِيد
    why: The adjective still agrees with feminine *المدينة* (al-madīna) when it means "is beautiful".
  door-small:
    gap: ___ صغير. = The door is small. = ___ ṣaghīr.
    answer: الْبَاب
    wrong: بَاب | الْبِنْت
    why: Joining *الـ* (al-) to *باب* (bāb) makes it "the door".
  teacher-in-car:
    gap: المعلم في ___. = The teacher is in the car. = al-muʿallim fī ___.
    answer: السَّيَّارَة
    wrong: سَيَّارَة | الشَّمْس
    why: You say fī s-sayyāra, but both letters of the article are still written.
  girl-here:
    gap: ___ هنا. = The girl is here. = ___ hunā.
    answer: الْبِنْت | الفتاة
    wrong: بِنْت | الْبَيْت
    why: Feminine nouns take the same article as masculine ones, giving *البنت* (al-bint).
  boy-in-house:
    order: The boy is in the house.
    answer: الْوَلَد فِي الْبَيْت.
    wrong: بَيْت
    why: Each noun has "the" in English, so each gets its own *الـ* (al-).
  student-from-egypt:
    order: The student is from Egypt.
    answer: الطَّالِب مِنْ مِصْر.
    wrong: طَالِب
    why: The word *الطالب* is said aṭ-ṭālib because *ط* is a sun letter. The name *مصر* (Miṣr) needs no article.
  house-big:
    translate: The house is big.
    answer: (الْبَيْت/المنزل) كَبِير.
    wrong: بَيْت | كَبِيرَة
    why: A noun with *الـ* (al-) plus a bare adjective makes a full sentence.
  car-new:
    translate: The car is new.
    answer: السَّيَّارَة جَدِيدَة.
    wrong: جَدِيد | سَيَّارَة
    why: Only the noun takes the article, and *جديدة* (jadīda) matches its gender.
  city-small:
    translate: The city is small.
    answer: الْمَدِينَة صَغِيرَة.
    wrong: مَدِينَة | صَغِير
    why: The moon letter *م* (m) keeps the l in al-madīna, and the adjective is feminine.
