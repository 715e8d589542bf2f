title: Plural nouns
note: |
  In the plural, gender stops mattering: "the" is *die* for every noun. The noun itself follows one of five patterns, some of which add an umlaut to the vowel.

  | Ending | Example | Typical of |
  |---|---|---|
  | *-n, -en* | *Lampe, Lampen* | most feminine nouns |
  | *-e* | *Tisch, Tische*; *Stuhl, Stühle* | many masculine nouns |
  | *-er* | *Kind, Kinder*; *Buch, Bücher* | many short neuter nouns |
  | none | *Zimmer, Zimmer*; *Apfel, Äpfel* | masculine and neuter nouns in *-er, -el, -en* |
  | *-s* | *Auto, Autos* | many borrowed words |

  Nouns with the suffix *-ung* always add *-en*: *Wohnungen*. For most others the patterns are only tendencies, so learn the plural with the word.

  As in English, "a" has no plural: *Das ist ein Buch* becomes *Das sind Bücher*.

  **Watch out:** *-s* is the usual ending in English but a minor one in German. And *die* alone does not show a plural, so check the noun and the verb too.
vocabulary:
  - das Kind, die Kinder = child, children
  - der Stuhl, die Stühle = chair, chairs
  - der Apfel, die Äpfel = apple, apples
  - das Zimmer, die Zimmer = room, rooms
  - das Auto, die Autos = car, cars
  - zwei = two
  - drei = three
  - alt = old
examples:
  - <Die Kinder|the children|subject> <spielen|play|verb> <hier|here|place>. = The children play here.
  - <Das|that|subject> <sind|are|verb> <zwei Äpfel|two apples|complement>. = Those are two apples.
exercises:
  plural-article:
    choice: ___ Tische sind alt. = The tables are old.
    answer: Die
    wrong: Der | Das
    why: Although *Tisch* is masculine, every plural takes *die*.
  books:
    choice: Hier sind drei ___. = Here are three books.
    answer: Bücher
    wrong: Buchs | Buchen
    why: Short neuter *Buch* adds *-er* and an umlaut.
  rooms:
    choice: Die ___ sind groß. = The rooms are big.
    answer: Zimmer
    wrong: Zimmers | Zimmere
    why: A neuter noun in *-er* adds nothing in the plural.
  plural-verb:
    choice: Die Kinder ___ Deutsch. = The children are learning German.
    answer: lernen
    wrong: lernt | lerne
    why: The children are "they", so the verb ends in *-en*.
  lamps:
    gap: Die ___ sind neu. = The lamps are new. (Lampe)
    answer: Lampen
    why: A feminine noun in *-e* adds *-n*.
  cars:
    gap: Hier sind zwei ___. = Here are two cars. (Auto)
    answer: Autos
    why: Borrowed words that end in *-o* usually add *-s*.
  flats:
    gap: Die ___ sind klein. = The flats are small. (Wohnung)
    answer: Wohnungen
    why: The suffix *-ung* always takes *-en*.
  where-chairs:
    order: Where are the chairs?
    answer: Wo sind die Stühle?
    wrong: ist | Stuhl
    why: The plural of *Stuhl* has an umlaut and *-e*, and it needs the plural verb *sind*.
  apples-good:
    order: The apples are good.
    answer: Die Äpfel sind gut.
    wrong: Der | ist
    why: Only the umlaut makes *Äpfel* plural, and the article and verb follow it.
  children-tired:
    translate: The children are tired.
    answer: Die Kinder sind müde.
    why: The noun adds *-er*, while the adjective after *sind* stays the same.
  books-old:
    translate: The books are old.
    answer: Die Bücher sind alt.
    why: In the plural *das Buch ist* becomes *die Bücher sind*.
  tables-new:
    translate: Are the tables new?
    answer: Sind die Tische neu?
    why: Like many masculine nouns, *Tisch* adds *-e*. The plural verb opens the question.
