title: The imperfect subjunctive
note: |
  When the verb that calls for the subjunctive moves into the past, the subjunctive moves with it. *Penso che sia tardi* becomes *Pensavo che fosse tardi*.

  Start from the *imperfetto* and replace *-vo* with the endings below: *parlavo* gives *parlassi*, *avevo* gives *avessi* and *facevo* gives *facessi*.

  | Person | Parlare | Essere |
  |---|---|---|
  | *io, tu* | *parlassi* | *fossi* |
  | *lui, lei, Lei* | *parlasse* | *fosse* |
  | *noi* | *parlassimo* | *fossimo* |
  | *voi* | *parlaste* | *foste* |
  | *loro* | *parlassero* | *fossero* |

  Besides *essere*, only *dare* (*dessi*) and *stare* (*stessi*) break this rule.

  The same form follows *come se*, "as if", and expresses a wish after *magari*, "if only".

  **Watch out:** a wish in the conditional also takes the imperfect subjunctive, even though it is about the present. It is *voglio che tu venga*, but *vorrei che tu venissi*.
tip: On its own, *Magari!* is a complete answer. Asked whether you have a house by the sea, it means "I wish!". Offered a coffee, it means "I'd love one".
vocabulary:
  - come se = as if
  - magari = if only, maybe
  - sembrare = to seem
  - capo = boss
  - verità = truth (feminine)
  - difficile = difficult
examples:
  - <Pensavo|I thought|verb> <che|that|connector> <tu|you|subject> <fossi|were|verb> <a Roma|at Rome|place>. = I thought you were in Rome.
  - <Vorrei|I would like|verb> <che|that|connector> <Luca|Luca|subject> <dicesse|told|verb> <la verità|the truth|object>. = I wish Luca would tell the truth.
exercises:
  thought-closed:
    choice: Credevo che il museo ___ chiuso. = I thought the museum was closed.
    answer: fosse
    wrong: sia | fossi
    why: The past *credevo* needs the imperfect subjunctive, here in the third person.
  would-like-you-come:
    choice: Vorrei che tu ___ con noi. = I'd like you to come with us.
    answer: venissi
    wrong: verresti | venivi
    why: A wish with *vorrei che* takes the imperfect subjunctive.
  as-if-knew:
    choice: Parla come se ___ tutto. = He talks as if he knew everything.
    answer: sapesse
    wrong: sa | sapeva
    why: The phrase *come se* takes this form even after a present verb.
  hoped-well:
    choice: Speravo che Anna ___ meglio. = I hoped Anna was feeling better.
    answer: stesse
    wrong: stasse | stia
    why: The verb *stare* changes its vowel to e in this tense.
  if-only-time:
    gap: Magari io ___ più tempo! = If only I had more time! (avere)
    answer: avessi
    why: A wish after *magari* takes the imperfect subjunctive, built on *avevo*.
  wanted-us-stay:
    gap: Il capo voleva che noi ___ in ufficio. = The boss wanted us to stay in the office. (restare)
    answer: restassimo
    why: The wish is in the past, and the *noi* ending is *-ssimo*.
  seemed-asleep:
    gap: Sembrava che i bambini ___. = It seemed that the children were sleeping. (dormire)
    answer: dormissero | stessero dormendo
    why: An impression in the past takes this form, with *-ssero* for "they".
  didnt-think-cold:
    order: I didn't think it was cold.
    answer: Non pensavo che facesse freddo. | Pensavo che non facesse freddo. | Non pensavo facesse freddo.
    wrong: faccia
    why: After *pensavo*, *faceva* becomes *facesse*.
  left-before:
    order: We went out before Luca arrived.
    answer: Siamo usciti prima che Luca arrivasse. | Siamo usciti prima che arrivasse Luca. | Prima che Luca arrivasse siamo usciti. | Prima che arrivasse Luca siamo usciti.
    wrong: arrivava
    why: In a past sentence, *prima che* takes the imperfect subjunctive.
  thought-difficult:
    translate: I thought that it was difficult.
    answer: (/Io) (pensavo/credevo/ho pensato) (che) fosse difficile.
    why: A past opinion turns *era* into *fosse*.
  would-like-marco:
    translate: I would like Marco to study.
    answer: (Vorrei/Io vorrei/Mi piacerebbe) che Marco studiasse. | (Vorrei/Io vorrei/Mi piacerebbe) che studiasse Marco.
    why: The conditional wish has a new subject, so use *che* and *studiasse*.
  thought-lived:
    translate: We thought that they lived here.
    answer: (/Noi) (pensavamo/credevamo) (che) (/loro) (abitassero/vivessero) (qui/qua). | (/Noi) abbiamo (pensato/creduto) (che) (/loro) (abitassero/vivessero) qui.
    why: Both verbs are in the past, and "they" takes *-ssero*.
