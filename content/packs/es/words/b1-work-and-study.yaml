level: B1
words:
  empresa:
    noun: empresa = company
    gender: f
    article: la
    forms: { plural: empresas }
    example: <La empresa|the company|subject> <donde|where|connector> <trabajo|I work|verb> <exporta|exports|verb> <aguacates|avocados|object>. = The company where I work exports avocados.
    lesson: relative-clauses
  sueldo:
    noun: sueldo = salary
    gender: m
    article: el
    forms: { plural: sueldos }
    example: <Con un sueldo mejor|with a salary better|detail> <viviría|I would live|verb> <sola|alone|detail>. = On a better salary I would live alone.
    lesson: conditional
  entrevista:
    noun: entrevista = interview
    gender: f
    article: la
    forms: { plural: entrevistas }
    example: <Es|it is|verb> <mejor|better|complement> <que|that|connector> <llegues|you arrive|verb> <temprano|early|time> <a la entrevista|to the interview|place>. = You'd better arrive early for the interview.
    lesson: impersonal-expressions
  reunion:
    noun: reunión = meeting, get-together
    gender: f
    article: la
    forms: { plural: reuniones }
    example: <Habrá|there will be|verb> <otra reunión|another meeting|object> <el jueves|the Thursday|time>. = There will be another meeting on Thursday.
    lesson: future-irregular-stems
  puesto:
    noun: puesto = job position, market stall
    gender: m
    article: el
    forms: { plural: puestos }
    example: <Si|if|connector> <me|to me|recipient> <ofrecen|they offer|verb> <el puesto|the position|object>, <lo|it|object> <aceptaré|I will accept|verb>. = If they offer me the job, I'll take it.
    lesson: real-conditions
  contrato:
    noun: contrato = contract
    gender: m
    article: el
    forms: { plural: contratos }
    example: <El contrato|the contract|subject> <ya|already|time> <está|is|verb> <firmado|signed|complement>. = The contract is already signed.
    lesson: estar-with-participles
  horario:
    noun: horario = schedule, opening hours
    gender: m
    article: el
    forms: { plural: horarios }
    example: <Mi horario|my schedule|subject> <es|is|verb> <más flexible que el tuyo|more flexible than yours|complement>. = My schedule is more flexible than yours.
    lesson: stressed-possessives
  carrera:
    noun: carrera = degree course, career, race
    gender: f
    article: la
    forms: { plural: carreras }
    example: <Cuando|when|connector> <termine|I finish|verb> <la carrera|the degree|object>, <buscaré|I will look for|verb> <trabajo|work|object>. = When I finish my degree, I'll look for a job.
    lesson: subjunctive-time
  beca:
    noun: beca = scholarship, grant
    gender: f
    article: la
    forms: { plural: becas }
    example: <Espero|I hope|verb> <que|that|connector> <te|to you|recipient> <den|they give|verb> <la beca|the scholarship|object>. = I hope they give you the scholarship.
    lesson: irregular-subjunctive
  proyecto:
    noun: proyecto = project
    gender: m
    article: el
    forms: { plural: proyectos }
    example: <Llevamos|we have spent|verb> <un año|a year|time> <trabajando|working|verb> <en este proyecto|on this project|detail>. = We've been working on this project for a year.
    lesson: gerund-phrases
  experiencia:
    noun: experiencia = experience
    gender: f
    article: la
    forms: { plural: experiencias }
    example: <No|not|negation> <se necesita|is needed|verb> <experiencia|experience|subject>. = No experience is needed.
    lesson: impersonal-se
  exito:
    noun: éxito = success
    gender: m
    article: el
    forms: { plural: éxitos }
    note: It does not mean "exit", which is *salida*.
    example: <Tu restaurante|your restaurant|subject> <tendrá|will have|verb> <mucho éxito|much success|object>. = Your restaurant will be a great success.
    lesson: future-irregular-stems
  esfuerzo:
    noun: esfuerzo = effort
    gender: m
    article: el
    forms: { plural: esfuerzos }
    example: <Lo que cuenta|that which counts|subject> <es|is|verb> <el esfuerzo|the effort|complement>. = What counts is the effort.
    lesson: neuter-lo
  negocio:
    noun: negocio = business
    gender: m
    article: el
    forms: { plural: negocios }
    example: <Sueño|I dream|verb> <con abrir mi propio negocio|with opening my own business|object>. = I dream of opening my own business.
    lesson: verbs-with-prepositions
  cliente:
    noun: cliente = customer, client
    gender: m
    article: el
    forms: { plural: clientes, feminine: clienta }
    example: <El cliente|the client|subject> <quiere|wants|verb> <que|that|connector> <cambiemos|we change|verb> <el diseño|the design|object>. = The client wants us to change the design.
    lesson: subjunctive-wishes
  contratar:
    verb: contratar = to hire
    forms: { I: contrato, he or she (preterite): contrató, present subjunctive: contrate }
    example: <El hotel|the hotel|subject> <contratará|will hire|verb> <a veinte personas|twenty people|object> <en verano|in summer|time>. = The hotel will hire twenty people in the summer.
    lesson: future-tense
  firmar:
    verb: firmar = to sign
    forms: { I: firmo, he or she (preterite): firmó, present subjunctive: firme }
    example: <No|not|negation> <firmes|sign|verb> <nada|nothing|object> <sin leerlo|without reading it|detail>. = Don't sign anything without reading it.
    lesson: negative-commands
  lograr:
    verb: lograr = to achieve, to manage to
    forms: { I: logro, he or she (preterite): logró, present subjunctive: logre }
    example: <Si|if|connector> <practicas|you practise|verb> <a diario|daily|time>, <lo|it|object> <lograrás|you will achieve|verb>. = If you practise every day, you'll get there.
    lesson: real-conditions
  mejorar:
    verb: mejorar = to improve
    forms: { I: mejoro, he or she (preterite): mejoró, present subjunctive: mejore }
    example: <Tu pronunciación|your pronunciation|subject> <sigue mejorando|keeps improving|verb>. = Your pronunciation keeps improving.
    lesson: gerund-phrases
  aprobar:
    verb: aprobar = to pass (an exam), to approve
    forms: { I: apruebo, he or she (preterite): aprobó, present subjunctive: apruebe }
    example: <Dudo|I doubt|verb> <que|that|connector> <apruebes|you pass|verb> <sin estudiar|without studying|detail>. = I doubt you'll pass without studying.
    lesson: subjunctive-doubt
  entregar:
    verb: entregar = to hand in, to deliver
    forms: { I: entrego, he or she (preterite): entregó, present subjunctive: entregue }
    example: <Acabo de entregar|I have just handed in|verb> <mi tesis|my thesis|object>. = I've just handed in my thesis.
    lesson: infinitive-phrases
  asistir:
    verb: asistir = to attend
    forms: { I: asisto, he or she (preterite): asistió, present subjunctive: asista }
    note: With *a* and an event, it means "to attend". The everyday word for "to assist" is *ayudar*.
    example: <No|not|negation> <podré asistir|I will be able to attend|verb> <a la conferencia|to the lecture|place>. = I won't be able to attend the lecture.
    lesson: future-irregular-stems
  resolver:
    verb: resolver = to solve
    forms: { I: resuelvo, he or she (preterite): resolvió, past participle: resuelto }
    example: <Por fin|at last|time> <pudimos resolver|we managed to solve|verb> <el problema|the problem|object>. = We finally managed to solve the problem.
    lesson: preterite-meaning-changes
  dedicarse:
    verb: dedicarse = to do for a living, to devote oneself
    forms: { I: me dedico, he or she (preterite): se dedicó, present subjunctive: me dedique }
    example: ¿<A qué|to what|question> <te dedicas|do you devote yourself|verb>? = What do you do for a living?
    lesson: verbs-with-prepositions
  jubilarse:
    verb: jubilarse = to retire
    forms: { I: me jubilo, he or she (preterite): se jubiló, present subjunctive: me jubile }
    example: <Cuando|when|connector> <me jubile|I retire|verb>, <viviré|I will live|verb> <en la costa|on the coast|place>. = When I retire, I'll live on the coast.
    lesson: subjunctive-time
