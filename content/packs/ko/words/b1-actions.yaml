level: B1
words:
  gyeoljeonghada:
    verb: 결정하다 = to decide = gyeoljeonghada
    forms: { polite present: 결정해요, polite past: 결정했어요 }
    example: <직접 본 후에|after seeing it myself|time> <결정할게요|will decide|verb>. = I'll decide after seeing it for myself. = jikjeop bon hue gyeoljeonghalgeyo.
    lesson: time-clauses
  seolmyeonghada:
    verb: 설명하다 = to explain = seolmyeonghada
    forms: { polite present: 설명해요, polite past: 설명했어요 }
    example: <말로|in words|detail> <설명하기|explaining|subject> <어려워요|is difficult|verb>. = It's hard to explain in words. = mallo seolmyeonghagi eoryeowoyo.
    lesson: verbs-as-nouns
  ihaehada:
    verb: 이해하다 = to understand = ihaehada
    forms: { polite present: 이해해요, polite past: 이해했어요 }
    example: <이제|now|time> <부모님을|my parents|object> <이해하게 됐어요|came to understand|verb>. = I've come to understand my parents now. = ije bumonimeul ihaehage dwaesseoyo.
    lesson: change
  gieokada:
    verb: 기억하다 = to remember = gieokada
    forms: { polite present: 기억해요, polite past: 기억했어요 }
    example: <우리가 처음 만난 날|the day we first met|object> <기억해|remember|verb>? = Do you remember the day we first met? = uriga cheoeum mannan nal gieokae?
    lesson: casual-speech
  ijeobeorida:
    verb: 잊어버리다 = to forget = ijeobeorida
    forms: { polite present: 잊어버려요, polite past: 잊어버렸어요 }
    note: Easily confused with *잃어버리다*, "to lose".
    example: <이름을|the name|object> <들었는데|heard, but|verb> <잊어버렸어요|forgot|verb>. = I heard the name, but I've forgotten it. = ireumeul deureonneunde ijeobeoryeosseoyo.
    lesson: background
  ireobeorida:
    verb: 잃어버리다 = to lose = ireobeorida
    forms: { polite present: 잃어버려요, polite past: 잃어버렸어요 }
    example: <여권을|my passport|object> <잃어버린 적이 있어요|have lost before|verb>. = I once lost my passport. = yeogwoneul ireobeorin jeogi isseoyo.
    lesson: experience
  goreuda:
    verb: 고르다 = to choose = goreuda
    forms: { polite present: 골라요, polite past: 골랐어요 }
    example: <선물을 고르는 게|choosing a present|subject> <제일|most|detail> <어려워요|is difficult|verb>. = Choosing a present is the hardest part. = seonmureul goreuneun ge jeil eoryeowoyo.
    lesson: verbs-as-nouns
  gochida:
    verb: 고치다 = to fix = gochida
    forms: { polite present: 고쳐요, polite past: 고쳤어요 }
    example: <노트북을|my laptop|object> <고치러|to fix|detail> <가요|go|verb>. = I'm going to get my laptop fixed. = noteubugeul gochireo gayo.
    lesson: purpose
  moeuda:
    verb: 모으다 = to gather, to save up = moeuda
    forms: { polite present: 모아요, polite past: 모았어요 }
    example: <유학을 가려고|to study abroad|detail> <돈을|money|object> <모아요|save|verb>. = I'm saving up to study abroad. = yuhageul garyeogo doneul moayo.
    lesson: purpose
  isahada:
    verb: 이사하다 = to move house = isahada
    forms: { polite present: 이사해요, polite past: 이사했어요 }
    example: <새로 이사한 집은|the home you newly moved to|topic> <어때요|how is|question>? = How is your new place? = saero isahan jibeun eottaeyo?
    lesson: noun-modifiers
  chulgeunhada:
    verb: 출근하다 = to go to work = chulgeunhada
    forms: { polite present: 출근해요, polite past: 출근했어요 }
    example: <출근할 때|when going to work|time> <지하철을|the subway|object> <타요|ride|verb>. = I take the subway to work. = chulgeunhal ttae jihacheoreul tayo.
    lesson: time-clauses
  toegeunhada:
    verb: 퇴근하다 = to leave work = toegeunhada
    forms: { polite present: 퇴근해요, polite past: 퇴근했어요 }
    example: <퇴근하고|leave work and|verb> <같이|together|detail> <밥|a meal|object> <먹자|let's eat|verb>. = Let's eat together after work. = toegeunhago gachi bap meokja.
    lesson: casual-speech
  geumanduda:
    verb: 그만두다 = to quit = geumanduda
    forms: { polite present: 그만둬요, polite past: 그만뒀어요 }
    example: <회사를|the company|object> <그만두기로 했어요|decided to quit|verb>. = I've decided to quit my job. = hoesareul geumandugiro haesseoyo.
    lesson: verbs-as-nouns
  yeollakada:
    verb: 연락하다 = to get in touch = yeollakada
    forms: { polite present: 연락해요, polite past: 연락했어요 }
    example: <도착하면|when you arrive|time> <연락해|get in touch|verb>. = Let me know when you get there. = dochakamyeon yeollakae.
    lesson: casual-speech
  eoullida:
    verb: 어울리다 = to suit, to go well with = eoullida
    forms: { polite present: 어울려요, polite past: 어울렸어요 }
    example: <파란색이|blue|subject> <더 잘|better|detail> <어울려요|suits|verb>. = Blue suits you better. = paransaegi deo jal eoullyeoyo.
    lesson: comparisons
  saenggida:
    verb: 생기다 = to come up, to arise = saenggida
    forms: { polite present: 생겨요, polite past: 생겼어요 }
    example: <문제가|a problem|subject> <생긴 것 같아요|seems to have arisen|verb>. = I think a problem has come up. = munjega saenggin geot gatayo.
    lesson: guessing
  natda:
    verb: 낫다 = to get better = natda
    forms: { polite present: 나아요, polite past: 나았어요 }
    note: The *ㅅ* drops before a vowel, but the vowels do not merge.
    example: <감기가|the cold|subject> <다|completely|detail> <나은 것 같아요|seems to have healed|verb>. = I think I'm over my cold. = gamgiga da naeun geot gatayo.
    lesson: guessing
  ssauda:
    verb: 싸우다 = to fight, to argue = ssauda
    forms: { polite present: 싸워요, polite past: 싸웠어요 }
    example: <우리는|we|topic> <한 번도|even once|detail> <싸운 적이 없어요|have never argued|verb>. = We have never once argued. = urineun han beondo ssaun jeogi eopseoyo.
    lesson: experience
  mitda:
    verb: 믿다 = to believe, to trust = mitda
    forms: { polite present: 믿어요, polite past: 믿었어요 }
    example: <믿을 수 있는 사람이에요|is a person one can trust|complement>. = She's someone you can trust. = mideul su inneun saramieyo.
    lesson: noun-modifiers
  noryeokada:
    verb: 노력하다 = to make an effort = noryeokada
    forms: { polite present: 노력해요, polite past: 노력했어요 }
    example: <일찍 자려고|to sleep early|detail> <노력하고 있어요|am making an effort|verb>. = I'm trying to go to bed early. = iljjik jaryeogo noryeokago isseoyo.
    lesson: purpose
