title: Guessing with the future tense
note: |
  The future tense has a second job that has nothing to do with the future: it makes a guess about **now**. In the same way, the conditional makes a guess about the **past**.

  | You know | You guess | English |
  |---|---|---|
  | *Son las diez.* | *Serán las diez.* | It must be about ten. |
  | *Está en casa.* | *Estará en casa.* | She is probably at home. |
  | *Tenía veinte años.* | *Tendría veinte años.* | He must have been about twenty. |

  In a question, these forms mean "I wonder". *¿Dónde estarán mis llaves?* is "I wonder where my keys are", and needs no verb for "wonder".

  For a firmer deduction, use *deber*, often with *de*: *Debe de estar enfermo*, "He must be ill". In conversation, *a lo mejor*, "maybe", with an ordinary tense also works.

  **Watch out:** context tells you which future you are hearing. If the doorbell rings and someone says *Será Luis*, they mean that it is probably Luis right now.
tip: In Mexico you will often hear guesses made with *haber de*. *Ha de estar en el tráfico* means "She must be stuck in traffic".
vocabulary:
  - a lo mejor = maybe
  - contestar = to answer
  - llorar = to cry
  - los lentes = the glasses
  - la caja = the box
  - el reloj = the watch, the clock
examples:
  - <Ana|Ana|subject> <no|not|negation> <contesta|answers|verb>; <estará|she will be|verb> <en el metro|in the metro|place>. = Ana isn't answering; she must be on the metro.
  - <Serían|they would be|verb> <las dos|the two|complement> <cuando llegó|when he arrived|time>. = It must have been about two when he arrived.
exercises:
  baby-hungry:
    choice: El bebé llora. ___ hambre. = The baby is crying. He must be hungry.
    answer: Tendrá
    wrong: Tuvo | Será
    why: A guess about now takes the future, and hunger still goes with *tener*.
  meaning-quien:
    choice: Someone knocks and your friend says "¿Quién será?" What does she mean?
    answer: Quiere saber quién es.
    wrong: Ya sabe quién es. | Pregunta quién vendrá mañana.
    why: A future in a question like this means "I wonder who it is".
  past-time:
    choice: ___ las once cuando salimos. = It must have been about eleven when we left.
    answer: Serían
    wrong: Serán | Son
    why: A guess about a past moment takes the conditional.
  glasses:
    choice: ¿Dónde ___ mis lentes? = I wonder where my glasses are.
    answer: estarán
    wrong: serán | estuvieron
    why: You are wondering about a present location, so use the future of *estar*.
  teacher-age:
    gap: La maestra ___ unos treinta años. = The teacher must be about thirty. (tener, one word)
    answer: tendrá
    why: You are estimating her age now, so use the future.
  was-tired:
    gap: Ayer Luis no vino. ___ cansado. = Luis didn't come yesterday. He was probably tired. (estar, one word)
    answer: Estaría
    why: The fact would be *estaba*, so the guess is the conditional.
  watch-cost:
    gap: ¿Cuánto ___ ese reloj? = I wonder how much that watch costs. (costar, one word)
    answer: costará
    why: The future turns a plain question into wondering aloud.
  in-box:
    order: I wonder what there is in this box.
    answer: ¿Qué habrá en esta caja?
    wrong: hubo
    why: To wonder about what there is, change *hay* to *habrá*.
  must-be-busy:
    order: Ana must be very busy.
    answer: Ana debe de estar muy ocupada. | Ana debe estar muy ocupada.
    wrong: que
    why: A firm deduction uses *deber de* with the infinitive.
  probably-home:
    translate: They are probably at home. (guess with the future tense)
    answer: (Ellos/Ellas/) estarán en (casa/su casa/la casa). | (Probablemente/Seguramente) estarán en (casa/su casa/la casa).
    why: The form *estarán* already carries the idea of "probably".
  wonder-time:
    translate: I wonder what time it is. (ask with the future tense)
    answer: ¿Qué hora será? | ¿Qué horas serán? | Me pregunto qué hora será.
    why: Put *¿Qué hora es?* into the future to show that you are wondering.
  must-be-five:
    translate: It must be five o'clock. (guess with the future tense)
    answer: Serán (/como) las (cinco/5).
    why: The plural *son* of clock time becomes *serán*.
