title: "Two ways to know: “savoir” and “connaître”"
note: |
  **Unlike English**, French has two verbs for "to know".

  | Person | Savoir | Connaître |
  |---|---|---|
  | *je, tu* | *sais* | *connais* |
  | *il, elle, on* | *sait* | *connaît* |
  | *nous* | *savons* | *connaissons* |
  | *vous* | *savez* | *connaissez* |
  | *ils, elles* | *savent* | *connaissent* |

  *Connaître* means being familiar with a person, a place or a work. It is followed by a noun: *Je connais Marie*, *Tu connais cette chanson ?*

  *Savoir* means knowing a fact. It stands alone, as in *Je ne sais pas*, or introduces a clause with a word such as *que*, *où* or *quand*: *Je sais où il habite*. English can drop "that", but French keeps *que*.

  Before an infinitive, *savoir* means "to know how to", with no word for "how".

  **Watch out:** for a skill that you have learnt, English "can" is *savoir*. *Je ne sais pas nager* means that you never learnt to swim. *Je ne peux pas nager* means that something is stopping you.
vocabulary:
  - savoir = to know (a fact), to know how to
  - connaître = to know (a person or place)
  - nager = to swim
  - conduire = to drive
  - lire = to read
  - une chanson = a song
  - malade = ill
examples:
  - <Je|I|subject> <connais|know|verb> <un bon restaurant|a good restaurant|object>. = I know a good restaurant.
  - <Tu|you|subject> <sais|know|verb> <où elle habite|where she lives|object> ? = Do you know where she lives?
exercises:
  know-sister:
    choice: Tu ___ ma sœur ? = Do you know my sister?
    answer: connais
    wrong: sais | connaît
    why: Knowing a person is *connaître*, and *tu* takes *-s*.
  know-where:
    choice: Vous ___ où est la gare ? = Do you know where the station is?
    answer: savez
    wrong: connaissez | savent
    why: A clause with *où* can only follow *savoir*.
  knows-how-to-read:
    choice: Ma fille ___ lire. = My daughter knows how to read.
    answer: sait
    wrong: connaît | connaît comment
    why: A learnt skill is *savoir* directly followed by the infinitive.
  know-town:
    choice: Nous ___ bien cette ville. = We know this town well.
    answer: connaissons
    wrong: savons | connaissez
    why: Being familiar with a place is *connaître*.
  know-that:
    gap: Ils ___ que je suis malade. = They know that I am ill.
    answer: savent
    why: A fact introduced by *que* takes *savoir*.
  know-song:
    gap: Vous ___ cette chanson ? = Do you know this song? (have you heard it)
    answer: connaissez
    why: Recognising a work is *connaître*, with *-ss-* in the plural.
  know-why:
    gap: Je ___ pourquoi il part. = I know why he is leaving.
    answer: sais
    why: What you know is a whole clause, so the verb is *savoir*.
  know-nobody:
    order: I don't know anybody in Lille.
    answer: Je ne connais personne à Lille. | À Lille, je ne connais personne.
    wrong: sais
    why: The word *personne* stands for people, so the verb is *connaître*.
  cannot-drive:
    order: My brother doesn't know how to drive.
    answer: Mon frère ne sait pas conduire.
    wrong: connaît
    why: The negative surrounds *sait*, and the skill follows as an infinitive.
  dont-know:
    translate: I don't know.
    answer: Je ne sais pas. | Je ne le sais pas.
    why: With no object, not knowing the answer is *savoir*.
  we-know-paul:
    translate: We know Paul.
    answer: (Nous connaissons/On connaît/On connait) Paul.
    why: A person can only be the object of *connaître*.
  knows-swim:
    translate: She knows how to swim.
    answer: Elle sait nager.
    why: The verb *sait* already includes "how to".
