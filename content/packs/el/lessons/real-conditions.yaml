title: Real conditions with αν
note: |
  For something that may well happen, use *αν*, "if". It behaves like *όταν*: a single future event takes the simple form with no *θα*. The result is a future or a command.

  | If | Then |
  |---|---|
  | *Αν βρέξει,* if it rains | *θα μείνουμε στο σπίτι.* we will stay at home |
  | *Αν δεις την Άννα,* if you see Anna | *πες μου.* tell me |
  | *Αν πεινάς,* if you are hungry | *θα μαγειρέψω.* I will cook |

  A state that holds now, or a habit, takes the present, as in the last row. The negative is *δεν*: *αν δεν έρθεις*, "if you don't come".

  You will also meet the more formal *εάν* and the conversational *άμα*.

  **Watch out:** although the verb looks like the one after *να*, never use *μην* after *αν*. And do not copy the English present for a one-off event.
vocabulary:
  - αν = if = an
  - χρόνος = time = chrónos
  - βιάζομαι = I hurry = viázomai
  - προλαβαίνω = I am in time for = prolavaíno
  - προλάβω = be in time for (simple form) = prolávo
  - βοηθάω = I help = voitháo
  - καιρός = weather = kairós
examples:
  - <Αν|if|connector> <βρέξει|it rains|verb>, <θα πάρουμε|we will take|verb> <ταξί|taxi|object>. = If it rains, we will take a taxi. = An vréxei, tha pároume taxí.
  - <Αν|if|connector> <δεν|not|negation> <βιαστείς|you hurry|verb>, <θα χάσεις|you will miss|verb> <το πλοίο|the ship|object>. = If you don't hurry, you will miss the ferry. = An den viasteís, tha cháseis to ploío.
exercises:
  if-i-find-your-keys:
    choice: Αν ___ τα κλειδιά σου, θα σου τηλεφωνήσω. = If I find your keys, I will phone you. = An ___ ta kleidiá sou, tha sou tilefoníso.
    answer: βρω
    wrong: βρίσκω | έβρισκα
    why: Finding them is one future event, so use the simple form.
  if-nikos-doesnt-come-we:
    choice: Αν ___ έρθει ο Νίκος, θα φύγουμε. = If Nikos doesn't come, we will leave. = An ___ érthei o Níkos, tha fýgoume.
    answer: δεν
    wrong: μην | όχι
    why: The negative after *αν* is *δεν*.
  if-we-leave-now-we:
    choice: Αν φύγουμε τώρα, ___ προλάβουμε το τρένο. = If we leave now, we will catch the train. = An fýgoume tóra, ___ prolávoume to tréno.
    answer: θα
    wrong: αν | μην
    why: The result clause is an ordinary future with *θα*.
  if-you-thirsty-right-now:
    choice: Αν ___ τώρα, πάρε το νερό μου. = If you are thirsty right now, take my water. = An ___ tóra, páre to neró mou.
    answer: διψάς
    wrong: διψούσες | διψάει
    why: A state that holds now takes the present.
  if-you-see-maria-tomorrow:
    gap: Αν ___ τη Μαρία αύριο, δώσε της το βιβλίο. = If you see Maria tomorrow, give her the book. = An ___ ti María ávrio, dóse tis to vivlío.
    answer: δεις
    wrong: βλέπεις | είδες
    why: One possible meeting takes the simple form *δεις*.
  if-weather-good-we-will:
    gap: ___ ο καιρός είναι καλός, θα πάμε στη θάλασσα. = If the weather is good, we will go to the sea. = ___ o kairós eínai kalós, tha páme sti thálassa.
    answer: (Αν/Εάν/Άμα)
    wrong: Να | Θα
    why: A condition is introduced by *αν*.
  if-we-miss-bus-we:
    gap: Αν ___ το λεωφορείο, θα πάρουμε το μετρό. = If we miss the bus, we will take the metro. (χάνω) = An ___ to leoforeío, tha pároume to metró.
    answer: χάσουμε
    wrong: χάνουμε | χάναμε
    why: Missing the bus would happen once, so use the simple stem.
  i-will-help-you-if:
    order: I will help you if I have time.
    answer: Θα σε βοηθήσω αν έχω χρόνο. | Αν έχω χρόνο θα σε βοηθήσω.
    wrong: να
    why: The verb *έχω* has only one stem, and *θα* belongs to the result.
  if-you-dont-eat-you:
    order: If you don't eat, you will be hungry.
    answer: Αν δεν φας, θα πεινάσεις. | Θα πεινάσεις αν δεν φας.
    wrong: μην
    why: The condition is *αν δεν* plus the simple form.
  if-it-rains-we-will:
    translate: If it rains, we will stay here.
    answer: (Αν/Εάν/Άμα) (βρέξει/βρέχει), θα μείνουμε εδώ. | Θα μείνουμε εδώ, (αν/εάν/άμα) (βρέξει/βρέχει).
    wrong: έβρεξε
    why: The condition has no *θα*, but the result does.
  if-you-want-i-will:
    translate: If you want, I will come. (to a friend)
    answer: (Αν/Εάν/Άμα) (θέλεις/θες), θα (έρθω/έλθω). | Θα (έρθω/έλθω), (αν/εάν/άμα) (θέλεις/θες).
    wrong: έρχομαι
    why: Wanting is a present state, and coming is one future event.
  if-he-phones-tell-me:
    translate: If he phones, tell me. (to a friend)
    answer: (Αν/Εάν/Άμα) (τηλεφωνήσει/πάρει τηλέφωνο/πάρει), πες μου (/το). | Πες μου, (αν/εάν/άμα) (τηλεφωνήσει/πάρει τηλέφωνο). | (Αν/Εάν/Άμα) (αυτός τηλεφωνήσει/τηλεφωνήσει αυτός), πες μου (το).
    wrong: τηλεφωνεί | θα
    why: One possible call takes the simple form, and the result is a command.
