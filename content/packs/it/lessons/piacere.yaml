title: Saying what you like with “piacere”
note: |
  The verb *piacere* means "to be pleasing", so the sentence works the opposite way from English. The thing that you like is the subject: *Mi piace il gelato* is "to me is pleasing the ice cream".

  | What is liked | Verb | Example |
  |---|---|---|
  | one thing | *piace* | *Mi piace la pizza.* |
  | an activity | *piace* | *Mi piace leggere.* |
  | several things | *piacciono* | *Mi piacciono i gatti.* |

  The first word says who is pleased: *mi* (me), *ti* (you), *gli* (him or them), *le* (her), *Le* (you, polite), *ci* (us) or *vi* (you all). A name needs *a*: *A Marco piace il calcio*. For a dislike, put *non* before the pronoun: *Non mi piace*.

  **Watch out:** the verb agrees with the thing, never with the person who likes it. The thing also keeps its article, even when you mean it in general.
vocabulary:
  - piacere = to be pleasing
  - calcio = football
  - musica = music
  - viaggiare = to travel
  - cucinare = to cook
  - ballare = to dance
  - spaghetti = spaghetti (plural)
examples:
  - <Mi|to me|recipient> <piacciono|are pleasing|verb> <i gatti|the cats|subject>. = I like cats.
  - <A Marco|to Marco|recipient> <piace|is pleasing|verb> <cucinare|to cook|subject>. = Marco likes cooking.
exercises:
  like-music:
    choice: Mi ___ la musica. = I like music.
    answer: piace
    wrong: piaccio | piacciono
    why: The subject is singular *la musica*, not "I".
  like-dogs:
    choice: Mi ___ i cani. = I like dogs.
    answer: piacciono
    wrong: piace | piaccio
    why: The dogs are the subject, so the verb is plural.
  luca-football:
    choice: ___ piace il calcio. = Luca likes football.
    answer: A Luca
    wrong: Luca | Di Luca
    why: Football is pleasing "to Luca", so the name needs *a*.
  she-dancing:
    choice: ___ piace ballare. = She likes dancing.
    answer: Le
    wrong: Lei | Gli
    why: The pronoun for "to her" is *le*.
  like-spaghetti:
    gap: Ti ___ gli spaghetti? = Do you like spaghetti?
    answer: piacciono
    why: In Italian *gli spaghetti* is plural.
  we-travel:
    gap: Ci ___ viaggiare. = We like travelling.
    answer: piace
    why: An infinitive takes *piace*, however many people enjoy it.
  he-sea:
    gap: ___ piace il mare. = He likes the sea.
    answer: Gli | A lui
    why: The pronoun for "to him" is *gli*.
  dislike-wine:
    order: I don't like this wine.
    answer: Non mi piace questo vino. | Questo vino non mi piace.
    wrong: piacciono
    why: The negation goes before *mi*, and one wine takes *piace*.
  sara-museums:
    order: Sara likes museums.
    answer: A Sara piacciono i musei. | I musei piacciono a Sara. | A Sara i musei piacciono.
    wrong: piace
    why: Sara takes *a*, and the verb agrees with *i musei*.
  like-coffee:
    translate: I like coffee.
    answer: (Mi/A me) piace il caffè. | Il caffè mi piace.
    why: Coffee in general still needs its article.
  like-reading:
    translate: Do you like reading? (to a friend)
    answer: (Ti/A te) piace leggere? | Leggere ti piace? | (Ti/A te) piace la lettura?
    why: The English -ing form becomes the infinitive *leggere*.
  like-these-shoes:
    translate: I like these shoes.
    answer: (Mi/A me) piacciono queste scarpe. | Queste scarpe mi piacciono.
    why: The plural subject *queste scarpe* needs *piacciono*.
