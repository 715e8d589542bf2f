title: Talking about the weather
note: |
  English says "it is" for nearly all weather. Spanish has no word for that "it" and chooses among four patterns, always in the singular.

  | Pattern | Example | English |
  |---|---|---|
  | *hace* and a noun | *Hace calor.* | It is hot. |
  | *está* and an adjective | *Está nublado.* | It is cloudy. |
  | *hay* and a noun | *Hay niebla.* | It is foggy. |
  | a verb of its own | *Llueve. Nieva.* | It rains. It snows. |

  *Hace*, literally "it makes", is the most common: *hace frío, hace sol, hace viento, hace buen tiempo*. Because these words are nouns, "very" is *mucho*: *Hace mucho frío*.

  For rain falling at this moment, say *Está lloviendo*. To ask about the weather, say *¿Qué tiempo hace?* or, in Mexico, *¿Cómo está el clima?*

  **Watch out:** "cold" takes three different verbs. The weather *hace frío*, a person *tiene frío*, and a cup of coffee *está frío*.
tip: Central Mexico thinks in two seasons, dry and rainy. The hottest weeks come in April and May, and from June to September you can expect a downpour on most afternoons.
vocabulary:
  - el calor = the heat
  - el sol = the sun
  - el viento = the wind
  - la niebla = the fog
  - nublado = cloudy
  - llover = to rain (o to ue)
  - nevar = to snow (e to ie)
  - el tiempo = the weather, the time
  - el verano = the summer
  - el invierno = the winter
examples:
  - <Hoy|today|time> <hace|it makes|verb> <mucho calor|much heat|object>. = It is very hot today.
  - <En verano|in summer|time> <llueve|it rains|verb> <mucho|a lot|detail>. = It rains a lot in summer.
exercises:
  hace-calor:
    choice: En Mérida ___ calor. = It is hot in Mérida.
    answer: hace
    wrong: es | tiene
    why: The weather "makes" heat; *tiene calor* would describe a person.
  nublado:
    choice: Hoy ___ nublado. = It is cloudy today.
    answer: está
    wrong: hace | hay
    why: The word *nublado* is an adjective for a state, so it takes *estar*.
  mucho-viento:
    choice: Hace ___ viento. = It is very windy.
    answer: mucho
    wrong: muy | mucha
    why: The word *viento* is a masculine noun, so you say "much wind".
  person-cold:
    choice: El bebé ___ frío. = The baby feels cold.
    answer: tiene
    wrong: hace | es
    why: A person who feels cold takes *tener*; *hace* is for the weather.
  nieva:
    gap: Aquí no ___ en invierno. = It doesn't snow here in winter. (nevar)
    answer: nieva
    why: The verb *nevar* changes *e* to *ie* and needs no subject.
  lloviendo:
    gap: Está ___ en Bogotá. = It is raining in Bogotá.
    answer: lloviendo
    why: Rain falling now is *está* with the gerund of *llover*.
  niebla:
    gap: ___ niebla en la montaña. = There is fog on the mountain.
    answer: Hay
    why: Fog is something that is there, so it takes *hay*.
  what-weather:
    order: What is the weather like in Lima?
    answer: ¿Qué tiempo hace en Lima?
    wrong: es
    why: Literally you ask "what weather does it make?"
  sunny-beach:
    order: It is sunny at the beach.
    answer: Hace sol en la playa. | En la playa hace sol.
    wrong: Es
    why: The noun *sol* goes with *hace*.
  cold-today:
    translate: It is cold today.
    answer: Hoy (hace/está haciendo) frío. | (Hace/Está haciendo) frío hoy.
    why: Cold weather is *hace frío*, with no word for "it".
  rains-lot:
    translate: It rains a lot.
    answer: Llueve (mucho/bastante).
    why: The verb *llover* changes *o* to *ue* and stands without a subject.
  very-hot:
    translate: It is very hot. (the weather)
    answer: (Hace/Está haciendo) mucho calor.
    why: The noun *calor* takes *hace* and *mucho*.
