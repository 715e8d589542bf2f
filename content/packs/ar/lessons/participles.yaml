title: "The doer and the done: participles"
note: |
  Verbs give two handy adjectives. The **active participle** describes the doer, and the **passive participle** what the action is done to. In form I they follow the patterns of kātib and maktūb.

  | Verb | Active | Passive |
  |---|---|---|
  | *كتب* | *كَاتِب* writer | *مَكْتُوب* written |
  | *فتح* | *فَاتِح* opening | *مَفْتُوح* open |
  | *أرسل* | *مُرْسِل* sender | *مُرْسَل* sent |
  | *استخدم* | *مُسْتَخْدِم* user | *مُسْتَخْدَم* used |

  In the other forms, both begin with mu-. The last vowel is i for the active and a for the passive.

  Participles agree like any adjective: *النافذة مفتوحة*, "The window is open."

  With verbs of movement and position, the active participle says what is happening now or very soon: *أنا ذاهب*, "I am going"; *هي جالسة*, "She is sitting."

  **Watch out:** it does not replace every English "-ing". *أنا كاتب* normally means "I am a writer". For "I am writing", say *أكتب*.
tip: Many Arabic names are participles. *خالد* (Khālid) means "lasting", *عادل* (ʿĀdil) "acting justly", and both *محمود* (Maḥmūd) and *محمد* (Muḥammad) mean "praised".
vocabulary:
  - كَاتِب = writer = kātib
  - مَكْتُوب = written = maktūb
  - مَفْتُوح = open = maftūḥ
  - ذَاهِب = going = dhāhib
  - جَالِس = sitting = jālis
  - مُسَافِر = travelling, traveller = musāfir
  - مَعْرُوف = known, well known = maʿrūf
  - بِالْعَرَبِيَّة = in Arabic = bi-l-ʿarabiyya
examples:
  - <نحن|we|subject> <ذاهبون|going|complement> <إلى المطار|to the airport|place>. = We are going to the airport. = naḥnu dhāhibūn ilā l-maṭār.
  - <الرسالة|the letter|subject> <مكتوبة|written|complement> <بالعربية|in Arabic|detail>. = The letter is written in Arabic. = ar-risāla maktūba bi-l-ʿarabiyya.
exercises:
  door-open:
    choice: الباب ___. = The door is open. = al-bāb ___.
    answer: مفتوح
    wrong: فاتح | مفتاح
    why: The door has been opened, so it takes the passive participle.
  layla-going:
    choice: ليلى ___ إلى السوق. = Layla is going to the market. = Laylā ___ ilā s-sūq.
    answer: ذاهبة
    wrong: ذاهب | ذهاب
    why: The active participle agrees with Layla like an adjective.
  user-name:
    choice: ما اسم ___؟ = What is the user's name? = mā smu ___?
    answer: الْمُسْتَخْدِم
    wrong: الْمُسْتَخْدَم | الِاسْتِخْدَام
    why: The doer has i before the last letter. With a, it is the thing used.
  guests-sitting:
    choice: الضيوف ___ في الحديقة. = The guests are sitting in the garden. = aḍ-ḍuyūf ___ fī l-ḥadīqa.
    answer: جالسون
    wrong: جالس | مجلوسون
    why: The guests do the sitting, so the participle is active and plural.
  window-broken:
    gap: النافذة ___. = The window is broken. (from kasara) = an-nāfidha ___.
    answer: مكسورة
    wrong: كاسرة | مكسور
    why: Put k, s and r into the pattern of *مكتوب* and add the feminine ending.
  he-player:
    gap: هو ___ معروف. = He is a well-known player. (from laʿiba) = huwa ___ maʿrūf.
    answer: لاعب
    wrong: ملعوب | يلعب
    why: The one who plays follows the pattern of *كاتب*.
  question-understood:
    gap: السؤال ___. = The question is understood. (from fahima) = as-suʾāl ___.
    answer: مفهوم
    wrong: فاهم | مفهومة
    why: The question is what people understand, so the participle is passive.
  name-written:
    order: My name is written on the ticket.
    answer: اسمي مكتوب على التذكرة.
    wrong: كاتب
    why: The name has been written, so use *مكتوب*.
  travellers-sitting:
    order: The travellers are sitting in the bus.
    answer: المسافرون جالسون في الحافلة.
    wrong: جالس
    why: One participle serves as a noun and the other as its description. Both are plural.
  she-known-writer:
    translate: She is a well-known writer.
    answer: (هي/إنها) كاتبة (معروفة/مشهورة).
    wrong: مكتوبة | عارفة
    why: She writes, which is active, and she is known, which is passive.
  museum-open:
    translate: Is the museum open?
    answer: (هل) المتحف مفتوح؟
    wrong: فاتح | مفتوحة
    why: "\"Open\" is the passive participle, masculine like *المتحف*."
  i-going-university:
    translate: I am going to the university. (use a participle)
    answer: (أنا/إنني/إني) (ذاهب/ذاهبة) إلى الجامعة.
    wrong: ذهبت | الذهاب
    why: A participle does not show the person, so *أنا* is needed.
