title: What happened, with regular verbs
note: |
  For a completed event, use the preterite, called *pretérito perfeito* in Portuguese. Remove *-ar*, *-er* or *-ir* and add these endings.

  | Person | Falar | Comer, abrir |
  |---|---|---|
  | *eu* | *falei* | *comi, abri* |
  | *você, ele, ela* | *falou* | *comeu, abriu* |
  | *nós* | *falamos* | *comemos, abrimos* |
  | *vocês, eles, elas* | *falaram* | *comeram, abriram* |

  The *nós* form is the same as in the present, so context shows the time. The singular forms are stressed on the ending.

  **Unlike English**, this one tense covers both "I ate" and "I have eaten". Add *já* for "already" or "ever", and *ainda não* for "not yet": *Você já almoçou?* There is no word for "did".

  **Watch out:** some verbs change their spelling before *-ei* to keep their sound. *Chegar* gives *cheguei*, *tocar* gives *toquei* and *começar* gives *comecei*.
vocabulary:
  - ontem = yesterday
  - já = already, ever
  - ainda não = not yet
  - no ano passado = last year
  - a janela = the window
  - o filme = the film
examples:
  - <Ontem|yesterday|time> <eu|I|subject> <falei|spoke|verb> <com a minha mãe|with my mother|detail>. = Yesterday I spoke to my mother.
  - <Você|you|subject> <já|already|time> <comeu|ate|verb> <feijoada|feijoada|object>? = Have you ever eaten feijoada?
exercises:
  comprei:
    choice: Ontem eu ___ um celular. = Yesterday I bought a mobile phone.
    answer: comprei
    wrong: comprou | compro
    why: In the preterite, an *-ar* verb takes *-ei* with *eu*.
  perdeu:
    choice: Ela ___ o ônibus. = She missed the bus.
    answer: perdeu
    wrong: perdou | perdi
    why: The verb *perder* is an *-er* verb, so *ela* takes *-eu*.
  cheguei:
    choice: Eu ___ às nove. = I arrived at nine.
    answer: cheguei
    wrong: chegei | chegou
    why: A *u* keeps the hard *g* of *chegar* before *-ei*.
  viajaram:
    choice: Eles ___ no ano passado. = They travelled last year.
    answer: viajaram
    wrong: viajam | viajou
    why: The past plural is *-aram*; *viajam* is the present.
  abriu:
    gap: Quem ___ a janela? = Who opened the window? (abrir)
    answer: abriu
    why: The word *quem* takes the *ele* form, which is *-iu* for *-ir* verbs.
  dormi:
    gap: Eu não ___ bem. = I did not sleep well. (dormir)
    answer: dormi
    why: In the preterite *dormir* is regular, with no change to its stem.
  venderam:
    gap: Vocês já ___ o carro? = Have you sold the car yet? (vender)
    answer: venderam
    why: English "have sold" is the simple preterite, with *-eram* for *vocês*.
  not-yet-arrived:
    order: The bus has not arrived yet.
    answer: O ônibus ainda não chegou. | O ônibus não chegou ainda. | Ainda não chegou o ônibus.
    wrong: tem
    why: Use *ainda não* with the preterite; there is no word for "has".
  liked-film:
    order: Did you like the film?
    answer: Você gostou do filme? | Gostou do filme?
    wrong: gostei
    why: With *você* the ending is *-ou*, and *gostar* keeps its *de* in every tense.
  worked-yesterday:
    translate: I worked yesterday.
    answer: (Eu) trabalhei ontem. | Ontem(/,) (eu) trabalhei.
    why: A finished day's work takes the preterite ending *-ei*.
  he-ate-cake:
    translate: He ate the cake.
    answer: (Ele) comeu o bolo.
    why: An *-er* verb ends in *-eu* for *ele*.
  already-paid:
    translate: I have already paid.
    answer: (Eu) já paguei. | (Eu) paguei já.
    why: Use *já* with the preterite, and write *gu* to keep the sound of *pagar*.
