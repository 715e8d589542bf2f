title: "The book that I read: “-diğim”"
note: |
  In "the book that I read", the book is not the doer. For clauses like this, Turkish adds *-dik* to the stem and then a **possessive** that shows who acts: *okuduğum kitap*, roughly "my-read book". The *k* softens to *ğ* before a vowel.

  | Doer | Example |
  |---|---|
  | I | *aldığım kitap* |
  | you | *aldığın kitap* |
  | he, she | *aldığı kitap* |
  | we | *aldığımız kitap* |
  | you (polite) | *aldığınız kitap* |
  | they | *aldıkları kitap* |

  A named doer takes the genitive: *Ali'nin aldığı kitap*. The form covers present and past; for the future, use *-ecek*: *alacağım kitap*.

  It also covers "where" and "to which", with no preposition: *kaldığımız otel*, "the hotel where we stayed".

  **Watch out:** ask who does the action. *Beni gören adam* is "the man who saw me", while *gördüğüm adam* is "the man I saw".
vocabulary:
  - şey = thing
  - fotoğraf çekmek = to take a photo
  - doğmak = to be born
  - göndermek = to send
  - şarkı = song
  - ilginç = interesting
examples:
  - <Kaldığımız otel|the hotel we stayed at|subject> <çok güzeldi|was very nice|complement>. = The hotel where we stayed was very nice.
  - <Annemin yaptığı çorbayı|the soup my mother makes|object> <seviyorum|I love|verb>. = I love the soup that my mother makes.
exercises:
  book-that-i-bought-yesterday-is-very-interesting:
    choice: Dün ___ kitap çok ilginç. = The book that I bought yesterday is very interesting.
    answer: aldığım
    wrong: alan | aldım
    why: The book is the object, so the verb takes *-dık* and "my".
  meal-that-ali-made-was-good:
    choice: ___ yaptığı yemek güzeldi. = The meal that Ali made was good.
    answer: Ali'nin
    wrong: Ali'yi | Ali'ye
    why: The doer in this kind of clause takes the genitive.
  man-who-saw-me:
    choice: Choose "the man who saw me".
    answer: beni gören adam
    wrong: gördüğüm adam | beni gördüğü adam
    why: The man is the doer, so the participle is *-en*.
  hotel-where-we-will-stay-tomorrow-is-near-sea:
    choice: Yarın ___ otel denize yakın. = The hotel where we will stay tomorrow is near the sea.
    answer: kalacağımız
    wrong: kaldığımız | kalacağız
    why: A future clause takes *-acak* with the possessive *-ımız*.
  i-read-message-that-you-sent:
    gap: Senin ___ mesajı okudum. = I read the message that you sent. (göndermek)
    answer: gönderdiğin
    why: The possessive *-in* matches *senin*.
  city-where-i-was-born-is-very-small:
    gap: Benim ___ şehir çok küçük. = The city where I was born is very small. (doğmak)
    answer: doğduğum
    why: The participle covers "where", with *-um* for "I".
  film-that-we-watched-was-long:
    gap: Bizim ___ film uzundu. = The film that we watched was long. (izlemek)
    answer: izlediğimiz
    why: The doer is "we", so *-dik* takes *-imiz*.
  photos-that-ayse-took-are-very-beautiful:
    order: The photos that Ayşe took are very beautiful.
    answer: Ayşe'nin çektiği fotoğraflar çok güzel.
    wrong: çeken
    why: The order is doer, participle, noun.
  this-is-song-that-i-love-most:
    order: This is the song that I love most.
    answer: Bu en sevdiğim şarkı. | En sevdiğim şarkı bu.
    wrong: seven
    why: The phrase *en sevdiğim* is the usual way to say "my favourite".
  book-that-i-read:
    translate: the book that I read
    answer: (/benim) okuduğum kitap
    why: After *u*, the ending is *-duğum*.
  thing-that-you-want:
    translate: the thing that you want (to a friend)
    answer: (/senin) istediğin şey
    why: The same form covers the present, with *-in* for "you".
  bank-where-ali-works:
    translate: the bank where Ali works
    answer: Ali'nin çalıştığı banka
    why: Ali takes the genitive, and *ş* hardens the ending to *-tığı*.
