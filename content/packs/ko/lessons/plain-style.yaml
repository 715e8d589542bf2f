title: The plain style of writing
note: |
  Books, news reports, essays and diaries are addressed to nobody in particular, so they use neither polite nor casual endings. They use the plain style, which is also the base for reported speech.

  | Word | Ending | Example |
  |---|---|---|
  | verb, vowel stem | *-ㄴ다* | *간다* |
  | verb, consonant stem | *-는다* | *먹는다* |
  | adjective, *있다*, *없다* | *-다* | *좋다*, *있다* |
  | noun | *(이)다* | *학생이다* |
  | past | *-았/었다* | *갔다* |
  | future | *-(으)ㄹ 것이다* | *갈 것이다* |

  A verb stem in *ㄹ* drops it: *살다* becomes *산다*. The negative *않다* follows the word before it, giving *가지 않는다* for a verb but *크지 않다* for an adjective. The writer is *나*, never *저*.

  You will also hear this style when people exclaim to themselves: *맛있다!*

  **Watch out:** adjectives look just like their dictionary form, but action verbs in ordinary sentences do not. *필요하다* and *싶다* are adjectives in Korean, although "need" and "want" are verbs in English.
tip: News is written in the plain style but read aloud in the formal *-습니다* style, which you also hear in announcements, presentations and job interviews.
vocabulary:
  - 수도 = capital city = sudo
  - 인구 = population = ingu
  - 줄다 = to decrease = julda
  - 늘다 = to increase = neulda
  - 물가 = prices = mulga
  - 오르다 = to rise = oreuda
  - 중요하다 = to be important = jungyohada
  - 노력 = effort = noryeok
  - 일기 = diary = ilgi
  - 사용하다 = to use = sayonghada
  - 문제 = problem = munje
  - 자동차 = car = jadongcha
  - 그는 = he (in writing) = geuneun
examples:
  - <한국 사람들은|Koreans|topic> <설날에|at Lunar New Year|time> <떡국을|rice cake soup|object> <먹는다|eat|verb>. = Koreans eat rice cake soup at Lunar New Year. = hanguk saramdeureun seollare tteokgugeul meongneunda.
  - <지난해|last year|time> <관광객이|tourists|subject> <크게|greatly|detail> <늘었다|increased|verb>. = Tourist numbers rose sharply last year. = jinanhae gwangwanggaegi keuge neureotda.
exercises:
  use:
    choice: 많은 사람이 지하철을 ___. = Many people take the subway. = maneun sarami jihacheoreul ___.
    answer: 탄다
    wrong: 타다 | 타는다
    why: An action verb with a vowel stem takes *-ㄴ다*.
  important:
    choice: 건강이 가장 ___. = Health is the most important thing. = geongangi gajang ___.
    answer: 중요하다
    wrong: 중요한다 | 중요하는다
    why: An adjective keeps plain *-다*.
  want:
    choice: 나는 외국에서 일하고 ___. = I want to work abroad. = naneun oegugeseo ilhago ___.
    answer: 싶다
    wrong: 싶는다 | 싶은다
    why: The word *싶다* conjugates as an adjective.
  not-eat:
    choice: 그는 고기를 먹지 ___. = He does not eat meat. = geuneun gogireul meokji ___.
    answer: 않는다
    wrong: 않다 | 않은다
    why: After an action verb, *않다* behaves as a verb too.
  make:
    gap: 이 회사는 자동차를 ___. = This company makes cars. (만들다, plain style) = i hoesaneun jadongchareul ___.
    answer: 만든다
    wrong: 만들는다 | 만들다
    why: The stem drops its *ㄹ* and takes *-ㄴ다*.
  rose:
    gap: 물가가 많이 ___. = Prices rose a lot. (오르다, plain style) = mulgaga mani ___.
    answer: 올랐다
    wrong: 올랐는다 | 오른다
    why: The past takes plain *-다*, whatever the kind of word.
  need:
    gap: 더 많은 노력이 ___. = More effort is needed. (필요하다, plain style) = deo maneun noryeogi ___.
    answer: 필요하다
    wrong: 필요한다 | 필요이다
    why: The word *필요하다* is an adjective, "to be necessary".
  population:
    order: The population will gradually decrease. (plain style)
    answer: 인구가 점점 줄 것이다. | 점점 인구가 줄 것이다.
    wrong: 거예요
    why: The written future spells out *것이다* in full.
  diary:
    order: I write a diary every day. (plain style)
    answer: 나는 매일 일기를 쓴다. | 나는 일기를 매일 쓴다. | 매일 나는 일기를 쓴다.
    wrong: 저는
    why: The plain style uses *나*, since there is no listener to be humble to.
  capital:
    translate: Seoul is the capital of Korea. (plain style)
    answer: 서울(은/이) (한국의/한국/대한민국의) (수도이다/수도다). | 한국의 수도는 서울이다.
    wrong: 수도예요 | 수도인다
    why: A noun ends the sentence with *이다*.
  read:
    translate: I read the newspaper. (plain style, present)
    answer: (나는/난/내가/) 신문을 (읽는다/본다).
    wrong: 읽다 | 저는
    why: A verb with a consonant stem takes *-는다*.
  problem:
    translate: There is a problem. (plain style)
    answer: 문제(가) 있다.
    wrong: 있는다 | 이다
    why: When it means "there is", *있다* stays as it is.
