title: Polite commands with “Lei”
note: |
  With someone you call *Lei*, commands have their own form. The vowels are the reverse of the friendly ones: *-are* verbs end in *-i*, and the others end in *-a*.

  | Verb | To a friend | Polite |
  |---|---|---|
  | *scusare* | *scusa* | *scusi* |
  | *prendere* | *prendi* | *prenda* |
  | *sentire* | *senti* | *senta* |
  | *finire* | *finisci* | *finisca* |

  For most irregular verbs, take the *io* form and change *-o* to *-a*: *vado* gives *vada*, *vengo* gives *venga*, *faccio* gives *faccia* and *dico* gives *dica*. Learn five exceptions: *sia* (*essere*), *abbia* (*avere*), *sappia* (*sapere*), *dia* (*dare*) and *stia* (*stare*).

  For the negative, just add *non*. The word *pure* turns a command into permission: *Entri pure* is "do come in".

  **Watch out:** pronouns go before a polite command, never on its end. A friend hears *dimmi*, but a customer hears *mi dica*.
tip: To get past people on a crowded bus, say *permesso*. Italians also say it on the doorstep as they enter someone's home, even after being invited in.
vocabulary:
  - scusare = to excuse
  - sentire = to hear
  - entrare = to come in
  - firmare = to sign
  - seguire = to follow
  - accomodarsi = to take a seat
  - documento = identity document
  - sempre dritto = straight on
  - pure = by all means
  - signora = madam, lady
examples:
  - <Prenda|take|verb> <la prima strada|the first street|object> <a destra|to right|place>. = Take the first street on the right.
  - <Mi|to me|recipient> <dica|tell|verb>, <signora|madam|expression>. = How can I help, madam?
exercises:
  excuse-me:
    choice: ___, dov'è la stazione? = Excuse me, where is the station? (polite)
    answer: Scusi
    wrong: Scusa | Scusami
    why: The polite command of an *-are* verb ends in *-i*.
  take-bus:
    choice: Signora, ___ l'autobus. = Madam, take the bus. (polite)
    answer: prenda
    wrong: prendi | prende
    why: The polite command of an *-ere* verb ends in *-a*.
  follow-me:
    choice: ___, per favore. = Follow me, please. (polite)
    answer: Mi segua
    wrong: Seguami | Seguimi
    why: The pronoun stands before a polite command.
  take-seat:
    choice: ___ pure. = Do take a seat. (polite)
    answer: Si accomodi
    wrong: Accomodati | Ti accomodi
    why: The reflexive pronoun for *Lei* is *si*, placed before the verb.
  go-straight:
    gap: ___ sempre dritto. = Go straight on. (andare, polite)
    answer: Vada
    why: Take *vado* and change the *-o* to *-a*.
  come-tomorrow:
    gap: ___ domani alle dieci. = Come tomorrow at ten. (venire, polite)
    answer: Venga
    why: The polite form keeps the g of *vengo*.
  give-document:
    gap: Mi ___ un documento, per favore. = Give me some ID, please. (dare, polite command)
    answer: dia
    why: The polite command of *dare* is irregular, and cannot be built from *do*.
  call-this-evening:
    order: Call me this evening. (polite)
    answer: Mi chiami stasera. | Stasera mi chiami.
    wrong: chiamami
    why: With *Lei*, the pronoun is a separate word before the verb.
  dont-forget:
    order: Don't forget the passport. (polite)
    answer: Non dimentichi il passaporto.
    wrong: dimenticare
    why: The polite negative keeps the command form instead of using the infinitive.
  sign-here:
    translate: Sign here. (polite command)
    answer: Firmi (/pure) (qui/qua). | Firmi qui, per favore. | Per favore, firmi (qui/qua).
    why: The *-are* verb *firmare* ends in *-i* for *Lei*.
  dont-worry:
    translate: Don't worry. (polite command)
    answer: Non si preoccupi.
    why: The order is *non*, then *si*, then the verb in *-i*.
  open-door:
    translate: Open the door. (polite command)
    answer: Apra (/pure) la porta. | Apra la porta, per favore. | Per favore, apra la porta.
    why: The *-ire* verb *aprire* ends in *-a* for *Lei*.
