level: A1
words:
  eimai:
    verb: είμαι = to be = eímai
    forms: { he or she: είναι, past: ήμουν }
    example: <Είμαστε|we are|verb> <καλά|well|complement>. = We are fine. = Eímaste kalá.
    lesson: to-be
  echo:
    verb: έχω = to have = écho
    forms: { past: είχα, future: θα έχω }
    example: <Έχω|I have|verb> <μια ερώτηση|a question|object>. = I have a question. = Écho mia erótisi.
    lesson: present-tense
  kano:
    verb: κάνω = to do, to make = káno
    forms: { past: έκανα, future: θα κάνω }
    example: <Τι|what|question> <κάνετε|you do|verb>; = How are you? = Ti kánete?
    lesson: question-words
  thelo:
    verb: θέλω = to want = thélo
    forms: { imperfect: ήθελα, he or she: θέλει }
    example: <Θέλεις|you want|verb> <να πάμε|that we go|verb> <μαζί|together|detail>; = Do you want to go together? = Théleis na páme mazí?
    lesson: na-after-verbs
  xero:
    verb: ξέρω = to know = xéro
    forms: { past: ήξερα, future: θα ξέρω }
    example: <Ξέρεις|you know|verb> <τον Πέτρο|the Petros|object>; = Do you know Petros? = Xéreis ton Pétro?
    lesson: accusative
  meno:
    verb: μένω = to live, to stay = méno
    forms: { simple past: έμεινα, simple future: θα μείνω }
    example: <Μένουν|they live|verb> <στο κέντρο|in the centre|place>. = They live in the centre. = Ménoun sto kéntro.
    lesson: se-and-apo
  pao:
    verb: πάω = to go = páo
    forms: { simple past: πήγα, simple future: θα πάω }
    note: The longer *πηγαίνω* (pigaíno) is usual for regular trips.
    example: <Πού|where|question> <πάτε|you go|verb>; = Where are you going? = Poú páte?
    lesson: short-verbs
  troo:
    verb: τρώω = to eat = tróo
    forms: { simple past: έφαγα, simple future: θα φάω }
    example: <Τι|what|question> <τρως|you eat|verb> <για πρωινό|for breakfast|detail>; = What do you eat for breakfast? = Ti tros gia proinó?
    lesson: short-verbs
  pino:
    verb: πίνω = to drink = píno
    forms: { simple past: ήπια, simple future: θα πιω }
    example: <Πίνουν|they drink|verb> <κρασί|wine|object>. = They are drinking wine. = Pínoun krasí.
    lesson: present-tense
  leo:
    verb: λέω = to say, to tell = léo
    forms: { simple past: είπα, simple future: θα πω }
    example: <Τι|what|question> <λέει|it says|verb> <εδώ|here|place>; = What does it say here? = Ti léei edó?
    lesson: short-verbs
  milao:
    verb: μιλάω = to speak = miláo
    forms: { simple past: μίλησα, simple future: θα μιλήσω }
    example: <Μιλάτε|you speak|verb> <πολύ γρήγορα|very quickly|detail>. = You speak very fast. = Miláte polý grígora.
    lesson: verbs-in-ao
  vlepo:
    verb: βλέπω = to see, to watch = vlépo
    forms: { simple past: είδα, simple future: θα δω }
    example: <Βλέπουμε|we watch|verb> <τηλεόραση|television|object>. = We're watching television. = Vlépoume tileórasi.
    lesson: present-tense
  akouo:
    verb: ακούω = to hear, to listen to = akoúo
    forms: { simple past: άκουσα, simple future: θα ακούσω }
    example: <Τι μουσική|what music|question> <ακούς|you listen to|verb>; = What music do you listen to? = Ti mousikí akoús?
    lesson: short-verbs
  diavazo:
    verb: διαβάζω = to read, to study = diavázo
    forms: { simple past: διάβασα, simple future: θα διαβάσω }
    example: <Του|to him|recipient> <αρέσει|is pleasing|verb> <να διαβάζει|that he reads|subject>. = He likes reading. = Tou arései na diavázei.
    lesson: na-after-verbs
  grafo:
    verb: γράφω = to write = gráfo
    forms: { simple past: έγραψα, simple future: θα γράψω }
    example: <Πώς|how|question> <γράφεις|you write|verb> <το όνομά σου|the name your|object>; = How do you spell your name? = Pós gráfeis to ónomá sou?
    lesson: question-words
  doulevo:
    verb: δουλεύω = to work = doulévo
    forms: { simple past: δούλεψα, simple future: θα δουλέψω }
    example: <Το ασανσέρ|the lift|subject> <δεν|not|negation> <δουλεύει|works|verb>. = The lift isn't working. = To asansér den doulévei.
    lesson: negation-and-questions
  katalavaino:
    verb: καταλαβαίνω = to understand = katalavaíno
    forms: { simple past: κατάλαβα, simple future: θα καταλάβω }
    example: <Καταλαβαίνετε|you understand|verb> <αγγλικά|English|object>; = Do you understand English? = Katalavaínete angliká?
    lesson: negation-and-questions
  mathaino:
    verb: μαθαίνω = to learn = mathaíno
    forms: { simple past: έμαθα, simple future: θα μάθω }
    example: <Μαθαίνω|I learn|verb> <ελληνικά|Greek|object>. = I'm learning Greek. = Mathaíno elliniká.
    lesson: present-tense
  perimeno:
    verb: περιμένω = to wait for = periméno
    forms: { past: περίμενα, future: θα περιμένω }
    note: Takes a direct object, with no word for "for".
    example: <Περιμένουμε|we wait for|verb> <το λεωφορείο|the bus|object>. = We're waiting for the bus. = Periménoume to leoforeío.
    lesson: accusative
  boro:
    verb: μπορώ = can, to be able to = boró
    forms: { simple past: μπόρεσα, simple future: θα μπορέσω }
    example: <Μπορούμε|we can|verb> <να πάμε|that we go|verb> <αύριο|tomorrow|time>. = We can go tomorrow. = Boroúme na páme ávrio.
    lesson: na-after-verbs
  agapao:
    verb: αγαπάω = to love = agapáo
    forms: { simple past: αγάπησα, simple future: θα αγαπήσω }
    example: <Η Ελένη|the Eleni|subject> <αγαπάει|loves|verb> <τα ζώα|the animals|object>. = Eleni loves animals. = I Eléni agapáei ta zóa.
    lesson: verbs-in-ao
  peinao:
    verb: πεινάω = to be hungry = peináo
    forms: { simple past: πείνασα, simple future: θα πεινάσω }
    note: Its short form *πεινώ* (peinó) sounds like *πίνω* (píno), "I drink", apart from the stress.
    example: <Πεινάτε|you are hungry|verb>, <παιδιά|children|expression>; = Are you hungry, kids? = Peináte, paidiá?
    lesson: verbs-in-ao
  paizo:
    verb: παίζω = to play = paízo
    forms: { simple past: έπαιξα, simple future: θα παίξω }
    example: <Ο Νίκος|the Nikos|subject> <παίζει|plays|verb> <κιθάρα|guitar|object>. = Nikos plays the guitar. = O Níkos paízei kithára.
    lesson: present-tense
  fevgo:
    verb: φεύγω = to leave = févgo
    forms: { simple past: έφυγα, simple future: θα φύγω }
    example: <Γιατί|why|question> <φεύγεις|you leave|verb>; = Why are you leaving? = Giatí févgeis?
    lesson: question-words
  pairno:
    verb: παίρνω = to take, to get = paírno
    forms: { simple past: πήρα, simple future: θα πάρω }
    example: <Παίρνω|I take|verb> <το μετρό|the metro|object> <κάθε μέρα|every day|time>. = I take the metro every day. = Paírno to metró káthe méra.
    lesson: accusative
  plirono:
    verb: πληρώνω = to pay = pliróno
    forms: { simple past: πλήρωσα, simple future: θα πληρώσω }
    example: <Πού|where|question> <πληρώνουμε|we pay|verb>; = Where do we pay? = Poú plirónoume?
    lesson: question-words
  anoigo:
    verb: ανοίγω = to open = anoígo
    forms: { simple past: άνοιξα, simple future: θα ανοίξω }
    example: <Ο φούρνος|the bakery|subject> <ανοίγει|opens|verb> <στις έξι|at the six|time>. = The bakery opens at six. = O foúrnos anoígei stis éxi.
    lesson: numbers
  kleino:
    verb: κλείνω = to close, to book = kleíno
    forms: { simple past: έκλεισα, simple future: θα κλείσω }
    example: <Τι ώρα|what hour|question> <κλείνετε|you close|verb>; = What time do you close? = Ti óra kleínete?
    lesson: question-words
