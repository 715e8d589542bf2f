level: B2
words:
  sahoe:
    noun: 사회 = society = sahoe
    example: <한국 사회는|Korean society|topic> <빠르게|rapidly|detail> <변하고 있다|is changing|verb>. = Korean society is changing rapidly. = hanguk sahoeneun ppareuge byeonhago itda.
    lesson: plain-style
  gyeongje:
    noun: 경제 = economy = gyeongje
    example: <내년에는|next year|time> <경제가|the economy|subject> <좋아진대요|they say will improve|verb>. = They say that the economy will improve next year. = naenyeoneneun gyeongjega joajindaeyo.
    lesson: reported-speech
  hwangyeong:
    noun: 환경 = environment = hwangyeong
    example: <플라스틱이|plastic|subject> <환경을|the environment|object> <오염시켜요|makes polluted|verb>. = Plastic pollutes the environment. = peullaseutigi hwangyeongeul oyeomsikyeoyo.
    lesson: causatives
  yeonghyang:
    noun: 영향 = influence, effect = yeonghyang
    note: You exert it with *미치다* or *주다* and undergo it with *받다*.
    example: <날씨는|weather|topic> <기분에|on mood|detail> <영향을|influence|object> <미친다|exerts|verb>. = The weather affects our mood. = nalssineun gibune yeonghyangeul michinda.
    lesson: plain-style
  wonin:
    noun: 원인 = cause = wonin
    note: The cause of an event. A person's reason is *이유*.
    example: <사고 원인이|the cause of the accident|subject> <밝혀졌어요|was revealed|verb>. = The cause of the accident has come to light. = sago wonini balkyeojyeosseoyo.
    lesson: passives
  chaegim:
    noun: 책임 = responsibility = chaegim
    example: <사장님이|the boss|subject> <책임을 지겠다고|that he would bear responsibility|object> <하셨어요|said|verb>. = The boss said that he would take responsibility. = sajangnimi chaegimeul jigetdago hasyeosseoyo.
    lesson: reported-speech
  gyeongjaeng:
    noun: 경쟁 = competition = gyeongjaeng
    example: <경쟁이|the competition|subject> <정말|really|detail> <치열하더라고요|was fierce, I found|verb>. = I found the competition really fierce. = gyeongjaengi jeongmal chiyeolhadeoragoyo.
    lesson: recollection
  uigyeon:
    noun: 의견 = opinion = uigyeon
    example: <제 의견이|my opinion|subject> <받아들여졌어요|was accepted|verb>. = My view was accepted. = je uigyeoni badadeuryeojyeosseoyo.
    lesson: passives
  sanghwang:
    noun: 상황 = situation = sanghwang
    example: <상황을|the situation|object> <알았더라면|had I known|verb> <기다렸을 거예요|would have waited|verb>. = If I had known the situation, I would have waited. = sanghwangeul aratdeoramyeon gidaryeosseul geoyeyo.
    lesson: counterfactuals
  gyeyak:
    noun: 계약 = contract = gyeyak
    note: The agreement itself. The document is *계약서*.
    example: <계약이|the contract|subject> <일 년|one year|time> <연장됐어요|was extended|verb>. = The contract was extended by a year. = gyeyagi il nyeon yeonjangdwaesseoyo.
    lesson: passives
  mulga:
    noun: 물가 = cost of living, prices = mulga
    example: <서울은|Seoul|topic> <물가가|prices|subject> <많이|a lot|detail> <올랐더라고요|had risen, I found|verb>. = I found that prices in Seoul had gone up a lot. = seoureun mulgaga mani ollatdeoragoyo.
    lesson: recollection
  haegyeolhada:
    verb: 해결하다 = to solve = haegyeolhada
    forms: { polite present: 해결해요, polite past: 해결했어요 }
    example: <학생들이|the students|subject> <스스로|by themselves|detail> <문제를|the problem|object> <해결하게 했어요|had them solve|verb>. = I had the students solve the problem themselves. = haksaengdeuri seuseuro munjereul haegyeolhage haesseoyo.
    lesson: causatives
  jujanghada:
    verb: 주장하다 = to claim, to insist = jujanghada
    forms: { polite present: 주장해요, polite past: 주장했어요 }
    example: <그는|he|topic> <아무것도 몰랐다고|that he had known nothing|object> <주장했다|claimed|verb>. = He claimed that he had known nothing. = geuneun amugeotdo mollatdago jujanghaetda.
    lesson: reported-speech
  jeunggahada:
    verb: 증가하다 = to increase = jeunggahada
    forms: { polite present: 증가해요, polite past: 증가했어요 }
    example: <혼자 사는 사람이|people who live alone|subject> <해마다|every year|time> <증가한다|increase|verb>. = The number of people living alone grows every year. = honja saneun sarami haemada jeunggahanda.
    lesson: plain-style
  jurida:
    verb: 줄이다 = to reduce = jurida
    forms: { polite present: 줄여요, polite past: 줄였어요 }
    example: <의사가|the doctor|subject> <커피를 줄이라고|to cut down on coffee|object> <했어요|said|verb>. = The doctor told me to cut down on coffee. = uisaga keopireul jurirago haesseoyo.
    lesson: reported-speech
  matgida:
    verb: 맡기다 = to entrust, to leave with = matgida
    forms: { polite present: 맡겨요, polite past: 맡겼어요 }
    example: <호텔에|with the hotel|place> <짐을|my luggage|object> <맡겼어요|entrusted|verb>. = I left my luggage with the hotel. = hotere jimeul matgyeosseoyo.
    lesson: causatives
  seoldeukada:
    verb: 설득하다 = to persuade = seoldeukada
    forms: { polite present: 설득해요, polite past: 설득했어요 }
    example: <조금만 더|just a little more|detail> <설득했으면|if we had persuaded|verb> <왔을 텐데요|would have come|verb>. = With a little more persuading, he would have come. = jogeumman deo seoldeukaesseumyeon wasseul tendeyo.
    lesson: counterfactuals
  miruda:
    verb: 미루다 = to put off = miruda
    forms: { polite present: 미뤄요, polite past: 미뤘어요 }
    example: <일을|the work|object> <미루지 말 걸 그랬어요|shouldn't have put off|verb>. = I shouldn't have put the work off. = ireul miruji mal geol geuraesseoyo.
    lesson: counterfactuals
  pogihada:
    verb: 포기하다 = to give up = pogihada
    forms: { polite present: 포기해요, polite past: 포기했어요 }
    example: <그때|then|time> <포기했다면|if I had given up|verb> <후회했을 거예요|would have regretted|verb>. = If I had given up then, I would have regretted it. = geuttae pogihaetdamyeon huhoehaesseul geoyeyo.
    lesson: counterfactuals
  injeonghada:
    verb: 인정하다 = to admit, to acknowledge = injeonghada
    forms: { polite present: 인정해요, polite past: 인정했어요 }
    example: <회사는|the company|topic> <잘못을|its fault|object> <인정했다|admitted|verb>. = The company admitted that it was at fault. = hoesaneun jalmoseul injeonghaetda.
    lesson: plain-style
