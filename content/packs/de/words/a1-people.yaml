level: A1
words:
  familie:
    noun: Familie = family
    gender: f
    article: die
    forms: { plural: Familien }
    example: <Meine Familie|my family|subject> <wohnt|lives|verb> <in Irland|in Ireland|place>. = My family lives in Ireland.
    lesson: possessives
  mutter:
    noun: Mutter = mother
    gender: f
    article: die
    forms: { plural: Mütter }
    example: <Sonntags|on Sundays|time> <ruft|calls|verb> <meine Mutter|my mother|subject> <an|up|verb>. = My mother phones on Sundays.
    lesson: separable-verbs
  vater:
    noun: Vater = father
    gender: m
    article: der
    forms: { plural: Väter }
    note: The *v* sounds like an English f.
    example: <Sein Vater|his father|subject> <spricht|speaks|verb> <Türkisch|Turkish|object>. = His father speaks Turkish.
    lesson: stem-changing-verbs
  bruder:
    noun: Bruder = brother
    gender: m
    article: der
    forms: { plural: Brüder }
    example: <Tim und Jan|Tim and Jan|subject> <sind|are|verb> <Brüder|brothers|complement>. = Tim and Jan are brothers.
    lesson: plurals
  schwester:
    noun: Schwester = sister
    gender: f
    article: die
    forms: { plural: Schwestern }
    example: <Wie|how|question> <heißt|is called|verb> <deine Schwester|your sister|subject>? = What is your sister's name?
    lesson: possessives
  kind:
    noun: Kind = child
    gender: n
    article: das
    forms: { plural: Kinder }
    example: <Die Kinder|the children|subject> <sind|are|verb> <schon|already|time> <wach|awake|complement>. = The children are already awake.
    lesson: plurals
  sohn:
    noun: Sohn = son
    gender: m
    article: der
    forms: { plural: Söhne }
    example: <Wir|we|subject> <haben|have|verb> <einen Sohn|a son|object>. = We have a son.
    lesson: haben-and-accusative
  tochter:
    noun: Tochter = daughter
    gender: f
    article: die
    forms: { plural: Töchter }
    example: <Unsere Tochter|our daughter|subject> <kann|can|verb> <schon|already|time> <lesen|read|verb>. = Our daughter can already read.
    lesson: modal-verbs
  frau:
    noun: Frau = woman, wife
    gender: f
    article: die
    forms: { plural: Frauen }
    note: Before a surname it means "Ms" or "Mrs" and is used for every adult woman.
    example: <Wer|who|question> <ist|is|verb> <die Frau|the woman|subject> <dort|there|place>? = Who is the woman over there?
    lesson: questions
  mann:
    noun: Mann = man, husband
    gender: m
    article: der
    forms: { plural: Männer }
    example: <Ihr Mann|her husband|subject> <kommt|comes|verb> <aus Polen|from Poland|place>. = Her husband comes from Poland.
    lesson: possessives
  freund:
    noun: Freund = friend, boyfriend
    gender: m
    article: der
    forms: { plural: Freunde, feminine: Freundin }
    note: People often take *mein Freund* to mean a boyfriend. A friend is *ein Freund von mir*.
    example: <Ich|I|subject> <wohne|live|verb> <bei einem Freund|at a friend's|place>. = I'm staying with a friend.
    lesson: dative-prepositions
  name:
    noun: Name = name
    gender: m
    article: der
    forms: { plural: Namen }
    note: Masculine despite its *-e*. As an object it adds *-n*, as in *den Namen*.
    example: <Wie|how|question> <ist|is|verb> <Ihr Name|your name|subject>, <bitte|please|expression>? = What is your name, please?
    lesson: possessives
  hund:
    noun: Hund = dog
    gender: m
    article: der
    forms: { plural: Hunde }
    example: <Darf|may|verb> <der Hund|the dog|subject> <mitkommen|come along|verb>? = Can the dog come along?
    lesson: modal-verbs
  katze:
    noun: Katze = cat
    gender: f
    article: die
    forms: { plural: Katzen }
    example: <Die Katze|the cat|subject> <schläft|sleeps|verb> <viel|a lot|detail>. = The cat sleeps a lot.
    lesson: stem-changing-verbs
  geburtstag:
    noun: Geburtstag = birthday
    gender: m
    article: der
    forms: { plural: Geburtstage }
    example: <Ich|I|subject> <habe|have|verb> <im Juni|in June|time> <Geburtstag|birthday|object>. = My birthday is in June.
    lesson: numbers-and-time
  heissen:
    verb: heißen = to be called
    forms: { he/she: heißt, perfect: hat geheißen }
    example: <Das Baby|the baby|subject> <heißt|is called|verb> <Emma|Emma|complement>. = The baby is called Emma.
    lesson: present-tense
  kennen:
    verb: kennen = to know, to be familiar with
    forms: { he/she: kennt, perfect: hat gekannt }
    note: Use it for people, places and things such as films. Knowing a fact is *wissen*.
    example: <Woher|from where|question> <kennst|know|verb> <du|you|subject> <ihn|him|object>? = How do you know him?
    lesson: accusative-pronouns
  lieben:
    verb: lieben = to love
    forms: { he/she: liebt, perfect: hat geliebt }
    example: <Die Kinder|the children|subject> <lieben|love|verb> <dich|you|object>. = The children love you.
    lesson: accusative-pronouns
  besuchen:
    verb: besuchen = to visit
    forms: { he/she: besucht, perfect: hat besucht }
    example: <Morgen|tomorrow|time> <besuche|visit|verb> <ich|I|subject> <meine Oma|my grandma|object>. = Tomorrow I'm visiting my grandma.
    lesson: verb-second
  nett:
    adjective: nett = nice, kind
    forms: { comparative: netter, superlative: am nettesten }
    example: <Ihr|you all|subject> <seid|are|verb> <so nett|so kind|complement>! = You are all so kind!
    lesson: sein-and-pronouns
  jung:
    adjective: jung = young
    forms: { comparative: jünger, superlative: am jüngsten }
    example: <Du|you|subject> <bist|are|verb> <noch|still|time> <jung|young|complement>. = You are still young.
    lesson: sein-and-pronouns
  alt:
    adjective: alt = old
    forms: { comparative: älter, superlative: am ältesten }
    example: <Wie alt|how old|question> <bist|are|verb> <du|you|subject>? = How old are you?
    lesson: questions
  muede:
    adjective: müde = tired
    forms: { comparative: müder }
    example: <Warum|why|question> <seid|are|verb> <ihr|you all|subject> <so müde|so tired|complement>? = Why are you all so tired?
    lesson: questions
