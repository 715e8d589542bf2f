title: Commands and requests
note: |
  To ask for one action, take the simple stem and add *-ε* for a friend or *-τε* for plural and polite "you". In the friendly form of longer verbs, the stress moves back one syllable.

  | Future | Friendly | Polite or plural |
  |---|---|---|
  | *θα γράψω* | *γράψε* | *γράψτε* |
  | *θα ανοίξω* | *άνοιξε* | *ανοίξτε* |
  | *θα δώσω* (give) | *δώσε* | *δώστε* |
  | *θα φέρω* (bring) | *φέρε* | *φέρτε* |
  | *θα πω* | *πες* | *πείτε* |
  | *θα έρθω* | *έλα* | *ελάτε* |

  **Unlike English**, a plain command with *παρακαλώ* and a friendly tone is perfectly polite in a shop or café. Use the polite form with anyone you would call *εσείς*. The last two verbs in the table are irregular and very common, so learn them whole.

  **Watch out:** pronouns, which normally precede the verb, follow a command: *Πες μου*, "Tell me". These forms cannot be negated. For "don't", use *μην* as in the last lesson: *Μη μου πεις*.
vocabulary:
  - έλα = come (to a friend) = éla
  - ελάτε = come (plural or polite) = eláte
  - πες = say, tell (to a friend) = pes
  - δώσε = give (to a friend) = dóse
  - φέρτε = bring (plural or polite) = férte
  - στρίβω = I turn = strívo
  - δεξιά = right = dexiá
  - αριστερά = left = aristerá
examples:
  - <Φέρτε|bring|verb> <μας|to us|recipient> <νερό|water|object>, <παρακαλώ|please|expression>. = Bring us some water, please. = Férte mas neró, parakaló.
  - <Άνοιξε|open|verb> <το παράθυρο|the window|object>. = Open the window. = Ánoixe to paráthyro.
exercises:
  write-your-name-here:
    choice: ___ το όνομά σας εδώ. = Write your name here. (polite) = ___ to ónomá sas edó.
    answer: Γράψτε
    wrong: Γράψε | Γράψει
    why: The polite command adds *-τε* to the simple stem.
  close-door-maria:
    choice: ___ την πόρτα, Μαρία! = Close the door, Maria! (to a friend) = ___ tin pórta, María!
    answer: Κλείσε
    wrong: Κλείσεις | Κλείσω
    why: The friendly command adds *-ε* to the simple stem.
  come-at-eight:
    choice: ___ στις οχτώ. = Come at eight. (to a group) = ___ stis ochtó.
    answer: Ελάτε
    wrong: Έλα | Έρθετε
    why: The verb *έρχομαι* has the irregular plural command *ελάτε*.
  which-one-means-give-me:
    choice: Which one means "Give me the key"?
    answer: Δώσε μου το κλειδί.
    wrong: Μου δώσε το κλειδί. | Δώσε εγώ το κλειδί.
    why: The pronoun *μου* follows a command.
  turn-right:
    gap: ___ δεξιά. = Turn right. (polite, στρίβω) = ___ dexiá.
    answer: Στρίψτε
    wrong: Στρίψε | Στρίβω
    why: The *β* becomes *ψ* in the simple stem, followed by polite *-τε*.
  read-the-message:
    gap: ___ το μήνυμα. = Read the message. (to a friend) = ___ to mínyma.
    answer: Διάβασε
    wrong: Διαβάστε | Διαβάσει
    why: In the friendly command, the stress moves back a syllable.
  take-the-bus:
    gap: ___ το λεωφορείο. = Take the bus. (polite) = ___ to leoforeío.
    answer: Πάρτε
    wrong: Πάρε | Πάρω
    why: The command is built on the stem of *θα πάρω*.
  bring-us-bill:
    order: Bring us the bill. (polite)
    answer: Φέρτε μας τον λογαριασμό. | Τον λογαριασμό φέρτε μας.
    wrong: φέρε
    why: The pronoun *μας* comes after the polite *φέρτε*.
  speak-more-slowly:
    order: Speak more slowly. (polite)
    answer: Μιλήστε πιο αργά.
    wrong: μίλησε
    why: The stem of *θα μιλήσω* plus *-τε* gives *μιλήστε*.
  come-here:
    translate: Come here! (to a friend)
    answer: Έλα εδώ! | Έλα (δω/'δώ/'δω)!
    wrong: ελάτε | έρθει
    why: The friendly command of *έρχομαι* is the irregular *έλα*.
  tell-me-truth:
    translate: Tell me the truth. (to a friend)
    answer: Πες μου την αλήθεια. | Την αλήθεια πες μου.
    wrong: πείτε | με
    why: The irregular *πες* comes first, then *μου*.
  open-the-door:
    translate: Open the door. (polite)
    answer: Ανοίξτε την πόρτα. | Ανοίξτε την πόρτα, (σας) παρακαλώ. | (Σας) παρακαλώ, ανοίξτε την πόρτα.
    wrong: άνοιξε
    why: The polite form keeps the stress of *θα ανοίξω*.
