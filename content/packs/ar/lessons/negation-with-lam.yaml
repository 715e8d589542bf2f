title: Saying “did not” with “lam”
note: |
  The usual way to say "did not" in standard Arabic is *لم* (lam) with a **present-tense** form. The word *لم* carries the past, just as "did" does in "I did not go".

  | Person | Did | Did not |
  |---|---|---|
  | I | *ذهبتُ* | *لم أذهب* |
  | you (a woman) | *ذهبتِ* | *لم تذهبي* |
  | he | *ذهب* | *لم يذهب* |
  | she | *ذهبَت* | *لم تذهب* |
  | we | *ذهبنا* | *لم نذهب* |
  | they | *ذهبوا* | *لم يذهبوا* |

  This form is called the **jussive**. It has no final -u, and the endings -īna and -ūna lose their n. The verb *يكون* also loses its long vowel: *لم يكن* (lam yakun), "he was not".

  Add *بعدُ* (baʿdu) at the end for "not yet": *لم أدفع بعد*.

  You can also put *ما* before an ordinary past verb, as speech usually does: *ما ذهبتُ*.

  **Watch out:** never mix the two patterns. *لم ذهبتُ* is wrong.
vocabulary:
  - لَمْ = did not = lam
  - بَعْدُ = yet = baʿdu
  - يَكُنْ = be (he, after lam) = yakun
  - يَفْتَح = he opens = yaftaḥ
  - شَيْئًا = anything (as object) = shayʾan
  - الْعَمَل = work = al-ʿamal
examples:
  - <لم|did not|negation> <أذهب|I go|verb> <إلى العمل|to work|place> <أمس|yesterday|time>. = I didn't go to work yesterday. = lam adhhab ilā l-ʿamal ams.
  - <الضيوف|the guests|subject> <لم|did not|negation> <يأكلوا|eat|verb> <بعد|yet|time>. = The guests haven't eaten yet. = aḍ-ḍuyūf lam yaʾkulū baʿdu.
exercises:
  i-did-not-go:
    choice: لم ___ إلى السوق. = I didn't go to the market. = lam ___ ilā s-sūq.
    answer: أذهب
    wrong: ذهبت | سأذهب
    why: The word *لم* already marks the past, so the verb has its present-tense prefix.
  he-did-not-work:
    choice: ___ يعمل سامي أمس. = Sami didn't work yesterday. = ___ yaʿmal Sāmī ams.
    answer: لم
    wrong: لن | لا
    why: Only *لم* points to the past. *لن* is for the future and *لا* for the present.
  they-did-not-understand:
    choice: الطلاب لم ___ السؤال. = The students didn't understand the question. = aṭ-ṭullāb lam ___ s-suʾāl.
    answer: يفهموا
    wrong: يفهمون | فهموا
    why: The jussive keeps the prefix ya- and drops the n of -ūna.
  ma-with-past:
    choice: ___ شربتُ القهوة اليوم. = I didn't drink coffee today. = ___ sharibtu l-qahwa al-yawm.
    answer: ما
    wrong: لم | لن
    why: The verb is already in the past tense, so its negative is *ما*.
  she-did-not-write:
    gap: ليلى لم ___ الرسالة. = Layla didn't write the letter. = Laylā lam ___ ar-risāla.
    answer: تكتب
    wrong: كتبت | يكتب
    why: After *لم*, "she" is shown by the prefix ta-.
  was-not-cold:
    gap: لم ___ الطقس باردًا. = The weather wasn't cold. = lam ___ aṭ-ṭaqs bāridan.
    answer: يكن
    wrong: كان | يكون
    why: After *لم*, the verb *يكون* loses its long ū.
  not-paid-yet:
    gap: لم ندفع ___. = We haven't paid yet. = lam nadfaʿ ___.
    answer: بَعْد | حتى الآن
    wrong: قَبْل | غَدًا
    why: At the end of a sentence with *لم*, the word *بعد* means "yet".
  did-not-hear:
    order: I didn't hear anything.
    answer: لم أسمع شيئًا.
    wrong: سمعت
    why: The negative *لم* stands directly before the prefixed form *أسمع*.
  manager-did-not-open:
    order: The manager didn't open the door.
    answer: لم يفتح المدير الباب. | المدير لم يفتح الباب.
    wrong: فتح
    why: Nothing comes between *لم* and its verb.
  we-did-not-travel:
    translate: We didn't travel. (use lam)
    answer: (/نحن) لم نسافر.
    wrong: سافرنا | لن
    why: The past *سافرنا* turns back into *نسافر* after *لم*.
  did-not-understand:
    translate: I didn't understand the lesson.
    answer: (/أنا) (لم أفهم/ما فهمت) الدرس.
    wrong: فهمت | لا
    why: Pair *لم* with *أفهم*, never with the past form.
  was-not-home:
    translate: I wasn't at home.
    answer: (/أنا) (لم أكن/ما كنت) (في البيت/في المنزل/بالبيت/بالمنزل).
    wrong: أكون | كنت
    why: "\"I was not\" is *لم أكن*, with the shortened form of *أكون*."
