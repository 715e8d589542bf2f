title: "Hangul: combined vowels"
teachesScript: true
note: |
  The remaining eleven vowels are built from ones that you already know. Each still fits in a single block and makes a single syllable.

  | Vowel | Sounds like |
  |---|---|
  | *애* (ae) | e in "bed" |
  | *에* (e) | e in "bed" |
  | *얘* (yae) | ye in "yes" |
  | *예* (ye) | ye in "yes" |
  | *와* (wa) | wa in "wow" |
  | *워* (wo) | wo in "wonder" |
  | *위* (wi) | "we" |
  | *왜* (wae) | we in "wet" |
  | *웨* (we) | we in "wet" |
  | *외* (oe) | we in "wet" |
  | *의* (ui) | eu sliding quickly into i |

  Korean has no letter for w. Instead, *ㅗ* (o) or *ㅜ* (u) is squeezed in before another vowel. Say o and a quickly together and you get wa.

  Most speakers now pronounce ae and e alike, so you learn which one a word uses as part of its spelling: *개* (gae) is a dog and *게* (ge) is a crab.

  **Watch out:** *외* looks like o plus i, but it is said like the we in "wet". Two separate blocks, as in *오이* (oi), are two syllables.
vocabulary:
  - 네 = yes = ne
  - 아니요 = no = aniyo
  - 개 = dog = gae
  - 가게 = shop = gage
  - 사과 = apple = sagwa
  - 뭐 = what = mwo
  - 왜 = why = wae
  - 의자 = chair = uija
  - 회사 = company = hoesa
  - 귀 = ear = gwi
  - 시계 = clock = sigye
  - 노래 = song = norae
examples:
  - <네|yes|expression>, <사과|apple|object> <하나|one|detail>. = Yes, one apple. = ne, sagwa hana.
  - <아니요|no|expression>, <이|this|detail> <의자|chair|subject>. = No, this chair. = aniyo, i uija.
exercises:
  find-wa:
    choice: Which block is "wa"?
    answer: 와
    wrong: 워 | 위
    why: It joins *ㅗ* (o) and *ㅏ* (a).
  find-ye:
    choice: Which block is "ye"?
    answer: 예
    wrong: 에 | 애
    why: A second short stroke adds y to *에* (e).
  find-ui:
    choice: Which block is "ui"?
    answer: 의
    wrong: 위 | 외
    why: It joins the two bare lines, *ㅡ* (eu) and *ㅣ* (i).
  find-what:
    choice: Which word is "mwo", what?
    answer: 뭐
    wrong: 머 | 모
    why: The w comes from *ㅜ* (u), tucked in before *ㅓ* (eo).
  apple:
    gap: 사___ = apple (sagwa) = sa___
    answer: 과
    wrong: 가 | 궈
    why: The syllable gwa is *ㄱ* (g) with the vowel of *와* (wa).
  song:
    gap: 노___ = song (norae) = no___
    answer: 래
    wrong: 레 | 러
    why: The spelling ae is *ㅐ*, with the short stroke between the two lines.
  company:
    gap: ___사 = company (hoesa) = ___sa
    answer: 회
    wrong: 휘 | 화
    why: The spelling oe is *ㅚ*, so this block sounds like "hwe".
  w-sounds:
    order: "Put these sounds in order: wa, wo, wi."
    answer: 와 워 위
    wrong: 의
    why: Look at the right side of each block for a, eo and i.
  three-words:
    order: "Put these words in order: shop (gage), chair (uija), clock (sigye)."
    answer: 가게 의자 시계
    wrong: 사과
    why: Tell *게* (ge) from *계* (gye) by counting the short strokes.
  yes:
    translate: yes (ne)
    answer: 네
    wrong: 내 | 니
    why: The vowel e is *ㅔ*, with the short stroke outside on the left.
  ear:
    translate: ear (gwi)
    answer: 귀
    wrong: 기 | 개
    why: The sound wi joins *ㅜ* (u) and *ㅣ* (i) in one block.
  why:
    translate: why (wae)
    answer: 왜
    wrong: 와 | 워
    why: The sound wae joins *ㅗ* (o) and *ㅐ* (ae).
