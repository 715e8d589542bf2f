title: Adjectives agree with their noun
note: |
  **Unlike English**, a Portuguese adjective usually comes after its noun and copies the noun's gender and number: *um carro novo*, *umas casas novas*. It agrees after *ser* too: *A praia é bonita*.

  | Masculine | Feminine | Plural |
  |---|---|---|
  | *novo* | *nova* | *novos, novas* |
  | *grande* | *grande* | *grandes* |
  | *azul* | *azul* | *azuis* |
  | *inglês* | *inglesa* | *ingleses, inglesas* |
  | *bom* | *boa* | *bons, boas* |

  Adjectives in *-o* change to *-a*. Those in *-e*, and most in *-l*, have one form for both genders. A mixed group takes the masculine plural. Nationalities are ordinary adjectives and have no capital letter: *Ela é brasileira*.

  *Bom* can also stand before its noun, as it does in *bom dia*.

  **Watch out:** when *muito* means "very", it never changes. Say *As praias são muito bonitas*, with no ending added to *muito*.
tip: Greetings show agreement at work. Say *bom dia* until noon, *boa tarde* until dark and *boa noite* after that, both when you arrive and when you leave.
vocabulary:
  - novo = new
  - bonito = beautiful
  - pequeno = small
  - grande = big
  - azul = blue
  - bom, boa = good
  - brasileiro = Brazilian
  - inglês = English
  - muito = very
  - a praia = the beach
examples:
  - <A praia|the beach|subject> <é|is|verb> <muito bonita|very beautiful|complement>. = The beach is very beautiful.
  - <São|they are|verb> <carros novos|cars new|complement>. = They are new cars.
exercises:
  casa-nova:
    choice: A casa é ___. = The house is new.
    answer: nova
    wrong: novo | novas
    why: One feminine noun, *casa*, needs the feminine singular.
  mixed-group:
    choice: Ana e Pedro são ___. = Ana and Pedro are Brazilian.
    answer: brasileiros
    wrong: brasileiras | brasileiro
    why: A man and a woman together take the masculine plural.
  muito-fixed:
    choice: As flores são ___ bonitas. = The flowers are very beautiful.
    answer: muito
    wrong: muitas | muita
    why: Meaning "very", *muito* keeps one form whatever follows.
  problema-pequeno:
    choice: É um problema ___. = It is a small problem.
    answer: pequeno
    wrong: pequena | pequenos
    why: The adjective follows the noun's gender, not its last letter, and *problema* is masculine.
  foto-boa:
    gap: A foto é ___. = The photo is good. (bom)
    answer: boa
    why: The noun *foto* is feminine, and the feminine of *bom* is *boa*.
  ela-inglesa:
    gap: Ela é ___. = She is English.
    answer: inglesa
    why: A nationality in *-ês* loses its accent and adds *-a* for a woman.
  carros-azuis:
    gap: Os carros são ___. = The cars are blue.
    answer: azuis
    why: To match plural *carros*, the final *-l* of *azul* becomes *-is*.
  brazilian-city:
    order: Manaus is a Brazilian city.
    answer: Manaus é uma cidade brasileira.
    wrong: brasileiro
    why: A nationality follows its noun, and here it agrees with feminine *cidade*.
  books-good:
    order: The books are very good.
    answer: Os livros são muito bons.
    wrong: muitos | boas
    why: Masculine plural *livros* takes *bons*, while *muito* stays as it is.
  blue-house:
    translate: It is a blue house.
    answer: É uma casa azul. | (Isso/Isto) é uma casa azul.
    why: A colour follows its noun, and *azul* is the same for both genders.
  beaches-small:
    translate: The beaches are small.
    answer: As praias são pequenas.
    why: The adjective takes *-as* to match feminine plural *praias*.
  city-big:
    translate: The city is very big.
    answer: A cidade é (muito/bem) grande.
    why: An adjective in *-e* does not change for a feminine noun.
