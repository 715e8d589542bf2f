title: The past subjunctive
note: |
  Feelings and doubts can be about something that has already happened. For that, use the past subjunctive: *avoir* or *être* in the subjunctive, plus the past participle.

  | Passé composé | Past subjunctive |
  |---|---|
  | *tu as réussi* | *que tu aies réussi* |
  | *elle est partie* | *qu'elle soit partie* |
  | *ils se sont perdus* | *qu'ils se soient perdus* |

  The triggers are the ones that you know. Only the timing differs: *Je suis content que tu viennes* looks at now or later, and *Je suis content que tu sois venu* looks back.

  It also expresses something that must be complete by a deadline: *Il faut que j'aie fini avant midi*.

  When both verbs have the same subject, use *de* and the past infinitive instead: *Je suis désolé d'avoir oublié*.

  **Watch out:** a past main verb does not call for it by itself. In *Je voulais qu'il vienne*, the coming follows the wanting, so the ordinary subjunctive is right.
vocabulary:
  - étonné = astonished
  - déçu = disappointed
  - le colis = the parcel
  - la soirée = the evening, the party
  - se produire = to occur
examples:
  - <Je|I|subject> <suis|am|verb> <content|glad|complement> <que|that|connector> <tu|you|subject> <aies réussi|have succeeded|verb>. = I am glad you succeeded.
  - <C'est dommage|it is a pity|expression> <qu'|that|connector><elle|she|subject> <soit partie|has left|verb>. = It's a pity she has left.
exercises:
  glad-you-liked:
    choice: Je suis ravi que vous ___ aimé la soirée. = I am delighted that you enjoyed the evening.
    answer: ayez
    wrong: avez | soyez
    why: The feeling triggers the subjunctive, and *aimer* takes *avoir*.
  doubt-arrived:
    choice: Je doute que le colis ___ arrivé. = I doubt that the parcel has arrived.
    answer: soit
    wrong: ait | est
    why: The verb *arriver* keeps *être*, which goes into the subjunctive.
  sorry-i-forgot:
    choice: Je suis désolé ___ ton anniversaire. = I am sorry I forgot your birthday.
    answer: d'avoir oublié
    wrong: d'être oublié | que j'oublie
    why: The subject is the same, so use *de* and the past infinitive.
  wanted-me-to-return:
    choice: Elle voulait que je ___ le lendemain. = She wanted me to come back the next day.
    answer: revienne
    wrong: suis revenu | revenais
    why: The return comes after the wish, so the ordinary subjunctive is used.
  afraid-got-lost:
    gap: J'ai peur qu'ils se ___ perdus. = I am afraid they have got lost.
    answer: soient
    why: A reflexive verb takes *être*, here in the plural subjunctive.
  disappointed-not-called:
    gap: Elle est déçue que tu n'___ pas appelé. = She is disappointed that you didn't call.
    answer: aies
    why: The helper *as* becomes *aies* after an expression of feeling.
  finished-by-noon:
    gap: Il faut que nous ___ terminé avant midi. = We have to have finished before noon.
    answer: ayons
    why: The past subjunctive shows completion by the deadline.
  not-think-understood:
    order: I don't think he understood.
    answer: Je ne pense pas qu'il ait compris.
    wrong: soit
    why: The doubt is about a past event, and *comprendre* takes *avoir*.
  regrets-leaving:
    order: She regrets having left.
    answer: Elle regrette d'être partie.
    wrong: soit
    why: One person both regrets and left, so the past infinitive is used.
  possible-forgot:
    translate: It is possible that she has forgotten.
    answer: (Il est possible/Il se peut/C'est possible) qu'elle ait oublié.
    why: A possibility about the past turns *a oublié* into *ait oublié*.
  pity-he-left:
    translate: It's a pity that he has left.
    answer: (C'est dommage/Il est dommage/Dommage) qu'il soit parti. | Quel dommage qu'il soit parti.
    why: Regret puts the helper of *est parti* into the subjunctive.
  doubt-they-won:
    translate: I doubt that they won.
    answer: Je doute (qu'ils/qu'elles) aient gagné.
    why: The plural subjunctive of *avoir* is *aient*.
