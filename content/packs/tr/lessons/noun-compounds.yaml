title: Noun compounds
note: |
  English simply puts two nouns together: "bus stop", "orange juice". Turkish uses the same order, but marks the **second** noun with the ending for "its": *-i* after a consonant and *-si* after a vowel.

  | Nouns | Compound | English |
  |---|---|---|
  | *otobüs, durak* | *otobüs durağı* | bus stop |
  | *telefon, numara* | *telefon numarası* | phone number |
  | *portakal, su* | *portakal suyu* (irregular) | orange juice |

  The first noun has no genitive, because it names a kind, not an owner: *çocuk odası* is a nursery, while *çocuğun odası* is the child's room.

  A possessive replaces the compound ending: *telefon numaram*, "my phone number". Adjectives form no compound: *sıcak çay*.

  **Watch out:** put *n* between this ending and a case ending: *otobüs durağında* (at the bus stop), *otobüs durağına* (to it), *otobüs durağından* (from it). The same *n* follows "his" and "her": *odasında*, "in her room".
tip: 'Turkish coffee is sweetened while it is brewed, so say how you like it when you order: *sade* (no sugar), *orta* (medium) or *şekerli* (sweet).'
vocabulary:
  - durak = stop
  - numara = number
  - portakal = orange
  - kredi = credit
  - kart = card
  - domates = tomato
  - çorba = soup
  - uçak = plane
examples:
  - <Portakal suyu|orange juice|object> <istiyorum|I want|verb>. = I would like orange juice.
  - <Otobüs durağında|at the bus stop|place> <bekliyoruz|we are waiting|verb>. = We are waiting at the bus stop.
exercises:
  one-turkish-coffee-please:
    choice: Bir Türk ___ lütfen. = One Turkish coffee, please.
    answer: kahvesi
    wrong: kahve | kahveyi
    why: The word *Türk* is a noun, so it forms a compound with *-si*.
  where-is-bus-stop:
    choice: Otobüs ___ nerede? = Where is the bus stop?
    answer: durağı
    wrong: durak | durakı
    why: The second noun takes *-ı*, which softens its *k*.
  is-there-any-orange-juice:
    choice: Portakal ___ var mı? = Is there any orange juice?
    answer: suyu
    wrong: susu | su
    why: The word *su* is irregular and takes *y* instead of *s*.
  ali-is-in-hotel-room:
    choice: Ali otel ___. = Ali is in the hotel room.
    answer: odasında
    wrong: odasıda | odadası
    why: An *n* joins the compound ending to the locative.
  tomato-soup-is-very-good:
    gap: Domates ___ çok güzel. = The tomato soup is very good.
    answer: çorbası
    why: The second noun ends in a vowel, so it takes *-sı*.
  i-dont-have-credit-card:
    gap: Benim kredi ___ yok. = I don't have a credit card.
    answer: kartım
    why: The ending for "my" replaces the *-ı* of *kredi kartı*.
  i-am-going-to-bus-stop:
    gap: Otobüs ___ gidiyorum. = I am going to the bus stop.
    answer: durağına
    why: After the compound ending, the dative needs *n*, not *y*.
  my-mother-is-english-teacher:
    order: My mother is an English teacher.
    answer: Annem İngilizce öğretmeni.
    wrong: öğretmen
    why: The subject taught and *öğretmen* form a compound.
  we-bought-two-plane-tickets:
    order: We bought two plane tickets.
    answer: İki uçak bileti aldık.
    wrong: biletleri
    why: The compound keeps its *-i* but takes no plural after a number.
  i-want-apple-tea:
    translate: I want apple tea.
    answer: (/Ben) elma çayı (istiyorum/isterim).
    why: The apple names the kind of tea, so *çay* takes *-ı*.
  what-is-your-phone-number:
    translate: What is your phone number? (to a friend)
    answer: (/Senin) telefon numaran (ne/kaç/nedir)?
    why: The *-n* for "your" replaces the compound ending *-sı*.
  hotel-room-is-small:
    translate: The hotel room is small.
    answer: (Otel/Otelin) odası küçük.
    why: In a compound, only the second noun needs an ending.
