title: "In, on and at: “-de”"
note: |
  One ending, the locative, covers English "in", "on" and "at". It is *-de* after a front vowel and *-da* after a back vowel. After the voiceless consonants *ç, f, h, k, p, s, ş* and *t*, its *d* hardens to *t*.

  | Word | Locative | English |
  |---|---|---|
  | *ev* | *evde* | at home |
  | *okul* | *okulda* | at school |
  | *iş* | *işte* | at work |
  | *kitap* | *kitapta* | in the book |

  A name takes an apostrophe before the ending: *Ankara'da*, *Paris'te*. You can see the same ending in *nerede* (where), *burada* (here) and *orada* (there).

  Endings stack up, with the person last: *ev-de-yim*, written *evdeyim*, means "I am at home". *Neredesin?* means "Where are you?"

  **Watch out:** make two checks each time. The last vowel chooses *e* or *a*, and the last sound of the word chooses *d* or *t*.
tip: Turkish schoolchildren learn the voiceless consonants from the phrase *Fıstıkçı Şahap*, "Şahap the nut seller", which contains all eight.
vocabulary:
  - iş = work
  - park = park
  - masa = table
  - otel = hotel
  - mutfak = kitchen
  - nerede = where
  - burada = here
  - orada = there
  - şimdi = now
examples:
  - <Ali|Ali|subject> <okulda|at school|place>. = Ali is at school.
  - <Şimdi|now|time> <İstanbul'dayız|in Istanbul-we are|place>. = We are in Istanbul now.
exercises:
  cat-is-at-home:
    choice: Kedi ___. = The cat is at home.
    answer: evde
    wrong: evda | evte
    why: The word *ev* has a front vowel and ends in a voiced consonant.
  children-are-in-park:
    choice: Çocuklar ___. = The children are in the park.
    answer: parkta
    wrong: parkda | parkte
    why: Voiceless *k* hardens *d* to *t*, and the vowel stays back.
  in-book:
    choice: Choose "in the book".
    answer: kitapta
    wrong: kitapda | kitapte
    why: After voiceless *p* and the vowel *a*, the ending is *-ta*.
  ayse-is-in-izmir:
    choice: Ayşe ___. = Ayşe is in Izmir.
    answer: İzmir'de
    wrong: İzmir'da | İzmir'te
    why: The last vowel is *i* and *r* is voiced, so the ending is *-de*.
  tea-is-on-table:
    gap: Çay ___. = The tea is on the table. (masa)
    answer: masada | masanın (üstünde/üzerinde)
    why: The locative also means "on", and after *a* it is *-da*.
  ali-is-on-bus:
    gap: Ali ___. = Ali is on the bus. (otobüs)
    answer: otobüste
    why: Voiceless *s* gives *t*, and front *ü* gives *e*.
  we-are-at-hotel:
    gap: Biz ___. = We are at the hotel. (otel)
    answer: oteldeyiz
    why: First comes the place ending *-de*, then *-yiz* for "we are".
  is-ayse-in-kitchen:
    order: Is Ayşe in the kitchen?
    answer: Ayşe mutfakta mı? | Mutfakta mı Ayşe?
    wrong: mutfakda
    why: After *k* the ending is *-ta*, and the question particle follows it.
  book-is-not-in-car:
    order: The book is not in the car.
    answer: Kitap arabada değil.
    wrong: arabade
    why: The place comes first and *değil* denies it.
  i-am-at-home:
    translate: I am at home.
    answer: (Ben) evdeyim.
    why: The locative *evde* takes *-yim* for "I am".
  where-is-hotel:
    translate: Where is the hotel?
    answer: Otel nerede? | Nerede otel?
    why: The question word *nerede* stands where the answer would.
  ali-is-at-work:
    translate: Ali is at work.
    answer: Ali (işte/iş yerinde).
    why: The voiceless *ş* of *iş* turns *-de* into *-te*.
