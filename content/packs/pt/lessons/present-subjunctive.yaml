title: The subjunctive for wishes and requests
note: |
  When one person wants, hopes or asks that **another** do something, the verb after *que* goes into the subjunctive: *Espero que você goste*.

  You already know the forms from commands. Take the *eu* form, drop *-o*, and use *-e* for *-ar* verbs and *-a* for the rest.

  | Person | Falar | Ter |
  |---|---|---|
  | *eu, você, ele, ela* | *fale* | *tenha* |
  | *nós* | *falemos* | *tenhamos* |
  | *vocês, eles, elas* | *falem* | *tenham* |

  A few must be learned: *seja* (*ser*), *esteja* (*estar*), *vá* (*ir*), *saiba* (*saber*), *queira* (*querer*) and *dê* (*dar*). The plurals of *vá* are *vamos* and *vão*, and those of *dê* are *demos* and *deem*.

  Common triggers are *querer que*, *esperar que*, *pedir que*, *preferir que*, *é importante que* and the very Brazilian *tomara que*, "let's hope". If the subject does not change, use an infinitive: *Quero ir*.

  **Watch out:** "I want you to come" cannot be copied word for word. Say "I want that you come": *Quero que você venha*.
tip: At the Bonfim church in Salvador, people tie on a coloured ribbon with three knots and make a wish for each. The wishes are said to come true when it falls off by itself.
vocabulary:
  - esperar que = to hope that
  - tomara que = let's hope that
  - importante = important
  - dar = to give
  - dar certo = to work out
  - a verdade = the truth
examples:
  - <Quero|I want|verb> <que|that|connector> <você|you|subject> <venha|come|verb> <comigo|with me|detail>. = I want you to come with me.
  - <Tomara que|let's hope that|expression> <tudo|everything|subject> <dê certo|works out|verb>. = I hope everything works out.
exercises:
  hope-like:
    choice: Espero que você ___ do presente. = I hope you like the present.
    answer: goste
    wrong: gosta | gostar
    why: A hope about someone else takes the subjunctive, in *-e* for an *-ar* verb.
  wants-me-do:
    choice: Ela quer que eu ___ o bolo. = She wants me to make the cake.
    answer: faça
    wrong: faço | fazer
    why: After *quer que*, the stem of *faço* takes *-a*.
  same-subject:
    choice: Eu espero ___ cedo. = I hope to arrive early.
    answer: chegar
    wrong: chegue | que chegar
    why: The same person hopes and arrives, so the infinitive is enough.
  hope-well:
    choice: Espero que vocês ___ bem. = I hope you are all well.
    answer: estejam
    wrong: estão | sejam
    why: Being well takes *estar*, whose subjunctive stem is *estej-*.
  not-rain:
    gap: Tomara que não ___. = Let's hope it does not rain. (chover)
    answer: chova
    why: The phrase *tomara que* always takes the subjunctive, in *-a* for an *-er* verb.
  know-truth:
    gap: É importante que ele ___ a verdade. = It is important that he knows the truth. (saber)
    answer: saiba
    why: The trigger *é importante que* calls for the irregular subjunctive of *saber*.
  prefer-go:
    gap: Prefiro que você ___ de metrô. = I prefer you to go by metro. (ir)
    answer: vá
    why: A preference about another person takes the subjunctive, and *ir* gives *vá*.
  parents-want:
    order: My parents want me to study more.
    answer: Meus pais querem que eu estude mais.
    wrong: estudo | me
    why: English "me to study" becomes a clause, *que eu estude*.
  hope-have-time:
    order: I hope you have time.
    answer: Espero que você tenha tempo. | Espero que tenha tempo.
    wrong: tem
    why: After *espero que*, the verb is built on *tenho*.
  want-you-stay:
    translate: I want you to stay. (você)
    answer: (Eu) quero que (você) fique.
    why: The subject changes, so use *que* and the subjunctive, spelled with *qu*.
  hope-she-comes:
    translate: I hope she comes.
    answer: (Espero/Eu espero/Tomara) que ela venha.
    why: The *que* cannot be dropped, and *venha* is built on *venho*.
  hope-hotel-good:
    translate: I hope the hotel is good.
    answer: (Espero/Eu espero/Tomara) que o hotel seja bom.
    why: A quality takes *ser*, which becomes *seja* after a hope.
