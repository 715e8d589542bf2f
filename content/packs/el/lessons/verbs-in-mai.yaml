title: Verbs in -μαι
note: |
  A large family of verbs ends in *-μαι*, with endings much like those of *είμαι*.

  | Person | Come | Sleep |
  |---|---|---|
  | *εγώ* | *έρχομαι* | *κοιμάμαι* |
  | *εσύ* | *έρχεσαι* | *κοιμάσαι* |
  | *αυτός, αυτή* | *έρχεται* | *κοιμάται* |
  | *εμείς* | *ερχόμαστε* | *κοιμόμαστε* |
  | *εσείς* | *έρχεστε* | *κοιμάστε* |
  | *αυτοί, αυτές* | *έρχονται* | *κοιμούνται* |

  Most follow *έρχομαι*, including *κάθομαι*, "sit", and *χρειάζομαι*, "need". A few follow *κοιμάμαι*, including *θυμάμαι*, "remember", and *φοβάμαι*, "be afraid".

  Grammars call these endings passive, but many such verbs have an ordinary active meaning. Others describe something that you do to yourself, where English uses "get": *σηκώνω* is "I lift" and *σηκώνομαι* is "I get up". In the same way, *ντύνω* is "I dress someone" and *ντύνομαι* is "I get dressed". Notice that the stress moves in the "we" form.

  **Watch out:** the ending *-εται* sounds exactly like the *-ετε* of *μένετε*, but it means "he" or "she", not "you".
tip: Greece has official afternoon quiet hours, from three to half past five in summer. Many people nap then, so avoid phoning someone at home.
vocabulary:
  - έρχομαι = I come = érchomai
  - κάθομαι = I sit = káthomai
  - χρειάζομαι = I need = chreiázomai
  - σηκώνομαι = I get up = sikónomai
  - κοιμάμαι = I sleep = koimámai
  - θυμάμαι = I remember = thymámai
  - φοβάμαι = I am afraid = fovámai
  - νωρίς = early = norís
  - βοήθεια = help = voítheia
examples:
  - <Σηκώνομαι|I get up|verb> <στις εφτά|at the seven|time>. = I get up at seven. = Sikónomai stis eftá.
  - <Το παιδί|the child|subject> <κοιμάται|sleeps|verb>. = The child is sleeping. = To paidí koimátai.
exercises:
  bus-coming:
    choice: Το λεωφορείο ___. = The bus is coming. = To leoforeío ___.
    answer: έρχεται
    wrong: έρχεστε | έρχομαι
    why: A singular "it" takes *-εται*.
  what-time-you-get-up:
    choice: Τι ώρα ___; = What time do you get up? (to a friend) = Ti óra ___?
    answer: σηκώνεσαι
    wrong: σηκώνεις | σηκώνεται
    why: Getting yourself up needs *-εσαι*. The form *σηκώνεις* means "you lift".
  children-go-sleep-early:
    choice: Τα παιδιά ___ νωρίς. = The children go to sleep early. = Ta paidiá ___ norís.
    answer: κοιμούνται
    wrong: κοιμάται | κοιμόμαστε
    why: The "they" form of *κοιμάμαι* ends in *-ούνται*.
  you-need-help:
    choice: ___ βοήθεια; = Do you need help? (polite) = ___ voítheia?
    answer: Χρειάζεστε
    wrong: Χρειάζεται | Χρειάζομαι
    why: Polite "you" ends in *-εστε* in this family.
  we-sitting-here:
    gap: Εμείς ___ εδώ. = We are sitting here. (κάθομαι) = Emeís ___ edó.
    answer: καθόμαστε
    wrong: κάθονται | κάθεστε
    why: In the "we" form, the stress moves to *-όμαστε*.
  anna-doesnt-remember-my-name:
    gap: Η Άννα δεν ___ το όνομά μου. = Anna doesn't remember my name. = I Ánna den ___ to ónomá mou.
    answer: θυμάται
    wrong: θυμάμαι | θυμάστε
    why: The verb *θυμάμαι* follows *κοιμάμαι*, with *-άται* for "she".
  our-friends-coming-today:
    gap: Οι φίλοι μας ___ σήμερα. = Our friends are coming today. = Oi fíloi mas ___ símera.
    answer: έρχονται
    wrong: έρχεται | ερχόμαστε
    why: A plural subject takes *-ονται*.
  my-father-gets-up-early:
    order: My father gets up early.
    answer: Ο πατέρας μου σηκώνεται νωρίς. | Σηκώνεται νωρίς ο πατέρας μου.
    wrong: σηκώνει
    why: He gets himself up, so the verb is *σηκώνεται*.
  we-need-taxi:
    order: We need a taxi.
    answer: Χρειαζόμαστε ένα ταξί. | Ένα ταξί χρειαζόμαστε. | Χρειαζόμαστε ταξί.
    wrong: χρειάζονται
    why: Despite its ending, *χρειαζόμαστε* takes an ordinary object.
  i-coming-now:
    translate: I am coming now.
    answer: (/Εγώ) έρχομαι τώρα. | Τώρα (/εγώ) έρχομαι.
    wrong: είμαι | έρχεται
    why: The "I" form ends in *-ομαι* and needs no "am".
  are-you-sleeping:
    translate: Are you sleeping? (to a friend)
    answer: (/Εσύ) κοιμάσαι;
    wrong: κοιμάται | είσαι
    why: The friendly form ends in *-σαι*, just like *είσαι*.
  i-not-afraid:
    translate: I am not afraid.
    answer: (/Εγώ) (δεν/δε) (φοβάμαι/φοβούμαι).
    wrong: είμαι
    why: The verb *φοβάμαι* means "I am afraid" on its own.
