title: 'The present perfect: έχω γράψει'
note: |
  The present perfect is *έχω* plus a fixed form of the verb. That form is the same as the "he" form of the simple future: *θα γράψει* gives *έχω γράψει*, "I have written".

  | Future | Perfect | English |
  |---|---|---|
  | *θα δει* | *έχω δει* | I have seen |
  | *θα πάει* | *έχεις πάει* | you have been |
  | *θα φάει* | *έχουμε φάει* | we have eaten |
  | *θα κοιμηθεί* | *έχουν κοιμηθεί* | they have slept |

  Only *έχω* changes. Negatives and pronouns go before it: *Δεν το έχω δει*.

  Use this tense for experiences and for results that matter now, often with *ήδη*, "already", *ακόμα*, "yet", or *ποτέ*, which means "ever" in a question and "never" with *δεν*. The simple past is often possible too.

  **Watch out:** for something that is still going on, Greek uses the present. "I have lived here for two years" is *Μένω εδώ δύο χρόνια*.
tip: Asked *έχεις δοκιμάσει ούζο;* you may be about to get a glass. It is sipped slowly, usually with water or ice, and traditionally with small plates of food called *μεζέδες*.
vocabulary:
  - ήδη = already = ídi
  - ακόμα = still, yet = akóma
  - δοκιμάζω = I try, I taste = dokimázo
  - χρόνια = years = chrónia
  - αυτό το βιβλίο = this book (the article stays) = aftó to vivlío
  - ούζο = ouzo = oúzo
  - Κύπρος = Cyprus = Kýpros
examples:
  - <Έχεις πάει|have you gone|verb> <ποτέ|ever|time> <στην Κύπρο|to the Cyprus|place>; = Have you ever been to Cyprus? = Écheis páei poté stin Kýpro?
  - <Δεν|not|negation> <έχουμε φάει|we have eaten|verb> <ακόμα|yet|time>. = We haven't eaten yet. = Den échoume fáei akóma.
exercises:
  i-have-read-this-book:
    choice: Έχω ___ αυτό το βιβλίο. = I have read this book. = Écho ___ aftó to vivlío.
    answer: διαβάσει
    wrong: διαβάσω | διάβασα
    why: The form after *έχω* ends in *-ει* whoever the subject is.
  children-have-already-left:
    choice: Τα παιδιά ___ ήδη φύγει. = The children have already left. = Ta paidiá ___ ídi fýgei.
    answer: έχουν
    wrong: έχει | είναι
    why: Only *έχω* shows the person, here "they".
  have-you-ever-tried-ouzo:
    choice: Έχετε ___ ποτέ ούζο; = Have you ever tried ouzo? = Échete ___ poté oúzo?
    answer: δοκιμάσει
    wrong: δοκιμάζει | δοκιμάσετε
    why: The fixed form uses the simple stem and takes no personal ending.
  i-have-lived-in-athens:
    choice: ___ στην Αθήνα από το 2020. = I have lived in Athens since 2020, and still do. = ___ stin Athína apó to 2020.
    answer: Μένω
    wrong: Έμεινα | Έμενα
    why: The situation continues, so Greek uses the present.
  i-havent-seen-this-film:
    gap: Δεν έχω ___ αυτή την ταινία. = I haven't seen this film. = Den écho ___ aftí tin tainía.
    answer: δει
    wrong: δω | είδα
    why: The fixed form comes from *θα δει*.
  bus-hasnt-come-yet:
    gap: Το λεωφορείο δεν έχει ___ ακόμα. = The bus hasn't come yet. = To leoforeío den échei ___ akóma.
    answer: έρθει | έλθει | φτάσει
    wrong: ήρθε | έρχεται
    why: The fixed form of *έρχομαι* is *έρθει*.
  we-have-already-paid:
    gap: Εμείς ___ ήδη πληρώσει. = We have already paid. = Emeís ___ ídi plirósei.
    answer: έχουμε
    wrong: έχουν | είμαστε
    why: The helper takes the "we" ending, while *πληρώσει* stays fixed.
  i-have-never-been-crete:
    order: I have never been to Crete.
    answer: Δεν έχω πάει ποτέ στην Κρήτη. | Ποτέ δεν έχω πάει στην Κρήτη. | Δεν έχω πάει στην Κρήτη ποτέ. | Στην Κρήτη δεν έχω πάει ποτέ. | Δεν έχω ποτέ πάει στην Κρήτη.
    wrong: πάω
    why: For "never", Greek needs both *δεν* and *ποτέ*.
  we-havent-found-it-yet:
    order: We haven't found it yet.
    answer: Δεν το έχουμε βρει ακόμα. | Ακόμα δεν το έχουμε βρει. | Δεν το έχουμε ακόμα βρει.
    wrong: βρούμε
    why: The pronoun goes before *έχουμε*.
  i-have-lost-my-keys:
    translate: I have lost my keys. (use the perfect)
    answer: (/Εγώ) έχω χάσει τα κλειδιά μου.
    wrong: χάσω
    why: The result matters now, and the fixed form is *χάσει*.
  have-you-finished:
    translate: Have you finished? (to a friend, use the perfect)
    answer: (/Εσύ) έχεις τελειώσει;
    wrong: τελειώσεις
    why: Only *έχεις* takes the "you" ending.
  they-have-bought-house:
    translate: They have bought a house. (use the perfect)
    answer: (/Αυτοί/Αυτές/Εκείνοι/Εκείνες) (έχουν/έχουνε) (αγοράσει/πάρει) (ένα) σπίτι.
    wrong: αγοράσουν
    why: The helper is plural, but *αγοράσει* never changes.
