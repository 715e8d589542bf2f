level: B2
title: Disputing a bill
setting: A call to your internet provider in Santiago de Chile. You have been charged for a package you cancelled.
partner: { name: Felipe, role: customer service agent }
goals:
  explain-charge: Explain the charge and what you were told before
  reject-offer: Politely turn down an offer that is not good enough
  request-confirmation: Ask for confirmation in writing
phrases:
  - <Me|to me|recipient> <cobraron|you charged|verb> <de más|in excess|detail>. = You overcharged me.
  - <Me|to me|recipient> <aseguraron|they assured|verb> <que lo corregirían|that they would correct it|object>. = I was assured it would be corrected.
  - <Preferiría|I would prefer|verb> <que me devolvieran el dinero|that you returned the money to me|object>. = I'd prefer a refund.
  - <Daré de baja|I will cancel|verb> <el servicio|the service|object> <a menos que|unless|connector> <lo|it|object> <resuelvan|you resolve|verb>. = I'll cancel the service unless you sort it out.
  - ¿<Podría confirmármelo|could you confirm it to me|verb> <por escrito|in writing|detail>? = Could you confirm that in writing?
dialogue:
  - partner: <Buenas tardes|good afternoons|expression>, <habla|speaks|verb> <Felipe|Felipe|subject>. ¿<Cuál|which|question> <es|is|verb> <el motivo de su llamada|the reason for your call|subject>? = Good afternoon, Felipe speaking. What are you calling about?
  - learner: <Me|to me|recipient> <cobraron|you charged|verb> <un paquete que di de baja|a package that I cancelled|object>, <aunque|although|connector> <me|to me|recipient> <aseguraron|you assured|verb> <que no lo harían|that you would not do it|object>. = You charged me for a package I cancelled, although I was assured you wouldn't.
    goal: explain-charge
  - partner: <Lamento|I regret|verb> <que haya ocurrido|that it has happened|object>. <Puedo ofrecerle|I can offer you|verb> <un mes de canales de cine gratis|a month of free film channels|object>. = I'm sorry that happened. I can offer you a month of free film channels.
  - learner: <Se lo agradezco|I thank you for it|expression>, <pero|but|connector> <preferiría|I would prefer|verb> <que me devolvieran el dinero|that you returned the money to me|object>. = I appreciate it, but I'd prefer a refund.
    goal: reject-offer
  - partner: <No|not|negation> <puedo hacerlo|I can do it|verb> <sin que lo autorice mi supervisora|without my supervisor authorising it|detail>. = I can't do that without my supervisor's approval.
  - learner: <Entonces|then|connector> <consúltelo|discuss it|verb> <con ella|with her|detail>. <Esperaré|I will wait|verb> <lo que haga falta|whatever is needed|time>. = Then please check with her. I'll wait as long as it takes.
  - partner: <Gracias por esperar|thanks for waiting|expression>. <El reembolso|the refund|subject> <ha sido aprobado|has been approved|verb>. = Thank you for waiting. The refund has been approved.
  - learner: <Le|to you|recipient> <agradecería|I would be grateful|verb> <que me lo confirmara por escrito|that you confirmed it to me in writing|object>. = I'd be grateful if you would confirm that in writing.
    goal: request-confirmation
  - partner: <Acabo de enviarle|I have just sent you|verb> <un correo en el que aparece el número de reclamo|an email in which the complaint number appears|object>. = I've just sent you an email with the complaint number.
  - learner: ¿<Qué|what|question> <hago|do I do|verb> <en caso de que no llegue el dinero|in case the money does not arrive|detail>? = What do I do if the money doesn't arrive?
  - partner: <Llámenos|call us|verb> <con ese número a mano|with that number at hand|detail>. <Quien le conteste|whoever answers you|subject> <verá|will see|verb> <todo el historial|the whole history|object>. = Call us with that number to hand. Whoever answers will see the whole history.
