title: "Hangul: the basic consonants"
teachesScript: true
note: |
  Put a consonant where the silent circle was and you have a new syllable: *ㄴ* (n) and *ㅏ* (a) make *나* (na). The consonant goes to the left of a tall vowel and above a flat one, as in *누* (nu).

  | Letter | Sound | With a |
  |---|---|---|
  | *ㄱ* | g | *가* (ga) |
  | *ㄴ* | n | *나* (na) |
  | *ㄷ* | d | *다* (da) |
  | *ㄹ* | r, one tap of the tongue | *라* (ra) |
  | *ㅁ* | m | *마* (ma) |
  | *ㅂ* | b | *바* (ba) |
  | *ㅅ* | s | *사* (sa) |
  | *ㅈ* | j | *자* (ja) |
  | *ㅎ* | h | *하* (ha) |

  The shapes are sketches of the mouth: *ㅁ* shows the lips, and *ㄴ* the tongue touching the ridge behind the teeth.

  **Unlike English** g, d, b and j, the Korean sounds are close to a soft k, t, p and ch at the start of a word.

  **Watch out:** before i or a y sound, *ㅅ* is said like sh, so *시* (si) sounds like "she".
vocabulary:
  - 나무 = tree = namu
  - 바다 = sea = bada
  - 고기 = meat = gogi
  - 모자 = hat = moja
  - 버스 = bus = beoseu
  - 나라 = country = nara
  - 하나 = one = hana
  - 지도 = map = jido
  - 바지 = trousers = baji
  - 머리 = head = meori
examples:
  - <나무|tree|subject> <하나|one|detail> = one tree = namu hana
  - <이|this|detail> <버스|bus|subject> = this bus = i beoseu
exercises:
  find-na:
    choice: Which block is "na"?
    answer: 나
    wrong: 다 | 가
    why: The corner at the bottom left is *ㄴ* (n). With a line on top it becomes *ㄷ* (d).
  find-mo:
    choice: Which block is "mo"?
    answer: 모
    wrong: 보 | 무
    why: The closed square *ㅁ* (m) sits above the flat vowel *ㅗ* (o).
  find-ji:
    choice: Which block is "ji"?
    answer: 지
    wrong: 시 | 히
    why: A line across the top of *ㅅ* (s) turns it into *ㅈ* (j).
  find-sea:
    choice: Which word is "bada", the sea?
    answer: 바다
    wrong: 바지 | 나라
    why: Read block by block, *바* (ba) and then *다* (da).
  meat:
    gap: 고___ = meat (gogi) = go___
    answer: 기
    wrong: 니 | 디
    why: Both blocks begin with *ㄱ* (g), the corner at the top right.
  bus:
    gap: 버___ = bus (beoseu) = beo___
    answer: 스
    wrong: 즈 | 수
    why: Korean adds the vowel eu after the s of "bus", which gives *스* (seu).
  head:
    gap: 머___ = head (meori) = meo___
    answer: 리
    wrong: 디 | 니
    why: The zigzag *ㄹ* is a tapped r between vowels.
  first-letters:
    order: "Put these syllables in order: ga, na, da, ra."
    answer: 가 나 다 라
    wrong: 마
    why: The vowel stays the same. These four syllables are the Korean ABC.
  three-words:
    order: "Put these words in order: tree (namu), sea (bada), map (jido)."
    answer: 나무 바다 지도
    wrong: 나라
    why: The words begin with *ㄴ* (n), *ㅂ* (b) and *ㅈ* (j).
  hat:
    translate: hat (moja)
    answer: 모자
    wrong: 머리 | 바지
    why: The flat vowel goes under its consonant in *모* (mo), the tall one beside it in *자* (ja).
  one:
    translate: one (hana)
    answer: 하나
    wrong: 나라 | 나무
    why: The circle with a hat, *ㅎ*, is h. Only the bare circle is silent.
  trousers:
    translate: trousers (baji)
    answer: 바지
    wrong: 바다 | 버스
    why: It starts with the open-topped *ㅂ* (b) and ends in *지* (ji).
