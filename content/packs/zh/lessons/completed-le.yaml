title: Completed actions with 了
note: |
  Mandarin verbs have no tenses. To show that an action has been carried out, add the particle *了* (le).

  Where it goes depends on the object. If the object is counted, *了* comes **straight after the verb**. With a bare object, or none, it usually comes **at the end**.

  | Mandarin | English |
  |---|---|
  | *我买了三本书* (wǒ mǎi le sān běn shū) | I bought three books |
  | *他去北京了* (tā qù Běijīng le) | He has gone to Beijing |
  | *你吃饭了吗？* (nǐ chīfàn le ma) | Have you eaten? |

  To answer yes, repeat the verb with *了*: *吃了* (chī le). For no, say *没有* (méiyǒu).

  **Watch out:** *了* is not the English "-ed". It marks events, so descriptions and states in the past do without it. "I was busy yesterday" is *我昨天很忙* (wǒ zuótiān hěn máng), and "I was at home yesterday" is *我昨天在家* (wǒ zuótiān zài jiā).
vocabulary:
  - 昨天 = yesterday = zuótiān
  - 苹果 = apple = píngguǒ
  - 到 = to arrive, to = dào
  - 走 = to leave, to walk = zǒu
  - 商店 = shop = shāngdiàn
examples:
  - <我|I|subject><喝|drink|verb><了|done|particle><两杯咖啡|two cups coffee|object>。 = I drank two cups of coffee. = Wǒ hē le liǎng bēi kāfēi.
  - <妈妈|mum|subject><去|go|verb><商店|shop|place><了|done|particle>。 = Mum has gone to the shop. = Māma qù shāngdiàn le.
exercises:
  bought-apples:
    choice: 我___五个苹果。 = I bought five apples. = Wǒ ___ wǔ ge píngguǒ.
    answer: 买了
    wrong: 了买 | 要买
    why: The apples are counted, so *了* (le) comes straight after the verb.
  was-busy:
    choice: 我昨天___。 = I was busy yesterday. = Wǒ zuótiān ___.
    answer: 很忙
    wrong: 是了忙 | 了很忙
    why: A description takes no *了* (le). The word *昨天* (zuótiān) shows the past.
  yes-eaten:
    choice: 你吃饭了吗？___。 = Have you eaten? Yes. = Nǐ chīfàn le ma? ___.
    answer: 吃了
    wrong: 了 | 有了
    why: The short answer is the verb plus *了* (le).
  was-home:
    choice: 她昨天___家。 = She was at home yesterday. = Tā zuótiān ___ jiā.
    answer: 在
    wrong: 在了 | 是了
    why: Being somewhere is a state, so *在* (zài) stays bare in the past.
  arrived:
    gap: 我们到___。 = We have arrived. = Wǒmen dào ___.
    answer: 了 | 啦
    wrong: 的 | 有
    why: The arrival has happened, which *了* (le) shows. English "have" is not translated.
  ten-dumplings:
    gap: 他吃___十个饺子。 = He ate ten dumplings. = Tā chī ___ shí ge jiǎozi.
    answer: 了
    wrong: 在 | 吗
    why: With a counted object, *了* (le) sits between the verb and the number.
  has-left:
    gap: 老师___了吗？ = Has the teacher left? = Lǎoshī ___ le ma?
    answer: 走 | 离开
    wrong: 到 | 来
    why: Leaving is *走* (zǒu), and *了吗* (le ma) asks whether it has happened.
  two-tickets:
    order: She bought two tickets.
    answer: 她 买 了 两 张 票。
    wrong: 二
    why: The tickets are counted, so *了* (le) follows *买* (mǎi).
  gone-home:
    order: Has he gone home?
    answer: 他 回家 了 吗？
    wrong: 有
    why: The particle *了* (le) closes the statement, and *吗* (ma) comes after it.
  three-teas:
    translate: I drank three cups of tea.
    answer: 我 喝 了 (三/3) 杯 茶。
    wrong: 个
    why: The amount is given, so *了* (le) goes straight after *喝* (hē).
  gone-hospital:
    translate: Dad has gone to the hospital.
    answer: (爸爸/我爸爸/我爸) 去 医院 了。 | (爸爸/我爸爸/我爸) 去 了 医院。 | (爸爸/我爸爸/我的爸爸/我爸) (已经) (去医院了/去了医院)。
    wrong: 有
    why: News of what has happened usually ends with *了* (le).
  was-cold:
    translate: It was cold yesterday.
    answer: 昨天 很 冷。 | 昨天 天气 很 冷。
    wrong: 了 | 是
    why: This describes yesterday and reports no event, so there is no *了* (le).
