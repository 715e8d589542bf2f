title: Although, even if and no matter
note: |
  Greek separates obstacles that are facts from obstacles that are only imagined.

  | Link | Meaning | Followed by |
  |---|---|---|
  | *αν και, παρόλο που* | although | a fact, in any ordinary tense |
  | *ακόμα κι αν* | even if | the same forms as *αν* |
  | *παρά* | despite | a noun in the accusative |
  | *ωστόσο, όμως* | however | a new statement |

  For "no matter", add *κι αν* or *και να* to *ό,τι*, "whatever", *όσο*, "however much", *όπου*, "wherever", or *όποιος*, "whoever": *Όπου κι αν πας, θα σε βρω*. Here *κι* is just the form of *και* used before a vowel.

  **Unlike English** "despite being", *παρά* cannot take a verb in this sense. Use *παρόλο που* with a full clause.

  **Watch out:** the order of two small words changes the meaning. *Αν και βρέχει* says that it is raining. *Ακόμα και αν βρέξει* says only that it might.
tip: Lively disagreement is a normal part of Greek company, and speaking over one another usually signals interest. To concede a point before making your own, start with *δε λέω, αλλά*, "I don't deny it, but".
vocabulary:
  - αν και = although = an kai
  - παρόλο που = although = parólo pou
  - ακόμα κι αν = even if = akóma ki an
  - παρά = despite = pará
  - ωστόσο = however = ostóso
  - όσο = however much = óso
  - όπου = wherever = ópou
  - βροχή = rain = vrochí
  - κίνηση = traffic = kínisi
  - πείθω = I persuade = peítho
examples:
  - <Αν και|although|connector> <έβρεχε|it was raining|verb>, <πήγαμε|we went|verb> <στη θάλασσα|to the sea|place>. = Although it was raining, we went to the sea. = An kai évreche, pígame sti thálassa.
  - <Όσο κι αν|however much|connector> <προσπαθήσεις|you try|verb>, <δεν|not|negation> <θα|will|particle> <τον|him|object> <πείσεις|you persuade|verb>. = However hard you try, you won't persuade him. = Óso ki an prospathíseis, den tha ton peíseis.
exercises:
  although-he-has-lived-in:
    choice: ___ μένει χρόνια στην Αθήνα, δεν μιλάει ελληνικά. = Although he has lived in Athens for years, he doesn't speak Greek. = ___ ménei chrónia stin Athína, den miláei elliniká.
    answer: Αν και
    wrong: Παρά | Ωστόσο
    why: A fact with its own verb is introduced by *αν και*.
  despite-traffic-we-arrived-early:
    choice: ___ την κίνηση, φτάσαμε νωρίς. = Despite the traffic, we arrived early. = ___ tin kínisi, ftásame norís.
    answer: Παρά
    wrong: Παρόλο που | Αν και
    why: Before a noun alone, use *παρά*.
  i-will-come-even-if:
    choice: Θα έρθω, ___ βρέξει. = I will come even if it rains. = Tha értho, ___ vréxei.
    answer: ακόμα κι αν
    wrong: αν και | παρόλο που
    why: The rain is only a possibility, so use *ακόμα κι αν*.
  wherever-you-go-you-will:
    choice: ___ κι αν πας, θα βρεις φίλους. = Wherever you go, you will find friends. = ___ ki an pas, tha vreis fílous.
    answer: Όπου
    wrong: Πού | Όσο
    why: For "wherever", use *όπου*, not the question word.
  although-she-was-ill-she:
    gap: Παρόλο ___ ήταν άρρωστη, πήγε στη δουλειά. = Although she was ill, she went to work. = Parólo ___ ítan árrosti, píge sti douleiá.
    answer: που
    wrong: να | αν
    why: The fixed link before a fact is *παρόλο που*.
  however-much-it-costs-i:
    gap: ___ κι αν κάνει, θα το αγοράσω. = However much it costs, I will buy it. = ___ ki an kánei, tha to agoráso.
    answer: Όσο | Όσα
    wrong: Πόσο | Όπου
    why: An unlimited amount is *όσο κι αν*.
  house-small-however-we-like:
    gap: Το σπίτι είναι μικρό. ___, μας αρέσει. = The house is small. However, we like it. = To spíti eínai mikró. ___, mas arései.
    answer: Ωστόσο | Όμως | Εντούτοις | Παρ' όλα αυτά | Πάντως | Παρόλα αυτά
    wrong: Παρά | Παρόλο
    why: A new, contrasting sentence begins with *ωστόσο* or *όμως*.
  we-danced-despite-rain:
    order: We danced despite the rain.
    answer: Χορέψαμε παρά τη βροχή. | Παρά τη βροχή χορέψαμε.
    wrong: παρόλο
    why: The preposition *παρά* takes the accusative *τη βροχή*.
  whoever-phones-i-not-here:
    order: Whoever phones, I am not here.
    answer: Όποιος κι αν τηλεφωνήσει, δεν είμαι εδώ. | Δεν είμαι εδώ, όποιος κι αν τηλεφωνήσει.
    wrong: ποιος
    why: The phrase *όποιος κι αν* takes the simple form for a possible call.
  although-it-expensive-i-want:
    translate: Although it is expensive, I want it. (a neuter thing)
    answer: (Αν και/Παρόλο που/Παρότι/Μολονότι) είναι ακριβό, το θέλω. | Το θέλω, (αν και/παρόλο που/παρότι/μολονότι) είναι ακριβό.
    wrong: παρά
    why: The price is a fact, so use *αν και* or *παρόλο που*.
  even-if-you-leave-i:
    translate: Even if you leave, I will stay. (to a friend)
    answer: (Ακόμα/Ακόμη) (κι αν/και αν/και να) φύγεις, (εγώ) θα μείνω. | (Εγώ) θα μείνω, (ακόμα/ακόμη) (κι αν/και αν/και να) φύγεις (εσύ).
    wrong: παρόλο
    why: The departure is imagined, so *ακόμα κι αν* takes the simple form.
  despite-the-problems:
    translate: despite the problems
    answer: (παρά/παρ' όλα) τα προβλήματα
    wrong: των | που
    why: After *παρά*, the noun is in the accusative.
