title: "It seems: 것 같아요"
note: |
  To say "it seems" or "I think", put a noun-modifying form in front of *것 같아요*. The modifier shows the time of the thing that you are guessing about.

  | Guess | Form | Meaning |
  |---|---|---|
  | verb, now | *오는 것 같아요* | seems to be coming |
  | verb, past | *온 것 같아요* | seems to have come |
  | future or untested | *올 것 같아요* | will probably come |
  | adjective | *비싼 것 같아요* | seems expensive |
  | noun | *학생인 것 같아요* | seems to be a student |

  With adjectives, *-(으)ㄴ* suggests that you have some evidence, and *-(으)ㄹ* that you are only imagining. You say *매운 것 같아요* after a bite and *매울 것 같아요* while looking at the menu.

  Koreans also use the pattern to soften opinions that they are quite sure of.

  **Watch out:** English moves the negative forward in "I don't think he'll come". Korean usually keeps it with the verb: *안 올 것 같아요*.
vocabulary:
  - 같아요 = is like, seems = gatayo
  - 밖 = outside = bak
  - 감기에 걸리다 = to catch a cold = gamgie geollida
  - 벌써 = already = beolsseo
  - 아마 = probably = ama
  - 맞다 = to be right = matda
  - 고장 나다 = to break down = gojang nada
  - 조금 = a little = jogeum
examples:
  - <밖에|outside|place> <비가|rain|subject> <오는 것 같아요|seems to be coming|verb>. = It seems to be raining outside. = bakke biga oneun geot gatayo.
  - <감기에|a cold|detail> <걸린 것 같아요|seem to have caught|verb>. = I think I've caught a cold. = gamgie geollin geot gatayo.
exercises:
  sleeping:
    choice: 아이가 지금 ___ 것 같아요. = The child seems to be sleeping now. = aiga jigeum ___ geot gatayo.
    answer: 자는
    wrong: 잔 | 자기
    why: An action going on now takes *-는*.
  left:
    choice: 민수 씨는 벌써 ___ 것 같아요. = Minsu seems to have gone already. = minsu ssineun beolsseo ___ geot gatayo.
    answer: 간
    wrong: 갈 | 가는
    why: A guess about a finished action takes past *-ㄴ*.
  small:
    choice: 이 신발은 좀 ___ 것 같아요. = These shoes seem a bit small. = i sinbareun jom ___ geot gatayo.
    answer: 작은
    wrong: 작는 | 작아
    why: The adjective *작다* takes *-은*, as it does before any noun.
  korean:
    choice: 저 사람은 한국 ___ 것 같아요. = That person seems to be Korean. = jeo sarameun hanguk ___ geot gatayo.
    answer: 사람인
    wrong: 사람은 | 사람이는
    why: A noun needs *인*, the modifier form of "to be".
  late:
    gap: 조금 ___ 것 같아요. = I think I'll be a little late. (늦다) = jogeum ___ geot gatayo.
    answer: 늦을
    wrong: 늦은 | 늦어
    why: The lateness lies ahead, so use *-을*.
  nobody:
    gap: 집에 아무도 ___ 것 같아요. = There seems to be nobody at home right now. (없다) = jibe amudo ___ geot gatayo.
    answer: 없는
    wrong: 없은 | 없어
    why: Like *있다*, the word *없다* takes *-는* in the present.
  broken:
    gap: 에어컨이 고장 ___ 것 같아요. = The air conditioner seems to have broken down. (나다) = eeokeoni gojang ___ geot gatayo.
    answer: 난
    wrong: 날 | 나는
    why: The breakdown has already happened, so the verb takes *-ㄴ*.
  not-come:
    order: I don't think my friend will come.
    answer: 친구가 안 올 것 같아요.
    wrong: 온
    why: The negative stays with the verb that it denies.
  wallet:
    order: I think I've lost my wallet.
    answer: 지갑을 잃어버린 것 같아요.
    wrong: 잃어버릴
    why: The loss is past, while *같아요* stays present because you think so now.
  rain:
    translate: I think it will rain tomorrow.
    answer: 내일(은) 비(가) (올/내릴) (것/거) (같아요/같습니다). | 비(가) 내일(은) (올/내릴) (것/거) (같아요/같습니다).
    wrong: 온 | 오기
    why: A guess about tomorrow takes the future modifier.
  busy:
    translate: Yuna (유나 씨) seems busy.
    answer: 유나 씨(는/가) (바쁜/바쁘신) (것/거) (같아요/같습니다). | 유나 씨(는/가) 바빠 보여요. | 유나 씨(는/가) 바쁜가 봐요.
    wrong: 바쁘는 | 바쁘기
    why: Being busy is an adjective in Korean, so it takes *-ㄴ*.
  fun:
    translate: I think it will be fun.
    answer: (재미있을/재밌을) (것/거) (같아요/같습니다).
    wrong: 재미있은 | 재미있어
    why: You have not tried it yet, so the form is *-을*.
