level: A1
words:
  gelmek:
    verb: gelmek = to come
    forms: { present continuous: geliyor, aorist: gelir }
    example: <Yarın|tomorrow|time> <geliyor|coming|verb> <musun|are you|question>? = Are you coming tomorrow?
    lesson: present-negatives-and-questions
  gitmek:
    verb: gitmek = to go
    forms: { present continuous: gidiyor, aorist: gider }
    note: The *t* becomes *d* before a vowel.
    example: <Pazara|to the market|place> <gidiyorum|I am going|verb>. = I'm going to the market.
    lesson: dative
  yapmak:
    verb: yapmak = to do, to make
    forms: { present continuous: yapıyor, aorist: yapar }
    example: <Babam|my father|subject> <kahve|coffee|object> <yapıyor|is making|verb>. = My father is making coffee.
    lesson: word-order
  olmak:
    verb: olmak = to be, to become, to happen
    forms: { present continuous: oluyor, aorist: olur }
    example: <Ne|what|question> <oldu|happened|verb>? = What happened?
    lesson: past-tense
  almak:
    verb: almak = to take, to buy
    forms: { present continuous: alıyor, aorist: alır }
    example: <Bunu|this|object> <alıyorum|I am taking|verb>. = I'll take this one.
    lesson: accusative
  vermek:
    verb: vermek = to give
    forms: { present continuous: veriyor, aorist: verir }
    example: <Anahtarı|the key|object> <bana|to me|recipient> <ver|give|verb>. = Give me the key.
    lesson: imperative
  yemek:
    verb: yemek = to eat
    forms: { present continuous: yiyor, aorist: yer }
    note: The same word is also a noun meaning "food" or "meal".
    example: <Ne|what|question> <yiyorsun|are you eating|verb>? = What are you eating?
    lesson: present-continuous
  icmek:
    verb: içmek = to drink
    forms: { present continuous: içiyor, aorist: içer }
    note: Also used for smoking and for taking medicine.
    example: <Ayran içmek|to drink ayran|object> <istiyorum|I want|verb>. = I want to drink ayran.
    lesson: word-order
  istemek:
    verb: istemek = to want
    forms: { present continuous: istiyor, aorist: ister }
    example: <Poşet|plastic bag|object> <istemiyorum|I do not want|verb>. = I don't want a bag.
    lesson: present-negatives-and-questions
  bilmek:
    verb: bilmek = to know
    forms: { present continuous: biliyor, aorist: bilir }
    note: Use it for facts and languages. For knowing people, use *tanımak*.
    example: <Adresi|the address|object> <biliyorum|I know|verb>. = I know the address.
    lesson: accusative
  gormek:
    verb: görmek = to see
    forms: { present continuous: görüyor, aorist: görür }
    example: <Gözlüğümü|my glasses|object> <gördün|you saw|verb> <mü|yes or no|question>? = Have you seen my glasses?
    lesson: past-tense
  bakmak:
    verb: bakmak = to look
    forms: { present continuous: bakıyor, aorist: bakar }
    note: The thing that you look at takes the dative.
    example: <Bu fotoğrafa|to this photo|object> <bak|look|verb>! = Look at this photo!
    lesson: imperative
  konusmak:
    verb: konuşmak = to speak
    forms: { present continuous: konuşuyor, aorist: konuşur }
    example: <Çok hızlı|very fast|detail> <konuşuyorsunuz|you speak|verb>. = You speak very fast.
    lesson: present-continuous
  anlamak:
    verb: anlamak = to understand
    forms: { present continuous: anlıyor, aorist: anlar }
    example: <Soruyu|the question|object> <anlamadım|I did not understand|verb>. = I didn't understand the question.
    lesson: past-tense
  okumak:
    verb: okumak = to read, to study
    forms: { present continuous: okuyor, aorist: okur }
    example: <Kardeşim|my sibling|subject> <Ankara'da|in Ankara|place> <tıp|medicine|object> <okuyor|studies|verb>. = My sister is studying medicine in Ankara.
    lesson: word-order
  yazmak:
    verb: yazmak = to write
    forms: { present continuous: yazıyor, aorist: yazar }
    example: <Adınızı|your name|object> <buraya|to here|place> <yazın|write|verb>. = Write your name here.
    lesson: imperative
  calismak:
    verb: çalışmak = to work, to study
    forms: { present continuous: çalışıyor, aorist: çalışır }
    example: <Nerede|where|question> <çalışıyorsunuz|do you work|verb>? = Where do you work?
    lesson: present-continuous
  sevmek:
    verb: sevmek = to love, to like
    forms: { present continuous: seviyor, aorist: sever }
    example: <Bu şarkıyı|this song|object> <çok|a lot|detail> <seviyorum|I love|verb>. = I really love this song.
    lesson: accusative
  oturmak:
    verb: oturmak = to sit, to reside
    forms: { present continuous: oturuyor, aorist: oturur }
    example: <Kadıköy'de|in Kadıköy|place> <oturuyoruz|we live|verb>. = We live in Kadıköy.
    lesson: present-continuous
  uyumak:
    verb: uyumak = to sleep
    forms: { present continuous: uyuyor, aorist: uyur }
    example: <Bebek|the baby|subject> <uyuyor|is sleeping|verb> <mu|yes or no|question>? = Is the baby sleeping?
    lesson: present-negatives-and-questions
  beklemek:
    verb: beklemek = to wait for
    forms: { present continuous: bekliyor, aorist: bekler }
    note: It takes a direct object, with no word for "for".
    example: <Beni|me|object> <bekleme|do not wait for|verb>. = Don't wait for me.
    lesson: imperative
  acmak:
    verb: açmak = to open, to turn on
    forms: { present continuous: açıyor, aorist: açar }
    example: <Işığı|the light|object> <açın|open|verb> <lütfen|please|expression>. = Turn on the light, please.
    lesson: imperative
  kapatmak:
    verb: kapatmak = to close, to turn off
    forms: { present continuous: kapatıyor, aorist: kapatır }
    example: <Televizyonu|the television|object> <kapattım|I closed|verb>. = I turned off the television.
    lesson: past-tense
  ogrenmek:
    verb: öğrenmek = to learn
    forms: { present continuous: öğreniyor, aorist: öğrenir }
    example: <Oğlum|my son|subject> <okulda|at school|place> <Almanca|German|object> <öğreniyor|is learning|verb>. = My son is learning German at school.
    lesson: word-order
  dinlemek:
    verb: dinlemek = to listen to
    forms: { present continuous: dinliyor, aorist: dinler }
    example: <Beni|me|object> <dinlemiyorsun|you are not listening to|verb>. = You aren't listening to me.
    lesson: accusative
  aramak:
    verb: aramak = to look for, to phone
    forms: { present continuous: arıyor, aorist: arar }
    example: <Her gün|every day|time> <annemi|my mother|object> <arıyorum|I phone|verb>. = I call my mother every day.
    lesson: accusative
  bulmak:
    verb: bulmak = to find
    forms: { present continuous: buluyor, aorist: bulur }
    example: <Güzel bir ev|a nice house|object> <bulduk|we found|verb>. = We found a nice house.
    lesson: past-tense
  cikmak:
    verb: çıkmak = to go out, to go up
    forms: { present continuous: çıkıyor, aorist: çıkar }
    example: <Otelden|from the hotel|place> <çıkıyoruz|we are going out|verb>. = We're leaving the hotel.
    lesson: ablative
  kalmak:
    verb: kalmak = to stay, to be left
    forms: { present continuous: kalıyor, aorist: kalır }
    example: <Ekmek|bread|subject> <kalmadı|did not remain|verb>. = There's no bread left.
    lesson: past-tense
  sormak:
    verb: sormak = to ask
    forms: { present continuous: soruyor, aorist: sorar }
    note: This is for asking questions. To ask for something, use *istemek*.
    example: <Bir şey sormak|to ask a thing|object> <istiyorum|I want|verb>. = I want to ask something.
    lesson: word-order
  kalkmak:
    verb: kalkmak = to get up, to depart
    forms: { present continuous: kalkıyor, aorist: kalkar }
    example: <Vapur|the ferry|subject> <buradan|from here|place> <kalkıyor|departs|verb>. = The ferry leaves from here.
    lesson: ablative
  yasamak:
    verb: yaşamak = to live
    forms: { present continuous: yaşıyor, aorist: yaşar }
    example: <Dedem|my grandfather|subject> <köyde|in the village|place> <yaşıyor|lives|verb>. = My grandfather lives in the village.
    lesson: present-continuous
