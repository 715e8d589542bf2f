title: The verb comes last
note: |
  English goes subject, verb, object. Neutral Turkish goes **subject, object, verb**: *Ben çay istiyorum* is literally "I tea want". Time and place come before the object, usually in that order.

  | Slot | Example | English |
  |---|---|---|
  | subject | *Ali* | Ali |
  | time | *bugün* | today |
  | place | *evde* | at home |
  | object | *kitap* | a book |
  | verb | *okuyor* | is reading |

  An object with no ending stays directly before the verb. Question words like that position too: *Sen ne istiyorsun?*

  To say that you want to do something, put the dictionary form before *istemek*: *Çay içmek istiyorum*, "I want to drink tea". The chain is the exact reverse of the English one.

  **Watch out:** in casual speech you will hear words added after the verb as an afterthought. That changes the emphasis, so keep the verb last in your own sentences.
tip: Tea comes in small tulip-shaped glasses and without milk. Ask for it *açık* (light) or *demli* (strong).
vocabulary:
  - istemek = to want
  - öğrenmek = to learn
  - dinlemek = to listen
  - müzik = music
  - her gün = every day
  - almak = to buy, to take
examples:
  - <Ali|Ali|subject> <bugün|today|time> <evde|at home|place> <kitap|book|object> <okuyor|is reading|verb>. = Ali is reading at home today.
  - <Türkçe öğrenmek|to learn Turkish|object> <istiyorum|I want|verb>. = I want to learn Turkish.
exercises:
  neutral-order-for-i-want-tea:
    choice: Choose the neutral order for "I want tea".
    answer: Çay istiyorum.
    wrong: İstiyorum çay. | İstiyorum ben çay.
    why: The object comes before the verb.
  neutral-order-for-ali-is-buying-bread:
    choice: Choose the neutral order for "Ali is buying bread".
    answer: Ali ekmek alıyor.
    wrong: Ali alıyor ekmek. | Alıyor Ali ekmek.
    why: The order is subject, object, verb.
  i-want-to-sleep:
    choice: ___ istiyorum. = I want to sleep.
    answer: Uyumak
    wrong: Uyuyorum | Uyuyor
    why: The thing that you want to do stays in the dictionary form.
  i-want-to-drink-water:
    choice: Ben ___. = I want to drink water.
    answer: su içmek istiyorum
    wrong: istiyorum içmek su | içmek su istiyorum
    why: The object precedes *içmek*, and the main verb comes last.
  we-want-to-learn-turkish:
    gap: Biz Türkçe ___ istiyoruz. = We want to learn Turkish.
    answer: öğrenmek
    why: Only *istemek* is conjugated; the other verb keeps *-mek*.
  what-do-you-want:
    gap: Sen ___ istiyorsun? = What do you want?
    answer: ne | neyi
    why: The question word takes the object's position before the verb.
  i-dont-want-sugar:
    gap: Ben şeker ___. = I don't want sugar.
    answer: istemiyorum
    why: The negative verb also goes at the end.
  ayse-is-listening-to-music-at-home:
    order: Ayşe is listening to music at home.
    answer: Ayşe evde müzik dinliyor. | Evde Ayşe müzik dinliyor.
    wrong: dinlemek
    why: The bare object *müzik* stays right before the verb.
  i-drink-coffee-every-day:
    order: I drink coffee every day.
    answer: (Ben) her gün kahve içiyorum. | Her gün ben kahve içiyorum.
    wrong: içmek
    why: Time comes before the object, and the verb comes last.
  i-want-coffee:
    translate: I want coffee.
    answer: (/Ben) kahve istiyorum.
    why: Name the thing first and end with the verb.
  we-want-to-buy-bread:
    translate: We want to buy bread.
    answer: (/Biz) ekmek (/satın) almak istiyoruz.
    why: The order is the reverse of English, "bread to-buy we-want".
  i-dont-want-to-go:
    translate: I don't want to go.
    answer: (/Ben) gitmek istemiyorum.
    why: The negative goes on *istemek*, after the dictionary form.
