title: "Describing nouns: 는, 은 and 을"
note: |
  Korean has no "who", "which" or "that" for relative clauses. The whole description goes **before** the noun, and its verb takes a special ending.

  | Kind | Ending | Example |
  |---|---|---|
  | adjective | *-(으)ㄴ* | *작은 방*, a small room |
  | verb, present | *-는* | *읽는 책*, the book I'm reading |
  | verb, past | *-(으)ㄴ* | *읽은 책*, the book I read |
  | verb, future | *-(으)ㄹ* | *읽을 책*, a book to read |

  The usual stem changes apply: *맵다* gives *매운 음식*, and *살다* drops its *ㄹ* in *사는 곳*.

  The description can have a subject of its own, marked with *이* or *가* and not with the topic particle: *제가 만든 음식*, "the food that I made".

  **Watch out:** *-(으)ㄴ* is present on an adjective but past on a verb. And adjectives that end in *있다* or *없다* take *-는*, so "tasty food" is *맛있는 음식*.
vocabulary:
  - 곳 = place = got
  - 동네 = neighbourhood = dongne
  - 케이크 = cake = keikeu
  - 저기 = over there = jeogi
  - 필요하다 = to be needed = piryohada
  - 잃어버리다 = to lose = ireobeorida
  - 드라마 = TV drama = deurama
examples:
  - <제가 사는|that I live in|detail> <동네는|neighbourhood|topic> <조용해요|is quiet|verb>. = The neighbourhood where I live is quiet. = jega saneun dongneneun joyonghaeyo.
  - <어제 산|that I bought yesterday|detail> <우산을|umbrella|object> <잃어버렸어요|lost|verb>. = I lost the umbrella that I bought yesterday. = eoje san usaneul ireobeoryeosseoyo.
exercises:
  small:
    choice: ___ 가방이 필요해요. = I need a small bag. = ___ gabangi piryohaeyo.
    answer: 작은
    wrong: 작는 | 작을
    why: An adjective with a final consonant takes *-은*.
  saw:
    choice: 어제 ___ 영화가 재미있었어요. = The film that I saw yesterday was fun. = eoje ___ yeonghwaga jaemiisseosseoyo.
    answer: 본
    wrong: 보는 | 볼
    why: The watching is over, so the verb takes past *-ㄴ*.
  tasty:
    choice: ___ 음식을 먹고 싶어요. = I want to eat tasty food. = ___ eumsigeul meokgo sipeoyo.
    answer: 맛있는
    wrong: 맛있은 | 맛있어
    why: Words that end in *있다* take *-는*, even as adjectives.
  to-do:
    choice: 오늘은 ___ 일이 많아요. = I have a lot of work to do today. = oneureun ___ iri manayo.
    answer: 할
    wrong: 한 | 해
    why: The work still lies ahead, so it takes future *-ㄹ*.
  spicy:
    gap: ___ 음식을 잘 못 먹어요. = I can't really eat spicy food. (맵다) = ___ eumsigeul jal mot meogeoyo.
    answer: 매운
    wrong: 맵은 | 맵는
    why: The *ㅂ* becomes *우* before the adjective ending.
  watching:
    gap: 요즘 ___ 드라마가 뭐예요? = What is the drama that you watch these days? (보다) = yojeum ___ deuramaga mwoyeyo?
    answer: 보는 | 보시는 | 보고 있는
    wrong: 본 | 볼
    why: An action in the present takes *-는*.
  made:
    gap: 이거는 엄마가 ___ 케이크예요. = This is a cake that Mum made. (만들다) = igeoneun eommaga ___ keikeuyeyo.
    answer: 만든 | 만드신 | 만들어 준 | 만들어 주신
    wrong: 만들은 | 만드는
    why: The stem drops its *ㄹ* before past *-ㄴ*.
  book-gave:
    order: I am reading the book that my friend gave me.
    answer: 친구가 준 책을 읽고 있어요.
    wrong: 줄
    why: The clause *친구가 준* goes in front of the noun that it describes.
  who-drinking:
    order: Who is the person drinking coffee?
    answer: 커피를 마시는 사람이 누구예요?
    wrong: 마신
    why: The object stays before its verb, and the whole clause precedes *사람*.
  good-person:
    translate: Minsu (민수 씨) is a good person.
    answer: 민수 씨(는/가) 좋은 (사람이에요/사람입니다/분이에요/분이세요). | 민수 씨(는/가) 착한 사람이에요.
    wrong: 좋는 | 좋아
    why: The adjective *좋다* takes *-은* before a noun.
  no-time:
    translate: I have no time to sleep.
    answer: (저는/전/저/제가/나는/) (잘/잠잘/잠을 잘) 시간(이) (없어요/없습니다).
    wrong: 잔 | 자고
    why: Time for something not yet done uses the future form, *잘 시간*.
  song:
    translate: It is a song that I like.
    answer: (제가) 좋아하는 노래(예요/입니다). | (이거는/이건/그거는/그건/) (제가/내가) 좋아하는 노래예요.
    wrong: 좋아한 | 저는
    why: The verb *좋아하다* takes present *-는*, and its subject is *제가*.
