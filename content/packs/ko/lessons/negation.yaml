title: Saying no with 안
note: |
  To make a verb or an adjective negative, put *안* (an) directly in front of it. **Unlike English**, there is no helper such as "do", and the verb keeps its usual ending.

  | Positive | Negative |
  |---|---|
  | *가요* (gayo) | *안 가요* (an gayo) |
  | *비싸요* (bissayo) | *안 비싸요* (an bissayo) |
  | *공부해요* (gongbuhaeyo) | *공부 안 해요* (gongbu an haeyo) |

  Look at the last row. Many action verbs are a noun plus *하다* (hada), "to do": *공부하다* (gongbuhada) is "study-do". The negative goes just before the "do", splitting the word in two.

  Adjectives in *하다* stay whole, because they are not something that you do. "I am not tired" is *안 피곤해요* (an pigonhaeyo).

  You will also meet a longer negative, made of the stem and *지 않아요* (ji anayo). It means the same: *가지 않아요* (gaji anayo).

  **Watch out:** *안 공부해요* (an gongbuhaeyo) is a classic learner's mistake. And remember that *있어요* (isseoyo) has an opposite of its own, *없어요* (eopseoyo).
vocabulary:
  - 안 = not = an
  - 해요 = do = haeyo
  - 공부 = study = gongbu
  - 일 = work = il
  - 운동 = exercise = undong
  - 요리 = cooking = yori
  - 비싸요 = is expensive = bissayo
  - 피곤해요 = is tired = pigonhaeyo
  - 고기를 = meat (object) = gogireul
  - 않아요 = does not = anayo
examples:
  - <저는|as for me|topic> <술을|alcohol|object> <안|not|negation> <마셔요|drink|verb>. = I don't drink alcohol. = jeoneun sureul an masyeoyo.
  - <오늘은|as for today|topic> <운동|exercise|object> <안|not|negation> <해요|do|verb>. = I am not exercising today. = oneureun undong an haeyo.
exercises:
  not-go:
    choice: 학교에 ___. = I am not going to school. = hakgyoe ___.
    answer: 안 가요
    wrong: 가요 안 | 아니요 가요
    why: The word *안* (an) stands right before the verb.
  not-study:
    choice: 오늘은 ___. = I am not studying today. = oneureun ___.
    answer: 공부 안 해요
    wrong: 안 공부해요 | 공부해요 안
    why: The verb is the noun *공부* (gongbu) plus "do", so the negative goes between them.
  not-tired:
    choice: 저는 ___. = I am not tired. = jeoneun ___.
    answer: 안 피곤해요
    wrong: 피곤 안 해요 | 피곤 아니에요
    why: Being tired is a state, not an action, so the adjective stays in one piece.
  no-time:
    choice: 시간이 ___. = I don't have time. = sigani ___.
    answer: 없어요
    wrong: 안 있어요 | 아니에요
    why: The opposite of having is the separate word *없어요* (eopseoyo).
  bus:
    gap: 버스가 ___ 와요. = The bus isn't coming. = beoseuga ___ wayo.
    answer: 안
    wrong: 아니요 | 없어요
    why: An ordinary verb is made negative with *안* (an) in front.
  not-cook:
    gap: 저는 요리 안 ___. = I don't cook. (요리하다) = jeoneun yori an ___.
    answer: 해요 | 합니다
    wrong: 예요 | 요리해요
    why: Once *요리* (yori) is split off, only *해요* (haeyo) is left after the negative.
  long-form:
    gap: 김치를 먹지 ___. = I don't eat kimchi. (long negative) = gimchireul meokji ___.
    answer: 않아요 | 않습니다
    wrong: 안 | 없어요
    why: A stem with *지* (ji) is completed by *않아요* (anayo).
  no-meat:
    order: I don't eat meat.
    answer: 저는 고기를 안 먹어요. | 고기를 저는 안 먹어요.
    wrong: 아니에요
    why: The negative goes after the object and right before the verb.
  no-work:
    order: I am not working tomorrow.
    answer: 내일 일 안 해요.
    wrong: 일해요
    why: The verb *일하다* (ilhada) splits into its noun and *해요* (haeyo).
  not-expensive:
    translate: It is not expensive.
    answer: 안 비싸요. | 비싸지 (않아요/않습니다). | (이거는/그거는/이건/그건) 안 비싸요. | (이거는/그거는/이건/그건) 비싸지 않아요.
    wrong: 아니에요 | 없어요
    why: Adjectives take *안* (an) just as verbs do.
  no-coffee:
    translate: I don't drink coffee.
    answer: (저는/전/저/제가/나는/) 커피(를/는/) (안 마셔요/마시지 않아요/안 마십니다).
    wrong: 아니요 | 없어요
    why: Nothing can come between *안* (an) and *마셔요* (masyeoyo).
  no-exercise:
    translate: I don't exercise.
    answer: (저는/전/저/제가/나는/) 운동(/을/은) (안 해요/안 합니다/하지 않아요). | (저는/전/저/제가/나는/) 운동하지 않아요.
    wrong: 운동해요 | 아니에요
    why: Exercising is the noun *운동* (undong) plus "do", so the negative goes in the middle.
