title: Dots, small signs and long vowels
note: |
  A few marks give hiragana all its remaining sounds. Two dots at the top right make a consonant voiced: k becomes g, s becomes z, t becomes d and h becomes b. A small circle turns h into p.

  | a | i | u | e | o |
  |:-:|:-:|:-:|:-:|:-:|
  | *が* ga | *ぎ* gi | *ぐ* gu | *げ* ge | *ご* go |
  | *ざ* za | *じ* ji | *ず* zu | *ぜ* ze | *ぞ* zo |
  | *だ* da | *ぢ* ji | *づ* zu | *で* de | *ど* do |
  | *ば* ba | *び* bi | *ぶ* bu | *べ* be | *ぼ* bo |
  | *ぱ* pa | *ぴ* pi | *ぷ* pu | *ぺ* pe | *ぽ* po |

  The signs ぢ and づ are rare: ji and zu are normally *じ* and *ず*.

  A small ゃ, ゅ or ょ (ya, yu, yo) merges with the sign before it into one beat: *きゃ* (kya), *しゅ* (shu), *ちょ* (cho). A small っ is a silent beat that doubles the next consonant: *きって* (kitte), "stamp".

  An extra vowel makes a sound twice as long. A long o is usually spelled with *う* (u), as in *ありがとう* (arigatō).

  **Watch out:** unlike in English, length alone changes the word. *おばさん* (obasan) is an aunt, but *おばあさん* (obāsan) is a grandmother.
teachesScript: true
vocabulary:
  - きって = stamp = きって
  - おばあさん = grandmother = おばあさん
  - みず = water = みず
  - おちゃ = tea = おちゃ
  - ありがとう = thank you = ありがとう
  - きっぷ = ticket = きっぷ
  - しゃしん = photo = しゃしん
  - たまご = egg = たまご
  - がっこう = school = がっこう
  - じしょ = dictionary = じしょ
examples:
  - <おはようございます|good morning|expression>。 = Good morning. = おはよう ございます。
  - <おちゃ|tea|object>、<どうぞ|please have|expression>。 = Have some tea. = おちゃ、 どうぞ。
exercises:
  sign-ga:
    choice: Which sign is read "ga"?
    answer: が
    wrong: か | ざ
    why: Two dots turn *か* (ka) into *が* (ga).
  sign-pu:
    choice: Which sign is read "pu"?
    answer: ぷ
    wrong: ぶ | ふ
    why: The small circle makes a p. Two dots would give *ぶ* (bu).
  stamp:
    choice: Which word is "kitte", a stamp?
    answer: きって
    wrong: きつて | きて
    why: The doubled t needs the small sign. At full size it is read "tsu".
  grandmother:
    choice: Which word is "obāsan", a grandmother?
    answer: おばあさん
    wrong: おばさん | おぱあさん
    why: The long vowel is written by adding *あ* (a) after *ば* (ba).
  water:
    gap: み___ = water (mi-zu) = み___
    answer: ず
    wrong: す | じ
    why: Two dots on *す* (su) make *ず* (zu).
  tea:
    gap: お___ = tea (o-cha) = お___
    answer: ちゃ
    wrong: ちや | しゃ
    why: The single beat *ちゃ* (cha) needs a small second sign. At full size it would be two beats.
  thanks:
    gap: ありがと___ = thank you (arigatō, with a long o) = ありがと___
    answer: う
    wrong: お | を
    why: The long o in *ありがとう* (arigatō) is spelled with *う* (u), as most are.
  ticket:
    order: Spell "kippu", a ticket.
    answer: き っ ぷ
    wrong: つ
    why: The small sign stands before the consonant that it doubles, here the p of *ぷ* (pu).
  photo:
    order: Spell "shashin", a photo.
    answer: しゃ し ん
    wrong: しや
    why: The word has three beats, and the first is the merged sound *しゃ* (sha).
  egg:
    translate: Write "tamago", an egg, in hiragana.
    answer: た ま ご
    wrong: こ | だ
    why: Only the last beat is voiced, so only *ご* (go) has dots.
  school:
    translate: Write "gakkō", a school, in hiragana.
    answer: が っ こ う
    wrong: つ | お
    why: A small sign doubles the k, and *う* (u) lengthens the o.
  dictionary:
    translate: Write "jisho", a dictionary, in hiragana.
    answer: じ しょ
    wrong: しよ | ぎ
    why: Dots turn *し* (shi) into *じ* (ji), and *しょ* (sho) is one short beat.
