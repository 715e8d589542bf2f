title: Questions that make a point
note: |
  Mandarin speakers often argue, remind and protest with a question that needs no answer. The meaning is the reverse of the form: a negative question insists that something is so, and a positive one denies it.

  | Frame | Example | Force |
  |---|---|---|
  | *不是……吗* | *你不是去过吗？* | But you've been there, haven't you? |
  | *难道……吗* | *难道你忘了吗？* | Don't tell me you forgot! |
  | *哪儿* or *哪* | *我哪儿有时间？* | As if I had time! |
  | *怎么能*, *怎么会* | *你怎么能这样说？* | How can you say that? |
  | *何必* | *何必生气呢？* | Why get angry? |

  *不是……吗* is a mild reminder, and it wraps around any statement, whatever its verb. *难道* (nándào) shows disbelief and can stand before or after the subject. Only these two end in *吗*; the others may take *呢* or *啊*.

  **Watch out:** *难道* and *哪儿* can sound like a reproach. Use them with friends, and think twice with a client or a teacher.
vocabulary:
  - 难道 = surely not, don't tell me = nándào
  - 何必 = why bother = hébì
  - 这样 = like this = zhèyàng
  - 生气 = to get angry = shēngqì
  - 骗 = to deceive = piàn
  - 减肥 = to lose weight = jiǎnféi
  - 可能 = possible = kěnéng
examples:
  - <你|you|subject><不是|is it not so|negation><在减肥|are dieting|verb><吗|yes or no|particle>？ = Aren't you supposed to be on a diet? = Nǐ bú shì zài jiǎnféi ma?
  - <难道|don't tell me|question><你|you|subject><不|not|negation><相信|believe|verb><我|me|object><吗|yes or no|particle>？ = Don't tell me you don't believe me! = Nándào nǐ bù xiāngxìn wǒ ma?
exercises:
  reminder:
    choice: 你___已经吃过了吗？ = Haven't you already eaten? = Nǐ ___ yǐjīng chīguo le ma?
    answer: 不是
    wrong: 没有 | 何必
    why: A reminder uses *不是……吗*, even around a completed action.
  no-idea:
    choice: Which question really means "I have no idea"?
    answer: 我哪儿知道？
    wrong: 我难道不知道吗？ | 我怎么会不知道？
    why: A positive question with *哪儿* denies. The two negative ones insist that you know.
  why-bother:
    choice: 这么近，___打车呢？ = It's so close, so why bother with a taxi? = Zhème jìn, ___ dǎchē ne?
    answer: 何必
    wrong: 难道 | 不是
    why: The frame *何必……呢* says that something is unnecessary.
  everyone-knows:
    choice: Which question really means "Everyone knows"?
    answer: 谁不知道？
    wrong: 谁知道？ | 难道你知道吗？
    why: Asking who does not know implies that there is no such person.
  disbelief:
    gap: ___你忘了吗？ = Don't tell me you've forgotten! = ___ nǐ wàng le ma?
    answer: 难道 | 难不成 | 莫非
    wrong: 何必 | 哪儿
    why: Disbelief is opened by *难道* and closed by *吗*.
  how-could:
    gap: 你___能骗我呢？ = How could you lie to me? = Nǐ ___ néng piàn wǒ ne?
    answer: 怎么 | 怎 | 哪
    wrong: 什么 | 难道
    why: The protest *怎么能* means that you should not have.
  closing:
    gap: 这不是你的钥匙___？ = Aren't these your keys? = Zhè bú shì nǐ de yàoshi ___?
    answer: 吗 | 么 | 嘛
    wrong: 呢 | 的
    why: The frame that begins with *不是* ends with *吗*.
  as-if-money:
    order: As if I had the money to buy a flat!
    answer: 我 哪儿 有 钱 买 房子？
    wrong: 吗
    why: Placed before *有*, the word *哪儿* denies it and asks about no place.
  told-you:
    order: Didn't I tell you?
    answer: 我 不 是 告诉 你 了 吗？ | 我 不 是 告诉 了 你 吗？
    wrong: 呢
    why: The statement *告诉你了* keeps its *了* inside the frame.
  how-possible:
    translate: How is that possible?
    answer: (这/那/) 怎么 可能 (呢)？
    wrong: 吗 | 是
    why: The question *怎么可能* is a strong way to say that it is impossible.
  you-doctor:
    translate: Aren't you a doctor?
    answer: (你/您) 不 是 医生 吗？ | (你难道/难道你) 不 是 医生 (吗)？ | (你/您) 不 是 (大夫/个医生/一个医生/一名医生) 吗？
    wrong: 呢 | 没
    why: The frame shares its *是* with the statement, so it is said only once.
  dont-know:
    translate: Don't tell me you don't know! (use nándào)
    answer: 难道 (你/您/你们) 不 知道 (吗)？ | (你/您/你们) 难道 不 知道 (吗)？
    wrong: 别 | 告诉
    why: The word *难道* carries all of "don't tell me", and implies that you surely know.
