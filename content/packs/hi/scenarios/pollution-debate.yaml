level: B2
title: Debating air pollution
setting: A table at the Indian Coffee House, Delhi, on a smoggy November day.
partner: { name: Vikram, role: journalist }
goals:
  give-opinion: Give your opinion with a reason
  concede-and-counter: Concede a point and then counter it
  propose-solution: Propose a solution
phrases:
  - <मेरी राय में|in my opinion|detail> <सख़्त नियम|strict rules|subject> <ज़रूरी|necessary|complement> <हैं|are|verb>। = In my opinion strict rules are necessary. = merī rāy mẽ sak͟ht niyam zarūrī haĩ.
  - <आपकी बात|your point|subject> <सही|right|complement> <तो|admittedly|particle> <है|is|verb>, <लेकिन|but|connector> <अधूरी|incomplete|complement> <है|is|verb>। = Your point is valid, but it is not the whole story. = āpkī bāt sahī to hai, lekin adhūrī hai.
  - <और बसें|more buses|subject> <चलाई जानी चाहिए|should be run|verb>। = More buses should be put into service. = aur basẽ calāī jānī cāhie.
  - <मैं|I|subject> <इससे|with this|detail> <सहमत|in agreement|complement> <नहीं|not|negation> <हूँ|am|verb>। = I do not agree with that. = maĩ isse sahmat nahī̃ hū̃.
dialogue:
  - partner: <आपने|you|subject> <ख़बर|news|object> <पढ़ी होगी|must have read|verb>। <पुरानी गाड़ियों पर|on old vehicles|detail> <रोक|ban|subject> <लगाई जा रही है|is being imposed|verb>। <आपकी राय|your opinion|subject> <क्या|what|question> <है|is|verb>? = You must have read the news. Old vehicles are being banned. What is your view? = āpne k͟habar paṛhī hogī. purānī gāṛiyõ par rok lagāī jā rahī hai. āpkī rāy kyā hai?
  - learner: <मेरी राय में|in my opinion|detail> <यह|this|subject> <ज़रूरी|necessary|complement> <है|is|verb>, <क्योंकि|because|connector> <बाहर|outside|place> <साँस तक|even breath|subject> <नहीं|not|negation> <ली जाती|is taken|verb>। = I think it is necessary, because you cannot even breathe outside. = merī rāy mẽ yah zarūrī hai, kyõki bāhar sā̃s tak nahī̃ lī jātī.
    goal: give-opinion
  - partner: <मगर|but|connector> <जिनकी रोज़ी|whose livelihood|subject> <इन्हीं गाड़ियों से|from these very vehicles|detail> <चलती है|runs|verb>, <उनका|of them|topic> <क्या|what|question> <होगा|will become|verb>? = But what will become of those who earn their living from these very vehicles? = magar jinkī rozī inhī̃ gāṛiyõ se caltī hai, unkā kyā hogā?
  - learner: <आपकी बात|your point|subject> <सही|right|complement> <तो|admittedly|particle> <है|is|verb>, <लेकिन|but|connector> <बीमार भी|ill too|complement> <वही लोग|those same people|subject> <पड़ते हैं|fall|verb>। = You do have a point, but they are also the ones who fall ill. = āpkī bāt sahī to hai, lekin bīmār bhī vahī log paṛte haĩ.
    goal: concede-and-counter
  - partner: <अगर|if|connector> <फ़ैसला|decision|subject> <आपके हाथ में|in your hand|place> <होता|were|verb>, <तो|then|connector> <सबसे पहले|first of all|time> <क्या|what|question> <बदलता|would change|verb>? = If the decision were in your hands, what would change first? = agar faislā āpke hāth mẽ hotā, to sabse pahle kyā badaltā?
  - learner: <और बसें|more buses|subject> <चलाई जातीं|would be run|verb> <और|and|connector> <किराया|fare|subject> <घटाया जाता|would be lowered|verb>। = More buses would be run and fares would be cut. = aur basẽ calāī jātī̃ aur kirāyā ghaṭāyā jātā.
    goal: propose-solution
  - partner: <सुझाव|suggestion|subject> <तो|admittedly|particle> <अच्छा|good|complement> <है|is|verb>, <पर|but|connector> <पैसा|money|subject> <कहाँ से|from where|question> <आएगा|will come|verb>? = It's a good suggestion, but where will the money come from? = sujhāv to acchā hai, par paisā kahā̃ se āegā?
  - learner: <पार्किंग महँगी करके|by making parking expensive|detail> <काफ़ी पैसा|plenty of money|subject> <जुटाया जा सकता है|can be raised|verb>। = Plenty of money can be raised by making parking more expensive. = pārkiṅg mahãgī karke kāfī paisā juṭāyā jā saktā hai.
  - partner: <काश|if only|expression> <यह बहस|this debate|subject> <बीस साल पहले|twenty years ago|time> <हुई होती|had happened|verb>! = If only this debate had happened twenty years ago! = kāś yah bahas bīs sāl pahle huī hotī!
  - learner: <अब भी|even now|time> <देर|delay|subject> <नहीं|not|negation> <हुई है|has happened|verb>। = It is still not too late. = ab bhī der nahī̃ huī hai.
  - partner: <आपसे बात करते-करते|while talking with you|time> <मुझे|to me|recipient> <अगले लेख का विषय|the topic of the next article|subject> <मिल गया|was found|verb>। = Talking to you has given me the subject of my next article. = āpse bāt karte-karte mujhe agle lekh kā viṣay mil gayā.
