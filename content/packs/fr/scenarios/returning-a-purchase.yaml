level: B1
title: Returning a faulty purchase
setting: The after-sales desk of an electronics shop in Rouen. The headphones you bought last week have stopped working.
partner: { name: Céline, role: customer service assistant }
goals:
  explain-fault: Explain what is wrong
  describe-attempts: Say what you have already tried
  request-solution: Ask for an exchange or a refund
phrases:
  - <J'|I|subject><ai acheté|have bought|verb> <ce casque|this headset|object> <il y a une semaine|a week ago|time>. = I bought these headphones a week ago.
  - <Il|it|subject> <ne|not|negation> <s'allume|lights itself|verb> <plus|no more|negation>. = It won't turn on any more.
  - <Il|it|subject> <est|is|verb> <encore|still|time> <sous garantie|under guarantee|complement>. = It's still under warranty.
  - <Je|I|subject> <préférerais|would prefer|verb> <un remboursement|a refund|object>. = I'd prefer a refund.
  - <Serait-il|would it be|verb> <possible|possible|complement> <de l'échanger|to exchange it|subject> ? = Would it be possible to exchange it?
dialogue:
  - partner: <Bonjour|hello|expression>. <Que|what|question> <puis|can|verb>-<je|I|subject> <faire|do|verb> <pour vous|for you|detail> ? = Hello. What can I do for you?
  - learner: <Le casque que j'ai acheté la semaine dernière|the headset that I bought last week|subject> <ne|not|negation> <s'allume|lights itself|verb> <plus|no more|negation>. = The headphones I bought last week won't turn on any more.
    goal: explain-fault
  - partner: <Vous|you|subject> <avez essayé|have tried|verb> <de le recharger|to recharge it|object> ? = Have you tried charging them?
  - learner: <Oui|yes|expression>, <je|I|subject> <l'|it|object><ai branché|have plugged in|verb> <toute la nuit|all the night|time> <et|and|connector> <j'|I|subject><ai changé|have changed|verb> <de câble|of cable|object>. = Yes, I plugged them in all night and I changed the cable.
    goal: describe-attempts
  - partner: <Je|I|subject> <vois|see|verb>. <Vous|you|subject> <avez gardé|have kept|verb> <le ticket de caisse|the ticket of till|object> ? = I see. Did you keep the receipt?
  - learner: <Oui|yes|expression>, <le|it|object> <voici|here is|expression>. = Yes, here it is.
  - partner: <Nous|we|subject> <pouvons|can|verb> <l'|it|object><envoyer|send|verb> <en réparation|to repair|place>, <mais|but|connector> <ça|that|subject> <prendra|will take|verb> <trois semaines|three weeks|time>. = We can send them off for repair, but it will take three weeks.
  - learner: <J'|I|subject><en|of it|object> <ai besoin|have need|verb> <pour travailler|to work|detail>. <Pourriez|could|verb>-<vous|you|subject> <plutôt|rather|detail> <l'|it|object><échanger|exchange|verb> ? = I need them for work. Could you exchange them instead?
    goal: request-solution
  - partner: <Oui|yes|expression>, <mais|but|connector> <nous|we|subject> <ne|not|negation> <l'|it|object><avons|have|verb> <qu'|but|negation><en blanc|in white|detail>. = Yes, but we only have them in white.
  - learner: <Ça|that|subject> <me|to me|recipient> <convient|suits|verb> <très bien|very well|detail>. = That suits me fine.
  - partner: <Alors|then|connector>, <je|I|subject> <vais|go|verb> <vous|for you|recipient> <le|it|object> <chercher|to fetch|verb>. = Then I'll go and get them for you.
