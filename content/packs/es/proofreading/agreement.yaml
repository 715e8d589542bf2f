sets:
  # After a number these start a new phrase: dos mañana, dos talla grande, son veinte señor.
  uncounted: >
    mañana tarde color talla tamaño tipo marca modelo estilo número señor señora señorita joven coca
    esquina colonia derecha izquierda norte sur oeste gente
  article: el la los las un una unos unas
  # Before these, a determiner may belong to a noun further on.
  modifier: '@adjective gran buen mal primer tercer ex mini súper'
  indefinite: un una unos unas
  plural-determiner: los las unos unas mis tus sus estos estas esos esas nuestros nuestras varios varias
  mass-noun: gente dinero tiempo agua hambre sed comida música ropa energía información suerte
  ends-in-o: { matching: o$ }
  common-gender-plural: { matching: (tas|ntes)$ }
  ends-in-s: { matching: s$ }
  copula: es son era eran fue fueron sería serían está están estaba estaban
  quality-form:
    words: '@adjective'
    except: '@state-adjective feliz felices triste tristes alegre alegres fuerte fácil difícil joven jóvenes diferente cómodo cómoda'

paradigms:
  leading-adjective:
    columns: ms fs mp fp
    rows: [buen buena buenos buenas, primer primera primeros primeras]
    words: nuevo pequeño mismo otro último próximo único hermoso
    endings: [-o -a -os -as]
  whole:
    columns: ms fs mp fp
    rows: [todo toda todos todas]
  state-adjective:
    columns: ms fs mp fp
    words: '@state'
    endings: [-o -a -os -as]

tables:
  plural-possessive: mi>mis tu>tus su>sus
  singular-possessive: { inverseOf: plural-possessive }
  contracted: al+fs>a_la al+fp>a_las al+mp>a_los del+fs>de_la del+fp>de_las del+mp>de_los
  greeting: días>buenos tardes>buenas noches>buenas
  short-form: >
    uno>un bueno>buen malo>mal primero>primer tercero>tercer alguno>algún ninguno>ningún
    veintiuno>veintiún
  plural-class: { words: somos estamos son están eran, value: mp }
  plural-article: el>los la>las
  one: ms>un fs>una fa>un

patterns:
  described-noun: '{noun: class !modifier !collective-noun} (muy/más/) [{ending: quality-form}/@derived-adjective]'
  # After these words, la, los, las and una cannot be pronouns before a verb.
  noun-position: en/con/por/de/desde/sin/@have/@be/quiero/necesito/gusta/gustan
  subject: (el/la/los/las/mi/mis/tus/su/sus/este/estos/estas/esta/ese/esa/nuestro/nuestra) {noun !time-noun !collective-noun}

