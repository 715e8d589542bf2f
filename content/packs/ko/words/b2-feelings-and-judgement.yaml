level: B2
words:
  nunchi:
    noun: 눈치 = ability to read a situation = nunchi
    note: It is described as quick, *빠르다*, or absent, *없다*.
    example: <그 친구는|that friend|topic> <눈치가|social sense|subject> <빠르더라고요|is quick, I noticed|verb>. = I noticed that she's quick to read the room. = geu chinguneun nunchiga ppareudeoragoyo.
    lesson: recollection
  jeong:
    noun: 정 = attachment, affection = jeong
    note: A bond that grows from time spent together, with people or places.
    example: <살던 동네에|to the area where I used to live|detail> <정이|attachment|subject> <많이|a lot|detail> <들었어요|set in|verb>. = I grew very attached to my old neighbourhood. = saldeon dongnee jeongi mani deureosseoyo.
    lesson: recollection
  chueok:
    noun: 추억 = fond memory = chueok
    note: The ability to remember is *기억력*.
    example: <함께 여행했던 추억이|memories of travelling together|subject> <떠올라요|come to mind|verb>. = It brings back memories of our trip together. = hamkke yeohaenghaetdeon chueogi tteoollayo.
    lesson: recollection
  ohae:
    noun: 오해 = misunderstanding = ohae
    example: <드디어|at last|time> <오해가|the misunderstanding|subject> <풀렸어요|was untied|verb>. = The misunderstanding has finally been cleared up. = deudieo ohaega pullyeosseoyo.
    lesson: passives
  budam:
    noun: 부담 = burden, pressure = budam
    example: <친구가|my friend|subject> <부담 갖지 말라고|not to feel pressure|object> <했어요|said|verb>. = My friend told me not to feel any pressure. = chinguga budam gatji mallago haesseoyo.
    lesson: reported-speech
  kkaedatda:
    verb: 깨닫다 = to realise = kkaedatda
    forms: { polite present: 깨달아요, polite past: 깨달았어요 }
    note: Its *ㄷ* becomes *ㄹ* before a vowel, unlike that of *닫다*.
    example: <나는|I|topic> <뒤늦게|belatedly|time> <내 잘못을|my mistake|object> <깨달았다|realised|verb>. = I realised my mistake too late. = naneun dwineutge nae jalmoseul kkaedaratda.
    lesson: plain-style
  chaenggida:
    verb: 챙기다 = to pack, to take care of = chaenggida
    forms: { polite present: 챙겨요, polite past: 챙겼어요 }
    example: <충전기를|a charger|object> <챙길 걸 그랬어요|should have packed|verb>. = I should have packed a charger. = chungjeongireul chaenggil geol geuraesseoyo.
    lesson: counterfactuals
  aswipda:
    adjective: 아쉽다 = to be a pity = aswipda
    forms: { polite present: 아쉬워요, before a noun: 아쉬운 }
    example: <헤어질 때|when parting|time> <좀|rather|detail> <아쉽더라고요|felt sorry, I found|verb>. = I felt rather sorry when it was time to part. = heeojil ttae jom aswipdeoragoyo.
    lesson: recollection
  dapdapada:
    adjective: 답답하다 = to feel stifled, to be frustrating = dapdapada
    forms: { polite present: 답답해요, before a noun: 답답한 }
    example: <말이|words|subject> <안 통해서|didn't get through, so|verb> <답답하더라고요|was frustrating, I found|verb>. = I found it frustrating that we couldn't communicate. = mari an tonghaeseo dapdapadeoragoyo.
    lesson: recollection
  seounhada:
    adjective: 서운하다 = to feel let down = seounhada
    forms: { polite present: 서운해요, before a noun: 서운한 }
    note: The quiet hurt of expecting more from someone close.
    example: <서운하게 해서|for making you feel let down|detail> <미안해요|am sorry|verb>. = I'm sorry I hurt your feelings. = seounhage haeseo mianhaeyo.
    lesson: causatives
  simgakada:
    adjective: 심각하다 = to be serious, to be grave = simgakada
    forms: { polite present: 심각해요, before a noun: 심각한 }
    example: <저출산 문제가|the low birth rate problem|subject> <심각하다|is serious|verb>. = The low birth rate is a serious problem. = jeochulsan munjega simgakada.
    lesson: plain-style
  dangyeonhada:
    adjective: 당연하다 = to be only natural = dangyeonhada
    forms: { polite present: 당연해요, before a noun: 당연한 }
    example: <처음에는|at first|time> <실수하는 것이|making mistakes|subject> <당연하다|is natural|verb>. = It is only natural to make mistakes at first. = cheoeumeneun silsuhaneun geosi dangyeonhada.
    lesson: plain-style
  dayanghada:
    adjective: 다양하다 = to be varied = dayanghada
    forms: { polite present: 다양해요, before a noun: 다양한 }
    example: <가을에는|in autumn|time> <다양한 축제가|various festivals|subject> <열려요|are held|verb>. = All kinds of festivals are held in autumn. = gaeureneun dayanghan chukjega yeollyeoyo.
    lesson: passives
  kkomkkomhada:
    adjective: 꼼꼼하다 = to be meticulous = kkomkkomhada
    forms: { polite present: 꼼꼼해요, before a noun: 꼼꼼한 }
    example: <새 직원이|the new employee|subject> <아주|very|detail> <꼼꼼하대요|is meticulous, they say|verb>. = I hear that the new employee is very thorough. = sae jigwoni aju kkomkkomhadaeyo.
    lesson: reported-speech
  ohiryeo:
    adverb: 오히려 = on the contrary, actually = ohiryeo
    example: <택시가|the taxi|subject> <오히려|contrary to expectation|detail> <더|more|detail> <느리더라고요|was slow, I found|verb>. = The taxi actually turned out to be slower. = taeksiga ohiryeo deo neurideoragoyo.
    lesson: recollection
  charari:
    adverb: 차라리 = rather, instead = charari
    note: It picks the less bad of two unappealing options.
    example: <차라리|rather|detail> <집에|at home|place> <있을 걸 그랬어요|should have stayed|verb>. = I'd have been better off staying at home. = charari jibe isseul geol geuraesseoyo.
    lesson: counterfactuals
  gyeolguk:
    adverb: 결국 = in the end = gyeolguk
    example: <경기는|the match|topic> <결국|in the end|time> <취소됐어요|was cancelled|verb>. = In the end the match was cancelled. = gyeonggineun gyeolguk chwisodwaesseoyo.
    lesson: passives
  hamateomyeon:
    adverb: 하마터면 = very nearly = hamateomyeon
    example: <하마터면|very nearly|detail> <속을 뻔했어요|was almost fooled|verb>. = I very nearly fell for it. = hamateomyeon sogeul ppeonhaesseoyo.
    lesson: counterfactuals
  eokjiro:
    adverb: 억지로 = by force, against one's will = eokjiro
    example: <아이에게|to the child|recipient> <억지로|by force|detail> <먹이지|feed|verb> <마세요|please don't|negation>. = Don't force the child to eat. = aiege eokjiro meogiji maseyo.
    lesson: causatives
  ttaraseo:
    conjunction: 따라서 = therefore = ttaraseo
    example: <자원이|resources|subject> <부족하다|are scarce|verb>. <따라서|therefore|connector> <아껴 써야 한다|must be used sparingly|verb>. = Resources are scarce. We must therefore use them sparingly. = jawoni bujokada. ttaraseo akkyeo sseoya handa.
    lesson: plain-style
