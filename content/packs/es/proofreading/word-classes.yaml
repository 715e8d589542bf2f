# Word classes shared by the Spanish rules. A noun class is m or f, then s or p;
# "fa" is a feminine singular that starts with a stressed a.
capitalizedWords: capitalized-word

# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - « ... »
  - (se dice/se escribe/es correcto/está bien decir/qué significa) ... $
  - diferencia (hay) entre ... ?

sets:
  capitalized-word: usted ustedes como donde que cual cuando quien espanol ingles sabado miercoles
  function-word: >
    a al algo alguno alguna ante antes ahora apenas aquella arriba abajo bajo bastante bien cada casi
    cerca como con contra cuando cuanto de del demasiado dentro desde donde durante el él ella ello en
    encima entre era esa ese eso esta este esto excepto fuera afuera hacia hasta hola hoy incluso junto
    la le lo luego mal más me medio media mejor menos mi mí mientras misma mismo mucha mucho muy nada ni
    ninguna ninguno no nos nuestra nuestro nunca o otra otro para peor pero poca poco por porque primero
    pronto que qué quien salvo se según si sí siempre sin sino sobre solo su tal también tan tanta tanto
    te temprano toda todavía todo tras tu un una uno vuestra vuestro y ya yo cero ciento mil extra acaso adentro
    ambo vaya haya sera doña poquito
    @number-word
  preposition: a al con contra de del desde en entre hacia hasta para por sin sobre como según tras
  adverb: no también siempre nunca todavía ya realmente solo
  clitic: me te se le lo nos les
  possessive: mi mis tu tus su sus nuestro nuestra nuestros nuestras
  conjunction: pero porque aunque cuando mientras si
  reporting-verb: creo pienso sé dice dijo dicen pensé creen piensan
  opening-adverb: ayer anoche hoy ahora después entonces luego también además
  time-determiner: el la los las un una este esta ese cada a
  number-word: >
    dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis
    diecisiete dieciocho diecinueve veinte veintiún veintidós veintitrés veinticuatro veinticinco
    veintiséis veintisiete veintiocho veintinueve treinta cuarenta cincuenta sesenta setenta ochenta
    noventa cien doscientos doscientas trescientos trescientas quinientos quinientas mil
  # Four digits are usually a year.
  count-digits: { matching: '^([2-9]|[1-9]\d\d?)$' }
  digits: { matching: '^\d' }
  month: enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre
  weekday: lunes martes miércoles jueves viernes sábado domingo
  time-noun: >
    @weekday sábados domingos día días semana semanas mes meses año años mañana mañanas tarde tardes
    noche noches vez veces hora horas verano veranos invierno inviernos primavera otoño fin fines
    momento momentos rato tiempo temporada época navidad navidades madrugada trimestre semestre
  collective-noun: mayoría mitad parte resto grupo par montón cantidad verdad cosa problema

  # Both genders occur, for different people, meanings or varieties.
  either-gender-noun:
    - >
      estudiante cliente cantante paciente gerente presidente agente jefe alcalde juez joven líder
      salvaje marica cualquiera modelo piloto copiloto testigo soldado miembro reo soprano contralto cabo sargento bebé radio
      disco demo promo eco polio quimio micro macro tele repo info expo porno dinamo
      policía guía cura papa cometa coma cólera colega camarada espía centinela vigía guardia guarda
      escolta recluta hincha defensa cámara trompeta batería caza cabecilla gallina
      cara caradura canalla bestia rata cuna belga persa maya inca azteca indígena mexica olmeca tolteca
      zapoteca carioca quechua aimara croata vietnamita israelita moscovita cosmopolita hipócrita jesuita
      rosa naranja violeta lila malva púrpura turquesa fucsia magenta escarlata esmeralda crema
      tequila vodka pijama piyama tanga cava yoga karma panda gorila koala puma ninja manga delta alfa
      beta omega ultra mantra nirvana enema reuma sauna alerta contra paria profeta poeta atleta pirata asceta esteta analfabeta
      proxeneta internauta sibarita eremita semita sunita chiita troglodita analista
      guardameta guardarropa tesla chofer gurú carota pasota sinvergüenza
      rapsoda aborigen burka ayatola califa patriota
      lama chacra samba moka rioja champaña sida ébola cobaya capital orden frente corte mar
      arte azúcar sartén calor color margen final editorial internet lente terminal maratón
      médico abogado ingeniero arquitecto ministro técnico músico químico físico crítico
      político notario cartero bombero mecánico perito diputado catedrático
    - words: '@lexicon.plural'
      matching: (..ista|iatra|crata|nauta|pata|euta|cida|ícola|.arca|iota|[ie]asta|mata|bata|fita|sta)$
      except: >
        revista entrevista conquista autopista fiesta respuesta siesta lista vista pista pasta costa
        cesta canasta orquesta encuesta propuesta apuesta protesta langosta corbata bata pata marca barca
  masculine-in-a:
    - día mediodía mapa planeta tranvía sofá papá
    - >
      problema tema sistema programa idioma clima poema drama fantasma síntoma dilema diploma esquema
      panorama aroma trauma lema enigma carisma telegrama diagrama crucigrama ecosistema teorema
      emblema dogma paradigma cronograma
  # With -s these are also singular: el microondas.
  compound-noun: >
    microonda lavaplato rompecabeza sacapunta parabrisa salvavida guardaespalda aguafiesta paracaída
    tapaboca cubreboca portafolio abrelata rascacielo pasatiempo pasamano guardabosque cortafuego
    pararrayo manita bocaza
  feminine-in-o: mano foto moto libido
  masculine-noun:
    - words: '@lexicon.plural'
      matching: ..(o|aje|[^iz]ón)$
      except: '@either-gender-noun @compound-noun @feminine-in-o @function-word @lexicon.feminine @lexicon.participle @month @adjective'
    - words: >
        @pack.noun.m @masculine-in-a amigo hermano hijo niño chico abuelo tío primo novio esposo gato
        perro nieto sobrino muchacho vecino compañero alumno caballo pájaro conejo pollo pescado helado
        vestido mercado supermercado partido resultado significado estado lado sentido sonido apellido
        cuarto plato libro vaso huevo vino queso carro barco banco puerto punto minuto cuadro zapato
        hombre padre nombre coche parque restaurante cine café té pie postre tomate chocolate deporte
        diente puente bosque billete paquete accidente ambiente aire aceite baile mueble traje
        país mes autobús interés lápiz pez arroz reloj árbol papel hotel animal hospital pastel nivel sol
        lugar hogar dólar taller suéter amor dolor error favor motor olor sabor valor ordenador
        pan tren plan examen jardín fin avión camión corazón limón jamón jabón pantalón balcón salón
        rincón botón ratón melón sillón menú taxi álbum anillo bolsillo cigarrillo
        fútbol béisbol básquetbol tenis golf champú sándwich yogur frijol maíz bar club festival
        carnaval canal rey destino fondo oro motivo pago cerdo lobo informe golpe volcán tiburón león delfín elefante monte valle césped sur norte oeste
        detalle desastre nombre chiste cheque uniforme transporte maquillaje suéter cinturón collar
        comedor refrigerador televisor humor honor terror placer atardecer amanecer carácter origen crimen
        trabajo juego baño cuento equipo partido grupo campo lago río mundo pelo ojo éxito
        concierto video verano invierno museo edificio teatro estilo premio sueño desayuno almuerzo
        regalo vuelo pueblo cuerpo momento tipo modo caso paso peso piso gusto precio negocio secreto
        @agent-noun meme blog chat show podcast futuro pasatiempo personaje paisaje golpe cohete aguacate cacahuate diamante continente horizonte volante
        puente parque estante paquete ataque combate debate enlace empate límite trámite mural local
        portal ritual metal cereal túnel cartel mantel móvil perfil alcohol rol gol control voleibol
        baloncesto maratón campeón dragón colchón cajón talón pulmón montón millón tenedor rumor temor
        estrés análisis andén almacén resumen volumen huracán refrán plátano océano cielo suelo fuego
        hielo viento cabello brazo dedo cuello hueso labio gobierno estadio gimnasio colegio centro
        barrio camino crucero castillo palacio mono oso toro pato cachorro dinero talento miedo
        apoyo recuerdo abrazo beso ejercicio ensayo estudio ruido cambio empleo jugo refresco taco
        periódico objetivo desierto plano marido diario curso consejo ejemplo proyecto producto
      except: '@either-gender-noun @function-word'
  feminine-noun:
    - words: '@lexicon.plural'
      matching: (.[^m]a|[cs]ión|dad|tad|tud|umbre)$
      except: '@either-gender-noun @compound-noun @masculine-in-a @function-word @feminine-form @lexicon.participle @adjective'
    - words: >
        @pack.noun.f @feminine-in-o amiga hermana hija niña chica abuela tía prima novia esposa gata
        nieta sobrina muchacha vecina compañera alumna señora profesora maestra doctora comida bebida
        salida entrada ensalada llamada parada vida música política carta puerta plaza bolsa cuenta
        cama forma broma rama pluma firma alarma norma lágrima víctima fama alma arma computadora
        mamá madre mujer noche tarde calle clase gente leche carne llave nube nieve parte suerte muerte
        frase fuente mente torre serie especie fiebre sangre hambre ave base vez luz voz paz nariz cruz
        actriz raíz flor sal piel miel señal cárcel catedral pared red sed ley imagen razón reunión
        opinión región religión conexión cuestión nota vista revista salsa pesadilla vuelta fortuna herida
        medianoche hora cosa casa playa comedia novela temporada
        década mirada llegada jornada empanada limonada parrillada ciencia física química técnica práctica
        fábrica clínica máquina línea lista marca pareja planta receta ropa rueda ruta sala tienda
        @feminine-agent-noun reina princesa enfermera bailarina heroína mascota tarea carrera
        cultura guitarra película montaña arena ola piscina maleta mochila cartera bicicleta cocina
        materia meta lengua manera época etapa estrella sonrisa lluvia tormenta cascada granja selva
        ayuda pregunta causa lucha pelea pelota medalla nieve corriente serpiente pirámide superficie
        costumbre gripe tos salud labor luna tierra cerveza hamburguesa galleta verdura
        tortilla zona isla cena copa fruta gorra banda barba
      except: '@either-gender-noun @function-word'
  agent-noun: >
    actor autor director escritor pintor profesor doctor jugador entrenador compositor productor
    diseñador nadador corredor boxeador presentador seguidor
  feminine-agent-noun: { valuesOf: feminine-agent, except: actora }
  common-gender-noun: >
    estudiante cantante artista atleta activista futbolista tenista comediante modelo líder periodista
    dentista turista pianista guitarrista feminista adolescente inmigrante
  feminine-form: { valuesOf: lexicon.feminine }
  stressed-a-noun:
    words: '@feminine-noun'
    matching: ^h?(á|au?[^aeiouáéíóú]+[iu]?[ae]$)
  singular-noun: >
    @masculine-noun @feminine-noun @common-gender-noun estudiante cantante cliente turista artista dentista periodista
    profesor doctor actor señor jugador escritor color naranja bebé policía médico capital joven
    líder atleta presidente héroe jefe autor entrenador director miembro fanático adulto adolescente
  plural-noun: { valuesOf: plural, except: '@singular-noun' }
  noun: '@singular-noun @plural-noun'
  # Nouns whose article tells the sex of the person meant.
  person-noun: >
    amigo amiga hermano hermana hijo hija niño niña chico chica abuelo abuela tío tía primo prima novio
    novia esposo esposa nieto nieta sobrino sobrina muchacho muchacha vecino vecina compañero compañera
    alumno alumna señor señora profesor profesora maestro maestra doctor doctora @pack.noun.feminine hombre mujer
    @agent-noun @feminine-agent-noun
  human: '@person-noun @common-gender-noun madre padre mamá papá actriz persona bebé jefe'
  humans: { valuesOf: human-plural }
  place-noun: >
    parque cine gimnasio mercado supermercado museo hospital aeropuerto restaurante hotel banco baño
    lago océano centro teatro estadio zoológico apartamento playa escuela universidad biblioteca tienda
    iglesia piscina oficina ciudad cafetería farmacia estación
  place-name: >
    méxico mexico españa europa asia áfrica américa california texas hawái hawaii japón china corea italia
    francia alemania inglaterra grecia canadá perú chile colombia cuba brasil guatemala ecuador madrid
    barcelona parís londres roma cancún chicago
  # Nouns that are also a form of a verb that people use: la cuenta, los cuenta.
  verb-like:
    words: '@noun'
    only: '@lexicon.common-verb @lexicon.infinitive'
    except: >
      comida comidas casa casas mesa mesas libro libros agua aguas año años gato gatos persona personas cosa cosas
      historia historias carta cartas hora horas día días semana semanas familia familias ventana
      ventanas silla sillas camisa camisas amigo amigos amiga amigas hermano hermanos hermana hermanas
      puerta puertas calle calles minuto minutos plato platos zapato zapatos vaso vasos huevo huevos
      pueblo pueblos playa playas fruta frutas manzana manzanas leche noche noches coche coches parque
      parques hombre hombres nombre nombres llave llaves clase clases flores colores animales papeles
      viaje viajes ropa tienda tiendas niño niños niña niñas hijo hijos hija hijas primo primos prima
      primas esposo esposa pelo mano manos foto fotos palabra palabras escuela escuelas fiesta fiestas
      sopa sopas queso quesos taco tacos mercado mercados oficina oficinas página páginas botella
      botellas montaña montañas estrella estrellas idea ideas programa programas tema temas deporte
      deportes tomate tomates postre postres peso pesos río sala salas sal piso pisos diente dientes
  infinitive:
    - { words: '@lexicon.infinitive', only: '@lexicon.vocabulary' }
    - { valuesOf: lexicon.lemma }
    - surfear bucear acampar
  # Indicative forms of frequent verbs, without those that are also a command or another verb's form.
  verb:
    - { words: '@lexicon.tense-id', except: '@function-word viste ve ven di sé' }
    - era
  plain-verb:
    - { words: '@verb', except: '@noun @adjective' }
    - era son
  nominal-plural: { valuesOf: lexicon.plural }
  # The dictionary lists no noun or adjective with these spellings, however rare.
  unambiguous-verb: { words: '@plain-verb', except: '@lexicon.plural @nominal-plural @feminine-form' }
  past-verb:
    - { words: '@lexicon.preterite @lexicon.imperfect', only: '@plain-verb', except: '@lexicon.present' }
    - había
  # Verbs whose subject is the thing and whose object is the person.
  experiencer-verb:
    words: '@verb'
    matching: ^(gust|encant|interes|import|molest|fascin|falt|d(o|ue)l|parec|c(o|ue)st)
  adverb-in-mente: { matching: ...mente$ }
  # Adjectives that describe a thing, so that after a noun they cannot refer to the subject.
  quality: >
    bonito hermoso lindo feo pequeño nuevo viejo antiguo moderno famoso favorito rojo blanco negro
    amarillo morado rubio largo corto delicioso sabroso rico divertido simpático antipático generoso
    peligroso maravilloso fantástico perfecto magnífico precioso bello romántico histórico típico
    cómodo talentoso gracioso cariñoso creativo atractivo exitoso turístico auténtico económico
    mexicano americano italiano chino cubano colombiano argentino peruano europeo ruidoso moreno
    gordo delgado guapo tímido honesto perezoso bueno malo pesado estrecho ancho único
    activo ambicioso artístico atlético cómico chistoso estudioso estricto exótico extrovertido
    introvertido positivo negativo sincero lujoso espacioso asombroso fabuloso misterioso valioso
    mágico académico asiático africano latino hispano coreano brasileño puertorriqueño castaño rizado
    lacio rosado dorado necesario extraordinario sencillo pacífico dramático carismático
  state: >
    cansado enfermo contento ocupado enojado preocupado nervioso emocionado aburrido abierto cerrado
    limpio sucio frío lleno vacío roto listo casado caro barato alto bajo rápido lento tranquilo seguro
    orgulloso agradecido estresado frustrado relajado sorprendido asustado avergonzado confundido
    enamorado muerto mojado agotado decepcionado dedicado apasionado conocido respetado organizado
    educado preparado interesado complicado entretenido ubicado situado perdido callado loco serio sano
    oscuro fresco raro tonto flaco
  # Stems of the lexicon's adjectives in -oso, -ivo and -ico, without those that are also nouns.
  adjective-stem: [{ valuesOf: adjective-to-stem }, privad profund unid cercan cálid afroamerican]
  gradable-stem: { valuesOf: gradable-to-stem }
  # Also nouns, so they count as adjectives only straight after a noun.
  classifying-stem: clásic polític públic físic secundari primari electrónic científic
  disposition: { matching: '(os|iv)[oa]s?$' }
  personal-quality:
    words: '@adjective'
    matching: ^(talentos|trabajador|generos|simpátic|antipátic|cariños|guap|tímid|honest|estudios|extrovertid|introvertid|perezos|delgad)
  # After an object these can describe the subject, or name a language: volvió del mar moreno.
  detachable-quality:
    words: '@adjective'
    matching: ^((moren|rubi|ric|gord|delgad|guap|tímid|cariños|famos|viej|generos|perezos|sincer|activ|exitos|misterios|ruidos)[oa]s?|pobres?|débil(es)?|amables?|humildes?|valientes?|elegantes?|mayor|chino|italiano|coreano|positivo|negativo)$
  plain-adjective: >
    grande interesante importante inteligente amable fácil difícil feliz triste fuerte joven verde azul
    gris dulce caliente elegante excelente diferente popular especial increíble horrible terrible
    agradable alegre pobre útil enorme impresionante emocionante relajante natural tropical ideal
    tradicional internacional profesional responsable saludable amigable humilde valiente picante
    leal sociable independiente influyente inolvidable imposible estresante brillante cultural social
    nacional personal genial fenomenal espectacular original sensible flexible confiable adorable
    suave débil militar rural mundial principal similar global oficial emocional comercial
    ambiental espiritual
  color: rojo roja blanco blanca negro negra amarillo amarilla morado rubio verde azul gris
  # In a sentence with one of these, a word may be mentioned rather than used.
  grammar-term: >
    verbo verbos pronombre pronombres palabra frase oración forma terminación conjugación conjuga conjugar
    infinitivo gerundio significado significa traducción plural singular formal informal masculino femenino
    decirlo
  # Verbs that take a clause, whose subject may be moved before them: ella dicen que es buena.
  clause-verb:
    words: '@verb'
    matching: ^(quier|tem[oe]|di[cgj]|p(ie|e)ns|veo|ves$|ent(ie|e)nd|sab|cre[eoí]|contaron|recuerd|supon|imagin|esper)

