sets:
  temporary-state: >
    cansada cansado cansados cansadas enojado enojada enojados enojadas preocupado preocupada
    emocionado emocionada contento contenta contentos contentas ocupado ocupada enfermo enferma
    emocionados emocionadas ocupados ocupadas estresado estresada estresados
  permanent-quality: >
    inteligente inteligentes importante importantes famoso famosa talentoso talentosa honesto honesta
  feeling: hambre sed sueño miedo prisa
  conjugated:
    words: '@present.yo @present.el'
    except: '@noun nada como sé es está va hace'
  reflexive: >
    relajar duchar bañar levantar despertar acostar sentar divertir vestir quedar casar mudar graduar
    lavar cepillar dormir sentir ir poner preparar
  wellbeing: bien mal
  linking-adverb: así ya
  liking-verb: gusta encanta gustaría encantaría
  modal: quiero puedo necesito debo queremos podemos
  wish-verb: quiero quieres quiere queremos espero esperamos necesito prefiero ojalá
  # Other third-person forms are also commands: tú come.
  never-command: tiene va puede quiere hace dice viene sale pone sabe necesita
  # As the name of a class, these take no article.
  school-subject: historia biología química física geografía filosofía economía psicología literatura lengua ciencias

tables:
  estar: >
    soy>estoy eres>estás es>está somos>estamos son>están era>estaba éramos>estábamos eran>estaban
  ser: { inverseOf: estar }
  weather-verb: es>hace está>hace estaba>hacía
  existential: habían>había hubieron>hubo
  subject-person:
    - { words: '@human gente familia mundo', value: el }
    - { words: '@humans', value: ellos }
  misconjugated-liking: gustamos>gusta encantamos>encanta
  birth: fui>nací fue>nació fueron>nacieron
  joint-person: [yo>nosotros, { words: '@human @humans familia', value: ellos }]
  # The subjunctive of yo is that of él.
  subjunctive-person: { words: '@lexicon.yo', only: '@lexicon.present', value: el }
  reflexive-pronoun:
    - { words: '@lexicon.nosotros', value: nos }
    - { words: '@lexicon.yo', only: '@lexicon.preterite', value: me }
    - { words: siento despierto levanto acuesto ducho divierto, value: me }
  indirect-pronoun:
    - { words: '@human él ella usted', value: le }
    - { words: '@humans ellos ellas ustedes', value: les }
    - nosotros>nos
  singular-copula: son>es eran>era fueron>fue están>está estaban>estaba serían>sería fui>fue
  plural-copula: { inverseOf: singular-copula }
  participle-of: { words: '@infinitive', rewrite: 'ar$>ado [ei]r$>ido' }
  participle:
    - { inverseOf: feminine-participle }
    - { inverseOf: participle-gerund }
  feminine-participle: { valuesOf: participle-of, only: '@lexicon.participle estado sido ido', rewrite: o$>a }
  participle-gerund: { words: '@feminine-participle', rewrite: ado$>ando ido$>iendo }
  irregular-future:
    pairs: '@lexicon.regularized-future @lexicon.regularized-conditional'
    matching: ^.{6}
  tener: >
    soy>tengo eres>tienes es>tiene somos>tenemos son>tienen estoy>tengo estás>tienes está>tiene
    estamos>tenemos están>tienen era>tenía
  person: >
    yo>yo tú>tu él>el ella>el usted>el nosotros>nosotros nosotras>nosotros ellos>ellos ellas>ellos
    ustedes>ellos
  pronoun-class: él>ms ella>fs ellos>mp ellas>fp
  plural-liking: gusta>gustan encanta>encantan interesa>interesan duele>duelen gustaba>gustaban gustó>gustaron encantó>encantaron encantaba>encantaban dolía>dolían fascina>fascinan
  singular-liking: { inverseOf: plural-liking }
  required-form: { words: '@liking-verb @modal', value: infinitive }
  verb-ending: ms> fs> fa> mp>n fp>n
  linking-preposition:
    - words: >
        aprender aprendo aprendí aprendió aprendiendo empezar empiezo empecé empezó empezamos empezaron
        comenzar comencé comenzó comenzaron aspiro aspira aprende aprendemos aprendimos empieza
        empiezan empezaba comienza comenzamos
      value: a
    - { words: trato traté trató tratar tratando acabo acabamos, value: de }
  fixed-preposition: depende>de dependen>de enamoré>de enamoró>de enamorarse>de casó>con casé>con casarse>con casado>con casada>con soñé>con soñaba>con soñar>con
  liking: ms>gusta fs>gusta fa>gusta mp>gustan fp>gustan
  third-plural: [es>son, { words: '@present.el', rewrite: $>n }]
  definite-article: ms>el fs>la mp>los fp>las fa>el
  subjunctive:
    - >
      eres>seas es>sea son>sean estás>estés está>esté están>estén vas>vayas va>vaya van>vayan hay>haya
      sabes>sepas sabe>sepa saben>sepan
    - { pairs: '@lexicon.subjunctive', only: '@lexicon.present', except: crea creas crean cree crees creen sienta sientas sientan siente sientes sienten viste }
    - somos>seamos estamos>estemos tenemos>tengamos podemos>podamos hacemos>hagamos
    - hace>haga haces>hagas hacen>hagan puede>pueda puedes>puedas pueden>puedan
  irregular-participle: >
    hacido>hecho escribido>escrito abrido>abierto ponido>puesto volvido>vuelto rompido>roto
    morido>muerto veído>visto cubrido>cubierto descubrido>descubierto resolvido>resuelto
  irregular-yo:
    - sabo>sé hazo>hago conozo>conozco
    - { pairs: '@lexicon.regularized-present', matching: '(co|[tv]i?eno|pono|trao)$', except: '@lexicon.foreign naco' }
  stem-change:
    pairs: '@lexicon.regularized-present'
    matching: ^.{5}
    except: '@irregular-yo @lexicon.foreign @lexicon.name eemos'
  irregular-preterite:
    - tení>tuve hací>hice podí>pude poní>puse leió>leyó caió>cayó dijieron>dijeron trajieron>trajeron andé>anduve hico>hizo
    - pairs: '@lexicon.regularized-preterite'
      matching: ^(?!e?i[esm]|si[sm]|sier).{5}
      except: '@preterite-spelling @lexicon.foreign @lexicon.name'
  preterite-spelling: { pairs: '@lexicon.regularized-preterite', matching: '[cgz]é$' }

