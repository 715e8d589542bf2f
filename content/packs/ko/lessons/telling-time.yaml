title: Telling the time
note: |
  Clock time uses both sets of numbers at once. The hour takes a native number with *시* (si), and the minutes take a Sino-Korean number with *분* (bun).

  | Time | Korean |
  |---|---|
  | 1:00 | *한 시* (han si) |
  | 3:10 | *세 시 십 분* (se si sip bun) |
  | 7:30 | *일곱 시 반* (ilgop si ban) |
  | 12:05 | *열두 시 오 분* (yeoldu si o bun) |

  The word *반* (ban) means "half past". To ask the time, say *몇 시예요?* (myeot siyeyo)

  To say when something happens, add *에* (e), the particle that you know from places. It covers "at", "on" and "in": *두 시에* (du sie), "at two", and *토요일에* (toyoire), "on Saturday".

  **Unlike English**, the larger unit always comes first, so *오전* (ojeon), "a.m.", and *오후* (ohu), "p.m.", go before the hour.

  **Watch out:** three o'clock is *세 시* (se si), never *삼 시* (sam si). And *오늘* (oneul), *내일* (naeil) and *지금* (jigeum) stand alone, without the time particle.
vocabulary:
  - 시 = o'clock = si
  - 분 = minute = bun
  - 반 = half past = ban
  - 오전 = a.m. = ojeon
  - 오후 = p.m. = ohu
  - 아침 = morning = achim
  - 주말 = weekend = jumal
  - 토요일 = Saturday = toyoil
  - 시에 = at … o'clock = sie
  - 시예요 = is … o'clock = siyeyo
  - 반에 = at half past = bane
  - 분이에요 = is … minutes = bunieyo
  - 여섯 = six = yeoseot
  - 일곱 = seven = ilgop
  - 아홉 = nine = ahop
  - 열한 = eleven (before a counter) = yeolhan
  - 이십 = twenty = isip
examples:
  - <지금|now|time> <네 시|four o'clock|complement> <십오 분이에요|fifteen minutes it is|complement>. = It is 4:15 now. = jigeum ne si sibo bunieyo.
  - <아침 일곱 시|morning seven o'clock|time><에|at|particle> <운동해요|exercise|verb>. = I exercise at seven in the morning. = achim ilgop sie undonghaeyo.
exercises:
  three-oclock:
    choice: 지금 ___ 시예요. = It is three o'clock now. = jigeum ___ siyeyo.
    answer: 세
    wrong: 삼 | 셋
    why: Hours take native numbers in their short form.
  twenty-minutes:
    choice: 한 시 ___ 분이에요. = It is 1:20. = han si ___ bunieyo.
    answer: 이십
    wrong: 스무 | 스물
    why: Minutes take Sino-Korean numbers.
  saturday:
    choice: 토요일___ 친구를 만나요. = I am meeting a friend on Saturday. = toyoil___ chingureul mannayo.
    answer: 에
    wrong: 에서 | 을
    why: A point in time takes *에* (e), even when an action happens then.
  two-pm:
    choice: How do you say "2 p.m."?
    answer: 오후 두 시
    wrong: 오후 이 시 | 오전 두 시
    why: The word *오후* (ohu) comes first, and the hour is the native *두* (du).
  half-past:
    gap: 다섯 시 ___이에요. = It is half past five. = daseot si ___ieyo.
    answer: 반 | 삼십 분 | 30분
    wrong: 분 | 방
    why: The word *반* (ban), "half", follows the hour.
  nine:
    gap: ___ 시에 회사에 가요. = I go to the office at nine. (in Hangul) = ___ sie hoesae gayo.
    answer: 아홉
    wrong: 구 | 일곱
    why: An hour needs the native number, so nine is *아홉* (ahop).
  weekend:
    gap: 주말___ 영화를 봐요. = I watch films at the weekend. = jumal___ yeonghwareul bwayo.
    answer: 에 | 에는 | 마다
    wrong: 에서 | 을
    why: The weekend is a time, and times are marked with *에* (e).
  meet-half-six:
    order: We are meeting at half past six.
    answer: 여섯 시 반에 만나요.
    wrong: 육
    why: The particle goes at the end of the whole time, after *반* (ban).
  two-ten:
    order: It is 2:10.
    answer: 두 시 십 분이에요.
    wrong: 열
    why: The hour is native and the minutes are Sino-Korean.
  what-time:
    translate: What time is it now?
    answer: 지금(/은) 몇 시(예요/입니까)?
    wrong: 뭐예요 | 시에
    why: Korean asks "how many o'clock", with *몇* (myeot).
  sleep-eleven:
    translate: I go to sleep at eleven. (number in Hangul)
    answer: (저는/전/저/제가/나는/) 열한 시에 (자요/잡니다/잠을 자요).
    wrong: 십일 | 시에서
    why: Eleven ends in *하나* (hana), so it is shortened to *열한* (yeolhan) before the counter.
  go-at-one:
    translate: I am going at one o'clock tomorrow. (number in Hangul)
    answer: (저는/전/저/제가/나는/) 내일 한 시에 (가요/갑니다/갈 거예요). | 내일 (저는/전/저/제가/나는/) 한 시에 (가요/갑니다/갈 거예요).
    wrong: 내일에 | 일
    why: The day comes before the hour, and *내일* (naeil) takes no particle.
