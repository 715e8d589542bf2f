level: A1
title: Free chat
setting: A shady café table on a square in Pangrati, Athens, with time to talk about anything.
partner: { name: Eleni, role: friendly neighbour }
phrases:
  - <Είμαι|I am|verb> <καλά|well|complement>, <ευχαριστώ|I thank|expression>. = I'm fine, thank you. = Eímai kalá, efcharistó.
  - <Δεν|not|negation> <καταλαβαίνω|I understand|verb>. = I don't understand. = Den katalavaíno.
  - <Πιο αργά|more slowly|detail>, <παρακαλώ|please|expression>. = More slowly, please. = Pio argá, parakaló.
  - <Τι|what|question> <σημαίνει|means|verb> <αυτό|this|subject>; = What does that mean? = Ti simaínei aftó?
  - <Μου|to me|recipient> <αρέσει|is pleasing|verb> <η μουσική|the music|subject>. = I like music. = Mou arései i mousikí.
dialogue:
  - partner: <Γεια σου|health to you|expression>! <Τι|what|question> <κάνεις|you do|verb>; = Hi! How are you? = Geia sou! Ti káneis?
  - learner: <Καλά|well|complement>, <ευχαριστώ|I thank|expression>. <Εσύ|you|subject>; = Fine, thanks. And you? = Kalá, efcharistó. Esý?
  - partner: <Μια χαρά|a joy|expression>! <Δουλεύεις|you work|verb> <σήμερα|today|time>; = Great! Are you working today? = Mia chará! Douléveis símera?
  - learner: <Όχι|no|expression>, <σήμερα|today|time> <πάω|I go|verb> <στη θάλασσα|to the sea|place>. = No, today I'm going to the seaside. = Óchi, símera páo sti thálassa.
  - partner: <Τι ωραία|what lovely|expression>! <Πώς|how|question> <πας|you go|verb> <εκεί|there|place>; = How lovely! How do you get there? = Ti oraía! Pós pas ekeí?
  - learner: <Με το τραμ|with the tram|detail>. <Δεν|not|negation> <είναι|it is|verb> <μακριά|far|place>. = By tram. It isn't far. = Me to tram. Den eínai makriá.
  - partner: <Και|and|connector> <τι|what|question> <κάνεις|you do|verb> <το βράδυ|the evening|time>; = And what do you do in the evening? = Kai ti káneis to vrády?
  - learner: <Διαβάζω|I read|verb> <ή|or|connector> <ακούω|I listen to|verb> <μουσική|music|object>. = I read or listen to music. = Diavázo í akoúo mousikí.
  - partner: <Σου|to you|recipient> <αρέσουν|are pleasing|verb> <τα ελληνικά τραγούδια|the Greek songs|subject>; = Do you like Greek songs? = Sou arésoun ta elliniká tragoúdia?
  - learner: <Ναι|yes|expression>, <αλλά|but|connector> <δεν|not|negation> <καταλαβαίνω|I understand|verb> <πολλά|many things|object>. = Yes, but I don't understand much. = Nai, allá den katalavaíno pollá.
  - partner: <Σιγά σιγά|slowly slowly|expression>! <Μιλάς|you speak|verb> <πολύ καλά|very well|detail>. = Little by little! You speak very well. = Sigá sigá! Milás polý kalá.
