title: What had happened before
note: |
  When you are telling a story and need to step back to something earlier, use the *trapassato prossimo*. It matches English "had done": *Quando sono arrivato, il treno era già partito*.

  Build it like the *passato prossimo*, but with the helping verb in the *imperfetto*.

  | Person | Mangiare | Partire |
  |---|---|---|
  | *io* | *avevo mangiato* | *ero partito, partita* |
  | *tu* | *avevi mangiato* | *eri partito, partita* |
  | *lui, lei, Lei* | *aveva mangiato* | *era partito, partita* |
  | *noi* | *avevamo mangiato* | *eravamo partiti, partite* |
  | *voi* | *avevate mangiato* | *eravate partiti, partite* |
  | *loro* | *avevano mangiato* | *erano partiti, partite* |

  The choice between *avere* and *essere* and the rules of agreement stay the same. *Già*, *mai*, *ancora* and *appena* (just) usually go between the two words.

  **Watch out:** "had been doing" for something still in progress is not this tense. Use the *imperfetto* with *da*: *Aspettavo da un'ora*, "I had been waiting for an hour".
vocabulary:
  - appena = just, as soon as
  - prima = before, earlier
  - prenotare = to book
  - portafoglio = wallet
  - neve = snow (feminine)
  - spettacolo = show
  - addormentarsi = to fall asleep
  - promesso = promised (from promettere)
examples:
  - <Alle otto|at the eight|time> <il treno|the train|subject> <era già partito|had already left|verb>. = By eight the train had already left.
  - <Avevo|I had|verb> <fame|hunger|object> <perché|because|connector> <non|not|negation> <avevo pranzato|I had lunched|verb>. = I was hungry because I hadn't had lunch.
exercises:
  anna-gone-out:
    choice: Quando ho telefonato, Anna ___ già uscita. = When I phoned, Anna had already gone out.
    answer: era
    wrong: aveva | ha
    why: The verb *uscire* takes *essere*, here in the *imperfetto*.
  lost-wallet:
    choice: Non potevo pagare perché ___ il portafoglio. = I couldn't pay because I had lost my wallet.
    answer: avevo perso
    wrong: ero perso | perdevo
    why: The loss came first, and *perdere* takes *avere*.
  children-asleep:
    choice: I bambini si ___ addormentati. = The children had fallen asleep.
    answer: erano
    wrong: avevano | era
    why: A reflexive verb takes *essere*, plural to match the children.
  had-been-waiting:
    choice: ___ da un'ora quando è arrivato l'autobus. = We had been waiting for an hour when the bus came.
    answer: Aspettavamo
    wrong: Eravamo aspettati | Abbiamo aspettato
    why: The wait was still going on, so use the *imperfetto* with *da*.
  we-had-booked:
    gap: Noi ___ prenotato un tavolo. = We had booked a table.
    answer: avevamo
    why: The verb *prenotare* takes *avere*, and "we had" is *avevamo*.
  sisters-arrived:
    gap: Le mie sorelle erano appena ___. = My sisters had just arrived. (arrivare)
    answer: arrivate
    why: After *erano*, the participle agrees with the sisters.
  you-had-promised:
    gap: Ma tu me lo ___! = But you had promised me! (promettere)
    answer: avevi promesso
    why: The earlier promise needs *avevi* and the participle.
  never-seen-snow:
    order: I had never seen snow.
    answer: Non avevo mai visto la neve. | Non avevo visto mai la neve.
    wrong: ero
    why: The word *mai* sits between *avevo* and the participle.
  show-begun:
    order: The show had already begun.
    answer: Lo spettacolo era già cominciato. | Era già cominciato lo spettacolo.
    wrong: aveva
    why: The show itself begins, so *cominciare* takes *essere*.
  already-eaten:
    translate: I had already eaten.
    answer: (/Io) avevo già mangiato. | (/Io) avevo mangiato già.
    why: Change the *ho* of *ho mangiato* to *avevo*.
  luca-gone-home:
    translate: Luca had gone home.
    answer: Luca era (andato/tornato) a casa. | Luca se n'era andato a casa.
    why: English "had" is *era* here, because *andare* takes *essere*.
  they-had-sold:
    translate: They had sold the house.
    answer: (/Loro) avevano venduto (la) casa.
    why: Use *avevano* with the unchanged participle *venduto*.
