title: "While and by doing: “en parlant”"
note: |
  To add a second action by the same person, use *en* and a verb form in *-ant*. Build it from the *nous* form of the present: *nous faisons* gives *en faisant*, and *nous mangeons* gives *en mangeant*. Only three are irregular: *en étant*, *en ayant* and *en sachant*.

  | Meaning | Example | English |
  |---|---|---|
  | At the same time | *Il chante en travaillant.* | He sings while working. |
  | At the moment of | *Ferme en sortant.* | Lock up as you go out. |
  | By what means | *J'apprends en lisant.* | I learn by reading. |

  This form, the gerund, never agrees. Pronouns go between *en* and the verb: *en me levant*. It also shows a manner of moving: *Il est sorti en courant*, "He ran out".

  **Watch out:** *en* is the only preposition that takes *-ant*. And if the two actions have different subjects, use *pendant que* with a full clause instead.
vocabulary:
  - courir = to run (nous courons)
  - nous lisons = we read
  - nous conduisons = we drive
  - se blesser = to hurt oneself
  - cuisiner = to cook
  - l'escalier = the stairs (masculine)
examples:
  - <J'|I|subject><écoute|listen to|verb> <la radio|the radio|object> <en cuisinant|while cooking|time>. = I listen to the radio while cooking.
  - <Elle|she|subject> <a appris|has learnt|verb> <le français|the French|object> <en regardant des films|by watching films|detail>. = She learnt French by watching films.
exercises:
  while-driving:
    choice: Ne téléphone pas en ___. = Don't phone while driving.
    answer: conduisant
    wrong: conduire | conduirant
    why: The stem comes from *nous conduisons*, not from the infinitive.
  while-eating:
    choice: Elles parlent en ___. = They talk while eating.
    answer: mangeant
    wrong: mangant | mangeantes
    why: The *e* of *mangeons* keeps the *g* soft, and the gerund never agrees.
  by-working:
    choice: Il a réussi ___ travaillant beaucoup. = He succeeded by working hard.
    answer: en
    wrong: par | pour
    why: English "by doing" is *en* plus *-ant*, never *par*.
  different-subjects:
    choice: Je cuisine ___. = I cook while you sleep.
    answer: pendant que tu dors
    wrong: en dormant | en tu dormant
    why: Two different people act, so a full clause is needed.
  while-skiing:
    gap: Il s'est blessé en ___ du ski. = He hurt himself while skiing. (faire)
    answer: faisant
    why: Replace the *-ons* of *faisons* with *-ant*.
  by-taking:
    gap: Tu gagneras du temps en ___ le métro. = You will save time by taking the underground.
    answer: prenant
    why: The form *nous prenons* gives the stem *pren-*.
  by-being:
    gap: On apprend en ___ patient. = You learn by being patient.
    answer: étant
    why: The verb *être* has the irregular gerund *en étant*.
  ran-out:
    order: She ran out.
    answer: Elle est sortie en courant.
    wrong: courir
    why: The main verb gives the direction, and the gerund gives the manner.
  fell-on-stairs:
    order: I fell while going down the stairs.
    answer: Je suis tombé en descendant l'escalier. | En descendant l'escalier, je suis tombé.
    wrong: pendant
    why: The gerund tells what you were doing when you fell.
  sings-while-working:
    translate: She sings while working.
    answer: Elle chante (en/tout en) travaillant. | Elle chante pendant qu'elle travaille.
    why: One person does both things at once, so use *en travaillant*.
  learn-by-listening:
    translate: I learn by listening.
    answer: J'apprends en écoutant.
    why: The gerund names the means by which you learn.
  saw-while-leaving:
    translate: I saw Paul as I was going out. (use en)
    answer: J'ai vu Paul en sortant. | En sortant, j'ai vu Paul.
    why: The gerund refers to the subject *je*, so no second pronoun is needed.
