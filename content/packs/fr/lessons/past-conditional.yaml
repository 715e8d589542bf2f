title: Would have, could have, should have
note: |
  The past conditional describes what would have happened but did not. Put *avoir* or *être* in the conditional and add the past participle: *j'aurais accepté*, *elle serait venue*.

  It is the tense of regret and reproach, above all with three verbs.

  | French | English |
  |---|---|
  | *J'aurais dû partir.* | I should have left. |
  | *Tu aurais pu appeler.* | You could have called. |
  | *Il aurait aimé venir.* | He would have liked to come. |

  **Unlike English**, which says "should" and then "have left", French puts *devoir* or *pouvoir* itself in the past and leaves the main verb in the infinitive. The helper is then always *avoir*, even before a verb such as *partir*.

  News reports use the same tense for unconfirmed facts: *Le voleur aurait quitté le pays*, "The thief is said to have left the country".

  **Watch out:** *j'ai dû partir* means that you had to leave and did. *J'aurais dû partir* means that you stayed.
vocabulary:
  - quitter = to leave (a place or person)
  - le voleur = the thief
  - le ministre = the minister
  - démissionner = to resign
  - éviter = to avoid
  - autrement = differently
examples:
  - <Tu|you|subject> <aurais pu|would have been able|verb> <me|me|object> <prévenir|to warn|verb>. = You could have warned me.
  - <À ta place|in your place|detail>, <je|I|subject> <serais resté|would have stayed|verb>. = In your position, I would have stayed.
exercises:
  should-have-booked:
    choice: Nous ___ réserver. = We should have booked.
    answer: aurions dû
    wrong: avons dû | devrions
    why: You did not book, so *devoir* is in the past conditional.
  would-have-come:
    choice: Elle ___ venue avec nous. = She would have come with us.
    answer: serait
    wrong: aurait | sera
    why: The verb *venir* takes *être*, here in the conditional.
  could-have-fallen:
    choice: Tu aurais pu ___ ! = You could have fallen!
    answer: tomber
    wrong: tombé | avoir tombé
    why: The past is already in *aurais pu*, so a plain infinitive follows.
  reportedly-resigned:
    choice: Le ministre ___ démissionné. = The minister has reportedly resigned.
    answer: aurait
    wrong: avait | serait
    why: The conditional of *avoir* marks the news as unconfirmed.
  would-have-liked:
    gap: Ils ___ aimé vous voir. = They would have liked to see you.
    answer: auraient
    why: The helper is the conditional of *avoir* for *ils*.
  could-have-avoided:
    gap: On aurait ___ éviter cet accident. = We could have avoided this accident.
    answer: pu
    why: English "could have" is *aurait* plus the participle of *pouvoir*.
  would-have-got-lost:
    gap: Sans toi, je me ___ perdu. = Without you, I would have got lost.
    answer: serais
    why: A reflexive verb takes *être*, with *-ais* for the conditional.
  should-not-have-said:
    order: You shouldn't have said that.
    answer: Tu n'aurais pas dû dire ça.
    wrong: dit
    why: The negative surrounds *aurais*, and *dire* stays in the infinitive.
  never-accepted:
    order: My father would never have accepted.
    answer: Mon père n'aurait jamais accepté. | Jamais mon père n'aurait accepté.
    wrong: avoir
    why: The word *jamais* sits between the helper and the participle.
  should-have-left:
    translate: I should have left.
    answer: J'aurais dû (partir/m'en aller).
    why: The helper belongs to *devoir*, so it is *avoir* despite *partir*.
  could-have-called:
    translate: You could have called. (to a friend)
    answer: Tu aurais pu (appeler/téléphoner).
    why: A reproach uses *aurais pu* and the infinitive.
  she-would-have-stayed:
    translate: She would have stayed.
    answer: Elle serait restée.
    why: The verb *rester* takes *être*, and the participle agrees.
