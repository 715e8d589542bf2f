title: Saying “is not” with “laysa”
note: |
  Arabic has no word for "is", but it does have one for "is not": *ليس* (laysa). Its ending changes with the person.

  | Arabic | Reading | English |
  |---|---|---|
  | *لَسْتُ* | lastu | I am not |
  | *لَسْتَ*, *لَسْتِ* | lasta, lasti | you are not (a man, a woman) |
  | *لَيْسَ* | laysa | he is not |
  | *لَيْسَتْ* | laysat | she is not |
  | *لَسْنَا* | lasnā | we are not |
  | *لَسْتُمْ* | lastum | you are not (a group) |
  | *لَيْسُوا* | laysū | they are not |

  The description after it takes -an, just like an object: *البيت ليس كبيرًا*, "The house is not big." As usual, no alif is added after *ة*: *الغرفة ليست كبيرة*.

  Because "have" and "there is" are not verbs in Arabic, they use *ليس* too: *ليس عندي وقت*, "I don't have time." Here "time" is the subject, so it takes no -an.

  **Watch out:** *لا* goes with present-tense verbs. "I am not a student" is *لستُ طالبًا*, never *أنا لا طالب*.
vocabulary:
  - لَيْسَ = he is not = laysa
  - لَيْسَتْ = she is not = laysat
  - لَسْتُ = I am not = lastu
  - لَسْنَا = we are not = lasnā
  - لَيْسُوا = they are not = laysū
  - بَعِيد = far = baʿīd
  - صَعْب = difficult = ṣaʿb
  - بَارِد = cold = bārid
  - الْيَوْم = today = al-yawm
examples:
  - <الطقس|the weather|subject> <ليس|is not|negation> <باردًا|cold|complement> <اليوم|today|time>. = The weather isn't cold today. = aṭ-ṭaqs laysa bāridan al-yawm.
  - <لسنا|we are not|negation> <من هنا|from here|place>. = We aren't from here. = lasnā min hunā.
exercises:
  i-not-doctor:
    choice: أنا ___ طبيبًا. = I am not a doctor. = anā ___ ṭabīban.
    answer: لست
    wrong: لا | ليس
    why: The sentence has no other verb, so use *ليس* in its "I" form, *لستُ*.
  university-not-far:
    choice: الجامعة ___ بعيدة. = The university is not far. = al-jāmiʿa ___ baʿīda.
    answer: ليست
    wrong: ليس | لسنا
    why: The university is feminine, so the form is *ليست*.
  lesson-not-difficult:
    choice: الدرس ليس ___. = The lesson is not difficult. = ad-dars laysa ___.
    answer: صَعْبًا
    wrong: صَعْب | الصَّعْب
    why: The description after *ليس* takes -an.
  verb-takes-la:
    choice: سامي ___ يشرب القهوة. = Sami doesn't drink coffee. = Sāmī ___ yashrab al-qahwa.
    answer: لا
    wrong: لست | ليست
    why: This sentence has a present-tense verb, so plain *لا* is enough.
  we-not-home:
    gap: ___ في البيت. = We are not at home. = ___ fī l-bayt.
    answer: لسنا | نحن لسنا
    wrong: ليسوا | لا
    why: "\"We are not\" has the short stem las- and the ending -nā."
  boys-not-here:
    gap: الأولاد ___ هنا. = The boys are not here. = al-awlād ___ hunā.
    answer: ليسوا
    wrong: ليس | لستم
    why: A group of people takes *ليسوا*, whose final alif is silent.
  you-not-busy:
    gap: أنتِ ___ مشغولة اليوم. = You are not busy today. (to a woman) = anti ___ mashghūla al-yawm.
    answer: لَسْتِ
    wrong: لَسْتُ | لَيْسَتْ
    why: The form *لستِ* ends in -ti, like *أنتِ*.
  hotel-not-far:
    order: The hotel is not far.
    answer: الفندق ليس بعيدًا. | ليس الفندق بعيدًا.
    wrong: لا
    why: Masculine *ليس* negates the description, which becomes *بعيدًا*.
  not-my-car:
    order: This is not my car.
    answer: هذه ليست سيارتي. | ليست هذه سيارتي.
    wrong: ليس
    why: Both "this" and "is not" agree with the feminine car.
  no-time:
    translate: I don't have time.
    answer: (/أنا) ليس (عندي/لدي/لي) وقت. | لا وقت (عندي/لدي). | (/أنا) ما عندي وقت. | (/أنا) لا أملك وقتًا.
    wrong: لست | وقتًا
    why: The subject is "time", not "I", so the form is *ليس* and *وقت* has no -an.
  he-not-teacher:
    translate: He is not a teacher.
    answer: (هو/إنه/) ليس (معلمًا/مدرسًا/أستاذًا). | ليس هو (معلمًا/مدرسًا/أستاذًا). | (هو/إنه/) ليس (بمعلم/بمدرس/بأستاذ).
    wrong: معلم | لا
    why: What he is not takes the ending -an, giving *معلمًا*.
  i-not-from-egypt:
    translate: I am not from Egypt.
    answer: (/أنا) لَسْتُ من مصر.
    wrong: لَيْسَ | لَا
    why: The word *لستُ* already includes "I", and the phrase with *من* does not change.
