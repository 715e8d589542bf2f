title: "Verbs as nouns: 는 것 and 기"
note: |
  English turns a verb into a noun with "-ing" or "to". Korean has two main ways as well.

  The all-purpose one is *-는 것*, literally "the thing of doing". It takes particles like any noun, and in speech they merge with it.

  | Full form | Spoken | Example |
  |---|---|---|
  | *것이* | *게* | *걷는 게 좋아요* |
  | *것을* | *걸* | *걷는 걸 좋아해요* |
  | *것은* | *건* | *뛰는 건 싫어요* |
  | *것이에요* | *거예요* | *취미는 걷는 거예요* |

  The other is *-기*, added to the bare stem. It belongs to fixed patterns that are best learned whole: *-기 쉽다* and *-기 어렵다* for "easy to" and "hard to", *-기 싫다* for "not feel like", *-기 시작하다* for "begin to" and *-기로 하다* for "decide to".

  **Watch out:** the dictionary form is not an infinitive, and it cannot take a particle. "I like to cook" is *요리하는 걸 좋아해요*, never *요리하다를 좋아해요*.
tip: Ask Koreans about their hobby and many will say *등산*, hiking. Mountains cover most of the country, and several of Seoul's trails start near a subway station.
vocabulary:
  - 것 = thing = geot
  - 취미 = hobby = chwimi
  - 그림 = picture = geurim
  - 그리다 = to draw = geurida
  - 일어나다 = to get up = ireonada
  - 힘들다 = to be hard, tiring = himdeulda
  - 혼자 = alone = honja
  - 외국어 = foreign language = oegugeo
  - 발음하다 = to pronounce = bareumhada
  - 눈 = snow = nun
  - 어때요 = how is it = eottaeyo
examples:
  - <저는|I|topic> <사진 찍는 걸|taking photos|object> <좋아해요|like|verb>. = I like taking photos. = jeoneun sajin jjingneun geol joahaeyo.
  - <눈이|snow|subject> <오기|coming|object> <시작했어요|began|verb>. = It has started to snow. = nuni ogi sijakaesseoyo.
exercises:
  travelling:
    choice: 저는 ___ 것을 좋아해요. = I like travelling. = jeoneun ___ geoseul joahaeyo.
    answer: 여행하는
    wrong: 여행하다 | 여행하기
    why: Before *것*, the verb needs its modifier ending *-는*.
  hard-to-say:
    choice: 이 이름은 ___ 어려워요. = This name is hard to pronounce. = i ireumeun ___ eoryeowoyo.
    answer: 발음하기
    wrong: 발음하는 | 발음하다
    why: "\"Hard to\" is the fixed pattern *-기 어렵다*."
  getting-up:
    choice: 일찍 일어나는 ___ 힘들어요. = Getting up early is hard. = iljjik ireonaneun ___ himdeureoyo.
    answer: 게
    wrong: 걸 | 기
    why: The activity is the subject of an adjective, and *것이* shortens to *게*.
  decided:
    choice: 매일 ___ 했어요. = I have decided to exercise every day. = maeil ___ haesseoyo.
    answer: 운동하기로
    wrong: 운동하는 게 | 운동하기가
    why: A decision is expressed with *-기로 하다*.
  hobby:
    gap: 제 취미는 그림을 ___ 거예요. = My hobby is drawing pictures. (그리다) = je chwimineun geurimeul ___ geoyeyo.
    answer: 그리는
    wrong: 그릴 | 그리기
    why: A habitual activity takes *-는*. With *-ㄹ* this would be the future tense.
  living:
    gap: 혼자 ___ 건 어때요? = How is living alone? (살다) = honja ___ geon eottaeyo?
    answer: 사는 | 사시는
    wrong: 살는 | 살기
    why: The stem drops its *ㄹ* before *-는*.
  not-feel-like:
    gap: 오늘은 ___ 싫어요. = I don't feel like cleaning today. (청소하다) = oneureun ___ sireoyo.
    answer: 청소하기 | 청소하기가 | 청소를 하기 | 청소하는 게 | 청소하는 것이
    wrong: 청소하는 | 청소하고
    why: Reluctance is the fixed pattern *-기 싫다*.
  languages:
    order: Learning foreign languages is fun.
    answer: 외국어를 배우는 게 재미있어요.
    wrong: 걸
    why: The verb keeps its own object, and *게* makes the phrase the subject.
  meet:
    order: We decided to meet on Saturday.
    answer: 토요일에 만나기로 했어요.
    wrong: 만나는
    why: An arrangement uses *-기로* with the past of *하다*.
  cooking:
    translate: I like cooking. (use 는 것)
    answer: (저는/전/저/제가/나는/) (요리하는/요리를 하는) (것을/걸/거/거를) (좋아해요/좋아합니다). | (저는/전/저/제가/나는/) 요리하는 (게/것이) 좋아요.
    wrong: 요리하다를 | 요리한
    why: The activity is the object of *좋아해요*, so *것* takes *을*.
  rain:
    translate: It has started to rain.
    answer: 비(가) (오기/내리기) (시작했어요/시작했습니다).
    wrong: 오는 | 와서
    why: The verb *시작하다* follows a verb in *-기*.
  easy:
    translate: Hangul is easy to read.
    answer: 한글(은/이) 읽기(/가) (쉬워요/쉽습니다).
    wrong: 읽는 | 읽다
    why: "\"Easy to\" is *-기 쉽다*, added to the bare stem."
