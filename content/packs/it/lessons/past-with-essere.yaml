title: The “passato prossimo” with “essere”
note: |
  Some verbs form the *passato prossimo* with *essere* instead of *avere*. Most describe coming, going, staying or changing state: *andare, venire, arrivare, partire, uscire, tornare, restare, nascere*. So do *essere*, *stare*, *piacere* and every reflexive verb.

  With *essere*, the participle agrees with the subject like an adjective.

  | Subject | Past of andare |
  |---|---|
  | *Marco* | *è andato* |
  | *Anna* | *è andata* |
  | *Marco e Anna* | *sono andati* |
  | *Anna e Sara* | *sono andate* |

  A woman therefore says *sono andata* and *mi sono alzata*. The irregular participles to learn are *stato* (from both *essere* and *stare*), *venuto* (from *venire*), *piaciuto* (from *piacere*) and *nato* (from *nascere*).

  **Watch out:** English "she has gone" tempts you to use *ha*, but the Italian is *è andata*. Movement alone does not decide it, though. Verbs that name an activity rather than a change of place, such as *camminare* and *viaggiare*, take *avere*.
tip: On *Ferragosto*, 15 August, much of Italy heads for the sea or the mountains. Many city shops shut for a week or two behind the sign *chiuso per ferie*.
vocabulary:
  - tornare = to return
  - nascere = to be born
  - camminare = to walk
  - stamattina = this morning
  - scorso = last (week, month)
  - festa = party
examples:
  - <Anna|Anna|subject> <è andata|is gone|verb> <a Roma|to Rome|place>. = Anna went to Rome.
  - <Ci|ourselves|object> <siamo alzati|we are raised|verb> <presto|early|time>. = We got up early.
exercises:
  sara-went:
    choice: Sara ___ al mare. = Sara went to the seaside.
    answer: è andata
    wrong: ha andato | è andato
    why: The verb *andare* takes *essere*, and the participle agrees with Sara.
  girls-arrived:
    choice: Le ragazze sono ___ ieri. = The girls arrived yesterday.
    answer: arrivate
    wrong: arrivati | arrivato
    why: An all-female group takes the ending *-e*.
  i-woke:
    choice: Stamattina mi ___ svegliato tardi. = This morning I woke up late.
    answer: sono
    wrong: ho | è
    why: Every reflexive verb takes *essere*.
  we-walked:
    choice: ___ per due ore. = We walked for two hours.
    answer: Abbiamo camminato
    wrong: Siamo camminati | Abbiamo camminati
    why: The verb *camminare* names an activity, so it takes *avere* with no agreement.
  mother-born:
    gap: Mia madre è ___ a Napoli. = My mother was born in Naples. (nascere)
    answer: nata
    why: The irregular participle *nato* agrees with *madre*.
  parents-left:
    gap: I miei genitori ___ partiti sabato scorso. = My parents left last Saturday.
    answer: sono
    why: Leaving is a change of place, so *partire* takes *essere*.
  luca-came:
    gap: Luca ___ alla festa. = Luca came to the party. (venire)
    answer: è venuto
    why: The verb *venire* takes *essere* and has the participle *venuto*.
  anna-had-fun:
    order: Anna had fun at the party.
    answer: Anna si è divertita alla festa. | Alla festa Anna si è divertita. | Anna alla festa si è divertita.
    wrong: ha
    why: The reflexive pronoun comes before *è*, and the participle agrees with Anna.
  liked-film:
    order: I liked the film.
    answer: Mi è piaciuto il film. | Il film mi è piaciuto.
    wrong: ho
    why: The verb *piacere* takes *essere* and agrees with the thing liked.
  marco-returned:
    translate: Marco returned home.
    answer: Marco è (tornato/ritornato/rientrato) a casa.
    why: The verb *tornare* takes *essere*, with *-o* for Marco.
  we-went-italy:
    translate: We went to Italy.
    answer: (/Noi) siamo (andati/andate/stati/state) in Italia.
    why: After *siamo*, the participle must be plural.
  sister-went-out:
    translate: My sister went out.
    answer: Mia sorella è (uscita/andata fuori). | È uscita mia sorella.
    why: The verb *uscire* takes *essere*, and the participle is feminine.
