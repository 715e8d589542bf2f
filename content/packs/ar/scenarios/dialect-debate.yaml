level: B2
title: Standard Arabic or dialect?
setting: A Friday discussion at the Shabandar café on al-Mutanabbi Street, Baghdad's street of booksellers.
partner: { name: Haydar, role: novelist }
goals:
  give-opinion: Give your opinion with a reason
  disagree-politely: Disagree politely
  propose-compromise: Propose a middle way
phrases:
  - <من وجهة نظري|from my point of view|detail>، <الفصحى|Standard Arabic|subject> <تجمع|unites|verb> <العرب|the Arabs|object>. = From my point of view, Standard Arabic unites Arabs. = min wijhat naẓarī, al-fuṣḥā tajmaʿ al-ʿarab.
  - <أحترم|I respect|verb> <رأيك|your opinion|object>، <إلا أنني|except that I|connector> <أختلف|differ|verb> <معك|with you|detail>. = I respect your opinion, but I disagree with you. = aḥtarim raʾyaka, illā annanī akhtalif maʿaka.
  - <أتفق|I agree|verb> <معك|with you|detail> <إلى حد ما|to some extent|detail>. = I agree with you to some extent. = attafiq maʿaka ilā ḥaddin mā.
  - <لعل|perhaps|particle> <الحل|the solution|subject> <في الجمع بينهما|in combining the two|complement>. = Perhaps the answer lies in combining the two. = laʿalla l-ḥall fī l-jamʿ baynahumā.
dialogue:
  - partner: <أفكر|I think|verb> <في كتابة روايتي الجديدة|about writing my new novel|object> <بالعامية|in dialect|detail>. <ما|what|question> <رأيك|your opinion|subject>؟ = I'm thinking of writing my new novel in dialect. What do you think? = ufakkir fī kitābat riwāyatī l-jadīda bi-l-ʿāmmiyya. mā raʾyuk?
  - learner: <أرى|I see|verb> <أن الفصحى أنسب|that Standard Arabic is more suitable|object>، <لأنها|because it|connector> <تُفهم|is understood|verb> <في كل بلد عربي|in every Arab country|place>. = I think Standard Arabic is more suitable, because it is understood in every Arab country. = arā anna l-fuṣḥā ansab, li-annahā tufham fī kull balad ʿarabī.
    goal: give-opinion
  - partner: <لكن|but|connector> <الناس|people|subject> <لا|not|negation> <يعبرون|express|verb> <عن مشاعرهم|their feelings|object> <إلا بالعامية|except in dialect|detail>. = But people only express their feelings in dialect. = lākinna n-nās lā yuʿabbirūna ʿan mashāʿirihim illā bi-l-ʿāmmiyya.
  - learner: <أحترم|I respect|verb> <رأيك|your opinion|object>، <إلا أن|except that|connector> <أجمل قصائد الحب|the most beautiful love poems|subject> <كُتبت|were written|verb> <بالفصحى|in Standard Arabic|detail>. = I respect your opinion, but the finest love poems were written in Standard Arabic. = aḥtarim raʾyaka, illā anna ajmal qaṣāʾid al-ḥubb kutibat bi-l-fuṣḥā.
    goal: disagree-politely
  - partner: <صحيح|true|expression>، <ولكن لو|but if|connector> <تكلم|spoke|verb> <سائق في روايتي|a driver in my novel|subject> <كالمتنبي|like al-Mutanabbi|detail> <لضحك|then would laugh|verb> <القراء|the readers|subject>! = True, but if a driver in my novel spoke like al-Mutanabbi, readers would laugh! = ṣaḥīḥ, wa-lākin law takallama sāʾiq fī riwāyatī ka-l-Mutanabbī la-ḍaḥika l-qurrāʾ!
  - learner: <لماذا|why|question> <لا|not|negation> <تكتب|you write|verb> <السرد|the narration|object> <بالفصحى|in Standard Arabic|detail> <والحوار|and the dialogue|object> <بالعامية|in dialect|detail>؟ = Why not write the narration in Standard Arabic and the dialogue in dialect? = li-mādhā lā taktub as-sard bi-l-fuṣḥā wa-l-ḥiwār bi-l-ʿāmmiyya?
    goal: propose-compromise
  - partner: <فكرة وجيهة|a sound idea|expression>، <غير أنني|except that I|connector> <أخشى|fear|verb> <ألا تُفهم لهجتنا|that our dialect is not understood|object> <في المغرب|in Morocco|place>. = A sound idea, though I fear our dialect won't be understood in Morocco. = fikra wajīha, ghayra annanī akhshā allā tufham lahjatunā fī l-Maghrib.
  - learner: <يمكن|is possible|verb> <أن تُشرح الكلمات الصعبة|that the hard words be explained|subject> <شرحًا موجزًا|a brief explaining|detail> <في الهامش|in the margin|place>. = The difficult words could be briefly explained in footnotes. = yumkin an tushraḥ al-kalimāt aṣ-ṣaʿba sharḥan mūjazan fī l-hāmish.
  - partner: <ألن|will not|question> <يفسد|spoil|verb> <ذلك|that|subject> <متعة القراءة|the pleasure of reading|object>؟ = Won't that spoil the pleasure of reading? = a-lan yufsid dhālika mutʿat al-qirāʾa?
  - learner: <على العكس|on the contrary|expression>، <سيتعلم|will learn|verb> <القارئ|the reader|subject> <لهجتكم|your dialect|object> <وهو يستمتع بالقصة|while he enjoys the story|detail>. = On the contrary, readers will learn your dialect while enjoying the story. = ʿalā l-ʿaks, sa-yataʿallam al-qāriʾ lahjatakum wa-huwa yastamtiʿ bi-l-qiṣṣa.
  - partner: <كلام مقنع|convincing words|expression>. <سأجرب|I will try|verb> <ذلك|that|object> <في الفصل الأول|in the first chapter|place>. = That's convincing. I'll try it in the first chapter. = kalām muqniʿ. sa-ujarrib dhālika fī l-faṣl al-awwal.
