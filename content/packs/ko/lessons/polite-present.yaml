title: "The polite present: 아요, 어요, 해요"
note: |
  Every verb in the dictionary ends in *다* (da). Remove it to find the stem, then look at the stem's last vowel.

  | Stem | Ending | Example |
  |---|---|---|
  | last vowel *ㅏ* or *ㅗ* | *아요* (ayo) | *살다 → 살아요* (salda → sarayo) |
  | any other vowel | *어요* (eoyo) | *먹다 → 먹어요* (meokda → meogeoyo) |
  | ends in *하* (ha) | becomes *해요* (haeyo) | *일하다 → 일해요* (ilhada → ilhaeyo) |

  When the stem ends in a vowel, the two vowels usually merge. Identical ones become one, as in *가다 → 가요* (gada → gayo). Others glide together: *오다 → 와요* (oda → wayo), *배우다 → 배워요* (baeuda → baewoyo) and *마시다 → 마셔요* (masida → masyeoyo).

  **Unlike English**, the form is the same for every person, and it covers "I go", "I am going" and plans for the near future. Adjectives take the same endings and need no "is": *좋다* (jota) becomes *좋아요* (joayo), "it is good".

  **Watch out:** keep the final *요* (yo) with anyone but close friends. And don't use the dictionary form as a sentence in conversation.
vocabulary:
  - 가다 = to go = gada
  - 오다 = to come = oda
  - 먹다 = to eat = meokda
  - 마시다 = to drink = masida
  - 자다 = to sleep = jada
  - 공부하다 = to study = gongbuhada
  - 일하다 = to work = ilhada
  - 좋다 = to be good = jota
  - 맛있다 = to be tasty = masitda
  - 오늘 = today = oneul
  - 내일 = tomorrow = naeil
  - 지금 = now = jigeum
  - 날씨 = weather = nalssi
  - 가요 = go = gayo
  - 와요 = come = wayo
  - 먹어요 = eat = meogeoyo
  - 마셔요 = drink = masyeoyo
  - 자요 = sleep = jayo
  - 공부해요 = study = gongbuhaeyo
  - 일해요 = work = ilhaeyo
  - 좋아요 = is good = joayo
  - 맛있어요 = is tasty = masisseoyo
  - 친구가 = friend (subject) = chinguga
  - 아이가 = child (subject) = aiga
  - 김치가 = kimchi (subject) = gimchiga
examples:
  - <저는|as for me|topic> <오늘|today|time> <일해요|work|verb>. = I am working today. = jeoneun oneul ilhaeyo.
  - <버스가|the bus|subject> <와요|comes|verb>. = The bus is coming. = beoseuga wayo.
exercises:
  eat:
    choice: 저는 지금 ___. = I am eating now. = jeoneun jigeum ___.
    answer: 먹어요
    wrong: 먹아요 | 먹다요
    why: The stem *먹* (meok) has the vowel eo, so it takes *어요* (eoyo).
  good:
    choice: 날씨가 ___. = The weather is good. = nalssiga ___.
    answer: 좋아요
    wrong: 좋어요 | 좋이에요
    why: The stem of *좋다* (jota) has the vowel o, so it takes *아요* (ayo). An adjective needs no word for "is".
  drink:
    choice: 뭐 ___? = What are you drinking? = mwo ___?
    answer: 마셔요
    wrong: 마시아요 | 마사요
    why: The i of *마시* (masi) and the eo of the ending glide together into *셔* (syeo).
  to-a-stranger:
    choice: 어디 ___? = Where are you going? (to someone you have just met) = eodi ___?
    answer: 가요
    wrong: 가 | 가다
    why: Without *요* (yo) the question is casual, which is rude to a stranger.
  study:
    gap: 동생은 지금 ___. = My younger brother is studying now. (공부하다) = dongsaengeun jigeum ___.
    answer: 공부해요 | 공부를 해요 | 공부하고 있어요
    wrong: 공부하요 | 공부하어요
    why: Every verb in *하다* (hada) changes it to *해요* (haeyo).
  come:
    gap: 기차가 ___. = The train is coming. (오다) = gichaga ___.
    answer: 와요 | 오고 있어요
    wrong: 오요 | 워요
    why: The stem *오* (o) and the ending *아요* (ayo) merge into *와요* (wayo).
  cheap:
    gap: 커피가 ___. = The coffee is cheap. (싸다) = keopiga ___.
    answer: 싸요
    wrong: 싸아요 | 싸어요
    why: The stem already ends in a, so the two identical vowels become one.
  child-sleeps:
    order: The child is sleeping now.
    answer: 아이가 지금 자요. | 지금 아이가 자요.
    wrong: 자다
    why: The verb comes last, and *자다* (jada) becomes *자요* (jayo).
  friend-comes:
    order: My friend is coming tomorrow.
    answer: 친구가 내일 와요. | 내일 친구가 와요.
    wrong: 가요
    why: With *내일* (naeil), the present form describes a plan.
  work-today:
    translate: I am working today.
    answer: (저는/전/저/제가/나는/) 오늘(/은) (일해요/일을 해요/일합니다). | 오늘(/은) (저는/전/저/제가/나는/) (일해요/일을 해요/일합니다).
    wrong: 일하요 | 내일
    why: The time goes before the verb, and *일하다* (ilhada) becomes *일해요* (ilhaeyo).
  kimchi-tasty:
    translate: The kimchi is tasty.
    answer: 김치(가/는/) (맛있어요/맛있습니다).
    wrong: 맛있아요 | 예요
    why: Only the last vowel of the stem counts. In *맛있* (masit) it is i, so add *어요* (eoyo).
  when-go:
    translate: When are you going?
    answer: 언제 (가요/가세요/갑니까)?
    wrong: 가아요 | 어디
    why: The question word goes before the verb, and "you" is left out.
