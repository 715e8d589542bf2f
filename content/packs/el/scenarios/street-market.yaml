level: A1
title: At the street market
setting: The Saturday fruit and vegetable market on Kallidromiou Street, Athens.
partner: { name: Manolis, role: stallholder }
goals:
  ask-price: Ask the price of something
  buy-amount: Say how much you want
  pay: Pay for your shopping
phrases:
  - <Πόσο|how much|question> <κάνει|makes|verb> <το κιλό|the kilo|subject>; = How much is a kilo? = Póso kánei to kiló?
  - <Μισό κιλό|half kilo|object>, <παρακαλώ|please|expression>. = Half a kilo, please. = Misó kiló, parakaló.
  - <Έχετε|you have|verb> <πορτοκάλια|oranges|object>; = Do you have oranges? = Échete portokália?
  - <Θέλω|I want|verb> <μια σακούλα|a carrier bag|object>. = I'd like a bag. = Thélo mia sakoúla.
  - <Αυτά|these|expression>, <ευχαριστώ|I thank|expression>. = That's all, thank you. = Aftá, efcharistó.
dialogue:
  - partner: <Καλημέρα|good day|expression>! <Όλα|all|subject> <είναι|are|verb> <φρέσκα|fresh|complement>. <Τι|what|question> <θέλετε|you want|verb>; = Good morning! Everything is fresh. What would you like? = Kaliméra! Óla eínai fréska. Ti thélete?
  - learner: <Πόσο|how much|question> <κάνουν|make|verb> <οι ντομάτες|the tomatoes|subject>; = How much are the tomatoes? = Póso kánoun oi ntomátes?
    goal: ask-price
  - partner: <Δύο ευρώ|two euros|object> <το κιλό|the kilo|detail>. <Είναι|they are|verb> <από την Κρήτη|from the Crete|place>. = Two euros a kilo. They're from Crete. = Dýo evró to kiló. Eínai apó tin Kríti.
  - learner: <Θέλω|I want|verb> <ένα κιλό|one kilo|object>, <παρακαλώ|please|expression>. = I'd like one kilo, please. = Thélo éna kiló, parakaló.
    goal: buy-amount
  - partner: <Ορίστε|here you are|expression>. <Κάτι άλλο|something else|object>; = Here you are. Anything else? = Oríste. Káti állo?
  - learner: <Ναι|yes|expression>, <τέσσερα λεμόνια|four lemons|object>. = Yes, four lemons. = Nai, téssera lemónia.
  - partner: <Όλα μαζί|all together|subject> <κάνουν|make|verb> <τρία ευρώ|three euros|object>. = That's three euros altogether. = Óla mazí kánoun tría evró.
  - learner: <Ορίστε|here you are|expression> <πέντε ευρώ|five euros|object>. = Here's five euros. = Oríste pénte evró.
    goal: pay
  - partner: <Τα ρέστα σας|the change your|object>. <Και|and|connector> <ένα μήλο|an apple|object> <δώρο|gift|complement>! = Your change. And an apple on the house! = Ta résta sas. Kai éna mílo dóro!
  - learner: <Ευχαριστώ πολύ|I thank much|expression>! <Γεια σας|health to you|expression>. = Thank you very much! Goodbye. = Efcharistó polý! Geia sas.
  - partner: <Να είστε καλά|may you be well|expression>! <Καλό Σαββατοκύριακο|good weekend|expression>! = You're welcome! Have a good weekend! = Na eíste kalá! Kaló Savvatokýriako!
