title: "Can and cannot: ㄹ 수 있어요 and 못"
note: |
  To say that you can do something, add *-(으)ㄹ 수 있어요* to the stem. It literally means "there is a way to", so the opposite simply uses *없어요*.

  | Can | Cannot | Cannot (short) |
  |---|---|---|
  | *갈 수 있어요* | *갈 수 없어요* | *못 가요* |
  | *먹을 수 있어요* | *먹을 수 없어요* | *못 먹어요* |
  | *운전할 수 있어요* | *운전할 수 없어요* | *운전 못 해요* |

  In conversation the short form with *못* is the more common. It stands in the same position as *안*, so it also splits a verb made of a noun and *하다*. For the past, change the last word: *갈 수 없었어요* or *못 갔어요*.

  **Watch out:** with your own actions, *안* often suggests that you choose not to, while *못* means that something stops you. English "I didn't sleep" hides the difference, but Korean says *못 잤어요* unless you stayed up on purpose. Turn down an invitation with *못 가요*, since *안 가요* sounds like a refusal.
vocabulary:
  - 못 = cannot = mot
  - 수 = way, possibility = su
  - 운전하다 = to drive = unjeonhada
  - 수영하다 = to swim = suyeonghada
  - 자전거 = bicycle = jajeongeo
  - 한글 = Hangul = hangeul
  - 영어 = English = yeongeo
  - 미안해요 = I'm sorry = mianhaeyo
  - 찾다 = to find = chatda
  - 잘 = well = jal
examples:
  - <한글을|Hangul|object> <읽을 수 있어요|can read|verb>. = I can read Hangul. = hangeureul ilgeul su isseoyo.
  - <미안해요|sorry|expression>, <오늘은|as for today|topic> <못|cannot|negation> <가요|go|verb>. = Sorry, I can't go today. = mianhaeyo, oneureun mot gayo.
exercises:
  bike:
    choice: 자전거를 ___ 수 있어요. = I can ride a bicycle. = jajeongeoreul ___ su isseoyo.
    answer: 탈
    wrong: 타 | 타을
    why: The vowel stem *타* takes *ㄹ* before *수*.
  cannot-find:
    choice: 우산을 찾을 수 ___. = I can't find my umbrella. = usaneul chajeul su ___.
    answer: 없어요
    wrong: 안 있어요 | 아니에요
    why: "\"There is no way\" uses *없어요*, the opposite of *있어요*."
  cannot-drive:
    choice: 오늘은 ___. = I can't drive today. = oneureun ___.
    answer: 운전 못 해요
    wrong: 못 운전해요 | 운전해요 못
    why: Like *안*, the word *못* goes between the noun and *해요*.
  could-not-meet:
    choice: 어제 친구를 만날 수 ___. = I couldn't meet my friend yesterday. = eoje chingureul mannal su ___.
    answer: 없었어요
    wrong: 없어요 | 있었어요
    why: The tense and the negative both sit in the last word.
  photo:
    gap: 여기에서 사진을 ___ 수 있어요. = You can take photos here. (찍다) = yeogieseo sajineul ___ su isseoyo.
    answer: 찍을
    wrong: 찍어 | 찍고
    why: The stem *찍* ends in a consonant, so it takes *-을*.
  sleep:
    gap: 어제 잘 ___ 잤어요. = I couldn't sleep well last night. = eoje jal ___ jasseoyo.
    answer: 못
    wrong: 안 | 수
    why: You wanted to sleep and something stopped you, which is *못*.
  make:
    gap: 비빔밥을 ___ 수 있어요. = I can make bibimbap. (만들다) = bibimbabeul ___ su isseoyo.
    answer: 만들
    wrong: 만들을 | 만들어
    why: A stem that ends in *ㄹ* adds nothing before *수*.
  swim:
    order: You can swim in the sea.
    answer: 바다에서 수영할 수 있어요.
    wrong: 못
    why: The three parts *수영할 수 있어요* always keep this order.
  no-alcohol:
    order: I can't drink alcohol.
    answer: 저는 술을 못 마셔요. | 술을 저는 못 마셔요.
    wrong: 수
    why: The short form is just *못* before the ordinary present.
  come:
    translate: Can you come tomorrow?
    answer: 내일 (올/오실) 수 (있어요/있으세요)?
    wrong: 와 | 없어요
    why: The stem *오* takes *ㄹ*, followed by *수 있어요*.
  no-meat:
    translate: I can't eat meat.
    answer: (저는/전/저/제가/나는/) 고기(를/는/) (못 먹어요/먹을 수 없어요/먹지 못해요).
    wrong: 안 | 먹을
    why: Being unable is *못*. With *안* it would be your choice.
  english:
    translate: Can you speak English?
    answer: 영어(를) (할/하실) 수 (있어요/있으세요)? | 영어(로/를) 말할 수 있어요? | 영어(를) 할 줄 알아요? | 영어(를) (할 줄 아세요/하실 줄 아세요/하세요/해요)?
    wrong: 해 | 못
    why: In Korean you "do" a language, so the verb is *하다*.
