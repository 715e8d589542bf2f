title: Requests, suggestions and don'ts
note: |
  A bare verb is a command, and it can sound blunt. A few small words adjust it.

  | Word | Effect | Example |
  |---|---|---|
  | *请* (qǐng) first | please | *请坐*, Please sit |
  | *吧* (ba) last | let's, why not | *我们走吧*, Let's go |
  | *一下* (yíxià) after the verb | just briefly | *等一下*, Wait a moment |
  | the verb twice | have a go | *你试试*, Give it a try |
  | *别* (bié) before the verb | don't | *别走*, Don't go |

  *不要* means the same as *别*. Adding *了* asks someone to stop what they are doing: *别说了*, "Stop talking". Warnings take it too, as in *别忘了*, "Don't forget".

  **Unlike English** "please", *请* never comes at the end, and friends use it little. They soften requests with *一下* or *吧* instead.

  **Watch out:** *不* alone cannot give an order. "Don't worry" is *别担心*; *不担心* means "I'm not worried".
vocabulary:
  - 吧 = suggestion particle = ba
  - 一下 = briefly, a moment = yīxià
  - 别 = don't = bié
  - 试 = to try = shì
  - 担心 = to worry = dānxīn
  - 忘 = to forget = wàng
  - 休息 = to rest = xiūxi
  - 进 = to enter = jìn
examples:
  - <我们|we|subject><一起|together|detail><去|go|verb><吧|let's|particle>。 = Let's go together. = Wǒmen yìqǐ qù ba.
  - <请|please|expression><等|wait|verb><一下|a moment|detail>。 = Please wait a moment. = Qǐng děng yíxià.
exercises:
  lets-eat:
    choice: 我们吃饭___。 = Let's eat. = Wǒmen chīfàn ___.
    answer: 吧
    wrong: 吗 | 请
    why: A suggestion ends with *吧*.
  dont-worry:
    choice: ___担心！ = Don't worry! = ___ dānxīn!
    answer: 别
    wrong: 不 | 没
    why: Telling someone not to do something takes *别*.
  come-in:
    choice: Which sentence means "Come in, please"?
    answer: 请进。
    wrong: 进请。 | 别进。
    why: The word *请* always comes before the verb.
  have-look:
    choice: 我可以___吗？ = May I have a look? = Wǒ kěyǐ ___ ma?
    answer: 看一下
    wrong: 一下看 | 有一看
    why: After the verb, *一下* makes the action brief and casual.
  stop-watching:
    gap: 别看电视___！ = Stop watching TV! = Bié kàn diànshì ___!
    answer: 了 | 啦
    wrong: 过 | 吗
    why: The frame *别……了* stops something that is already going on.
  try-on:
    gap: 你试___这件衣服。 = Try this top on. = Nǐ shì___ zhè jiàn yīfu.
    answer: 试 | 一下 | 一试 | 下 | 穿
    wrong: 吧 | 请
    why: Doubling the verb, *试试*, turns the order into a friendly invitation.
  please-tea:
    gap: ___喝茶。 = Please have some tea. = ___ hē chá.
    answer: 请
    wrong: 吧 | 别
    why: A polite offer to a guest begins with *请*.
  lets-rest:
    order: Let's rest for a moment.
    answer: 我们 休息 一下 吧。 | 休息 一下 吧。 | 我们 休息 一下。
    wrong: 别
    why: The word *一下* follows the verb, and *吧* ends the sentence.
  dont-forget:
    order: Don't forget to buy the tickets.
    answer: 别 忘 了 买 票。 | 票 别 忘 了 买。 | 别 忘 买 票 了。
    wrong: 不
    why: The reminder *别忘了* is followed by the thing to be done.
  lets-taxi:
    translate: Let's take a taxi.
    answer: (我们/咱们/) (打车/坐出租车/打车去) 吧。 | (我们/咱们/) (打个车/打的/坐出租车去) 吧。
    wrong: 吗
    why: The English "let's" is *我们* at the start and *吧* at the end.
  dont-drink:
    translate: Don't drink alcohol.
    answer: (别/不要) 喝 酒。 | (你/请) (别/不要) 喝 酒。 | (别/不要) 喝 酒 了。
    wrong: 不 | 没
    why: An order needs *别*, since *不喝酒* only states a habit.
  wait-here:
    translate: Please wait here for a moment.
    answer: 请 在 (这儿/这里) (等/稍等) (一下/一会儿)。 | 请 (你/您) 在 (这儿/这里) (等/稍等) (一下/一会儿)。 | 请 (你/您/) 在 (这儿/这里) (稍等/等等/等一等)。
    wrong: 别
    why: The place precedes *等*, and *一下* follows it.
