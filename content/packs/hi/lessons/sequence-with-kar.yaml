title: Doing one thing, then another
note: |
  When one person does two things in a row, Hindi often does without "and". It adds -kar to the stem of the first verb: *मैं नहाकर नाश्ता करता हूँ*, "I bathe and then have breakfast".

  | Verb | Form | Meaning |
  |---|---|---|
  | *खाना* | *खाकर* | having eaten |
  | *जाना* | *जाकर* | having gone |
  | *देखना* | *देखकर* | having seen |
  | *करना* | *करके* | having done |

  This form never changes. Tense, gender and number all appear on the last verb. In speech you will also hear -ke on any verb, as in *खाके*.

  It can show manner or cause as well as sequence: *मुस्कुराकर*, "with a smile", and *यह सुनकर ख़ुशी हुई*, "I was glad to hear this".

  **Unlike English** "having eaten", it is not formal at all. People use it in almost every conversation.

  **Watch out:** only the **last** verb decides whether the subject takes *ने*. Compare *वह खाकर गया* with *उसने जाकर खाया*.
vocabulary:
  - नहाना = to bathe = nahānā
  - नाश्ता = breakfast = nāśtā
  - मुस्कुराना = to smile = muskurānā
  - ख़ुशी = happiness = k͟huśī
  - सोचना = to think = socnā
  - दौड़ना = to run = dauṛnā
  - जवाब = answer = javāb
  - ख़बर = news = k͟habar
  - करके = having done = karke
  - रोना = to cry = ronā
examples:
  - <हाथ धोकर|having washed hands|time> <खाना|food|object> <खाओ|eat|verb>। = Wash your hands and then eat. = hāth dhokar khānā khāo.
  - <आपसे मिलकर|having met you|detail> <ख़ुशी|happiness|subject> <हुई|happened|verb>। = Pleased to meet you. = āpse milkar k͟huśī huī.
exercises:
  sita-drank-her-tea-went:
    choice: सीता चाय ___ दफ़्तर गई। = Sita drank her tea and went to the office. = sītā cāy ___ daftar gaī.
    answer: पीकर
    wrong: पीकरी | पीनाकर
    why: The ending -kar joins the stem and never shows gender.
  i-work-then-come:
    choice: मैं काम ___ आऊँगा। = I will do the work and then come. = maĩ kām ___ āū̃gā.
    answer: करके
    wrong: किया | करना
    why: The verb *करना* has the special form *करके*.
  he-ate-and-then-slept:
    choice: ___ खाना खाकर सोया। = He ate and then slept. = ___ khānā khākar soyā.
    answer: वह
    wrong: उसने | उसे
    why: The last verb is *सोना*, which takes no *ने*.
  i-went-market-bought-fruit:
    choice: ___ बाज़ार जाकर फल ख़रीदे। = I went to the market and bought fruit. = ___ bāzār jākar phal k͟harīde.
    answer: मैंने
    wrong: मैं | मुझे
    why: The last verb is *ख़रीदना*, which needs *ने* in the past.
  think-and-then-answer:
    gap: ___ जवाब दीजिए। = Think and then answer. = ___ javāb dījie.
    answer: (सोचकर/सोच कर/सोचके/सोच के)
    wrong: सोचना | सोचा
    why: The earlier action is the stem *सोच* plus -kar.
  on-hearing-news-she-very:
    gap: ख़बर ___ वह बहुत ख़ुश हुई। = On hearing the news she was very happy. = k͟habar ___ vah bahut k͟huś huī.
    answer: (सुनकर/सुन कर/सुनके/सुन के)
    wrong: सुनी | सुनना
    why: The -kar form gives the cause of her feeling.
  child-came-at-run:
    gap: बच्चा ___ आया। = The child came at a run. (use -kar) = baccā ___ āyā.
    answer: (दौड़कर/दौड़ कर/दौड़के/दौड़ के/भागकर/भाग कर/भागके/भाग के)
    wrong: दौड़ना | दौड़ेगा
    why: Here *दौड़कर* tells how he came.
  sit-down-and-talk:
    order: Please sit down and talk.
    answer: बैठकर बात कीजिए।
    wrong: करके
    why: Only the last verb carries the polite ending.
  she-smiled-and-answered:
    order: She smiled and answered.
    answer: उसने मुस्कुराकर जवाब दिया। | मुस्कुराकर उसने जवाब दिया।
    wrong: वह
    why: The final verb *देना* calls for *उसने*.
  i-go-home-sleep:
    translate: I will go home and sleep. (use -kar)
    answer: (मैं) घर (जाकर/जा कर/जाके) (सोऊँगा/सोऊंगा/सोऊँगी/सोऊंगी/सो जाऊँगा/सो जाऊंगा/सो जाऊँगी/सो जाऊंगी)। | घर (जाकर/जा कर/जाके) मैं (सोऊँगा/सोऊंगा/सोऊँगी/सोऊंगी/सो जाऊँगा/सो जाऊंगा/सो जाऊँगी/सो जाऊंगी)।
    wrong: और
    why: The form *जाकर* replaces "and", and the future goes on the last verb.
  eat-and-then-go:
    translate: Eat and then go. (polite, use -kar)
    answer: (/आप/कृपया) (खाना) (खाकर/खा कर/खाके/खा के) (जाइए/जाइये/जाएँ/जाएं)।
    wrong: खाइए
    why: The first action becomes *खाकर*, and the request comes last.
  he-came-and-drank-tea:
    translate: He came and drank tea. (use -kar)
    answer: (उसने/उन्होंने/इसने) (आकर/आ कर/आके) चाय पी। | आकर उसने चाय पी।
    wrong: वह | पिया
    why: Drinking is the last verb, so it brings *ने* and agrees with *चाय*.
