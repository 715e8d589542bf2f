title: Vowels and vowel signs
teachesScript: true
note: |
  Each vowel has two shapes. The **full letter** starts a word or follows another vowel. The **sign** attaches to a consonant and replaces its built-in a.

  | Full letter | With *क* | Sounds like |
  |---|---|---|
  | *अ* (a) | *क* (ka) | about |
  | *आ* (ā) | *का* (kā) | father |
  | *इ* (i) | *कि* (ki) | sit |
  | *ई* (ī) | *की* (kī) | see |
  | *उ* (u) | *कु* (ku) | put |
  | *ऊ* (ū) | *कू* (kū) | food |
  | *ए* (e) | *के* (ke) | the start of "day" |
  | *ऐ* (ai) | *कै* (kai) | between "bed" and "bad" |
  | *ओ* (o) | *को* (ko) | the start of "go" |
  | *औ* (au) | *कौ* (kau) | saw |

  A bar over a vowel in a reading means that it is long. Length changes the meaning: *कम* (kam) is "less", but *काम* (kām) is "work".

  With *र* (ra), the two u signs sit beside the letter instead of under it: *रु* (ru) and *रू* (rū).

  **Watch out:** the sign for short i is written **before** its consonant but said **after** it, so *कि* (ki) is never "ik". The sign for long ī stands on the right.
vocabulary:
  - काम = work = kām
  - नाम = name = nām
  - आम = mango = ām
  - पानी = water = pānī
  - एक = one = ek
  - केला = banana = kelā
  - और = and = aur
  - मेरा = my = merā
  - सिर = head = sir
  - लोग = people = log
  - आलू = potato = ālū
examples:
  - <मेरा|my|detail> <नाम|name|subject> = my name = merā nām
  - <आम|mango|subject> <और|and|connector> <केला|banana|subject> = a mango and a banana = ām aur kelā
exercises:
  which-syllable-ki-short-i:
    choice: Which syllable is ki, with a short i?
    answer: कि
    wrong: की | के
    why: The short i sign stands to the left of its consonant, as in *कि* (ki).
  which-word-means-work:
    choice: Which word means work (kām)?
    answer: काम
    wrong: कम | कोम
    why: A plain upright stroke after *क* (ka) makes the long ā.
  which-syllable-mu-long-u:
    choice: Which syllable is mū, with a long ū?
    answer: मू
    wrong: मु | मो
    why: Both u signs hang below. The long one, in *मू* (mū), trails down to the right.
  which-word-means-mango:
    choice: Which word means mango (ām)?
    answer: आम
    wrong: अम | ओम
    why: A word that starts with long ā needs the full letter *आ* (ā).
  water:
    gap: पा___ = water = pā___
    answer: नी
    wrong: नि | ने
    why: The word *पानी* (pānī) ends in a long ī, written on the right.
  banana:
    gap: ___ला = banana = ___lā
    answer: के
    wrong: कै | को
    why: One slanting stroke above the letter gives the e of *केला* (kelā).
  people:
    gap: ___ग = people = ___g
    answer: लो
    wrong: लौ | ला
    why: An upright with one stroke on top gives the o of *लोग* (log).
  one-potato:
    order: one potato (ek ālū)
    answer: एक आलू
    wrong: आम
    why: Both words start with a vowel, so they use the full letters *ए* (e) and *आ* (ā).
  my-head:
    order: my head (merā sir)
    answer: मेरा सिर
    wrong: नाम
    why: In *सिर* (sir) the i sign is written first but said after the s.
  name:
    translate: name (nām)
    answer: नाम
    wrong: नम | काम
    why: Add the ā stroke to *न* (na), then write *म* (ma).
  and:
    translate: and (aur)
    answer: और
    wrong: ओर | आर
    why: The letter *औ* (au) has two strokes on top, while *ओ* (o) has one.
  hot-water:
    translate: hot water (garam pānī)
    answer: (गरम/गर्म) पानी
    wrong: पान | काम
    why: The word *गरम* (garam) needs no signs, but *पानी* (pānī) needs one for each long vowel.
