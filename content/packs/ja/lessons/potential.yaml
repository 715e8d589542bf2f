title: Saying what you can do
note: |
  The potential form says "can" in a single word. It is shorter and more common in speech than *ことができる*.

  | Group | Change | Example |
  |---|---|---|
  | u-verbs | the last u sound becomes e, plus る | *話せる* (はなせる), *読める* (よめる) |
  | ru-verbs | る becomes られる | *食べられる* (たべられる) |
  | irregular | learn these two | *できる*, *来られる* (こられる) |

  Every potential verb conjugates as a ru-verb: *話せます* (はなせます), *話せない* (はなせない). In conversation many people drop the *ら* and say *食べれる* (たべれる), but careful writing keeps it.

  The object usually takes *が* in place of *を*. To say that you have gained an ability, add *ようになる*: *泳げるようになりました* (およげるようになりました).

  **Watch out:** English also uses "can" for things that simply reach your eyes or ears. Japanese has separate verbs for that, *見える* (みえる) and *聞こえる* (きこえる). The verb *わかる* already includes "can" and needs no potential form.
vocabulary:
  - 中国語 = Chinese language = ちゅうごくご
  - 運転 = driving = うんてん
  - 海 = sea = うみ
  - 朝 = morning = あさ
  - 早く = early = はやく
  - すみません = excuse me, sorry = すみません
  - 行けません = can't go = いけません
  - やっと = at last = やっと
  - 泳げる = can swim = およげる
  - 声 = voice = こえ
  - 聞こえません = is not audible = きこえません
  - 聞きません = don't listen = ききません
  - 見えません = is not visible = みえません
  - 使えます = can use = つかえます
  - 使います = use = つかいます
  - 全然 = not at all = ぜんぜん
  - 眠れません = can't sleep = ねむれません
  - 読めます = can read = よめます
  - 来られます = can come = こられます
  - 食べられません = can't eat = たべられません
readings:
  話せます: はなせます
  話しられます: はなしられます
  話しできます: はなしできます
  見えます: みえます
  見せます: みせます
  起きられません: おきられません
  起けません: おけません
  起きできません: おきできません
examples:
  - <漢字が|kanji|subject><少し|a little|detail><読めます|can be read|verb>。 = I can read a few kanji. = かんじ が すこし よめます。
  - <納豆が|natto|subject><食べられるように|so that I can eat|detail><なりました|it has become|verb>。 = I've become able to eat natto. = なっとう が たべられる よう に なりました。
exercises:
  can-speak:
    choice: 姉は中国語が___。 = My sister can speak Chinese. = あね は ちゅうごくご が ___。
    answer: 話せます
    wrong: 話しられます | 話しできます
    why: The *す* of a u-verb becomes *せ* in the potential.
  can-drive:
    choice: 車の運転が___か。 = Can you drive? = くるま の うんてん が ___ か。
    answer: できます
    wrong: しられます | すれます
    why: The potential of *する* is a different word, *できる*.
  sea-visible:
    choice: 窓から海が___。 = You can see the sea from the window. = まど から うみ が ___。
    answer: 見えます
    wrong: 見ます | 見せます
    why: The sea is simply in view, so the verb is *見える*.
  cannot-wake:
    choice: 朝早く___。 = I can't get up early in the morning. = あさ はやく ___。
    answer: 起きられません
    wrong: 起けません | 起きできません
    why: The ru-verb *起きる* takes *られる*.
  cannot-go:
    gap: すみません、明日は___。 = Sorry, I can't go tomorrow. (polite, one word) = すみません、 あした は ___。
    answer: 行けません | いけません | 行かれません | いかれません
    wrong: 行きません | 行きました
    why: The potential of *行く* is *行ける*, here in the polite negative.
  became-swim:
    gap: やっと___ようになりました。 = I have finally become able to swim. = やっと ___ よう に なりました。
    answer: 泳げる | およげる
    wrong: 泳ぐ | 泳いだ
    why: A new ability is the plain potential plus *ようになる*.
  cannot-hear:
    gap: 声がよく___。 = I can't hear your voice well. (polite) = こえ が よく ___。
    answer: 聞こえません | きこえません | 聞こえないです | きこえないです | 聞き取れません | ききとれません
    wrong: 聞きません | 見えません
    why: The sound is not reaching you, which is *聞こえない*.
  use-card:
    order: Can I use a card at this shop?
    answer: この 店 で カード が 使えます か。 | カード が この 店 で 使えます か。
    wrong: 使います
    why: The thing that can be used takes *が* before *使えます*.
  could-not-sleep:
    order: I couldn't sleep at all yesterday.
    answer: 昨日 は 全然 眠れません でした。 | 昨日 全然 眠れません でした。
    wrong: できません
    why: The potential *眠れる* forms its past negative like any other verb.
  read-kanji:
    translate: I can read kanji. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (漢字/かんじ) (が/を/は) (読めます/よめます)。 | (/私 は/わたし は/僕 は/ぼく は) (漢字/かんじ) を (読む/よむ) こと が できます。
    wrong: 読みます
    why: The *む* of *読む* becomes *め*.
  come-tomorrow:
    translate: Can you come tomorrow? (polite)
    answer: (/あなた は) (明日/あした) (/は) (来られます/こられます/来れます/これます/来る こと が できます/くる こと が できます) か。
    wrong: 来ます | に
    why: The irregular *来る* has the potential *来られる*.
  cannot-eat:
    translate: I can't eat meat. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (肉/にく/お肉/おにく) (が/は/を) (食べられません/たべられません/食べれません/たべれません/食べられない です/たべられない です)。 | (/私 は/わたし は/僕 は/ぼく は) (肉/にく) を (食べる/たべる) こと が できません。
    wrong: 食べません
    why: The form *食べられません* means "can't", while *食べません* is only "don't".
