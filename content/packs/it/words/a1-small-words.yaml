level: A1
words:
  ciao:
    expression: ciao = hi, bye
    note: Keep it for people you call *tu*.
    example: <Ciao|hi|expression>, <sono|I am|verb> <Matteo|Matteo|complement>. = Hi, I'm Matteo.
    lesson: essere-and-pronouns
  buongiorno:
    expression: buongiorno = good morning, hello
    example: <Buongiorno|good day|expression>, <come|how|question> <sta|are you|verb>? = Good morning, how are you?
    lesson: question-words
  arrivederci:
    expression: arrivederci = goodbye
    example: <Dobbiamo andare|we must go|verb>, <arrivederci|goodbye|expression>! = We have to go, goodbye!
    lesson: modal-verbs
  grazie:
    expression: grazie = thank you
    example: <Grazie|thanks|expression>, <sei|you are|verb> <molto gentile|very kind|complement>. = Thank you, you're very kind.
    lesson: adjective-agreement
  prego:
    expression: prego = you're welcome, go ahead
    note: It offers something or answers thanks. To ask for something, say *per favore*.
    example: <Prego|go ahead|expression>, <può entrare|you can enter|verb>. = Go ahead, you can come in.
    lesson: modal-verbs
  per-favore:
    expression: per favore = please
    example: <Un'aranciata|an orangeade|object>, <per favore|please|expression>. = An orangeade, please.
    lesson: noun-gender
  scusi:
    expression: scusi = excuse me, sorry (polite)
    example: <Scusi|excuse me|expression>, <c'è|is there|verb> <una banca|a bank|subject> <qui vicino|near here|place>? = Excuse me, is there a bank near here?
    lesson: there-is-and-numbers
  ecco:
    adverb: ecco = here is, here are
    example: <Ecco|here are|expression> <le tue chiavi|the your keys|object>. = Here are your keys.
    lesson: possessives
  qui:
    adverb: qui = here
    example: <Il taxi|the taxi|subject> <è|is|verb> <qui|here|place>. = The taxi is here.
    lesson: definite-articles
  li:
    adverb: lì = there
    example: <L'uscita|the exit|subject> <è|is|verb> <lì|there|place>. = The exit is over there.
    lesson: definite-articles
  bene:
    adverb: bene = well
    example: <Canti|you sing|verb> <bene|well|detail>! = You sing well!
    lesson: present-are
  male:
    adverb: male = badly, unwell
    example: <Oggi|today|time> <sto|I am|verb> <male|badly|detail>. = I'm unwell today.
    lesson: irregular-verbs
  molto:
    adverb: molto = very, a lot
    example: <Viaggiano|they travel|verb> <molto|a lot|detail>. = They travel a lot.
    lesson: quantities
  troppo:
    adverb: troppo = too, too much
    example: <Lavori|you work|verb> <troppo|too much|detail>. = You work too much.
    lesson: quantities
  anche:
    adverb: anche = also, too
    note: It goes before the word that it refers to. "Me too" is *anch'io*.
    example: <Viene|comes|verb> <anche Marco|also Marco|subject>. = Marco is coming too.
    lesson: irregular-verbs
  insieme:
    adverb: insieme = together
    example: <Pranziamo|shall we have lunch|verb> <insieme|together|detail>? = Shall we have lunch together?
    lesson: present-are
  vicino:
    adverb: vicino = near, nearby
    note: Before a noun it needs *a*.
    example: <Abito|I live|verb> <vicino al parco|near to the park|place>. = I live near the park.
    lesson: articulated-prepositions
  lontano:
    adverb: lontano = far
    example: <Lavoro|I work|verb> <lontano dal centro|far from the centre|place>. = I work a long way from the centre.
    lesson: articulated-prepositions
  dove:
    adverb: dove = where
    example: <Dove|where|question> <sono|are|verb> <i miei occhiali|the my glasses|subject>? = Where are my glasses?
    lesson: question-words
  quando:
    adverb: quando = when
    example: <Quando|when|question> <finisce|finishes|verb> <il film|the film|subject>? = When does the film end?
    lesson: question-words
  come:
    adverb: come = how, like
    example: <Come|how|question> <va|goes|verb> <il lavoro|the work|subject>? = How is work going?
    lesson: question-words
  chi:
    pronoun: chi = who
    example: <Chi|who|question> <vuole|wants|verb> <un gelato|an ice cream|object>? = Who wants an ice cream?
    lesson: modal-verbs
  perche:
    conjunction: perché = because, why
    example: <Resto|I stay|verb> <a casa|at home|place> <perché|because|connector> <piove|it rains|verb>. = I'm staying at home because it's raining.
    lesson: question-words
  ma:
    conjunction: ma = but
    example: <La casa|the house|subject> <è|is|verb> <piccola|small|complement> <ma|but|connector> <bella|beautiful|complement>. = The house is small but lovely.
    lesson: adjective-agreement
  o:
    conjunction: o = or
    example: <Preferisci|do you prefer|verb> <il tè|the tea|object> <o|or|connector> <il caffè|the coffee|object>? = Do you prefer tea or coffee?
    lesson: present-ere-ire
  con:
    preposition: con = with
    example: <Con chi|with whom|question> <parli|do you speak|verb>? = Who are you talking to?
    lesson: question-words
  senza:
    preposition: senza = without
    example: <Prendo|I take|verb> <il caffè|the coffee|object> <senza zucchero|without sugar|detail>. = I take my coffee without sugar.
    lesson: present-ere-ire
  per:
    preposition: per = for
    example: <Questi fiori|these flowers|subject> <sono|are|verb> <per te|for you|recipient>. = These flowers are for you.
    lesson: demonstratives
  sotto:
    preposition: sotto = under
    example: <C'è|there is|verb> <un gatto|a cat|subject> <sotto la macchina|under the car|place>. = There's a cat under the car.
    lesson: there-is-and-numbers
  tutto:
    pronoun: tutto = everything, all
    example: <Va|goes|verb> <tutto|everything|subject> <bene|well|detail>. = Everything is fine.
    lesson: irregular-verbs
  due:
    numeral: due = two
    example: <Due cappuccini|two cappuccinos|object>, <per favore|please|expression>. = Two cappuccinos, please.
    lesson: plurals
  tre:
    numeral: tre = three
    example: <Sono|they are|verb> <le tre e mezza|the three and half|complement>. = It's half past three.
    lesson: telling-time
  dieci:
    numeral: dieci = ten
    example: <Hai|do you have|verb> <dieci minuti|ten minutes|object>? = Do you have ten minutes?
    lesson: avere
  venti:
    numeral: venti = twenty
    example: <Ci sono|there are|verb> <venti regioni|twenty regions|subject> <in Italia|in Italy|place>. = There are twenty regions in Italy.
    lesson: there-is-and-numbers
  cento:
    numeral: cento = a hundred
    example: <La camera|the room|subject> <costa|costs|verb> <cento euro|hundred euros|complement>. = The room costs a hundred euros.
    lesson: present-are
  mille:
    numeral: mille = a thousand
    note: In multiples it becomes *-mila*, as in *duemila*.
    example: <Il paese|the village|subject> <ha|has|verb> <mille abitanti|thousand inhabitants|object>. = The village has a thousand inhabitants.
    lesson: avere
