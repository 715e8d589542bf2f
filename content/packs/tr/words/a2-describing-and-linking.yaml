level: A2
words:
  kalabalik:
    adjective: kalabalık = crowded
    example: <İstanbul|Istanbul|subject> <Türkiye'nin en kalabalık şehri|Turkey's most crowded city|complement>. = Istanbul is the most populous city in Turkey.
    lesson: comparatives
  sessiz:
    adjective: sessiz = quiet
    example: <Daha sessiz bir oda|a quieter room|object> <istiyorum|I want|verb>. = I'd like a quieter room.
    lesson: comparatives
  hizli:
    adjective: hızlı = fast
    example: <Metro|the metro|subject> <taksiden|than the taxi|detail> <hızlı|fast|complement>. = The metro is faster than a taxi.
    lesson: comparatives
  yavas:
    adjective: yavaş = slow
    example: <Daha yavaş|more slowly|detail> <konuşur|speak|verb> <musunuz|would you|question>? = Would you speak more slowly?
    lesson: aorist
  rahat:
    adjective: rahat = comfortable
    example: <Oteldeki yatak|the bed at the hotel|subject> <çok rahattı|was very comfortable|complement>. = The bed at the hotel was very comfortable.
    lesson: de-and-ki
  onemli:
    adjective: önemli = important
    example: <Bu|this|subject> <benim için|for me|recipient> <çok önemli|very important|complement>. = This is very important to me.
    lesson: ile-and-icin
  lezzetli:
    adjective: lezzetli = delicious
    example: <Yemekler|the dishes|subject> <çok lezzetliydi|were very delicious|complement>. = The food was delicious.
    lesson: was-and-were
  agir:
    adjective: ağır = heavy
    example: <Senin çantan|your bag|subject> <daha ağır|heavier|complement>. = Your bag is heavier.
    lesson: comparatives
  bos:
    adjective: boş = empty, free
    forms: { intensive: bomboş }
    example: <Sokaklar|the streets|subject> <boştu|were empty|complement>. = The streets were empty.
    lesson: was-and-were
  dolu:
    adjective: dolu = full
    forms: { intensive: dopdolu }
    note: After a meal, "I'm full" is *doydum*.
    example: <Bu otel de|this hotel too|subject> <dolu|full|complement>. = This hotel is full too.
    lesson: de-and-ki
  dogru:
    adjective: doğru = correct, true
    example: <Doğru trene|to the right train|place> <bindik|we got on|verb> <mi|yes or no|question>? = Did we get on the right train?
    lesson: verb-cases
  yanlis:
    adjective: yanlış = wrong
    example: <Oda numarası|the room number|subject> <yanlış|wrong|complement>. = The room number is wrong.
    lesson: noun-compounds
  mesgul:
    adjective: meşgul = busy
    note: It takes front-vowel endings, as in *meşgulüm*.
    example: <Bütün gün|all day|time> <meşguldüm|I was busy|complement>. = I was busy all day.
    lesson: was-and-were
  lazim:
    adjective: lazım = necessary
    example: <Bize|to us|recipient> <bir sandalye daha|one more chair|subject> <lazım|is necessary|complement>. = We need one more chair.
    lesson: necessity
  bazen:
    adverb: bazen = sometimes
    example: <Bazen|sometimes|time> <işe|to work|place> <bisikletle|by bicycle|detail> <giderim|I go|verb>. = I sometimes cycle to work.
    lesson: aorist
  genellikle:
    adverb: genellikle = usually
    example: <Genellikle|usually|time> <yedide|at seven|time> <kalkarım|I get up|verb>. = I usually get up at seven.
    lesson: telling-time
  hic:
    adverb: hiç = never, ever, at all
    note: It means "never" with a negative verb and "ever" in a question.
    example: <Babam|my father|subject> <hiç|never|negation> <kahve|coffee|object> <içmez|does not drink|verb>. = My father never drinks coffee.
    lesson: aorist
  belki:
    adverb: belki = maybe
    example: <Belki|maybe|detail> <yarın|tomorrow|time> <geliriz|we will come|verb>. = Maybe we'll come tomorrow.
    lesson: aorist
  birlikte:
    adverb: birlikte = together
    example: <Birlikte|together|detail> <çalışalım|let's work|verb>. = Let's work together.
    lesson: suggestions
  sadece:
    adverb: sadece = only
    example: <Sadece bir gece|only one night|time> <kalacağız|we will stay|verb>. = We're staying only one night.
    lesson: future
  daha:
    adverb: daha = more
    example: <Bugün|today|time> <daha iyiyim|I am better|complement>. = I'm better today.
    lesson: comparatives
  hala:
    adverb: hâlâ = still
    note: Without the circumflexes, *hala* is your father's sister.
    example: <Hâlâ|still|time> <inanamıyorum|I cannot believe|verb>. = I still can't believe it.
    lesson: ability
  icin:
    postposition: için = for, in order to
    example: <Seni görmek için|in order to see you|detail> <geldim|I came|verb>. = I came to see you.
    lesson: ile-and-icin
  ile:
    postposition: ile = with, by
    example: <Kredi kartı ile|with credit card|detail> <ödedim|I paid|verb>. = I paid by credit card.
    lesson: ile-and-icin
  gibi:
    postposition: gibi = like
    example: <Su|the water|subject> <buz gibiydi|was like ice|complement>. = The water was ice cold.
    lesson: was-and-were
  kadar:
    postposition: kadar = until, as much as
    note: It means "until" after a dative and "as much as" after a bare noun.
    example: <Beşe kadar|until five|time> <çalışmalıyım|I must work|verb>. = I must work until five.
    lesson: necessity
  once:
    postposition: önce = before, ago
    example: <Öğleden önce|before noon|time> <gelin|come|verb>. = Come before noon.
    lesson: before-and-after
  sonra:
    postposition: sonra = after, later
    example: <Yemekten sonra|after the meal|time> <çay|tea|object> <içeriz|we drink|verb>. = We drink tea after meals.
    lesson: before-and-after
