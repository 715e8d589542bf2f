title: If I had, I would
note: |
  Italian separates conditions that may well come true from those that you only imagine.

  | Kind | After se | Result |
  |---|---|---|
  | realistic | present or future | present, future or command |
  | imagined | imperfect subjunctive | conditional |

  *Se ho tempo, vengo* means that I may really come. *Se avessi tempo, verrei* means that I have no time, or am unlikely to. Either half can come first, and each keeps its own verb form.

  English uses a simple past after "if", as in "if I had". That makes the *imperfetto* tempting, but standard Italian needs the subjunctive. The English "if I were you" keeps a trace of the same form: *se fossi in te*, literally "if I were in you".

  **Watch out:** the conditional belongs only in the result. Putting it after a *se* that states a condition is a mistake that Italian teachers never let pass, and the present subjunctive is wrong there too.
vocabulary:
  - se fossi in te = if I were you
  - ricco = rich
  - lotteria = lottery
  - scegliere = to choose
  - trasferirsi = to move (home)
  - all'estero = abroad
  - felice = happy
  - offerta = offer
examples:
  - <Se|if|connector> <avessi|I had|verb> <tempo|time|object>, <viaggerei|I would travel|verb> <di più|more|detail>. = If I had time, I would travel more.
  - <Dove|where|question> <vivresti|would you live|verb> <se|if|connector> <potessi scegliere|you could choose|verb>? = Where would you live if you could choose?
exercises:
  if-rich:
    choice: Se ___ ricco, comprerei un'isola. = If I were rich, I would buy an island.
    answer: fossi
    wrong: sarei | sia
    why: An imagined condition takes the imperfect subjunctive after *se*.
  would-see:
    choice: Se abitassi qui, ti ___ ogni giorno. = If I lived here, I would see you every day.
    answer: vedrei
    wrong: vedessi | vedrò
    why: The result of an imagined condition is in the conditional.
  real-rain:
    choice: Se domani ___, resteremo a casa. = If it rains tomorrow, we'll stay at home.
    answer: piove
    wrong: piova | pioverebbe
    why: Rain is a real possibility here, so *se* takes the indicative.
  if-they-could:
    choice: Si trasferirebbero all'estero se ___. = They would move abroad if they could.
    answer: potessero
    wrong: potrebbero | possano
    why: This "could" follows *se*, so it is subjunctive rather than conditional.
  won-lottery:
    gap: Che cosa faresti se ___ alla lotteria? = What would you do if you won the lottery? (vincere)
    answer: vincessi | tu vincessi
    why: The win is only imagined, and *faresti* shows that the subject is *tu*.
  anna-happier:
    gap: Se lavorasse meno, Anna ___ più felice. = If she worked less, Anna would be happier. (essere)
    answer: sarebbe
    why: This half is the result, so it takes the conditional.
  if-we-left:
    gap: Se ___ adesso, arriveremmo alle sei. = If we left now, we would arrive at six. (partire)
    answer: partissimo | noi partissimo
    why: The result *arriveremmo* pairs with the imperfect subjunctive for *noi*.
  if-i-were-you:
    order: If I were you, I would accept the offer.
    answer: Se fossi in te accetterei l'offerta. | Accetterei l'offerta se fossi in te. | Se fossi te accetterei l'offerta. | Accetterei l'offerta se fossi te.
    wrong: sarei
    why: The set phrase *se fossi in te* is followed by the conditional.
  would-tell:
    order: I would call him if I had his number.
    answer: Lo chiamerei se avessi il suo numero. | Se avessi il suo numero lo chiamerei.
    wrong: avrei
    why: The subjunctive stays with *se* whichever half comes first.
  could-come:
    translate: If I could, I would come.
    answer: Se (/io) potessi, (verrei/ci verrei). | (/Io) verrei, se potessi. | Se (/io) potessi, io verrei. | Verrei, se io potessi.
    why: The condition is *potessi* and the result is *verrei*.
  had-time-read:
    translate: If I had time, I would read.
    answer: Se (/io) avessi (tempo/il tempo), leggerei. | (/Io) leggerei, se avessi (tempo/il tempo). | Se (/io) avessi tempo, io leggerei. | Leggerei, se io avessi tempo.
    why: This "had" is imagined rather than past, so it is *avessi*.
  luca-studied:
    translate: If Luca studied, he would understand.
    answer: Se Luca studiasse, capirebbe. | Luca capirebbe, se studiasse. | Se studiasse, Luca capirebbe. | Se Luca studiasse, lui capirebbe.
    why: In the third person, *-sse* marks the condition and *-ebbe* the result.
