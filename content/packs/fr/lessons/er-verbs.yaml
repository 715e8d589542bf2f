title: The present tense of “-er” verbs
note: |
  About nine French verbs in ten end in *-er*, like *parler*, "to speak". Remove the *-er* and add the ending for the person.

  | Person | Ending | Parler |
  |---|---|---|
  | *je* | *-e* | *parle* |
  | *tu* | *-es* | *parles* |
  | *il, elle, on* | *-e* | *parle* |
  | *nous* | *-ons* | *parlons* |
  | *vous* | *-ez* | *parlez* |
  | *ils, elles* | *-ent* | *parlent* |

  In conversation, "we" is usually *on*, which takes the same form as *il*: *On parle français*.

  The endings *-e*, *-es* and *-ent* are silent, so *parle*, *parles* and *parlent* sound exactly alike. Only the spelling tells them apart.

  **Unlike English**, French has just one present tense. *Je travaille* means both "I work" and "I am working".

  **Watch out:** do not translate the "am" or "is" of "-ing" forms. "She is singing" is *Elle chante*, with no *est*. Also, *regarder* already means "look at" and *chercher* "look for", so add no preposition.
vocabulary:
  - parler = to speak
  - travailler = to work
  - chanter = to sing
  - danser = to dance
  - regarder = to watch, to look at
  - chercher = to look for
  - visiter = to visit (a place)
  - anglais = English
  - un film = a film
  - on = we (in conversation)
examples:
  - <Nous|we|subject> <parlons|speak|verb> <français|French|object>. = We speak French.
  - <Elle|she|subject> <cherche|looks for|verb> <la gare|the station|object>. = She is looking for the station.
exercises:
  tu-parles:
    choice: Tu ___ anglais. = You speak English.
    answer: parles
    wrong: parle | parlez
    why: With *tu*, the ending is a silent *-es*.
  ils-travaillent:
    choice: Ils ___ à Lyon. = They work in Lyon.
    answer: travaillent
    wrong: travaille | travaillons
    why: Plural *ils* takes *-ent*, although you cannot hear it.
  she-singing:
    choice: Elle ___. = She is singing.
    answer: chante
    wrong: est chante | chanter
    why: The single word *chante* covers both "sings" and "is singing".
  on-danse:
    choice: On ___. = We are dancing.
    answer: danse
    wrong: dansons | dansent
    why: Although *on* means "we", it takes the form for *il*.
  nous-visitons:
    gap: Nous ___ le château. = We are visiting the castle. (visiter)
    answer: visitons
    why: The stem *visit-* takes *-ons* after *nous*.
  vous-parlez:
    gap: Vous ___ français. = You speak French. (parler)
    answer: parlez
    why: With *vous* the ending is *-ez*, which sounds like *é*.
  both-dance:
    gap: Marie et Paul ___. = Marie and Paul are dancing. (danser)
    answer: dansent
    why: Two people count as *ils*, so the verb ends in *-ent*.
  looking-for-keys:
    order: I am looking for the keys.
    answer: Je cherche les clés.
    wrong: suis
    why: The verb *cherche* stands for all of "am looking for".
  watching-film:
    order: You are watching a film.
    answer: Vous regardez un film.
    wrong: êtes | regardes
    why: The subject *vous* takes *regardez*, with no form of *être*.
  i-work-here:
    translate: I work here.
    answer: Je travaille (ici/là).
    why: With *je*, the *-er* of *travailler* gives way to *-e*.
  we-speak-english:
    translate: We speak English.
    answer: (Nous parlons/On parle) (anglais/l'anglais).
    why: For "we", use *nous* with *-ons* or *on* with *-e*.
  he-looking-for-taxi:
    translate: He is looking for a taxi.
    answer: Il cherche un taxi.
    why: Neither "is" nor "for" needs a word of its own beside *cherche*.
