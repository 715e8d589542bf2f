title: Comparing with “daha” and “en”
note: |
  Turkish adjectives do not change for comparison. Put *daha*, "more", or *en*, "most", in front of them. The thing you compare with takes the ablative, which here means "than".

  | Pattern | Example | English |
  |---|---|---|
  | *daha* | *daha ucuz* | cheaper |
  | *-den daha* | *trenden daha ucuz* | cheaper than the train |
  | *en* | *en ucuz* | the cheapest |
  | *kadar* | *tren kadar ucuz* | as cheap as the train |

  When the "than" phrase is present, *daha* is optional: *Otobüs trenden ucuz*. There are no irregular forms like English "better" and "best", only *daha iyi* and *en iyi*. For "much cheaper", say *çok daha ucuz*.

  **Watch out:** the "than" phrase comes before the adjective, not after it. And for "the biggest city in Turkey", Turkish says "Turkey's biggest city", with both endings of the genitive pattern: *Türkiye'nin en büyük şehri*.
vocabulary:
  - daha = more
  - en = most
  - kadar = as much as
  - ucuz = cheap
  - hızlı = fast
  - genç = young
  - kolay = easy
  - yakın = near
  - şehir = city
examples:
  - <İstanbul|Istanbul|subject> <Ankara'dan|than Ankara|detail> <daha büyük|more big|complement>. = Istanbul is bigger than Ankara.
  - <En yakın eczane|the nearest pharmacy|subject> <nerede|where|question>? = Where is the nearest pharmacy?
exercises:
  plane-is-faster-than-train:
    choice: Uçak ___ daha hızlı. = The plane is faster than the train.
    answer: trenden
    wrong: trene | trende
    why: The ablative marks the thing that you compare with.
  this-is-cheapest-ticket:
    choice: Bu ___ ucuz bilet. = This is the cheapest ticket.
    answer: en
    wrong: daha | çok
    why: The superlative is made with *en*.
  ali-is-as-young-as-can:
    choice: Ali, Can ___ genç. = Ali is as young as Can.
    answer: kadar
    wrong: daha | için
    why: Equality is shown by *kadar* after the one you compare with, here a man called Can.
  better:
    choice: Choose "better".
    answer: daha iyi
    wrong: en iyi | iyi daha
    why: The adjective *iyi* is regular, and *daha* stands before it.
  ayse-is-younger-than-me:
    gap: Ayşe ___ daha genç. = Ayşe is younger than me.
    answer: benden
    why: The pronoun takes *-den* for "than".
  is-there-bigger-room:
    gap: ___ büyük bir oda var mı? = Is there a bigger room?
    answer: Daha
    why: With no "than" phrase, *daha* is required.
  film-is-better-than-book:
    gap: Film ___ daha güzel. = The film is better than the book.
    answer: kitaptan | kitabından
    why: After voiceless *p*, "than" is *-tan*.
  where-is-nearest-bank:
    order: Where is the nearest bank?
    answer: En yakın banka nerede? | Nerede en yakın banka?
    wrong: daha
    why: The word *en* comes before the adjective, and both precede the noun.
  turkish-is-easier-than-english:
    order: Turkish is easier than English.
    answer: Türkçe İngilizceden (daha) kolay.
    wrong: en
    why: The order is subject, "than" phrase, *daha*, adjective.
  tea-is-cheaper-than-coffee:
    translate: Tea is cheaper than coffee.
    answer: Çay kahveden (daha) ucuz. | Çay, kahveden (daha) ucuz.
    why: Coffee is the standard of comparison and takes *-den*.
  this-hotel-is-more-expensive:
    translate: This hotel is more expensive.
    answer: Bu otel daha pahalı.
    why: The adjective stays unchanged after *daha*.
  my-best-friend:
    translate: my best friend
    answer: (/benim) en (iyi/yakın) (arkadaşım/dostum)
    why: The superlative *en iyi* precedes the noun with its possessive.
