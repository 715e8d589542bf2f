title: Written accents and the cedilla
note: |
  French accents are part of a word's spelling. Most of them tell you how a letter sounds.

  | Mark | What it does | Example |
  |---|---|---|
  | *é* (acute) | a short "ay" | *café* |
  | *è* (grave) | the "e" of "bed" | *très* |
  | *ê, â, î, ô, û* (circumflex) | often marks a lost s | *hôpital* |
  | *ç* (cedilla) | "s" before a, o or u | *français* |
  | *ë, ï* (diaeresis) | separates two vowels | *Noël* |

  A final *e* with no accent is usually silent, so *fatigue* has two syllables and *fatigué* has three. The letter *ê* sounds like *è*. Accents never show stress.

  Some accents only tell two words apart: *à* "in, to" and *a* "has"; *où* "where" and *ou* "or"; *là* "there" and *la* "the".

  To type one on your phone, hold the letter down and slide to the accent.

  **Watch out:** English lets you write "cafe" either way. In French, a missing or backward accent is a spelling mistake.
tip: Signs and headlines often drop the accents from capital letters, but the Académie française says that they belong there too, as in *École* and *À bientôt*.
vocabulary:
  - français = French
  - étudiant = student (male)
  - fatigué = tired
  - désolé = sorry
  - très = very
  - là = there
  - où = where
  - ou = or
  - café = coffee
  - thé = tea
  - Noël = Christmas
  - joyeux = merry
examples:
  - <Il|he|subject> <est|is|verb> <très fatigué|very tired|complement>. = He is very tired.
  - <François|François|subject> <est|is|verb> <français|French|complement>. = François is French.
  - <Vous|you|subject> <êtes|are|verb> <là|there|place>. = You are there.
exercises:
  cedilla:
    choice: Il est ___. = He is French.
    answer: français
    wrong: francais | fransais
    why: Before *a*, a plain *c* sounds like "k". The cedilla makes it "s".
  grave-in-tres:
    choice: Paul est ___ fatigué. = Paul is very tired.
    answer: très
    wrong: trés | tres
    why: The vowel is the open "e" of "bed", which takes the grave accent.
  where:
    choice: ___ est Marie ? = Where is Marie?
    answer: Où
    wrong: Ou | Oû
    why: The grave accent turns *ou*, "or", into *où*, "where".
  christmas:
    choice: Joyeux ___ ! = Merry Christmas!
    answer: Noël
    wrong: Noel | Noél
    why: The two dots show that *o* and *e* are said separately.
  tea-or-coffee:
    gap: Thé ___ café ? = Tea or coffee?
    answer: ou
    why: The word for "or" has no accent, unlike *où*, "where".
  in-paris:
    gap: Nous sommes ___ Paris. = We are in Paris.
    answer: à
    why: The preposition needs its grave accent. Plain *a* means "has".
  circumflex:
    gap: Vous ___ dentiste. = You are a dentist.
    answer: êtes
    why: The circumflex stands for the *s* of the old spelling *estes*.
  she-there:
    order: She is there.
    answer: Elle est là.
    wrong: la
    why: With the accent, *là* is a place. Without it, *la* means "the".
  paul-in-nice:
    order: Paul is a student in Nice.
    answer: Paul est étudiant à Nice.
    wrong: a
    why: A town follows *à*, written with the grave accent.
  he-sorry:
    translate: He is sorry.
    answer: Il est désolé.
    why: The short "ay" sound comes twice in *désolé*, so there are two acute accents.
  he-very-tired:
    translate: He is very tired.
    answer: Il est très fatigué.
    why: The open vowel of *très* takes a grave accent, and the sounded ending of *fatigué* an acute one.
  paul-french:
    translate: Paul is French.
    answer: Paul est français.
    why: The *c* needs its cedilla because an *a* follows.
