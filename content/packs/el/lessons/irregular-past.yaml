title: Irregular past forms
note: |
  As in English, the commonest verbs have irregular pasts. The endings are the usual ones, *-α, -ες, -ε, -αμε, -ατε, -αν*, so you need to learn only the "I" form. Many of them share a stem with the simple future, so it helps to learn the three forms of each verb together.

  | Present | Future | Past |
  |---|---|---|
  | *πάω* | *θα πάω* | *πήγα* |
  | *βλέπω* | *θα δω* | *είδα* |
  | *λέω* | *θα πω* | *είπα* |
  | *τρώω* | *θα φάω* | *έφαγα* |
  | *πίνω* | *θα πιω* | *ήπια* |
  | *παίρνω* | *θα πάρω* | *πήρα* |
  | *έρχομαι* | *θα έρθω* | *ήρθα* |
  | *βρίσκω* | *θα βρω* | *βρήκα* |
  | *φεύγω* | *θα φύγω* | *έφυγα* |

  Add *έκανα*, "I did", *έμεινα*, "I stayed", and *έδωσα*, "I gave". An opening *έ-* drops in the longer forms (*φάγαμε*), but *εί-* and *ή-* stay (*είδαμε, ήρθαμε*).

  **Watch out:** one letter separates *πήγα*, "I went", from *πήρα*, "I took", and *είδα*, "I saw", from *είπα*, "I said".
tip: Two of these pasts make a fixed exchange. A host says *καλώς ήρθατε*, "it is well that you came", and the guests reply *καλώς σας βρήκαμε*, "it is well that we found you".
vocabulary:
  - πήγα = I went = píga
  - είδα = I saw = eída
  - είπα = I said = eípa
  - έφαγα = I ate = éfaga
  - ήπια = I drank = ípia
  - πήρα = I took = píra
  - ήρθα = I came = írtha
  - βρήκα = I found = vríka
  - έφυγα = I left = éfyga
  - ταινία = film = tainía
  - πέρυσι = last year = pérysi
examples:
  - <Πέρυσι|last year|time> <πήγαμε|we went|verb> <στην Κρήτη|to the Crete|place>. = Last year we went to Crete. = Pérysi pígame stin Kríti.
  - <Τι|what|question> <σου|to you|recipient> <είπε|said|verb> <ο γιατρός|the doctor|subject>; = What did the doctor tell you? = Ti sou eípe o giatrós?
exercises:
  yesterday-i-saw-lovely-film:
    choice: Χτες ___ μια ωραία ταινία. = Yesterday I saw a lovely film. = Chtes ___ mia oraía tainía.
    answer: είδα
    wrong: είπα | ήπια
    why: The past of *βλέπω* is *είδα*, related to *θα δω*.
  eleni-took-taxi:
    choice: Η Ελένη ___ ταξί. = Eleni took a taxi. = I Eléni ___ taxí.
    answer: πήρε
    wrong: πήγε | πάρει
    why: The past of *παίρνω* keeps its *ρ*.
  when-did-you-come-greece:
    choice: Πότε ___ στην Ελλάδα; = When did you come to Greece? (polite) = Póte ___ stin Elláda?
    answer: ήρθατε
    wrong: έρθετε | ελάτε
    why: The past *ήρθα* keeps its *ή-* in every person.
  we-ate-in-taverna:
    choice: ___ σε μια ταβέρνα. = We ate in a taverna. = ___ se mia tavérna.
    answer: Φάγαμε
    wrong: Φύγαμε | Φάμε
    why: The past *έφαγα* loses its *έ-* in the "we" form.
  did-you-find-your-keys:
    gap: ___ τα κλειδιά σου; = Did you find your keys? = ___ ta kleidiá sou?
    answer: Βρήκες
    wrong: Βρεις | Βρήκα
    why: The past of *βρίσκω* is *βρήκα*, here with friendly *-ες*.
  children-drank-their-milk:
    gap: Τα παιδιά ___ το γάλα τους. = The children drank their milk. = Ta paidiá ___ to gála tous.
    answer: ήπιαν | ήπιανε
    wrong: είπαν | πίνουν
    why: The past of *πίνω* is *ήπια*, with *-αν* for "they".
  ferry-left-at-eight:
    gap: Το πλοίο ___ στις οχτώ. = The ferry left at eight. (φεύγω) = To ploío ___ stis ochtó.
    answer: έφυγε
    wrong: έφαγε | φύγει
    why: The past *έφυγε* has the same stem as *θα φύγω*.
  he-didnt-tell-me-truth:
    order: He didn't tell me the truth.
    answer: Δεν μου είπε την αλήθεια.
    wrong: είδε
    why: The past of *λέει* is *είπε*.
  my-friends-came-yesterday:
    order: My friends came yesterday.
    answer: Οι φίλοι μου ήρθαν χτες. | Ήρθαν χτες οι φίλοι μου. | Χτες ήρθαν οι φίλοι μου. | Ήρθαν οι φίλοι μου χτες. | Χτες οι φίλοι μου ήρθαν.
    wrong: έρθουν
    why: The past "they" form of *έρχομαι* is *ήρθαν*.
  i-went-athens:
    translate: I went to Athens.
    answer: (/Εγώ) πήγα στην Αθήνα. | Στην Αθήνα πήγα.
    wrong: πήρα
    why: The past of *πάω* is *πήγα*, with the *γ* of *πηγαίνω*.
  what-did-you-eat:
    translate: What did you eat? (to a friend)
    answer: Τι έφαγες (/εσύ); | Εσύ τι έφαγες;
    wrong: έφυγες
    why: The past of *τρώω* is *έφαγα*, here with *-ες*.
  we-saw-nikos:
    translate: We saw Nikos.
    answer: (/Εμείς) είδαμε (τον/το) Νίκο. | (Τον/Το) Νίκο είδαμε.
    wrong: είπαμε | Νίκος
    why: The form *είδαμε* keeps its *εί-*, and Nikos is the object.
