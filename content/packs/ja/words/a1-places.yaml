level: A1
words:
  ie:
    noun: 家 = house, home = いえ
    example: <家で|at home|place><映画を|films|object><見ます|watch|verb>。 = I watch films at home. = いえ で えいが を みます。
    lesson: ni-vs-de
  heya:
    noun: 部屋 = room = へや
    example: <明るい部屋|a bright room|complement><ですね|it is, isn't it|verb>。 = What a bright room. = あかるい へや です ね。
    lesson: adjectives
  gakkou:
    noun: 学校 = school = がっこう
    example: <学校は|as for school|topic><八時半から|from half past eight|time><です|is|verb>。 = School starts at half past eight. = がっこう は はちじ はん から です。
    lesson: telling-time
  kaisha:
    noun: 会社 = company, office = かいしゃ
    example: <地下鉄で|by subway|detail><会社に|to the office|place><行きます|go|verb>。 = I take the subway to the office. = ちかてつ で かいしゃ に いきます。
    lesson: ni-vs-de
  eki:
    noun: 駅 = station = えき
    example: <次の駅は|as for the next station|topic><どこ|where|question><ですか|is it?|verb>。 = What is the next station? = つぎ の えき は どこ です か。
    lesson: kore-sore-are
  mise:
    noun: 店 = shop, restaurant = みせ
    example: <あの店に|into that shop|place><入りましょう|let's enter|verb>。 = Let's go into that shop. = あの みせ に はいりましょう。
    lesson: invitations
  byouin:
    noun: 病院 = hospital, clinic = びょういん
    note: Keep the second sign small. A *美容院* (biyōin) is a hair salon.
    example: <今朝|this morning|time>、<病院に|to the clinic|place><行きました|went|verb>。 = I went to the doctor's this morning. = けさ、 びょういん に いきました。
    lesson: polite-past
  ginkou:
    noun: 銀行 = bank = ぎんこう
    example: <銀行は|as for the bank|topic><三時まで|until three|time><です|is|verb>。 = The bank is open until three. = ぎんこう は さんじ まで です。
    lesson: telling-time
  kouen:
    noun: 公園 = park = こうえん
    example: <公園で|in the park|place><テニスを|tennis|object><します|do|verb>。 = I play tennis in the park. = こうえん で テニス を します。
    lesson: ni-vs-de
  toire:
    noun: トイレ = toilet = トイレ
    example: <トイレは|as for the toilet|topic><あそこ|over there|place><です|is|verb>。 = The toilet is over there. = トイレ は あそこ です。
    lesson: kore-sore-are
  densha:
    noun: 電車 = train = でんしゃ
    example: <あ|oh|expression>、<電車が|the train|subject><来ました|came|verb>。 = Oh, here comes the train. = あ、 でんしゃ が きました。
    lesson: wa-vs-ga
  kuruma:
    noun: 車 = car = くるま
    example: <父の車|my father's car|complement><です|it is|verb>。 = It's my father's car. = ちち の くるま です。
    lesson: linking-nouns-with-no
  jitensha:
    noun: 自転車 = bicycle = じてんしゃ
    example: <自転車で|by bicycle|detail><帰ります|go home|verb>。 = I cycle home. = じてんしゃ で かえります。
    lesson: ni-vs-de
  michi:
    noun: 道 = road, way = みち
    example: <道が|the way|subject><わかりません|is not understood|verb>。 = I don't know the way. = みち が わかりません。
    lesson: likes-with-ga
  kuni:
    noun: 国 = country = くに
    example: <スイスは|as for Switzerland|topic><きれいな国|a beautiful country|complement><です|is|verb>。 = Switzerland is a beautiful country. = スイス は きれい な くに です。
    lesson: adjectives
  yama:
    noun: 山 = mountain = やま
    example: <あの山は|as for that mountain|topic><富士山|Mount Fuji|complement><ですか|is it?|verb>。 = Is that mountain Fuji? = あの やま は ふじさん です か。
    lesson: kore-sore-are
  umi:
    noun: 海 = sea = うみ
    example: <沖縄の海で|in the sea of Okinawa|place><泳ぎました|swam|verb>。 = I swam in the sea in Okinawa. = おきなわ の うみ で およぎました。
    lesson: polite-past
  migi:
    noun: 右 = right = みぎ
    example: <右に|to the right|place><曲がってください|please turn|verb>。 = Please turn right. = みぎ に まがって ください。
    lesson: te-form
  hidari:
    noun: 左 = left = ひだり
    example: <出口は|as for the exit|topic><左に|on the left|place><あります|is|verb>。 = The exit is on the left. = でぐち は ひだり に あります。
    lesson: aru-and-iru
  ue:
    noun: 上 = top, above = うえ
    example: <眼鏡は|as for the glasses|topic><テーブルの上に|on the table|place><あります|are|verb>。 = Your glasses are on the table. = めがね は テーブル の うえ に あります。
    lesson: aru-and-iru
  shita:
    noun: 下 = underneath, below = した
    example: <ベッドの下に|under the bed|place><犬が|a dog|subject><います|there is|verb>。 = There's a dog under the bed. = ベッド の した に いぬ が います。
    lesson: aru-and-iru
  naka:
    noun: 中 = inside = なか
    example: <中で|inside|place><待ってください|please wait|verb>。 = Please wait inside. = なか で まって ください。
    lesson: te-form
  mae:
    noun: 前 = front, before = まえ
    example: <ホテルの前で|in front of the hotel|place><会いましょう|let's meet|verb>。 = Let's meet in front of the hotel. = ホテル の まえ で あいましょう。
    lesson: invitations
