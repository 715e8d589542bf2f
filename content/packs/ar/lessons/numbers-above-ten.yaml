title: Counting above ten
note: |
  **Unlike English**, Arabic goes back to a **singular** noun after ten. From 11 to 99 the noun ends in -an. After hundreds and thousands it has no -an.

  | Number | Noun | Example |
  |---|---|---|
  | 3 to 10 | plural | *خمسة أيام* |
  | 11 to 99 | singular, accusative | *عشرون يومًا* |
  | 100, 1,000 | singular, genitive | *مئة يوم* |

  Eleven and twelve agree with their noun: *أحد عشر* and *اثنا عشر* for a masculine one, *إحدى عشرة* and *اثنتا عشرة* for a feminine one. From 13 to 19, the unit keeps its reversed gender while the "ten" agrees: *خمسة عشر يومًا*, but *خمس عشرة سنة*.

  The tens end in -ūn, like *عشرون* (20), *ثلاثون* (30) and *خمسون* (50). This becomes -īn in the accusative and genitive. Units come first: *خمسة وعشرون* is "five and twenty".

  **Watch out:** *كم*, "how many", also takes a singular with -an: *كم يومًا؟*
tip: The Arabic title of the Thousand and One Nights is *ألف ليلة وليلة* (alf layla wa-layla), "a thousand night and a night". It is a handy reminder that a thousand takes the singular.
vocabulary:
  - أَحَدَ عَشَرَ = eleven = aḥada ʿashara
  - عِشْرُون = twenty = ʿishrūn
  - ثَلَاثُون = thirty = thalāthūn
  - خَمْسُون = fifty = khamsūn
  - مِئَة = a hundred = miʾa
  - أَلْف = a thousand = alf
  - سَنَة = year = sana
  - شَهْر = month = shahr
  - دَقِيقَة = minute = daqīqa
  - دِينَار = dinar = dīnār
  - عُمْرِي = my age = ʿumrī
examples:
  - <عمري|my age|subject> <ثلاثون سنة|thirty year|complement>. = I am thirty years old. = ʿumrī thalāthūn sana.
  - <دفعتُ|I paid|verb> <خمسة عشر دينارًا|fifteen dinar|object>. = I paid fifteen dinars. = dafaʿtu khamsata ʿashara dīnāran.
exercises:
  twenty-students:
    choice: في الغرفة عشرون ___. = There are twenty students in the room. = fī l-ghurfa ʿishrūn ___.
    answer: طَالِبًا
    wrong: طُلَّاب | طَالِب
    why: From 11 to 99, the noun is singular with -an.
  hundred-dinars:
    choice: معي مئة ___. = I have a hundred dinars with me. = maʿī miʾat ___.
    answer: دِينَار
    wrong: دِينَارًا | دَنَانِير
    why: After *مئة* the noun is singular and genitive, so it has no alif.
  fifteen-minutes:
    choice: سنخرج بعد ___ دقيقة. = We will go out in fifteen minutes. = sa-nakhruj baʿda ___ daqīqa.
    answer: خمس عشرة
    wrong: خمسة عشر | خمسين
    why: With a feminine noun, the unit has no *ة* and the "ten" has one.
  paid-fifty:
    choice: دفعنا ___ دينارًا. = We paid fifty dinars. = dafaʿnā ___ dīnāran.
    answer: خمسين
    wrong: خمسون | خمسة
    why: The amount is the object, so -ūn becomes -īn.
  twelve-months:
    gap: في السنة اثنا عشر ___. = There are twelve months in a year. = fī s-sana ithnā ʿashara ___.
    answer: شَهْرًا
    wrong: شُهُور | شَهْر
    why: Twelve is above ten, so *شهر* is singular and accusative.
  how-many-books:
    gap: كم ___ قرأتَ؟ = How many books did you read? = kam ___ qaraʾta?
    answer: كِتَابًا | من الكتب
    wrong: كُتُب | الْكِتَاب
    why: "\"How many\" takes a singular noun with -an."
  thousand-employees:
    gap: في الشركة ___ موظف. = There are a thousand employees in the company. = fī sh-sharika ___ muwaẓẓaf.
    answer: ألف
    wrong: مئة | عشرون
    why: The word *ألف* is followed by a singular with no -an.
  eleven-days:
    order: I worked for eleven days.
    answer: عملتُ أحد عشر يومًا.
    wrong: أيام
    why: The unit comes before the "ten", and the noun is singular.
  twenty-five-years:
    order: I am twenty-five years old.
    answer: عمري خمس وعشرون سنة.
    wrong: سنوات
    why: Arabic says "my age is five and twenty year".
  thirty-days:
    translate: thirty days
    answer: (ثلاثون/ثلاثين) يومًا
    wrong: أيام | ثلاثة
    why: After a multiple of ten, *يوم* stays singular and takes -an.
  hundred-years-ago:
    translate: a hundred years ago
    answer: (قبل/منذ) (مئة/مائة) (سنة/عام)
    wrong: سنوات | بعد
    why: A hundred takes the singular *سنة*.
  twenty-books:
    translate: I have twenty books.
    answer: (/أنا) (عندي/لدي/معي/لي) عشرون كتابًا. | (/أنا) أملك عشرين كتابًا.
    wrong: عشرين | كتب
    why: What you have is the subject, so the number is nominative *عشرون*.
