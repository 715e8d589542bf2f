title: Saying who you are with は and です
note: |
  To say that A is B, use the pattern **A は B です** (A wa B desu). The small word *は* (wa) is a particle: it follows a word and shows its job. This one marks the topic, the thing you are talking about. The polite word *です* (desu) ends the statement.

  | Japanese | English |
  |---|---|
  | *私は学生です* (watashi wa gakusei desu) | I am a student. |
  | *ケンさんも学生です* (ken san mo gakusei desu) | Ken is a student too. |

  For "too", the particle *も* (mo) replaces *は*.

  **Unlike English**, there is no "a" or "the", nouns need no plural, and *です* covers "am", "is" and "are". When the topic is obvious, leave it out: *学生です* (gakusei desu).

  From here on you will see kanji, such as *私* (watashi), with their readings. You may always answer in kana instead.

  **Watch out:** the topic particle is pronounced "wa" but written with the sign for "ha". And add *さん* (san) to other people's names, never to your own.
tip: Japanese names put the family name first. Adults who have just met use the family name with *さん* (san), whatever the person's gender.
vocabulary:
  - 私 = I, me = わたし
  - 学生 = student = がくせい
  - です = am, is, are (polite) = です
  - は = as for (topic particle) = は
  - 田中さん = Mr or Ms Tanaka = たなか さん
  - 先生 = teacher = せんせい
  - も = too, also = も
  - 医者 = doctor = いしゃ
  - 日本人 = Japanese person = にほんじん
  - さん = Mr, Ms = さん
  - ケンさん = Ken (with the polite title) = ケン さん
examples:
  - <私|I|topic><は|as for|particle><学生|student|complement><です|am|verb>。 = I am a student. = わたし は がくせい です。
  - <田中さん|Ms Tanaka|topic><は|as for|particle><先生|teacher|complement><です|is|verb>。 = Ms Tanaka is a teacher. = たなか さん は せんせい です。
  - <ケンさん|Ken|topic><も|also|particle><先生|teacher|complement><です|is|verb>。 = Ken is a teacher too. = ケン さん も せんせい です。
exercises:
  topic-spelling:
    choice: 私___学生です。 = I am a student. = わたし ___ がくせい です。
    answer: は
    wrong: わ | も
    why: The topic particle *は* (wa) has the same sound as *わ* (wa) but is never written that way.
  own-name:
    choice: 私は___です。 = I am Ken. = わたし は ___ です。
    answer: ケン
    wrong: ケンさん | ケンは
    why: The title *さん* (san) shows respect to others, so your own name goes without it.
  also-teacher:
    choice: 田中さん___先生です。 = Ms Tanaka is a teacher too. = たなか さん ___ せんせい です。
    answer: も
    wrong: は | はも
    why: The particle *も* (mo) means "too" and takes the place of *は* (wa).
  word-order:
    choice: Which sentence means "I am a doctor"?
    answer: わたし は いしゃ です。
    wrong: わたし です いしゃ は。 | は わたし いしゃ です。
    why: The particle follows *私* (watashi), and *です* (desu) closes the sentence.
  is-japanese:
    gap: 田中さんは日本人___。 = Ms Tanaka is Japanese. (polite) = たなか さん は にほんじん ___。
    answer: です
    wrong: は | さん
    why: A polite sentence about what someone is ends in *です* (desu).
  ken-topic:
    gap: ケンさん___医者です。 = As for Ken, he is a doctor. = ケン さん ___ いしゃ です。
    answer: は
    wrong: わ | も
    why: Ken is what the sentence is about, so *は* (wa) follows his name.
  me-too:
    gap: 私___学生です。 = I am a student too. = わたし ___ がくせい です。
    answer: も
    wrong: は | さん
    why: You are adding yourself to the students, so *も* (mo) follows *私* (watashi).
  tanaka-teacher:
    order: Ms Tanaka is a teacher.
    answer: 田中さん は 先生 です。
    wrong: も
    why: The topic and *は* (wa) come first, then what she is, then *です* (desu).
  ken-too:
    order: Ken is Japanese too.
    answer: ケンさん も 日本人 です。
    wrong: は
    why: The particle *も* (mo) comes straight after the person being added.
  i-student:
    translate: I am a student.
    answer: (私 は/わたし は/僕 は/ぼく は/) (学生/がくせい) です。
    wrong: も | 先生
    why: No word for "a" is needed before *学生* (gakusei).
  tanaka-doctor:
    translate: Ms Tanaka is a doctor.
    answer: (田中さん/たなかさん) は (医者/いしゃ/お医者さん/おいしゃさん/医師/いし) です。
    wrong: わ | 学生
    why: The same *です* (desu) serves for "is" as for "am".
  i-doctor-too:
    translate: I, too, am a doctor.
    answer: (私/わたし/僕/ぼく) も (医者/いしゃ/医師/いし) です。
    wrong: は | さん
    why: The word for "I" has to stay here, because *も* (mo) needs something to follow.
