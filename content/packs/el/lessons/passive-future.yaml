title: Verbs in -μαι after θα and να
note: |
  To find the simple form of a verb in *-μαι*, start from its past. Remove *-ηκα* and add the stressed endings *-ώ, -είς, -εί, -ούμε, -είτε, -ούν*.

  | Past | After θα or να | English |
  |---|---|---|
  | *σηκώθηκα* | *σηκωθώ* | get up |
  | *κοιμήθηκα* | *κοιμηθώ* | sleep |
  | *ξεκουράστηκα* | *ξεκουραστώ* | rest |
  | *σκέφτηκα* | *σκεφτώ* | think |
  | *συναντήθηκα* | *συναντηθώ* | meet up |

  Aspect works as it does for every other verb. *Θα σηκωθώ νωρίς* is about one morning, while *θα σηκώνομαι νωρίς* announces a habit. The same form also translates English "will be done": *θα χτιστεί*, "it will be built".

  Three common verbs go their own way: *έρχομαι* gives *έρθω*, *κάθομαι* gives *καθίσω*, and *γίνομαι*, "become", gives *γίνω*.

  **Watch out:** the endings look active. The stress and the *θ* or *τ* before the ending separate *θα σηκωθώ*, "I will get up", from *θα σηκώσω*, "I will lift".
vocabulary:
  - ξεκουράζομαι = I rest = xekourázomai
  - συναντιέμαι = I meet up = synantiémai
  - ετοιμάζομαι = I get ready = etoimázomai
  - γίνομαι = I become = gínomai
  - λίγο = a little = lígo
examples:
  - <Θα συναντηθούμε|we will meet|verb> <στον σταθμό|at the station|place>. = We will meet at the station. = Tha synantithoúme ston stathmó.
  - <Θέλω|I want|verb> <να|that|particle> <ξεκουραστώ|I rest|verb> <λίγο|a little|detail>. = I want to rest a little. = Thélo na xekourastó lígo.
exercises:
  tomorrow-i-will-get-up:
    choice: Αύριο θα ___ στις πέντε. = Tomorrow I will get up at five. = Ávrio tha ___ stis pénte.
    answer: σηκωθώ
    wrong: σηκώσω | σηκώθηκα
    why: The stem of *σηκώθηκα* takes a stressed *-ώ*.
  you-must-sleep-eight-hours:
    choice: Πρέπει να ___ οχτώ ώρες κάθε βράδυ. = You must sleep eight hours every night. = Prépei na ___ ochtó óres káthe vrády.
    answer: κοιμάσαι
    wrong: κοιμηθείς | κοιμήθηκες
    why: A nightly habit keeps the present form.
  hotel-will-be-built-here:
    choice: Εδώ θα ___ ένα ξενοδοχείο. = A hotel will be built here. = Edó tha ___ éna xenodocheío.
    answer: χτιστεί
    wrong: χτίσει | χτίστηκε
    why: The passive future uses the stem of *χτίστηκε*.
  eleni-wants-become-doctor:
    choice: Η Ελένη θέλει να ___ γιατρός. = Eleni wants to become a doctor. = I Eléni thélei na ___ giatrós.
    answer: γίνει
    wrong: γίνεται | γίνω
    why: The simple form of *γίνομαι* is the irregular *γίνω*, here with *-ει*.
  they-will-get-married-in:
    gap: Θα ___ το καλοκαίρι. = They will get married in the summer. = Tha ___ to kalokaíri.
    answer: (παντρευτούν/παντρευτούνε)
    wrong: παντρεύτηκαν | παντρέψουν
    why: Take *-ηκα* off *παντρεύτηκα* and add *-ούν*.
  you-will-need-car-in:
    gap: Θα ___ αυτοκίνητο στην Κρήτη. = You will need a car in Crete. (polite, simple future) = Tha ___ aftokínito stin Kríti.
    answer: χρειαστείτε
    wrong: χρειαστήκατε | χρειαστεί
    why: The stem of *χρειάστηκα* takes polite *-είτε*.
  i-cant-remember-his-name:
    gap: Δεν μπορώ να ___ το όνομά του. = I can't remember his name. = Den boró na ___ to ónomá tou.
    answer: θυμηθώ
    wrong: θυμήθηκα | θυμηθεί
    why: Recalling a name is a single event, so use the simple form.
  i-will-think-about-it:
    order: I will think about it.
    answer: Θα το σκεφτώ.
    wrong: σκέφτηκα
    why: The pronoun *το* goes between *θα* and *σκεφτώ*.
  we-must-get-ready-now:
    order: We must get ready now.
    answer: Πρέπει να ετοιμαστούμε τώρα. | Τώρα πρέπει να ετοιμαστούμε. | Πρέπει τώρα να ετοιμαστούμε.
    wrong: ετοιμάσουμε
    why: We are preparing ourselves, so the stem is the passive *ετοιμαστ-*.
  i-want-sleep:
    translate: I want to sleep. (now)
    answer: (/Εγώ) θέλω να κοιμηθώ (/τώρα).
    wrong: κοιμάμαι
    why: One sleep takes the simple form *κοιμηθώ*.
  where-will-we-meet:
    translate: Where will we meet?
    answer: Πού θα (συναντηθούμε/βρεθούμε); | Εμείς πού θα (συναντηθούμε/βρεθούμε); | Πού θα (συναντηθούμε/βρεθούμε) εμείς;
    wrong: συναντηθήκαμε
    why: Meeting each other once takes the passive stem with *-ούμε*.
  you-must-rest:
    translate: You must rest. (to a friend, this once)
    answer: (/Εσύ) πρέπει να ξεκουραστείς.
    wrong: ξεκουράστηκες
    why: The friendly ending on the passive stem is *-είς*.
