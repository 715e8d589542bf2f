title: Verbs followed by “à” or “de”
note: |
  When one verb leads to another, the second is an infinitive. The first verb decides what links them: nothing, *à* or *de*.

  | Link | Verbs |
  |---|---|
  | none | *aimer, espérer, préférer, savoir, vouloir* |
  | *à* | *aider, apprendre, commencer, hésiter, réussir* |
  | *de* | *arrêter, décider, essayer, finir, oublier, refuser* |

  So you say *J'espère venir*, *J'apprends à nager* and *J'essaie de dormir*. Verbs with *à* often move towards an action, and verbs with *de* often move away from one, but this is only a hint. Learn the link as part of the verb.

  To ask or tell someone to do something, use *à* for the person and *de* for the action: *Je demande à Paul de venir*.

  To make the infinitive negative, keep *ne pas* together: *J'ai décidé de ne pas sortir*.

  **Watch out:** English "-ing" after a verb is also an infinitive in French. "Stop talking" is *Arrête de parler*.
vocabulary:
  - hésiter à = to hesitate to
  - réussir à = to manage to
  - arrêter de = to stop
  - décider de = to decide to
  - essayer de = to try to
  - refuser de = to refuse to
  - pleuvoir = to rain
examples:
  - <Elle|she|subject> <apprend|learns|verb> <à conduire|to drive|object>. = She is learning to drive.
  - <J'|I|subject><ai oublié|have forgotten|verb> <de fermer la porte|to close the door|object>. = I forgot to close the door.
exercises:
  decided-to-leave:
    choice: Nous avons décidé ___ partir. = We have decided to leave.
    answer: de
    wrong: à | pour
    why: The verb *décider* links to an infinitive with *de*.
  managed-to-find:
    choice: Il a réussi ___ trouver un appartement. = He managed to find a flat.
    answer: à
    wrong: de | en
    why: The verb *réussir* takes *à* before what you achieve.
  hope-to-come:
    choice: J'espère ___ demain. = I hope to come tomorrow.
    answer: venir
    wrong: à venir | viens
    why: The verb *espérer* takes an infinitive with no link.
  stop-talking:
    choice: Arrêtez de ___ ! = Stop talking!
    answer: parler
    wrong: parlant | parlez
    why: After *de* comes the infinitive, even where English has "-ing".
  dont-hesitate:
    gap: N'hésitez pas ___ m'appeler. = Don't hesitate to call me.
    answer: à
    why: The verb *hésiter* takes *à*, in the negative too.
  refuses-to-pay:
    gap: Elle refuse ___ payer. = She refuses to pay.
    answer: de
    why: Refusing turns away from the action, and takes *de*.
  asked-to-wait:
    gap: J'ai demandé à Léa ___. = I asked Léa to wait. (attendre)
    answer: d'attendre
    why: The action requested follows *de*, shortened before the vowel.
  try-not-to-forget:
    order: Try not to forget.
    answer: Essaie de ne pas oublier.
    wrong: à
    why: Before an infinitive, *ne pas* stays together after *de*.
  helps-me-clean:
    order: He helps me clean the kitchen.
    answer: Il m'aide à nettoyer la cuisine.
    wrong: de
    why: English can omit "to" after "help", but *aider* needs *à*.
  learning-to-swim:
    translate: I am learning to swim.
    answer: J'apprends à nager.
    why: The skill that you are learning follows *apprendre à*.
  stopped-smoking:
    translate: He has stopped smoking.
    answer: Il (a arrêté/a cessé/s'est arrêté) de fumer.
    why: The habit given up is *de* plus the infinitive.
  starting-to-rain:
    translate: It is starting to rain.
    answer: Il (commence à/se met à/commence de) pleuvoir.
    why: The verb *commencer* normally leads into an action with *à*.
