level: A1
title: Asking the way
setting: A newspaper stand in the centre of Puebla. You are looking for the cathedral.
partner: { name: Ernesto, role: newspaper seller }
goals:
  ask-location: Ask where the cathedral is
  ask-distance: Find out whether it is far
  ask-for-bank: Ask if there is a bank nearby
phrases:
  - <Disculpe|excuse me|expression>, ¿<dónde|where|question> <está|is|verb> <la catedral|the cathedral|subject>? = Excuse me, where is the cathedral?
  - ¿<Está|is it|verb> <lejos|far|place>? = Is it far?
  - ¿<Hay|is there|verb> <un banco|a bank|object> <cerca|near|place>? = Is there a bank nearby?
  - ¿<A la derecha|to the right|place> <o|or|connector> <a la izquierda|to the left|place>? = To the right or to the left?
  - ¿<Puede repetir|can you repeat|verb>, <por favor|please|expression>? = Can you say that again, please?
dialogue:
  - partner: <Buenas tardes|good afternoons|expression>. ¿<Busca|are you looking for|verb> <algo|something|object>? = Good afternoon. Are you looking for something?
  - learner: <Sí|yes|expression>. ¿<Dónde|where|question> <está|is|verb> <la catedral|the cathedral|subject>? = Yes. Where is the cathedral?
    goal: ask-location
  - partner: <Todo derecho|all straight|place> <y|and|connector> <luego|then|time> <a la izquierda|to the left|place>. = Straight ahead and then to the left.
  - learner: ¿<Está|is it|verb> <lejos|far|place>? = Is it far?
    goal: ask-distance
  - partner: <No|no|expression>, <está|it is|verb> <a tres cuadras|at three blocks|place>. = No, it's three blocks away.
  - learner: <Muy bien|very well|expression>. ¿<Hay|is there|verb> <un banco|a bank|object> <cerca|near|place>? = Good. Is there a bank nearby?
    goal: ask-for-bank
  - partner: <Hay|there is|verb> <uno|one|object> <en la esquina|on the corner|place>. = There's one on the corner.
  - learner: ¿<Al lado de la farmacia|at the side of the pharmacy|place>? = Next to the pharmacy?
  - partner: <Sí|yes|expression>, <es|it is|verb> <el edificio azul|the blue building|complement>. = Yes, it's the blue building.
  - learner: <Muchas gracias|many thanks|expression>, <señor|sir|expression>. = Thank you very much, sir.
  - partner: <De nada|of nothing|expression>. ¡<Bonita tarde|pretty afternoon|expression>! = You're welcome. Have a nice afternoon!
