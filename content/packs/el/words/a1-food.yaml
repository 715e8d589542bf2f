level: A1
words:
  nero:
    noun: νερό = water = neró
    gender: n
    article: το
    forms: { plural: νερά }
    example: <Ένα νερό|a water|object>, <παρακαλώ|please|expression>. = A water, please. = Éna neró, parakaló.
    lesson: noun-gender
  psomi:
    noun: ψωμί = bread = psomí
    gender: n
    article: το
    forms: { plural: ψωμιά }
    example: <Το ψωμί|the bread|subject> <είναι|is|verb> <φρέσκο|fresh|complement>. = The bread is fresh. = To psomí eínai frésko.
    lesson: adjective-agreement
  kafes:
    noun: καφές = coffee = kafés
    gender: m
    article: ο
    forms: { plural: καφέδες }
    example: <Πάμε|we go|verb> <για καφέ|for coffee|detail>; = Shall we go for a coffee? = Páme gia kafé?
    lesson: short-verbs
  tsai:
    noun: τσάι = tea = tsái
    gender: n
    article: το
    forms: { plural: τσάγια }
    example: <Πίνετε|you drink|verb> <τσάι|tea|object>; = Do you drink tea? = Pínete tsái?
    lesson: negation-and-questions
  gala:
    noun: γάλα = milk = gála
    gender: n
    article: το
    forms: { plural: γάλατα }
    note: Neuter, although its ending looks feminine.
    example: <Το γάλα|the milk|subject> <είναι|is|verb> <στο ψυγείο|in the fridge|place>. = The milk is in the fridge. = To gála eínai sto psygeío.
    lesson: se-and-apo
  krasi:
    noun: κρασί = wine = krasí
    gender: n
    article: το
    forms: { plural: κρασιά }
    example: <Σας|to you|recipient> <αρέσει|is pleasing|verb> <το κρασί|the wine|subject>; = Do you like the wine? = Sas arései to krasí?
    lesson: liking
  bira:
    noun: μπίρα = beer = bíra
    gender: f
    article: η
    forms: { plural: μπίρες }
    note: Menus often use the older spelling *μπύρα* (býra).
    example: <Τρεις μπίρες|three beers|object>, <παρακαλώ|please|expression>. = Three beers, please. = Treis bíres, parakaló.
    lesson: numbers
  tyri:
    noun: τυρί = cheese = tyrí
    gender: n
    article: το
    forms: { plural: τυριά }
    example: <Τι τυρί|what cheese|question> <είναι|is|verb> <αυτό|this|subject>; = What cheese is this? = Ti tyrí eínai aftó?
    lesson: question-words
  psari:
    noun: ψάρι = fish = psári
    gender: n
    article: το
    forms: { plural: ψάρια }
    example: <Σήμερα|today|time> <τρώμε|we eat|verb> <ψάρι|fish|object>. = We're having fish today. = Símera tróme psári.
    lesson: short-verbs
  kreas:
    noun: κρέας = meat = kréas
    gender: n
    article: το
    forms: { plural: κρέατα }
    note: One of the few neuter nouns in *-ας* (-as).
    example: <Έχει|has|verb> <κρέας|meat|object> <η σούπα|the soup|subject>; = Is there meat in the soup? = Échei kréas i soúpa?
    lesson: negation-and-questions
  kotopoulo:
    noun: κοτόπουλο = chicken = kotópoulo
    gender: n
    article: το
    forms: { plural: κοτόπουλα }
    example: <Θέλω|I want|verb> <κοτόπουλο με ρύζι|chicken with rice|object>. = I'd like chicken with rice. = Thélo kotópoulo me rýzi.
    lesson: present-tense
  avgo:
    noun: αυγό = egg = avgó
    gender: n
    article: το
    forms: { plural: αυγά }
    example: <Έχουμε|we have|verb> <τέσσερα αυγά|four eggs|object>. = We have four eggs. = Échoume téssera avgá.
    lesson: numbers
  salata:
    noun: σαλάτα = salad = saláta
    gender: f
    article: η
    forms: { plural: σαλάτες }
    example: <Η σαλάτα|the salad|subject> <είναι|is|verb> <μεγάλη|big|complement>. = The salad is big. = I saláta eínai megáli.
    lesson: adjective-agreement
  ntomata:
    noun: ντομάτα = tomato = ntomáta
    gender: f
    article: η
    forms: { plural: ντομάτες }
    example: <Οι ντομάτες|the tomatoes|subject> <είναι|are|verb> <γλυκές|sweet|complement>. = The tomatoes are sweet. = Oi ntomátes eínai glykés.
    lesson: plurals
  patata:
    noun: πατάτα = potato = patáta
    gender: f
    article: η
    forms: { plural: πατάτες }
    example: <Θέλεις|you want|verb> <τηγανητές πατάτες|fried potatoes|object>; = Do you want chips? = Théleis tiganités patátes?
    lesson: plurals
  elia:
    noun: ελιά = olive, olive tree = eliá
    gender: f
    article: η
    forms: { plural: ελιές }
    example: <Οι ελιές|the olives|subject> <είναι|are|verb> <από την Καλαμάτα|from the Kalamata|place>. = The olives are from Kalamata. = Oi eliés eínai apó tin Kalamáta.
    lesson: se-and-apo
  ladi:
    noun: λάδι = oil = ládi
    gender: n
    article: το
    forms: { plural: λάδια }
    example: <Δεν|not|negation> <έχουμε|we have|verb> <λάδι|oil|object>. = We have no oil. = Den échoume ládi.
    lesson: negation-and-questions
  zachari:
    noun: ζάχαρη = sugar = záchari
    gender: f
    article: η
    example: <Πού|where|question> <είναι|is|verb> <η ζάχαρη|the sugar|subject>; = Where is the sugar? = Poú eínai i záchari?
    lesson: question-words
  alati:
    noun: αλάτι = salt = aláti
    gender: n
    article: το
    forms: { plural: αλάτια }
    example: <Η σούπα|the soup|subject> <θέλει|wants|verb> <αλάτι|salt|object>. = The soup needs salt. = I soúpa thélei aláti.
    lesson: present-tense
  milo:
    noun: μήλο = apple = mílo
    gender: n
    article: το
    forms: { plural: μήλα }
    example: <Τρώω|I eat|verb> <ένα μήλο|an apple|object>. = I'm eating an apple. = Tróo éna mílo.
    lesson: short-verbs
  portokali:
    noun: πορτοκάλι = orange = portokáli
    gender: n
    article: το
    forms: { plural: πορτοκάλια }
    note: With the stress at the end, *πορτοκαλί* (portokalí) is the colour.
    example: <Πόσο|how much|question> <κάνουν|make|verb> <τα πορτοκάλια|the oranges|subject>; = How much are the oranges? = Póso kánoun ta portokália?
    lesson: plurals
  fagito:
    noun: φαγητό = food, meal = fagitó
    gender: n
    article: το
    forms: { plural: φαγητά }
    example: <Μας|to us|recipient> <αρέσει|is pleasing|verb> <το ελληνικό φαγητό|the Greek food|subject>. = We like Greek food. = Mas arései to ellinikó fagitó.
    lesson: liking
  proino:
    noun: πρωινό = breakfast = proinó
    gender: n
    article: το
    forms: { plural: πρωινά }
    example: <Το πρωινό|the breakfast|subject> <είναι|is|verb> <στις οχτώ|at the eight|time>. = Breakfast is at eight. = To proinó eínai stis ochtó.
    lesson: numbers
  potiri:
    noun: ποτήρι = drinking glass = potíri
    gender: n
    article: το
    forms: { plural: ποτήρια }
    note: No word for "of" comes between the glass and its contents.
    example: <Θέλω|I want|verb> <ένα ποτήρι νερό|a glass water|object>. = I'd like a glass of water. = Thélo éna potíri neró.
    lesson: accusative
  logariasmos:
    noun: λογαριασμός = bill, account = logariasmós
    gender: m
    article: ο
    forms: { plural: λογαριασμοί }
    example: <Περιμένουμε|we wait for|verb> <τον λογαριασμό|the bill|object>. = We're waiting for the bill. = Periménoume ton logariasmó.
    lesson: accusative
