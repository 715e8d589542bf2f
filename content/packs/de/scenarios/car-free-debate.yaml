level: B2
title: Debating a car-free centre
setting: A street party in Münster. Your neighbour Thomas runs a bookshop and worries about a proposal to ban cars from the centre.
partner: { name: Thomas, role: neighbour and bookseller }
goals:
  argue-opinion: Give your opinion and a reason for it
  counter-objection: Acknowledge his objection and answer it
  propose-compromise: Propose a compromise
phrases:
  - <Meiner Meinung nach|in my opinion|detail> <überwiegen|outweigh|verb> <die Vorteile|the advantages|subject>. = In my opinion the advantages outweigh the drawbacks.
  - <Das|that|subject> <mag sein|may be|verb>, <aber|but|connector> <es|it|subject> <überzeugt|convinces|verb> <mich|me|object> <nicht|not|negation>. = That may be so, but it doesn't convince me.
  - <Deinen Einwand|your objection|object> <kann|can|verb> <ich|I|subject> <nachvollziehen|follow|verb>. = I can understand your objection.
  - <Das|that|subject> <lässt|lets|verb> <sich|itself|object> <nicht|not|negation> <verallgemeinern|generalise|verb>. = You can't generalise from that.
  - <Wie|how|question> <wäre|would be|verb> <es|it|subject> <mit einem Kompromiss|with a compromise|detail>? = How about a compromise?
dialogue:
  - partner: <Die Innenstadt|the city centre|subject> <soll|is supposed to|verb> <ja|as you know|particle> <autofrei|car-free|complement> <werden|become|verb>. <Was|what|question> <hältst|hold|verb> <du|you|subject> <eigentlich|actually|particle> <davon|of it|object>? = So the centre is supposed to go car-free. What do you actually think of that?
  - learner: <Ich|I|subject> <bin|am|verb> <dafür|for it|complement>, <weil|because|connector> <es|it|subject> <dann|then|time> <weder Lärm noch Abgase|neither noise nor fumes|object> <gäbe|would give|verb>. = I'm in favour, because then there would be neither noise nor fumes.
    goal: argue-opinion
  - partner: <Viele meiner Kunden|many of my customers|subject> <sagen|say|verb>, <sie|they|subject> <seien|are reportedly|verb> <auf das Auto|on the car|object> <angewiesen|dependent|complement>. <Die|those|subject> <bestellen|order|verb> <dann|then|time> <eben|simply|particle> <online|online|detail>. = Many of my customers say they depend on their cars. They'll simply order online.
  - learner: <Die Sorge|the worry|subject> <ist|is|verb> <zwar|admittedly|connector> <berechtigt|justified|complement>, <aber|but|connector> <ruhige Straßen|quiet streets|subject> <ziehen|draw|verb> <neue Kunden|new customers|object> <an|in|verb>. = The worry is justified, but quiet streets attract new customers.
    goal: counter-objection
  - partner: <Mag sein|may be|expression>. <Trotzdem|nevertheless|connector> <hätte|would have|verb> <man|one|subject> <zuerst|first|time> <das Busnetz|the bus network|object> <ausbauen müssen|had to expand|verb>. = Maybe. All the same, they should have expanded the bus network first.
  - learner: <Da|there|detail> <stimme|agree|verb> <ich|I|subject> <dir|to you|recipient> <zu|with|verb>. <Manche Dörfer|some villages|subject> <sind|are|verb> <kaum|hardly|detail> <zu erreichen|to be reached|verb>. = I agree with you there. Some villages can hardly be reached.
  - partner: <Eben|exactly|expression>! <Was|what|question> <würdest|would|verb> <du|you|subject> <denn|then|particle> <vorschlagen|suggest|verb>? = Exactly! So what would you suggest?
  - learner: <Man|one|subject> <könnte|could|verb> <das Zentrum|the centre|object> <zunächst nur samstags|at first only on Saturdays|time> <sperren|close off|verb> <und|and|connector> <kostenlose Busse|free buses|object> <anbieten|offer|verb>. = They could close the centre only on Saturdays at first and offer free buses.
    goal: propose-compromise
  - partner: <Darüber|about that|object> <ließe sich|would let itself|verb> <reden|talk|verb>, <sofern|provided that|connector> <Lieferungen|deliveries|subject> <erlaubt|allowed|complement> <bleiben|remain|verb>. = That would be worth discussing, provided that deliveries are still allowed.
  - learner: <Sprich|speak|verb> <das|that|object> <doch mal|why don't you|particle> <bei der Bürgerversammlung|at the residents' meeting|place> <an|to|verb>! = Why not bring that up at the residents' meeting?
  - partner: <Das|that|object> <sollte|should|verb> <ich|I|subject> <wohl|I suppose|particle> <tun|do|verb>. <Aber|but|connector> <nur|only|detail>, <wenn|if|connector> <du|you|subject> <mitkommst|come along|verb>! = I suppose I should. But only if you come along!
