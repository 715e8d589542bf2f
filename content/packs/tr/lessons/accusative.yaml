title: 'Specific objects: the accusative'
note: |
  Turkish has no word for "the", but it marks a **specific object** with the accusative: *-i, -ı, -u* or *-ü*, with *y* after a vowel. A general object has no ending.

  | General | Specific |
  |---|---|
  | *Kitap okuyorum.* I'm reading a book. | *Kitabı okuyorum.* I'm reading the book. |
  | *Elma istiyorum.* I want an apple. | *Bu elmayı istiyorum.* I want this apple. |

  An object is specific when English would put "the" before it, and when it is a name, has *bu* before it or has a possessive ending. Personal pronouns are specific too: *beni, seni, onu, bizi, sizi, onları*. "This one" as an object is *bunu*.

  The ending is a vowel, so it softens a final consonant: *kitabı*, *köpeği*.

  **Watch out:** only objects take the accusative. In "The door is big", the door is the subject, so it stays bare: *Kapı büyük*.
vocabulary:
  - sevmek = to love, to like
  - açmak = to open
  - aramak = to look for, to phone
  - görmek = to see
  - pencere = window
  - beni = me
  - seni = you (object)
  - bunu = this (object)
examples:
  - <Bu kitabı|this book|object> <okuyorum|I am reading|verb>. = I am reading this book.
  - <Ali'yi|Ali|object> <bekliyoruz|we are waiting for|verb>. = We are waiting for Ali.
exercises:
  i-am-reading-this-book:
    choice: Bu ___ okuyorum. = I am reading this book.
    answer: kitabı
    wrong: kitap | kitapı
    why: The word *bu* makes the object specific, and *p* softens before the ending.
  ali-is-opening-door:
    choice: Ali ___ açıyor. = Ali is opening the door.
    answer: kapıyı
    wrong: kapıı | kapıya
    why: A specific object ending in a vowel takes *y* before *-ı*.
  hotel-is-very-nice:
    choice: ___ çok güzel. = The hotel is very nice.
    answer: Otel
    wrong: Otelu | Otele
    why: The hotel is the subject, so it has no case ending.
  i-want-this-one:
    choice: ___ istiyorum. = I want this one.
    answer: Bunu
    wrong: Bu | Buyu
    why: As an object, *bu* becomes *bunu*.
  i-am-looking-for-my-phone:
    gap: ___ arıyorum. = I am looking for my phone.
    answer: Telefonumu | (Ben/Benim) telefonumu
    why: A possessed object is specific, so *telefonum* adds *-u*.
  we-are-waiting-for-this-bus:
    gap: Bu ___ bekliyoruz. = We are waiting for this bus.
    answer: otobüsü
    why: The verb *beklemek* takes a direct object, and *bu* makes it specific.
  do-you-understand-me:
    gap: ___ anlıyor musun? = Do you understand me?
    answer: Beni
    why: A pronoun object always takes the accusative.
  my-mother-is-opening-window:
    order: My mother is opening the window.
    answer: Annem pencereyi açıyor. | Pencereyi annem açıyor.
    wrong: pencereye
    why: A particular window takes *-yi*.
  i-want-this-bag:
    order: I want this bag.
    answer: Bu çantayı istiyorum.
    wrong: çanta
    why: After *bu*, an object cannot stay bare.
  i-love-you:
    translate: I love you. (to someone close)
    answer: (/Ben) seni (/çok) seviyorum. | Seviyorum seni.
    why: The object *sen* becomes *seni* and precedes the verb.
  we-are-waiting-for-ayse:
    translate: We are waiting for Ayşe.
    answer: (/Biz) Ayşe'yi bekliyoruz.
    why: A name is always specific, and "for" needs no word of its own.
  i-am-looking-for-key:
    translate: I am looking for the key.
    answer: (/Ben) anahtarı arıyorum.
    why: English "the" on an object corresponds to the accusative *-ı*.
