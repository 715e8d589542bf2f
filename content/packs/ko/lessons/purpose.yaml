title: "Purpose: 러, 려고 and 기 위해"
note: |
  English uses a plain "to" for purpose: "I went to buy milk". Korean chooses an ending according to the main verb.

  | Pattern | Use | Example |
  |---|---|---|
  | *-(으)러* | only with going and coming | *먹으러 가요* |
  | *-(으)려고* | with any action | *먹으려고 샀어요* |
  | *-기 위해(서)* | formal, for serious goals | *성공하기 위해* |

  Stems in *ㄹ* take no *으*: *놀러*, *만들려고*. None of these endings carries tense. With a noun, "for the sake of" is *을/를 위해*: *가족을 위해*.

  Finish with *하다*, and *-(으)려고* states an intention: *이사하려고 해요*, "I'm planning to move". In the past it often describes a plan that fell through: *가려고 했어요*, "I meant to go".

  **Watch out:** *-(으)러* needs a verb of movement after it, so *사러 돈을 모아요* is wrong. On the other hand, *-(으)려고* cannot lead into a request or a suggestion.
vocabulary:
  - 모으다 = to save up, to collect = moeuda
  - 이사하다 = to move house = isahada
  - 빌리다 = to borrow = billida
  - 도서관 = library = doseogwan
  - 건강 = health = geongang
  - 가족 = family = gajok
  - 성공하다 = to succeed = seonggonghada
  - 열심히 = hard, diligently = yeolsimhi
  - 위해 = for the sake of = wihae
examples:
  - <책을|books|object> <빌리러|to borrow|detail> <도서관에|to the library|place> <가요|go|verb>. = I'm going to the library to borrow books. = chaegeul billireo doseogwane gayo.
  - <여행하려고|intending to travel|detail> <돈을|money|object> <모으고 있어요|am saving|verb>. = I'm saving money to travel. = yeohaengharyeogo doneul moeugo isseoyo.
exercises:
  save:
    choice: 집을 ___ 돈을 모아요. = I'm saving money to buy a house. = jibeul ___ doneul moayo.
    answer: 사려고
    wrong: 사러 | 사서
    why: Saving is not a movement, so *-러* is ruled out.
  suggestion:
    choice: 점심 ___ 갈까요? = Shall we go and have lunch? = jeomsim ___ galkkayo?
    answer: 먹으러
    wrong: 먹으려고 | 먹러
    why: A suggestion to go somewhere takes *-(으)러*, with *으* after a consonant.
  health:
    choice: 건강___ 위해 매일 걸어요. = I walk every day for my health. = geongang___ wihae maeil georeoyo.
    answer: 을
    wrong: 이 | 에
    why: A noun before *위해* takes the object particle.
  succeed:
    choice: ___ 위해 열심히 일해요. = I work hard in order to succeed. = ___ wihae yeolsimhi ilhaeyo.
    answer: 성공하기
    wrong: 성공하는 | 성공하러
    why: A verb before *위해* is turned into a noun with *-기*.
  visit:
    gap: 우리 집에 ___ 오세요. = Come over to our place. (놀다) = uri jibe ___ oseyo.
    answer: 놀러
    wrong: 놀으러 | 놀려고
    why: This invitation is literally "come to play", and an *ㄹ* stem takes no *으*.
  move:
    gap: 내년에 ___ 해요. = I'm planning to move house next year. (이사하다) = naenyeone ___ haeyo.
    answer: 이사하려고 | 이사하려 | 이사할까 | 이사를 하려고 | 이사하고자
    wrong: 이사하러 | 이사해서
    why: An intention is *-려고* followed by *하다*.
  photo:
    gap: 사진을 ___ 일찍 일어났어요. = I got up early to take photos. (찍다) = sajineul ___ iljjik ireonasseoyo.
    answer: 찍으려고 | 찍기 위해 | 찍기 위해서
    wrong: 찍으러 | 찍려고
    why: Getting up is not going anywhere, so use *-으려고*.
  gift:
    order: I bought it to give to a friend.
    answer: 친구한테 주려고 샀어요.
    wrong: 주러
    why: The purpose comes first, and buying calls for *-려고*.
  came-to-learn:
    order: I came to Seoul to learn Korean.
    answer: 한국어를 배우러 서울에 왔어요. | 서울에 한국어를 배우러 왔어요.
    wrong: 배웠으러
    why: The purpose has no tense. Only *왔어요* is past.
  film:
    translate: Shall we go to see a film?
    answer: (/우리) 영화(를) 보러 갈까요?
    wrong: 보려고 | 봐서
    why: Going somewhere for a purpose, as a suggestion, takes *-러*.
  meant:
    translate: I meant to call.
    answer: (저는/전/저/제가/나는/) (전화하려고/전화를 하려고) (했어요/했습니다/했는데요).
    wrong: 전화하러 | 갔어요
    why: An intention that came to nothing is *-려고 했어요*.
  family:
    translate: I work for my family's sake.
    answer: (저는/전/제가/) (/제/우리) 가족을 (위해/위해서/위하여) (일해요/일합니다/일을 해요). | 나는 (/내/우리) 가족을 (위해/위해서) 일해요.
    wrong: 가족이 | 가족한테
    why: The people who benefit take *을* and then *위해*.
