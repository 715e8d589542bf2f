title: Making adjectives agree
note: |
  An Italian adjective matches its noun in gender and number. Adjectives in *-o* have four forms, and adjectives in *-e* have only two.

  | Noun | Adjective in -o | Adjective in -e |
  |---|---|---|
  | masculine singular | *piccolo* | *grande* |
  | feminine singular | *piccola* | *grande* |
  | masculine plural | *piccoli* | *grandi* |
  | feminine plural | *piccole* | *grandi* |

  **Unlike English**, the adjective usually follows the noun, and colours and nationalities almost always do: *una macchina rossa*. A few common ones, such as *bello*, often come first. The adjective also agrees after *essere*, and a mixed group counts as masculine.

  When you describe yourself, the ending shows your own gender: a man says *sono stanco* and a woman *sono stanca*. Nationalities have no capital letter.

  **Watch out:** agreeing does not mean rhyming. Each word follows its own pattern, so "the big houses" is *le case grandi*. And *molto* never changes when it means "very".
vocabulary:
  - piccolo = small
  - grande = big
  - bello = beautiful
  - rosso = red
  - italiano = Italian
  - nuovo = new
  - stanco = tired
  - buono = good
  - gentile = kind
  - molto = very
examples:
  - <È|it is|verb> <una macchina rossa|a car red|complement>. = It is a red car.
  - <Le case|the houses|subject> <sono|are|verb> <molto grandi|very big|complement>. = The houses are very big.
exercises:
  good-pizza:
    choice: La pizza è ___. = The pizza is good.
    answer: buona
    wrong: buono | buone
    why: The noun *pizza* is feminine singular, so the adjective ends in *-a*.
  beautiful-houses:
    choice: Le case sono ___. = The houses are beautiful.
    answer: belle
    wrong: bello | belli
    why: Feminine plural *case* needs the ending *-e*.
  big-city:
    choice: La città è ___. = The city is big.
    answer: grande
    wrong: granda | grandi
    why: An adjective in *-e* is the same for both genders.
  mixed-group:
    choice: Anna e Marco sono ___. = Anna and Marco are Italian.
    answer: italiani
    wrong: italiane | italiano
    why: A mixed group takes the masculine plural.
  sara-tired:
    gap: Sara è ___. = Sara is tired. (stanco)
    answer: stanca
    why: The adjective agrees with Sara even after *è*.
  new-books:
    gap: I libri sono ___. = The books are new. (nuovo)
    answer: nuovi
    why: Masculine plural *libri* needs the ending *-i*.
  kind-girls:
    gap: Le ragazze sono ___. = The girls are kind. (gentile)
    answer: gentili
    why: Adjectives in *-e* take *-i* in the plural for both genders.
  red-backpack:
    order: It is a red backpack.
    answer: È uno zaino rosso.
    wrong: rossa
    why: A colour follows its noun, here masculine *zaino*.
  small-station:
    order: The station is very small.
    answer: La stazione è molto piccola.
    wrong: molta
    why: The adjective agrees with *stazione*, but *molto* meaning "very" stays as it is.
  italian-car:
    translate: It is an Italian car.
    answer: È (una macchina/un'auto/un'automobile) italiana.
    why: A nationality follows the noun, agrees with it and has no capital.
  small-cats:
    translate: The cats are small.
    answer: I gatti sono piccoli. | Le gatte sono piccole.
    why: Masculine plural *gatti* makes the adjective *piccoli*.
  anna-kind:
    translate: Anna is very kind.
    answer: Anna è (molto gentile/gentilissima).
    why: The adjective *gentile* keeps its *-e* for a woman.
