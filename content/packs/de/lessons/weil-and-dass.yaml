title: Verb last after “weil” and “dass”
note: |
  The words *weil*, "because", and *dass*, "that", start a subordinate clause. In such a clause the conjugated verb moves to the **very end**. A comma always separates it from the main clause.

  | Main clause | Subordinate clause |
  |---|---|
  | *Ich bin müde.* | *weil ich müde bin* |
  | *Ich muss arbeiten.* | *weil ich arbeiten muss* |
  | *Er hat angerufen.* | *dass er angerufen hat* |
  | *Sie kommt mit.* | *dass sie mitkommt* |

  With two verbs, the conjugated one goes last of all, behind the infinitive or participle. A separable verb joins up with its prefix again.

  *Weil* means the same as *denn*, but the word order differs, and only *weil* can start the answer to a question: *Warum bleibst du? Weil es regnet.*

  **Watch out:** English keeps the same order in every clause, so it is tempting to say the verb straight after the subject. Hold it back: *Ich glaube, dass er krank ist*.
tip: In casual speech you will hear Germans pause after *weil* and carry on with main-clause order. It is common in conversation but is marked wrong in writing and in exams.
vocabulary:
  - weil = because
  - dass = that
  - glauben = to think, to believe
  - hoffen = to hope
  - sagen = to say
  - regnen = to rain
  - schade = a pity
examples:
  - <Ich|I|subject> <bleibe|stay|verb> <hier|here|place>, <weil|because|connector> <ich|I|subject> <müde|tired|complement> <bin|am|verb>. = I am staying here because I am tired.
  - <Anna|Anna|subject> <sagt|says|verb>, <dass|that|connector> <sie|she|subject> <heute|today|time> <arbeiten muss|must work|verb>. = Anna says that she has to work today.
exercises:
  because-ill:
    choice: Paul kommt nicht, weil ___. = Paul isn't coming because he is ill.
    answer: er krank ist
    wrong: er ist krank | ist er krank
    why: After *weil*, the verb *ist* goes to the end.
  modal-last:
    choice: Ich stehe früh auf, weil ich ___. = I get up early because I have to work.
    answer: arbeiten muss
    wrong: muss arbeiten | arbeite müssen
    why: The conjugated modal goes last, behind the infinitive.
  separable-rejoins:
    choice: Ich hoffe, dass du ___. = I hope that you are coming along.
    answer: mitkommst
    wrong: kommst mit | mitkommen
    why: At the end of the clause the verb meets its prefix and joins it.
  weil-or-denn:
    choice: Wir nehmen den Bus, ___ wir kein Auto haben. = We take the bus because we have no car.
    answer: weil
    wrong: denn | dass
    why: This is a reason with its verb at the end, which only *weil* allows.
  think-that:
    gap: Ich glaube, ___ der Film gut ist. = I think that the film is good.
    answer: dass
    why: The "that" which introduces a thought is written with a double s.
  has-paid:
    gap: Er sagt, dass er schon bezahlt ___. = He says that he has already paid.
    answer: hat | habe
    why: In the perfect, the helping verb follows the participle.
  no-time:
    gap: Schade, dass du keine ___. = It's a pity that you have no time. (two words)
    answer: Zeit hast
    why: The object comes first, so that *hast* can close the clause.
  learn-because-live:
    order: Anna is learning English because she lives in London.
    answer: Anna lernt Englisch, weil sie in London wohnt. | Weil sie in London wohnt, lernt Anna Englisch. | Weil Anna in London wohnt, lernt sie Englisch.
    why: In the *weil* clause the place comes before the final verb *wohnt*.
  hope-weather:
    order: We hope that the weather is good.
    answer: Wir hoffen, dass das Wetter gut ist.
    why: The subject follows *dass*, and *ist* waits until the end.
  says-tired:
    translate: He says that he is tired. (use dass)
    answer: Er sagt, dass er müde (ist/sei).
    why: After *dass*, *er ist müde* becomes *er müde ist*.
  eat-because-hungry:
    translate: I am eating because I am hungry. (use weil)
    answer: Ich esse, weil ich (Hunger habe/hungrig bin). | Weil ich (Hunger habe/hungrig bin), esse ich.
    why: In the reason, *ich habe Hunger* sends its verb to the end.
  hope-can-come:
    translate: I hope that you can come. (to one friend, with dass)
    answer: Ich hoffe, dass du kommen kannst.
    why: The conjugated *kannst* comes after the infinitive *kommen*.
