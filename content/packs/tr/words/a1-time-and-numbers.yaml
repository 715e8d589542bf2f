level: A1
words:
  gun:
    noun: gün = day
    forms: { accusative: günü, plural: günler }
    example: <Günler|the days|subject> <çok uzun|very long|complement>. = The days are very long.
    lesson: plurals-and-harmony
  hafta:
    noun: hafta = week
    forms: { accusative: haftayı, plural: haftalar }
    example: <Bu hafta|this week|time> <çalışmıyorum|I am not working|verb>. = I'm not working this week.
    lesson: present-negatives-and-questions
  ay:
    noun: ay = month, moon
    forms: { accusative: ayı, plural: aylar }
    example: <İzmir'de|in Izmir|place> <üç ay|three month|time> <kaldık|we stayed|verb>. = We stayed in Izmir for three months.
    lesson: past-tense
  yil:
    noun: yıl = year
    forms: { accusative: yılı, plural: yıllar }
    example: <Mutlu yıllar|happy years|expression>! = Happy New Year!
    lesson: plurals-and-harmony
  saat:
    noun: saat = hour, clock, watch
    forms: { accusative: saati, plural: saatler }
    note: It takes front-vowel endings in spite of its *a*.
    example: <Saatim|my watch|subject> <yeni|new|complement>. = My watch is new.
    lesson: possessives
  sabah:
    noun: sabah = morning
    forms: { accusative: sabahı, plural: sabahlar }
    example: <Bu sabah|this morning|time> <erken|early|time> <kalktım|I got up|verb>. = I got up early this morning.
    lesson: past-tense
  aksam:
    noun: akşam = evening
    forms: { accusative: akşamı, plural: akşamlar }
    example: <Bu akşam|this evening|time> <evde|at home|place> <misin|are you|question>? = Are you at home this evening?
    lesson: locative
  gece:
    noun: gece = night
    forms: { accusative: geceyi, plural: geceler }
    example: <Dün gece|yesterday night|time> <uyumadım|I did not sleep|verb>. = I didn't sleep last night.
    lesson: past-tense
  zaman:
    noun: zaman = time
    forms: { accusative: zamanı, plural: zamanlar }
    example: <Çok zamanımız|much time of ours|subject> <yok|does not exist|verb>. = We don't have much time.
    lesson: having
  bugun:
    adverb: bugün = today
    example: <Bugün|today|time> <çok mutluyum|I am very happy|complement>. = I'm very happy today.
    lesson: to-be
  yarin:
    adverb: yarın = tomorrow
    example: <Yarın|tomorrow|time> <Ankara'ya|to Ankara|place> <gidiyoruz|we are going|verb>. = We're going to Ankara tomorrow.
    lesson: dative
  dun:
    adverb: dün = yesterday
    example: <Dün|yesterday|time> <ne|what|question> <yaptın|did you do|verb>? = What did you do yesterday?
    lesson: past-tense
  simdi:
    adverb: şimdi = now
    example: <Şimdi|now|time> <neredesin|where are you|question>? = Where are you now?
    lesson: locative
  bir:
    numeral: bir = one, a
    forms: { ordinal: birinci }
    note: As "a", it usually follows the adjective, as in *güzel bir gün*.
    example: <Bir dakika|one minute|time> <lütfen|please|expression>. = One moment, please.
    lesson: numbers
  iki:
    numeral: iki = two
    forms: { ordinal: ikinci }
    example: <İki kişiyiz|two person-we are|complement>. = There are two of us.
    lesson: numbers
  uc:
    numeral: üç = three
    forms: { ordinal: üçüncü }
    example: <Üç çocukları|their three children|subject> <var|exist|verb>. = They have three children.
    lesson: having
  dort:
    numeral: dört = four
    forms: { ordinal: dördüncü }
    example: <Odada|in the room|place> <dört sandalye|four chair|subject> <var|there are|verb>. = There are four chairs in the room.
    lesson: numbers
  bes:
    numeral: beş = five
    forms: { ordinal: beşinci }
    example: <Beş dakika|five minute|time> <bekleyin|wait|verb>. = Wait five minutes.
    lesson: imperative
  on:
    numeral: on = ten
    forms: { ordinal: onuncu }
    example: <Sınıfta|in the class|place> <on öğrenci|ten student|subject> <var|there are|verb>. = There are ten students in the class.
    lesson: numbers
  yuz:
    numeral: yüz = hundred
    forms: { ordinal: yüzüncü }
    note: The same word also means "face" and "swim!"
    example: <Bilet|the ticket|subject> <yüz lira|hundred lira|complement>. = The ticket is a hundred lira.
    lesson: numbers
