title: Emphasis and word order
note: |
  English highlights a word by saying it louder. Spanish prefers to move it. What is already known comes first, and **the news comes last**. So the natural answer to *¿Quién pagó?* is *Pagó Ana*.

  | Pattern | Example | English |
  |---|---|---|
  | subject last | *Lo hice yo.* | I did it myself. |
  | known object first | *Las llaves las tiene Luis.* | Luis has the keys. |
  | spotlight on a person | *Fue Ana quien llamó.* | It was Ana who called. |
  | spotlight on a thing | *Lo que quiero es paz.* | What I want is peace. |
  | insisting | *Sí lo sé.* | I do know. |

  When a definite object moves to the front as the topic, repeat it with a matching pronoun. This is the everyday equivalent of an English passive.

  In spotlight sentences, the link matches what is highlighted: *quien* or *el que* for people, *donde* for places, *cuando* for times and *como* for manner. In Latin America you will also hear plain *que*.

  **Watch out:** emphatic "do" is not *hacer*. Put *sí* before the verb and its pronouns.
tip: When the bill arrives, *Pago yo* or *Yo invito* means "This one's on me". In much of Latin America, *te invito* implies that the speaker is paying.
vocabulary:
  - la paz = the peace
  - la decisión = the decision
  - organizar = to organise
  - entonces = then
  - así = like this, that way
  - la bebida = the drink
examples:
  - <El pastel|the cake|object> <lo|it|object> <hizo|made|verb> <mi abuela|my grandmother|subject>. = The cake was made by my grandmother.
  - <Fue|it was|verb> <en Lima|in Lima|place> <donde|where|connector> <nos conocimos|we met|verb>. = It was in Lima that we met.
exercises:
  drinks-fronted:
    choice: Las bebidas ___ traigo yo. = The drinks, I'll bring myself.
    answer: las
    wrong: los | les
    why: An object moved to the front is repeated by a matching pronoun.
  do-like:
    choice: A Luis no le gusta, pero a mí ___ me gusta. = Luis doesn't like it, but I do like it.
    answer: sí
    wrong: hago | si
    why: Emphatic "do" is *sí*, with an accent.
  it-was-ana:
    choice: Fue Ana ___ organizó la fiesta. = It was Ana who organised the party.
    answer: quien
    wrong: quién | cual
    why: A highlighted person is linked with unaccented *quien*.
  it-was-me:
    choice: ___ yo quien rompió el vaso. = It was me who broke the glass.
    answer: Fui
    wrong: Fue | Estuve
    why: Unlike English "it was", *ser* agrees with the highlighted person.
  decision-fronted:
    gap: La decisión ___ tomó el gerente. = The decision was taken by the manager.
    answer: la
    why: The pronoun shows that *la decisión* is the object, not the subject.
  it-was-then:
    gap: Fue entonces ___ entendí el problema. = It was then that I understood the problem.
    answer: cuando | que
    why: A highlighted time is linked with *cuando*.
  that-is-how:
    gap: Así es ___ se hace el mole. = That is how mole is made.
    answer: como | que
    why: A highlighted manner is linked with *como*, without an accent.
  tickets-luis:
    order: The tickets were bought by Luis. (begin with the tickets)
    answer: Los boletos los compró Luis.
    wrong: compraron
    why: The known object comes first with its pronoun, and Luis, the news, comes last.
  what-bothers:
    order: What bothers me is the noise.
    answer: Lo que me molesta es el ruido. | El ruido es lo que me molesta. | Es el ruido lo que me molesta.
    wrong: Qué
    why: The phrase with *lo que* builds up to the highlighted thing.
  do-understand:
    translate: I do understand. (insisting)
    answer: (/Yo) sí (/que) (/lo) (entiendo/comprendo).
    why: Put *sí* before the verb to contradict a doubt.
  luis-who-paid:
    translate: It was Luis who paid.
    answer: Fue Luis (quien/el que/que) pagó. | Luis fue (quien/el que) pagó. | (Quien/El que) pagó fue Luis.
    why: Highlight Luis with *fue* and link the rest with *quien*.
  keys-i-have:
    translate: I have the keys. (begin with las llaves)
    answer: Las llaves las tengo (yo). | Las llaves yo las tengo.
    why: The fronted object needs *las*, and *yo* goes last as the news.
