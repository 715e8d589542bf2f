title: "Some bread: the partitive article"
note: |
  For an unspecified amount of something that you do not count, such as bread or water, French has a special article, the partitive.

  | Noun | Article | Example |
  |---|---|---|
  | Masculine | *du* | *du pain* |
  | Feminine | *de la* | *de la soupe* |
  | Starts with a vowel sound | *de l'* | *de l'eau* |

  For plural things, keep using *des*: *des pâtes*.

  **Unlike English**, where "some" and "any" are optional, French cannot leave the noun bare. "I eat bread" is *Je mange du pain*, and "Do you have milk?" is *Tu as du lait ?*

  A whole item or one serving takes *un* or *une*. Compare *un gâteau*, a whole cake, with *du gâteau*, some cake.

  **Watch out:** verbs of liking, such as *aimer*, *adorer* and *détester*, are about the thing in general, so they take *le*, *la* or *les*: *J'aime le fromage*.
tip: In a French restaurant, bread and a jug of tap water come free with a meal. Ask for *une carafe d'eau*, or you may be brought a bottle that you pay for.
vocabulary:
  - le pain = bread
  - la soupe = soup
  - l'eau = water (feminine)
  - le lait = milk
  - la viande = meat
  - le poisson = fish
  - la confiture = jam
  - le beurre = butter
  - le chocolat = chocolate
  - les pâtes = pasta
  - l'argent = money (masculine)
  - adorer = to love
  - détester = to hate
examples:
  - <Je|I|subject> <mange|eat|verb> <du pain|some bread|object>. = I am eating bread.
  - <Il y a|there is|verb> <de l'eau|some water|object> ? = Is there any water?
  - <Elle|she|subject> <adore|adores|verb> <le chocolat|the chocolate|object>. = She loves chocolate.
exercises:
  some-fish:
    choice: Il mange ___ poisson. = He is eating some fish.
    answer: du
    wrong: de la | de le
    why: An amount of masculine *poisson* takes *du*.
  some-jam:
    choice: Tu as ___ confiture ? = Do you have any jam?
    answer: de la
    wrong: du | des
    why: The noun *confiture* is feminine and singular, so "any" is *de la*.
  some-water:
    choice: Voici ___. = Here is some water.
    answer: de l'eau
    wrong: de la eau | du eau
    why: Before a vowel, the partitive is *de l'* for either gender.
  like-cheese:
    choice: J'aime ___ fromage. = I like cheese.
    answer: le
    wrong: du | de
    why: You like cheese in general, not an amount of it, so use *le*.
  some-butter:
    gap: Il y a ___ beurre. = There is some butter.
    answer: du
    why: Despite its final *e*, *beurre* is masculine.
  some-pasta:
    gap: On mange ___ pâtes. = We are eating some pasta.
    answer: des
    why: Pasta is plural in French, so it takes *des*.
  hate-meat:
    gap: Elle déteste ___ viande. = She hates meat.
    answer: la
    why: Like *aimer*, *détester* takes the definite article.
  eating-soup:
    order: The children are eating soup.
    answer: Les enfants mangent de la soupe.
    wrong: du
    why: They eat an amount of feminine *soupe*, which needs both *de* and *la*.
  have-money:
    order: We have some money.
    answer: Nous avons de l'argent.
    wrong: du
    why: Masculine *argent* begins with a vowel, so *du* is replaced by *de l'*.
  there-is-milk:
    translate: There is some milk.
    answer: Il y a du lait. | Il y a un peu de lait.
    why: Milk is not counted, and *lait* is masculine.
  eat-meat:
    translate: I eat meat.
    answer: Je mange de la viande.
    why: English leaves "meat" bare, but French needs *de la*.
  he-likes-chocolate:
    translate: He likes chocolate.
    answer: Il (aime/aime bien) le chocolat.
    why: A liking covers all chocolate, so the article is *le*.
