title: "Hangul: final consonants"
teachesScript: true
note: |
  A block can end in a consonant, written at the bottom and called *받침* (batchim). Add *ㄴ* under *사* (sa) and you get *산* (san), "mountain". Only seven consonant sounds can end a syllable.

  | Final letter | Sound | Example |
  |---|---|---|
  | *ㄱ ㅋ ㄲ* | k | *책* (chaek) |
  | *ㄴ* | n | *돈* (don) |
  | *ㄷ ㅅ ㅆ ㅈ ㅊ ㅌ ㅎ* | t | *옷* (ot) |
  | *ㄹ* | l in "leaf" | *물* (mul) |
  | *ㅁ* | m | *밤* (bam) |
  | *ㅂ ㅍ* | p | *밥* (bap) |
  | *ㅇ* | ng | *방* (bang) |

  **Unlike English**, final k, t and p are not released: close your mouth on the sound and stop. A few blocks end in two different letters, and on their own they sound only one: *닭* (dak), "chicken".

  When the next block starts with the silent circle, a final consonant other than ng or h slides over into it: *한국* (hanguk) becomes *한국어* (hangugeo). Before n or m, the sounds k, t and p turn into ng, n and m, as in *감사합니다* (gamsahamnida), "thank you".

  **Watch out:** the circle is silent at the start of a block but says ng at the bottom. Always notice whether a word has a final consonant, because many endings depend on it.
tip: The greeting *안녕하세요* (annyeonghaseyo) works at any time of day. Say it with a slight bow of the head, and expect the same words back.
vocabulary:
  - 책 = book = chaek
  - 물 = water = mul
  - 밥 = rice, meal = bap
  - 방 = room = bang
  - 옷 = clothes = ot
  - 산 = mountain = san
  - 집 = house, home = jip
  - 한국 = Korea = hanguk
  - 한국어 = Korean language = hangugeo
  - 사람 = person = saram
  - 안녕하세요 = hello = annyeonghaseyo
  - 감사합니다 = thank you = gamsahamnida
  - 김치 = kimchi = gimchi
examples:
  - <한국|Korea|detail> <사람|person|subject> = a Korean = hanguk saram
  - <선생님|teacher|expression>, <안녕하세요|hello|expression>? = Hello, teacher. = seonsaengnim, annyeonghaseyo?
exercises:
  find-room:
    choice: Which word is "bang", a room?
    answer: 방
    wrong: 밤 | 반
    why: At the bottom of a block, the circle says ng.
  find-water:
    choice: Which word is "mul", water?
    answer: 물
    wrong: 문 | 무
    why: At the end of a syllable, *ㄹ* is said like the l in "leaf".
  ends-in-t:
    choice: Which word ends in a t sound?
    answer: 옷
    wrong: 책 | 밥
    why: A final *ㅅ* is not hissed. It stops as t, so *옷* (ot) has no s sound.
  has-final:
    choice: Which word ends in a consonant?
    answer: 사람
    wrong: 사과 | 커피
    why: The last block of *사람* (saram) has *ㅁ* (m) at the bottom. The others end in vowels.
  korea:
    gap: 한___ = Korea (hanguk) = han___
    answer: 국
    wrong: 군 | 궁
    why: The letter *ㄱ* is g at the top of this block and k at the bottom.
  kimchi:
    gap: ___치 = kimchi (gimchi) = ___chi
    answer: 김
    wrong: 긴 | 길
    why: The square *ㅁ* closes the syllable with m.
  thanks:
    gap: 감사___니다 = thank you (gamsahamnida) = gamsa___nida
    answer: 합
    wrong: 한 | 학
    why: The spelling has *ㅂ*, which is said as m before the n that follows.
  three-finals:
    order: "Put these syllables in order: ban, bam, bang."
    answer: 반 밤 방
    wrong: 밥
    why: Only the bottom letter changes, from *ㄴ* (n) to *ㅁ* (m) to *ㅇ* (ng).
  three-words:
    order: "Put these words in order: book (chaek), rice (bap), mountain (san)."
    answer: 책 밥 산
    wrong: 방
    why: The final letters are *ㄱ* (k), *ㅂ* (p) and *ㄴ* (n).
  house:
    translate: house (jip)
    answer: 집
    wrong: 짐 | 직
    why: A final *ㅂ* is an unreleased p.
  korean:
    translate: the Korean language (hangugeo)
    answer: 한국어
    wrong: 한구거 | 한국
    why: The final *ㄱ* slides into the next syllable in speech but stays in its own block in writing.
  hello:
    translate: hello (annyeonghaseyo)
    answer: 안녕하세요
    wrong: 감사합니다 | 아니요
    why: The first two blocks have final consonants, n in *안* (an) and ng in *녕* (nyeong).
