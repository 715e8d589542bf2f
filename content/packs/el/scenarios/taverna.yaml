level: A2
title: Dinner at a taverna
setting: A family taverna behind the old harbour of Chania, Crete, at nine in the evening.
partner: { name: Stavros, role: taverna owner }
goals:
  ask-table: Ask for a table
  ask-recommendation: Ask what Stavros recommends
  order-meal: Order your meal
phrases:
  - <Έχετε|you have|verb> <τραπέζι|table|object> <για δύο|for two|detail>; = Do you have a table for two? = Échete trapézi gia dýo?
  - <Μας|to us|recipient> <φέρνετε|you bring|verb> <τον κατάλογο|the menu|object>; = Could you bring us the menu? = Mas férnete ton katálogo?
  - <Τι|what|question> <έχει|it has|verb> <μέσα|inside|place>; = What's in it? = Ti échei mésa?
  - <Θα πάρω|I will take|verb> <το ψάρι|the fish|object>. = I'll have the fish. = Tha páro to psári.
  - <Ήταν|were|verb> <όλα|all|subject> <πολύ νόστιμα|very tasty|complement>. = Everything was delicious. = Ítan óla polý nóstima.
dialogue:
  - partner: <Καλησπέρα|good evening|expression>, <καλώς ήρθατε|well you came|expression>! <Πόσα άτομα|how many persons|question> <είστε|you are|verb>; = Good evening, welcome! How many of you are there? = Kalispéra, kalós írthate! Pósa átoma eíste?
  - learner: <Δύο|two|complement>. <Έχετε|you have|verb> <ένα τραπέζι|a table|object> <έξω|outside|place>; = Two. Do you have a table outside? = Dýo. Échete éna trapézi éxo?
    goal: ask-table
  - partner: <Βεβαίως|certainly|expression>, <καθίστε|sit|verb> <εδώ|here|place>. = Certainly, have a seat here. = Vevaíos, kathíste edó.
  - learner: <Τι|what|question> <μας|to us|recipient> <προτείνετε|you recommend|verb>; <Δεν|not|negation> <τρώμε|we eat|verb> <κρέας|meat|object>. = What do you recommend? We don't eat meat. = Ti mas proteínete? Den tróme kréas.
    goal: ask-recommendation
  - partner: <Δοκιμάστε|try|verb> <τα γεμιστά|the stuffed vegetables|object>. <Τα|them|object> <έφτιαξε|made|verb> <η μητέρα μου|the mother my|subject>. = Try the stuffed vegetables. My mother made them. = Dokimáste ta gemistá. Ta éftiaxe i mitéra mou.
  - learner: <Θα πάρουμε|we will take|verb> <δύο μερίδες|two portions|object> <και|and|connector> <μια χωριάτικη|a village salad|object>. = We'll have two portions and a Greek salad. = Tha pároume dýo merídes kai mia choriátiki.
    goal: order-meal
  - partner: <Πολύ ωραία|very nicely|expression>. <Τι|what|question> <θα πιείτε|will you drink|verb>; = Very good. What will you drink? = Polý oraía. Ti tha pieíte?
  - learner: <Μισό κιλό λευκό κρασί|half kilo white wine|object> <και|and|connector> <νερό|water|object>. = Half a litre of white wine and some water. = Misó kiló lefkó krasí kai neró.
  - partner: <Να φέρω|shall I bring|verb> <και ψωμί|also bread|object>; = Shall I bring bread too? = Na féro kai psomí?
  - learner: <Ναι|yes|expression>, <φέρτε|bring|verb> <μας|to us|recipient> <λίγο|a little|object>. = Yes, bring us a little. = Nai, férte mas lígo.
  - partner: <Έγινε|it is done|expression>! <Έρχομαι|I come|verb> <αμέσως|at once|time>. = Done! I'll be right back. = Égine! Érchomai amésos.
