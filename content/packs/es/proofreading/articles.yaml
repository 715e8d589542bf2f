sets:
  # Nouns that are not also names, so that a capital on the first word is safe.
  general-noun: >
    música vida gente comida educación dinero fútbol baloncesto escuela tecnología salud personas
    estudiantes niños mujeres hombres perros gatos animales deportes películas libros clases

tables:
  article-after-a: ms>al fs>a_la
  plural-whole: todos>los todas>las

rules:
  article-before-destination:
    pattern: '(@go/llegué/llegamos/llegar/asistí/asisto/asistir) [a] {noun: place-noun} (@clause-end/y/con/para/en/por/a/todos/cada/secundaria/primaria)'
    replacement: '{article-after-a(class(noun))}'
    reason: '*{noun}* needs its article here: *{new} {noun}*.'
    lesson: ir-and-near-future
    wrong: Voy a escuela en tren. → Voy a la escuela en tren. | Fuimos a parque. → Fuimos al parque.
    right: Voy a casa. | Voy a clase. | Voy a Ciudad de México.

  article-after-preposition:
    pattern:
      - '[en] {noun = escuela/universidad/futuro/mundo} (@clause-end/y/con/secundaria/primaria/quiero/yo)'
      - '[durante] {noun = verano/invierno/día/noche/semana} (@clause-end/yo/{plain-verb})'
    unless:
      - ({copula}/verbo/verbos/frase/{infinitive}) en futuro
      - (convirtió/convertido/convertir/escuela) en
      - '{word} en futuro (@clause-end/y)'
      - (trabajo/trabaja/enseño/enseña/maestro/maestra) en escuela (primaria/secundaria)
    replacement: '{old} {definite-article(class(noun))}'
    reason: '*{noun}* needs its article here: *{new} {noun}*.'
    lesson: noun-gender
    wrong: En futuro quiero viajar. → En el futuro quiero viajar.
    right: >
      Estoy en clase. |
      El verbo está en futuro. |
      ¿Cómo se dice en futuro? |
      Trabajo como maestra en escuela primaria.

  article-before-time:
    pattern:
      - '(^/,/pero/porque) [{noun = semana/año/verano/mes/trimestre/semestre/invierno}] (pasado/pasada/que viene)'
      - '(^/,/pero/porque) [{noun = mayoría}] (de/del)'
    unless: de edad
    replacement: '{definite-article(class(noun))} {noun}'
    reason: 'This phrase starts with an article: *{new}*.'
    lesson: noun-gender
    wrong: Semana pasada fui al cine. → La semana pasada fui al cine.
    right: Fui la semana pasada.

  article-before-subject:
    pattern: '(^/porque/(creo/pienso) que) [{noun: general-noun class}] (no) (es/son/era/eran) (muy/) {adjective} @adjective-end'
    replacement: '{definite-article(class(noun))} {noun}'
    reason: 'A subject in a general sense takes its article: *{new}*.'
    lesson: noun-gender
    wrong: Música es muy importante. → La música es muy importante.
    right: Dinero es lo que falta. | Victoria es alta.

  article-before-plural-subject:
    pattern: '^ [{noun: class plural-noun !verb-like !time-noun !humans !modifier}] (siempre/también/) ((son/eran) ((muy) {adjective}/mi/mis)/(tienen/necesitan) ({quantifier}) {noun})'
    unless: (gracias/ganas/razones/motivos/problemas/felicidades/saludos/dolores/mercedes)
    replacement: '{definite-article(class(noun))} {noun}'
    reason: 'A subject in a general sense takes its article: *{new}*.'
    lesson: plurals
    wrong: Libros son muy caros. → Los libros son muy caros.
    right: Problemas tienen todos. | Chicos tienen que venir. | Habitaciones tienen muchas.

  article-before-described-noun:
    pattern: '[es/era/fue/sería] {noun = país/ciudad/experiencia/viaje/película/libro/chico/chica} (muy) ({quality-form}/lleno/llena) @adjective-end'
    unless: (país/ciudad) (mayor/natural/principal/independiente/europeo)
    replacement: '{old} {one(class(noun))}'
    reason: 'A noun with a description takes an article: *{new} {noun}*.'
    lesson: noun-gender
    wrong: Es ciudad muy bonita. → Es una ciudad muy bonita.
    right: >
      Es buena persona. |
      Es persona de confianza. |
      Es lugar ideal para descansar. |
      No es persona amable.

  el-before-noun:
    pattern: '({infinitive}/{preposition}/{copula}) [le] {noun: masculine-noun !verb-like !verb !modifier !human}'
    unless: (como/según/hasta) le
    replacement: el
    reason: 'The article before *{noun}* is *el*; *le* is a pronoun.'
    lesson: noun-gender
    wrong: Voy en le autobús. → Voy en el autobús.
    right: Le regalo un libro.

  lo-after-todo:
    pattern: '({verb}/{infinitive}/por/en/^) [todo] que (yo/él/ella/) ({clitic}) ({verb}/ha/he)'
    unless:
      - (tan/tanto/más/mejor/lo) ... todo que
      # Que can mean "because".
      - '{verb} todo que (está/estaba)'
    replacement: todo lo
    reason: '"Everything that" is *todo lo que*.'
    lesson: neuter-lo
    wrong: Tengo todo que necesito. → Tengo todo lo que necesito.
    right: Tiene todo que ver. | Sobre todo que es barato. | Come todo que está rico.

  article-after-todos:
    pattern: '[todos/todas] {noun = días/noches/mañanas/semanas/años/personas/cosas/clases/estudiantes/países/veranos}'
    unless:
      - (son/somos/eran/éramos/ellos/ellas/,) (casi) (todos/todas) (personas/estudiantes/cosas/países)
      - '{copula} (casi) (todos/todas) {time-noun} (de/{adjective})'
    replacement: '{old} {plural-whole(old)}'
    reason: '*{old}* needs an article before *{noun}*: *{new} {noun}*.'
    lesson: plurals
    wrong: Corro todos días. → Corro todos los días.
    right: >
      Somos todos estudiantes. |
      Hay gente en todas partes. |
      Mis amigos son casi todos estudiantes. |
      Fueron todos días de sol.

  article-before-hour:
    pattern: '[a] ({number-word}/{digits}) (y media) de la (mañana/tarde/noche)'
    unless:
      - ({number-word}/{digits}/una/media/cuarto/mediodía) (de la {time-noun}) a
      - a 1
      - de ({number-word}/{digits}) {word} a
    replacement: a las
    reason: 'The hour takes an article: *a las* and then the number.'
    lesson: telling-time
    wrong: Salgo a ocho de la mañana. → Salgo a las ocho de la mañana.
    right: >
      Abre de ocho a diez de la noche. |
      Abre de nueve de la mañana a dos de la tarde. |
      Abre de 9 am a 2 de la tarde.

  day-without-en:
    pattern:
      - '^ [en] {day: weekday} (,) (yo/nosotros/) {past-verb lexicon.preterite}'
      - '(^/{place-noun}/clase/examen/fiesta) [en el] {day: weekday}'
    replacement: el
    reason: '"On" before a day is just the article: *el {day}*.'
    lesson: telling-time
    wrong: En el sábado fui al cine. → El sábado fui al cine.
    right: Cae en sábado. | Pienso en el sábado.

  days-without-en:
    pattern: '(^/{noun}) [en los] {day = lunes/martes/miércoles/jueves/viernes/sábados/domingos} (@clause-end/y/yo/me/{plain-verb})'
    unless: pienso en
    replacement: los
    reason: '"On" before days is just the article: *los {day}*.'
    lesson: telling-time
    wrong: Tengo clase en los lunes. → Tengo clase los lunes.
    right: Pienso en los domingos.
