level: A1
words:
  mera:
    noun: μέρα = day = méra
    gender: f
    article: η
    forms: { plural: μέρες }
    example: <Τι μέρα|what day|question> <είναι|it is|verb> <σήμερα|today|time>; = What day is it today? = Ti méra eínai símera?
    lesson: question-words
  nychta:
    noun: νύχτα = night = nýchta
    gender: f
    article: η
    forms: { plural: νύχτες }
    example: <Δουλεύει|he works|verb> <τη νύχτα|the night|time>. = He works at night. = Doulévei ti nýchta.
    lesson: accusative
  proi:
    noun: πρωί = morning = proí
    gender: n
    article: το
    forms: { plural: πρωινά }
    example: <Το πρωί|the morning|time> <πίνω|I drink|verb> <γάλα|milk|object>. = In the morning I drink milk. = To proí píno gála.
    lesson: present-tense
  vrady:
    noun: βράδυ = evening = vrády
    gender: n
    article: το
    forms: { plural: βράδια }
    example: <Πού|where|question> <τρώμε|we eat|verb> <το βράδυ|the evening|time>; = Where are we eating this evening? = Poú tróme to vrády?
    lesson: short-verbs
  ora:
    noun: ώρα = hour, time of day = óra
    gender: f
    article: η
    forms: { plural: ώρες }
    example: <Τι ώρα|what hour|question> <είναι|it is|verb>; = What time is it? = Ti óra eínai?
    lesson: numbers
  lepto:
    noun: λεπτό = minute, cent = leptó
    gender: n
    article: το
    forms: { plural: λεπτά }
    example: <Έχουμε|we have|verb> <δέκα λεπτά|ten minutes|object>. = We have ten minutes. = Échoume déka leptá.
    lesson: numbers
  evdomada:
    noun: εβδομάδα = week = evdomáda
    gender: f
    article: η
    forms: { plural: εβδομάδες }
    example: <Καλή εβδομάδα|good week|expression>! = Have a good week! = Kalí evdomáda!
    lesson: adjective-agreement
  minas:
    noun: μήνας = month = mínas
    gender: m
    article: ο
    forms: { plural: μήνες }
    example: <Είμαι|I am|verb> <εδώ|here|place> <για έναν μήνα|for one month|time>. = I'm here for a month. = Eímai edó gia énan mína.
    lesson: accusative
  chronos:
    noun: χρόνος = time, year = chrónos
    gender: m
    article: ο
    forms: { plural: χρόνια }
    note: The plural for "years" is neuter, *τα χρόνια* (ta chrónia).
    example: <Δεν|not|negation> <έχω|I have|verb> <χρόνο|time|object>. = I don't have time. = Den écho chróno.
    lesson: accusative
  savvato:
    noun: Σάββατο = Saturday = Sávvato
    gender: n
    article: το
    forms: { plural: Σάββατα }
    example: <Δουλεύεις|you work|verb> <το Σάββατο|the Saturday|time>; = Are you working on Saturday? = Douléveis to Sávvato?
    lesson: negation-and-questions
  kyriaki:
    noun: Κυριακή = Sunday = Kyriakí
    gender: f
    article: η
    forms: { plural: Κυριακές }
    example: <Αύριο|tomorrow|time> <είναι|is|verb> <Κυριακή|Sunday|complement>. = Tomorrow is Sunday. = Ávrio eínai Kyriakí.
    lesson: to-be
  deftera:
    noun: Δευτέρα = Monday = Deftéra
    gender: f
    article: η
    forms: { plural: Δευτέρες }
    note: For "on" a day, use the accusative with no preposition.
    example: <Φεύγω|I leave|verb> <τη Δευτέρα|the Monday|time>. = I'm leaving on Monday. = Févgo ti Deftéra.
    lesson: accusative
  kalokairi:
    noun: καλοκαίρι = summer = kalokaíri
    gender: n
    article: το
    forms: { plural: καλοκαίρια }
    example: <Μου|to me|recipient> <αρέσει|is pleasing|verb> <το καλοκαίρι|the summer|subject>. = I like summer. = Mou arései to kalokaíri.
    lesson: liking
  cheimonas:
    noun: χειμώνας = winter = cheimónas
    gender: m
    article: ο
    forms: { plural: χειμώνες }
    example: <Ο χειμώνας|the winter|subject> <εδώ|here|place> <είναι|is|verb> <κρύος|cold|complement>. = Winter here is cold. = O cheimónas edó eínai krýos.
    lesson: adjective-agreement
  simera:
    adverb: σήμερα = today = símera
    example: <Πώς|how|question> <είσαι|you are|verb> <σήμερα|today|time>; = How are you today? = Pós eísai símera?
    lesson: to-be
  avrio:
    adverb: αύριο = tomorrow = ávrio
    example: <Αύριο|tomorrow|time> <έχουμε|we have|verb> <μάθημα|lesson|object>. = We have a lesson tomorrow. = Ávrio échoume máthima.
    lesson: present-tense
  tora:
    adverb: τώρα = now = tóra
    example: <Δεν|not|negation> <μπορώ|I can|verb> <τώρα|now|time>. = I can't right now. = Den boró tóra.
    lesson: verbs-in-ao
  panta:
    adverb: πάντα = always = pánta
    example: <Τρώμε|we eat|verb> <πάντα|always|time> <μαζί|together|detail>. = We always eat together. = Tróme pánta mazí.
    lesson: short-verbs
  pote:
    adverb: ποτέ = never, ever = poté
    note: The verb still needs *δεν* (den). With early stress, *πότε* (póte) means "when".
    example: <Δεν|not|negation> <πίνω|I drink|verb> <ποτέ|never|time> <μπίρα|beer|object>. = I never drink beer. = Den píno poté bíra.
    lesson: negation-and-questions
  dyo:
    numeral: δύο = two = dýo
    example: <Δύο καφέδες|two coffees|object>, <παρακαλώ|please|expression>. = Two coffees, please. = Dýo kafédes, parakaló.
    lesson: numbers
  tria:
    numeral: τρία = three = tría
    forms: { masculine and feminine: τρεις }
    example: <Το σπίτι|the house|subject> <έχει|has|verb> <τρία δωμάτια|three rooms|object>. = The house has three rooms. = To spíti échei tría domátia.
    lesson: numbers
  deka:
    numeral: δέκα = ten = déka
    example: <Το μάθημα|the lesson|subject> <είναι|is|verb> <στις δέκα|at the ten|time>. = The lesson is at ten. = To máthima eínai stis déka.
    lesson: numbers
  eikosi:
    numeral: είκοσι = twenty = eíkosi
    example: <Το ταξί|the taxi|subject> <κάνει|makes|verb> <είκοσι ευρώ|twenty euros|object>. = The taxi costs twenty euros. = To taxí kánei eíkosi evró.
    lesson: numbers
  ekato:
    numeral: εκατό = a hundred = ekató
    example: <Έχω|I have|verb> <μόνο|only|detail> <εκατό ευρώ|hundred euros|object>. = I only have a hundred euros. = Écho móno ekató evró.
    lesson: numbers
