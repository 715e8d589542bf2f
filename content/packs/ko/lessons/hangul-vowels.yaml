title: "Hangul: the basic vowels"
teachesScript: true
note: |
  Korean is written in Hangul, an alphabet whose letters are packed into square blocks, one block for each syllable. Every block has a vowel.

  | Vowel | Sounds like | With an extra stroke |
  |---|---|---|
  | *아* (a) | a in "father" | *야* (ya) |
  | *어* (eo) | u in "cup" | *여* (yeo) |
  | *오* (o) | o in "more" | *요* (yo) |
  | *우* (u) | oo in "moon" | *유* (yu) |
  | *으* (eu) | oo said with smiling lips | none |
  | *이* (i) | ee in "see" | none |

  A block must begin with a consonant letter. When a syllable starts with a vowel sound, the silent circle *ㅇ* fills that slot. Tall vowels such as *ㅏ* stand to its right, and flat vowels such as *ㅗ* lie under it. A second short stroke adds a y sound.

  **Unlike English**, each of these letters keeps its sound from word to word.

  **Watch out:** the spellings eo and eu each stand for one vowel, not two. Keep your lips relaxed for eo, and round them for o.
tip: King Sejong published Hangul in 1446 so that ordinary people could learn to read. South Korea celebrates it with a public holiday on 9 October.
vocabulary:
  - 아이 = child = ai
  - 오이 = cucumber = oi
  - 우유 = milk = uyu
  - 여우 = fox = yeou
  - 이유 = reason = iyu
  - 오 = five = o
  - 이 = two, this = i
examples:
  - <이|this|detail> <아이|child|subject> = this child = i ai
  - <아|ah|expression>, <우유|milk|subject>! = Ah, milk! = a, uyu!
exercises:
  find-a:
    choice: Which block is "a", as in "father"?
    answer: 아
    wrong: 어 | 이
    why: The short stroke points right in *아* (a) and left in *어* (eo).
  find-o:
    choice: Which block is "o", with rounded lips?
    answer: 오
    wrong: 우 | 으
    why: The short stroke points up in *오* (o) and down in *우* (u).
  find-eu:
    choice: Which block is "eu", said with smiling lips?
    answer: 으
    wrong: 이 | 우
    why: A bare flat line is eu. A bare upright line is i.
  find-yeo:
    choice: Which block is "yeo"?
    answer: 여
    wrong: 야 | 어 | 요
    why: Start from *어* (eo) and add a second stroke for the y.
  child:
    gap: 아___ = child (ai) = a___
    answer: 이
    wrong: 으 | 어
    why: The sound i is one upright line beside the silent circle.
  milk:
    gap: 우___ = milk (uyu) = u___
    answer: 유
    wrong: 요 | 우
    why: Two strokes pointing down make yu.
  fox:
    gap: 여___ = fox (yeou) = yeo___
    answer: 우
    wrong: 오 | 으
    why: One stroke pointing down makes u.
  three-vowels:
    order: "Put these sounds in order: a, eo, i."
    answer: 아 어 이
    wrong: 으
    why: All three are tall vowels, with a stroke to the right, a stroke to the left and no stroke.
  three-words:
    order: "Put these words in order: cucumber (oi), milk (uyu), child (ai)."
    answer: 오이 우유 아이
    wrong: 여우
    why: The first blocks tell them apart, *오* (o), *우* (u) and *아* (a).
  five:
    translate: five (o)
    answer: 오
    wrong: 우 | 어
    why: This word is one vowel, so the silent circle sits on top of it.
  cucumber:
    translate: cucumber (oi)
    answer: 오이
    wrong: 아이 | 우유
    why: Two syllables need two blocks, *오* (o) and *이* (i).
  reason:
    translate: reason (iyu)
    answer: 이유
    wrong: 우유 | 여우
    why: It starts with the upright line of *이* (i) and ends with *유* (yu).
