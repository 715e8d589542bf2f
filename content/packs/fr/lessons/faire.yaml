title: “Faire” for chores, sport and weather
note: |
  The irregular verb *faire* covers both "to do" and "to make".

  | Singular | Plural |
  |---|---|
  | *je fais* | *nous faisons* |
  | *tu fais* | *vous faites* |
  | *il, elle, on fait* | *ils, elles font* |

  It also appears where English picks another verb. Chores take the definite article: *faire les courses* "to do the shopping", *faire la vaisselle* "to wash up", *faire la cuisine* "to cook".

  Sports and hobbies take the partitive: *faire du vélo* "to go cycling", *faire de la natation* "to go swimming". In the negative this shrinks to *de* as usual: *Je ne fais pas de sport*.

  **Unlike English**, French describes the weather with *il fait*: *Il fait beau*, *Il fait chaud*, *Il fait froid*. Compare *J'ai froid*, which is how you feel.

  **Watch out:** the *vous* form is *faites*. Like *êtes*, it is one of the very few that do not end in *-ez*.
vocabulary:
  - faire = to do, to make
  - faire les courses = to do the shopping
  - faire la vaisselle = to wash up
  - faire la cuisine = to cook
  - la natation = swimming
  - le ski = skiing
  - il fait beau = the weather is nice
  - le bruit = noise
examples:
  - <Nous|we|subject> <faisons|do|verb> <les courses|the errands|object> <au marché|at the market|place>. = We do the shopping at the market.
  - <Il|it|subject> <fait|makes|verb> <beau|fine|complement> <aujourd'hui|today|time>. = The weather is nice today.
exercises:
  vous-faites:
    choice: Qu'est-ce que vous ___ ? = What are you doing?
    answer: faites
    wrong: faisez | font
    why: The *vous* form of *faire* is irregular and ends in *-tes*.
  hot-weather:
    choice: Il ___ chaud à Marseille. = The weather is hot in Marseille.
    answer: fait
    wrong: est | a
    why: Weather takes *il fait*. With *il a chaud*, a man would be feeling hot.
  go-skiing:
    choice: Elle fait ___ ski. = She goes skiing.
    answer: du
    wrong: au | de la
    why: A sport after *faire* takes the partitive, and *ski* is masculine.
  no-sport:
    choice: Je ne fais pas ___ sport. = I don't do any sport.
    answer: de
    wrong: du | le
    why: The negative reduces *du sport* to *de sport*.
  children-noise:
    gap: Les enfants ___ du bruit. = The children are making a noise.
    answer: font
    why: The plural *font* follows the pattern of *sont*, *ont* and *vont*.
  we-cook:
    gap: Nous ___ la cuisine. = We are doing the cooking.
    answer: faisons
    why: The *nous* form is spelt with *ai*, though it is said "fuh-zon".
  you-cycle:
    gap: Tu ___ du vélo ? = Do you go cycling?
    answer: fais
    why: English "go" with a sport is *faire*, and *tu* takes *fais*.
  father-washes-up:
    order: My father is washing up.
    answer: Mon père fait la vaisselle.
    wrong: est
    why: This chore is *faire* plus the definite article.
  wants-to-swim:
    order: She wants to go swimming.
    answer: Elle veut faire de la natation.
    wrong: du
    why: After *veut* comes the infinitive, and feminine *natation* takes *de la*.
  cold-today:
    translate: It is cold today.
    answer: Il fait froid aujourd'hui. | Aujourd'hui, il fait froid.
    why: For the weather, "it is" becomes *il fait*.
  making-cake:
    translate: I am making a cake.
    answer: Je (fais/prépare) un gâteau. | Je suis en train de (faire/préparer) un gâteau.
    why: The same verb means "make" and "do", and *je* takes *fais*.
  he-shopping:
    translate: He is doing the shopping.
    answer: Il fait (les/des/ses) courses.
    why: Shopping for food is the plural *les courses*.
