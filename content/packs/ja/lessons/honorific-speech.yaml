title: "Honorific speech: raising others"
note: |
  Polite endings show courtesy to your listener. **Honorific** verbs go further and raise the person who performs the action, such as a customer, a teacher or a boss. English changes its tone for this, but Japanese changes the verb.

  | Ordinary | Honorific |
  |---|---|
  | *行く* (いく), *来る* (くる), *いる* | *いらっしゃる* |
  | *食べる* (たべる), *飲む* (のむ) | *召し上がる* (めしあがる) |
  | *言う* (いう) | *おっしゃる* |
  | *見る* (みる) | *ご覧になる* (ごらんになる) |
  | *する* | *なさる* |
  | *知っている* (しっている) | *ご存じだ* (ごぞんじだ) |

  Three of these have irregular polite forms: *いらっしゃいます*, *おっしゃいます* and *なさいます*.

  For other verbs, put the stem between *お* and *になる*: *お帰りになる* (おかえりになる). Requests use the same stem, as in *お待ちください* (おまちください). The passive form also serves as a lighter honorific.

  **Watch out:** never use these verbs about yourself, even when the question contained one. Asked *いらっしゃいますか*, you answer with an ordinary or humble verb.
tip: The *いらっしゃいませ* that greets you in shops comes from the honorific verb for "come". No reply is expected, though a nod is welcome.
vocabulary:
  - 件 = matter = けん
  - ご存じ = knowing (honorific) = ごぞんじ
  - ご覧 = seeing (honorific) = ごらん
  - 部長 = department manager = ぶちょう
  - おっしゃる = to say (honorific) = おっしゃる
  - なさる = to do (honorific) = なさる
  - いらっしゃる = to go, to come, to be (honorific) = いらっしゃる
  - 資料 = documents = しりょう
  - 社長 = company president = しゃちょう
  - お戻り = returning (honorific) = おもどり
  - 召し上がります = eat, drink (honorific) = めしあがります
  - ゴルフ = golf = ゴルフ
  - お客様 = customer, guest = おきゃくさま
readings:
  召し上がって: めしあがって
  ご覧になって: ごらん に なって
  お待ち: おまち
  お待って: おまって
  お待ちして: おまち して
examples:
  - <社長は|as for the president|topic><もう|already|time><お帰りになりました|has gone home|verb>。 = The president has already left. = しゃちょう は もう おかえり に なりました。
  - <何を|what|question><召し上がりますか|will you have?|verb>。 = What would you like to eat? = なに を めしあがります か。
exercises:
  teacher-in:
    choice: 先生は研究室に___か。 = Is the professor in her office? (respectful) = せんせい は けんきゅうしつ に ___ か。
    answer: いらっしゃいます
    wrong: いらっしゃります | おっしゃいます
    why: The honorific of *いる* has the irregular polite form *いらっしゃいます*.
  please-eat:
    choice: どうぞ___ください。 = Please help yourself. (to a guest) = どうぞ ___ ください。
    answer: 召し上がって
    wrong: なさって | ご覧になって
    why: The guest is the one eating, so use *召し上がる*.
  about-yourself:
    choice: A client asks whether you will be at the office tomorrow. Which of these replies is correct Japanese?
    answer: はい、います。
    wrong: はい、いらっしゃいます。 | はい、なさいます。
    why: You cannot raise yourself, so drop the honorific in your answer. The humble *おります* would suit a client even better.
  please-wait:
    choice: 少々___ください。 = One moment, please. (to a customer) = しょうしょう ___ ください。
    answer: お待ち
    wrong: お待って | お待ちして
    why: An honorific request is *お* plus the bare stem, then *ください*.
  do-you-know:
    gap: この件を___ですか。 = Are you aware of this matter? (honorific) = この けん を ___ です か。
    answer: ご存じ | ごぞんじ | ご存知
    wrong: ご覧 | 知って
    why: The honorific for knowing is *ご存じ*, which takes *です*.
  as-you-say:
    gap: 部長の___とおりです。 = It is just as you say. (honorific, to your manager) = ぶちょう の ___ とおり です。
    answer: おっしゃる | おっしゃった | 仰る | 仰った
    wrong: なさる | いらっしゃる
    why: The manager is the speaker of those words, so *言う* becomes *おっしゃる*.
  wrote-book:
    gap: これは先生がお書き___なった本です。 = This is the book that the professor wrote. = これ は せんせい が おかき ___ なった ほん です。
    answer: に
    wrong: を | と
    why: The regular honorific puts the stem between *お* and *になる*.
  seen-documents:
    order: Have you already looked at the documents?
    answer: 資料 は もう ご覧 に なりました か。 | もう 資料 は ご覧 に なりました か。
    wrong: しました
    why: The honorific of *見る* is the set phrase *ご覧になる*.
  when-return:
    order: What time will the president return?
    answer: 社長 は 何時 に お戻り に なります か。 | 何時 に 社長 は お戻り に なります か。
    wrong: します
    why: The verb *戻る* has no special honorific, so it follows the regular pattern.
  what-eat:
    translate: What will you eat? (with the special honorific verb)
    answer: (何/なに) を (召し上がります/めしあがります/お召し上がり に なります/おめしあがり に なります) か。
    wrong: 食べます | なさいます
    why: The verb *召し上がる* replaces *食べる* for someone you respect.
  play-golf:
    translate: Do you play golf? (honorific)
    answer: ゴルフ (を/は) (なさいます/されます) か。
    wrong: します | おっしゃいます
    why: The honorific of *する* is *なさる*, with the polite form *なさいます*.
  customer-came:
    translate: A customer has come. (honorific)
    answer: (お客様/おきゃくさま/お客さま/お客さん/おきゃくさん) が (いらっしゃいました/お見え に なりました/おみえ に なりました/お越し に なりました/おこし に なりました/来られました/こられました/見えました/みえました/おいで に なりました/お見え です/おみえ です)。
    wrong: おっしゃいました | を
    why: The verb *いらっしゃる* covers coming as well as going and being.
