level: B1
words:
  aslinda:
    adverb: aslında = actually
    example: <Aslında|actually|detail> <ben de|I too|subject> <aynı şeyi|the same thing|object> <düşünüyordum|was thinking|verb>. = Actually, I was thinking the same thing.
    lesson: used-to
  galiba:
    adverb: galiba = probably, it seems
    example: <Galiba|it seems|detail> <yanlış|wrongly|detail> <anlamışım|I evidently understood|verb>. = I seem to have misunderstood.
    lesson: reported-past
  mutlaka:
    adverb: mutlaka = definitely, without fail
    example: <İzmir'e gelirsen|if you come to Izmir|detail> <mutlaka|without fail|detail> <ara|phone|verb>. = If you come to Izmir, be sure to call.
    lesson: real-conditionals
  artik:
    adverb: artık = from now on, any more
    note: With a negative verb it means "no longer".
    example: <Bu bina|this building|subject> <artık|any more|time> <kullanılmıyor|is not used|verb>. = This building isn't used any more.
    lesson: passive
  henuz:
    adverb: henüz = yet
    example: <Paket|the parcel|subject> <henüz|yet|time> <gönderilmedi|was not sent|verb>. = The parcel hasn't been sent yet.
    lesson: passive
  zaten:
    adverb: zaten = anyway, already
    example: <Ben|I|subject> <zaten|anyway|detail> <çıkıyordum|was leaving|verb>. = I was leaving anyway.
    lesson: used-to
  birdenbire:
    adverb: birdenbire = suddenly
    example: <Yemek yerken|while eating|time> <birdenbire|suddenly|detail> <elektrik|the electricity|subject> <kesildi|was cut|verb>. = The power suddenly went off while we were eating.
    lesson: when-and-while
  ozellikle:
    adverb: özellikle = especially
    example: <Özellikle sabahları|especially in the mornings|time> <yüzmeyi|swimming|object> <seviyorum|I love|verb>. = I love swimming, especially in the mornings.
    lesson: verbal-nouns
  sonunda:
    adverb: sonunda = finally
    example: <Sonunda|finally|time> <mutfağı|the kitchen|object> <boyattık|we had painted|verb>. = We finally had the kitchen painted.
    lesson: causative
  yasak:
    adjective: yasak = forbidden
    example: <Burada fotoğraf çekmek|taking photos here|subject> <yasak|forbidden|complement>. = Taking photos is forbidden here.
    lesson: verbal-nouns
  ucretsiz:
    adjective: ücretsiz = free of charge
    example: <Otelde kalanlar için|for those staying at the hotel|recipient> <otopark|the car park|subject> <ücretsiz|free|complement>. = Parking is free for those staying at the hotel.
    lesson: subject-participles
  uygun:
    adjective: uygun = suitable, affordable
    example: <Size uygunsa|if it suits you|detail> <yarın|tomorrow|time> <görüşelim|let's meet|verb>. = If it suits you, let's meet tomorrow.
    lesson: real-conditionals
  ilginc:
    adjective: ilginç = interesting
    example: <Okuduğum en ilginç kitap|the most interesting book I have read|subject> <buydu|was this|complement>. = This was the most interesting book that I have read.
    lesson: object-participles
  yalniz:
    adjective: yalnız = alone, lonely
    note: The *l* comes before the *n*, unlike in *yanlış*, "wrong".
    example: <Yalnız yaşayan bir teyzem|an aunt of mine who lives alone|subject> <var|exists|verb>. = I have an aunt who lives alone.
    lesson: subject-participles
  tehlikeli:
    adjective: tehlikeli = dangerous
    example: <Bakmadan karşıya geçmek|crossing without looking|subject> <tehlikeli|dangerous|complement>. = Crossing the road without looking is dangerous.
    lesson: ip-and-erek
  gore:
    postposition: göre = according to
    note: It follows a dative, as in *bana göre*, "in my view".
    example: <Haberlere göre|according to the news|detail> <yollar|the roads|subject> <kapanmış|have reportedly closed|verb>. = According to the news, the roads have closed.
    lesson: reported-past
