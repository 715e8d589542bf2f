title: My, your, his and her
note: |
  An Italian possessive normally comes with the article: *il mio libro* is literally "the my book". Both words agree with the thing owned, not with the owner, so *la sua casa* is "his house" or "her house".

  | Owner | One thing | Several things |
  |---|---|---|
  | my | *il mio, la mia* | *i miei, le mie* |
  | your | *il tuo, la tua* | *i tuoi, le tue* |
  | his, her, your (polite) | *il suo, la sua* | *i suoi, le sue* |
  | our | *il nostro, la nostra* | *i nostri, le nostre* |
  | your (group) | *il vostro, la vostra* | *i vostri, le vostre* |
  | their | *il loro, la loro* | *i loro, le loro* |

  **Watch out:** drop the article before one family member: *mia madre, tuo fratello*. It returns in the plural (*i miei fratelli*) and always with *loro* (*la loro madre*).
vocabulary:
  - madre = mother
  - padre = father
  - genitori = parents
  - figlio = son
  - telefono = phone
  - borsa = bag
  - passaporto = passport
examples:
  - <Il mio telefono|the my phone|subject> <è|is|verb> <nuovo|new|complement>. = My phone is new.
  - <Mia madre|my mother|subject> <è|is|verb> <di Napoli|of Naples|place>. = My mother is from Naples.
exercises:
  my-book:
    choice: ___ libro è qui. = My book is here.
    answer: Il mio
    wrong: Mio | La mia
    why: A thing needs the article, and *libro* is masculine.
  his-car:
    choice: È ___ macchina. = It is his car.
    answer: la sua
    wrong: il suo | la suo
    why: The possessive agrees with feminine *macchina*, whoever owns it.
  my-father:
    choice: ___ padre è italiano. = My father is Italian.
    answer: Mio
    wrong: Il mio | Mia
    why: One family member takes no article, and *padre* is masculine.
  their-son:
    choice: ___ figlio ha tre anni. = Their son is three.
    answer: Il loro
    wrong: Loro | I loro
    why: The possessive *loro* keeps its article even with one relative.
  my-parents:
    gap: I ___ genitori sono qui. = My parents are here.
    answer: miei
    why: The masculine plural of *mio* is the irregular *miei*.
  our-room:
    gap: La ___ camera è grande. = Our room is big.
    answer: nostra
    why: There is one feminine *camera*, however many people share it.
  her-passport:
    gap: È il ___ passaporto. = It is her passport.
    answer: suo
    why: Masculine *passaporto* decides the ending, not the woman who owns it.
  your-keys:
    order: Your keys are here.
    answer: Le tue chiavi sono qui. | Sono qui le tue chiavi.
    wrong: tuoi
    why: Feminine plural *chiavi* takes *le tue*.
  his-sister:
    order: His sister has a dog.
    answer: Sua sorella ha un cane.
    wrong: suo
    why: One sister takes feminine *sua* and no article.
  my-bag:
    translate: My bag is red.
    answer: La mia borsa è rossa.
    why: The article, possessive and adjective all agree with *borsa*.
  my-brother:
    translate: My brother is hungry.
    answer: Mio fratello (ha fame/è affamato).
    why: A single relative has no article before *mio*.
  my-sisters:
    translate: My sisters are here.
    answer: Le mie sorelle sono (qui/qua).
    why: With relatives in the plural the article comes back.