patterns:
  age: '@number (y {number-word}) (años/año)'
  subjunctive-trigger: '({trigger: wish-verb}/{trigger = para/sin/antes de/no creo/no pienso/dudo/recomiendo/sugiero/es importante/es necesario/es posible}) que'

rules:
  age-with-tener:
    pattern:
      - '[soy/eres/somos] @age'
      - '(@clause-start/y/yo) [estoy] @age ($/de edad)'
      - cuando [era] @age
      - ^ {capitalized !lexicon.vocabulary !noun} ({name}) [es] @age
      - (él/ella/usted/yo/(mi/su) {person-noun}/(mi/su) (madre/padre)) [es/era] @age
      - cuántos años [eres]
    unless:
      - '@age (mayor/menor/mayores/menores/más/menos)'
      - somos @age de {word}
    replacement: '{tener(old)}'
    reason: 'Age is something you have in Spanish: *{new}*, not *{old}*.'
    lesson: tener
    wrong: Soy 20 años. → Tengo 20 años. | Mi hermano es diez años. → Mi hermano tiene diez años.
    right: >
      Soy dos años mayor que tú. |
      Son veinte años de trabajo. |
      En cada país estoy dos años. |
      Somos 20 años de historia.

  feeling-with-tener:
    pattern: '[soy/estoy/estás/estamos] (mucha/mucho/) {feeling}'
    replacement: '{tener(old)}'
    reason: '*{feeling}* is a noun that goes with *tener*: *{new} {feeling}*.'
    lesson: tener
    wrong: Estoy hambre. → Tengo hambre.
    right: Estoy con hambre. | No es hambre, es sed.

  state-with-estar:
    pattern:
      - '[soy/somos] (@degree) {state: temporary-state} (@clause-end/y/hoy/ahora)'
      - '@subject-start (@human-subject/@plural-human-subject/yo/nosotros) ({adverb}) [{estar}] (@degree) {state: temporary-state} (@clause-end/y/con/por/hoy/ahora/conmigo/cuando)'
      - '[{estar}] {state = lleno/llena/llenos/llenas} de'
      - '[es/son/era] {state = ubicado/ubicada/situado/situada} en'
      - '[soy/somos] {state = de acuerdo}'
      - '[soy/eres/somos] (muy) {state: wellbeing} (@clause-end/y/gracias)'
    unless:
      # These also describe a character.
      - (muy/tan/bastante/demasiado) (ocupado/ocupada/ocupados/ocupadas/preocupado/preocupada)
    replacement: '{estar(old)}'
    reason: '*{state}* says how someone is right now, so it takes *{new}*, not *{old}*.'
    lesson: ser-vs-estar
    wrong: Soy cansado. → Estoy cansado. | Soy muy bien, gracias. → Estoy muy bien, gracias.
    right: >
      El viaje es cansado. |
      Soy bien alto. |
      Soy enfermo crónico. |
      Mi madre es muy preocupada. |
      Es enamorado de la música.

  location-with-estar:
    pattern:
      - '@clause-start (yo/nosotros/ahora/hoy/) [soy/somos] en (casa/la escuela/el trabajo/la oficina/el parque/el hotel/la playa/{name}) (@clause-end/ahora/hoy)'
      - '@subject-start (el/la/mi/su/nuestro/nuestra) ({place-noun}/casa) [es/era] ((muy) (cerca/lejos) (de/del)/al lado/en {name})'
      - dónde [es] (el baño/el banco/el hotel/la estación/el museo/la farmacia) (más cercano/más cercana)
    unless: cerca de @number
    replacement: '{estar(old)}'
    reason: 'Where someone or something is takes *estar*: *{new}*, not *{old}*.'
    lesson: ser-vs-estar
    wrong: Soy en casa. → Estoy en casa.
    right: La fiesta es en casa. | Así soy en casa.

  progressive-with-estar:
    pattern:
      - '@clause-start (yo/tú/nosotros/) (no) [soy/eres/somos] {gerund !noun !function-word}'
      - '@subject-start (@human-subject/@plural-human-subject/yo) ({adverb}) [{estar}] {gerund: gerund-infinitive}'
    unless: (soy/eres/es) (fernando/orlando/armando/rolando/blando/nando)
    replacement: '{estar(old)}'
    reason: 'An action in progress takes *estar*: *{new} {gerund}*.'
    lesson: present-progressive
    wrong: Soy estudiando español. → Estoy estudiando español.
    right: Soy Fernando.

  gustar-with-noun:
    pattern: '@clause-start [yo {negation = no} gusto/yo gusto/yo gusta] {noun: class}'
    replacement: '{negation} me {liking(class(noun))} {definite-article(class(noun))}'
    reason: 'With *gustar* the thing liked is the subject: *{new} {noun}*.'
    lesson: gustar
    wrong: Yo gusto café. → Me gusta el café. | Yo no gusto gatos. → No me gustan los gatos.
    right: Yo gusto de la música.

  gustar-with-phrase:
    pattern:
      - '@clause-start [yo ({negation = no}) (gusto/gusta)] (mucho) (el/la/{infinitive})'
    replacement: '{negation} me gusta'
    reason: '"I like" is *me gusta*: the thing liked is the subject, not *yo*.'
    lesson: gustar
    wrong: Yo gusto bailar. → Me gusta bailar.
    right: Yo gusto a todos.

  encantar-with-phrase:
    pattern: '@subject-start [yo (encanto/encanta)] (el/la/los/las/{infinitive})'
    replacement: me encanta
    reason: '"I love it" is *me encanta*: the thing loved is the subject, not *yo*.'
    lesson: verbs-like-gustar
    wrong: Yo encanta la música. → Me encanta la música.
    right: Me encanta la música.

  gustar-with-plural-phrase:
    pattern: '@clause-start [yo ({negation = no}) (gusto/gusta/gustan)] (mucho) (los/las)'
    replacement: '{negation} me gustan'
    reason: 'Liking several things is *me gustan*: they are the subject, not *yo*.'
    lesson: gustar
    wrong: Yo gusto los tacos. → Me gustan los tacos.
    right: Yo les gusto.

  subject-pronoun-with-gustar:
    pattern: '@clause-start [yo] (no) me (gusta/gustan/encanta/encantan/gustaría)'
    replacement: a mí
    reason: To stress "I" with a verb like *gustar*, use *a mí*, not *yo*.
    lesson: gustar
    wrong: Yo me gusta el té. → A mí me gusta el té.
    right: Yo me llamo Ana.

  liking-several-things:
    pattern: '@experiencer [{plural-liking}] (mucho/más/) (los/las/mis/tus/sus/estos/estas/esos/esas) {noun: plural-noun !time-noun}'
    unless:
      - (que/cuando/si/eso/esto/{singular-noun}/{infinitive}) (no) (más) @experiencer {plural-liking} ... (son/es)
      - si (no) @experiencer {plural-liking} {word} {plural-noun} (no) {lexicon.ellos}
    replacement: '{plural-liking(old)}'
    reason: 'The verb agrees with *{noun}*, which is plural: *{new}*.'
    lesson: gustar
    wrong: Me gusta los perros. → Me gustan los perros.
    right: Me gusta los domingos ir al parque. | Si te gusta las entradas están aquí.

  article-after-gustar:
    pattern: '(@subject-start/y) (a (mí/él/ella)/también/) (no) @experiencer [{stem = gusta/encanta}(n) ({degree = mucho})] {noun: class !time-noun !modifier !infinitive !conjugated !person-noun !verb-like} ($/,/porque/de/con/y/pero/{quality-form !ends-in-s})'
    unless:
      - (gustan/encantan) (mucho) {singular-noun}
      - (mamá/papá/gracias/hombre/mujer/amor/cariño/gente/parte/cantidad)
      - (gustan/encantan) {plural-noun} (de/con/,)
      - '{school-subject}'
      - (reina/princesa/cielo/corazón) $
    replacement: '{stem}{verb-ending(class(noun))} {degree} {definite-article(class(noun))}'
    reason: 'The thing liked is the subject and takes its article: *{new} {noun}*.'
    lesson: gustar
    wrong: Me gusta música. → Me gusta la música. | Me gusta gatos. → Me gustan los gatos.
    right: >
      Me gustan películas como esa. |
      Me gusta Madrid. |
      No me gusta geografía porque es difícil. |
      Me encanta reina.

  a-before-person-who-likes:
    pattern:
      - '@subject-start [él/ella/ellos/ellas/nosotros/usted/mi/mis/su] ({relative}) ({adverb}) (le/les/nos) {verb: liking-verb} (mucho) ({infinitive}/(el/la) {noun !time-noun !collective-noun})'
      - '@subject-start [él/ella/mi/su] ({relative}) ({adverb}) le {verb = gustan/encantan}'
      - '@subject-start ([todo] el mundo/[mucha] gente/[muchas] personas) ({adverb}) (le/les) {verb: experiencer-verb}'
    unless: [(mi/mis/su) (no/también/le/les/nos), (le/les) (parece/parecen/parecía/molesta/molestan)]
    replacement: a {old}
    reason: With *{verb}*, the person who likes something is introduced by *a*.
    lesson: gustar
    wrong: Ella le gusta bailar. → A ella le gusta bailar.
    right: Ella le gusta mucho.

  reflexive-infinitive:
    pattern:
      - '{verb = quiero/puedo/necesito/debo/prefiero/voy a/tengo que/me gusta/me gustaría/me encanta} [{infinitive: reflexive}se]'
      - '{verb = quiero/me gusta/me gustaría/me encanta} {first: infinitive} y [{infinitive: reflexive}se]'
    replacement: '{infinitive}me'
    reason: 'With *{verb}* the action is your own, so it ends in *-me*: *{new}*.'
    lesson: reflexive-verbs
    wrong: Quiero ducharse. → Quiero ducharme.
    right: Quiere ducharse. | Quiero verlo relajarse.

  verb-with-preposition:
    pattern: '[{verb: linking-preposition}] {infinitive !noun}'
    unless:
      - (que/cuando/si/como/se/un/el/buen/mal) {linking-preposition}
      - (para/al) {linking-preposition} {infinitive} (que/{copula})
    replacement: '{verb} {linking-preposition(verb)}'
    reason: '*{verb}* needs *{linking-preposition(verb)}* before an infinitive such as *{infinitive}*.'
    lesson: verbs-with-prepositions
    wrong: >
      Quiero aprender bailar. → Quiero aprender a bailar. |
      Trato estudiar. → Trato de estudiar.
    right: >
      Quiero aprender, bailar y cantar. |
      Para aprender leer es útil. |
      Para empezar decir que estoy feliz.

  preposition-after-verb:
    pattern:
      - '{verb = depende/dependen} [en] (el/la/los/las/mi/tu/su)'
      - '{verb = enamoré/enamoró/enamorarse} [con] (él/ella/{name})'
      - '{verb = casó/casé/casarse/casado/casada} [a] (él/ella/(un/una/su/mi) {human})'
      - '{verb = soñé/soñaba/soñar} [de/sobre] {infinitive}'
    unless:
      - en (la mayoría/el fondo/su totalidad/su mayoría/la práctica/la actualidad)
      - (^/{word !function-word}/él/ella/yo/que/ya) (casó/casé)
      - (ha/he/han/había) casado
      - en (el/mi/tu/su) (opinión/caso/experiencia)
      - (ver/veo/vi/tengo/tiene) (casado/casada)
      - (me/te/nos/lo/la) enamoró
    replacement: '{fixed-preposition(verb)}'
    reason: '*{verb}* goes with *{new}*, not *{old}*.'
    lesson: verbs-with-prepositions
    wrong: Depende en la hora. → Depende de la hora.
    right: >
      Depende en parte de ti. |
      Depende en mi opinión del clima. |
      Quiero ver casada a mi hija. |
      Me enamoró con Neruda.

  me-llamo-es:
    pattern: '^ (hola ,/hola/yo/) [me llamo es] {word}'
    replacement: me llamo
    reason: '*Me llamo* already means "my name is", so it takes no *es*.'
    lesson: reflexive-verbs
    wrong: Me llamo es Ana. → Me llamo Ana.
    right: Mi nombre es Ana.

  liking-one-thing:
    pattern: '@clause-start (a mí) (no) @experiencer [{singular-liking}] (mucho) ((el/la/mi/tu/su) {thing: singular-noun !time-noun !collective-noun}/{thing: infinitive})'
    unless:
      - '{singular-liking} ... (y/e/o/ni/,/como/los/las)'
      - mi (amor/vida/cielo/amigo/amiga) $
    replacement: '{singular-liking(old)}'
    reason: 'The verb agrees with *{thing}*, which is singular: *{new}*.'
    lesson: gustar
    wrong: Me gustan el café. → Me gusta el café. | Me gustan bailar. → Me gusta bailar.
    right: Me gustan el café y el té. | Me encantan mi amor.

  infinitive-after-verb:
    pattern:
      - '@subject-start (a mí/yo/también/) (no) @experiencer {first: liking-verb} [{conjugated}]'
      - '(@clause-start/^ @opener) (yo) (no) {first: modal} [{conjugated}]'
    # Two clauses typed without a comma: no puedo tengo clase.
    unless: (gusta/encanta/gustaría/encantaría/puedo/podemos/no quiero) (tengo/tiene/estoy/soy/voy/quiero/prefiero/creo/pienso/necesito/debo/puedo/sabe/salgo/vivo)
    replacement: '{present(old, required-form(first))}'
    reason: 'A verb after *{first}* stays in the infinitive: *{new}*.'
    lesson: gustar
    wrong: Me gusta bailo. → Me gusta bailar. | Quiero hablo español. → Quiero hablar español.
    right: Lo que me gusta es bailar. | Si puedo voy. | Me gusta como cantas.

  verb-after-pronoun:
    pattern: '(^/¿/pero/porque) {pronoun: person} (no/también/siempre/nunca/) [{verb: present}]'
    unless:
      - '{person} (no/también/siempre/nunca/) (como/nada/hace/sé/es que/puede que/puede ser que/creo/pienso/digo/espero/sabes que)'
      - ¿ {person} (no) {present.infinitive}
      - '{person} {present.infinitive} ... (no/?/!)'
      # In a past context, hablo may be habló without its accent.
      - (él/ella/usted) (no) {present.yo} ... (ayer/anoche/pasado/pasada/cuando/{digits})
      - tú (también/siempre/) {present.el !copula !never-command}
      - '@detached-predicate'
      - (tú/él/ella/usted/ellos/ellas/ustedes) @main-clause
    replacement: '{present(verb, person(pronoun))}'
    reason: With *{pronoun}* the verb is *{new}*, not *{old}*.
    lesson: present-ar
    wrong: Yo tiene un gato. → Yo tengo un gato. | Nosotros vivir aquí. → Nosotros vivimos aquí.
    right: >
      Ana y yo somos amigos. |
      Tú come y calla. |
      Yo hace años que no fumo. |
      Para ella son importantes. |
      Yo es la primera vez que vengo. |
      Tú es informal. |
      ¿Ella crees que viene? |
      Ella soy yo.

  verb-after-plural-subject:
    pattern: '^ (mis/tus/sus/nuestros/nuestras/los/las) {noun: plural-noun !time-noun !verb-like} ({quality-form}) (no) [es/está/tiene/vive/trabaja/habla/incluye/va/quiere]'
    unless:
      - es (lo/que/un/una/el/la/mi/algo)
      - '@impersonal-predicate'
      - (tiene que/va a/quiere) {infinitive}(los/las)
    replacement: '{third-plural(old)}'
    reason: '*{noun}* is plural, so the verb is *{new}*, not *{old}*.'
    lesson: present-er-ir
    wrong: Mis padres vive en Lima. → Mis padres viven en Lima.
    right: >
      Los lunes trabaja mucho. |
      Las matemáticas es mi clase favorita. |
      Los verbos es difícil aprenderlos. |
      Las llaves tiene que traerlas Ana.

  verb-after-pronoun-in-any-tense:
    pattern: '@subject-start {pronoun: person} ({adverb}) ({clitic}) [{verb: plain-verb !experiencer-verb}]'
    unless:
      - '{person} ({adverb}) (hace/hacía/es que/puede que/puede ser que/creo/pienso/digo/espero/me pregunto/me imagino/supongo/sabes que/será que/resulta)'
      # Hablo may be habló without its accent.
      - (él/ella/usted) (no/también/ya/) ({clitic}) {preterite-in-o}
      - tú ({adverb}) {lexicon.el lexicon.present}
      - ', {person} ({adverb}) ({clitic}) {lexicon.nosotros}'
      - (yo/tú/nosotros/nosotras) ({adverb}) se {lexicon.present}
      - '{person} (no/también) {verb} ... ?'
      - '@detached-predicate'
      - (tú/él/ella/usted/ellos/ellas/ustedes) @main-clause
    replacement: '{lexicon.conjugate(lexicon.tense-id(verb), person(pronoun))}'
    reason: With *{pronoun}* the verb is *{new}*, not *{old}*.
    lesson: ser-and-pronouns
    wrong: Ayer yo fue al cine. → Ayer yo fui al cine. | Ella me dije eso. → Ella me dijo eso.
    right: >
      Yo tenía sueño. |
      Ella viste bien. |
      Tú ven conmigo. |
      Lo que hice yo fue salir. |
      Ustedes se usa en México. |
      Ella pensé que venía.

  verb-after-person:
    pattern:
      - '@subject-start (mi/su/el/la/nuestro/nuestra) (mejor) {noun: human !verb-like} (mayor/menor/de cuarto/) ({adverb}) (me/se/le/nos/) [{verb: plain-verb !experiencer-verb !lexicon.tu !lexicon.nosotros !preterite-in-o}]'
      - '@subject-start (mi/su/la/mucha/todo el) {noun = gente/familia/mundo} (de allí) ({adverb}) (me/se/nos/) [{verb: plain-verb lexicon.ellos !experiencer-verb}]'
      - '@subject-start (mis/sus/los/las/nuestros/muchos/muchas/algunas/todos los/todos mis) {noun: humans !verb-like} ({adverb}) (me/se/nos/) [{verb: plain-verb lexicon.el !experiencer-verb}]'
    unless:
      - '{word} (hace/hacía/creo/pienso/digo/espero/(dicen/dijeron) que/pensé/creí/puede que/puede ser/quiero que/siento que/veo que/supe que)'
      - '{humans} ({adverb}) (es/era/fue/será/sería) (lo/que/un/una/el/la/mi/algo)'
      - (gente/familia/mundo) ({adverb}) (son/eran) ({article}/{possessive}/{person}/@number/{plural-noun}/{name}/todos)
      - '({noun}/{name}/{adjective}) , {word} ({word}) {noun} ({adverb}) ({clitic}) {lexicon.ellos}'
      - ', {word} {humans}'
      - '@detached-predicate'
      - '{noun} @main-clause'
      - (son/eran) ({plural-determiner}/lo)
    replacement: '{lexicon.conjugate(lexicon.tense-id(verb), subject-person(noun))}'
    reason: The verb agrees with *{noun}*, so it is *{new}*, not *{old}*.
    lesson: present-er-ir
    wrong: >
      La gente hablan rápido. → La gente habla rápido. |
      Mis abuelos vivía aquí. → Mis abuelos vivían aquí.
    right: >
      Los problemas de la gente tienen solución. |
      Mi familia son mis amigos. |
      El profesor soy yo. |
      Mis padres es posible que vengan. |
      Mi mejor amigo son los libros. |
      Mi familia son lo mejor. |
      El profesor fui yo.

  verb-after-joint-subject:
    pattern:
      - '^ {capitalized !lexicon.vocabulary !verb} y {pronoun = yo} ({adverb}) [{verb: plain-verb lexicon.ellos !experiencer-verb}]'
      - '(^ (@opener) (,)/pero/porque/cuando) ((mi/mis) (mejor) {noun}/él/ella/ellos) y {pronoun = yo} ({adverb}) (nos) [{verb: plain-verb !experiencer-verb}]'
    unless:
      - yo (hace/hacía/creo/pienso)
      - '@impersonal-predicate'
    replacement: '{lexicon.conjugate(lexicon.tense-id(verb), joint-person(pronoun))}'
    reason: 'Someone *y yo* means "we", so the verb is *{new}*.'
    lesson: ser-and-pronouns
    wrong: Mi familia y yo fueron al mar. → Mi familia y yo fuimos al mar.
    right: Vino mi hermano y yo salí. | Mi novia y yo es la primera vez que venimos.

  verb-after-two-people:
    pattern: '^ (él/ella/(mi/su) {human}) y (mi/mis/su/sus) {noun: joint-person} ({adverb}) (se) [{verb !experiencer-verb !noun !lexicon.nosotros !lexicon.tu}]'
    unless: '{noun} (hace/hacía/creo/pienso/es/era/fue)'
    replacement: '{lexicon.conjugate(lexicon.tense-id(verb), joint-person(noun))}'
    reason: 'Two subjects joined by *y* take a plural verb: *{new}*.'
    lesson: present-er-ir
    wrong: Ella y su esposo vive aquí. → Ella y su esposo viven aquí.
    right: Mi amiga y mi profesora es Ana.

  singular-copula:
    pattern:
      - '^ (el/la/mi/su) {noun: singular-noun !time-noun !collective-noun} (no) [{singular-copula}] (@degree) {adjective !ends-in-s} @adjective-end'
    unless: mi (amor/vida/cielo/{human}) fui
    replacement: '{singular-copula(old)}'
    reason: The verb agrees with *{noun}*, so it is *{new}*, not *{old}*.
    lesson: ser-and-pronouns
    wrong: El viaje fui muy largo. → El viaje fue muy largo.
    right: El problema son los precios. | Mi amor fui muy feliz.

  plural-copula:
    pattern:
      - '^ (mis/nuestras) {noun = vacaciones} ({quality-form}) [{plural-copula}] (muy/en)'
      - '(@subject-start/y) (los/las/mis/sus) {noun: plural-noun !time-noun} ({quality-form}) ({adverb}) [{plural-copula}] (@degree) {adjective ends-in-s} @adjective-end'
    replacement: '{plural-copula(old)}'
    reason: '*{noun}* is plural, so the verb is *{new}*, not *{old}*.'
    lesson: ser-and-pronouns
    wrong: Las playas era muy bonitas. → Las playas eran muy bonitas.
    right: Los lunes era muy difícil.

  reflexive-pronoun:
    pattern: '(yo/nosotros/nosotras/^/y) [se] {verb: reflexive-pronoun}'
    unless: (^/y) se (levanto/ducho/siento/despierto)
    replacement: '{reflexive-pronoun(verb)}'
    reason: 'The pronoun matches the verb: *{new} {verb}*.'
    lesson: reflexive-verbs
    wrong: Yo se levanté tarde. → Yo me levanté tarde.
    right: Yo se lo dije.

  se-llama:
    pattern: '({noun}/{adjective}/él/ella/que/^) se [llamo] {name}'
    replacement: llama
    reason: 'Someone else''s name is given with *se llama*.'
    lesson: reflexive-verbs
    wrong: Mi perro se llamo Max. → Mi perro se llama Max.
    right: Me llamo Ana.

  pronoun-of-person-who-likes:
    pattern: '@subject-start a ({possessive}/los/las/la/) {person: indirect-pronoun} ({adverb}) [le/les/se] (gusta/gustan/encanta/encantan/gustaba/gustó)'
    unless: '{noun} , a'
    replacement: '{indirect-pronoun(person)}'
    reason: 'The pronoun matches *{person}*: *{new}*, not *{old}*.'
    lesson: gustar
    wrong: A mis padres le gusta viajar. → A mis padres les gusta viajar.
    right: A mi padre y a mi madre les gusta viajar.

  gustar-with-third-person:
    pattern: '@subject-start [({owner = mi/mis/su/sus}) {person: indirect-pronoun} ({negation = no}) (se) {verb = gusta/gustan/encanta/encantan}] (mucho) ({infinitive}/el/la/los/las)'
    replacement: 'a {owner} {person} {negation} {indirect-pronoun(person)} {verb}'
    reason: 'The person who likes something is not the subject: *{new}*.'
    lesson: gustar
    wrong: Ella gusta bailar. → A ella le gusta bailar.
    right: Ella gusta a todos.

  identity-with-ser:
    pattern:
      - '@subject-start (@human-subject/yo) ({adverb}) [{ser}] (un/una) (buen/buena/gran/) {next: human}'
      - '[estoy] (un/una/) {next = estudiante/persona}'
      - '@subject-start (@human-subject/@plural-human-subject/yo) ({adverb}) [{ser}] (muy) {next: permanent-quality} (@clause-end/y/e/para/en)'
      - '[{ser}] de {next: word place-name}'
    unless:
      - (lejos/cerca/distancia/cuánto/cuántos/cuántas/kilómetros/horas/harto/harta) ... {ser} de
      - de {word place-name} (a/hasta)
    replacement: '{ser(old)}'
    reason: 'Identity, origin and character take *ser*: *{new}*, not *{old}*.'
    lesson: ser-vs-estar
    wrong: Yo estoy una estudiante. → Yo soy una estudiante. | Estoy de México. → Soy de México.
    right: >
      Allí está una amiga. |
      ¿A qué distancia está de Madrid? |
      ¿A cuántos minutos está de Madrid? |
      Está de Madrid a dos horas. |
      Mi hijo está muy responsable.

  existential-haber:
    pattern: '[{existential}] (muchos/muchas/varios/varias/unos/unas/pocos/pocas/tantos/tantas/@number/) {noun: plural-noun !time-noun}'
    replacement: '{existential(old)}'
    reason: 'For "there were", *haber* stays singular: *{new}*.'
    lesson: hay-and-numbers
    wrong: Habían muchas personas. → Había muchas personas.
    right: Habían llegado tarde.

  participle-after-haber:
    pattern: '{first = he/has/ha/hemos/han} [{participle}]'
    replacement: '{participle(old)}'
    reason: 'After *{first}* comes the participle in *-o*: *{new}*.'
    lesson: present-perfect
    wrong: Ella ha ganada. → Ella ha ganado. | He visitando Lima. → He visitado Lima.
    right: He estado visitando Lima.

  ha-before-participle:
    pattern: '@subject-start (él/ella) ({adverb}) ({clitic}) [a] (sido/tenido/hecho/estado/ganado/ayudado/vivido/trabajado/escrito/dado)'
    replacement: ha
    reason: The verb before a participle is *ha*, with a silent h.
    lesson: present-perfect
    wrong: Ella a ganado. → Ella ha ganado.
    right: Huele a ganado.

  subjunctive-after-yo:
    pattern:
      - '@subjunctive-trigger yo (no) ({clitic}) [{verb subjunctive-person}]'
      - '{trigger = espero/ojalá/para} que (no) ({clitic}) [{plain-verb subjunctive-person}]'
    unless: &subjunctive-exceptions
      - ({word !conjunction !linking-adverb} que/más) {wish-verb} que
      - que hace
      - (¿/^/sé/sabe/sabes/saber/entiendo/dime/pregunto) (y) para que
      - para que ... ?
      - '({past-verb}/{lexicon.conditional}) ... (para/sin/antes de) que'
      # After an object pronoun, que means "because".
      - (te/os/lo/la/los/las) {wish-verb} que
      - no dudo que
      - ({asking-verb}/explícame/cuéntame) para que (sirve/sirven/es/son)
    replacement: '{subjunctive(lexicon.conjugate(lexicon.tense-id(old), subjunctive-person(old)))}'
    reason: 'After *{trigger} que* the verb is subjunctive: *{new}*, not *{old}*.'
    lesson: subjunctive-wishes
    wrong: Quiere que yo estudio más. → Quiere que yo estudie más.
    right: Sabe que yo estudio mucho. | Aquí te espero que tengo tiempo.

  subjunctive-after-wish:
    pattern: '@subjunctive-trigger (tú/nosotros/@human-subject/@plural-human-subject/) (no) ({clitic}) [{subjunctive !noun !function-word}]'
    unless: *subjunctive-exceptions
    replacement: '{subjunctive(old)}'
    reason: 'After *{trigger} que* the verb is subjunctive: *{new}*, not *{old}*.'
    lesson: subjunctive-wishes
    wrong: Quiero que vienes. → Quiero que vengas. | Espero que estás bien. → Espero que estés bien.
    right: >
      Creo que vienes. |
      Quiero que vengas. |
      No dudo que tienes razón. |
      Te espero que tienes las llaves.

  going-to:
    pattern: '[voy/vas/vamos/van/va/iba/íbamos/iré/iremos/fuimos] {infinitive !noun}'
    unless:
      - '@experiencer (va/iba)'
      - (que/cuando/si/donde) (voy/vas/vamos/van/va/iba) {infinitive} ... (es/será/era)
    replacement: '{old} a'
    reason: '"Going to" needs *a* before the infinitive: *{new} {infinitive}*.'
    lesson: ir-and-near-future
    wrong: Voy comer ahora. → Voy a comer ahora.
    right: Voy a comer.

  have-to:
    pattern: '(@subject-start/y) (yo/tú/nosotros/@human-subject/) (no) [tengo/tienes/tenemos/tiene/tienen/tuve/tuvo/tuvimos/tenía] {infinitive !noun}'
    unless: '{word} (poder/deber/ser/saber/parecer)'
    replacement: '{old} que'
    reason: '"Have to" is *tener que*: *{new} {infinitive}*.'
    lesson: obligation
    wrong: Tengo trabajar hoy. → Tengo que trabajar hoy.
    right: No tengo poder.

  irregular-participle:
    pattern: (he/has/ha/hemos/han/había/está) [{irregular-participle}]
    replacement: '{irregular-participle(old)}'
    reason: 'This participle is irregular: *{new}*, not *{old}*.'
    lesson: irregular-participles
    wrong: He escribido una carta. → He escrito una carta.
    right: He vivido aquí.

  irregular-yo:
    pattern: '[{irregular-yo}]'
    replacement: '{irregular-yo(old)}'
    reason: 'The *yo* form is irregular: *{new}*, not *{old}*.'
    lesson: irregular-yo-forms
    wrong: No sabo. → No sé.
    right: No sé.

  stem-change:
    pattern: '[{stem-change}]'
    replacement: '{stem-change(old)}'
    reason: 'This verb changes its stressed vowel: *{new}*, not *{old}*.'
    lesson: stem-changing-verbs
    wrong: Quero un té. → Quiero un té.
    right: ¿Vos querés un té?

  irregular-preterite:
    pattern: '[{irregular-preterite}]'
    replacement: '{irregular-preterite(old)}'
    reason: 'This past form is irregular: *{new}*, not *{old}*.'
    lesson: preterite-irregular-stems
    wrong: Ayer hací la cena. → Ayer hice la cena.
    right: Ayer comí tarde.

  preterite-spelling:
    pattern: '[{preterite-spelling}]'
    replacement: '{preterite-spelling(old)}'
    reason: 'The spelling changes before *-é*: *{new}*, not *{old}*.'
    lesson: preterite-ar
    wrong: Llegé tarde. → Llegué tarde.
    right: Llegó tarde.

  irregular-future:
    pattern: '[{irregular-future}]'
    replacement: '{irregular-future(old)}'
    reason: 'Check the stem of this tense: *{new}*, not *{old}*.'
    lesson: future-irregular-stems
    wrong: Teneré una casa. → Tendré una casa.
    right: Comeré en casa.

  missing-reflexive-pronoun:
    pattern:
      - '@subject-start (yo/nosotros/) (no/siempre/) [levanto/levanté/acuesto/acosté/ducho/duché/levantamos/acostamos] (a las @number/tarde/temprano) (@clause-end/y/de la/para)'
      - '@subject-start (yo/nosotros/) (no/siempre/) [siento/sentí/sentimos] (muy/tan/) ({temporary-state}/feliz/triste/nervioso/nerviosa) (@clause-end/y/cuando)'
      - '@subject-start (yo/nosotros/) [gradué/graduamos] (de/en)'
      - '@subject-start (yo/nosotros/) [mudé/mudamos] a {word place-name}'
      - '@subject-start (yo/nosotros/) [divertí/divertimos] mucho (@clause-end/y/en/con)'
    replacement: '{reflexive-pronoun(old)} {old}'
    reason: 'In this sense the verb needs its pronoun: *{new}*.'
    lesson: reflexive-verbs
    wrong: Yo levanto a las siete. → Yo me levanto a las siete. | Siento muy feliz. → Me siento muy feliz.
    right: Levanto a las niñas. | Siento mucho frío.

  liking-an-activity:
    pattern: '(me/nos/le/les) [gustamos/encantamos] (mucho) @any-infinitive'
    replacement: '{misconjugated-liking(old)}'
    reason: 'The activity is the subject, so the verb is *{new}*.'
    lesson: gustar
    wrong: Nos gustamos bailar. → Nos gusta bailar.
    right: Nos gustamos mucho.

  being-born:
    pattern: '[{birth} (nacido/nacida/nacidos/nacidas)] (en/el)'
    replacement: '{birth(birth)}'
    reason: '"Was born" is one active verb: *{new}*.'
    lesson: preterite-er-ir
    wrong: Fue nacida en Lima. → Nació en Lima.
    right: Es nacida en Lima.

  missing-no:
    pattern: '^ (yo/él/ella/nosotros/) [tengo/tiene/tenemos/tenía/hice/hay/había/comí] nada (@clause-end/en/que/para)'
    replacement: no {old}
    reason: '*Nada* after the verb needs *no* before it.'
    lesson: negative-words
    wrong: Yo tengo nada. → Yo no tengo nada.
    right: Tengo nada más dos.
