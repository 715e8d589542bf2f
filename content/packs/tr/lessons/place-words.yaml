title: In front of, behind, next to
note: |
  Turkish describes position with nouns such as *ön*, "front". "In front of the house" is literally "at the house's front": *evin önünde*. The landmark takes the genitive; the place word takes a possessive and then a case.

  | Noun | Form | English |
  |---|---|---|
  | *ön* | *önünde* | in front of |
  | *arka* | *arkasında* | behind |
  | *yan* | *yanında* | next to |
  | *üst* | *üstünde* | on top of |
  | *alt* | *altında* | under |
  | *iç* | *içinde* | inside |
  | *karşı* | *karşısında* | opposite |

  Change the case to show movement: *masanın altına* is "to under the table" and *masanın altından* is "from under the table".

  With people, the possessive shows the person: *yanımda* is "next to me" and *arkanda* is "behind you".

  **Watch out:** the order is the reverse of English. Name the landmark first, then the position, and remember the *n* that joins "its" to the case ending.
vocabulary:
  - ön = front
  - arka = back
  - yan = side
  - üst = top
  - alt = underside
  - iç = inside
  - karşı = opposite side
  - koymak = to put
  - eczane = pharmacy
  - kutu = box
  - cami = mosque
examples:
  - <Kedi|the cat|subject> <masanın altında|at the table's underside|place>. = The cat is under the table.
  - <Otelin önünde|at the hotel's front|place> <bekliyorum|I am waiting|verb>. = I am waiting in front of the hotel.
exercises:
  car-is-in-front-of-house:
    choice: Araba evin ___. = The car is in front of the house.
    answer: önünde
    wrong: önde | önüde
    why: The place word needs the possessive, then *n*, then the locative.
  pharmacy-is-next-to-bank:
    choice: Eczane ___ yanında. = The pharmacy is next to the bank.
    answer: bankanın
    wrong: bankaya | bankada
    why: The landmark takes the genitive, like an owner.
  i-put-bag-under-bed:
    choice: Çantayı yatağın ___ koydum. = I put the bag under the bed.
    answer: altına
    wrong: altında | altından
    why: Putting is movement towards a place, so the dative is needed.
  ali-is-sitting-next-to-me:
    choice: Ali benim ___ oturuyor. = Ali is sitting next to me.
    answer: yanımda
    wrong: yanında | yanımızda
    why: The side is mine, so *yan* takes *-ım*.
  garden-is-behind-school:
    gap: Bahçe okulun ___. = The garden is behind the school.
    answer: arkasında
    why: The noun *arka* ends in a vowel and takes *-sı* before *-nda*.
  key-is-inside-box:
    gap: Anahtar kutunun ___. = The key is inside the box.
    answer: içinde | içerisinde
    why: Literally, the key is "at the box's inside".
  stop-is-opposite-mosque:
    gap: Durak caminin ___. = The stop is opposite the mosque.
    answer: karşısında
    why: The noun *karşı* takes *-sı* and then *-nda*.
  cat-came-out-from-under-car:
    order: The cat came out from under the car.
    answer: Kedi arabanın altından çıktı. | Arabanın altından kedi çıktı.
    wrong: altında
    why: Movement away puts the place word in the ablative.
  there-is-park-behind-our-house:
    order: There is a park behind our house.
    answer: Evimizin arkasında bir park var. | Bir park var evimizin arkasında.
    wrong: evimiz
    why: The genitive follows the possessive on *evimiz*.
  dog-is-under-table:
    translate: The dog is under the table.
    answer: Köpek masanın altında.
    why: The table takes *-nın*, and the place word follows it.
  hotel-is-next-to-museum:
    translate: The hotel is next to the museum.
    answer: Otel müzenin (yanında/bitişiğinde).
    why: Literally, the hotel is "at the museum's side".
  i-am-in-front-of-cinema:
    translate: I am in front of the cinema.
    answer: (/Ben) sinemanın önündeyim.
    why: The ending for "I am" comes after the locative.
