title: Comparing with “plus”, “moins” and “aussi”
note: |
  To compare, put *plus*, *moins* or *aussi* before an adjective or adverb, and *que* after it.

  | French | English |
  |---|---|
  | *plus grand que* | bigger than |
  | *moins grand que* | less big than |
  | *aussi grand que* | as big as |

  **Unlike English**, French has no "-er" ending, and the one word *que* serves for both "than" and "as". The adjective still agrees: *Léa est plus grande que Paul*. "Cheaper" is simply *moins cher*.

  To compare amounts of a noun, use *plus de*, *moins de* and *autant de*, "as much" or "as many": *J'ai plus de temps que Marie*.

  Two irregular forms matter most. The adjective *bon* becomes *meilleur*, and the adverb *bien* becomes *mieux*.

  **Watch out:** English says "better" for both. Ask whether the plain sentence would have "good" or "well". *Ce pain est meilleur* describes a thing, while *Elle chante mieux* describes an action.
vocabulary:
  - plus = more
  - moins = less
  - aussi = as, also
  - autant de = as much, as many
  - que = than, as
  - meilleur = better (adjective)
  - mieux = better (adverb)
  - rapide = fast
  - le temps = time
  - le travail = work
examples:
  - <Le train|the train|subject> <est|is|verb> <plus rapide|more fast|complement> <que le bus|than the bus|detail>. = The train is faster than the bus.
  - <Elle|she|subject> <chante|sings|verb> <mieux|better|detail> <que son frère|than her brother|detail>. = She sings better than her brother.
exercises:
  smaller-than:
    choice: Lyon est plus petit ___ Paris. = Lyon is smaller than Paris.
    answer: que
    wrong: de | comme
    why: The second half of a comparison begins with *que*.
  as-tall:
    choice: Léa est ___ grande que sa mère. = Léa is as tall as her mother.
    answer: aussi
    wrong: autant | comme
    why: Equality with an adjective takes *aussi*. The word *autant* is for amounts.
  better-soup:
    choice: Ta soupe est ___ que ma soupe. = Your soup tastes better than my soup.
    answer: meilleure
    wrong: plus bonne | meilleur
    why: The comparative of *bon* is *meilleur*, which agrees with feminine *soupe*.
  speaks-better:
    choice: Il parle ___ que Paul. = He speaks better than Paul.
    answer: mieux
    wrong: meilleur | plus bien
    why: He speaks well, *bien*, so "better" is the adverb *mieux*.
  cheaper:
    gap: Le bus est ___ cher que le taxi. = The bus is cheaper than the taxi.
    answer: moins
    why: French expresses "cheaper" as "less expensive".
  more-work:
    gap: J'ai plus ___ travail que Marie. = I have more work than Marie.
    answer: de
    why: Before a noun, *plus* is a quantity and needs *de*.
  as-many-books:
    gap: Tu as ___ de livres que le professeur. = You have as many books as the teacher.
    answer: autant
    why: An equal amount of a noun is *autant de*.
  village-quieter:
    order: The village is quieter than the town.
    answer: Le village est plus calme que la ville.
    wrong: de
    why: The adjective sits between *plus* and *que*.
  less-time:
    order: We have less time than Paul.
    answer: Nous avons moins de temps que Paul.
    wrong: du
    why: An amount is compared with *moins de*, without an article.
  younger-than-paul:
    translate: She is younger than Paul.
    answer: Elle est (plus jeune/moins âgée) que Paul.
    why: Even a short adjective such as *jeune* needs *plus*.
  sleep-better:
    translate: I sleep better here.
    answer: Je dors mieux ici. | Ici, je dors mieux.
    why: The word describes how you sleep, so it is *mieux*.
  better-idea:
    translate: I have a better idea.
    answer: J'ai une meilleure idée.
    why: Like *bonne*, *meilleure* goes before the noun and agrees with it.
