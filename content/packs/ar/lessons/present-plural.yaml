title: "The present tense: we, you all, they"
note: |
  "We" has a prefix of its own, *نـ* (na-). For the other plurals, keep the prefix of "you" or "he" and add an ending.

  | Arabic | Reading | English |
  |---|---|---|
  | *نَذْهَب* | nadhhab | we go |
  | *تَذْهَبُونَ* | tadhhabūna | you go (men or mixed) |
  | *يَذْهَبُونَ* | yadhhabūna | they go (men or mixed) |
  | *تَذْهَبْنَ* | tadhhabna | you go (women) |
  | *يَذْهَبْنَ* | yadhhabna | they go (women) |

  The ending -ūna is the one you know from *معلمون*. **Unlike English**, Arabic has separate forms for a group made up only of women, with the pronouns *أنتن* (antunna), "you", and *هن* (hunna), "they".

  Use these forms when the group has already been named or is understood: *الطلاب يدرسون*, "The students are studying."

  **Watch out:** "we" takes no ending, because its prefix already says that it is plural. And plurals of things still take the "she" form.
vocabulary:
  - يَذْهَب = he goes = yadhhab
  - يَأْكُل = he eats = yaʾkul
  - يَلْعَب = he plays = yalʿab
  - يَتَكَلَّم = he speaks = yatakallam
  - يَفْهَم = he understands = yafham
  - الْعَرَبِيَّة = Arabic = al-ʿarabiyya
  - السُّوق = the market = as-sūq
  - الْحَدِيقَة = the garden, the park = al-ḥadīqa
  - الْجَامِعَة = the university = al-jāmiʿa
  - كُلّ = every = kull
  - وَ = and (joined to the next word) = wa
examples:
  - <نذهب|we go|verb> <إلى السوق|to the market|place> <كل يوم|every day|time>. = We go to the market every day. = nadhhab ilā s-sūq kull yawm.
  - <الطلاب|the students|subject> <يتكلمون|speak|verb> <العربية|Arabic|object>. = The students speak Arabic. = aṭ-ṭullāb yatakallamūna l-ʿarabiyya.
exercises:
  we-live:
    choice: نحن ___ في بيروت. = We live in Beirut. = naḥnu ___ fī Bayrūt.
    answer: نسكن
    wrong: نسكنون | يسكنون
    why: The prefix na- means "we" by itself, so no ending is added.
  boys-play:
    choice: الأولاد ___ في الحديقة. = The boys are playing in the park. = al-awlād ___ fī l-ḥadīqa.
    answer: يلعبون
    wrong: يلعب | تلعبون
    why: The boys are named first, so the verb is plural, with ya- and -ūna.
  you-all-want:
    choice: وأنتم، ماذا ___؟ = And you, what do you want? (to a mixed group) = wa-antum, mādhā ___?
    answer: تريدون
    wrong: يريدون | تريدين
    why: The pronoun *أنتم* keeps the t of "you" and adds -ūna.
  women-study:
    choice: الطالبات ___ في الجامعة. = The women students study at the university. = aṭ-ṭālibāt ___ fī l-jāmiʿa.
    answer: يدرسن
    wrong: يدرسون | تدرس
    why: "\"They\" for women takes ya- at the front and -na at the end."
  we-eat:
    gap: ___ في البيت كل يوم. = We eat at home every day. = ___ fī l-bayt kull yawm.
    answer: نأكل | نحن نأكل
    wrong: يأكل | تأكلون
    why: Swap the ya- of *يأكل* for na- to say "we".
  they-work:
    gap: هم ___ في فندق. = They work in a hotel. = hum ___ fī funduq.
    answer: يعملون | يشتغلون
    wrong: يعمل | تعملون
    why: For *هم*, add -ūna to the "he" form *يعمل*.
  where-you-all-go:
    gap: إلى أين ___؟ = Where are you going? (to a mixed group) = ilā ayna ___?
    answer: تذهبون | أنتم ذاهبون
    wrong: يذهبون | نذهب
    why: You are speaking to the group, so the prefix is ta- and the ending -ūna.
  we-not-understand:
    order: We don't understand this lesson.
    answer: لا نفهم هذا الدرس.
    wrong: يفهمون
    why: The negative *لا* goes before *نفهم*, whose prefix supplies "we".
  teachers-drink:
    order: The teachers are drinking the tea.
    answer: المعلمون يشربون الشاي.
    wrong: تشربون
    why: The plural verb *يشربون* follows its plural subject.
  we-study-arabic:
    translate: We study Arabic.
    answer: (/نحن) (ندرس/نتعلم) (/اللغة) العربية.
    wrong: يدرسون | أدرس
    why: The verb begins with na-, and the name of a language takes the article.
  they-live-egypt:
    translate: They live in Egypt. (a mixed group)
    answer: (/هم) (يسكنون/يعيشون/يقيمون) في مصر.
    wrong: يسكن | تسكنون
    why: A mixed group uses the masculine plural *يسكنون*.
  you-all-speak:
    translate: Do you speak Arabic? (to a mixed group)
    answer: (هل) (/أنتم) (تتكلمون/تتحدثون) (العربية/اللغة العربية/بالعربية/باللغة العربية)؟ | (أتتكلمون/أتتحدثون) (/اللغة) العربية؟
    wrong: يتكلمون | تتكلم
    why: One man would be *تتكلم*. The group adds -ūna.
