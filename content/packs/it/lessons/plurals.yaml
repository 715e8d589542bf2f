title: Plural nouns and articles
note: |
  Italian does not add -s for the plural. It changes the last vowel: *-o* becomes *-i*, feminine *-a* becomes *-e*, and *-e* becomes *-i* in both genders. The article changes too.

  | Singular | Plural | Article |
  |---|---|---|
  | *il libro* | *i libri* | *il* becomes *i* |
  | *lo studente* | *gli studenti* | *lo* becomes *gli* |
  | *l'amico* | *gli amici* | masculine *l'* becomes *gli* |
  | *la casa* | *le case* | *la* becomes *le* |
  | *l'isola* | *le isole* | feminine *l'* becomes *le* |

  Nouns in *-ca* and *-ga* add an h to keep their hard sound: *amica, amiche*.

  The article *gli* sounds much like the middle of "million". Feminine *le* is never shortened, even before a vowel. Masculine nouns in *-a* take *-i*: *il problema, i problemi*. Most nouns in *-io* end in a single i: *il negozio* (shop), *i negozi*.

  **Watch out:** nouns that end in an accented vowel or a consonant never change, so only the article shows the plural: *la città, le città* and *il bar, i bar*.
tip: The word *panini* is already plural. For one filled roll, ask for *un panino*. The same goes for *un cannolo* and *un biscotto*.
vocabulary:
  - ragazzo = boy
  - ragazza = girl
  - città = city (feminine)
  - caffè = coffee (masculine)
  - cane = dog (masculine)
  - gatto = cat
  - due = two
  - per favore = please
examples:
  - <I libri|the books|subject> <sono|are|verb> <qui|here|place>. = The books are here.
  - <Due pizze|two pizzas|object>, <per favore|please|expression>. = Two pizzas, please.
exercises:
  two-gelati:
    choice: Due ___, per favore. = Two ice creams, please.
    answer: gelati
    wrong: gelatos | gelato
    why: The final *-o* of *gelato* becomes *-i*.
  the-students:
    choice: ___ studenti sono qui. = The students are here.
    answer: Gli
    wrong: I | Lo
    why: A noun that takes *lo* in the singular takes *gli* in the plural.
  the-keys:
    choice: Le ___ sono lì. = The keys are there.
    answer: chiavi
    wrong: chiave | chiaves
    why: A noun in *-e* changes to *-i*, even when it is feminine.
  two-coffees:
    choice: Due ___, per favore. = Two coffees, please.
    answer: caffè
    wrong: caffi | caffès
    why: A noun that ends in an accented vowel does not change.
  the-girls:
    gap: Le ___ sono di Napoli. = The girls are from Naples. (ragazza)
    answer: ragazze
    why: Feminine *-a* becomes *-e*.
  the-dogs:
    gap: ___ cani sono qui. = The dogs are here.
    answer: I
    why: It is *il cane*, and *il* becomes *i*.
  female-friends:
    gap: Anna e Sara sono ___. = Anna and Sara are friends. (amica)
    answer: amiche
    why: The h keeps the hard c of *amica* before *-e*.
  lucas-friends:
    order: They are Luca's friends.
    answer: Sono gli amici di Luca. | Sono amici di Luca.
    wrong: i
    why: A masculine plural that starts with a vowel takes *gli*.
  two-cities:
    order: Rome and Milan are two cities.
    answer: Roma e Milano sono due città. | Milano e Roma sono due città.
    wrong: siamo
    why: The accented ending of *città* stays the same in the plural.
  the-cats:
    translate: The cats are here.
    answer: I gatti sono (qui/qua). | Le gatte sono (qui/qua).
    why: Article, noun and verb all become plural.
  the-houses:
    translate: The houses are there.
    answer: Le case sono (lì/là).
    why: Both words of *la casa* change their *-a* to *-e*.
  the-backpacks:
    translate: The backpacks are here.
    answer: Gli zaini sono (qui/qua).
    why: The singular is *lo zaino*, so the plural article is *gli*.
