title: Comparing with πιο
note: |
  To compare, put *πιο*, "more", before the adjective and use *από* for "than". Add the article to say "the most".

  | Greek | English |
  |---|---|
  | *μεγάλος* | big |
  | *πιο μεγάλος από* | bigger than |
  | *ο πιο μεγάλος* | the biggest |

  **Unlike English**, this works for short and long adjectives alike, and for adverbs: *πιο αργά*, "more slowly". The word *πιο* never changes, but the adjective still agrees with its noun.

  Many adjectives also have a one-word form in *-τερος*. The commonest are *καλύτερος*, "better", *χειρότερος*, "worse", *μεγαλύτερος*, "bigger" or "older", and *μικρότερος*, "smaller" or "younger". They need no *πιο*.

  **Watch out:** *από* always takes the accusative, so the second person or thing changes form: *Η Άννα είναι πιο ψηλή από τον Νίκο*, "Anna is taller than Nikos".
vocabulary:
  - πιο = more = pio
  - ψηλός = tall = psilós
  - μικρός = small = mikrós
  - ακριβός = expensive = akrivós
  - φτηνός = cheap = ftinós
  - γρήγορος = fast = grígoros
  - αργά = slowly, late = argá
  - καλύτερος = better = kalýteros
  - μεγαλύτερος = bigger, older = megalýteros
  - λεωφορείο = bus = leoforeío
examples:
  - <Το τρένο|the train|subject> <είναι|is|verb> <πιο γρήγορο|more fast|complement> <από το λεωφορείο|than the bus|detail>. = The train is faster than the bus. = To tréno eínai pio grígoro apó to leoforeío.
  - <Είναι|he is|verb> <ο καλύτερος γιατρός|the better doctor|complement> <στην πόλη|in the city|place>. = He is the best doctor in town. = Eínai o kalýteros giatrós stin póli.
exercises:
  taxi-more-expensive-than-metro:
    choice: Το ταξί είναι ___ ακριβό από το μετρό. = The taxi is more expensive than the metro. = To taxí eínai ___ akrivó apó to metró.
    answer: πιο
    wrong: πολύ | ποιο
    why: Comparisons use *πιο*. The word *ποιο* sounds the same but means "which".
  i-taller-than-kostas:
    choice: Είμαι πιο ψηλός από ___ Κώστα. = I am taller than Kostas. = Eímai pio psilós apó ___ Kósta.
    answer: τον
    wrong: ο | του
    why: Even when it means "than", *από* takes the accusative.
  beer-cheaper-than-wine:
    choice: Η μπίρα είναι πιο ___ από το κρασί. = Beer is cheaper than wine. = I bíra eínai pio ___ apó to krasí.
    answer: φτηνή
    wrong: φτηνό | φτηνός
    why: The adjective agrees with the subject, feminine *μπίρα*.
  this-best-hotel:
    choice: Αυτό είναι το ___ ξενοδοχείο. = This is the best hotel. = Aftó eínai to ___ xenodocheío.
    answer: καλύτερο
    wrong: καλύτερος | χειρότερο
    why: The article plus *καλύτερο* means "the best", in the neuter.
  athens-smaller-than-london:
    gap: Η Αθήνα είναι πιο μικρή ___ το Λονδίνο. = Athens is smaller than London. = I Athína eínai pio mikrí ___ to Londíno.
    answer: από | απ'
    wrong: σε | και
    why: The word for "than" is *από*.
  eleni-older-than-maria:
    gap: Η Ελένη είναι ___ από τη Μαρία. = Eleni is older than Maria. (one word) = I Eléni eínai ___ apó ti María.
    answer: μεγαλύτερη
    wrong: μεγαλύτερος | μεγάλη
    why: For people, "bigger" means "older", here in the feminine.
  it-most-expensive-taverna:
    gap: Είναι ___ πιο ακριβή ταβέρνα. = It is the most expensive taverna. = Eínai ___ pio akriví tavérna.
    answer: η
    wrong: το | από
    why: The article *η* turns "more expensive" into "the most expensive".
  fish-more-expensive-than-meat:
    order: Fish is more expensive than meat.
    answer: Το ψάρι είναι πιο ακριβό από το κρέας.
    wrong: πολύ
    why: The pattern is *πιο*, adjective, *από*.
  i-want-cheapest-room:
    order: I want the cheapest room.
    answer: Θέλω το πιο φτηνό δωμάτιο. | Το πιο φτηνό δωμάτιο θέλω.
    wrong: από
    why: The words *πιο φτηνό* go between the article and the noun.
  metro-faster:
    translate: The metro is faster.
    answer: Το μετρό είναι (πιο γρήγορο/γρηγορότερο/ταχύτερο). | Είναι (πιο γρήγορο/γρηγορότερο/ταχύτερο) το μετρό.
    wrong: γρήγορος
    why: Put *πιο* before the neuter adjective.
  my-sister-taller:
    translate: My sister is taller.
    answer: Η (αδερφή/αδελφή) μου είναι (πιο ψηλή/ψηλότερη). | Είναι (πιο ψηλή/ψηλότερη) η (αδερφή/αδελφή) μου.
    wrong: ψηλός
    why: The adjective is feminine, while *πιο* stays the same.
  coffee-better-here:
    translate: The coffee is better here.
    answer: Ο καφές είναι (καλύτερος/πιο καλός) εδώ. | Εδώ ο καφές είναι (καλύτερος/πιο καλός). | Ο καφές εδώ είναι (καλύτερος/πιο καλός). | Εδώ είναι (καλύτερος/πιο καλός) ο καφές.
    wrong: καλύτερο
    why: The one-word form *καλύτερος* agrees with masculine *καφές*.
