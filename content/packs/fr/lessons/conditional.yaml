title: Would, could and should
note: |
  The conditional is the French "would". You already know both of its parts: the stem of the future and the endings of the imparfait.

  | Singular | Plural |
  |---|---|
  | *j'aimerais* | *nous aimerions* |
  | *tu aimerais* | *vous aimeriez* |
  | *il, elle, on aimerait* | *ils, elles aimeraient* |

  The irregular stems carry over: *je serais*, *j'aurais*, *j'irais*, *je ferais*, *je viendrais*.

  Use it to imagine something, to express a wish, or to soften a request. *Je voudrais* is the conditional of *vouloir*.

  **Unlike English**, French has no separate words for "could" and "should". They are the conditional of *pouvoir* and *devoir*: *Pourriez-vous m'aider ?*, *Tu devrais te reposer*. Another way to give advice is *À ta place, je…*, "If I were you".

  **Watch out:** one letter separates *je parlerai*, "I will speak", from *je parlerais*, "I would speak". And "would" for a past habit is the imparfait, not the conditional.
tip: A French request to an office or a landlord is normally put in the conditional, with *Pourriez-vous* or *Serait-il possible de*, and the email is signed off with *Cordialement*.
vocabulary:
  - j'aimerais = I would like
  - tu devrais = you should
  - pourriez-vous = could you
  - à ta place = if I were you
  - accepter = to accept
  - pratique = convenient
examples:
  - <Tu|you|subject> <devrais|should|verb> <te reposer|rest yourself|verb>. = You should rest.
  - <Nous|we|subject> <aimerions visiter|would like to visit|verb> <le Japon|the Japan|object>. = We would like to visit Japan.
exercises:
  would-accept:
    choice: À ta place, ___. = If I were you, I would accept.
    answer: j'accepterais
    wrong: j'accepterai | j'accepterait
    why: The conditional with *je* ends in *-ais*. Without the *s* it is the future.
  you-should:
    choice: Vous ___ voir un médecin. = You should see a doctor.
    answer: devriez
    wrong: deviez | devrez
    why: Advice takes the future stem *devr-* plus the ending *-iez*.
  would-be-convenient:
    choice: Ce ___ plus pratique. = That would be more convenient.
    answer: serait
    wrong: sera | saurait
    why: The stem of *être* is *ser-*, and *-ait* makes it "would be".
  we-could:
    choice: On ___ aller au cinéma ce soir. = We could go to the cinema this evening.
    answer: pourrait
    wrong: pourrais | a pu
    why: This "could" is a suggestion, so it is the conditional, with *-ait* for *on*.
  they-would-like:
    gap: Ils ___ rester ici. = They would like to stay here. (aimer)
    answer: aimeraient
    why: Add the imparfait ending *-aient* to the infinitive.
  what-would-you-do:
    gap: Qu'est-ce que tu ___ à ma place ? = What would you do in my position?
    answer: ferais
    why: The verb *faire* has the stem *fer-*, as in the future.
  would-you-have:
    gap: ___-vous un stylo ? = Would you have a pen? (avoir)
    answer: Auriez
    why: The conditional of *avoir*, on the stem *aur-*, softens the request.
  should-not-smoke:
    order: He shouldn't smoke.
    answer: Il ne devrait pas fumer.
    wrong: devra
    why: The negative surrounds *devrait*, and the infinitive follows.
  could-you-open:
    order: Could you open the window?
    answer: Pourriez-vous ouvrir la fenêtre ?
    wrong: ouvrez
    why: The conditional with inversion makes a very polite request.
  like-to-travel:
    translate: I would like to travel.
    answer: (J'aimerais/Je voudrais/J'aimerais bien/Je souhaiterais) voyager.
    why: A wish takes the conditional, followed directly by the infinitive.
  you-should-sleep:
    translate: You should sleep. (to a friend)
    answer: Tu devrais dormir.
    why: English "should" is the conditional of *devoir*.
  she-would-be-happy:
    translate: She would be happy.
    answer: Elle serait (heureuse/contente).
    why: The one word *serait* covers "would be".
