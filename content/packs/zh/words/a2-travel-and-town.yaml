level: A2
words:
  ditie:
    noun: 地铁 = metro = dìtiě
    forms: { measure word: 趟 (tàng) }
    example: <坐地铁|taking the metro|subject><比开车|than driving|detail><快|fast|complement>。 = The metro is faster than driving. = Zuò dìtiě bǐ kāichē kuài.
    lesson: comparing-with-bi
  gongjiaoche:
    noun: 公交车 = bus = gōngjiāochē
    forms: { measure word: 辆 (liàng) }
    example: <我|I|subject><在等|am waiting for|verb><公交车|bus|object>。 = I'm waiting for the bus. = Wǒ zài děng gōngjiāochē.
    lesson: progressive-zai
  chuzuche:
    noun: 出租车 = taxi = chūzūchē
    forms: { measure word: 辆 (liàng) }
    example: <我们|we|subject><是|it was|verb><坐出租车|by taxi|detail><来|come|verb><的|that|particle>。 = We came by taxi. = Wǒmen shì zuò chūzūchē lái de.
    lesson: shi-de
  zixingche:
    noun: 自行车 = bicycle = zìxíngchē
    forms: { measure word: 辆 (liàng) }
    note: Its verb is *骑* (qí), "straddle", and not *坐* or *开*.
    example: <我们|we|subject><骑自行车|ride bicycle|detail><去|go|verb><吧|let's|particle>。 = Let's go by bike. = Wǒmen qí zìxíngchē qù ba.
    lesson: requests-and-suggestions
  huzhao:
    noun: 护照 = passport = hùzhào
    forms: { measure word: 本 (běn) }
    example: <别|don't|negation><忘了|forget|verb><带护照|to bring passport|object>。 = Don't forget your passport. = Bié wàng le dài hùzhào.
    lesson: requests-and-suggestions
  xingli:
    noun: 行李 = luggage = xíngli
    forms: { measure word: 件 (jiàn) }
    example: <这|this|subject><是不是|is or is not|verb><你的行李|your luggage|complement>？ = Is this your luggage? = Zhè shì bu shì nǐ de xíngli?
    lesson: choice-questions
  jiudian:
    noun: 酒店 = hotel = jiǔdiàn
    forms: { measure word: 家 (jiā) }
    note: Its characters say "alcohol shop", but it is a hotel. A bar is *酒吧* (jiǔbā).
    example: <酒店|hotel|subject><离机场|from the airport|place><不远|not far|complement>。 = The hotel isn't far from the airport. = Jiǔdiàn lí jīchǎng bù yuǎn.
    lesson: cong-dao-li
  yinhang:
    noun: 银行 = bank = yínháng
    forms: { measure word: 家 (jiā) }
    note: The second character is háng here, but xíng in *自行车*.
    example: <银行|bank|subject><快|soon|time><关门|closes|verb><了|change|particle>。 = The bank is about to close. = Yínháng kuài guānmén le.
    lesson: change-of-state-le
  chaoshi:
    noun: 超市 = supermarket = chāoshì
    forms: { measure word: 家 (jiā) }
    example: <我|I|subject><今天|today|time><没|did not|negation><去|go|verb><超市|supermarket|place>。 = I didn't go to the supermarket today. = Wǒ jīntiān méi qù chāoshì.
    lesson: past-negation-with-mei
  gongyuan:
    noun: 公园 = park = gōngyuán
    forms: { measure word: 个 (gè) }
    example: <奶奶|grandma|subject><跟朋友|with friends|detail><在公园|in the park|place><跳舞|dances|verb>。 = Grandma dances in the park with her friends. = Nǎinai gēn péngyou zài gōngyuán tiàowǔ.
    lesson: gei-gen-dui
  gongsi:
    noun: 公司 = company, office = gōngsī
    forms: { measure word: 家 (jiā) }
    example: <从我家到公司|from my home to the office|place><要|takes|verb><半个小时|half an hour|object>。 = It takes half an hour from my home to the office. = Cóng wǒ jiā dào gōngsī yào bàn ge xiǎoshí.
    lesson: cong-dao-li
  chengshi:
    noun: 城市 = city = chéngshì
    forms: { measure word: 座 (zuò) }
    example: <你|you|subject><去过|have been to|verb><哪些城市|which cities|question>？ = Which cities have you been to? = Nǐ qùguo nǎxiē chéngshì?
    lesson: experience-with-guo
  fujin:
    noun: 附近 = nearby area = fùjìn
    example: <附近|nearby|place><有没有|has or not|verb><药店|pharmacy|object>？ = Is there a pharmacy nearby? = Fùjìn yǒu méiyǒu yàodiàn?
    lesson: choice-questions
  ditu:
    noun: 地图 = map = dìtú
    forms: { measure word: 张 (zhāng) }
    example: <你|you|subject><看一下|have a look at|verb><地图|map|object><吧|suggestion|particle>。 = Have a look at the map. = Nǐ kàn yíxià dìtú ba.
    lesson: requests-and-suggestions
  lvyou:
    verb: 旅游 = to travel for pleasure = lǚyóu
    note: It takes no object. Say *去中国旅游*, not *旅游中国*.
    example: <我|I|subject><想|want|verb><跟家人|with family|detail><去云南|go to Yunnan|place><旅游|travel|verb>。 = I'd like to visit Yunnan with my family. = Wǒ xiǎng gēn jiārén qù Yúnnán lǚyóu.
    lesson: gei-gen-dui
  chufa:
    verb: 出发 = to set off = chūfā
    example: <我们|we|subject><八点|eight o'clock|time><从酒店|from the hotel|place><出发|set off|verb>。 = We leave the hotel at eight. = Wǒmen bā diǎn cóng jiǔdiàn chūfā.
    lesson: cong-dao-li
  chidao:
    verb: 迟到 = to arrive late = chídào
    example: <因为|because|connector><堵车|traffic jam|verb>，<所以|so|connector><我|I|subject><迟到了|arrived late|verb>。 = I was late because of the traffic. = Yīnwèi dǔchē, suǒyǐ wǒ chídào le.
    lesson: because-and-although
  jin-near:
    adjective: 近 = near = jìn
    forms: { opposite: 远 (yuǎn) }
    example: <哪个车站|which station|question><离这儿|from here|place><最近|nearest|complement>？ = Which station is nearest? = Nǎge chēzhàn lí zhèr zuì jìn?
    lesson: cong-dao-li
  fangbian:
    adjective: 方便 = convenient = fāngbiàn
    example: <用现金|using cash|subject><没有|falls short of|negation><用手机|using a phone|object><方便|convenient|complement>。 = Cash isn't as convenient as paying by phone. = Yòng xiànjīn méiyǒu yòng shǒujī fāngbiàn.
    lesson: same-and-not-as
