title: The present with “-iyor”
note: |
  Dictionaries list verbs with *-mek* or *-mak*. Remove that to find the stem: *gelmek*, "to come", gives *gel-*. For the present, add *-iyor* (*-ıyor, -uyor, -üyor* by harmony) and a personal ending.

  | Person | Form |
  |---|---|
  | *ben* | *geliyorum* |
  | *sen* | *geliyorsun* |
  | *o* | *geliyor* |
  | *biz* | *geliyoruz* |
  | *siz* | *geliyorsunuz* |
  | *onlar* | *geliyorlar* |

  If the stem ends in a vowel, drop it and harmonise with the vowel before: *bekle-* gives *bekliyor*, *oyna-* gives *oynuyor* and *oku-* gives *okuyor*. Note also *gitmek*, *gidiyor* (go) and *yemek*, *yiyor* (eat).

  This tense covers both "I am working" and everyday "I work". **Unlike English**, it is also normal with verbs such as "know" and "want". The verb closes the sentence: *Çay içiyorum*.

  **Watch out:** the *o* of *-yor* never changes, so the personal endings after it are the same for every verb.
vocabulary:
  - gelmek = to come
  - gitmek = to go
  - içmek = to drink
  - yemek = to eat
  - okumak = to read
  - çalışmak = to work
  - beklemek = to wait
  - oynamak = to play
  - konuşmak = to speak
  - bilmek = to know
  - yapmak = to do, to make
examples:
  - <Ben|I|subject> <çay|tea|object> <içiyorum|I am drinking|verb>. = I am drinking tea.
  - <Annem|my mother|subject> <bankada|at a bank|place> <çalışıyor|works|verb>. = My mother works at a bank.
exercises:
  i-am-coming:
    choice: Ben ___. = I am coming.
    answer: geliyorum
    wrong: geliyorim | geliyor
    why: After *-yor*, the "I" ending is always *-um*.
  ali-is-working:
    choice: Ali ___. = Ali is working.
    answer: çalışıyor
    wrong: çalışiyor | çalışıyorsun
    why: The stem's last vowel is *ı*, and "he" has no ending.
  we-are-waiting:
    choice: Biz ___. = We are waiting.
    answer: bekliyoruz
    wrong: bekleyoruz | bekleiyoruz
    why: The final *e* of *bekle-* drops before *-iyor*.
  bus-is-going:
    choice: Otobüs ___. = The bus is going.
    answer: gidiyor
    wrong: gitiyor | gidıyor
    why: The *t* of *gitmek* softens before a vowel.
  what-are-you-doing:
    gap: Sen ne ___? = What are you doing? (yapmak)
    answer: yapıyorsun
    why: After *a* the tense ending is *-ıyor*, and *sen* adds *-sun*.
  i-am-reading-book:
    gap: Ben kitap ___. = I am reading a book. (okumak)
    answer: okuyorum
    why: The stem *oku-* and the ending share a single *u*.
  child-is-playing-in-park:
    gap: Çocuk parkta ___. = The child is playing in the park. (oynamak)
    answer: oynuyor
    why: The final *a* drops, and the *o* before it calls for *-uyor*.
  my-father-is-drinking-coffee:
    order: My father is drinking coffee.
    answer: Babam kahve içiyor.
    wrong: içiyorum
    why: The subject is "he", so the verb has no personal ending.
  we-are-speaking-turkish:
    order: We are speaking Turkish.
    answer: (Biz) Türkçe konuşuyoruz.
    wrong: konuşuyorsunuz
    why: The verb comes last and ends in *-uz* for "we".
  i-know:
    translate: I know.
    answer: (/Ben) biliyorum.
    why: Turkish uses *-iyor* for states such as knowing.
  she-is-eating-apple:
    translate: She is eating an apple.
    answer: (O) (/bir) elma yiyor.
    why: The stem *ye-* becomes *yi-* before *-yor*.
  you-are-working:
    translate: You are working. (polite)
    answer: (Siz) çalışıyorsunuz.
    why: Polite "you" is *-sunuz* after *-yor*.
