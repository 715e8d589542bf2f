level: B1
title: Back from the holidays
setting: A tsipouro bar on the waterfront in Volos, catching up with a friend in September.
partner: { name: Marina, role: friend }
goals:
  describe-trip: Say where you went and how it was
  tell-mishap: Tell a story about something that went wrong
  give-advice: Give Marina advice for her own trip
phrases:
  - <Πέρασα|I passed|verb> <υπέροχα|wonderfully|detail>. = I had a wonderful time. = Pérasa ypérocha.
  - <Δεν|not|negation> <θα πιστέψεις|you will believe|verb> <τι|what|question> <έγινε|happened|verb>! = You won't believe what happened! = Den tha pistépseis ti égine!
  - <Έχεις πάει|have you gone|verb> <ποτέ|ever|time>; = Have you ever been? = Écheis páei poté?
  - <Στη θέση σου|in the place your|detail>, <θα πήγαινα|I would go|verb> <τον Ιούνιο|the June|time>. = If I were you, I'd go in June. = Sti thési sou, tha pígaina ton Ioúnio.
dialogue:
  - partner: <Χαθήκαμε|we got lost|expression>! <Πού|where|question> <πήγες|you went|verb> <διακοπές|holidays|detail> <φέτος|this year|time>; = Long time no see! Where did you go on holiday this year? = Chathíkame! Poú píges diakopés fétos?
  - learner: <Στην Ικαρία|to the Ikaria|place>. <Δεν|not|negation> <είχα ξαναπάει|I had gone again|verb> <και|and|connector> <ενθουσιάστηκα|I was thrilled|verb>. = To Ikaria. I'd never been before and I loved it. = Stin Ikaría. Den eícha xanapáei kai enthousiástika.
    goal: describe-trip
  - partner: <Ζηλεύω|I envy|verb>! <Πήγαν|went|verb> <όλα|all|subject> <καλά|well|detail>; = I'm jealous! Did everything go well? = Zilévo! Pígan óla kalá?
  - learner: <Σχεδόν|almost|detail>. <Την τελευταία μέρα|the last day|time>, <όταν|when|connector> <έφτασα|I arrived|verb> <στο λιμάνι|at the port|place>, <το πλοίο|the ship|subject> <είχε φύγει|had left|verb>. = Almost. On the last day, when I got to the port, the ferry had left. = Schedón. Tin teleftaía méra, ótan éftasa sto limáni, to ploío eíche fýgei.
    goal: tell-mishap
  - partner: <Σοβαρά|seriously|expression>; <Και|and|connector> <πού|where|question> <κοιμήθηκες|you slept|verb>; = Seriously? So where did you sleep? = Sovará? Kai poú koimíthikes?
  - learner: <Με|me|object> <φιλοξένησε|hosted|verb> <μια οικογένεια|a family|subject> <που|that|connector> <είχα γνωρίσει|I had met|verb> <σε ένα πανηγύρι|at a village festival|place>. = A family I'd met at a village festival put me up. = Me filoxénise mia oikogéneia pou eícha gnorísei se éna panigýri.
  - partner: <Τι τύχη|what luck|expression>! <Σκέφτομαι|I think|verb> <να πάω|that I go|verb> <του χρόνου|next year|time>. <Τι|what|question> <με|me|object> <συμβουλεύεις|you advise|verb>; = What luck! I'm thinking of going next year. What do you advise? = Ti týchi! Skéftomai na páo tou chrónou. Ti me symvouléveis?
  - learner: <Στη θέση σου|in the place your|detail>, <θα νοίκιαζα|I would rent|verb> <αυτοκίνητο|car|object>. = If I were you, I'd hire a car. = Sti thési sou, tha noíkiaza aftokínito.
    goal: give-advice
  - partner: <Καλή ιδέα|good idea|expression>. <Έβγαλες|you took out|verb> <φωτογραφίες|photographs|object>; = Good idea. Did you take any photos? = Kalí idéa. Évgales fotografíes?
  - learner: <Πολλές|many|object>! <Θα|will|particle> <σου|to you|recipient> <τις|them|object> <δείξω|I show|verb> <αφού|after|connector> <παραγγείλουμε|we order|verb>. = Lots! I'll show you them after we order. = Pollés! Tha sou tis deíxo afoú parangeíloume.
  - partner: <Έγινε|it is done|expression>. <Σήμερα|today|time> <κερνάω|treat|verb> <εγώ|I|subject>! = Deal. It's my treat today! = Égine. Símera kernáo egó!
