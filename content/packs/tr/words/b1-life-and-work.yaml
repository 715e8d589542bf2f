level: B1
words:
  kira:
    noun: kira = rent
    forms: { accusative: kirayı, plural: kiralar }
    example: <Kira|the rent|subject> <her ayın başında|at the start of each month|time> <ödenir|is paid|verb>. = The rent is paid at the start of each month.
    lesson: passive
  fatura:
    noun: fatura = bill, invoice
    forms: { accusative: faturayı, plural: faturalar }
    note: This is a utility bill or an invoice. In a restaurant, ask for the *hesap*.
    example: <Faturayı ödemeyi|paying the bill|object> <unuttum|I forgot|verb>. = I forgot to pay the bill.
    lesson: verbal-nouns
  maas:
    noun: maaş = salary
    forms: { accusative: maaşı, plural: maaşlar }
    example: <Maaşımı alınca|when I get my salary|time> <borcumu|my debt|object> <öderim|I will pay|verb>. = I'll pay what I owe when I get my salary.
    lesson: when-and-while
  sirket:
    noun: şirket = company
    forms: { accusative: şirketi, plural: şirketler }
    example: <Çalıştığım şirket|the company where I work|subject> <çok küçük|very small|complement>. = The company that I work for is very small.
    lesson: object-participles
  musteri:
    noun: müşteri = customer
    forms: { accusative: müşteriyi, plural: müşteriler }
    example: <Müşteriyi|the customer|object> <bekletmeyin|do not make wait|verb>. = Don't keep the customer waiting.
    lesson: causative
  meslek:
    noun: meslek = profession
    forms: { accusative: mesleği, plural: meslekler }
    example: <Sevdiğin bir meslek|a profession that you love|object> <seç|choose|verb>. = Choose a profession that you love.
    lesson: object-participles
  randevu:
    noun: randevu = appointment
    forms: { accusative: randevuyu, plural: randevular }
    example: <Randevunuz yoksa|if you have no appointment|detail> <beklemeniz|your waiting|subject> <lazım|is necessary|complement>. = If you have no appointment, you need to wait.
    lesson: real-conditionals
  mahalle:
    noun: mahalle = neighbourhood
    forms: { accusative: mahalleyi, plural: mahalleler }
    example: <Bizim mahalle|our neighbourhood|subject> <çok|a lot|detail> <değişmiş|has evidently changed|verb>. = Our neighbourhood has changed so much.
    lesson: reported-past
  haber:
    noun: haber = news
    forms: { accusative: haberi, plural: haberler }
    example: <Gecikirsen|if you are delayed|detail> <haber|news|object> <ver|give|verb>. = Let me know if you're running late.
    lesson: real-conditionals
  fikir:
    noun: fikir = idea, opinion
    forms: { accusative: fikri, plural: fikirler }
    note: The second *i* drops before a vowel ending.
    example: <Daha iyi bir fikri olan|one who has a better idea|subject> <var|there is|verb> <mı|yes or no|question>? = Does anyone have a better idea?
    lesson: subject-participles
  karar:
    noun: karar = decision
    forms: { accusative: kararı, plural: kararlar }
    note: In Turkish you "give" a decision, *karar vermek*.
    example: <Düşünmeden|without thinking|detail> <karar|decision|object> <verme|do not give|verb>. = Don't decide without thinking.
    lesson: ip-and-erek
  hayat:
    noun: hayat = life
    forms: { accusative: hayatı, plural: hayatlar }
    example: <Hayatımı değiştiren kitap|the book that changed my life|subject> <bu|this|complement>. = This is the book that changed my life.
    lesson: subject-participles
  hayal:
    noun: hayal = dream, fantasy
    forms: { accusative: hayali, plural: hayaller }
    note: It takes front-vowel endings. A dream during sleep is *rüya*.
    example: <En büyük hayalim|my biggest dream|subject> <dünyayı gezmek|to travel the world|complement>. = My biggest dream is to travel the world.
    lesson: verbal-nouns
  cocukluk:
    noun: çocukluk = childhood
    forms: { accusative: çocukluğu }
    example: <Çocukluğumda|in my childhood|time> <sokakta|in the street|place> <oynardık|we used to play|verb>. = In my childhood we used to play in the street.
    lesson: used-to
  bayram:
    noun: bayram = religious or national holiday
    forms: { accusative: bayramı, plural: bayramlar }
    example: <Bayramlarda|on holidays|time> <dedemi|my grandfather|object> <ziyaret ederdik|we used to visit|verb>. = We used to visit my grandfather on feast days.
    lesson: used-to
  misafir:
    noun: misafir = guest
    forms: { accusative: misafiri, plural: misafirler }
    example: <Misafirler gelince|when the guests come|time> <çayı|the tea|object> <demlerim|I will brew|verb>. = I'll brew the tea when the guests come.
    lesson: when-and-while
  kaza:
    noun: kaza = accident
    forms: { accusative: kazayı, plural: kazalar }
    example: <Köprüde|on the bridge|place> <kaza|accident|subject> <olmuş|reportedly happened|verb>. = Apparently there has been an accident on the bridge.
    lesson: reported-past
  gurultu:
    noun: gürültü = noise
    forms: { accusative: gürültüyü, plural: gürültüler }
    example: <Sokaktan gelen gürültü|the noise coming from the street|subject> <beni|me|object> <uyutmadı|did not let sleep|verb>. = The noise from the street kept me awake.
    lesson: causative
  saglik:
    noun: sağlık = health
    forms: { accusative: sağlığı }
    example: <Yürümek|walking|subject> <sağlığa|to health|recipient> <iyi gelir|does good|verb>. = Walking is good for your health.
    lesson: verbal-nouns
  hata:
    noun: hata = mistake
    forms: { accusative: hatayı, plural: hatalar }
    example: <İnsan|a person|subject> <hata yaparak|by making mistakes|detail> <öğrenir|learns|verb>. = People learn by making mistakes.
    lesson: ip-and-erek
  izin:
    noun: izin = permission, leave
    forms: { accusative: izni, plural: izinler }
    example: <İzin alabilirsem|if I can get leave|detail> <ben de|I too|subject> <gelirim|will come|verb>. = If I can get time off, I'll come too.
    lesson: real-conditionals
  ihtiyac:
    noun: ihtiyaç = need
    forms: { accusative: ihtiyacı, plural: ihtiyaçlar }
    note: The thing needed takes the dative.
    example: <Yardıma ihtiyacın varsa|if you have need of help|detail> <beni|me|object> <ara|phone|verb>. = Call me if you need help.
    lesson: real-conditionals
