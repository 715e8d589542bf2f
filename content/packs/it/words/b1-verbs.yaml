level: B1
words:
  riuscire:
    verb: riuscire = to manage, to succeed
    forms: { I (present): riesco, he or she (present): riesce, he (past): è riuscito }
    note: It takes *a* before an infinitive and often translates "can".
    example: <Spero|I hope|verb> <di riuscire a dormire|to manage to sleep|object>. = I hope I manage to sleep.
    lesson: subjunctive-vs-infinitive
  succedere:
    verb: succedere = to happen
    forms: { it (present): succede, it (past): è successo }
    note: To succeed in doing something is *riuscire*.
    example: <Nessuno|nobody|subject> <sapeva|knew|verb> <che cosa|what|question> <era successo|had happened|verb>. = Nobody knew what had happened.
    lesson: trapassato-prossimo
  sembrare:
    verb: sembrare = to seem
    forms: { I (present): sembro, he or she (present): sembra, he (past): è sembrato }
    example: <Mi|to me|recipient> <sembra|it seems|verb> <che|that|connector> <tu|you|subject> <stia|are|verb> <meglio|better|detail>. = You seem better to me.
    lesson: present-subjunctive
  sperare:
    verb: sperare = to hope
    forms: { I (present): spero, he or she (present): spera, he (past): ha sperato }
    example: <Speriamo|we hope|verb> <di rivedervi|to see you again|object> <presto|soon|time>. = We hope to see you again soon.
    lesson: subjunctive-vs-infinitive
  prestare:
    verb: prestare = to lend
    forms: { I (present): presto, he or she (present): presta, he (past): ha prestato }
    example: <Te|to you|recipient> <lo|it|object> <presto|I lend|verb> <volentieri|gladly|detail>. = I'll gladly lend it to you.
    lesson: combined-pronouns
  spiegare:
    verb: spiegare = to explain
    forms: { I (present): spiego, he or she (present): spiega, he (past): ha spiegato }
    example: <Me|to me|recipient> <lo|it|object> <spieghi|do you explain|verb> <di nuovo|again|time>? = Will you explain it to me again?
    lesson: combined-pronouns
  smettere:
    verb: smettere = to stop, to give up
    forms: { I (present): smetto, he or she (present): smette, he (past): ha smesso }
    example: <Aspettiamo|let's wait|verb> <che|that|connector> <smetta|it stops|verb> <di piovere|to rain|object>. = Let's wait for it to stop raining.
    lesson: present-subjunctive
  accorgersi:
    verb: accorgersi = to notice, to realise
    forms: { I (present): mi accorgo, he or she (present): si accorge, he (past): si è accorto }
    example: <Anna|Anna|subject> <non|not|negation> <si era accorta|had noticed|verb> <dell'errore|of the mistake|object>. = Anna hadn't noticed the mistake.
    lesson: trapassato-prossimo
  trasferirsi:
    verb: trasferirsi = to move (home)
    forms: { I (present): mi trasferisco, he or she (present): si trasferisce, he (past): si è trasferito }
    example: <Le mie cugine|my cousins|subject> <si sono trasferite|moved|verb> <a Trieste|to Trieste|place>. = My cousins have moved to Trieste.
    lesson: participle-agreement
  lamentarsi:
    verb: lamentarsi = to complain
    forms: { I (present): mi lamento, he or she (present): si lamenta, he (past): si è lamentato }
    example: <Ci si lamenta|one complains|verb> <sempre|always|time> <del traffico|of the traffic|detail>. = People always complain about the traffic.
    lesson: impersonal-si
  risparmiare:
    verb: risparmiare = to save (money, time)
    forms: { I (present): risparmio, he or she (present): risparmia, he (past): ha risparmiato }
    example: <In treno|in train|detail> <risparmieresti|you would save|verb> <un'ora|an hour|object>. = You'd save an hour by train.
    lesson: conditional
  decidere:
    verb: decidere = to decide
    forms: { I (present): decido, he or she (present): decide, he (past): ha deciso }
    example: <Preferisco|I prefer|verb> <che|that|connector> <decida|decide|verb> <tu|you|subject>. = I'd rather you decided.
    lesson: subjunctive-vs-infinitive
  raccontare:
    verb: raccontare = to tell, to recount
    forms: { I (present): racconto, he or she (present): racconta, he (past): ha raccontato }
    example: <Mi|to me|recipient> <racconti|tell|verb> <tutto|everything|object> <dall'inizio|from the start|time>, <signora|madam|expression>. = Tell me everything from the beginning, madam.
    lesson: formal-imperative
  litigare:
    verb: litigare = to argue, to quarrel
    forms: { I (present): litigo, he or she (present): litiga, he (past): ha litigato }
    example: <Avevano litigato|they had argued|verb> <per i soldi|for the money|detail>. = They had argued about money.
    lesson: trapassato-prossimo
  funzionare:
    verb: funzionare = to work, to function
    forms: { it (present): funziona, it (past): ha funzionato }
    note: Use it for machines and plans, and *lavorare* for people.
    example: <Va bene|is fine|verb> <qualsiasi telefono|any phone|subject>, <purché|provided that|connector> <funzioni|it works|verb>. = Any phone will do, as long as it works.
    lesson: subjunctive-conjunctions
  mancare:
    verb: mancare = to be missing, to be missed
    forms: { I (present): manco, he or she (present): manca, he (past): è mancato }
    note: It works like *piacere*, so "I miss you" is *mi manchi*.
    example: <Mi|to me|recipient> <sono mancate|were missing|verb> <le tue lasagne|your lasagne|subject>. = I've missed your lasagne.
    lesson: participle-agreement
  firmare:
    verb: firmare = to sign
    forms: { I (present): firmo, he or she (present): firma, he (past): ha firmato }
    example: <Legga|read|verb> <il contratto|the contract|object> <prima di firmare|before signing|time>. = Read the contract before you sign.
    lesson: formal-imperative
  fidarsi:
    verb: fidarsi = to trust
    forms: { I (present): mi fido, he or she (present): si fida, he (past): si è fidato }
    example: <È|he is|verb> <una persona|a person|complement> <di cui|of whom|connector> <mi fido|I trust|verb>. = He's someone I trust.
    lesson: relative-pronouns
  spedire:
    verb: spedire = to send, to post
    forms: { I (present): spedisco, he or she (present): spedisce, he (past): ha spedito }
    example: <Ve|to you|recipient> <li|them|object> <spediamo|we send|verb> <domani|tomorrow|time>. = We'll send them to you tomorrow.
    lesson: combined-pronouns
  evitare:
    verb: evitare = to avoid
    forms: { I (present): evito, he or she (present): evita, he (past): ha evitato }
    example: <Al posto tuo|in your place|detail> <eviterei|I would avoid|verb> <l'autostrada|the motorway|object>. = In your place I'd avoid the motorway.
    lesson: conditional
