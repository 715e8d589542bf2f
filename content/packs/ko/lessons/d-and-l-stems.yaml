title: Stems in ㄷ and ㄹ
note: |
  Two small groups of very common verbs gain or lose an *ㄹ*.

  In *듣다*, "to listen", *걷다*, "to walk", and *묻다*, "to ask", the final *ㄷ* becomes *ㄹ* before a vowel. Before a consonant it stays.

  A stem that really ends in *ㄹ*, such as *살다* or *만들다*, never takes the linking *으*. It also drops its *ㄹ* before an ending that starts with *ㅅ*, *ㄴ* or *ㅂ*.

  | Ending | 듣다 | 만들다 |
  |---|---|---|
  | *-어요* | *들어요* | *만들어요* |
  | *-고* | *듣고* | *만들고* |
  | *-(으)세요* | *들으세요* | *만드세요* |
  | *-(으)ㄹ까요* | *들을까요* | *만들까요* |

  Every stem in *ㄹ* behaves this way, so there is no list to learn.

  **Watch out:** as with English irregular verbs, the spelling doesn't tell you which *ㄷ* stems change. *닫다*, "to close", and *받다*, "to receive", are regular: *닫아요*, *받아요*.
vocabulary:
  - 듣다 = to listen = deutda
  - 걷다 = to walk = geotda
  - 묻다 = to ask = mutda
  - 받다 = to receive = batda
  - 알다 = to know = alda
  - 팔다 = to sell = palda
  - 놀다 = to play = nolda
  - 공원 = park = gongwon
  - 길 = road, way = gil
  - 선물 = present = seonmul
  - 매일 = every day = maeil
  - 천천히 = slowly = cheoncheonhi
examples:
  - <매일|every day|time> <한국 노래를|Korean songs|object> <들어요|listen to|verb>. = I listen to Korean songs every day. = maeil hanguk noraereul deureoyo.
  - <창문을|the window|object> <여세요|please open|verb>. = Please open the window. = changmuneul yeoseyo.
exercises:
  walk:
    choice: 매일 공원에서 ___. = I walk in the park every day. = maeil gongwoneseo ___.
    answer: 걸어요
    wrong: 걷어요 | 거어요
    why: The *ㄷ* of *걷다*, "to walk", becomes *ㄹ* before a vowel.
  received:
    choice: 선물을 ___. = I received a present. = seonmureul ___.
    answer: 받았어요
    wrong: 발았어요 | 받었어요
    why: The verb *받다* is regular and keeps its *ㄷ*.
  make:
    choice: 집에서 ___. = Please make it at home. = jibeseo ___.
    answer: 만드세요
    wrong: 만들으세요 | 만들세요
    why: A stem in *ㄹ* takes no *으* and drops its *ㄹ* before *ㅅ*.
  want-listen:
    choice: 그 노래를 ___ 싶어요. = I want to listen to that song. = geu noraereul ___ sipeoyo.
    answer: 듣고
    wrong: 들고 | 들어고
    why: Before the consonant of *-고*, the *ㄷ* stays.
  asked:
    gap: 길을 ___. = I asked the way. (묻다) = gireul ___.
    answer: 물었어요 | 물어봤어요
    wrong: 묻었어요 | 무었어요
    why: The past ending starts with a vowel, so *묻* becomes *물*.
  listen-well:
    gap: 잘 ___. = Please listen carefully. (듣다) = jal ___.
    answer: 들으세요 | 들어 주세요 | 들어 보세요 | 들어주세요 | 들어보세요
    wrong: 듣으세요 | 드세요
    why: An *ㄹ* that comes from *ㄷ* stays put and still takes *으*.
  play:
    gap: 내일 친구하고 ___ 거예요. = I'm going to hang out with a friend tomorrow. (놀다) = naeil chinguhago ___ geoyeyo.
    answer: 놀
    wrong: 놀을 | 노를
    why: A true *ㄹ* stem needs nothing more before *거예요*.
  walk-slowly:
    order: Shall we walk slowly together?
    answer: 같이 천천히 걸을까요? | 천천히 같이 걸을까요?
    wrong: 걷을까요
    why: The ending *-을까요* begins with a vowel, so the *ㄷ* changes.
  sell:
    order: They sell flowers at the market.
    answer: 시장에서 꽃을 팔아요. | 꽃을 시장에서 팔아요.
    wrong: 파요
    why: The *ㄹ* of *팔다* stays before a vowel.
  music:
    translate: I listen to music.
    answer: (저는/전/저/제가/나는/) 음악(을) (들어요/듣습니다).
    wrong: 듣어요 | 음악에
    why: Music is a plain object, and *듣* becomes *들* before *어요*.
  open-door:
    translate: Please open the door.
    answer: 문(을) (/좀) (여세요/열어 주세요). | 문(을) (좀) 열어주세요.
    wrong: 열으세요 | 열세요
    why: The stem *열* loses its *ㄹ* before *-세요*.
  walked:
    translate: I walked a lot yesterday.
    answer: (저는/전/저/제가/나는/) 어제(는) 많이 (걸었어요/걸었습니다). | 어제(는) (저는/전/저/제가/나는/) 많이 (걸었어요/걸었습니다).
    wrong: 걷었어요 | 걸어요
    why: The past is built on the present form *걸어요*.
