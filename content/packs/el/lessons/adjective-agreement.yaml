title: Adjectives match their noun
note: |
  A Greek adjective takes the gender of the noun it describes. Dictionaries give the masculine form.

  | Masculine | Feminine | Neuter |
  |---|---|---|
  | *καλός* (kalós), good | *καλή* (kalí) | *καλό* (kaló) |
  | *μεγάλος* (megálos), big | *μεγάλη* (megáli) | *μεγάλο* (megálo) |
  | *ωραίος* (oraíos), lovely | *ωραία* (oraía) | *ωραίο* (oraío) |
  | *κρύος* (krýos), cold | *κρύα* (krýa) | *κρύο* (krýo) |

  The feminine usually ends in *-η* (-i). When a vowel comes just before the ending, it is usually *-α* (-a) instead.

  As in English, the adjective stands before its noun: *ένα μεγάλο σπίτι* (éna megálo spíti), "a big house". **Unlike English**, it changes its form, and it does so after "is" as well: *Η πόλη είναι μεγάλη* (I póli eínai megáli), "The city is big".

  **Watch out:** match the gender, not the letters. The endings often differ, as in *καλή μέρα* (kalí méra), "a good day", and *καλό παιδί* (kaló paidí), "a good child".
vocabulary:
  - καλός = good (masculine) = kalós
  - καλή = good (feminine) = kalí
  - καλό = good (neuter) = kaló
  - μεγάλος = big (masculine) = megálos
  - μεγάλη = big (feminine) = megáli
  - μεγάλο = big (neuter) = megálo
  - ωραίος = lovely (masculine) = oraíos
  - ωραία = lovely (feminine) = oraía
  - ωραίο = lovely (neuter) = oraío
  - κρύος = cold (masculine) = krýos
  - κρύα = cold (feminine) = krýa
  - κρύο = cold (neuter) = krýo
examples:
  - <Ο καφές|the coffee|subject> <είναι|is|verb> <καλός|good|complement>. = The coffee is good. = O kafés eínai kalós.
  - <Είναι|it is|verb> <μια ωραία μέρα|a lovely day|complement>. = It is a lovely day. = Eínai mia oraía méra.
exercises:
  it-good-day:
    choice: Είναι μια ___ μέρα. = It is a good day. = Eínai mia ___ méra.
    answer: καλή
    wrong: καλός | καλό
    why: The noun *μέρα* (méra) is feminine, so "good" is *καλή* (kalí).
  house-big:
    choice: Το σπίτι είναι ___. = The house is big. = To spíti eínai ___.
    answer: μεγάλο
    wrong: μεγάλη | μεγάλος
    why: The article *το* (to) shows a neuter noun, so the adjective ends in *-ο* (-o).
  coffee-cold:
    choice: Ο καφές είναι ___. = The coffee is cold. = O kafés eínai ___.
    answer: κρύος
    wrong: κρύο | κρύα
    why: Coffee is masculine in Greek, so the adjective ends in *-ος* (-os).
  sea-lovely:
    choice: Η θάλασσα είναι ___. = The sea is lovely. = I thálassa eínai ___.
    answer: ωραία
    wrong: ωραίος | ωραίο
    why: The sea is feminine, and after a vowel the feminine ending is *-α* (-a).
  nikos-good-friend:
    gap: Ο Νίκος είναι ___ φίλος. = Nikos is a good friend. = O Níkos eínai ___ fílos.
    answer: καλός | ένας καλός
    wrong: καλή | καλό
    why: The adjective matches the masculine noun *φίλος* (fílos).
  soup-cold:
    gap: Η σούπα είναι ___. = The soup is cold. = I soúpa eínai ___.
    answer: κρύα
    wrong: κρύο | κρύος
    why: Soup is feminine, and the feminine of *κρύος* (krýos) is *κρύα* (krýa).
  it-big-problem:
    gap: Είναι ένα ___ πρόβλημα. = It is a big problem. = Eínai éna ___ próvlima.
    answer: μεγάλο
    wrong: μεγάλη | μεγάλος
    why: Despite its last letter, *πρόβλημα* (próvlima) is neuter.
  athens-big-city:
    order: Athens is a big city.
    answer: Η Αθήνα είναι μια μεγάλη πόλη. | Είναι μια μεγάλη πόλη η Αθήνα. | Η Αθήνα είναι μεγάλη πόλη. | Είναι μεγάλη πόλη η Αθήνα.
    wrong: μεγάλο
    why: Feminine *μεγάλη* (megáli) stands between *μια* (mia) and the noun.
  it-lovely-house:
    order: It is a lovely house.
    answer: Είναι ένα ωραίο σπίτι. | Είναι ωραίο σπίτι. | Ωραίο σπίτι είναι.
    wrong: ωραία
    why: Both *ένα* (éna) and *ωραίο* (oraío) are neuter, to match *σπίτι* (spíti).
  water-cold:
    translate: The water is cold.
    answer: Το νερό είναι κρύο. | Είναι κρύο το νερό. | Κρύο είναι το νερό.
    wrong: κρύος | κρύα
    why: Neuter *νερό* (neró) needs the neuter form *κρύο* (krýo).
  taverna-good:
    translate: The taverna is good.
    answer: Η ταβέρνα είναι (καλή/ωραία). | Είναι (καλή/ωραία) η ταβέρνα. | Καλή είναι η ταβέρνα.
    wrong: καλό | καλός
    why: The feminine of *καλός* (kalós) is *καλή* (kalí), even beside a noun in *-α* (-a).
  a-good-book:
    translate: a good book
    answer: ένα (καλό/ωραίο) βιβλίο
    wrong: καλός | μια
    why: The article and the adjective both follow neuter *βιβλίο* (vivlío).
