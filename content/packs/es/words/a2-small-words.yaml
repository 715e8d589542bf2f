level: A2
words:
  ayer:
    adverb: ayer = yesterday
    example: <Ayer|yesterday|time> <fui|I went|verb> <al gimnasio|to the gym|place>. = I went to the gym yesterday.
    lesson: preterite-ser-ir
  anoche:
    adverb: anoche = last night
    example: ¿<Cómo|how|question> <durmió|slept|verb> <usted|you|subject> <anoche|last night|time>? = How did you sleep last night?
    lesson: preterite-vowel-changes
  antes:
    adverb: antes = before, earlier
    example: <Antes|before|time> <había|there was|verb> <un cine|a cinema|object> <aquí|here|place>. = There used to be a cinema here.
    lesson: imperfect
  luego:
    adverb: luego = later, then
    example: <Luego|later|time> <te|to you|recipient> <lo|it|object> <cuento|I tell|verb>. = I'll tell you about it later.
    lesson: double-object-pronouns
  ya:
    adverb: ya = already, now
    note: The phrase *ya no* means "no longer".
    example: <Ya|already|time> <comí|I ate|verb>, <gracias|thanks|expression>. = I've already eaten, thanks.
    lesson: preterite-er-ir
  todavia:
    adverb: todavía = still, yet
    example: <Todavía|still|time> <no|not|negation> <hemos decidido|we have decided|verb>. = We haven't decided yet.
    lesson: present-perfect
  pronto:
    adverb: pronto = soon
    example: ¡<Vuelve|come back|verb> <pronto|soon|time>! = Come back soon!
    lesson: tu-commands
  casi:
    adverb: casi = almost
    example: <Casi nunca|almost never|negation> <veo|I watch|verb> <la tele|the TV|object>. = I hardly ever watch TV.
    lesson: negative-words
  tampoco:
    adverb: tampoco = neither, not either
    note: For "me neither", say *yo tampoco*, never *yo también no*.
    example: <Yo|I|subject> <tampoco|neither|negation> <lo|him|object> <conozco|know|verb>. = I don't know him either.
    lesson: negative-words
  demasiado:
    adverb: demasiado = too, too much
    example: <Estás trabajando|you are working|verb> <demasiado|too much|detail>. = You're working too much.
    lesson: present-progressive
  bastante:
    adverb: bastante = quite, enough
    example: <Hablas|you speak|verb> <español|Spanish|object> <bastante bien|quite well|detail>. = You speak Spanish quite well.
    lesson: adverbs
  poco:
    adverb: poco = little, not much
    note: On its own it means "not much", while *un poco* is "a little".
    example: <Duermo|I sleep|verb> <muy poco|very little|detail> <y|and|connector> <trabajo|I work|verb> <mucho|a lot|detail>. = I sleep very little and work a lot.
    lesson: muy-vs-mucho
  menos:
    adverb: menos = less, fewer
    example: <Ahora|now|time> <salgo|I go out|verb> <menos que antes|less than before|detail>. = I go out less now than I used to.
    lesson: comparatives
  despacio:
    adverb: despacio = slowly
    example: <Hable|speak|verb> <más despacio|more slowly|detail>, <por favor|please|expression>. = Speak more slowly, please.
    lesson: usted-commands
  normalmente:
    adverb: normalmente = usually
    example: <Normalmente|normally|time> <como|I eat|verb> <en la oficina|in the office|place>. = I usually have lunch at the office.
    lesson: adverbs
  afuera:
    adverb: afuera = outside
    example: <Los niños|the children|subject> <están jugando|are playing|verb> <afuera|outside|place>. = The children are playing outside.
    lesson: present-progressive
  adentro:
    adverb: adentro = inside
    example: <Adentro|inside|place> <hace|it makes|verb> <menos frío|less cold|object>. = It's less cold inside.
    lesson: weather
  arriba:
    adverb: arriba = up, upstairs
    example: ¿<Las maletas|the suitcases|object>? <Las|them|object> <dejé|I left|verb> <arriba|upstairs|place>. = The suitcases? I left them upstairs.
    lesson: direct-object-pronouns
  abajo:
    adverb: abajo = down, downstairs
    example: <El taxi|the taxi|subject> <está esperando|is waiting|verb> <abajo|downstairs|place>. = The taxi is waiting downstairs.
    lesson: present-progressive
  detras:
    adverb: detrás = behind
    example: <La puerta|the door|subject> <está|is|verb> <detrás de ti|behind of you|place>. = The door is behind you.
    lesson: prepositional-pronouns
  debajo:
    adverb: debajo = underneath
    example: <El perro|the dog|subject> <se durmió|fell asleep|verb> <debajo de la mesa|underneath of the table|place>. = The dog fell asleep under the table.
    lesson: preterite-vowel-changes
  enfrente:
    adverb: enfrente = opposite, across the street
    example: <Abrieron|they opened|verb> <una panadería|a bakery|object> <enfrente de mi casa|opposite of my house|place>. = They opened a bakery opposite my house.
    lesson: preterite-er-ir
  nada:
    pronoun: nada = nothing
    note: When it follows the verb, the verb needs *no* in front.
    example: <No|not|negation> <compré|I bought|verb> <nada|nothing|object>. = I didn't buy anything.
    lesson: negative-words
  nadie:
    pronoun: nadie = nobody
    example: <No|not|negation> <conozco|I know|verb> <a nadie|nobody|object> <aquí|here|place>. = I don't know anybody here.
    lesson: negative-words
  alguien:
    pronoun: alguien = someone
    example: ¿<Alguien|someone|subject> <ha visto|has seen|verb> <mi cartera|my wallet|object>? = Has anyone seen my wallet?
    lesson: irregular-participles
  alguno:
    adjective: alguno = some, any
    forms: { feminine: alguna, plural: algunos, before a masculine noun: algún }
    example: <Algún día|some day|time> <quiero vivir|I want to live|verb> <junto al mar|next to the sea|place>. = Some day I want to live by the sea.
    lesson: shortened-adjectives
  ninguno:
    pronoun: ninguno = none, not one
    forms: { feminine: ninguna, before a masculine noun: ningún }
    example: <Ninguno de mis amigos|none of my friends|subject> <fuma|smokes|verb>. = None of my friends smokes.
    lesson: negative-words
  cada:
    adjective: cada = each, every
    note: It never changes, so you say both *cada día* and *cada noche*.
    example: <Le|to her|recipient> <escribo|I write|verb> <a mi abuela|to my grandmother|recipient> <cada semana|each week|time>. = I write to my grandmother every week.
    lesson: indirect-object-pronouns
  conmigo:
    pronoun: conmigo = with me
    example: <Ven|come|verb> <conmigo|with me|detail> <al mercado|to the market|place>. = Come to the market with me.
    lesson: prepositional-pronouns
  desde:
    preposition: desde = since, from
    example: <Trabajo|I work|verb> <aquí|here|place> <desde marzo|since March|time>. = I've worked here since March.
    lesson: hace-and-desde
  hasta:
    preposition: hasta = until, as far as
    example: <Bailaron|they danced|verb> <hasta las tres de la mañana|until the three of the morning|time>. = They danced until three in the morning.
    lesson: preterite-ar
  por:
    preposition: por = for, because of, through
    example: <Gracias|thanks|expression> <por tu ayuda|for your help|detail>. = Thanks for your help.
    lesson: por-vs-para
  durante:
    preposition: durante = during, for (a period)
    example: <Vivió|she lived|verb> <en Chile|in Chile|place> <durante seis años|during six years|time>. = She lived in Chile for six years.
    lesson: preterite-er-ir
  mientras:
    conjunction: mientras = while
    example: <Llamaste|you called|verb> <mientras|while|connector> <me bañaba|I was showering|verb>. = You called while I was in the shower.
    lesson: preterite-vs-imperfect
  a-veces:
    expression: a veces = sometimes
    example: <A veces|at times|time> <me duermo|I fall asleep|verb> <en el metro|in the metro|place>. = Sometimes I fall asleep on the metro.
    lesson: reflexive-verbs
