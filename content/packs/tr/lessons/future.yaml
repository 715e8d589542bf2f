title: The future with “-ecek”
note: |
  For plans and predictions, add *-ecek* or *-acak* to the stem, with *y* after a vowel: *gelecek, alacak, bekleyecek*. The personal endings are those of "to be". Before the "I" and "we" endings, the *k* softens to *ğ*.

  | Person | Positive | Negative |
  |---|---|---|
  | *ben* | *geleceğim* | *gelmeyeceğim* |
  | *sen* | *geleceksin* | *gelmeyeceksin* |
  | *o* | *gelecek* | *gelmeyecek* |
  | *biz* | *geleceğiz* | *gelmeyeceğiz* |
  | *siz* | *geleceksiniz* | *gelmeyeceksiniz* |
  | *onlar* | *gelecekler* | *gelmeyecekler* |

  In a question, the personal ending moves onto the particle: *Gelecek misin?* As in the present, *gitmek* softens (*gidecek*) and *yemek* changes its vowel (*yiyecek*).

  This one tense covers both English "will" and "going to". For a fixed arrangement, the present is common too: *Yarın gidiyorum*.

  **Watch out:** in speech these forms are shortened, so *geleceğim* sounds like "gelicem". Learn to recognise that, but always write the full form.
tip: Turks often add *inşallah*, "God willing", to a plan, whether or not they are religious. As the only reply to an invitation, it may be a polite way of promising nothing.
vocabulary:
  - yarın = tomorrow
  - haftaya = next week
  - bu akşam = this evening
  - kalmak = to stay
  - olmak = to be, to become
  - hava = weather
  - balık = fish
examples:
  - <Yarın|tomorrow|time> <seni|you|object> <arayacağım|I will phone|verb>. = I will call you tomorrow.
  - <Otelde|at the hotel|place> <kalmayacağız|we will not stay|verb>. = We are not going to stay at the hotel.
exercises:
  i-will-come-tomorrow:
    choice: Ben yarın ___. = I will come tomorrow.
    answer: geleceğim
    wrong: gelecekim | gelacağım
    why: The *k* of *-ecek* softens before *-im*.
  ali-will-wait-for-us:
    choice: Ali bizi ___. = Ali will wait for us.
    answer: bekleyecek
    wrong: beklecek | bekliyecek
    why: A vowel stem keeps its vowel in writing and adds *y*.
  will-you-come:
    choice: Choose "Will you come?"
    answer: Gelecek misin?
    wrong: Geleceksin mi? | Gelecek mısın?
    why: The personal ending moves onto the particle *mi*.
  we-will-not-go:
    choice: Biz ___. = We will not go.
    answer: gitmeyeceğiz
    wrong: gidmeyeceğiz | gitmeceğiz
    why: The negative *-me* keeps the *t* hard and needs *y* before *-ecek*.
  weather-will-be-hot-tomorrow:
    gap: Yarın hava sıcak ___. = The weather will be hot tomorrow. (olmak, with -ecek)
    answer: olacak
    why: The future of "to be" is formed from *olmak*.
  where-will-you-stay:
    gap: Siz nerede ___? = Where will you stay? (kalmak, with -ecek)
    answer: kalacaksınız
    why: The *k* stays hard before the consonant of *-sınız*.
  i-am-going-to-eat-fish:
    gap: Ben balık ___. = I am going to eat fish. (yemek)
    answer: yiyeceğim
    why: The stem *ye-* becomes *yi-* before *-yecek*.
  we-will-go-to-izmir-next-week:
    order: We will go to Izmir next week.
    answer: Haftaya İzmir'e gideceğiz. | İzmir'e haftaya gideceğiz.
    wrong: gittik
    why: Both the *t* of the stem and the *k* of the ending soften.
  will-you-work-this-evening:
    order: Will you work this evening?
    answer: Bu akşam çalışacak mısın? | Çalışacak mısın bu akşam?
    wrong: misin
    why: The particle harmonises with *-acak* and carries the person.
  i-am-going-to-buy-car:
    translate: I am going to buy a car.
    answer: (/Ben) (bir) araba (/satın) alacağım.
    why: The back vowel of *al-* gives *-acak*, softened before *-ım*.
  we-are-going-to-stay-at-home:
    translate: We are going to stay at home.
    answer: (/Biz) evde kalacağız.
    why: The "we" ending *-ız* softens the final *k*.
  ali-is-not-going-to-come:
    translate: Ali is not going to come.
    answer: Ali gelmeyecek.
    why: The negative comes first, then *y* and the future.
