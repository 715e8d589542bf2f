title: "Missing and liking: “manquer” and “plaire”"
note: |
  Two common verbs look at a feeling from the other end. The person or thing that causes the feeling is the subject, and the person who has it is an indirect object.

  | French | Literally | English |
  |---|---|---|
  | *Ce film me plaît.* | This film pleases me. | I like this film. |
  | *Ces photos lui plaisent.* | These photos please her. | She likes these photos. |
  | *Tu me manques.* | You are missing to me. | I miss you. |
  | *Paris manque à Léa.* | Paris is missing to Léa. | Léa misses Paris. |

  The verb agrees with what is liked or missed. Both verbs take *avoir* in the past: *Ça m'a plu*, *Tu m'as manqué*.

  For missing a train or an event, *manquer* works as in English: *J'ai manqué le bus*.

  **Watch out:** a word-for-word translation reverses the meaning. *Je te manque* means "You miss me". Begin the sentence with whoever is absent.
tip: Adding a word weakens a French declaration of love. *Je t'aime* is "I love you", but *Je t'aime bien* is only "I like you", and *Tu me plais* usually signals attraction.
vocabulary:
  - plaire à = to please, to appeal to
  - plu = pleased (participle of plaire)
  - manquer à = to be missed by
  - manquer = to miss (a train)
  - la mer = the sea
  - le spectacle = the show
examples:
  - <Tu|you|subject> <me|to me|recipient> <manques|are missing|verb>. = I miss you.
  - <Le spectacle|the show|subject> <nous|to us|recipient> <a plu|has pleased|verb>. = We liked the show.
exercises:
  i-miss-her:
    choice: Which sentence means "I miss her"?
    answer: Elle me manque.
    wrong: Je lui manque. | Elle me manques.
    why: She is the absent one, so *elle* is the subject and the verb agrees with her.
  like-shoes:
    choice: Ces chaussures me ___. = I like these shoes.
    answer: plaisent
    wrong: plaît | plais
    why: The shoes are the subject, so the verb is plural.
  he-likes-idea:
    choice: Cette idée ___ plaît. = He likes this idea.
    answer: lui
    wrong: le | il
    why: The verb is *plaire à*, so the person is an indirect object.
  children-miss-sea:
    choice: La mer manque ___ enfants. = The children miss the sea.
    answer: aux
    wrong: les | des
    why: The people who feel the absence follow *à*, merged here with *les*.
  miss-friends:
    gap: Mes amis me ___. = I miss my friends.
    answer: manquent
    why: The verb agrees with *mes amis*, not with you.
  did-you-like:
    gap: Le film vous a ___ ? = Did you like the film? (plaire)
    answer: plu
    why: The participle of *plaire* is the short form *plu*.
  they-miss-country:
    gap: La France ___ manque. = They miss France.
    answer: leur
    why: France is missing "to them", which is *leur*.
  we-missed-you:
    order: We missed you.
    answer: Vous nous avez manqué.
    wrong: avons
    why: The absent person, *vous*, is the subject, so the helper is *avez*.
  not-like-flat:
    order: I don't like this flat.
    answer: Cet appartement ne me plaît pas.
    wrong: je
    why: The flat is the subject, and you appear only as *me*.
  miss-you:
    translate: I miss you. (to a friend)
    answer: Tu me manques.
    why: Start with the absent friend, and give the verb the *tu* ending.
  like-town:
    translate: I like this town. (use plaire)
    answer: Cette ville me (plaît/plait). | Cette ville me (plaît/plait) bien.
    why: The town does the pleasing, so it comes first.
  missed-train:
    translate: She missed the train.
    answer: Elle a (manqué/raté/loupé) (le/son) train.
    why: Failing to catch something keeps the English order.
