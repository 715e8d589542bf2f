sets:
  # Spellings that the dictionary lacks but that are right: voseo and other commands with a pronoun,
  # the 2010 reform's monosyllables, and variants with another stress.
  valid-spelling:
    - >
      guion truhan ion crie crio fie fio guie guio lie lio rio frio hui flui pie pio video videos periodo
      periodos futbol beisbol basquetbol chofer choferes coctel cocteles icono iconos zodiaco cardiaco
      policiaco austriaco austriaca olimpiada olimpiadas elite karate reuma kerosen pudin bumeran
      super mini min max mama papa bebe porfa finde uber uni dire mani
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
  sentence-adverb: tambien despues ademas todavia aqui alli quizas ojala segun
  english-lookalike:
    words: '@lexicon.accented'
    only: '@lexicon.foreign'
    except: '@valid-spelling @frequent-error'
  english-word:
    words: '@lexicon.foreign'
    matching: ^[a-z]{3,7}$
    except: '@lexicon.common @lexicon.verb @pack.text'
  pronoun-verb:
    - { words: '@present.el ha había', except: '@noun haz sale vale debe' }
    - { words: '@lexicon.el', only: '@unambiguous-verb', except: vale debe }
    - era
  first-person: { valuesOf: stem-with-o }
  # Events, which a learner tells in the past rather than in the present.
  event-in-o: >
    gano llego compro termino paso dejo creo lanzo entro olvido invito regalo cambio enseño grabo publico
    regreso robo mato salvo participo logro
  gerund: { matching: '(ando|iendo|yendo)$' }
  command-with-pronoun: { matching: '[áéíóú].*[ae](me|nos)$' }

tables:
  accented:
    - { pairs: '@lexicon.accented', only: '@unaccented @english-lookalike' }
    - >
      frio>frío montanas>montañas cai>caí compañia>compañía compañias>compañías tenian>tenían teniamos>teníamos eramos>éramos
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
  preterite-in-o: { words: '@first-person', except: '@function-word', rewrite: o$>ó }
  preterite-in-e: { valuesOf: stem-with-e, except: '@function-word', rewrite: e$>é }
  preterite: '@preterite-in-o @preterite-in-e'
  stem-with-o:
    words: '@infinitive casar mudar graduar enamorar divorciar'
    except: dar estar andar
    rewrite: ar$>o
  stem-with-e: { words: '@stem-with-o', rewrite: car$>que gar$>gue zar$>ce ar$>e }
  needless-accent: { words: '@noun @lexicon.plural', rewrite: iones$>iónes al$>ál dad$>dád }
  estar-accent: esta>está estas>estás
  homograph: >
    ingles>inglés frances>francés anos>años cafe>café tenia>tenía tenias>tenías sabia>sabía
    seria>sería bano>baño ano>año si>sí se>sé mama>mamá papa>papá te>té hacia>hacía
    continua>continúa ultimo>último publica>pública publico>público magnifico>magnífico
    magnifica>magnífica practica>práctica rio>río montana>montaña sueno>sueño
  unstressed: mí>mi tú>tu él>el está>esta éste>este
  misplaced-accent:
    - fué>fue fuí>fui dió>dio vió>vio ví>vi dí>di tí>ti ésto>esto éso>eso
    - >
      dijó>dijo dijé>dije hizó>hizo hicé>hice tuvó>tuvo tuvé>tuve estuvó>estuvo estuvé>estuve pudó>pudo
      pudé>pude pusó>puso pusé>puse vinó>vino quisó>quiso trajó>trajo
    - { inverseOf: needless-accent, except: '@lexicon.common' }
    # A stressed last syllable may be voseo or a past form, and a final pronoun may be a command.
    - pairs: '@lexicon.misaccented'
      matching: (?<![áéíó]s?|me|te|se|nos|l[aeo]s?)$
      except: >
        sólo ésta éstas éstos ésa ésas ésos aquél guión vídeo vídeos período chófer ícono fútbol futból
        éx cóctel élite @lexicon.foreign

