title: Native numbers and counters
note: |
  To count things, people and years of age, use the native Korean numbers.

  | 1 to 5 | Before a counter | 6 to 10 |
  |---|---|---|
  | *하나* (hana) | *한* (han) | *여섯* (yeoseot) |
  | *둘* (dul) | *두* (du) | *일곱* (ilgop) |
  | *셋* (set) | *세* (se) | *여덟* (yeodeol) |
  | *넷* (net) | *네* (ne) | *아홉* (ahop) |
  | *다섯* (daseot) | no change | *열* (yeol) |

  Eleven is ten-one, *열하나* (yeolhana). Twenty is *스물* (seumul), shortened to *스무* (seumu) directly before a counter, and thirty is *서른* (seoreun).

  English has a few counting words, as in "two cups of coffee". Korean uses one nearly every time: *개* (gae) for things, *명* (myeong) for people, *잔* (jan) for cups, *병* (byeong) for bottles, *마리* (mari) for animals and *살* (sal) for age.

  The order is noun, number, counter: *사과 두 개* (sagwa du gae), "apples two items". To ask "how many", put *몇* (myeot) in the number's place.

  **Watch out:** one to four must be shortened before a counter, and the Sino-Korean numbers won't do here. Three apples are *세 개* (se gae), not *삼 개* (sam gae).
vocabulary:
  - 한 = one (before a counter) = han
  - 두 = two (before a counter) = du
  - 세 = three (before a counter) = se
  - 둘 = two = dul
  - 셋 = three = set
  - 넷 = four = net
  - 다섯 = five = daseot
  - 열 = ten = yeol
  - 스물 = twenty = seumul
  - 스무 = twenty (before a counter) = seumu
  - 몇 = how many = myeot
  - 명 = counter for people = myeong
  - 잔 = counter for cups = jan
  - 병 = counter for bottles = byeong
  - 마리 = counter for animals = mari
  - 살이에요 = is … years old = sarieyo
  - 고양이가 = cat (subject) = goyangiga
  - 사과가 = apple (subject) = sagwaga
  - 의자가 = chair (subject) = uijaga
examples:
  - <빵을|bread|object> <두|two|detail> <개|items|detail> <사요|buy|verb>. = I am buying two bread rolls. = ppangeul du gae sayo.
  - <학생이|students|subject> <몇|how many|question> <명|people|detail> <있어요|exist|verb>? = How many students are there? = haksaengi myeot myeong isseoyo?
exercises:
  three-bags:
    choice: 가방이 ___ 개 있어요. = There are three bags. = gabangi ___ gae isseoyo.
    answer: 세
    wrong: 셋 | 삼
    why: Things are counted with native numbers, and *셋* (set) is shortened before a counter.
  two-siblings:
    choice: 동생이 두 ___ 있어요. = I have two younger siblings. = dongsaengi du ___ isseoyo.
    answer: 명
    wrong: 개 | 마리
    why: People are counted with *명* (myeong).
  twenty-years:
    choice: 저는 ___ 살이에요. = I am twenty years old. = jeoneun ___ sarieyo.
    answer: 스무
    wrong: 스물 | 이십
    why: Age with *살* (sal) takes native numbers, and *스물* (seumul) drops its last consonant.
  one-water:
    choice: How do you say "one bottle of water"?
    answer: 물 한 병
    wrong: 물 하나 병 | 물 일 병
    why: The order is noun, number, counter, and *하나* (hana) becomes *한* (han).
  four-friends:
    gap: 친구가 ___ 명 와요. = Four friends are coming. (in Hangul) = chinguga ___ myeong wayo.
    answer: 네
    wrong: 넷 | 사
    why: The number *넷* (net) loses its final consonant before a counter.
  five-years:
    gap: 아이는 ___ 살이에요. = The child is five years old. (in Hangul) = aineun ___ sarieyo.
    answer: 다섯
    wrong: 오 | 열
    why: Five is the native *다섯* (daseot), which has no short form.
  cup-of-tea:
    gap: 차를 한 ___ 마셔요. = I drink a cup of tea. = chareul han ___ masyeoyo.
    answer: 잔 | 컵
    wrong: 명 | 마리
    why: Drinks in cups or glasses are counted with *잔* (jan).
  two-cats:
    order: I have two cats.
    answer: 고양이가 두 마리 있어요.
    wrong: 명
    why: Animals take *마리* (mari), and the number stands just before it.
  how-many-chairs:
    order: How many chairs are there?
    answer: 의자가 몇 개 있어요?
    wrong: 잔
    why: The word *몇* (myeot) replaces the number and still needs a counter.
  how-old:
    translate: How old are you?
    answer: 몇 살(이에요/입니까/이세요)? | 나이가 (몇 살이에요/어떻게 되세요/어떻게 돼요)?
    wrong: 얼마예요 | 명
    why: Korean asks "how many years of age", with *몇* (myeot) and *살* (sal).
  ten-apples:
    translate: There are ten apples. (number in Hangul)
    answer: 사과(가) 열 개 (있어요/있습니다). | 사과 열 개가 있어요. | 열 개의 사과가 있어요.
    wrong: 십 | 마리
    why: Apples are things, so use the native *열* (yeol) with *개* (gae).
  two-coffees:
    translate: I drink two cups of coffee. (number in Hangul)
    answer: (저는/전/저/제가/나는/) 커피(를) 두 잔 (마셔요/마십니다). | (저는/전/저/제가/나는/) 커피 두 잔을 마셔요. | (저는/전/저/제가/나는/) 두 잔의 커피를 마셔요.
    wrong: 둘 | 병
    why: The number *둘* (dul) becomes *두* (du) before the counter for cups.
