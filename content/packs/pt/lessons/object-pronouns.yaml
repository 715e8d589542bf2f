title: Me, you, him and her
note: |
  **Unlike English**, the short words for "me", "you" and "us" go **before** the verb in Brazil: *Ela me ajudou*. They also mean "to me" and so on. With two verbs they sit in the middle: *Posso te ajudar?*

  | Person | Before a verb | After para, com |
  |---|---|---|
  | me | *me* | *para mim, comigo* |
  | you | *te* | *para você, com você* |
  | us | *nos* | *para nós, conosco* |

  *Te* is informal, and Brazilians freely use it with people they call *você*. You can also put *você* or *a gente* after the verb: *Eu amo você*.

  For "him", "her" and "them", conversation uses *ele*, *ela*, *eles* and *elas* after the verb: *Eu vi ela*, *Liguei para ele*. Formal Portuguese prefers *Eu a vi*, which a later lesson covers. "It" is usually just left out: *O bolo? Eu já comprei*.

  **Watch out:** as the object of a preposition, *eu* becomes *mim*, and "with me" is the single word *comigo*.
vocabulary:
  - amar = to love
  - convidar = to invite
  - mandar = to send
  - ligar para = to phone
  - a mensagem = the message
  - o presente = the present
  - comigo = with me
  - conosco = with us
examples:
  - <Ela|she|subject> <me|to me|recipient> <mandou|sent|verb> <uma mensagem|a message|object>. = She sent me a message.
  - <Você|you|subject> <quer almoçar|want to have lunch|verb> <comigo|with me|detail>? = Do you want to have lunch with me?
exercises:
  me-convidou:
    choice: Pedro ___ convidou. = Pedro invited me.
    answer: me
    wrong: mim | eu
    why: Before a verb, "me" is *me*; *mim* only follows a preposition.
  para-mim:
    choice: Esse presente é para ___? = Is this present for me?
    answer: mim
    wrong: me | eu
    why: As the object of *para*, the pronoun is *mim*.
  comigo:
    choice: Ela trabalha ___. = She works with me.
    answer: comigo
    wrong: com mim | com me
    why: The preposition *com* fuses with "me" into one word.
  para-ele:
    choice: Eu liguei para ___. = I phoned him.
    answer: ele
    wrong: dele | se
    why: After a preposition, "him" is the same word as "he".
  te-ligo:
    gap: Eu ___ ligo amanhã. = I will call you tomorrow. (to a friend)
    answer: te | lhe
    why: The informal "you" that goes before a verb is *te*.
  nos-ajudaram:
    gap: Eles ___ ajudaram muito. = They helped us a lot.
    answer: nos
    why: Before the verb, "us" is *nos*, with no accent.
  conosco:
    gap: Você quer jantar ___? = Do you want to have dinner with us?
    answer: conosco | com a gente
    why: The words *com* and *nós* fuse into *conosco*; in speech *com a gente* is commoner.
  not-know-me:
    order: He does not know me.
    answer: Ele não me conhece.
    wrong: mim
    why: The pronoun goes between *não* and the verb.
  send-photos:
    order: Ana is going to send you the photos.
    answer: Ana vai te mandar as fotos.
    wrong: mim
    why: With two verbs, *te* stands just before the infinitive.
  help-me:
    translate: Can you help me? (você)
    answer: (Você) (pode/poderia/consegue) (me ajudar/ajudar-me)? | (Você) me ajuda?
    why: In Brazil, *me* sits between *pode* and the infinitive.
  love-you:
    translate: I love you.
    answer: (Eu) te amo. | (Eu) amo você. | (Eu) amo-te. | (Eu) amo vocês. | Eu (o/a) amo.
    why: Use *te* before the verb or *você* after it.
  lives-with-me:
    translate: My brother lives with me.
    answer: (Meu/O meu) irmão (mora/vive) comigo.
    why: The phrase "with me" is always the single word *comigo*.
