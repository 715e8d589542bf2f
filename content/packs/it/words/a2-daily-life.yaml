level: A2
words:
  testa:
    noun: testa = head
    gender: f
    article: la
    forms: { plural: teste }
    example: <Ho|I have|verb> <mal di testa|ache of head|object> <da stamattina|since this morning|time>. = I've had a headache since this morning.
    lesson: da-with-present
  mano:
    noun: mano = hand
    gender: f
    article: la
    forms: { plural: mani }
    note: It is feminine despite its *-o*, and the plural is *le mani*.
    example: <Mi|to me|recipient> <dai|do you give|verb> <una mano|a hand|object>? = Will you give me a hand?
    lesson: indirect-object-pronouns
  occhio:
    noun: occhio = eye
    gender: m
    article: l'
    forms: { plural: occhi }
    example: <Chiudi|close|verb> <gli occhi|the eyes|object>! = Close your eyes!
    lesson: imperative
  braccio:
    noun: braccio = arm
    gender: m
    article: il
    forms: { plural: braccia }
    note: It turns feminine in the plural, *le braccia*.
    example: <Gli|to him|recipient> <fa male|does harm|verb> <il braccio|the arm|subject>. = His arm hurts.
    lesson: indirect-object-pronouns
  dente:
    noun: dente = tooth
    gender: m
    article: il
    forms: { plural: denti }
    example: <Mi|for myself|recipient> <lavo|I wash|verb> <i denti|the teeth|object> <dopo cena|after dinner|time>. = I brush my teeth after dinner.
    lesson: reflexive-verbs
  febbre:
    noun: febbre = fever
    gender: f
    article: la
    forms: { plural: febbri }
    example: <Ieri|yesterday|time> <Luca|Luca|subject> <aveva|had|verb> <la febbre|the fever|object>. = Luca had a temperature yesterday.
    lesson: imperfetto
  spesa:
    noun: spesa = food shopping, expense
    gender: f
    article: la
    forms: { plural: spese }
    note: Use *fare la spesa* for groceries and *fare spese* for clothes and the like.
    example: <Sto facendo|I am doing|verb> <la spesa|the shopping|object>. = I'm doing the food shopping.
    lesson: present-progressive
  prezzo:
    noun: prezzo = price
    gender: m
    article: il
    forms: { plural: prezzi }
    example: <Qui|here|place> <i prezzi|the prices|subject> <sono|are|verb> <più bassi|more low|complement>. = Prices are lower here.
    lesson: comparatives
  sconto:
    noun: sconto = discount
    gender: m
    article: lo
    forms: { plural: sconti }
    example: <Ci|to us|recipient> <hanno fatto|they made|verb> <uno sconto|a discount|object>. = They gave us a discount.
    lesson: indirect-object-pronouns
  vestito:
    noun: vestito = dress, suit
    gender: m
    article: il
    forms: { plural: vestiti }
    note: The plural *i vestiti* also means clothes in general.
    example: <Dove|where|question> <hai comprato|did you buy|verb> <quel vestito|that dress|object>? = Where did you buy that dress?
    lesson: past-with-avere
  regalo:
    noun: regalo = present, gift
    gender: m
    article: il
    forms: { plural: regali }
    example: <Le|to her|recipient> <abbiamo portato|we brought|verb> <un regalo|a present|object>. = We brought her a present.
    lesson: indirect-object-pronouns
  compleanno:
    noun: compleanno = birthday
    gender: m
    article: il
    forms: { plural: compleanni }
    example: <Che cosa|what|question> <farai|will you do|verb> <per il tuo compleanno|for your birthday|detail>? = What will you do for your birthday?
    lesson: future-tense
  parente:
    noun: parente = relative
    gender: m
    article: il
    forms: { plural: parenti }
    note: Parents are *i genitori*.
    example: <Sono venuti|came|verb> <tutti i parenti|all the relatives|subject>. = All the relatives came.
    lesson: past-with-essere
  doccia:
    noun: doccia = shower
    gender: f
    article: la
    forms: { plural: docce }
    example: <Marco|Marco|subject> <sta facendo|is making|verb> <la doccia|the shower|object>. = Marco is having a shower.
    lesson: present-progressive
  piano:
    noun: piano = floor, plan
    gender: m
    article: il
    forms: { plural: piani }
    example: <Abitavamo|we used to live|verb> <al terzo piano|at the third floor|place>. = We used to live on the third floor.
    lesson: imperfetto
  volta:
    noun: volta = time, occasion
    gender: f
    article: la
    forms: { plural: volte }
    example: <Ci|there|place> <vado|I go|verb> <due volte alla settimana|two times a week|time>. = I go there twice a week.
    lesson: ci-and-ne
  giornale:
    noun: giornale = newspaper
    gender: m
    article: il
    forms: { plural: giornali }
    example: <Non|not|negation> <compro|I buy|verb> <mai|never|negation> <il giornale|the newspaper|object>. = I never buy the paper.
    lesson: negative-words
  piatto:
    noun: piatto = plate, dish
    gender: m
    article: il
    forms: { plural: piatti }
    example: <Chi|who|question> <ha lavato|washed|verb> <i piatti|the dishes|object>? = Who did the dishes?
    lesson: past-with-avere
