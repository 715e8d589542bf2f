level: B1
words:
  erfahrung:
    noun: Erfahrung = experience
    gender: f
    article: die
    forms: { plural: Erfahrungen }
    note: This is experience that you learn from. A memorable event is an *Erlebnis*.
    example: <Wir|we|subject> <suchen|look for|verb> <jemanden|someone|object>, <der|who|subject> <Erfahrung|experience|object> <hat|has|verb>. = We're looking for someone who has experience.
    lesson: relative-clauses
  ausbildung:
    noun: Ausbildung = vocational training
    gender: f
    article: die
    forms: { plural: Ausbildungen }
    example: <Während meiner Ausbildung|during my training|time> <hatte|had|verb> <ich|I|subject> <wenig Geld|little money|object>. = During my training I had little money.
    lesson: genitive
  vertrag:
    noun: Vertrag = contract
    gender: m
    article: der
    forms: { plural: Verträge }
    example: <Mein Vertrag|my contract|subject> <wurde|was|verb> <verlängert|extended|verb>. = My contract was extended.
    lesson: passive
  gehalt:
    noun: Gehalt = salary
    gender: n
    article: das
    forms: { plural: Gehälter }
    example: <Wenn|if|connector> <das Gehalt|the salary|subject> <höher|higher|complement> <wäre|would be|verb>, <würde|would|verb> <ich|I|subject> <bleiben|stay|verb>. = If the salary were higher, I would stay.
    lesson: unreal-conditions
  versicherung:
    noun: Versicherung = insurance
    gender: f
    article: die
    forms: { plural: Versicherungen }
    example: <Die Versicherung|the insurance|subject> <wird|will|verb> <den Schaden|the damage|object> <bezahlen|pay|verb>. = The insurance will pay for the damage.
    lesson: future-with-werden
  konto:
    noun: Konto = account
    gender: n
    article: das
    forms: { plural: Konten }
    example: <Was|what|question> <brauche|need|verb> <ich|I|subject>, <um|in order|connector> <ein Konto|an account|object> <zu eröffnen|to open|verb>? = What do I need to open an account?
    lesson: zu-infinitives
  kunde:
    noun: Kunde = customer
    gender: m
    article: der
    forms: { plural: Kunden, feminine: Kundin }
    note: It adds *-n* in the accusative, dative and genitive.
    example: <Haben|have|verb> <Sie|you|subject> <die Nummer|the number|object> <des Kunden|of the customer|detail>? = Do you have the customer's number?
    lesson: genitive
  besprechung:
    noun: Besprechung = meeting
    gender: f
    article: die
    forms: { plural: Besprechungen }
    example: <Die Besprechung|the meeting|subject> <hatte|had|verb> <ohne mich|without me|detail> <angefangen|started|verb>. = The meeting had started without me.
    lesson: past-perfect
  erfolg:
    noun: Erfolg = success
    gender: m
    article: der
    forms: { plural: Erfolge }
    example: <Der Erfolg|the success|subject> <kam|came|verb> <über Nacht|over night|time>. = Success came overnight.
    lesson: simple-past
  bewerben:
    verb: bewerben = to apply (for a job)
    forms: { he/she: bewirbt sich, past: bewarb sich, perfect: hat sich beworben }
    note: In this meaning it is always reflexive, with *um*, *auf* or *für* for the job and *bei* for the employer.
    example: <Sie|she|subject> <bewirbt sich|applies|verb> <um ein Praktikum|for an internship|object>. = She is applying for an internship.
    lesson: verbs-with-prepositions
  kuendigen:
    verb: kündigen = to resign, to cancel (a contract)
    forms: { past: kündigte, perfect: hat gekündigt }
    example: <Nachdem|after|connector> <er|he|subject> <gekündigt hatte|had resigned|verb>, <schlief|slept|verb> <er|he|subject> <besser|better|detail>. = After he had resigned, he slept better.
    lesson: past-perfect
  ueberweisen:
    verb: überweisen = to transfer (money)
    forms: { past: überwies, perfect: hat überwiesen }
    example: <Vergiss|forget|verb> <nicht|not|negation>, <die Miete|the rent|object> <zu überweisen|to transfer|verb>! = Don't forget to transfer the rent!
    lesson: zu-infinitives
  sparen:
    verb: sparen = to save (money or time)
    forms: { past: sparte, perfect: hat gespart }
    note: Saving a file is *speichern*, and saving a life is *retten*.
    example: <Mit dem Zug|with the train|detail> <würden|would|verb> <wir|we|subject> <eine Stunde|an hour|object> <sparen|save|verb>. = We would save an hour by train.
    lesson: unreal-conditions
  teilnehmen:
    verb: teilnehmen = to take part
    forms: { he/she: nimmt teil, past: nahm teil, perfect: hat teilgenommen }
    example: <Nimmst|take|verb> <du|you|subject> <an dem Seminar|in the seminar|object> <teil|part|verb>? = Are you taking part in the seminar?
    lesson: verbs-with-prepositions
  verschieben:
    verb: verschieben = to postpone, to move
    forms: { past: verschob, perfect: hat verschoben }
    example: <Der Termin|the appointment|subject> <muss|must|verb> <verschoben werden|be postponed|verb>. = The appointment has to be postponed.
    lesson: passive
  zuverlaessig:
    adjective: zuverlässig = reliable
    forms: { comparative: zuverlässiger }
    example: <Er|he|subject> <ist|is|verb> <zuverlässig|reliable|complement>, <deshalb|therefore|connector> <empfehle|recommend|verb> <ich|I|subject> <ihn|him|object>. = He is reliable, so I recommend him.
    lesson: obwohl-and-trotzdem
  selbststaendig:
    adjective: selbstständig = self-employed, independent
    example: <Ich|I|subject> <wäre|would be|verb> <gern|gladly|detail> <selbstständig|self-employed|complement>. = I would like to be self-employed.
    lesson: unreal-conditions
  anstrengend:
    adjective: anstrengend = tiring, demanding
    forms: { comparative: anstrengender }
    example: <Es|it|subject> <ist|is|verb> <anstrengend|tiring|complement>, <nachts|at night|time> <zu arbeiten|to work|verb>. = It's tiring to work nights.
    lesson: zu-infinitives
  innerhalb:
    preposition: innerhalb = within
    example: <Wir|we|subject> <antworten|answer|verb> <innerhalb einer Woche|within a week|time>. = We reply within a week.
    lesson: genitive
  eventuell:
    adverb: eventuell = possibly
    note: It does not mean "eventually", which is *schließlich*.
    example: <Eventuell|possibly|detail> <werden|will|verb> <wir|we|subject> <mehr Zeit|more time|object> <brauchen|need|verb>. = We may need more time.
    lesson: future-with-werden
