title: Had done and was going to
note: |
  Two compound tenses look backwards and forwards from a moment in the past. The ending *-mişti* says that something had already happened. The ending *-ecekti* says that it was still ahead, and often implies that the plan fell through.

  | Person | Had gone | Was going to go |
  |---|---|---|
  | *ben* | *gitmiştim* | *gidecektim* |
  | *sen* | *gitmiştin* | *gidecektin* |
  | *o* | *gitmişti* | *gidecekti* |
  | *biz* | *gitmiştik* | *gidecektik* |
  | *siz* | *gitmiştiniz* | *gidecektiniz* |

  The negatives are *gitmemiştim* and *gitmeyecektim*. In questions the past moves onto the particle: *Gitmiş miydin?* The reference moment is often given by *-diğinde*, "when": *Vardığımızda film başlamıştı*, "When we arrived, the film had started".

  Turkish uses *-mişti* more widely than English uses "had", for anything that feels like a closed chapter or a reminder: *Sana söylemiştim*, "I told you so". With *az kalsın*, *-ecekti* means "nearly did".

  **Watch out:** *-mişti* carries no sense of hearsay. You can use it for things that you saw or did yourself.
vocabulary:
  - çoktan = long since, already
  - daha önce = before, previously
  - hiç = ever, never
  - az kalsın = nearly
  - düşmek = to fall
  - tam = just, exactly
  - henüz = yet
  - ama = but
  - söz vermek = to promise
  - hastalanmak = to fall ill
examples:
  - <Vardığımızda|when we arrived|time> <tren|the train|subject> <çoktan|already|time> <kalkmıştı|had left|verb>. = When we arrived, the train had already left.
  - <Seni|you|object> <arayacaktım|I was going to phone|verb> <ama|but|connector> <unuttum|I forgot|verb>. = I was going to call you, but I forgot.
exercises:
  when-we-arrived-film-had-started:
    choice: Vardığımızda film ___. = When we arrived, the film had started.
    answer: başlamıştı
    wrong: başlayacaktı | başlamışdı
    why: The earlier event takes *-mış* and the past, hardened after *ş*.
  i-was-going-to-come-yesterday-but-i-fell-ill:
    choice: Dün ___ ama hastalandım. = I was going to come yesterday, but I fell ill.
    answer: gelecektim
    wrong: gelmiştim | geleceğimdi
    why: An abandoned plan takes *-ecekti*, with the person last.
  i-had-never-seen-snow-before:
    choice: Daha önce hiç kar ___. = I had never seen snow before.
    answer: görmemiştim
    wrong: görmüştüm | görmeyecektim
    why: For "never", *hiç* needs a negative verb.
  i-nearly-fell:
    choice: Az kalsın ___. = I nearly fell.
    answer: düşecektim
    wrong: düşeceğim | düşmüşüm
    why: A near miss is something that "was going to" happen.
  ali-had-not-woken-up-yet:
    gap: Ali henüz ___. = Ali had not woken up yet. (uyanmak)
    answer: uyanmamıştı
    why: The negative comes before *-mıştı*.
  we-were-going-to-go-to-seaside-but-it-rained:
    gap: Biz denize ___ ama yağmur yağdı. = We were going to go to the seaside, but it rained. (gitmek)
    answer: gidecektik
    why: The failed plan takes *-ecekti* and *-k* for "we".
  you-had-promised-me:
    gap: Sen bana söz ___! = You had promised me! (vermek)
    answer: vermiştin | verdiydin
    why: A reminder of an earlier promise takes *-mişti*.
  had-you-been-to-istanbul-before:
    order: Had you been to Istanbul before? (polite)
    answer: Daha önce İstanbul'a gitmiş miydiniz? | İstanbul'a daha önce gitmiş miydiniz?
    wrong: misiniz
    why: The past and the person move onto the question particle.
  we-nearly-missed-plane:
    order: We nearly missed the plane.
    answer: Az kalsın uçağı kaçıracaktık. | Uçağı az kalsın kaçıracaktık.
    wrong: kaçıracağız
    why: The phrase *az kalsın* pairs with *-acaktı* for something that did not happen.
  i-had-forgotten:
    translate: I had forgotten.
    answer: (/Ben) unutmuştum.
    why: Both endings follow the *u* of the stem.
  what-were-you-going-to-say:
    translate: What were you going to say? (to a friend)
    answer: (/Sen) ne (söyleyecektin/diyecektin)?
    why: An intention in the past takes *-ecekti*.
  we-had-bought-tickets:
    translate: We had bought the tickets.
    answer: (/Biz) biletleri (/satın) almıştık.
    why: The purchase was complete by then, so it takes *-mıştı*.
