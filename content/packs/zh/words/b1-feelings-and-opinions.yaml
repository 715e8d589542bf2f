level: B1
words:
  jinzhang:
    adjective: 紧张 = nervous = jǐnzhāng
    forms: { opposite: 放松 (fàngsōng) }
    example: <我|I|subject><一|as soon as|connector><紧张|nervous|complement><就|then|connector><想喝水|want to drink water|verb>。 = Whenever I'm nervous I want a drink of water. = Wǒ yì jǐnzhāng jiù xiǎng hē shuǐ.
    lesson: jiu-and-cai
  zhaoji:
    adjective: 着急 = anxious, in a hurry = zháojí
    example: <别|don't|negation><着急|be anxious|verb>，<我们|we|subject><赶得上|can catch it|verb>。 = Don't worry, we'll make it in time. = Bié zháojí, wǒmen gǎn de shàng.
    lesson: potential-complements
  manyi:
    adjective: 满意 = satisfied = mǎnyì
    note: To be satisfied with something is *对……满意*.
    example: <如果|if|connector><不满意|not satisfied|complement>，<可以退货|may return goods|verb>。 = If you aren't satisfied, you can return it. = Rúguǒ bù mǎnyì, kěyǐ tuìhuò.
    lesson: conditions-with-ruguo
  shiwang:
    adjective: 失望 = disappointed = shīwàng
    example: <你不来的话|if you don't come|detail>，<她|she|subject><会|will|verb><很失望|very disappointed|complement>。 = She'll be disappointed if you don't come. = Nǐ bù lái dehuà, tā huì hěn shīwàng.
    lesson: conditions-with-ruguo
  nanguo:
    adjective: 难过 = sad = nánguò
    example: <听到这个消息|hearing this news|detail>，<我|I|subject><很难过|very sad|complement>。 = I'm sorry to hear the news. = Tīngdào zhège xiāoxi, wǒ hěn nánguò.
    lesson: result-complements
  mafan:
    adjective: 麻烦 = troublesome = máfan
    note: As a verb, *麻烦你* is a polite "could I trouble you".
    example: <要是|if|connector><太麻烦|too troublesome|complement>，<就|then|connector><不用了|no need|expression>。 = If it's too much trouble, don't bother. = Yàoshi tài máfan, jiù búyòng le.
    lesson: conditions-with-ruguo
  fuza:
    adjective: 复杂 = complicated = fùzá
    forms: { opposite: 简单 (jiǎndān) }
    example: <这件事|this matter|subject><听起来|sounds|verb><很复杂|very complicated|complement>。 = That sounds complicated. = Zhè jiàn shì tīng qǐlai hěn fùzá.
    lesson: direction-complements
  jiandan:
    adjective: 简单 = simple = jiǎndān
    forms: { opposite: 复杂 (fùzá) }
    example: <很简单|very simple|complement>，<一学|once you learn|detail><就|at once|connector><会|can do it|verb>。 = It's simple. You'll pick it up in no time. = Hěn jiǎndān, yì xué jiù huì.
    lesson: jiu-and-cai
  heshi:
    adjective: 合适 = suitable = héshì
    note: It takes no object. "It suits you" uses the reversed word, *适合你*.
    example: <我|I|subject><找不到|cannot find|verb><合适的鞋|suitable shoes|object>。 = I can't find shoes that fit. = Wǒ zhǎo bu dào héshì de xié.
    lesson: potential-complements
  anquan:
    adjective: 安全 = safe = ānquán
    forms: { opposite: 危险 (wēixiǎn) }
    example: <把护照|the passport|object><放在|put at|verb><安全的地方|a safe place|place>。 = Keep your passport somewhere safe. = Bǎ hùzhào fàng zài ānquán de dìfang.
    lesson: ba-sentences
  renao:
    adjective: 热闹 = lively, bustling = rènao
    forms: { opposite: 冷清 (lěngqīng) }
    example: <过年的时候|at New Year|time><家里|at home|place><特别热闹|especially lively|complement>。 = The house is really lively at New Year. = Guònián de shíhou jiā li tèbié rènao.
    lesson: relative-clauses
  qiguai:
    adjective: 奇怪 = strange = qíguài
    example: <奇怪|strange|expression>，<门|door|subject><怎么|how come|question><开着|stands open|verb>？ = That's odd. Why is the door open? = Qíguài, mén zěnme kāizhe?
    lesson: states-with-zhe
  zhongyu:
    adverb: 终于 = at last = zhōngyú
    example: <我|I|subject><终于|at last|time><写完|finish writing|verb><了|done|particle>！ = I've finally finished writing it! = Wǒ zhōngyú xiěwán le!
    lesson: result-complements
  turan:
    adverb: 突然 = suddenly = tūrán
    example: <他|he|subject><突然|suddenly|detail><站了起来|stood up|verb>。 = He suddenly stood up. = Tā tūrán zhàn le qǐlai.
    lesson: direction-complements
  qishi:
    adverb: 其实 = actually = qíshí
    example: <其实|actually|connector><我|I|subject><没|did not|negation><听懂|hear and understand|verb>。 = Actually, I didn't understand. = Qíshí wǒ méi tīngdǒng.
    lesson: result-complements
  dagai:
    adverb: 大概 = roughly, probably = dàgài
    example: <大概|roughly|detail><要等|must wait|verb><多久|how long|question>？ = Roughly how long is the wait? = Dàgài yào děng duō jiǔ?
    lesson: duration
  chabuduo:
    adverb: 差不多 = almost, about = chàbuduō
    example: <我们|we|subject><聊了|chatted|verb><差不多两个小时|almost two hours|time>。 = We chatted for nearly two hours. = Wǒmen liáo le chàbuduō liǎng ge xiǎoshí.
    lesson: duration
  zhihao:
    adverb: 只好 = to have no choice but to = zhǐhǎo
    example: <打不到车|cannot get a taxi|detail>，<我们|we|subject><只好|can only|detail><走回去|walk back|verb>。 = We couldn't get a taxi, so we had to walk back. = Dǎ bu dào chē, wǒmen zhǐhǎo zǒu huíqu.
    lesson: potential-complements
  erqie:
    conjunction: 而且 = and what is more = érqiě
    example: <他做的菜|the food he makes|subject><好吃|tasty|complement>，<而且|moreover|connector><很健康|very healthy|complement>。 = His cooking is tasty, and healthy too. = Tā zuò de cài hǎochī, érqiě hěn jiànkāng.
    lesson: relative-clauses
  ranhou:
    conjunction: 然后 = and then = ránhòu
    example: <先|first|time><把水|the water|object><烧开|bring to the boil|verb>，<然后|then|connector><放|put in|verb><面条|noodles|object>。 = First boil the water, then add the noodles. = Xiān bǎ shuǐ shāokāi, ránhòu fàng miàntiáo.
    lesson: ba-sentences
