title: Saying who you are with “être”
note: |
  To say who or what someone is, French uses *être*, "to be". The verb changes with the person, and as in English you always say the pronoun.

  | Person | Être | English |
  |---|---|---|
  | *je* | *suis* | I am |
  | *tu* | *es* | you are (one friend) |
  | *il, elle* | *est* | he is, she is |
  | *nous* | *sommes* | we are |
  | *vous* | *êtes* | you are (polite or plural) |
  | *ils, elles* | *sont* | they are |

  **Unlike English**, French has two words for "you". *Tu* is for one friend, relative or child. *Vous* is for a stranger, and for any group. "They" is *elles* for women only, and *ils* for men or a mixed group.

  Use *de* for your home town and *à* for the town you are in: *Je suis de Lyon*, *Je suis à Paris*. "Here" is *ici*, and "and" is *et*.

  **Watch out:** there is no word for "a" before a job. "I am a journalist" is *Je suis journaliste*, and "He is a dentist" is *Il est dentiste*.
tip: In France, say *bonjour* before anything else when you enter a shop or speak to a stranger. Going straight to your question sounds rude, even with a "please".
vocabulary:
  - journaliste = journalist
  - dentiste = dentist
  - médecin = doctor
  - ici = here
  - de = from, of
  - à = in, at, to
  - et = and
examples:
  - <Je|I|subject> <suis|am|verb> <journaliste|journalist|complement>. = I am a journalist.
  - <Nous|we|subject> <sommes|are|verb> <de Lyon|from Lyon|place>. = We are from Lyon.
  - <Léa et Paul|Léa and Paul|subject> <sont|are|verb> <à Paris|in Paris|place>. = Léa and Paul are in Paris.
exercises:
  je-suis:
    choice: Je ___ Léa. = I am Léa.
    answer: suis
    wrong: es | est
    why: With *je*, the form of *être* is *suis*.
  elle-est:
    choice: Elle ___ médecin. = She is a doctor.
    answer: est
    wrong: es | sont
    why: One other person takes *est*. It sounds like *es*, which belongs to *tu*.
  vous-etes:
    choice: Vous ___ de Nice. = You are from Nice. (polite)
    answer: êtes
    wrong: es | sommes
    why: Polite *vous* takes *êtes*, even when you speak to one person.
  mixed-group:
    choice: ___ sont ici. = They are here. (Léa and Paul)
    answer: Ils
    wrong: Elles | Il
    why: A mixed group is *ils*. The form *elles* is for women only.
  tu-es:
    gap: Tu ___ à Paris. = You are in Paris.
    answer: es
    why: Friendly *tu* takes *es*, whose *s* is usually silent.
  elles-sont:
    gap: Elles ___ de Marseille. = They are from Marseille.
    answer: sont
    why: Both words for "they", *ils* and *elles*, take *sont*.
  nous-sommes:
    gap: Nous ___ ici. = We are here.
    answer: sommes
    why: A group that includes you is *nous*, which takes *sommes*.
  he-from-lille:
    order: He is from Lille.
    answer: Il est de Lille.
    wrong: à | es
    why: A home town follows *de*. With *à* he would simply be in Lille.
  both-in-lyon:
    order: Marie and Paul are in Lyon.
    answer: (Marie et Paul/Paul et Marie) sont à Lyon.
    wrong: est
    why: Two people make a plural subject, so the verb is *sont*.
  i-dentist:
    translate: I am a dentist.
    answer: Je suis dentiste.
    why: No word for "a" comes between *suis* and a job.
  she-here:
    translate: She is here.
    answer: Elle est (ici/là).
    why: The pronoun *elle* cannot be left out, and it takes *est*.
  you-journalist:
    translate: You are a journalist. (to a friend)
    answer: Tu es journaliste.
    why: A friend is *tu*, which takes *es*. The job needs no article.
