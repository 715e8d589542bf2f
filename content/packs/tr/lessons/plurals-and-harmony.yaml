title: Plurals and vowel harmony
note: |
  Turkish builds words by adding endings, and the vowel of an ending changes to match the **last vowel** of the word. This is vowel harmony. The plural ending shows it in its simplest, two-way form.

  | Last vowel | Plural | Example |
  |---|---|---|
  | front: *e, i, ö, ü* | *-ler* | *evler*, houses |
  | back: *a, ı, o, u* | *-lar* | *okullar*, schools |

  Only the last vowel counts. *Kitap* (book) begins with a front vowel but ends with a back one, so "books" is *kitaplar*.

  **Unlike English**, Turkish has no word for "the" and needs no word for "is" or "are" here. *Evler büyük* is a whole sentence: "The houses are big". Put the adjective first and you have a phrase instead: *büyük evler*, "big houses".

  **Watch out:** the adjective does not take the plural. A few loanwords break the harmony, such as *saatler*, "hours".
vocabulary:
  - ev = house, home
  - okul = school
  - kitap = book
  - kedi = cat
  - çocuk = child
  - göz = eye
  - elma = apple
  - oda = room
  - otobüs = bus
  - araba = car
  - büyük = big
  - küçük = small
  - yeni = new
  - güzel = beautiful, nice
  - çok = very
examples:
  - <Evler|the houses|subject> <büyük|big|complement>. = The houses are big.
  - <Kitaplar|the books|subject> <yeni|new|complement>. = The books are new.
exercises:
  word-for-houses:
    choice: Choose the word for "houses".
    answer: evler
    wrong: evlar | evlir
    why: The vowel of *ev* is a front vowel, so the plural is *-ler*.
  books-are-new:
    choice: ___ yeni. = The books are new.
    answer: Kitaplar
    wrong: Kitapler | Kitap
    why: Only the last vowel counts, and *a* is a back vowel.
  buses-are-big:
    choice: ___ büyük. = The buses are big.
    answer: Otobüsler
    wrong: Otobüslar | Otobüslür
    why: The last vowel, *ü*, is a front vowel and calls for *-ler*.
  phrase-for-small-cats:
    choice: Choose the phrase for "small cats".
    answer: küçük kediler
    wrong: küçükler kediler | küçük kedilar
    why: The adjective stays unchanged, and *kedi* ends in a front vowel.
  children-are-small:
    gap: ___ küçük. = The children are small. (çocuk)
    answer: Çocuklar
    why: The back vowel *u* calls for *-lar*.
  beautiful-eyes:
    gap: güzel ___ = beautiful eyes (göz)
    answer: gözler
    why: The front vowel *ö* calls for *-ler*.
  apples-are-big:
    gap: ___ büyük. = The apples are big. (elma)
    answer: Elmalar
    why: Although *elma* starts with *e*, its last vowel is *a*.
  rooms-are-very-small:
    order: The rooms are very small.
    answer: Odalar çok küçük.
    wrong: odaler
    why: The subject comes first and the description last, with no word for "are".
  cats-are-very-beautiful:
    order: The cats are very beautiful.
    answer: Kediler çok güzel.
    wrong: kedilar
    why: After *i* the plural is *-ler*, and *çok* stands before the adjective.
  cars-are-new:
    translate: The cars are new.
    answer: (Arabalar/Otomobiller) yeni.
    why: The last vowel of *araba* gives *-lar*; no word for "the" is needed.
  schools-are-big:
    translate: The schools are big.
    answer: Okullar büyük.
    why: The *u* of *okul* gives *-lar*. An adjective after the noun makes a sentence.
  new-houses:
    translate: new houses
    answer: yeni evler
    why: In a phrase the adjective comes first, and only the noun is plural.
