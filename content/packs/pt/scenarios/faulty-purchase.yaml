level: B1
title: Returning a faulty fan
setting: The service desk of an appliance shop in Recife. The fan you bought last week has stopped working.
partner: { name: Diego, role: shop assistant }
goals:
  explain-fault: Explain what went wrong
  show-proof: Offer proof of purchase
  request-solution: Ask for an exchange or a refund
phrases:
  - <O ventilador|the fan|subject> <parou de funcionar|stopped working|verb>. = The fan has stopped working.
  - <Eu|I|subject> <trouxe|brought|verb> <a nota fiscal|the tax receipt|object>. = I've brought the receipt.
  - <Ainda|still|time> <está|it is|verb> <na garantia|in the warranty|complement>. = It's still under warranty.
  - <Eu|I|subject> <gostaria de trocar|would like to exchange|verb> <o produto|the product|object>. = I'd like to exchange the item.
  - <Vocês|you all|subject> <poderiam devolver|could return|verb> <o dinheiro|the money|object>? = Could you give me a refund?
dialogue:
  - partner: <Boa tarde|good afternoon|expression>! <Aconteceu|happened|verb> <alguma coisa|something|subject> <com o produto|with the product|detail>? = Good afternoon! Has something happened to the item?
  - learner: <Comprei|I bought|verb> <este ventilador|this fan|object> <há uma semana|a week ago|time> <e|and|connector> <ele|it|subject> <parou de funcionar|stopped working|verb>. = I bought this fan a week ago and it has stopped working.
    goal: explain-fault
  - partner: <Sinto muito|I feel much|expression>. <Você|you|subject> <tinha conferido|had checked|verb> <a voltagem|the voltage|object> <antes de ligar|before switching on|time>? = I'm sorry. Had you checked the voltage before switching it on?
  - learner: <Tinha|I had|verb>, <sim|yes|expression>. <Aqui|here|place> <está|is|verb> <a nota fiscal|the tax receipt|subject>. = Yes, I had. Here is the receipt.
    goal: show-proof
  - partner: <Normalmente|normally|time> <o aparelho|the appliance|subject> <é enviado|is sent|verb> <para o conserto|for repair|place>. <Leva|it takes|verb> <até trinta dias|up to thirty days|time>. = Normally the appliance is sent for repair. It takes up to thirty days.
  - learner: <Com este calor|with this heat|detail>? <Eu|I|subject> <gostaria|would like|verb> <que|that|connector> <vocês|you all|subject> <trocassem|exchanged|verb> <o ventilador|the fan|object>. = In this heat? I'd like you to exchange the fan.
    goal: request-solution
  - partner: <Entendo|I understand|verb>. <Posso abrir|I can open|verb> <uma exceção|an exception|object>, <mas|but|connector> <só|only|detail> <temos|we have|verb> <o modelo preto|the black model|object>. = I understand. I can make an exception, but we only have the black model.
  - learner: <Se|if|connector> <funcionar|it works|verb>, <a cor|the colour|subject> <não|not|negation> <importa|matters|verb>. = If it works, the colour doesn't matter.
  - partner: <Quer|do you want|verb> <que|that|connector> <eu|I|subject> <teste|test|verb> <o novo|the new one|object> <agora|now|time>? = Do you want me to test the new one now?
  - learner: <Seria|it would be|verb> <ótimo|great|complement>. = That would be great.
  - partner: <Está funcionando|it is working|verb>. <Se|if|connector> <tiver|you have|verb> <outro problema|another problem|object>, <fale|speak|verb> <comigo|with me|detail>. = It's working. If you have any other trouble, speak to me.
