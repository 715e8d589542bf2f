title: The stress mark
teachesScript: true
note: |
  Every Greek word of two or more syllables carries a mark over its stressed vowel. Say that syllable a little louder and longer. The stress always falls on one of the last three syllables.

  **Unlike English**, the stress is part of the spelling, and moving it can make a different word.

  | Early stress | Late stress |
  |---|---|
  | *πότε* (póte), when | *ποτέ* (poté), never |
  | *γέρος* (géros), old man | *γερός* (gerós), sturdy |
  | *πόλη* (póli), city | *πολύ* (polý), very, a lot |
  | *άλλα* (álla), others | *αλλά* (allá), but |

  In a vowel pair, the mark sits on the second letter: *εκεί* (ekeí). Words written wholly in capitals have no mark.

  Words of one syllable are normally unmarked. A few take a mark to set them apart from lookalikes, above all *ή* (í), "or", *πού* (poú), "where?", and *πώς* (pós), "how?".

  **Watch out:** the Greek question mark looks like an English semicolon. *Πότε;* (Póte?) means "When?". To type a stressed vowel on a phone's Greek keyboard, hold the letter down.
vocabulary:
  - πότε = when = póte
  - ποτέ = never = poté
  - πόλη = city = póli
  - πολύ = very, a lot = polý
  - αλλά = but = allá
  - ή = or = í
  - πού = where = poú
  - πώς = how = pós
  - καφές = coffee = kafés
  - σήμερα = today = símera
examples:
  - <Πότε|when|question>; <Ποτέ|never|time>! = When? Never! = Póte? Poté!
  - <Σήμερα|today|time> <ή|or|connector> <αύριο|tomorrow|time>; = Today or tomorrow? = Símera í ávrio?
exercises:
  which-word-means-when:
    choice: Which word means "when"?
    answer: πότε
    wrong: ποτέ | πόλη
    why: With the stress on the first syllable, *πότε* (póte) asks "when?".
  which-word-means-never:
    choice: Which word means "never"?
    answer: ποτέ
    wrong: πότε | πολύ
    why: With the stress at the end, *ποτέ* (poté) is "never".
  which-syllable-kalimera-stressed:
    choice: Which syllable of καλημέρα is stressed?
    answer: μέ
    wrong: κα | λη | ρα
    why: The mark is on *έ*, so say "ka-li-ME-ra".
  what-mark-at-end-edo:
    choice: What does the mark at the end of «Εδώ;» show?
    answer: a question
    wrong: a pause in a list | an exclamation
    why: The sign that looks like a semicolon is the Greek question mark.
  coffee-or-tea:
    gap: Καφές ___ τσάι; = Coffee or tea? = Kafés ___ tsái?
    answer: ή
    wrong: η | και
    why: With a mark, *ή* (í) is "or". Without one, *η* (i) is "the".
  thank-you-very-much:
    gap: Ευχαριστώ ___. = Thank you very much. = Efcharistó ___.
    answer: πολύ | πάρα πολύ
    wrong: πόλη | ποτέ
    why: Stress the end of *πολύ* (polý). With early stress you would be saying "city".
  yes-but-when:
    gap: Ναι, ___ πότε; = Yes, but when? = Nai, ___ póte?
    answer: αλλά | μα | όμως
    wrong: άλλα | αλλα
    why: The word for "but" is *αλλά* (allá), stressed on the last syllable.
  here-or-there:
    order: Here or there?
    answer: Εδώ ή εκεί;
    wrong: η
    why: The choice between two places needs the marked *ή* (í).
  yes-but-not-today:
    order: Yes, but not today.
    answer: Ναι, αλλά όχι σήμερα. | Ναι, αλλά σήμερα όχι.
    wrong: άλλα
    why: Late stress makes *αλλά* (allá) "but". Here *όχι* (óchi) means "not".
  where:
    translate: Where?
    answer: Πού;
    wrong: που | πώς
    why: The question word *πού* (poú) has a mark even though it is one syllable.
  never:
    translate: Never!
    answer: Ποτέ!
    wrong: πότε | πολύ
    why: The mark belongs on the last vowel of *ποτέ* (poté).
  water-or-milk:
    translate: Water or milk?
    answer: Νερό ή γάλα;
    wrong: η | νέρο
    why: All three words have a mark, including the one-letter *ή* (í).
