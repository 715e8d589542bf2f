title: Saying what you have
note: |
  Everyday Turkish uses no verb for "have". Instead you say that your thing exists: put a possessive ending on the noun and add *var*. *Arabam var* is literally "my car exists". For "don't have", use *yok*.

  | Turkish | English |
  |---|---|
  | *Arabam var.* | I have a car. |
  | *Araban var mı?* | Do you have a car? |
  | *Arabası yok.* | He or she has no car. |
  | *İki çocuğumuz var.* | We have two children. |

  *Var* and *yok* do not change here; only the ending on the noun shows who the owner is. You may add *benim*, *senin* or *onun* at the start for emphasis or contrast. After a number the noun stays singular, as always.

  **Watch out:** the possessive ending is required. *Benim* with a bare noun does not say "I have": say *Benim arabam var* or just *Arabam var*.
tip: Turkish has separate words for an older sister, *abla*, and an older brother, *ağabey* (said *abi*). Both are also friendly ways to address a slightly older stranger.
vocabulary:
  - para = money
  - kardeş = sibling
  - zaman = time
  - soru = question
  - kalem = pen
examples:
  - <Bir sorum|a question of mine|subject> <var|exists|verb>. = I have a question.
  - <Biletiniz|your ticket|subject> <var|exists|verb> <mı|yes or no|question>? = Do you have a ticket?
exercises:
  i-have-car:
    choice: Benim bir ___ var. = I have a car.
    answer: arabam
    wrong: araba | arabası
    why: The thing owned needs the ending for "my", even after *benim*.
  i-have-no-money:
    choice: Param ___. = I have no money.
    answer: yok
    wrong: değil | var değil
    why: Not having is expressed with *yok*.
  she-has-cat:
    choice: ___ bir kedisi var. = She has a cat.
    answer: Onun
    wrong: O | Benim
    why: The owner is in the possessive form, literally "her cat exists".
  do-you-have-pen:
    choice: Senin ___ var mı? = Do you have a pen?
    answer: kalemin
    wrong: kalemim | kalemi
    why: The pronoun *senin* calls for *-in* on the noun.
  we-have-two-children:
    gap: Bizim iki ___ var. = We have two children.
    answer: çocuğumuz
    why: The noun stays singular after *iki* and softens before *-umuz*.
  do-you-have-ticket:
    gap: Sizin ___ var mı? = Do you have a ticket?
    answer: (/bir) biletiniz
    why: The ending *-iniz* matches *sizin*.
  he-doesnt-have-phone:
    gap: Onun telefonu ___. = He doesn't have a phone.
    answer: yok
    why: Literally, "his phone does not exist".
  i-have-three-siblings:
    order: I have three siblings.
    answer: (Benim) üç kardeşim var. | Üç kardeşim var benim.
    wrong: kardeşlerim
    why: After *üç* the noun takes the possessive but no plural.
  we-dont-have-garden:
    order: We don't have a garden.
    answer: (Bizim) bahçemiz yok. | Bahçemiz yok bizim.
    wrong: değil
    why: The owner shows in *-miz*, and *yok* makes it negative.
  i-have-question:
    translate: I have a question.
    answer: (/Benim) (bir) sorum var.
    why: Add *-m* to *soru* and finish with *var*.
  do-you-have-time:
    translate: Do you have time? (to a friend)
    answer: (/Senin) (zamanın/vaktin) var mı?
    why: The noun carries "your", and *var mı* asks the question.
  we-have-dog:
    translate: We have a dog.
    answer: (/Bizim) (bir) köpeğimiz var.
    why: The ending *-imiz* shows the owner and softens the *k*.
