title: "Making suggestions: ㄹ까요?"
note: |
  To ask "Shall we?" or "Shall I?", add *-(으)ㄹ까요?* to the stem. It attaches in the same way as the future.

  | Stem ends in | Verb | Suggestion |
  |---|---|---|
  | a vowel | *가다* | *갈까요?* |
  | a consonant | *먹다* | *먹을까요?* |
  | *ㄹ* | *열다* | *열까요?* |

  Context shows who is meant. With *같이*, "together", or *우리*, "we", it is a suggestion. With *제가* it is an offer: *제가 할까요?*, "Shall I do it?" With any other subject it wonders aloud: *비가 올까요?*, "Do you think it will rain?"

  **Unlike English**, everyday Korean needs no special form for "let's". The polite present does the job: *좋아요, 같이 가요*. You will also hear *-(으)ㅂ시다*, as in *갑시다*, but it sounds too commanding to use with someone senior.

  **Watch out:** *-(으)ㄹ까요* is always a question, so don't echo it in your answer. And *같이* is pronounced "gachi".
vocabulary:
  - 같이 = together = gachi
  - 우리 = we = uri
  - 점심 = lunch = jeomsim
  - 창문 = window = changmun
  - 문 = door = mun
  - 열다 = to open = yeolda
  - 닫다 = to close = datda
  - 사진 = photo = sajin
  - 찍다 = to take (a photo) = jjikda
  - 택시 = taxi = taeksi
  - 타다 = to ride = tada
  - 시작하다 = to begin = sijakada
examples:
  - <같이|together|detail> <점심을|lunch|object> <먹을까요|shall we eat|verb>? = Shall we have lunch together? = gachi jeomsimeul meogeulkkayo?
  - <좋아요|good|expression>, <열두 시에|at twelve|time> <만나요|let's meet|verb>. = Sure, let's meet at twelve. = joayo, yeoldu sie mannayo.
exercises:
  drink:
    choice: 커피 한 잔 ___? = Shall we have a cup of coffee? = keopi han jan ___?
    answer: 마실까요
    wrong: 마시을까요 | 마셔까요
    why: The vowel stem *마시* takes *-ㄹ까요*.
  sit:
    choice: 여기에 ___? = Shall we sit here? = yeogie ___?
    answer: 앉을까요
    wrong: 앉까요 | 앉아까요
    why: The stem *앉* ends in a consonant, so it takes *-을까요*.
  open:
    choice: 창문을 ___? = Shall I open the window? = changmuneul ___?
    answer: 열까요
    wrong: 열을까요 | 여까요
    why: A stem in *ㄹ* uses its own *ㄹ* and adds only *까요*.
  accept:
    choice: 네, 같이 ___. = Yes, let's go together. = ne, gachi ___.
    answer: 가요
    wrong: 갈까요 | 갔어요
    why: You accept with the polite present, since *갈까요* can only ask.
  close:
    gap: 제가 문을 ___? = Shall I close the door? (닫다) = jega muneul ___?
    answer: 닫을까요 | 닫아 드릴까요 | 닫아 줄까요
    wrong: 닫까요 | 닫을게요
    why: With *제가* the ending makes an offer, and *닫* needs *-을*.
  begin:
    gap: 지금 ___? = Shall we begin now? (시작하다) = jigeum ___?
    answer: 시작할까요
    wrong: 시작해까요 | 시작하까요
    why: The *ㄹ* goes under the stem's last block, *하*.
  wonder:
    gap: 이 빵이 ___? = Do you think this bread will be tasty? (맛있다) = i ppangi ___?
    answer: 맛있을까요
    wrong: 맛있까요 | 맛있을게요
    why: With a thing as the subject, the ending asks for a guess.
  photo:
    order: Shall we take a photo together?
    answer: 같이 사진을 찍을까요? | 사진을 같이 찍을까요?
    wrong: 찍까요
    why: The consonant stem *찍* takes *-을까요* and closes the sentence.
  what-time:
    order: What time shall we meet?
    answer: 몇 시에 만날까요?
    wrong: 만날게요
    why: A question word can be combined with the suggestion ending.
  taxi:
    translate: Shall we take a taxi?
    answer: (우리) 택시(를) (탈까요/타고 갈까요)?
    wrong: 타을까요 | 탔어요
    why: You "ride" a taxi, and the stem *타* ends in a vowel.
  what-eat:
    translate: What shall we eat?
    answer: (우리) (뭐/뭘/뭐를/무엇을) 먹을까요?
    wrong: 먹까요 | 어디
    why: The stem *먹* ends in a consonant and needs *-을까요*.
  film:
    translate: Shall we watch a film together?
    answer: (우리) 같이 영화(를) 볼까요? | (우리) 영화(를) 같이 볼까요? | (우리) 함께 영화(를) 볼까요? | (우리) 영화(를) 함께 볼까요?
    wrong: 봐까요 | 봤어요
    why: Build on the stem *보*, not on the present form *봐요*.
