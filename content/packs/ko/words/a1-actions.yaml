level: A1
words:
  gada:
    verb: 가다 = to go = gada
    forms: { polite present: 가요, polite past: 갔어요 }
    note: Moving towards your listener is still "going", where English says "coming".
    example: <지금|now|time> <가요|go|verb>! = I'm coming! = jigeum gayo!
    lesson: polite-present
  oda:
    verb: 오다 = to come = oda
    forms: { polite present: 와요, polite past: 왔어요 }
    example: <택시가|the taxi|subject> <왔어요|came|verb>. = The taxi is here. = taeksiga wasseoyo.
    lesson: past-tense
  hada:
    verb: 하다 = to do = hada
    forms: { polite present: 해요, polite past: 했어요 }
    example: <동생이|my sibling|subject> <숙제를|homework|object> <해요|does|verb>. = My younger brother is doing his homework. = dongsaengi sukjereul haeyo.
    lesson: object-particle
  boda:
    verb: 보다 = to see, to watch = boda
    forms: { polite present: 봐요, polite past: 봤어요 }
    example: <여기를|here|object> <보세요|please look|verb>. = Look here, please. = yeogireul boseyo.
    lesson: polite-requests
  jada:
    verb: 자다 = to sleep = jada
    forms: { polite present: 자요, polite past: 잤어요 }
    example: <잘|well|detail> <잤어요|slept|verb>? = Did you sleep well? = jal jasseoyo?
    lesson: past-tense
  ireonada:
    verb: 일어나다 = to get up = ireonada
    forms: { polite present: 일어나요, polite past: 일어났어요 }
    example: <여섯 시 반에|at half past six|time> <일어나요|get up|verb>. = I get up at half past six. = yeoseot si bane ireonayo.
    lesson: telling-time
  sada:
    verb: 사다 = to buy = sada
    forms: { polite present: 사요, polite past: 샀어요 }
    example: <오늘은|today|topic> <제가|I|subject> <점심을|lunch|object> <샀어요|bought|verb>. = I paid for lunch today. = oneureun jega jeomsimeul sasseoyo.
    lesson: past-tense
  salda:
    verb: 살다 = to live = salda
    forms: { polite present: 살아요, polite past: 살았어요 }
    note: Unusually, it accepts either place particle, *에* (e) or *에서* (eseo).
    example: <저는|I|topic> <인천에|in Incheon|place> <살아요|live|verb>. = I live in Incheon. = jeoneun incheone sarayo.
    lesson: place-particles
  mannada:
    verb: 만나다 = to meet = mannada
    forms: { polite present: 만나요, polite past: 만났어요 }
    example: <역에서|at the station|place> <선생님을|the teacher|object> <만났어요|met|verb>. = I met my teacher at the station. = yeogeseo seonsaengnimeul mannasseoyo.
    lesson: past-tense
  ikda:
    verb: 읽다 = to read = ikda
    forms: { polite present: 읽어요, polite past: 읽었어요 }
    note: Both final consonants are heard only when a vowel follows.
    example: <매일|every day|time> <뉴스를|the news|object> <읽어요|read|verb>. = I read the news every day. = maeil nyuseureul ilgeoyo.
    lesson: object-particle
  baeuda:
    verb: 배우다 = to learn = baeuda
    forms: { polite present: 배워요, polite past: 배웠어요 }
    example: <태권도를|taekwondo|object> <배워요|learn|verb>. = I'm learning taekwondo. = taegwondoreul baewoyo.
    lesson: object-particle
  gongbuhada:
    verb: 공부하다 = to study = gongbuhada
    forms: { polite present: 공부해요, polite past: 공부했어요 }
    note: The negative splits it in two, *공부 안 해요* (gongbu an haeyo).
    example: <도서관에서|at the library|place> <공부해요|study|verb>. = I study at the library. = doseogwaneseo gongbuhaeyo.
    lesson: place-particles
  ilhada:
    verb: 일하다 = to work = ilhada
    forms: { polite present: 일해요, polite past: 일했어요 }
    example: <일요일에도|on Sunday too|time> <일해요|work|verb>. = I work on Sundays too. = iryoiredo ilhaeyo.
    lesson: telling-time
  undonghada:
    verb: 운동하다 = to exercise = undonghada
    forms: { polite present: 운동해요, polite past: 운동했어요 }
    example: <한 시간|one hour|time> <운동했어요|exercised|verb>. = I exercised for an hour. = han sigan undonghaesseoyo.
    lesson: past-tense
  malhada:
    verb: 말하다 = to speak, to say = malhada
    forms: { polite present: 말해요, polite past: 말했어요 }
    example: <아직|yet|time> <말하지|say|verb> <마세요|please don't|negation>. = Please don't say anything yet. = ajik malhaji maseyo.
    lesson: polite-requests
  joahada:
    verb: 좋아하다 = to like = joahada
    forms: { polite present: 좋아해요, polite past: 좋아했어요 }
    note: It takes an object, while the adjective *좋다* (jota) takes a subject.
    example: <저는|I|topic> <야구를|baseball|object> <좋아해요|like|verb>. = I like baseball. = jeoneun yagureul joahaeyo.
    lesson: liking
  juda:
    verb: 주다 = to give = juda
    forms: { polite present: 줘요, polite past: 줬어요 }
    example: <영수증|a receipt|object> <주세요|please give|verb>. = A receipt, please. = yeongsujeung juseyo.
    lesson: polite-requests
  gidarida:
    verb: 기다리다 = to wait = gidarida
    forms: { polite present: 기다려요, polite past: 기다렸어요 }
    note: What you wait for is a plain object, with no word for "for".
    example: <친구를|a friend|object> <기다려요|wait for|verb>. = I'm waiting for a friend. = chingureul gidaryeoyo.
    lesson: object-particle
  anda:
    verb: 앉다 = to sit = anda
    forms: { polite present: 앉아요, polite past: 앉았어요 }
    example: <소파에|on the sofa|place> <앉으세요|please sit|verb>. = Please sit on the sofa. = sopae anjeuseyo.
    lesson: polite-requests
  tada:
    verb: 타다 = to ride, to take (transport) = tada
    forms: { polite present: 타요, polite past: 탔어요 }
    example: <어디에서|where|question> <버스를|the bus|object> <타요|ride|verb>? = Where do I catch the bus? = eodieseo beoseureul tayo?
    lesson: place-particles
  ipda:
    verb: 입다 = to wear, to put on = ipda
    forms: { polite present: 입어요, polite past: 입었어요 }
    note: Only for clothes. Shoes take *신다* (sinda) and hats take *쓰다* (sseuda).
    example: <코트를|a coat|object> <입으세요|please put on|verb>. = Put your coat on. = koteureul ibeuseyo.
    lesson: polite-requests
  swida:
    verb: 쉬다 = to rest = swida
    forms: { polite present: 쉬어요, polite past: 쉬었어요 }
    example: <푹|deeply|detail> <쉬세요|please rest|verb>. = Have a good rest. = puk swiseyo.
    lesson: polite-requests
  alda:
    verb: 알다 = to know = alda
    forms: { polite present: 알아요, polite past: 알았어요 }
    example: <이 사람을|this person|object> <알아요|know|verb>? = Do you know this person? = i sarameul arayo?
    lesson: object-particle
  mandeulda:
    verb: 만들다 = to make = mandeulda
    forms: { polite present: 만들어요, polite past: 만들었어요 }
    example: <누가|who|question> <이거|this|object> <만들었어요|made|verb>? = Who made this? = nuga igeo mandeureosseoyo?
    lesson: past-tense
  sijakada:
    verb: 시작하다 = to begin = sijakada
    forms: { polite present: 시작해요, polite past: 시작했어요 }
    example: <수업은|the class|topic> <아홉 시에|at nine|time> <시작해요|begins|verb>. = The class begins at nine. = sueobeun ahop sie sijakaeyo.
    lesson: telling-time
  kkeunnada:
    verb: 끝나다 = to end = kkeunnada
    forms: { polite present: 끝나요, polite past: 끝났어요 }
    example: <시험이|the exam|subject> <끝났어요|ended|verb>. = The exam is over. = siheomi kkeunnasseoyo.
    lesson: past-tense
  jeonhwahada:
    verb: 전화하다 = to phone = jeonhwahada
    forms: { polite present: 전화해요, polite past: 전화했어요 }
    example: <오후에|in the afternoon|time> <전화하세요|please phone|verb>. = Please call in the afternoon. = ohue jeonhwahaseyo.
    lesson: polite-requests
  chatda:
    verb: 찾다 = to look for, to find = chatda
    forms: { polite present: 찾아요, polite past: 찾았어요 }
    note: One verb covers both searching and finding.
    example: <열쇠를|the key|object> <찾았어요|found|verb>! = I've found the key! = yeolsoereul chajasseoyo!
    lesson: past-tense
  yeolda:
    verb: 열다 = to open = yeolda
    forms: { polite present: 열어요, polite past: 열었어요 }
    example: <창문을|the window|object> <열지|open|verb> <마세요|please don't|negation>. = Please don't open the window. = changmuneul yeolji maseyo.
    lesson: polite-requests
  batda:
    verb: 받다 = to receive = batda
    forms: { polite present: 받아요, polite past: 받았어요 }
    example: <친구가|my friend|subject> <전화를|the call|object> <안|not|negation> <받아요|receives|verb>. = My friend isn't answering the phone. = chinguga jeonhwareul an badayo.
    lesson: negation
