title: Describing what may not exist
note: |
  In a clause that describes a noun, the mood shows whether you have a **particular** one in mind. Use the indicative for something that you know exists, and the subjunctive for anything that would fit the description.

  | The thing is | Example |
  |---|---|
  | known | *Tengo un vecino que habla ruso.* |
  | wanted | *Busco a alguien que hable ruso.* |
  | in question | *¿Hay alguien que hable ruso?* |
  | non-existent | *No hay nadie que hable ruso.* |

  English cannot show this difference. "I'm looking for a hotel that has a pool" is *un hotel que tiene alberca* if you have forgotten its name, and *un hotel que tenga alberca* if any such hotel will do. The same choice follows *donde*.

  An unspecified person usually loses the personal *a*: *Buscamos un cocinero que tenga experiencia*. *Alguien* and *nadie* keep it.

  **Watch out:** the sequence of tenses applies here as well. In the past, say *Buscaba un hotel que tuviera alberca*.
tip: A swimming pool is *una alberca* in Mexico, *una pileta* in Argentina and *una piscina* almost everywhere else.
vocabulary:
  - la alberca = the swimming pool
  - la experiencia = the experience
  - la farmacia = the pharmacy
  - el lugar = the place
  - arreglar = to fix
  - picar = to be spicy
  - el balcón = the balcony
examples:
  - <Busco|I look for|verb> <un departamento|an apartment|object> <que|that|connector> <tenga|has|verb> <balcón|balcony|object>. = I'm looking for an apartment with a balcony.
  - <No|not|negation> <conozco|I know|verb> <a nadie|nobody|object> <que|who|connector> <cocine|cooks|verb> <mejor|better|detail>. = I don't know anyone who cooks better.
exercises:
  someone-fix:
    choice: Necesito a alguien que ___ arreglar esto. = I need someone, anyone, who knows how to fix this.
    answer: sepa
    wrong: sabe | saber
    why: You have no particular person in mind, so use the subjunctive.
  have-friend:
    choice: Tengo una amiga que ___ en Cusco. = I have a friend who lives in Cusco.
    answer: vive
    wrong: viva | viviera
    why: The friend is a real, known person.
  nothing-like:
    choice: Aquí no hay nada que me ___. = There is nothing here that I like.
    answer: guste
    wrong: gusta | gusto
    why: The thing described does not exist, so the verb is subjunctive.
  wanted-house:
    choice: Queríamos una casa que ___ jardín, pero no encontramos ninguna. = We wanted a house that had a garden, but we didn't find one.
    answer: tuviera
    wrong: tenía | tuvo
    why: The house was only an idea, and the main verb is past.
  pharmacy-open:
    gap: No hay ninguna farmacia que ___ abierta. = There is no pharmacy that is open. (estar)
    answer: esté
    why: The word *ninguna* denies that such a pharmacy exists.
  place-where:
    gap: Busquemos un lugar donde ___ hablar. = Let's look for a place where we can talk. (poder, we)
    answer: podamos
    why: Any such place will do, so *donde* takes the subjunctive.
  hotel-known:
    gap: Estamos en un hotel que ___ alberca. = We are in a hotel that has a pool. (tener)
    answer: tiene
    why: You are describing the actual hotel that you are in.
  not-spicy:
    order: Do you have anything that isn't spicy?
    answer: ¿Tiene algo que no pique?
    wrong: picar
    why: You do not know whether such a dish exists, so use *pique*.
  nobody-could:
    order: There was nobody who could help us.
    answer: No había nadie que pudiera ayudarnos.
    wrong: podía
    why: A person who did not exist takes the imperfect subjunctive.
  anyone-english:
    translate: Is there anyone who speaks English?
    answer: ¿Hay alguien que (hable/sepa/sepa hablar) inglés?
    why: You are asking whether such a person exists, so use *hable*.
  car-works:
    translate: I need a car that works. (any car)
    answer: (/Yo) necesito un (carro/coche/auto) que (funcione/sirva).
    why: No particular car is meant, so *funciona* becomes *funcione*.
  nobody-lives:
    translate: I don't know anyone who lives here.
    answer: (/Yo) no conozco a nadie que viva (aquí/acá).
    why: The word *nadie* keeps the personal *a* and triggers the subjunctive.
