title: Irregular subjunctives and good wishes
note: |
  Six verbs have a *yo* form that does not end in *-o*, so the usual recipe fails. Learn their subjunctives by heart; the other persons add *-s*, *-mos* and *-n* as usual, though *estemos*, *des*, *demos* and *den* lose the accent.

  | Verb | Yo, él, ella | Tú |
  |---|---|---|
  | *ser* | *sea* | *seas* |
  | *estar* | *esté* | *estés* |
  | *ir* | *vaya* | *vayas* |
  | *saber* | *sepa* | *sepas* |
  | *dar* | *dé* | *des* |
  | *haber* | *haya* | *hayas* |

  *Haya* is also the subjunctive of *hay*: *Ojalá haya boletos*.

  Stem-changing *-ir* verbs have one surprise. Their "we" form takes the narrow vowel that you know from the gerund: *durmamos*, *pidamos*, *nos divirtamos*.

  Good wishes often drop *espero* and begin with plain *que*: *Que tengas un buen día*, "Have a good day"; *Que te vaya bien*, "I hope it goes well for you".

  **Watch out:** keep the accents on *esté* and *dé*. Without them, you have written *este*, "this", and *de*, "of".
tip: Mexican shopkeepers and taxi drivers often see you off with *Que le vaya bien*. The all-purpose reply to any good wish is *Gracias, igualmente*, "Thanks, you too".
vocabulary:
  - grave = serious
  - la fila = the queue
  - el camino = the way, the road
  - el descuento = the discount
  - abierto = open
examples:
  - <Espero|I hope|verb> <que|that|connector> <estés|you are|verb> <bien|well|complement>. = I hope you are well.
  - <Ojalá|I hope|expression> <no|not|negation> <haya|there is|verb> <tráfico|traffic|object>. = I hope there's no traffic.
exercises:
  sea:
    choice: Ojalá no ___ grave. = I hope it isn't serious.
    answer: sea
    wrong: es | sepa
    why: The subjunctive of *ser* is *sea*; *sepa* belongs to *saber*.
  haya:
    choice: Espero que no ___ fila. = I hope there is no queue.
    answer: haya
    wrong: hay | halla
    why: After *espero que*, *hay* becomes *haya*, spelled with *y*.
  vaya:
    choice: ¡Que te ___ bien! = I hope it goes well for you!
    answer: vaya
    wrong: va | vayas
    why: The subject is "it", and a wish with *que* takes the subjunctive of *ir*.
  este:
    choice: Ojalá el banco ___ abierto. = I hope the bank is open.
    answer: esté
    wrong: este | está
    why: The subjunctive of *estar* is stressed on its ending and needs an accent.
  sepa:
    gap: Espero que Luis ___ el camino. = I hope Luis knows the way. (saber)
    answer: sepa
    why: The verb *saber* has the irregular stem *sep-*.
  den:
    gap: Ojalá nos ___ un descuento. = I hope they give us a discount. (dar)
    answer: den
    why: The "they" form of *dar* is *den*, with no accent.
  durmamos:
    gap: Ojalá ___ mejor hoy. = I hope we sleep better today. (dormir)
    answer: durmamos
    why: In the "we" form, the *o* of *dormir* narrows to *u*.
  be-happy:
    order: May you both be very happy!
    answer: ¡Que sean muy felices!
    wrong: son
    why: A good wish is *que* plus the subjunctive, here plural *sean*.
  children-go:
    order: I hope my children go to university.
    answer: Espero que mis hijos vayan a la universidad.
    wrong: van
    why: The subjunctive of *ir* uses the stem *vay-*.
  you-well:
    translate: I hope you are well. (to a friend)
    answer: (Espero que/Ojalá/Ojalá que) (/tú) (estés/te encuentres) bien.
    why: How someone is takes *estar*, whose *tú* subjunctive is *estés*.
  it-easy:
    translate: I hope it is easy.
    answer: (Espero que/Ojalá/Ojalá que) (sea/esté) fácil.
    why: The statement *es fácil* becomes *sea fácil* in a hope.
  there-coffee:
    translate: I hope there is coffee.
    answer: (Espero que/Ojalá/Ojalá que) haya café.
    why: The subjunctive of *hay* is *haya*.
