level: A2
words:
  meonjeo:
    adverb: 먼저 = first, ahead = meonjeo
    example: <먼저|first|time> <가도 돼요|may I go|verb>? = May I leave before you? = meonjeo gado dwaeyo?
    lesson: must-and-may
  beolsseo:
    adverb: 벌써 = already = beolsseo
    example: <벌써|already|time> <가세요|are you going|verb>? = Are you leaving already? = beolsseo gaseyo?
    lesson: honorifics
  got:
    adverb: 곧 = soon = got
    example: <영화가|the film|subject> <곧|soon|time> <끝날 거예요|will end|verb>. = The film will end soon. = yeonghwaga got kkeunnal geoyeyo.
    lesson: future-tense
  iljjik:
    adverb: 일찍 = early = iljjik
    example: <내일|tomorrow|time> <일찍|early|time> <일어나야 돼요|must get up|verb>. = I have to get up early tomorrow. = naeil iljjik ireonaya dwaeyo.
    lesson: must-and-may
  ittaga:
    adverb: 이따가 = a little later = ittaga
    note: Only for later today. For some other time, say *나중에*.
    example: <이따가|later|time> <전화할게요|will call|verb>. = I'll call you later. = ittaga jeonhwahalgeyo.
    lesson: future-tense
  gakkeum:
    adverb: 가끔 = sometimes = gakkeum
    example: <가끔|sometimes|time> <가족이|family|subject> <보고 싶어요|want to see|verb>. = I sometimes miss my family. = gakkeum gajogi bogo sipeoyo.
    lesson: wanting
  hangsang:
    adverb: 항상 = always = hangsang
    example: <아버지는|my father|topic> <항상|always|time> <차를|tea|object> <드세요|drinks|verb>. = My father always drinks tea. = abeojineun hangsang chareul deuseyo.
    lesson: honorifics
  ama:
    adverb: 아마 = probably = ama
    example: <아마|probably|detail> <집에|at home|place> <있을 거예요|will be|verb>. = She's probably at home. = ama jibe isseul geoyeyo.
    lesson: future-tense
  kkok:
    adverb: 꼭 = without fail = kkok
    example: <안전벨트를|a seat belt|object> <꼭|without fail|detail> <매야 돼요|must fasten|verb>. = You must be sure to fasten your seat belt. = anjeonbelteureul kkok maeya dwaeyo.
    lesson: must-and-may
  byeollo:
    adverb: 별로 = not particularly = byeollo
    note: It needs a negative after it.
    example: <오늘은|today|topic> <별로|particularly|detail> <안|not|negation> <추워요|is cold|verb>. = It isn't very cold today. = oneureun byeollo an chuwoyo.
    lesson: b-irregular
  honja:
    adverb: 혼자 = alone = honja
    example: <혼자|alone|detail> <할 수 있어요|can do|verb>. = I can do it by myself. = honja hal su isseoyo.
    lesson: ability
  yojeum:
    noun: 요즘 = these days = yojeum
    example: <요즘|these days|time> <기타를|the guitar|object> <배우고 있어요|am learning|verb>. = I'm learning the guitar these days. = yojeum gitareul baeugo isseoyo.
    lesson: progressive
  geuraeseo:
    conjunction: 그래서 = so, that's why = geuraeseo
    example: <버스가|a bus|subject> <없었어요|there wasn't|verb>. <그래서|so|connector> <걸었어요|walked|verb>. = There was no bus. So I walked. = beoseuga eopseosseoyo. geuraeseo georeosseoyo.
    lesson: d-and-l-stems
  geureomyeon:
    conjunction: 그러면 = then, in that case = geureomyeon
    forms: { short form: 그럼 }
    example: <그러면|then|connector> <내일|tomorrow|time> <볼까요|shall we meet|verb>? = Then shall we meet tomorrow? = geureomyeon naeil bolkkayo?
    lesson: suggestions
  buteo:
    particle: 부터 = from, starting at = buteo
    note: Mainly for time. "From" a place is *에서*.
    example: <내일|tomorrow|time><부터|from|particle> <운동할 거예요|will exercise|verb>. = I'm going to exercise from tomorrow. = naeilbuteo undonghal geoyeyo.
    lesson: future-tense
  kkaji:
    particle: 까지 = until, by, as far as = kkaji
    example: <금요일|Friday|time><까지|by|particle> <보내 주세요|please send me|verb>. = Please send it by Friday. = geumyoilkkaji bonae juseyo.
    lesson: favours
