title: "Exactly two: the dual"
note: |
  **Unlike English**, Arabic has a special form for exactly two. Add *ان* (-ān) to the singular, and you need no word for "two". A final *ة* opens into *ت* first.

  After a preposition, as an object or for a length of time, the ending is *ين* (-ayn).

  | One | Two (subject) | Two (object) |
  |---|---|---|
  | *كتاب* | *كِتَابَان* (kitābān) | *كِتَابَيْن* (kitābayn) |
  | *غرفة* | *غُرْفَتَان* (ghurfatān) | *غُرْفَتَيْن* (ghurfatayn) |

  Adjectives copy the ending, for things as well as people: *غرفتان كبيرتان*, "two big rooms". The pronouns are *هما* (humā), "they two", and *أنتما* (antumā), "you two". Present-tense verbs add -āni: *هما يعملان*, "They both work."

  What you have is the subject in Arabic, so it takes -ān: *عندي كتابان*.

  **Watch out:** do not copy English by putting *اثنان*, "two", before a plural. The plural starts at three.
tip: In Jordan, Syria and Lebanon, people often return a greeting doubled. Say *مرحبا* (marḥaba) and you may hear *مرحبتين* (marḥabtēn), "two hellos".
vocabulary:
  - هُمَا = they two = humā
  - أَنْتُمَا = you two = antumā
  - تَذْكِرَة = ticket = tadhkira
  - لُغَة = language = lugha
  - شَخْص = person = shakhṣ
  - شَقَّة = flat = shaqqa
  - بَعْدَ = after = baʿda
examples:
  - <في الشقة|in the flat|place> <غرفتان كبيرتان|two big rooms|subject>. = There are two big rooms in the flat. = fī sh-shaqqa ghurfatān kabīratān.
  - <أتكلم|I speak|verb> <لغتين|two languages|object>. = I speak two languages. = atakallam lughatayn.
exercises:
  two-questions:
    choice: عندي ___. = I have two questions. = ʿindī ___.
    answer: سؤالان
    wrong: سؤالين | اثنان سؤال
    why: What you have is the subject, so the dual ends in -ān.
  want-two-tickets:
    choice: أريد ___. = I want two tickets. = urīd ___.
    answer: تذكرتين
    wrong: تذكرتان | تذكرة
    why: The tickets are the object, so the ending is -ayn, after *ة* opens into t.
  two-new-cars:
    choice: عندهم سيارتان ___. = They have two new cars. = ʿindahum sayyāratān ___.
    answer: جديدتان
    wrong: جديدة | جديدان
    why: Two things take a dual adjective, here a feminine one.
  they-two:
    choice: عمر وسامي؟ ___ في السوق. = Omar and Sami? They are at the market. = ʿUmar wa-Sāmī? ___ fī s-sūq.
    answer: هما
    wrong: هم | أنتما
    why: Two people you are talking about are *هما*.
  after-two-days:
    gap: الدرس بعد ___. = The lesson is in two days. = ad-dars baʿda ___.
    answer: يومين
    wrong: يومان | أيام
    why: After the preposition *بعد*, the dual of *يوم* ends in -ayn.
  two-sisters:
    gap: لي ___. = I have two sisters. = lī ___.
    answer: أختان | شقيقتان | (أختان/شقيقتان) اثنتان
    wrong: أختين | أخت
    why: The sisters are the subject of "to me", so *أخت* adds -ān.
  two-boys-play:
    gap: الولدان ___ في الحديقة. = The two boys are playing in the park. = al-waladān ___ fī l-ḥadīqa.
    answer: يلعبان
    wrong: يلعبون | يلعب
    why: After a dual subject, the verb ends in -āni.
  live-with-two:
    order: I live with two people.
    answer: أسكن مع شخصين.
    wrong: شخصان
    why: The preposition *مع* calls for the -ayn form.
  two-new-students:
    order: They are two new students.
    answer: هما طالبان جديدان.
    wrong: هم
    why: The pronoun, the noun and the adjective are all dual.
  two-rooms:
    translate: We want two rooms.
    answer: (/نحن) نريد (غرفتين/حجرتين) (/اثنتين).
    wrong: غرفتان | غرف
    why: As the object of *نريد*, "two rooms" is the single word *غرفتين*.
  she-has-two-books:
    translate: She has two books.
    answer: (/هي) (عندها/لديها/معها/لها) كتابان (/اثنان).
    wrong: كتابين | كتب
    why: Arabic says "at her are two books", so they take the subject ending -ān.
  study-two-hours:
    translate: I study for two hours.
    answer: (/أنا) أدرس (ساعتين/لساعتين/لمدة ساعتين/مدة ساعتين).
    wrong: ساعتان | ساعات
    why: A length of time takes -ayn, and needs no word for "for".
