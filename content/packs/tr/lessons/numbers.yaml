title: Numbers and counting things
note: |
  Turkish numbers are fully regular. Learn the units and the tens, then say them side by side: *on iki* is 12 and *yirmi beş* is 25.

  | Numbers | Turkish |
  |---|---|
  | 1 to 5 | *bir, iki, üç, dört, beş* |
  | 6 to 10 | *altı, yedi, sekiz, dokuz, on* |
  | 20, 30, 40, 50 | *yirmi, otuz, kırk, elli* |
  | 60, 70, 80, 90 | *altmış, yetmiş, seksen, doksan* |
  | 100, 1000 | *yüz, bin* |

  **Unlike English**, the noun stays singular after a number: *iki kitap*, "two books". The number already shows that there are several. In speech you will often hear *tane*, "piece", in between: *iki tane elma*.

  Ask "how many" with *kaç* and a price with *kaç lira* or *ne kadar*.

  **Watch out:** the noun is also singular after *kaç* and after *çok* meaning "many": *Kaç oda var?* A hundred is just *yüz*, with no *bir*.
vocabulary:
  - iki = two
  - üç = three
  - dört = four
  - beş = five
  - on = ten
  - yirmi = twenty
  - elli = fifty
  - yüz = hundred
  - kaç = how many
  - tane = piece
  - lira = lira
examples:
  - <İki çay|two tea|object> <lütfen|please|expression>. = Two teas, please.
  - <Otelde|in the hotel|place> <yirmi oda|twenty room|subject> <var|there are|verb>. = There are twenty rooms in the hotel.
exercises:
  there-are-two-books-on-table:
    choice: Masada iki ___ var. = There are two books on the table.
    answer: kitap
    wrong: kitaplar | kitapler
    why: After a number, the noun takes no plural ending.
  number-15:
    choice: Choose the number 15.
    answer: on beş
    wrong: beş on | elli bir
    why: The ten comes first and the unit second.
  how-many-students-are-there:
    choice: ___ öğrenci var? = How many students are there?
    answer: Kaç
    wrong: Kim | Çok
    why: The word *kaç* asks for a number and takes a singular noun.
  one-hundred-lira:
    choice: Choose "one hundred lira".
    answer: yüz lira
    wrong: bir yüz lira | yüz liralar
    why: The number *yüz* needs no *bir*, and *lira* stays singular.
  three-coffees-please:
    gap: ___ kahve lütfen. = Three coffees, please. (in words)
    answer: Üç (/tane)
    why: The number *üç* stands directly before the singular noun.
  there-are-four-cats-in-garden:
    gap: Bahçede dört ___ var. = There are four cats in the garden.
    answer: kedi | tane kedi
    why: The number *dört* already shows the plural.
  bread-is-twenty-five-lira:
    gap: Ekmek ___ lira. = The bread is twenty-five lira. (in words)
    answer: yirmi beş
    why: Say twenty, then five, as two separate words.
  there-are-three-rooms-in-house:
    order: There are three rooms in the house.
    answer: Evde üç oda var. | Üç oda var evde.
    wrong: odalar
    why: After *üç*, the noun *oda* is singular.
  how-many-children-are-there-in-park:
    order: How many children are there in the park?
    answer: Parkta kaç çocuk var? | Kaç çocuk var parkta?
    wrong: çocuklar
    why: The word *kaç* stands where the number would, before a singular noun.
  two-teas-please:
    translate: Two teas, please.
    answer: İki (/tane/bardak) çay, lütfen. | Lütfen iki (/tane) çay.
    why: The noun *çay* stays singular after *iki*.
  there-are-five-apples:
    translate: There are five apples.
    answer: Beş (/tane) elma var.
    why: The number and the singular noun come before *var*.
  book-is-fifty-lira:
    translate: The book is fifty lira.
    answer: Kitap (elli/50) lira.
    why: A price needs no verb, and *lira* takes no plural.
