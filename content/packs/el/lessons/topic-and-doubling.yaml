title: 'Word order: topic and emphasis'
note: |
  Because case endings show who does what, Greek can move an object to the front. It does so for two different reasons, and a small pronoun tells them apart.

  | Purpose | Greek | English |
  |---|---|---|
  | neutral | *Είδα τον Νίκο.* | I saw Nikos. |
  | topic | *Τον Νίκο τον είδα.* | As for Nikos, I saw him. |
  | emphasis | *Τον Νίκο είδα.* | It was Nikos that I saw. |

  A **topic** is something already under discussion. It is repeated by a pronoun of the same gender, number and case. An **emphasised** object is the new information. It is spoken with extra stress and has no pronoun.

  The strong pronouns *εμένα, εσένα, εμάς* and *εσάς* are doubled in the same way for contrast: *Εμένα μου αρέσει*, "Well, I like it". The object *όλα*, "everything", is normally doubled too: *Τα ξέρω όλα*.

  **Watch out:** the first noun is not always the subject, as it is in English. Read the article.
vocabulary:
  - εμένα = me (strong form) = eména
  - εσένα = you (strong form) = eséna
  - εμάς = us (strong form) = emás
  - όλα = everything = óla
  - σκέτος = plain, without sugar = skétos
  - καλώ = I invite = kaló
  - κάλεσα = I invited = kálesa
examples:
  - <Τον καφέ|the coffee|topic> <τον|it|object> <πίνω|I drink|verb> <σκέτο|plain|complement>. = I take my coffee without sugar. = Ton kafé ton píno skéto.
  - <Εμένα|me|topic> <δεν|not|negation> <με|me|object> <ρώτησαν|they asked|verb>. = As for me, they didn't ask me. = Eména den me rótisan.
exercises:
  as-for-tickets-i-bought:
    choice: Τα εισιτήρια ___ αγόρασα χτες. = As for the tickets, I bought them yesterday. = Ta eisitíria ___ agórasa chtes.
    answer: τα
    wrong: τις | το
    why: The pronoun repeats the neuter plural topic.
  who-did-inviting-in-ton:
    choice: Who did the inviting in «Τον Κώστα τον κάλεσε η Άννα»?
    answer: Anna
    wrong: Kostas | Someone who is not named
    why: The subject form is *η Άννα*, while *τον Κώστα* is the object.
  personally-i-like-village:
    choice: ___ μου αρέσει το χωριό. = Personally, I like the village. = ___ mou arései to chorió.
    answer: Εμένα
    wrong: Εγώ | Με
    why: The strong partner of *μου* is *εμένα*, since the village is the subject.
  which-one-corrects-someone-meaning:
    choice: Which one corrects someone, meaning "It was Maria that I saw"?
    answer: Τη Μαρία είδα.
    wrong: Τη Μαρία την είδα. | Η Μαρία με είδε.
    why: An emphasised object is not repeated by a pronoun.
  as-for-bill-i-will:
    gap: Τον λογαριασμό θα ___ πληρώσω εγώ. = As for the bill, I will pay it myself. = Ton logariasmó tha ___ pliróso egó.
    answer: τον
    wrong: το | του
    why: The masculine topic is picked up by *τον*.
  she-told-me-everything:
    gap: Μου ___ είπε όλα. = She told me everything. = Mou ___ eípe óla.
    answer: τα
    wrong: το | τις
    why: The object *όλα* is neuter plural and is doubled by *τα*.
  as-for-eleni-i-havent:
    gap: Της Ελένης δεν ___ έχω μιλήσει ακόμα. = As for Eleni, I haven't spoken to her yet. = Tis Elénis den ___ écho milísei akóma.
    answer: της
    wrong: την | του
    why: The topic is an indirect object, so its pronoun is *της*.
  as-for-photos-i-sent:
    order: As for the photos, I sent them. (topic first)
    answer: Τις φωτογραφίες τις έστειλα.
    wrong: τα
    why: The first *τις* is the article, and the second repeats the topic.
  as-for-us-they-didnt:
    order: As for us, they didn't invite us. (topic first)
    answer: Εμάς δεν μας κάλεσαν.
    wrong: εμείς
    why: The strong *εμάς* sets the topic, and *μας* stays by the verb.
  as-for-film-i-have:
    translate: As for the film, I have seen it. (start with the object)
    answer: Την ταινία την (έχω δει/είδα). | Την ταινία, την (έχω δει/είδα). | Όσο για την ταινία, την (έχω δει/είδα).
    wrong: το | η
    why: The topic is in the accusative and is repeated by *την*.
  i-ate-everything:
    translate: I ate everything. (use όλα)
    answer: (/Εγώ) τα έφαγα όλα. | Όλα (/εγώ) τα έφαγα.
    wrong: το
    why: The pronoun *τα* accompanies *όλα*.
  as-for-keys-nikos-has:
    translate: As for the keys, Nikos has them. (start with the object)
    answer: Τα κλειδιά τα έχει ο Νίκος. | Τα κλειδιά, τα έχει ο Νίκος. | Τα κλειδιά, ο Νίκος τα έχει. | Όσο για τα κλειδιά, τα έχει ο Νίκος.
    wrong: τον
    why: The known keys come first with *τα*, and the news, Nikos, comes last.
