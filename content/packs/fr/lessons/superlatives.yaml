title: The biggest and the best
note: |
  Add *le*, *la* or *les* to a comparative and it becomes a superlative: *le plus grand*, "the biggest", and *la moins chère*, "the cheapest".

  The adjective keeps its usual side of the noun. If it follows, the article appears twice.

  | Adjective | Superlative |
  |---|---|
  | *une belle ville* | *la plus belle ville* |
  | *un train rapide* | *le train le plus rapide* |
  | *un bon restaurant* | *le meilleur restaurant* |

  A possessive can replace the first article: *mon meilleur ami*. "The worst" is *le pire* or *le plus mauvais*.

  With an adverb, the article is always *le*, because there is no noun to agree with: *Marie travaille le plus vite*. The superlative of *bien* is *le mieux*.

  **Watch out:** English says the biggest "in" a place, but French uses *de*: *la plus grande ville de France*, *le meilleur pain du quartier*.
tip: Every year Paris holds a contest for *la meilleure baguette*. The winning baker traditionally supplies the president's Élysée Palace for the next twelve months.
vocabulary:
  - le plus = the most
  - le moins = the least
  - le meilleur = the best
  - le mieux = best (adverb)
  - le pire = the worst
  - le monde = the world
  - la famille = the family
  - célèbre = famous
  - le pont = the bridge
  - le jour = the day
examples:
  - <Paris|Paris|subject> <est|is|verb> <la plus grande ville|the most big city|complement> <de France|of France|place>. = Paris is the biggest city in France.
  - <Je|I|subject> <prends|take|verb> <le billet le moins cher|the ticket the least expensive|object>. = I'll take the cheapest ticket.
exercises:
  most-beautiful-beach:
    choice: C'est ___ belle plage. = It's the most beautiful beach.
    answer: la plus
    wrong: le plus | plus
    why: The article agrees with feminine *plage*.
  in-the-world:
    choice: C'est le musée le plus célèbre ___ monde. = It's the most famous museum in the world.
    answer: du
    wrong: en | de le
    why: The group after a superlative takes *de*, which merges with *le*.
  best-croissants:
    choice: Ils font les ___ croissants. = They make the best croissants.
    answer: meilleurs
    wrong: mieux | plus bons
    why: The noun needs the adjective *meilleur*, in the plural.
  quietest-room:
    choice: Je voudrais la chambre ___ calme. = I would like the quietest room.
    answer: la plus
    wrong: plus | le plus
    why: When the adjective follows the noun, the article *la* is repeated.
  sings-best:
    gap: Qui chante le ___ ? = Who sings best?
    answer: mieux
    why: This is about singing well, so use the superlative of *bien*.
  cheapest-shoes:
    gap: Je prends les chaussures les ___ chères. = I'll take the cheapest shoes.
    answer: moins
    why: The cheapest are "the least expensive".
  worst-day:
    gap: Lundi est le ___ jour de la semaine. = Monday is the worst day of the week.
    answer: pire | plus mauvais
    why: The irregular *pire* already contains the idea of *plus*.
  oldest-bridge:
    order: It's the oldest bridge in Paris.
    answer: C'est le plus vieux pont de Paris.
    wrong: dans
    why: The adjective *vieux* stays before its noun, and "in" is *de*.
  fastest-train:
    order: We are taking the fastest train.
    answer: Nous prenons le train le plus rapide.
    why: Since *rapide* follows the noun, *le* appears twice.
  best-friend:
    translate: Paul is my best friend.
    answer: Paul est mon meilleur (ami/copain). | Paul, c'est mon meilleur (ami/copain).
    why: The possessive *mon* takes the place of *le* before *meilleur*.
  youngest:
    translate: She is the youngest in the family.
    answer: (Elle est/C'est) la plus jeune de la famille.
    why: The article is feminine for her, and the group follows *de*.
  best-restaurant:
    translate: It's the best restaurant in Lyon. (use de)
    answer: C'est le meilleur (restaurant/resto) de Lyon.
    why: Like *bon*, *meilleur* precedes the noun, and the place takes *de*.
