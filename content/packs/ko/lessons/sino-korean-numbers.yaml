title: Sino-Korean numbers and prices
note: |
  Korean has two sets of numbers. The set borrowed from Chinese is used for money, dates, minutes, floors and phone numbers.

  | Number | Number | Unit |
  |---|---|---|
  | 1 *일* (il) | 6 *육* (yuk) | 10 *십* (sip) |
  | 2 *이* (i) | 7 *칠* (chil) | 100 *백* (baek) |
  | 3 *삼* (sam) | 8 *팔* (pal) | 1,000 *천* (cheon) |
  | 4 *사* (sa) | 9 *구* (gu) | 10,000 *만* (man) |
  | 5 *오* (o) | 0 *영* (yeong) | 100,000 *십만* (simman) |

  A digit before a unit multiplies it, and a digit after it is added. So 20 is *이십* (isip) and 12 is *십이* (sibi). Don't say "one" before these units: 1,000 won is simply *천 원* (cheon won). Ask a price with *얼마예요?* (eolmayeyo)

  The months are numbered with *월* (wol) and the days with *일*, month first. June and October drop a consonant: *유월* (yuwol) and *시월* (siwol).

  **Watch out:** English counts big numbers in thousands, but Korean counts in ten-thousands. So 20,000 is *이만* (iman), "two ten-thousands", and never "twenty thousand".
tip: The word for four sounds like the Chinese-derived word for death, so some Korean lifts label the fourth floor F.
vocabulary:
  - 원 = won = won
  - 원이에요 = is … won = wonieyo
  - 얼마예요 = how much is it = eolmayeyo
  - 월 = month = wol
  - 층 = floor = cheung
  - 층에 = on the floor = cheunge
  - 삼 = three = sam
  - 사 = four = sa
  - 십 = ten = sip
  - 백 = hundred = baek
  - 천 = thousand = cheon
  - 만 = ten thousand = man
  - 삼십 = thirty = samsip
  - 십삼 = thirteen = sipsam
  - 삼백 = three hundred = sambaek
  - 오천 = five thousand = ocheon
  - 오백 = five hundred = obaek
  - 이만 = twenty thousand = iman
  - 가방은 = as for the bag = gabangeun
  - 화장실은 = as for the toilet = hwajangsireun
examples:
  - <이 가방은|as for this bag|topic> <얼마예요|how much is it|question>? = How much is this bag? = i gabangeun eolmayeyo?
  - <삼만|three ten-thousands|complement> <오천|five thousand|complement> <원이에요|won it is|verb>. = It is 35,000 won. = samman ocheon wonieyo.
exercises:
  thirty:
    choice: Which number is 30?
    answer: 삼십
    wrong: 십삼 | 삼백
    why: Three before ten multiplies it. The other way round is 13.
  twenty-thousand:
    choice: ___ 원이에요. = It is 20,000 won. = ___ wonieyo.
    answer: 이만
    wrong: 이십천 | 이천
    why: Korean counts in ten-thousands, so this is two times *만* (man).
  hundred:
    choice: ___ 원이에요. = It is 100 won. = ___ wonieyo.
    answer: 백
    wrong: 천 | 십
    why: A hundred is *백* (baek) by itself, with no word for "one".
  june:
    choice: 제 생일은 ___이에요. = My birthday is in June. = je saengireun ___ieyo.
    answer: 유월
    wrong: 육월 | 시월
    why: The number *육* (yuk) loses its final consonant in the name of the month.
  eight-thousand:
    gap: ___천 원이에요. = It is 8,000 won. (in Hangul) = ___cheon wonieyo.
    answer: 팔
    wrong: 칠 | 구
    why: The digit *팔* (pal) multiplies the thousand after it.
  september:
    gap: 시험은 구___이에요. = The exam is in September. = siheomeun gu___ieyo.
    answer: 월
    wrong: 원 | 층
    why: September is "month nine", the number plus *월* (wol).
  seventh-floor:
    gap: 식당은 ___ 층에 있어요. = The restaurant is on floor 7. (in Hangul) = sikdangeun ___ cheunge isseoyo.
    answer: 칠
    wrong: 일 | 팔
    why: Floors take Sino-Korean numbers, and seven is *칠* (chil).
  bag-price:
    order: The bag is 25,000 won.
    answer: 가방은 이만 오천 원이에요.
    wrong: 오백
    why: Units go from large to small, two ten-thousands and then five thousands.
  third-floor:
    order: The toilet is on floor 3.
    answer: 화장실은 삼 층에 있어요.
    wrong: 사
    why: The number goes before *층* (cheung), and the location takes *에* (e).
  how-much:
    translate: How much is this?
    answer: (이거는/이거/이건/이것은) 얼마(예요/입니까)? | (이게) 얼마(예요/입니까)?
    wrong: 뭐예요 | 어디예요
    why: The question word *얼마* (eolma) stands where the price will go.
  five-thousand:
    translate: It is 5,000 won. (number in Hangul)
    answer: 오천 원(이에요/입니다).
    wrong: 오백 | 원예요
    why: Five times a thousand is *오천* (ocheon), and *원* (won) ends in a consonant.
  ten-thousand:
    translate: It is 10,000 won. (number in Hangul)
    answer: 만 원(이에요/입니다).
    wrong: 십 | 천
    why: Ten thousand has a word of its own, *만* (man).
