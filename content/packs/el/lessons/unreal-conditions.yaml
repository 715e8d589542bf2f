title: 'Would: θα with the imperfect'
note: |
  Greek has no separate word for "would". Put *θα* before the imperfect: *θα αγόραζα*, "I would buy".

  For an imagined situation, use *αν* with the imperfect, then *θα* with the imperfect.

  | Greek | English |
  |---|---|
  | *Αν είχα λεφτά, θα ταξίδευα.* | If I had money, I would travel. |
  | *Στη θέση σου, θα έφευγα.* | In your place, I would leave. |
  | *Θα ήθελα έναν καφέ.* | I would like a coffee. |
  | *Θα μπορούσατε να περιμένετε;* | Could you wait? |

  As the last rows show, the same form softens advice and requests. A verb after *να* does not move into the past.

  **Watch out:** English says "if I found" with its plain past, which tempts learners into the Greek simple past. Use the imperfect in both halves, even for a single action: *αν έβρισκα*, not *αν βρήκα*.
vocabulary:
  - λεφτά = money = leftá
  - ταξιδεύω = I travel = taxidévo
  - θέση = place, seat = thési
  - κερδίζω = I win = kerdízo
  - λαχείο = lottery = lacheío
  - νησί = island = nisí
examples:
  - <Αν|if|connector> <είχα|I had|verb> <χρόνο|time|object>, <θα ταξίδευα|I would travel|verb>. = If I had time, I would travel. = An eícha chróno, tha taxídeva.
  - <Θα ήθελα|I would want|verb> <ένα δωμάτιο|a room|object>. = I would like a room. = Tha íthela éna domátio.
exercises:
  if-i-had-money-i:
    choice: Αν είχα λεφτά, θα ___ ένα σπίτι. = If I had money, I would buy a house. = An eícha leftá, tha ___ éna spíti.
    answer: αγόραζα
    wrong: αγοράσω | αγόρασα
    why: For "would", *θα* takes the imperfect.
  if-i-found-job-in:
    choice: Αν ___ δουλειά στην Ελλάδα, θα έμενα εκεί. = If I found a job in Greece, I would live there. = An ___ douleiá stin Elláda, tha émena ekeí.
    answer: έβρισκα
    wrong: βρήκα | βρίσκω
    why: An imagined condition takes the imperfect, even for one event.
  could-you-possibly-help-me:
    choice: Θα ___ να με βοηθήσετε; = Could you possibly help me? = Tha ___ na me voithísete?
    answer: μπορούσατε
    wrong: μπορούσα | μπορέσατε
    why: A polite request uses *θα* and the imperfect of *μπορώ*.
  which-one-means-i-would:
    choice: Which one means "I would go"?
    answer: Θα πήγαινα.
    wrong: Θα πηγαίνω. | Θα πάω.
    why: Only the imperfect *πήγαινα* turns *θα* into "would".
  what-would-you-if-you:
    gap: Τι θα ___ αν κέρδιζες το λαχείο; = What would you do if you won the lottery? = Ti tha ___ an kérdizes to lacheío?
    answer: έκανες
    wrong: κάνεις | έκανα
    why: The result needs the past form of *κάνω*, matching *κέρδιζες*.
  if-nikos-were-here-he:
    gap: Αν ο Νίκος ___ εδώ, θα μας βοηθούσε. = If Nikos were here, he would help us. = An o Níkos ___ edó, tha mas voithoúse.
    answer: (ήταν/ήτανε)
    wrong: είναι | ήμουν
    why: He is not here, so the condition takes the past *ήταν*.
  in-your-place-i-would:
    gap: Στη θέση σου, θα ___ με τον γιατρό. = In your place, I would speak with the doctor. (μιλάω) = Sti thési sou, tha ___ me ton giatró.
    answer: μιλούσα | μίλαγα
    wrong: μιλήσω | μίλησα
    why: Advice uses *θα* with the imperfect *μιλούσα*.
  i-would-come-if-i:
    order: I would come if I could.
    answer: Θα ερχόμουν αν μπορούσα. | Αν μπορούσα θα ερχόμουν.
    wrong: έρθω
    why: Both verbs are in the imperfect.
  we-would-like-see-room:
    order: We would like to see the room.
    answer: Θα θέλαμε να δούμε το δωμάτιο.
    wrong: είδαμε
    why: Only *θέλαμε* is imperfect. The verb after *να* keeps its usual form.
  i-would-like-salad:
    translate: I would like a salad.
    answer: (/Εγώ) θα ήθελα (μια/μία) σαλάτα. | (Μια/Μία) σαλάτα θα ήθελα. | (Εγώ) θα ήθελα σαλάτα.
    wrong: θέλω
    why: The polite "would like" is *θα ήθελα*.
  if-i-had-car-i:
    translate: If I had a car, I would drive.
    answer: (Αν/Εάν/Άμα) είχα (/ένα) (αυτοκίνητο/αμάξι), θα οδηγούσα. | Θα οδηγούσα, (αν/εάν/άμα) είχα (ένα) (αυτοκίνητο/αμάξι).
    wrong: οδηγήσω | έχω
    why: Both halves take the imperfect, with *θα* in the result.
  i-would-not-wait:
    translate: I would not wait.
    answer: (/Εγώ) (δεν/δε) θα περίμενα.
    wrong: περιμένω
    why: The order is *δεν θα*, then the imperfect *περίμενα*.
