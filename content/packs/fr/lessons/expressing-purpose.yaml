title: Purpose with “pour” and “pour que”
note: |
  To say what an action is for, ask whether one person or two are involved.

  | Who acts | Pattern | Example |
  |---|---|---|
  | The same person | *pour* and infinitive | *Je travaille pour vivre.* |
  | Someone else | *pour que* and subjunctive | *Je répète pour que tu comprennes.* |

  A purpose is only an aim, not yet a fact, which is why *pour que* always takes the subjunctive. In formal writing, *afin de* and *afin que* work in the same two ways.

  For something that you want to avoid, keep *ne pas* together before an infinitive: *pour ne pas oublier*. With *pour que*, the negative surrounds the verb as usual: *pour qu'il n'oublie pas*.

  *Pour* also follows *trop* and *assez*: *Il est trop jeune pour conduire*.

  **Watch out:** English often uses a bare "to" for purpose. If you could say "in order to", French normally needs *pour*: *J'appelle pour réserver*.
vocabulary:
  - pour que = so that
  - afin de = in order to
  - afin que = in order that
  - économiser = to save (money)
  - réveiller = to wake someone
  - noter = to write down
examples:
  - <J'|I|subject><appelle|call|verb> <pour réserver une table|for to book a table|detail>. = I am calling to book a table.
  - <Parle|speak|verb> <lentement|slowly|detail> <pour que|so that|connector> <je|I|subject> <comprenne|understand|verb>. = Speak slowly so that I understand.
exercises:
  save-to-travel:
    choice: Elle économise ___ voyager. = She is saving to travel.
    answer: pour
    wrong: pour que | à
    why: She saves and she travels, so *pour* takes an infinitive.
  so-you-can:
    choice: Voici la clé pour que tu ___ entrer. = Here is the key so that you can get in.
    answer: puisses
    wrong: peux | pourras
    why: The conjunction *pour que* always takes the subjunctive.
  so-as-not-to:
    choice: Je note l'adresse pour ___. = I am writing down the address so as not to forget it.
    answer: ne pas l'oublier
    wrong: ne l'oublie pas | pas ne l'oublier
    why: Before an infinitive, *ne pas* stays together, ahead of the pronoun.
  formal-purpose:
    choice: Nous vous écrivons ___ vous inviter. = We are writing in order to invite you.
    answer: afin de
    wrong: afin que | afin
    why: An infinitive follows, so the formal link is *afin de*.
  so-he-knows:
    gap: Je l'appelle pour qu'il ___ où nous sommes. = I am calling him so that he knows where we are.
    answer: sache
    why: The aim concerns someone else, so *savoir* is in the subjunctive.
  too-tired:
    gap: Il est trop fatigué ___ sortir. = He is too tired to go out.
    answer: pour
    why: After *trop* and an adjective, "to" is *pour*.
  all-ready:
    gap: Nous travaillons afin que tout ___ prêt. = We are working so that everything is ready.
    answer: soit
    why: Like *pour que*, *afin que* takes the subjunctive.
  not-wake-baby:
    order: Speak softly so as not to wake the baby.
    answer: Parle doucement pour ne pas réveiller le bébé. | Pour ne pas réveiller le bébé, parle doucement.
    wrong: que
    why: The same person speaks and might wake the baby, so use *pour ne pas*.
  so-she-sleeps:
    order: I sing so that she sleeps.
    answer: Je chante pour qu'elle dorme. | Pour qu'elle dorme, je chante.
    wrong: dort
    why: Two people are involved, so *pour que* and the subjunctive are needed.
  learn-to-work:
    translate: I am learning French to work in France.
    answer: (J'apprends/J'étudie) le français (pour/afin de) travailler en France.
    why: This "to" means "in order to", so it must be translated.
  repeat-so-understand:
    translate: I am repeating so that you understand. (polite)
    answer: Je (répète/le répète) (pour/afin) que vous (compreniez/puissiez comprendre).
    why: The listener is a second subject, with the subjunctive ending *-iez*.
  too-young:
    translate: She is too young to drive.
    answer: Elle est trop jeune pour conduire.
    why: The action ruled out by *trop* follows *pour*.
