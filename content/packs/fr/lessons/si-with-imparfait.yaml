title: Imagining with “si” and the “imparfait”
note: |
  To imagine something that is untrue now, or unlikely to happen, put the condition in the imparfait and the result in the conditional.

  | Kind | Condition | Result |
  |---|---|---|
  | Possible | *Si j'ai le temps,* | *je viendrai.* |
  | Imagined | *Si j'avais le temps,* | *je viendrais.* |

  English does the same in "If I had the time, I would come". The past form signals distance from reality, not past time. "If I were" is the ordinary *si j'étais*.

  The halves can swap places, but each keeps its tense: *Je viendrais si j'avais le temps*.

  On its own, *si* with the imparfait makes a suggestion, *Et si on sortait ?*, "How about going out?", or a wish: *Si seulement il était là !*

  **Watch out:** the conditional never goes in the *si* half. English "if I could" hides this, since "could" is both past and conditional. In French it is *si je pouvais*.
tip: French teachers drill this rule with the saying *Les si n'aiment pas les -rais*, meaning that *si* does not like the conditional ending.
vocabulary:
  - riche = rich
  - si seulement = if only
  - vivre = to live
  - à l'étranger = abroad
  - un bateau = a boat
examples:
  - <Si|if|connector> <j'|I|subject><avais|had|verb> <le temps|the time|object>, <je|I|subject> <voyagerais|would travel|verb>. = If I had the time, I would travel.
  - <Et si|and if|connector> <on|we|subject> <allait|went|verb> <au restaurant|to the restaurant|place> ? = How about going to a restaurant?
exercises:
  if-rich:
    choice: Si ___ riche, j'achèterais un bateau. = If I were rich, I would buy a boat.
    answer: j'étais
    wrong: je serais | je serai
    why: The imagined condition takes the imparfait, never the conditional.
  would-sleep-better:
    choice: Si tu faisais du sport, tu ___ mieux. = If you did some sport, you would sleep better.
    answer: dormirais
    wrong: dormiras | dors
    why: An imparfait condition leads to a result in the conditional.
  if-we-could:
    choice: Nous vivrions à l'étranger si nous ___. = We would live abroad if we could.
    answer: pouvions
    wrong: pourrions | pourrons
    why: After *si*, English "could" is the imparfait of *pouvoir*.
  how-about-coffee:
    choice: Et si on ___ un café ? = How about having a coffee?
    answer: prenait
    wrong: prendrait | prendra
    why: A suggestion with *et si* uses the imparfait.
  if-you-knew:
    gap: Si vous le ___, vous l'aimeriez. = If you knew him, you would like him.
    answer: connaissiez
    why: Knowing a person is *connaître*, in the imparfait after *si*.
  would-go-beach:
    gap: S'il faisait beau, nous ___ à la plage. = If the weather were nice, we would go to the beach.
    answer: irions
    why: The result is the conditional of *aller*, on the stem *ir-*.
  if-only:
    gap: Si seulement elle ___ là ! = If only she were here!
    answer: était
    why: A wish about the present takes *si seulement* and the imparfait.
  help-if-could:
    order: He would help us if he could.
    answer: Il nous aiderait s'il pouvait. | S'il pouvait, il nous aiderait.
    wrong: pourrait
    why: Whichever half comes first, the imparfait stays with *si*.
  what-if-won:
    order: What would you do if you won?
    answer: Que ferais-tu si tu gagnais ? | Si tu gagnais, que ferais-tu ?
    wrong: gagnerais
    why: The winning is only imagined, so it is in the imparfait.
  if-had-car:
    translate: If I had a car, I would come.
    answer: Si j'avais une voiture, je viendrais. | Je viendrais si j'avais une voiture.
    why: You have no car, so pair *avais* with the conditional *viendrais*.
  stay-if-could:
    translate: She would stay if she could.
    answer: Elle resterait si elle (pouvait/le pouvait). | Si elle (pouvait/le pouvait), elle resterait.
    why: Only the result takes the conditional ending.
  if-knew:
    translate: If I knew, I would answer.
    answer: Si je (savais/le savais), je répondrais. | Je répondrais si je (savais/le savais).
    why: The untrue condition is *savais*, and its result is *répondrais*.
