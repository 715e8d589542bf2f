level: A2
words:
  svegliarsi:
    verb: svegliarsi = to wake up
    forms: { I (present): mi sveglio, he or she (present): si sveglia, he (past): si è svegliato }
    example: <I bambini|the children|subject> <si|themselves|object> <svegliano|wake|verb> <alle sei|at the six|time>. = The children wake up at six.
    lesson: reflexive-verbs
  vestirsi:
    verb: vestirsi = to get dressed
    forms: { I (present): mi vesto, he or she (present): si veste, he (past): si è vestito }
    example: <Mi|myself|object> <vesto|I dress|verb> <e|and|connector> <arrivo|I arrive|verb>. = I'll get dressed and be right there.
    lesson: reflexive-verbs
  divertirsi:
    verb: divertirsi = to have fun
    forms: { I (present): mi diverto, he or she (present): si diverte, he (past): si è divertito }
    example: <Vi|yourselves|object> <siete divertiti|did you amuse|verb> <al concerto|at the concert|place>? = Did you have fun at the concert?
    lesson: past-with-essere
  sedersi:
    verb: sedersi = to sit down
    forms: { I (present): mi siedo, he or she (present): si siede, he (past): si è seduto }
    example: <Siediti|seat yourself|verb> <vicino a me|near to me|place>. = Sit next to me.
    lesson: imperative
  uscire:
    verb: uscire = to go out
    forms: { I (present): esco, he or she (present): esce, he (past): è uscito }
    note: The stem becomes *esc-* when it is stressed.
    example: <Escono|they go out|verb> <insieme|together|detail> <da un anno|since a year|time>. = They've been going out for a year.
    lesson: da-with-present
  conoscere:
    verb: conoscere = to know, to meet
    forms: { I (present): conosco, he or she (present): conosce, he (past): ha conosciuto }
    note: In the *passato prossimo* it usually means "met for the first time".
    example: <La|her|object> <conosco|I know|verb> <bene|well|detail>. = I know her well.
    lesson: direct-object-pronouns
  dire:
    verb: dire = to say, to tell
    forms: { I (present): dico, he or she (present): dice, he (past): ha detto }
    example: <Che cosa|what|question> <ti|to you|recipient> <ha detto|said|verb> <il medico|the doctor|subject>? = What did the doctor tell you?
    lesson: indirect-object-pronouns
  dare:
    verb: dare = to give
    forms: { I (present): do, he or she (present): dà, he (past): ha dato }
    example: <Dammi|give me|verb> <cinque minuti|five minutes|object>. = Give me five minutes.
    lesson: imperative
  chiedere:
    verb: chiedere = to ask, to ask for
    forms: { I (present): chiedo, he or she (present): chiede, he (past): ha chiesto }
    note: The person takes *a*, and the thing asked for takes no preposition.
    example: <Gli|to him|recipient> <ho chiesto|I asked|verb> <un favore|a favour|object>. = I asked him for a favour.
    lesson: indirect-object-pronouns
  rispondere:
    verb: rispondere = to answer
    forms: { I (present): rispondo, he or she (present): risponde, he (past): ha risposto }
    example: <Non|not|negation> <ha risposto|answered|verb> <nessuno|nobody|subject>. = Nobody answered.
    lesson: negative-words
  mettere:
    verb: mettere = to put
    forms: { I (present): metto, he or she (present): mette, he (past): ha messo }
    example: <Metti|put|verb> <il latte|the milk|object> <in frigo|in fridge|place>. = Put the milk in the fridge.
    lesson: imperative
  perdere:
    verb: perdere = to lose, to miss
    forms: { I (present): perdo, he or she (present): perde, he (past): ha perso }
    example: <Ho perso|I lost|verb> <l'ultimo autobus|the last bus|object>. = I missed the last bus.
    lesson: past-with-avere
  trovare:
    verb: trovare = to find
    forms: { I (present): trovo, he or she (present): trova, he (past): ha trovato }
    example: <Troveremo|we will find|verb> <una soluzione|a solution|object>. = We'll find a solution.
    lesson: future-tense
  portare:
    verb: portare = to bring, to carry, to wear
    forms: { I (present): porto, he or she (present): porta, he (past): ha portato }
    example: <Ti|you|object> <porto|I bring|verb> <alla stazione|to the station|place>. = I'll take you to the station.
    lesson: direct-object-pronouns
  aiutare:
    verb: aiutare = to help
    forms: { I (present): aiuto, he or she (present): aiuta, he (past): ha aiutato }
    example: <Li|them|object> <aiuto|I help|verb> <con i compiti|with the homework|detail>. = I help them with their homework.
    lesson: direct-object-pronouns
  dimenticare:
    verb: dimenticare = to forget
    forms: { I (present): dimentico, he or she (present): dimentica, he (past): ha dimenticato }
    example: <Non|not|negation> <dimenticare|to forget|verb> <l'ombrello|the umbrella|object>! = Don't forget your umbrella!
    lesson: imperative
  imparare:
    verb: imparare = to learn
    forms: { I (present): imparo, he or she (present): impara, he (past): ha imparato }
    example: <Sto imparando|I am learning|verb> <a sciare|to ski|object>. = I'm learning to ski.
    lesson: present-progressive
  scegliere:
    verb: scegliere = to choose
    forms: { I (present): scelgo, he or she (present): sceglie, he (past): ha scelto }
    example: <Avete scelto|have you chosen|verb> <il vino|the wine|object>? = Have you chosen the wine?
    lesson: past-with-avere
  rimanere:
    verb: rimanere = to stay, to remain
    forms: { I (present): rimango, he or she (present): rimane, he (past): è rimasto }
    example: <Sara|Sara|subject> <è rimasta|stayed|verb> <a casa|at home|place> <perché|because|connector> <era|she was|verb> <stanca|tired|complement>. = Sara stayed at home because she was tired.
    lesson: passato-vs-imperfetto
  pensare:
    verb: pensare = to think
    forms: { I (present): penso, he or she (present): pensa, he (past): ha pensato }
    example: <Ci|about it|particle> <penserò|I will think|verb>. = I'll think about it.
    lesson: future-tense
  sentire:
    verb: sentire = to hear, to feel
    forms: { I (present): sento, he or she (present): sente, he (past): ha sentito }
    example: <Non|not|negation> <ti|you|object> <sento|I hear|verb> <bene|well|detail>. = I can't hear you properly.
    lesson: direct-object-pronouns
  nascere:
    verb: nascere = to be born
    forms: { I (present): nasco, he or she (present): nasce, he (past): è nato }
    example: <Mia figlia|my daughter|subject> <è nata|was born|verb> <a maggio|in May|time>. = My daughter was born in May.
    lesson: past-with-essere
