level: B1
title: A problem with the room
setting: The front desk of a small hotel in Rhodes Town, during an August heatwave.
partner: { name: Dimitris, role: receptionist }
goals:
  explain-problem: Explain what is wrong with your room
  report-promise: Say what you were told earlier
  request-solution: Politely ask for a solution
phrases:
  - <Το κλιματιστικό|the air conditioner|subject> <δεν|not|negation> <λειτουργεί|functions|verb>. = The air conditioning doesn't work. = To klimatistikó den leitourgeí.
  - <Μου|to me|recipient> <είπαν|they said|verb> <να περιμένω|that I wait|verb>. = They told me to wait. = Mou eípan na periméno.
  - <Δεν|not|negation> <έχει έρθει|has come|verb> <κανείς|nobody|subject>. = Nobody has come. = Den échei érthei kaneís.
  - <Θα ήθελα|I would like|verb> <να αλλάξω|that I change|verb> <δωμάτιο|room|object>. = I'd like to change rooms. = Tha íthela na alláxo domátio.
dialogue:
  - partner: <Καλημέρα σας|good day to you|expression>. <Είναι|are|verb> <όλα|all|subject> <εντάξει|all right|complement> <με το δωμάτιο|with the room|detail>; = Good morning. Is everything all right with the room? = Kaliméra sas. Eínai óla entáxei me to domátio?
  - learner: <Δυστυχώς|unfortunately|detail> <το κλιματιστικό|the air conditioner|subject> <έχει χαλάσει|has broken|verb> <και|and|connector> <δεν|not|negation> <κοιμήθηκα|I slept|verb> <καθόλου|at all|detail>. = Unfortunately the air conditioning has broken down and I didn't sleep at all. = Dystychós to klimatistikó échei chalásei kai den koimíthika kathólou.
    goal: explain-problem
  - partner: <Λυπάμαι|I am sorry|verb> <πολύ|very|detail>. <Μας|us|object> <είχατε ενημερώσει|you had informed|verb>; = I'm very sorry. Had you let us know? = Lypámai polý. Mas eíchate enimerósei?
  - learner: <Ναι|yes|expression>, <μου|to me|recipient> <είπαν|they said|verb> <ότι|that|connector> <θα έρθει|will come|verb> <τεχνικός|technician|subject>, <αλλά|but|connector> <δεν|not|negation> <ήρθε|he came|verb>. = Yes, I was told a technician would come, but he didn't. = Nai, mou eípan óti tha érthei technikós, allá den írthe.
    goal: report-promise
  - partner: <Έχετε δίκιο|you have right|expression>. <Βλέπω|I see|verb> <ότι|that|connector> <δεν|not|negation> <μπορεί|he can|verb> <πριν από τη Δευτέρα|before the Monday|time>. = You're right. I see that he can't make it before Monday. = Échete díkio. Vlépo óti den boreí prin apó ti Deftéra.
  - learner: <Θα μπορούσατε|could you|verb> <να|that|particle> <μου|to me|recipient> <δώσετε|you give|verb> <άλλο δωμάτιο|other room|object>; = Could you give me another room? = Tha boroúsate na mou dósete állo domátio?
    goal: request-solution
  - partner: <Υπάρχει|there is|verb> <ένα|one|subject> <που|that|connector> <βλέπει|looks|verb> <στη θάλασσα|to the sea|place>. <Θα είναι|it will be|verb> <έτοιμο|ready|complement> <το μεσημέρι|the midday|time>. = There's one that faces the sea. It will be ready at midday. = Ypárchei éna pou vlépei sti thálassa. Tha eínai étoimo to mesiméri.
  - learner: <Θα χρειαστεί|will it be needed|verb> <να πληρώσω|that I pay|verb> <κάτι παραπάνω|something more|object>; = Will I need to pay anything extra? = Tha chreiasteí na pliróso káti parapáno?
  - partner: <Όχι βέβαια|no certainly|expression>. <Μόλις|as soon as|connector> <ετοιμαστεί|it is prepared|verb>, <θα|will|particle> <σας|to you|recipient> <τηλεφωνήσω|I phone|verb>. = Of course not. I'll phone you as soon as it's ready. = Óchi vévaia. Mólis etoimasteí, tha sas tilefoníso.
  - learner: <Τέλεια|perfectly|expression>, <ευχαριστώ|I thank|verb> <για τη βοήθεια|for the help|detail>. = Perfect, thank you for your help. = Téleia, efcharistó gia ti voítheia.
  - partner: <Και πάλι|and again|detail> <συγγνώμη|pardon|expression> <για την ταλαιπωρία|for the trouble|detail>. = Once again, sorry for the trouble. = Kai páli syngnómi gia tin talaiporía.
