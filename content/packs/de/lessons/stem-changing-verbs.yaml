title: Verbs that change their vowel
note: |
  Some very common verbs change their stem vowel in the present tense. The change happens in just two forms: with *du* and with *er, sie, es*.

  | Infinitive | Du | Er, sie, es |
  |---|---|---|
  | *sprechen* | *sprichst* | *spricht* |
  | *essen* | *isst* | *isst* |
  | *nehmen* | *nimmst* | *nimmt* |
  | *lesen* | *liest* | *liest* |
  | *sehen* | *siehst* | *sieht* |
  | *fahren* | *fährst* | *fährt* |
  | *schlafen* | *schläfst* | *schläft* |

  There are three patterns: *e* becomes *i*, *e* becomes *ie*, and *a* becomes *ä*. The verb *nehmen* also swaps its *h* for a second *m*.

  English has a trace of this in the sound of "I say" and "he says". In German you cannot tell from the infinitive whether a verb changes: *sehen* does, but *gehen* does not. Learn the *er* form with each new verb.

  **Watch out:** all the other forms keep the original vowel, including *ihr*. Compare *er fährt* with *ihr fahrt*.
vocabulary:
  - sprechen = to speak
  - essen = to eat
  - nehmen = to take
  - lesen = to read
  - sehen = to see
  - fahren = to go (by vehicle), to drive
  - schlafen = to sleep
  - der Bus = bus
  - Englisch = English
  - schnell = fast
examples:
  - <Sprichst|speak|verb> <du|you|subject> <Deutsch|German|object>? = Do you speak German?
  - <Ich|I|subject> <lese|read|verb> <und|and|connector> <Paul|Paul|subject> <schläft|sleeps|verb>. = I am reading and Paul is sleeping.
exercises:
  anna-spricht:
    choice: Anna ___ Englisch. = Anna speaks English.
    answer: spricht
    wrong: sprecht | sprichst
    why: In the "she" form, the *e* of *sprechen* becomes *i*.
  ich-esse:
    choice: Ich ___ einen Apfel. = I am eating an apple.
    answer: esse
    wrong: isse | isst
    why: The *ich* form keeps the vowel of the infinitive.
  du-faehrst:
    choice: Du ___ schnell. = You drive fast.
    answer: fährst
    wrong: fahrest | fährt
    why: With *du*, *fahren* takes an umlaut as well as *-st*.
  ihr-lest:
    choice: Was ___ ihr? = What are you reading? (to several friends)
    answer: lest
    wrong: liest | lesen
    why: The vowel does not change with *ihr*.
  er-nimmt:
    gap: Er ___ den Bus. = He is taking the bus. (nehmen)
    answer: nimmt
    why: With *er*, *nehmen* changes to *i* and doubles its *m*.
  du-siehst:
    gap: ___ du das Haus? = Do you see the house? (sehen)
    answer: Siehst
    why: The long *e* of *sehen* becomes *ie* with *du*.
  wir-schlafen:
    gap: Wir ___ gut. = We sleep well.
    answer: schlafen
    why: Plural forms never change the vowel, so there is no umlaut.
  mother-reading:
    order: My mother is reading a book.
    answer: Meine Mutter liest ein Buch.
    wrong: lest
    why: The mother is "she", so *lesen* changes its vowel to *ie*.
  what-eating:
    order: What is your son eating?
    answer: Was isst dein Sohn?
    wrong: esst | essen
    why: The "he" form of *essen* is *isst*, which sounds just like *ist*.
  child-sleeping:
    translate: The child is sleeping.
    answer: Das Kind schläft. | Das Kind schläft gerade.
    why: The child is *es*, so *schlafen* takes an umlaut.
  friend-english:
    translate: Do you speak English? (to one friend)
    answer: (Sprichst/Kannst) du Englisch?
    why: With *du*, the stem *sprech-* becomes *sprich-*.
  polite-bus:
    translate: Are you taking the bus? (polite)
    answer: Nehmen Sie den Bus? | Fahren Sie mit dem Bus?
    why: Polite *Sie* uses the plural form, which keeps the *e*.
