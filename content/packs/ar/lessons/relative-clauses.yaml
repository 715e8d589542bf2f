title: Who, which and that
note: |
  To describe a **definite** noun with a clause, use *الذي*. It matches the noun in gender and number, whether English would say "who", "which" or "that".

  | Noun | Word | Reading |
  |---|---|---|
  | masculine | *الذي* | alladhī |
  | feminine, or plural things | *التي* | allatī |
  | men or a mixed group | *الذين* | alladhīna |
  | women | *اللواتي* | allawātī |

  After an **indefinite** noun, use nothing at all: *لي صديق يسكن في مصر*, "I have a friend who lives in Egypt."

  **Unlike English**, the clause should be able to stand as a sentence by itself. If the noun is its object, a pronoun ending points back to it: *الكتاب الذي قرأته*, literally "the book that I read it". After a preposition this ending can never be dropped: *البيت الذي أسكن فيه*, "the house that I live in it".

  **Watch out:** the question word *مَن* does not link a noun to its clause.
vocabulary:
  - الَّذِي = who, which (masculine) = alladhī
  - الَّتِي = who, which (feminine) = allatī
  - الَّذِينَ = who (plural) = alladhīna
  - الْمَرْأَة = the woman = al-marʾa
  - الْفِيلْم = the film = al-fīlm
  - شَاهَدَ = he watched = shāhada
  - فِيهِ = in it (masculine) = fīhi
  - فِيهَا = in it (feminine) = fīhā
examples:
  - <الفيلم|the film|subject> <الذي|which|connector> <شاهدناه|we watched it|verb> <طويل|long|complement>. = The film that we watched is long. = al-fīlm alladhī shāhadnāhu ṭawīl.
  - <أعرف|I know|verb> <طبيبًا|a doctor|object> <يتكلم العربية|he speaks Arabic|detail>. = I know a doctor who speaks Arabic. = aʿrif ṭabīban yatakallam al-ʿarabiyya.
exercises:
  woman-who:
    choice: المرأة ___ تعمل هنا من تونس. = The woman who works here is from Tunisia. = al-marʾa ___ taʿmal hunā min Tūnis.
    answer: الَّتِي
    wrong: الَّذِي | مَنْ
    why: A definite feminine noun takes *التي*.
  students-who:
    choice: أين الطلاب ___ وصلوا أمس؟ = Where are the students who arrived yesterday? = ayna ṭ-ṭullāb ___ waṣalū ams?
    answer: الذين
    wrong: الذي | التي
    why: A group of people takes the plural *الذين*.
  books-which:
    choice: الكتب ___ قرأتها سهلة. = The books that I read are easy. = al-kutub ___ qaraʾtuhā sahla.
    answer: التي
    wrong: الذين | الذي
    why: Plural things count as feminine singular.
  indefinite-friend:
    choice: لي صديق ___ في المغرب. = I have a friend who lives in Morocco. = lī ṣadīq ___ fī l-Maghrib.
    answer: يَسْكُن
    wrong: الَّذِي يَسْكُن | مَنْ يَسْكُن
    why: "\"A friend\" is indefinite, so the clause follows with no link word."
  man-who:
    gap: أعرف الرجل ___ دخل الآن. = I know the man who just came in. = aʿrif ar-rajul ___ dakhala l-ān.
    answer: الذي
    wrong: التي | الذين
    why: The man is definite, masculine and singular.
  city-in-it:
    gap: هذه هي المدينة التي أسكن ___. = This is the city that I live in. = hādhihi hiya l-madīna allatī askun ___.
    answer: فيها | بها
    wrong: في | فيه
    why: The preposition needs the ending -hā, pointing back to the city.
  employee-with-him:
    gap: هذا هو الموظف الذي تكلمتُ ___. = This is the employee that I spoke with. = hādhā huwa l-muwaẓẓaf alladhī takallamtu ___.
    answer: معه | إليه
    wrong: مع | معهم
    why: Arabic says "that I spoke with him".
  letter-i-wrote:
    order: Where is the letter that I wrote?
    answer: أين الرسالة التي كتبتها؟
    wrong: الذي
    why: Both *التي* and the ending -hā match the feminine letter.
  teacher-who-speaks:
    order: We want a teacher who speaks Arabic.
    answer: نريد معلمًا يتكلم العربية.
    wrong: الذي
    why: The teacher is indefinite, so *الذي* is left out.
  girl-who-studies:
    translate: the girl who studies here
    answer: (البنت/الفتاة) التي تدرس هنا
    wrong: الذي | يدرس
    why: The link word and the verb are both feminine.
  hotel-i-work-in:
    translate: the hotel that I work in
    answer: الفندق الذي (/أنا) أعمل (فيه/به)
    wrong: في | التي
    why: The phrase ends with *فيه*, "in it", since a preposition cannot stand alone.
  sister-who-works:
    translate: I have a sister who works in Cairo.
    answer: (/أنا) (لي/عندي/لدي) أخت تعمل في القاهرة.
    wrong: التي | يعمل
    why: "\"A sister\" is indefinite, so the verb follows her directly."
