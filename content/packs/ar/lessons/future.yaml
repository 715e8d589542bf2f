title: The future with “sa-” and “lan”
note: |
  To talk about the future, attach *سـ* (sa-) to the front of a present-tense verb. Nothing else changes. The separate word *سوف* (sawfa) means the same and sounds a little more formal.

  | Arabic | Reading | English |
  |---|---|---|
  | *سأذهب* | sa-adhhab | I will go |
  | *سوف نذهب* | sawfa nadhhab | we will go |
  | *سيذهبون* | sa-yadhhabūna | they will go |
  | *لن أذهب* | lan adhhab | I will not go |
  | *لن يذهبوا* | lan yadhhabū | they will not go |

  "Will not" is *لن* (lan). Like *أن*, it takes the subjunctive, so -ūna and -īna lose their n.

  The future does need a verb "to be". It is *يكون* (yakūn), the present of *كان*, and its description takes -an: *سأكون مشغولًا*, "I will be busy."

  **Watch out:** English adds "not" to "will", but *لن* replaces *سـ*. Never write *لن سأذهب* or *لا سأذهب*.
tip: Almost any plan is followed by *إن شاء الله* (in shāʾa llāh), "if God wills". It is usually sincere, and a promise about the future can sound presumptuous without it.
vocabulary:
  - سَوْفَ = will = sawfa
  - لَنْ = will not = lan
  - يَكُون = he is, he will be = yakūn
  - غَدًا = tomorrow = ghadan
  - الْقَادِم = the next, the coming = al-qādim
  - يَفْعَل = he does = yafʿal
  - الْمَتْحَف = the museum = al-matḥaf
examples:
  - <سنزور|we will visit|verb> <المتحف|the museum|object> <غدًا|tomorrow|time>. = We will visit the museum tomorrow. = sa-nazūr al-matḥaf ghadan.
  - <لن|will not|negation> <أعمل|I work|verb> <في الأسبوع القادم|in the coming week|time>. = I won't work next week. = lan aʿmal fī l-usbūʿ al-qādim.
exercises:
  i-will-travel:
    choice: ___ إلى تونس غدًا. = I will travel to Tunis tomorrow. = ___ ilā Tūnis ghadan.
    answer: سأسافر
    wrong: سافرت | سيسافر
    why: The future is sa- plus the present "I" form *أسافر*.
  will-not-go-out:
    choice: ___ نخرج غدًا. = We will not go out tomorrow. = ___ nakhruj ghadan.
    answer: لن
    wrong: سوف | لسنا
    why: The single word *لن* carries both "will" and "not".
  they-will-not-return:
    choice: أصدقائي لن ___ اليوم. = My friends will not return today. = aṣdiqāʾī lan ___ l-yawm.
    answer: يرجعوا
    wrong: يرجعون | سيرجعون
    why: After *لن* there is no sa-, and the plural loses its n.
  weather-will-be:
    choice: سيكون الطقس ___. = The weather will be beautiful. = sa-yakūn aṭ-ṭaqs ___.
    answer: جَمِيلًا
    wrong: جَمِيل | جَمِيلَة
    why: Like *كان*, the verb *يكون* gives its description -an.
  sister-will-study:
    gap: أختي ___ في مصر. = My sister will study in Egypt. = ukhtī ___ fī Miṣr.
    answer: ستدرس | سوف تدرس
    wrong: سيدرس | درست
    why: Attach sa- to the "she" form *تدرس*.
  separate-will:
    gap: ___ نساعدكم. = We will help you. (use the separate word for "will") = ___ nusāʿidukum.
    answer: سوف
    wrong: لن | أن
    why: The word *سوف* stands alone before an ordinary present-tense verb.
  i-will-be-home:
    gap: ___ في البيت مساءً. = I will be at home in the evening. = ___ fī l-bayt masāʾan.
    answer: سأكون | سوف أكون | أنا (سأكون/سوف أكون)
    wrong: كنت | سيكون
    why: The future cannot do without "be", so add sa- to *أكون*.
  what-will-you-do:
    order: What will you do tomorrow? (to a group)
    answer: ماذا ستفعلون غدًا؟ | غدًا ماذا ستفعلون؟
    wrong: فعلتم
    why: The prefix sa- leaves the ending -ūna as it is.
  will-not-eat:
    order: I will not eat in this restaurant.
    answer: لن آكل في هذا المطعم.
    wrong: سآكل
    why: The verb after *لن* has no sa-. In *آكل*, two alifs merge into one.
  will-write:
    translate: I will write a letter.
    answer: (/أنا) (سأكتب/سوف أكتب) (رسالة/خطابًا).
    wrong: كتبت | لن
    why: The prefix joins *أكتب* as one word.
  he-will-not-pay:
    translate: He will not pay.
    answer: (/هو) لن يدفع.
    wrong: سيدفع | لا
    why: Use *لن* with the verb alone, dropping sa-.
  will-go-museum:
    translate: We will go to the museum.
    answer: (/نحن) (سنذهب/سوف نذهب) إلى المتحف.
    wrong: ذهبنا | سأذهب
    why: In *سنذهب*, sa- marks the future and na- marks "we".
