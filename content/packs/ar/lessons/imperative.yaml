title: Commands and requests
note: |
  To make a command, take the "you" form that follows *لم* and remove its prefix. If that leaves two consonants at the start, add a helping alif. It is said u- when the stem vowel is u, and i- otherwise: *تكتب* gives *اُكْتُبْ* (uktub), and *تجلس* gives *اِجْلِسْ* (ijlis).

  **Unlike English**, a command shows who it is for:

  | To | Sit! | Don't sit! |
  |---|---|---|
  | a man | *اجلس* (ijlis) | *لا تجلس* |
  | a woman | *اجلسي* (ijlisī) | *لا تجلسي* |
  | a group | *اجلسوا* (ijlisū) | *لا تجلسوا* |

  Some verbs need no alif: *تكلّم* (takallam), "speak"; *ساعد* (sāʿid), "help". Three common ones are irregular: *خذ* (khudh), "take"; *كُل* (kul), "eat"; *تعال* (taʿāla), "come".

  Add *من فضلك* to turn a command into a polite request.

  **Watch out:** "don't" keeps the prefix ta-. Say *لا تجلس*, never *لا اجلس*.
tip: The command you will hear most is *تفضل* (tafaḍḍal, or tafaḍḍalī to a woman). It offers something, and can mean "come in", "have a seat", "help yourself" or "after you".
vocabulary:
  - اُكْتُبْ = write! = uktub
  - اِجْلِسْ = sit! = ijlis
  - اِفْتَحْ = open! = iftaḥ
  - اِذْهَبْ = go! = idhhab
  - اُدْخُلْ = come in! = udkhul
  - خُذْ = take! = khudh
  - تَكَلَّمْ = speak! = takallam
  - بِبُطْء = slowly = bi-buṭʾ
  - النَّافِذَة = the window = an-nāfidha
  - مِنْ فَضْلك = please = min faḍlak, min faḍlik
  - يَا = said before a name when calling someone = yā
examples:
  - <افتحي|open (to a woman)|verb> <النافذة|the window|object> <من فضلك|please|expression>. = Open the window, please. = iftaḥī n-nāfidha min faḍlik.
  - <لا|do not|negation> <تخرجوا|you all go out|verb> <الآن|now|time>. = Don't go out now. = lā takhrujū l-ān.
exercises:
  layla-sit:
    choice: يا ليلى، ___ هنا. = Layla, sit here. = yā Laylā, ___ hunā.
    answer: اجلسي
    wrong: اجلس | اجلسوا
    why: A command to a woman ends in -ī.
  dont-open:
    choice: لا ___ الباب! = Don't open the door! (to a man) = lā ___ al-bāb!
    answer: تفتح
    wrong: افتح | فتحت
    why: A negative command keeps the prefix ta-.
  group-come-in:
    choice: يا أولاد، ___! = Boys, come in! = yā awlād, ___!
    answer: ادخلوا
    wrong: ادخلون | ادخلي
    why: A command to a group ends in -ū, with a silent alif and no n.
  helping-vowel:
    choice: Which is the command "Write!" to a man?
    answer: اُكْتُبْ
    wrong: أَكْتُبُ | كَتَبَ
    why: The stem vowel is u, so the helping alif is u too. With hamza and a, it means "I write".
  take-key:
    gap: ___ المفتاح يا عمر. = Take the key, Omar. = ___ al-miftāḥ yā ʿUmar.
    answer: خذ
    wrong: خذي | خذوا
    why: The irregular command *خذ* needs no ending for a man.
  dont-go-woman:
    gap: لا ___ الآن يا نور. = Don't go now, Nur. (to a woman) = lā ___ l-ān yā Nūr.
    answer: تذهبي
    wrong: تذهبين | اذهبي
    why: After *لا* meaning "don't", *تذهبين* keeps its prefix but loses its n.
  group-drink:
    gap: ___ الشاي. = Drink the tea. (to a mixed group) = ___ sh-shāy.
    answer: اشربوا
    wrong: اشرب | شربوا
    why: Remove ta- from *تشربوا* and add the helping alif.
  write-name:
    order: Write your name here. (to a man)
    answer: اكتب اسمك هنا. | اكتب هنا اسمك.
    wrong: اكتبي
    why: The command comes first and has no ending for a man.
  dont-drink:
    order: Don't drink this water. (to a group)
    answer: لا تشربوا هذا الماء.
    wrong: اشربوا
    why: "\"Don't\" takes the form with ta-, not the one with alif."
  speak-slowly:
    translate: Speak slowly. (to a man)
    answer: (تكلم/تحدث) ببطء.
    wrong: تكلمي | يتكلم
    why: Without its prefix, *تتكلم* starts with one consonant and needs no alif.
  open-book:
    translate: Open the book. (to a woman)
    answer: افتحي الكتاب.
    wrong: افتح | تفتحين
    why: Add -ī to *افتح* when speaking to a woman.
  dont-sit:
    translate: Don't sit here. (to a man)
    answer: لا (تجلس/تقعد) هنا.
    wrong: اجلس | لم
    why: The negative command is *لا* plus the "you" form.
