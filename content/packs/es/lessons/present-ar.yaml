title: Present tense of “-ar” verbs
note: |
  The dictionary form of a verb, the infinitive, ends in *-ar*, *-er* or *-ir*. Most end in *-ar*. To use one, drop *-ar* and add the ending for the person.

  | Person | Ending | Hablar, to speak |
  |---|---|---|
  | *yo* | *-o* | *hablo* |
  | *tú* | *-as* | *hablas* |
  | *él, ella, usted* | *-a* | *habla* |
  | *nosotros, nosotras* | *-amos* | *hablamos* |
  | *ellos, ellas, ustedes* | *-an* | *hablan* |

  **Unlike English**, one form does several jobs. *Trabajo* means "I work", "I do work" and "I am working". Questions and negatives need no "do": *¿Trabajas?*, *No trabajo*.

  When two verbs come together, only the first changes. The second stays in the infinitive: *Necesito estudiar*, "I need to study".

  **Watch out:** do not add *soy* or *estoy* to these forms. "I am working today" is simply *Trabajo hoy*.
vocabulary:
  - hablar = to speak
  - trabajar = to work
  - estudiar = to study
  - necesitar = to need
  - comprar = to buy
  - cocinar = to cook
  - bailar = to dance
  - tomar = to take, to drink
  - el café = the coffee
  - inglés = English
examples:
  - <Mi hermana|my sister|subject> <trabaja|works|verb> <en un banco|in a bank|place>. = My sister works in a bank.
  - ¿<Hablas|do you speak|verb> <inglés|English|object>? = Do you speak English?
exercises:
  hablo:
    choice: Yo ___ español. = I speak Spanish.
    answer: hablo
    wrong: habla | hablar
    why: The *yo* ending is *-o*, for men and women alike.
  cocina:
    choice: Mi padre ___ muy bien. = My father cooks very well.
    answer: cocina
    wrong: cocino | cocinas
    why: One other person takes *-a*. Verb endings do not show gender.
  bailan:
    choice: Ustedes ___ bien. = You all dance well.
    answer: bailan
    wrong: bailas | bailamos
    why: The plural "you", *ustedes*, takes *-an*.
  need-buy:
    choice: Necesito ___ pan. = I need to buy bread.
    answer: comprar
    wrong: compro | compra
    why: The verb *necesito* already shows the person, so the second verb stays in the infinitive.
  tomas:
    gap: ¿Tú ___ café? = Do you drink coffee? (tomar)
    answer: tomas
    why: Drop *-ar* and add *-as* for *tú*.
  estudiamos:
    gap: Ana y yo ___ inglés. = Ana and I study English. (estudiar)
    answer: estudiamos
    why: Ana and *yo* make "we", which takes *-amos*.
  usted-necesita:
    gap: Usted ___ un mapa. = You need a map. (necesitar)
    answer: necesita
    why: Polite *usted* takes the same *-a* as *él* and *ella*.
  parents-english:
    order: My parents do not speak English.
    answer: Mis padres no hablan inglés.
    wrong: habla
    why: Put *no* before plural *hablan*; there is no word for "do".
  luis-flowers:
    order: Luis is buying flowers.
    answer: Luis compra flores.
    wrong: es
    why: The single word *compra* covers "is buying".
  work-hotel:
    translate: I work in a hotel.
    answer: (/Yo) trabajo en un hotel.
    why: The stem *trabaj-* takes *-o* for "I".
  speak-spanish:
    translate: Do you speak Spanish? (to a friend)
    answer: ¿(/Tú) hablas (español/castellano)? | ¿Hablas tú (español/castellano)?
    why: A friend takes *-as*, and the question marks do the work of "do".
  need-study:
    translate: We need to study.
    answer: (/Nosotros/Nosotras) (necesitamos/tenemos que) estudiar.
    why: Only the first verb takes *-amos*; *estudiar* does not change.
