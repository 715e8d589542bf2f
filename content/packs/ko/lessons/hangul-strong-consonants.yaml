title: "Hangul: breathy and tense consonants"
teachesScript: true
note: |
  English has pairs such as g and k. Korean has sets of three: plain, breathy and tense.

  | Plain | Breathy | Tense |
  |---|---|---|
  | *가* (ga) | *카* (ka) | *까* (kka) |
  | *다* (da) | *타* (ta) | *따* (tta) |
  | *바* (ba) | *파* (pa) | *빠* (ppa) |
  | *자* (ja) | *차* (cha) | *짜* (jja) |
  | *사* (sa) | none | *싸* (ssa) |

  A **breathy** (aspirated) consonant comes with a strong puff of air. Its letter is usually the plain one with an extra stroke. Hold a hand in front of your mouth and you should feel the puff.

  A **tense** consonant is the plain letter written twice. Tighten your throat and let almost no air out, like the k in "sky", the t in "stop" or the p in "spy".

  **Watch out:** the difference changes the word. *자다* (jada) means "to sleep", *차다* (chada) means "to kick" and *짜다* (jjada) means "to be salty". A doubled letter is one tight sound, not two sounds in a row.
vocabulary:
  - 커피 = coffee = keopi
  - 차 = tea, car = cha
  - 코 = nose = ko
  - 포도 = grape = podo
  - 토마토 = tomato = tomato
  - 아빠 = dad = appa
  - 토끼 = rabbit = tokki
  - 기차 = train = gicha
  - 싸다 = to be cheap = ssada
  - 사다 = to buy = sada
  - 또 = again = tto
examples:
  - <아빠|dad's|detail> <차|car|subject> = Dad's car = appa cha
  - <커피|coffee|object> <하나|one|detail> = one coffee = keopi hana
exercises:
  find-ka:
    choice: Which block is the breathy "ka"?
    answer: 카
    wrong: 가 | 까
    why: An extra stroke inside *ㄱ* (g) adds the puff of air.
  find-tta:
    choice: Which block is the tense "tta"?
    answer: 따
    wrong: 타 | 다
    why: A tense consonant is the plain letter doubled, here *ㄷ* (d).
  find-pa:
    choice: Which block is the breathy "pa"?
    answer: 파
    wrong: 바 | 빠
    why: The breathy partner of *ㅂ* (b) is *ㅍ* (p).
  find-cheap:
    choice: Which word is "ssada", to be cheap?
    answer: 싸다
    wrong: 사다 | 짜다
    why: It starts with tense *ㅆ* (ss). With a single letter, *사다* (sada) means "to buy".
  coffee:
    gap: 커___ = coffee (keopi) = keo___
    answer: 피
    wrong: 비 | 삐
    why: Korean has no f, so borrowed words use breathy *ㅍ* (p).
  dad:
    gap: 아___ = dad (appa) = a___
    answer: 빠
    wrong: 파 | 바
    why: The spelling pp stands for the tense, doubled *ㅃ*.
  rabbit:
    gap: 토___ = rabbit (tokki) = to___
    answer: 끼
    wrong: 키 | 기
    why: The second syllable has the tense *ㄲ* (kk), said with no puff.
  j-series:
    order: "Put these syllables in order: ja, cha, jja."
    answer: 자 차 짜
    wrong: 싸
    why: Plain comes first, then the extra stroke, then the doubled letter.
  three-words:
    order: "Put these words in order: grape (podo), tomato (tomato), coffee (keopi)."
    answer: 포도 토마토 커피
    wrong: 토끼
    why: Each begins with a breathy letter, *ㅍ* (p), *ㅌ* (t) and *ㅋ* (k).
  nose:
    translate: nose (ko)
    answer: 코
    wrong: 고 | 꼬
    why: A single k at the start of a syllable stands for breathy *ㅋ*.
  train:
    translate: train (gicha)
    answer: 기차
    wrong: 기자 | 기타
    why: The sound ch is *ㅊ*, which is *ㅈ* (j) with a stroke on top.
  again:
    translate: again (tto)
    answer: 또
    wrong: 도 | 토
    why: The tense tt is written with two *ㄷ* (d) side by side.
