title: "Verbs as nouns: “-mek” and “-me”"
note: |
  A Turkish verb can act as a noun, like English "swimming". As a subject it keeps *-mek*: *Yüzmek güzel*. Before the accusative or dative it shortens to *-me*, and the main verb chooses the case.

  | Main verb | Form | Example |
  |---|---|---|
  | *sevmek, unutmak* | *-meyi* | *Yüzmeyi seviyorum.* |
  | *başlamak, çalışmak* (try), *karar vermek* | *-meye* | *Yüzmeye başladım.* |
  | *korkmak, hoşlanmak* | *-mekten* | *Yüzmekten korkuyorum.* |
  | *istemek* | *-mek* | *Yüzmek istiyorum.* |

  When someone else is to do the action, add a possessive to *-me*, then the case. *Gelmeni istiyorum* is literally "I want your coming". A named doer takes the genitive: *Ali'nin gelmesini istiyorum*. The same pattern reports a request: *Beklememi söyledi*, "She told me to wait".

  **Watch out:** English "I want you to come" cannot be copied with *seni* and a dictionary form. The "you" must become a possessive ending.
vocabulary:
  - karar vermek = to decide
  - çalışmak = to try, to work
  - söylemek = to say, to tell
  - uçmak = to fly
  - yemek yapmak = to cook
examples:
  - <Yemek yapmayı|cooking|object> <seviyorum|I love|verb>. = I love cooking.
  - <Burada kalmanı|your staying here|object> <istiyorum|I want|verb>. = I want you to stay here.
exercises:
  i-love-swimming:
    choice: ___ seviyorum. = I love swimming.
    answer: Yüzmeyi
    wrong: Yüzmeye | Yüzmekten
    why: The verb *sevmek* takes the accusative.
  it-started-to-rain:
    choice: Yağmur ___ başladı. = It started to rain.
    answer: yağmaya
    wrong: yağmayı | yağmak
    why: The verb *başlamak* takes the dative.
  i-want-you-to-come:
    choice: Choose "I want you to come".
    answer: Gelmeni istiyorum.
    wrong: Seni gelmek istiyorum. | Gelmemi istiyorsun.
    why: The doer appears as the possessive *-n*, followed by the accusative.
  my-mother-is-afraid-of-flying:
    choice: Annem ___ korkuyor. = My mother is afraid of flying.
    answer: uçmaktan
    wrong: uçmayı | uçmakta
    why: Fear takes the ablative, which attaches to the full *-mak*.
  dont-forget-to-buy-bread:
    gap: Ekmek ___ unutma. = Don't forget to buy bread. (almak)
    answer: almayı
    why: The thing forgotten is a direct object in the accusative.
  we-decided-to-move-to-izmir:
    gap: İzmir'e ___ karar verdik. = We decided to move to Izmir. (taşınmak)
    answer: taşınmaya
    why: The phrase *karar vermek* takes the dative.
  i-want-ali-to-stay:
    gap: Ali'nin ___ istiyorum. = I want Ali to stay. (kalmak)
    answer: kalmasını
    why: The verb takes *-sı* for Ali, then *n* and the accusative.
  doctor-told-me-to-rest:
    order: The doctor told me to rest.
    answer: Doktor dinlenmemi söyledi. | Dinlenmemi doktor söyledi.
    wrong: dinlenmek
    why: A reported request is "my resting" in the accusative.
  i-am-trying-to-learn-turkish:
    order: I am trying to learn Turkish.
    answer: Türkçe öğrenmeye çalışıyorum.
    wrong: öğrenmeyi
    why: With a dative verbal noun, *çalışmak* means "try".
  i-love-reading:
    translate: I love reading.
    answer: (/Ben) (/kitap) okumayı (/çok) (seviyorum/severim). | (/Ben) (/kitap) okumaya (bayılıyorum/bayılırım).
    why: The activity is the object of *sevmek* and takes *-mayı*.
  we-started-to-work:
    translate: We started to work.
    answer: (/Biz) çalışmaya başladık.
    why: The activity that starts takes *-maya*.
  i-want-you-to-wait:
    translate: I want you to wait. (to a friend)
    answer: (/Ben) (/senin) beklemeni istiyorum.
    why: Literally, "I want your waiting".
