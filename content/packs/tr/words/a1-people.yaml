level: A1
words:
  anne:
    noun: anne = mother
    forms: { accusative: anneyi, plural: anneler }
    example: <Annem|my mother|subject> <bugün|today|time> <evde|at home|place>. = My mother is at home today.
    lesson: possessives
  baba:
    noun: baba = father
    forms: { accusative: babayı, plural: babalar }
    example: <Baban|your father|subject> <nasıl|how|question>? = How is your father?
    lesson: possessives
  kardes:
    noun: kardeş = sibling
    forms: { accusative: kardeşi, plural: kardeşler }
    note: Often means a younger sibling. Say *kız kardeş* for a sister and *erkek kardeş* for a brother.
    example: <İki kardeşim|my two siblings|subject> <var|exist|verb>. = I have two siblings.
    lesson: having
  abla:
    noun: abla = older sister
    forms: { accusative: ablayı, plural: ablalar }
    example: <Ablamın evi|my older sister's house|subject> <çok yakın|very near|complement>. = My older sister's house is very near.
    lesson: genitive
  cocuk:
    noun: çocuk = child
    forms: { accusative: çocuğu, plural: çocuklar }
    example: <Çocuğumuz|our child|subject> <beş yaşında|at five years of age|complement>. = Our child is five years old.
    lesson: consonant-softening
  aile:
    noun: aile = family
    forms: { accusative: aileyi, plural: aileler }
    example: <Ailem|my family|subject> <Bursa'da|in Bursa|place> <yaşıyor|lives|verb>. = My family lives in Bursa.
    lesson: present-continuous
  arkadas:
    noun: arkadaş = friend
    forms: { accusative: arkadaşı, plural: arkadaşlar }
    note: The phrases *kız arkadaş* and *erkek arkadaş* usually mean girlfriend and boyfriend.
    example: <Arkadaşımı|my friend|object> <bekliyorum|I am waiting for|verb>. = I'm waiting for my friend.
    lesson: accusative
  kadin:
    noun: kadın = woman
    forms: { accusative: kadını, plural: kadınlar }
    example: <Bu kadın|this woman|subject> <kim|who|question>? = Who is this woman?
    lesson: question-particle
  adam:
    noun: adam = man
    forms: { accusative: adamı, plural: adamlar }
    example: <O adamı|that man|object> <tanımıyorum|I do not know|verb>. = I don't know that man.
    lesson: accusative
  kiz:
    noun: kız = girl, daughter
    forms: { accusative: kızı, plural: kızlar }
    example: <Kızım|my daughter|subject> <okula|to school|place> <gidiyor|goes|verb>. = My daughter goes to school.
    lesson: dative
  ogul:
    noun: oğul = son
    forms: { accusative: oğlu, plural: oğullar }
    note: The *u* drops before a vowel ending, as in *oğlum*, "my son".
    example: <Bir oğlumuz|a son of ours|subject> <var|exists|verb>. = We have a son.
    lesson: having
  es:
    noun: eş = spouse
    forms: { accusative: eşi, plural: eşler }
    example: <Eşim|my spouse|subject> <Türk|Turkish|complement> <değil|is not|negation>. = My spouse is not Turkish.
    lesson: degil
  ogretmen:
    noun: öğretmen = teacher
    forms: { accusative: öğretmeni, plural: öğretmenler }
    example: <Öğretmene|to the teacher|recipient> <sor|ask|verb>. = Ask the teacher.
    lesson: imperative
  ogrenci:
    noun: öğrenci = student
    forms: { accusative: öğrenciyi, plural: öğrenciler }
    example: <Biz|we|subject> <öğrenciyiz|are students|complement>. = We are students.
    lesson: to-be
  doktor:
    noun: doktor = doctor
    forms: { accusative: doktoru, plural: doktorlar }
    example: <Doktordan|from the doctor|place> <geliyorum|I am coming|verb>. = I'm coming from the doctor's.
    lesson: ablative
  ad:
    noun: ad = name
    forms: { accusative: adı, plural: adlar }
    example: <Köpeğin adı|the dog's name|subject> <ne|what|question>? = What is the dog's name?
    lesson: genitive
  komsu:
    noun: komşu = neighbour
    forms: { accusative: komşuyu, plural: komşular }
    example: <Komşular|the neighbours|subject> <çok iyi|very good|complement>. = The neighbours are very nice.
    lesson: plurals-and-harmony
  el:
    noun: el = hand
    forms: { accusative: eli, plural: eller }
    example: <Ellerin|your hands|subject> <çok soğuk|very cold|complement>. = Your hands are very cold.
    lesson: possessives
  goz:
    noun: göz = eye
    forms: { accusative: gözü, plural: gözler }
    example: <Gözlerini|your eyes|object> <kapat|close|verb>. = Close your eyes.
    lesson: imperative
  bas:
    noun: baş = head
    forms: { accusative: başı, plural: başlar }
    example: <Başım|my head|subject> <ağrıyor|aches|verb>. = I have a headache.
    lesson: present-continuous
