title: Four everyday irregular verbs
note: |
  Four of the most useful verbs are irregular: *andare* (to go), *fare* (to do or make), *stare* (to stay) and *venire* (to come). Several forms of the first three rhyme with *hai*, *ha* and *hanno*. The rows run from *io* to *loro*.

  | Andare | Fare | Stare |
  |---|---|---|
  | *vado* | *faccio* | *sto* |
  | *vai* | *fai* | *stai* |
  | *va* | *fa* | *sta* |
  | *andiamo* | *facciamo* | *stiamo* |
  | *andate* | *fate* | *state* |
  | *vanno* | *fanno* | *stanno* |

  *Venire* goes *vengo, vieni, viene, veniamo, venite, vengono*.

  *Fare* appears in many phrases where English has another verb: *fare colazione* is "to have breakfast" and *fare una passeggiata* is "to take a walk". It also describes the weather: *fa caldo, fa freddo*.

  **Watch out:** to say how someone is, use *stare* rather than *essere*. "I'm fine" is *sto bene*, and "I'm unwell" is *sto male*.
tip: In many towns, people turn out before dinner for *la passeggiata*, a slow stroll along the main street to meet friends and be seen.
vocabulary:
  - andare = to go
  - fare = to do, to make
  - stare = to stay, to be (well or unwell)
  - venire = to come
  - colazione = breakfast
  - passeggiata = walk
  - bene = well
  - male = badly, unwell
  - a casa = home, at home
  - con = with
examples:
  - <Vado|I go|verb> <a casa|to home|place> <con Luca|with Luca|detail>. = I'm going home with Luca.
  - <Oggi|today|time> <fa|it makes|verb> <freddo|cold|object>. = It's cold today.
exercises:
  i-go:
    choice: Io ___ a casa. = I'm going home.
    answer: vado
    wrong: ando | va
    why: The *io* form of *andare* has a different stem, *vad-*.
  mother-well:
    choice: Mia madre ___ bene. = My mother is well.
    answer: sta
    wrong: è | stai
    why: Health takes *stare*, and one other person takes *sta*.
  hot-today:
    choice: Oggi ___ caldo. = The weather is hot today.
    answer: fa
    wrong: ha | sta
    why: Weather uses *fare*, while *ha caldo* means that a person feels hot.
  they-come:
    choice: I miei amici ___ domani. = My friends are coming tomorrow.
    answer: vengono
    wrong: venono | viene
    why: The *loro* form has the same g as *vengo*.
  you-come:
    gap: Tu ___ con noi? = Are you coming with us? (venire)
    answer: vieni
    why: The stem of *venire* becomes *vien-* with *tu*.
  i-breakfast:
    gap: Io ___ colazione a casa. = I have breakfast at home. (fare)
    answer: faccio
    why: Breakfast goes with *fare*, whose *io* form is *faccio*.
  they-go:
    gap: Anna e Luca ___ a casa. = Anna and Luca are going home. (andare)
    answer: vanno | stanno andando
    why: The *loro* form *vanno* has a double n, like *hanno*.
  take-a-walk:
    order: We take a walk.
    answer: Facciamo una passeggiata.
    wrong: prendiamo
    why: In Italian you "make" a walk.
  brother-unwell:
    order: My brother is not well.
    answer: Mio fratello non sta bene.
    wrong: è
    why: How someone feels is expressed with *stare*.
  i-fine:
    translate: I am fine.
    answer: (/Io) sto bene.
    why: The word *bene* pairs with *stare*, not with *essere*.
  we-go-home:
    translate: We are going home.
    answer: (/Noi) (andiamo/stiamo andando/torniamo) a casa.
    why: The *noi* form is the regular *andiamo*, and "home" is *a casa*.
  sara-comes:
    translate: Sara is coming tomorrow.
    answer: Sara (viene/arriva) domani. | Domani (viene/arriva) Sara. | Domani Sara viene. | Domani Sara arriva.
    why: One other person takes *viene*, and the present also covers plans.
