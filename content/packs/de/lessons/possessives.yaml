title: My, your, his and her
note: |
  A possessive takes two steps. First choose the word for the owner.

  | Owner | Possessive | English |
  |---|---|---|
  | *ich* | *mein* | my |
  | *du* | *dein* | your |
  | *er, es* | *sein* | his, its |
  | *sie* | *ihr* | her, their |
  | *wir* | *unser* | our |
  | *ihr* | *euer* | your (several friends) |
  | *Sie* | *Ihr* | your (polite) |

  Then give it the ending that *kein* would have before the same noun. Masculine and neuter nouns need none: *mein Vater, mein Kind*. Feminine and plural nouns need *-e*: *meine Mutter, meine Eltern*. A masculine direct object needs *-en*: *Ich besuche meinen Vater*. With an ending, *euer* shortens to *eure, euren*.

  **Unlike English**, the word therefore depends on both the owner and the thing owned.

  **Watch out:** the ending says nothing about the owner. *Seine Mutter* is "his mother" and *ihr Vater* is "her father".
vocabulary:
  - der Vater = father
  - die Mutter = mother
  - die Eltern = parents
  - der Sohn = son
  - die Tochter = daughter
  - das Haus = house
  - das Handy = mobile phone
  - besuchen = to visit
examples:
  - <Meine Mutter|my mother|subject> <heißt|is called|verb> <Petra|Petra|complement>. = My mother is called Petra.
  - <Anna|Anna|subject> <besucht|visits|verb> <ihren Vater|her father|object>. = Anna is visiting her father.
exercises:
  my-sister:
    choice: Das ist ___ Schwester. = This is my sister.
    answer: meine
    wrong: mein | meinen
    why: Feminine *Schwester* needs the ending *-e*, whoever is speaking.
  his-daughter:
    choice: ___ Tochter lernt Deutsch. = His daughter is learning German.
    answer: Seine
    wrong: Ihre | Sein
    why: The owner gives *sein*, and feminine *Tochter* adds *-e*.
  your-key:
    choice: Ich habe ___ Schlüssel. = I have your key.
    answer: deinen
    wrong: dein | du
    why: The key is a masculine direct object, so *dein* adds *-en*.
  polite-car:
    choice: Frau Weber, ist das ___ Auto? = Ms Weber, is that your car? (polite)
    answer: Ihr
    wrong: Ihre | dein
    why: Polite *Sie* goes with *Ihr*, and neuter *Auto* needs no ending.
  our-house:
    gap: ___ Haus ist alt. = Our house is old.
    answer: Unser
    why: The *-er* belongs to the word *unser* itself. Neuter *Haus* adds nothing.
  her-son:
    gap: ___ Sohn heißt Max. = Her son is called Max.
    answer: Ihr
    why: A female owner gives *ihr*, and a masculine subject has no ending.
  your-children:
    gap: Anna und Paul, wo sind ___ Kinder? = Anna and Paul, where are your children? (to two friends)
    answer: eure
    why: Two friends own with *euer*, which shortens to *eure* before a plural.
  his-phone:
    order: He is looking for his mobile phone.
    answer: Er sucht sein Handy. | Sein Handy sucht er.
    wrong: seinen | ihr
    why: Neuter *Handy* takes no ending, even as an object.
  our-parents:
    order: Our parents live in Bonn.
    answer: Unsere Eltern wohnen in Bonn. | In Bonn wohnen unsere Eltern.
    wrong: Unser
    why: The noun *Eltern* is plural, so *unser* adds *-e*.
  father-works:
    translate: My father works here.
    answer: Mein Vater arbeitet hier. | Hier arbeitet mein Vater.
    why: The father is the subject, so *mein* has no ending.
  visiting-brother:
    translate: I am visiting my brother.
    answer: Ich besuche meinen Bruder. | Ich besuche gerade meinen Bruder.
    why: The brother is a masculine direct object, which needs *meinen*.
  where-mother:
    translate: Where is your mother? (to one friend)
    answer: Wo ist deine (Mutter/Mama)?
    why: One friend gives *dein*, and feminine *Mutter* adds *-e*.
