level: B2
title: Negotiating a deadline
setting: A video call with a client in Medellín. Her online shop will not be ready on the agreed date.
partner: { name: Valentina Restrepo, role: client }
goals:
  explain-delay: Break the news and explain the cause
  offer-alternative: Propose an alternative
  set-condition: Agree to a request on one condition
phrases:
  - <Me temo|I fear|verb> <que habrá un retraso|that there will be a delay|object>. = I'm afraid there will be a delay.
  - <Debería haberle avisado|I should have notified you|verb> <antes|before|time>. = I should have told you sooner.
  - ¿<Y si|and if|connector> <lo|it|object> <entregáramos|we delivered|verb> <por etapas|in stages|detail>? = What if we delivered it in stages?
  - <Acepto|I accept|verb> <a condición de que|on condition that|connector> <no|not|negation> <haya|there are|verb> <más cambios|more changes|object>. = I agree on condition that there are no more changes.
  - <Me comprometo|I commit myself|verb> <a cumplir el plazo|to meet the deadline|detail>. = I commit to meeting the deadline.
dialogue:
  - partner: <Buenos días|good days|expression>. <Me|to me|recipient> <pidió|you asked|verb> <que habláramos|that we speak|object>. ¿<Cómo|how|question> <va|goes|verb> <la tienda en línea|the online shop|subject>? = Good morning. You asked to talk. How is the online shop coming along?
  - learner: <Como falló el sistema de pagos|since the payment system failed|detail>, <necesitaremos|we will need|verb> <dos semanas más|two more weeks|object>. = Since the payment system failed, we'll need two more weeks.
    goal: explain-delay
  - partner: <Si lo hubiera sabido|if I had known it|detail>, <no|not|negation> <habría anunciado|I would have announced|verb> <el lanzamiento|the launch|object>. = If I had known, I wouldn't have announced the launch.
  - learner: <Lo lamento|I regret it|expression>. ¿<Y si|and if|connector> <publicáramos|we published|verb> <el catálogo|the catalogue|object> <el lunes|the Monday|time> <y|and|connector> <activáramos|we activated|verb> <los pagos|the payments|object> <después|afterwards|time>? = I'm sorry. What if we published the catalogue on Monday and turned on payments later?
    goal: offer-alternative
  - partner: <Podría servir|it could serve|verb>, <pero|but|connector> <perderé|I will lose|verb> <ventas|sales|object>, <así que|so|connector> <esperaría|I would expect|verb> <un descuento|a discount|object>. = That could work, but I'll lose sales, so I would expect a discount.
  - learner: <Le|to you|recipient> <ofrezco|I offer|verb> <un diez por ciento|ten per cent|object>, <a condición de que no haya más cambios|on condition that there are no more changes|detail>. = I can offer ten per cent, on condition that there are no more changes.
    goal: set-condition
  - partner: <Me|to me|recipient> <parece|it seems|verb> <justo|fair|complement>, <a menos que|unless|connector> <encontremos|we find|verb> <algún error|some error|object>. = That seems fair, unless we find a mistake.
  - learner: <Los errores|the errors|object> <los|them|object> <corregiremos|we will correct|verb> <sin costo|without cost|detail>. = Any mistakes we'll correct free of charge.
  - partner: ¿<Me|to me|recipient> <garantiza|do you guarantee|verb> <que habrán terminado para el día treinta|that you will have finished by the thirtieth|object>? = Can you guarantee you'll have finished by the thirtieth?
  - learner: <Pase lo que pase|whatever happens|detail>, <cumpliremos|we will meet|verb> <ese plazo|that deadline|object>. = Whatever happens, we'll meet that deadline.
  - partner: <Trato hecho|deal made|expression>. <Envíeme|send me|verb> <el acuerdo|the agreement|object> <para que lo firme hoy|so that I sign it today|detail>. = It's a deal. Send me the agreement so I can sign it today.
