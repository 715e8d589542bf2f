level: A2
words:
  sol:
    noun: sol = sun
    gender: m
    article: el
    forms: { plural: soles }
    example: <Hoy|today|time> <hace|it makes|verb> <mucho sol|much sun|object>. = It's very sunny today.
    lesson: weather
  lluvia:
    noun: lluvia = rain
    gender: f
    article: la
    forms: { plural: lluvias }
    example: <Cancelaron|they cancelled|verb> <el concierto|the concert|object> <por la lluvia|because of the rain|detail>. = They cancelled the concert because of the rain.
    lesson: por-vs-para
  llover:
    verb: llover = to rain
    forms: { present: llueve, preterite: llovió, gerund: lloviendo }
    example: <En agosto|in August|time> <llueve|it rains|verb> <casi todas las tardes|almost all the afternoons|time>. = In August it rains nearly every afternoon.
    lesson: weather
  viento:
    noun: viento = wind
    gender: m
    article: el
    forms: { plural: vientos }
    example: <Hace|it makes|verb> <demasiado viento|too much wind|object> <para comer afuera|to eat outside|detail>. = It's too windy to eat outside.
    lesson: weather
  nieve:
    noun: nieve = snow
    gender: f
    article: la
    forms: { plural: nieves }
    note: In Mexico, *una nieve* is also a sorbet.
    example: <Mis hijos|my children|subject> <nunca|never|negation> <han visto|have seen|verb> <la nieve|the snow|object>. = My children have never seen snow.
    lesson: irregular-participles
  calor:
    noun: calor = heat
    gender: m
    article: el
    forms: { plural: calores }
    note: It is a noun, so "very hot" is *mucho calor*, never *muy calor*.
    example: <En Veracruz|in Veracruz|place> <hace|it makes|verb> <mucho calor|much heat|object>. = It's very hot in Veracruz.
    lesson: muy-vs-mucho
  nublado:
    adjective: nublado = cloudy
    forms: { feminine: nublada, plural: nublados }
    example: <Está|it is|verb> <nublado|cloudy|complement>, <pero|but|connector> <no|not|negation> <hace|it makes|verb> <frío|cold|object>. = It's cloudy, but it isn't cold.
    lesson: weather
  cielo:
    noun: cielo = sky, heaven
    gender: m
    article: el
    forms: { plural: cielos }
    example: <No|not|negation> <hay|there is|verb> <ninguna nube|no cloud|object> <en el cielo|in the sky|place>. = There isn't a cloud in the sky.
    lesson: negative-words
  paraguas:
    noun: paraguas = umbrella
    gender: m
    article: el
    forms: { plural: paraguas }
    example: <Lleva|take|verb> <un paraguas|an umbrella|object>, <va a llover|it is going to rain|verb>. = Take an umbrella, it's going to rain.
    lesson: tu-commands
  verano:
    noun: verano = summer
    gender: m
    article: el
    forms: { plural: veranos }
    example: <Pasábamos|we used to spend|verb> <los veranos|the summers|object> <en el rancho|on the ranch|place>. = We used to spend our summers on the ranch.
    lesson: imperfect
  invierno:
    noun: invierno = winter
    gender: m
    article: el
    forms: { plural: inviernos }
    example: <En invierno|in winter|time> <nieva|it snows|verb> <en la sierra|in the mountain range|place>. = In winter it snows in the mountains.
    lesson: weather
  primavera:
    noun: primavera = spring
    gender: f
    article: la
    forms: { plural: primaveras }
    example: <La primavera|the spring|subject> <es|is|verb> <la estación más bonita|the season most pretty|complement>. = Spring is the prettiest season.
    lesson: superlatives
  otono:
    noun: otoño = autumn
    gender: m
    article: el
    forms: { plural: otoños }
    example: <En otoño|in autumn|time> <hace|it makes|verb> <buen tiempo|good weather|object>. = The weather is good in autumn.
    lesson: weather
  mar:
    noun: mar = sea
    gender: m
    article: el
    forms: { plural: mares }
    example: <El mar|the sea|subject> <estaba|was|verb> <muy tranquilo|very calm|complement>. = The sea was very calm.
    lesson: imperfect
  rio:
    noun: río = river
    gender: m
    article: el
    forms: { plural: ríos }
    example: <El río|the river|subject> <pasa|passes|verb> <por el centro del pueblo|through the centre of the town|place>. = The river runs through the centre of town.
    lesson: por-vs-para
  montana:
    noun: montaña = mountain
    gender: f
    article: la
    forms: { plural: montañas }
    example: <El Pico de Orizaba|the Pico de Orizaba|subject> <es|is|verb> <la montaña más alta de México|the mountain most high of Mexico|complement>. = Pico de Orizaba is the highest mountain in Mexico.
    lesson: superlatives
  arbol:
    noun: árbol = tree
    gender: m
    article: el
    forms: { plural: árboles }
    example: <Mi abuelo|my grandfather|subject> <plantó|planted|verb> <este árbol|this tree|object> <hace cincuenta años|fifty years ago|time>. = My grandfather planted this tree fifty years ago.
    lesson: hace-and-desde
  campo:
    noun: campo = countryside, field
    gender: m
    article: el
    forms: { plural: campos }
    example: <El campo|the countryside|subject> <es|is|verb> <menos ruidoso que la ciudad|less noisy than the city|complement>. = The countryside is less noisy than the city.
    lesson: comparatives
  pajaro:
    noun: pájaro = bird
    gender: m
    article: el
    forms: { plural: pájaros }
    example: <Los pájaros|the birds|subject> <ya|already|time> <están cantando|are singing|verb>. = The birds are already singing.
    lesson: present-progressive
  nadar:
    verb: nadar = to swim
    forms: { I: nado, I (preterite): nadé, he or she (preterite): nadó }
    example: <Ayer|yesterday|time> <nadé|I swam|verb> <en un cenote|in a cenote|place>. = Yesterday I swam in a cenote.
    lesson: preterite-ar
