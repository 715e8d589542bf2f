level: B2
words:
  imprescindible:
    adjective: imprescindible = essential
    forms: { plural: imprescindibles }
    example: <Era|it was|verb> <imprescindible|essential|complement> <que|that|connector> <todos|all|subject> <estuvieran|were|verb> <de acuerdo|in agreement|complement>. = It was essential for everyone to agree.
    lesson: sequence-of-tenses
  cotidiano:
    adjective: cotidiano = everyday, daily
    forms: { feminine: cotidiana, plural: cotidianos }
    example: <Las videollamadas|the video calls|subject> <se han vuelto|have become|verb> <parte de la vida cotidiana|part of the life everyday|complement>. = Video calls have become part of everyday life.
    lesson: verbs-of-becoming
  eficaz:
    adjective: eficaz = effective
    forms: { plural: eficaces }
    example: ¿<Hay|is there|verb> <algún tratamiento|any treatment|object> <que|that|connector> <sea|is|verb> <más eficaz|more effective|complement>? = Is there any treatment that is more effective?
    lesson: subjunctive-relative-clauses
  rentable:
    adjective: rentable = profitable
    forms: { plural: rentables }
    example: <El negocio|the business|subject> <será|will be|verb> <rentable|profitable|complement> <siempre y cuando|as long as|connector> <controlemos|we control|verb> <los gastos|the expenses|object>. = The business will be profitable as long as we control costs.
    lesson: conditional-conjunctions
  escaso:
    adjective: escaso = scarce
    forms: { feminine: escasa, plural: escasos }
    example: <Aquí|here|place> <el agua|the water|subject> <es|is|verb> <escasa|scarce|complement>, <por eso|for that reason|connector> <la|it|object> <cuidamos|we look after|verb>. = Water is scarce here, which is why we use it carefully.
    lesson: cause-and-consequence
  exigente:
    adjective: exigente = demanding
    forms: { plural: exigentes }
    example: <Por muy exigente que sea|however demanding she may be|detail>, <es|she is|verb> <una gran maestra|a great teacher|complement>. = However demanding she may be, she's a great teacher.
    lesson: concession
  terco:
    adjective: terco = stubborn
    forms: { feminine: terca, plural: tercos }
    example: <Si|if|connector> <no|not|negation> <fueras|you were|verb> <tan terco|so stubborn|complement>, <pedirías|you would ask for|verb> <ayuda|help|object>. = If you weren't so stubborn, you'd ask for help.
    lesson: unreal-conditions
  sensato:
    adjective: sensato = sensible
    forms: { feminine: sensata, plural: sensatos }
    example: <Habría sido|it would have been|verb> <más sensato|more sensible|complement> <esperar|to wait|subject>. = It would have been more sensible to wait.
    lesson: conditional-perfect
  agotado:
    adjective: agotado = exhausted, sold out
    forms: { feminine: agotada, plural: agotados }
    example: <Me quedé|I was left|verb> <agotada|exhausted|complement> <después de la mudanza|after the move|time>. = I was exhausted after the move.
    lesson: verbs-of-becoming
  decepcionado:
    adjective: decepcionado = disappointed
    forms: { feminine: decepcionada, plural: decepcionados }
    note: It has nothing to do with deception. "Deceived" is *engañado*.
    example: <Estaba|she was|verb> <decepcionada|disappointed|complement> <de que|that|connector> <nadie|nobody|subject> <la|her|object> <hubiera llamado|had called|verb>. = She was disappointed that nobody had called her.
    lesson: sequence-of-tenses
  dispuesto:
    adjective: dispuesto = willing, prepared
    forms: { feminine: dispuesta, plural: dispuestos }
    example: <Estoy|I am|verb> <dispuesto a ayudar|willing to help|complement> <con tal de que|provided that|connector> <me|me|object> <avisen|you notify|verb> <con tiempo|with time|time>. = I'm willing to help provided you give me notice.
    lesson: conditional-conjunctions
  consciente:
    adjective: consciente = aware, conscious
    forms: { plural: conscientes }
    example: <Maneja|he drives|verb> <como si|as if|connector> <no|not|negation> <fuera|he were|verb> <consciente del peligro|aware of the danger|complement>. = He drives as if he weren't aware of the danger.
    lesson: como-si
  polemico:
    adjective: polémico = controversial
    forms: { feminine: polémica, plural: polémicos }
    example: <La polémica ley|the controversial law|subject> <fue aprobada|was approved|verb> <por el Senado|by the Senate|detail>. = The controversial law was passed by the Senate.
    lesson: passive-voice
  acogedor:
    adjective: acogedor = cosy, welcoming
    forms: { feminine: acogedora, plural: acogedores }
    example: <La casa|the house|subject> <en la cual|in which|connector> <nos hospedamos|we stayed|verb> <era|was|verb> <muy acogedora|very cosy|complement>. = The house in which we stayed was very cosy.
    lesson: formal-relatives
  ajeno:
    adjective: ajeno = someone else's
    forms: { feminine: ajena, plural: ajenos }
    example: <Mi mamá|my mum|subject> <no|not|negation> <quería|wanted|verb> <que|that|connector> <tocáramos|we touched|verb> <las cosas ajenas|the things of others|object>. = My mum didn't want us to touch other people's things.
    lesson: imperfect-subjunctive
  pendiente:
    adjective: pendiente = pending, outstanding
    forms: { plural: pendientes }
    example: <Ojalá|if only|expression> <no|not|negation> <tuviera|I had|verb> <tanto trabajo pendiente|so much work pending|object>. = I wish I didn't have so much work still to do.
    lesson: wishes-and-regrets
  adecuado:
    adjective: adecuado = suitable, appropriate
    forms: { feminine: adecuada, plural: adecuados }
    example: <Si|if|connector> <hubieras llevado|you had worn|verb> <zapatos adecuados|shoes suitable|object>, <no|not|negation> <te habrías caído|you would have fallen|verb>. = If you had worn suitable shoes, you wouldn't have fallen.
    lesson: past-unreal-conditions
  grosero:
    adjective: grosero = rude
    forms: { feminine: grosera, plural: groseros }
    example: <Siento|I am sorry|verb> <que|that|connector> <el mesero|the waiter|subject> <haya sido|has been|verb> <tan grosero|so rude|complement>. = I'm sorry the waiter was so rude.
    lesson: present-perfect-subjunctive
  inesperado:
    adjective: inesperado = unexpected
    forms: { feminine: inesperada, plural: inesperados }
    example: <Le|to him|recipient> <habrá surgido|must have come up|verb> <algo inesperado|something unexpected|subject>. = Something unexpected must have come up for him.
    lesson: future-perfect
  confiable:
    adjective: confiable = reliable, trustworthy
    forms: { plural: confiables }
    example: ¿<Conoces|do you know|verb> <a algún mecánico|any mechanic|object> <que|who|connector> <sea|is|verb> <confiable|reliable|complement>? = Do you know a mechanic who is reliable?
    lesson: subjunctive-relative-clauses
