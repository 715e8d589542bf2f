level: B1
title: Renting a flat
setting: A second-floor flat for rent in Lajpat Nagar, Delhi.
partner: { name: Mr Malhotra, role: landlord }
goals:
  ask-rent: Ask about the rent and what it includes
  request-repair: Ask for something to be repaired
  propose-date: Propose a date for moving in
phrases:
  - <किराये में|in the rent|place> <क्या-क्या|what things|question> <शामिल|included|complement> <है|is|verb>? = What is included in the rent? = kirāye mẽ kyā-kyā śāmil hai?
  - <रसोई का नल|the kitchen tap|subject> <टपक रहा है|is dripping|verb>। = The kitchen tap is dripping. = rasoī kā nal ṭapak rahā hai.
  - <इसे|it|object> <ठीक करवा दीजिए|please have fixed|verb>। = Please have it repaired. = ise ṭhīk karvā dījie.
  - <मैं|I|subject> <पहली तारीख़ को|on the first|time> <आ जाऊँ|shall come|verb>? = Shall I move in on the first? = maĩ pahlī tārīk͟h ko ā jāū̃?
dialogue:
  - partner: <यही|this very one|subject> <वह फ़्लैट|the flat|complement> <है|is|verb> <जो|which|subject> <ख़ाली|vacant|complement> <है|is|verb>। <आपको|to you|recipient> <कैसा|how|question> <लगा|seemed|verb>? = This is the flat that is vacant. What do you think? = yahī vah flaiṭ hai jo k͟hālī hai. āpko kaisā lagā?
  - learner: <अच्छा|good|complement> <है|is|verb>। <किराया|rent|subject> <कितना|how much|question> <है|is|verb>, <और|and|connector> <उसमें|in it|place> <क्या-क्या|what things|question> <शामिल|included|complement> <है|is|verb>? = It's nice. How much is the rent, and what does it include? = acchā hai. kirāyā kitnā hai, aur usmẽ kyā-kyā śāmil hai?
    goal: ask-rent
  - partner: <पच्चीस हज़ार|twenty-five thousand|complement>, <पानी मिलाकर|including water|detail>। <बिजली का बिल|the electricity bill|subject> <अलग|separately|detail> <आएगा|will come|verb>। = Twenty-five thousand, including water. Electricity is billed separately. = paccīs hazār, pānī milākar. bijlī kā bil alag āegā.
  - learner: <रसोई का नल|the kitchen tap|subject> <टपक रहा है|is dripping|verb>। <इसे|it|object> <ठीक करवा दीजिए|please have fixed|verb>। = The kitchen tap is dripping. Please have it repaired. = rasoī kā nal ṭapak rahā hai. ise ṭhīk karvā dījie.
    goal: request-repair
  - partner: <कल ही|tomorrow itself|time> <हो जाएगा|it will be done|verb>। <आपको|to you|recipient> <फ़्लैट|flat|subject> <कब से|from when|question> <चाहिए|is needed|verb>? = It will be done tomorrow. When do you need the flat from? = kal hī ho jāegā. āpko flaiṭ kab se cāhie?
  - learner: <मैं|I|subject> <पहली तारीख़ को|on the first|time> <आ जाऊँ|shall come|verb>? = Shall I move in on the first? = maĩ pahlī tārīk͟h ko ā jāū̃?
    goal: propose-date
  - partner: <ठीक है|all right|expression>, <लेकिन|but|connector> <दो महीने का किराया|two months' rent|object> <पहले|beforehand|time> <देना होगा|will have to give|verb>। = All right, but you will have to pay two months' rent in advance. = ṭhīk hai, lekin do mahīne kā kirāyā pahle denā hogā.
  - learner: <अगर|if|connector> <काग़ज़|papers|subject> <तैयार|ready|complement> <हों|be|verb>, <तो|then|connector> <पैसे|money|subject> <कल|tomorrow|time> <मिल जाएँगे|will be received|verb>। = If the papers are ready, you will get the money tomorrow. = agar kāġaz taiyār hõ, to paise kal mil jāẽge.
  - partner: <बढ़िया|great|expression>। <अपने पहचान पत्र की कॉपी|a copy of your ID|object> <भेज दीजिए|please send|verb>। = Great. Send me a copy of your ID. = baṛhiyā. apne pahcān patra kī kôpī bhej dījie.
  - learner: <ज़रूर|certainly|expression>। <चाबी|key|subject> <कब|when|question> <मिलेगी|will be received|verb>? = Of course. When will I get the key? = zarūr. cābī kab milegī?
  - partner: <जैसे ही|as soon as|connector> <दस्तख़त|signatures|subject> <होंगे|will happen|verb>, <मैं|I|subject> <चाबी|key|object> <दे दूँगा|will hand over|verb>। = As soon as we have signed, I will hand over the key. = jaise hī dastak͟hat hõge, maĩ cābī de dū̃gā.
