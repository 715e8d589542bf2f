level: B2
words:
  hetong:
    noun: 合同 = contract = hétong
    forms: { measure word: 份 (fèn) }
    example: <合同|contract|subject><将|will|detail><于下月|next month|time><到期|expire|verb>。 = The contract expires next month. = Hétong jiāng yú xià yuè dàoqī.
    lesson: written-register
  xiangmu:
    noun: 项目 = project = xiàngmù
    forms: { measure word: 个 (gè) }
    example: <这个项目|this project|subject><由她|by her|detail><负责|is managed|verb>。 = She is in charge of this project. = Zhège xiàngmù yóu tā fùzé.
    lesson: written-register
  xiaolv:
    noun: 效率 = efficiency = xiàolǜ
    note: It is described as high or low, *高* or *低*.
    example: <只有|only if|connector><休息好|rest well|verb>，<才|only then|connector><能提高|can raise|verb><效率|efficiency|object>。 = You can only work more efficiently if you rest properly. = Zhǐyǒu xiūxi hǎo, cái néng tígāo xiàolǜ.
    lesson: zhiyao-and-zhiyou
  zeren:
    noun: 责任 = responsibility = zérèn
    forms: { measure word: 份 (fèn) }
    example: <难道|don't tell me|question><这|this|subject><是|is|verb><我一个人的责任|my responsibility alone|complement><吗|yes or no|particle>？ = Are you saying it's all my responsibility? = Nándào zhè shì wǒ yí ge rén de zérèn ma?
    lesson: rhetorical-questions
  fengxian:
    noun: 风险 = risk = fēngxiǎn
    example: <什么投资|any investment|subject><都|all|detail><有|has|verb><风险|risk|object>。 = Every investment carries risk. = Shénme tóuzī dōu yǒu fēngxiǎn.
    lesson: question-words-as-indefinites
  zhiliang:
    noun: 质量 = quality = zhìliàng
    example: <只要|as long as|connector><质量|quality|subject><好|good|complement>，<顾客|customers|subject><就|then|connector><会再来|will come again|verb>。 = As long as the quality is good, customers will come back. = Zhǐyào zhìliàng hǎo, gùkè jiù huì zài lái.
    lesson: zhiyao-and-zhiyou
  guandian:
    noun: 观点 = point of view = guāndiǎn
    forms: { measure word: 个 (gè) }
    example: <即使|even if|connector><观点|views|subject><不同|differ|complement>，<我们|we|subject><也|still|detail><是|are|verb><朋友|friends|complement>。 = Even if our views differ, we're still friends. = Jíshǐ guāndiǎn bù tóng, wǒmen yě shì péngyou.
    lesson: wulun-and-jishi
  xijie:
    noun: 细节 = detail = xìjié
    forms: { measure word: 个 (gè) }
    example: <她|she|subject><连最小的细节|even the smallest details|object><都|all|detail><记得|remembers|verb>。 = She remembers even the smallest details. = Tā lián zuì xiǎo de xìjié dōu jìde.
    lesson: even-with-lian
  zhengju:
    noun: 证据 = evidence = zhèngjù
    forms: { measure word: 份 (fèn) }
    example: <除非|unless|connector><有|there is|verb><证据|evidence|object>，<否则|otherwise|connector><没人|nobody|subject><会相信|will believe|verb>。 = Nobody will believe it unless there's evidence. = Chúfēi yǒu zhèngjù, fǒuzé méi rén huì xiāngxìn.
    lesson: zhiyao-and-zhiyou
  qushi:
    noun: 趋势 = trend = qūshì
    forms: { measure word: 种 (zhǒng) }
    example: <这一趋势|this trend|subject><已|already|time><无法|cannot|negation><改变|change|verb>。 = This trend can no longer be changed. = Zhè yì qūshì yǐ wúfǎ gǎibiàn.
    lesson: written-register
  mianzi:
    noun: 面子 = face, reputation = miànzi
    note: This is social standing. The face on your head is *脸* (liǎn).
    example: <谁|anyone|subject><都|all|detail><不|not|negation><想丢|wants to lose|verb><面子|face|object>。 = Nobody wants to lose face. = Shéi dōu bù xiǎng diū miànzi.
    lesson: question-words-as-indefinites
  goutong:
    verb: 沟通 = to communicate = gōutōng
    example: <不沟通|without communicating|detail>，<怎么|how|question><能解决|can solve|verb><问题|problems|object><呢|I ask you|particle>？ = How can you solve anything without talking? = Bù gōutōng, zěnme néng jiějué wèntí ne?
    lesson: rhetorical-questions
  hezuo:
    verb: 合作 = to cooperate = hézuò
    example: <期待|look forward to|verb><与贵公司|with your esteemed company|detail><合作|cooperate|verb>。 = We look forward to working with your company. = Qīdài yǔ guì gōngsī hézuò.
    lesson: written-register
  shenqing:
    verb: 申请 = to apply for = shēnqǐng
    example: <只有|only|connector><学生|students|subject><才|only then|detail><能申请|can apply|verb>。 = Only students can apply. = Zhǐyǒu xuésheng cái néng shēnqǐng.
    lesson: zhiyao-and-zhiyou
  chuli:
    verb: 处理 = to deal with = chǔlǐ
    note: The first character is chǔ in verbs, but chù in nouns such as *好处*.
    example: <我们|we|subject><将|will|detail><尽快|as soon as possible|time><处理|process|verb><您的订单|your order|object>。 = We will process your order as soon as possible. = Wǒmen jiāng jǐnkuài chǔlǐ nín de dìngdān.
    lesson: written-register
  tigong:
    verb: 提供 = to provide = tígōng
    example: <酒店|hotel|subject><是否|whether|question><提供|provides|verb><早餐|breakfast|object>？ = Does the hotel provide breakfast? = Jiǔdiàn shìfǒu tígōng zǎocān?
    lesson: written-register
  cizhi:
    verb: 辞职 = to resign = cízhí
    forms: { completed: 辞了职 (cí le zhí) }
    example: <你|you|subject><不是|is it not so|negation><已经|already|time><辞职了|resigned|verb><吗|yes or no|particle>？ = Haven't you already resigned? = Nǐ bú shì yǐjīng cízhí le ma?
    lesson: rhetorical-questions
  jingzheng:
    noun: 竞争 = competition = jìngzhēng
    note: This is rivalry. An organised contest is *比赛* (bǐsài).
    example: <无论|no matter|connector><竞争|competition|subject><多激烈|how fierce|complement>，<我|I|subject><都|in all cases|detail><要试试|will try|verb>。 = However fierce the competition, I'm going to try. = Wúlùn jìngzhēng duō jīliè, wǒ dōu yào shìshi.
    lesson: wulun-and-jishi
