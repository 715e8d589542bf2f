title: Asking with か and saying no
note: |
  To ask a question, add the particle *か* (ka) to the end of a statement. To say "is not", replace *です* (desu) with *じゃありません* (ja arimasen). In writing and formal speech this becomes *ではありません* (de wa arimasen).

  | Japanese | English |
  |---|---|
  | *学生ですか* (gakusei desu ka) | Are you a student? |
  | *はい、学生です* (hai, gakusei desu) | Yes, I am. |
  | *いいえ、学生じゃありません* (iie, gakusei ja arimasen) | No, I am not. |

  **Unlike English**, a question keeps the word order of a statement. Question words such as *だれ* (dare), "who", and *何* (nan), "what", simply stand where the answer will go: *お名前は何ですか* (onamae wa nan desu ka), "What is your name?" A question mark is optional, since *か* already does its job.

  **Watch out:** dictionaries give *あなた* (anata) for "you", but it can sound cold or rude. Use the person's name with *さん* (san), even to their face, or leave "you" out.
vocabulary:
  - か = question particle = か
  - じゃ = links a noun to the negative = じゃ
  - ありません = is not, there is not = ありません
  - だれ = who = だれ
  - お名前 = your name = おなまえ
  - 何 = what = なん
  - いいえ = no = いいえ
  - はい = yes = はい
examples:
  - <田中さんは|as for Ms Tanaka|topic><先生|teacher|complement><です|are|verb><か|question marker|particle>。 = Are you a teacher, Ms Tanaka? = たなか さん は せんせい です か。
  - <いいえ|no|expression>、<先生|teacher|complement><じゃありません|am not|negation>。 = No, I am not a teacher. = いいえ、 せんせい じゃ ありません。
exercises:
  question-particle:
    choice: 学生です___。 = Are you a student? = がくせい です ___。
    answer: か
    wrong: は | も
    why: Adding *か* (ka) to the end turns the statement into a question.
  address-by-name:
    choice: ___は医者ですか。 = Are you a doctor? (politely, to Ms Tanaka) = ___ は いしゃ です か。
    answer: たなかさん
    wrong: あなた | たなか
    why: Her name with *さん* (san) is the polite way to say "you". Using *あなた* (anata) would sound cold.
  not-teacher:
    choice: 私は先生___。 = I am not a teacher. = わたし は せんせい ___。
    answer: じゃありません
    wrong: ですか | いいえです
    why: The negative of *です* (desu) is *じゃありません* (ja arimasen). The word *いいえ* (iie) only answers a question.
  who:
    choice: 先生は___ですか。 = Who is the teacher? = せんせい は ___ です か。
    answer: だれ
    wrong: 何 | はい
    why: You are asking about a person, so *だれ* (dare) stands where the name will go.
  what-name:
    gap: お名前は___ですか。 = What is your name? = おなまえ は ___ です か。
    answer: 何 | なん
    wrong: だれ | も
    why: A name is a thing, so ask with *何* (nan), "what".
  no-answer:
    gap: ___、医者じゃありません。 = No, I am not a doctor. = ___、 いしゃ じゃ ありません。
    answer: いいえ | いえ
    wrong: はい | だれ
    why: A polite denial begins with *いいえ* (iie).
  not-japanese:
    gap: ケンさんは日本人___ありません。 = Ken is not Japanese. = ケン さん は にほんじん ___ ありません。
    answer: じゃ | では
    wrong: です | か
    why: A noun is joined to *ありません* (arimasen) by *じゃ* (ja), and *です* (desu) disappears.
  is-ken-student:
    order: Is Ken a student?
    answer: ケンさん は 学生 です か。
    wrong: じゃ
    why: Keep the order of the statement and add *か* (ka).
  not-doctor:
    order: I am not a doctor.
    answer: 私 は 医者 じゃ ありません。 | 医者 じゃ ありません。
    wrong: です
    why: The negative *じゃありません* (ja arimasen) stands last, where *です* (desu) would be.
  is-tanaka-japanese:
    translate: Is Ms Tanaka Japanese?
    answer: (田中さん/たなかさん) は (日本人/にほんじん) です か。
    wrong: だれ
    why: Nothing moves to the front. Only *か* (ka) shows that this is a question.
  not-student:
    translate: I am not a student.
    answer: (私 は/わたし は/僕 は/ぼく は/) (学生/がくせい) (じゃ/で は) (ありません/ない です)。
    wrong: か | いいえ
    why: Put *じゃありません* (ja arimasen) after the noun that you deny.
  ken-teacher-too:
    translate: Is Ken a teacher too?
    answer: (ケンさん/ケン) も (先生/せんせい/教師/きょうし) です か。
    wrong: は | じゃ
    why: The particle *も* (mo) replaces *は* (wa) in questions just as in statements.
