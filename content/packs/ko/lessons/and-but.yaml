title: "And and but: 고, 지만"
note: |
  Korean joins two sentences by changing the ending of the first verb. Both of these endings go straight onto the stem, with no linking vowel and no stem changes.

  | Ending | Meaning | Example |
  |---|---|---|
  | *-고* | and | *싸고 맛있어요* |
  | *-고* | and then | *밥을 먹고 자요* |
  | *-지만* | but | *비싸지만 맛있어요* |

  After a noun, use *이고* and *이지만*: *저는 학생이고 형은 의사예요*.

  Only the last verb carries the polite *요*. When *-고* lists actions in order, the last verb carries the tense too: *운동하고 잤어요*, "I exercised and went to bed". With *-지만*, a past first half needs its own past marker: *갔지만*.

  To begin a new sentence with "And" or "But", use *그리고* or *하지만*.

  **Watch out:** English uses one "and" for everything. The *하고* that joins nouns cannot be added to a verb, so "cheap and tasty" is never *싸요하고 맛있어요*.
vocabulary:
  - 작다 = to be small = jakda
  - 비싸다 = to be expensive = bissada
  - 깨끗하다 = to be clean = kkaekkeutada
  - 조용하다 = to be quiet = joyonghada
  - 씻다 = to wash = ssitda
  - 손 = hand = son
  - 숙제 = homework = sukje
  - 그리고 = and (starting a sentence) = geurigo
  - 하지만 = but (starting a sentence) = hajiman
examples:
  - <이 식당은|this restaurant|topic> <싸|is cheap|verb><고|and|connector> <맛있어요|is tasty|verb>. = This restaurant is cheap and good. = i sikdangeun ssago masisseoyo.
  - <김치는|kimchi|topic> <맵|is spicy|verb><지만|but|connector> <맛있어요|is tasty|verb>. = Kimchi is spicy but tasty. = gimchineun maepjiman masisseoyo.
exercises:
  big-quiet:
    choice: 방이 ___ 조용해요. = The room is big and quiet. = bangi ___ joyonghaeyo.
    answer: 크고
    wrong: 커고 | 커요하고
    why: Two descriptions are joined with *-고* on the bare stem.
  cold-but:
    choice: 날씨가 ___ 걷고 싶어요. = It's cold, but I want to walk. = nalssiga ___ geotgo sipeoyo.
    answer: 춥지만
    wrong: 추워지만 | 춥고
    why: A contrast takes *-지만*, which leaves the *ㅂ* unchanged.
  went-but:
    choice: 어제 가게에 ___ 우유가 없었어요. = I went to the shop yesterday, but there was no milk. = eoje gagee ___ uyuga eopseosseoyo.
    answer: 갔지만
    wrong: 갔어요지만 | 갔어지만
    why: The ending *-지만* follows the past marker directly.
  student-and:
    choice: 저는 학생___ 친구는 의사예요. = I am a student and my friend is a doctor. = jeoneun haksaeng___ chinguneun uisayeyo.
    answer: 이고
    wrong: 하고 | 고
    why: This joins two sentences, so the noun needs "to be" in the form *이고*.
  wash:
    gap: 손을 ___ 밥을 먹어요. = I wash my hands and then eat. (씻다) = soneul ___ babeul meogeoyo.
    answer: 씻고 | 씻고 나서
    wrong: 씻어고 | 씻지만
    why: One action after another is linked with *-고*.
  want-but:
    gap: 가고 ___ 시간이 없어요. = I want to go, but I have no time. (싶다) = gago ___ sigani eopseoyo.
    answer: 싶지만 | 싶은데
    wrong: 싶고 | 싶어지만
    why: The wish and the lack of time conflict, so use *-지만*.
  new-sentence:
    gap: 옷이 예뻐요. ___ 너무 비싸요. = The clothes are pretty. But they are too expensive. = osi yeppeoyo. ___ neomu bissayo.
    answer: 하지만 | 그렇지만 | 그런데 | 근데 | 그러나
    wrong: 그리고 | 하고
    why: At the start of a sentence, "but" is the full word *하지만*.
  homework:
    order: I did my homework and then watched a film.
    answer: 숙제를 하고 영화를 봤어요.
    wrong: 봐요
    why: The actions come in order, and only the last shows the past.
  small-clean:
    order: My room is small but clean.
    answer: 제 방은 작지만 깨끗해요.
    wrong: 작고
    why: The word for "but" is attached to the first adjective.
  difficult-fun:
    translate: Korean is difficult but fun.
    answer: 한국어(는/가) (어렵지만/어려운데) (재미있어요/재밌어요/재미있습니다). | 한국어(는/가) (어렵지만/어려운데), (재미있어요/재밌어요/재미있습니다). | 한국말(은/이) (어렵지만/어려운데), (재미있어요/재밌어요).
    wrong: 어려워지만 | 어렵고
    why: The stem *어렵* keeps its *ㅂ* before *-지만*.
  fast-cheap:
    translate: The subway is fast and cheap.
    answer: 지하철(은/이) (빠르고 싸요/싸고 빨라요/빠르고 저렴해요). | 지하철(은/이) 빠르고, (싸요/저렴해요).
    wrong: 빨라고 | 하고
    why: The ending *-고* goes on the unchanged stem *빠르*.
  expensive-good:
    translate: It is expensive but good.
    answer: (비싸지만/비싼데) (좋아요/좋습니다/맛있어요). | (이거는/그거는/이건/그건/) (비싸지만/비싼데), (좋아요/좋습니다/맛있어요).
    wrong: 비싸고 | 비싸요
    why: Only the second adjective takes the polite ending.
