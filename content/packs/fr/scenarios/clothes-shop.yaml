level: A2
title: Shopping for clothes
setting: A small clothes shop in the old town of Lille during the January sales.
partner: { name: Élodie, role: shop assistant }
goals:
  describe-item: Say what you are looking for
  try-on: Ask to try it on
  ask-alternative: Ask for another size or colour
phrases:
  - <Je|I|subject> <cherche|look for|verb> <un pull en laine|a jumper in wool|object>. = I'm looking for a wool jumper.
  - <Je|I|subject> <fais|do|verb> <du quarante|some forty|object>. = I'm a size forty.
  - <Je|I|subject> <peux|can|verb> <l'|it|object><essayer|try|verb> ? = Can I try it on?
  - <Vous|you|subject> <avez|have|verb> <la taille au-dessus|the size above|object> ? = Do you have the next size up?
  - <Je|I|subject> <le|it|object> <prends|take|verb>. = I'll take it.
dialogue:
  - partner: <Bonjour|hello|expression> ! <Vous|you|subject> <cherchez|look for|verb> <quelque chose|something|object> <en particulier|in particular|detail> ? = Hello! Are you looking for anything in particular?
  - learner: <Oui|yes|expression>, <je|I|subject> <cherche|look for|verb> <un pull en laine|a jumper in wool|object>. = Yes, I'm looking for a wool jumper.
    goal: describe-item
  - partner: <Ce pull vert|this green jumper|subject> <est|is|verb> <très chaud|very warm|complement>, <et|and|connector> <il|it|subject> <est|is|verb> <en solde|on sale|complement>. = This green jumper is very warm, and it's in the sale.
  - learner: <Je|I|subject> <peux|can|verb> <l'|it|object><essayer|try|verb> ? = Can I try it on?
    goal: try-on
  - partner: <Bien sûr|of course|expression>. <Alors|so|connector>, <il|it|subject> <vous|to you|recipient> <va|goes|verb> ? = Of course. So, does it fit?
  - learner: <Il|it|subject> <est|is|verb> <trop petit|too small|complement>. <Vous|you|subject> <avez|have|verb> <la taille au-dessus|the size above|object> ? = It's too small. Do you have the next size up?
    goal: ask-alternative
  - partner: <Oui|yes|expression>, <mais|but|connector> <seulement en bleu|only in blue|detail>. <Tenez|hold|expression>. = Yes, but only in blue. Here you are.
  - learner: <Il|it|subject> <est|is|verb> <plus joli|prettier|complement> <que le vert|than the green|detail>. <Il|it|subject> <coûte|costs|verb> <combien|how much|question> ? = It's nicer than the green one. How much is it?
  - partner: <Quarante euros|forty euros|object> <au lieu de soixante|instead of sixty|detail>. = Forty euros instead of sixty.
  - learner: <Parfait|perfect|expression>, <je|I|subject> <le|it|object> <prends|take|verb>. = Perfect, I'll take it.
  - partner: <Très bien|very well|expression>. <La caisse|the till|subject> <est|is|verb> <par ici|by here|place>. = Lovely. The till is this way.
