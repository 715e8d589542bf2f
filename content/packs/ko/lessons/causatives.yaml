title: "Making and letting: causatives"
note: |
  To say that you make or let someone do something, add *-게 하다* to any stem: *기다리게 했어요*, "I made him wait". To forbid it, put *못* in front: *못 가게 했어요*.

  Many common verbs also have a causative of their own, made with a suffix.

  | Base | Causative | Meaning |
  |---|---|---|
  | *먹다* | *먹이다* | feed |
  | *입다* | *입히다* | dress someone |
  | *알다* | *알리다* | let know |
  | *웃다* | *웃기다* | make laugh |
  | *깨다* | *깨우다* | wake someone |
  | *자다* | *재우다* | put to bed |

  The suffix form tends to be hands-on. *옷을 입혔어요* means that you dressed the child yourself, while *옷을 입게 했어요* means that you had the child get dressed. Verbs in *하다* can use *시키다*: *공부시키다*.

  The person affected takes *을/를*, or *에게* or *한테* if there is already another object. With *-게 하다*, *이/가* is possible too.

  **Watch out:** English "wake" and "boil" serve for both what happens and what you cause. Korean needs two verbs: *물이 끓어요* but *물을 끓여요*.
vocabulary:
  - 먹이다 = to feed = meogida
  - 입히다 = to dress someone = ipida
  - 알리다 = to let know = allida
  - 웃기다 = to make laugh = utgida
  - 깨우다 = to wake someone = kkaeuda
  - 재우다 = to put to bed = jaeuda
  - 끓이다 = to boil something = kkeurida
  - 세우다 = to stop (a vehicle) = seuda
  - 시키다 = to make someone do = sikida
  - 아기 = baby = agi
  - 강아지 = puppy = gangaji
  - 게임 = game = geim
  - 결과 = result = gyeolgwa
  - 먼저 = first = meonjeo
  - 서다 = to stop, to stand = seoda
examples:
  - <아빠가|Dad|subject> <아기에게|to the baby|recipient> <우유를|milk|object> <먹여요|feeds|verb>. = Dad is feeding the baby milk. = appaga agiege uyureul meogyeoyo.
  - <선생님이|the teacher|subject> <학생들에게|the students|recipient> <일기를|a diary|object> <쓰게 했어요|made write|verb>. = The teacher had the students keep a diary. = seonsaengnimi haksaengdeurege ilgireul sseuge haesseoyo.
exercises:
  boil:
    choice: 먼저 물을 ___. = First, boil the water. = meonjeo mureul ___.
    answer: 끓이세요
    wrong: 끓으세요 | 끓히세요
    why: You cause the water to boil, so you need *끓이다*.
  dress:
    choice: 아기에게 옷을 ___. = I dressed the baby. = agiege oseul ___.
    answer: 입혔어요
    wrong: 입었어요 | 입겼어요
    why: The causative of *입다* has the suffix *히*.
  forbid:
    choice: 엄마가 게임을 못 ___ 해요. = Mum doesn't let me play games. = eommaga geimeul mot ___ haeyo.
    answer: 하게
    wrong: 하기 | 해서
    why: Not letting someone is *못* with *-게 하다*.
  puppy:
    choice: 강아지___ 약을 먹였어요. = I gave the puppy its medicine. = gangaji___ yageul meogyeosseoyo.
    answer: 한테
    wrong: 가 | 에서
    why: The medicine is already the object, so the one who is fed takes *한테*.
  bed:
    gap: 아이를 아홉 시에 ___. = I put the child to bed at nine. (causative of 자다) = aireul ahop sie ___.
    answer: 재웠어요 | 자게 했어요 | 재웠습니다 | 재워요 | 자게 해요 | 재웁니다
    wrong: 잤어요 | 자웠어요
    why: The vowel changes too, from *자다* to *재우다*.
  taxi:
    gap: 저기에서 차를 ___ 주세요. = Please stop the car over there. (causative of 서다) = jeogieseo chareul ___ juseyo.
    answer: 세워
    wrong: 서 | 서워
    why: A car stops with *서다*, but a driver stops it with *세우다*.
  worry:
    gap: 부모님을 ___ 하고 싶지 않아요. = I don't want to make my parents worry. (걱정하다) = bumonimeul ___ hago sipji anayo.
    answer: 걱정하게 | 걱정하시게
    wrong: 걱정해서 | 걱정하기
    why: The general causative puts *-게* on the stem before *하다*.
  laugh:
    order: Minsu often makes people laugh.
    answer: 민수 씨는 사람들을 자주 웃겨요. | 민수 씨는 자주 사람들을 웃겨요.
    wrong: 웃어요
    why: Other people do the laughing, so the verb is causative *웃기다*.
  clean:
    order: I made my younger brother clean the room.
    answer: 동생한테 방을 청소하게 했어요. | 방을 동생한테 청소하게 했어요.
    wrong: 동생에서
    why: The room is the object, so the person made to act takes *한테*.
  wake:
    translate: Please wake me at seven.
    answer: (/저를/저) (일곱 시에/7시에) (/좀) (깨워 주세요/깨워주세요).
    wrong: 깨 | 일어나
    why: Waking someone else is *깨우다*, asked here as a favour.
  result:
    translate: Please let me know the result.
    answer: (/저한테/저에게) 결과(를) (/좀) (알려 주세요/알려주세요).
    wrong: 알아 | 아세요
    why: "\"Let know\" is *알리다*, the causative of *알다*."
  wait:
    translate: I'm sorry for making you wait.
    answer: (기다리게/기다리시게) 해서 (죄송해요/미안해요/죄송합니다/미안합니다).
    wrong: 기다려서 | 기다리기
    why: The causative *-게 하다* takes *-어서* to give the reason for the apology.
