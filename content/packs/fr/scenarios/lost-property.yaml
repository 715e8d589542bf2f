level: B1
title: A bag left on the train
setting: The lost property desk at the Gare de Lyon in Paris, an hour after your train from Dijon arrived.
partner: { name: Mehdi, role: lost property clerk }
goals:
  report-loss: Explain what you lost, where and when
  describe-bag: Describe the bag and its contents
  ask-contact: Ask to be contacted if it turns up
phrases:
  - <J'|I|subject><ai oublié|have forgotten|verb> <mon sac|my bag|object> <dans le train|in the train|place>. = I left my bag on the train.
  - <Je|I|subject> <l'|it|object><avais mis|had put|verb> <sous mon siège|under my seat|place>. = I had put it under my seat.
  - <C'|it|subject><est|is|verb> <un sac à dos gris|a grey backpack|complement>. = It's a grey backpack.
  - <Quelqu'un|someone|subject> <l'|it|object><a rapporté|has brought back|verb> ? = Has anyone handed it in?
  - <Pourriez|could|verb>-<vous|you|subject> <me|me|object> <prévenir|notify|verb> ? = Could you let me know?
dialogue:
  - partner: <Bonjour|hello|expression>. <Vous|you|subject> <avez perdu|have lost|verb> <quelque chose|something|object> ? = Hello. Have you lost something?
  - learner: <Oui|yes|expression>, <j'|I|subject><ai oublié|have forgotten|verb> <mon sac|my bag|object> <dans le train qui est arrivé de Dijon à midi|in the train that arrived from Dijon at noon|place>. = Yes, I left my bag on the train that arrived from Dijon at noon.
    goal: report-loss
  - partner: <Vous|you|subject> <vous souvenez|remember|verb> <de votre place|of your seat|object> ? = Do you remember your seat?
  - learner: <J'|I|subject><étais|was|verb> <dans la voiture six|in the coach six|place>. <Je|I|subject> <l'|it|object><avais mis|had put|verb> <sous mon siège|under my seat|place>. = I was in coach six. I had put it under my seat.
  - partner: <Pourriez|could|verb>-<vous|you|subject> <me|to me|recipient> <le|it|object> <décrire|describe|verb> ? = Could you describe it to me?
  - learner: <C'|it|subject><est|is|verb> <un sac à dos gris|a grey backpack|complement> <qui|which|subject> <contient|contains|verb> <un ordinateur et mes clés|a computer and my keys|object>. = It's a grey backpack containing a laptop and my keys.
    goal: describe-bag
  - partner: <On|one|subject> <ne|not|negation> <nous|to us|recipient> <a|has|verb> <encore|yet|time> <rien|nothing|negation> <rapporté|brought back|verb>, <mais|but|connector> <je|I|subject> <vais appeler|am going to call|verb> <l'équipe de nettoyage|the team of cleaning|object>. = Nothing has been handed in yet, but I'll call the cleaning crew.
  - learner: <Pourriez|could|verb>-<vous|you|subject> <me|me|object> <prévenir|notify|verb> <si|if|connector> <vous|you|subject> <le|it|object> <retrouvez|find again|verb> ? = Could you let me know if you find it?
    goal: ask-contact
  - partner: <Bien sûr|of course|expression>. <Notez|write down|verb> <votre numéro|your number|object> <sur ce formulaire|on this form|place>. = Of course. Write your number on this form.
  - learner: <Voilà|there it is|expression>. <Je|I|subject> <reste|stay|verb> <à Paris|in Paris|place> <jusqu'à jeudi|until Thursday|time>. = There you are. I'm staying in Paris until Thursday.
  - partner: <Nous|we|subject> <vous|you|object> <appellerons|will call|verb> <dès que nous aurons des nouvelles|as soon as we will have news|time>. = We'll call you as soon as we have any news.
