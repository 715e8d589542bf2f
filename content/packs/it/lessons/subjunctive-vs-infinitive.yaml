title: Subjunctive or infinitive?
note: |
  After a verb of thinking, hoping or wanting, check who does the second action. If it is someone else, use *che* and the subjunctive. If it is the same person, use the infinitive.

  | Verb | Same subject | Different subject |
  |---|---|---|
  | *sperare* | *Spero di vincere.* | *Spero che tu vinca.* |
  | *pensare* | *Penso di partire.* | *Penso che lui parta.* |
  | *volere* | *Voglio restare.* | *Voglio che tu resti.* |

  Most of these expressions put *di* before the infinitive, including *credere*, *avere paura* and *essere contento*. *Volere* and *preferire* take it directly.

  Impersonal phrases such as *bisogna* (it is necessary) and *è meglio* take a bare infinitive for a general rule, and *che* when you name who must act: *Bisogna prenotare*, but *Bisogna che tu prenoti*.

  **Watch out:** English often does the reverse. "I hope I win" needs an infinitive in Italian, while "I want you to stay" needs *che*.
vocabulary:
  - vincere = to win
  - bisogna = it is necessary
  - contento = glad
  - sbagliare = to make a mistake
  - superare = to pass, to overcome
  - esame = exam (masculine)
  - guidare = to drive
examples:
  - <Spero|I hope|verb> <di|of|connector> <superare|to pass|verb> <l'esame|the exam|object>. = I hope I pass the exam.
  - <Preferisco|I prefer|verb> <che|that|connector> <guidi|drives|verb> <Anna|Anna|subject>. = I'd rather Anna drove.
exercises:
  hope-i-win:
    choice: Spero ___. = I hope I win.
    answer: di vincere
    wrong: che vinco | vincere
    why: The same person hopes and wins, so use *di* and the infinitive.
  want-you-stay:
    choice: I want you to stay.
    answer: Voglio che tu resti.
    wrong: Ti voglio restare. | Voglio tu restare.
    why: The two verbs have different subjects, so you need *che* and the subjunctive.
  prefer-walk:
    choice: Preferisco ___ a piedi. = I prefer to go on foot.
    answer: andare
    wrong: a andare | che vado
    why: With one subject, *preferire* takes the infinitive directly.
  luca-must-study:
    choice: Bisogna che Luca ___. = Luca needs to study.
    answer: studi
    wrong: studiare | studia
    why: A named person after *bisogna che* takes the subjunctive.
  afraid-mistake:
    gap: Ho paura ___ sbagliare. = I'm afraid I'll make a mistake.
    answer: di
    why: With the same subject, *avere paura* links to the infinitive with *di*.
  glad-you-here:
    gap: Sono contento che tu ___ qui. = I'm glad you are here. (essere)
    answer: sia
    why: The subject changes from "I" to "you", so the feeling takes the subjunctive.
  better-to-book:
    gap: È meglio ___ un tavolo. = It's better to book a table.
    answer: prenotare | riservare
    why: General advice names nobody, so it takes the bare infinitive.
  marco-thinks-right:
    order: Marco thinks that he himself is right.
    answer: Marco pensa di avere ragione.
    wrong: che
    why: Marco is the subject of both verbs, so the second is an infinitive.
  mother-wants:
    order: My mother wants me to study.
    answer: Mia madre vuole che io studi. | Mia madre vuole che studi io. | Mia madre vuole che studi.
    wrong: studiare
    why: She wants and I study, so "me" becomes the subject *io* after *che*.
  hope-we-arrive:
    translate: We hope we arrive early.
    answer: (/Noi) speriamo di arrivare (presto/in anticipo).
    why: Both verbs have the subject "we", so use *di arrivare*.
  want-anna-drive:
    translate: I want Anna to drive.
    answer: (/Io) voglio che (Anna guidi/guidi Anna/sia Anna a guidare).
    why: Anna is a new subject, so *guidare* goes into the subjunctive.
  think-i-understand:
    translate: I think I understand.
    answer: (/Io) (penso/credo) di (capire/aver capito/avere capito).
    why: The second "I" disappears into *di* and an infinitive.
