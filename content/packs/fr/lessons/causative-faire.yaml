title: Having something done with “faire”
note: |
  *Faire* plus an infinitive says that you cause an action instead of doing it yourself. It covers both "have something done" and "make someone do something".

  | French | English |
  |---|---|
  | *Je fais réparer ma voiture.* | I am having my car repaired. |
  | *Il fait rire les enfants.* | He makes the children laugh. |
  | *Je me fais couper les cheveux.* | I am having my hair cut. |

  **Unlike English**, French keeps the two verbs together. A noun follows both, and a pronoun goes before *faire*: *Je la fais réparer*.

  Use *se faire* when the action is done to or for you, including things that you did not want: *Il s'est fait voler son sac*, "He had his bag stolen". Being reflexive, it takes *être*.

  *Laisser* with an infinitive means "to let": *Laisse-moi parler*.

  **Watch out:** the second verb is an infinitive, although English has a participle. And before an infinitive, *fait* never agrees: *Je les ai fait venir*.
vocabulary:
  - faire réparer = to have repaired
  - rire = to laugh
  - pleurer = to cry
  - les cheveux = hair
  - livrer = to deliver
  - couper = to cut
examples:
  - <Nous|we|subject> <faisons construire|make build|verb> <une maison|a house|object>. = We are having a house built.
  - <Ce film|this film|subject> <m'|me|object><a fait pleurer|has made cry|verb>. = This film made me cry.
exercises:
  coat-cleaned:
    choice: Je fais ___ mon manteau. = I am having my coat cleaned.
    answer: nettoyer
    wrong: nettoyé | nettoie
    why: English has a participle, but *faire* takes the infinitive.
  makes-children-work:
    choice: Elle ___. = She makes the children work.
    answer: fait travailler les enfants
    wrong: fait les enfants travailler | fait les enfants travaillent
    why: The two verbs stay together, and the noun follows them.
  have-it-repaired:
    choice: Ma montre ? Je ___. = My watch? I am having it repaired.
    answer: la fais réparer
    wrong: fais la réparer | fais réparer la
    why: In this pattern, the pronoun goes before *faire*.
  no-agreement:
    choice: Ces fleurs ? Je les ai ___ livrer. = These flowers? I had them delivered.
    answer: fait
    wrong: faites | faits
    why: Before an infinitive, *fait* never agrees.
  hair-cut:
    gap: Elle s'___ fait couper les cheveux. = She had her hair cut.
    answer: est
    why: The verb *se faire* is reflexive, so its helper is *être*.
  let-me-finish:
    gap: ___-moi finir. = Let me finish. (polite)
    answer: Laissez
    why: Allowing something is *laisser*, where causing it would be *faire*.
  they-have-built:
    gap: Ils ___ construire une piscine. = They are having a pool built.
    answer: font | se font
    why: Only *faire* is conjugated, here for *ils*.
  phone-stolen:
    order: He had his phone stolen.
    answer: Il s'est fait voler son téléphone.
    wrong: volé
    why: The pattern *se faire* also covers misfortunes that happen to you.
  kept-us-waiting:
    order: The doctor kept us waiting.
    answer: Le médecin nous a fait attendre.
    wrong: attendant
    why: French says "made us wait", with the pronoun before the helper.
  make-me-laugh:
    translate: You make me laugh. (to a friend)
    answer: Tu me fais rire.
    why: The pronoun *me* goes before *fais*, not between the verbs.
  car-repaired:
    translate: I had my car repaired.
    answer: J'ai fait réparer ma voiture.
    why: English "had" is *ai fait*, and the car follows both verbs.
  having-hair-cut:
    translate: I am having my hair cut.
    answer: Je me fais couper les cheveux. | Je fais couper mes cheveux.
    why: It is done to you, so use *me fais* and the article for the body part.
