title: Telling friends what to do
note: |
  The imperative gives instructions, advice and invitations. Between friends it is not rude. In regular verbs it looks like the present tense, with one exception: the *tu* form of *-are* verbs ends in *-a*.

  | Person | Aspettare | Prendere |
  |---|---|---|
  | *tu* | *aspetta* | *prendi* |
  | *noi* (let's) | *aspettiamo* | *prendiamo* |
  | *voi* | *aspettate* | *prendete* |
  | *tu*, negative | *non aspettare* | *non prendere* |

  Pronouns join the end of the verb: *aspettami, prendilo, alzati*.

  Five verbs have a short *tu* form: *va', fa', da', sta'* and *di'*. The first four can also be *vai, fai, dai* and *stai*. After a short form, every pronoun except *gli* doubles its first consonant: *dimmi* is "tell me" and *dammi* is "give me". *Essere* and *avere* have their own forms: *sii, siate* and *abbi, abbiate*.

  **Watch out:** to tell one friend not to do something, use *non* with the infinitive: *Non parlare!* The *noi* and *voi* forms simply add *non*.
tip: You will hear *Dai!* all day. It is literally "give", but it means "come on", whether to encourage someone, hurry them or show disbelief.
vocabulary:
  - girare = to turn
  - a destra = to the right
  - a sinistra = to the left
  - toccare = to touch
  - dimenticare = to forget
  - preoccuparsi = to worry
  - assaggiare = to taste
  - tutto = everything, all
examples:
  - <Gira|turn|verb> <a destra|to right|place>! = Turn right!
  - <Non|not|negation> <dimenticare|to forget|verb> <le chiavi|the keys|object>! = Don't forget the keys!
exercises:
  luca-listen:
    choice: Luca, ___! = Luca, listen! (to a friend)
    answer: ascolta
    wrong: ascolti | ascoltate
    why: The *tu* command of an *-are* verb ends in *-a*.
  dont-touch:
    choice: Non ___ la torta! = Don't touch the cake! (to a child)
    answer: toccare
    wrong: tocca | toccato
    why: A negative *tu* command uses the infinitive.
  close-door:
    choice: Anna, ___ la porta! = Anna, close the door! (to a friend)
    answer: chiudi
    wrong: chiude | chiudete
    why: An *-ere* verb keeps its ordinary *tu* form.
  tell-me:
    choice: ___ tutto! = Tell me everything! (to a friend)
    answer: Dimmi
    wrong: Dimi | Dicimi
    why: After the short form *di'*, the m of *mi* doubles.
  children-come:
    gap: Bambini, ___ qui! = Children, come here! (venire)
    answer: venite
    why: A command to a group is the ordinary *voi* form.
  get-up:
    gap: Marco, ___! È tardi. = Marco, get up! It's late. (alzarsi, to a friend)
    answer: alzati
    why: The reflexive *ti* joins the end of *alza*.
  taste-it:
    gap: La torta è buona, ___! = The cake is good, taste it! (assaggiare, to a friend)
    answer: assaggiala
    why: The pronoun *la*, for the cake, joins the end of *assaggia*.
  lets-take:
    order: Let's take the train!
    answer: Prendiamo il treno!
    wrong: prendete
    why: The *noi* form alone means "let's".
  give-number:
    order: Give me your number!
    answer: Dammi il tuo numero!
    wrong: mi
    why: The word *dammi* already contains "me".
  turn-left:
    translate: Turn left! (to a friend)
    answer: (Gira/Svolta/Vai) a sinistra!
    why: The *-are* verb *girare* ends in *-a* for a friend.
  call-me:
    translate: Call me tomorrow! (to a friend)
    answer: (Chiamami/Telefonami) domani! | Domani (chiamami/telefonami)!
    why: In a command, *mi* joins the end of the verb.
  dont-worry:
    translate: Don't worry! (to a friend)
    answer: Non (preoccuparti/ti preoccupare)!
    why: Use *non* with the infinitive, and put *ti* on its end or before it.