tables:
  adjective-to-stem:
    words: '@lexicon.feminine'
    matching: ...(oso|ivo|ico)$
    except: >
      @either-gender-noun @masculine-noun público plástico tráfico gráfico clásico lógico matemático
      informático electrónico eléctrico práctico clínico gramático estadístico cerámico ético estético
      óptico acrílico ejecutivo directivo alternativo iniciativo cooperativo subjuntivo indicativo
      imperativo infinitivo adjetivo sustantivo gaseoso genético robótico botánico lingüístico
    rewrite: o$>
  # After muy, any word with a feminine in -a is an adjective.
  gradable-to-stem:
    words: '@lexicon.feminine'
    valuesOf: participle-of
    except: '@function-word @noun justo seguido derecho directo macho'
    rewrite: o$>
  feminine-agent: { words: '@agent-noun', rewrite: $>a }
  human-plural: { pairs: '@plural', only: '@human' }
  agreeing: '@adjective @adjective-ending'
  plural:
    - país>países mes>meses autobús>autobuses interés>intereses té>tés mamá>mamás papá>papás
    - examen>exámenes imagen>imágenes joven>jóvenes álbum>álbumes
    - { pairs: '@pack.noun.plural @lexicon.plural', only: '@singular-noun', matching: '[^s]$' }
    - { words: '@singular-noun', rewrite: '([aeo])$>$1s' }
  singular: { inverseOf: plural }
  masculine-plural: { pairs: '@plural', only: '@masculine-noun' }
  feminine-plural: { pairs: '@plural', only: '@feminine-noun' }
  class:
    - { words: '@stressed-a-noun', value: fa }
    - país>ms mes>ms autobús>ms interés>ms color>ms colores>mp
    - { words: '@masculine-noun', matching: '[^s]$', value: ms }
    - { words: '@feminine-noun', matching: '[^s]$', value: fs }
    - { valuesOf: masculine-plural, value: mp }
    - { valuesOf: feminine-plural, value: fp }
  class-name: >
    ms>masculine_singular fs>feminine_singular fa>feminine_singular mp>masculine_plural
    fp>feminine_plural

