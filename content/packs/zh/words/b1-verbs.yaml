level: B1
words:
  jueding:
    verb: 决定 = to decide = juédìng
    example: <她|she|subject><想了很久|thought for long|detail><才|only then|detail><决定|decided|verb><出国|to go abroad|object>。 = She thought long and hard before deciding to go abroad. = Tā xiǎng le hěn jiǔ cái juédìng chūguó.
    lesson: jiu-and-cai
  jiejue:
    verb: 解决 = to solve = jiějué
    example: <钱|money|subject><解决不了|cannot solve|verb><这个问题|this problem|object>。 = Money can't solve this problem. = Qián jiějué bu liǎo zhège wèntí.
    lesson: potential-complements
  canjia:
    verb: 参加 = to take part in = cānjiā
    example: <参加比赛的人|people taking part in the race|subject><都|all|detail><到了|have arrived|verb>。 = Everyone who is competing has arrived. = Cānjiā bǐsài de rén dōu dào le.
    lesson: relative-clauses
  anpai:
    verb: 安排 = to arrange = ānpái
    example: <我|I|subject><都|all|detail><安排好了|arranged properly|verb>。 = I've arranged everything. = Wǒ dōu ānpái hǎo le.
    lesson: result-complements
  jieshi:
    verb: 解释 = to explain = jiěshì
    example: <我|I|subject><在电话里|on the phone|place><解释不清楚|cannot explain clearly|verb>。 = I can't explain it properly on the phone. = Wǒ zài diànhuà li jiěshì bu qīngchu.
    lesson: potential-complements
  jiancha:
    verb: 检查 = to check = jiǎnchá
    example: <请|please|expression><把答案|the answers|object><再|again|detail><检查|check|verb><一遍|once through|detail>。 = Please check your answers once more. = Qǐng bǎ dá'àn zài jiǎnchá yí biàn.
    lesson: ba-sentences
  faxian:
    verb: 发现 = to discover, to notice = fāxiàn
    example: <我|I|subject><到了家|got home|time><才|only then|detail><发现|noticed|verb><手机不见了|phone was gone|object>。 = I didn't notice my phone was gone until I got home. = Wǒ dào le jiā cái fāxiàn shǒujī bú jiàn le.
    lesson: jiu-and-cai
  yiwei:
    verb: 以为 = to think (mistakenly) = yǐwéi
    note: It usually implies that you were wrong. For an opinion, use *觉得* or *认为*.
    example: <我|I|subject><以为|wrongly thought|verb><你回去了|you had gone back|object>。 = I thought you'd gone back. = Wǒ yǐwéi nǐ huíqu le.
    lesson: direction-complements
  xiguan:
    verb: 习惯 = to get used to = xíguàn
    example: <你|you|subject><很快|very soon|time><就|as early as|detail><会习惯|will get used to it|verb><的|surely|particle>。 = You'll soon get used to it. = Nǐ hěn kuài jiù huì xíguàn de.
    lesson: jiu-and-cai
  jianchi:
    verb: 坚持 = to keep at it, to insist = jiānchí
    example: <你|you|subject><一定要|really must|verb><坚持下去|keep going on|verb>。 = You really must keep at it. = Nǐ yídìng yào jiānchí xiàqu.
    lesson: direction-complements
  jie-borrow:
    verb: 借 = to borrow, to lend = jiè
    note: It goes both ways. To lend to him is *借给他*, and to borrow from him is *跟他借*.
    example: <我|I|subject><把车|the car|object><借给|lent to|verb><朋友|friend|recipient><了|done|particle>。 = I've lent the car to a friend. = Wǒ bǎ chē jiè gěi péngyou le.
    lesson: ba-sentences
  ban-move:
    verb: 搬 = to move (house or something heavy) = bān
    example: <我们|we|subject><上个月|last month|time><刚|just|time><搬过来|moved over here|verb>。 = We only moved here last month. = Wǒmen shàng ge yuè gāng bān guòlai.
    lesson: direction-complements
  diu:
    verb: 丢 = to lose = diū
    note: To lose a game is *输* (shū).
    example: <别|don't|negation><把票|the ticket|object><丢了|lose|verb>。 = Don't lose the ticket. = Bié bǎ piào diū le.
    lesson: ba-sentences
  xiu:
    verb: 修 = to repair = xiū
    example: <电梯|lift|subject><还没|not yet|negation><修好|repaired properly|verb>。 = The lift hasn't been fixed yet. = Diàntī hái méi xiūhǎo.
    lesson: result-complements
  shoushi:
    verb: 收拾 = to tidy, to pack = shōushi
    example: <行李|luggage|topic><收拾完|finish packing|verb><了|done|particle><吗|yes or no|particle>？ = Have you finished packing? = Xíngli shōushi wán le ma?
    lesson: result-complements
  dai-wear:
    verb: 戴 = to wear (accessories) = dài
    example: <他|he|subject><戴着|is wearing|verb><一顶黑帽子|a black hat|object>。 = He's wearing a black hat. = Tā dàizhe yì dǐng hēi màozi.
    lesson: states-with-zhe
  paidui:
    verb: 排队 = to queue = páiduì
    forms: { completed: 排了队 (pái le duì) }
    example: <买票|buying tickets|subject><要排队|requires queuing|verb><的话|if|connector>，<就|then|connector><算了|forget it|expression>。 = If we have to queue for tickets, forget it. = Mǎi piào yào páiduì dehuà, jiù suàn le.
    lesson: conditions-with-ruguo
  jiehun:
    verb: 结婚 = to marry = jiéhūn
    forms: { completed: 结了婚 (jié le hūn) }
    note: To marry someone is *跟他结婚*, never *结婚他*.
    example: <他们|they|subject><结婚|married|verb><二十年|twenty years|time><了|so far|particle>。 = They have been married for twenty years. = Tāmen jiéhūn èrshí nián le.
    lesson: duration
  jujue:
    verb: 拒绝 = to refuse = jùjué
    forms: { opposite: 接受 (jiēshòu) }
    example: <我的申请|my application|subject><被|passive|particle><拒绝了|was refused|verb>。 = My application was turned down. = Wǒ de shēnqǐng bèi jùjué le.
    lesson: passive-with-bei
  qingjia:
    verb: 请假 = to ask for time off = qǐngjià
    forms: { completed: 请了假 (qǐng le jià) }
    note: The length goes in the middle, as in *请三天假*.
    example: <要是|if|connector><不舒服|unwell|complement>，<你|you|subject><就|then|connector><请假|ask for leave|verb><吧|suggestion|particle>。 = If you're unwell, take the day off. = Yàoshi bù shūfu, nǐ jiù qǐngjià ba.
    lesson: conditions-with-ruguo
