level: A1
words:
  ben:
    pronoun: ben = I
    forms: { accusative: beni, dative: bana }
    example: <Ben|I|subject> <hemşireyim|am a nurse|complement>. = I'm a nurse.
    lesson: to-be
  sen:
    pronoun: sen = you (one friend)
    forms: { accusative: seni, dative: sana }
    example: <Sen|you|subject> <harikasın|are wonderful|complement>! = You're wonderful!
    lesson: to-be
  o:
    pronoun: o = he, she, it, that
    forms: { accusative: onu, dative: ona }
    note: One word serves for every gender. It adds *n* before case endings.
    example: <Onu|him or her|object> <tanıyorum|I know|verb>. = I know her.
    lesson: accusative
  biz:
    pronoun: biz = we
    forms: { accusative: bizi, dative: bize }
    example: <Bu akşam|this evening|time> <bize|to us|place> <gelin|come|verb>. = Come to our place this evening.
    lesson: imperative
  siz:
    pronoun: siz = you (polite or plural)
    forms: { accusative: sizi, dative: size }
    example: <Sizi|you|object> <duymuyorum|I do not hear|verb>. = I can't hear you.
    lesson: accusative
  bu:
    pronoun: bu = this
    forms: { accusative: bunu, dative: buna }
    example: <Bu|this|subject> <benim çantam|my bag|complement>. = This is my bag.
    lesson: possessives
  ne:
    pronoun: ne = what
    forms: { accusative: neyi, dative: neye }
    example: <Kutuda|in the box|place> <ne|what|question> <var|there is|verb>? = What's in the box?
    lesson: var-and-yok
  kim:
    pronoun: kim = who
    forms: { accusative: kimi, dative: kime }
    example: <Kime|to whom|question> <yazıyorsun|are you writing|verb>? = Who are you writing to?
    lesson: dative
  nerede:
    adverb: nerede = where
    example: <Çocuklar|the children|subject> <nerede|where|question>? = Where are the children?
    lesson: locative
  nasil:
    adverb: nasıl = how
    example: <Yeni işin|your new job|subject> <nasıl|how|question>? = How is your new job?
    lesson: possessives
  neden:
    adverb: neden = why
    example: <Neden|why|question> <gelmiyorsun|are you not coming|verb>? = Why aren't you coming?
    lesson: present-negatives-and-questions
  kac:
    adjective: kaç = how many
    note: The noun after it stays singular.
    example: <Bu|this|subject> <kaç lira|how many lira|question>? = How many lira is this?
    lesson: numbers
  hangi:
    adjective: hangi = which
    example: <Hangi oteldesiniz|at which hotel are you|question>? = Which hotel are you at?
    lesson: locative
  burada:
    adverb: burada = here
    example: <Burada|here|place> <internet|internet|subject> <yok|there is not|verb>. = There is no internet here.
    lesson: var-and-yok
  orada:
    adverb: orada = there
    example: <Orada|there|place> <hava|the weather|subject> <nasıl|how|question>? = What's the weather like there?
    lesson: locative
  cok:
    adverb: çok = very, much, many
    example: <Bugün|today|time> <çok işim|much work of mine|subject> <var|exists|verb>. = I have a lot to do today.
    lesson: having
  biraz:
    adverb: biraz = a little
    example: <Biraz|a little|detail> <Türkçe|Turkish|object> <anlıyorum|I understand|verb>. = I understand a little Turkish.
    lesson: present-continuous
  hemen:
    adverb: hemen = right away
    example: <Hemen|right away|time> <geliyorum|I am coming|verb>. = I'm coming right away.
    lesson: present-continuous
  erken:
    adverb: erken = early
    example: <Babam|my father|subject> <erken|early|time> <yatıyor|goes to bed|verb>. = My father goes to bed early.
    lesson: present-continuous
  gec:
    adverb: geç = late
    note: '"To be late" is *geç kalmak*.'
    example: <Otobüs|the bus|subject> <geç|late|time> <geldi|came|verb>. = The bus came late.
    lesson: past-tense
  ve:
    conjunction: ve = and
    example: <Ekmek|bread|object> <ve|and|connector> <peynir|cheese|object> <lütfen|please|expression>. = Bread and cheese, please.
    lesson: alphabet
  ama:
    conjunction: ama = but
    example: <Yorgunum|I am tired|complement> <ama|but|connector> <mutluyum|I am happy|complement>. = I'm tired but happy.
    lesson: to-be
  cunku:
    conjunction: çünkü = because
    example: <Gelmiyorum|I am not coming|verb> <çünkü|because|connector> <hastayım|I am ill|complement>. = I'm not coming because I'm ill.
    lesson: present-negatives-and-questions
  degil:
    particle: değil = not
    example: <Önemli|important|complement> <değil|is not|negation>. = It doesn't matter.
    lesson: degil
  var:
    expression: var = there is, there are
    example: <Bir sorun|a problem|subject> <var|there is|verb>. = There is a problem.
    lesson: var-and-yok
  yok:
    expression: yok = there is not, there are not
    note: In conversation it is also a casual "no".
    example: <Evde|at home|place> <kimse|anybody|subject> <yok|there is not|verb>. = There is nobody at home.
    lesson: var-and-yok
  evet:
    expression: evet = yes
    example: <Evet|yes|expression>, <hazırız|we are ready|complement>. = Yes, we're ready.
    lesson: to-be
  hayir:
    expression: hayır = no
    example: <Hayır|no|expression>, <turist|tourist|complement> <değilim|I am not|negation>. = No, I'm not a tourist.
    lesson: degil
  merhaba:
    expression: merhaba = hello
    example: <Merhaba|hello|expression>, <nasılsınız|how are you|question>? = Hello, how are you?
    lesson: question-particle
  lutfen:
    expression: lütfen = please
    example: <Lütfen|please|expression> <tekrar|again|detail> <söyleyin|say|verb>. = Please say it again.
    lesson: imperative
  tesekkurler:
    expression: teşekkürler = thanks
    example: <İyiyiz|we are well|complement>, <teşekkürler|thanks|expression>. = We're well, thanks.
    lesson: to-be
  gunaydin:
    expression: günaydın = good morning
    example: <Günaydın|good morning|expression> <çocuklar|children|expression>! = Good morning, children!
    lesson: plurals-and-harmony
  tamam:
    expression: tamam = okay
    example: <Tamam|okay|expression>, <anladım|I understood|verb>. = Okay, I've got it.
    lesson: past-tense
  affedersiniz:
    expression: affedersiniz = excuse me
    example: <Affedersiniz|excuse me|expression>, <burası|this place|subject> <boş|empty|complement> <mu|yes or no|question>? = Excuse me, is this seat free?
    lesson: question-particle
  hosca-kal:
    expression: hoşça kal = goodbye
    note: Usually said by the person leaving. The one who stays replies *güle güle*.
    example: <Ben|I|subject> <gidiyorum|am going|verb>, <hoşça kal|stay well|expression>! = I'm off, goodbye!
    lesson: present-continuous
  her:
    adjective: her = every
    example: <Her sabah|every morning|time> <parkta|in the park|place> <yürüyorum|I walk|verb>. = I walk in the park every morning.
    lesson: word-order
  sey:
    noun: şey = thing
    forms: { accusative: şeyi, plural: şeyler }
    note: Always written separately, as in *bir şey* and *her şey*.
    example: <Her şey|every thing|subject> <hazır|ready|complement> <mı|yes or no|question>? = Is everything ready?
    lesson: question-particle