rules:
  missing-accent:
    pattern: '[{accented !english-lookalike}]'
    unless:
      - '{capitalized !sentence-adverb} {name}'
      - (llamo/llama/llamas/apellido) {word}
      - yo (no) ({clitic}) {stem-change}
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
      - (con/a/de/para/es/y/que) (mi/su) [mama/papa] (@clause-end/y/a/en/{plain-verb})
      - '@subject-start (mi/su) [mama/papa] ({adverb}) ({clitic}) {plain-verb !copula}'
      - (un/del/beber/tomar/bebo/tomo/gusta el) [te] (@clause-end/verde/negro/caliente/helado/con/y/en/por)
      - '[hacia] (mucho/muy/) (calor/frío/sol/viento/buen tiempo/mal tiempo)'
      - '@subject-start (yo/él/ella) ({adverb}) [hacia] (mi/su/la) tarea'
      - '{clitic} [hacia/sabia/tenia]'
      - (él/ella) [continua] {gerund !function-word}
      - por [ultimo]
      - (es/{preposition}) (una/la) (escuela/universidad/biblioteca/figura/salud) [publica] (@clause-end/en/de/y)
      - transporte [publico]
      - (@be/muy/(un/una) {singular-noun}) [magnifico/magnifica] @adjective-end
      - ({preposition} el/un/al/del) [rio/sueno]
      - (mi/su/tengo/mucho) [sueno]
      - (la/una) [montana]
      - (tengo/tenía/mucha/de) [practica]
    unless:
      - se . .
      - (la/una) tenia
      - no se hacia
      - lo sabia que
      - '{adjective.fs} (y/,) seria'
    replacement: '{homograph(old)}'
    reason: Here the word is *{new}*, with its written mark, not *{old}*.
    lesson: written-accents
    wrong: >
      Hablo ingles. → Hablo inglés. |
      Tengo 20 anos. → Tengo 20 años. |
      No sabia eso. → No sabía eso.
    right: Es una mujer sabia y seria. | Quiero una papa. | Es alta y seria la profesora.

  accent-on-noun:
    pattern:
      - (un/su/sus/mis/tus/del/al/muy/cada) [{accented-noun}]
      - (^/en/con/por/de/es/era/fue/tengo/tiene/hay) (mi/una) [{accented-noun}]
      - (en/con/por/de/para/a/es/era/fue/gusta) (el/la/los/las/tu) [{accented-noun}]
      - (el/la/los/las) [ultimo/ultima/ultimos/ultimas/numero/pagina]
    unless: ^ una {accented-noun} ... otra
    replacement: '{accented-noun(old)}'
    reason: 'Here the word is *{new}*; *{old}* without its mark is a verb form.'
    lesson: written-accents
    wrong: Es mi numero. → Es mi número. | Fue el ultimo día. → Fue el último día.
    right: Ella la practica. | Yo lo publico. | Una practica yoga y la otra corre.

  accent-on-preterite:
    pattern:
      - se (me/te/le/nos/) [caso/mudo/enamoro/divorcio/quedo/olvido/acabo/enojo/graduo]
      - '@subject-start @human-subject (no/también/) ({clitic}) [{event-in-o}/jugo] ({article}/{possessive}/{preposition}/{number-word}/{quantifier}/tarde)'
      - (ayer/anoche/pasado/pasada/en {digits}) (,) @human-subject (no) ({clitic}) [{preterite-in-o}]
      - '@subject-start @human-subject (no) ({clitic}) [{preterite-in-o}] ... (ayer/anoche/{time-noun} (pasado/pasada)/en {digits}/cuando (yo/él/ella/) {past-verb}/y (después/luego/) ({clitic}) {past-verb lexicon.el})'
      - '@subject-start @human-subject (no) ({clitic}) [{preterite-in-o}] ... {word !function-word} hace @number {time-noun}'
      - '{past-verb} ... (,/y/pero/porque/cuando) @human-subject (no) ({clitic}) [{preterite-in-o}] ({article}/{possessive}/{preposition}/$)'
      - '^ {capitalized !lexicon.vocabulary !verb} {name} [{event-in-o}] ({article}/{possessive}/{preposition})'
      - ^ (@opener) (,) [{preterite-in-e !noun !verb}] ... y (no) (me) {past-verb lexicon.yo !lexicon.el}
      - ^ (el/la/mi/su) {singular-noun !time-noun !collective-noun} (no) ([llego/funciono/gano]/[duro] @number)
      - '{past-verb} ... (me/le/nos) [gusto/encanto] (mucho/{article}/{possessive})'
      - (^ (@opener)/,/pero/porque) (yo (no/también/) (me/le/lo/la/)/me) [{preterite-in-e !verb}]
      - ^ (@opener) (yo) (no) (me) {past-verb lexicon.yo !lexicon.el} ... y (no) (me/le/lo/) [{preterite-in-e !noun !verb}]
      - ^ cuando (yo) (me) [{preterite-in-e !verb}] ... (,/yo/(el/la/mi/mis) {noun}) (no) ({clitic}) {past-verb}
      - ^ (el/la) {time-noun} (pasado/pasada) (,) (no) [{preterite-in-e !verb}]
      - ^ (ayer/anoche) (él/ella/se) (se) [{preterite-in-o}]
      - ^ (ayer/anoche) (yo) (no) (me/lo/le/) [{preterite-in-e}]
    unless:
      - (no/lo/yo/ya) se {preterite-in-o}
      - (que/quizás/quizá/vez/ojalá/aunque/cuando) ... (,/y/pero/porque) (yo) (no) ({clitic}) {preterite-in-e}
      - (quizás/quizá/posiblemente/probablemente/seguramente) (yo) (no) (me) {preterite-in-e}
      - (,/y) @human-subject {preterite-in-o noun} (de/$)
      - '{preterite-in-e} (o no/lo que/quien/donde)'
      - me (guste/encante/importe/interese/moleste/toque/falte)
      - no porque
      - ^ cuando ... (dijo/dije/prometió/prometí) que
      - paso a paso
      - '{clause-verb} que'
      - ^ cuando (yo) (me) {preterite-in-e} ... ({plain-verb lexicon.present !lexicon.preterite}/te {lexicon.yo lexicon.present}/{command-with-pronoun})
    replacement: '{preterite(old)}'
    reason: 'The past form is stressed on its ending: *{new}*.'
    lesson: preterite-ar
    wrong: Ayer compre pan. → Ayer compré pan. | Ella se quedo aquí. → Ella se quedó aquí.
    right: >
      Quiero que compre pan. |
      Ella paso a paso mejora. |
      Mi amigo creo que vino ayer. |
      Cuando llegue te llamo, me olvidé la llave. |
      Cuando termine te cuento lo que pasó, me dijo. |
      Cuando llegue el tren avísame, perdí el horario.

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
      # A second verb shows that the first clause is subordinate.
      - (donde/cuando/como) ({clitic}) {verb} ... ({plain-verb}/hay/sales/qué)
      - (quien/donde/cual) (tú/usted/) (quieras/quiera/sea)
      - que tal vez
    replacement: '{question-word(old)}'
    reason: 'A question word carries an accent: *{new}*.'
    lesson: question-words
    wrong: >
      ¿Donde vives? → ¿Dónde vives? |
      Hola, ¿como estas? → Hola, ¿cómo estás? |
      ¿Que hora es? → ¿Qué hora es?
    right: >
      ¿Como pan o arroz? |
      ¿Cuando llegas, me llamas? |
      ¿Que no vienes? |
      ¿Donde siempre? |
      ¿Donde vives hace frío? |
      ¿Como estás cansado no sales? |
      ¿Cuando es verano hace calor? |
      ¿Con quien tú quieras?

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
      - '[esta] {gerund !noun !function-word}'
      - '({name}/{singular-noun}/él/ella/que/y) (no) [esta] (en {word}/(@degree) {state-adjective} @adjective-end/(muy) (cerca/lejos) (de/del))'
      - '[esta] (@degree) {state-adjective.ms} @adjective-end'
      - (siempre/nunca/todavía/se/^ no) [esta] (en/con/{adjective state-adjective}/allí/aquí/ahí)
      - (dónde/cómo/él/ella/usted/tú) (no) [esta/estas] (@clause-end/en/el/la/los/las/mi/tu/su/usted/{name}/{gerund})
      - '@clause-start (el/la/mi/tu/su) {singular-noun} (no) [esta] (en/muy/{gerund}/{state-adjective} (@clause-end/de/con))'
    unless:
      - '{preposition} (esta/estas) (aquí/allí/cerca/lejos/bien/mal/alto/bajo/rápido/seguro)'
      - (más/menos/mejor/peor/igual) ({word}) que esta
      # The verb meant may be ser.
      - esta muy {quality-form}
      - esta en (realidad/cambio/particular/concreto/especial)
      - (y/pon/deja/quiero/prefiero/tengo/hice/hago) (esta/estas)
      - (esta/estas) (cuando/bajo/rápido/seguro/lento)
      - esta en (la (que/cual)/{color})
      - (o/llevo/compro/dame/gusta) (esta/estas)
    replacement: '{estar-accent(old)}'
    reason: The verb is *{new}*, with an accent; *{old}* points at something, like "this".
    lesson: estar
    wrong: >
      ¿Dónde esta el baño? → ¿Dónde está el baño? |
      Mi padre esta cansado. → Mi padre está cansado.
    right: >
      Esta casa es mía. |
      Pon esta aquí. |
      Vi a ella esta mañana. |
      Prefiero esta en azul. |
      La casa esta en la que vivo es vieja. |
      Creo que esta en azul es más bonita. |
      Me llevo esta aquí.

  el-pronoun:
    # Later in a sentence the better fix is often to drop the pronoun, so the rule stays silent.
    pattern:
      - ^ [el] (no/también/siempre/nunca/) (me/te/se/le/lo/nos/) {pronoun-verb}
      - (con/para/sin) [el] (en/a/al/con/por/para/todos/,)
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
      - (para/a/de/por/sin/en/sobre) [mi] (también/tampoco/) (./,/?/!/porque/cuando/pero/es/fue/era/en/y (mi/mis/para))
    unless: mi . .
    replacement: mí
    reason: '*Mí* with an accent means "me"; *mi* means "my".'
    lesson: prepositional-pronouns
    wrong: A mi me gusta. → A mí me gusta. | Es para mi. → Es para mí.
    right: Es para mi madre.

  mas-accent:
    pattern: '{word !name} [mas]'
    unless:
      - mas (no/nunca/yo/él/ella/nadie/sin/ya/se/me/te/le/lo/el/la/los/las/{pronoun-verb})
      - '{adjective !noun} mas {word !function-word} @clause-end'
    replacement: más
    reason: '"More" is *más*, with an accent.'
    lesson: comparatives
    wrong: Es mas alto que yo. → Es más alto que yo.
    right: Quise ir mas no pude. | Es pobre mas honrado.

  misplaced-accent:
    pattern: '[{misplaced-accent}]'
    replacement: '{misplaced-accent(old)}'
    reason: 'Check the accent: the word is *{new}*, not *{old}*.'
    lesson: written-accents
    wrong: Fué para tí. → Fue para ti. | Tambíen tengo un exámen. → También tengo un examen.
    right: Es sólo para mí. | ¿Vos tenés tiempo?

  accent-on-determiner:
    pattern:
      - '(^/y/con/es/que/pero/porque/cuando/,) [mí] {noun: noun}'
      - '(a/de/en) [mí] {noun = casa/vida/familia/madre/padre/hermano/hermana/clase/cuarto/escuela/opinión} (@clause-end/y/en)'
      - '(^/{preposition}) [está] {noun = semana/noche/clase/persona/ciudad/película/experiencia/vez/historia}'
      - '^ [él] {noun: masculine-noun !verb-like !modifier} (pasado/{copula})'
      - '(^/con/es) [tú] {noun: singular-noun !verb-like !modifier !time-noun !uncounted} (?/{copula}/favorito/favorita)'
    unless: está {time-noun} (y día/tras)
    replacement: '{unstressed(old)}'
    reason: 'Before the noun *{noun}* the word is *{new}*, with no accent.'
    lesson: written-accents
    wrong: Mí madre trabaja. → Mi madre trabaja. | Está semana viajo. → Esta semana viajo.
    right: Para mí café, por favor. | Él mañana trabaja. | Está noche y día trabajando.

  indirect-question:
    pattern:
      - (sé/sabe/sabía/sabes/sabemos/saber) [donde/quien/cual] ({copula}/{infinitive})
      - (sé/sabía/saber/aprender/aprendí/enseñó/enseña) [como] {infinitive !noun}
      - no (sé/sabía/sabíamos) [que] (hacer/decir/haría)
    unless: ['que (hacer/decir/haría) {word !preposition}', ^ aprender como]
    replacement: '{question-word(old)}'
    reason: 'A question word keeps its accent inside a sentence: *{new}*.'
    lesson: question-words
    wrong: No sé donde está. → No sé dónde está. | No sabía que hacer. → No sabía qué hacer.
    right: Sé que hacer ejercicio es bueno.

  because-in-one-word:
    pattern: '({adjective}/{noun}/{name}/mucho) (,) [por que/porqué] (yo/él/ella/ellos/) ({adverb}) ({clitic}) {verb}'
    unless:
      - (¿/{asking-verb}/se/entiendo/entender/comprendo/comprender/dime/cuéntame/explícame/razón/razones/motivo/idea) ... (por que/porqué)
      - (por que/porqué) ... ?
    replacement: porque
    reason: '"Because" is *porque*: one word, with no accent.'
    lesson: cause-and-consequence
    wrong: Estoy feliz por que tengo un perro. → Estoy feliz porque tengo un perro.
    right: Es la razón por que vine. | Hago votos por que vuelvas.
