title: Showing respect with 시
note: |
  The ending *요* is polite to your listener. To honour the person that you are talking **about**, such as a parent, a teacher or a customer, add *-(으)시-* to the stem. In the present it gives the *-(으)세요* that you know from requests, and in the past *-(으)셨어요*: *가세요*, *읽으셨어요*.

  A few verbs are replaced altogether.

  | Plain | Honorific | Present |
  |---|---|---|
  | *먹다*, *마시다* | *드시다* | *드세요* |
  | *자다* | *주무시다* | *주무세요* |
  | *있다* (be somewhere) | *계시다* | *계세요* |
  | *말하다* | *말씀하시다* | *말씀하세요* |

  After a noun, "is" becomes *(이)세요*. The subject particle can be raised to *께서*, and *한테* to *께*. Some nouns change too: *이름* becomes *성함* and *사람* becomes *분*.

  Since "you" is usually left out, the honorific is often what shows that a question is about the listener.

  **Watch out:** never honour yourself. Asked *어디 가세요?*, answer *집에 가요*.
tip: Give and receive things with both hands when the other person is older, and at the table wait for the eldest to start eating first.
vocabulary:
  - 할머니 = grandmother = halmeoni
  - 할아버지 = grandfather = harabeoji
  - 어머니 = mother = eomeoni
  - 아버지 = father = abeoji
  - 부모님 = parents = bumonim
  - 께서 = subject particle (honorific) = kkeseo
  - 께 = to (honorific) = kke
  - 신문 = newspaper = sinmun
  - 계세요 = is there (honorific) = gyeseyo
  - 주무세요 = sleeps (honorific) = jumuseyo
examples:
  - <할머니|grandmother|subject><께서|honoured subject|particle> <주무세요|is sleeping|verb>. = Grandmother is sleeping. = halmeonikkeseo jumuseyo.
  - <언제|when|question> <한국에|to Korea|place> <오셨어요|did you come|verb>? = When did you come to Korea? = eonje hanguge osyeosseoyo?
exercises:
  reads:
    choice: 아버지께서 신문을 ___. = My father is reading the newspaper. = abeojikkeseo sinmuneul ___.
    answer: 읽으세요
    wrong: 읽세요 | 읽어세요
    why: A consonant stem takes *-으세요* to honour its subject.
  at-home:
    choice: 할아버지께서는 집에 ___. = Grandfather is at home. = harabeojikkeseoneun jibe ___.
    answer: 계세요
    wrong: 있으세요 | 이세요
    why: An honoured person who is somewhere takes *계시다*.
  myself:
    choice: 저는 회사에서 ___. = I work at a company. = jeoneun hoesaeseo ___.
    answer: 일해요
    wrong: 일하세요 | 일하셨어요
    why: You are the subject, so there is no honorific.
  ate:
    choice: 점심 ___? = Have you had lunch? (to your teacher) = jeomsim ___?
    answer: 드셨어요
    wrong: 먹셨어요 | 드렸어요
    why: The honorific of *먹다* is *드시다*. The similar *드리다* means "to give".
  went:
    gap: 어머니께서 시장에 ___. = My mother went to the market. (가다, honorific) = eomeonikkeseo sijange ___.
    answer: 가셨어요
    wrong: 갔으세요 | 가셌어요
    why: The honorific *시* comes before the past marker, and they merge into *셨*.
  is-doctor:
    gap: 아버지는 의사___. = My father is a doctor. (honorific) = abeojineun uisa___.
    answer: 세요 | 이세요 | 십니다 | 셔요
    wrong: 계세요 | 으세요
    why: After a noun that ends in a vowel, honorific "is" is *세요*.
  to-teacher:
    gap: 선생님___ 선물을 드렸어요. = I gave the teacher a present. (honorific particle) = seonsaengnim___ seonmureul deuryeosseoyo.
    answer: 께
    wrong: 께서 | 에서
    why: The teacher receives the present, so use *께*, the honorific of *한테*.
  tea:
    order: Grandmother is drinking tea.
    answer: 할머니께서 차를 드세요. | 차를 할머니께서 드세요.
    wrong: 주무세요
    why: The verb *드시다* covers drinking as well as eating.
  teacher-teaches:
    order: The teacher teaches Korean.
    answer: 선생님께서 한국어를 가르치세요. | 한국어를 선생님께서 가르치세요.
    wrong: 선생님께
    why: An honoured subject takes *께서*, and the verb matches it.
  sleep-well:
    translate: Did you sleep well? (to your grandfather)
    answer: (잘/안녕히) 주무셨어요? | 할아버지, (잘/안녕히) 주무셨어요? | (잘/안녕히) 주무셨습니까?
    wrong: 자셨어요 | 주무세요
    why: Sleeping has its own honorific verb, *주무시다*.
  where-live:
    translate: Where do you live? (honorific)
    answer: (어디에/어디/어디에서/어디서) (사세요/사십니까/사셔요)?
    wrong: 살으세요 | 살세요
    why: The stem *살* drops its *ㄹ* before the honorific.
  parents:
    translate: My parents are in Seoul. (honorific)
    answer: (/제/저희/우리) 부모님(은/께서/께서는/이) 서울에 (계세요/계십니다).
    wrong: 있으세요 | 서울에서
    why: Respected people being in a place calls for *계세요*.
