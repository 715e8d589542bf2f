level: A2
words:
  farmakeio:
    noun: φαρμακείο = pharmacy = farmakeío
    gender: n
    article: το
    forms: { plural: φαρμακεία }
    example: <Βρήκες|you found|verb> <ανοιχτό φαρμακείο|open pharmacy|object>; = Did you find an open pharmacy? = Vríkes anoichtó farmakeío?
    lesson: irregular-past
  farmako:
    noun: φάρμακο = medicine = fármako
    gender: n
    article: το
    forms: { plural: φάρμακα }
    example: <Θα παίρνετε|you will take|verb> <το φάρμακο|the medicine|object> <κάθε πρωί|every morning|time>. = You'll take the medicine every morning. = Tha paírnete to fármako káthe proí.
    lesson: future-aspect
  nosokomeio:
    noun: νοσοκομείο = hospital = nosokomeío
    gender: n
    article: το
    forms: { plural: νοσοκομεία }
    example: <Δούλευε|she used to work|verb> <σε νοσοκομείο|in hospital|place>. = She used to work in a hospital. = Doúleve se nosokomeío.
    lesson: imperfect
  kefali:
    noun: κεφάλι = head = kefáli
    gender: n
    article: το
    forms: { plural: κεφάλια }
    example: <Χτύπησα|I hit|verb> <το κεφάλι μου|the head my|object>. = I hit my head. = Chtýpisa to kefáli mou.
    lesson: simple-past
  cheri:
    noun: χέρι = hand, arm = chéri
    gender: n
    article: το
    forms: { plural: χέρια }
    example: <Πλύνε|wash|verb> <τα χέρια σου|the hands your|object>. = Wash your hands. = Plýne ta chéria sou.
    lesson: imperative
  podi:
    noun: πόδι = foot, leg = pódi
    gender: n
    article: το
    forms: { plural: πόδια }
    note: One word covers everything from hip to toe.
    example: <Ήρθαμε|we came|verb> <με τα πόδια|with the feet|detail>. = We came on foot. = Írthame me ta pódia.
    lesson: irregular-past
  mati:
    noun: μάτι = eye = máti
    gender: n
    article: το
    forms: { plural: μάτια }
    example: <Έχει|she has|verb> <τα μάτια της μητέρας της|the eyes of the mother her|object>. = She has her mother's eyes. = Échei ta mátia tis mitéras tis.
    lesson: genitive
  roucho:
    noun: ρούχο = piece of clothing = roúcho
    gender: n
    article: το
    forms: { plural: ρούχα }
    example: <Πάρε|take|verb> <ζεστά ρούχα|warm clothes|object>. = Take warm clothes. = Páre zestá roúcha.
    lesson: imperative
  papoutsi:
    noun: παπούτσι = shoe = papoútsi
    gender: n
    article: το
    forms: { plural: παπούτσια }
    example: <Θέλω|I want|verb> <να δοκιμάσω|that I try|verb> <αυτά τα παπούτσια|these the shoes|object>. = I'd like to try on these shoes. = Thélo na dokimáso aftá ta papoútsia.
    lesson: na-aspect
  timi:
    noun: τιμή = price, honour = timí
    gender: f
    article: η
    forms: { plural: τιμές }
    example: <Οι τιμές|the prices|subject> <είναι|are|verb> <πιο χαμηλές|more low|complement> <τον χειμώνα|the winter|time>. = Prices are lower in winter. = Oi timés eínai pio chamilés ton cheimóna.
    lesson: comparatives
  apodeixi:
    noun: απόδειξη = receipt, proof = apódeixi
    gender: f
    article: η
    forms: { plural: αποδείξεις }
    example: <Μου|to me|recipient> <δίνετε|you give|verb> <την απόδειξη|the receipt|object>; = Could you give me the receipt? = Mou dínete tin apódeixi?
    lesson: indirect-pronouns
  doro:
    noun: δώρο = gift = dóro
    gender: n
    article: το
    forms: { plural: δώρα }
    example: <Σου|to you|recipient> <έφερα|I brought|verb> <ένα δώρο|a gift|object>. = I brought you a present. = Sou éfera éna dóro.
    lesson: indirect-pronouns
  giorti:
    noun: γιορτή = celebration, name day = giortí
    gender: f
    article: η
    forms: { plural: γιορτές }
    example: <Σήμερα|today|time> <είναι|is|verb> <η γιορτή του Νίκου|the name day of the Nikos|subject>. = Today is Nikos's name day. = Símera eínai i giortí tou Níkou.
    lesson: genitive
  parea:
    noun: παρέα = group of friends, company = paréa
    gender: f
    article: η
    forms: { plural: παρέες }
    example: <Θα βγω|I will go out|verb> <με την παρέα μου|with the group my|detail>. = I'm going out with my friends. = Tha vgo me tin paréa mou.
    lesson: simple-future
  tainia:
    noun: ταινία = film = tainía
    gender: f
    article: η
    forms: { plural: ταινίες }
    example: <Σου|to you|recipient> <άρεσε|was pleasing|verb> <η ταινία|the film|subject>; = Did you like the film? = Sou árese i tainía?
    lesson: simple-past
  tragoudi:
    noun: τραγούδι = song = tragoúdi
    gender: n
    article: το
    forms: { plural: τραγούδια }
    example: <Άκουσε|listen to|verb> <αυτό το τραγούδι|this the song|object>. = Listen to this song. = Ákouse aftó to tragoúdi.
    lesson: imperative
  minyma:
    noun: μήνυμα = message = mínyma
    gender: n
    article: το
    forms: { plural: μηνύματα }
    example: <Στείλε|send|verb> <μου|to me|recipient> <μήνυμα|message|object>. = Text me. = Steíle mou mínyma.
    lesson: imperative
  geitonas:
    noun: γείτονας = neighbour = geítonas
    gender: m
    article: ο
    forms: { plural: γείτονες, feminine: γειτόνισσα }
    example: <Είναι|it is|verb> <η γάτα του γείτονα|the cat of the neighbour|complement>. = It's the neighbour's cat. = Eínai i gáta tou geítona.
    lesson: genitive
  lathos:
    noun: λάθος = mistake = láthos
    gender: n
    article: το
    forms: { plural: λάθη }
    note: One of a group of neuter nouns in *-ος*, with a plural in *-η*.
    example: <Συγγνώμη|pardon|expression>, <έκανα|I made|verb> <λάθος|mistake|object>. = Sorry, I made a mistake. = Syngnómi, ékana láthos.
    lesson: irregular-past
  fora:
    noun: φορά = time, occasion = forá
    gender: f
    article: η
    forms: { plural: φορές }
    note: For counting occasions. Clock time is *ώρα*.
    example: <Τον|him|object> <είδα|I saw|verb> <δύο φορές|two times|time>. = I saw him twice. = Ton eída dýo forés.
    lesson: past-aspect
