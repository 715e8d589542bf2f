level: B2
title: A job interview
setting: A logistics company in Monterrey is hiring a project coordinator.
partner: { name: Adriana Treviño, role: hiring manager }
goals:
  present-experience: Sum up your experience and why you applied
  reflect-on-mistake: Say what you would have done differently in a past project
  discuss-conditions: Raise a condition that matters to you
phrases:
  - <Llevo|I carry|verb> <cinco años|five years|time> <coordinando|coordinating|verb> <proyectos|projects|object>. = I've been coordinating projects for five years.
  - <Busco|I look for|verb> <un puesto que me permita crecer|a post that lets me grow|object>. = I'm looking for a position that will let me grow.
  - <Habría actuado|I would have acted|verb> <de otra manera|in another way|detail>. = I would have acted differently.
  - <Aceptaría|I would accept|verb> <siempre que|provided that|connector> <el horario|the schedule|subject> <fuera|were|verb> <flexible|flexible|complement>. = I would accept provided the hours were flexible.
dialogue:
  - partner: <Le|to you|recipient> <agradezco|I give thanks for|verb> <que haya venido|that you have come|object>. ¿<Podría hablarme|could you speak to me|verb> <de su trayectoria|of your career|detail>? = Thank you for coming. Could you tell me about your career so far?
  - learner: <Coordino|I coordinate|verb> <proyectos|projects|object> <desde hace cinco años|since five years ago|time> <y|and|connector> <busco|I look for|verb> <un puesto que me permita dirigir un equipo|a post that lets me lead a team|object>. = I've coordinated projects for five years and I'm looking for a position that will let me lead a team.
    goal: present-experience
  - partner: <Cuénteme|tell me|verb> <de algún proyecto que no haya salido bien|of some project that has not turned out well|detail>. = Tell me about a project that didn't go well.
  - learner: <Perdimos|we lost|verb> <un contrato|a contract|object> <por un retraso|because of a delay|detail>. <Si hubiera avisado antes|if I had given notice earlier|detail>, <lo|it|object> <habríamos conservado|we would have kept|verb>. = We lost a contract because of a delay. If I had spoken up sooner, we would have kept it.
    goal: reflect-on-mistake
  - partner: <Valoro|I value|verb> <su franqueza|your frankness|object>. <Si le ofreciéramos el puesto|if we offered you the post|detail>, ¿<podría viajar|could you travel|verb> <cada mes|each month|time>? = I appreciate your frankness. If we offered you the job, could you travel every month?
  - learner: <Sí|yes|expression>, <siempre que|provided that|connector> <pudiera trabajar|I could work|verb> <desde casa|from home|place> <algunos días|some days|time>. = Yes, provided I could work from home on some days.
    goal: discuss-conditions
  - partner: <Es|it is|verb> <negociable|negotiable|complement> <una vez que haya terminado la capacitación|once you have finished the training|time>. = That's negotiable once you've finished the training.
  - learner: <Me|to me|recipient> <parece|it seems|verb> <razonable|reasonable|complement>. ¿<Cuál|which|question> <sería|would be|verb> <el siguiente paso|the next step|subject>? = That seems reasonable. What would the next step be?
  - partner: <Una entrevista con la directora|an interview with the director|complement>, <con quien trabajaría a diario|with whom you would work daily|detail>. = An interview with the director, with whom you would work every day.
  - learner: <Puedo venir|I can come|verb> <cuando a ella le convenga|whenever it suits her|time>. = I can come whenever it suits her.
  - partner: <Perfecto|perfect|expression>. <Para el viernes|by the Friday|time> <le|to you|recipient> <habremos confirmado|we will have confirmed|verb> <la fecha|the date|object>. = Perfect. We'll have confirmed the date by Friday.
