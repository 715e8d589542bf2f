level: A2
title: Shopping for clothes
setting: A clothes shop in Monterrey on the first cold day of the year.
partner: { name: Andrés, role: shop assistant }
goals:
  describe-item: Say what you are looking for
  try-on: Ask to try it on
  change-size: Ask for a different size
phrases:
  - <Estoy buscando|I am looking for|verb> <una chamarra|a jacket|object>. = I'm looking for a jacket.
  - ¿<Me|on myself|recipient> <la|it|object> <puedo probar|can I try|verb>? = Can I try it on?
  - <Me|on me|recipient> <queda|it fits|verb> <chica|small|complement>. = It's too small for me.
  - ¿<Tiene|do you have|verb> <una talla más grande|a bigger size|object>? = Do you have a bigger size?
  - <Me|for myself|recipient> <la|it|object> <llevo|I take|verb>. = I'll take it.
dialogue:
  - partner: <Hola|hello|expression>, <buenas tardes|good afternoons|expression>. ¿<Busca|are you looking for|verb> <algo en especial|something in particular|object>? = Hello, good afternoon. Are you looking for anything in particular?
  - learner: <Estoy buscando|I am looking for|verb> <una chamarra|a jacket|object> <para el frío|for the cold|detail>. = I'm looking for a jacket for the cold.
    goal: describe-item
  - partner: <Estas|these|subject> <llegaron|arrived|verb> <ayer|yesterday|time>. <Las|them|object> <tenemos|we have|verb> <en negro y en verde|in black and in green|detail>. = These arrived yesterday. We have them in black and green.
  - learner: <Prefiero|I prefer|verb> <la verde|the green one|object>. ¿<Me|on myself|recipient> <la|it|object> <puedo probar|can I try|verb>? = I prefer the green one. Can I try it on?
    goal: try-on
  - partner: <Por supuesto|of course|expression>. ¿<Cómo|how|question> <le|on you|recipient> <queda|does it fit|verb>? = Of course. How does it fit?
  - learner: <Un poco chica|a little small|complement>. ¿<Tiene|do you have|verb> <una talla más grande|a bigger size|object>? = It's a bit small. Do you have a bigger size?
    goal: change-size
  - partner: <Sí|yes|expression>, <pruébese|try on|verb> <la mediana|the medium|object>. = Yes, try the medium.
  - learner: <Esta|this one|subject> <es|is|verb> <mucho más cómoda|much more comfortable|complement>. ¿<Cuánto|how much|question> <cuesta|does it cost|verb>? = This one is much more comfortable. How much is it?
  - partner: <Con el descuento|with the discount|detail>, <cuesta|it costs|verb> <ochocientos pesos|eight hundred pesos|object>. = With the discount, it's eight hundred pesos.
  - learner: <Muy bien|very well|expression>, <me|for myself|recipient> <la|it|object> <llevo|I take|verb>. = Great, I'll take it.
  - partner: <Excelente|excellent|expression>. <Pase|go through|verb> <a la caja|to the till|place>, <por favor|please|expression>. = Excellent. Please go over to the till.
