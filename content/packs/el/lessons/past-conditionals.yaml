title: What would have happened
note: |
  To imagine a different past, use *αν* with the past perfect. The result takes *θα* with the past perfect or, very often in speech, with the imperfect.

  | Greek | English |
  |---|---|
  | *Αν είχες έρθει, θα την είχες δει.* | If you had come, you would have seen her. |
  | *Αν είχα φάει, δεν θα πεινούσα τώρα.* | If I had eaten, I wouldn't be hungry now. |
  | *Μακάρι να είχα μείνει.* | I wish I had stayed. |
  | *Έπρεπε να είχες ρωτήσει.* | You should have asked. |

  When the result belongs to the present, as in the second row, it takes the imperfect. For a reproach, *έπρεπε να* can also take the simple form: *Έπρεπε να ρωτήσεις*.

  **Watch out:** *είμαι, έχω* and *ξέρω* have no perfect tenses. Their one past form covers English "had been", "had had" and "had known": *Αν το ήξερα, θα είχα έρθει*.
vocabulary:
  - μακάρι = if only, I wish = makári
  - έπρεπε = should have = éprepe
  - νωρίτερα = earlier = norítera
  - για = for, about = gia
  - απεργία = strike = apergía
  - δέχομαι = I accept = déchomai
  - πρόταση = proposal, offer = prótasi
  - σπουδάζω = I study (at university) = spoudázo
examples:
  - <Αν|if|connector> <είχαμε φύγει|we had left|verb> <νωρίτερα|earlier|time>, <θα είχαμε προλάβει|we would have caught|verb> <το πλοίο|the ship|object>. = If we had left earlier, we would have caught the ferry. = An eíchame fýgei norítera, tha eíchame prolávei to ploío.
  - <Μακάρι|if only|expression> <να|that|particle> <σε|you|object> <είχα ακούσει|I had heard|verb>. = I wish I had listened to you. = Makári na se eícha akoúsei.
exercises:
  if-you-had-phoned-me:
    choice: Αν μου ___ τηλεφωνήσει, θα είχα έρθει. = If you had phoned me, I would have come. = An mou ___ tilefonísei, tha eícha érthei.
    answer: είχες
    wrong: έχεις | ήσουν
    why: An unreal past condition takes the past perfect.
  if-i-had-known-about:
    choice: Αν ___ για την απεργία, θα είχα πάρει ταξί. = If I had known about the strike, I would have taken a taxi. = An ___ gia tin apergía, tha eícha párei taxí.
    answer: ήξερα
    wrong: είχα ξέρει | ξέρω
    why: The verb *ξέρω* has no perfect, so *ήξερα* covers "had known".
  i-wish-i-hadnt-said:
    choice: Μακάρι να ___ το είχα πει. = I wish I hadn't said it. = Makári na ___ to eícha pei.
    answer: μην
    wrong: δεν | όχι
    why: The wish is built with *να*, so the negative is *μην*.
  if-i-had-accepted-offer:
    choice: Αν είχα δεχτεί την πρόταση, τώρα θα ___ στην Αθήνα. = If I had accepted the offer, I would be living in Athens now. = An eícha dechteí tin prótasi, tóra tha ___ stin Athína.
    answer: έμενα
    wrong: μείνω | έμεινα
    why: A present result of an unreal past takes *θα* with the imperfect.
  if-you-had-hurried-we:
    gap: Αν είχες βιαστεί, δεν θα είχαμε ___ το τρένο. = If you had hurried, we wouldn't have missed the train. = An eíches viasteí, den tha eíchame ___ to tréno.
    answer: χάσει
    wrong: χάσουμε | χάσαμε
    why: After *θα είχαμε* comes the fixed form.
  you-should-have-asked-me:
    gap: ___ να με είχες ρωτήσει. = You should have asked me. = ___ na me eíches rotísei.
    answer: Έπρεπε | Θα έπρεπε
    wrong: Πρέπει | Είχε
    why: A missed obligation puts *πρέπει* into the past.
  if-i-had-been-there:
    gap: Αν ___ εκεί χτες, θα σε είχα βοηθήσει. = If I had been there yesterday, I would have helped you. = An ___ ekeí chtes, tha se eícha voithísei.
    answer: (ήμουν/ήμουνα)
    wrong: είμαι | είχα
    why: The one past of *είμαι* also means "had been".
  i-wish-i-had-studied:
    order: I wish I had studied music.
    answer: Μακάρι να είχα σπουδάσει μουσική.
    wrong: θα
    why: A regret is *μακάρι να* plus the past perfect.
  without-map-we-would-have:
    order: Without the map we would have got lost.
    answer: Χωρίς τον χάρτη θα είχαμε χαθεί. | Θα είχαμε χαθεί χωρίς τον χάρτη.
    wrong: χαθήκαμε
    why: The phrase with *χωρίς* stands in for the condition.
  i-would-have-paid:
    translate: I would have paid.
    answer: (/Εγώ) θα (είχα πληρώσει/πλήρωνα).
    wrong: έχω
    why: For "would have", put *θα* before the past perfect.
  i-wish-we-had-stayed:
    translate: I wish we had stayed.
    answer: (Μακάρι/Εύχομαι) να (είχαμε μείνει/μέναμε). | Θα ήθελα να είχαμε μείνει.
    wrong: θα | μείνουμε
    why: The chance has gone, so *μακάρι να* takes a past form.
  if-you-had-come-we:
    translate: If you had come, we would have danced. (to a friend)
    answer: (Αν/Εάν/Άμα) (είχες έρθει/είχες έλθει/ερχόσουν), θα (είχαμε χορέψει/χορεύαμε). | Θα (είχαμε χορέψει/χορεύαμε), (αν/εάν/άμα) (είχες έρθει/είχες έλθει/ερχόσουν).
    wrong: ήρθες
    why: Both halves can take the past perfect, with *θα* only in the result.
