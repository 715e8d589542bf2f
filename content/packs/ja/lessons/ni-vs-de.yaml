title: "Going to and doing at: に and で"
note: |
  Two particles mark places, and the verb decides which one you need.

  Use *に* (ni) for a destination, with verbs of movement such as *行きます* (ikimasu) "go", *来ます* (kimasu) "come" and *帰ります* (kaerimasu) "go home". The particle *へ* (e), written with the sign for "he", can replace it here.

  Use *で* (de) for the place where an action happens. It also marks the means, such as a vehicle or a tool.

  | Japanese | English |
  |---|---|
  | *店に行きます* (mise ni ikimasu) | I go to the shop. |
  | *店で食べます* (mise de tabemasu) | I eat at the shop. |
  | *バスで行きます* (basu de ikimasu) | I go by bus. |

  A companion takes *と* (to), which also means "and" between nouns: *友達と* (tomodachi to), "with a friend".

  **Unlike English** prepositions, particles follow their noun. The phrases can swap positions as long as the verb stays last.

  **Watch out:** do not turn every "in" or "at" into *に*. If you eat, read or buy something there, it is *で*.
vocabulary:
  - へ = to, towards = へ
  - 店 = shop, restaurant = みせ
  - で = at, by means of = で
  - 学校 = school = がっこう
  - 行きます = go = いきます
  - に = to, at = に
  - 帰ります = go home = かえります
  - と = with, and = と
  - 家 = house, home = いえ
  - 来ます = come = きます
  - 電車 = train = でんしゃ
  - 東京 = Tokyo = とうきょう
examples:
  - <電車で|by train|detail><学校に|to school|place><行きます|go|verb>。 = I go to school by train. = でんしゃ で がっこう に いきます。
  - <友達と|with a friend|detail><店で|at a shop|place><お茶を|tea|object><飲みます|drink|verb>。 = I have tea with a friend at a shop. = ともだち と みせ で おちゃ を のみます。
exercises:
  eat-at-shop:
    choice: 店___食べます。 = I eat at the shop. = みせ ___ たべます。
    answer: で
    wrong: に | へ
    why: Eating is an action that happens there, so the shop takes *で* (de).
  go-to-school:
    choice: 学校___行きます。 = I go to school. = がっこう ___ いきます。
    answer: に
    wrong: で | と
    why: School is the destination of *行きます* (ikimasu), so it takes *に* (ni).
  by-bus:
    choice: バス___帰ります。 = I go home by bus. = バス ___ かえります。
    answer: で
    wrong: に | を
    why: The bus is your means of travel, which is marked by *で* (de).
  with-friend:
    choice: 友達___テレビを見ます。 = I watch television with a friend. = ともだち ___ テレビ を みます。
    answer: と
    wrong: を | に
    why: A companion takes *と* (to).
  read-at-home:
    gap: 家___本を読みます。 = I read books at home. = いえ ___ ほん を よみます。
    answer: で
    wrong: に | を
    why: Reading takes place at home, with no movement, so use *で* (de).
  come-to-japan:
    gap: 友達は明日日本___来ます。 = My friend is coming to Japan tomorrow. = ともだち は あした にほん ___ きます。
    answer: に | へ
    wrong: で | を
    why: Japan is where the movement ends, so it takes *に* (ni) or *へ* (e).
  where-buy:
    gap: どこ___パンを買いますか。 = Where do you buy bread? = どこ ___ パン を かいます か。
    answer: で
    wrong: に | と
    why: You are asking where an action happens, so *どこ* (doko) takes *で* (de).
  train-to-tokyo:
    order: I go to Tokyo by train.
    answer: 電車 で 東京 に 行きます。 | 東京 に 電車 で 行きます。
    wrong: を
    why: The vehicle takes *で* (de) and the destination takes *に* (ni), in either order.
  buy-at-station:
    order: I buy water at the station.
    answer: 駅 で 水 を 買います。 | 水 を 駅 で 買います。
    wrong: に
    why: Buying happens at the station, so it is *駅で* (eki de).
  go-station:
    translate: I am going to the station.
    answer: (/私 は/わたし は/僕 は/ぼく は) (駅/えき) (に/へ/まで) (行きます/いきます)。
    wrong: で | 来ます
    why: The station is your destination, so *に* (ni) follows it.
  coffee-home:
    translate: I drink coffee at home.
    answer: (/私 は/わたし は/僕 は/ぼく は) (家/いえ/うち) で コーヒー を (飲みます/のみます)。 | (/私 は/わたし は/僕 は/ぼく は) コーヒー を (家/いえ/うち) で (飲みます/のみます)。
    wrong: に
    why: Home is the scene of the action, so it takes *で* (de).
  where-going:
    translate: Where are you going?
    answer: (/あなた は) (どこ/どちら) (に/へ) (行きます/いきます) か。
    wrong: で
    why: This "where" asks for a destination, so it is *どこに* (doko ni).
