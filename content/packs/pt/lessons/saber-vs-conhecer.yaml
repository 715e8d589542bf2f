title: “Saber” or “conhecer”?
note: |
  English "know" is two verbs in Portuguese. *Saber* is for information and skills. *Conhecer* is for people, places and things that you are familiar with.

  | Person | Saber | Conhecer |
  |---|---|---|
  | *eu* | *sei* | *conheço* |
  | *você, ele, ela* | *sabe* | *conhece* |
  | *nós* | *sabemos* | *conhecemos* |
  | *vocês, eles, elas* | *sabem* | *conhecem* |

  Use *saber* before a clause that starts with *que* (that), *se* (whether) or a question word: *Sei onde ela mora*. Before an infinitive it means "know how to", with no word for "how": *Sei nadar*.

  *Conhecer* also means to meet someone or visit somewhere for the first time. *Você conhece Salvador?* is the usual way to ask "Have you been to Salvador?"

  **Watch out:** a person is never the object of *saber*. And a learned skill takes *saber*, not *poder*: *não posso nadar* means that something prevents you from swimming.
tip: In much of Brazil, people put an article before the first name of someone they know, as in *conheço a Ana*. In large parts of the Northeast they leave it out. Both are correct.
vocabulary:
  - saber = to know (a fact), to know how to
  - conhecer = to know (a person or place), to meet
  - nadar = to swim
  - dirigir = to drive
  - a resposta = the answer
  - que = that
  - se = if, whether
examples:
  - <Eu|I|subject> <conheço|know|verb> <a Ana|Ana|object>. = I know Ana.
  - <Não|not|negation> <sei|I know|verb> <onde ela mora|where she lives|object>. = I do not know where she lives.
  - <Você|you|subject> <sabe nadar|know how to swim|verb>? = Can you swim?
exercises:
  know-brother:
    choice: Eu ___ o seu irmão. = I know your brother.
    answer: conheço
    wrong: sei | conhece
    why: Knowing a person is *conhecer*, whose *eu* form has *ç*.
  know-when:
    choice: Você ___ quando a loja abre? = Do you know when the shop opens?
    answer: sabe
    wrong: conhece | sei
    why: A clause with *quando* is a piece of information, so use *saber*.
  never-learned:
    choice: Ele não ___ dirigir. = He does not know how to drive.
    answer: sabe
    wrong: conhece | pode
    why: A skill that you learn takes *saber*; *não pode* would mean he is prevented.
  been-to-manaus:
    choice: Vocês ___ Manaus? = Have you been to Manaus?
    answer: conhecem
    wrong: sabem | conhece
    why: Knowing a place at first hand is *conhecer*, plural for *vocês*.
  sei-que:
    gap: Eu ___ que você está ocupado. = I know that you are busy.
    answer: sei
    why: A fact introduced by *que* takes *saber*, and its *eu* form is irregular.
  meet-family:
    gap: Quero ___ a sua família. = I want to meet your family. (for the first time)
    answer: conhecer
    why: A first meeting is *conhecer*, in the infinitive after *quero*.
  sabemos-se:
    gap: Nós não ___ se ele vem. = We do not know whether he is coming.
    answer: sabemos
    why: A clause with *se* is information, so the verb is *saber*.
  knows-restaurant:
    order: She knows a cheap restaurant.
    answer: Ela conhece um restaurante barato.
    wrong: sabe
    why: She is familiar with a place, so the verb is *conhece*.
  father-cook:
    order: My father knows how to cook.
    answer: Meu pai sabe cozinhar.
    wrong: conhece
    why: The infinitive follows *sabe* directly, with no word for "how".
  dont-know:
    translate: I do not know. (answering a question about the time)
    answer: (Eu) não sei.
    why: The missing thing is information, so the verb is *saber*.
  know-my-mother:
    translate: Do you know my mother? (você)
    answer: (Você) conhece (a) minha mãe?
    why: Knowing a person is familiarity, not information, so the verb is *conhecer*.
  can-swim:
    translate: I know how to swim.
    answer: (Eu) sei nadar. | (Eu) sei como nadar.
    why: A skill is *saber* plus the infinitive, and needs no word for "how".
