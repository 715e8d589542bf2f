level: B2
words:
  exigir:
    verb: exigir = to demand
    forms: { I: exijo, he or she (preterite): exigió, present subjunctive: exija }
    example: <Los pasajeros|the passengers|subject> <exigieron|demanded|verb> <que|that|connector> <les|to them|recipient> <pagaran|they paid|verb> <el hotel|the hotel|object>. = The passengers demanded that their hotel be paid for.
    lesson: reported-requests
  advertir:
    verb: advertir = to warn
    forms: { I: advierto, he or she (preterite): advirtió, present subjunctive: advierta }
    note: To advertise is *anunciar*.
    example: <Te|to you|recipient> <advertí|I warned|verb> <que|that|connector> <no|not|negation> <dejaras|you left|verb> <el carro|the car|object> <ahí|there|place>. = I warned you not to leave the car there.
    lesson: reported-requests
  convencer:
    verb: convencer = to convince
    forms: { I: convenzo, he or she (preterite): convenció, present subjunctive: convenza }
    example: <Digas lo que digas|you say what you say|detail>, <no|not|negation> <me|me|object> <vas a convencer|you are going to convince|verb>. = Whatever you say, you won't convince me.
    lesson: whatever-and-whoever
  reconocer:
    verb: reconocer = to recognise, to admit
    forms: { I: reconozco, he or she (preterite): reconoció, present subjunctive: reconozca }
    example: <Me|me|object> <sorprendió|it surprised|verb> <que|that|connector> <reconociera|he admitted|verb> <su error|his mistake|object>. = I was surprised that he admitted his mistake.
    lesson: imperfect-subjunctive
  negar:
    verb: negar = to deny
    forms: { I: niego, he or she (preterite): negó, present subjunctive: niegue }
    note: The reflexive *negarse a* means "to refuse to".
    example: <Aunque|even if|connector> <lo|it|object> <niegues|you deny|verb>, <sé|I know|verb> <que|that|connector> <fuiste|it was|verb> <tú|you|subject>. = Even if you deny it, I know it was you.
    lesson: concession
  plantear:
    verb: plantear = to raise (an issue), to put forward
    forms: { I: planteo, he or she (preterite): planteó, present subjunctive: plantee }
    example: <Qué bueno|how good|expression> <que|that|connector> <hayas planteado|you have raised|verb> <el tema|the topic|object>. = It's good that you've raised the subject.
    lesson: present-perfect-subjunctive
  agradecer:
    verb: agradecer = to be grateful for, to thank
    forms: { I: agradezco, he or she (preterite): agradeció, present subjunctive: agradezca }
    example: <Le|to you|recipient> <agradecería|I would be grateful|verb> <que|that|connector> <me|to me|recipient> <respondiera|you replied|verb> <hoy|today|time>. = I would be grateful if you could reply today.
    lesson: sequence-of-tenses
  lamentar:
    verb: lamentar = to regret, to be sorry about
    forms: { I: lamento, he or she (preterite): lamentó, present subjunctive: lamente }
    example: <Lamentamos|we regret|verb> <que|that|connector> <haya tenido que esperar|you have had to wait|verb>. = We're sorry that you have had to wait.
    lesson: present-perfect-subjunctive
  arrepentirse:
    verb: arrepentirse = to regret, to change one's mind
    forms: { I: me arrepiento, he or she (preterite): se arrepintió, present subjunctive: me arrepienta }
    example: <Me arrepiento|I repent|verb> <de no haber viajado más|of not having travelled more|object>. = I regret not having travelled more.
    lesson: wishes-and-regrets
  atreverse:
    verb: atreverse = to dare
    forms: { I: me atrevo, he or she (preterite): se atrevió, present subjunctive: me atreva }
    example: <Nadie|nobody|subject> <se atrevió|dared|verb> <a contradecirla|to contradict her|object>. = Nobody dared to contradict her.
    lesson: pronominal-verbs
  fijarse:
    verb: fijarse = to notice, to pay attention
    forms: { I: me fijo, he or she (preterite): se fijó, present subjunctive: me fije }
    note: Without the pronoun, *fijar* means "to set" or "to fasten".
    example: ¿<Te fijaste|did you notice|verb> <en su anillo|in her ring|object>? = Did you notice her ring?
    lesson: pronominal-verbs
  rendirse:
    verb: rendirse = to give up, to surrender
    forms: { I: me rindo, he or she (preterite): se rindió, present subjunctive: me rinda }
    example: <Pase lo que pase|happens what happens|detail>, <no|not|negation> <te rindas|give up|verb>. = Whatever happens, don't give up.
    lesson: whatever-and-whoever
  convertirse:
    verb: convertirse = to turn into, to become
    forms: { I: me convierto, he or she (preterite): se convirtió, present subjunctive: me convierta }
    example: <La vieja fábrica|the old factory|subject> <se convirtió|turned|verb> <en un centro cultural|into a centre cultural|complement>. = The old factory became a cultural centre.
    lesson: verbs-of-becoming
  burlarse:
    verb: burlarse = to make fun of
    forms: { I: me burlo, he or she (preterite): se burló, present subjunctive: me burle }
    example: <Mis hermanos|my brothers|subject> <se burlaban|used to make fun|verb> <de mi peinado|of my hairstyle|object>. = My brothers used to make fun of my hairstyle.
    lesson: pronominal-verbs
  fingir:
    verb: fingir = to pretend
    forms: { I: finjo, he or she (preterite): fingió, present subjunctive: finja }
    note: The lookalike *pretender* usually means "to intend" or "to aim to".
    example: <Por más que|however much|connector> <finjas|you pretend|verb>, <se nota|it shows|verb> <que|that|connector> <estás|you are|verb> <nervioso|nervous|complement>. = However much you pretend, it's obvious you're nervous.
    lesson: concession
  soportar:
    verb: soportar = to put up with, to bear
    forms: { I: soporto, he or she (preterite): soportó, present subjunctive: soporte }
    note: To support a person or a cause is *apoyar*.
    example: <De niña|as a girl|time> <no|not|negation> <soportaba|I could bear|verb> <que|that|connector> <me|me|object> <peinaran|they combed|verb>. = As a girl I couldn't stand having my hair combed.
    lesson: imperfect-subjunctive
  impedir:
    verb: impedir = to prevent, to stop
    forms: { I: impido, he or she (preterite): impidió, present subjunctive: impida }
    example: <La niebla|the fog|subject> <impidió|prevented|verb> <que|that|connector> <el avión|the plane|subject> <aterrizara|landed|verb>. = The fog prevented the plane from landing.
    lesson: sequence-of-tenses
  superar:
    verb: superar = to overcome, to exceed
    forms: { I: supero, he or she (preterite): superó, present subjunctive: supere }
    example: <En unos meses|in some months|time> <ya|already|time> <lo|it|object> <habrás superado|you will have overcome|verb>. = In a few months you'll have got over it.
    lesson: future-perfect
  surgir:
    verb: surgir = to arise, to come up
    forms: { present: surge, preterite: surgió, present subjunctive: surja }
    example: <Llámame|call me|verb> <en caso de que|in case that|connector> <surja|arises|verb> <algún problema|some problem|subject>. = Call me if any problem comes up.
    lesson: conditional-conjunctions
  averiguar:
    verb: averiguar = to find out, to look into
    forms: { I: averiguo, he or she (preterite): averiguó, present subjunctive: averigüe }
    example: <Mi jefa|my boss|subject> <me|to me|recipient> <dijo|said|verb> <que|that|connector> <averiguara|I found out|verb> <los precios|the prices|object>. = My boss told me to find out the prices.
    lesson: reported-requests
  sospechar:
    verb: sospechar = to suspect
    forms: { I: sospecho, he or she (preterite): sospechó, present subjunctive: sospeche }
    example: <Organizamos|we organised|verb> <la fiesta|the party|object> <sin que|without that|connector> <ella|she|subject> <sospechara|suspected|verb> <nada|nothing|object>. = We organised the party without her suspecting a thing.
    lesson: imperfect-subjunctive
  enganar:
    verb: engañar = to deceive, to cheat on
    forms: { I: engaño, he or she (preterite): engañó, present subjunctive: engañe }
    example: <A mí|me|object> <no|not|negation> <me|me|object> <engañas|you deceive|verb>. = You don't fool me.
    lesson: emphasis-and-word-order
  perjudicar:
    verb: perjudicar = to harm
    forms: { I: perjudico, he or she (preterite): perjudicó, present subjunctive: perjudique }
    example: <Queremos|we want|verb> <una solución|a solution|object> <que|that|connector> <no|not|negation> <perjudique|harms|verb> <a nadie|nobody|object>. = We want a solution that harms nobody.
    lesson: subjunctive-relative-clauses
  desperdiciar:
    verb: desperdiciar = to waste
    forms: { I: desperdicio, he or she (preterite): desperdició, present subjunctive: desperdicie }
    example: <Desperdiciamos|we waste|verb> <el agua|the water|object> <como si|as if|connector> <fuera|it were|verb> <infinita|infinite|complement>. = We waste water as if it were endless.
    lesson: como-si
  disminuir:
    verb: disminuir = to decrease
    forms: { I: disminuyo, he or she (preterite): disminuyó, present subjunctive: disminuya }
    example: <Si|if|connector> <hubiera|there were|verb> <más trenes|more trains|object>, <disminuiría|would decrease|verb> <el tráfico|the traffic|subject>. = If there were more trains, traffic would decrease.
    lesson: unreal-conditions
