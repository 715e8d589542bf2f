level: A2
words:
  viaggio:
    noun: viaggio = journey, trip
    gender: m
    article: il
    forms: { plural: viaggi }
    example: <Il viaggio|the journey|subject> <è andato|went|verb> <bene|well|detail>. = The journey went well.
    lesson: past-with-essere
  vacanza:
    noun: vacanza = holiday
    gender: f
    article: la
    forms: { plural: vacanze }
    example: <Passavamo|we used to spend|verb> <le vacanze|the holidays|object> <in Puglia|in Puglia|place>. = We used to spend our holidays in Puglia.
    lesson: imperfetto
  valigia:
    noun: valigia = suitcase
    gender: f
    article: la
    forms: { plural: valigie }
    example: <Non|not|negation> <ho ancora fatto|I have yet made|verb> <la valigia|the suitcase|object>. = I haven't packed yet.
    lesson: negative-words
  aereo:
    noun: aereo = plane
    gender: m
    article: l'
    forms: { plural: aerei }
    example: <L'aereo|the plane|subject> <costa|costs|verb> <meno del treno|less than the train|detail>. = The plane costs less than the train.
    lesson: comparatives
  binario:
    noun: binario = platform, track
    gender: m
    article: il
    forms: { plural: binari }
    example: <Il treno|the train|subject> <partirà|will leave|verb> <dal binario nove|from platform nine|place>. = The train will leave from platform nine.
    lesson: future-tense
  fermata:
    noun: fermata = stop (bus, train)
    gender: f
    article: la
    forms: { plural: fermate }
    example: <Scendi|get off|verb> <alla prossima fermata|at the next stop|place>. = Get off at the next stop.
    lesson: imperative
  ritardo:
    noun: ritardo = delay
    gender: m
    article: il
    forms: { plural: ritardi }
    example: <Siamo arrivati|we arrived|verb> <in ritardo|in delay|time>. = We arrived late.
    lesson: past-with-essere
  spiaggia:
    noun: spiaggia = beach
    gender: f
    article: la
    forms: { plural: spiagge }
    example: <È|it is|verb> <la spiaggia più bella|the beach most beautiful|complement> <dell'isola|of the island|detail>. = It's the most beautiful beach on the island.
    lesson: comparatives
  montagna:
    noun: montagna = mountain
    gender: f
    article: la
    forms: { plural: montagne }
    example: <A Natale|at Christmas|time> <andremo|we will go|verb> <in montagna|in mountain|place>. = At Christmas we'll go to the mountains.
    lesson: future-tense
  lago:
    noun: lago = lake
    gender: m
    article: il
    forms: { plural: laghi }
    example: <Avevano|they used to have|verb> <una casa|a house|object> <sul lago|on the lake|place>. = They used to have a house on the lake.
    lesson: imperfetto
  pioggia:
    noun: pioggia = rain
    gender: f
    article: la
    forms: { plural: piogge }
    example: <Abbiamo camminato|we walked|verb> <sotto la pioggia|under the rain|place>. = We walked in the rain.
    lesson: past-with-avere
  sole:
    noun: sole = sun
    gender: m
    article: il
    forms: { plural: soli }
    example: <Quando|when|connector> <siamo usciti|we went out|verb> <c'era|there was|verb> <il sole|the sun|subject>. = It was sunny when we went out.
    lesson: passato-vs-imperfetto
  posto:
    noun: posto = place, seat
    gender: m
    article: il
    forms: { plural: posti }
    example: <Non|not|negation> <ci sono|there are|verb> <più|more|negation> <posti|seats|subject>. = There are no seats left.
    lesson: negative-words
  ponte:
    noun: ponte = bridge
    gender: m
    article: il
    forms: { plural: ponti }
    example: <Attraversa|cross|verb> <il ponte|the bridge|object> <e|and|connector> <gira|turn|verb> <a destra|to right|place>. = Cross the bridge and turn right.
    lesson: imperative
  prenotare:
    verb: prenotare = to book
    forms: { I (present): prenoto, he or she (present): prenota, he (past): ha prenotato }
    example: <Ho prenotato|I booked|verb> <una camera doppia|a room double|object>. = I've booked a double room.
    lesson: past-with-avere
  tornare:
    verb: tornare = to return, to go back
    forms: { I (present): torno, he or she (present): torna, he (past): è tornato }
    example: <Ci|there|place> <torniamo|we return|verb> <ogni anno|every year|time>. = We go back there every year.
    lesson: ci-and-ne
  salire:
    verb: salire = to go up, to get on
    forms: { I (present): salgo, he or she (present): sale, he (past): è salito }
    example: <Anna|Anna|subject> <è salita|got on|verb> <sul treno sbagliato|on the train wrong|place>. = Anna got on the wrong train.
    lesson: past-with-essere
  scendere:
    verb: scendere = to go down, to get off
    forms: { I (present): scendo, he or she (present): scende, he (past): è sceso }
    example: <Aspetta|wait|verb>, <sto scendendo|I am coming down|verb>! = Wait, I'm on my way down!
    lesson: present-progressive
  guidare:
    verb: guidare = to drive
    forms: { I (present): guido, he or she (present): guida, he (past): ha guidato }
    example: <Guido|I drive|verb> <da cinque ore|since five hours|time>. = I've been driving for five hours.
    lesson: da-with-present
  fermarsi:
    verb: fermarsi = to stop, to stay
    forms: { I (present): mi fermo, he or she (present): si ferma, he (past): si è fermato }
    note: To stop doing something is *smettere di*.
    example: <Ci|ourselves|object> <fermiamo|we stop|verb> <qui|here|place> <per pranzo|for lunch|detail>? = Shall we stop here for lunch?
    lesson: reflexive-verbs
