title: Going places with “aller” and “à”
note: |
  The verb *aller*, "to go", ends in *-er* but is irregular.

  | Singular | Plural |
  |---|---|
  | *je vais* | *nous allons* |
  | *tu vas* | *vous allez* |
  | *il, elle, on va* | *ils, elles vont* |

  The place follows *à*, which means both "to" and "at". With *le* and *les*, *à* merges into one word. So does *de*, "of" or "from".

  | Article | With à | With de |
  |---|---|---|
  | *le* | *au marché* | *du marché* |
  | *la* | *à la gare* | *de la gare* |
  | *l'* | *à l'hôtel* | *de l'hôtel* |
  | *les* | *aux toilettes* | *des toilettes* |

  These contractions are compulsory, and they also apply in phrases such as *près de*, "near": *près du parc*.

  **Watch out:** when the destination is a person's home or workplace, use *chez* instead of *à*: *Je vais chez Paul*, *Elle va chez le médecin*. *Chez* never contracts.
vocabulary:
  - aller = to go
  - le marché = the market
  - le cinéma = the cinema
  - le parc = the park
  - la plage = the beach
  - la banque = the bank
  - l'aéroport = the airport (masculine)
  - les toilettes = the toilets
  - chez = to or at the home of
  - près de = near
examples:
  - <Je|I|subject> <vais|go|verb> <au marché|to the market|place>. = I am going to the market.
  - <L'hôtel|the hotel|subject> <est|is|verb> <près du parc|near of the park|place>. = The hotel is near the park.
exercises:
  to-cinema:
    choice: Nous allons ___ cinéma. = We are going to the cinema.
    answer: au
    wrong: à le | à la
    why: The noun is *le cinéma*, and *à* plus *le* must merge into *au*.
  they-go:
    choice: Ils ___ à la plage. = They are going to the beach.
    answer: vont
    wrong: allent | ont
    why: The *ils* form of *aller* is irregular and rhymes with *sont* and *ont*.
  to-airport:
    choice: Elle va ___. = She is going to the airport.
    answer: à l'aéroport
    wrong: au aéroport | à la aéroport
    why: Before a vowel the article is *l'*, which never merges with *à*.
  to-maries:
    choice: On va ___ Marie. = We are going to Marie's.
    answer: chez
    wrong: à | au
    why: Going to a person's home takes *chez*.
  to-toilets:
    gap: Il va ___ toilettes. = He is going to the toilet.
    answer: aux
    why: The word *toilettes* is plural, and *à* plus *les* gives *aux*.
  you-go:
    gap: Tu ___ à la banque ? = Are you going to the bank?
    answer: vas
    why: With *tu*, *aller* is *vas*, with a silent *s*.
  near-museum:
    gap: J'habite près ___ musée. = I live near the museum.
    answer: du
    why: The *de* of *près de* merges with the *le* of *le musée*.
  to-dentist:
    order: I am going to the dentist's.
    answer: Je vais chez le dentiste.
    wrong: suis
    why: A dentist is a person, so use *chez*, which leaves *le* as it is.
  children-at-park:
    order: The children are at the park.
    answer: Les enfants sont au parc.
    wrong: à | le
    why: The contraction *au* means "at the" as well as "to the".
  to-station:
    translate: I am going to the station.
    answer: Je vais à la gare.
    why: Feminine *la* stays separate from *à*.
  to-restaurant:
    translate: We are going to the restaurant.
    answer: (Nous allons/On va) au (restaurant/resto).
    why: Masculine *restaurant* needs the contraction *au*.
  she-to-market:
    translate: She is going to the market.
    answer: Elle va au marché.
    why: The subject *elle* takes *va*, and *à le* becomes *au*.
