title: Already done and managing to
note: |
  Two more verbs follow a bare stem, just as *सकना* does.

  The verb *चुकना* says that something is **already** over. It is most common in the perfect: *मैं खा चुका हूँ*, "I have already eaten".

  The verb *पाना* means **manage to**. It usually appears with a negative, when you tried or wanted to but circumstances got in the way: *मैं सो नहीं पाया*, "I couldn't get to sleep".

  | Hindi | English |
  |---|---|
  | *ट्रेन जा चुकी है* | the train has already left |
  | *ट्रेन जा चुकी थी* | the train had already left |
  | *मैं नहीं आ पाऊँगा* | I won't be able to make it |
  | *वह समझ नहीं पाती* | she can never quite understand |

  **Unlike English**, Hindi needs no separate word for "already", though you can add *पहले ही* for emphasis.

  **Watch out:** after a stem, neither verb takes *ने*. Both agree with the subject, even when there is an object: *वह यह फ़िल्म देख चुका है*.
tip: A flat "no" to an invitation can sound cold. People prefer *मैं नहीं आ पाऊँगा* or *नहीं आ पाऊँगी*, which puts the blame on circumstances.
vocabulary:
  - चुकना = to have already done = cuknā
  - पाना = to manage to = pānā
  - पहले ही = already = pahle hī
  - शोर = noise = śor
  - की वजह से = because of = kī vajah se
  - निकलना = to leave, to come out = nikalnā
  - भीड़ = crowd = bhīṛ
  - कुछ = something, anything = kuch
examples:
  - <हम|we|subject> <यह फ़िल्म|this film|object> <देख चुके हैं|have already seen|verb>। = We have already seen this film. = ham yah film dekh cuke haĩ.
  - <शोर की वजह से|because of the noise|detail> <मैं|I|subject> <नहीं|not|negation> <सो पाई|managed to sleep|verb>। = I could not sleep because of the noise. = śor kī vajah se maĩ nahī̃ so pāī.
exercises:
  film-has-already-started:
    choice: फ़िल्म शुरू हो ___ है। = The film has already started. = film śurū ho ___ hai.
    answer: चुकी
    wrong: पाई | चुका
    why: "\"Already\" is *चुकना*, agreeing with feminine *फ़िल्म*."
  i-already-read-this-book:
    choice: ___ यह किताब पढ़ चुका हूँ। = I have already read this book. = ___ yah kitāb paṛh cukā hū̃.
    answer: मैं
    wrong: मैंने | मुझे
    why: The verb *चुकना* never takes *ने*.
  crowd-we-did-not-manage:
    choice: भीड़ में हम कुछ नहीं ___ पाए। = In the crowd we did not manage to see anything. = bhīṛ mẽ ham kuch nahī̃ ___ pāe.
    answer: देख
    wrong: देखने | देखे
    why: Like *सकना*, the verb *पाना* follows a bare stem.
  ram-has-already-had-tea:
    choice: राम चाय पी ___ है। = Ram has already had tea. = rām cāy pī ___ hai.
    answer: चुका
    wrong: चुकी | पाया
    why: The verb agrees with Ram, not with the tea.
  when-we-arrived-train-already:
    gap: जब हम पहुँचे, ट्रेन निकल चुकी ___। = When we arrived, the train had already left. = jab ham pahũce, ṭren nikal cukī ___.
    answer: थी
    wrong: है | थे
    why: It was over before another past event, so use *थी*.
  sita-not-manage-come-tomorrow:
    gap: सीता कल नहीं आ ___। = Sita will not manage to come tomorrow. = sītā kal nahī̃ ā ___.
    answer: (पाएगी/पायेगी/सकेगी)
    wrong: पाई | चुकी
    why: A future obstacle takes the future of *पाना*.
  children-have-already-eaten:
    gap: बच्चे खाना खा ___ हैं। = The children have already eaten. = bacce khānā khā ___ haĩ.
    answer: चुके
    wrong: चुका | पाते
    why: The subject *बच्चे* is masculine plural.
  i-did-not-manage-phone:
    order: I did not manage to phone you.
    answer: मैं आपको फ़ोन नहीं कर पाया। | मैं आपको फ़ोन कर नहीं पाया। | आपको फ़ोन नहीं कर पाया।
    wrong: मैंने
    why: With *पाना* after a stem, the subject stays plain.
  shops-have-already-closed:
    order: The shops have already closed.
    answer: दुकानें बंद हो चुकी हैं।
    wrong: चुके
    why: Feminine *दुकानें* takes *चुकी*, and *हैं* shows the plural.
  i-have-already-eaten:
    translate: I have already eaten. (use cuknā)
    answer: (मैं) (/पहले ही) (/खाना) खा (चुका/चुकी) (हूँ/हूं)।
    wrong: मैंने | खाया
    why: Put the stem *खा* before *चुकना*, with plain *मैं*.
  he-did-not-manage-sleep:
    translate: He did not manage to sleep. (use pānā)
    answer: (वह/वो/यह/ये) सो नहीं पाया। | (वह/वो/यह/ये) नहीं सो पाया। | (वे/वो/ये) (सो नहीं/नहीं सो) (पाए/पाये)।
    wrong: उसने | चुका
    why: The negative can sit between the stem and *पाया*.
  they-have-already-gone:
    translate: They have already gone. (use cuknā)
    answer: (वे/वो/ये) (/लोग) (/पहले ही) जा (चुके/चुकी) हैं।
    wrong: गए
    why: The stem is *जा*, even though the simple past is *गए*.
