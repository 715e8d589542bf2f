title: My, your, his and her
note: |
  To say whose something is, keep the article before the noun and add a short word after it. "My house" is *το σπίτι μου* (to spíti mou), literally "the house of me".

  | One owner | Several owners |
  |---|---|
  | *μου* (mou), my | *μας* (mas), our |
  | *σου* (sou), your | *σας* (sas), your, also polite |
  | *του* (tou), his or its | *τους* (tous), their |
  | *της* (tis), her | *τους*, their |

  These words depend only on the owner. They stay the same whatever the gender of the thing owned: *ο φίλος μου* (o fílos mou), "my friend", and *η μαμά μου* (i mamá mou), "my mum". They have no stress of their own, so say them as if they were the noun's last syllable.

  A noun stressed three syllables from its end gains a second mark: *το όνομα* (to ónoma) becomes *το όνομά μου* (to ónomá mou), "my name".

  **Watch out:** English puts "my" first and drops "the". Greek does neither.
vocabulary:
  - μου = my = mou
  - σου = your (a friend's) = sou
  - του = his, its = tou
  - της = her = tis
  - μας = our = mas
  - σας = your (plural or polite) = sas
  - τους = their = tous
  - όνομα = name = ónoma
  - αδερφή = sister = aderfí
  - αδερφός = brother = aderfós
  - τσάντα = bag = tsánta
  - κλειδί = key = kleidí
examples:
  - <Ο αδερφός μου|the brother my|subject> <είναι|is|verb> <γιατρός|doctor|complement>. = My brother is a doctor. = O aderfós mou eínai giatrós.
  - <Το σπίτι μας|the house our|subject> <είναι|is|verb> <κοντά|near|place>. = Our house is nearby. = To spíti mas eínai kontá.
exercises:
  my-bag-here:
    choice: Η τσάντα ___ είναι εδώ. = My bag is here. = I tsánta ___ eínai edó.
    answer: μου
    wrong: σου | μας
    why: The owner is "I", so *μου* (mou) follows the noun.
  her-brother-there:
    choice: Ο αδερφός ___ είναι εκεί. = Her brother is there. = O aderfós ___ eínai ekeí.
    answer: της
    wrong: του | τους
    why: The owner is a woman, so use *της* (tis), although the brother is male.
  your-coffee-here:
    choice: Ο καφές ___ είναι εδώ. = Your coffee is here. (polite) = O kafés ___ eínai edó.
    answer: σας
    wrong: σου | μας
    why: Polite "your" is the plural *σας* (sas).
  their-house-big:
    choice: Το σπίτι ___ είναι μεγάλο. = Their house is big. = To spíti ___ eínai megálo.
    answer: τους
    wrong: του | της
    why: Several owners of any gender take *τους* (tous).
  his-sister-doctor:
    gap: Η αδερφή ___ είναι γιατρός. = His sister is a doctor. = I aderfí ___ eínai giatrós.
    answer: του
    wrong: της | τους
    why: The word depends on the owner, a man, so it is *του* (tou).
  our-city-lovely:
    gap: Η πόλη ___ είναι ωραία. = Our city is lovely. = I póli ___ eínai oraía.
    answer: μας
    wrong: σας | μου
    why: The word for "our" is *μας* (mas), placed after the noun.
  your-key-here:
    gap: ___ κλειδί σου είναι εδώ. = Your key is here. = ___ kleidí sou eínai edó.
    answer: Το
    wrong: Η | Ο
    why: The noun keeps its article, and *κλειδί* (kleidí) is neuter.
  my-friend-here:
    order: My friend is here.
    answer: Ο φίλος μου είναι εδώ. | Εδώ είναι ο φίλος μου. | Είναι εδώ ο φίλος μου.
    wrong: σου
    why: The order is article, noun, then *μου* (mou).
  anna-my-sister:
    order: Anna is my sister.
    answer: Η Άννα είναι η αδερφή μου. | Η αδερφή μου είναι η Άννα. | Η Άννα είναι αδερφή μου.
    wrong: μας
    why: The word *μου* (mou) comes directly after *αδερφή* (aderfí).
  your-book:
    translate: your book (to a friend)
    answer: το βιβλίο σου | το δικό σου βιβλίο
    wrong: σας | του
    why: Keep *το* (to) before the noun and put friendly *σου* (sou) after it.
  her-bag-big:
    translate: Her bag is big.
    answer: Η τσάντα της είναι μεγάλη. | Είναι μεγάλη η τσάντα της.
    wrong: του | μεγάλο
    why: The word *της* (tis) shows the owner, while *μεγάλη* (megáli) agrees with the bag.
  our-child-fine:
    translate: Our child is fine.
    answer: Το παιδί μας είναι καλά. | Είναι καλά το παιδί μας. | Καλά είναι το παιδί μας.
    wrong: σας
    why: Greek says "the child our", *το παιδί μας* (to paidí mas).
