level: A1
words:
  annyeonghaseyo:
    expression: 안녕하세요 = hello = annyeonghaseyo
    example: <안녕하세요|hello|expression>, <저는|I|topic> <수진이에요|am Sujin|complement>. = Hello, I'm Sujin. = annyeonghaseyo, jeoneun sujinieyo.
    lesson: topic-particle
  gamsahamnida:
    expression: 감사합니다 = thank you = gamsahamnida
    example: <선물|the present|object> <감사합니다|thank you|expression>. = Thank you for the present. = seonmul gamsahamnida.
    lesson: hangul-final-consonants
  joesonghamnida:
    expression: 죄송합니다 = I'm sorry = joesonghamnida
    note: Only for apologies, never for sympathy at bad news.
    example: <죄송합니다|I'm sorry|expression>, <방이|rooms|subject> <없어요|don't exist|verb>. = I'm sorry, we have no rooms. = joesonghamnida, bangi eopseoyo.
    lesson: existence
  ne:
    expression: 네 = yes = ne
    note: It agrees with the question, so after "Aren't you going?" it means that you are not.
    example: <네|yes|expression>, <저예요|it is me|complement>. = Yes, it's me. = ne, jeoyeyo.
    lesson: copula
  aniyo:
    expression: 아니요 = no = aniyo
    forms: { short form: 아뇨 }
    example: <아니요|no|expression>, <제 차가|my car|complement> <아니에요|is not|negation>. = No, it isn't my car. = aniyo, je chaga anieyo.
    lesson: negative-copula
  jeogiyo:
    expression: 저기요 = excuse me (to get attention) = jeogiyo
    note: To get past someone, say *잠시만요* (jamsimanyo) instead.
    example: <저기요|excuse me|expression>, <메뉴|the menu|object> <주세요|please give|verb>. = Excuse me, the menu, please. = jeogiyo, menyu juseyo.
    lesson: polite-requests
  mwo:
    pronoun: 뭐 = what = mwo
    forms: { full form: 무엇 }
    example: <취미가|your hobby|subject> <뭐예요|what is|question>? = What is your hobby? = chwimiga mwoyeyo?
    lesson: question-words
  igeo:
    pronoun: 이거 = this (thing) = igeo
    forms: { full form: 이것, subject: 이게 }
    example: <이거|this|topic> <김밥이에요|is it gimbap|complement>? = Is this gimbap? = igeo gimbabieyo?
    lesson: copula
  eolma:
    noun: 얼마 = how much = eolma
    example: <표는|a ticket|topic> <얼마예요|how much is|question>? = How much is a ticket? = pyoneun eolmayeyo?
    lesson: sino-korean-numbers
  wae:
    adverb: 왜 = why = wae
    example: <왜|why|question> <안|not|negation> <먹어요|eat|verb>? = Why aren't you eating? = wae an meogeoyo?
    lesson: negation
  aju:
    adverb: 아주 = very = aju
    example: <방이|the room|subject> <아주|very|detail> <넓어요|is spacious|verb>. = The room is very spacious. = bangi aju neolbeoyo.
    lesson: polite-present
  neomu:
    adverb: 너무 = too, so = neomu
    note: In speech it is often praise, like English "so".
    example: <너무|too|detail> <많이|much|detail> <먹었어요|ate|verb>. = I ate too much. = neomu mani meogeosseoyo.
    lesson: past-tense
  jeongmal:
    adverb: 정말 = really = jeongmal
    example: <정말|really|detail> <가수예요|are you a singer|complement>? = Are you really a singer? = jeongmal gasuyeyo?
    lesson: copula
  jogeum:
    adverb: 조금 = a little = jogeum
    forms: { short form: 좀 }
    example: <한국어를|Korean|object> <조금|a little|detail> <해요|do|verb>. = I speak a little Korean. = hangugeoreul jogeum haeyo.
    lesson: object-particle
  mani:
    adverb: 많이 = a lot = mani
    example: <사진을|photos|object> <많이|a lot|detail> <찍었어요|took|verb>. = I took a lot of photos. = sajineul mani jjigeosseoyo.
    lesson: past-tense
  jal:
    adverb: 잘 = well = jal
    example: <아이가|the child|subject> <잘|well|detail> <먹어요|eats|verb>. = The child eats well. = aiga jal meogeoyo.
    lesson: polite-present
  gachi:
    adverb: 같이 = together = gachi
    note: The t turns into ch before i.
    example: <언니하고|with my sister|detail> <같이|together|detail> <살아요|live|verb>. = I live with my older sister. = eonnihago gachi sarayo.
    lesson: polite-present
  dasi:
    adverb: 다시 = again = dasi
    example: <내일|tomorrow|time> <다시|again|detail> <오세요|please come|verb>. = Please come again tomorrow. = naeil dasi oseyo.
    lesson: polite-requests
  ppalli:
    adverb: 빨리 = quickly = ppalli
    example: <빨리|quickly|detail> <타세요|please get on|verb>! = Get on, quickly! = ppalli taseyo!
    lesson: polite-requests
  cheoncheonhi:
    adverb: 천천히 = slowly = cheoncheonhi
    example: <천천히|slowly|detail> <드세요|please eat|verb>. = Take your time over your meal. = cheoncheonhi deuseyo.
    lesson: polite-requests
  jaju:
    adverb: 자주 = often = jaju
    example: <한국 드라마를|Korean dramas|object> <자주|often|time> <봐요|watch|verb>. = I often watch Korean dramas. = hanguk deuramareul jaju bwayo.
    lesson: object-particle
  ajik:
    adverb: 아직 = still, yet = ajik
    example: <아직|still|time> <회사에|at the office|place> <있어요|am|verb>. = I'm still at the office. = ajik hoesae isseoyo.
    lesson: place-particles
  maeil:
    adverb: 매일 = every day = maeil
    example: <매일|every day|time> <열한 시에|at eleven|time> <자요|sleep|verb>. = I go to bed at eleven every day. = maeil yeolhan sie jayo.
    lesson: telling-time
  geurigo:
    conjunction: 그리고 = and, and then = geurigo
    example: <밥을|a meal|object> <먹었어요|ate|verb>. <그리고|and then|connector> <잤어요|slept|verb>. = I ate. And then I slept. = babeul meogeosseoyo. geurigo jasseoyo.
    lesson: past-tense
  hajiman:
    conjunction: 하지만 = but = hajiman
    example: <시간은|time|topic> <있어요|exists|verb>. <하지만|but|connector> <돈이|money|subject> <없어요|doesn't exist|verb>. = I have time. But I have no money. = siganeun isseoyo. hajiman doni eopseoyo.
    lesson: existence
  do:
    particle: 도 = too, also = do
    note: It replaces the topic, subject or object particle.
    example: <이 사람|this person|topic><도|too|particle> <제 친구예요|is my friend|complement>. = This is a friend of mine too. = i saramdo je chinguyeyo.
    lesson: topic-particle
  hago:
    particle: 하고 = and, with = hago
    example: <치킨|fried chicken|object><하고|and|particle> <맥주|beer|object> <주세요|please give|verb>. = Fried chicken and beer, please. = chikinhago maekju juseyo.
    lesson: polite-requests
