title: Two pronouns before the verb
note: |
  A verb can have two object pronouns at once, as in "He gives it to me". In French both go before the verb, in a fixed order.

  | Position | Pronouns |
  |---|---|
  | First | *me, te, se, nous, vous* |
  | Second | *le, la, les* |
  | Third | *lui, leur* |
  | Last | *y*, then *en* |

  So "to me" comes before "it", in *Il me le donne*, but "to him" comes after it, in *Il le lui donne*. *En* is always closest to the verb: *Il m'en donne*, *Il lui en donne*.

  The pair moves as one block. It sits inside a negative, before the helper in the past, and before an infinitive: *Je ne te le donne pas*, *Je te l'ai dit*, *Je vais te le montrer*.

  **Watch out:** English order is no guide here. Practise the common pairs aloud as if they were single words: *me le*, *te la*, *le lui*, *les leur*.
vocabulary:
  - rendre = to give back
  - expliquer = to explain
  - apporter = to bring
  - promettre = to promise
  - recommander = to recommend
  - un document = a document
  - la recette = the recipe
examples:
  - <Je|I|subject> <te|to you|recipient> <le|it|object> <rends|give back|verb> <demain|tomorrow|time>. = I'll give it back to you tomorrow.
  - <Elle|she|subject> <lui|to him|recipient> <en|about it|object> <a parlé|has spoken|verb>. = She spoke to him about it.
exercises:
  lends-it-to-me:
    choice: Son vélo ? Il ___ prête. = His bicycle? He lends it to me.
    answer: me le
    wrong: le me | moi le
    why: The pronoun *me* comes before *le*, *la* and *les*.
  give-it-to-her:
    choice: La recette ? Je ___ donne. = The recipe? I am giving it to her.
    answer: la lui
    wrong: lui la | la la
    why: The direct pronoun *la* comes before *lui*.
  bring-them-some:
    choice: Des fleurs ? Nous ___ apportons. = Flowers? We are bringing them some.
    answer: leur en
    wrong: en leur | les en
    why: The people are indirect *leur*, and *en* always comes last.
  going-to-send:
    choice: Les documents ? Je vais ___. = The documents? I am going to send them to you.
    answer: vous les envoyer
    wrong: les vous envoyer | envoyer vous les
    why: The block *vous les* stands before the infinitive.
  show-them-to-them:
    gap: Mes photos ? Je les ___ montre. = My photos? I am showing them to them.
    answer: leur
    why: The people who see the photos are *leur*, placed after *les*.
  recommend-it:
    gap: Cet hôtel ? Je vous ___ recommande. = This hotel? I recommend it to you.
    answer: le
    why: Masculine *hôtel* becomes *le*, which follows *vous*.
  gives-me-some:
    gap: Du fromage ? Elle ___ donne souvent. = Cheese? She often gives me some.
    answer: m'en
    why: The pronoun *me* comes first and shortens before *en*.
  not-told-him:
    order: I didn't tell him so.
    answer: Je ne le lui ai pas dit.
    why: The pair *le lui* sits between *ne* and the helper.
  explain-it-to-us:
    order: She can explain it to us.
    answer: Elle peut nous l'expliquer.
    wrong: à
    why: Both pronouns belong to *expliquer*, with *nous* first.
  gives-them-to-me:
    translate: He gives them to me.
    answer: Il me les donne.
    why: French reverses the English order and says *me les*.
  promise-it:
    translate: I promise it to you. (to a friend)
    answer: Je te (le/la) promets.
    why: Like *me*, *te* goes ahead of the direct pronoun.
  spoke-to-them-about-it:
    translate: I spoke to them about it. (two pronouns)
    answer: Je leur en ai parlé.
    why: The verb takes *à* for the people and *de* for the topic, giving *leur en*.
