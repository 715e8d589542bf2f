title: Verbal nouns
note: |
  Every verb has a **verbal noun**, or maṣdar, that names its action, like "reading" or "arrival". For form I you must learn each one: *قراءة* (reading), *كتابة* (writing), *ذهاب* (going), *سفر* (travelling), *وصول* (arriving). The other forms are mostly predictable:

  | Form | Verb | Verbal noun |
  |---|---|---|
  | II | *درّس* | *تَدْرِيس* (tadrīs) |
  | III | *ساعد* | *مُسَاعَدَة* (musāʿada) |
  | IV | *أرسل* | *إِرْسَال* (irsāl) |
  | V | *تعلّم* | *تَعَلُّم* (taʿallum) |
  | VIII | *اجتمع* | *اِجْتِمَاع* (ijtimāʿ) |
  | X | *استخدم* | *اِسْتِخْدَام* (istikhdām) |

  A verbal noun can replace *أن* and its verb: *أريد أن أذهب* and *أريد الذهاب* both mean "I want to go". It is also the usual choice after a preposition: *قبل السفر*, "before travelling".

  **Unlike English**, an activity in general takes the article: *أحب القراءة*, "I like reading."

  **Watch out:** when its object follows, the two form an iḍāfa, so the verbal noun loses *الـ*: *أحب قراءة الكتب*.
vocabulary:
  - الْقِرَاءَة = reading = al-qirāʾa
  - الْكِتَابَة = writing = al-kitāba
  - الذَّهَاب = going = adh-dhahāb
  - السَّفَر = travelling = as-safar
  - الْوُصُول = arriving = al-wuṣūl
  - أَرْسَلَ = he sent = arsala
  - دَخَّنَ = he smoked = dakhkhana
  - مَمْنُوع = forbidden = mamnūʿ
  - مُفِيد = useful = mufīd
examples:
  - <تعلُّم اللغات|the learning of languages|subject> <مفيد|useful|complement>. = Learning languages is useful. = taʿallum al-lughāt mufīd.
  - <نريد|we want|verb> <الذهاب|the going|object> <إلى البحر|to the sea|place>. = We want to go to the sea. = nurīd adh-dhahāb ilā l-baḥr.
exercises:
  like-writing:
    choice: أحب ___. = I like writing. = uḥibb ___.
    answer: الكتابة
    wrong: كتابة | كتبت
    why: An activity in general takes the article.
  reading-newspaper:
    choice: أريد ___ الجريدة. = I want to read the newspaper. = urīd ___ al-jarīda.
    answer: قراءة
    wrong: القراءة | قرأت
    why: The verbal noun begins an iḍāfa with its object, so it has no article.
  no-smoking:
    choice: ___ ممنوع. = Smoking is forbidden. = ___ mamnūʿ.
    answer: التَّدْخِين
    wrong: دَخَّنَ | يُدَخِّن
    why: The form II verb *دخّن* follows the pattern of *تدريس*.
  after-arriving:
    choice: سنأكل بعد ___. = We will eat after arriving. = sa-naʾkul baʿda ___.
    answer: الوصول
    wrong: وصلنا | وصل
    why: A preposition needs a noun after it, not a bare verb.
  thanks-for-help:
    gap: شكرًا على ___. = Thanks for the help. (from sāʿada) = shukran ʿalā ___.
    answer: المساعدة | مساعدتك | مساعدتكم
    wrong: ساعد | يساعد
    why: Form III makes its verbal noun with mu- and a final *ة*.
  using-phone:
    gap: ___ الهاتف ممنوع هنا. = Using the phone is forbidden here. = ___ al-hātif mamnūʿ hunā.
    answer: استخدام | استعمال
    wrong: الاستخدام | استخدم
    why: Form X adds a long ā before the last letter, and the iḍāfa removes the article.
  forgot-to-send:
    gap: نسيتُ ___ الرسالة. = I forgot to send the letter. (one word) = nasītu ___ ar-risāla.
    answer: إرسال
    wrong: أرسل | الإرسال
    why: The form IV verb *أرسل* has the verbal noun *إرسال*.
  teaching-children:
    order: Teaching children is difficult.
    answer: تدريس الأطفال صعب.
    wrong: التدريس
    why: The verbal noun and its object form an iḍāfa, which is the subject.
  reading-easier:
    order: Reading is easier than writing.
    answer: القراءة أسهل من الكتابة.
    wrong: يقرأ
    why: Both activities are general, so both have the article.
  like-travelling:
    translate: I like travelling. (use a verbal noun)
    answer: (/أنا) أحب السفر. | يعجبني السفر.
    wrong: سفر | سافرت
    why: Arabic says "I like the travelling".
  cannot-go:
    translate: I cannot go. (use a verbal noun)
    answer: (/أنا) لا (أستطيع/يمكنني) الذهاب.
    wrong: أن | ذهبت
    why: The noun *الذهاب* replaces all of *أن أذهب*.
  before-meeting:
    translate: before the meeting (from ijtamaʿa)
    answer: قبل الاجتماع
    wrong: اجتمع | بعد
    why: The form VIII verbal noun *اجتماع* is also the everyday word for a meeting.
