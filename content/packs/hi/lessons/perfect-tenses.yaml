title: Have done and had done
note: |
  Add the present of "to be" to the simple past and you get "have done". Add its past and you get "had done".

  | Hindi | English |
  |---|---|
  | *वह आया* | he came |
  | *वह आया है* | he has come |
  | *वह आया था* | he had come |
  | *मैंने यह फ़िल्म देखी है* | I have seen this film |

  The rules for *ने* stay the same. When it is present, **both** verb words agree with the object, so "I have seen" does not end in *हूँ*.

  For experiences, use *कभी*, "ever", and *कभी नहीं*, "never". "Not yet" is *अभी तक नहीं*. In these negatives the final *है* is often dropped.

  **Unlike English** "had done", the form with *था* does not need a second, later event. It is the normal way to mention something that is over and done with: *मैं पिछले साल भारत गया था*, "I went to India last year".

  **Watch out:** in the feminine plural, only the last word is nasal: *वे आई हैं*.
vocabulary:
  - कभी = ever = kabhī
  - अभी तक = yet, so far = abhī tak
  - पिछले साल = last year = pichle sāl
  - भेजना = to send = bhejnā
  - सुनना = to hear, to listen = sunnā
  - गाना = song = gānā
  - चिट्ठी = letter = ciṭṭhī
  - मेहमान = guest = mehmān
  - ताज महल = the Taj Mahal = tāj mahal
examples:
  - <क्या|question marker|question> <आपने|you|subject> <ताज महल|the Taj Mahal|object> <देखा है|have seen|verb>? = Have you seen the Taj Mahal? = kyā āpne tāj mahal dekhā hai?
  - <हम|we|subject> <पिछले साल|last year|time> <दिल्ली|Delhi|place> <गए थे|had gone|verb>। = We went to Delhi last year. = ham pichle sāl dillī gae the.
exercises:
  i-have-heard-this-song:
    choice: मैंने यह गाना सुना ___। = I have heard this song. = maĩne yah gānā sunā ___.
    answer: है
    wrong: हूँ | हैं
    why: After *मैंने*, the last word agrees with the song.
  i-come-from-delhi-today:
    choice: मैं आज दिल्ली से आई ___। = I have come from Delhi today. = maĩ āj dillī se āī ___.
    answer: हूँ
    wrong: है | था
    why: The verb *आना* takes no *ने*, so it agrees with *मैं*.
  he-had-sent-letter:
    choice: उसने एक चिट्ठी भेजी ___। = He had sent a letter. = usne ek ciṭṭhī bhejī ___.
    answer: थी
    wrong: था | है
    why: "\"Had\" needs the past of \"to be\", feminine to match *चिट्ठी*."
  guests-have-come:
    choice: मेहमान ___ हैं। = Guests have come. = mehmān ___ haĩ.
    answer: आए
    wrong: आया | आते
    why: A plural subject takes *आए* before *हैं*.
  you-ever-been-india:
    gap: क्या आप ___ भारत गए हैं? = Have you ever been to India? = kyā āp ___ bhārat gae haĩ?
    answer: कभी
    wrong: कब | अभी
    why: "\"Ever\" is *कभी*, while *कब* asks \"when\"."
  mother-has-made-rotis:
    gap: माँ ने रोटियाँ बनाई ___। = Mother has made rotis. = mā̃ ne roṭiyā̃ banāī ___.
    answer: हैं
    wrong: है | था
    why: The last word agrees with plural *रोटियाँ*.
  we-bought-this-house-last:
    gap: हमने पिछले साल यह घर ___ था। = We bought this house last year. = hamne pichle sāl yah ghar ___ thā.
    answer: (ख़रीदा/खरीदा/लिया)
    wrong: ख़रीदे | ख़रीदी
    why: The verb matches masculine singular *घर*.
  bus-has-not-come-yet:
    order: The bus has not come yet.
    answer: बस अभी (तक) नहीं आई (है)। | अभी (तक) बस नहीं आई (है)। | बस अभी (तक) आई नहीं (है)। | अभी (तक) बस आई नहीं (है)।
    wrong: आया
    why: "\"Not yet\" is *अभी तक नहीं*, and the verb matches feminine *बस*."
  i-had-given-you-key:
    order: I had given you the key.
    answer: मैंने आपको चाबी दी थी। | मैंने चाबी आपको दी थी। | चाबी मैंने आपको दी थी।
    wrong: था
    why: Both verb words agree with feminine *चाबी*.
  i-have-read-this-book:
    translate: I have read this book.
    answer: मैंने (यह/ये) (किताब/पुस्तक) (पढ़ी/पढ़ ली) है। | (यह/ये) (किताब/पुस्तक) मैंने (पढ़ी/पढ़ ली) है। | मैंने इस (किताब/पुस्तक) को (पढ़ा/पढ़ लिया) है। | मैं (यह/ये) (किताब/पुस्तक) पढ़ (चुका/चुकी) (हूँ/हूं)।
    wrong: हूँ | पढ़ा
    why: With *मैंने*, both words follow *किताब*.
  she-has-gone-to-market:
    translate: She has gone to the market.
    answer: (वह/वो/यह/ये) (बाज़ार/बाजार) (गई/गयी/चली गई/चली गयी/गई हुई/गयी हुई) है। | (वे/वो/ये) (बाज़ार/बाजार) (/चली) (गई/गयी) हैं।
    wrong: उसने | गया
    why: Going takes no *ने*, so the verb matches "she".
  what-had-he-said:
    translate: What had he said?
    answer: (उसने/इसने/उन्होंने/उस ने) क्या (कहा/बोला) था?
    wrong: वह | है
    why: The verb *कहना* takes *ने*, and "had" is *था*.
