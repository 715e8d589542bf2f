title: Trying things and having done them
note: |
  Add *보다*, "to see", to a verb's *-아/어* form and it means doing something to see what it is like. In the past, that becomes an experience.

  | Form | Meaning |
  |---|---|
  | *먹어 보세요* | try it |
  | *먹어 보고 싶어요* | I'd like to try it |
  | *먹어 봤어요* | I have tried it |
  | *먹은 적이 있어요* | I have eaten it before |
  | *먹은 적이 없어요* | I have never eaten it |

  In the last two, *적* means "occasion" and follows the past modifier *-(으)ㄴ*. This pattern also suits things that you didn't choose, such as losing a wallet. The two are often combined: *가 본 적이 있어요?*, "Have you ever been?"

  For emphasis, add *한 번도*, "not even once", to a negative.

  **Watch out:** English "try" can also mean making an effort, as in "I tried to sleep". *-아/어 보다* means that you really do the thing, as an experiment.
tip: Visitors wearing hanbok get into Seoul's royal palaces free of charge, which is why the streets around Gyeongbokgung are full of rental shops.
vocabulary:
  - 적 = occasion = jeok
  - 한번 = once, just to try = hanbeon
  - 번 = time, occurrence = beon
  - 지갑 = wallet = jigap
  - 막걸리 = rice wine = makgeolli
  - 떡볶이 = spicy rice cakes = tteokbokki
  - 신다 = to put on (shoes) = sinda
  - 외국 = foreign country = oeguk
examples:
  - <이 옷을|these clothes|object> <입어|put on|verb> <보세요|and see|verb>. = Try this on. = i oseul ibeo boseyo.
  - <지갑을|my wallet|object> <잃어버린 적이|an occasion of losing|subject> <있어요|exists|verb>. = I have lost my wallet before. = jigabeul ireobeorin jeogi isseoyo.
exercises:
  try-drink:
    choice: 막걸리를 한번 ___ 보세요. = Do try some makgeolli. = makgeollireul hanbeon ___ boseyo.
    answer: 마셔
    wrong: 마시 | 마신
    why: The helper *보다* follows the *-아/어* form.
  lived:
    choice: 외국에서 ___ 적이 있어요. = I have lived abroad. = oegugeseo ___ jeogi isseoyo.
    answer: 산
    wrong: 살은 | 사는
    why: The noun *적* needs the past modifier, and *살다* drops its *ㄹ*.
  never-met:
    choice: 그 사람을 만난 적이 ___. = I have never met that person. = geu sarameul mannan jeogi ___.
    answer: 없어요
    wrong: 아니에요 | 안 해요
    why: "\"Never\" says that no such occasion exists."
  not-once:
    choice: 한 번___ 안 가 봤어요. = I haven't been even once. = han beon___ an ga bwasseoyo.
    answer: 도
    wrong: 만 | 이
    why: With a negative, *한 번도* means "not even once".
  shoes:
    gap: 이 신발을 ___ 봐도 돼요? = May I try these shoes on? (신다) = i sinbareul ___ bwado dwaeyo?
    answer: 신어
    wrong: 신은 | 신고
    why: Trying something on is the *-어* form followed by *보다*.
  heard:
    gap: 이 노래를 ___ 적이 있어요. = I have heard this song before. (듣다) = i noraereul ___ jeogi isseoyo.
    answer: 들은 | 들어 본 | 들어본
    wrong: 듣은 | 듣는
    why: The *ㄷ* becomes *ㄹ* before the past modifier *-은*.
  made:
    gap: 김치를 만들어 ___ 적이 있어요? = Have you ever tried making kimchi? (보다) = gimchireul mandeureo ___ jeogi isseoyo?
    answer: 본 | 보신
    wrong: 봐 | 볼
    why: When the patterns combine, *보다* takes the past modifier.
  hanbok:
    order: I'd like to try wearing hanbok.
    answer: 한복을 입어 보고 싶어요.
    wrong: 입은
    why: The main verb comes first, then "try", then "want".
  plane:
    order: I have never been on a plane.
    answer: 비행기를 탄 적이 없어요.
    wrong: 타는
    why: The occasion is in the past, so *타다* becomes *탄*.
  been-korea:
    translate: Have you ever been to Korea?
    answer: 한국(에) (가 봤어요/가봤어요/가 보셨어요/와 봤어요)? | 한국(에) (가 본/가본/간/가 보신) 적(이) (있어요/있으세요)?
    wrong: 한국에서 | 있었어요
    why: "\"Have been\" is \"have tried going\" in Korean, so the verb is *가다*."
  try-reading:
    translate: Try reading this book.
    answer: 이 책(을) (/한번) (읽어 보세요/읽어보세요/읽어 봐요).
    wrong: 읽은 | 주세요
    why: A recommendation is softer with *-어 보세요* than as a plain request.
  tteokbokki:
    translate: I have tried tteokbokki.
    answer: (저는/전/저/제가/나는/) 떡볶이(를) (먹어 봤어요/먹어봤어요/먹어 봤습니다). | (저는/전/저/제가/나는/) 떡볶이(를) (먹어 본/먹어본/먹은) 적(이) 있어요.
    wrong: 먹고 | 보세요
    why: Korean names the action, eating, and adds the past of *보다*.
