title: "Casual speech with friends: 반말"
note: |
  With close friends, children and close family, Koreans use *반말*, casual speech. For most verbs you just drop *요*: *먹어*, *갔어*. That one form makes statements, questions and commands. A few things change more.

  | Polite | Casual |
  |---|---|
  | *학생이에요*, *의사예요* | *학생이야*, *의사야* |
  | *갈 거예요* | *갈 거야* |
  | *같이 가요* | *같이 가자* |
  | *가지 마세요* | *가지 마* |
  | *네*, *아니요* | *응*, *아니* |
  | *저*, *제*, *제가* | *나*, *내*, *내가* |

  Here you can finally say "you": *너*, or *네가* as a subject, usually pronounced *니가*. To call a friend by name, add *아* after a consonant or *야* after a vowel: *지민아*, *민수야*.

  **Watch out:** English speakers often relax their language to seem friendly. In Korean, dropping *요* is rude with an adult stranger, a shop assistant or an older person who is not close to you. And keep the style consistent, since humble *저* does not go with a casual ending.
tip: Adults agree before switching to casual speech. The older person usually proposes it with *우리 말 놓을까요?*, "Shall we drop the formalities?"
vocabulary:
  - 나 = I (casual) = na
  - 내 = my (casual) = nae
  - 내가 = I (casual subject) = naega
  - 너 = you (casual) = neo
  - 응 = yeah = eung
  - 아니 = no (casual) = ani
  - 걱정하다 = to worry = geokjeonghada
  - 고마워 = thanks (casual) = gomawo
examples:
  - <민수야|hey, Minsu|expression>, <지금|now|time> <어디야|where are you|question>? = Minsu, where are you now? = minsuya, jigeum eodiya?
  - <내일|tomorrow|time> <같이|together|detail> <영화|a film|object> <보자|let's watch|verb>. = Let's watch a film together tomorrow. = naeil gachi yeonghwa boja.
exercises:
  my-bag:
    choice: 그거 내 가방___. = That's my bag. (to a close friend) = geugeo nae gabang___.
    answer: 이야
    wrong: 야 | 이에
    why: After a consonant, *이에요* becomes *이야*.
  stranger:
    choice: 이거 ___? = How much is this? (to a shopkeeper) = igeo ___?
    answer: 얼마예요
    wrong: 얼마야 | 얼마니
    why: A shopkeeper is a stranger, so the polite ending stays.
  pronoun:
    choice: ___ 오늘 바빠. = I'm busy today. (to a close friend) = ___ oneul bappa.
    answer: 나는
    wrong: 저는 | 너는
    why: A casual ending goes with *나*, not with humble *저*.
  calling:
    choice: ___, 밥 먹었어? = Jimin, have you eaten? (to a close friend) = ___, bap meogeosseo?
    answer: 지민아
    wrong: 지민야 | 지민을
    why: A name that ends in a consonant is called with *아*.
  lets-rest:
    gap: 우리 좀 ___. = Let's rest a bit. (쉬다, casual "let's" form) = uri jom ___.
    answer: 쉬자
    wrong: 쉬어자 | 쉬세요
    why: Casual "let's" is *-자* on the bare stem.
  future:
    gap: 주말에 뭐 할 ___? = What are you going to do at the weekend? (casual) = jumare mwo hal ___?
    answer: 거야 | 거니
    wrong: 거예 | 거이야
    why: The future *거예요* becomes *거야*.
  yeah:
    gap: ___, 나도 갈게. = Yeah, I'll go too. (casual) = ___, nado galge.
    answer: 응 | 어 | 그래
    wrong: 네 | 아니
    why: The casual partner of *네* is *응*.
  ill-buy:
    order: I'll buy the coffee. (casual)
    answer: 커피는 내가 살게. | 내가 커피는 살게.
    wrong: 제가
    why: The offer *살게요* loses its *요*, and *제가* becomes *내가*.
  lets-meet:
    order: Let's meet in front of the station. (casual)
    answer: 역 앞에서 만나자.
    wrong: 만나요
    why: The suggestion ending *-자* closes the sentence.
  worry:
    translate: Don't worry. (casual)
    answer: (걱정하지/걱정) 마. | 걱정하지 (마라/말아).
    wrong: 마세요 | 안
    why: The request *-지 마세요* shortens to *-지 마*.
  yesterday:
    translate: What did you do yesterday? (casual)
    answer: (/너/너는) 어제 (뭐/뭘) (했어/했니/했냐)? | (넌 어제/어제 너/어제 너는) (뭐/뭘) (했어/했니/했냐)?
    wrong: 했어요 | 하자
    why: The casual past is the polite past without *요*.
  my-friend:
    translate: Yuna (유나) is my friend. (casual)
    answer: 유나(는/가) 내 친구야.
    wrong: 제 | 친구이야
    why: "\"My\" is *내*, and a noun that ends in a vowel takes *야*."
