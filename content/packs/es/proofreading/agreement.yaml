sets:
  # After a number these start a new phrase: dos mañana, dos talla grande, son veinte señor.
  uncounted: >
    mañana tarde color talla tamaño tipo marca modelo estilo número señor señora señorita joven coca
    esquina colonia derecha izquierda norte sur oeste gente
  article: el la los las un una unos unas
  # Before these, a determiner may belong to a noun further on.
  modifier: '@adjective gran buen mal primer tercer ex mini súper mejor peor mejores peores'
  indefinite: un una unos unas
  plural-determiner: los las unos unas mis tus sus estos estas esos esas nuestros nuestras varios varias
  mass-noun: gente dinero tiempo agua hambre sed comida música ropa energía información suerte
  ends-in-o: { matching: o$ }
  common-gender-plural: { matching: (tas|ntes)$ }
  ends-in-as: { matching: as$ }
  ends-in-s: { matching: s$ }
  copula: es son era eran fue fueron sería serían está están estaba estaban
  linking-form:
    words: '@verb @infinitive'
    matching: ^(s(oy|omos|on)$|ser($|[éáeí])|e(s|res)$|[eé]ra|est(oy|[aá]|uv)|parec|result)
  quality-form:
    words: '@adjective'
    except: '@state-adjective feliz felices triste tristes alegre alegres fuerte fácil difícil joven jóvenes diferente cómodo cómoda'
  # Feminine nouns that are masculine when they describe a man.
  epithet: bala cabeza cabezas figura máquina mano
  # After these, mucho can mean "often".
  habit-verb:
    words: '@verb @infinitive'
    matching: ^(le[eoí]|ve([aeor]|mos|ía)|us[aoé]|cocin|com[eií]|escuch|trabaj|viaj|compr[aoé])
  language-verb: { words: '@verb @infinitive', matching: ^(habl|aprend|enseñ|estudi|practic) }
  # Their predicate lists one value for each: las tallas son grande y mediana.
  category-noun: tamaños tallas niveles opciones categorías palabras respuestas

paradigms:
  leading-adjective:
    columns: ms fs mp fp
    rows:
      - buen buena buenos buenas
      - bueno buena buenos buenas
      - mal mala malos malas
      - malo mala malos malas
      - primer primera primeros primeras
      - primero primera primeros primeras
      - gran gran grandes grandes
      - grande grande grandes grandes
      - mejor mejor mejores mejores
      - peor peor peores peores
      - diferente diferente diferentes diferentes
    words: nuevo pequeño mismo otro último próximo único hermoso propio segundo famoso bonito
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
  plural-class: { words: somos estamos son están eran éramos estábamos estaban fueron, value: mp }
  plural-article: el>los la>las
  masculine-demonstrative: esto>este eso>ese estes>estos
  indefinite-class: un>ms una>fs
  one-of: mp>uno fp>una
  feminine-nationality: >
    español>española inglés>inglesa francés>francesa japonés>japonesa alemán>alemana
    tailandés>tailandesa portugués>portuguesa
  hundreds: dos>doscientos tres>trescientos cuatro>cuatrocientos cinco>quinientos seis>seiscientos ocho>ochocientos
  one: ms>un fs>una fa>un

