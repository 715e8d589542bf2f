title: Saying who you are with “sein”
note: |
  To say who someone is, what they are like or where they are from, German uses *sein*, "to be". Like its English cousin it is irregular, so learn each form with its pronoun.

  | Person | Sein | English |
  |---|---|---|
  | *ich* | *bin* | I am |
  | *du* | *bist* | you are (one friend) |
  | *er, sie, es* | *ist* | he, she, it is |
  | *wir* | *sind* | we are |
  | *ihr* | *seid* | you are (several friends) |
  | *sie, Sie* | *sind* | they are, you are (polite) |

  **Unlike English**, German has three words for "you". Say *du* to one friend, relative or child, *ihr* to several, and *Sie* to one or more adults you don't know well. Polite *Sie* always has a capital letter, while *ich* has one only at the start of a sentence.

  **Watch out:** *sie* means both "she" and "they". The verb tells you which: *sie ist* is "she is" and *sie sind* is "they are".

  To type *ä*, *ö*, *ü* or *ß*, hold down the a, o, u or s key on your phone. The dots are part of the spelling, so *müde*, "tired", needs them.
tip: Start with *Sie* and *Herr* or *Frau* plus the surname when you meet adults in Germany. By custom the older or more senior person offers the *du*. Students use *du* with each other from the start.
vocabulary:
  - müde = tired
  - nett = nice, kind
  - hier = here
  - aus = from
  - in = in
  - und = and
  - Deutschland = Germany
  - Frau Weber = Ms Weber
examples:
  - <Ich|I|subject> <bin|am|verb> <Anna|Anna|complement>. = I am Anna.
  - <Wir|we|subject> <sind|are|verb> <aus Deutschland|from Germany|place>. = We are from Germany.
  - <Du|you|subject> <bist|are|verb> <müde|tired|complement>. = You are tired.
exercises:
  ich-bin:
    choice: Ich ___ Paul. = I am Paul.
    answer: bin
    wrong: ist | bist
    why: With *ich*, the form of *sein* is *bin*.
  er-ist:
    choice: Er ___ aus Hamburg. = He is from Hamburg.
    answer: ist
    wrong: bist | sind
    why: One other person, such as *er*, takes *ist*.
  polite-sind:
    choice: Frau Weber, Sie ___ nett. = Ms Weber, you are kind.
    answer: sind
    wrong: ist | bist
    why: Polite *Sie* takes *sind* even when you speak to one person.
  who-is-seid:
    choice: ___ seid in Berlin. = You are in Berlin. (to two friends)
    answer: Ihr
    wrong: Du | Wir
    why: Several friends are *ihr*, the only pronoun that goes with *seid*.
  du-bist:
    gap: Du ___ hier! = You are here!
    answer: bist
    why: Friendly *du* has a form of its own, ending in *-st*.
  she-is:
    gap: Sie ___ müde. = She is tired.
    answer: ist
    why: Here *sie* means "she", so the verb is singular.
  paul-und-ich:
    gap: Paul und ich ___ in Bonn. = Paul and I are in Bonn.
    answer: sind
    why: Someone plus *ich* makes "we", which takes *sind*.
  anna-from-germany:
    order: Anna is from Germany.
    answer: Anna ist aus Deutschland.
    wrong: bin
    why: Anna is one other person, so use *ist*, then *aus* and the country.
  they-here:
    order: Anna and Paul are here.
    answer: Anna und Paul sind hier. | Paul und Anna sind hier. | Hier sind Anna und Paul.
    wrong: seid
    why: Two people you are talking about are "they", which takes *sind*.
  i-tired:
    translate: I am tired.
    answer: Ich bin müde.
    why: German keeps the pronoun, as English does, and *ich* takes *bin*.
  we-from-berlin:
    translate: We are from Berlin.
    answer: Wir (sind/kommen) aus Berlin.
    why: Origin uses *aus*, and *wir* takes *sind*.
  you-nice:
    translate: You are nice. (to one friend)
    answer: Du bist (nett/lieb/freundlich/sympathisch).
    why: One friend is *du*, which takes *bist*.
