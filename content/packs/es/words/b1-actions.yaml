level: B1
words:
  creer:
    verb: creer = to believe, to think
    forms: { I: creo, he or she (preterite): creyó, present subjunctive: crea }
    note: Use the indicative after *creo que* and the subjunctive after *no creo que*.
    example: <No|not|negation> <creo|I believe|verb> <que|that|connector> <llueva|it rains|verb> <hoy|today|time>. = I don't think it will rain today.
    lesson: subjunctive-doubt
  parecer:
    verb: parecer = to seem
    forms: { I: parezco, he or she (preterite): pareció, present subjunctive: parezca }
    example: <Si|if|connector> <te|to you|recipient> <parece|it seems|verb> <bien|fine|complement>, <saldremos|we will leave|verb> <a las ocho|at the eight|time>. = If it's all right with you, we'll leave at eight.
    lesson: real-conditions
  elegir:
    verb: elegir = to choose, to elect
    forms: { I: elijo, he or she (preterite): eligió, present subjunctive: elija }
    example: <Prefiero|I prefer|verb> <que|that|connector> <tú|you|subject> <elijas|choose|verb> <la película|the film|object>. = I'd rather you chose the film.
    lesson: subjunctive-wishes
  intentar:
    verb: intentar = to try, to attempt
    forms: { I: intento, he or she (preterite): intentó, present subjunctive: intente }
    note: To try food is *probar*.
    example: <Intentemos llegar|let us try to arrive|verb> <antes de las seis|before the six|time>. = Let's try to get there before six.
    lesson: nosotros-commands
  evitar:
    verb: evitar = to avoid, to prevent
    forms: { I: evito, he or she (preterite): evitó, present subjunctive: evite }
    example: <Es|it is|verb> <necesario|necessary|complement> <que|that|connector> <evite|you avoid|verb> <el sol|the sun|object> <unos días|some days|time>. = You need to avoid the sun for a few days.
    lesson: impersonal-expressions
  permitir:
    verb: permitir = to allow
    forms: { I: permito, he or she (preterite): permitió, present subjunctive: permita }
    example: <No|not|negation> <se permiten|are allowed|verb> <mascotas|pets|subject> <en el edificio|in the building|place>. = Pets aren't allowed in the building.
    lesson: impersonal-se
  prometer:
    verb: prometer = to promise
    forms: { I: prometo, he or she (preterite): prometió, present subjunctive: prometa }
    example: <Me|to me|recipient> <prometiste|you promised|verb> <que|that|connector> <vendrías|you would come|verb>. = You promised me you would come.
    lesson: reported-speech
  recomendar:
    verb: recomendar = to recommend
    forms: { I: recomiendo, he or she (preterite): recomendó, present subjunctive: recomiende }
    example: <Te|to you|recipient> <recomiendo|I recommend|verb> <que|that|connector> <reserves|you book|verb> <con tiempo|with time|time>. = I recommend that you book well ahead.
    lesson: subjunctive-wishes
  compartir:
    verb: compartir = to share
    forms: { I: comparto, he or she (preterite): compartió, present subjunctive: comparta }
    example: <Compartamos|let us share|verb> <un postre|a dessert|object>. = Let's share a dessert.
    lesson: nosotros-commands
  disfrutar:
    verb: disfrutar = to enjoy
    forms: { I: disfruto, he or she (preterite): disfrutó, present subjunctive: disfrute }
    example: <Espero|I hope|verb> <que|that|connector> <disfruten|you all enjoy|verb> <sus vacaciones|your holidays|object>. = I hope you enjoy your holiday.
    lesson: present-subjunctive
  aprovechar:
    verb: aprovechar = to make the most of
    forms: { I: aprovecho, he or she (preterite): aprovechó, present subjunctive: aproveche }
    example: <Aprovechemos|let us make the most of|verb> <el buen tiempo|the good weather|object>. = Let's make the most of the good weather.
    lesson: nosotros-commands
  acostumbrarse:
    verb: acostumbrarse = to get used to
    forms: { I: me acostumbro, he or she (preterite): se acostumbró, present subjunctive: me acostumbre }
    example: <Ya|already|time> <me acostumbré|I got used|verb> <a la altura|to the altitude|object>. = I've got used to the altitude now.
    lesson: verbs-with-prepositions
  enterarse:
    verb: enterarse = to find out
    forms: { I: me entero, he or she (preterite): se enteró, present subjunctive: me entere }
    example: <Acabo de enterarme|I have just found out|verb> <de lo de tu hermano|of the matter of your brother|object>. = I've just heard about your brother.
    lesson: infinitive-phrases
  darse-cuenta:
    verb: darse cuenta = to realise, to notice
    forms: { I: me doy cuenta, he or she (preterite): se dio cuenta, present subjunctive: me dé cuenta }
    note: The lookalike *realizar* means "to carry out".
    example: <Me di cuenta|I realised|verb> <de que|that|connector> <había perdido|I had lost|verb> <el pasaporte|the passport|object>. = I realised I had lost my passport.
    lesson: pluperfect
  equivocarse:
    verb: equivocarse = to make a mistake, to be wrong
    forms: { I: me equivoco, he or she (preterite): se equivocó, present subjunctive: me equivoque }
    example: <Volví a equivocarme|I was mistaken again|verb> <de calle|of street|detail>. = I took the wrong street again.
    lesson: infinitive-phrases
  depender:
    verb: depender = to depend
    forms: { I: dependo, he or she (preterite): dependió, present subjunctive: dependa }
    note: It takes *de* where English has "on".
    example: <El precio|the price|subject> <depende|depends|verb> <de la temporada|of the season|object>. = The price depends on the season.
    lesson: verbs-with-prepositions
  soler:
    verb: soler = to usually do
    forms: { I: suelo, he or she: suele, imperfect: solía }
    note: An infinitive follows it. For past habits, use *solía*.
    example: <Suelo correr|I usually run|verb> <antes del trabajo|before the work|time>. = I usually go running before work.
    lesson: infinitive-phrases
  tardar:
    verb: tardar = to take (time), to be long
    forms: { I: tardo, he or she (preterite): tardó, present subjunctive: tarde }
    example: <El paquete|the parcel|subject> <tardará|will take|verb> <tres días|three days|time> <en llegar|in arriving|detail>. = The parcel will take three days to arrive.
    lesson: future-tense
  crecer:
    verb: crecer = to grow, to grow up
    forms: { I: crezco, he or she (preterite): creció, present subjunctive: crezca }
    example: <La ciudad|the city|subject> <sigue creciendo|keeps growing|verb> <hacia el norte|towards the north|place>. = The city keeps growing northwards.
    lesson: gerund-phrases
  cuidar:
    verb: cuidar = to look after
    forms: { I: cuido, he or she (preterite): cuidó, present subjunctive: cuide }
    example: ¿<Podrías cuidar|could you look after|verb> <a mi gato|my cat|object> <el sábado|the Saturday|time>? = Could you look after my cat on Saturday?
    lesson: conditional
  platicar:
    verb: platicar = to chat
    forms: { I: platico, he or she (preterite): platicó, present subjunctive: platique }
    note: Typical of Mexico and Central America. Elsewhere people say *charlar* or *conversar*.
    example: <Seguimos platicando|we kept chatting|verb> <hasta la medianoche|until the midnight|time>. = We went on chatting until midnight.
    lesson: gerund-phrases
  despedirse:
    verb: despedirse = to say goodbye
    forms: { I: me despido, he or she (preterite): se despidió, present subjunctive: me despida }
    example: <No|not|negation> <te vayas|leave|verb> <sin despedirte|without saying goodbye|detail>. = Don't leave without saying goodbye.
    lesson: negative-commands
  esconder:
    verb: esconder = to hide
    forms: { I: escondo, he or she (preterite): escondió, present subjunctive: esconda }
    example: <Esconde|hide|verb> <el regalo|the present|object> <para que|so that|connector> <Lupe|Lupe|subject> <no|not|negation> <lo|it|object> <vea|sees|verb>. = Hide the present so that Lupe doesn't see it.
    lesson: subjunctive-purpose
  robar:
    verb: robar = to steal, to rob
    forms: { I: robo, he or she (preterite): robó, present subjunctive: robe }
    example: <Dijo|she said|verb> <que|that|connector> <le|from her|recipient> <habían robado|they had stolen|verb> <la bicicleta|the bicycle|object>. = She said her bicycle had been stolen.
    lesson: reported-speech
  caber:
    verb: caber = to fit (in a space)
    forms: { I: quepo, he or she (preterite): cupo, present subjunctive: quepa }
    note: For clothes that fit you, use *quedar*, as in *me queda bien*.
    example: <Dudo|I doubt|verb> <que|that|connector> <el sofá|the sofa|subject> <quepa|fits|verb> <por la puerta|through the door|place>. = I doubt the sofa will fit through the door.
    lesson: subjunctive-doubt
