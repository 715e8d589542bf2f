title: Some, a lot and too much
note: |
  For "some", join *di* to the noun's article: *del pane, della frutta, dei pomodori, delle mele*. With things that you cannot count, *un po' di*, "a bit of", is just as common. A negative sentence normally has the bare noun: *Non ho soldi*.

  After a measure, use plain *di* with no article: *un chilo di mele, un bicchiere di vino*.

  Three quantity words go before the noun and agree with it.

  | Word | Singular | Plural |
  |---|---|---|
  | much, many | *molto, molta* | *molti, molte* |
  | little, few | *poco, poca* | *pochi, poche* |
  | too much, too many | *troppo, troppa* | *troppi, troppe* |

  Unlike English "a lot of", they take no *di*: *molti amici*.

  **Watch out:** when these words describe an adjective or a verb, they never change. Compare *molte mele*, "many apples", with *mele molto buone*, "very good apples".
tip: At the deli counter, Italians order ham and cheese by the *etto*, which is 100 grams. Try *due etti di prosciutto, per favore*.
vocabulary:
  - pane = bread (masculine)
  - frutta = fruit
  - pomodoro = tomato
  - mela = apple
  - soldi = money (plural)
  - chilo = kilo
  - bicchiere = glass (masculine)
  - tempo = time, weather
  - comprare = to buy
  - poco = little, few
  - troppo = too, too much
  - un po' di = a bit of
examples:
  - <Compro|I buy|verb> <del pane|some bread|object> <e|and|connector> <un chilo di mele|a kilo of apples|object>. = I'm buying some bread and a kilo of apples.
  - <Ci sono|there are|verb> <troppe macchine|too many cars|subject>. = There are too many cars.
exercises:
  some-bread:
    choice: Vorrei ___ pane. = I'd like some bread.
    answer: del
    wrong: di | della
    why: It is *il pane*, so "some" is *del*.
  many-friends:
    choice: Sara ha ___ amici. = Sara has a lot of friends.
    answer: molti
    wrong: molto | molti di
    why: Before a noun, *molto* agrees and takes no *di*.
  very-good:
    choice: Queste mele sono ___ buone. = These apples are very good.
    answer: molto
    wrong: molte | molti
    why: Here *molto* describes the adjective, so it does not change.
  kilo-of:
    choice: Un chilo ___ pomodori, per favore. = A kilo of tomatoes, please.
    answer: di
    wrong: da | del
    why: A measure is followed by plain *di*.
  some-apples:
    gap: Compro ___ mele. = I'm buying some apples. (di + article)
    answer: delle
    why: It is *le mele*, and *di* plus *le* gives *delle*.
  too-many-people:
    gap: Ci sono ___ persone. = There are too many people.
    answer: troppe
    why: The word *troppo* agrees with feminine plural *persone*.
  little-money:
    gap: Abbiamo ___ soldi. = We have little money. (poco)
    answer: pochi
    why: The noun *soldi* is plural, and the h keeps the c of *poco* hard.
  too-expensive:
    order: This jacket is too expensive.
    answer: Questa giacca è troppo cara. | È troppo cara questa giacca.
    wrong: troppa
    why: Before an adjective, *troppo* stays the same.
  lots-of-fruit:
    order: We eat a lot of fruit.
    answer: Mangiamo molta frutta.
    wrong: di | molto
    why: The quantity word agrees with *frutta* and joins it directly.
  glass-of-wine:
    translate: A glass of wine, please.
    answer: Un (bicchiere/calice) di vino, per (favore/piacere/cortesia). | Per favore, un bicchiere di vino.
    why: A container is a measure, so it takes plain *di*.
  not-much-time:
    translate: I don't have much time.
    answer: (/Io) non ho (molto/tanto) tempo. | (/Io) ho poco tempo.
    why: Masculine singular *tempo* takes *molto*.
  many-shops:
    translate: There are many shops.
    answer: Ci sono (molti/tanti) negozi.
    why: The plural *negozi* needs both *ci sono* and *molti*.
