title: Wanting someone to do something
note: |
  English says "I want you to come". French cannot, and says "I want that you come" instead, with the second verb in the subjunctive: *Je veux que tu viennes*.

  The same goes for other verbs of wishing and demanding: *aimer*, *préférer*, *souhaiter*, *proposer*, *exiger*.

  | Who acts | Pattern | Example |
  |---|---|---|
  | The same person | infinitive | *Je veux partir.* |
  | Someone else | *que* and subjunctive | *Je veux qu'il parte.* |

  The tense of the first verb makes no difference. The ordinary subjunctive follows a past or a conditional too: *Elle voulait que je vienne*, *J'aimerais que tu sois là*.

  Do not put the other person before the first verb as an object. They are the subject of the second verb, so they follow *que*.

  **Watch out:** *espérer*, "to hope", feels like a wish but takes an ordinary tense, often the future: *J'espère que tu viendras*.
vocabulary:
  - souhaiter = to wish
  - proposer = to suggest
  - exiger = to demand
  - le patron = the boss
  - ranger = to tidy
examples:
  - <Je|I|subject> <veux|want|verb> <que|that|connector> <tu|you|subject> <viennes|come|verb>. = I want you to come.
  - <J'|I|subject><espère|hope|verb> <qu'|that|connector><il|it|subject> <fera|will make|verb> <beau|fine|complement>. = I hope the weather will be nice.
exercises:
  want-you-to-leave:
    choice: Which sentence means "I want you to leave"?
    answer: Je veux que tu partes.
    wrong: Je te veux partir. | Je veux que tu pars.
    why: Someone else is to act, so use *que* and the subjunctive.
  same-subject:
    choice: Je préfère ___ ici. = I prefer to stay here.
    answer: rester
    wrong: que rester | à rester
    why: You both prefer and stay, so a plain infinitive is enough.
  hope-you-can:
    choice: J'espère que vous ___ venir. = I hope you will be able to come.
    answer: pourrez
    wrong: pouviez | pouvoir
    why: After *espérer que*, a future event takes the future tense.
  boss-demands:
    choice: Le patron exige que nous ___ à l'heure. = The boss demands that we be on time.
    answer: soyons
    wrong: sommes | serons
    why: A demand triggers the subjunctive of *être*.
  like-you-to-do:
    gap: J'aimerais que tu ___ la vaisselle. = I would like you to wash up. (faire)
    answer: fasses
    why: A polite wish in the conditional still takes the subjunctive.
  wanted-me-to-become:
    gap: Mon père voulait que je ___ médecin. = My father wanted me to become a doctor. (devenir)
    answer: devienne
    why: The same subjunctive follows a past verb, and *devenir* follows *venir*.
  suggest-we-go:
    gap: Je propose qu'on ___ au cinéma. = I suggest we go to the cinema.
    answer: aille
    why: A suggestion is not yet a fact, so *va* becomes *aille*.
  tidy-room:
    order: She wants you to tidy your room.
    answer: Elle veut que vous rangiez votre chambre.
    wrong: rangez
    why: The person who must tidy follows *que*, with the ending *-iez*.
  not-want-him-to-know:
    order: I don't want him to know.
    answer: Je ne veux pas qu'il sache.
    wrong: sait | savoir
    why: A negative wish takes the subjunctive just as a positive one does.
  wants-me-to-come:
    translate: He wants me to come.
    answer: Il veut que je vienne.
    why: English "me" becomes the subject *je* of a subjunctive verb.
  want-her-happy:
    translate: I want her to be happy.
    answer: Je veux qu'elle soit (heureuse/contente).
    why: There are two different subjects, so "to be" becomes *soit*.
  hope-he-comes:
    translate: I hope he will come.
    answer: J'espère qu'il (viendra/va venir).
    why: The verb *espérer* is the exception and takes the future.
