level: A1
title: Free chat
setting: A shady bench in the main square of Querétaro. Talk about anything you like.
partner: { name: Sofía, role: friendly local }
phrases:
  - <Estoy|I am|verb> <bien|well|complement>, <gracias|thanks|expression>. = I'm fine, thank you.
  - <Me|to me|recipient> <gusta|is pleasing|verb> <la música|the music|subject>. = I like music.
  - <No|not|negation> <entiendo|I understand|verb>. = I don't understand.
  - <Más despacio|more slowly|detail>, <por favor|please|expression>. = More slowly, please.
  - ¿<Qué|what|question> <significa|means|verb> <esa palabra|that word|subject>? = What does that word mean?
dialogue:
  - partner: ¡<Hola|hello|expression>! <Soy|I am|verb> <Sofía|Sofía|complement>. ¿<Cómo|how|question> <estás|are you|verb>? = Hi! I'm Sofía. How are you?
  - learner: <Muy bien|very well|complement>, <gracias|thanks|expression>. ¿<Y|and|connector> <tú|you|subject>? = Very well, thanks. And you?
  - partner: <Feliz|happy|complement>, <porque|because|connector> <hoy|today|time> <no|not|negation> <trabajo|I work|verb>. ¿<Qué|what|question> <te|to you|recipient> <gusta|is pleasing|verb> <hacer|to do|subject>? = Happy, because I'm not working today. What do you like doing?
  - learner: <Me|to me|recipient> <gusta|is pleasing|verb> <cocinar|to cook|subject>. = I like cooking.
  - partner: ¡<Qué bien|how good|expression>! ¿<Cuál|which|question> <es|is|verb> <tu comida favorita|your favourite food|subject>? = How nice! What's your favourite food?
  - learner: <La sopa de tortilla|the soup of tortilla|complement>. = Tortilla soup.
  - partner: <Mi abuela|my grandmother|subject> <prepara|prepares|verb> <una muy rica|a very tasty one|object>. ¿<Comes|do you eat|verb> <chile|chilli|object>? = My grandmother makes a really good one. Do you eat chilli?
  - learner: <Sí|yes|expression>, <pero|but|connector> <solo un poco|only a little|object>. = Yes, but only a little.
  - partner: ¿<Y|and|connector> <escuchas|do you listen to|verb> <música|music|object> <en la cocina|in the kitchen|place>? = And do you listen to music in the kitchen?
  - learner: <Siempre|always|time>. <Escucho|I listen to|verb> <canciones en español|songs in Spanish|object>. = Always. I listen to songs in Spanish.
  - partner: ¡<Buena idea|good idea|expression>! <Así|that way|detail> <aprendes|you learn|verb> <mucho|a lot|object>. = Good idea! You learn a lot that way.
