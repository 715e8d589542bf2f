sets:
  # Verbs that take an infinitive with no preposition.
  auxiliary:
    words: '@plain-verb'
    matching: ^(qu(ie|e)r|quis|p(o|ue|u)d|necesit|pref|gust|encant|decid|intent|dese)
    except: intento deseo gusto encanto
  attending: { words: '@verb asistir', matching: ^asist }
  arriving: { words: '@verb llegar', matching: ^lleg }
  searching: { words: '@verb buscar buscando', matching: ^bus(c|qu) }
  listening: { words: '@verb escuchar escuchando', matching: ^escuch }

tables:
  gerund-of: { words: '@infinitive', rewrite: 'ar$>ando ([aeo])er$>$1yendo [ei]r$>iendo' }
  gerund-infinitive:
    - yendo>ir durmiendo>dormir diciendo>decir pidiendo>pedir viniendo>venir
    - { inverseOf: gerund-of }

rules:
  missing-de:
    pattern:
      - ^ [después/antes] (@any-infinitive ... ,/(la/las/mi/mis) {noun !human !humans} ,/eso ,) (yo/nosotros/él/ella/) ({clitic}) {plain-verb !lexicon.imperfect !copula}
      - '[millones/millón/miles] {plural-noun !verb-like !modifier}'
      - (tengo/tiene/tenía/tenemos) (muchas) [ganas] @any-infinitive
      - la [oportunidad] @any-infinitive
      - '[fui/fuimos/ir] (compras/vacaciones) (@clause-end/y/con/a/en)'
      - ({place-noun}/casa) (está/estaba/) (muy) [cerca/lejos/al lado/enfrente/detrás] (la/mi/su) ({place-noun}/casa) (@clause-end/y)
    unless:
      - (si/cuando) ({word}) {word} la oportunidad
      - ', {reporting-verb} (,/$/{possessive})'
    replacement: '{old} de'
    reason: '*De* is needed here: *{new}*.'
    lesson: verbs-with-prepositions
    wrong: >
      Después comer, fuimos al cine. → Después de comer, fuimos al cine. |
      Tengo ganas verte. → Tengo ganas de verte.
    right: Quiero comer y después dormir. | Antes morir que mentir. | Antes la gente, creo, leía más.

  missing-del:
    pattern: ({place-noun}/casa) (está/estaba/) (muy) [{first = cerca/lejos/al lado/enfrente/detrás} el] {place-noun} (@clause-end/y)
    replacement: '{first} del'
    reason: '*{first}* needs *de*, which joins *el*: *{new}*.'
    lesson: verbs-with-prepositions
    wrong: Mi casa está cerca el parque. → Mi casa está cerca del parque.
    right: ¿Está cerca el parque?

  de-before-que:
    pattern: (di/dio/doy/dimos/dieron/darme/darse) [cuenta] que
    replacement: cuenta de
    reason: '*Darse cuenta* keeps its *de* before *que*.'
    lesson: verbs-with-prepositions
    wrong: Me di cuenta que llovía. → Me di cuenta de que llovía.
    right: Ten en cuenta que llueve.

  missing-a:
    pattern:
      - '[{attending}] (la/las/una/un/mi/mis) (escuela/universidad/clase/clases/colegio/concierto/fiesta/boda)'
      - '[voy/fui/fuimos/viajé/ir/viajar] {word place-name} (@clause-end/y/con/en/para/por)'
      - '[voy/fui/fuimos/ir/regresé/regresamos/llegué/llegamos] ((la/mi/un/una) {place-noun}/(mi) casa) (@clause-end/y/con/para/muy/a/en)'
      - '@subject-start (@human-subject/@plural-human-subject) ({adverb}) (me/nos/) [ayuda/ayudan/ayudó/enseña/enseñó/enseñaron/invitó/inspira/motiva] @any-infinitive'
    unless:
      - ({clitic}/que/^/,) {attending lexicon.el !lexicon.yo}
      - '{attending} {article} {noun} (entera/entero/completa/completo)'
      - (a/al) ... (asistió/asistieron)
    replacement: '{old} a'
    reason: '*{old}* needs *a* here: *{new}*.'
    lesson: verbs-with-prepositions
    wrong: Asistí la clase. → Asistí a la clase. | Quiero ir España. → Quiero ir a España.
    right: Quiero visitar España. | Ayer asistió la clase entera.

  missing-al:
    pattern:
      - '[{first: attending} el] (colegio/concierto)'
      - '[{first = voy/fui/fuimos/ir/regresé/regresamos/llegué/llegamos} el] {place-noun masculine-noun} (@clause-end/y/con/para/muy/a/en)'
    unless: '{attending lexicon.el} el colegio'
    replacement: '{first} al'
    reason: '*{first}* needs *a*, which joins *el*: *{new}*.'
    lesson: verbs-with-prepositions
    wrong: Fui el banco. → Fui al banco.
    right: Fuimos el centro de atención. | Asistió el colegio entero.

  infinitive-without-preposition:
    pattern:
      - '[{first: auxiliary} (a/de)] @any-infinitive'
      - '[{first = espero/quiero/necesito/necesita/necesitamos/necesitaba/debo/debemos} que] @any-infinitive'
      - '(es/era/fue) (muy) [{first = importante/necesario/difícil/fácil/divertido/imposible/posible} a] @any-infinitive'
    unless:
      - a (ver/partir/pesar/morir/rabiar/decir verdad/saber)
      - que @any-infinitive ... (sea/fuera/valga/cueste/resulte/tenga/ayude/haga/sirva/guste/vuelva/deje)
      - (más/menos/antes/mejor) ... que @any-infinitive
      - de (comer/beber/tomar/cenar/desayunar/almorzar)
      - (que/qué/más/menos/algo/nada) (no) (@experiencer) {auxiliary} de
      - (me/te/se/nos) (decidí/decidió/decidimos/decidieron/decido/decide/decides/decidiste/deciden/decidía)
      - ({experiencer-verb}/prefiero/prefieres/prefiere) de
      - (espero/quiero) que @any-infinitive ... {clitic} {word}
    replacement: '{first}'
    reason: The infinitive follows *{first}* directly, with no word between.
    lesson: verbs-with-prepositions
    wrong: Quiero a viajar. → Quiero viajar. | Necesito que estudiar. → Necesito estudiar.
    right: >
      ¿Qué quieres de comer? |
      Se decidió a viajar. |
      Es lo que me gusta de viajar. |
      ¿Qué cosas te gustan de vivir aquí? |
      Espero que estudiar no te canse.

  infinitive-for-gerund:
    pattern:
      - '{first = de/para/sin} [{gerund-infinitive}]'
      - '@subject-start (a mí) ({adverb}) @experiencer {first: liking-verb} [{gerund-infinitive}]'
    unless:
      - (se/no/me/tren/autobús) para
      - (infinitivo/significado/traducción/pronunciación) de
    replacement: '{gerund-infinitive(old)}'
    reason: 'After *{first}*, Spanish uses the infinitive where English has "-ing": *{new}*.'
    lesson: infinitive-phrases
    wrong: Antes de saliendo, como. → Antes de salir, como. | Me gusta nadando. → Me gusta nadar.
    right: Sigo nadando. | ¿Cuál es el infinitivo de durmiendo?

  infinitive-after-preposition:
    pattern:
      - '{first = para/sin/después de/antes de} [{unambiguous-verb}]'
      - '(voy/vas/va/vamos/van) {first = a} [{unambiguous-verb}]'
      - '@subject-start (yo/nosotros/él/ella/) (no) (tengo/tenemos/tiene/tuve/tenía) {first = que} [{unambiguous-verb !copula}]'
    unless: ['(se/no/me/cuando/si/que/nunca/donde) para', '{word} hace', 'para {copula}']
    replacement: '{lexicon.lemma(old)}'
    reason: 'A verb after *{first}* stays in the infinitive: *{new}*.'
    lesson: infinitive-phrases
    wrong: Vamos a comemos. → Vamos a comer. | Estudio para aprendo. → Estudio para aprender.
    right: Es para uso personal. | Cuando para salimos.

  object-without-preposition:
    pattern:
      - '[{verb: searching} por] (un/una/mi/mis/su/sus/) (cosas/trabajo/apartamento/llaves/regalo/hotel/restaurante/cartera)'
      - '@subject-start (yo/nosotros/estoy/) [{verb: searching} para] (un/una/) (cosas/trabajo/apartamento/hotel/restaurante/lugar)'
      - '[{verb: listening} a] (la/su/sus/) (música/canciones)'
    unless: (me/te/lo/la/nos) {searching}
    replacement: '{verb}'
    reason: '*{verb}* takes its object directly, with no preposition.'
    lesson: verbs-with-prepositions
    wrong: Busco por mis llaves. → Busco mis llaves. | Escucho a música. → Escucho música.
    right: Busco por la casa. | Escucho a mi madre.

  arriving-at:
    pattern: '{verb: arriving} [en] ({word place-name}/(el/la/mi) {place-noun}/casa/clase) (@clause-end/y/a (la una/las)/tarde/con)'
    replacement: a
    reason: '*{verb}* takes *a* before the place, not *en*.'
    lesson: verbs-with-prepositions
    wrong: Llegamos en Madrid a las dos. → Llegamos a Madrid a las dos.
    right: Llegamos en tren. | Llegué en clase turista. | El verano llega en Chile a finales de año.

  por-for-cause:
    pattern:
      - (famoso/famosa/conocido/conocida) [para] ((su/sus) {noun !human !humans !time-noun !uncounted}/ser)
      - (estoy/estaba/estamos/estábamos) (muy/tan/) (feliz/felices/emocionado/emocionada/emocionados/agradecido/agradecida) [para] (@any-infinitive/{possessive})
      - (^/,) [para] ejemplo ,
    unless:
      - (su/sus) (edad/familia/generación/público/pueblo/país/comunidad)
      # Too excited to do it.
      - para (dormir/dormirme/comer/hablar/pensar/esperar/estudiar/trabajar/concentrarme)
      - demasiado {word} para
      - para ser (tan/{weekday}/{possessive})
    replacement: por
    reason: This phrase takes *por*, not *para*.
    lesson: por-vs-para
    wrong: Es famosa para sus canciones. → Es famosa por sus canciones.
    right: >
      Es muy famosa para su edad. |
      Es muy famoso para ser tan joven. |
      Estoy muy feliz para ser lunes.

  more-than-number:
    pattern: '(@have/hace/por/durante/dura/duró/cuesta/costó/esperé/esperamos/pasé/pasamos) (más/menos) [que] @number (años/horas/días/meses/minutos/semanas/veces/millones/dólares)'
    unless:
      - (no/nunca/nada/ni/sin/vale/valen/nadie) ... (más/menos) que
      - '{time-noun} (atrás/antes/después)'
    replacement: de
    reason: Before a number, "than" is *de*, not *que*.
    lesson: comparatives
    wrong: Duró más que dos horas. → Duró más de dos horas.
    right: No tengo más que dos horas. | Cansa más que dos horas de gimnasio.

  than-before-pronoun:
    pattern: ((más/menos) {adjective}/mayor/menor/mejor) [de] yo
    replacement: que
    reason: In a comparison, "than" is *que*.
    lesson: comparatives
    wrong: Es más alto de yo. → Es más alto que yo.
    right: Es el más alto de nosotros.

  as-in-comparison:
    pattern: tan {adjective} [que] (yo/tú/él/ella/(mi/su/tu) {human}) (./?/!)
    unless: . . .
    replacement: como
    reason: '"As … as" is *tan … como*.'
    lesson: comparatives
    wrong: Es tan alta que su madre. → Es tan alta como su madre.
    right: Es tan alta que su madre se sorprende.

  infinitive-as-subject:
    pattern: '^ [{gerund-infinitive}] es (mi/(un/una) (deporte/actividad/pasatiempo)/(muy) importante)'
    replacement: '{gerund-infinitive(old)}'
    reason: 'An activity as the subject is an infinitive: *{new}*.'
    lesson: infinitive-phrases
    wrong: Corriendo es mi pasión. → Correr es mi pasión.
    right: Practicando es como se aprende. | Caminando es una hora. | Cocinando es un desastre.
