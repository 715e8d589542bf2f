title: “Où” for places and times
note: |
  Besides asking a question, *où* links a description to a noun. It stands for a place, like English "where", and also for a time, where English says "when" or "that".

  | French | English |
  |---|---|
  | *la ville où j'habite* | the town where I live |
  | *le jour où il est parti* | the day when he left |
  | *au moment où je sortais* | just as I was going out |
  | *le village d'où elle vient* | the village she comes from |

  Like *que*, it cannot be left out, although English often drops the link in "the day he left".

  A place does not automatically take *où*. Ask whether something happens in it or is done to it. You live in a town, so it is *la ville où j'habite*. You visit the town itself, so it is *la ville que je visite*.

  **Watch out:** do not use *quand* to describe a noun such as *jour*, *année* or *moment*.
vocabulary:
  - un endroit = a place
  - le moment = the moment
  - d'où = from where
  - le pays = the country
  - une époque = a period, a time
examples:
  - <Voici|here is|expression> <la maison|the house|object> <où|where|connector> <j'|I|subject><ai grandi|have grown|verb>. = This is the house where I grew up.
  - <Il|it|subject> <pleuvait|was raining|verb> <le jour|the day|time> <où|when|connector> <nous|we|subject> <sommes arrivés|arrived|verb>. = It was raining the day we arrived.
exercises:
  office-where:
    choice: C'est le bureau ___ je travaille. = It's the office I work in.
    answer: où
    wrong: que | qui
    why: You work in the office, so the link is *où*.
  year-when:
    choice: C'est l'année ___ ma fille est née. = It's the year when my daughter was born.
    answer: où
    wrong: quand | qui
    why: After a noun of time, "when" is *où*.
  city-i-know:
    choice: Lyon est une ville ___ je connais bien. = Lyon is a city I know well.
    answer: que
    wrong: où | qui
    why: The city is the direct object of *connais*, not the scene of an action.
  country-from:
    choice: Le pays ___ il vient est très chaud. = The country he comes from is very hot.
    answer: d'où
    wrong: où | de que
    why: He comes from it, so *de* joins *où*.
  just-as:
    gap: Il a appelé au moment ___ je partais. = He called just as I was leaving.
    answer: où
    why: The noun *moment* is a time, so it takes *où*.
  place-that-pleases:
    gap: C'est un endroit ___ me plaît. = It's a place that appeals to me.
    answer: qui
    why: The place is the subject of *plaît*, so it takes *qui* and not *où*.
  cafe-where-met:
    gap: Voici le café ___ nous nous sommes rencontrés. = This is the café where we met.
    answer: où | dans lequel
    why: The meeting happened in the café, and *où* needs its accent.
  restaurant-eat-well:
    order: I know a restaurant where you eat well.
    answer: Je connais un restaurant où on mange bien.
    wrong: que
    why: The eating takes place in the restaurant, so use *où*.
  days-when:
    order: There are days when everything is difficult.
    answer: Il y a des jours où tout est difficile.
    wrong: quand
    why: The description of *des jours* begins with *où*.
  street-where-live:
    translate: It's the street where I live.
    answer: C'est la rue (où/dans laquelle) (j'habite/je vis).
    why: The street is the place of your living, so it takes *où*.
  day-he-left:
    translate: It's the day he left.
    answer: C'est le jour où il est parti. | C'est le jour de son départ.
    why: English has no link here, but French needs *où*.
  hotel-where-works:
    translate: Here is the hotel where she works.
    answer: (Voici/Voilà) l'hôtel (où/dans lequel) elle travaille.
    why: The word *où* never shortens, even before *elle*.
