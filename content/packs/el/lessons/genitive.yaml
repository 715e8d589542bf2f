title: Whose is it? The genitive case
note: |
  Greek has no separate word for "of" and no 's. The owner goes into the genitive case and follows the thing owned: *το σπίτι του Νίκου*, "Nikos's house".

  | Subject form | Genitive | Genitive plural |
  |---|---|---|
  | *ο φίλος* | *του φίλου* | *των φίλων* |
  | *ο άντρας* | *του άντρα* | *των αντρών* |
  | *η γυναίκα* | *της γυναίκας* | *των γυναικών* |
  | *το σχολείο* | *του σχολείου* | *των σχολείων* |
  | *το παιδί* | *του παιδιού* | *των παιδιών* |

  Masculine nouns in *-ας* and *-ης* drop the *-ς*, while feminine nouns add one. Neuter nouns in *-ι* move the stress to the ending *-ιού*. Every genitive plural ends in *-ων*.

  **Unlike English**, both nouns keep their article.

  **Watch out:** the genitive article follows the gender of the owner, not of the thing owned: *ο αδερφός της Μαρίας*.
tip: Most Greek women's surnames are genitives. The daughter of Mr *Παπαδόπουλος* is Ms *Παπαδοπούλου*, and she normally keeps that name when she marries.
vocabulary:
  - αυτοκίνητο = car = aftokínito
  - πόρτα = door = pórta
  - δωμάτιο = room = domátio
  - τηλέφωνο = telephone, phone number = tiléfono
  - πατέρας = father = patéras
  - των = of the (plural) = ton
examples:
  - <Αυτό|this|subject> <είναι|is|verb> <το σπίτι του Νίκου|the house of the Nikos|complement>. = This is Nikos's house. = Aftó eínai to spíti tou Níkou.
  - <Ο πατέρας της Άννας|the father of the Anna|subject> <μένει|lives|verb> <στην Κρήτη|in the Crete|place>. = Anna's father lives in Crete. = O patéras tis Ánnas ménei stin Kríti.
exercises:
  elenis-brother-doctor:
    choice: Ο αδερφός ___ Ελένης είναι γιατρός. = Eleni's brother is a doctor. = O aderfós ___ Elénis eínai giatrós.
    answer: της
    wrong: του | την
    why: The owner, Eleni, is feminine, so the article is *της*.
  you-have-doctors-number:
    choice: Έχεις το τηλέφωνο του ___; = Do you have the doctor's number? = Écheis to tiléfono tou ___?
    answer: γιατρού
    wrong: γιατρό | γιατρός
    why: Masculine nouns in *-ος* take *-ου* in the genitive.
  childrens-room-big:
    choice: Το δωμάτιο ___ παιδιών είναι μεγάλο. = The children's room is big. = To domátio ___ paidión eínai megálo.
    answer: των
    wrong: του | τα
    why: Every genitive plural takes the article *των*.
  where-kostass-car:
    choice: Πού είναι το αυτοκίνητο του ___; = Where is Kostas's car? = Poú eínai to aftokínito tou ___?
    answer: Κώστα
    wrong: Κώστας | Κώστου
    why: Names in *-ας* simply drop the *-ς*.
  it-marias-bag:
    gap: Είναι η τσάντα της ___. = It is Maria's bag. = Eínai i tsánta tis ___.
    answer: Μαρίας
    wrong: Μαρία | Μαρίες
    why: A feminine noun adds *-ς* in the genitive.
  i-have-key-house:
    gap: Έχω το κλειδί του ___. = I have the key of the house. = Écho to kleidí tou ___.
    answer: σπιτιού
    wrong: σπίτι | σπίτια
    why: Neuter *σπίτι* takes *-ιού*, with the stress on the ending.
  i-staying-at-my-friends:
    gap: Μένω στο σπίτι των ___ μου. = I am staying at my friends' house. = Méno sto spíti ton ___ mou.
    answer: φίλων
    wrong: φίλου | φίλους
    why: After *των*, the noun ends in *-ων*.
  nikoss-sister-speaks-english:
    order: Nikos's sister speaks English.
    answer: Η αδερφή του Νίκου μιλάει αγγλικά. | Μιλάει αγγλικά η αδερφή του Νίκου.
    wrong: της
    why: The sister comes first, followed by *του Νίκου*.
  i-dont-know-name-hotel:
    order: I don't know the name of the hotel.
    answer: Δεν ξέρω το όνομα του ξενοδοχείου. | Το όνομα του ξενοδοχείου δεν ξέρω.
    wrong: ξενοδοχείο
    why: Neuter nouns in *-ο* take *-ου*, which does the work of "of".
  annas-book:
    translate: Anna's book
    answer: το βιβλίο της Άννας
    wrong: του | Άννα
    why: The book keeps its article, and *η Άννα* becomes *της Άννας*.
  my-fathers-car:
    translate: my father's car
    answer: το (αυτοκίνητο/αμάξι) του (πατέρα/μπαμπά) μου
    wrong: πατέρας
    why: The noun *πατέρας* drops its *-ς*, and *μου* follows it.
  door-school:
    translate: the door of the school
    answer: η πόρτα του σχολείου
    wrong: από | σχολείο
    why: The genitive *του σχολείου* means "of the school" with no preposition.
