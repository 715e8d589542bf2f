level: A2
words:
  kopf:
    noun: Kopf = head
    gender: m
    article: der
    forms: { plural: Köpfe }
    example: <Mir|to me|recipient> <tut|does|verb> <der Kopf|the head|subject> <weh|hurt|verb>. = My head hurts.
    lesson: dative-verbs
  hand:
    noun: Hand = hand
    gender: f
    article: die
    forms: { plural: Hände }
    example: <Er|he|subject> <gibt|gives|verb> <dem Gast|to the guest|recipient> <die Hand|the hand|object>. = He shakes the guest's hand.
    lesson: dative-objects
  auge:
    noun: Auge = eye
    gender: n
    article: das
    forms: { plural: Augen }
    note: Neuter, despite ending in *-e*.
    example: <Das Baby|the baby|subject> <hat|has|verb> <braune Augen|brown eyes|object>. = The baby has brown eyes.
    lesson: adjectives-after-ein
  zahn:
    noun: Zahn = tooth
    gender: m
    article: der
    forms: { plural: Zähne }
    example: <Hast|have|verb> <du|you|subject> <dir|for yourself|recipient> <die Zähne|the teeth|object> <geputzt|cleaned|verb>? = Have you brushed your teeth?
    lesson: reflexive-verbs
  ruecken:
    noun: Rücken = back
    gender: m
    article: der
    forms: { plural: Rücken }
    example: <Schwimmen|swimming|subject> <ist|is|verb> <gut|good|complement> <für den Rücken|for the back|detail>. = Swimming is good for your back.
    lesson: accusative-prepositions
  schmerz:
    noun: Schmerz = pain
    gender: m
    article: der
    forms: { plural: Schmerzen }
    example: <Wenn|when|connector> <ich|I|subject> <laufe|walk|verb>, <habe|have|verb> <ich|I|subject> <Schmerzen|pains|object>. = It hurts when I walk.
    lesson: wenn-and-als
  erkaeltung:
    noun: Erkältung = cold (illness)
    gender: f
    article: die
    forms: { plural: Erkältungen }
    example: <Tom|Tom|subject> <fehlt|is absent|verb>, <weil|because|connector> <er|he|subject> <eine Erkältung|a cold|object> <hat|has|verb>. = Tom is absent because he has a cold.
    lesson: weil-and-dass
  apotheke:
    noun: Apotheke = pharmacy
    gender: f
    article: die
    forms: { plural: Apotheken }
    note: Even ordinary painkillers are sold only here. A *Drogerie* sells toiletries.
    example: <Die Apotheke|the pharmacy|subject> <ist|is|verb> <neben der Post|next to the post office|place>. = The pharmacy is next to the post office.
    lesson: two-way-prepositions
  krankenhaus:
    noun: Krankenhaus = hospital
    gender: n
    article: das
    forms: { plural: Krankenhäuser }
    example: <Wir|we|subject> <bringen|bring|verb> <ihn|him|object> <ins Krankenhaus|into the hospital|place>. = We're taking him to hospital.
    lesson: two-way-prepositions
  angst:
    noun: Angst = fear
    gender: f
    article: die
    forms: { plural: Ängste }
    note: This is the everyday word for fear, and being afraid is *Angst haben*.
    example: <Als|when|connector> <ich|I|subject> <allein|alone|complement> <war|was|verb>, <hatte|had|verb> <ich|I|subject> <Angst|fear|object>. = When I was alone, I was afraid.
    lesson: wenn-and-als
  glueck:
    noun: Glück = luck, happiness
    gender: n
    article: das
    example: <Ich|I|subject> <wünsche|wish|verb> <dir|to you|recipient> <viel Glück|much luck|object>! = I wish you the best of luck!
    lesson: dative-objects
  spass:
    noun: Spaß = fun, joke
    gender: m
    article: der
    forms: { plural: Späße }
    example: <Der Kurs|the course|subject> <macht|makes|verb> <mir|to me|recipient> <Spaß|fun|object>. = I'm enjoying the course.
    lesson: dative-objects
  fuehlen:
    verb: fühlen = to feel
    forms: { he/she: fühlt, perfect: hat gefühlt }
    note: It needs a reflexive pronoun when you say how you feel.
    example: <Heute|today|time> <fühlt|feels|verb> <sie|she|subject> <sich|herself|object> <besser|better|complement>. = She feels better today.
    lesson: reflexive-verbs
  ausruhen:
    verb: ausruhen = to rest
    forms: { he/she: ruht sich aus, perfect: hat sich ausgeruht }
    example: <Ruh|rest|verb> <dich|yourself|object> <ein bisschen|a little|detail> <aus|out|verb>! = Have a little rest!
    lesson: reflexive-verbs
  aergern:
    verb: ärgern = to annoy
    forms: { he/she: ärgert, perfect: hat geärgert }
    example: <Warum|why|question> <ärgerst|annoy|verb> <du|you|subject> <dich|yourself|object> <so|so much|detail>? = Why are you so annoyed?
    lesson: reflexive-verbs
  hoffen:
    verb: hoffen = to hope
    forms: { he/she: hofft, perfect: hat gehofft }
    example: <Wir|we|subject> <hoffen|hope|verb>, <dass|that|connector> <es|it|subject> <euch|to you all|recipient> <gut|well|detail> <geht|goes|verb>. = We hope you are all well.
    lesson: weil-and-dass
  helfen:
    verb: helfen = to help
    forms: { he/she: hilft, perfect: hat geholfen }
    note: The person you help is in the dative.
    example: <Die Tabletten|the tablets|subject> <haben|have|verb> <ihm|to him|recipient> <geholfen|helped|verb>. = The tablets helped him.
    lesson: dative-verbs
  lachen:
    verb: lachen = to laugh
    forms: { he/she: lacht, perfect: hat gelacht }
    example: <Alle|everyone|subject> <mussten|had to|verb> <lachen|laugh|verb>. = Everyone had to laugh.
    lesson: war-hatte-konnte
  gesund:
    adjective: gesund = healthy
    forms: { comparative: gesünder, superlative: am gesündesten }
    example: <Wasser|water|subject> <ist|is|verb> <gesünder|healthier|complement> <als Limonade|than lemonade|detail>. = Water is healthier than lemonade.
    lesson: comparison
  krank:
    adjective: krank = ill, sick
    forms: { comparative: kränker }
    example: <Bleib|stay|verb> <im Bett|in the bed|place>, <wenn|if|connector> <du|you|subject> <krank|ill|complement> <bist|are|verb>! = Stay in bed if you're ill!
    lesson: wenn-and-als
  traurig:
    adjective: traurig = sad
    forms: { comparative: trauriger, superlative: am traurigsten }
    example: <Der Film|the film|subject> <hat|has|verb> <ein trauriges Ende|a sad end|object>. = The film has a sad ending.
    lesson: adjectives-after-ein
  zufrieden:
    adjective: zufrieden = satisfied, content
    forms: { comparative: zufriedener }
    example: <Waren|were|verb> <Sie|you|subject> <mit dem Essen|with the food|detail> <zufrieden|satisfied|complement>? = Were you happy with the food?
    lesson: war-hatte-konnte
  hoffentlich:
    adverb: hoffentlich = hopefully
    example: <Hoffentlich|hopefully|detail> <schmeckt|tastes good|verb> <es|it|subject> <euch|to you all|recipient>! = I hope you like the food!
    lesson: dative-verbs
