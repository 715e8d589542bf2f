title: Want to, can and must with “an”
note: |
  **Unlike English**, Arabic has no "to go" form. It says "I want that I go": *أريد أن أذهب* (urīd an adhhab). Both verbs show the person, and *أنْ* (an) links them.

  The verb after *أن* is in the **subjunctive**. In very formal speech its final -u becomes -a. In writing, the change you see is that the endings -īna and -ūna lose their n:

  | Person | Present | After “an” |
  |---|---|---|
  | I | *أذهب* | *أن أذهب* |
  | you (a woman) | *تذهبين* | *أن تذهبي* |
  | you all | *تذهبون* | *أن تذهبوا* |
  | they | *يذهبون* | *أن يذهبوا* |

  Use the same pattern after *أستطيع*, "I can", and *يجب*, "it is necessary". The prefix *لـ* (li-), "in order to", takes the subjunctive without *أن*: *خرجوا ليأكلوا*, "They went out to eat."

  **Watch out:** *يجب* never changes for person. "We must go" is *يجب أن نذهب*.
vocabulary:
  - أَنْ = that, to = an
  - يَسْتَطِيع = he can = yastaṭīʿ
  - يَجِب = it is necessary = yajib
  - يُسَافِر = he travels = yusāfir
  - يَخْرُج = he goes out = yakhruj
  - يَجْلِس = he sits = yajlis
  - يَدْفَع = he pays = yadfaʿ
  - يَرْجِع = he returns = yarjiʿ
examples:
  - <أريد|I want|verb> <أن|that|connector> <أسافر|I travel|verb> <إلى مصر|to Egypt|place>. = I want to travel to Egypt. = urīd an usāfir ilā Miṣr.
  - <يجب|it is necessary|verb> <أن|that|connector> <تدفعوا|you all pay|verb> <الآن|now|time>. = You must pay now. = yajib an tadfaʿū l-ān.
exercises:
  want-to-drink:
    choice: أريد ___ أشرب الشاي. = I want to drink tea. = urīd ___ ashrab ash-shāy.
    answer: أن
    wrong: إلى | في
    why: Two verbs are linked by *أن*. The word *إلى* is "to" only for destinations.
  she-wants-study:
    choice: ليلى تريد أن ___ العربية. = Layla wants to study Arabic. = Laylā turīd an ___ al-ʿarabiyya.
    answer: تدرس
    wrong: يدرس | درست
    why: The second verb must also be in the "she" form, with a present-tense prefix.
  they-must-return:
    choice: يجب أن ___ اليوم. = They must return today. = yajib an ___ l-yawm.
    answer: يرجعوا
    wrong: يرجعون | رجعوا
    why: After *أن*, the ending -ūna drops its n and gains a silent alif.
  woman-want-sit:
    choice: هل تريدين أن ___؟ = Do you want to sit down? (to a woman) = hal turīdīna an ___?
    answer: تجلسي
    wrong: تجلسين | تجلس
    why: Only the verb after *أن* shortens -īna to -ī.
  we-must-go:
    gap: ___ أن نخرج الآن. = We must go out now. = ___ an nakhruj al-ān.
    answer: يجب | علينا | يجب علينا | ينبغي | لا بد
    wrong: نجب | نريد
    why: The word *يجب* stays the same, and *نخرج* shows who must act.
  can-i-pay:
    gap: هل أستطيع أن ___ هنا؟ = Can I pay here? = hal astaṭīʿ an ___ hunā?
    answer: أدفع
    wrong: يدفع | دفعت
    why: Both verbs take the "I" prefix.
  in-order-to-play:
    gap: خرج الأولاد ___. = The boys went out to play. (use li- and a verb) = kharaja l-awlād ___.
    answer: ليلعبوا
    wrong: ليلعبون | لعبوا
    why: Purpose is *لـ* plus the subjunctive, so the n is dropped.
  we-want-eat:
    order: We want to eat in the garden.
    answer: نريد أن نأكل في الحديقة.
    wrong: يأكل
    why: The link *أن* stands between two verbs that both begin with n, "we".
  cannot-travel:
    order: I cannot travel.
    answer: لا أستطيع أن أسافر.
    wrong: ليس
    why: The negative goes before the first verb, *أستطيع*.
  must-work:
    translate: I must work.
    answer: (/أنا) (يجب/علي/يجب علي/لا بد/ينبغي) أن أعمل. | (/أنا) (يجب) علي العمل.
    wrong: أجب | يعمل
    why: The person appears only on the second verb, *أعمل*.
  he-wants-go-out:
    translate: He wants to go out.
    answer: (/هو) يريد (أن يخرج/الخروج).
    wrong: خرج | إلى
    why: Arabic says "he wants that he goes out".
  they-want-travel:
    translate: They want to travel. (a mixed group)
    answer: (/هم) يريدون (أن يسافروا/السفر).
    wrong: يسافرون | يريدوا
    why: The first verb keeps -ūna, and the one after *أن* loses its n.
