title: 'The alphabet: familiar shapes'
teachesScript: true
note: |
  Greek has 24 letters. Eight look and sound much as you expect.

  | Letter | Sound | Our reading |
  |---|---|---|
  | *Α α* | a in "father" | a |
  | *Ε ε* | e in "pet" | e |
  | *Ι ι* | i in "ski" | i |
  | *Ο ο* | o in "more" | o |
  | *Κ κ* | k | k |
  | *Μ μ* | m | m |
  | *Τ τ* | t | t |
  | *Ζ ζ* | z | z |

  Six more look familiar but can mislead you.

  | Letter | Sound | Our reading |
  |---|---|---|
  | *Β β* | v in "van" | v |
  | *Η η* | i in "ski" | i |
  | *Ν ν* | n in "no" | n |
  | *Ρ ρ* | a tapped r | r |
  | *Υ υ* | i in "ski" | y |
  | *Χ χ* | ch in "loch", or h in "huge" before e and i sounds | ch |

  **Unlike English**, vowels are always short and clear. A small mark shows the stressed syllable: *νερό* (neró), "water". The little words *το* (to) and *η* (i) both mean "the" and come before the noun.

  **Watch out:** small *ν* is n, never v, and *ρ* is r, never p.
vocabulary:
  - νερό = water = neró
  - μαμά = mum = mamá
  - μετρό = metro = metró
  - μέρα = day = méra
  - όχι = no = óchi
  - τυρί = cheese = tyrí
  - βάζο = vase = vázo
  - ζάχαρη = sugar = záchari
  - ρύζι = rice = rýzi
  - με = with = me
  - το = the (neuter) = to
  - η = the (feminine) = i
examples:
  - <Το νερό|the water|subject>. = The water. = To neró.
  - <Ρύζι|rice|object> <με τυρί|with cheese|detail>. = Rice with cheese. = Rýzi me tyrí.
  - <Όχι|no|negation>, <μαμά|mum|expression>. = No, Mum. = Óchi, mamá.
exercises:
  which-sound-r-make:
    choice: Which sound does ρ make?
    answer: r
    wrong: p | b
    why: The letter *ρ* looks like a p but is a tapped r, as in *μέρα* (méra).
  which-sound-n-make:
    choice: Which sound does ν make?
    answer: n
    wrong: v | u
    why: Small *ν* looks like a v, but its capital *Ν* shows the real sound.
  which-letter-sounds-like-v:
    choice: Which letter sounds like the v in "van"?
    answer: β
    wrong: ν | υ
    why: Modern Greek *β* is v, as in *βάζο* (vázo), "vase".
  which-word-reads-mera-and:
    choice: Which word reads "méra" and means "day"?
    answer: μέρα
    wrong: μετρό | νερό
    why: The letters *μ*, *έ*, *ρ*, *α* spell m, é, r, a.
  water:
    gap: ___ερό = water (say "neró") = ___eró
    answer: ν
    wrong: β | η
    why: The n of *νερό* (neró) is *ν*. The letter *η* looks like an n but is a vowel.
  cheese:
    gap: τυ___ί = cheese (say "tirí") = ty___í
    answer: ρ
    wrong: χ | ν
    why: The r of *τυρί* (tyrí) is written *ρ*.
  no:
    gap: ό___ι = no (say "óchi") = ó___i
    answer: χ
    wrong: κ | η
    why: The breathy sound in *όχι* (óchi) is *χ*, here like the h in "huge".
  the-water:
    order: the water
    answer: το νερό
    wrong: μέρα
    why: The article *το* (to) comes first, then *νερό* (neró).
  with-sugar:
    order: with sugar
    answer: με ζάχαρη
    wrong: βάζο
    why: First *με* (me), "with", then *ζάχαρη* (záchari), whose last letter is an i sound.
  mum:
    translate: mum (say "mamá")
    answer: (η) μαμά
    wrong: μέρα | με
    why: The word *μαμά* (mamá) needs only *μ* and *α*, with a stress mark on the last vowel.
  the-metro:
    translate: the metro (say "to metró")
    answer: το μετρό
    wrong: νερό
    why: In *το μετρό* (to metró), the r is written *ρ*.
  rice-with-cheese:
    translate: rice with cheese (say "rízi me tirí")
    answer: ρύζι με τυρί
    wrong: ζάχαρη
    why: In *ρύζι* (rýzi) and *τυρί* (tyrí), both *υ* and *ι* sound like the i in "ski".
