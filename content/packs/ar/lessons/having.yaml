title: Saying what you have
note: |
  **Unlike English**, Arabic does not normally use a verb for "have". It says that something is "at" you, with the preposition *عند* (ʿinda) and the endings you know from "my" and "your".

  | Arabic | Reading | English |
  |---|---|---|
  | *عِنْدِي* | ʿindī | I have |
  | *عِنْدَكَ* | ʿindaka | you have (a man) |
  | *عِنْدَكِ* | ʿindaki | you have (a woman) |
  | *عِنْدَهُ* | ʿindahu | he has |
  | *عِنْدَهَا* | ʿindahā | she has |
  | *عِنْدَنَا* | ʿindanā | we have |
  | *عِنْدَكُمْ* | ʿindakum | you have (a group) |
  | *عِنْدَهُمْ* | ʿindahum | they have |

  The thing follows: *عندي سيارة* (ʿindī sayyāra), "I have a car."

  For relatives, careful Arabic prefers *لي* (lī), "to me": *لي أخ* (lī akh), "I have a brother." For something you are carrying, use *معي* (maʿī), "with me".

  **Watch out:** if you name the owner first, the ending is still needed: *ليلى عندها سيارة* (Laylā ʿindahā sayyāra), "Layla has a car."
vocabulary:
  - عِنْدَ = at = ʿinda
  - عِنْدِي = I have = ʿindī
  - عِنْدَكَ = you have (a man) = ʿindaka
  - عِنْدَكِ = you have (a woman) = ʿindaki
  - عِنْدَهُ = he has = ʿindahu
  - عِنْدَهَا = she has = ʿindahā
  - عِنْدَنَا = we have = ʿindanā
  - عِنْدَكُمْ = you have (a group) = ʿindakum
  - عِنْدَهُمْ = they have = ʿindahum
  - لِي = to me, I have = lī
  - مَعِي = with me = maʿī
  - أَخ = brother = akh
  - أُخْت = sister = ukht
  - سُؤَال = question = suʾāl
  - وَقْت = time = waqt
examples:
  - <عندي|at me|place> <سيارة صغيرة|a small car|subject>. = I have a small car. = ʿindī sayyāra ṣaghīra.
  - <هل|yes or no|question> <عندكم|at you all|place> <حليب|milk|subject>؟ = Do you have any milk? = hal ʿindakum ḥalīb?
exercises:
  he-has-dog:
    choice: ___ كلب. = He has a dog. = ___ kalb.
    answer: عِنْدَهُ
    wrong: عِنْدَهَا | هُوَ
    why: "\"He has\" is \"at him\", *عنده* (ʿindahu). The pronoun alone would say that he is a dog."
  woman-has-time:
    choice: هل ___ وقت؟ = Do you have time? (to a woman) = hal ___ waqt?
    answer: عِنْدَكِ
    wrong: عِنْدَكَ | عِنْدَهَا
    why: The ending -ki addresses a woman.
  layla-has-house:
    choice: ليلى ___ بيت جميل. = Layla has a beautiful house. = Laylā ___ bayt jamīl.
    answer: عِنْدَهَا
    wrong: عِنْدَ | عِنْدَهُ
    why: After the name, the ending -hā is still needed to point back to Layla.
  key-with-me:
    choice: المفتاح ___. = I have the key with me. = al-miftāḥ ___.
    answer: مَعِي
    wrong: مَعَ | أَنَا
    why: Something you are carrying is "with me", *معي* (maʿī).
  we-have-lesson:
    gap: ___ درس. = We have a lesson. = ___ dars.
    answer: عِنْدَنَا | لدينا
    wrong: نَحْنُ | عِنْدَكُمْ
    why: Adding -nā to *عند* (ʿinda) gives "we have".
  they-have-restaurant:
    gap: ___ مطعم في تونس. = They have a restaurant in Tunis. = ___ maṭʿam fī Tūnis.
    answer: عِنْدَهُمْ | لديهم | لهم
    wrong: هُمْ | عِنْدَهُ
    why: The owners are "they", so the ending is -hum.
  i-have-brother:
    gap: ___ أخ في مصر. = I have a brother in Egypt. = ___ akh fī Miṣr.
    answer: لِي | عِنْدِي | لدي
    wrong: أَنَا | عِنْدَ
    why: A relative is usually "to me", *لي* (lī), though *عندي* (ʿindī) is also heard.
  do-you-have-room:
    order: Do you have a room? (to the hotel staff)
    answer: هَلْ عِنْدَكُمْ غُرْفَة؟
    wrong: عِنْدَهُمْ
    why: A business is addressed as a group, and *هل* (hal) does the work of "do".
  she-has-new-book:
    order: She has a new book.
    answer: عِنْدَهَا كِتَاب جَدِيد.
    wrong: جَدِيدَة
    why: The ending shows the female owner, but the adjective agrees with the masculine book.
  i-have-question:
    translate: I have a question.
    answer: (/أَنَا) (عِنْدِي/لدي/لِي) سُؤَال.
    wrong: عِنْدَ | وَقْت
    why: Arabic says "at me a question", *عندي سؤال* (ʿindī suʾāl).
  man-has-pen:
    translate: Do you have a pen? (to a man)
    answer: (هَلْ) (عِنْدَكَ/مَعَكَ/لَدَيْكَ) قَلَم؟ | (أَعِنْدَكَ/أَمَعَكَ/أَلَدَيْكَ) قَلَم؟
    wrong: عِنْدَكِ | الْقَلَم
    why: A man takes the ending -ka, and "a pen" has no article.
  i-have-sister:
    translate: I have a sister.
    answer: (/أَنَا) (لِي/عِنْدِي/لدي) أُخْت.
    wrong: أَخ | مَعَ
    why: For family, put *لي* (lī) before the relative.
