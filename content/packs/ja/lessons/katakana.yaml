title: Katakana for borrowed words
note: |
  Katakana has the same sounds as hiragana in more angular shapes. It spells borrowed words and foreign names, probably including yours.

  | a | i | u | e | o |
  |:-:|:-:|:-:|:-:|:-:|
  | *ア* a | *イ* i | *ウ* u | *エ* e | *オ* o |
  | *カ* ka | *キ* ki | *ク* ku | *ケ* ke | *コ* ko |
  | *サ* sa | *シ* shi | *ス* su | *セ* se | *ソ* so |
  | *タ* ta | *チ* chi | *ツ* tsu | *テ* te | *ト* to |
  | *ナ* na | *ニ* ni | *ヌ* nu | *ネ* ne | *ノ* no |
  | *ハ* ha | *ヒ* hi | *フ* fu | *ヘ* he | *ホ* ho |
  | *マ* ma | *ミ* mi | *ム* mu | *メ* me | *モ* mo |
  | *ヤ* ya | | *ユ* yu | | *ヨ* yo |
  | *ラ* ra | *リ* ri | *ル* ru | *レ* re | *ロ* ro |
  | *ワ* wa | | | | *ヲ* o |
  | *ン* n | | | | |

  Dots, circles and small signs work as in hiragana, but a long vowel is written with a bar: *コーヒー* (kōhī), "coffee".

  **Unlike English**, Japanese has no l and few consonants without a vowel, so "hotel" becomes *ホテル* (hoteru).

  **Watch out:** the long strokes of *シ* (shi) and *ン* (n) sweep upwards, while those of *ツ* (tsu) and *ソ* (so) fall from the top.
tip: Borrowed words can shift in meaning. A *マンション* (manshon) is an ordinary block of flats, and a *コンセント* (konsento) is a wall socket.
teachesScript: true
vocabulary:
  - コーヒー = coffee = コーヒー
  - バス = bus = バス
  - パン = bread = パン
  - カメラ = camera = カメラ
  - トイレ = toilet = トイレ
  - ホテル = hotel = ホテル
  - タクシー = taxi = タクシー
  - テレビ = television = テレビ
  - ケーキ = cake = ケーキ
  - アメリカ = the United States = アメリカ
examples:
  - <コーヒー|coffee|object>、<ください|please give|verb>。 = A coffee, please. = コーヒー、 ください。
  - <このケーキ|this cake|topic>、<おいしい|tasty|complement>！ = This cake is delicious! = この ケーキ、 おいしい！
exercises:
  sign-shi:
    choice: Which katakana is read "shi"?
    answer: シ
    wrong: ツ | ン
    why: The two short strokes of *シ* (shi) lie nearly flat, while those of *ツ* (tsu) stand up.
  sign-ku:
    choice: Which katakana is read "ku"?
    answer: ク
    wrong: タ | ケ
    why: The sign *ク* (ku) is empty inside. An extra stroke makes it *タ* (ta).
  coffee:
    choice: Which word is "kōhī", coffee?
    answer: コーヒー
    wrong: コヒ | コピー
    why: Both vowels are long, so each sign is followed by a bar.
  bus:
    choice: Which word is "basu", a bus?
    answer: バス
    wrong: パス | バヌ
    why: Two dots give *バ* (ba), and the final s becomes the full beat *ス* (su).
  bread:
    gap: パ___ = bread (pa-n) = パ___
    answer: ン
    wrong: ソ | シ
    why: The sign *ン* (n) has one short stroke and sweeps upwards.
  camera:
    gap: カ___ラ = camera (ka-me-ra) = カ___ラ
    answer: メ
    wrong: ナ | ヌ
    why: The middle beat is *メ* (me), which looks like a tilted cross.
  toilet:
    gap: トイ___ = toilet (to-i-re) = トイ___
    answer: レ
    wrong: ル | ノ
    why: The English l becomes an r sound, here *レ* (re).
  hotel:
    order: Spell "hoteru", a hotel.
    answer: ホ テ ル
    wrong: チ
    why: The final l of "hotel" gains a vowel and becomes *ル* (ru).
  taxi:
    order: Spell "takushī", a taxi.
    answer: タ ク シー
    wrong: ツー
    why: The x splits into *ク* (ku) and a long *シー* (shī).
  television:
    translate: Write "terebi", television, in katakana.
    answer: テ レ ビ
    wrong: ピ | チ
    why: The English v becomes a b, so the word ends in *ビ* (bi) with two dots.
  cake:
    translate: Write "kēki", cake, in katakana.
    answer: ケー キ
    wrong: クー | サ
    why: Katakana lengthens the vowel of *ケ* (ke) with a bar.
  america:
    translate: Write "Amerika" in katakana.
    answer: ア メ リ カ
    wrong: マ | ソ
    why: Foreign place names use katakana. The first sign, *ア* (a), is easy to confuse with *マ* (ma).
