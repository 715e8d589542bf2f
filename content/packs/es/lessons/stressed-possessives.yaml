title: Mine, yours and a friend of mine
note: |
  *Mi*, *tu* and *su* can only stand before a noun. Everywhere else, Spanish uses a longer set, which agrees with **the thing owned** in both gender and number.

  | English | Masculine | Feminine |
  |---|---|---|
  | mine | *mío, míos* | *mía, mías* |
  | yours (a friend's) | *tuyo, tuyos* | *tuya, tuyas* |
  | his, hers, theirs, yours (polite or plural) | *suyo, suyos* | *suya, suyas* |
  | ours | *nuestro, nuestros* | *nuestra, nuestras* |

  They have three uses. After *ser*, they say who owns something: *La maleta es mía*. After a noun, they mean "of mine": *un amigo mío*. With an article, they replace a noun: *Tu café está aquí y el mío está allí*.

  To ask who owns something, say *¿De quién es?*

  **Watch out:** your own gender plays no part. A man says *La casa es mía*, and a woman says *El carro es mío*. And "a friend of mine" has no *de*.
tip: A Mexican who mentions *tu casa* or *su casa* may mean their own home. It is a courteous shorthand for *mi casa es tu casa*, and the right reply is *gracias*.
vocabulary:
  - mío = mine
  - tuyo = yours
  - suyo = his, hers, theirs, yours
  - la mochila = the backpack
  - el asiento = the seat
  - la culpa = the fault, the blame
  - el primo = the cousin
examples:
  - ¿<Es|is|verb> <tuya|yours|complement> <esta mochila|this backpack|subject>? = Is this backpack yours?
  - <Una prima mía|a cousin of mine|subject> <vive|lives|verb> <en Quito|in Quito|place>. = A cousin of mine lives in Quito.
exercises:
  suitcase-mine:
    choice: Esa maleta es ___. = That suitcase is mine.
    answer: mía
    wrong: mío | mi
    why: The long form agrees with feminine *maleta*, whoever is speaking.
  glasses-yours:
    choice: ¿Estos lentes son ___? = Are these glasses yours?
    answer: tuyos
    wrong: tuyo | tus
    why: The noun *lentes* is masculine plural.
  friend-of-mine:
    choice: a friend of mine
    answer: un amigo mío
    wrong: un amigo de mío | un mío amigo
    why: The possessive follows the noun with no *de*.
  use-mine:
    choice: Si tu teléfono no funciona, usa ___. = If your phone doesn't work, use mine.
    answer: el mío
    wrong: mío | el mi
    why: When the possessive replaces a noun, it needs the article.
  idea-hers:
    gap: La idea fue ___. = The idea was hers.
    answer: suya | de ella
    why: The form *suya* is feminine because of *idea*, not because of the owner.
  seats-ours:
    gap: Esos asientos son ___. = Those seats are ours.
    answer: nuestros | los nuestros | de nosotros | de nosotras
    why: The possessive matches masculine plural *asientos*.
  and-yours:
    gap: Mi familia está bien. ¿Y la ___? = My family is well. And yours? (to a friend)
    answer: tuya
    why: The words *la tuya* stand for *tu familia*.
  bigger-than-ours:
    order: Your house is bigger than ours.
    answer: Tu casa es más grande que la nuestra.
    wrong: nuestro
    why: Both the article and the possessive match the missing word *casa*.
  whose-keys:
    order: Whose are these keys?
    answer: ¿De quién son estas llaves? | ¿Estas llaves de quién son?
    wrong: es
    why: Spanish asks "of whom", and the verb agrees with the keys.
  book-mine:
    translate: The book is mine.
    answer: El libro es mío. | El libro es el mío.
    why: After *ser*, the long form needs no article, and it matches masculine *libro*.
  keys-yours:
    translate: The keys are yours. (to a friend)
    answer: Las llaves son tuyas.
    why: Feminine plural *llaves* takes *tuyas*.
  prefer-mine:
    translate: I prefer mine. (la mochila)
    answer: (/Yo) prefiero la mía.
    why: The possessive replaces *mochila*, so it takes the article *la*.
