title: Making nouns plural
note: |
  How a noun becomes plural depends on its gender and its ending. There are four patterns.

  | Kind of noun | One | Several |
  |---|---|---|
  | Masculine in -ā | *कमरा* (kamrā) | *कमरे* (kamre) |
  | Other masculine | *घर* (ghar) | *घर* (ghar) |
  | Feminine in -ī | *लड़की* (laṛkī) | *लड़कियाँ* (laṛkiyā̃) |
  | Other feminine | *किताब* (kitāb) | *किताबें* (kitābẽ) |

  Notice that the long ī becomes short before the feminine plural ending. A plural subject also needs the plural verb *हैं* (haĩ).

  **Unlike English**, many masculine nouns do not change at all. Only the words around them show the number: *यह घर है* (yah ghar hai) is "this is a house", and *ये घर हैं* (ye ghar haĩ) is "these are houses".

  To say "there are", start with the place: *यहाँ दो कमरे हैं* (yahā̃ do kamre haĩ), "There are two rooms here".

  **Watch out:** a few masculine words for older relatives, such as *पिता* (pitā), keep their -ā. And *आदमी* (ādmī) is masculine, so it does not change either.
vocabulary:
  - दो = two = do
  - तीन = three = tīn
  - कमरे = rooms = kamre
  - लड़के = boys = laṛke
  - केले = bananas = kele
  - लड़कियाँ = girls = laṛkiyā̃
  - किताबें = books = kitābẽ
  - बहनें = sisters = bahnẽ
  - चाबियाँ = keys = cābiyā̃
  - रोटियाँ = flatbreads = roṭiyā̃
  - कुर्सियाँ = chairs = kursiyā̃
  - मेज़ें = tables = mezẽ
examples:
  - <यहाँ|here|place> <दो कमरे|two rooms|subject> <हैं|are|verb>। = There are two rooms here. = yahā̃ do kamre haĩ.
  - <लड़कियाँ|girls|subject> <तैयार|ready|complement> <हैं|are|verb>। = The girls are ready. = laṛkiyā̃ taiyār haĩ.
exercises:
  there-are-two-boys-there:
    choice: वहाँ दो ___ हैं। = There are two boys there. = vahā̃ do ___ haĩ.
    answer: लड़के
    wrong: लड़का | लड़कियाँ
    why: Masculine -ā changes to -e in the plural.
  these-are-books:
    choice: ये ___ हैं। = These are books. = ye ___ haĩ.
    answer: किताबें
    wrong: किताबे | किताबियाँ
    why: A feminine noun ending in a consonant adds a nasal -ẽ.
  there-are-three-houses-here:
    choice: यहाँ तीन ___ हैं। = There are three houses here. = yahā̃ tīn ___ haĩ.
    answer: घर
    wrong: घरे | घरें
    why: A masculine noun ending in a consonant stays the same.
  who-are-those-men:
    choice: वे ___ कौन हैं? = Who are those men? = ve ___ kaun haĩ?
    answer: आदमी
    wrong: आदमियाँ | आदमे
    why: The noun *आदमी* (ādmī) is masculine, so it takes no feminine ending.
  where-are-keys:
    gap: ___ कहाँ हैं? = Where are the keys? = ___ kahā̃ haĩ?
    answer: (चाबियाँ/चाबियां/चाभियाँ/चाभियां)
    wrong: चाबी | कुर्सियाँ
    why: Feminine *चाबी* (cābī) shortens its ī and adds -yā̃.
  these-are-bananas:
    gap: ये ___ हैं। = These are bananas. = ye ___ haĩ.
    answer: केले
    wrong: केला | कमरे
    why: Masculine *केला* (kelā) swaps -ā for -e.
  we-are-sisters:
    gap: हम ___ हैं। = We are sisters. = ham ___ haĩ.
    answer: बहनें
    wrong: बहन | भाई
    why: Feminine *बहन* (bahan) ends in a consonant, so it adds -ẽ.
  rotis-are-hot:
    order: The rotis are hot.
    answer: रोटियाँ गरम हैं।
    wrong: है
    why: The plural *रोटियाँ* (roṭiyā̃) needs the plural verb.
  there-are-two-tables-here:
    order: There are two tables here.
    answer: यहाँ दो मेज़ें हैं। | दो मेज़ें यहाँ हैं।
    wrong: मेज़
    why: Start with the place. Feminine *मेज़* (mez) adds -ẽ.
  rooms-are-ready:
    translate: The rooms are ready.
    answer: कमरे तैयार हैं।
    wrong: कमरा | है
    why: Both the noun and the verb show the plural.
  where-are-chairs:
    translate: Where are the chairs?
    answer: (कुर्सियाँ/कुर्सियां) (कहाँ/कहां/किधर) हैं? | (कहाँ/कहां/किधर) हैं (कुर्सियाँ/कुर्सियां)?
    wrong: कुर्सी | है
    why: Feminine *कुर्सी* (kursī) becomes *कुर्सियाँ* (kursiyā̃).
  these-are-mangoes:
    translate: These are mangoes.
    answer: ये आम हैं।
    wrong: यह | है
    why: Masculine *आम* (ām) does not change, so the other two words show the plural.
