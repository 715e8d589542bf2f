level: B2
title: Should the centre be car-free?
setting: After a public meeting at the town hall in Tours, a shopkeeper challenges you on a proposal to close more streets to cars.
partner: { name: Véronique, role: bookshop owner }
goals:
  argue-position: State your view and support it
  concede-and-counter: Concede a point, then counter it
  suggest-measure: Suggest a measure that answers her concern
phrases:
  - <Il me semble|it seems to me|verb> <que les avantages l'emportent|that the advantages win|object>. = It seems to me that the advantages outweigh the rest.
  - <Je|I|subject> <doute|doubt|verb> <que ce soit suffisant|that it is sufficient|object>. = I doubt that it's enough.
  - <Certes|admittedly|connector>, <ce projet|this project|subject> <a|has|verb> <un coût|a cost|object>. = Admittedly, this plan comes at a cost.
  - <En revanche|on the other hand|connector>, <l'air|the air|subject> <serait|would be|verb> <plus sain|healthier|complement>. = On the other hand, the air would be healthier.
  - <Sur quoi|on what|question> <vous appuyez-vous|do you lean|verb> ? = What are you basing that on?
dialogue:
  - partner: <Ce projet|this project|subject> <m'|me|object><inquiète|worries|verb>. <Vous|you|subject> <pensez|think|verb> <vraiment|really|detail> <qu'il faut interdire les voitures dans le centre|that it is necessary to ban the cars in the centre|object> ? = This plan worries me. Do you really think cars should be banned from the centre?
  - learner: <J'|I|subject><y|to it|detail> <suis|am|verb> <favorable|favourable|complement>, <car|for|connector> <les rues|the streets|subject> <seraient|would be|verb> <plus sûres et moins polluées|safer and less polluted|complement>. = I'm in favour, because the streets would be safer and less polluted.
    goal: argue-position
  - partner: <Vous avez beau dire|you say in vain|expression>, <la moitié de mes clients|the half of my customers|subject> <viennent|come|verb> <en voiture|by car|detail>. = Say what you like, half my customers come by car.
  - learner: <Certes|admittedly|connector>, <certains|some|subject> <viendraient|would come|verb> <moins souvent|less often|time>. <En revanche|on the other hand|connector>, <vous|you|subject> <auriez|would have|verb> <plus de passants|more passers-by|object>. = Admittedly, some would come less often. On the other hand, you would get more passers-by.
    goal: concede-and-counter
  - partner: <Admettons|let us admit|expression>. <Mais|but|connector> <que|what|question> <feront|will do|verb> <ceux qui habitent à la campagne|those who live in the countryside|subject> ? = Maybe so. But what will people who live in the country do?
  - learner: <La ville|the city|subject> <pourrait faire construire|could have built|verb> <des parkings gratuits|some free car parks|object> <le long du tramway|along the tramway|place>. = The city could have free car parks built along the tram line.
    goal: suggest-measure
  - partner: <Je|I|subject> <doute|doubt|verb> <que la mairie ait prévu le budget nécessaire|that the town hall has planned the necessary budget|object>. = I doubt the council has set aside the money for that.
  - learner: <Alors|then|connector>, <demandons|let us ask for|verb> <un essai de six mois|a trial of six months|object> <avant que la décision soit prise|before the decision is taken|time>. = Then let's ask for a six-month trial before the decision is made.
  - partner: <Pourquoi pas|why not|expression>, <à condition que|on condition that|connector> <les commerçants|the shopkeepers|subject> <soient consultés|are consulted|verb>. = Why not, provided that the shopkeepers are consulted.
  - learner: <C'|it|subject><est|is|verb> <un point sur lequel nous sommes d'accord|a point on which we are in agreement|complement>. = That's one point we agree on.
  - partner: <Eh bien|well|expression>, <proposons|let us propose|verb>-<le|it|object> <à la prochaine réunion|at the next meeting|time>. = Well then, let's propose it at the next meeting.
