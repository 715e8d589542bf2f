level: A2
words:
  fiesta:
    noun: fiesta = party, festival
    gender: f
    article: la
    forms: { plural: fiestas }
    example: <La fiesta|the party|subject> <estuvo|was|verb> <muy divertida|very fun|complement>. = The party was great fun.
    lesson: preterite-irregular-stems
  boda:
    noun: boda = wedding
    gender: f
    article: la
    forms: { plural: bodas }
    example: <La boda|the wedding|subject> <fue|was|verb> <en Cuernavaca|in Cuernavaca|place>. = The wedding was in Cuernavaca.
    lesson: preterite-ser-ir
  novio:
    noun: novio = boyfriend, groom
    gender: m
    article: el
    forms: { plural: novios, feminine: novia }
    example: ¿<Conoces|do you know|verb> <al novio de Paula|the boyfriend of Paula|object>? = Do you know Paula's boyfriend?
    lesson: saber-vs-conocer
  primo:
    noun: primo = cousin
    gender: m
    article: el
    forms: { plural: primos, feminine: prima }
    example: <De niño|as a boy|time> <jugaba|I used to play|verb> <con mis primos|with my cousins|detail>. = As a boy I used to play with my cousins.
    lesson: imperfect
  companero:
    noun: compañero = classmate, colleague
    gender: m
    article: el
    forms: { plural: compañeros, feminine: compañera }
    example: <Mis compañeros|my colleagues|subject> <me|to me|recipient> <trajeron|brought|verb> <un pastel|a cake|object>. = My colleagues brought me a cake.
    lesson: preterite-irregular-stems
  jefe:
    noun: jefe = boss
    gender: m
    article: el
    forms: { plural: jefes, feminine: jefa }
    example: <El jefe|the boss|subject> <quiere hablar|wants to speak|verb> <contigo|with you|detail>. = The boss wants to talk to you.
    lesson: prepositional-pronouns
  pelicula:
    noun: película = film
    gender: f
    article: la
    forms: { plural: películas }
    example: <He visto|I have seen|verb> <esa película|that film|object> <tres veces|three times|time>. = I've seen that film three times.
    lesson: irregular-participles
  cancion:
    noun: canción = song
    gender: f
    article: la
    forms: { plural: canciones }
    example: <Esta canción|this song|subject> <es|is|verb> <para ti|for you|complement>. = This song is for you.
    lesson: prepositional-pronouns
  partido:
    noun: partido = match, political party
    gender: m
    article: el
    forms: { plural: partidos }
    example: <Fue|it was|verb> <un gran partido|a great match|complement>. = It was a great match.
    lesson: shortened-adjectives
  equipo:
    noun: equipo = team, equipment
    gender: m
    article: el
    forms: { plural: equipos }
    example: <Somos|we are|verb> <el mejor equipo de la liga|the best team of the league|complement>. = We're the best team in the league.
    lesson: superlatives
  deporte:
    noun: deporte = sport
    gender: m
    article: el
    forms: { plural: deportes }
    example: <No|not|negation> <me|to me|recipient> <interesan|are interesting|verb> <los deportes|the sports|subject>. = I'm not interested in sport.
    lesson: verbs-like-gustar
  mensaje:
    noun: mensaje = message
    gender: m
    article: el
    forms: { plural: mensajes }
    example: <Mándame|send me|verb> <un mensaje|a message|object> <más tarde|more late|time>. = Send me a message later.
    lesson: tu-commands
  historia:
    noun: historia = story, history
    gender: f
    article: la
    forms: { plural: historias }
    example: <Mi abuela|my grandmother|subject> <nos|to us|recipient> <contaba|used to tell|verb> <historias de fantasmas|stories of ghosts|object>. = My grandmother used to tell us ghost stories.
    lesson: imperfect
  libreria:
    noun: librería = bookshop
    gender: f
    article: la
    forms: { plural: librerías }
    note: A library is *una biblioteca*.
    example: <Lo|it|object> <compré|I bought|verb> <en una librería del centro|in a bookshop of the centre|place>. = I bought it at a bookshop in the centre.
    lesson: direct-object-pronouns
  pastel:
    noun: pastel = cake
    gender: m
    article: el
    forms: { plural: pasteles }
    example: ¿<Quién|who|question> <hizo|made|verb> <el pastel|the cake|object>? = Who made the cake?
    lesson: preterite-irregular-stems
  vez:
    noun: vez = time, occasion
    gender: f
    article: la
    forms: { plural: veces }
    example: ¿<Has estado|have you been|verb> <alguna vez|some time|time> <en Chiapas|in Chiapas|place>? = Have you ever been to Chiapas?
    lesson: present-perfect
  cosa:
    noun: cosa = thing
    gender: f
    article: la
    forms: { plural: cosas }
    example: <Tengo que decirte|I have to tell you|verb> <una cosa|a thing|object>. = I have to tell you something.
    lesson: obligation
  invitar:
    verb: invitar = to invite, to treat
    forms: { I: invito, I (preterite): invité, he or she (preterite): invitó }
    note: Saying *yo invito* means that you are paying.
    example: <Los vecinos|the neighbours|subject> <nos|us|object> <invitaron|invited|verb> <a cenar|to have dinner|detail>. = The neighbours invited us to dinner.
    lesson: direct-object-pronouns
  ganar:
    verb: ganar = to win, to earn
    forms: { I: gano, I (preterite): gané, he or she (preterite): ganó }
    example: ¿<Quién|who|question> <ganó|won|verb> <la final|the final|object>? = Who won the final?
    lesson: preterite-ar
  cantar:
    verb: cantar = to sing
    forms: { I: canto, I (preterite): canté, he or she (preterite): cantó }
    example: <Nadie|nobody|subject> <canta|sings|verb> <tan bien como tú|as well as you|detail>. = Nobody sings as well as you do.
    lesson: comparatives
  tocar:
    verb: tocar = to touch, to play (an instrument)
    forms: { I: toco, I (preterite): toqué, he or she (preterite): tocó }
    example: <Toco|I play|verb> <la guitarra|the guitar|object> <desde hace cinco años|since five years ago|time>. = I've been playing the guitar for five years.
    lesson: hace-and-desde
  divertirse:
    verb: divertirse = to have fun
    forms: { I: me divierto, I (preterite): me divertí, he or she (preterite): se divirtió }
    example: <Los niños|the children|subject> <se divirtieron|enjoyed themselves|verb> <mucho|a lot|detail>. = The children had a lot of fun.
    lesson: preterite-vowel-changes
  casarse:
    verb: casarse = to get married
    forms: { I: me caso, I (preterite): me casé, he or she (preterite): se casó }
    note: To marry someone is *casarse con alguien*.
    example: <Se casaron|they got married|verb> <hace diez años|ten years ago|time>. = They got married ten years ago.
    lesson: hace-and-desde
  nacer:
    verb: nacer = to be born
    forms: { I: nazco, I (preterite): nací, he or she (preterite): nació }
    example: <Nací|I was born|verb> <en Chicago|in Chicago|place>. = I was born in Chicago.
    lesson: preterite-er-ir
  morir:
    verb: morir = to die
    forms: { I: muero, he or she (preterite): murió, past participle: muerto }
    example: <Frida Kahlo|Frida Kahlo|subject> <murió|died|verb> <en 1954|in 1954|time>. = Frida Kahlo died in 1954.
    lesson: preterite-vowel-changes
