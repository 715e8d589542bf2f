title: In, to and from countries and cities
note: |
  **Unlike English**, French uses the same word for "in" and "to" a place. Which word depends on the place itself, because countries have a gender.

  | Place | In, to | From |
  |---|---|---|
  | City | *à Paris* | *de Paris* |
  | Feminine country | *en France* | *de France* |
  | Masculine country | *au Canada* | *du Canada* |
  | Plural country | *aux États-Unis* | *des États-Unis* |

  Countries ending in *-e* are nearly all feminine: *la France*, *l'Espagne*, *l'Angleterre*. The best-known exception is *le Mexique*. Nearly all other countries are masculine: *le Japon*, *le Maroc*. A masculine country that starts with a vowel also takes *en*: *en Iran*.

  When a country is the subject or object of a sentence, it keeps its article: *J'aime la France*. Most cities have none: *J'aime Paris*.

  **Watch out:** do not match "to" with *à* and "in" with *en*. "To France" is *en France*, and "in Paris" is *à Paris*.
tip: The French often call mainland France *l'Hexagone*, after its six-sided shape. The country also includes overseas regions such as Guadeloupe, Martinique and Réunion.
vocabulary:
  - la France = France
  - l'Espagne = Spain
  - l'Italie = Italy
  - l'Angleterre = England
  - la Belgique = Belgium
  - le Canada = Canada
  - le Japon = Japan
  - le Maroc = Morocco
  - le Mexique = Mexico
  - les États-Unis = the United States
  - Londres = London
examples:
  - <Nous|we|subject> <allons|go|verb> <en France|to France|place>. = We are going to France.
  - <Elle|she|subject> <habite|lives|verb> <à Montréal|in Montreal|place>, <au Canada|in the Canada|place>. = She lives in Montreal, in Canada.
exercises:
  to-spain:
    choice: Je vais ___ Espagne. = I am going to Spain.
    answer: en
    wrong: à | au
    why: Spain is a feminine country, so "to" is *en*.
  in-london:
    choice: Il travaille ___ Londres. = He works in London.
    answer: à
    wrong: en | au
    why: A city takes *à* for both "in" and "to".
  in-japan:
    choice: Ma sœur habite ___ Japon. = My sister lives in Japan.
    answer: au
    wrong: en | à
    why: With no final *-e*, *Japon* is masculine and takes *au*.
  to-mexico:
    choice: Ils vont ___ Mexique. = They are going to Mexico.
    answer: au
    wrong: en | à la
    why: Despite its final *-e*, *le Mexique* is masculine.
  in-united-states:
    gap: Nous sommes ___ États-Unis. = We are in the United States.
    answer: aux
    why: The name is plural, so *à* and *les* merge into *aux*.
  from-morocco:
    gap: Elle arrive ___ Maroc. = She is arriving from Morocco.
    answer: du
    why: Coming from a masculine country takes *du*.
  in-belgium:
    gap: Tu habites ___ Belgique ? = Do you live in Belgium?
    answer: en
    why: The final *-e* marks *Belgique* as feminine, so use *en*.
  visiting-italy:
    order: My parents are visiting Italy.
    answer: Mes parents visitent l'Italie.
    wrong: en
    why: The country is the object of *visiter*, so it keeps its article and has no preposition.
  want-england:
    order: I want to go to England.
    answer: Je veux aller en Angleterre.
    wrong: à
    why: Feminine *Angleterre* takes *en*, even after a verb of movement.
  live-in-france:
    translate: I live in France.
    answer: (J'habite/Je vis) en France.
    why: A feminine country follows *en*, with no article.
  to-canada:
    translate: He is going to Canada.
    answer: Il va au Canada.
    why: Masculine *le Canada* merges its article with *à*.
  to-paris:
    translate: We are going to Paris.
    answer: (Nous allons/On va) à Paris.
    why: Paris is a city, so plain *à* is enough.
