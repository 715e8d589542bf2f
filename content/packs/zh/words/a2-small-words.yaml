level: A2
words:
  yijing:
    adverb: 已经 = already = yǐjīng
    example: <已经|already|time><十二点|twelve o'clock|complement><了|now|particle>。 = It's already twelve. = Yǐjīng shí'èr diǎn le.
    lesson: change-of-state-le
  hai:
    adverb: 还 = still, yet, also = hái
    example: <我|I|subject><还|still|time><没|have not|negation><决定|decide|verb>。 = I haven't decided yet. = Wǒ hái méi juédìng.
    lesson: past-negation-with-mei
  zai-again:
    adverb: 再 = again (in future) = zài
    note: For something that has already happened again, use *又* (yòu).
    example: <再|again|detail><试|try|verb><一次|one time|detail><吧|suggestion|particle>。 = Try once more. = Zài shì yí cì ba.
    lesson: requests-and-suggestions
  you-again:
    adverb: 又 = again (already) = yòu
    example: <他|he|subject><今天|today|time><又|again|detail><没|did not|negation><来|come|verb>。 = He didn't turn up again today. = Tā jīntiān yòu méi lái.
    lesson: past-negation-with-mei
  zui:
    adverb: 最 = most = zuì
    example: <你|you|subject><最|most|detail><喜欢|like|verb><什么颜色|what colour|question>？ = What's your favourite colour? = Nǐ zuì xǐhuan shénme yánsè?
    lesson: comparing-with-bi
  geng:
    adverb: 更 = even more = gèng
    example: <明天|tomorrow|subject><比今天|than today|detail><更热|even hotter|complement>。 = Tomorrow will be even hotter than today. = Míngtiān bǐ jīntiān gèng rè.
    lesson: comparing-with-bi
  jingchang:
    adverb: 经常 = often = jīngcháng
    example: <我|I|subject><经常|often|time><给妈妈|to mum|recipient><打电话|make calls|verb>。 = I often phone my mum. = Wǒ jīngcháng gěi māma dǎ diànhuà.
    lesson: gei-gen-dui
  yizhi:
    adverb: 一直 = all along, straight on = yīzhí
    example: <我|I|subject><一直|all along|time><在找|am looking for|verb><你|you|object>。 = I've been looking for you all this time. = Wǒ yìzhí zài zhǎo nǐ.
    lesson: progressive-zai
  mashang:
    adverb: 马上 = at once = mǎshàng
    example: <请|please|expression><马上|at once|time><给我|to me|recipient><回电话|return the call|verb>。 = Please call me back right away. = Qǐng mǎshàng gěi wǒ huí diànhuà.
    lesson: gei-gen-dui
  gang:
    adverb: 刚 = only just = gāng
    note: A sentence with *刚* does not normally end in *了*.
    example: <我|I|subject><刚|just|time><从西安|from Xi'an|place><回来|come back|verb>。 = I've just got back from Xi'an. = Wǒ gāng cóng Xī'ān huílai.
    lesson: cong-dao-li
  yinwei:
    conjunction: 因为 = because = yīnwèi
    example: <我|I|subject><喜欢|like|verb><这儿|here|object>，<因为|because|connector><很安静|very quiet|complement>。 = I like it here because it's quiet. = Wǒ xǐhuan zhèr, yīnwèi hěn ānjìng.
    lesson: because-and-although
  suoyi:
    conjunction: 所以 = so, therefore = suǒyǐ
    example: <我|I|subject><要开车|have to drive|verb>，<所以|so|connector><不能|cannot|negation><喝酒|drink alcohol|verb>。 = I'm driving, so I can't drink. = Wǒ yào kāichē, suǒyǐ bù néng hē jiǔ.
    lesson: because-and-although
  danshi:
    conjunction: 但是 = but = dànshì
    example: <我|I|subject><见过|have met|verb><他|him|object>，<但是|but|connector><忘了|forgot|verb><他的名字|his name|object>。 = I've met him, but I've forgotten his name. = Wǒ jiànguo tā, dànshì wàng le tā de míngzi.
    lesson: because-and-although
  huozhe:
    conjunction: 或者 = or = huòzhě
    note: When you ask someone to choose, use *还是* (háishi).
    example: <今天或者明天|today or tomorrow|subject><都|both|detail><可以|are fine|verb>。 = Today or tomorrow is fine. = Jīntiān huòzhě míngtiān dōu kěyǐ.
    lesson: choice-questions
  cong:
    preposition: 从 = from = cóng
    example: <请|please|expression><从这个门|from this door|place><进|enter|verb>。 = Please come in by this door. = Qǐng cóng zhège mén jìn.
    lesson: cong-dao-li
  gen:
    preposition: 跟 = with = gēn
    example: <请|please|expression><跟我|with me|detail><来|come|verb>。 = Please come with me. = Qǐng gēn wǒ lái.
    lesson: gei-gen-dui
  ci:
    counter: 次 = time, occasion = cì
    example: <你|you|subject><来过|have come|verb><几次|how many times|question>？ = How many times have you been here? = Nǐ láiguo jǐ cì?
    lesson: experience-with-guo
  ziji:
    pronoun: 自己 = oneself = zìjǐ
    example: <蛋糕|cake|topic><是|it was|verb><我自己|I myself|subject><做|make|verb><的|that|particle>。 = I made the cake myself. = Dàngāo shì wǒ zìjǐ zuò de.
    lesson: shi-de
