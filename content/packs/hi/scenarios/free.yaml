level: A1
title: Free chat
setting: A bench in Lodhi Garden, Delhi, on a sunny winter afternoon.
partner: { name: Ananya, role: friendly local }
phrases:
  - <मैं|I|subject> <ठीक|fine|complement> <हूँ|am|verb>। = I am fine. = maĩ ṭhīk hū̃.
  - <मुझे|to me|recipient> <संगीत|music|subject> <पसंद है|is pleasing|verb>। = I like music. = mujhe saṅgīt pasand hai.
  - <ज़रा|a little|particle> <धीरे|slowly|detail> <बोलिए|please speak|verb>। = Please speak a little more slowly. = zarā dhīre bolie.
  - <इसका मतलब|its meaning|subject> <क्या|what|question> <है|is|verb>? = What does this mean? = iskā matlab kyā hai?
  - <फिर से|again|detail> <कहिए|please say|verb>। = Please say that again. = phir se kahie.
dialogue:
  - partner: <नमस्ते|hello|expression>! <मैं|I|subject> <अनन्या|Ananya|complement> <हूँ|am|verb>। <क्या|what|question> <हाल|condition|subject> <है|is|verb>? = Hello! I'm Ananya. How are things? = namaste! maĩ ananyā hū̃. kyā hāl hai?
  - learner: <नमस्ते|hello|expression>! <सब|all|subject> <ठीक|fine|complement> <है|is|verb>। <आप|you|subject> <कैसी|how|question> <हैं|are|verb>? = Hello! All is well. How are you? = namaste! sab ṭhīk hai. āp kaisī haĩ?
  - partner: <बढ़िया|great|expression>! <आज|today|time> <मौसम|weather|subject> <अच्छा|good|complement> <है|is|verb>। <आपको|to you|recipient> <दिल्ली|Delhi|subject> <पसंद है|is pleasing|verb>? = Great! The weather is nice today. Do you like Delhi? = baṛhiyā! āj mausam acchā hai. āpko dillī pasand hai?
  - learner: <जी हाँ|yes|expression>, <यह बाग़|this garden|subject> <बहुत सुंदर|very beautiful|complement> <है|is|verb>। = Yes, this garden is very beautiful. = jī hā̃, yah bāġ bahut sundar hai.
  - partner: <मैं|I|subject> <रोज़|daily|time> <यहाँ|here|place> <आती हूँ|come|verb>। <आपके शौक़|your hobbies|subject> <क्या|what|question> <हैं|are|verb>? = I come here every day. What are your hobbies? = maĩ roz yahā̃ ātī hū̃. āpke śauq kyā haĩ?
  - learner: <मुझे|to me|recipient> <हिंदी फ़िल्में|Hindi films|subject> <पसंद हैं|are pleasing|verb>। = I like Hindi films. = mujhe hindī filmẽ pasand haĩ.
  - partner: <अरे वाह|oh wow|expression>! <और|and|connector> <हिंदी गाने|Hindi songs|subject>? = Oh, wonderful! And Hindi songs? = are vāh! aur hindī gāne?
  - learner: <गाने भी|songs too|subject>। <आपको|to you|recipient> <क्या|what|question> <पसंद है|is pleasing|verb>? = The songs too. What do you like? = gāne bhī. āpko kyā pasand hai?
  - partner: <मुझे|to me|recipient> <क्रिकेट|cricket|subject> <पसंद है|is pleasing|verb>। <आज|today|time> <मैच|match|subject> <है|is|verb>! = I like cricket. There's a match today! = mujhe krikeṭ pasand hai. āj maic hai!
  - learner: <अच्छा|really|expression>? <मैच|match|subject> <कब|when|question> <है|is|verb>? = Really? When is the match? = acchā? maic kab hai?
  - partner: <शाम को|in the evening|time>, <सात बजे|at seven|time>। <ज़रूर|definitely|detail> <देखिए|please watch|verb>! = In the evening, at seven. Do watch it! = śām ko, sāt baje. zarūr dekhie!
