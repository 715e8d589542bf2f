title: Where adjectives go
note: |
  **Unlike English**, French puts most adjectives after the noun. Colours and nationalities go there: *une voiture rouge*, *un film français*.

  A small group of short, common adjectives goes before the noun. They describe beauty, age, goodness and size.

  | Idea | Masculine | Feminine |
  |---|---|---|
  | Beauty | *beau, joli* | *belle, jolie* |
  | Age | *jeune, vieux, nouveau* | *jeune, vieille, nouvelle* |
  | Goodness | *bon, mauvais* | *bonne, mauvaise* |
  | Size | *petit, grand* | *petite, grande* |

  When a noun has one adjective of each kind, each keeps its own side: *un petit chat noir*.

  Three of them have a special masculine form before a vowel or silent *h*, which sounds like the feminine: *un bel hôtel*, *un vieil ami*, *un nouvel appartement*.

  **Watch out:** shortness alone is not enough. *Noir* and *vert* are short, but they are colours, so they follow the noun. On either side, the adjective still agrees.
vocabulary:
  - beau, belle = beautiful
  - joli = pretty
  - jeune = young
  - vieux, vieille = old
  - nouveau, nouvelle = new
  - bon, bonne = good
  - mauvais = bad
  - noir = black
  - une idée = an idea
  - un appartement = a flat
  - un jardin = a garden
  - une ville = a town
  - un vélo = a bicycle
examples:
  - <Elle|she|subject> <a|has|verb> <une voiture rouge|a car red|object>. = She has a red car.
  - <C'|it|subject><est|is|verb> <un bon restaurant italien|a good restaurant Italian|complement>. = It's a good Italian restaurant.
exercises:
  green-bicycle:
    choice: J'ai un ___. = I have a green bicycle.
    answer: vélo vert
    wrong: vert vélo | vélo verte
    why: A colour follows the noun, and *vélo* is masculine.
  beautiful-town:
    choice: C'est une ___ ville. = It's a beautiful town.
    answer: belle
    wrong: beau | bel
    why: Before feminine *ville*, *beau* becomes *belle*.
  new-flat:
    choice: Il a un ___ appartement. = He has a new flat.
    answer: nouvel
    wrong: nouveau | nouvelle
    why: The noun is masculine and starts with a vowel, so *nouveau* becomes *nouvel*.
  french-car:
    choice: C'est une ___. = It's a French car.
    answer: voiture française
    wrong: française voiture | voiture français
    why: A nationality follows its noun and agrees with it.
  old-house:
    gap: Ils ont une ___ maison. = They have an old house. (vieux)
    answer: vieille
    why: The feminine of *vieux* is *vieille*, and age goes before the noun.
  beautiful-hotel:
    gap: C'est un ___ hôtel. = It's a beautiful hotel. (beau)
    answer: bel
    why: The *h* of masculine *hôtel* is silent, so *beau* becomes *bel*.
  bad-idea:
    gap: C'est une ___ idée. = It's a bad idea.
    answer: mauvaise
    why: An adjective in front still agrees, here with feminine *idée*.
  small-black-cat:
    order: We have a small black cat.
    answer: Nous avons un petit chat noir.
    why: Size goes before *chat* and colour after it.
  young-italian-doctor:
    order: She is looking for a young Italian doctor.
    answer: Elle cherche un jeune médecin italien.
    why: Age comes before the noun, while nationality follows it.
  good-idea:
    translate: It's a good idea.
    answer: C'est une bonne idée.
    why: The adjective *bon* goes first and doubles its *n* in the feminine.
  black-dog:
    translate: I have a black dog.
    answer: J'ai un chien noir. | J'ai une chienne noire.
    why: Although *noir* is short, it is a colour and follows *chien*.
  big-garden:
    translate: There is a big garden.
    answer: Il y a un grand jardin.
    why: As an adjective of size, *grand* stands before *jardin*.
