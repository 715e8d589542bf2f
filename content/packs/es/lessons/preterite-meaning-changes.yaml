title: Knew or found out? “Sabía” and “supe”
note: |
  Verbs such as "know", "want" and "can" describe states, so in the past they are usually imperfect. Put them in the preterite and they become **events**: the moment the state began, or how things turned out. English often needs a different verb.

  | Verb | Imperfect | Preterite |
  |---|---|---|
  | *saber* | *sabía*, I knew | *supe*, I found out |
  | *conocer* | *conocía*, I knew | *conocí*, I met |
  | *poder* | *podía*, I was able | *pude*, I managed |
  | *no poder* | *no podía*, I was unable | *no pude*, I failed |
  | *querer* | *quería*, I wanted | *quise*, I tried |
  | *no querer* | *no quería*, I didn't want | *no quise*, I refused |

  The imperfect leaves the outcome open. *No quería ir, pero fui* makes perfect sense: you were reluctant but went. *No quise ir* settles it: you did not go.

  **Watch out:** *saber* and *querer* have the irregular stems *sup-* and *quis-*, with the same unaccented endings as *tuve*.
vocabulary:
  - la noticia = the piece of news
  - por fin = at last
  - la universidad = the university
  - el esposo = the husband
  - la esposa = the wife
  - el contrato = the contract
  - la respuesta = the answer
  - después de = after
examples:
  - <Conocí|I met|verb> <a mi esposa|my wife|object> <en la universidad|in the university|place>. = I met my wife at university.
  - <Luis|Luis|subject> <no|not|negation> <quiso firmar|was willing to sign|verb> <el contrato|the contract|object>. = Luis refused to sign the contract.
exercises:
  found-out:
    choice: Ayer ___ la noticia. = I found out the news yesterday.
    answer: supe
    wrong: sabía | sabí
    why: The moment that knowing began is the preterite, with the stem *sup-*.
  already-knew:
    choice: Yo ya ___ a Ana cuando empecé a trabajar aquí. = I already knew Ana when I started working here.
    answer: conocía
    wrong: conocí | sabía
    why: Knowing her was an existing state, so use the imperfect.
  managed:
    choice: Después de una hora, por fin ___ abrir la puerta. = After an hour, we finally managed to open the door.
    answer: pudimos
    wrong: podíamos | podimos
    why: A successful attempt is an event, so *poder* is preterite.
  reluctant:
    choice: Ana ___ ser doctora cuando era niña. = Ana wanted to be a doctor when she was a child.
    answer: quería
    wrong: querrá | quise
    why: This was an ongoing wish with no outcome in view, so it is imperfect.
  where-meet:
    gap: ¿Dónde ___ a tu esposo? = Where did you meet your husband? (conocer)
    answer: conociste
    why: A first meeting is the preterite of *conocer*.
  didnt-know:
    gap: Yo no ___ que tenías un hermano. = I didn't know that you had a brother. (saber)
    answer: sabía
    why: Not knowing was a state that lasted until now.
  refused:
    gap: Los invité, pero no ___ venir. = I invited them, but they refused to come. (querer)
    answer: quisieron
    why: A refusal is *no* with the preterite of *querer*.
  how-find-out:
    order: How did you find out the truth?
    answer: ¿Cómo supiste la verdad?
    wrong: sabías
    why: You are asking about the moment of discovery.
  tried-call:
    order: I tried to call you but I didn't manage to.
    answer: Quise llamarte pero no pude.
    wrong: quiso
    why: Both the attempt and its failure are events, so both verbs are preterite.
  met-luis:
    translate: I met Luis yesterday. (for the first time)
    answer: (/Yo) conocí a Luis ayer. | Ayer (/yo) conocí a Luis. | Conocí ayer a Luis.
    why: The preterite *conocí* marks the start of knowing him.
  knew-answer:
    translate: She already knew the answer.
    answer: (Ella) ya (sabía/conocía/se sabía) la respuesta. | (Ella) sabía ya la respuesta.
    why: The knowledge was already there, so use the imperfect.
  refused-pay:
    translate: He refused to pay. (use querer)
    answer: (Él) no quiso pagar.
    why: The preterite *no quiso* tells you that he did not pay.
