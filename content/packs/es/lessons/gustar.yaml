title: Saying what you like with “gustar”
note: |
  *Gustar* really means "to be pleasing". The thing you like is the subject, so the verb agrees with it. Use *gusta* for one thing or an activity, and *gustan* for several things: *Me gusta bailar*, *Me gustan los tacos*.

  A small word in front shows who is pleased.

  | Spanish | English |
  |---|---|
  | *me gusta* | I like |
  | *te gusta* | you like (a friend) |
  | *le gusta* | he or she likes, you like (polite) |
  | *nos gusta* | we like |
  | *les gusta* | they like, you all like |

  To name the person, add *a* and keep *le* or *les*: *A Ana le gusta el té*.

  **Unlike English**, things you like in general need the article: *Me gusta el café*.

  **Watch out:** never say *yo gusto café*. You are not the subject; the coffee is.
tip: Said of a person, *me gustas* means that you are attracted to them. To say that you like someone as a friend, use *me caes bien*.
vocabulary:
  - gustar = to be pleasing
  - el taco = the taco
  - el chocolate = the chocolate
  - el pescado = the fish (as food)
  - mucho = a lot
examples:
  - <Me|to me|recipient> <gusta|is pleasing|verb> <el café|the coffee|subject>. = I like coffee.
  - <A Luis|to Luis|recipient> <le|to him|recipient> <gustan|are pleasing|verb> <los perros|the dogs|subject>. = Luis likes dogs.
exercises:
  like-chocolate:
    choice: I like chocolate.
    answer: Me gusta el chocolate.
    wrong: Yo gusto chocolate. | Me gusto el chocolate.
    why: Chocolate is the subject, so the verb is *gusta*, and *me* shows who is pleased.
  tacos:
    choice: Me ___ los tacos. = I like tacos.
    answer: gustan
    wrong: gusta | gusto
    why: The verb agrees with plural *los tacos*.
  we-travel:
    choice: Nos ___ viajar. = We like travelling.
    answer: gusta
    wrong: gustamos | gustan
    why: An activity counts as one thing, however many people like it.
  ana-le:
    choice: A Ana ___ gusta la música. = Ana likes music.
    answer: le
    wrong: la | les
    why: One other person takes *le*, even when she is named.
  te-gusta:
    gap: ¿___ gusta el pescado? = Do you like fish? (to a friend)
    answer: Te | A ti te
    why: The word for "to you" with a friend is *te*.
  parents-les:
    gap: A mis padres ___ gusta bailar. = My parents like dancing.
    answer: les
    why: Two people are pleased, so the pronoun is *les*.
  shoes:
    gap: Le ___ estos zapatos. = She likes these shoes.
    answer: gustan
    why: The shoes are the subject, so the verb is plural.
  luis-cook:
    order: Luis likes cooking.
    answer: A Luis le gusta cocinar. | Le gusta cocinar a Luis.
    wrong: gustan
    why: The named person needs *a* in front, and *le* stays.
  not-hotel:
    order: We don't like this hotel.
    answer: No nos gusta este hotel. | Este hotel no nos gusta.
    wrong: gustamos
    why: The negative comes before the pair *nos gusta*.
  like-coffee:
    translate: I like coffee.
    answer: Me gusta el café. | A mí me gusta el café. | El café me gusta.
    why: Coffee in general takes the article *el*.
  like-cats:
    translate: Do you like cats? (to a friend)
    answer: ¿Te gustan los gatos? | ¿A ti te gustan los gatos?
    why: Plural *los gatos* makes the verb *gustan*.
  like-read:
    translate: We like reading.
    answer: Nos gusta (leer/la lectura). | A (nosotros/nosotras) nos gusta (leer/la lectura).
    why: English "-ing" becomes an infinitive after *gusta*.
