title: 'Ali''s house: the genitive'
note: |
  To say that something belongs to someone, Turkish marks **both** nouns. The owner comes first and takes the genitive *-in*, or *-nin* after a vowel. The thing owned takes the ending for "his, her, its": *-i*, or *-si* after a vowel. Both follow four-way harmony.

  | Owner | Thing | English |
  |---|---|---|
  | *Ali'nin* | *evi* | Ali's house |
  | *doktorun* | *arabası* | the doctor's car |
  | *evin* | *kapısı* | the door of the house |
  | *annemin* | *adı* | my mother's name |

  English has two patterns, one with an apostrophe and one with "of". Turkish uses the same order for both. "Whose" is *kimin*.

  Add *var* or *yok* to say what a named person has: *Ali'nin arabası var*, "Ali has a car".

  **Watch out:** English speakers tend to forget the second ending. Think "Ali's his-house" until the pair becomes a habit.
vocabulary:
  - kapı = door
  - kimin = whose
  - anahtar = key
  - adres = address
examples:
  - <Annemin adı|my mother's name|subject> <Zeynep|Zeynep|complement>. = My mother's name is Zeynep.
  - <Ali'nin arabası|Ali's car|subject> <yok|does not exist|verb>. = Ali doesn't have a car.
exercises:
  alis-house-is-big:
    choice: ___ evi büyük. = Ali's house is big.
    answer: Ali'nin
    wrong: Ali'in | Ali'yin
    why: After a vowel, the genitive begins with *n*.
  doctors-car-is-new:
    choice: Doktorun ___ yeni. = The doctor's car is new.
    answer: arabası
    wrong: arabanın | arabayı
    why: The thing owned takes *-sı* after a final *a*.
  whose-bag-is-this:
    choice: Bu ___ çantası? = Whose bag is this?
    answer: kimin
    wrong: kim | kimde
    why: The word for "whose" is *kim* with the genitive.
  door-of-house:
    choice: Choose "the door of the house".
    answer: evin kapısı
    wrong: kapının evi | evi kapının
    why: The house is the owner, so it comes first with *-in*.
  what-is-address-of-hotel:
    gap: ___ adresi ne? = What is the address of the hotel?
    answer: Otelin
    why: The owner *otel* ends in a consonant and takes *-in*.
  where-is-key-of-room:
    gap: Odanın ___ nerede? = Where is the key of the room?
    answer: anahtarı
    why: The thing owned needs its own ending, here *-ı*.
  my-fathers-name-is-murat:
    gap: ___ adı Murat. = My father's name is Murat.
    answer: (/Benim) babamın
    why: First make *babam*, "my father", then add the genitive.
  teachers-book-is-on-table:
    order: The teacher's book is on the table.
    answer: Öğretmenin kitabı masada.
    wrong: kitabım
    why: The owner takes *-in*, and *kitap* softens before *-ı*.
  ayse-has-two-cats:
    order: Ayşe has two cats.
    answer: Ayşe'nin iki kedisi var. | İki kedisi var Ayşe'nin.
    wrong: Ayşe
    why: A named owner takes the genitive in a sentence with *var*.
  alis-mother-is-doctor:
    translate: Ali's mother is a doctor.
    answer: Ali'nin annesi (/bir) (doktor/doktordur).
    why: Both nouns end in vowels, so the endings are *-nin* and *-si*.
  what-is-cats-name:
    translate: What is the cat's name?
    answer: Kedinin (adı/ismi) (ne/nedir)?
    why: The cat takes *-nin* and its name takes the possessive.
  where-is-ayses-phone:
    translate: Where is Ayşe's phone?
    answer: Ayşe'nin telefonu nerede? | Nerede Ayşe'nin telefonu?
    why: An apostrophe separates the name from *-nin*, and *telefon* takes *-u*.
