level: A1
words:
  watashi:
    pronoun: 私 = I, me = わたし
    note: Leave it out whenever it is clear that you mean yourself.
    example: <私も|I too|topic><会社員|office worker|complement><です|am|verb>。 = I'm an office worker too. = わたし も かいしゃいん です。
    lesson: wa-and-desu
  hito:
    noun: 人 = person = ひと
    example: <あの人は|as for that person|topic><私の先生|my teacher|complement><です|is|verb>。 = That person is my teacher. = あの ひと は わたし の せんせい です。
    lesson: kore-sore-are
  tomodachi:
    noun: 友達 = friend = ともだち
    example: <友達と|with a friend|detail><海に|to the sea|place><行きます|go|verb>。 = I'm going to the seaside with a friend. = ともだち と うみ に いきます。
    lesson: ni-vs-de
  kazoku:
    noun: 家族 = family = かぞく
    example: <家族は|as for my family|topic><カナダに|in Canada|place><います|is|verb>。 = My family is in Canada. = かぞく は カナダ に います。
    lesson: aru-and-iru
  haha:
    noun: 母 = my mother = はは
    note: Someone else's mother is *お母さん* (okāsan), which is also what you call your own to her face.
    example: <母は|as for my mother|topic><花が|flowers|subject><好き|liked|complement><です|are|verb>。 = My mother likes flowers. = はは は はな が すき です。
    lesson: likes-with-ga
  chichi:
    noun: 父 = my father = ちち
    note: Someone else's father is *お父さん* (otōsan).
    example: <父は|as for my father|topic><お酒を|alcohol|object><飲みません|doesn't drink|verb>。 = My father doesn't drink. = ちち は おさけ を のみません。
    lesson: masu-and-o
  ani:
    noun: 兄 = my older brother = あに
    example: <兄は|as for my older brother|topic><エンジニア|engineer|complement><です|is|verb>。 = My older brother is an engineer. = あに は エンジニア です。
    lesson: wa-and-desu
  ane:
    noun: 姉 = my older sister = あね
    example: <姉の自転車|my older sister's bicycle|complement><です|it is|verb>。 = It's my older sister's bicycle. = あね の じてんしゃ です。
    lesson: linking-nouns-with-no
  otouto:
    noun: 弟 = younger brother = おとうと
    example: <弟が|younger brothers|subject><二人|two people|detail><います|there are|verb>。 = I have two younger brothers. = おとうと が ふたり います。
    lesson: counters
  imouto:
    noun: 妹 = younger sister = いもうと
    example: <妹は|as for my younger sister|topic><歌が|singing|subject><上手|skilful|complement><です|is|verb>。 = My younger sister is good at singing. = いもうと は うた が じょうず です。
    lesson: likes-with-ga
  kodomo:
    noun: 子供 = child = こども
    example: <庭に|in the garden|place><子供が|children|subject><います|there are|verb>。 = There are children in the garden. = にわ に こども が います。
    lesson: aru-and-iru
  sensei:
    noun: 先生 = teacher = せんせい
    note: It is a title of respect, also used for doctors. Teachers describe their own job as *教師* (kyōshi).
    example: <先生に|to the teacher|recipient><聞いてください|please ask|verb>。 = Please ask the teacher. = せんせい に きいて ください。
    lesson: te-form
  gakusei:
    noun: 学生 = student = がくせい
    example: <妹は|as for my younger sister|topic><学生|student|complement><じゃありません|is not|negation>。 = My younger sister isn't a student. = いもうと は がくせい じゃ ありません。
    lesson: questions-and-negatives
  isha:
    noun: 医者 = doctor = いしゃ
    example: <祖父は|as for my grandfather|topic><医者|doctor|complement><でした|was|verb>。 = My grandfather was a doctor. = そふ は いしゃ でした。
    lesson: polite-past
  namae:
    noun: 名前 = name = なまえ
    example: <犬の名前は|as for the dog's name|topic><ポチ|Pochi|complement><です|is|verb>。 = The dog's name is Pochi. = いぬ の なまえ は ポチ です。
    lesson: linking-nouns-with-no
  te:
    noun: 手 = hand = て
    example: <手を|hands|object><洗ってください|please wash|verb>。 = Please wash your hands. = て を あらって ください。
    lesson: te-form
  me:
    noun: 目 = eye = め
    example: <この猫は|as for this cat|topic><目が|eyes|subject><青い|blue|complement><です|are|verb>。 = This cat has blue eyes. = この ねこ は め が あおい です。
    lesson: wa-vs-ga
  ashi:
    noun: 足 = foot, leg = あし
    note: One word covers both the foot and the leg.
    example: <兄は|as for my brother|topic><足が|legs|subject><長い|long|complement><です|are|verb>。 = My brother has long legs. = あに は あし が ながい です。
    lesson: wa-vs-ga
  atama:
    noun: 頭 = head = あたま
    example: <昨日は|yesterday|time><頭が|head|subject><痛かったです|was painful|complement>。 = I had a headache yesterday. = きのう は あたま が いたかった です。
    lesson: adjective-tenses
