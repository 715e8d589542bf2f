level: A1
words:
  ev:
    noun: ev = house, home
    forms: { accusative: evi, plural: evler }
    example: <Şimdi|now|time> <eve|to home|place> <dönüyorum|I am returning|verb>. = I'm going back home now.
    lesson: dative
  oda:
    noun: oda = room
    forms: { accusative: odayı, plural: odalar }
    example: <Odalar|the rooms|subject> <temiz|clean|complement>. = The rooms are clean.
    lesson: plurals-and-harmony
  kapi:
    noun: kapı = door
    forms: { accusative: kapıyı, plural: kapılar }
    example: <Kapıda|at the door|place> <biri|someone|subject> <var|there is|verb>. = There is someone at the door.
    lesson: var-and-yok
  pencere:
    noun: pencere = window
    forms: { accusative: pencereyi, plural: pencereler }
    example: <Kedi|the cat|subject> <pencereden|from the window|place> <bakıyor|is looking|verb>. = The cat is looking out of the window.
    lesson: ablative
  masa:
    noun: masa = table, desk
    forms: { accusative: masayı, plural: masalar }
    example: <Bu masa|this table|subject> <boş|empty|complement> <mu|yes or no|question>? = Is this table free?
    lesson: question-particle
  mutfak:
    noun: mutfak = kitchen, cuisine
    forms: { accusative: mutfağı, plural: mutfaklar }
    example: <Mutfaktayım|in the kitchen-I am|place>. = I'm in the kitchen.
    lesson: locative
  yatak:
    noun: yatak = bed
    forms: { accusative: yatağı, plural: yataklar }
    example: <Yatağım|my bed|subject> <çok rahat|very comfortable|complement>. = My bed is very comfortable.
    lesson: consonant-softening
  anahtar:
    noun: anahtar = key
    forms: { accusative: anahtarı, plural: anahtarlar }
    example: <Arabanın anahtarı|the car's key|subject> <bende|on me|place>. = I have the key to the car.
    lesson: genitive
  kitap:
    noun: kitap = book
    forms: { accusative: kitabı, plural: kitaplar }
    example: <Kitabın|your book|subject> <çantamda|in my bag|place>. = Your book is in my bag.
    lesson: consonant-softening
  canta:
    noun: çanta = bag
    forms: { accusative: çantayı, plural: çantalar }
    example: <Bu|this|subject> <kimin çantası|whose bag|question>? = Whose bag is this?
    lesson: genitive
  para:
    noun: para = money
    forms: { accusative: parayı, plural: paralar }
    example: <Bozuk param|my small change|subject> <yok|does not exist|verb>. = I have no change.
    lesson: having
  araba:
    noun: araba = car
    forms: { accusative: arabayı, plural: arabalar }
    example: <Arabanız|your car|subject> <var|exists|verb> <mı|yes or no|question>? = Do you have a car?
    lesson: having
  otobus:
    noun: otobüs = bus
    forms: { accusative: otobüsü, plural: otobüsler }
    example: <Bu otobüs|this bus|subject> <Taksim'e|to Taksim|place> <gidiyor|goes|verb>. = This bus goes to Taksim.
    lesson: dative
  okul:
    noun: okul = school
    forms: { accusative: okulu, plural: okullar }
    example: <Bugün|today|time> <okul|school|subject> <yok|there is not|verb>. = There is no school today.
    lesson: var-and-yok
  is:
    noun: iş = work, job
    forms: { accusative: işi, plural: işler }
    example: <Şimdi|now|time> <işten|from work|place> <çıkıyorum|I am leaving|verb>. = I'm leaving work now.
    lesson: ablative
  sokak:
    noun: sokak = street
    forms: { accusative: sokağı, plural: sokaklar }
    example: <Sokağımız|our street|subject> <çok sessiz|very quiet|complement>. = Our street is very quiet.
    lesson: consonant-softening
  sehir:
    noun: şehir = city
    forms: { accusative: şehri, plural: şehirler }
    note: The *i* drops before a vowel ending, as in *şehre*, "to the city".
    example: <Bu şehri|this city|object> <seviyorum|I love|verb>. = I love this city.
    lesson: accusative
  deniz:
    noun: deniz = sea
    forms: { accusative: denizi, plural: denizler }
    example: <Deniz|the sea|subject> <soğuk|cold|complement> <değil|is not|negation>. = The sea isn't cold.
    lesson: degil
  yol:
    noun: yol = road, way
    forms: { accusative: yolu, plural: yollar }
    example: <Yoldayız|on the way-we are|place>. = We're on our way.
    lesson: locative
  hastane:
    noun: hastane = hospital
    forms: { accusative: hastaneyi, plural: hastaneler }
    example: <Ablam|my older sister|subject> <hastanede|at the hospital|place> <çalışıyor|works|verb>. = My older sister works at the hospital.
    lesson: present-continuous
  tuvalet:
    noun: tuvalet = toilet
    forms: { accusative: tuvaleti, plural: tuvaletler }
    example: <Affedersiniz|excuse me|expression>, <tuvalet|the toilet|subject> <nerede|where|question>? = Excuse me, where is the toilet?
    lesson: locative
  kedi:
    noun: kedi = cat
    forms: { accusative: kediyi, plural: kediler }
    example: <Bahçede|in the garden|place> <beş kedi|five cat|subject> <var|there are|verb>. = There are five cats in the garden.
    lesson: numbers
  kopek:
    noun: köpek = dog
    forms: { accusative: köpeği, plural: köpekler }
    example: <Köpeğiniz|your dog|subject> <çok tatlı|very sweet|complement>. = Your dog is very cute.
    lesson: consonant-softening
  bilet:
    noun: bilet = ticket
    forms: { accusative: bileti, plural: biletler }
    example: <İki bilet|two ticket|object> <lütfen|please|expression>. = Two tickets, please.
    lesson: numbers
  telefon:
    noun: telefon = phone
    forms: { accusative: telefonu, plural: telefonlar }
    example: <Telefonum|my phone|subject> <çalışmıyor|is not working|verb>. = My phone isn't working.
    lesson: present-negatives-and-questions
