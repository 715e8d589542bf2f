title: Verbs with a weak middle
note: |
  Most verbs have three root consonants. In a **hollow verb**, the middle one is *و* or *ي*, and it usually shows up as a long vowel. You know one already: *كان*, *يكون*.

  One rule explains the changes. The long vowel **shortens whenever the last root letter has no vowel of its own**. That happens before past endings such as -tu and -nā, and in jussives and commands with no ending.

  | He did | He does | I did | He did not |
  |---|---|---|---|
  | *قال* (say) | *يقول* | *قُلْتُ* | *لم يَقُلْ* |
  | *زار* (visit) | *يزور* | *زُرْتُ* | *لم يَزُرْ* |
  | *عاش* (live) | *يعيش* | *عِشْتُ* | *لم يَعِشْ* |
  | *نام* (sleep) | *ينام* | *نِمْتُ* | *لم يَنَمْ* |

  In three-letter verbs like these, the short past vowel is u if the present has ū, and i otherwise. Before an ending that starts with a vowel, the long vowel stays: *قالت*, *قالوا*, *لم يقولوا*.

  **Watch out:** do not just add an ending to the dictionary form. "We visited" is *زرنا*, while *زارنا* means "he visited us".
vocabulary:
  - يَقُول = he says = yaqūl
  - زَارَ = he visited = zāra
  - عَاشَ = he lived = ʿāsha
  - يَعِيش = he lives = yaʿīsh
  - نَامَ = he slept = nāma
  - يَنَام = he sleeps = yanām
  - بَاعَ = he sold = bāʿa
  - يَبِيع = he sells = yabīʿ
  - الْحَقِيقَة = the truth = al-ḥaqīqa
  - جَيِّدًا = well = jayyidan
examples:
  - <عِشْتُ|I lived|verb> <في بيروت|in Beirut|place> <سنتين|two years|time>. = I lived in Beirut for two years. = ʿishtu fī Bayrūt sanatayn.
  - <لم|did not|negation> <يَقُلْ|he say|verb> <شيئًا|anything|object>. = He didn't say anything. = lam yaqul shayʾan.
exercises:
  i-visited:
    choice: ___ المغرب قبل سنة. = I visited Morocco a year ago. = ___ l-Maghrib qabla sana.
    answer: زُرْتُ
    wrong: زَارَتْ | زِرْتُ
    why: The vowel shortens before -tu, and it is u because the present is *يزور*.
  she-said:
    choice: ماذا ___ ليلى؟ = What did Layla say? = mādhā ___ Laylā?
    answer: قالت
    wrong: قلت | قال
    why: The ending -at starts with a vowel, so the long ā stays.
  did-not-sleep:
    choice: لم ___ جيدًا. = I didn't sleep well. = lam ___ jayyidan.
    answer: أنم
    wrong: أنام | نمت
    why: The jussive leaves the m with no vowel, so the long ā shortens.
  we-sold:
    choice: ___ سيارتنا. = We sold our car. = ___ sayyāratanā.
    answer: بِعْنَا
    wrong: بُعْنَا | بَاعْنَا
    why: The present *يبيع* has ī, so the short past vowel is i.
  they-lived:
    gap: أصدقائي ___ في تونس. = My friends lived in Tunis. (use ʿāsha) = aṣdiqāʾī ___ fī Tūnis.
    answer: عاشوا
    wrong: عشوا | عشنا
    why: The ending -ū is a vowel, so the stem stays long.
  say-truth:
    gap: ___ الحقيقة يا عمر! = Tell the truth, Omar! (use qāla) = ___ al-ḥaqīqa yā ʿUmar!
    answer: قل
    wrong: قول | قولي
    why: A command to a man has no ending, so the long ū shortens.
  when-slept:
    gap: متى ___ أمس؟ = When did you go to sleep yesterday? (to a mixed group) = matā ___ ams?
    answer: نمتم
    wrong: نامتم | ناموا
    why: Before -tum, *نام* shortens to nim-.
  not-visited:
    order: We did not visit the museum.
    answer: لم نزر المتحف.
    wrong: نزور
    why: After *لم*, the verb *نزور* loses its *و*.
  mother-sold:
    order: My mother sold the old house.
    answer: باعت أمي البيت القديم. | أمي باعت البيت القديم.
    wrong: بعت
    why: The "she" form *باعت* keeps the alif.
  what-did-you-say:
    translate: What did you say? (to a man)
    answer: ماذا قُلْتَ؟ | ماذا قُلْتَ أنتَ؟ | ما الذي قُلْتَهُ؟
    wrong: قَالَتْ | تَقُول
    why: Before -ta, *قال* shortens to qul-.
  we-visited-cairo:
    translate: We visited Cairo.
    answer: (/نحن) زُرْنَا القاهرة.
    wrong: زَارَنَا | نَزُور
    why: "\"We\" needs the short stem. With the long one, -nā would mean \"us\"."
  slept-in-hotel:
    translate: I slept in the hotel.
    answer: (/أنا) نِمْتُ في الفندق.
    wrong: نَامَتْ | أَنَمْ
    why: The present *ينام* has no ū, so the short vowel is i.
