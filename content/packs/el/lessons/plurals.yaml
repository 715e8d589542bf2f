title: Plurals
note: |
  To make a noun plural, change its ending. "The" becomes *οι* (oi) for masculine and feminine nouns and *τα* (ta) for neuter ones.

  | One | Several |
  |---|---|
  | *ο φίλος* (o fílos) | *οι φίλοι* (oi fíloi) |
  | *ο άντρας* (o ántras) | *οι άντρες* (oi ántres) |
  | *η τσάντα* (i tsánta) | *οι τσάντες* (oi tsántes) |
  | *η αδερφή* (i aderfí) | *οι αδερφές* (oi aderfés) |
  | *το βιβλίο* (to vivlío) | *τα βιβλία* (ta vivlía) |
  | *το παιδί* (to paidí) | *τα παιδιά* (ta paidiá) |
  | *το πρόβλημα* (to próvlima) | *τα προβλήματα* (ta provlímata) |

  **Unlike English**, adjectives become plural too. "Good" is *καλοί, καλές, καλά* (kaloí, kalés, kalá) in the masculine, feminine and neuter.

  For objects, the masculine article is *τους* (tous) and the feminine is *τις* (tis). The neuter stays *τα*. Only nouns in *-οι* (-oi) change their own ending: *Βλέπω τους φίλους μου* (Vlépo tous fílous mou), "I see my friends".

  **Watch out:** a final s is no sign of a plural. *Φίλος* (Fílos) is just one friend.
vocabulary:
  - οι = the (masculine and feminine plural) = oi
  - τα = the (neuter plural) = ta
  - τις = the (feminine plural object) = tis
  - φίλοι = friends = fíloi
  - φίλους = friends (object) = fílous
  - άντρες = men = ántres
  - γυναίκες = women = gynaíkes
  - τσάντες = bags = tsántes
  - βιβλία = books = vivlía
  - παιδιά = children = paidiá
  - κλειδιά = keys = kleidiá
  - σπίτια = houses = spítia
  - προβλήματα = problems = provlímata
  - ντομάτες = tomatoes = ntomátes
  - μεγάλοι = big (masculine plural) = megáloi
  - μεγάλες = big (feminine plural) = megáles
  - μεγάλα = big (neuter plural) = megála
examples:
  - <Τα παιδιά|the children|subject> <πίνουν|drink|verb> <γάλα|milk|object>. = The children are drinking milk. = Ta paidiá pínoun gála.
  - <Περιμένω|I wait for|verb> <τις αδερφές μου|the sisters my|object>. = I am waiting for my sisters. = Periméno tis aderfés mou.
exercises:
  women-here:
    choice: ___ γυναίκες είναι εδώ. = The women are here. = ___ gynaíkes eínai edó.
    answer: Οι
    wrong: Η | Τα
    why: A feminine plural subject takes *οι* (oi), which sounds just like *η* (i).
  books-on-table:
    choice: ___ βιβλία είναι στο τραπέζι. = The books are on the table. = ___ vivlía eínai sto trapézi.
    answer: Τα
    wrong: Η | Οι
    why: The word *βιβλία* (vivlía) is the plural of a neuter noun, so it takes *τα* (ta).
  my-friends-live-in-athens:
    choice: Οι ___ μου μένουν στην Αθήνα. = My friends live in Athens. = Oi ___ mou ménoun stin Athína.
    answer: φίλοι
    wrong: φίλος | φίλους
    why: As a plural subject, *-ος* (-os) becomes *-οι* (-oi).
  tomatoes-big:
    choice: Οι ντομάτες είναι ___. = The tomatoes are big. = Oi ntomátes eínai ___.
    answer: μεγάλες
    wrong: μεγάλοι | μεγάλα
    why: Tomatoes are feminine, so the adjective ends in *-ες* (-es).
  where-my-keys:
    gap: Πού είναι τα ___ μου; = Where are my keys? = Poú eínai ta ___ mou?
    answer: κλειδιά
    wrong: κλειδί | παιδιά
    why: Like *παιδί* (paidí), the noun *κλειδί* (kleidí) adds a stressed *-ά* (-á).
  we-have-problems:
    gap: Έχουμε ___. = We have problems. = Échoume ___.
    answer: προβλήματα
    wrong: πρόβλημα | βιβλία
    why: Nouns in *-μα* (-ma) add *-τα* (-ta), and the stress moves to stay within the last three syllables.
  you-have-bags:
    gap: Έχεις ___ τσάντες; = Do you have the bags? = Écheis ___ tsántes?
    answer: τις
    wrong: οι | τους
    why: A feminine plural object takes *τις* (tis).
  i-waiting-for-my-friends:
    order: I am waiting for my friends.
    answer: Περιμένω τους φίλους μου. | Τους φίλους μου περιμένω.
    wrong: φίλοι
    why: As an object, *οι φίλοι* (oi fíloi) becomes *τους φίλους* (tous fílous).
  men-at-taverna:
    order: The men are at the taverna.
    answer: Οι άντρες είναι στην ταβέρνα. | Είναι στην ταβέρνα οι άντρες. | Στην ταβέρνα είναι οι άντρες.
    wrong: τα
    why: The plural of *ο άντρας* (o ántras) is *οι άντρες* (oi ántres).
  houses-big:
    translate: The houses are big.
    answer: Τα σπίτια είναι μεγάλα. | Είναι μεγάλα τα σπίτια.
    wrong: οι | μεγάλες
    why: Article, noun and adjective all take the neuter plural in *-α* (-a).
  where-children:
    translate: Where are the children?
    answer: Πού (είναι/βρίσκονται) τα παιδιά; | Τα παιδιά πού (είναι/βρίσκονται);
    wrong: οι | παιδί
    why: The noun *παιδί* (paidí) is neuter, so its plural takes *τα* (ta).
  bags-here:
    translate: The bags are here.
    answer: Οι τσάντες είναι εδώ. | Εδώ είναι οι τσάντες. | Είναι εδώ οι τσάντες.
    wrong: τις | τα
    why: The bags are the subject, so the article is *οι* (oi).
