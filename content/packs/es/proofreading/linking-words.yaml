sets:
  starts-with-i: { matching: '^h?[ií][^aeou]' }
  starts-with-o: { matching: '^h?[oó].' }
  spanish-word: { words: '@lexicon.vocabulary @adjective @verb @noun', matching: '^h?[iíoó]' }
  # Given names that are not also places, brands or titles.
  given-name: >
    ana maría juan pedro luis carlos josé miguel marta laura pablo lucía elena jorge javier manuel
    isabel andrés raúl alberto roberto antonio
  relative: >
    madre padre padres mamá papá hermano hermana hermanos hermanas abuelo abuela abuelos amigo amiga
    amigos amigas tío tía tíos primo prima primos novio novia esposo esposa hijo hija hijos familia
  # First-person forms only: after a third-person verb the noun could be its subject.
  verb-of-meeting: >
    veo vemos vi vimos visito visitamos visité conozco conocemos conocí conocimos ayudo ayudamos
    ayudé amo extraño invito invité llamé
  # These take a before any definite person, and before people in general.
  verb-of-care:
    words: '@verb @infinitive'
    matching: ^(ayud|admir|invit|apoy|respet|abra[zc]|inspir|visit|am[aoé])
  asking-verb:
    words: '@verb @infinitive sé'
    matching: ^(pregunt|sab|sé|sup[eio]|di[cgjr]|dec[ií]|explic|averigu)
  irregular-comparative: mejor peor mejores peores menor
  weather-noun: calor frío sol viento
  pronoun-preposition: para sin
  object-pronoun: lo la los las

tables:
  contraction: a>al de>del
  with-pronoun: mí>conmigo yo>conmigo ti>contigo tú>contigo migo>conmigo tigo>contigo
  after-preposition: yo>mí tú>ti
  much: hambre>mucha sed>mucha prisa>mucha suerte>mucha sueño>mucho miedo>mucho calor>mucho frío>mucho sol>mucho viento>mucho

