title: "Hiragana: the other 21 signs"
note: |
  These 21 signs complete the 46 basic hiragana. The vowels keep the same order, but the y and w rows have gaps.

  | a | i | u | e | o |
  |:-:|:-:|:-:|:-:|:-:|
  | *は* ha | *ひ* hi | *ふ* fu | *へ* he | *ほ* ho |
  | *ま* ma | *み* mi | *む* mu | *め* me | *も* mo |
  | *や* ya | | *ゆ* yu | | *よ* yo |
  | *ら* ra | *り* ri | *る* ru | *れ* re | *ろ* ro |
  | *わ* wa | | | | *を* o |
  | *ん* n | | | | |

  **Unlike English**, the r is a quick tap of the tongue behind the teeth, and *ふ* (fu) is blown gently between the lips. The sign *ん* (n) has no vowel but still takes a full beat, so *ほん* (hon), "book", has two beats. The sign *を* (o) is used only as a grammar word.

  **Watch out** for lookalikes that differ by a final loop: *る* (ru) and *ろ* (ro), *ぬ* (nu) and *め* (me), *ね* (ne) and *れ* (re).
tip: One word, *すみません* (sumimasen), does three jobs. It apologises, calls a waiter and thanks someone who has gone to some trouble for you.
teachesScript: true
vocabulary:
  - やま = mountain = やま
  - あめ = rain = あめ
  - ほん = book = ほん
  - ふゆ = winter = ふゆ
  - くるま = car = くるま
  - にほん = Japan = にほん
  - ゆき = snow = ゆき
  - よる = night = よる
  - わたし = I = わたし
examples:
  - <すみません|excuse me|expression>。 = Excuse me. = すみません。
  - <このへや|this room|topic>、<さむい|cold|complement>。 = This room is cold. = この へや、 さむい。
exercises:
  sign-ho:
    choice: Which sign is read "ho"?
    answer: ほ
    wrong: は | ま
    why: The sign *ほ* (ho) has a stem on the left and two bars. With one bar it would be "ha".
  sign-ru:
    choice: Which sign is read "ru"?
    answer: る
    wrong: ろ | ら
    why: The sign *る* (ru) ends in a loop, which *ろ* (ro) lacks.
  sign-wa:
    choice: Which sign begins "watashi", the word for I?
    answer: わ
    wrong: れ | ね
    why: The right side of *わ* (wa) curves inwards with no loop or flick.
  word-yama:
    choice: Which word is "yama", a mountain?
    answer: やま
    wrong: かま | やも
    why: The beats are *や* (ya) and *ま* (ma). The similar *か* (ka) belongs to the k row.
  rain:
    gap: あ___ = rain (a-me) = あ___
    answer: め
    wrong: ぬ | の
    why: The sign *め* (me) looks like *ぬ* (nu) without the final loop.
  book:
    gap: ほ___ = book (ho-n) = ほ___
    answer: ん
    wrong: な | の
    why: An n with no vowel after it is always *ん* (n).
  winter:
    gap: ___ゆ = winter (fu-yu) = ___ゆ
    answer: ふ
    wrong: ひ | ほ
    why: The sound "fu" sits in the h row and is written *ふ* (fu).
  car:
    order: Spell "kuruma", a car.
    answer: く る ま
    wrong: ろ
    why: The middle beat is *る* (ru), the sign with the loop.
  japan:
    order: Spell "Nihon", Japan.
    answer: に ほ ん
    wrong: は
    why: The final *ん* (n) is a beat of its own, so the word has three signs.
  snow:
    translate: Write "yuki", snow, in hiragana.
    answer: ゆ き
    wrong: よ | さ
    why: The word starts with *ゆ* (yu), the y sign that looks like a fish.
  night:
    translate: Write "yoru", night, in hiragana.
    answer: よ る
    wrong: ま | ろ
    why: Both *よ* (yo) and *る* (ru) have a loop at the bottom.
  i:
    translate: Write "watashi", the word for I, in hiragana.
    answer: わ た し
    wrong: れ | つ
    why: The three beats are *わ* (wa), *た* (ta) and *し* (shi).
