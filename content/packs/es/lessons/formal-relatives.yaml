title: “El que”, “el cual” and “cuyo”
note: |
  After a preposition, *que* normally takes an article that agrees with the noun it refers to: *la empresa para la que trabajo*, "the company I work for". The preposition always comes first and can never be left at the end.

  | Form | Use | Example |
  |---|---|---|
  | *el que, la que, los que, las que* | after a preposition | *el tema del que hablé* |
  | *el cual, la cual, los cuales, las cuales* | formal, or after a long preposition | *la ley según la cual* |
  | *lo cual, lo que* | refers to a whole statement | *No vino, lo cual me preocupó.* |
  | *cuyo, cuya, cuyos, cuyas* | whose | *el autor cuyas novelas leí* |

  With no noun before it, *el que* means "the one that": *Prefiero la que vimos ayer*.

  *Cuyo* belongs mostly to writing. It is never a question word; "Whose is it?" remains *¿De quién es?*

  **Watch out:** *cuyo* agrees with the thing owned, which follows it, and not with the owner. No article comes between them.
tip: The best-known *cuyo* in Spanish opens Don Quixote, which begins *En un lugar de la Mancha, de cuyo nombre no quiero acordarme*. Many people can quote the line from school.
vocabulary:
  - cuyo = whose
  - el cual = which
  - la empresa = the company
  - el tema = the subject, the topic
  - el autor = the author
  - la razón = the reason
  - el proyecto = the project
examples:
  - <La empresa para la que trabajo|the company for which I work|subject> <es|is|verb> <chilena|Chilean|complement>. = The company I work for is Chilean.
  - <Conocí|I met|verb> <a una autora|an author|object> <cuyos libros|whose books|subject> <me|to me|recipient> <encantan|are delightful|verb>. = I met an author whose books I love.
exercises:
  house-in-which:
    choice: Esa es la casa en ___ crecí. = That is the house I grew up in.
    answer: la que
    wrong: el que | quien
    why: The article matches feminine *casa*; *quien* is only for people.
  whose-daughters:
    choice: Es el vecino ___ hijas viven en Perú. = He is the neighbour whose daughters live in Peru.
    answer: cuyas
    wrong: cuyo | de quién
    why: The word *cuyo* agrees with the daughters, not with the neighbour.
  which-worried:
    choice: Luis no llamó, ___ me preocupó. = Luis didn't call, which worried me.
    answer: lo cual
    wrong: el cual | cual
    why: What worried you is the whole fact, so the relative is neuter.
  reasons:
    choice: Hay dos razones por ___ no acepté. = There are two reasons why I didn't accept.
    answer: las cuales
    wrong: los cuales | cuales
    why: The relative needs an article that matches feminine plural *razones*.
  project-about:
    gap: Este es el proyecto ___ que te hablé. = This is the project I told you about. (hablar de)
    answer: del
    why: The *de* of *hablar de* comes first and merges with *el*.
  whose-name:
    gap: Visitamos un pueblo ___ nombre no recuerdo. = We visited a village whose name I don't remember.
    answer: cuyo
    why: The thing owned is masculine singular *nombre*.
  the-ones:
    gap: Estos zapatos son ___ que compré ayer. = These shoes are the ones I bought yesterday.
    answer: los
    why: The phrase *los que* stands for *los zapatos que*.
  friends-travel:
    order: They are the friends I travelled with.
    answer: Son los amigos con los que viajé. | Son los amigos con que viajé.
    wrong: cuyos
    why: The preposition leads, followed by the matching article and *que*.
  topic-think:
    order: It is a subject I think about a lot.
    answer: Es un tema en el que pienso mucho. | Es un tema en que pienso mucho.
    wrong: la
    why: The verb *pensar* takes *en*, and *tema* is masculine.
  company-work-for:
    translate: It is the company I work for.
    answer: Es la (empresa/compañía) (para/en) la (que/cual) (/yo) trabajo. | Es la (empresa/compañía) (donde/en donde/en que) (/yo) trabajo.
    why: Move "for" to the front and add *la que*.
  prefer-the-one:
    translate: I prefer the one we saw yesterday. (la casa)
    answer: (/Yo) prefiero la que vimos ayer.
    why: For a feminine thing, "the one that" is *la que*.
  author-whose:
    translate: He is an author whose books are famous.
    answer: (Él) es un (autor/escritor) cuyos libros son famosos.
    why: The form *cuyos* matches *libros*, with no article between them.