rules:
  contraction:
    pattern: ['[{preposition: contraction} el] {word !name}', '^ [{preposition: contraction} el] $']
    unless:
      - el ({function-word !modifier}/{present !infinitive !masculine-noun}/{verb-like !masculine-noun}/les/los/las/depende/salvador/cairo/paso/vino)
      - el {word !noun !modifier !pack.noun !weekday !digits}
    replacement: '{contraction(preposition)}'
    reason: '*{preposition}* and *el* always join into *{new}*.'
    lesson: ir-and-near-future
    wrong: Voy a el parque. → Voy al parque. | Vengo de el mercado. → Vengo del mercado.
    right: Voy a El Salvador. | Se lo di a él.

  me-before-verb:
    pattern: '@clause-start (no) [mi] {verb = gusta/gustan/gustaría/encanta/encantan/llamo/duele}'
    replacement: me
    reason: Before the verb *{verb}* the word is *me*; *mi* means "my".
    lesson: indirect-object-pronouns
    wrong: Mi llamo Ana. → Me llamo Ana.
    right: Mi gusto es otro.

  mi-before-noun:
    pattern: '[me] {noun = vida/clase/escuela/perro/cumpleaños/madre/padre/mamá/papá/hermano/hermana/abuelo/abuela/familia/amigo/amiga/novio/novia/tío/tía}'
    replacement: mi
    reason: '"My" before *{noun}* is *mi*, not *me*.'
    lesson: possessives
    wrong: Me madre canta. → Mi madre canta.
    right: Me ayuda mucho.

  de-after-adverb:
    pattern:
      - '({noun} (está/están)/vivo/vivimos) (muy) [cerca/lejos] (la/mi/su) {noun: singular-noun !time-noun} $'
    replacement: '{old} de'
    reason: '*{old}* needs *de* before a place such as *{noun}*.'
    lesson: estar
    wrong: Vivo cerca la playa. → Vivo cerca de la playa.
    right: ¿Está cerca la playa?

  conmigo:
    pattern: ['[con {pronoun: with-pronoun}] (@clause-end/a/al/en/hoy/mañana)']
    unless:
      - '{grammar-term} ... con (yo/tú)'
      - (yo/tú) ... {grammar-term}
    replacement: '{with-pronoun(pronoun)}'
    reason: '*Con* joins this pronoun in one word: *{new}*.'
    lesson: prepositional-pronouns
    wrong: ¿Vienes con mí? → ¿Vienes conmigo?
    right: Voy con mi madre. | ¿Cómo se conjuga con tú? | Con yo, el verbo cambia.

  pronoun-after-preposition:
    pattern: '{preposition: pronoun-preposition} [yo/tú] @clause-end'
    unless:
      - '{grammar-term} ... (para/sin) (yo/tú)'
      - (yo/tú) ... {grammar-term}
    replacement: '{after-preposition(old)}'
    reason: After *{preposition}*, *{old}* becomes *{new}*.
    lesson: prepositional-pronouns
    wrong: Es para tú. → Es para ti.
    right: Entre tú y yo. | Háblame de tú. | ¿Cuál es la terminación para yo?

  thanks-for:
    pattern: (^/,/muchas) gracias [para] (el/la/los/las/tu/tus/su/sus/todo/{infinitive}/$)
    unless:
      - no , gracias para
      - para ({article}/{possessive}) (que/{human}/{humans})
    replacement: por
    reason: 'Thanks are given with *por*: *gracias por*, not *gracias para*.'
    lesson: por-vs-para
    wrong: Gracias para tu ayuda. → Gracias por tu ayuda.
    right: >
      Le di las gracias para ser amable. |
      Gracias para los que vinieron. |
      Muchas gracias para tu madre también.

  personal-a:
    pattern:
      - '[{verb-of-meeting}] {person: word given-name}'
      - '[{verb-of-meeting}/visitar/ayudar] (mi/mis/tu/tus/su/sus) {person: relative}'
      - '(({auxiliary}/para/a/de/es/que/y) [{verb-of-care infinitive}]/@subject-start (yo/nosotros/él/ella/ellos) ({adverb}) [{verb-of-care}]) (mucho) ({possessive}/los/las/la/otros/otras/todos los) (mejor) ({person: human}/{person: humans}/{person = gente})'
      - '({auxiliary}/para/a) [ver/conocer/llamar/cuidar] {possessive} {person: relative}'
      - '(quiero/amo/admiro/extraño) [mucho] (mi/mis) {person: relative}'
      - '[admiro/respeto/llamo] (mi/mis) {person: relative}'
    unless:
      - (me/te/nos/lo/la/le) {verb !experiencer-verb} (a/que/) {infinitive}
      - (^/¿/,/{word !person !human !humans !name}) (va/van/viene/vienen/vino/vinieron/puede/pueden/quiere/quieren/iba/iban/tiene/tienen/debe/deben/quiso/pudo/acaba/acaban/vuelve/volvió) (a/que/de/) {infinitive}
      - (me/es/muy/qué/un/el/al) (llamé/extraño/amo/visitar/ayudar)
      - '{word given-name} {name}'
      - (conocer/conozco/conocí/ver/veo/vi) {word} familia
      # The verb has its object, so the person is being addressed.
      - (te/nos/os/lo/la) ({verb-of-meeting}/quiero/admiro/respeto/llamo)
      # The person is the subject of the next verb.
      - (cuando/lo que/^ para/(antes/después) de) {word} ({possessive}/los/las/la) {noun} (no) ({clitic}) {verb}
      - ¿ ... (puede/pueden/podría/podrían) ayudar (la/los/las)
    replacement: '{old} a'
    reason: A person as the object, here *{person}*, needs *a* after *{old}*.
    lesson: personal-a
    wrong: Veo Ana. → Veo a Ana. | Visito mis abuelos. → Visito a mis abuelos.
    right: >
      Visito Madrid. |
      Veo Netflix. |
      Me llamo Ana. |
      Tengo mis amigos aquí. |
      Nos vemos Ana. |
      Te quiero mucho mi amigo. |
      Cuando llamé mi madre no estaba. |
      Volvió a llamar mi madre. |
      ¿En qué podría ayudar la gente?

  mucho-with-noun:
    pattern: '(@have/hace/hacía/hizo) [muy] {noun: much}'
    unless:
      - muy frío (el/la/los/las/mi/un)
      - lo {word} muy frío
    replacement: '{much(noun)}'
    reason: '*{noun}* is a noun here, so it takes *{new}*, not *muy*.'
    lesson: muy-vs-mucho
    wrong: Tengo muy hambre. → Tengo mucha hambre. | Hace muy calor. → Hace mucho calor.
    right: El té está muy frío. | Lo tengo muy frío.

  muy-with-adjective:
    pattern: '(@be/estoy/estás/estamos) [mucho/mucha] ({next: adjective !noun}/{next: wellbeing}) (@clause-end/y)'
    unless: mucho (frío/mal/dulce/picante/{color})
    replacement: muy
    reason: '"Very" before *{next}* is *muy*, not *{old}*.'
    lesson: muy-vs-mucho
    wrong: Es mucho bonito. → Es muy bonito.
    right: Es mucho mejor. | Es mucho trabajo. | Es mucho dulce.

  double-comparative:
    pattern: '(@be/mucho) [más {comparative: irregular-comparative}]'
    replacement: '{comparative}'
    reason: '*{comparative}* is already a comparative, so it takes no *más*.'
    lesson: comparatives
    wrong: Es más mejor. → Es mejor.
    right: Cuanto más mejor.

  weather-with-hacer:
    pattern:
      - '(^/hoy) [es/está] (mucho) {noun: weather-noun} (hoy/afuera/aquí)'
      - '(@subject-start/y) [está/estaba] mucho {noun: weather-noun}'
    unless: (es/está) frío
    replacement: '{weather-verb(old)}'
    reason: 'Weather takes *hacer*: *{new} {noun}*.'
    lesson: weather
    wrong: Es calor hoy. → Hace calor hoy.
    right: Está frío hoy.

  y-before-i:
    pattern: '{word} [y] {next: starts-with-i spanish-word}'
    replacement: e
    reason: '*Y* becomes *e* before an i sound, as in *{next}*.'
    lesson: written-accents
    wrong: Hablo español y inglés. → Hablo español e inglés.
    right: Agua y hielo. | ¿Y Inés?

  o-before-o:
    pattern: '{word} [o] {next: starts-with-o spanish-word}'
    replacement: u
    reason: '*O* becomes *u* before an o sound, as in *{next}*.'
    lesson: written-accents
    wrong: Siete o ocho. → Siete u ocho.
    right: Seis o siete.

  article-before-date:
    pattern: (cumpleaños/fiesta/boda/examen) [es] ({digits}/{number-word}) de {month}
    replacement: es el
    reason: 'The date of an event takes *el*: *es el* and then the day.'
    lesson: telling-time
    wrong: Mi cumpleaños es 5 de mayo. → Mi cumpleaños es el 5 de mayo.
    right: Hoy es 5 de mayo.

  plural-hours:
    pattern: '(^/ahora/ya) [es/era] las @number (@clause-end/y/de la/en punto/menos/cuando)'
    replacement: '{plural-copula(old)}'
    reason: 'Hours from two onwards are plural: *{new} las*, not *{old} las*.'
    lesson: telling-time
    wrong: Es las tres. → Son las tres.
    right: Es la una. | La mejor hora es las tres.

  le-before-lo:
    pattern: '[le/les] {object: object-pronoun} {word}'
    replacement: se
    reason: '*{old}* becomes *se* before *{object}*.'
    lesson: double-object-pronouns
    wrong: Le lo doy. → Se lo doy.
    right: Le doy la llave.

  relative-que:
    pattern:
      - '{article} {noun} [cual/cuales] (no) ({clitic}) {plain-verb}'
      - '((es/soy) una {noun = persona}/(muchas/otras) {noun = personas}) [quien/quienes] ({adverb}) ({clitic}) {plain-verb}'
    unless:
      - (¿/{asking-verb}/dime/dile) ... (cual/cuales/quien/quienes)
      - (cual/cuales/quien/quienes) ... ?
      - (cual/cuales) {copula}
      # Cleft sentences.
      - '{copula} (muchas/otras) personas quienes'
      - quien ... (, no/y no/sino)
    replacement: que
    reason: 'A clause that identifies *{noun}* starts with *que*.'
    lesson: relative-clauses
    wrong: Es una persona quien escribe. → Es una persona que escribe.
    right: >
      Es mi madre quien decide. |
      Son otras personas quienes deciden. |
      Es una persona quien decide, no una máquina.
