title: Roots and the ten verb forms
note: |
  A **root** of three consonants carries a broad idea: *ع ل م* is about knowing. Fitting a root into different patterns makes related verbs, where English would use unrelated words. Western dictionaries number these **forms** from I to X. Form I is the plain verb, and IX is rare.

  | Form and sign | Typical sense | Example |
  |---|---|---|
  | II, doubled middle | make someone do | *عَلَّمَ* teach |
  | III, long ā | do with someone | *كَاتَبَ* write to |
  | IV, a- | cause | *أَخْرَجَ* take out |
  | V, ta- plus II | do to yourself | *تَعَلَّمَ* learn |
  | VI, ta- plus III | do to each other | *تَعَاوَنَ* cooperate |
  | VII, in- | happen by itself | *اِنْكَسَرَ* get broken |
  | VIII, inserted t | do for yourself | *اِجْتَمَعَ* gather |
  | X, ista- | seek | *اِسْتَعْلَمَ* inquire |

  In the present, forms II, III and IV have u in the prefix: *يُعَلِّم*. The others have a: *يَتَعَلَّم*.

  **Watch out:** unvowelled, forms I and II look alike. *درس* can be darasa, "he studied", or darrasa, "he taught". The senses are clues, and most roots use only a few forms.
tip: Traditional Arabic dictionaries are arranged by root. To find *استقبل*, "to welcome", or *مستقبل*, "future", you strip away the pattern and look under *ق ب ل*.
vocabulary:
  - عَلَّمَ = he taught = ʿallama
  - تَعَلَّمَ = he learned = taʿallama
  - دَرَّسَ = he taught (a subject) = darrasa
  - كَسَرَ = he broke (something) = kasara
  - اِنْكَسَرَ = it got broken = inkasara
  - أَخْرَجَ = he took out = akhraja
  - تَعَاوَنَ = he cooperated = taʿāwana
  - اِجْتَمَعَ = he met, he gathered with others = ijtamaʿa
  - اِسْتَخْدَمَ = he used = istakhdama
  - الْهَاتِف = the phone = al-hātif
examples:
  - <تَعَلَّمْتُ|I learned|verb> <العربية|Arabic|object> <ثم|then|connector> <عَلَّمْتُهَا|I taught it|verb>. = I learned Arabic and then taught it. = taʿallamtu l-ʿarabiyya thumma ʿallamtuhā.
  - <اجتمع|gathered|verb> <الموظفون|the employees|subject> <في المكتب|in the office|place>. = The employees met in the office. = ijtamaʿa l-muwaẓẓafūn fī l-maktab.
exercises:
  he-taught:
    choice: ___ سامي العربية في الجامعة. = Sami taught Arabic at the university. = ___ Sāmī l-ʿarabiyya fī l-jāmiʿa.
    answer: دَرَّسَ
    wrong: يَدْرُس | تَعَلَّمَ
    why: Doubling the middle letter turns "study" into "make someone study".
  cup-broke:
    choice: ___ الفنجان. = The cup broke. = ___ l-finjān.
    answer: اِنْكَسَرَ
    wrong: كَسَرَ | كَسَرْتُ
    why: Form VII, with in-, says what happened to the cup without naming anyone who did it.
  find-root:
    choice: What is the root of istakhdama, "he used"?
    answer: خ د م
    wrong: س ت خ | س خ د
    why: Strip the form X prefix ista- and you are left with kh, d and m, the root of serving.
  prefix-vowel:
    choice: هو ___ الأطفال. = He teaches the children. = huwa ___ al-aṭfāl.
    answer: يُعَلِّم
    wrong: يَعْلَم | يَتَعَلَّم
    why: Form II has u in its prefix and a doubled middle letter.
  took-out:
    gap: ___ الرجل الهاتف من السيارة. = The man took the phone out of the car. = ___ r-rajul al-hātif min as-sayyāra.
    answer: أخرج
    wrong: خرج | يخرج
    why: Form IV adds a- to *خرج*, making "cause to go out".
  we-learn:
    gap: نحن ___ لغة جديدة. = We are learning a new language. = naḥnu ___ lugha jadīda.
    answer: نتعلم
    wrong: نعلم | تعلمنا
    why: Form V keeps its ta- after the present-tense prefix.
  they-cooperated:
    gap: المهندسون ___ في العمل. = The engineers cooperated on the work. = al-muhandisūn ___ fī l-ʿamal.
    answer: تعاونوا
    wrong: تعاون | انكسروا
    why: Form VI means helping each other, and takes the usual plural ending.
  mother-taught-me:
    order: My mother taught me Arabic.
    answer: علمتني أمي العربية. | أمي علمتني العربية.
    wrong: تعلمت
    why: Teaching someone is form II. With ta- in front it would be learning.
  boy-broke-window:
    order: The boy broke the window.
    answer: كسر الولد النافذة. | الولد كسر النافذة.
    wrong: انكسر
    why: Someone does the breaking, so use form I. Form VII cannot have an object.
  learned-in-egypt:
    translate: I learned Arabic in Egypt.
    answer: (/أنا) تعلمتُ (/اللغة) العربية في مصر.
    wrong: علمتُ | أتعلم
    why: Form V, "teach yourself", takes the ordinary past ending -tu.
  we-used-phone:
    translate: We used the phone.
    answer: (/نحن) (استخدمنا/استعملنا) الهاتف.
    wrong: خدمنا | نستخدم
    why: To use something is to seek its service, which is form X.
  window-broke:
    translate: The window broke.
    answer: (انكسرت/تكسرت) النافذة. | النافذة (انكسرت/تكسرت). | انكسر الشباك.
    wrong: كسر | أخرجت
    why: It happened to the window, so use form VII, with the feminine ending.