paradigms:
  adjective-ending:
    columns: ms fs mp fp fa
    rows: [o a os as a]
  determiner:
    columns: ms fs mp fp fa
    rows:
      - el la los las -
      - un una unos unas -
      - este esta estos estas esta
      - ese esa esos esas esa
      - aquel aquella aquellos aquellas aquella
      - nuestro nuestra nuestros nuestras nuestra
  quantifier:
    columns: ms fs mp fp fa
    rows:
      - mucho mucha muchos muchas mucha
      - poco poca pocos pocas poca
      - otro otra otros otras otra
      - cuánto cuánta cuántos cuántas cuánta
      - demasiado demasiada demasiados demasiadas demasiada
      - ningún ninguna - - -
      - tanto tanta tantos tantas tanta
      - '- - varios varias -'
      - algún alguna algunos algunas -
  adjective:
    columns: ms fs mp fp fa
    rows:
      - joven joven jóvenes jóvenes joven
      - mayor mayor mayores mayores mayor
      - menor menor menores menores menor
      - común común comunes comunes común
    words: '@quality @state @plain-adjective trabajador hablador encantador aterrador acogedor'
    endings:
      - -o -a -os -as -a
      - -dor -dora -dores -doras -dora
      - -e -e -es -es -e
      - -z -z -ces -ces -z
      - '- - -es -es -'
  present:
    columns: infinitive yo tu el nosotros ellos
    rows:
      - ser soy eres es somos son
      - estar estoy estás está estamos están
      - ir voy vas va vamos van
      - tener tengo tienes tiene tenemos tienen
      - querer quiero quieres quiere queremos quieren
      - poder puedo puedes puede podemos pueden
      - hacer hago haces hace hacemos hacen
      - decir digo dices dice decimos dicen
      - venir vengo vienes viene venimos vienen
      - salir salgo sales sale salimos salen
      - poner pongo pones pone ponemos ponen
      - saber sé sabes sabe sabemos saben
      - conocer conozco conoces conoce conocemos conocen
      - jugar juego juegas juega jugamos juegan
      - dormir duermo duermes duerme dormimos duermen
      - pensar pienso piensas piensa pensamos piensan
      - preferir prefiero prefieres prefiere preferimos prefieren
      - entender entiendo entiendes entiende entendemos entienden
      - pedir pido pides pide pedimos piden
      - volver vuelvo vuelves vuelve volvemos vuelven
      - incluir incluyo incluyes incluye incluimos incluyen
    words: >
      hablar trabajar estudiar necesitar comprar tomar bailar cantar cocinar viajar escuchar mirar
      caminar nadar buscar llegar llevar pagar visitar esperar ayudar comer beber leer aprender correr
      vender creer deber comprender vivir escribir abrir recibir
    endings: [-ar -o -as -a -amos -an, -er -o -es -e -emos -en, -ir -o -es -e -imos -en]

