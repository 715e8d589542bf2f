sets:
  temporary-state: >
    cansada cansado cansados cansadas enojado enojada enojados enojadas preocupado preocupada
    emocionado emocionada contento contenta contentos contentas ocupado ocupada enfermo enferma
  feeling: hambre sed sueño miedo prisa
  conjugated:
    words: '@present.yo @present.el'
    except: '@noun nada como sé es está va hace'
  reflexive: >
    relajar duchar bañar levantar despertar acostar sentar divertir vestir quedar casar mudar graduar
    lavar cepillar dormir sentir ir poner preparar
  wellbeing: bien mal
  liking-verb: gusta encanta gustaría encantaría
  modal: quiero puedo necesito debo queremos podemos
  wish-verb: quiero quieres quiere queremos espero esperamos necesito prefiero ojalá
  # Other third-person forms are also commands: tú come.
  never-command: tiene va puede quiere hace dice viene sale pone sabe necesita

tables:
  estar: soy>estoy eres>estás es>está somos>estamos son>están
  tener: >
    soy>tengo eres>tienes es>tiene somos>tenemos son>tienen estoy>tengo estás>tienes está>tiene
    estamos>tenemos están>tienen era>tenía
  person: >
    yo>yo tú>tu él>el ella>el usted>el nosotros>nosotros nosotras>nosotros ellos>ellos ellas>ellos
    ustedes>ellos
  pronoun-class: él>ms ella>fs ellos>mp ellas>fp
  plural-liking: gusta>gustan encanta>encantan interesa>interesan duele>duelen gustaba>gustaban
  singular-liking: { inverseOf: plural-liking }
  required-form: { words: '@liking-verb @modal', value: infinitive }
  verb-ending: ms> fs> fa> mp>n fp>n
  linking-preposition:
    - words: >
        aprender aprendo aprendí aprendió aprendiendo empezar empiezo empecé empezó empezamos empezaron
        comenzar comencé comenzó comenzaron aspiro aspira
      value: a
    - { words: trato traté trató tratar tratando acabo acabamos, value: de }
  fixed-preposition: depende>de dependen>de enamoré>de enamoró>de enamorarse>de soñé>con soñaba>con soñar>con
  liking: ms>gusta fs>gusta fa>gusta mp>gustan fp>gustan
  third-plural: [es>son, { words: '@present.el', rewrite: $>n }]
  third-singular: { inverseOf: third-plural }
  definite-article: ms>el fs>la mp>los fp>las fa>el
  subjunctive:
    - >
      eres>seas es>sea son>sean estás>estés está>esté están>estén vas>vayas va>vaya van>vayan hay>haya
      sabes>sepas sabe>sepa saben>sepan
    - { pairs: '@lexicon.subjunctive', only: '@present' }
  irregular-participle: >
    hacido>hecho escribido>escrito abrido>abierto ponido>puesto volvido>vuelto rompido>roto
    morido>muerto veído>visto cubrido>cubierto descubrido>descubierto resolvido>resuelto
  irregular-yo: sabo>sé teno>tengo tieno>tengo haco>hago hazo>hago pono>pongo conoco>conozco conozo>conozco
  stem-change: >
    quero>quiero quere>quiere queren>quieren tenen>tienen dormo>duermo dorme>duerme
    prefero>prefiero prefere>prefiere entendo>entiendo jugan>juegan
  irregular-preterite: >
    tení>tuve tenió>tuvo tenieron>tuvieron hací>hice hació>hizo hacieron>hicieron podí>pude podió>pudo
    ponió>puso sabió>supo querió>quiso venió>vino deció>dijo dijieron>dijeron trajieron>trajeron
    andé>anduve hico>hizo
  preterite-spelling: >
    llegé>llegué jugé>jugué pagé>pagué buscé>busqué tocé>toqué sacé>saqué practicé>practiqué
    empezé>empecé comenzé>comencé almorzé>almorcé

patterns:
  age: '@number (años/año)'

