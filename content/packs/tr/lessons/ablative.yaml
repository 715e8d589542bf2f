title: "Coming from: the ablative “-den”"
note: |
  The ablative means "from" or "out of". It is the locative with an *n* added, so it has the same four forms: *-den* and *-dan*, or *-ten* and *-tan* after a voiceless consonant.

  | Word | Ablative | English |
  |---|---|---|
  | *ev* | *evden* | from home |
  | *okul* | *okuldan* | from school |
  | *iş* | *işten* | from work |
  | *park* | *parktan* | from the park |

  "Where from" is *nereden* and "from here" is *buradan*. You now have a set of three: *eve* (to), *evde* (at) and *evden* (from).

  Use the ablative with *çıkmak* (leave, go out of) and *inmek* (get off). English can buy things "at" or "from" a shop, but Turkish normally says "from": *Marketten süt alıyorum*.

  **Watch out:** to say where you are from by origin, Turks usually use *-li* instead: *İzmirliyim*, "I am from Izmir". *İzmir'den geliyorum* normally describes a journey.
tip: Expect to be asked *Nerelisiniz?*, "Where are you from?", early in any chat. Many people born in Istanbul answer with their family's home province.
vocabulary:
  - nereden = where from
  - buradan = from here
  - çıkmak = to leave, to go out
  - inmek = to get off
  - market = grocery shop
  - uzak = far
  - pazar = street market
examples:
  - <Babam|my father|subject> <işten|from work|place> <geliyor|is coming|verb>. = My father is coming from work.
  - <Marketten|from the shop|place> <süt|milk|object> <alıyorum|I am buying|verb>. = I am buying milk at the shop.
exercises:
  i-am-coming-from-school:
    choice: ___ geliyorum. = I am coming from school.
    answer: Okuldan
    wrong: Okulda | Okulden
    why: The starting point takes the ablative, *-dan* after *u*.
  we-are-getting-off-bus:
    choice: ___ iniyoruz. = We are getting off the bus.
    answer: Otobüsten
    wrong: Otobüsden | Otobüse
    why: You get off "from" a vehicle, and *s* hardens the *d*.
  where-are-you-coming-from:
    choice: ___ geliyorsun? = Where are you coming from?
    answer: Nereden
    wrong: Nereye | Nerede
    why: The question word takes the same *-den* as its answer.
  children-are-coming-from-park:
    choice: Çocuklar ___ geliyor. = The children are coming from the park.
    answer: parktan
    wrong: parkdan | parka
    why: After voiceless *k*, the ending is *-tan*.
  i-am-leaving-house:
    gap: ___ çıkıyorum. = I am leaving the house.
    answer: Evden
    why: The verb *çıkmak* takes the ablative of the place that you leave.
  hotel-is-far-from-here:
    gap: Otel ___ uzak. = The hotel is far from here.
    answer: buradan | buraya
    why: The point from which you measure takes *-dan*.
  we-buy-apples-from-market:
    gap: ___ elma alıyoruz. = We buy apples from the market. (pazar)
    answer: Pazardan
    why: The source of a purchase is in the ablative.
  bus-goes-from-ankara-to-izmir:
    order: The bus goes from Ankara to Izmir.
    answer: Otobüs Ankara'dan İzmir'e gidiyor. | Ankara'dan İzmir'e otobüs gidiyor. | Otobüs İzmir'e Ankara'dan gidiyor.
    wrong: İzmir'de
    why: The start takes the ablative and the destination the dative.
  cat-is-coming-out-of-room:
    order: The cat is coming out of the room.
    answer: Kedi odadan çıkıyor. | Odadan kedi çıkıyor.
    wrong: odaya
    why: The ending *-dan* also means "out of".
  i-am-coming-from-work:
    translate: I am coming from work.
    answer: (/Ben) işten geliyorum.
    why: The voiceless *ş* gives *-ten*.
  we-are-coming-from-istanbul:
    translate: We are coming from Istanbul.
    answer: (/Biz) İstanbul'dan geliyoruz.
    why: The name takes an apostrophe, and its last vowel gives *-dan*.
  ali-is-leaving-bank:
    translate: Ali is leaving the bank.
    answer: Ali bankadan (çıkıyor/ayrılıyor).
    why: Turkish says that he goes out "from" the bank.
