title: This and that
note: |
  Words for "this" and "that" agree with their noun and add *-s* in the plural. Each also has a neutral form for something you have not named.

  | Where | With a noun | Neutral |
  |---|---|---|
  | near me (*aqui*) | *este, esta* | *isto* |
  | near you (*aí*) | *esse, essa* | *isso* |
  | away from us both (*ali*) | *aquele, aquela* | *aquilo* |

  Careful writing keeps all three rows. In speech, Brazilians use *esse*, *essa* and *isso* for "this" as well, adding *aqui* when it matters: *esse livro aqui*. So the contrast that you really need is *esse* for near and *aquele* for far.

  Like articles, these words merge with *em* and *de*: *nessa rua* (in this street), *daquele hotel* (of that hotel), *gosto disso* (I like that).

  **Watch out:** the neutral forms never stand before a noun. Ask *O que é isso?*, but say *esse bolo*.
vocabulary:
  - a rua = the street
  - a loja = the shop
  - a camisa = the shirt
  - o sapato = the shoe
  - o prédio = the building
  - o restaurante = the restaurant
  - ali = over there
examples:
  - <Essa camisa|this shirt|subject> <é|is|verb> <bonita|pretty|complement>. = This shirt is pretty.
  - <O que|what|question> <é|is|verb> <isso|this|subject>? = What is this?
  - <Eu|I|subject> <moro|live|verb> <naquele prédio|in that building|place>. = I live in that building over there.
exercises:
  essa-loja:
    choice: ___ loja é cara. = This shop is expensive.
    answer: Essa
    wrong: Esse | Isso
    why: The noun *loja* is feminine, and neutral *isso* cannot precede a noun.
  aquilo:
    choice: O que é ___? = What is that thing over there?
    answer: aquilo
    wrong: isto | aqueles
    why: The thing is far away and has no name yet, so the neutral *aquilo* fits.
  esses-sapatos:
    choice: Quero ___ sapatos. = I want these shoes.
    answer: esses
    wrong: essos | essas
    why: The masculine plural is simply *esse* plus *-s*.
  nessa-rua:
    choice: Tem um banco ___ rua? = Is there a bank in this street?
    answer: nessa
    wrong: em essa | nesse
    why: The preposition *em* merges with feminine *essa*.
  aquela-mulher:
    gap: ___ mulher ali é minha mãe. = That woman over there is my mother.
    answer: Aquela
    why: She is away from both speakers, and *mulher* is feminine.
  desse-restaurante:
    gap: A gente gosta ___ restaurante. = We like this restaurant.
    answer: desse | deste
    why: The *de* of *gostar* merges with masculine *esse* or *este*.
  aqueles-predios:
    gap: ___ prédios ali são novos. = Those buildings over there are new.
    answer: Aqueles
    why: Distant, masculine and plural things take *aqueles*.
  shirt-cost:
    order: How much does this shirt cost?
    answer: Quanto custa essa camisa? | Quanto essa camisa custa? | Essa camisa custa quanto?
    wrong: isso
    why: The noun *camisa* is named, so "this" must agree with it.
  works-that-shop:
    order: She works in that shop over there.
    answer: Ela trabalha naquela loja.
    wrong: naquele | em
    why: One word, *naquela*, joins *em* and feminine *aquela*.
  this-cake:
    translate: I want this cake.
    answer: (Eu) quero (esse/este) bolo (/aqui).
    why: Masculine *bolo* takes *esse* in speech or *este* in careful writing.
  this-is-good:
    translate: This is very good. (something you have not named)
    answer: (Isso/Isto) (/aqui) (é/está) muito bom. | (Isso/Isto) (/aqui) tá muito bom.
    why: With no noun, use the neutral form, which takes a masculine adjective.
  these-keys:
    translate: These keys are new.
    answer: (Essas/Estas) chaves (/aqui) são novas.
    why: Both "these" and "new" agree with feminine plural *chaves*.
