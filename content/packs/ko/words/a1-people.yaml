level: A1
words:
  saram:
    noun: 사람 = person = saram
    forms: { counter: 명, honorific: 분 }
    example: <저 사람은|that person|topic> <누구예요|who is|question>? = Who is that person? = jeo sarameun nuguyeyo?
    lesson: question-words
  chingu:
    noun: 친구 = friend = chingu
    forms: { counter: 명 }
    note: Usually someone of your own age. An older friend is called by a word for older brother or sister.
    example: <오늘|today|time> <친구가|a friend|subject> <와요|comes|verb>. = A friend is coming today. = oneul chinguga wayo.
    lesson: polite-present
  gajok:
    noun: 가족 = family = gajok
    example: <가족은|my family|topic> <부산에|in Busan|place> <있어요|is|verb>. = My family is in Busan. = gajogeun busane isseoyo.
    lesson: place-particles
  eomeoni:
    noun: 어머니 = mother = eomeoni
    forms: { familiar: 엄마 }
    example: <이거는|this|topic> <어머니 사진이에요|is mother's photo|complement>. = This is a photo of my mother. = igeoneun eomeoni sajinieyo.
    lesson: topic-particle
  abeoji:
    noun: 아버지 = father = abeoji
    forms: { familiar: 아빠 }
    example: <아버지하고|with my father|detail> <산에|to the mountain|place> <갔어요|went|verb>. = I went to the mountains with my father. = abeojihago sane gasseoyo.
    lesson: past-tense
  dongsaeng:
    noun: 동생 = younger sibling = dongsaeng
    forms: { sister: 여동생, brother: 남동생 }
    example: <동생은|my younger sibling|topic> <열다섯 살이에요|is fifteen|complement>. = My younger sister is fifteen. = dongsaengeun yeoldaseot sarieyo.
    lesson: native-numbers
  hyeong:
    noun: 형 = older brother (of a male) = hyeong
    note: The word depends on the younger person's gender. A woman says *오빠* (oppa).
    example: <형도|my brother too|topic> <의사예요|is a doctor|complement>. = My older brother is a doctor too. = hyeongdo uisayeyo.
    lesson: topic-particle
  oppa:
    noun: 오빠 = older brother (of a female) = oppa
    example: <오빠는|my brother|topic> <축구를|football|object> <좋아해요|likes|verb>. = My older brother likes football. = oppaneun chukgureul joahaeyo.
    lesson: liking
  eonni:
    noun: 언니 = older sister (of a female) = eonni
    note: Only women use it. A man calls his older sister *누나* (nuna).
    example: <언니가|older sisters|subject> <두 명|two people|detail> <있어요|exist|verb>. = I have two older sisters. = eonniga du myeong isseoyo.
    lesson: native-numbers
  nuna:
    noun: 누나 = older sister (of a male) = nuna
    example: <누나는|my sister|topic> <은행에서|at a bank|place> <일해요|works|verb>. = My older sister works at a bank. = nunaneun eunhaengeseo ilhaeyo.
    lesson: place-particles
  ai:
    noun: 아이 = child = ai
    forms: { counter: 명, short form: 애 }
    example: <아이가|the child|subject> <아직|still|time> <안|not|negation> <자요|sleeps|verb>. = The child isn't asleep yet. = aiga ajik an jayo.
    lesson: negation
  namja:
    noun: 남자 = man = namja
    forms: { counter: 명 }
    example: <남자 화장실은|the men's toilet|topic> <어디예요|where is|question>? = Where is the men's toilet? = namja hwajangsireun eodiyeyo?
    lesson: question-words
  yeoja:
    noun: 여자 = woman = yeoja
    forms: { counter: 명 }
    example: <여자 옷은|women's clothes|topic> <이 층에|on floor two|place> <있어요|are|verb>. = Women's clothes are on floor 2. = yeoja oseun i cheunge isseoyo.
    lesson: sino-korean-numbers
  haksaeng:
    noun: 학생 = student = haksaeng
    forms: { counter: 명 }
    example: <저는|I|topic> <이 학교 학생이|a student of this school|complement> <아니에요|am not|negation>. = I'm not a student at this school. = jeoneun i hakgyo haksaengi anieyo.
    lesson: negative-copula
  seonsaengnim:
    noun: 선생님 = teacher = seonsaengnim
    forms: { counter: 분 }
    note: Also a respectful way to address a doctor or an adult stranger.
    example: <선생님|teacher|expression>, <질문이|a question|subject> <있어요|exists|verb>. = Teacher, I have a question. = seonsaengnim, jilmuni isseoyo.
    lesson: existence
  ireum:
    noun: 이름 = name = ireum
    forms: { honorific: 성함 }
    example: <고양이 이름이|the cat's name|subject> <뭐예요|what is|question>? = What's the cat's name? = goyangi ireumi mwoyeyo?
    lesson: question-words
  jeo:
    pronoun: 저 = I, me (polite) = jeo
    forms: { subject: 제가, possessive: 제 }
    example: <저도|I too|topic> <영국 사람이에요|am British|complement>. = I'm British too. = jeodo yeongguk saramieyo.
    lesson: topic-particle
  uri:
    pronoun: 우리 = we, our = uri
    forms: { humble: 저희 }
    note: Koreans say "our" for their home, family and country where English says "my".
    example: <우리 집에|to our home|place> <오세요|please come|verb>. = Please come to my place. = uri jibe oseyo.
    lesson: polite-requests
  nugu:
    pronoun: 누구 = who = nugu
    forms: { subject: 누가 }
    example: <누구를|whom|question> <기다려요|wait for|verb>? = Who are you waiting for? = nugureul gidaryeoyo?
    lesson: object-particle
  goyangi:
    noun: 고양이 = cat = goyangi
    forms: { counter: 마리 }
    example: <고양이가|the cat|subject> <의자 위에|on the chair|place> <있어요|is|verb>. = The cat is on the chair. = goyangiga uija wie isseoyo.
    lesson: place-particles
  gangaji:
    noun: 강아지 = puppy, pet dog = gangaji
    forms: { counter: 마리 }
    example: <우리 강아지는|our dog|topic> <물을|water|object> <싫어해요|dislikes|verb>. = Our dog hates water. = uri gangajineun mureul sireohaeyo.
    lesson: liking