rules:
  age-with-tener:
    pattern:
      - '[soy/eres/somos] @age'
      - '[estoy] @age (@clause-end/de edad)'
      - (él/ella/usted/yo/(mi/su) {person-noun}/(mi/su) (madre/padre)) [es/era] @age
      - cuántos años [eres]
    unless: '@age (mayor/menor/mayores/menores/más/menos)'
    replacement: '{tener(old)}'
    reason: 'Age is something you have in Spanish: *{new}*, not *{old}*.'
    lesson: tener
    wrong: Soy 20 años. → Tengo 20 años. | Mi hermano es diez años. → Mi hermano tiene diez años.
    right: Soy dos años mayor que tú. | Son veinte años de trabajo.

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
      - '[soy/eres/somos] (muy) {state: wellbeing} (@clause-end/y/gracias)'
    replacement: '{estar(old)}'
    reason: '*{state}* says how someone is right now, so it takes *{new}*, not *{old}*.'
    lesson: ser-vs-estar
    wrong: Soy cansado. → Estoy cansado. | Soy muy bien, gracias. → Estoy muy bien, gracias.
    right: El viaje es cansado. | Soy bien alto. | Soy enfermo crónico.

  location-with-estar:
    pattern:
      - '@clause-start (yo/nosotros/ahora/hoy/) [soy/somos] en (casa/la escuela/el trabajo/la oficina/el parque/el hotel/la playa/{name}) (@clause-end/ahora/hoy)'
      - dónde [es] (el baño/el banco/el hotel/la estación/el museo/la farmacia) (más cercano/más cercana)
    replacement: '{estar(old)}'
    reason: 'Where someone or something is takes *estar*: *{new}*, not *{old}*.'
    lesson: ser-vs-estar
    wrong: Soy en casa. → Estoy en casa.
    right: La fiesta es en casa. | Así soy en casa.

  progressive-with-estar:
    pattern: '@clause-start (yo/tú/nosotros/) (no) [soy/eres/somos] {gerund !noun !function-word}'
    unless: (soy/eres) (fernando/orlando/armando/rolando/blando/nando)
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
    replacement: '{plural-liking(old)}'
    reason: 'The verb agrees with *{noun}*, which is plural: *{new}*.'
    lesson: gustar
    wrong: Me gusta los perros. → Me gustan los perros.
    right: Me gusta los domingos ir al parque.

  article-after-gustar:
    pattern: '@clause-start (a mí/también/) (no) @experiencer [{stem = gusta/encanta}(n) ({degree = mucho})] {noun: class !time-noun !modifier !infinitive !conjugated !person-noun !verb-like} ($/,/porque/de/con)'
    unless:
      - (gustan/encantan) (mucho) {singular-noun}
      - (mamá/papá/gracias/hombre/mujer/amor/cariño/gente/parte/cantidad)
      - (gustan/encantan) {plural-noun} (de/con/,)
    replacement: '{stem}{verb-ending(class(noun))} {degree} {definite-article(class(noun))}'
    reason: 'The thing liked is the subject and takes its article: *{new} {noun}*.'
    lesson: gustar
    wrong: Me gusta música. → Me gusta la música. | Me gusta gatos. → Me gustan los gatos.
    right: Me gustan películas como esa. | Me gusta Madrid.

  a-before-person-who-likes:
    pattern: '@clause-start [él/ella/ellos/ellas/nosotros/usted/mi/mis/su] ({relative}) (no/también/) (le/les/nos) {verb: liking-verb} (mucho) {infinitive}'
    unless: (mi/mis/su) (no/también/le/les/nos)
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
    unless: '(que/cuando/si/como/se/un/el/buen/mal) {linking-preposition}'
    replacement: '{verb} {linking-preposition(verb)}'
    reason: '*{verb}* needs *{linking-preposition(verb)}* before an infinitive such as *{infinitive}*.'
    lesson: verbs-with-prepositions
    wrong: >
      Quiero aprender bailar. → Quiero aprender a bailar. |
      Trato estudiar. → Trato de estudiar.
    right: Quiero aprender, bailar y cantar.

  preposition-after-verb:
    pattern:
      - '{verb = depende/dependen} [en] (el/la/los/las/mi/tu/su)'
      - '{verb = enamoré/enamoró/enamorarse} [con] (él/ella/{name})'
      - '{verb = soñé/soñaba/soñar} [de/sobre] {infinitive}'
    unless: en (la mayoría/el fondo/su totalidad/su mayoría/la práctica/la actualidad)
    replacement: '{fixed-preposition(verb)}'
    reason: '*{verb}* goes with *{new}*, not *{old}*.'
    lesson: verbs-with-prepositions
    wrong: Depende en la hora. → Depende de la hora.
    right: Depende en parte de ti.

  me-llamo-es:
    pattern: '^ (hola ,/hola/yo/) [me llamo es] {word}'
    replacement: me llamo
    reason: '*Me llamo* already means "my name is", so it takes no *es*.'
    lesson: reflexive-verbs
    wrong: Me llamo es Ana. → Me llamo Ana.
    right: Mi nombre es Ana.

  liking-one-thing:
    pattern: '@clause-start (a mí) (no) @experiencer [{singular-liking}] (mucho) ((el/la) {thing: singular-noun !time-noun !collective-noun}/{thing: infinitive}) $'
    replacement: '{singular-liking(old)}'
    reason: 'The verb agrees with *{thing}*, which is singular: *{new}*.'
    lesson: gustar
    wrong: Me gustan el café. → Me gusta el café. | Me gustan bailar. → Me gusta bailar.
    right: Me gustan el café y el té.

  infinitive-after-verb:
    pattern:
      - '@clause-start (a mí/yo/también/) (no) @experiencer {first: liking-verb} [{conjugated}]'
      - '@clause-start (yo) (no) {first: modal} [{conjugated}]'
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
    replacement: '{present(verb, person(pronoun))}'
    reason: With *{pronoun}* the verb is *{new}*, not *{old}*.
    lesson: present-ar
    wrong: Yo tiene un gato. → Yo tengo un gato. | Nosotros vivir aquí. → Nosotros vivimos aquí.
    right: >
      Ana y yo somos amigos. |
      Tú come y calla. |
      Yo hace años que no fumo. |
      Para ella son importantes.

  verb-after-plural-subject:
    pattern: '^ (mis/tus/sus/nuestros/nuestras/los/las) {noun: plural-noun !time-noun !verb-like} ({quality-form}) (no) [es/está/tiene/vive/trabaja/habla/incluye/va/quiere]'
    unless: es (lo/que/un/una/el/la/mi/algo)
    replacement: '{third-plural(old)}'
    reason: '*{noun}* is plural, so the verb is *{new}*, not *{old}*.'
    lesson: present-er-ir
    wrong: Mis padres vive en Lima. → Mis padres viven en Lima.
    right: Los lunes trabaja mucho. | Las matemáticas es mi clase favorita.

  gente-is-singular:
    pattern: '(^/pero/porque) la gente (no) [tienen/están/viven/hablan/quieren/van/comen/piensan]'
    replacement: '{third-singular(old)}'
    reason: '*La gente* is singular in Spanish, so the verb is *{new}*.'
    lesson: present-er-ir
    wrong: La gente hablan rápido. → La gente habla rápido.
    right: Los problemas de la gente tienen solución.

  subjunctive-after-wish:
    pattern: '{wish: wish-verb} que (tú/él/ella/usted/ustedes/ellos/) (no) (me/te/se/lo/le/nos/) [{subjunctive}]'
    unless: ['(que/más) {wish-verb} que', 'que hace']
    replacement: '{subjunctive(old)}'
    reason: 'After *{wish} que* the verb is subjunctive: *{new}*, not *{old}*.'
    lesson: subjunctive-wishes
    wrong: Quiero que vienes. → Quiero que vengas. | Espero que estás bien. → Espero que estés bien.
    right: Creo que vienes. | Quiero que vengas.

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
    pattern: '@clause-start (yo/tú/nosotros/) (no) [tengo/tienes/tenemos] {infinitive !noun}'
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
