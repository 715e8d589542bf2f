title: "The past tense: we, you all, they"
note: |
  The plural persons of the past are endings too, added to the same stem.

  | Arabic | Reading | English |
  |---|---|---|
  | *ذَهَبْنَا* | dhahabnā | we went |
  | *ذَهَبْتُمْ* | dhahabtum | you went (men or mixed) |
  | *ذَهَبْتُنَّ* | dhahabtunna | you went (women) |
  | *ذَهَبُوا* | dhahabū | they went (men or mixed) |
  | *ذَهَبْنَ* | dhahabna | they went (women) |
  | *ذَهَبَا* | dhahabā | they went (two men) |

  You have met most of them on *ليس*: *لسنا*, *لستم*, *ليسوا*. Longer verbs behave the same way, so *سافر* (sāfara), "he travelled", gives *سافرنا* and *سافروا*.

  **Unlike English** "ago", *قبل* (qabla) comes before the length of time: *قبل أسبوع*, "a week ago".

  **Watch out:** the "they" ending -ū is written *وا*, with a silent alif. And hold the long ā of dhahabnā, "we went". With a short a, it means that some women went.
tip: Someone who has just come back from a journey is greeted with *الحمد لله على السلامة* (al-ḥamdu li-llāh ʿalā s-salāma), "thank God for your safety". It is also said after an illness.
vocabulary:
  - سَافَرَ = he travelled = sāfara
  - رَجَعَ = he returned = rajaʿa
  - خَرَجَ = he went out = kharaja
  - فَعَلَ = he did = faʿala
  - لَعِبَ = he played = laʿiba
  - قَبْلَ = before, ago = qabla
  - الْمَغْرِب = Morocco = al-Maghrib
  - الْمَطَار = the airport = al-maṭār
  - أَصْدِقَائِي = my friends = aṣdiqāʾī
examples:
  - <سافرنا|we travelled|verb> <إلى المغرب|to Morocco|place>. = We travelled to Morocco. = sāfarnā ilā l-Maghrib.
  - <أصدقائي|my friends|subject> <رجعوا|returned|verb> <قبل يومين|two days ago|time>. = My friends came back two days ago. = aṣdiqāʾī rajaʿū qabla yawmayn.
exercises:
  we-arrived:
    choice: نحن ___ أمس. = We arrived yesterday. = naḥnu ___ ams.
    answer: وصلنا
    wrong: وصلوا | وصلن
    why: "\"We\" is -nā, with a long ā written as alif."
  boys-went-out:
    choice: الأولاد ___ من المدرسة. = The boys came out of the school. = al-awlād ___ min al-madrasa.
    answer: خرجوا
    wrong: خرجو | خرجتم
    why: The "they" ending -ū needs its silent alif.
  what-you-all-did:
    choice: ماذا ___ أمس؟ = What did you do yesterday? (to a mixed group) = mādhā ___ ams?
    answer: فعلتم
    wrong: فعلوا | تفعلون
    why: The past ending -tum echoes *أنتم*.
  women-travelled:
    choice: الطالبات ___ إلى مصر. = The women students travelled to Egypt. = aṭ-ṭālibāt ___ ilā Miṣr.
    answer: سافرن
    wrong: سافرنا | سافروا
    why: A group of women takes -na, with a short vowel.
  we-ate:
    gap: ___ في مطعم جديد. = We ate in a new restaurant. = ___ fī maṭʿam jadīd.
    answer: أكلنا | نحن أكلنا
    wrong: نأكل | أكلوا
    why: In the past, "we" moves from the front of the verb to the end, as -nā.
  students-understood:
    gap: الطلاب ___ السؤال. = The students understood the question. = aṭ-ṭullāb ___ s-suʾāl.
    answer: فهموا
    wrong: فهم | يفهمون
    why: The students come before the verb, so it takes the plural ending -ū.
  when-you-all-returned:
    gap: متى ___ من المغرب؟ = When did you return from Morocco? (to a mixed group) = matā ___ min al-Maghrib?
    answer: رجعتم | عدتم
    wrong: رجعنا | رجعوا
    why: You are addressing the group, so *رجع* takes -tum.
  went-out-hour-ago:
    order: We went out an hour ago.
    answer: خرجنا قبل ساعة. | قبل ساعة خرجنا.
    wrong: بعد
    why: "\"An hour ago\" is \"before an hour\", with *قبل* first."
  friends-played:
    order: My friends played in the park.
    answer: أصدقائي لعبوا في الحديقة.
    wrong: لعبنا
    why: The friends are "they", so *لعبوا* follows them.
  we-went-airport:
    translate: We went to the airport.
    answer: (/نحن/لقد) ذهبنا (إلى المطار/للمطار).
    wrong: نذهب | ذهبوا
    why: The ending of *ذهبنا* supplies "we".
  they-drank:
    translate: They drank the tea. (a mixed group)
    answer: (/هم) شربوا الشاي.
    wrong: شربتم | يشربون
    why: A mixed group takes the masculine plural ending, spelt *وا*.
  did-you-all-study:
    translate: Did you study Arabic? (to a mixed group)
    answer: (هل) (/أنتم) (درستم/تعلمتم) (/اللغة) العربية؟ | (أدرستم/أتعلمتم) (/اللغة) العربية؟
    wrong: درسوا | تدرسون
    why: The question opens with *هل*, and -tum shows both the person and the past.
