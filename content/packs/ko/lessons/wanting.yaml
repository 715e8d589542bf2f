title: "Wanting to do something: 고 싶어요"
note: |
  To say what you want to do, add *-고 싶어요* to the verb stem. The ending is the same after vowels and consonants, and nothing merges.

  | Meaning | Form |
  |---|---|
  | I want to go | *가고 싶어요* |
  | I wanted to go | *가고 싶었어요* |
  | I don't want to go | *가고 싶지 않아요*, *안 가고 싶어요* |
  | she wants to go | *가고 싶어 해요* |

  Tense goes on *싶다* at the end, never on the first verb.

  **Unlike English**, Korean treats a wish as something that only its owner can know. Use *싶어요* for yourself and in questions to your listener. For anyone else use *싶어 해요*, just as *좋아요* becomes *좋아해요*.

  **Watch out:** the pattern needs a verb. You cannot say "I want a coffee" with *싶어요* alone, so say that you want to drink one: *커피를 마시고 싶어요*.
tip: The phrase *보고 싶어요*, literally "I want to see you", is the normal way to say "I miss you" to family, friends and partners.
vocabulary:
  - 쉬다 = to rest = swida
  - 여행하다 = to travel = yeohaenghada
  - 배우다 = to learn = baeuda
  - 보다 = to see, to watch = boda
  - 만나다 = to meet = mannada
  - 살다 = to live = salda
  - 제주도 = Jeju Island = jejudo
  - 비빔밥 = bibimbap = bibimbap
  - 싶어요 = want to = sipeoyo
  - 싶었어요 = wanted to = sipeosseoyo
  - 서울 = Seoul = seoul
examples:
  - <제주도에|to Jeju Island|place> <가고|go|verb> <싶어요|want to|verb>. = I want to go to Jeju Island. = jejudoe gago sipeoyo.
  - <동생은|as for my sibling|topic> <차를|a car|object> <사고|buy|verb> <싶어 해요|wants to|verb>. = My younger brother wants to buy a car. = dongsaengeun chareul sago sipeo haeyo.
exercises:
  eat:
    choice: 비빔밥을 ___ 싶어요. = I want to eat bibimbap. = bibimbabeul ___ sipeoyo.
    answer: 먹고
    wrong: 먹어고 | 먹어요
    why: The ending *-고* goes on the bare stem *먹*.
  friend-wants:
    choice: 제 친구는 한국어를 배우고 ___. = My friend wants to learn Korean. = je chinguneun hangugeoreul baeugo ___.
    answer: 싶어 해요
    wrong: 싶해요 | 싶아요
    why: A third person's wish is reported with *싶어 해요*.
  wanted:
    choice: 어제 영화를 ___. = I wanted to watch a film yesterday. = eoje yeonghwareul ___.
    answer: 보고 싶었어요
    wrong: 봤고 싶어요 | 보고 싶어요
    why: The past is marked once, on *싶다*.
  want-water:
    choice: How do you say "I want some water"?
    answer: 물을 마시고 싶어요
    wrong: 물을 싶어요 | 물이 싶어요
    why: The word *싶어요* cannot follow a noun, so supply the verb "drink".
  live:
    gap: 서울에서 ___ 싶어요. = I want to live in Seoul. (살다) = seoureseo ___ sipeoyo.
    answer: 살고
    wrong: 살아고 | 살다
    why: Drop *다* and add *-고*, with no linking vowel.
  not-want:
    gap: 오늘은 일하고 ___ 않아요. = I don't want to work today. = oneureun ilhago ___ anayo.
    answer: 싶지
    wrong: 싶어 | 싶고
    why: The long negative *-지 않아요* attaches to the stem *싶*.
  travel:
    gap: 친구하고 ___ 싶어요. = I want to travel with a friend. (여행하다) = chinguhago ___ sipeoyo.
    answer: 여행하고 | 여행을 하고
    wrong: 여행해고 | 여행고
    why: The stem *하* stays as it is before *-고*.
  what-do:
    order: What do you want to do at the weekend?
    answer: 주말에 뭐 하고 싶어요?
    wrong: 해요
    why: A question to your listener uses plain *싶어요*.
  meet-teacher:
    order: I wanted to meet the teacher.
    answer: 선생님을 만나고 싶었어요.
    wrong: 만났고
    why: The first verb stays bare and *싶었어요* carries the past.
  rest:
    translate: I want to rest.
    answer: (저는/전/저/제가/나는/) 쉬고 (싶어요/싶습니다). | (저는/전/저/제가/나는/) 좀 쉬고 싶어요.
    wrong: 쉬어요 | 해요
    why: Your own wish is the stem *쉬* with *-고 싶어요*.
  go-korea:
    translate: I want to go to Korea.
    answer: (저는/전/저/제가/나는/) 한국(에/으로/) 가고 (싶어요/싶습니다).
    wrong: 한국에서 | 가요
    why: The destination keeps the *에* that *가다* needs.
  what-eat:
    translate: What do you want to eat?
    answer: (뭐/뭘/뭐를/무엇을/뭐가) (먹고 싶어요/드시고 싶으세요/먹고 싶으세요)?
    wrong: 먹어요 | 누가
    why: The question word stands in the object's place, before the verb.
