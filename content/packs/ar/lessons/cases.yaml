title: The three cases
note: |
  Formal Arabic marks a noun's job with a final short vowel. You already know part of this system from -an. In this lesson the readings show every ending.

  | Case | Definite | Indefinite |
  |---|---|---|
  | nominative | *البيتُ* (-u) | *بيتٌ* (-un) |
  | accusative | *البيتَ* (-a) | *بيتًا* (-an) |
  | genitive | *البيتِ* (-i) | *بيتٍ* (-in) |

  The **nominative** is for subjects, and for both halves of a sentence with no verb. The **accusative** is for objects, and for the description after *كان* or *ليس*. The **genitive** follows every preposition and marks the owner in an iḍāfa. An adjective copies its noun's case.

  English does this mainly with pronouns, as in "he", "him" and "his".

  The plural -ūn and the dual -ān are nominative. In both other cases they become -īn and -ayn. The plural -āt uses its genitive ending for the accusative too.

  **Watch out:** the n of -un, -an and -in never appears on a word with *الـ*, or on the first noun of an iḍāfa.
tip: Newsreaders and preachers pronounce the case endings, except before a pause. In interviews even highly educated speakers drop most of them. A joking motto advises *سكّن تسلم* (sakkin taslam), "leave off the vowel and stay safe".
vocabulary:
  - الرَّجُل = the man = ar-rajul
  - الْجَرِيدَة = the newspaper = al-jarīda
  - الشَّرِكَة = the company = ash-sharika
  - الْمُوَظَّف = the employee = al-muwaẓẓaf
  - قَابَلَ = he met = qābala
  - قَرَأَ = he read = qaraʾa
examples:
  - <قرأ|read|verb> <الرجلُ|the man|subject> <الجريدةَ|the newspaper|object> <في القطارِ|in the train|place>. = The man read the newspaper on the train. = qaraʾa r-rajulu l-jarīdata fī l-qiṭāri.
  - <مديرُ الشركةِ|the manager of the company|subject> <مشغولٌ|busy|complement>. = The company's manager is busy. = mudīru sh-sharikati mashghūlun.
exercises:
  subject-case:
    choice: وصل ___. = The train arrived. = waṣala ___.
    answer: القطارُ
    wrong: القطارَ | القطارِ
    why: The train is the subject, so it takes -u even though it follows the verb.
  object-case:
    choice: فتحتُ ___. = I opened the door. = fataḥtu ___.
    answer: البابَ
    wrong: البابُ | البابِ
    why: A definite object takes the accusative -a.
  preposition-case:
    choice: نسكنُ في ___. = We live in a flat. = naskunu fī ___.
    answer: شقةٍ
    wrong: شقةٌ | شقةً
    why: After a preposition, an indefinite noun ends in -in.
  owner-case:
    choice: هذا مكتبُ ___. = This is the manager's office. = hādhā maktabu ___.
    answer: المديرِ
    wrong: المديرُ | المديرَ
    why: The owner in an iḍāfa is always genitive.
  adjective-case:
    gap: قرأتُ كتابًا ___. = I read a new book. = qaraʾtu kitāban ___.
    answer: جديدًا
    wrong: جديدٌ | جديدٍ
    why: The adjective copies the indefinite accusative of *كتابًا*.
  plural-object:
    gap: قابل المديرُ ___. = The manager met the employees. (men) = qābala l-mudīru ___.
    answer: الْمُوَظَّفِينَ
    wrong: الْمُوَظَّفُونَ | الْمُوَظَّفُ
    why: The employees are the object, so the plural ends in -īn.
  to-the-airport:
    gap: ذهبنا إلى ___. = We went to the airport. = dhahabnā ilā ___.
    answer: المطارِ
    wrong: المطارَ | المطارٍ
    why: The preposition calls for the genitive, and the article rules out the n.
  teacher-met-student:
    order: The teacher met the student.
    answer: قابل المعلمُ الطالبَ. | المعلمُ قابل الطالبَ. | قابل الطالبَ المعلمُ.
    wrong: الطالبُ
    why: The one who meets has -u, and the one who is met has -a.
  key-on-desk:
    order: The car key is on the desk.
    answer: مفتاحُ السيارةِ على المكتبِ. | على المكتبِ مفتاحُ السيارةِ.
    wrong: مفتاحٌ
    why: The subject begins an iḍāfa, so it has -u without n.
  house-big:
    translate: The house is big.
    answer: (البيتُ/المنزلُ) كبيرٌ.
    wrong: البيتَ | كبيرًا
    why: With no verb, both halves are nominative, and only the indefinite one has n.
  house-was-big:
    translate: The house was big.
    answer: كان (البيتُ/المنزلُ) كبيرًا. | (البيتُ/المنزلُ) كان كبيرًا.
    wrong: البيتَ | كبيرٌ
    why: After *كان*, the subject stays nominative and the description becomes accusative.
  work-in-company:
    translate: I work in a small company.
    answer: (/أنا) أعمل في شركةٍ صغيرةٍ.
    wrong: شركةٌ | صغيرةً
    why: The noun after *في* is genitive, and its adjective follows suit.
