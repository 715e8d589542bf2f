level: A1
words:
  mizu:
    noun: 水 = water = みず
    note: Hot water has a word of its own, *お湯* (oyu).
    example: <冷たい水を|cold water|object><飲んでください|please drink|verb>。 = Have some cold water. = つめたい みず を のんで ください。
    lesson: te-form
  ocha:
    noun: お茶 = tea, green tea = おちゃ
    example: <お茶を|tea|object><飲みましょう|let's drink|verb>。 = Let's have some tea. = おちゃ を のみましょう。
    lesson: invitations
  gohan:
    noun: ご飯 = cooked rice, meal = ごはん
    note: Uncooked rice is *米* (kome).
    example: <七時に|at seven|time><ご飯を|a meal|object><食べます|eat|verb>。 = We eat at seven. = しちじ に ごはん を たべます。
    lesson: telling-time
  pan:
    noun: パン = bread = パン
    example: <スーパーで|at the supermarket|place><パンを|bread|object><買います|buy|verb>。 = I buy bread at the supermarket. = スーパー で パン を かいます。
    lesson: ni-vs-de
  niku:
    noun: 肉 = meat = にく
    example: <これは|as for this|topic><何の肉|meat of what|question><ですか|is it?|verb>。 = What kind of meat is this? = これ は なん の にく です か。
    lesson: kore-sore-are
  sakana:
    noun: 魚 = fish = さかな
    example: <この魚は|as for this fish|topic><新鮮|fresh|complement><です|is|verb>。 = This fish is fresh. = この さかな は しんせん です。
    lesson: adjectives
  yasai:
    noun: 野菜 = vegetable = やさい
    example: <毎日|every day|time><野菜を|vegetables|object><食べます|eat|verb>。 = I eat vegetables every day. = まいにち やさい を たべます。
    lesson: masu-and-o
  kudamono:
    noun: 果物 = fruit = くだもの
    example: <どんな果物が|what kind of fruit|question><好き|liked|complement><ですか|is?|verb>。 = What fruit do you like? = どんな くだもの が すき です か。
    lesson: likes-with-ga
  tamago:
    noun: 卵 = egg = たまご
    example: <卵を|eggs|object><二つ|two|detail><使います|use|verb>。 = You use two eggs. = たまご を ふたつ つかいます。
    lesson: counters
  gyuunyuu:
    noun: 牛乳 = milk = ぎゅうにゅう
    example: <牛乳は|as for the milk|topic><冷蔵庫に|in the fridge|place><あります|is|verb>。 = The milk is in the fridge. = ぎゅうにゅう は れいぞうこ に あります。
    lesson: aru-and-iru
  koohii:
    noun: コーヒー = coffee = コーヒー
    example: <コーヒーを|coffee|object><飲みませんか|won't you drink?|verb>。 = Would you like to have a coffee? = コーヒー を のみません か。
    lesson: invitations
  osake:
    noun: お酒 = alcohol, sake = おさけ
    note: It means any alcoholic drink. To order what English calls sake, ask for *日本酒* (nihonshu).
    example: <これは|as for this|topic><強いお酒|strong alcohol|complement><です|is|verb>。 = This is a strong drink. = これ は つよい おさけ です。
    lesson: adjectives
  ryouri:
    noun: 料理 = cooking, dish = りょうり
    example: <タイ料理が|Thai food|subject><大好き|much loved|complement><です|is|verb>。 = I love Thai food. = タイ りょうり が だいすき です。
    lesson: likes-with-ga
  asagohan:
    noun: 朝ご飯 = breakfast = あさごはん
    example: <朝ご飯は|as for breakfast|topic><何時から|from what time|question><ですか|is it?|verb>。 = What time does breakfast start? = あさごはん は なんじ から です か。
    lesson: telling-time
  hashi:
    noun: 箸 = chopsticks = はし
    example: <箸で|with chopsticks|detail><食べます|eat|verb>。 = I eat with chopsticks. = はし で たべます。
    lesson: ni-vs-de
  oishii:
    adjective: おいしい = tasty, delicious = おいしい
    forms: { negative: おいしくない, past: おいしかった }
    example: <昨日のすしは|as for yesterday's sushi|topic><おいしかったです|was tasty|complement>。 = Yesterday's sushi was delicious. = きのう の すし は おいしかった です。
    lesson: adjective-tenses
  amai:
    adjective: 甘い = sweet = あまい
    forms: { negative: 甘くない, past: 甘かった }
    example: <甘いものが|sweet things|subject><好き|liked|complement><です|are|verb>。 = I have a sweet tooth. = あまい もの が すき です。
    lesson: likes-with-ga
  karai:
    adjective: 辛い = spicy, hot = からい
    forms: { negative: 辛くない, past: 辛かった }
    example: <このカレーは|as for this curry|topic><辛くないです|is not spicy|complement>。 = This curry isn't spicy. = この カレー は からくない です。
    lesson: adjective-tenses
