level: A2
words:
  psilos:
    adjective: ψηλός = tall, high = psilós
    forms: { feminine: ψηλή, neuter: ψηλό }
    example: <Είναι|she is|verb> <πιο ψηλή|more tall|complement> <από τη μητέρα της|than the mother her|detail>. = She is taller than her mother. = Eínai pio psilí apó ti mitéra tis.
    lesson: comparatives
  grigoros:
    adjective: γρήγορος = fast = grígoros
    forms: { feminine: γρήγορη, neuter: γρήγορο }
    example: <Ποιος|which|question> <είναι|is|verb> <ο πιο γρήγορος δρόμος|the most fast road|subject>; = Which is the fastest way? = Poios eínai o pio grígoros drómos?
    lesson: comparatives
  varys:
    adjective: βαρύς = heavy = varýs
    forms: { feminine: βαριά, neuter: βαρύ }
    example: <Η βαλίτσα σου|the suitcase your|subject> <είναι|is|verb> <πιο βαριά|more heavy|complement>. = Your suitcase is heavier. = I valítsa sou eínai pio variá.
    lesson: comparatives
  katharos:
    adjective: καθαρός = clean = katharós
    forms: { feminine: καθαρή, neuter: καθαρό }
    example: <Η παραλία|the beach|subject> <ήταν|was|verb> <καθαρή|clean|complement>. = The beach was clean. = I paralía ítan katharí.
    lesson: imperfect
  isychos:
    adjective: ήσυχος = quiet = ísychos
    forms: { feminine: ήσυχη, neuter: ήσυχο }
    example: <Έχετε|you have|verb> <ένα πιο ήσυχο δωμάτιο|a more quiet room|object>; = Do you have a quieter room? = Échete éna pio ísycho domátio?
    lesson: comparatives
  arrostos:
    adjective: άρρωστος = ill = árrostos
    forms: { feminine: άρρωστη, neuter: άρρωστο }
    example: <Ο γιος της Άννας|the son of the Anna|subject> <είναι|is|verb> <άρρωστος|ill|complement>. = Anna's son is ill. = O gios tis Ánnas eínai árrostos.
    lesson: genitive
  eleftheros:
    adjective: ελεύθερος = free, single = eléftheros
    forms: { feminine: ελεύθερη, neuter: ελεύθερο }
    note: For "free of charge", say *δωρεάν*.
    example: <Το τραπέζι|the table|subject> <θα είναι|will be|verb> <ελεύθερο|free|complement> <σε λίγο|in a little|time>. = The table will be free shortly. = To trapézi tha eínai eléfthero se lígo.
    lesson: simple-future
  sympathitikos:
    adjective: συμπαθητικός = likeable = sympathitikós
    forms: { feminine: συμπαθητική, neuter: συμπαθητικό }
    note: It does not mean "sympathetic".
    example: <Η φίλη του Κώστα|the friend of the Kostas|subject> <είναι|is|verb> <συμπαθητική|likeable|complement>. = Kostas's friend is nice. = I fíli tou Kósta eínai sympathitikí.
    lesson: genitive
  idios:
    adjective: ίδιος = same = ídios
    forms: { feminine: ίδια, neuter: ίδιο }
    example: <Θα πάρω|I will take|verb> <το ίδιο|the same|object>. = I'll have the same. = Tha páro to ídio.
    lesson: simple-future
  epomenos:
    adjective: επόμενος = next = epómenos
    forms: { feminine: επόμενη, neuter: επόμενο }
    example: <Πότε|when|question> <έρχεται|comes|verb> <το επόμενο τρένο|the next train|subject>; = When does the next train come? = Póte érchetai to epómeno tréno?
    lesson: verbs-in-mai
  teleftaios:
    adjective: τελευταίος = last = teleftaíos
    forms: { feminine: τελευταία, neuter: τελευταίο }
    example: <Πήραμε|we took|verb> <το τελευταίο λεωφορείο|the last bus|object>. = We took the last bus. = Pírame to teleftaío leoforeío.
    lesson: irregular-past
  chtes:
    adverb: χτες = yesterday = chtes
    note: The spelling *χθες* is just as common.
    example: <Τι|what|question> <έκανες|you did|verb> <χτες|yesterday|time>; = What did you do yesterday? = Ti ékanes chtes?
    lesson: irregular-past
  apopse:
    adverb: απόψε = tonight = apópse
    example: <Ελάτε|come|verb> <για φαγητό|for food|detail> <απόψε|tonight|time>. = Come to dinner tonight. = Eláte gia fagitó apópse.
    lesson: imperative
  noris:
    adverb: νωρίς = early = norís
    example: <Από αύριο|from tomorrow|time> <θα ξυπνάω|I will wake|verb> <νωρίς|early|time>. = From tomorrow I'll wake up early. = Apó ávrio tha xypnáo norís.
    lesson: future-aspect
  arga:
    adverb: αργά = late, slowly = argá
    example: <Γυρίσαμε|we returned|verb> <πολύ αργά|very late|time>. = We got back very late. = Gyrísame polý argá.
    lesson: simple-past
  sychna:
    adverb: συχνά = often = sychná
    example: <Έρχεστε|you come|verb> <συχνά|often|time> <εδώ|here|place>; = Do you come here often? = Ércheste sychná edó?
    lesson: verbs-in-mai
  xafnika:
    adverb: ξαφνικά = suddenly = xafniká
    example: <Ξαφνικά|suddenly|time> <έσβησαν|went out|verb> <τα φώτα|the lights|subject>. = Suddenly the lights went out. = Xafniká ésvisan ta fóta.
    lesson: past-aspect
  akoma:
    adverb: ακόμα = still, yet = akóma
    example: <Κοιμούνται|they sleep|verb> <ακόμα|still|time>. = They are still asleep. = Koimoúntai akóma.
    lesson: verbs-in-mai
  kati:
    pronoun: κάτι = something = káti
    example: <Θέλετε|you want|verb> <να πιείτε|that you drink|verb> <κάτι|something|object>; = Would you like something to drink? = Thélete na pieíte káti?
    lesson: na-aspect
  tipota:
    pronoun: τίποτα = nothing, anything = típota
    note: To mean "nothing" in a sentence, it needs a negative before the verb.
    example: <Δεν|not|negation> <είπα|I said|verb> <τίποτα|nothing|object>. = I didn't say anything. = Den eípa típota.
    lesson: irregular-past
  kaneis:
    pronoun: κανείς = nobody, anybody = kaneís
    forms: { feminine: καμία, neuter: κανένα }
    example: <Δεν|not|negation> <τηλεφώνησε|phoned|verb> <κανείς|nobody|subject>. = Nobody phoned. = Den tilefónise kaneís.
    lesson: simple-past
  otan:
    conjunction: όταν = when = ótan
    example: <Έβρεχε|it was raining|verb> <όταν|when|connector> <ξύπνησα|I woke|verb>. = It was raining when I woke up. = Évreche ótan xýpnisa.
    lesson: past-aspect
