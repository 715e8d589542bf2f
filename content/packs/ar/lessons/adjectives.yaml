title: “The big house” or “the house is big”
note: |
  An adjective that is part of a phrase copies its noun's gender **and its article**. If the noun has *الـ* (al-), so does the adjective. Arabic says "the house the big".

  | Arabic | Reading | English |
  |---|---|---|
  | *بيت كبير* | bayt kabīr | a big house |
  | *البيت الكبير* | al-bayt al-kabīr | the big house |
  | *البيت كبير* | al-bayt kabīr | The house is big. |

  Since there is no word for "is", the article does that work. The hidden "is" falls where the articles stop: *البيت الكبير جميل* (al-bayt al-kabīr jamīl), "The big house is beautiful."

  *جدًا* (jiddan), "very", follows its adjective: *كبير جدًا* (kabīr jiddan).

  **Watch out:** English says "the" once, so learners write *البيت كبير* when they mean "the big house". That is correct Arabic, but it says "the house is big". Repeat the article on every adjective in the phrase.
vocabulary:
  - الْكَبِير = the big = al-kabīr
  - الْكَبِيرَة = the big (feminine) = al-kabīra
  - الْجَدِيد = the new = al-jadīd
  - الْجَدِيدَة = the new (feminine) = al-jadīda
  - الصَّغِير = the small = aṣ-ṣaghīr
  - الصَّغِيرَة = the small (feminine) = aṣ-ṣaghīra
  - قَدِيم = old (of things) = qadīm
  - قَدِيمَة = old (feminine) = qadīma
  - الْقَدِيمَة = the old (feminine) = al-qadīma
  - جِدًّا = very = jiddan
examples:
  - <البيت الكبير|the big house|subject> <جميل|beautiful|complement>. = The big house is beautiful. = al-bayt al-kabīr jamīl.
  - <المدينة القديمة|the old city|subject> <صغيرة جدًا|very small|complement>. = The old city is very small. = al-madīna al-qadīma ṣaghīra jiddan.
exercises:
  in-big-house:
    choice: أنا في البيت ___. = I am in the big house. = anā fī l-bayt ___.
    answer: الْكَبِير
    wrong: كَبِير | الْكَبِيرَة
    why: Inside the phrase "the big house", the adjective copies the article and the masculine gender.
  car-is-old:
    choice: السيارة ___. = The car is old. = as-sayyāra ___.
    answer: قَدِيمَة
    wrong: الْقَدِيمَة | قَدِيم
    why: To say "is old", leave the article off. With it you would have only "the old car".
  a-small-city:
    choice: هي في مدينة ___. = She is in a small city. = hiya fī madīna ___.
    answer: صَغِيرَة
    wrong: الصَّغِيرَة | صَغِير
    why: The noun *مدينة* (madīna) has no article, so its adjective has none.
  full-sentence:
    choice: Which of these is a full sentence?
    answer: الْبَاب جَدِيد
    wrong: الْبَاب الْجَدِيد | بَاب جَدِيد
    why: In *الباب جديد* (al-bāb jadīd), the article stops after the noun, and that is where "is" falls.
  new-teacher:
    gap: المعلم ___ من لبنان. = The new teacher is from Lebanon. = al-muʿallim ___ min Lubnān.
    answer: الْجَدِيد
    wrong: جَدِيد | الْجَدِيدَة
    why: "\"New\" is part of the subject, so it takes *الـ* (al-) like its noun."
  old-city:
    gap: نحن في المدينة ___. = We are in the old city. = naḥnu fī l-madīna ___.
    answer: الْقَدِيمَة | العتيقة
    wrong: قَدِيمَة | قَدِيم
    why: The adjective copies both the article and the *ة* of *المدينة* (al-madīna).
  new-house-small:
    gap: البيت الجديد ___. = The new house is small. = al-bayt al-jadīd ___.
    answer: صَغِير
    wrong: الصَّغِير | صَغِيرَة
    why: "\"Small\" comes after the hidden \"is\", so it has no article."
  big-car-new:
    order: The big car is new.
    answer: السَّيَّارَة الْكَبِيرَة جَدِيدَة.
    wrong: الْجَدِيدَة
    why: The adjective with the article stays beside its noun, and bare *جديدة* (jadīda) completes the sentence.
  door-very-old:
    order: The door is very old.
    answer: الْبَاب قَدِيم جِدًّا.
    wrong: الْقَدِيمَة
    why: The bare adjective means "is old", and *جدًا* (jiddan) follows it.
  the-big-house:
    translate: the big house
    answer: (الْبَيْت/المنزل) الْكَبِير
    wrong: كَبِير | بَيْت
    why: Both words need *الـ* (al-). With only one, you would be saying that the house is big.
  small-girl-here:
    translate: The small girl is here.
    answer: (الْبِنْت/الفتاة) الصَّغِيرَة هُنَا.
    wrong: صَغِيرَة | الصَّغِير
    why: The girl is definite and feminine, so the adjective is *الصغيرة* (aṣ-ṣaghīra).
  new-car-beautiful:
    translate: The new car is very beautiful.
    answer: السَّيَّارَة الْجَدِيدَة جَمِيلَة جِدًّا.
    wrong: جَدِيدَة | جَمِيل
    why: "\"New\" belongs to the subject and takes the article. \"Beautiful\" follows \"is\" and does not."
