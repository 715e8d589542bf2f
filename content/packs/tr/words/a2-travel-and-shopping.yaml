level: A2
words:
  durak:
    noun: durak = stop (for buses or taxis)
    forms: { accusative: durağı, plural: duraklar }
    example: <Taksi durağı|the taxi rank|subject> <nerede|where|question>? = Where is the taxi rank?
    lesson: noun-compounds
  ucak:
    noun: uçak = plane
    forms: { accusative: uçağı, plural: uçaklar }
    example: <Uçak|the plane|subject> <altı buçukta|at half past six|time> <kalkıyor|departs|verb>. = The plane leaves at half past six.
    lesson: telling-time
  vapur:
    noun: vapur = ferry
    forms: { accusative: vapuru, plural: vapurlar }
    example: <Adaya|to the island|place> <vapurla|by ferry|detail> <gittik|we went|verb>. = We went to the island by ferry.
    lesson: ile-and-icin
  havalimani:
    noun: havalimanı = airport
    forms: { accusative: havalimanını, plural: havalimanları }
    note: It is a compound, so it takes *n* before case endings.
    example: <Havalimanına|to the airport|place> <nasıl|how|question> <gidebilirim|can I go|verb>? = How can I get to the airport?
    lesson: ability
  bavul:
    noun: bavul = suitcase
    forms: { accusative: bavulu, plural: bavullar }
    example: <Bavul|the suitcase|subject> <yatağın altında|under the bed|place>. = The suitcase is under the bed.
    lesson: place-words
  tatil:
    noun: tatil = holiday
    forms: { accusative: tatili, plural: tatiller }
    example: <Tatil|the holiday|subject> <nasıldı|how was it|question>? = How was the holiday?
    lesson: was-and-were
  yolculuk:
    noun: yolculuk = journey
    forms: { accusative: yolculuğu, plural: yolculuklar }
    example: <Tren yolculuğu|the train journey|subject> <daha rahat|more comfortable|complement>. = Travelling by train is more comfortable.
    lesson: comparatives
  kopru:
    noun: köprü = bridge
    forms: { accusative: köprüyü, plural: köprüler }
    example: <Köprüyü geçtikten sonra|after crossing the bridge|time> <sağa|to the right|place> <dönün|turn|verb>. = Turn right after crossing the bridge.
    lesson: before-and-after
  cami:
    noun: cami = mosque
    forms: { accusative: camiyi, plural: camiler }
    example: <Caminin önünde|in front of the mosque|place> <buluşalım|let's meet|verb>. = Let's meet in front of the mosque.
    lesson: place-words
  muze:
    noun: müze = museum
    forms: { accusative: müzeyi, plural: müzeler }
    example: <Müze|the museum|subject> <çok kalabalıktı|was very crowded|complement>. = The museum was very crowded.
    lesson: was-and-were
  koy:
    noun: köy = village
    forms: { accusative: köyü, plural: köyler }
    example: <Köydeki evimiz|our house in the village|subject> <çok eski|very old|complement>. = Our house in the village is very old.
    lesson: de-and-ki
  fiyat:
    noun: fiyat = price
    forms: { accusative: fiyatı, plural: fiyatlar }
    example: <Bilet fiyatları|ticket prices|subject> <çok yüksek|very high|complement>. = Ticket prices are very high.
    lesson: noun-compounds
  indirim:
    noun: indirim = discount
    forms: { accusative: indirimi, plural: indirimler }
    example: <Biraz indirim|a little discount|object> <yapar|make|verb> <mısınız|would you|question>? = Would you give me a small discount?
    lesson: aorist
  hediye:
    noun: hediye = present, gift
    forms: { accusative: hediyeyi, plural: hediyeler }
    example: <Senin için|for you|recipient> <bir hediye|a present|object> <aldım|I bought|verb>. = I bought a present for you.
    lesson: ile-and-icin
  ayakkabi:
    noun: ayakkabı = shoe
    forms: { accusative: ayakkabıyı, plural: ayakkabılar }
    example: <Bu ayakkabıları|these shoes|object> <deneyebilir|can try|verb> <miyim|I, yes or no|question>? = Can I try on these shoes?
    lesson: ability
  gomlek:
    noun: gömlek = shirt
    forms: { accusative: gömleği, plural: gömlekler }
    example: <Vitrindeki gömlek|the shirt in the shop window|subject> <ne kadar|how much|question>? = How much is the shirt in the window?
    lesson: de-and-ki
  cuzdan:
    noun: cüzdan = wallet
    forms: { accusative: cüzdanı, plural: cüzdanlar }
    example: <Cüzdanım|my wallet|subject> <çantanın içinde|inside the bag|place>. = My wallet is inside the bag.
    lesson: place-words
  pazar:
    noun: pazar = street market, Sunday
    forms: { accusative: pazarı, plural: pazarlar }
    note: Do not confuse it with *market*, which is a grocery shop or supermarket.
    example: <Pazar|the market|subject> <marketten|than the grocery shop|detail> <daha ucuz|cheaper|complement>. = The street market is cheaper than the grocery shop.
    lesson: comparatives
  lokanta:
    noun: lokanta = restaurant
    forms: { accusative: lokantayı, plural: lokantalar }
    example: <Köşedeki lokantaya|to the restaurant on the corner|place> <gidelim|let's go|verb>. = Let's go to the restaurant on the corner.
    lesson: suggestions
  harita:
    noun: harita = map
    forms: { accusative: haritayı, plural: haritalar }
    example: <Haritaya|to the map|object> <bakayım|let me look|verb>. = Let me look at the map.
    lesson: suggestions
