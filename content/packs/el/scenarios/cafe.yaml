level: A1
title: At the café
setting: A pavement café in Koukaki, below the Acropolis, on a warm morning.
partner: { name: Katerina, role: waitress }
goals:
  order-drink: Order a drink
  order-food: Ask for something to eat
  ask-price: Ask how much it is
phrases:
  - <Έναν καφέ|a coffee|object>, <παρακαλώ|please|expression>. = A coffee, please. = Énan kafé, parakaló.
  - <Χωρίς ζάχαρη|without sugar|detail>. = Without sugar. = Chorís záchari.
  - <Έχετε|you have|verb> <τυρόπιτα|cheese pie|object>; = Do you have cheese pie? = Échete tyrópita?
  - <Πόσο|how much|question> <κάνει|it makes|verb>; = How much is it? = Póso kánei?
  - <Τον λογαριασμό|the bill|object>, <παρακαλώ|please|expression>. = The bill, please. = Ton logariasmó, parakaló.
dialogue:
  - partner: <Καλημέρα σας|good day to you|expression>! <Τι|what|question> <θα πάρετε|will you take|verb>; = Good morning! What will you have? = Kaliméra sas! Ti tha párete?
  - learner: <Έναν ελληνικό καφέ|a Greek coffee|object>, <παρακαλώ|please|expression>. = A Greek coffee, please. = Énan ellinikó kafé, parakaló.
    goal: order-drink
  - partner: <Σκέτο|plain|complement>, <μέτριο|medium|complement> <ή|or|connector> <γλυκό|sweet|complement>; = No sugar, medium or sweet? = Skéto, métrio í glykó?
  - learner: <Μέτριο|medium|complement>. <Έχετε|you have|verb> <πίτες|pies|object>; = Medium. Do you have pies? = Métrio. Échete pítes?
  - partner: <Έχουμε|we have|verb> <τυρόπιτα και σπανακόπιτα|cheese pie and spinach pie|object>. = We have cheese pie and spinach pie. = Échoume tyrópita kai spanakópita.
  - learner: <Θέλω|I want|verb> <μια σπανακόπιτα|a spinach pie|object>. = I'd like a spinach pie. = Thélo mia spanakópita.
    goal: order-food
  - partner: <Αμέσως|at once|time>. <Θέλετε|you want|verb> <κάτι άλλο|something else|object>; = Right away. Would you like anything else? = Amésos. Thélete káti állo?
  - learner: <Όχι|no|expression>, <ευχαριστώ|I thank|expression>. <Πόσο|how much|question> <κάνουν|they make|verb>; = No, thank you. How much are they? = Óchi, efcharistó. Póso kánoun?
    goal: ask-price
  - partner: <Έξι ευρώ|six euros|object>. <Με κάρτα|with card|detail> <ή|or|connector> <με μετρητά|with cash|detail>; = Six euros. By card or in cash? = Éxi evró. Me kárta í me metritá?
  - learner: <Με κάρτα|with card|detail>. <Ορίστε|here you are|expression>. = By card. Here you are. = Me kárta. Oríste.
  - partner: <Ευχαριστώ πολύ|I thank much|expression>. <Ορίστε|here is|expression> <η απόδειξη|the receipt|subject>. = Thank you very much. Here is the receipt. = Efcharistó polý. Oríste i apódeixi.
