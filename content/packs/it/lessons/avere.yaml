title: “Avere” for having, age and hunger
note: |
  The verb *avere* means "to have". Its h is written but never pronounced.

  | Person | Avere |
  |---|---|
  | *io* | *ho* |
  | *tu* | *hai* |
  | *lui, lei, Lei* | *ha* |
  | *noi* | *abbiamo* |
  | *voi* | *avete* |
  | *loro* | *hanno* |

  **Unlike English**, Italian uses it for age and for many feelings of the body. You "have" hunger (*fame*), thirst (*sete*), cold (*freddo*), heat (*caldo*), sleepiness (*sonno*) and fear (*paura*). These words are nouns here, so they never agree with the person: *Anna ha freddo*.

  For age you "have years", and the word *anni* is needed: *Luca ha dieci anni*.

  **Watch out:** English "I am" tempts you to start with *sono*. But *fame* always takes *avere*, as in *ho fame*, and *sono freddo* would mean that you are cold to the touch, or unfriendly.
vocabulary:
  - fame = hunger
  - sete = thirst
  - freddo = cold
  - caldo = heat, hot
  - sonno = sleepiness
  - paura = fear
  - anno = year
  - dieci = ten
  - fratello = brother
  - sorella = sister
examples:
  - <Ho|I have|verb> <una sorella|a sister|object>. = I have a sister.
  - <Luca|Luca|subject> <ha|has|verb> <dieci anni|ten years|object>. = Luca is ten years old.
exercises:
  i-hungry:
    choice: Io ___ fame. = I am hungry.
    answer: ho
    wrong: sono | ha
    why: Hunger is something you have, and *io* takes *ho*.
  cat-age:
    choice: Il gatto ___ due anni. = The cat is two years old.
    answer: ha
    wrong: è | hanno
    why: Age uses *avere*, and the subject is one cat.
  anna-cold:
    choice: Anna ___. = Anna feels cold.
    answer: ha freddo
    wrong: ha fredda | è freddo
    why: Here *freddo* is a noun after *avere*, so it does not agree.
  they-have-car:
    choice: Loro ___ una macchina. = They have a car.
    answer: hanno
    wrong: anno | avete
    why: The verb needs its silent h, since *anno* means "year".
  you-brother:
    gap: Tu ___ un fratello? = Do you have a brother?
    answer: hai
    why: The *tu* form is *hai*, and a question needs no word for "do".
  we-sleepy:
    gap: Noi ___ sonno. = We are sleepy.
    answer: abbiamo
    why: Sleepiness goes with *avere*, here in the *noi* form.
  you-all-hot:
    gap: Voi ___ caldo? = Are you all hot?
    answer: avete
    why: Feeling hot is *avere caldo*, and *voi* takes *avete*.
  not-afraid:
    order: Marco is not afraid.
    answer: Marco non ha paura.
    wrong: è
    why: Fear is something you have, and *non* goes before the verb.
  two-sisters:
    order: We have two sisters.
    answer: Abbiamo due sorelle.
    wrong: avete
    why: The form *abbiamo* already includes "we".
  i-thirsty:
    translate: I am thirsty.
    answer: (/Io) ho sete.
    why: Italian says "I have thirst", with no article.
  sara-ten:
    translate: Sara is ten years old.
    answer: Sara ha (dieci/10) anni.
    why: Sara "has ten years", with no word for "old".
  you-hungry:
    translate: Are you hungry? (to a friend)
    answer: (/Tu) hai fame?
    why: A friend takes *hai*, followed by the noun *fame*.
