level: B2
title: Debating tourism in Venice
setting: A wine bar in Cannaregio, Venice, with a friend who grew up in the city.
partner: { name: Alvise, role: Venetian friend }
goals:
  give-opinion: Give your opinion on mass tourism
  raise-objection: Disagree politely and give a reason
  propose-solution: Say what you would do if you ran the city
phrases:
  - <Ritengo|I hold|verb> <che|that|connector> <sia|it is|verb> <un problema serio|a serious problem|complement>. = I consider it a serious problem.
  - <Non|not|negation> <sono|I am|verb> <del tutto|entirely|detail> <d'accordo|in agreement|complement>. = I don't entirely agree.
  - <D'altra parte|on the other hand|connector>, <il turismo|the tourism|subject> <crea|creates|verb> <lavoro|work|object>. = On the other hand, tourism creates jobs.
  - <Se|if|connector> <dipendesse|it depended|verb> <da me|on me|detail>, <aiuterei|I would help|verb> <i residenti|the residents|object>. = If it were up to me, I would help the residents.
  - <Avrebbero dovuto agire|they should have acted|verb> <prima|earlier|time>. = They should have acted sooner.
dialogue:
  - partner: <Hai visto|have you seen|verb> <che folla|what a crowd|object>? <Secondo te|according to you|expression> <il turismo|the tourism|subject> <sta rovinando|is ruining|verb> <Venezia|Venice|object>? = Did you see those crowds? Do you think tourism is ruining Venice?
  - learner: <Temo|I fear|verb> <che|that|connector> <la città|the city|subject> <stia diventando|is becoming|verb> <un museo|a museum|complement>. = I'm afraid the city is turning into a museum.
    goal: give-opinion
  - partner: <Appunto|exactly|expression>. <Se|if|connector> <dipendesse|it depended|verb> <da me|on me|detail>, <l'ingresso|the entry|subject> <costerebbe|would cost|verb> <cento euro|a hundred euros|complement>. = Exactly. If it were up to me, entry would cost a hundred euros.
  - learner: <Non|not|negation> <sono|I am|verb> <del tutto d'accordo|entirely in agreement|complement>. <Verrebbe escluso|would be excluded|verb> <chi ha pochi soldi|whoever has little money|subject>. = I don't entirely agree. People with little money would be shut out.
    goal: raise-objection
  - partner: <Può darsi|it may be|expression>. <Ma|but|connector> <tu|you|subject> <che cosa|what|question> <faresti|would do|verb> <al posto del sindaco|in the place of the mayor|detail>? = Maybe. But what would you do in the mayor's place?
  - learner: <Limiterei|I would limit|verb> <gli affitti brevi|the short lets|object>, <in modo che|so that|connector> <i giovani|the young|subject> <potessero restare|could stay|verb>. = I'd limit short lets, so that young people could stay.
    goal: propose-solution
  - partner: <Se|if|connector> <l'avessero fatto|they had done it|verb> <prima|earlier|time>, <mia sorella|my sister|subject> <non|not|negation> <si sarebbe trasferita|would have moved|verb> <a Mestre|to Mestre|place>. = If they had done that sooner, my sister wouldn't have moved to Mestre.
  - learner: <Non|not|negation> <sapevo|I knew|verb> <che|that|connector> <se ne fosse andata|she had gone away|verb>. = I didn't know she had left.
  - partner: <Aveva detto|she had said|verb> <che|that|connector> <sarebbe tornata|she would return|verb>, <ma|but|connector> <le case|the houses|subject> <costano|cost|verb> <troppo|too much|detail>. = She said she would come back, but housing costs too much.
  - learner: <Speriamo|let's hope|verb> <che|that|connector> <non|not|negation> <sia|it is|verb> <troppo tardi|too late|time>. = Let's hope it isn't too late.
  - partner: <Speriamo|let's hope|verb>. <Intanto|meanwhile|time> <brindiamo|let's toast|verb> <a chi resta|to whoever stays|recipient>! = Let's hope so. In the meantime, here's to those who stay!
