sets:
  # Spellings that the dictionary lacks but that are right: voseo and other commands with a pronoun,
  # the 2010 reform's monosyllables, and variants with another stress.
  valid-spelling:
    - >
      guion truhan ion crie crio fie fio guie guio lie lio rio frio hui flui pie pio video videos periodo
      periodos futbol beisbol basquetbol chofer choferes coctel cocteles icono iconos zodiaco cardiaco
      policiaco austriaco austriaca olimpiada olimpiadas elite karate reuma kerosen pudin bumeran
      super mini min max mama papa bebe porfa finde uber
    - words: '@lexicon.accented'
      matching: '([aei](me|te|nos|l[aeo]s?)|iac[oa]s?)$'
      except: >
        pelicula peliculas ojala oceanos huerfanos organos platanos limite tramite satelite
        escandalo murcielago petalo petalos
  # Accent errors so frequent that they outweigh a rare word or name with the same spelling.
  frequent-error: >
    dia dias adios frio manana senor senora senorita ninos ninas pequenos cumpleanos suenos extranos
    dificiles faciles utiles senales terminos
  name-lookalike: >
    rocio belen asuncion concepcion encarnacion purificacion salome maximo angelica candido placido
    prospero america cesar damian delfin serafin fermin calderon chacon galan guzman roldan
    falcon pinzon rubi ambar jazmin mejia macias marin millan tristan lazaro ursula fatima
  unaccented:
    - words: '@lexicon.accented'
      except: '@valid-spelling @lexicon.foreign @lexicon.name @name-lookalike'
    - '@frequent-error'
  english-lookalike:
    words: '@lexicon.accented'
    only: '@lexicon.foreign'
    except: '@valid-spelling @frequent-error'
  english-word:
    words: '@lexicon.foreign'
    matching: ^[a-z]{3,7}$
    except: '@lexicon.common @lexicon.verb @pack.text'
  pronoun-verb:
    words: '@present.el tenía estaba fue quería podía dijo hizo tuvo ha había'
    except: '@noun haz sale vale debe'
  first-person: { valuesOf: stem-with-o }
  gerund: { matching: '(ando|iendo|yendo)$' }

tables:
  accented:
    - { pairs: '@lexicon.accented', only: '@unaccented @english-lookalike' }
    - >
      frio>frío compañia>compañía compañias>compañías tenian>tenían teniamos>teníamos eramos>éramos
      manana>mañana ademas>además ojala>ojalá ire>iré simpatico>simpático arboles>árboles
      jamas>jamás nacio>nació naci>nací salio>salió empece>empecé serian>serían sera>será
    # Without its accent the future is a subjunctive that survives only in legal texts.
    - { inverseOf: unaccented-future }
  unaccented-future: { valuesOf: future, rewrite: é$>e }
  future: { words: '@infinitive', matching: ...ar$, rewrite: $>é }
  # Nouns and adjectives that are a verb form without their accent: número, numero.
  accented-noun:
    pairs: '@lexicon.accented-noun'
    only: '@lexicon.verb'
    except: '@function-word @present @pack.text amen barbara equivoca equivocas ganan indica ordeno paramos'
  question-word: >
    que>qué como>cómo donde>dónde adonde>adónde cuando>cuándo quien>quién quienes>quiénes cual>cuál
    cuales>cuáles cuanto>cuánto cuanta>cuánta cuantos>cuántos cuantas>cuántas
  preterite-in-o: { words: '@first-person', except: '@function-word llamo', rewrite: o$>ó }
  preterite-in-e: { valuesOf: stem-with-e, except: '@function-word', rewrite: e$>é }
  preterite: '@preterite-in-o @preterite-in-e'
  stem-with-o:
    words: '@infinitive casar mudar graduar enamorar divorciar'
    except: dar estar andar
    rewrite: ar$>o
  stem-with-e: { words: '@stem-with-o', rewrite: car$>que gar$>gue zar$>ce ar$>e }
  estar-accent: esta>está estas>estás
  homograph: >
    ingles>inglés frances>francés anos>años cafe>café tenia>tenía tenias>tenías sabia>sabía
    seria>sería bano>baño ano>año si>sí se>sé mama>mamá papa>papá
  misplaced-accent:
    - fué>fue fuí>fui dió>dio vió>vio ví>vi dí>di tí>ti ésto>esto éso>eso
    # A stressed last syllable may be voseo or a past form, and a final pronoun may be a command.
    - pairs: '@lexicon.misaccented'
      matching: (?<![áéíó]s?|me|te|se|nos|l[aeo]s?)$
      except: >
        sólo ésta éstas éstos ésa ésas ésos aquél guión vídeo vídeos período chófer ícono fútbol futból
        éx cóctel élite @lexicon.foreign

