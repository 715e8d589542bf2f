title: The past with “ne”
note: |
  When a verb that can take an object is in the simple past, two things change. The doer is followed by *ने*, and the verb agrees with the **object** instead.

  | Hindi | Verb matches |
  |---|---|
  | *राम ने चाय पी* | feminine *चाय* |
  | *सीता ने आम खाया* | masculine *आम* |
  | *मैंने दो केले खाए* | plural *केले* |

  If there is no object, or the object has *को*, the verb stays masculine singular: *मैंने सीता को देखा*.

  The pronouns are *मैंने, हमने, तुमने, आपने, उसने* and *उन्होंने*. Four common verbs are irregular.

  | Verb | Masculine | Feminine |
  |---|---|---|
  | *करना* | *किया* | *की* |
  | *देना* | *दिया* | *दी* |
  | *लेना* | *लिया* | *ली* |
  | *पीना* | *पिया* | *पी* |

  English has nothing like this, so the usual mistake is to say *मैं चाय पी*. It must be *मैंने चाय पी*.

  **Watch out:** never use *ने* with verbs like *जाना* and *आना*, or with habitual and continuous forms. The verb *लाना*, "to bring", does not take it either.
vocabulary:
  - ने = marks the doer of a finished action = ne
  - मैंने = I (with a past action) = maĩne
  - हमने = we (with a past action) = hamne
  - आपने = you (with a past action) = āpne
  - उसने = he, she (with a past action) = usne
  - उन्होंने = they (with a past action) = unhõne
  - ख़रीदना = to buy = k͟harīdnā
  - बनाना = to make = banānā
  - फ़िल्म = film (feminine) = film
  - कहना = to say = kahnā
  - किया = did = kiyā
examples:
  - <मैंने|I|subject> <चाय|tea|object> <पी|drank|verb>। = I drank tea. = maĩne cāy pī.
  - <सीता ने|Sita|subject> <दो टिकट|two tickets|object> <ख़रीदे|bought|verb>। = Sita bought two tickets. = sītā ne do ṭikaṭ k͟harīde.
exercises:
  i-made-food:
    choice: ___ खाना बनाया। = I made the food. = ___ khānā banāyā.
    answer: मैंने
    wrong: मैं | मुझे
    why: The verb *बनाना* takes an object, so its doer needs *ने* in the past.
  ram-read-book:
    choice: राम ने किताब ___। = Ram read a book. = rām ne kitāb ___.
    answer: पढ़ी
    wrong: पढ़ा | पढ़े
    why: After *ने*, the verb agrees with feminine *किताब*.
  he-went-to-market:
    choice: ___ बाज़ार गया। = He went to the market. = ___ bāzār gayā.
    answer: वह
    wrong: उसने | उसे
    why: The verb *जाना* takes no object, so there is no *ने*.
  we-saw-sita:
    choice: हमने सीता को ___। = We saw Sita. = hamne sītā ko ___.
    answer: देखा
    wrong: देखी | देखे
    why: The marker *को* blocks agreement, leaving the masculine singular.
  girl-ate-three-bananas:
    gap: लड़की ने तीन केले ___। = The girl ate three bananas. = laṛkī ne tīn kele ___.
    answer: (खाए/खाये/खा लिए/खा लिये) (/थे)
    wrong: खाई | खाया
    why: The verb matches masculine plural *केले*.
  what-did-they-say:
    gap: ___ क्या कहा? = What did they say? = ___ kyā kahā?
    answer: (उन्होंने/इन्होंने/उन लोगों ने)
    wrong: वे | उन्हें
    why: With *ने*, the pronoun *वे* has the special form *उन्होंने*.
  he-gave-me-key:
    gap: उसने मुझे चाबी ___। = He gave me the key. = usne mujhe cābī ___.
    answer: (दी/दे दी/दी थी)
    wrong: दिया | दिए
    why: The thing given is feminine *चाबी*, so *देना* becomes *दी*.
  my-brother-bought-car:
    order: My brother bought a car.
    answer: मेरे भाई ने (एक) गाड़ी ख़रीदी।
    wrong: मेरा | ख़रीदा
    why: The doer is oblique before *ने*, and the verb matches the car.
  what-did-you-do-yesterday:
    order: What did you do yesterday?
    answer: आपने कल क्या किया? | कल आपने क्या किया?
    wrong: आप
    why: The verb *करना* needs *ने* and has the irregular past *किया*.
  i-drank-water:
    translate: I drank water.
    answer: (मैंने/मैं ने) पानी (पिया/पी लिया)(/ था)।
    wrong: मैं | पी
    why: The noun *पानी* is masculine, so everyone says *पिया*.
  we-watched-film:
    translate: We watched a film.
    answer: (हमने/हम ने/हम लोगों ने) (/एक) (फ़िल्म/फिल्म/पिक्चर/मूवी) देखी(/ थी)।
    wrong: हम | देखे
    why: The verb agrees with feminine *फ़िल्म*, not with "we".
  she-made-tea:
    translate: She made tea.
    answer: (उसने/इसने/उन्होंने/उस ने) चाय (बनाई/बनायी)(/ थी)।
    wrong: वह | बनाया
    why: The verb is feminine because of *चाय*, not because of "she".
