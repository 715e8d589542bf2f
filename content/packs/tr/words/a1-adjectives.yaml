level: A1
words:
  iyi:
    adjective: iyi = good, well
    example: <İyi|well|complement> <misin|are you|question>? = Are you all right?
    lesson: question-particle
  kotu:
    adjective: kötü = bad
    example: <Film|the film|subject> <kötü|bad|complement> <değil|is not|negation>. = The film isn't bad.
    lesson: degil
  guzel:
    adjective: güzel = beautiful, nice
    note: Also the everyday word for good food, weather and films.
    example: <Çiçekler|the flowers|subject> <çok güzel|very beautiful|complement>. = The flowers are very beautiful.
    lesson: plurals-and-harmony
  buyuk:
    adjective: büyük = big
    example: <Büyük bir ailem|a big family of mine|subject> <var|exists|verb>. = I have a big family.
    lesson: having
  kucuk:
    adjective: küçük = small
    example: <Küçük bir su|a small water|object> <istiyorum|I want|verb>. = I'd like a small water.
    lesson: word-order
  yeni:
    adjective: yeni = new
    forms: { intensive: yepyeni }
    example: <Burada|here|place> <yeniyim|I am new|complement>. = I'm new here.
    lesson: to-be
  eski:
    adjective: eski = old, former
    note: For a person's age, use *yaşlı*.
    example: <Arabamız|our car|subject> <çok eski|very old|complement>. = Our car is very old.
    lesson: possessives
  sicak:
    adjective: sıcak = hot, warm
    forms: { intensive: sımsıcak }
    example: <Sıcak su|hot water|subject> <yok|there is not|verb>. = There is no hot water.
    lesson: var-and-yok
  soguk:
    adjective: soğuk = cold
    note: To say that you feel cold, use the verb *üşüyorum*.
    example: <Hava|the weather|subject> <soğuk|cold|complement> <mu|yes or no|question>? = Is it cold outside?
    lesson: question-particle
  ucuz:
    adjective: ucuz = cheap
    example: <Pazarda|at the market|place> <meyve|fruit|subject> <ucuz|cheap|complement>. = Fruit is cheap at the market.
    lesson: locative
  pahali:
    adjective: pahalı = expensive
    example: <Oteller|the hotels|subject> <çok pahalı|very expensive|complement>. = The hotels are very expensive.
    lesson: plurals-and-harmony
  kolay:
    adjective: kolay = easy
    example: <Bu iş|this job|subject> <kolay|easy|complement> <değil|is not|negation>. = This job isn't easy.
    lesson: degil
  zor:
    adjective: zor = difficult
    example: <Sorular|the questions|subject> <zor|difficult|complement>. = The questions are difficult.
    lesson: plurals-and-harmony
  yakin:
    adjective: yakın = near
    note: The place that something is near takes the dative.
    example: <Evimiz|our house|subject> <denize|to the sea|place> <yakın|near|complement>. = Our house is near the sea.
    lesson: dative
  uzak:
    adjective: uzak = far
    example: <Okul|the school|subject> <evden|from home|place> <uzak|far|complement>. = The school is far from home.
    lesson: ablative
  uzun:
    adjective: uzun = long, tall
    forms: { intensive: upuzun }
    example: <Ayşe'nin saçı|Ayşe's hair|subject> <uzun|long|complement>. = Ayşe's hair is long.
    lesson: genitive
  kisa:
    adjective: kısa = short
    example: <Kısa bir sorum|a short question of mine|subject> <var|exists|verb>. = I have a quick question.
    lesson: having
  ac:
    adjective: aç = hungry
    example: <Çok açız|we are very hungry|complement>. = We're very hungry.
    lesson: to-be
  yorgun:
    adjective: yorgun = tired
    example: <Biraz|a little|detail> <yorgunum|I am tired|complement>. = I'm a little tired.
    lesson: to-be
  hasta:
    adjective: hasta = ill
    example: <Hasta|ill|complement> <mısınız|are you|question>? = Are you ill?
    lesson: question-particle
  acik:
    adjective: açık = open, light in colour
    example: <Banka|the bank|subject> <bugün|today|time> <açık|open|complement> <mı|yes or no|question>? = Is the bank open today?
    lesson: question-particle
  kapali:
    adjective: kapalı = closed
    example: <Mağazalar|the shops|subject> <kapalı|closed|complement>. = The shops are closed.
    lesson: plurals-and-harmony
  beyaz:
    adjective: beyaz = white
    forms: { intensive: bembeyaz }
    example: <Beyaz peynir|white cheese|subject> <var|there is|verb> <mı|yes or no|question>? = Do you have white cheese?
    lesson: var-and-yok
  siyah:
    adjective: siyah = black
    forms: { intensive: simsiyah }
    example: <Bavulum|my suitcase|subject> <siyah|black|complement>. = My suitcase is black.
    lesson: possessives
  kirmizi:
    adjective: kırmızı = red
    forms: { intensive: kıpkırmızı }
    example: <Kırmızı elbiseyi|the red dress|object> <istiyorum|I want|verb>. = I want the red dress.
    lesson: accusative
  mavi:
    adjective: mavi = blue
    forms: { intensive: masmavi }
    example: <Bebeğin gözleri|the baby's eyes|subject> <mavi|blue|complement>. = The baby's eyes are blue.
    lesson: genitive
  yesil:
    adjective: yeşil = green
    forms: { intensive: yemyeşil }
    example: <Annem|my mother|subject> <yeşil çay|green tea|object> <içiyor|drinks|verb>. = My mother drinks green tea.
    lesson: word-order
  temiz:
    adjective: temiz = clean
    forms: { intensive: tertemiz }
    example: <Bu bardak|this glass|subject> <temiz|clean|complement> <değil|is not|negation>. = This glass isn't clean.
    lesson: degil
  hazir:
    adjective: hazır = ready
    example: <Henüz|yet|time> <hazır|ready|complement> <değilim|I am not|negation>. = I'm not ready yet.
    lesson: degil
  genc:
    adjective: genç = young
    example: <Sen|you|subject> <çok gençsin|are very young|complement>. = You're very young.
    lesson: to-be
