title: "There is, there isn't: “var” and “yok”"
note: |
  *Var* means "there is" or "there are". Its opposite is a word of its own, *yok*. Both stand at the end of the sentence, and the usual order is **place, thing, var or yok**.

  | Turkish | English |
  |---|---|
  | *Evde ekmek var.* | There is bread at home. |
  | *Evde ekmek yok.* | There is no bread at home. |
  | *Evde ekmek var mı?* | Is there any bread at home? |
  | *Evde ekmek yok mu?* | Isn't there any bread at home? |

  No word for "some" or "any" is needed. In a shop, *Su var mı?* is the normal way to ask "Do you have water?", and the answer is simply *Var* or *Yok*.

  **Watch out:** never make *var* negative with *değil*. Compare *Çay yok*, "There is no tea", with *Çay değil*, "It is not tea".
vocabulary:
  - var = there is
  - yok = there is not
  - ekmek = bread
  - banka = bank
  - bahçe = garden
  - sorun = problem
  - televizyon = television
examples:
  - <Bahçede|in the garden|place> <bir kedi|a cat|subject> <var|there is|verb>. = There is a cat in the garden.
  - <Evde|at home|place> <süt|milk|subject> <yok|there is not|verb>. = There is no milk at home.
exercises:
  there-is-bread-on-table:
    choice: Masada ekmek ___. = There is bread on the table.
    answer: var
    wrong: yok | değil
    why: The word *var* says that something is present.
  there-is-no-coffee:
    choice: Kahve ___. = There is no coffee.
    answer: yok
    wrong: değil | var değil
    why: Absence is *yok*; *kahve değil* would mean "it is not coffee".
  is-there-any-tea:
    choice: Çay var ___? = Is there any tea?
    answer: mı
    wrong: mi | mu
    why: The particle harmonises with the *a* of *var*.
  this-is-not-water:
    choice: Bu su ___. = This is not water.
    answer: değil
    wrong: yok | var
    why: You are denying what the thing is, so you need *değil*.
  there-is-no-television-in-room:
    gap: Odada televizyon ___. = There is no television in the room.
    answer: yok
    why: One word, *yok*, covers "there is no".
  there-are-children-in-park:
    gap: Parkta çocuklar ___. = There are children in the park.
    answer: var
    why: The same *var* serves for "there is" and "there are".
  isnt-there-any-sugar:
    gap: Şeker yok ___? = Isn't there any sugar?
    answer: mu
    why: After the *o* of *yok*, the particle is *mu*.
  is-there-bank-here:
    order: Is there a bank here?
    answer: Burada banka var mı? | Banka var mı burada?
    wrong: mu
    why: The order is place, thing, then *var mı*.
  there-is-no-water-in-car:
    order: There is no water in the car.
    answer: Arabada su yok. | Su yok arabada.
    wrong: değil
    why: The place opens the sentence and *yok* closes it.
  there-is-no-problem:
    translate: There is no problem.
    answer: (/Bir/Hiç/Hiçbir) (sorun/problem/sıkıntı) yok.
    why: The noun followed by *yok* is the whole sentence.
  is-there-any-milk:
    translate: Is there any milk?
    answer: (/Hiç) süt var mı?
    why: Add *mı* to *var*; "any" needs no translation.
  there-is-cat-in-kitchen:
    translate: There is a cat in the kitchen.
    answer: Mutfakta (bir) kedi var.
    why: Start with the place, *mutfakta*, and end with *var*.
