level: A1
words:
  anthropos:
    noun: άνθρωπος = person, human being = ánthropos
    gender: m
    article: ο
    forms: { plural: άνθρωποι }
    example: <Είναι|he is|verb> <καλός άνθρωπος|good person|complement>. = He is a good person. = Eínai kalós ánthropos.
    lesson: adjective-agreement
  antras:
    noun: άντρας = man, husband = ántras
    gender: m
    article: ο
    forms: { plural: άντρες }
    example: <Ο άντρας μου|the man my|subject> <είναι|is|verb> <Έλληνας|Greek|complement>. = My husband is Greek. = O ántras mou eínai Éllinas.
    lesson: possessives
  gynaika:
    noun: γυναίκα = woman, wife = gynaíka
    gender: f
    article: η
    forms: { plural: γυναίκες }
    example: <Ποια|who|question> <είναι|is|verb> <αυτή η γυναίκα|this the woman|subject>; = Who is this woman? = Poia eínai aftí i gynaíka?
    lesson: question-words
  paidi:
    noun: παιδί = child = paidí
    gender: n
    article: το
    forms: { plural: παιδιά }
    note: Adults also call a group of friends *παιδιά* (paidiá), like English "guys".
    example: <Έχετε|you have|verb> <παιδιά|children|object>; = Do you have children? = Échete paidiá?
    lesson: plurals
  agori:
    noun: αγόρι = boy = agóri
    gender: n
    article: το
    forms: { plural: αγόρια }
    example: <Τα αγόρια|the boys|subject> <παίζουν|play|verb> <μπάλα|ball|object>. = The boys are playing football. = Ta agória paízoun bála.
    lesson: plurals
  koritsi:
    noun: κορίτσι = girl = korítsi
    gender: n
    article: το
    forms: { plural: κορίτσια }
    note: The word is neuter, although it names a girl.
    example: <Έχουν|they have|verb> <τρία κορίτσια|three girls|object>. = They have three girls. = Échoun tría korítsia.
    lesson: numbers
  mitera:
    noun: μητέρα = mother = mitéra
    gender: f
    article: η
    forms: { plural: μητέρες }
    example: <Η μητέρα μου|the mother my|subject> <είναι|is|verb> <από τη Ρόδο|from the Rhodes|place>. = My mother is from Rhodes. = I mitéra mou eínai apó ti Ródo.
    lesson: se-and-apo
  pateras:
    noun: πατέρας = father = patéras
    gender: m
    article: ο
    forms: { plural: πατέρες }
    example: <Ξέρω|I know|verb> <τον πατέρα σου|the father your|object>. = I know your father. = Xéro ton patéra sou.
    lesson: accusative
  aderfos:
    noun: αδερφός = brother = aderfós
    gender: m
    article: ο
    forms: { plural: αδερφοί }
    note: Also spelt *αδελφός* (adelfós). Brothers and sisters together are *τα αδέρφια* (ta adérfia).
    example: <Ο αδερφός της|the brother her|subject> <μένει|lives|verb> <εδώ|here|place>. = Her brother lives here. = O aderfós tis ménei edó.
    lesson: possessives
  aderfi:
    noun: αδερφή = sister = aderfí
    gender: f
    article: η
    forms: { plural: αδερφές }
    example: <Έχω|I have|verb> <τρεις αδερφές|three sisters|object>. = I have three sisters. = Écho treis aderfés.
    lesson: numbers
  gios:
    noun: γιος = son = gios
    gender: m
    article: ο
    forms: { plural: γιοι }
    example: <Ο γιος μας|the son our|subject> <πάει|goes|verb> <στο σχολείο|to the school|place>. = Our son goes to school. = O gios mas páei sto scholeío.
    lesson: short-verbs
  kori:
    noun: κόρη = daughter = kóri
    gender: f
    article: η
    forms: { plural: κόρες }
    example: <Πώς|how|question> <λένε|they call|verb> <την κόρη σας|the daughter your|object>; = What is your daughter's name? = Pós léne tin kóri sas?
    lesson: short-verbs
  giagia:
    noun: γιαγιά = grandmother = giagiá
    gender: f
    article: η
    forms: { plural: γιαγιάδες }
    example: <Η γιαγιά|the grandmother|subject> <φτιάχνει|makes|verb> <πίτα|pie|object>. = Grandma is making a pie. = I giagiá ftiáchnei píta.
    lesson: present-tense
  pappous:
    noun: παππούς = grandfather = pappoús
    gender: m
    article: ο
    forms: { plural: παππούδες }
    example: <Ο παππούς|the grandfather|subject> <δεν|not|negation> <ακούει|hears|verb> <καλά|well|detail>. = Grandpa doesn't hear well. = O pappoús den akoúei kalá.
    lesson: short-verbs
  oikogeneia:
    noun: οικογένεια = family = oikogéneia
    gender: f
    article: η
    forms: { plural: οικογένειες }
    example: <Είμαστε|we are|verb> <μεγάλη οικογένεια|big family|complement>. = We are a big family. = Eímaste megáli oikogéneia.
    lesson: adjective-agreement
  filos:
    noun: φίλος = friend = fílos
    gender: m
    article: ο
    forms: { plural: φίλοι, feminine: φίλη }
    note: With the article, *ο φίλος μου* (o fílos mou) can also mean "my boyfriend".
    example: <Ο Γιάννης|the Giannis|subject> <είναι|is|verb> <φίλος μου|friend my|complement>. = Giannis is a friend of mine. = O Giánnis eínai fílos mou.
    lesson: article-with-names
  onoma:
    noun: όνομα = name = ónoma
    gender: n
    article: το
    forms: { plural: ονόματα }
    example: <Το όνομά σας|the name your|object>, <παρακαλώ|please|expression>. = Your name, please. = To ónomá sas, parakaló.
    lesson: possessives
  giatros:
    noun: γιατρός = doctor = giatrós
    gender: m
    article: ο
    forms: { plural: γιατροί }
    note: For a woman, only the article changes, giving *η γιατρός* (i giatrós).
    example: <Πρέπει|it is necessary|verb> <να πάω|that I go|verb> <στον γιατρό|to the doctor|place>. = I have to go to the doctor. = Prépei na páo ston giatró.
    lesson: na-after-verbs
  daskalos:
    noun: δάσκαλος = teacher = dáskalos
    gender: m
    article: ο
    forms: { plural: δάσκαλοι, feminine: δασκάλα }
    example: <Ο δάσκαλος|the teacher|subject> <μιλάει|speaks|verb> <αργά|slowly|detail>. = The teacher speaks slowly. = O dáskalos miláei argá.
    lesson: verbs-in-ao
  kyria:
    noun: κυρία = lady, Mrs = kyría
    gender: f
    article: η
    forms: { plural: κυρίες }
    example: <Είναι|is|verb> <εδώ|here|place> <η κυρία Σοφία|the Mrs Sofia|subject>; = Is Mrs Sofia here? = Eínai edó i kyría Sofía?
    lesson: article-with-names
  skylos:
    noun: σκύλος = dog = skýlos
    gender: m
    article: ο
    forms: { plural: σκύλοι }
    example: <Έχουμε|we have|verb> <έναν μικρό σκύλο|a small dog|object>. = We have a small dog. = Échoume énan mikró skýlo.
    lesson: accusative
  gata:
    noun: γάτα = cat = gáta
    gender: f
    article: η
    forms: { plural: γάτες }
    example: <Μου|to me|recipient> <αρέσουν|are pleasing|verb> <οι γάτες|the cats|subject>. = I like cats. = Mou arésoun oi gátes.
    lesson: liking
