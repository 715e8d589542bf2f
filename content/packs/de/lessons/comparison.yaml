title: Comparing things
note: |
  To compare, add *-er* to the adjective and use *als* for "than": *Der Zug ist schneller als der Bus*. For the top of the scale, use *am* and *-sten*, or *-esten* after most stems ending in a t or s sound.

  | Basic | More | Most |
  |---|---|---|
  | *schnell* | *schneller* | *am schnellsten* |
  | *alt* | *älter* | *am ältesten* |
  | *groß* | *größer* | *am größten* |
  | *gut* | *besser* | *am besten* |
  | *viel* | *mehr* | *am meisten* |
  | *gern* | *lieber* | *am liebsten* |

  Many one-syllable adjectives add an umlaut. *Lieber* is the usual way to say "prefer": *Ich trinke lieber Tee*.

  Before a noun, add the normal adjective ending and drop *am*: *ein älterer Bruder, der beste Film*. For equal things, use *so ... wie*: *so groß wie du*.

  **Watch out:** English switches to "more" for long adjectives, but German does not. "More interesting" is *interessanter*, with no *mehr*.
vocabulary:
  - als = than
  - so ... wie = as ... as
  - besser = better
  - mehr = more
  - lieber = rather, by preference
  - interessant = interesting
  - billig = cheap
  - warm = warm
examples:
  - <Meine Schwester|my sister|subject> <ist|is|verb> <älter|older|complement> <als ich|than I|detail>. = My sister is older than me.
  - <Ich|I|subject> <trinke|drink|verb> <lieber|more gladly|detail> <Tee|tea|object>. = I prefer tea.
exercises:
  more-interesting:
    choice: Das Buch ist ___ als der Film. = The book is more interesting than the film.
    answer: interessanter
    wrong: mehr interessant | am interessantesten
    why: Even a long adjective forms its comparative with *-er*.
  cheaper-than:
    choice: Der Bus ist billiger ___ der Zug. = The bus is cheaper than the train.
    answer: als
    wrong: wie | dann
    why: A difference is expressed with *als*, while *wie* is for equal things.
  as-tall-as:
    choice: Paul ist so groß ___ sein Vater. = Paul is as tall as his father.
    answer: wie
    wrong: als | so
    why: The two are equal, so the pair is *so* and *wie*.
  cooks-best:
    choice: Meine Mutter kocht am ___. = My mother cooks best.
    answer: besten
    wrong: gutesten | besser
    why: Like English "good", *gut* is irregular, and after *am* it becomes *besten*.
  warmer:
    gap: Heute ist es ___ als gestern. = Today it is warmer than yesterday.
    answer: wärmer
    why: One-syllable *warm* adds an umlaut along with *-er*.
  prefer-cycling:
    gap: Ich fahre ___ mit dem Fahrrad. = I prefer going by bicycle.
    answer: lieber
    why: Preferring to do something uses *lieber*, the comparative of *gern*.
  bigger-flat:
    gap: Wir brauchen eine ___ Wohnung. = We need a bigger flat.
    answer: größere | grössere
    why: First form *größer*, then add the feminine ending *-e*.
  best-wine:
    order: That is the best wine.
    answer: Das ist der beste Wein. | Der beste Wein ist das.
    wrong: am | besten
    why: Before a noun the superlative has no *am* and takes the usual ending.
  works-more:
    order: Anna works more than Paul.
    answer: Anna arbeitet mehr als Paul. | Mehr als Paul arbeitet Anna.
    wrong: wie
    why: The comparative of *viel* is *mehr*, followed by *als*.
  older-than-me:
    translate: He is older than me.
    answer: Er ist älter als ich.
    why: Both people are in the same case, so German says *als ich*.
  train-faster:
    translate: The train is faster than the bus.
    answer: (Der Zug/Die Bahn) ist schneller als der Bus. | (Der Zug/Die Bahn) fährt schneller als der Bus.
    why: Add *-er* to *schnell*. The noun after *als* stays nominative.
  coffee-better:
    translate: The coffee is better.
    answer: Der Kaffee (ist/schmeckt) besser.
    why: The comparative of *gut* is the irregular *besser*.
