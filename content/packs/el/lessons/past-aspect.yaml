title: 'Telling a story: which past?'
note: |
  A story needs both past tenses. The imperfect paints the background: what was going on, or what used to happen. The simple past reports the events that move the story on.

  | Background or habit | Event |
  |---|---|
  | *διάβαζα*, I was reading | *διάβασα*, I read |
  | *έτρωγα*, I was eating | *έφαγα*, I ate |
  | *έφευγα*, I was leaving | *έφυγα*, I left |

  The two often meet in one sentence: *Έτρωγα όταν χτύπησε το τηλέφωνο*, "I was eating when the phone rang". The word *ενώ*, "while", points to the imperfect, and *ξαφνικά*, "suddenly", to the simple past. A counted number of times is a completed whole: *Πήγα τρεις φορές*.

  **Watch out:** English uses its plain past for habits too, as in "I drank tea every morning". Greek needs the imperfect there: *Έπινα τσάι κάθε πρωί*.
vocabulary:
  - όταν = when = ótan
  - ενώ = while = enó
  - ξαφνικά = suddenly = xafniká
  - χτυπάω = I ring, I knock = chtypáo
  - βρέχει = it rains = vréchei
  - φορά = time, occasion = forá
  - μετά = afterwards = metá
examples:
  - <Μαγείρευα|I was cooking|verb> <όταν|when|connector> <ήρθε|came|verb> <η Άννα|the Anna|subject>. = I was cooking when Anna came. = Mageíreva ótan írthe i Ánna.
  - <Φάγαμε|we ate|verb> <και|and|connector> <μετά|afterwards|time> <φύγαμε|we left|verb>. = We ate and then we left. = Fágame kai metá fýgame.
exercises:
  i-was-reading-when-phone:
    choice: ___ όταν χτύπησε το τηλέφωνο. = I was reading when the phone rang. = ___ ótan chtýpise to tiléfono.
    answer: Διάβαζα
    wrong: Διάβασα | Διαβάζω
    why: The reading was already in progress, so it is imperfect.
  suddenly-door-opened:
    choice: Ξαφνικά ___ η πόρτα. = Suddenly the door opened. = Xafniká ___ i pórta.
    answer: άνοιξε
    wrong: άνοιγε | ανοίξει
    why: A sudden event takes the simple past.
  grandma-drank-coffee-every-morning:
    choice: Η γιαγιά ___ καφέ κάθε πρωί. = Grandma drank coffee every morning. = I giagiá ___ kafé káthe proí.
    answer: έπινε
    wrong: ήπιε | πιει
    why: A habit takes the imperfect, even where English says "drank".
  yesterday-i-phoned-you-three:
    choice: Χτες σου ___ τρεις φορές. = Yesterday I phoned you three times. = Chtes sou ___ treis forés.
    answer: τηλεφώνησα
    wrong: τηλεφωνούσα | τηλεφωνήσω
    why: Three counted calls make a completed whole.
  while-i-was-driving-i:
    gap: Ενώ ___, είδα τον Νίκο. = While I was driving, I saw Nikos. = Enó ___, eída ton Níko.
    answer: οδηγούσα | οδήγαγα
    wrong: οδήγησα | οδηγώ
    why: The driving is the background, introduced by *ενώ*.
  it-was-raining-when-we:
    gap: Έβρεχε όταν ___ στο χωριό. = It was raining when we arrived in the village. (φτάνω) = Évreche ótan ___ sto chorió.
    answer: φτάσαμε | φθάσαμε
    wrong: φτάναμε | φτάσουμε
    why: The rain is the background, and arriving is the event.
  when-i-was-child-i:
    gap: Όταν ήμουν παιδί, ___ ψάρι κάθε εβδομάδα. = When I was a child, I ate fish every week. = Ótan ímoun paidí, ___ psári káthe evdomáda.
    answer: έτρωγα
    wrong: έφαγα | τρώω
    why: A weekly childhood habit needs the imperfect.
  he-paid-and-left:
    order: He paid and left.
    answer: Πλήρωσε και έφυγε.
    wrong: έφευγε
    why: Two events in sequence both take the simple past.
  i-was-sleeping-when-you:
    order: I was sleeping when you came.
    answer: Κοιμόμουν όταν ήρθες. | Όταν ήρθες κοιμόμουν.
    wrong: έρθεις
    why: The sleep was in progress, and *ήρθες* interrupted it.
  we-were-eating-when-he:
    translate: We were eating when he phoned.
    answer: (/Εμείς) (τρώγαμε/τρώγαμε,) όταν (/αυτός/εκείνος) (τηλεφώνησε/πήρε τηλέφωνο/πήρε). | Όταν (/αυτός/εκείνος) (τηλεφώνησε/πήρε τηλέφωνο/πήρε), (/εμείς) τρώγαμε.
    wrong: φάγαμε
    why: The meal was under way, so use *τρώγαμε*.
  yesterday-i-lost-my-bag:
    translate: Yesterday I lost my bag.
    answer: (Χτες/Χθες/Εχθές/Εχτές) (/εγώ) έχασα την τσάντα μου. | (Εγώ) έχασα την τσάντα μου (χτες/χθες/εχθές/εχτές).
    wrong: έχανα
    why: Losing the bag happened once, so it is *έχασα*.
  i-worked-every-day:
    translate: I worked every day. (as a habit)
    answer: (/Εγώ) δούλευα (κάθε μέρα/κάθε ημέρα/καθημερινά). | (Κάθε μέρα/κάθε ημέρα/Καθημερινά) (/εγώ) δούλευα.
    wrong: δούλεψα
    why: A routine in the past keeps the present stem.
