title: The past with “-di”
note: |
  For something that happened, add *-di* to the stem. Its vowel follows four-way harmony, and its *d* becomes *t* after a voiceless consonant: *geldi, aldı, okudu, gördü, gitti, yaptı*. A short set of personal endings follows.

  | Person | Positive | Negative |
  |---|---|---|
  | *ben* | *geldim* | *gelmedim* |
  | *sen* | *geldin* | *gelmedin* |
  | *o* | *geldi* | *gelmedi* |
  | *biz* | *geldik* | *gelmedik* |
  | *siz* | *geldiniz* | *gelmediniz* |
  | *onlar* | *geldiler* | *gelmediler* |

  The negative is *-me* or *-ma* after the stem. One form covers both "I came" and "I have come", and there is no list of irregular past forms to learn as there is in English.

  **Watch out:** "we" ends in *-k* in this tense. Questions also differ from the present, because the personal ending stays on the verb and the particle stands alone: *Geldin mi?*, "Did you come?", but *Geliyor musun?*, "Are you coming?"
vocabulary:
  - dün = yesterday
  - film = film
  - izlemek = to watch
  - bulmak = to find
examples:
  - <Dün|yesterday|time> <sinemaya|to the cinema|place> <gittik|we went|verb>. = We went to the cinema yesterday.
  - <Bu kitabı|this book|object> <okudun|you read|verb> <mu|yes or no|question>? = Have you read this book?
exercises:
  i-bought-bread:
    choice: Ben ekmek ___. = I bought bread.
    answer: aldım
    wrong: aldim | altım
    why: After *a* and a voiced consonant, the ending is *-dı*.
  ali-drank-tea:
    choice: Ali çay ___. = Ali drank tea.
    answer: içti
    wrong: içdi | içtı
    why: Voiceless *ç* hardens the *d* to *t*.
  we-came-yesterday:
    choice: Biz dün ___. = We came yesterday.
    answer: geldik
    wrong: geldiyiz | geldiniz
    why: In the past, "we" is *-k*.
  did-you-see-ali:
    choice: Ali'yi ___? = Did you see Ali?
    answer: gördün mü
    wrong: gördü müsün | gördün mi
    why: The personal ending stays on a past verb, and the particle copies *ü*.
  i-worked-lot-yesterday:
    gap: Ben dün çok ___. = I worked a lot yesterday. (çalışmak)
    answer: çalıştım
    why: Voiceless *ş* gives *-tı*, then *-m* marks "I".
  ayse-didnt-go-to-school:
    gap: Ayşe okula ___. = Ayşe didn't go to school.
    answer: gitmedi
    why: After the negative *-me*, the ending keeps its *d*.
  what-did-you-do:
    gap: Siz ne ___? = What did you do? (yapmak)
    answer: yaptınız
    why: After *p* comes *-tı*, and *siz* adds *-nız*.
  i-read-this-book:
    order: I read this book. (in the past)
    answer: Bu kitabı okudum. | Okudum bu kitabı.
    wrong: kitap
    why: The specific object takes the accusative in every tense.
  we-watched-film-at-home:
    order: We watched a film at home.
    answer: Evde film izledik. | Film izledik evde.
    wrong: izledim
    why: The verb ends in *-k* for "we".
  i-didnt-understand:
    translate: I didn't understand.
    answer: (/Ben) anlamadım.
    why: The order is stem, negative *-ma*, past *-dı*, person.
  i-found-key:
    translate: I found the key.
    answer: (/Ben) anahtarı buldum. | Anahtarı ben buldum.
    why: The key is specific, and *bul-* takes *-du*.
  did-you-go-to-museum:
    translate: Did you go to the museum? (to a friend)
    answer: (/Sen) müzeye gittin mi? | (Sen) müzeye mi gittin?
    why: The stem's *t* and the ending's *t* are both written.
