title: "If and then: 如果……就"
note: |
  A condition comes first and opens with *如果* (rúguǒ), or in speech *要是* (yàoshi). The result usually has *就*, "then". You can also close the condition with *的话* (dehuà), with or without *如果*.

  | Mandarin | English |
  |---|---|
  | *如果下雨，我就不去* | If it rains, I won't go |
  | *你喜欢的话，就买吧* | If you like it, buy it |
  | *如果我是你，我就不去* | If I were you, I wouldn't go |
  | *快走，不然会迟到* | Hurry, or else you'll be late |

  **Unlike English**, real and imaginary conditions look the same. There is no "were" or "would have", and context tells them apart. For a predicted result, use *会*, which here means "will" or "would".

  **Watch out:** English "then" comes before the subject, but *就* is an adverb and comes after it: *我就去*, never *就我去*. And when "if" means "whether", use a question form instead: *我不知道他来不来*.
vocabulary:
  - 如果 = if = rúguǒ
  - 要是 = if (spoken) = yàoshi
  - 的话 = if (closes a condition) = dehuà
  - 不然 = otherwise = bùrán
  - 迟到 = to be late = chídào
  - 问题 = question, problem = wèntí
  - 问 = to ask = wèn
  - 帮 = to help = bāng
examples:
  - <如果|if|connector><明天|tomorrow|time><下雨|rains|verb>，<我们|we|subject><就|then|connector><不|not|negation><去|go|verb><了|change|particle>。 = If it rains tomorrow, we won't go. = Rúguǒ míngtiān xiàyǔ, wǒmen jiù bú qù le.
  - <你|you|subject><累|tired|complement><的话|if|connector>，<就|then|connector><休息一下|rest a moment|verb>。 = If you're tired, take a break. = Nǐ lèi dehuà, jiù xiūxi yíxià.
exercises:
  subject-first:
    choice: 如果你去，___去。 = If you go, then I'll go. = Rúguǒ nǐ qù, ___ qù.
    answer: 我就
    wrong: 就我 | 所以我
    why: The adverb *就* follows the subject of the result.
  if-question:
    choice: ___有问题，就问我。 = If you have a question, ask me. = ___ yǒu wèntí, jiù wèn wǒ.
    answer: 要是
    wrong: 虽然 | 的话
    why: A condition opens with *要是*, while *的话* can only close one.
  whether:
    choice: 我不知道___。 = I don't know if he is coming. = Wǒ bù zhīdào ___.
    answer: 他来不来
    wrong: 如果他来 | 他来的话
    why: This "if" means "whether", so it becomes the question form *来不来*.
  otherwise:
    choice: 我们打车吧，___会迟到。 = Let's take a taxi, or else we'll be late. = Wǒmen dǎchē ba, ___ huì chídào.
    answer: 不然
    wrong: 或者 | 如果
    why: What happens if you don't is introduced by *不然*.
  closing-if:
    gap: 太贵___，就别买了。 = If it's too expensive, don't buy it. = Tài guì ___, jiù bié mǎi le.
    answer: 的话 | 了 | 了的话
    wrong: 如果 | 要是
    why: The "if" that follows its clause is *的话*.
  will-be-happy:
    gap: 如果你来，妈妈___很高兴。 = If you come, Mum will be happy. = Rúguǒ nǐ lái, māma ___ hěn gāoxìng.
    answer: 会 | 就会 | 一定会 | 肯定会 | 将会
    wrong: 想 | 是
    why: A predicted result takes *会*.
  were-you:
    gap: 如果我___你，我就告诉她。 = If I were you, I would tell her. = Rúguǒ wǒ ___ nǐ, wǒ jiù gàosu tā.
    answer: 是
    wrong: 会 | 了
    why: An imaginary condition uses the ordinary verb *是*.
  like-buy:
    order: If you like it, then buy it.
    answer: 如果 你 喜欢， 就 买 吧。 | 你 如果 喜欢， 就 买 吧。 | 如果 喜欢， 你 就 买 吧。 | (如果) (你) 喜欢， 就 买 (吧)。
    wrong: 所以
    why: The condition comes first, and *就* leads into the advice.
  time-help:
    order: If I have time, I'll help you.
    answer: 要是 有 时间， 我 就 帮 你。 | 要是 我 有 时间， 就 帮 你。 | 我 要是 有 时间， 就 帮 你。 | 有 时间， 我 就 帮 你。 | 我 有 时间， 就 帮 你。
    wrong: 不然
    why: The shared subject is said once, and *就* stands just before *帮*.
  rain-taxi:
    translate: If it rains, we'll take a taxi.
    answer: (如果/要是) 下雨 (的话)， (我们/咱们) (就/会/就会) (打车/坐出租车)。 | 下雨 的话， (我们/咱们) (就) (打车/坐出租车)。
    wrong: 所以
    why: In the result, *就* goes between *我们* and the verb.
  busy-dont-come:
    translate: If you're busy, don't come.
    answer: (如果/要是) (你/您) (忙/很忙) (的话)， 就 (别/不要/不用) 来 (了)。 | (你/您) (如果/要是/) (忙/很忙) (的话)， 就 (别/不要/不用) 来 (了)。 | (如果/要是) (你/您) (忙/很忙) (的话)， (别/不要/不用) 来 (了)。 | (如果/要是) (你) (忙/很忙) (的话)， (你) 就 (别/不要/不用) 来 (了)。
    wrong: 没
    why: The result is an instruction, so *就* is followed by *别*.
  whether-home:
    translate: I don't know if she is at home.
    answer: 我 不 知道 她 在 不 在 家。 | 我 不 知道 她 (是不是/是否) 在 家。 | 我 不 知道 她 在 没 在 家。
    wrong: 如果
    why: No condition is set here, so "if" is the question form *在不在*.
