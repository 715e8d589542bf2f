title: Saying what it is not with “değil”
note: |
  To say that someone or something is not a certain thing, put *değil* after the noun or adjective. The personal ending moves onto *değil*, and the word before it stays bare: *yorgunum*, "I am tired", becomes *yorgun değilim*.

  | Person | Form | English |
  |---|---|---|
  | *ben* | *değilim* | I am not |
  | *sen* | *değilsin* | you are not |
  | *o* | *değil* | he, she or it is not |
  | *biz* | *değiliz* | we are not |
  | *siz* | *değilsiniz* | you are not |
  | *onlar* | *değil, değiller* | they are not |

  Because the ending now follows *değil*, it looks the same whatever the adjective is. You can point at things with *bu*, "this": *Bu çay değil*, "This is not tea".

  **Watch out:** English puts "not" before the adjective, but Turkish puts it after. Use the personal ending only once, at the very end of the sentence.
vocabulary:
  - değil = not
  - bu = this
  - aç = hungry
  - kahve = coffee
  - sıcak = hot
  - soğuk = cold
  - pahalı = expensive
  - zor = difficult
  - Türkçe = Turkish (language)
examples:
  - <Ben|I|subject> <aç|hungry|complement> <değilim|I am not|negation>. = I am not hungry.
  - <Türkçe|Turkish|subject> <zor|difficult|complement> <değil|is not|negation>. = Turkish is not difficult.
exercises:
  i-am-not-doctor:
    choice: Ben doktor ___. = I am not a doctor.
    answer: değilim
    wrong: değil | değilum
    why: The "I" ending attaches to *değil* and harmonises with its *i*.
  tea-is-not-hot:
    choice: Çay sıcak ___. = The tea is not hot.
    answer: değil
    wrong: değilim | değilsin
    why: Tea is "it", which has no personal ending.
  we-are-not-ready:
    choice: Biz ___ değiliz. = We are not ready.
    answer: hazır
    wrong: hazırız | hazırlar
    why: The ending is already on *değiliz*, so the adjective stays bare.
  i-am-not-ill:
    choice: Choose "I am not ill".
    answer: Hasta değilim.
    wrong: Değil hastayım. | Hastayım değil.
    why: The adjective comes first, then *değil* with the ending.
  you-are-not-child:
    gap: Sen çocuk ___. = You are not a child.
    answer: değilsin
    why: With *sen*, add *-sin* to *değil*.
  we-are-not-hungry:
    gap: Biz aç ___. = We are not hungry.
    answer: değiliz
    why: The "we" ending *-iz* moves onto *değil*.
  you-are-not-student:
    gap: Siz öğrenci ___. = You are not a student.
    answer: değilsiniz
    why: Polite *siz* needs *-siniz*, even for one person.
  this-is-not-coffee:
    order: This is not coffee.
    answer: Bu kahve değil. | Kahve değil bu.
    wrong: değilim
    why: The word *değil* follows the noun that it denies.
  i-am-not-teacher:
    order: I am not a teacher.
    answer: (Ben) öğretmen değilim. | Öğretmen değilim ben.
    wrong: öğretmenim
    why: Only *değil* carries the personal ending.
  i-am-not-tired:
    translate: I am not tired.
    answer: (Ben) yorgun değilim.
    why: The adjective *yorgun* loses its ending to *değil*.
  book-is-not-expensive:
    translate: The book is not expensive.
    answer: Kitap pahalı değil.
    why: A thing takes plain *değil*, after the adjective.
  we-are-not-happy:
    translate: We are not happy.
    answer: (Biz) mutlu değiliz.
    why: The ending follows *değil*, so it is *-iz* in spite of the *u* in *mutlu*.