rules:
  number-and-noun:
    pattern:
      - '@number [{noun: plural !verb-like !uncounted}]'
      - '(@have/quiero/necesito/hace) @number [{noun: plural !uncounted}] (@clause-end/y/de/en/para/por)'
    unless:
      - '({singular-noun !verb-like}/{name}/{digits}/{month}/el/la/del/al/mi/tu/su/un/una/vuelo/modelo/número/nº/#/-) @number'
      - ^ {capitalized !function-word !present !pack.text} @number
      - (a/son/de/desde/hasta) las (@number y) @number
      - (en/de) {digits} (año/grado/curso/semestre/lugar)
      - a @number hora
      - '@number {present.yo} (y/de/en/para/por)'
      - '@number (punto/coma/guion) (@number/cero/uno/{digits})'
    replacement: '{plural(noun)}'
    reason: 'After *{number}* the noun is plural: *{new}*, not *{old}*.'
    lesson: plurals
    wrong: >
      Yo tengo 20 año → Yo tengo 20 años |
      tres gato → tres gatos |
      Tengo dos pregunta. → Tengo dos preguntas.
    right: Tengo 1 año. | A las tres trabajo. | Vivo en el 2 piso. | Capítulo dos página tres.

  singular-after-one:
    pattern: '(^/@have/hace/por/en) {number = 1/un/una} [{noun: singular time-noun}]'
    unless: ['una (años/días/meses)', 'un (horas/semanas/mañanas/veces/noches/tardes)']
    replacement: '{singular(noun)}'
    reason: 'After *{number}* the noun is singular: *{new}*.'
    lesson: plurals
    wrong: Tiene 1 años. → Tiene 1 año.
    right: Tiene treinta y un años. | Tiene 21 años.

  stressed-a-article:
    pattern:
      - '[la] {noun: stressed-a-noun !verb-like}'
      - '@noun-position [la] {noun: stressed-a-noun}'
    unless: la (árabe/hache/alfa/alta/amplia/ancha/agria/ácida)
    replacement: el
    reason: '*{noun}* is feminine, but it takes *el* because it starts with a stressed a.'
    lesson: noun-gender
    wrong: La agua está fría. → El agua está fría.
    right: La amiga de Ana. | Él la ama. | Las aguas son claras.

  singular-possessive:
    pattern:
      - '[sus] {noun: plural !modifier}'
      - '[mis/tus] {noun: plural !modifier} (es/está/tiene/se llama/vive)'
    unless: 'sus {plural} (son/están/tienen/y {noun})'
    replacement: '{singular-possessive(old)}'
    reason: 'A possessive matches the thing owned, and *{noun}* is singular: *{new} {noun}*.'
    lesson: possessives
    wrong: Sus casa es grande. → Su casa es grande.
    right: Sus casas son grandes.

  plural-after-determiner:
    pattern:
      - '{determiner: plural-determiner} [{noun: plural !verb-like !modifier}]'
    unless:
      - (los/unos/estos/esos/nuestros) {feminine-noun}
      - (las/unas/estas/esas/nuestras) {masculine-noun}
      - '@clause-start {word} {plural} (es/está/tiene)'
      - (los/las) {plural} y {plural}
      - (a/para/y/,/cómo/como/dónde) (estos/estas/esos/esas/unos/unas)
      - (me/te/se/nos/yo) (los/las)
      # Here the determiner is the likelier error.
      - '{word} ({mass-noun}/madre/mamá/familia/esposo/esposa/novio/novia/vida)'
      - es {plural-determiner}
      - (los/las) (color/talla/tipo/modelo/número/naranja)
    replacement: '{plural(noun)}'
    reason: '*{determiner}* is plural, so the noun is plural too: *{new}*.'
    lesson: plurals
    wrong: >
      Los gato son bonitos. → Los gatos son bonitos. |
      Vivo con mis hermano. → Vivo con mis hermanos.
    right: Los cuento cada día. | Las cocina mi padre.

  determiner-and-noun:
    pattern:
      - '[{determiner}] {noun: class !verb-like !modifier}'
      - '[un] {noun: class !modifier}'
      # As a pronoun these would be the subject, which a verb in -o or -s does not agree with.
      - '({present}/{infinitive}/a) [una] {noun: masculine-noun ends-in-o !modifier}'
      - '[el/este/ese] {noun: plural-noun class !modifier !present}'
      - '(visitar/ver/explorar/conocer/comer/comprar/tomar/tocar/escuchar/ir a) [el/la/los/las/una] {noun: class !modifier !present}'
      - '@noun-position [{determiner: article}] {noun: class !modifier}'
    unless:
      - (soy/eres/ella es/él es) {determiner} {person-noun}
      - (a/para/y/,) ({determiner !article}/una/unos/unas) {class} (@clause-end/y)
      - (el/la/los/las/un/una/{noun}) (nuestro/nuestra/nuestros/nuestras/una/unos/unas/este/ese/esa/aquel)
      - (esta/estas) (helado/vestido/partido/amigo/amiga/hermano/hermana/hombre/mamá/papá/padre/tarde)
      - (el/un/del/al/este/ese) (mañana/cabeza de)
      - y (un/una) {plural-noun}
      - (un/una) {plural-noun time-noun}
      - (me/te/se/nos/yo) (la/los/las)
      - (cómo/como/dónde/donde/cada) (esta/estas/una)
      - '{determiner} (gracias/color/talla/tamaño/tipo/número/marca)'
      - (una/esta/este/esa/ese) (señor/señora/señorita) @clause-end
      - (los/las) {singular-noun} y {singular-noun}
    replacement: '{determiner(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: noun-gender
    wrong: >
      La problema es grande. → El problema es grande. |
      Es un persona amable. → Es una persona amable. |
      Vivo en el casa. → Vivo en la casa.
    right: >
      El agua está fría. |
      La ayudo mucho. |
      Es una modelo. |
      El turista y la turista. |
      La mano y el mapa.

  article-before-plural:
    pattern: '[el/la] {noun: plural-noun !class !verb-like}'
    unless: ['{word} (naranjas/capitales)', 'la {word !common-gender-plural}']
    replacement: '{plural-article(old)}'
    reason: '*{noun}* is plural, so it takes *{new}*, not *{old}*.'
    lesson: plurals
    wrong: El estudiantes leen. → Los estudiantes leen.
    right: El lunes leo.

  article-before-day:
    pattern:
      - 'cumpleaños es [la] ({digits}/{number-word}) de {day: month}'
      - '(es/fue/^) [la] {day: weekday}'
    replacement: el
    reason: Days and dates are masculine, so they take *el*, not *la*.
    lesson: telling-time
    wrong: Mi cumpleaños es la 3 de mayo. → Mi cumpleaños es el 3 de mayo.
    right: Mi calle es la 5 de mayo.

  contraction-and-noun:
    pattern: '[al/del] {noun: class !modifier !infinitive}'
    unless: (al/del) (mañana/cabeza de)
    replacement: '{contracted(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: noun-gender
    wrong: Voy al playa. → Voy a la playa.
    right: Voy al aula. | Es la hora del día.

  plural-possessive:
    pattern:
      - '[mi/su] {noun: plural-noun}'
      - '[tu] {noun: plural-noun !verb-like}'
      - '[mi/su] (mejores/dos/tres/otros/otras/propios/propias) {noun: plural-noun}'
    unless:
      - (mi/tu) gracias
      - (a/para/de) mi {verb-like}
      - (a/para) mi (dos/tres/otros/otras)
      - '@clause-start {word} {plural-noun} (es/está)'
    replacement: '{plural-possessive(old)}'
    reason: 'A possessive matches the thing owned, and *{noun}* is plural: *{new} {noun}*.'
    lesson: possessives
    wrong: Mi padres viven aquí. → Mis padres viven aquí.
    right: Mi cumpleaños es el lunes. | Su país es grande.

  quantifier-and-noun:
    pattern:
      - '(@have/en/con/por/hace/incluye/incluyen/^/¿) [{quantifier}] {noun: class !modifier !verb-like}'
      - '@have [{quantifier}] {noun: class !modifier} (@clause-end/y/de/en/que/para)'
      - '({present}/{infinitive}/de/a) [otro/otra/otros/otras/mucha] {noun: class !modifier !verb-like !uncounted}'
      - '[mucho/mucha/muchas/muchos/poca/pocas/pocos/otros/otras/algunos/algunas] {noun: class plural-noun !modifier !verb-like}'
      - '[mucho] {noun = gente}'
    unless:
      - '{quantifier} (señor/señora/señorita/amigo/amiga/mamá/papá) @clause-end'
      - '{word} (mucho/poco/otro/otra) gracias'
      - (@experiencer/los/las/lo/la/os) {word} mucho
      - mucho {plural-noun} (antes/después/atrás/como/así)
      - (como/ni) mucho
      - (a/para) (otros/otras/algunos/algunas/muchos/muchas) {plural-noun} @clause-end
      - hace (mucho/poco/cuánto) {class !time-noun}
      - (y/,) (a/de/en/con/por) (otro/otra/otros/otras)
      - (muchos/muchas/pocos/pocas/otros/otras/cuántos/cuántas/algunos/algunas) {singular-noun !mass-noun}
    replacement: '{quantifier(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: muy-vs-mucho
    wrong: >
      Hay mucho personas. → Hay muchas personas. |
      Muchos gracias. → Muchas gracias. |
      Tengo mucho hambre. → Tengo mucha hambre.
    right: Escucho mucho música clásica. | Aprendí mucho gracias a ti. | Hay mucha agua.

  todo-and-noun:
    pattern:
      - '(^/con/a/en/por/para/,) [{whole}] {article = el/la/los/las/mi/mis/su/sus} {noun: class !verb-like !modifier}'
      - '[todos/todas/toda] {article = los/las} {noun: time-noun plural-noun}'
      - '[todo] (los/las/la/mi/su) {noun = días/noches/mañanas/noche/vida/semana} (@clause-end/y/con/en/para)'
      - '{infinitive} [{whole}] (el/la/los/las/mi/mis/su/sus) {noun: class !time-noun !verb-like !modifier}'
    unless:
      - (todos/todas) (el/la/mi/su)
      - gracias (por/a) (todo/todos)
      - (con/a/en/por/para) {whole} {word} {noun} (no) ({present}/{copula}/@experiencer)
      - (el/la/mi/su) {plural-noun}
      - (los/las/mis/sus) {singular-noun}
    replacement: '{whole(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: >
      Todo los días corro. → Todos los días corro. |
      Leo todos las noches. → Leo todas las noches.
    right: Vienen todos el lunes. | Limpio todo los sábados.

  greeting:
    pattern: '[buenos/buenas/bueno/buena/buen] {noun: greeting}'
    unless: '(es/está/muy/son) (bueno/buena/buenos/buenas)'
    replacement: '{greeting(noun)}'
    reason: '*{noun}* is {class-name(class(noun))}, so it is *{new} {noun}*.'
    lesson: adjective-agreement
    wrong: Buenos noches. → Buenas noches. | Buenas días. → Buenos días.
    right: Buenas tardes.

  determiner-before-adjective:
    pattern: '[{determiner}] {modifier = gran/excelente/increíble/mejor/peor/mejores/peores/grandes} {noun: class !modifier}'
    unless:
      - (soy/eres/ella es/él es) {determiner} {word} {person-noun}
      - (gran/excelente/increíble/mejor/peor) {plural-noun}
      - (mejores/peores/grandes) {singular-noun}
      - (mejor/peor/mejores/peores/grandes) ({verb-like}/mañana/tarde/gracias/{person-noun} @clause-end)
      - (esta/estas) (mejor/peor/excelente/increíble)
    replacement: '{determiner(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: noun-gender
    wrong: Es un gran persona. → Es una gran persona.
    right: El mejor cocina hoy. | Es un gran día.

  adjective-before-noun:
    pattern: '[{article} {leading-adjective}] {noun: class !modifier !verb-like}'
    unless:
      - (soy/eres/ella es/él es) {article} {word} {person-noun}
      - (los/las/unos/unas) {word} {singular-noun}
      - '{word} (mañana/tarde/gracias)'
      - (y/,/a) {article} (otro/otra/otros/otras/primera/última/último/nuevo/nueva)
      - (un/una) (otro/otra)
      - la primer
      - el mismo {plural-noun}
    replacement: '{determiner(article, class(noun))} {leading-adjective(leading-adjective, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Es un buen idea. → Es una buena idea. | Es un buena persona. → Es una buena persona.
    right: Uno pidió té y el otro cerveza. | Es un buen día.

  adjective-after-noun:
    pattern:
      - '(^/@be/@have/quiero/gusta/gustan/pero/porque) ({determiner}/{quantifier}/mi/mis/su/sus/tus/@number) @described-noun'
      - ({indefinite}/{quantifier}/@have/son) @described-noun
      - (uno/una) de (mis/sus/los/las) @described-noun
      - '({present}/{infinitive}) (el/la/los/las/mi/mis/su/sus/) @described-noun'
      - '(mi/mis/su/sus/tus/nuestro/nuestra/nuestros/nuestras) {noun: class !modifier} [{ending = favoritos/favoritas/favorito/favorita}]'
    unless:
      - '{plural-noun} {word !ends-in-s} (y/e/o/,) {word}'
      - '{color} {word !function-word !present}'
      # The adjective may belong to an earlier noun, or to two nouns together.
      - '({noun}/{name}/{adjective}/algo) (de/con/para/sin/en/por/sobre/a) ({indefinite}/{quantifier}/mi/mis/su/sus/tus) {noun}'
      - (y/e/o/ni/,/como) {word} {singular-noun} (muy/más/) {ends-in-s}
      - (y/e/o/ni) {word} {plural-noun} (muy/más/) {adjective.mp}
      # Adjectives used as adverbs.
      - '({present !copula}/{infinitive}) (el/la/los/las/mi/mis/su/sus/) {noun} (muy/más/) (bonito/lindo/feo/rico/sabroso/perfecto/fantástico/delicioso/hermoso/precioso/guapo/guapa/hermosa/preciosa/linda/bueno)'
      # A term of address typed without its comma.
      - (eres {word}/tienes) {singular-noun} (guapo/guapa/hermosa/preciosa/bonita/linda/lindo) @clause-end
      - (mi/su) {plural-noun}
      - (mis/sus/tus) {singular-noun}
      - '{word !copula !preposition !present} {word} {time-noun}'
      - (vez/veces/poco/rato/tiempo) (muy/más/) {word}
      - (de/con/en/a/por/desde/sin) {word} {noun} (muy/más/) (ansioso/ansiosa/orgulloso/orgullosa/furioso/furiosa/curioso/curiosa)
    replacement: '{stem}{agreeing(ending, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: >
      Tengo una casa blanco. → Tengo una casa blanca. |
      Mi comida favorito es el pan. → Mi comida favorita es el pan.
    right: Tengo una camisa rojo oscuro. | Llegué a la casa cansado. | Es un vaso de leche pequeño.

  adjective-after-verb:
    pattern: '@clause-start @subject ({quality-form}) (no) {verb: copula} (@degree) [{ending: adjective}/@derived-adjective] (@clause-end/y/e/también)'
    unless:
      - '{singular-noun} ({adjective}) (no) (son/eran/fueron/serían/están/estaban)'
      - '{plural-noun} ({adjective}) (no) (es/era/está/estaba/fue/sería)'
      - (favorita/favorito/preferida/palabra/lengua/respuesta/clase/materia/especialidad) (no) @be
      - (pareja/víctima/visita/estrella/familia) (no) @be {adjective.mp}
      - (pareja/víctima/visita/estrella) (no) @be
      - '{noun} , @subject (no) (son/eran/fueron/serían/están/estaban)'
    replacement: '{stem}{agreeing(ending, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: >
      La casa es bonito. → La casa es bonita. |
      Mis amigos son muy amable. → Mis amigos son muy amables.
    right: El agua está fría. | Esta noche está cerrado. | Mi clase favorita es italiano.

  adjective-after-pronoun:
    pattern: '@clause-start {pronoun: pronoun-class} (no) {copula} (@degree) [{ending: adjective}/@derived-adjective] (@clause-end/y/e/también)'
    unless:
      - (él/ella) (no) (son/eran/fueron/serían/están/estaban)
      - (ellos/ellas) (no) (es/está/era/estaba/fue/sería)
    replacement: '{stem}{agreeing(ending, pronoun-class(pronoun))}'
    reason: 'The adjective agrees with *{pronoun}*: *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Ella es muy alto. → Ella es muy alta.
    right: Yo soy alta. | Para ella es bueno.

  shortened-adjective:
    pattern:
      - '(el/un/mi/tu/su/muy/al/del/este/hace) [bueno/malo/primero/tercero] {noun: masculine-noun !verb-like}'
      - '(el/un/mi/su) [primero/tercero/bueno/malo] {noun = trabajo/presidente/profesor/estudiante/actor}'
      - '@have [alguno/ninguno] {noun: masculine-noun !verb-like}'
      - '[veintiuno] {noun = años/días/meses}'
    unless: (y/,) el (primero/tercero/bueno/malo)
    replacement: '{short-form(old)}'
    reason: '*{old}* shortens to *{new}* before a masculine noun such as *{noun}*.'
    lesson: shortened-adjectives
    wrong: Es un bueno amigo. → Es un buen amigo. | Es mi primero día. → Es mi primer día.
    right: El primero vino tarde. | Es el primero de mayo.

  uno-before-noun:
    pattern: '(@have/quiero/necesito/es/con/en) [uno] {noun: class !verb-like !uncounted !modifier}'
    replacement: '{one(class(noun))}'
    reason: Before the noun *{noun}*, "one" or "a" is *{new}*, not *uno*.
    lesson: hay-and-numbers
    wrong: Tengo uno hermano. → Tengo un hermano.
    right: Quiero uno nuevo. | Tengo uno.

  article-before-otro:
    pattern: '[(un/una) {other = otro/otra}]'
    unless: (la/cada/a/de/en/con) una
    replacement: '{other}'
    reason: '"Another" is just *{other}*, with no article before it.'
    lesson: noun-gender
    wrong: Quiero un otro café. → Quiero otro café.
    right: Quiero el otro café.

  plural-after-quantifier:
    pattern:
      - '{quantifier = muchos/pocos/cuántos/algunos/otros} [{noun: masculine-plural !verb-like !modifier !mass-noun}]'
      - '{quantifier = muchas/pocas/cuántas/algunas/otras} [{noun: feminine-plural !verb-like !modifier !mass-noun}]'
    unless: ['(para/a/y/,/los/las/y de) {quantifier}', '{uncounted}']
    replacement: '{plural(noun)}'
    reason: '*{quantifier}* is plural, so the noun is plural too: *{new}*.'
    lesson: plurals
    wrong: Tengo muchos libro. → Tengo muchos libros.
    right: Unos piden té y otros café.

  singular-after-cada:
    pattern: '{determiner = cada/ningún/ninguna/cualquier} [{noun: singular !verb-like}]'
    unless: '{word} (vacaciones/ganas/gracias/navidades/elecciones/fiestas/gafas/tijeras)'
    replacement: '{singular(noun)}'
    reason: '*{determiner}* takes a singular noun: *{new}*.'
    lesson: plurals
    wrong: Corro cada días. → Corro cada día.
    right: Voy cada dos días.

  adjective-after-plural-verb:
    pattern: '(^/nosotros/nosotras/yo/pero/porque) (no) {verb = somos/estamos/son/están/eran} (muy/tan/) [{plain-adjective}] (@clause-end/y)'
    unless: '{color}/dulce/picante'
    replacement: '{adjective(old, plural-class(verb))}'
    reason: '*{verb}* is plural, so the adjective is plural too: *{new}*.'
    lesson: adjective-agreement
    wrong: Somos muy feliz. → Somos muy felices.
    right: Son azul y verde.
