title: "What didn't happen: 没"
note: |
  To say that something did not happen, or has not happened, put *没* (méi) or *没有* (méiyǒu) before the verb and **drop** *了*. The particle marks a completed action, and here nothing was completed.

  | Mandarin | English |
  |---|---|
  | *我去了* | I went |
  | *我没去* | I didn't go |
  | *我还没去* | I haven't gone yet |
  | *我不去* | I don't go, I won't go |

  "Not yet" is *还没* (hái méi), often rounded off with *呢*: *我还没吃饭呢*.

  **Unlike English** "didn't", *没* is not for everything in the past. Feelings, habits and descriptions keep *不* at any time, and so does *是*. "I didn't like coffee before" is *我以前不喜欢咖啡*, and "I didn't know" is *我不知道*.

  **Watch out:** it is tempting to treat *了* as a past tense and keep it. "I didn't go yesterday" is *我昨天没去*, never *我昨天没去了*.
vocabulary:
  - 还 = still, yet = hái
  - 以前 = before, in the past = yǐqián
  - 知道 = to know = zhīdào
  - 早饭 = breakfast = zǎofàn
  - 上班 = to go to work = shàngbān
  - 下雨 = to rain = xiàyǔ
  - 作业 = homework = zuòyè
examples:
  - <我|I|subject><昨天|yesterday|time><没|did not|negation><上班|go to work|verb>。 = I didn't go to work yesterday. = Wǒ zuótiān méi shàngbān.
  - <他|he|subject><还|still|detail><没|has not|negation><起床|get up|verb><呢|ongoing|particle>。 = He isn't up yet. = Tā hái méi qǐchuáng ne.
exercises:
  did-not-go:
    choice: 我昨天___。 = I didn't go yesterday. = Wǒ zuótiān ___.
    answer: 没去
    wrong: 没去了 | 去没
    why: The trip never happened, so *没* comes before the verb and *了* is dropped.
  never-meat:
    choice: 她___吃肉。 = She doesn't eat meat. (she is vegetarian) = Tā ___ chī ròu.
    answer: 不
    wrong: 没 | 没有
    why: A habit takes *不*. With *没* she would only have skipped it on one occasion.
  was-not-teacher:
    choice: 他以前___是老师。 = He wasn't a teacher before. = Tā yǐqián ___ shì lǎoshī.
    answer: 不
    wrong: 没 | 没有
    why: The verb *是* takes *不* even in the past.
  not-yet:
    choice: 你吃饭了吗？___。 = Have you eaten? Not yet. = Nǐ chīfàn le ma? ___.
    answer: 还没有
    wrong: 还不 | 没吃了
    why: Something still to be done is *还没有*, with no *了*.
  no-rain:
    gap: 昨天___下雨。 = It didn't rain yesterday. = Zuótiān ___ xiàyǔ.
    answer: 没 | 没有
    wrong: 不 | 了
    why: Rain is an event, and an event that did not occur takes *没*.
  not-arrived:
    gap: 他们___没到。 = They haven't arrived yet. = Tāmen ___ méi dào.
    answer: 还
    wrong: 也 | 了
    why: The word for "yet", *还*, stands before *没* and not at the end.
  did-not-know:
    gap: 我___知道你在家。 = I didn't know you were at home. = Wǒ ___ zhīdào nǐ zài jiā.
    answer: 不
    wrong: 没 | 没有
    why: Knowing is a state, so *知道* keeps *不* in the past.
  homework:
    order: I haven't done my homework yet.
    answer: 我 还 没 做 作业。 | 作业 我 还 没 做。 | 我 作业 还 没 做。 | 作业 还 没 做。
    wrong: 了
    why: The homework is undone, so *还没* precedes the verb and there is no *了*.
  not-come:
    order: She didn't come yesterday.
    answer: 她 昨天 没 来。 | 昨天 她 没 来。
    wrong: 了
    why: The time comes first, and *没* stays next to the verb.
  no-breakfast:
    translate: I didn't eat breakfast.
    answer: 我 (没/没有) 吃 (早饭/早餐)。
    wrong: 不 | 了
    why: One missed meal takes *没*. With *不* you would never eat breakfast.
  no-tickets:
    translate: We didn't buy tickets.
    answer: 我们 (没/没有) 买 票。
    wrong: 了
    why: The negative of *买了* is *没买*.
  not-home-yet:
    translate: He hasn't gone home yet.
    answer: 他 还 (没/没有) 回家。 | 他 还 (没/没有) 回家 呢。
    wrong: 不 | 了
    why: He is still expected to go, which is what *还没* conveys.
