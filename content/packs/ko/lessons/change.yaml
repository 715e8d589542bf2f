title: "Change: 아지다 and 게 되다"
note: |
  English uses "get" or "become" for almost any change. Korean has three patterns, and the kind of word decides between them.

  | Word | Pattern | Example |
  |---|---|---|
  | adjective | *-아/어지다* | *추워졌어요*, it got cold |
  | verb | *-게 되다* | *좋아하게 됐어요*, I came to like it |
  | noun | *이/가 되다* | *의사가 됐어요*, I became a doctor |

  For the first, drop *요* from the polite present and attach *지다* with no space. The result is an ordinary verb: *추워져요*, *추워질 거예요*. A change that has already happened takes the past, even if it is still true.

  *-게 되다* goes on the bare stem. It presents something as the result of circumstances, like "ended up" or "came to". That makes it a modest way to announce news: *한국에서 일하게 됐어요*.

  **Watch out:** what you become is not an object. It takes *이* or *가*, so *의사를 됐어요* is wrong.
vocabulary:
  - 되다 = to become = doeda
  - 됐어요 = became = dwaesseoyo
  - 점점 = gradually = jeomjeom
  - 따뜻하다 = to be warm = ttatteutada
  - 건강하다 = to be healthy = geonganghada
  - 친하다 = to be close (as friends) = chinhada
  - 어둡다 = to be dark = eodupda
  - 봄 = spring = bom
  - 이제 = now, from now on = ije
  - 어떻게 = how = eotteoke
examples:
  - <날씨가|the weather|subject> <점점|gradually|detail> <따뜻해져요|gets warm|verb>. = The weather is getting warmer and warmer. = nalssiga jeomjeom ttatteutaejyeoyo.
  - <부산으로|to Busan|place> <이사하게|move|verb> <됐어요|it has come about|verb>. = It turns out that I'm moving to Busan. = busaneuro isahage dwaesseoyo.
exercises:
  expensive:
    choice: 과일이 많이 ___. = Fruit has got a lot more expensive. = gwairi mani ___.
    answer: 비싸졌어요
    wrong: 비싸 됐어요 | 비싼 졌어요
    why: An adjective shows change with *-아지다*.
  teacher:
    choice: 친구가 선생님___ 됐어요. = My friend became a teacher. = chinguga seonsaengnim___ dwaesseoyo.
    answer: 이
    wrong: 을 | 에
    why: The noun before *되다* takes *이* or *가*.
  came-to-know:
    choice: 그 사람을 어떻게 ___ 됐어요? = How did you come to know that person? = geu sarameul eotteoke ___ dwaesseoyo?
    answer: 알게
    wrong: 알아 | 아는
    why: A verb takes *-게* on its stem before *되다*.
  healthy:
    choice: 운동하면 ___. = If you exercise, you get healthy. = undonghamyeon ___.
    answer: 건강해져요
    wrong: 건강하져요 | 건강해 돼요
    why: Adjectives in *하다* become *해지다*.
  dark:
    gap: 방이 ___. = The room got dark. (어둡다, with 지다) = bangi ___.
    answer: 어두워졌어요
    wrong: 어둡어졌어요 | 어두웠어요
    why: Start from *어두워요*, attach *지다* and make it past.
  can-read:
    gap: 이제 한글을 읽을 수 ___ 됐어요. = I have become able to read Hangul now. = ije hangeureul ilgeul su ___ dwaesseoyo.
    answer: 있게
    wrong: 있어 | 있는
    why: A newly gained ability is *-ㄹ 수 있게 되다*.
  spring:
    gap: 봄이 ___ 따뜻해질 거예요. = When it becomes spring, it will get warm. (되다, with 면) = bomi ___ ttatteutaejil geoyeyo.
    answer: 되면
    wrong: 돼면 | 지면
    why: The season is a noun, so the verb is *되다*, with *-면* on its bare stem.
  work-korea:
    order: It turns out that I'll be working in Korea.
    answer: 한국에서 일하게 됐어요.
    wrong: 일해
    why: The matter is settled, so *됐어요* is past although the job lies ahead.
  close:
    order: I have become close with Yuna.
    answer: 유나 씨하고 친해졌어요.
    wrong: 친하졌어요
    why: The adjective *친하다* becomes *친해지다*, and the other person takes *하고*.
  got-cold:
    translate: The weather has got cold.
    answer: 날씨(가) (추워졌어요/추워졌습니다/추워졌네요).
    wrong: 추웠어요 | 됐어요
    why: The plain past would say that it was cold. The change needs *지다*.
  singer:
    translate: I want to become a singer.
    answer: (저는/전/저/제가/나는/) 가수(가) 되고 (싶어요/싶습니다).
    wrong: 가수를 | 돼고
    why: What you become takes *가*, not the object particle.
  kimchi:
    translate: I came to like kimchi.
    answer: (저는/전/저/제가/나는/) 김치(를) 좋아하게 (됐어요/되었어요/됐습니다/되었습니다). | (저는/전/저/제가/나는/) 김치가 좋아졌어요.
    wrong: 좋아해 | 왔어요
    why: The word *좋아하다* is a verb, so it takes *-게 되다*.
