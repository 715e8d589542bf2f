title: Stems in ㅡ and 르
note: |
  The vowel *ㅡ* is weak. When a stem ends in it, it drops out before *아요* or *어요*. The vowel in the syllable before then chooses the ending, and if there is no syllable before, you use *어요*.

  | Dictionary form | Present | Meaning |
  |---|---|---|
  | *바쁘다* | *바빠요* | be busy |
  | *예쁘다* | *예뻐요* | be pretty |
  | *쓰다* | *써요* | write, use |
  | *모르다* | *몰라요* | not know |
  | *부르다* | *불러요* | sing, call |

  Look at the last two rows. Most stems that end in *르* do one thing more: they add a second *ㄹ* to the bottom of the previous block, which you hear as a long "ll".

  The past is built on these forms as usual: *바빴어요*, *몰랐어요*. Endings that don't start with *아* or *어* leave the stem alone: *쓰고 싶어요*, *바쁠 거예요*.

  **Watch out:** "I don't know" is a verb of its own, *몰라요*. **Unlike English**, Korean does not make it by adding "not" to "know".
vocabulary:
  - 바쁘다 = to be busy = bappeuda
  - 예쁘다 = to be pretty = yeppeuda
  - 쓰다 = to write, to use = sseuda
  - 아프다 = to hurt = apeuda
  - 크다 = to be big = keuda
  - 모르다 = to not know = moreuda
  - 부르다 = to sing, to call = bureuda
  - 빠르다 = to be fast = ppareuda
  - 다르다 = to be different = dareuda
  - 편지 = letter = pyeonji
  - 지하철 = subway = jihacheol
  - 꽃 = flower = kkot
examples:
  - <머리가|head|subject> <아파요|hurts|verb>. = I have a headache. = meoriga apayo.
  - <그 사람 이름을|that person's name|object> <몰라요|don't know|verb>. = I don't know that person's name. = geu saram ireumeul mollayo.
exercises:
  pretty:
    choice: 꽃이 ___. = The flowers are pretty. = kkochi ___.
    answer: 예뻐요
    wrong: 예빠요 | 예쁘어요
    why: The *ㅡ* drops, and the vowel of *예* chooses *어요*.
  fast:
    choice: 지하철이 ___. = The subway is fast. = jihacheori ___.
    answer: 빨라요
    wrong: 빠라요 | 빠르아요
    why: A stem in *르* adds a second *ㄹ* under the block before it.
  big:
    choice: 방이 아주 ___. = The room is very big. = bangi aju ___.
    answer: 커요
    wrong: 카요 | 크어요
    why: With no earlier syllable to look at, *크다* takes *어요*.
  want-sing:
    choice: 이 노래를 ___ 싶어요. = I want to sing this song. = i noraereul ___ sipeoyo.
    answer: 부르고
    wrong: 불러고 | 불르고
    why: The stem changes only before *아* or *어*, not before *-고*.
  wrote:
    gap: 어제 편지를 ___. = I wrote a letter yesterday. (쓰다) = eoje pyeonjireul ___.
    answer: 썼어요
    wrong: 쓰었어요 | 쌌어요
    why: The present is *써요*, so the past is *썼어요*.
  different:
    gap: 이름이 ___. = The names are different. (다르다) = ireumi ___.
    answer: 달라요
    wrong: 다라요 | 달러요
    why: The *ㄹ* doubles, and the vowel of *다* chooses *아요*.
  was-ill:
    gap: 주말에 많이 ___. = I was very ill at the weekend. (아프다) = jumare mani ___.
    answer: 아팠어요
    wrong: 아펐어요 | 아프었어요
    why: After the *ㅡ* drops, the first syllable *아* selects the *았* form.
  sang:
    order: I sang a Korean song.
    answer: 한국 노래를 불렀어요.
    wrong: 부렀어요
    why: The past keeps the double *ㄹ* of *불러요*.
  will-be-busy:
    order: I will be busy next week.
    answer: 다음 주에 바쁠 거예요.
    wrong: 바빠
    why: The future ending goes on the unchanged stem *바쁘*.
  busy:
    translate: I am busy today.
    answer: (저는/전/저/제가/나는/) 오늘(은) (바빠요/바쁩니다). | 오늘(은) (저는/전/저/제가/나는/) (바빠요/바쁩니다).
    wrong: 바뻐요 | 바쁘어요
    why: The vowel of *바* chooses *아요* once the *ㅡ* has gone.
  did-not-know:
    translate: I didn't know.
    answer: (저는/전/저/제가/나는/) (몰랐어요/몰랐습니다).
    wrong: 모랐어요 | 안
    why: The verb *모르다* is already negative, and it doubles its *ㄹ*.
  ear:
    translate: My ear hurts.
    answer: (/저는/제) 귀(가) (아파요/아픕니다).
    wrong: 귀를 | 아프어요
    why: The part that hurts is the subject, and *아프다* drops its *ㅡ*.
