title: "Hiragana: the first 25 signs"
note: |
  Japanese is written with three scripts together. **Hiragana** spells grammar and many everyday words, **katakana** spells borrowed words, and **kanji** carry meanings. Start with hiragana, because any word can be written in it.

  **Unlike English** letters, each sign stands for a whole beat: a vowel, or a consonant plus a vowel. The five vowels are short and steady, as in "father", "machine", "flute", "pet" and "more".

  | a | i | u | e | o |
  |:-:|:-:|:-:|:-:|:-:|
  | *あ* a | *い* i | *う* u | *え* e | *お* o |
  | *か* ka | *き* ki | *く* ku | *け* ke | *こ* ko |
  | *さ* sa | *し* shi | *す* su | *せ* se | *そ* so |
  | *た* ta | *ち* chi | *つ* tsu | *て* te | *と* to |
  | *な* na | *に* ni | *ぬ* nu | *ね* ne | *の* no |

  Give each sign the same length: *ねこ* (neko) is "cat" and *さかな* (sakana) is "fish". You need no Japanese keyboard, since you can answer by tapping tiles.

  **Watch out:** three sounds break the pattern: *し* (shi), *ち* (chi) and *つ* (tsu). And *さ* (sa) and *ち* look like mirror images.
teachesScript: true
vocabulary:
  - ねこ = cat = ねこ
  - いぬ = dog = いぬ
  - すし = sushi = すし
  - くつ = shoes = くつ
  - さかな = fish = さかな
  - ちかてつ = subway = ちかてつ
  - えき = station = えき
  - あさ = morning = あさ
  - にく = meat = にく
examples:
  - <そのくつ|those shoes|topic>、<すてき|lovely|complement>！ = Those shoes are lovely! = その くつ、 すてき！
  - <このさかな|this fish|topic>、<おいしい|tasty|complement>！ = This fish is tasty! = この さかな、 おいしい！
exercises:
  sign-a:
    choice: Which sign is read "a"?
    answer: あ
    wrong: お | ぬ
    why: Both *あ* (a) and *お* (o) have a cross above a loop, but only *お* has a separate dash at the top right.
  sign-ki:
    choice: Which sign is read "ki"?
    answer: き
    wrong: さ | ち
    why: There are two crossbars in *き* (ki) and only one in *さ* (sa).
  sign-tsu:
    choice: Which sign is read "tsu"?
    answer: つ
    wrong: し | う
    why: A single sideways curve is *つ* (tsu). The sign with a dash on top is *う* (u).
  word-neko:
    choice: Which word is "neko", a cat?
    answer: ねこ
    wrong: ぬこ | ねに
    why: The two beats are *ね* (ne), with a straight stem on the left, and *こ* (ko).
  sushi:
    gap: す___ = sushi (su-shi) = す___
    answer: し
    wrong: つ | ち
    why: The s row has *し* (shi) where you might expect "si".
  dog:
    gap: い___ = dog (i-nu) = い___
    answer: ぬ
    wrong: ね | の
    why: The second beat is *ぬ* (nu), two crossing strokes that end in a small loop.
  shoes:
    gap: ___つ = shoes (ku-tsu) = ___つ
    answer: く
    wrong: て | け
    why: The first beat is *く* (ku), one stroke shaped like an open beak.
  fish:
    order: Spell "sakana", a fish.
    answer: さ か な
    wrong: ち
    why: The word begins with *さ* (sa). Its mirror image is *ち* (chi).
  subway:
    order: Spell "chikatetsu", the subway.
    answer: ち か て つ
    wrong: さ
    why: Four beats need four signs, beginning with *ち* (chi) and ending with *つ* (tsu).
  station:
    translate: Write "eki", a station, in hiragana.
    answer: え き
    wrong: さ | う
    why: A vowel alone is a full beat, so *え* (e) comes before *き* (ki).
  morning:
    translate: Write "asa", morning, in hiragana.
    answer: あ さ
    wrong: お | ち
    why: The word splits into *あ* (a) and *さ* (sa), since a consonant goes with the vowel after it.
  meat:
    translate: Write "niku", meat, in hiragana.
    answer: に く
    wrong: こ | し
    why: The sign *に* (ni) looks like *こ* (ko) with a stem on its left.
