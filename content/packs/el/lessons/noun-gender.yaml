title: 'Three genders: ο, η, το'
note: |
  Every Greek noun is masculine, feminine or neuter, and the words for "the" and "a" change to match. The ending usually tells you the gender.

  | Gender and endings | The | A |
  |---|---|---|
  | masculine: *-ος, -ας, -ης, -ές* (-os, -as, -is, -és) | *ο φίλος* (o fílos) | *ένας φίλος* (énas fílos) |
  | feminine: *-α, -η* (-a, -i) | *η πόλη* (i póli) | *μια πόλη* (mia póli) |
  | neuter: *-ο, -ι, -μα* (-o, -i, -ma) | *το σπίτι* (to spíti) | *ένα σπίτι* (éna spíti) |

  **Unlike English**, things can have any of the three genders. Coffee is masculine, *ο καφές* (o kafés), and the sea is feminine, *η θάλασσα* (i thálassa). Some words for people are neuter, such as *το παιδί* (to paidí), "the child". Learn each noun together with its article.

  **Watch out:** most nouns in *-μα* (-ma) are neuter, although their last letter looks feminine. "The problem" is *το πρόβλημα* (to próvlima).
vocabulary:
  - ο = the (masculine) = o
  - ένας = a, one (masculine) = énas
  - μια = a (feminine) = mia
  - ένα = a, one (neuter) = éna
  - παιδί = child = paidí
  - πρόβλημα = problem = próvlima
  - βιβλίο = book = vivlío
  - γυναίκα = woman, wife = gynaíka
  - άντρας = man, husband = ántras
  - ταβέρνα = taverna = tavérna
examples:
  - <Ο καφές|the coffee|subject> <είναι|is|verb> <εδώ|here|place>. = The coffee is here. = O kafés eínai edó.
  - <Αυτό|this|subject> <είναι|is|verb> <ένα βιβλίο|a book|complement>. = This is a book. = Aftó eínai éna vivlío.
exercises:
  man-here:
    choice: ___ άντρας είναι εδώ. = The man is here. = ___ ántras eínai edó.
    answer: Ο
    wrong: Η | Το
    why: The ending *-ας* (-as) marks this noun as masculine, so it takes *ο* (o).
  sea-there:
    choice: ___ θάλασσα είναι εκεί. = The sea is there. = ___ thálassa eínai ekeí.
    answer: Η
    wrong: Ο | Το
    why: The noun *θάλασσα* (thálassa) ends in *-α* (-a) and is feminine.
  child-fine:
    choice: ___ παιδί είναι καλά. = The child is fine. = ___ paidí eínai kalá.
    answer: Το
    wrong: Ο | Η
    why: Like other nouns in *-ι* (-i), *παιδί* (paidí) is neuter, whether the child is a boy or a girl.
  it-problem:
    choice: Είναι ___ πρόβλημα. = It is a problem. = Eínai ___ próvlima.
    answer: ένα
    wrong: μια | ένας
    why: Nouns in *-μα* (-ma) are normally neuter, so "a" is *ένα* (éna).
  book-here:
    gap: ___ βιβλίο είναι εδώ. = The book is here. = ___ vivlío eínai edó.
    answer: Το
    wrong: Ο | Η
    why: The ending *-ο* (-o) is neuter and calls for *το* (to).
  it-taverna:
    gap: Είναι ___ ταβέρνα. = It is a taverna. = Eínai ___ tavérna.
    answer: (μια/μία)
    wrong: ένα | ένας
    why: The noun *ταβέρνα* (tavérna) is feminine, so "a" is *μια* (mia).
  he-friend:
    gap: Είναι ___ φίλος. = He is a friend. = Eínai ___ fílos.
    answer: ένας
    wrong: ένα | μια
    why: The masculine noun *φίλος* (fílos) takes *ένας* (énas).
  woman-doctor:
    order: The woman is a doctor.
    answer: Η γυναίκα είναι γιατρός. | Είναι γιατρός η γυναίκα.
    wrong: το
    why: The noun *γυναίκα* (gynaíka) is feminine, so it follows *η* (i).
  man-and-child:
    order: a man and a child
    answer: ένας άντρας και ένα παιδί
    wrong: μια
    why: Masculine *άντρας* (ántras) takes *ένας* (énas), and neuter *παιδί* (paidí) takes *ένα* (éna).
  house-there:
    translate: The house is there.
    answer: Το σπίτι είναι εκεί. | Εκεί είναι το σπίτι. | Είναι εκεί το σπίτι.
    wrong: ο | η
    why: The noun *σπίτι* (spíti) ends in *-ι* (-i) and is neuter.
  taverna-here:
    translate: The taverna is here.
    answer: Η ταβέρνα είναι εδώ. | Εδώ είναι η ταβέρνα. | Είναι εδώ η ταβέρνα.
    wrong: το | μια
    why: For "the" before a feminine noun, use *η* (i).
  a-city:
    translate: a city
    answer: (μια/μία) πόλη
    wrong: ένα | ένας
    why: The ending *-η* (-i) is feminine, although it sounds just like neuter *-ι* (-i).