patterns:
  derived-adjective: '{stem: adjective-stem}{ending: adjective-ending}'
  number: '{number: number-word}/{number: count-digits}'
  clause-start: ^/,/;/:/¿/¡/pero/porque/aunque
  clause-end: $/,/;/pero/porque
  opener: '{opening-adverb}/{adverb-in-mente}/en {digits}/en el futuro/en mi tiempo libre/(todos/todas/en/por/) {time-determiner} {time-noun} (pasado/pasada/)'
  # What follows is the subject of a clause, or its verb.
  subject-start: ^ (@opener)/,/;/:/¿/¡/{conjunction}/{reporting-verb} que
  # An adjective before one of these does not describe a noun after it.
  adjective-end: '@clause-end/y/e/también/{preposition}/cuando/ahora/hoy/aquí/allí/conmigo/durante/que/(este/esta/ese/esa/todo el/todos los) {time-noun}'
  human-subject: él/ella/usted/(mi/tu/su/el/la/nuestro/nuestra) (mejor) {human} (mayor/menor/favorito/favorita/de cuarto/)
  plural-human-subject: ellos/ellas/ustedes/(mis/tus/sus/los/las/nuestros) {humans}
  any-infinitive: '{infinitive !noun}/{infinitive}(me/te/se/nos/lo/la/los/las/le/les)'
  any-adjective: '{adjective}/{adjective-stem}{adjective-ending}'
  go: voy/vas/va/vamos/van/fui/fue/fuimos/fueron/iba/íbamos/iré/iría/iríamos/ir
  degree: muy/tan/más/bastante/demasiado/un poco/realmente/extremadamente/súper
  have: tengo/tienes/tiene/tenemos/tienen/tenía/tenían/tuve/tener/hay/había
  be: soy/eres/es/somos/son/era/eran/fue/fueron/sería/será/está/están/estaba/estaban
  experiencer: me/te/le/nos/les
  # The phrase before one of these is a topic or a mentioned word, not the verb's subject.
  impersonal-predicate: (es/era/fue/está) (muy/más/) ({adjective !ends-in-s}/mejor/posible/probable/verdad/claro) (que/(no) @any-infinitive)/(es/era/fue) (la {word} vez/lo que/por nada/por eso/cuando)/va a ser que/@experiencer (da/dio/daba)/se (dice/usa/escribe/pronuncia/conjuga)
  mention-predicate: (es/son) (un/una/el/la/más/muy/) {grammar-term}
  detached-predicate: '@impersonal-predicate/@mention-predicate/({linking-form}/fui/fuiste/fuimos) (yo/tú/nosotros/nosotras)'
  main-clause: ({adverb}) ({clitic}) {clause-verb} (que/si/qué/dónde/cuándo/cómo)
  color-list: '{color} (,/y/o/con) {color}'
