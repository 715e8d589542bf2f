title: Reflexive verbs and daily routine
note: |
  Many everyday actions are things that you do to yourself in Italian: you "raise yourself" in the morning and "call yourself" by your name. The dictionary form ends in *-si*, as in *alzarsi*, "to get up". Conjugate the verb as usual and put the matching pronoun before it.

  | Person | Pronoun | Alzarsi |
  |---|---|---|
  | *io* | *mi* | *mi alzo* |
  | *tu* | *ti* | *ti alzi* |
  | *lui, lei, Lei* | *si* | *si alza* |
  | *noi* | *ci* | *ci alziamo* |
  | *voi* | *vi* | *vi alzate* |
  | *loro* | *si* | *si alzano* |

  The plural pronouns can also mean "each other": *ci vediamo domani*. With *dovere*, *potere* or *volere*, the pronoun goes first or joins the infinitive: *mi devo alzare* or *devo alzarmi*.

  **Watch out:** with parts of the body, the pronoun already says whose they are. "I wash my hands" is *mi lavo le mani*, with no possessive.
vocabulary:
  - alzarsi = to get up
  - svegliarsi = to wake up
  - lavarsi = to wash (oneself)
  - chiamarsi = to be called
  - divertirsi = to have fun
  - sentirsi = to feel
  - riposarsi = to rest
  - mano = hand (feminine)
  - presto = early, soon
  - tardi = late
examples:
  - <Mi|myself|object> <alzo|I raise|verb> <alle sette|at the seven|time>. = I get up at seven.
  - <Anna|Anna|subject> <si|for herself|recipient> <lava|washes|verb> <le mani|the hands|object>. = Anna washes her hands.
exercises:
  i-wake:
    choice: Io ___ sveglio presto. = I wake up early.
    answer: mi
    wrong: si | me
    why: The pronoun must match *io*, so the *-si* of the infinitive becomes *mi*.
  they-have-fun:
    choice: I ragazzi ___ divertono. = The boys are having fun.
    answer: si
    wrong: ci | vi
    why: The pronoun *si* serves *loro* as well as *lui* and *lei*.
  wash-hands:
    choice: I wash my hands.
    answer: Mi lavo le mani.
    wrong: Mi lavo mie mani. | Lavo mi le mani.
    why: The pronoun precedes the verb, and the body part takes only the article.
  must-get-up:
    choice: Devo ___ alle sei. = I have to get up at six.
    answer: alzarmi
    wrong: alzarsi | mi alzo
    why: The pronoun on the infinitive still matches the subject "I".
  we-rest:
    gap: La domenica ___ riposiamo. = On Sundays we rest. (add the pronoun)
    answer: ci
    why: The reflexive pronoun for *noi* is *ci*.
  sister-called:
    gap: Mia sorella ___ Elena. = My sister is called Elena. (chiamarsi)
    answer: si chiama
    why: She "calls herself" Elena, so *si* comes before *chiama*.
  you-all-get-up:
    gap: Voi ___ tardi? = Do you all get up late? (alzarsi)
    answer: vi alzate
    why: The subject *voi* takes the pronoun *vi* and the ending *-ate*.
  not-feel-well:
    order: I don't feel well.
    answer: Non mi sento bene.
    wrong: si
    why: The pronoun stays next to the verb, with *non* before both.
  what-time-wake:
    order: What time do you wake up?
    answer: A che ora ti svegli? | Ti svegli a che ora?
    wrong: si
    why: The *tu* form *svegli* needs *ti*.
  my-name:
    translate: My name is Paolo. (use chiamarsi)
    answer: (/Io) mi chiamo Paolo.
    why: Italian says "I call myself Paolo".
  luca-early:
    translate: Luca gets up early.
    answer: Luca si alza presto.
    why: Without *si*, *alza* would mean that he lifts something.
  we-have-fun:
    translate: We have fun.
    answer: (/Noi) ci divertiamo.
    why: The verb *divertirsi* is "to amuse oneself", and *noi* takes *ci*.
