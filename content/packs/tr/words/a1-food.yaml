level: A1
words:
  su:
    noun: su = water
    forms: { accusative: suyu, plural: sular }
    note: It takes *y* before possessive endings, as in *suyum*, "my water".
    example: <Soğuk su|cold water|subject> <var|there is|verb> <mı|yes or no|question>? = Is there any cold water?
    lesson: var-and-yok
  cay:
    noun: çay = tea
    forms: { accusative: çayı, plural: çaylar }
    example: <Üç çay|three tea|object> <lütfen|please|expression>. = Three teas, please.
    lesson: numbers
  kahve:
    noun: kahve = coffee
    forms: { accusative: kahveyi, plural: kahveler }
    example: <Kahveniz|your coffee|subject> <hazır|ready|complement>. = Your coffee is ready.
    lesson: possessives
  sut:
    noun: süt = milk
    forms: { accusative: sütü, plural: sütler }
    example: <Dolapta|in the fridge|place> <süt|milk|subject> <yok|there is not|verb>. = There is no milk in the fridge.
    lesson: var-and-yok
  ekmek:
    noun: ekmek = bread
    forms: { accusative: ekmeği, plural: ekmekler }
    example: <Fırından|from the bakery|place> <ekmek|bread|object> <alıyorum|I buy|verb>. = I buy bread at the bakery.
    lesson: ablative
  peynir:
    noun: peynir = cheese
    forms: { accusative: peyniri, plural: peynirler }
    example: <Bu peynir|this cheese|subject> <tuzlu|salty|complement> <mu|yes or no|question>? = Is this cheese salty?
    lesson: question-particle
  yumurta:
    noun: yumurta = egg
    forms: { accusative: yumurtayı, plural: yumurtalar }
    example: <Kaç yumurta|how many egg|question> <var|there are|verb>? = How many eggs are there?
    lesson: numbers
  et:
    noun: et = meat
    forms: { accusative: eti, plural: etler }
    note: On menus it usually means red meat, so vegetarians should also ask about chicken.
    example: <Ben|I|subject> <et|meat|object> <yemiyorum|do not eat|verb>. = I don't eat meat.
    lesson: present-negatives-and-questions
  tavuk:
    noun: tavuk = chicken
    forms: { accusative: tavuğu, plural: tavuklar }
    example: <Çorbada|in the soup|place> <tavuk|chicken|subject> <var|there is|verb>. = There is chicken in the soup.
    lesson: var-and-yok
  balik:
    noun: balık = fish
    forms: { accusative: balığı, plural: balıklar }
    example: <Balık yemek|to eat fish|object> <istiyoruz|we want|verb>. = We want to eat fish.
    lesson: word-order
  corba:
    noun: çorba = soup
    forms: { accusative: çorbayı, plural: çorbalar }
    note: In Turkish you drink soup, so use *içmek*.
    example: <Çorba|soup|object> <içiyorum|I am drinking|verb>. = I'm having soup.
    lesson: present-continuous
  elma:
    noun: elma = apple
    forms: { accusative: elmayı, plural: elmalar }
    example: <Elmalar|the apples|subject> <çok tatlı|very sweet|complement>. = The apples are very sweet.
    lesson: plurals-and-harmony
  meyve:
    noun: meyve = fruit
    forms: { accusative: meyveyi, plural: meyveler }
    example: <Her gün|every day|time> <meyve|fruit|object> <yiyorum|I eat|verb>. = I eat fruit every day.
    lesson: word-order
  sebze:
    noun: sebze = vegetable
    forms: { accusative: sebzeyi, plural: sebzeler }
    example: <Sebzeleri|the vegetables|object> <yıkıyorum|I am washing|verb>. = I'm washing the vegetables.
    lesson: accusative
  seker:
    noun: şeker = sugar, sweet
    forms: { accusative: şekeri, plural: şekerler }
    example: <Şeker|sugar|object> <istiyor|want|verb> <musun|do you|question>? = Do you want sugar?
    lesson: present-negatives-and-questions
  tuz:
    noun: tuz = salt
    forms: { accusative: tuzu, plural: tuzlar }
    example: <Tuz|the salt|subject> <masada|on the table|place>. = The salt is on the table.
    lesson: locative
  kahvalti:
    noun: kahvaltı = breakfast
    forms: { accusative: kahvaltıyı, plural: kahvaltılar }
    example: <Kahvaltıya|to breakfast|place> <gel|come|verb>! = Come to breakfast!
    lesson: imperative
  zeytin:
    noun: zeytin = olive
    forms: { accusative: zeytini, plural: zeytinler }
    example: <Pazardan|from the market|place> <zeytin|olives|object> <aldım|I bought|verb>. = I bought olives at the market.
    lesson: past-tense
  hesap:
    noun: hesap = bill, account
    forms: { accusative: hesabı, plural: hesaplar }
    example: <Hesabı|the bill|object> <ben|I|subject> <ödüyorum|am paying|verb>. = I'm paying the bill.
    lesson: accusative
  bardak:
    noun: bardak = drinking glass
    forms: { accusative: bardağı, plural: bardaklar }
    example: <Bardağım|my glass|subject> <nerede|where|question>? = Where is my glass?
    lesson: consonant-softening
