level: B2
words:
  ritenere:
    verb: ritenere = to consider, to believe
    forms: { I (present): ritengo, he or she (present): ritiene, he (past): ha ritenuto }
    example: <Ritenevano|they believed|verb> <che|that|connector> <il prezzo|the price|subject> <fosse|was|verb> <eccessivo|excessive|complement>. = They considered the price excessive.
    lesson: imperfect-subjunctive
  sostenere:
    verb: sostenere = to claim, to support
    forms: { I (present): sostengo, he or she (present): sostiene, he (past): ha sostenuto }
    example: <Sosteneva|he claimed|verb> <che|that|connector> <nessuno|nobody|subject> <lo|him|object> <aveva avvisato|had informed|verb>. = He claimed that nobody had told him.
    lesson: reported-speech
  affrontare:
    verb: affrontare = to face, to tackle
    forms: { I (present): affronto, he or she (present): affronta, he (past): ha affrontato }
    example: <Il problema|the problem|subject> <va affrontato|must be tackled|verb> <subito|at once|time>. = The problem must be tackled right away.
    lesson: passive-voice
  pretendere:
    verb: pretendere = to demand, to expect
    forms: { I (present): pretendo, he or she (present): pretende, he (past): ha preteso }
    note: To pretend is *fingere* or *fare finta*.
    example: <Pretendeva|he demanded|verb> <che|that|connector> <lavorassimo|we worked|verb> <la domenica|on Sundays|time>. = He expected us to work on Sundays.
    lesson: imperfect-subjunctive
  sopportare:
    verb: sopportare = to put up with
    forms: { I (present): sopporto, he or she (present): sopporta, he (past): ha sopportato }
    note: To support someone is *sostenere*.
    example: <Io|I|subject> <non|not|negation> <avrei sopportato|would have tolerated|verb> <quel rumore|that noise|object>. = I wouldn't have put up with that noise.
    lesson: past-conditions
  raggiungere:
    verb: raggiungere = to reach, to join
    forms: { I (present): raggiungo, he or she (present): raggiunge, he (past): ha raggiunto }
    example: <I due paesi|the two countries|subject> <raggiunsero|reached|verb> <un accordo|an agreement|object>. = The two countries reached an agreement.
    lesson: passato-remoto
  ammettere:
    verb: ammettere = to admit
    forms: { I (present): ammetto, he or she (present): ammette, he (past): ha ammesso }
    example: <Ha ammesso|he admitted|verb> <che|that|connector> <avevamo|we had|verb> <ragione|reason|object>. = He admitted that we were right.
    lesson: reported-speech
  rinunciare:
    verb: rinunciare = to give up, to do without
    forms: { I (present): rinuncio, he or she (present): rinuncia, he (past): ha rinunciato }
    example: <Se|if|connector> <dovessi scegliere|I had to choose|verb>, <rinuncerei|I would give up|verb> <alla macchina|to the car|object>. = If I had to choose, I'd give up the car.
    lesson: unreal-conditions
  coinvolgere:
    verb: coinvolgere = to involve
    forms: { I (present): coinvolgo, he or she (present): coinvolge, he (past): ha coinvolto }
    example: <Avreste dovuto coinvolgere|you should have involved|verb> <i residenti|the residents|object>. = You should have involved the residents.
    lesson: past-conditions
  assumere:
    verb: assumere = to hire, to take on
    forms: { I (present): assumo, he or she (present): assume, he (past): ha assunto }
    note: The everyday word for "to assume" is *supporre*.
    example: <Marta|Marta|subject> <è stata assunta|was hired|verb> <a gennaio|in January|time>. = Marta was hired in January.
    lesson: passive-voice
  licenziare:
    verb: licenziare = to dismiss, to fire
    forms: { I (present): licenzio, he or she (present): licenzia, he (past): ha licenziato }
    example: <Nessuno|nobody|subject> <verrà licenziato|will be dismissed|verb>. = Nobody will be fired.
    lesson: passive-voice
  rendersi-conto:
    verb: rendersi conto = to realise
    forms: { I (present): mi rendo conto, he or she (present): si rende conto, he (past): si è reso conto }
    example: <Solo allora|only then|time> <si rese conto|he realised|verb> <del pericolo|of the danger|object>. = Only then did he realise the danger.
    lesson: passato-remoto
  prevedere:
    verb: prevedere = to foresee, to provide for
    forms: { I (present): prevedo, he or she (present): prevede, he (past): ha previsto }
    example: <Chi|who|question> <lo|it|object> <avrebbe previsto|would have foreseen|verb>? = Who would have seen that coming?
    lesson: past-conditions
  cavarsela:
    verb: cavarsela = to get by, to manage
    forms: { I (present): me la cavo, he or she (present): se la cava, he (past): se l'è cavata }
    example: <Senza di te|without you|detail> <non|not|negation> <me la sarei cavata|I would have managed|verb>. = I wouldn't have managed without you.
    lesson: past-conditions
  eventualmente:
    adverb: eventualmente = if need be, possibly
    note: Eventually is *alla fine*.
    example: <Eventualmente|if need be|detail> <la data|the date|subject> <può essere cambiata|can be changed|verb>. = If need be, the date can be changed.
    lesson: passive-voice
  addirittura:
    adverb: addirittura = even, actually
    example: <Pensavano|they thought|verb> <addirittura|even|detail> <che|that|connector> <fossi|I was|verb> <italiana|Italian|complement>. = They even thought I was Italian.
    lesson: imperfect-subjunctive
  altrimenti:
    adverb: altrimenti = otherwise
    example: <Ero|I was|verb> <malato|ill|complement>, <altrimenti|otherwise|connector> <ti|you|object> <avrei aiutato|I would have helped|verb>. = I was ill, otherwise I would have helped you.
    lesson: past-conditions
  piuttosto:
    adverb: piuttosto = rather
    example: <Fu|it was|verb> <un inverno piuttosto duro|a winter rather hard|complement>. = It was a rather hard winter.
    lesson: passato-remoto
  nonostante:
    conjunction: nonostante = although, despite
    example: <Siamo partiti|we left|verb> <nonostante|although|connector> <nevicasse|it was snowing|verb>. = We set off even though it was snowing.
    lesson: imperfect-subjunctive
  anzi:
    conjunction: anzi = on the contrary, in fact
    example: <Non|not|negation> <disturbi|you disturb|verb>, <anzi|on the contrary|connector>, <vorrei|I would like|verb> <che|that|connector> <restassi|you stayed|verb>. = You're not in the way; in fact, I'd like you to stay.
    lesson: imperfect-subjunctive
  tuttavia:
    conjunction: tuttavia = however
    example: <Tuttavia|however|connector> <nessuno|nobody|subject> <gli|to him|recipient> <credette|believed|verb>. = However, nobody believed him.
    lesson: passato-remoto
  valere-la-pena:
    expression: valere la pena = to be worth it
    example: <Se|if|connector> <costasse|it cost|verb> <meno|less|detail>, <ne|of it|particle> <varrebbe la pena|it would be worth the trouble|verb>. = If it cost less, it would be worth it.
    lesson: unreal-conditions
