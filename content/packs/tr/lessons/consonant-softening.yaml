title: When final consonants soften
note: |
  Many words end in *p, ç, t* or *k*. When you add an ending that **begins with a vowel**, such as a possessive, that last consonant usually softens, and the spelling shows it.

  | Change | Word | With "my" |
  |---|---|---|
  | *p* to *b* | *kitap*, book | *kitabım* |
  | *ç* to *c* | *ilaç*, medicine | *ilacım* |
  | *t* to *d* | *yoğurt*, yoghurt | *yoğurdum* |
  | *k* to *ğ* | *köpek*, dog | *köpeğim* |
  | *nk* to *ng* | *renk*, colour | *rengim* |

  Before an ending that begins with a consonant, nothing softens: *kitaplar*, *kitapta*. English does something similar in "leaf" and "leaves", but in Turkish it affects thousands of words.

  **Watch out:** most words of one syllable keep their consonant (*saçım*, "my hair"; *topum*, "my ball"), and so do many loanwords ending in *t* (*biletim*, "my ticket"). Names never change their spelling. Learn each new noun together with one vowel ending.
vocabulary:
  - ilaç = medicine
  - yoğurt = yoghurt
  - köpek = dog
  - renk = colour
  - saç = hair
  - bilet = ticket
  - yatak = bed
  - dolap = cupboard
  - uzun = long
examples:
  - <Kitabım|my book|subject> <dolapta|in the cupboard|place>. = My book is in the cupboard.
  - <Köpeğimiz|our dog|subject> <bahçede|in the garden|place>. = Our dog is in the garden.
exercises:
  where-is-my-book:
    choice: ___ nerede? = Where is my book?
    answer: Kitabım
    wrong: Kitapım | Kitabim
    why: The *p* softens to *b* before the vowel of *-ım*.
  our-child-is-at-school:
    choice: ___ okulda. = Our child is at school.
    answer: Çocuğumuz
    wrong: Çocukumuz | Çocugumuz
    why: Between vowels, the final *k* becomes soft *ğ*.
  my-ticket-is-in-bag:
    choice: ___ çantada. = My ticket is in the bag.
    answer: Biletim
    wrong: Biledim | Biletım
    why: The loanword *bilet* keeps its *t*.
  sugar-is-in-cupboard:
    choice: Şeker ___. = The sugar is in the cupboard.
    answer: dolapta
    wrong: dolabda | dolapda
    why: The locative begins with a consonant, so *p* stays and the ending hardens.
  my-medicine-is-on-table:
    gap: Benim ___ masada. = My medicine is on the table. (ilaç)
    answer: ilacım
    why: Before a vowel, *ç* softens to *c*.
  its-colour-is-beautiful:
    gap: Onun ___ güzel. = Its colour is beautiful. (renk)
    answer: rengi
    why: After *n*, the *k* becomes plain *g*.
  your-hair-is-long:
    gap: Senin ___ uzun. = Your hair is long. (saç)
    answer: saçın | saçların
    why: The one-syllable word *saç* keeps its *ç*.
  our-kitchen-is-very-small:
    order: Our kitchen is very small.
    answer: (Bizim) mutfağımız çok küçük.
    wrong: mutfakımız
    why: The *k* of *mutfak* softens before *-ımız*.
  your-yoghurt-is-on-table:
    order: Your yoghurt is on the table.
    answer: (Senin) yoğurdun masada.
    wrong: yoğurdum
    why: The *t* softens to *d* before *-un*, "your".
  my-dog-is-ill:
    translate: My dog is ill.
    answer: (/Benim) köpeğim hasta.
    why: The ending *-im* turns the *k* of *köpek* into *ğ*.
  my-bed-is-big:
    translate: My bed is big.
    answer: (/Benim) yatağım büyük.
    why: Only the last consonant of *yatak* softens.
  her-book-is-new:
    translate: Her book is new.
    answer: (Onun) kitabı yeni.
    why: The ending for "her" is a vowel, so *p* becomes *b*.
