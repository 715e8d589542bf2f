level: A2
words:
  baslamak:
    verb: başlamak = to start
    forms: { present continuous: başlıyor, aorist: başlar }
    note: The thing that you start takes the dative.
    example: <Yeni bir işe|to a new job|object> <başladım|I started|verb>. = I've started a new job.
    lesson: verb-cases
  bitmek:
    verb: bitmek = to end, to run out
    forms: { present continuous: bitiyor, aorist: biter }
    example: <Maç|the match|subject> <saat kaçta|at what time|question> <bitiyor|ends|verb>? = What time does the match end?
    lesson: telling-time
  binmek:
    verb: binmek = to get on, to ride
    forms: { present continuous: biniyor, aorist: biner }
    example: <Yanlış otobüse|to the wrong bus|place> <bindik|we got on|verb>. = We got on the wrong bus.
    lesson: verb-cases
  inmek:
    verb: inmek = to get off, to go down
    forms: { present continuous: iniyor, aorist: iner }
    example: <Bu durakta|at this stop|place> <ineceğim|I will get off|verb>. = I'm getting off at this stop.
    lesson: future
  odemek:
    verb: ödemek = to pay
    forms: { present continuous: ödüyor, aorist: öder }
    example: <Bugün|today|time> <ben|I|subject> <ödeyeyim|let me pay|verb>. = Let me pay today.
    lesson: suggestions
  satmak:
    verb: satmak = to sell
    forms: { present continuous: satıyor, aorist: satar }
    example: <Arabayı|the car|object> <satmak|to sell|verb> <zorundayız|we are obliged|complement>. = We have to sell the car.
    lesson: necessity
  unutmak:
    verb: unutmak = to forget
    forms: { present continuous: unutuyor, aorist: unutur }
    example: <Bu tatili|this holiday|object> <hiç|never|negation> <unutmayacağım|I will not forget|verb>. = I'll never forget this holiday.
    lesson: future
  hatirlamak:
    verb: hatırlamak = to remember
    forms: { present continuous: hatırlıyor, aorist: hatırlar }
    example: <Şifremi|my password|object> <hatırlayamıyorum|I cannot remember|verb>. = I can't remember my password.
    lesson: ability
  getirmek:
    verb: getirmek = to bring
    forms: { present continuous: getiriyor, aorist: getirir }
    example: <Menüyü|the menu|object> <getirir|bring|verb> <misiniz|would you|question>? = Would you bring the menu?
    lesson: aorist
  goturmek:
    verb: götürmek = to take somewhere
    forms: { present continuous: götürüyor, aorist: götürür }
    example: <Seni|you|object> <eve|to home|place> <götürebilirim|I can take|verb>. = I can take you home.
    lesson: ability
  gondermek:
    verb: göndermek = to send
    forms: { present continuous: gönderiyor, aorist: gönderir }
    example: <Sana|to you|recipient> <adresi|the address|object> <göndereyim|let me send|verb> <mi|yes or no|question>? = Shall I send you the address?
    lesson: suggestions
  bulusmak:
    verb: buluşmak = to meet up
    forms: { present continuous: buluşuyor, aorist: buluşur }
    example: <Akşam|in the evening|time> <arkadaşlarımla|with my friends|detail> <buluşuyorum|I am meeting|verb>. = I'm meeting my friends this evening.
    lesson: ile-and-icin
  tanismak:
    verb: tanışmak = to meet for the first time
    forms: { present continuous: tanışıyor, aorist: tanışır }
    note: The person that you meet takes *ile*, not the accusative.
    example: <Eşimle|with my spouse|detail> <tanıştınız|you met|verb> <mı|yes or no|question>? = Have you met my spouse?
    lesson: ile-and-icin
  korkmak:
    verb: korkmak = to be afraid
    forms: { present continuous: korkuyor, aorist: korkar }
    example: <Kızım|my daughter|subject> <karanlıktan|from the dark|object> <korkuyor|is afraid|verb>. = My daughter is afraid of the dark.
    lesson: verb-cases
  yardim-etmek:
    verb: yardım etmek = to help
    forms: { present continuous: yardım ediyor, aorist: yardım eder }
    note: The person helped takes the dative.
    example: <Komşumuz|our neighbour|subject> <bize|to us|recipient> <yardım etti|helped|verb>. = Our neighbour helped us.
    lesson: verb-cases
  dinlenmek:
    verb: dinlenmek = to rest
    forms: { present continuous: dinleniyor, aorist: dinlenir }
    note: One letter separates it from *dinlemek*, "to listen".
    example: <Birkaç gün|a few days|time> <dinlenmelisiniz|you should rest|verb>. = You should rest for a few days.
    lesson: necessity
  yurumek:
    verb: yürümek = to walk
    forms: { present continuous: yürüyor, aorist: yürür }
    example: <Sahilde|on the shore|place> <yürüyelim|let's walk|verb> <mi|yes or no|question>? = Shall we walk along the shore?
    lesson: suggestions
  yuzmek:
    verb: yüzmek = to swim
    forms: { present continuous: yüzüyor, aorist: yüzer }
    example: <Yazın|in summer|time> <her gün|every day|time> <yüzerim|I swim|verb>. = In summer I swim every day.
    lesson: aorist
  yikamak:
    verb: yıkamak = to wash
    forms: { present continuous: yıkıyor, aorist: yıkar }
    example: <Bulaşıkları|the dishes|object> <kim|who|question> <yıkayacak|will wash|verb>? = Who is going to wash the dishes?
    lesson: future
  giymek:
    verb: giymek = to put on, to wear
    forms: { present continuous: giyiyor, aorist: giyer }
    example: <Düğünde|at the wedding|place> <ne|what|question> <giyeceksin|will you wear|verb>? = What will you wear at the wedding?
    lesson: future
  kullanmak:
    verb: kullanmak = to use, to drive
    forms: { present continuous: kullanıyor, aorist: kullanır }
    example: <Telefonunuzu|your phone|object> <kullanabilir|can use|verb> <miyim|I, yes or no|question>? = May I use your phone?
    lesson: ability
  soylemek:
    verb: söylemek = to say, to tell
    forms: { present continuous: söylüyor, aorist: söyler }
    example: <Kimseye|to anybody|recipient> <söylemem|I will not tell|verb>. = I won't tell anybody.
    lesson: aorist
  dusunmek:
    verb: düşünmek = to think
    forms: { present continuous: düşünüyor, aorist: düşünür }
    example: <Biraz düşünmem|my thinking a little|subject> <lazım|is necessary|complement>. = I need to think a little.
    lesson: necessity
  donmek:
    verb: dönmek = to return, to turn
    forms: { present continuous: dönüyor, aorist: döner }
    example: <İki hafta sonra|two weeks later|time> <döneceğiz|we will return|verb>. = We'll be back in two weeks.
    lesson: before-and-after
  kaybetmek:
    verb: kaybetmek = to lose
    forms: { present continuous: kaybediyor, aorist: kaybeder }
    example: <Kredi kartımı|my credit card|object> <kaybettim|I lost|verb>. = I've lost my credit card.
    lesson: noun-compounds
  begenmek:
    verb: beğenmek = to like, to approve of
    forms: { present continuous: beğeniyor, aorist: beğenir }
    note: Use it for your verdict on something that you have seen or tried; *sevmek* is a lasting fondness.
    example: <Filmi|the film|object> <ben de|I too|subject> <beğendim|liked|verb>. = I liked the film too.
    lesson: de-and-ki
