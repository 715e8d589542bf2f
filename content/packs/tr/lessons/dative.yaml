title: "Going to: the dative “-e”"
note: |
  The dative shows where something is heading or who receives it, like English "to". It is *-e* after a front vowel and *-a* after a back vowel. After a vowel, add *y* first.

  | Word | Dative | English |
  |---|---|---|
  | *ev* | *eve* | to the house, home |
  | *okul* | *okula* | to school |
  | *Ankara* | *Ankara'ya* | to Ankara |
  | *mutfak* | *mutfağa* | to the kitchen |
  | *annem* | *anneme* | to my mother |

  The ending begins with a vowel, so it softens a final consonant just as the possessives do. "Where to" is *nereye*.

  Two pronouns are irregular: *ben* becomes *bana* and *sen* becomes *sana*. The others are *ona, bize, size* and *onlara*.

  **Watch out:** English leaves out "to" in "I'm going home" and "I give Ali money". Turkish always needs the ending. Keep *eve* (movement) apart from *evde* (position).
vocabulary:
  - nereye = where to
  - vermek = to give
  - sinema = cinema
  - müze = museum
  - yazmak = to write
  - mesaj = message
  - bana = to me
  - sana = to you
examples:
  - <Okula|to school|place> <gidiyorum|I am going|verb>. = I am going to school.
  - <Anneme|to my mother|recipient> <mesaj|a message|object> <yazıyorum|I am writing|verb>. = I am writing my mother a message.
exercises:
  i-am-going-home:
    choice: ___ gidiyorum. = I am going home.
    answer: Eve
    wrong: Evde | Ev
    why: Movement towards a place needs the dative, even with "home".
  we-are-going-to-cinema:
    choice: ___ gidiyoruz. = We are going to the cinema.
    answer: Sinemaya
    wrong: Sinemada | Sinemaye
    why: A *y* separates the final *a* from the ending *-a*.
  ali-is-giving-me-money:
    choice: Ali ___ para veriyor. = Ali is giving me money.
    answer: bana
    wrong: bene | ben
    why: The dative of *ben* is the irregular *bana*.
  where-are-you-going:
    choice: ___ gidiyorsun? = Where are you going?
    answer: Nereye
    wrong: Nerede | Ne
    why: Going needs "where to", *nereye*.
  children-are-going-to-school:
    gap: Çocuklar ___ gidiyor. = The children are going to school.
    answer: okula
    why: The back vowel of *okul* calls for *-a*.
  my-mother-is-going-to-kitchen:
    gap: Annem ___ gidiyor. = My mother is going to the kitchen.
    answer: mutfağa
    why: The vowel ending softens *k* to *ğ*.
  i-am-writing-you-message:
    gap: ___ mesaj yazıyorum. = I am writing you a message. (sen)
    answer: Sana (/bir) | Ben sana (/bir)
    why: The pronoun *sen* changes its vowel in the dative.
  we-want-to-go-to-museum:
    order: We want to go to the museum.
    answer: Müzeye gitmek istiyoruz.
    wrong: müzede
    why: The destination takes *-ye* and stands before *gitmek*.
  ayse-is-giving-cat-milk:
    order: Ayşe is giving the cat milk.
    answer: Ayşe kediye süt veriyor. | Kediye Ayşe süt veriyor.
    wrong: kedide
    why: The cat receives the milk, so it takes the dative.
  i-am-going-to-work:
    translate: I am going to work.
    answer: (/Ben) (işe/çalışmaya) gidiyorum.
    why: The destination *iş* has a front vowel and takes *-e*.
  we-are-going-to-ankara:
    translate: We are going to Ankara.
    answer: (/Biz) Ankara'ya gidiyoruz.
    why: The name takes an apostrophe, then *y* and *-a*.
  ali-is-coming-to-hotel:
    translate: Ali is coming to the hotel.
    answer: Ali otele geliyor. | Otele Ali geliyor.
    why: Coming to a place takes the dative just as going does.
