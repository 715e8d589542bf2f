title: What people do with “si”
note: |
  For rules, customs and things that people do in general, English says "you", "one" or "people". Italian uses *si* with a third-person verb: *Qui si mangia bene*, "you eat well here".

  | What follows | Verb | Example |
  |---|---|---|
  | no noun | singular | *Si paga alla cassa.* |
  | a singular noun | singular | *Si parla italiano.* |
  | a plural noun | plural | *Si parlano due lingue.* |

  The noun acts as the subject, much as in the English "two languages are spoken". The same agreement applies to *potere* and *dovere*: *Si possono fare foto?*

  A reflexive verb already has a *si*. To avoid saying it twice, the first one becomes *ci*: *Ci si alza presto*, "people get up early".

  **Watch out:** in the *passato prossimo*, this construction always takes *essere*, even with a verb that normally takes *avere*: *Si è mangiato bene*.
tip: In Italy *il cappuccino si beve la mattina*. Nobody will refuse you one after dinner, but locals end a meal with an espresso.
vocabulary:
  - cassa = till, checkout
  - lingua = language
  - edicola = newspaper kiosk
  - campagna = countryside
  - parola = word
  - parcheggiare = to park
  - cenare = to have dinner
examples:
  - <In Italia|in Italy|place> <si|one|subject> <cena|dines|verb> <alle otto|at the eight|time>. = In Italy people have dinner at eight.
  - <I biglietti|the tickets|subject> <si comprano|are bought|verb> <in edicola|in kiosk|place>. = You buy tickets at the kiosk.
exercises:
  pay-at-till:
    choice: Si ___ alla cassa. = You pay at the till.
    answer: paga
    wrong: paghiamo | pagare
    why: With no noun, *si* takes the third person singular.
  three-languages:
    choice: In questo albergo si ___ tre lingue. = Three languages are spoken in this hotel.
    answer: parlano
    wrong: parlate | parlare
    why: The plural *tre lingue* makes the verb third person plural.
  get-up-early:
    choice: In campagna ___ alza presto. = In the country people get up early.
    answer: ci si
    wrong: si si | si ci
    why: Impersonal *si* and reflexive *si* together become *ci si*.
  talked-a-lot:
    choice: Si ___ parlato molto di questo film. = People have talked a lot about this film.
    answer: è
    wrong: ha | hanno
    why: Impersonal *si* always forms its *passato prossimo* with *essere*.
  see-the-sea:
    gap: Da qui si ___ il mare. = From here you can see the sea. (vedere)
    answer: vede | può vedere
    why: The noun *il mare* is singular, so the verb is too.
  sell-tickets:
    gap: Qui non si ___ biglietti. = Tickets are not sold here. (vendere)
    answer: vendono
    why: The verb agrees with the plural *biglietti*.
  live-well:
    gap: A Bologna ___ vive bene. = People live well in Bologna. (one short word)
    answer: si
    why: Without *si*, *vive* would refer to one particular person.
  spell-word:
    order: How do you write this word?
    answer: Come si scrive questa parola? | Questa parola come si scrive?
    wrong: scrivono
    why: This "you" means anyone, and one word takes the singular.
  cannot-park:
    order: You can't park here.
    answer: Qui non si può parcheggiare. | Non si può parcheggiare qui.
    wrong: possono
    why: A general ban is *non si può* with an infinitive.
  eat-well:
    translate: One eats well here. (use si)
    answer: (Qui/Qua) si mangia bene. | Si mangia bene (qui/qua).
    why: No particular eater is meant, so use *si* with *mangia*.
  where-buy:
    translate: Where does one buy the tickets? (use si)
    answer: Dove si (comprano/acquistano/fanno/prendono/possono comprare) i biglietti? | I biglietti dove si comprano?
    why: The verb is plural to match *i biglietti*.
  can-smoke:
    translate: Can one smoke? (use si)
    answer: Si può fumare?
    why: To ask what is allowed, use *si può* and the infinitive.