patterns:
  described-noun: '{noun: class !modifier !collective-noun} (muy/más/) [{ending: quality-form}/@derived-adjective/{stem: classifying-stem}{ending: adjective-ending}]'
  # After these words, la, los, las and una cannot be pronouns before a verb.
  noun-position: en/con/por/de/desde/sin/@have/@be/quiero/necesito/gusta/gustan
  subject: (todos/todas/toda/) (el/la/los/las/{possessive}/este/estos/estas/esta/ese/esa) ({leading-adjective}) {noun !time-noun !collective-noun} ({quality-form}) (@complement)
  complement: (de/en/del) (el/la/los/las/{possessive}/este/esta/) ({owner:noun}/{name} ({name})/él/ella/ellos/allí/español/inglés)
  linking-verb: '{copula}/parece/parecen/se siente/se sienten/se sentía/se sintió/se puso/puede ser/pueden ser'
  predicate: (siempre/también/) ((@degree) [{ending:adjective}/@derived-adjective]/(muy/tan) [{stem:gradable-stem}{ending:adjective-ending}]) @adjective-end
  earlier-adjectives: (@degree) @any-adjective (, (@degree) @any-adjective) (,/y/e/, y/pero)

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
      - '@number {person-noun} y {person-noun}'
    replacement: '{plural(noun)}'
    reason: 'After *{number}* the noun is plural: *{new}*, not *{old}*.'
    lesson: plurals
    wrong: >
      Yo tengo 20 año → Yo tengo 20 años |
      tres gato → tres gatos |
      Tengo dos pregunta. → Tengo dos preguntas.
    right: >
      Tengo 1 año. |
      A las tres trabajo. |
      Vivo en el 2 piso. |
      Capítulo dos página tres. |
      Tengo dos niño y niña.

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
    right: >
      La amiga de Ana. |
      Él la ama. |
      Las aguas son claras. |
      ¿Se dice el agua o la agua? |
      Dije “la agua” por error.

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
      - '[los/las] {number-word} {noun: class plural-noun !modifier !verb-like !time-noun}'
      - '({verb}/{infinitive}/{preposition}) [el/este/ese/nuestro] {noun: feminine-noun !modifier !verb}'
      - '(para/sobre/hasta/entre/a) [la/una/los/las/unos/unas] {noun: class !modifier !verb !infinitive}'
      - '({plain-verb}/{infinitive}) [una/unos/unas] {noun: class !modifier !verb !infinitive}'
      - '^ [{determiner}] {noun: class !modifier} {copula}'
      - '^ [el] {noun: class !modifier !verb} (de/del)'
      # As a pronoun these would be the subject, which a verb in -o or -s does not agree with.
      - '({present}/{infinitive}/a) [una] {noun: masculine-noun ends-in-o !modifier}'
      - '[el/este/ese] {noun: plural-noun class !modifier !present}'
      - '(visitar/ver/explorar/conocer/comer/comprar/tomar/tocar/escuchar/ir a) [el/la/los/las/una] {noun: class !modifier !present}'
      - '@noun-position [{determiner: article}] {noun: class !modifier}'
    unless:
      - (soy/eres) {determiner} {person-noun masculine-noun}
      - ella es {determiner} {person-noun masculine-noun}
      - él es {determiner} {person-noun feminine-noun}
      - (a/de/son/hasta/desde) las {number-word}
      - (a/para/y/,) (este/esta/ese/esa/aquel/aquella/estos/estas/esos/esas/una/unos/unas) {class} (@clause-end/y)
      - (el/la/los/las/un/una/{noun}) (nuestro/nuestra/nuestros/nuestras/una/unos/unas/este/ese/esa/aquel)
      - (esta/estas) (helado/vestido/partido/amigo/amiga/hermano/hermana/hombre/mamá/papá/padre/tarde)
      - (el/un/del/al/este/ese) (mañana/cabeza de)
      - y (un/una) {plural-noun}
      - (un/una) {plural-noun time-noun}
      - (me/te/se/nos/yo) (la/los/las)
      - (si/cuando) {verb} (la/los/las) {verb}
      - (la/los/las) {class} de nuevo
      - (cómo/como/dónde/donde/cada) (esta/estas/una)
      - '{determiner} (gracias/color/talla/tamaño/tipo/número/marca)'
      - (una/esta/este/esa/ese) (señor/señora/señorita) @clause-end
      - (los/las) {singular-noun} y {singular-noun}
      - '@be (el/un/los/unos) {epithet}'
      - (el/un) (mano a mano/boca a boca/puerta a puerta/margarita/cuba/parte del tiempo)
      # Café is also a colour.
      - (o/y/prefiero) (la/las) café @clause-end
      # Una can mean "one, anybody".
      - (si/cuando) (tiene/es/quiere/necesita) una
      # A choice between two articles.
      - ¿ (es) {article} {noun} o {article} {noun} ?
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
      La mano y el mapa. |
      Es un cabeza dura. |
      Es el boca a boca. |
      Pedí un margarita. |
      El parte del tiempo dice lluvia. |
      La falda azul o la café. |
      Cuando tiene una tiempo, lee. |
      ¿Es el problema o la problema?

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
      - '[mucho/tanto/muchos/muchas] {noun = gente}'
      - '[mucha/muchas/muchos/varios/varias/tantos/tantas/otros/otras/algunos/algunas] {noun: class plural-noun !modifier}'
      - '({verb}/{infinitive}) [mucho] {noun = comida/agua/atención/tarea/diversión/energía/ropa/experiencia/información/fama/suerte/paciencia/nieve}'
      - '[mucha/ningún/ninguna] {noun: class !modifier !verb-like}'
      - '[mucha] {noun = tiempo/trabajo/dinero}'
      - '({verb}/{infinitive}) [otro/otra] {noun: class !modifier !verb !uncounted}'
      - '[otro] {noun = vez}'
    unless:
      - '{quantifier} (señor/señora/señorita/amigo/amiga/mamá/papá) @clause-end'
      - '{word} (mucho/poco/otro/otra) gracias'
      - (@experiencer/los/las/lo/la/os) {word} mucho
      - mucho {plural-noun} (antes/después/atrás/como/así)
      - (como/ni) mucho
      - (a/de) (otro/otra/ninguna) {mass-noun}
      - tanto ... como
      - (por/lo/mientras/en) tanto
      - (varios/varias/tantos/tantas) {singular-noun}
      - (a/para) (otros/otras/algunos/algunas/muchos/muchas) {plural-noun} @clause-end
      - hace (mucho/poco/cuánto) {class !time-noun}
      - (y/,) (a/de/en/con/por) (otro/otra/otros/otras)
      - (muchos/muchas/pocos/pocas/otros/otras/cuántos/cuántas/algunos/algunas) {singular-noun !mass-noun}
      - '{habit-verb} mucho {noun} (de/extra/{word !function-word !plain-verb})'
    replacement: '{quantifier(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: muy-vs-mucho
    wrong: >
      Hay mucho personas. → Hay muchas personas. |
      Muchos gracias. → Muchas gracias. |
      Tengo mucho hambre. → Tengo mucha hambre.
    right: >
      Escucho mucho música clásica. |
      Aprendí mucho gracias a ti. |
      Hay mucha agua. |
      Leo mucho novelas históricas. |
      Uso mucho ropa deportiva.

  todo-and-noun:
    pattern:
      - '(^/con/a/en/por/para/,) [{whole}] {article = el/la/los/las/mi/mis/su/sus} {noun: class !verb-like !modifier}'
      - '[todos/todas/toda] {article = los/las} {noun: time-noun plural-noun}'
      - '[todo] (los/las/la/mi/su) {noun = días/noches/mañanas/noche/vida/semana} (@clause-end/y/con/en/para/por/a)'
      - '{infinitive} [{whole}] (el/la/los/las/mi/mis/su/sus) {noun: class !time-noun !verb-like !modifier}'
    unless:
      - (todos/todas) (el/la/mi/su)
      - gracias (por/a) (todo/todos)
      - (con/a/en/por/para) {whole} {word} {noun} (no) ({present}/{copula}/@experiencer)
      - (el/la/mi/su) {plural-noun}
      - (los/las/mis/sus) {singular-noun}
      - (sobre/ante/pese a/pesar de/después de/^ con) todo
      - ((les/os) {word}/di/doy/dio/dar/deseo) a (todos/todas)
    replacement: '{whole(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: >
      Todo los días corro. → Todos los días corro. |
      Leo todos las noches. → Leo todas las noches.
    right: >
      Vienen todos el lunes. |
      Limpio todo los sábados. |
      Me gusta sobre todo la noche. |
      Pese a todo la familia sigue unida. |
      Les di a todos las gracias.

  greeting:
    pattern: '[buenos/buenas/bueno/buena/buen] {noun: greeting}'
    unless:
      - (es/está/muy/son) (bueno/buena/buenos/buenas)
      - bueno {greeting} (después/antes/atrás/así/como {determiner})
    replacement: '{greeting(noun)}'
    reason: '*{noun}* is {class-name(class(noun))}, so it is *{new} {noun}*.'
    lesson: adjective-agreement
    wrong: Buenos noches. → Buenas noches. | Buenas días. → Buenos días.
    right: Buenas tardes. | Bueno días después volvió.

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
    pattern:
      - '[{article} {leading-adjective}] {noun: class !modifier !verb-like}'
      - '[{article = un/una} {leading-adjective}] {noun: class !modifier !verb}'
    unless:
      - (soy/eres/ella es) {article} {word} {person-noun masculine-noun}
      - él es {article} {word} {person-noun feminine-noun}
      - (la/una) (mejor/peor/gran) {person-noun masculine-noun}
      - (el/la/un/una) (mejor/peor) {plural-noun}
      - mal (llamada/llamadas)
      - grande {uncounted}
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
      - '(@be/hay/había/tengo/tiene/gusta/gustan) ({article}/{quantifier}) {noun: class !modifier !collective-noun !time-noun} ((muy) [{ending: state-adjective}]/muy [{stem: gradable-stem}{ending: adjective-ending}]) @adjective-end'
      - '(tengo/tiene/hay/en/a) (un/una) {noun: class !modifier} [{stem = llamad}{ending: adjective-ending}] {name}'
      - '({present}/{verb}/{infinitive}) (el/la/los/las/mi/mis/su/sus/@number/) @described-noun'
      - '(^/{plain-verb !linking-form}/{infinitive !linking-form}) {preposition} (el/la/los/las/{possessive}) @described-noun'
      - '({plain-verb !linking-form}/{infinitive !linking-form}) a @described-noun'
      - y (el/la/los/las/{possessive}/) @described-noun
      - '(mi/mis/su/sus/tus/nuestro/nuestra/nuestros/nuestras) {noun: class !modifier} [{ending = favoritos/favoritas/favorito/favorita}]'
    unless:
      - '{plural-noun} {word !ends-in-s} (y/e/o/,) {word !ends-in-s !function-word !verb}'
      - '{color} {word !function-word !present}'
      # The adjective may belong to an earlier noun, or to two nouns together.
      - '({noun}/{name}/{adjective}/algo) (de/con/para/sin/en/por/sobre/a) ({indefinite}/{quantifier}/mi/mis/su/sus/tus) {noun} (muy/más/) @any-adjective'
      - (y/e/o/ni/,/como) {word} {singular-noun} (muy/más/) {ends-in-s}
      - (y/e/o/ni) {word} {plural-noun} (muy/más/) {adjective.mp}
      # Adjectives used as adverbs.
      - '({verb !copula !experiencer-verb}/{infinitive}) ({preposition}) (el/la/los/las/mi/mis/su/sus/) {noun} (muy/más/) (genial/fenomenal/suave/horrible/terrible/increíble/excelente/bonito/lindo/feo/rico/sabroso/perfecto/fantástico/delicioso/hermoso/precioso/guapo/guapa/hermosa/preciosa/linda/bueno)'
      # A term of address typed without its comma.
      - (eres {word}/tienes) {singular-noun} (guapo/guapa/hermosa/preciosa/bonita/linda/lindo) @clause-end
      - (mi/su) {plural-noun}
      - (mis/sus/tus) {singular-noun}
      - '{word !copula !preposition !verb} {word} {time-noun} (muy/más/) @any-adjective'
      - '{noun} (seguro/bajo/listo) (que/,/{preposition})'
      - (fue/fueron) {word} {noun} (muy) (rápido/lento) {preposition}
      - '{noun} @any-adjective {noun !verb !time-noun}'
      - '{preposition} ({word}) ({word}) {word} y (el/la/los/las/{possessive}/) {noun} (muy/más/) @any-adjective'
      - (años/meses/días/minutos) (mayor/menor/más)
      - '({verb !copula !experiencer-verb}/{infinitive}) ({preposition}) (el/la/los/las/{possessive}/) {noun} (muy/más/) ({detachable-quality}/{disposition !quality-form})'
      - '{preposition} ({word}) {noun} (física/política/público/electrónica)'
      - (vez/veces/poco/rato/tiempo) (muy/más/) {word}
      - (de/con/en/a/por/desde/sin) {word} {noun} (muy/más/) (ansioso/ansiosa/orgulloso/orgullosa/furioso/furiosa/curioso/curiosa)
      # Two nouns without articles share the adjective.
      - '{noun} (y/e/o/ni) ({singular-noun} (muy/más/) {ends-in-s}/{plural-noun} (muy/más/) {adjective.mp})'
      - '{color} y {color}'
      - '{language-verb} ... {noun} (chino/italiano/coreano)'
      # A term of address or a comment that ends the clause.
      - '{noun !human !humans} (guapo/guapa) @clause-end'
      - '{masculine-noun !human} (hermosa/preciosa/linda) @clause-end'
      - (gracias/beso/besos/abrazo/abrazos/saludo/saludos) {word}
      - '{noun} (seguro/rápido) @clause-end'
    replacement: '{stem}{agreeing(ending, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: >
      Tengo una casa blanco. → Tengo una casa blanca. |
      Mi comida favorito es el pan. → Mi comida favorita es el pan.
    right: >
      Tengo una camisa rojo oscuro. |
      Llegué a la casa cansado. |
      Es un vaso de leche pequeño. |
      Lleva camisa y pantalón negros. |
      Venden zapatos y camisas nuevos. |
      Es una foto blanco y negro. |
      Aprendo en una academia italiano. |
      Un beso guapa. |
      Muchas gracias muy amable. |
      Es una broma seguro.

  adjective-after-verb:
    pattern: '(@subject-start/y) @subject ({adverb}) @linking-verb @predicate'
    unless: &noun-predicate-exceptions
      - '{preposition} ({word}) ({word}) {word} y @subject ({adverb}) @linking-verb'
      - '({noun}/{name}/él/ella/yo/tú) ({adjective}) y @subject ({adverb}) (son/eran/fueron/serían/están/estaban/parecen/se sienten/pueden ser)'
      - (fue/fueron) (@degree) (rápido/lento/seguro)
      - (nombre/significado/femenino/masculino/plural/singular/traducción/color/lengua/tipo/clases) @complement {copula} {word} @clause-end
      - (seguro/bueno/necesario/raro) que
      - blanco y negro
      - (su alteza/su majestad/su señoría/mi amor/mi cielo/mi tesoro/este curso)
      - (cuando/si/mientras/aunque/porque/y) (la/los/las) {verb}
      - (,/y/pero) (bueno/listo/seguro/perfecto/genial/rápido/tranquilo/tranquila/guapo/guapa) (,/que)
      - ', @any-adjective $'
      - pero bueno
      - son {color} (,/y)
      - '(@subject-start/y) {word} ({leading-adjective}) {singular-noun} ({adjective}) (@complement) ({adverb}) (se) {lexicon.ellos}'
      - '(@subject-start/y) (todos/todas/) {word} ({leading-adjective}) {plural-noun} ({adjective}) (@complement) ({adverb}) (se) {lexicon.el plain-verb}'
      - (favorita/favorito/preferida/palabra/lengua/respuesta/clase/materia/especialidad) ({word}/@complement/) (no) @be (italiano/chino/coreano)
      - (favorita/favorito/favoritos/preferida/palabra/respuesta) (no) @be @any-adjective
      - (pareja/víctima/visita/estrella/familia) (no) @be {adjective.mp}
      - (pareja/víctima/visita/estrella) (no) @be
      - '{noun} , @subject (no) (son/eran/fueron/serían/están/estaban)'
      - '@color-list'
      - (están/estaban/se sienten) (genial/fenomenal/excelente/increíble)
      - (personaje/ídolo/cariño/mascota/talla) (no) @be
      - '{category-noun} ({word}) son {word} (,/y/o)'
      - ', y {state-adjective} por'
      - son {adjective.ms} y {adjective.fs !plain-adjective}
    replacement: '{stem}{agreeing(ending, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: >
      La casa es bonito. → La casa es bonita. |
      Mis amigos son muy amable. → Mis amigos son muy amables.
    right: >
      El agua está fría. |
      Esta noche está cerrado. |
      Mi clase favorita es italiano. |
      La bandera es rojo, blanco y verde. |
      Mis padres están genial. |
      Mi ídolo es mexicana. |
      Las tallas son grande y mediana. |
      Mis padres son chino y coreana.

  later-adjective-after-verb:
    pattern: '(@subject-start/y) @subject ({adverb}) @linking-verb @earlier-adjectives @predicate'
    unless: *noun-predicate-exceptions
    replacement: '{stem}{agreeing(ending, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: La casa es pequeño y bonito. → La casa es pequeña y bonita.
    right: La casa es cara, pero bueno, me gusta.

  adjective-after-pronoun:
    pattern: '(@subject-start/y) {pronoun: pronoun-class} ({adverb}) @linking-verb @predicate'
    unless: &pronoun-predicate-exceptions
      - (él/ella) ({adverb}) (se) {lexicon.ellos}
      - (ellos/ellas) ({adverb}) (se) {lexicon.el}
      - '{preposition} ({word}) {word} y {pronoun-class}'
      - y ellas
      - (fue/fueron) (@degree) (rápido/lento/seguro)
      - (,/y/pero) (bueno/listo/seguro/perfecto/genial/rápido/tranquilo/tranquila/guapo/guapa) (,/que)
      - ', @any-adjective $'
      - pero bueno
      - (están/estaban/se sienten) (genial/fenomenal/excelente/increíble)
      - es (bajo/alto/positivo/negativo) en
    replacement: '{stem}{agreeing(ending, pronoun-class(pronoun))}'
    reason: 'The adjective agrees with *{pronoun}*: *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Ella es muy alto. → Ella es muy alta.
    right: Yo soy alta. | Para ella es bueno. | Ellos están genial. | Ella es alto en el coro.

  later-adjective-after-pronoun:
    pattern: '(@subject-start/y) {pronoun: pronoun-class} ({adverb}) @linking-verb @earlier-adjectives @predicate'
    unless: *pronoun-predicate-exceptions
    replacement: '{stem}{agreeing(ending, pronoun-class(pronoun))}'
    reason: 'The adjective agrees with *{pronoun}*: *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Ella es alta y bonito. → Ella es alta y bonita.
    right: Ella es alta y él bajo.

  shortened-adjective:
    pattern:
      - '(el/un/mi/tu/su/muy/al/del/este/hace) [bueno/malo/primero/tercero] {noun: masculine-noun !verb-like}'
      - '(el/un/mi/su) [primero/tercero/bueno/malo] {noun = trabajo/presidente/profesor/estudiante/actor}'
      - '@have [alguno/ninguno] {noun: masculine-noun !verb-like}'
      - '([veintiuno]/{number-word} y [uno]) {noun = años/días/meses}'
    unless: (y/,) el (primero/tercero/bueno/malo)
    replacement: '{short-form(old)}'
    reason: '*{old}* shortens to *{new}* before a masculine noun such as *{noun}*.'
    lesson: shortened-adjectives
    wrong: Es un bueno amigo. → Es un buen amigo. | Es mi primero día. → Es mi primer día.
    right: El primero vino tarde. | Es el primero de mayo.

  uno-before-noun:
    pattern: '(@have/quiero/necesito/es/con/en) [uno] {noun: class !verb-like !uncounted !modifier}'
    unless: (si/cuando) (no) (es/tiene) uno
    replacement: '{one(class(noun))}'
    reason: Before the noun *{noun}*, "one" or "a" is *{new}*, not *uno*.
    lesson: hay-and-numbers
    wrong: Tengo uno hermano. → Tengo un hermano.
    right: Quiero uno nuevo. | Tengo uno. | Cuando es uno niño todo es fácil.

  article-before-otro:
    pattern: '[(un/una) {other = otro/otra}]'
    unless:
      - (la/cada/a/de/en/con) una
      - ({verb}/dame) una (otra vez/otro {time-noun})
    replacement: '{other}'
    reason: '"Another" is just *{other}*, with no article before it.'
    lesson: noun-gender
    wrong: Quiero un otro café. → Quiero otro café.
    right: Quiero el otro café. | Compré una otro día. | Dame una otra vez.

  plural-after-quantifier:
    pattern:
      - '{quantifier = muchos/pocos/cuántos/algunos/otros} [{noun: plural masculine-noun !verb-like !modifier !mass-noun}]'
      - '{quantifier = muchas/pocas/cuántas/algunas/otras} [{noun: plural feminine-noun !verb-like !modifier !mass-noun}]'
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
    pattern: 
      - '{verb: plural-class} (@degree) [{plain-adjective}/mayor/menor] @adjective-end'
      - '(nosotros/los dos) ({adverb}) {verb: plural-class} (@degree) [{adjective.ms}] @adjective-end'
    unless:
      - '{color}/dulce/picante/genial/fenomenal/personal/rápido/lento/bajo/seguro/mayor y menor'
      # Here the verb is the error.
      - (^/pero/porque) (él/ella/(el/la/mi/su/mucha) {singular-noun}) (no) {plural-class}
      # Adjectives used as adverbs.
      - (estamos/están/estábamos/estaban) (excelente/increíble/horrible/terrible)
      - '{category-noun} ({word}) son {word} (,/y/o)'
    replacement: '{adjective(old, plural-class(verb))}'
    reason: '*{verb}* is plural, so the adjective is plural too: *{new}*.'
    lesson: adjective-agreement
    wrong: Somos muy feliz. → Somos muy felices.
    right: Son azul y verde. | Estamos excelente, gracias. | Los niveles son fácil, medio y difícil.

  adjective-after-possessive:
    pattern:
      - '(mi/su/del/al) [{leading-adjective}] {noun: class singular-noun !modifier !verb-like}'
      - '(mis/tus/sus/muchos/muchas/son/somos/@have) [{leading-adjective}] {noun: class plural-noun !modifier}'
      - '(de/en/a/con) [diferente] {noun: class plural-noun !modifier}'
      - 'de [primera/segunda] {noun = año}'
    unless:
      - '{word} (mañana/tarde/gracias/llamada)'
      - primer vez
      - (mi/su) {word} {person-noun singular-noun}
      - (son/somos/@have) (mal/primero/mismo/mejor/peor)
    replacement: '{leading-adjective(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Tiene su propio casa. → Tiene su propia casa. | Son mis mejor amigos. → Son mis mejores amigos.
    right: Es mi mejor amiga. | Hay primero clases y luego recreo.

  feminine-article-for-woman:
    pattern: '@subject-start (ella/(mi/su) {human feminine-noun}) ({adverb}) (es/era/fue) [un] (gran/buena/) {noun: common-gender-noun}'
    unless:
      - modelo
      - líder nato
    replacement: una
    reason: 'For a woman, *{noun}* takes *{new}*, not *{old}*.'
    lesson: noun-gender
    wrong: Ella es un cantante famoso. → Ella es una cantante famosa.
    right: Ella es un modelo a seguir. | Para ella es un artista. | Ella es un líder nato.

  adjective-after-common-gender-noun:
    pattern: '(@be/ser) {article = una} (gran) {noun: common-gender-noun} (muy) [{ending: quality-form}/@derived-adjective]'
    unless: él ({adverb}) @be
    replacement: '{stem}{agreeing(ending, indefinite-class(article))}'
    reason: '*Una {noun}* is feminine, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Es una artista muy famoso. → Es una artista muy famosa.
    right: Es un artista muy famoso.

  second-adjective-after-noun:
    pattern:
      - '({verb}/{infinitive}) (en/a/) (un/una/el/la/los/las/unos/unas/) {noun: class !modifier !collective-noun !time-noun !human} (muy) {quality-form} (y/e) (muy) [{ending: quality-form}] @clause-end'
    unless:
      - '@be {word} {noun}'
      - '{plural-noun} {word !ends-in-s}'
      - y (bueno/perfecto/genial)
      - '@color-list'
    replacement: '{agreeing(ending, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Vivo en una casa grande y blanco. → Vivo en una casa grande y blanca.
    right: Estudio las culturas china y mexicana. | Llevo una camiseta azul y blanco.

  nationality-after-noun:
    pattern: '{noun = comida/cultura/música/película/lengua/cocina/ciudad/actriz} [{feminine-nationality}] (@clause-end/y/es/en)'
    unless: '({noun}/{verb !experiencer-verb}) (de/en/a) (la/una/mi/esta/) {noun} {feminine-nationality}'
    replacement: '{feminine-nationality(old)}'
    reason: '*{noun}* is feminine, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Me gusta la comida japonés. → Me gusta la comida japonesa.
    right: Es un profesor de música francés.

  one-of-group:
    pattern: '@subject-start (ella/(la/mi/su/esta) {feminine-noun}/) (es/era/fue) [uno] de (las/mis/sus) (mejores) {noun: class plural-noun}'
    unless: ^ (es/era/fue) uno de (las/mis/sus) {noun} (@clause-end/de/{name})
    replacement: '{one-of(class(noun))}'
    reason: '*{noun}* is feminine, so one of them is *{new}*.'
    lesson: noun-gender
    wrong: Es uno de mis canciones favoritas. → Es una de mis canciones favoritas.
    right: Es uno de mis libros. | Es uno de las islas Canarias.

  neuter-demonstrative:
    pattern:
      - '(^/{preposition}/gusta/encanta) [esto/eso] {noun: masculine-noun !verb-like !modifier !human}'
      - '[estes] {noun: plural-noun !modifier}'
    unless: [por eso, (con/para/de/a/sin) (esto/eso) (dinero/tiempo), (que/cuando/no) estes]
    replacement: '{masculine-demonstrative(old)}'
    reason: 'Before the noun *{noun}* the form is *{new}*, not *{old}*.'
    lesson: demonstratives
    wrong: Me gusta esto libro. → Me gusta este libro.
    right: Por eso trabajo aquí. | ¿Es esto amor?

  gran-before-noun:
    pattern:
      - '(un/una) [grande] {noun: singular-noun !modifier !verb-like !uncounted !human}'
      - '@be (un/una) [grande] {noun: human}'
    replacement: gran
    reason: '*Grande* shortens to *gran* before a singular noun such as *{noun}*.'
    lesson: shortened-adjectives
    wrong: Es una grande ciudad. → Es una gran ciudad.
    right: Quiero una grande color azul.

  adjective-for-adverb:
    pattern: '(es/era) (muy) [bien] (que/para/{infinitive})'
    unless: '({noun}/{name}/ella/{adjective}) ({adverb}) (es/era)'
    replacement: bueno
    reason: '*Ser* takes the adjective *bueno*; *bien* is an adverb.'
    lesson: adverbs
    wrong: Es muy bien para la salud. → Es muy bueno para la salud.
    right: Es bien bonito. | Está bien para mí.

  favorito-after-noun:
    pattern: '{possessive} [{first = favorito/favorita/favoritos/favoritas} {noun: class !verb !modifier !time-noun}] ({copula}/de/en/@clause-end)'
    replacement: '{noun} {adjective(first, class(noun))}'
    reason: '*Favorito* follows its noun and agrees with it: *{new}*.'
    lesson: adjective-agreement
    wrong: Mi favorito clase es arte. → Mi clase favorita es arte.
    right: Mi favorita cuesta más.

  hundreds:
    pattern: '[{hundreds} cientos] {noun: plural-noun !modifier}'
    unless: '{noun ends-in-as}'
    replacement: '{hundreds(hundreds)}'
    reason: 'The hundreds are single words: *{new}*.'
    lesson: hay-and-numbers
    wrong: Hay dos cientos libros. → Hay doscientos libros.
    right: Hay cientos de libros.

  adjective-about-woman:
    pattern:
      - '^ {pronoun = ella} ... (y/pero/porque) ({adverb}) (es/era) (@degree) [{personal-quality adjective.ms}] @adjective-end'
      - '@subject-start {pronoun = ella} ({adverb}) (es/era) una {human} (muy) @any-adjective (, @any-adjective) (,/y/e/, y) (muy) [{quality-form adjective.ms}] (@clause-end/y/que)'
    unless:
      - (un/el/al/del/su/mi/tu/este/ese/él/lo/le/me/mí/yo/conmigo/te/jefe/pareja/bebé/alguien/{name}/{masculine-noun}) ... (y/pero/porque) ({adverb}) (es/era)
      - (,/y) (bueno/perfecto) ,
    replacement: '{adjective(old, pronoun-class(pronoun))}'
    reason: 'The adjective agrees with *{pronoun}*: *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Ella canta y es muy talentoso. → Ella canta y es muy talentosa.
    right: >
      Ella tiene un hijo y es muy guapo. |
      Ella tiene novio y es muy guapo. |
      Ella me dejó porque era muy tímido.

  mejor-before-friend:
    pattern: '{possessive} [{noun = amigo/amiga/amigos/amigas} {second = mejor/mejores}] (@clause-end/y/{copula}/se llama/si/en/de/a)'
    unless: '{verb !copula} (a) {possessive} (amigo/amiga/amigos/amigas) mejor'
    replacement: '{leading-adjective(second, class(noun))} {noun}'
    reason: '*Mejor* goes before the noun: *{new}*.'
    lesson: superlatives
    wrong: Es mi amiga mejor. → Es mi mejor amiga.
    right: Veo a mi amiga mejor. | Tu amigo mejor se calla.
