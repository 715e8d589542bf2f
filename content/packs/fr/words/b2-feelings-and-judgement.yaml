level: B2
words:
  malentendu:
    noun: malentendu = misunderstanding
    gender: m
    article: le
    forms: { plural: malentendus }
    example: <Elles|they|subject> <se sont fâchées|fell out|verb> <à cause d'un malentendu|because of a misunderstanding|detail>. = They fell out over a misunderstanding.
    lesson: reflexive-agreement
  prejuge:
    noun: préjugé = prejudice
    gender: m
    article: le
    forms: { plural: préjugés }
    note: The similar word *préjudice* means harm or damage.
    example: <Quoi qu'on fasse|whatever one does|detail>, <les préjugés|the prejudices|subject> <ont|have|verb> <la vie dure|the life hard|object>. = Whatever you do, prejudices die hard.
    lesson: indefinites
  souci:
    noun: souci = worry, problem
    gender: m
    article: le
    forms: { plural: soucis }
    example: <T'inquiète|worry yourself|verb> <pas|not|negation>, <y a|there is|verb> <pas|not|negation> <de souci|any worry|object>. = Don't worry, it's no problem.
    lesson: spoken-french
  defaut:
    noun: défaut = flaw, fault
    gender: m
    article: le
    forms: { plural: défauts }
    example: <Malgré ses défauts|despite his faults|detail>, <je|I|subject> <l'|him|object><aime|like|verb> <beaucoup|a lot|detail>. = Despite his faults, I'm very fond of him.
    lesson: concession
  veille:
    noun: veille = day before, eve
    gender: f
    article: la
    forms: { plural: veilles }
    example: <Elle|she|subject> <a expliqué|explained|verb> <qu'|that|connector><elle|she|subject> <était arrivée|had arrived|verb> <la veille|the day before|time>. = She explained that she had arrived the day before.
    lesson: sequence-of-tenses
  recul:
    noun: recul = hindsight, distance, decline
    gender: m
    article: le
    forms: { plural: reculs }
    example: <Avec le recul|with the hindsight|detail>, <j'|I|subject><aurais agi|would have acted|verb> <autrement|otherwise|detail>. = With hindsight, I would have acted differently.
    lesson: past-conditional
  soulage:
    adjective: soulagé = relieved
    forms: { feminine: soulagée }
    example: <Nous|we|subject> <sommes|are|verb> <soulagés|relieved|complement> <que|that|connector> <l'opération|the operation|subject> <ait réussi|has succeeded|verb>. = We're relieved that the operation was a success.
    lesson: past-subjunctive
  emu:
    adjective: ému = moved, touched
    forms: { feminine: émue }
    example: <Elle|she|subject> <était|was|verb> <si émue|so moved|complement> <qu'|that|connector><elle|she|subject> <s'est mise|began|verb> <à pleurer|to cry|object>. = She was so moved that she began to cry.
    lesson: expressing-consequence
  bouleversant:
    adjective: bouleversant = deeply moving
    forms: { feminine: bouleversante }
    example: <C'|it|subject><est|is|verb> <le livre le plus bouleversant|the book the most moving|complement> <que|that|connector> <j'|I|subject><aie lu|have read|verb>. = It's the most moving book I have ever read.
    lesson: subjunctive-in-relative-clauses
  genant:
    adjective: gênant = embarrassing, awkward
    forms: { feminine: gênante }
    example: <Si|if|connector> <elle|she|subject> <nous|us|object> <avait entendus|had heard|verb>, <ça|it|subject> <aurait été|would have been|verb> <gênant|embarrassing|complement>. = If she had heard us, it would have been embarrassing.
    lesson: si-with-pluperfect
  maladroit:
    adjective: maladroit = clumsy, tactless
    forms: { feminine: maladroite }
    example: <Bien que|although|connector> <sa remarque|his remark|subject> <ait été|was|verb> <maladroite|clumsy|complement>, <il|he|subject> <avait|had|verb> <raison|reason|object>. = Although his remark was tactless, he was right.
    lesson: concession
  conscient:
    adjective: conscient = aware, conscious
    forms: { feminine: consciente }
    example: <Étant|being|verb> <consciente des risques|aware of the risks|complement>, <elle|she|subject> <a préféré attendre|preferred to wait|verb>. = Being aware of the risks, she chose to wait.
    lesson: present-participle
  penible:
    adjective: pénible = tiresome, arduous
    forms: { feminine: pénible }
    example: <T'|you|subject><es|are|verb> <pénible|tiresome|complement>, <tu|you|subject> <m'|me|object><écoutes|listen to|verb> <jamais|never|negation> ! = You're a pain, you never listen to me!
    lesson: spoken-french
  abordable:
    adjective: abordable = affordable
    forms: { feminine: abordable }
    example: <Nous|we|subject> <cherchons|look for|verb> <un quartier|a neighbourhood|object> <où|where|connector> <les loyers|the rents|subject> <soient|are|verb> <abordables|affordable|complement>. = We're looking for an area where the rents are affordable.
    lesson: subjunctive-in-relative-clauses
  carrement:
    adverb: carrément = downright, totally (informal)
    example: <Il|he|subject> <est|is|verb> <carrément|downright|detail> <génial|brilliant|complement>, <ton frère|your brother|subject> ! = Your brother is totally brilliant!
    lesson: spoken-french
  n-importe-quoi:
    pronoun: n'importe quoi = anything at all, nonsense
    note: Said on its own, it means "Nonsense!"
    example: <Je|I|subject> <ferais|would do|verb> <n'importe quoi|anything at all|object> <pour mes enfants|for my children|recipient>. = I would do anything for my children.
    lesson: indefinites
