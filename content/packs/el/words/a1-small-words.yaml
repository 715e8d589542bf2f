level: A1
words:
  nai:
    particle: ναι = yes = nai
    example: <Ναι|yes|expression>, <εγώ|I|subject> <είμαι|am|verb>. = Yes, it's me. = Nai, egó eímai.
    lesson: to-be
  ochi:
    particle: όχι = no = óchi
    example: <Όχι|no|expression>, <δεν|not|negation> <καπνίζω|I smoke|verb>. = No, I don't smoke. = Óchi, den kapnízo.
    lesson: negation-and-questions
  den:
    particle: δεν = not = den
    example: <Δεν|not|negation> <πειράζει|it bothers|verb>. = It doesn't matter. = Den peirázei.
    lesson: negation-and-questions
  kai:
    conjunction: και = and, also = kai
    note: Often shortened to *κι* (ki) before a vowel.
    example: <Είμαι|am|verb> <και εγώ|also I|subject> <από την Αθήνα|from the Athens|place>. = I'm from Athens too. = Eímai kai egó apó tin Athína.
    lesson: se-and-apo
  alla:
    conjunction: αλλά = but = allá
    example: <Θέλω|I want|verb>, <αλλά|but|connector> <δεν|not|negation> <μπορώ|I can|verb>. = I want to, but I can't. = Thélo, allá den boró.
    lesson: verbs-in-ao
  i:
    conjunction: ή = or = í
    example: <Ψάρι|fish|object> <ή|or|connector> <κρέας|meat|object>; = Fish or meat? = Psári í kréas?
    lesson: stress-marks
  giati:
    adverb: γιατί = why, because = giatí
    example: <Γιατί|why|question> <δεν|not|negation> <τρως|you eat|verb>; = Why aren't you eating? = Giatí den tros?
    lesson: short-verbs
  me:
    preposition: με = with, by = me
    example: <Πάω|I go|verb> <με τον Κώστα|with the Kostas|detail>. = I'm going with Kostas. = Páo me ton Kósta.
    lesson: accusative
  choris:
    preposition: χωρίς = without = chorís
    example: <Έναν καφέ|a coffee|object> <χωρίς γάλα|without milk|detail>. = A coffee without milk. = Énan kafé chorís gála.
    lesson: accusative
  gia:
    preposition: για = for, about = gia
    example: <Αυτό|this|subject> <είναι|is|verb> <για την Άννα|for the Anna|recipient>. = This is for Anna. = Aftó eínai gia tin Ánna.
    lesson: accusative
  apo:
    preposition: από = from = apó
    example: <Είμαστε|we are|verb> <από την Ιρλανδία|from the Ireland|place>. = We're from Ireland. = Eímaste apó tin Irlandía.
    lesson: se-and-apo
  edo:
    adverb: εδώ = here = edó
    example: <Το ταξί|the taxi|subject> <είναι|is|verb> <εδώ|here|place>. = The taxi is here. = To taxí eínai edó.
    lesson: noun-gender
  ekei:
    adverb: εκεί = there = ekeí
    example: <Ποιος|who|question> <μένει|lives|verb> <εκεί|there|place>; = Who lives there? = Poios ménei ekeí?
    lesson: question-words
  konta:
    adverb: κοντά = near = kontá
    note: Needs *σε* (se) before a noun.
    example: <Μένω|I live|verb> <κοντά στη θάλασσα|near to the sea|place>. = I live near the sea. = Méno kontá sti thálassa.
    lesson: se-and-apo
  makria:
    adverb: μακριά = far = makriá
    example: <Είναι|it is|verb> <μακριά από το κέντρο|far from the centre|place>; = Is it far from the centre? = Eínai makriá apó to kéntro?
    lesson: se-and-apo
  dexia:
    adverb: δεξιά = on the right, to the right = dexiá
    example: <Η τράπεζα|the bank|subject> <είναι|is|verb> <δεξιά|right|place>. = The bank is on the right. = I trápeza eínai dexiá.
    lesson: noun-gender
  aristera:
    adverb: αριστερά = on the left, to the left = aristerá
    example: <Πρέπει|it is necessary|verb> <να πάτε|that you go|verb> <αριστερά|left|place>. = You have to go left. = Prépei na páte aristerá.
    lesson: na-after-verbs
  mesa:
    adverb: μέσα = inside = mésa
    example: <Είναι|is|verb> <μέσα|inside|place> <ο Γιώργος|the Giorgos|subject>; = Is Giorgos in? = Eínai mésa o Giórgos?
    lesson: article-with-names
  exo:
    adverb: έξω = outside, out = éxo
    example: <Απόψε|tonight|time> <τρώμε|we eat|verb> <έξω|out|place>. = We're eating out tonight. = Apópse tróme éxo.
    lesson: short-verbs
  poly:
    adverb: πολύ = very, a lot = polý
    example: <Μου|to me|recipient> <αρέσει|it is pleasing|verb> <πολύ|a lot|detail>. = I like it a lot. = Mou arései polý.
    lesson: liking
  ligo:
    adverb: λίγο = a little = lígo
    example: <Διψάω|I am thirsty|verb> <λίγο|a little|detail>. = I'm a little thirsty. = Dipsáo lígo.
    lesson: verbs-in-ao
  mazi:
    adverb: μαζί = together = mazí
    example: <Δουλεύουμε|we work|verb> <μαζί|together|detail>. = We work together. = Doulévoume mazí.
    lesson: present-tense
  ti:
    pronoun: τι = what = ti
    example: <Τι|what|question> <είναι|is|verb> <αυτό|this|subject>; = What is this? = Ti eínai aftó?
    lesson: question-words
  poios:
    pronoun: ποιος = who, which = poios
    forms: { feminine: ποια, neuter: ποιο }
    example: <Ποιος|who|question> <οδηγεί|drives|verb>; = Who is driving? = Poios odigeí?
    lesson: verbs-in-ao
  pou:
    adverb: πού = where = poú
    example: <Πού|where|question> <είσαι|you are|verb>; = Where are you? = Poú eísai?
    lesson: question-words
  efcharisto:
    expression: ευχαριστώ = thank you = efcharistó
    example: <Ευχαριστώ|I thank|expression> <για τον καφέ|for the coffee|detail>. = Thanks for the coffee. = Efcharistó gia ton kafé.
    lesson: accusative
  parakalo:
    expression: παρακαλώ = please, you're welcome = parakaló
    note: Also the reply to thanks, and a way to answer the phone.
    example: <Στο λιμάνι|to the port|place>, <παρακαλώ|please|expression>. = To the port, please. = Sto limáni, parakaló.
    lesson: se-and-apo
  syngnomi:
    expression: συγγνώμη = sorry, excuse me = syngnómi
    example: <Συγγνώμη|pardon|expression>, <δεν|not|negation> <ξέρω|I know|verb>. = Sorry, I don't know. = Syngnómi, den xéro.
    lesson: negation-and-questions
  kalimera:
    expression: καλημέρα = good morning = kaliméra
    example: <Καλημέρα|good day|expression>, <πώς|how|question> <είστε|you are|verb>; = Good morning, how are you? = Kaliméra, pós eíste?
    lesson: to-be
  kalispera:
    expression: καλησπέρα = good evening = kalispéra
    note: A greeting on arrival. When leaving at night, say *καληνύχτα* (kalinýchta).
    example: <Καλησπέρα|good evening|expression>, <είμαι|I am|verb> <η Σοφία|the Sofia|complement>. = Good evening, I'm Sofia. = Kalispéra, eímai i Sofía.
    lesson: article-with-names
  entaxei:
    expression: εντάξει = all right, OK = entáxei
    example: <Εντάξει|all right|expression>, <πάμε|we go|verb>! = OK, let's go! = Entáxei, páme!
    lesson: short-verbs
  geia:
    expression: γεια = hello, bye = geia
    example: <Γεια σου|health to you|expression>, <Ελένη|Eleni|expression>! = Hi, Eleni! = Geia sou, Eléni!
    lesson: article-with-names
