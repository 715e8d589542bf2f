title: "All, every and everything: “tout”"
note: |
  Before a noun, *tout* agrees and is followed by the article or possessive. In the singular it means "the whole", and in the plural "all" or "every".

  | Form | Example | English |
  |---|---|---|
  | *tout* | *tout le gâteau* | the whole cake |
  | *toute* | *toute la journée* | all day |
  | *tous* | *tous les jours* | every day |
  | *toutes* | *toutes mes amies* | all my friends |

  **Unlike English** "all of", it never takes *de*.

  On its own, *tout* means "everything". It goes before a participle or an infinitive: *J'ai tout compris*. *Tous* and *toutes* on their own mean "all of them": *Ils sont tous là*. In this use only, you pronounce the *s* of *tous*.

  To take things one by one, use *chaque*, "each", with a singular noun, or *chacun*, "each one".

  **Watch out:** *tout le monde* means "everybody" and takes a singular verb: *Tout le monde est là*.
vocabulary:
  - tout = all, everything
  - tout le monde = everybody
  - chacun, chacune = each one
  - la journée = the day (its whole length)
  - la nuit = the night
examples:
  - <Il|it|subject> <a plu|has rained|verb> <toute la journée|all the day|time>. = It rained all day.
  - <J'|I|subject><ai|have|verb> <tout|everything|object> <compris|understood|verb>. = I understood everything.
exercises:
  every-morning:
    choice: Je marche ___ les matins. = I walk every morning.
    answer: tous
    wrong: tout | toutes
    why: The noun *matins* is masculine plural, and the plural drops the second *t*.
  all-night:
    choice: Ils ont dansé ___ la nuit. = They danced all night.
    answer: toute
    wrong: tout | toutes
    why: One whole night is feminine singular.
  everybody-ready:
    choice: Tout le monde ___ prêt. = Everybody is ready.
    answer: est
    wrong: sont | sommes
    why: Grammatically, *tout le monde* is a singular noun phrase.
  all-of-my-friends:
    choice: ___ amis sont venus. = All of my friends came.
    answer: Tous mes
    wrong: Tous de mes | Mes tous
    why: The word *tous* comes before the possessive, with no *de*.
  every-week:
    gap: Elle appelle ___ les semaines. = She calls every week.
    answer: toutes
    why: With *les*, "every" is plural, and *semaine* is feminine.
  all-is-well:
    gap: ___ va bien. = Everything is fine.
    answer: Tout
    why: As a pronoun meaning "everything", *tout* never changes.
  each-room:
    gap: ___ chambre a une fenêtre. = Each room has a window.
    answer: Chaque
    why: Before a singular noun with no article, "each" is *chaque*.
  all-left:
    order: They have all left.
    answer: Elles sont toutes parties. | Toutes sont parties.
    wrong: tout
    why: The pronoun agrees with *elles* and comes before the participle.
  explain-everything:
    order: I am going to explain everything.
    answer: Je vais tout expliquer.
    wrong: tous
    why: As an object, *tout* goes before the infinitive.
  works-every-day:
    translate: He works every day.
    answer: Il travaille (tous les jours/chaque jour). | (Tous les jours/Chaque jour), il travaille.
    why: Use plural *tous les jours*, or singular *chaque jour*.
  ate-everything:
    translate: She ate everything.
    answer: Elle a tout mangé.
    why: In the passé composé, *tout* sits between the helper and the participle.
  know-everybody:
    translate: I know everybody.
    answer: Je connais tout le monde.
    why: The phrase *tout le monde* is a noun phrase, so it follows the verb.
