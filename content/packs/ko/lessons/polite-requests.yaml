title: "Polite requests: 주세요 and 세요"
note: |
  To ask for a thing, name it and add *주세요* (juseyo), "please give". *물 주세요* (mul juseyo) is all that you need in a restaurant. An amount goes in between: *커피 두 잔 주세요* (keopi du jan juseyo).

  To tell someone politely to do something, add an ending to the verb stem.

  | Stem ends in | Ending | Example |
  |---|---|---|
  | a vowel | *세요* (seyo) | *오다 → 오세요* (oda → oseyo) |
  | a consonant | *으세요* (euseyo) | *앉다 → 앉으세요* (anda → anjeuseyo) |

  For "please don't", add *지 마세요* (ji maseyo) to any stem: *가지 마세요* (gaji maseyo).

  **Unlike English**, you need no separate word for "please". The politeness is in the ending. Eating and drinking even have a polite word of their own, *드세요* (deuseyo).

  **Watch out:** this ending shows respect for the person who does the action, so never use it about yourself. If someone tells you *가세요* (gaseyo), your answer is *네, 가요* (ne, gayo).
tip: There are two goodbyes. Say *안녕히 가세요* (annyeonghi gaseyo), "go in peace", to someone who is leaving, and *안녕히 계세요* (annyeonghi gyeseyo), "stay in peace", to someone who is staying, such as a shopkeeper.
vocabulary:
  - 주세요 = please give = juseyo
  - 마세요 = please don't = maseyo
  - 드세요 = please eat, please drink = deuseyo
  - 앉다 = to sit = anda
  - 읽다 = to read = ikda
  - 기다리다 = to wait = gidarida
  - 여기 = here = yeogi
  - 여기에 = here (a position) = yeogie
  - 여기에서 = here (an action) = yeogieseo
  - 앉으세요 = please sit = anjeuseyo
  - 오세요 = please come = oseyo
  - 가세요 = please go = gaseyo
  - 읽으세요 = please read = ilgeuseyo
  - 기다리세요 = please wait = gidariseyo
  - 마시지 = drink (before a negative) = masiji
  - 가지 = go (before a negative) = gaji
  - 메뉴 = menu = menyu
  - 많이 = a lot = mani
examples:
  - <사과|apples|object> <세 개|three items|detail> <주세요|please give|verb>. = Three apples, please. = sagwa se gae juseyo.
  - <여기에|here|place> <앉으세요|please sit|verb>. = Please sit here. = yeogie anjeuseyo.
  - <걱정하지|worry|verb> <마세요|please don't|negation>. = Please don't worry. = geokjeonghaji maseyo.
exercises:
  read:
    choice: 이 책을 ___. = Please read this book. = i chaegeul ___.
    answer: 읽으세요
    wrong: 읽세요 | 읽어세요
    why: The stem *읽* (ik) ends in a consonant, so it takes *으세요* (euseyo).
  menu:
    choice: 메뉴 ___. = The menu, please. = menyu ___.
    answer: 주세요
    wrong: 마세요 | 오세요
    why: To ask for a thing, follow it with "please give".
  eat-a-lot:
    choice: 많이 ___. = Please eat plenty. = mani ___.
    answer: 드세요
    wrong: 먹세요 | 주세요
    why: Inviting someone to eat uses the special polite word *드세요* (deuseyo).
  about-myself:
    choice: 저는 지금 집에 ___. = I am going home now. = jeoneun jigeum jibe ___.
    answer: 가요
    wrong: 가세요 | 가으세요
    why: The ending *세요* (seyo) honours the doer, so it cannot be used for yourself.
  wait:
    gap: 여기에서 ___. = Please wait here. (기다리다) = yeogieseo ___.
    answer: 기다리세요 | 기다려 주세요 | 기다려주세요
    wrong: 기다리으세요 | 기다려세요
    why: The stem *기다리* (gidari) ends in a vowel, so add *세요* (seyo) directly.
  do-not-buy:
    gap: 그거는 사지 ___. = Please don't buy that. = geugeoneun saji ___.
    answer: 마세요 | 말아요 | 말아 주세요
    wrong: 주세요 | 안
    why: A negative request is the stem with *지* (ji) and then *마세요* (maseyo).
  sit:
    gap: 의자에 ___. = Please sit on the chair. (앉다) = uijae ___.
    answer: 앉으세요 | 앉아 주세요 | 앉아주세요
    wrong: 앉세요 | 앉아세요
    why: A stem with a final consonant needs the linking vowel *으* (eu).
  one-coffee:
    order: One cup of coffee, please.
    answer: 커피 한 잔 주세요.
    wrong: 하나
    why: The thing comes first, then the amount, then the request.
  no-alcohol:
    order: Please don't drink alcohol.
    answer: 술을 마시지 마세요.
    wrong: 안
    why: Requests are made negative with *지 마세요* (ji maseyo), not with *안* (an).
  water:
    translate: Water, please.
    answer: 물(/을) (/좀) 주세요.
    wrong: 마세요 | 있어요
    why: The noun needs no particle before *주세요* (juseyo).
  come-tomorrow:
    translate: Please come tomorrow.
    answer: 내일 (오세요/와 주세요). | 내일 와주세요.
    wrong: 와세요 | 오으세요
    why: The ending goes on the bare stem *오* (o).
  do-not-go:
    translate: Please don't go.
    answer: 가지 (마세요/말아요/말아 주세요).
    wrong: 안 | 가세요
    why: Add *지* (ji) to the stem and finish with *마세요* (maseyo).
