level: A2
title: Dinner at a trattoria
setting: A family trattoria in the old centre of Naples on a Friday evening.
partner: { name: Gennaro, role: waiter }
goals:
  ask-advice: Ask what the waiter recommends
  order-meal: Order a dish and a drink
  ask-bill: Ask for the bill
phrases:
  - <Avete|do you have|verb> <un tavolo per due|a table for two|object>? = Do you have a table for two?
  - <Che cosa|what|question> <mi|to me|recipient> <consiglia|do you recommend|verb>? = What do you recommend?
  - <Come primo|as first course|detail> <prendo|I take|verb> <gli gnocchi|the gnocchi|object>. = For my first course I'll have the gnocchi.
  - <Non|not|negation> <mangio|I eat|verb> <carne|meat|object>. = I don't eat meat.
  - <Il conto|the bill|object>, <per favore|please|expression>. = The bill, please.
dialogue:
  - partner: <Buonasera|good evening|expression>! <Ha prenotato|have you booked|verb>? = Good evening! Have you booked?
  - learner: <No|no|expression>. <Avete|do you have|verb> <un tavolo per una persona|a table for one person|object>? = No. Do you have a table for one?
  - partner: <Certo|certainly|expression>, <vicino alla finestra|near the window|place>. <Ecco|here is|expression> <il menù|the menu|object>. = Of course, by the window. Here's the menu.
  - learner: <Grazie|thanks|expression>. <Che cosa|what|question> <mi|to me|recipient> <consiglia|do you recommend|verb>? = Thank you. What do you recommend?
    goal: ask-advice
  - partner: <Gli spaghetti alle vongole|the spaghetti with clams|object>. <Le vongole|the clams|subject> <sono arrivate|arrived|verb> <stamattina|this morning|time>. = The spaghetti with clams. The clams came in this morning.
  - learner: <Li|them|object> <prendo|I take|verb>, <con un bicchiere di vino bianco|with a glass of white wine|detail>. = I'll have that, with a glass of white wine.
    goal: order-meal
  - partner: <Ottima scelta|excellent choice|expression>. <Dopo|afterwards|time> <Le|to you|recipient> <porto|I bring|verb> <un dolce|a dessert|object>? = Excellent choice. Shall I bring you a dessert afterwards?
  - learner: <No, grazie|no, thanks|expression>, <alle nove|at nine|time> <devo essere|I must be|verb> <a teatro|at theatre|place>. = No, thanks, I have to be at the theatre at nine.
  - partner: <Nessun problema|no problem|expression>, <saremo|we will be|verb> <veloci|quick|complement>. = No problem, we'll be quick.
  - learner: <Mi|to me|recipient> <può portare|can you bring|verb> <il conto|the bill|object> <insieme al piatto|together with the dish|detail>? = Can you bring me the bill with the food?
    goal: ask-bill
  - partner: <Certamente|certainly|expression>. <Torno|I return|verb> <subito|at once|time> <con il vino|with the wine|detail>. = Certainly. I'll be right back with the wine.