rules:
  missing-accent:
    pattern: '[{accented !english-lookalike}]'
    unless: ['{capitalized} {name}', '(llamo/llama/llamas/apellido) {word}']
    replacement: '{accented(old)}'
    reason: '*{new}* needs its written mark: there is no word *{old}*.'
    lesson: written-accents
    wrong: >
      Tambien me gusta la musica. → También me gusta la música. |
      Hablo espanol. → Hablo español.
    right: >
      Maria y Simon viven aquí. |
      El guion es bueno. |
      Decime la hora. |
      Hablo y practico mucho.

  missing-accent-on-lookalike:
    pattern: '(el/la/un/una/mi/tu/su/los/las/mis/sus/del/al/otro/este) [{english-lookalike}]'
    unless:
      - '{english-lookalike} {english-word}'
      - '{word} (maria/martin/simon/victor/benjamin/angeles/paris)'
    replacement: '{accented(old)}'
    reason: In Spanish this word is written *{new}*, not *{old}*.
    lesson: written-accents
    wrong: Quiero un cafe. → Quiero un café. | Veo la television. → Veo la televisión.
    right: ¿Cómo se dice television?

  accent-on-homograph:
    pattern:
      - (hablo/hablas/habla/hablamos/hablan/hablar/estudio/estudiar/aprender/aprendo/en/soy/de) [ingles/frances]
      - (@number/cuántos/cuantos/muchos/unos/varios/pocos/los) [anos]
      - (este/cada/próximo/último/primer/hace un) [ano]
      - el [ano] (pasado/próximo/que viene/nuevo)
      - ^ [si] (, (claro/gracias/por favor/me gusta/yo/es/tengo/quiero/soy)/!)
      - (^/yo/,) no (lo) [se] (,/!/$)
      - (quiero/tomo/tomar/bebo/beber/de/con) [cafe]
      - (^/y/pero/también/solo/yo/tú/él/el/ella/no/que/cuando/porque) [tenia/tenias]
      - (el/al/del/un) [bano]
      - (^/y/pero/,) (mi/su) [mama/papa] (es/era/fue/tiene/trabaja)
      - '[tenia] ({digits}/{number-word}/un/una/que/mucho/mucha/muchos/muchas/miedo/dinero)'
      - ({masculine-noun}/{adjective.ms !plain-adjective}/ideal/y/,/^) [seria] (un/una/mi/el/la/muy)
      - (^/yo/no/porque/pero/y/ya) [se] (que/qué/cómo/si/dónde/mucho/nada)
      - (yo/él/lo/^ no) [sabia]
      - (^/eso/que/no/también/día/viaje/lugar) [seria] (un/una/muy/mejor/bueno/genial/{adjective.ms}/{infinitive})
      - mi [mama/papa] (es muy/tiene/trabaja/vive/se llama/y yo/y mi/siempre/me)
      - (con/a) mi [mama/papa] (@clause-end/y/a/en)
    unless: [se . ., (la/una) tenia]
    replacement: '{homograph(old)}'
    reason: Here the word is *{new}*, with its written mark, not *{old}*.
    lesson: written-accents
    wrong: >
      Hablo ingles. → Hablo inglés. |
      Tengo 20 anos. → Tengo 20 años. |
      No sabia eso. → No sabía eso.
    right: Es una mujer sabia y seria. | Quiero una papa.

  accent-on-noun:
    pattern:
      - (un/su/sus/mis/tus/del/al/muy/cada) [{accented-noun}]
      - (^/en/con/por/de/es/era/fue/tengo/tiene/hay) (mi/una) [{accented-noun}]
      - (en/con/por/de/para/a/es/era/fue/gusta) (el/la/los/las/tu) [{accented-noun}]
      - (el/la/los/las) [ultimo/ultima/ultimos/ultimas/numero/pagina]
    replacement: '{accented-noun(old)}'
    reason: 'Here the word is *{new}*; *{old}* without its mark is a verb form.'
    lesson: written-accents
    wrong: Es mi numero. → Es mi número. | Fue el ultimo día. → Fue el último día.
    right: Ella la practica. | Yo lo publico.

  accent-on-preterite:
    pattern:
      - se (me/te/le/nos/) [caso/mudo/enamoro/divorcio/quedo/olvido/acabo]
      - ^ (ayer/anoche) (él/ella/se) (se) [{preterite-in-o}]
      - ^ (ayer/anoche) (yo) (no) (me/lo/le/) [{preterite-in-e}]
    unless: (no/lo/yo/ya) se
    replacement: '{preterite(old)}'
    reason: 'The past form is stressed on its ending: *{new}*.'
    lesson: preterite-ar
    wrong: Ayer compre pan. → Ayer compré pan. | Ella se quedo aquí. → Ella se quedó aquí.
    right: Quiero que compre pan.

  question-word-accent:
    pattern:
      - ¿ (y) (de/a/en/con/para/por/desde/hasta/) [donde/adonde/quien/quienes/cual/cuales/cuanto/cuanta/cuantos/cuantas]
      - ¿ (y) [como] (estás/estas/está/esta usted/están/te llamas/se llama/se dice/se escribe/es/son/te va/puedo)
      - ¿ (y) [cuando] (es/son/empieza/abre/cierra/sale/llega/vienes/vuelves)
      - ¿ (y) (a/de/en/) [que] (tal/hora/significa/haces/pasa/desea/día/tipo/es (esto/eso))
      - ^ [como] (estás/estas/te llamas/se llama) ?
      - ^ (de) [donde] (está/esta/están/estan/vives/vive/eres/es/trabajas) ... ?
    unless:
      - '{question-word} ... ,'
      - ¿ (cuanto/cuantos/cuanta/cuantas) (más/menos/antes)
      - donde (siempre/{name}/mi/tu/su/yo/tú/el/la)
    replacement: '{question-word(old)}'
    reason: 'A question word carries an accent: *{new}*.'
    lesson: question-words
    wrong: >
      ¿Donde vives? → ¿Dónde vives? |
      Hola, ¿como estas? → Hola, ¿cómo estás? |
      ¿Que hora es? → ¿Qué hora es?
    right: ¿Como pan o arroz? | ¿Cuando llegas, me llamas? | ¿Que no vienes? | ¿Donde siempre?

  why-in-two-words:
    pattern: ¿ (y) [porqué/por que]
    replacement: por qué
    reason: '"Why" is *por qué*: two words, with an accent.'
    lesson: question-words
    wrong: ¿Por que estudias? → ¿Por qué estudias?
    right: ¿Porque llueve? | No sé el porqué.

  estar-accent:
    pattern:
      - '[esta/estas] (bien/mal/aquí/allí/cerca/lejos) (@clause-end/de/del)'
      - '[esta/estas] (@degree) {state} (@clause-end/y/hoy/con/de/por/en)'
      - '(^/pero/porque/siempre/no/ahora/también/que) [esta] (muy {adjective}/{gerund})'
      - (siempre/nunca/todavía/se/^ no) [esta] (en/con/{adjective state-adjective}/allí/aquí/ahí)
      - (dónde/cómo/él/ella/usted/tú) (no) [esta/estas] (@clause-end/en/el/la/los/las/mi/tu/su/usted/{name}/{gerund})
      - '@clause-start (el/la/mi/tu/su) {singular-noun} (no) [esta] (en/muy/{gerund}/{state-adjective} (@clause-end/de/con))'
    unless:
      - '{preposition} (esta/estas) (aquí/allí/cerca/lejos/bien/mal/alto/bajo/rápido/seguro)'
      - (y/pon/deja/quiero/prefiero/tengo/hice/hago) (esta/estas)
      - (esta/estas) (cuando/bajo/rápido/seguro/lento)
    replacement: '{estar-accent(old)}'
    reason: The verb is *{new}*, with an accent; *{old}* points at something, like "this".
    lesson: estar
    wrong: >
      ¿Dónde esta el baño? → ¿Dónde está el baño? |
      Mi padre esta cansado. → Mi padre está cansado.
    right: Esta casa es mía. | Pon esta aquí. | Vi a ella esta mañana. | Prefiero esta en azul.

  el-pronoun:
    # Later in a sentence the better fix is often to drop the pronoun, so the rule stays silent.
    pattern:
      - ^ [el] (no/también/siempre/nunca/) (me/te/se/le/lo/nos/) {pronoun-verb}
      - (con/para/de/sin/por/a) [el] (./?/!/le/no le/porque/pero/y yo/y su/y a/es/son/cuando)
    unless: [el . ., el porque de]
    replacement: él
    reason: '*Él* with an accent means "he" or "him"; *el* means "the".'
    lesson: written-accents
    wrong: El es mi amigo. → Él es mi amigo. | Voy con el. → Voy con él.
    right: El vino es bueno. | El poder es peligroso. | Voy con el...

  tu-pronoun:
    pattern: ['[tu] (no) {verb: present.tu !noun}', 'y [tu] ?']
    replacement: tú
    reason: '*Tú* with an accent means "you"; *tu* means "your".'
    lesson: written-accents
    wrong: Tu eres alto. → Tú eres alto. | Bien, ¿y tu? → Bien, ¿y tú?
    right: ¿Y tu hermano?

  mi-pronoun:
    pattern:
      - a [mi] (no/también/tampoco/) me
      - (para/a/de/por/sin) [mi] (también/tampoco/) (./,/?/!)
    unless: mi . .
    replacement: mí
    reason: '*Mí* with an accent means "me"; *mi* means "my".'
    lesson: prepositional-pronouns
    wrong: A mi me gusta. → A mí me gusta. | Es para mi. → Es para mí.
    right: Es para mi madre.

  mas-accent:
    pattern: '{word !name} [mas]'
    unless: mas (no/nunca/yo/él/ella/nadie/sin/ya/se/me/te/le/lo/el/la/los/las/{pronoun-verb})
    replacement: más
    reason: '"More" is *más*, with an accent.'
    lesson: comparatives
    wrong: Es mas alto que yo. → Es más alto que yo.
    right: Quise ir mas no pude.

  misplaced-accent:
    pattern: '[{misplaced-accent}]'
    replacement: '{misplaced-accent(old)}'
    reason: 'Check the accent: the word is *{new}*, not *{old}*.'
    lesson: written-accents
    wrong: Fué para tí. → Fue para ti. | Tambíen tengo un exámen. → También tengo un examen.
    right: Es sólo para mí. | ¿Vos tenés tiempo?
