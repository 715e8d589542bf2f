title: Except and only with “illā”
note: |
  *إلا* (illā) means "except". After a complete, positive statement, the exception is **accusative**: *حضر الطلاب إلا طالبًا*, "The students came, except one."

  **Unlike English**, formal Arabic also likes to say "only" as "not ... except". Here the noun takes the case it would have if both words were removed:

  | Job | Example | English |
  |---|---|---|
  | subject | *لم يحضر إلا طالبٌ* | Only one student came. |
  | object | *لم أقرأ إلا كتابًا* | I read only one book. |
  | with a preposition | *لا أعمل إلا في الصباح* | I work only in the morning. |

  *سوى* (siwā) and *غير* (ghayr) mean the same, but they are nouns that begin an iḍāfa. What follows them is always **genitive**: *لم أقرأ سوى كتابٍ*.

  Before an adjective, *غير* means "un-" or "not": *غير ممكن*, "impossible". Between clauses, *إلا أنّ* means "however".

  **Watch out:** do not stop at the negative. *لا أشرب إلا الماء* says that I do drink water.
vocabulary:
  - سِوَى = except, other than = siwā
  - غَيْر = other than, not = ghayr
  - حَضَرَ = he attended = ḥaḍara
  - يَحْضُر = he attends = yaḥḍur
  - مُمْكِن = possible = mumkin
  - الْجَمِيع = everyone = al-jamīʿ
  - الْجُمُعَة = Friday = al-jumuʿa
  - الصَّبَاح = the morning = aṣ-ṣabāḥ
examples:
  - <لا|not|negation> <أشرب|I drink|verb> <القهوة|the coffee|object> <إلا|except|particle> <في الصباح|in the morning|time>. = I only drink coffee in the morning. = lā ashrab al-qahwa illā fī ṣ-ṣabāḥ.
  - <وصل|arrived|verb> <الضيوف|the guests|subject> <إلا|except|particle> <واحدًا|one|detail>. = All the guests arrived except one. = waṣala ḍ-ḍuyūf illā wāḥidan.
exercises:
  positive-exception:
    choice: نجح الطلاب إلا ___. = The students passed, except one. = najaḥa ṭ-ṭullāb illā ___.
    answer: واحدًا
    wrong: واحدٌ | واحدٍ
    why: The statement is complete and positive, so the exception is accusative.
  only-subject:
    choice: لم يحضر إلا ___. = Only the teachers attended. = lam yaḥḍur illā ___.
    answer: المعلمون
    wrong: المعلمين | معلمين
    why: The teachers are the subject of *يحضر*, so they stay nominative.
  after-siwa:
    choice: ليس عندي سوى ___. = I have only two days. = laysa ʿindī siwā ___.
    answer: يَوْمَيْن
    wrong: يَوْمَان | يَوْمًا
    why: Whatever follows *سوى* is genitive, so the dual ends in -ayn.
  only-arabic:
    choice: Which means "He speaks only Arabic"?
    answer: لا يتكلم إلا العربية
    wrong: يتكلم إلا العربية | لا يتكلم العربية
    why: "\"Only\" needs both halves, the negative and *إلا*."
  not-possible:
    gap: السفر اليوم ___ ممكن. = Travelling today is impossible. = as-safar al-yawm ___ mumkin.
    answer: غير
    wrong: إلا | سوى
    why: Of the three words for "except", only *غير* also means "un-" before an adjective.
  paid-only:
    gap: ___ أدفع إلا دينارًا. = I paid only one dinar. = ___ adfaʿ illā dīnāran.
    answer: لم
    wrong: لن | ليس
    why: "\"Only\" in the past is *لم* with *إلا*."
  however:
    gap: الشقة جميلة، إلا ___ بعيدة. = The flat is beautiful; however, it is far away. = ash-shaqqa jamīla, illā ___ baʿīda.
    answer: أنها
    wrong: هي | أنه
    why: "\"However\" is *إلا أنّ*, which takes the ending -hā for the flat."
  every-day-except:
    order: I work every day except Friday.
    answer: أعمل كل يوم إلا الجمعة. | كل يوم أعمل إلا الجمعة.
    wrong: لم
    why: The full statement comes first, and *إلا* takes Friday out of it.
  only-manager-knows:
    order: Only the manager knows the truth.
    answer: لا يعرف الحقيقة إلا المدير.
    wrong: لن
    why: The word that "only" applies to goes last, straight after *إلا*.
  only-water:
    translate: I drink only water. (use illā)
    answer: (/أنا) (لا/ما) أشرب إلا (الماء/ماء).
    wrong: ليس | لم
    why: Say "I do not drink except water".
  bought-only-book:
    translate: I bought only a book. (use lam and illā)
    answer: (/أنا) لم أشترِ إلا كتابًا (/واحدًا).
    wrong: كتابٌ | اشتريتُ
    why: The book is still the object, so it is accusative.
  everyone-except-layla:
    translate: Everyone attended except Layla.
    answer: (حضر الجميع/الجميع حضروا/حضر الكل) (إلا/سوى/غير/ما عدا/عدا/باستثناء) ليلى.
    wrong: لم | إلى
    why: This is a true exception from a positive statement, so there is no negative.
