title: 'My, your, our: possessive endings'
note: |
  Turkish marks the owner with an ending on the thing owned. The endings follow four-way harmony and change slightly after a vowel.

  | Owner | After a consonant | After a vowel |
  |---|---|---|
  | *benim*, my | *evim* | *arabam* |
  | *senin*, your | *evin* | *araban* |
  | *onun*, his, her | *evi* | *arabası* |
  | *bizim*, our | *evimiz* | *arabamız* |
  | *sizin*, your (polite, plural) | *eviniz* | *arabanız* |
  | *onların*, their | *evleri* | *arabaları* |

  The words *benim*, *senin* and so on are optional and add emphasis. *Adım Ali* and *Benim adım Ali* both mean "My name is Ali".

  The possessive comes after the plural and before the locative: *kitaplarım* is "my books" and *odamda* is "in my room".

  **Watch out:** English needs only "my", but in standard Turkish the ending does the work, so keep it even after *benim*. Casual speech sometimes drops it, as in *bizim ev*. After a vowel, "his" or "her" needs an *s*: *annesi*, "his mother".
vocabulary:
  - ad = name
  - anne = mother
  - baba = father
  - telefon = phone
  - arkadaş = friend
  - çanta = bag
  - benim = my
  - senin = your
  - onun = his, her
  - bizim = our
  - sizin = your (polite)
examples:
  - <Adım|my name|subject> <Elif|Elif|complement>. = My name is Elif.
  - <Telefonun|your phone|subject> <çantamda|in my bag|place>. = Your phone is in my bag.
exercises:
  my-phone-is-new:
    choice: Benim ___ yeni. = My phone is new.
    answer: telefonum
    wrong: telefonim | telefonun
    why: The word ends in a consonant and its last vowel is *o*, so "my" is *-um*.
  her-mother-is-doctor:
    choice: Onun ___ doktor. = Her mother is a doctor.
    answer: annesi
    wrong: anneyi | annem
    why: After a vowel, "her" is *-si*.
  our-house-is-small:
    choice: Bizim ___ küçük. = Our house is small.
    answer: evimiz
    wrong: eviniz | evim
    why: The pronoun *bizim* pairs with *-imiz*.
  where-is-your-bag:
    choice: Senin ___ nerede? = Where is your bag?
    answer: çantan
    wrong: çantam | çantası
    why: After a vowel, friendly "your" is just *-n*.
  what-is-your-name:
    gap: Sizin ___ ne? = What is your name? (ad)
    answer: adınız
    why: The word *ad* ends in a consonant and its vowel is *a*, so polite "your" is *-ınız*.
  my-father-is-teacher:
    gap: Benim ___ öğretmen. = My father is a teacher.
    answer: babam
    why: The word *baba* ends in a vowel, so "my" is just *-m*.
  his-room-is-big:
    gap: Onun ___ büyük. = His room is big.
    answer: odası
    why: An *s* separates *oda* from the ending *-ı*.
  my-friend-is-in-ankara:
    order: My friend is in Ankara.
    answer: (Benim) arkadaşım Ankara'da.
    wrong: arkadaşın
    why: The pronoun *benim* must be matched by *-ım* on the noun.
  our-school-is-very-big:
    order: Our school is very big.
    answer: (Bizim) okulumuz çok büyük.
    wrong: okulunuz
    why: The word *okul* ends in a consonant and its last vowel is *u*, so "our" is *-umuz*.
  my-mother-is-at-home:
    translate: My mother is at home.
    answer: (/Benim) annem evde.
    why: The *-m* on *anne* is enough to say "my".
  where-is-our-car:
    translate: Where is our car?
    answer: (/Bizim) arabamız nerede? | Nerede (bizim) arabamız? | Bizim araba nerede?
    why: After a final *a*, "our" is *-mız*.
  my-books-are-here:
    translate: My books are here.
    answer: (/Benim) kitaplarım burada.
    why: The plural *-lar* comes before the possessive *-ım*.
