level: B2
words:
  chengren:
    verb: 承认 = to admit = chéngrèn
    forms: { opposite: 否认 (fǒurèn) }
    example: <他|he|subject><怎么|in any way|detail><都|all|detail><不肯|is unwilling|negation><承认|admit|verb>。 = He simply won't admit it. = Tā zěnme dōu bù kěn chéngrèn.
    lesson: question-words-as-indefinites
  huaiyi:
    verb: 怀疑 = to doubt, to suspect = huáiyí
    note: Before a statement it usually means that you suspect it is true, the opposite of "I doubt that".
    example: <你|you|subject><连我|even me|object><都|all|detail><怀疑|suspect|verb>？ = You even suspect me? = Nǐ lián wǒ dōu huáiyí?
    lesson: even-with-lian
  bimian:
    verb: 避免 = to avoid = bìmiǎn
    example: <有些错误|some mistakes|subject><无法|cannot|negation><避免|avoid|verb>。 = Some mistakes are unavoidable. = Yǒuxiē cuòwù wúfǎ bìmiǎn.
    lesson: written-register
  shiying:
    verb: 适应 = to adapt to = shìyìng
    example: <不管|no matter|connector><到哪儿|go where|place>，<她|she|subject><都|in all cases|detail><能很快适应|can quickly adapt|verb>。 = She adapts quickly wherever she goes. = Bùguǎn dào nǎr, tā dōu néng hěn kuài shìyìng.
    lesson: wulun-and-jishi
  zunzhong:
    verb: 尊重 = to respect = zūnzhòng
    example: <只有|only if|connector><尊重|respect|verb><别人|others|object>，<才|only then|connector><能得到|can gain|verb><尊重|respect|object>。 = Only by respecting others do you earn respect. = Zhǐyǒu zūnzhòng biérén, cái néng dédào zūnzhòng.
    lesson: zhiyao-and-zhiyou
  baoyuan:
    verb: 抱怨 = to complain = bàoyuàn
    note: This is grumbling. To lodge a formal complaint is *投诉* (tóusù).
    example: <抱怨|complaining|subject><有|has|verb><什么用|what use|question><呢|I ask you|particle>？ = What's the use of complaining? = Bàoyuàn yǒu shénme yòng ne?
    lesson: rhetorical-questions
  youyu:
    verb: 犹豫 = to hesitate = yóuyù
    example: <这么好的机会|such a good chance|topic>，<你|you|subject><还|still|detail><犹豫|hesitate|verb><什么|for what|question>？ = With a chance like this, what are you waiting for? = Zhème hǎo de jīhuì, nǐ hái yóuyù shénme?
    lesson: rhetorical-questions
  shebude:
    verb: 舍不得 = to hate to part with or use = shěbude
    forms: { opposite: 舍得 (shěde) }
    example: <奶奶|grandma|subject><什么|anything|object><都|all|detail><舍不得扔|hates to throw away|verb>。 = Grandma can't bear to throw anything away. = Nǎinai shénme dōu shěbude rēng.
    lesson: question-words-as-indefinites
  mingxian:
    adjective: 明显 = obvious = míngxiǎn
    example: <这|this|subject><不是|is it not so|negation><很明显|very obvious|complement><吗|yes or no|particle>？ = Isn't it obvious? = Zhè bú shì hěn míngxiǎn ma?
    lesson: rhetorical-questions
  heli:
    adjective: 合理 = reasonable = hélǐ
    example: <只要|as long as|connector><价格|price|subject><合理|reasonable|complement>，<我们|we|subject><就|then|connector><买|buy|verb>。 = We'll buy it as long as the price is reasonable. = Zhǐyào jiàgé hélǐ, wǒmen jiù mǎi.
    lesson: zhiyao-and-zhiyou
  ganga:
    adjective: 尴尬 = awkward, embarrassed = gāngà
    example: <谁|anyone|subject><都|all|detail><不|not|negation><说话|speaks|verb>，<太尴尬了|so awkward|complement>。 = Nobody was saying a word. It was so awkward. = Shéi dōu bù shuōhuà, tài gāngà le.
    lesson: question-words-as-indefinites
  kekao:
    adjective: 可靠 = reliable = kěkào
    example: <请|please|expression><确认|confirm|verb><数据是否可靠|whether the data is reliable|object>。 = Please confirm whether the data is reliable. = Qǐng quèrèn shùjù shìfǒu kěkào.
    lesson: written-register
  bijing:
    adverb: 毕竟 = after all = bìjìng
    note: It recalls a basic fact. It is not the "after all" of a changed plan.
    example: <他|he|subject><毕竟|after all|detail><是|is|verb><孩子|child|complement>，<何必|why bother|question><生气|get angry|verb><呢|I ask you|particle>？ = He's a child, after all. Why get angry? = Tā bìjìng shì háizi, hébì shēngqì ne?
    lesson: rhetorical-questions
  jingran:
    adverb: 竟然 = surprisingly = jìngrán
    example: <你|you|subject><竟然|to my surprise|detail><连这个|even this|object><都|all|detail><知道|know|verb>！ = I can't believe you even know that! = Nǐ jìngrán lián zhège dōu zhīdào!
    lesson: even-with-lian
  shenzhi:
    adverb: 甚至 = even, so far as to = shènzhì
    example: <他|he|subject><甚至|so far as to|detail><连再见|even goodbye|object><都|all|detail><没|did not|negation><说|say|verb>。 = He didn't so much as say goodbye. = Tā shènzhì lián zàijiàn dōu méi shuō.
    lesson: even-with-lian
  fanzheng:
    adverb: 反正 = anyway = fǎnzhèng
    example: <不管|no matter|connector><你|you|subject><信不信|believe or not|verb>，<反正|anyway|connector><我|I|subject><没|did not|negation><拿|take|verb>。 = Believe it or not, I didn't take it. = Bùguǎn nǐ xìn bu xìn, fǎnzhèng wǒ méi ná.
    lesson: wulun-and-jishi
  zanshi:
    adverb: 暂时 = for the time being = zànshí
    example: <您拨打的电话|the number you dialled|subject><暂时|for now|time><无法|cannot|negation><接通|connect|verb>。 = The number you have dialled is currently unavailable. = Nín bōdǎ de diànhuà zànshí wúfǎ jiētōng.
    lesson: written-register
  zhujian:
    adverb: 逐渐 = gradually = zhújiàn
    example: <气温|temperature|subject><将|will|detail><逐渐|gradually|detail><下降|fall|verb>。 = Temperatures will gradually fall. = Qìwēn jiāng zhújiàn xiàjiàng.
    lesson: written-register
  rengran:
    adverb: 仍然 = still, as before = réngrán
    example: <尽管|even though|connector><退休了|has retired|verb>，<他|he|subject><仍然|still|detail><很忙|very busy|complement>。 = Even though he has retired, he's still busy. = Jǐnguǎn tuìxiū le, tā réngrán hěn máng.
    lesson: wulun-and-jishi
  jiran:
    conjunction: 既然 = since, given that = jìrán
    note: Unlike *因为*, it takes up a fact that both speakers already know.
    example: <既然|since|connector><不喜欢|don't like it|verb>，<何必|why bother|question><买|buy|verb><呢|I ask you|particle>？ = Since you don't like it, why buy it? = Jìrán bù xǐhuan, hébì mǎi ne?
    lesson: rhetorical-questions
  fouze:
    conjunction: 否则 = otherwise = fǒuzé
    example: <请|please|expression><按时|on time|time><付款|pay|verb>，<否则|otherwise|connector><订单|order|subject><将被取消|will be cancelled|verb>。 = Please pay on time, or your order will be cancelled. = Qǐng ànshí fùkuǎn, fǒuzé dìngdān jiāng bèi qǔxiāo.
    lesson: written-register
  wanyi:
    conjunction: 万一 = if by any chance = wànyī
    example: <万一|if by chance|connector><出了问题|a problem arises|verb>，<谁|anyone|subject><都|all|detail><帮不了|cannot help|verb><你|you|object>。 = If anything should go wrong, nobody will be able to help you. = Wànyī chū le wèntí, shéi dōu bāng bu liǎo nǐ.
    lesson: question-words-as-indefinites
  napa:
    conjunction: 哪怕 = even if = nǎpà
    example: <哪怕|even if|connector><只有|only have|verb><五分钟|five minutes|object>，<我|I|subject><也|still|detail><想见|want to see|verb><你|you|object>。 = I want to see you, even if only for five minutes. = Nǎpà zhǐ yǒu wǔ fēnzhōng, wǒ yě xiǎng jiàn nǐ.
    lesson: wulun-and-jishi
