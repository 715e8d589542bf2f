level: A2
words:
  erchomai:
    verb: έρχομαι = to come = érchomai
    forms: { simple past: ήρθα, simple future: θα έρθω }
    example: <Έρχεσαι|you come|verb> <μαζί μας|with us|detail>; = Are you coming with us? = Érchesai mazí mas?
    lesson: verbs-in-mai
  kathomai:
    verb: κάθομαι = to sit = káthomai
    forms: { simple past: κάθισα, simple future: θα καθίσω }
    example: <Κάθεται|sits|verb> <κανείς|anyone|subject> <εδώ|here|place>; = Is anyone sitting here? = Káthetai kaneís edó?
    lesson: verbs-in-mai
  koimamai:
    verb: κοιμάμαι = to sleep = koimámai
    forms: { simple past: κοιμήθηκα, simple future: θα κοιμηθώ }
    example: <Το μωρό|the baby|subject> <κοιμόταν|was sleeping|verb> <όταν|when|connector> <έφυγα|I left|verb>. = The baby was sleeping when I left. = To moró koimótan ótan éfyga.
    lesson: past-aspect
  thymamai:
    verb: θυμάμαι = to remember = thymámai
    forms: { simple past: θυμήθηκα, simple future: θα θυμηθώ }
    example: <Με|me|object> <θυμάσαι|you remember|verb>; = Do you remember me? = Me thymásai?
    lesson: object-pronouns
  chreiazomai:
    verb: χρειάζομαι = to need = chreiázomai
    forms: { simple past: χρειάστηκα, simple future: θα χρειαστώ }
    example: <Χρειαζόμαστε|we need|verb> <πετσέτες|towels|object>. = We need towels. = Chreiazómaste petsétes.
    lesson: verbs-in-mai
  fovamai:
    verb: φοβάμαι = to be afraid of = fovámai
    forms: { simple past: φοβήθηκα, simple future: θα φοβηθώ }
    example: <Μη|do not|negation> <φοβάσαι|you fear|verb> <τον σκύλο|the dog|object>. = Don't be afraid of the dog. = Mi fovásai ton skýlo.
    lesson: negation-with-min
  agorazo:
    verb: αγοράζω = to buy = agorázo
    forms: { simple past: αγόρασα, simple future: θα αγοράσω }
    example: <Από πού|from where|question> <το|it|object> <αγόρασες|you bought|verb>; = Where did you buy it? = Apó poú to agórases?
    lesson: simple-past
  poulao:
    verb: πουλάω = to sell = pouláo
    forms: { simple past: πούλησα, simple future: θα πουλήσω }
    example: <Θα πουλήσουμε|we will sell|verb> <το αυτοκίνητο|the car|object>. = We're going to sell the car. = Tha poulísoume to aftokínito.
    lesson: simple-future
  dino:
    verb: δίνω = to give = díno
    forms: { simple past: έδωσα, simple future: θα δώσω }
    example: <Του|to him|recipient> <έδωσα|I gave|verb> <δέκα ευρώ|ten euros|object>. = I gave him ten euros. = Tou édosa déka evró.
    lesson: indirect-pronouns
  ferno:
    verb: φέρνω = to bring = férno
    forms: { simple past: έφερα, simple future: θα φέρω }
    example: <Τι|what|question> <να φέρω|shall I bring|verb>; = What shall I bring? = Ti na féro?
    lesson: na-aspect
  stelno:
    verb: στέλνω = to send = stélno
    forms: { simple past: έστειλα, simple future: θα στείλω }
    example: <Θα|will|particle> <σου|to you|recipient> <στέλνω|I send|verb> <φωτογραφίες|photos|object> <κάθε μέρα|every day|time>. = I'll send you photos every day. = Tha sou stélno fotografíes káthe méra.
    lesson: future-aspect
  vrisko:
    verb: βρίσκω = to find = vrísko
    forms: { simple past: βρήκα, simple future: θα βρω }
    example: <Πού|where|question> <τα|them|object> <βρήκες|you found|verb>; = Where did you find them? = Poú ta vríkes?
    lesson: irregular-past
  chano:
    verb: χάνω = to lose, to miss = cháno
    forms: { simple past: έχασα, simple future: θα χάσω }
    note: For missing a bus. "I miss you" is *μου λείπεις*.
    example: <Έχασα|I lost|verb> <το πορτοφόλι μου|the wallet my|object>. = I lost my wallet. = Échasa to portofóli mou.
    lesson: simple-past
  psachno:
    verb: ψάχνω = to look for = psáchno
    forms: { simple past: έψαξα, simple future: θα ψάξω }
    example: <Σε|you|object> <έψαχνα|I was looking for|verb> <όλο το πρωί|all the morning|time>. = I was looking for you all morning. = Se épsachna ólo to proí.
    lesson: imperfect
  vazo:
    verb: βάζω = to put = vázo
    forms: { simple past: έβαλα, simple future: θα βάλω }
    example: <Μη|do not|negation> <βάλεις|you put|verb> <ζάχαρη|sugar|object>. = Don't put any sugar in. = Mi váleis záchari.
    lesson: negation-with-min
  vgaino:
    verb: βγαίνω = to go out = vgaíno
    forms: { simple past: βγήκα, simple future: θα βγω }
    example: <Θέλεις|you want|verb> <να βγούμε|that we go out|verb> <απόψε|tonight|time>; = Do you want to go out tonight? = Théleis na vgoúme apópse?
    lesson: na-aspect
  baino:
    verb: μπαίνω = to go in = baíno
    forms: { simple past: μπήκα, simple future: θα μπω }
    example: <Μπήκαμε|we entered|verb> <σε λάθος τρένο|in wrong train|place>. = We got on the wrong train. = Bíkame se láthos tréno.
    lesson: irregular-past
  ftano:
    verb: φτάνω = to arrive, to be enough = ftáno
    forms: { simple past: έφτασα, simple future: θα φτάσω }
    example: <Πότε|when|question> <φτάσατε|you arrived|verb>; = When did you arrive? = Póte ftásate?
    lesson: simple-past
  gyrizo:
    verb: γυρίζω = to return, to turn = gyrízo
    forms: { simple past: γύρισα, simple future: θα γυρίσω }
    example: <Θα γυρίσω|I will return|verb> <την Κυριακή|the Sunday|time>. = I'll be back on Sunday. = Tha gyríso tin Kyriakí.
    lesson: simple-future
  archizo:
    verb: αρχίζω = to begin = archízo
    forms: { simple past: άρχισα, simple future: θα αρχίσω }
    example: <Άρχισε|it began|verb> <να βρέχει|that it rains|verb>. = It started raining. = Árchise na vréchei.
    lesson: na-aspect
  teleiono:
    verb: τελειώνω = to finish = teleióno
    forms: { simple past: τελείωσα, simple future: θα τελειώσω }
    example: <Τι ώρα|what hour|question> <θα τελειώσεις|will you finish|verb>; = What time will you finish? = Ti óra tha teleióseis?
    lesson: simple-future
  xypnao:
    verb: ξυπνάω = to wake up = xypnáo
    forms: { simple past: ξύπνησα, simple future: θα ξυπνήσω }
    example: <Μη|do not|negation> <με|me|object> <ξυπνήσεις|you wake|verb> <νωρίς|early|time>. = Don't wake me early. = Mi me xypníseis norís.
    lesson: negation-with-min
  xechnao:
    verb: ξεχνάω = to forget = xechnáo
    forms: { simple past: ξέχασα, simple future: θα ξεχάσω }
    example: <Ξέχασα|I forgot|verb> <την ομπρέλα μου|the umbrella my|object>. = I forgot my umbrella. = Xéchasa tin ompréla mou.
    lesson: simple-past
  rotao:
    verb: ρωτάω = to ask (a question) = rotáo
    forms: { simple past: ρώτησα, simple future: θα ρωτήσω }
    example: <Μπορώ|I can|verb> <να ρωτήσω|that I ask|verb> <κάτι|something|object>; = May I ask something? = Boró na rotíso káti?
    lesson: na-aspect
  zitao:
    verb: ζητάω = to ask for = zitáo
    forms: { simple past: ζήτησα, simple future: θα ζητήσω }
    note: For requests. Questions take *ρωτάω*.
    example: <Ζητήσαμε|we asked for|verb> <τον λογαριασμό|the bill|object>. = We asked for the bill. = Zitísame ton logariasmó.
    lesson: simple-past
  voithao:
    verb: βοηθάω = to help = voitháo
    forms: { simple past: βοήθησα, simple future: θα βοηθήσω }
    example: <Με|me|object> <βοηθάς|you help|verb> <λίγο|a little|detail>; = Can you give me a hand? = Me voithás lígo?
    lesson: object-pronouns
  mageirevo:
    verb: μαγειρεύω = to cook = mageirévo
    forms: { simple past: μαγείρεψα, simple future: θα μαγειρέψω }
    example: <Ποιος|who|question> <θα μαγειρέψει|will cook|verb> <σήμερα|today|time>; = Who is going to cook today? = Poios tha mageirépsei símera?
    lesson: simple-future
  kolympao:
    verb: κολυμπάω = to swim = kolympáo
    forms: { simple past: κολύμπησα, simple future: θα κολυμπήσω }
    example: <Κολυμπούσαμε|we used to swim|verb> <κάθε πρωί|every morning|time>. = We swam every morning. = Kolympoúsame káthe proí.
    lesson: past-aspect
