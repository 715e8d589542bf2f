title: "Must be, must have: making guesses"
note: |
  The future of *होना* has a second job: it marks a confident guess. *वह घर पर होगा* can mean "He must be at home" or "He is probably at home", right now.

  Take a statement of fact that ends in *है* or *हैं*, and replace that word with *होगा, होगी, होंगे* or *होंगी*.

  | Fact | Guess | Meaning |
  |---|---|---|
  | *वह सो रहा है* | *वह सो रहा होगा* | he must be sleeping |
  | *वह जानती है* | *वह जानती होगी* | she probably knows |
  | *वे पहुँच गए हैं* | *वे पहुँच गए होंगे* | they must have arrived |
  | *उसने चाय पी है* | *उसने चाय पी होगी* | he must have had tea |

  Agreement and *ने* work exactly as in the factual sentence. For a weaker guess, use *शायद* or *हो सकता है कि* with the subjunctive *हो*: *शायद वह सो रहा हो*, "He may be sleeping".

  **Watch out:** English "must" covers both guesses and duties, but Hindi separates them. *वह गया होगा* is "he must have gone", while *उसे जाना होगा* is "he will have to go".
vocabulary:
  - होगी = must be (feminine) = hogī
  - होंगे = must be (masculine plural) = hõge
  - हो सकता है = it is possible = ho saktā hai
  - रास्ता = way, road = rāstā
  - इस वक़्त = at this moment = is vaqt
  - अब तक = by now = ab tak
  - फँसना = to get stuck = phãsnā
  - जाम = traffic jam = jām
examples:
  - <आप|you|subject> <थक गए होंगे|must have got tired|verb>। = You must be tired. = āp thak gae hõge.
  - <वह|she|subject> <इस वक़्त|at this moment|time> <खाना|food|object> <बना रही होगी|must be making|verb>। = She must be cooking at the moment. = vah is vaqt khānā banā rahī hogī.
exercises:
  children-must-be-sleeping-now:
    choice: बच्चे इस वक़्त सो रहे ___। = The children must be sleeping now. = bacce is vaqt so rahe ___.
    answer: होंगे
    wrong: होगा | चाहिए
    why: A guess replaces *हैं* with plural *होंगे*.
  you-must-seen-this-film:
    choice: आपने यह फ़िल्म देखी ___। = You must have seen this film. = āpne yah film dekhī ___.
    answer: होगी
    wrong: होंगे | होगा
    why: After *आपने*, the verb agrees with feminine *फ़िल्म*.
  which-means-he-must-gone:
    choice: Which means "He must have gone"?
    answer: वह गया होगा
    wrong: उसे जाना होगा | वह गया होता
    why: A guess about the past is the past form plus *होगा*.
  he-may-be-stuck-traffic:
    choice: हो सकता है कि वह जाम में फँसा ___। = He may be stuck in a traffic jam. = ho saktā hai ki vah jām mẽ phãsā ___.
    answer: हो
    wrong: हों | होना
    why: A mere possibility takes the singular subjunctive.
  train-must-arrived-by-now:
    gap: ट्रेन अब तक पहुँच गई ___। = The train must have arrived by now. = ṭren ab tak pahũc gaī ___.
    answer: होगी
    wrong: होती | होगा
    why: The guess agrees with feminine *ट्रेन*.
  ram-probably-knows-way:
    gap: राम रास्ता ___ होगा। = Ram probably knows the way. = rām rāstā ___ hogā.
    answer: जानता
    wrong: जानना | जानेगा
    why: Keep the habitual *जानता* and change only the last word.
  he-must-have-said-something:
    gap: ___ कुछ कहा होगा। = He must have said something. = ___ kuch kahā hogā.
    answer: (उसने/उन्होंने/इसने)
    wrong: वह | उससे
    why: The past form of *कहना* needs *ने* in a guess too.
  you-must-be-feeling-hungry:
    order: You must be feeling hungry.
    answer: आपको भूख लग रही होगी।
    wrong: होंगे
    why: The subject is *भूख*, so the guess is feminine singular.
  key-must-be-in-bag:
    order: The key must be in the bag.
    answer: चाबी थैले में होगी। | थैले में होगी चाबी। | थैले में चाबी होगी।
    wrong: चाहिए
    why: This "must" is a guess about the present, so use *होगी*.
  she-must-be-at-home:
    translate: She must be at home. (a guess)
    answer: (वह/वो/यह/ये) (/ज़रूर/जरूर) घर (पर/में/पे) (/ही) होगी। | (वे/वो/ये) (/ज़रूर/जरूर) घर (पर/में/पे) (/ही) होंगी।
    wrong: चाहिए | होगा
    why: Replace *है* with the feminine future of *होना*.
  he-must-have-forgotten:
    translate: He must have forgotten.
    answer: (वह/वो/यह/ये) (/ज़रूर/जरूर) भूल गया होगा। | (वे/वो) भूल (गए/गये) होंगे।
    wrong: उसने | होता
    why: The compound *भूल गया* takes no *ने*, and *होगा* makes it a guess.
  they-must-be-waiting:
    translate: They must be waiting.
    answer: (वे/वो/ये) (/लोग) (इंतज़ार/इंतजार/प्रतीक्षा) कर (रहे होंगे/रही होंगी)।
    wrong: हैं | करना
    why: Keep the continuous and end with plural *होंगे*.
