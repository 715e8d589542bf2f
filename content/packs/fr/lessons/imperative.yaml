title: Instructions with the imperative
note: |
  To tell someone to do something, use the present tense without its subject pronoun. The *nous* form means "let's".

  | Person | Regarder | Attendre |
  |---|---|---|
  | *tu* | *regarde* | *attends* |
  | *nous* | *regardons* | *attendons* |
  | *vous* | *regardez* | *attendez* |

  **Unlike English**, you must still choose between *tu* and *vous*. "Please" changes too: *s'il te plaît* or *s'il vous plaît*.

  The negative surrounds the verb as usual: *Ne pars pas !*

  *Être* has special forms, *sois, soyons, soyez*, and so does *avoir*: *aie, ayons, ayez*.

  A reflexive verb keeps its extra pronoun. It follows the verb with a hyphen, and *te* becomes *toi*: *Lève-toi*, *Reposez-vous*. In the negative it goes back in front: *Ne te lève pas*.

  **Watch out:** verbs in *-er*, including *aller*, lose the final *-s* of the *tu* form. *Tu manges* gives *Mange !* and *tu vas* gives *Va !*
tip: French recipes and public notices often give instructions in the infinitive instead, which is why doors say *Pousser* or *Tirer* as well as *Poussez* or *Tirez*.
vocabulary:
  - tourner = to turn
  - fermer = to close
  - oublier = to forget
  - tout droit = straight on
  - la rue = the street
  - prudent = careful
  - se dépêcher = to hurry
  - s'inquiéter = to worry
  - s'il te plaît = please (to a friend)
examples:
  - <Tournez|turn|verb> <à gauche|to left|place>. = Turn left.
  - <N'|not|negation><oublie|forget|verb> <pas|not|negation> <tes clés|your keys|object>. = Don't forget your keys.
exercises:
  eat-soup:
    choice: ___ ta soupe ! = Eat your soup!
    answer: Mange
    wrong: Manges | Mangent
    why: The *tu* command of an *-er* verb has no final *-s*.
  be-careful:
    choice: ___ prudents ! = Be careful! (to several people)
    answer: Soyez
    wrong: Êtes | Sois
    why: For a command, *vous êtes* is replaced by the special form *soyez*.
  hurry-up:
    choice: ___, le bus arrive ! = Hurry up, the bus is coming!
    answer: Dépêche-toi
    wrong: Te dépêche | Dépêche-te
    why: After a positive command, *te* becomes *toi* and takes a hyphen.
  lets-take:
    choice: ___ un taxi. = Let's take a taxi.
    answer: Prenons
    wrong: Prenez | Prends
    why: The *nous* form without its pronoun makes a suggestion.
  go-straight-on:
    gap: ___ tout droit. = Go straight on. (aller, polite)
    answer: Allez
    why: A polite instruction is the *vous* form with the pronoun removed.
  finish-coffee:
    gap: ___ ton café. = Finish your coffee. (finir)
    answer: Finis
    why: The word *ton* shows that this is *tu*, and *finir* keeps its *-s*.
  go-to-bed:
    gap: ___ au lit ! = Go to bed! (aller, to a child)
    answer: Va
    why: Like other verbs in *-er*, *aller* drops the *-s* of *tu vas*.
  dont-worry:
    order: Don't worry. (polite)
    answer: Ne vous inquiétez pas.
    wrong: toi
    why: In a negative command, the reflexive pronoun stays before the verb.
  dont-be-afraid:
    order: Don't be afraid. (to a friend)
    answer: N'aie pas peur.
    wrong: sois
    why: Fear takes *avoir*, whose *tu* command is *aie*.
  close-door:
    translate: Close the door. (to a friend)
    answer: Ferme la porte.
    why: Start from *tu fermes*, then drop the pronoun and the *-s*.
  wait-here:
    translate: Wait here. (polite)
    answer: (Attendez/Patientez/Veuillez attendre/Veuillez patienter) (ici/là). | (Attendez/Patientez) (ici/là), s'il vous (plaît/plait).
    why: The *-ez* ending alone shows that you are saying *vous*.
  dont-leave:
    translate: Don't leave. (to a friend)
    answer: Ne pars pas. | Ne t'en va pas.
    why: The negative surrounds *pars*, which keeps its *-s* as it is not an *-er* verb.
