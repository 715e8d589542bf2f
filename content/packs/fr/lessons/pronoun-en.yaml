title: The pronoun “en”
note: |
  *En* replaces a phrase that starts with *de*, *du*, *de la* or *des*. It can mean "some", "any", "of it", "of them" or "from there". A particular person normally keeps *de*: *Je parle de lui*.

  | Full phrase | With en |
  |---|---|
  | *Je veux du café.* | *J'en veux.* |
  | *Il parle de son voyage.* | *Il en parle.* |
  | *Elle revient du marché.* | *Elle en revient.* |
  | *J'ai deux frères.* | *J'en ai deux.* |
  | *Il y a beaucoup de bruit.* | *Il y en a beaucoup.* |

  With a number or a quantity, *en* replaces only the noun, and the quantity stays at the end. This includes *un* and *une*: *Une voiture ? J'en ai une*.

  *En* goes before the verb, like the other object pronouns, and comes after *y* in *il y en a*.

  **Watch out:** English can say "I have two" and stop. In French *en* is compulsory, as if you always said "I have two of them".
tip: When a market seller asks *Vous en voulez combien ?*, you can answer *une livre*. This feminine *livre* is not a book but half a kilo.
vocabulary:
  - en = some, of it, of them, from there
  - avoir besoin de = to need
  - parler de = to talk about
  - s'occuper de = to take care of
  - assez = enough
  - un œuf = an egg
  - un stylo = a pen
  - un voyage = a trip
examples:
  - <J'|I|subject><en|of them|object> <ai|have|verb> <deux|two|object>. = I have two.
  - <Nous|we|subject> <en|about it|object> <parlerons|will talk|verb> <demain|tomorrow|time>. = We will talk about it tomorrow.
exercises:
  want-some:
    choice: Du thé ? Tu ___ veux ? = Tea? Do you want some?
    answer: en
    wrong: le | y
    why: An unspecified amount, *du thé*, is replaced by *en*.
  three-children:
    choice: Des enfants ? Elle ___. = Children? She has three.
    answer: en a trois
    wrong: a trois | les a trois
    why: A number without its noun needs *en* before the verb.
  need-it:
    choice: Ma voiture ? ___ besoin. = My car? I need it.
    answer: J'en ai
    wrong: Je l'ai | J'y ai
    why: The phrase is *avoir besoin de*, so the thing needed becomes *en*.
  enough-eggs:
    choice: Des œufs ? Il ___ a assez. = Eggs? There are enough.
    answer: y en
    wrong: en y | y les
    why: When the two pronouns meet, *y* comes first.
  have-one-pen:
    gap: Un stylo ? Oui, j'en ai ___. = A pen? Yes, I have one.
    answer: un
    why: The number stays at the end and keeps the gender of *stylo*.
  from-there:
    gap: La poste ? Nous ___ revenons. = The post office? We are coming back from there.
    answer: en
    why: You come back *de la poste*, so the pronoun is *en* and not *y*.
  take-care:
    gap: Les billets ? Je ___ occupe. = The tickets? I'll take care of them.
    answer: m'en
    why: The verb is *s'occuper de*, and *me* shortens before *en*.
  bought-kilo:
    order: She bought a kilo of them.
    answer: Elle en a acheté un kilo.
    wrong: les
    why: The pronoun precedes the helper, and the quantity follows the participle.
  none-left:
    order: There isn't any left.
    answer: Il n'y en a plus.
    wrong: de
    why: The negative surrounds the whole group *y en a*.
  have-five:
    translate: I have five of them.
    answer: J'en ai (cinq/5).
    why: The words "of them" become *en*, before the verb.
  not-want-any:
    translate: I don't want any.
    answer: Je n'en veux pas. | Je n'en veux (aucun/aucune).
    why: The pronoun *en* means "any" here, and *ne* shortens before it.
  talks-about-it:
    translate: He often talks about it. (use en)
    answer: Il en parle souvent.
    why: The verb is *parler de*, so the topic becomes *en*.
