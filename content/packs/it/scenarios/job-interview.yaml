level: B2
title: A job interview
setting: The offices of a food exporter in Parma that needs a new sales manager.
partner: { name: Alessandra, role: head of personnel }
goals:
  describe-experience: Describe your experience
  handle-hypothesis: Say what you would do in a difficult situation
  ask-conditions: Ask about the working conditions
phrases:
  - <Mi occupo|I occupy myself|verb> <di vendite|of sales|detail> <da cinque anni|since five years|time>. = I've been working in sales for five years.
  - <Mi|to me|recipient> <è stato affidato|was entrusted|verb> <un progetto importante|an important project|subject>. = I was put in charge of an important project.
  - <Se|if|connector> <succedesse|it happened|verb>, <chiamerei|I would call|verb> <il cliente|the client|object>. = If that happened, I would call the client.
  - <Che tipo di contratto|what kind of contract|question> <è previsto|is foreseen|verb>? = What kind of contract is on offer?
  - <Resto|I remain|verb> <a Sua disposizione|at your disposal|complement>. = Do contact me if you need anything else.
dialogue:
  - partner: <Buongiorno|good day|expression>, <si accomodi|take a seat|verb>. <Mi|to me|recipient> <parli|speak|verb> <della Sua esperienza|of your experience|detail>. = Good morning, take a seat. Tell me about your experience.
  - learner: <Mi occupo|I occupy myself|verb> <di vendite|of sales|detail> <da cinque anni|since five years|time> <e|and|connector> <mi|to me|recipient> <è stato affidato|was entrusted|verb> <il mercato britannico|the British market|subject>. = I've worked in sales for five years and was put in charge of the British market.
    goal: describe-experience
  - partner: <Come mai|how come|question> <ha deciso|have you decided|verb> <di cambiare azienda|to change company|object>? = What made you decide to change companies?
  - learner: <Vorrei|I would like|verb> <che|that|connector> <il mio ruolo|my role|subject> <fosse|were|verb> <più internazionale|more international|complement>. = I'd like my role to be more international.
  - partner: <Che cosa|what|question> <farebbe|would you do|verb> <se|if|connector> <un cliente|a client|subject> <annullasse|cancelled|verb> <un grosso ordine|a large order|object>? = What would you do if a client cancelled a large order?
  - learner: <Cercherei|I would try|verb> <di capirne il motivo|to understand the reason for it|object> <e|and|connector> <gli|to him|recipient> <proporrei|I would propose|verb> <un'alternativa|an alternative|object>. = I'd try to understand why and offer them an alternative.
    goal: handle-hypothesis
  - partner: <Avrei risposto|I would have answered|verb> <allo stesso modo|in the same way|detail>. <Ha|do you have|verb> <qualche domanda|any question|object>? = I would have answered the same way. Do you have any questions?
  - learner: <Mi chiedevo|I was wondering|verb> <se|whether|connector> <fosse|it were|verb> <possibile|possible|complement> <lavorare da casa|to work from home|subject>. = I was wondering whether it would be possible to work from home.
    goal: ask-conditions
  - partner: <Sì|yes|expression>, <due giorni alla settimana|two days a week|time>, <purché|provided that|connector> <vengano concordati|they are agreed|verb> <in anticipo|in advance|time>. = Yes, two days a week, provided they are agreed in advance.
  - learner: <Mi|to me|recipient> <sembra|it seems|verb> <un'ottima soluzione|an excellent solution|complement>. = That sounds like an excellent arrangement.
  - partner: <Bene|good|expression>. <L'esito|the outcome|subject> <Le|to you|recipient> <verrà comunicato|will be communicated|verb> <entro lunedì|by Monday|time>. = Good. You will be told the outcome by Monday.
