title: Reflexive verbs in the past
note: |
  Every reflexive verb forms its passé composé with *être*. The reflexive pronoun comes first, then *être*, then the participle.

  | Singular | Plural |
  |---|---|
  | *je me suis levé* | *nous nous sommes levés* |
  | *tu t'es levé* | *vous vous êtes levés* |
  | *il s'est levé* | *ils se sont levés* |
  | *elle s'est levée* | *elles se sont levées* |

  The participle normally agrees with the subject, so a woman writes *je me suis levée*. It does not agree when a direct object, such as a part of the body, follows: *Elle s'est lavé les mains*.

  In the plural, the pronoun can also mean "each other": *Ils se sont rencontrés à Lyon*, "They met in Lyon".

  The negative surrounds the pronoun and *être* together: *Je ne me suis pas reposé*.

  **Watch out:** the same verb takes *avoir* when it is not reflexive. Compare *J'ai réveillé les enfants* with *Je me suis réveillé*.
tip: In France only a civil ceremony makes a marriage legal. A couple who say *Nous nous sommes mariés à l'église* went to the town hall first.
vocabulary:
  - s'amuser = to have fun
  - se promener = to go for a walk
  - se rencontrer = to meet each other
  - se marier = to get married
  - se tromper = to make a mistake
  - se perdre = to get lost
examples:
  - <Elle|she|subject> <s'est levée|raised herself|verb> <tôt|early|time>. = She got up early.
  - <Nous|we|subject> <nous sommes rencontrés|met each other|verb> <à Lyon|in Lyon|place>. = We met in Lyon.
exercises:
  i-went-to-bed:
    choice: Je ___ couché à minuit. = I went to bed at midnight.
    answer: me suis
    wrong: m'ai | suis me
    why: A reflexive verb takes *être*, with the pronoun in front of it.
  lea-woke:
    choice: Léa s'est ___ à six heures. = Léa woke up at six.
    answer: réveillée
    wrong: réveillé | réveiller
    why: The participle agrees with Léa, who woke herself.
  washed-car:
    choice: Il ___ lavé la voiture. = He washed the car.
    answer: a
    wrong: s'est | est
    why: He washed something else, so the verb is not reflexive and takes *avoir*.
  not-rested:
    choice: Nous ___ reposés. = We didn't rest.
    answer: ne nous sommes pas
    wrong: nous ne sommes pas | ne nous avons pas
    why: The negative goes around both the pronoun and *sommes*.
  you-had-fun:
    gap: Tu ___ bien amusé ? = Did you have fun?
    answer: t'es
    why: The pronoun *te* shortens before *es*.
  parents-married:
    gap: Mes parents se ___ mariés en juin. = My parents got married in June.
    answer: sont
    why: The verb *se marier* is reflexive, so its helper is *être*.
  they-got-lost:
    gap: Elles se sont ___ dans la ville. = They got lost in the town. (se perdre)
    answer: perdues
    why: The participle *perdu* agrees with feminine plural *elles*.
  walked-in-park:
    order: They went for a walk in the park.
    answer: Ils se sont promenés dans le parc.
    wrong: ont
    why: The order is pronoun, *être*, participle.
  not-mistaken:
    order: I didn't make a mistake.
    answer: Je ne me suis pas trompé.
    wrong: ai
    why: The word *ne* precedes *me*, and *pas* follows *suis*.
  got-up-late:
    translate: I got up late.
    answer: Je me suis (levé/levée) tard. | Je me suis (levé/levée) en retard.
    why: Use *me suis*. The sounded ending means that *levé* has no grave accent.
  she-dressed:
    translate: She got dressed.
    answer: Elle s'est habillée.
    why: The pronoun shortens before *est*, and the participle is feminine.
  he-bed-early:
    translate: He went to bed early.
    answer: Il (s'est couché/est allé se coucher/est allé au lit) (tôt/de bonne heure).
    why: The reflexive *se coucher* gives *s'est couché* in the past.
