level: A2
words:
  viaje:
    noun: viaje = trip, journey
    gender: m
    article: el
    forms: { plural: viajes }
    example: <Fue|it was|verb> <un viaje inolvidable|a trip unforgettable|complement>. = It was an unforgettable trip.
    lesson: preterite-ser-ir
  viajar:
    verb: viajar = to travel
    forms: { I: viajo, I (preterite): viajé, he or she (preterite): viajó }
    example: <Nunca|never|negation> <he viajado|I have travelled|verb> <en barco|in boat|detail>. = I've never travelled by boat.
    lesson: present-perfect
  avion:
    noun: avión = plane
    gender: m
    article: el
    forms: { plural: aviones }
    example: <El avión|the plane|subject> <es|is|verb> <más caro que el autobús|more expensive than the bus|complement>. = The plane is more expensive than the bus.
    lesson: comparatives
  vuelo:
    noun: vuelo = flight
    gender: m
    article: el
    forms: { plural: vuelos }
    example: <El vuelo|the flight|subject> <salió|left|verb> <a tiempo|on time|time>. = The flight left on time.
    lesson: preterite-er-ir
  aeropuerto:
    noun: aeropuerto = airport
    gender: m
    article: el
    forms: { plural: aeropuertos }
    example: <Lléveme|take me|verb> <al aeropuerto|to the airport|place>, <por favor|please|expression>. = Take me to the airport, please.
    lesson: usted-commands
  maleta:
    noun: maleta = suitcase
    gender: f
    article: la
    forms: { plural: maletas }
    example: <Todavía|still|time> <no|not|negation> <he hecho|I have made|verb> <la maleta|the suitcase|object>. = I haven't packed my suitcase yet.
    lesson: irregular-participles
  pasaporte:
    noun: pasaporte = passport
    gender: m
    article: el
    forms: { plural: pasaportes }
    example: <Tengo que renovar|I have to renew|verb> <mi pasaporte|my passport|object>. = I have to renew my passport.
    lesson: obligation
  habitacion:
    noun: habitación = room
    gender: f
    article: la
    forms: { plural: habitaciones }
    example: <Es|it is|verb> <la habitación más tranquila del hotel|the room most quiet of the hotel|complement>. = It's the quietest room in the hotel.
    lesson: superlatives
  mapa:
    noun: mapa = map
    gender: m
    article: el
    forms: { plural: mapas }
    note: Masculine although it ends in a.
    example: ¿<El mapa|the map|object>? <Lo|it|object> <tengo|I have|verb> <en la mochila|in the backpack|place>. = The map? I have it in my backpack.
    lesson: direct-object-pronouns
  esquina:
    noun: esquina = street corner
    gender: f
    article: la
    forms: { plural: esquinas }
    note: The inside corner of a room is *un rincón*.
    example: <Te|you|object> <espero|I wait for|verb> <en la esquina|on the corner|place>. = I'll wait for you on the corner.
    lesson: direct-object-pronouns
  cuadra:
    noun: cuadra = block (of a street)
    gender: f
    article: la
    forms: { plural: cuadras }
    example: <Camine|walk|verb> <dos cuadras más|two blocks more|detail>. = Walk two more blocks.
    lesson: usted-commands
  puente:
    noun: puente = bridge
    gender: m
    article: el
    forms: { plural: puentes }
    example: <Cruza|cross|verb> <el puente|the bridge|object> <y|and|connector> <sigue|continue|verb> <derecho|straight|detail>. = Cross the bridge and carry straight on.
    lesson: tu-commands
  pueblo:
    noun: pueblo = small town, village
    gender: m
    article: el
    forms: { plural: pueblos }
    example: <Mi papá|my dad|subject> <creció|grew up|verb> <en un pueblo de Jalisco|in a village of Jalisco|place>. = My dad grew up in a village in Jalisco.
    lesson: preterite-er-ir
  lugar:
    noun: lugar = place
    gender: m
    article: el
    forms: { plural: lugares }
    example: <Conozco|I know|verb> <un buen lugar para cenar|a good place to have dinner|object>. = I know a good place for dinner.
    lesson: shortened-adjectives
  direccion:
    noun: dirección = address, direction
    gender: f
    article: la
    forms: { plural: direcciones }
    example: ¿<Sabes|do you know|verb> <la dirección del hotel|the address of the hotel|object>? = Do you know the hotel's address?
    lesson: saber-vs-conocer
  salida:
    noun: salida = exit, departure
    gender: f
    article: la
    forms: { plural: salidas }
    example: ¿<Dónde|where|question> <está|is|verb> <la salida más cercana|the exit most near|subject>? = Where is the nearest exit?
    lesson: superlatives
  bicicleta:
    noun: bicicleta = bicycle
    gender: f
    article: la
    forms: { plural: bicicletas }
    example: <Iba|I used to go|verb> <a la escuela|to the school|place> <en bicicleta|by bicycle|detail>. = I used to cycle to school.
    lesson: imperfect
  manejar:
    verb: manejar = to drive, to handle
    forms: { I: manejo, I (preterite): manejé, he or she (preterite): manejó }
    note: In Spain, "to drive" is *conducir*.
    example: <No|not|negation> <sé manejar|I know how to drive|verb>. = I don't know how to drive.
    lesson: saber-vs-conocer
  subir:
    verb: subir = to go up, to get on
    forms: { I: subo, I (preterite): subí, he or she (preterite): subió }
    example: <Subí|I went up|verb> <por las escaleras|by the stairs|place>. = I went up by the stairs.
    lesson: preterite-er-ir
  bajar:
    verb: bajar = to go down, to get off
    forms: { I: bajo, I (preterite): bajé, he or she (preterite): bajó }
    example: <Tienes que bajar|you have to get off|verb> <en la próxima parada|at the next stop|place>. = You have to get off at the next stop.
    lesson: obligation
  perder:
    verb: perder = to lose, to miss (a bus or flight)
    forms: { I: pierdo, I (preterite): perdí, he or she (preterite): perdió }
    example: <Perdí|I missed|verb> <el último autobús|the last bus|object>. = I missed the last bus.
    lesson: preterite-er-ir
  seguir:
    verb: seguir = to follow, to continue
    forms: { I: sigo, I (preterite): seguí, he or she (preterite): siguió }
    example: <Siga|continue|verb> <por esta calle|along this street|place> <hasta el semáforo|until the traffic light|place>. = Carry on along this street to the traffic lights.
    lesson: usted-commands
  conocer:
    verb: conocer = to know (a person or place), to meet
    forms: { I: conozco, I (preterite): conocí, he or she (preterite): conoció }
    example: ¿<Conoces|do you know|verb> <Guanajuato|Guanajuato|object>? = Have you been to Guanajuato?
    lesson: saber-vs-conocer
  cambiar:
    verb: cambiar = to change, to exchange
    forms: { I: cambio, I (preterite): cambié, he or she (preterite): cambió }
    example: <Cambié|I changed|verb> <cien dólares|hundred dollars|object> <por pesos|for pesos|detail>. = I exchanged a hundred dollars for pesos.
    lesson: por-vs-para
  propina:
    noun: propina = tip (for service)
    gender: f
    article: la
    forms: { plural: propinas }
    example: <Le|to him|recipient> <dimos|we gave|verb> <una buena propina|a good tip|object> <al guía|to the guide|recipient>. = We gave the guide a good tip.
    lesson: indirect-object-pronouns
