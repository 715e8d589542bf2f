level: A1
title: Asking the way
setting: A street kiosk in the lanes of Plaka, Athens. You are looking for the Acropolis Museum.
partner: { name: Giorgos, role: kiosk owner }
goals:
  ask-location: Ask where the museum is
  ask-distance: Ask whether it is far
  ask-metro: Find out where the metro is
phrases:
  - <Συγγνώμη|pardon|expression>, <πού|where|question> <είναι|is|verb> <το μουσείο|the museum|subject>; = Excuse me, where is the museum? = Syngnómi, poú eínai to mouseío?
  - <Είναι|it is|verb> <κοντά|near|place>; = Is it nearby? = Eínai kontá?
  - <Δεξιά|right|place> <ή|or|connector> <αριστερά|left|place>; = Right or left? = Dexiá í aristerá?
  - <Πώς|how|question> <πάω|I go|verb> <στο μετρό|to the metro|place>; = How do I get to the metro? = Pós páo sto metró?
  - <Πάω|I go|verb> <με τα πόδια|with the feet|detail>. = I'm going on foot. = Páo me ta pódia.
dialogue:
  - partner: <Γεια σας|health to you|expression>! <Ψάχνετε|you look for|verb> <κάτι|something|object>; = Hello! Are you looking for something? = Geia sas! Psáchnete káti?
  - learner: <Ναι|yes|expression>, <πού|where|question> <είναι|is|verb> <το Μουσείο Ακρόπολης|the Museum of Acropolis|subject>; = Yes, where is the Acropolis Museum? = Nai, poú eínai to Mouseío Akrópolis?
    goal: ask-location
  - partner: <Πάτε|you go|verb> <ευθεία|straight|place> <και|and|connector> <στην εκκλησία|at the church|place> <στρίβετε|you turn|verb> <δεξιά|right|place>. = You go straight on and turn right at the church. = Páte eftheía kai stin ekklisía strívete dexiá.
  - learner: <Πιο αργά|more slowly|detail>, <παρακαλώ|please|expression>. = More slowly, please. = Pio argá, parakaló.
  - partner: <Ευθεία|straight|place> <και|and|connector> <μετά|afterwards|time> <δεξιά|right|place>. = Straight on and then right. = Eftheía kai metá dexiá.
  - learner: <Είναι|it is|verb> <μακριά|far|place>; = Is it far? = Eínai makriá?
    goal: ask-distance
  - partner: <Όχι|no|expression>, <πέντε λεπτά|five minutes|time> <με τα πόδια|with the feet|detail>. = No, five minutes on foot. = Óchi, pénte leptá me ta pódia.
  - learner: <Και|and|connector> <πού|where|question> <είναι|is|verb> <το μετρό|the metro|subject>; = And where is the metro? = Kai poú eínai to metró?
    goal: ask-metro
  - partner: <Ο σταθμός|the station|subject> <είναι|is|verb> <δίπλα στο μουσείο|next to the museum|place>. = The station is next to the museum. = O stathmós eínai dípla sto mouseío.
  - learner: <Ευχαριστώ πολύ|I thank much|expression>! = Thank you very much! = Efcharistó polý!
  - partner: <Παρακαλώ|you are welcome|expression>. <Καλή βόλτα|good stroll|expression>! = You're welcome. Enjoy your walk! = Parakaló. Kalí vólta!
