title: Marking objects with “ko” and “se”
note: |
  You know *को* as "to". It marks the receiver of something: *राम को चाबी दीजिए*, "Give Ram the key". It also marks a direct object that is a **particular person**: *डॉक्टर को बुलाइए*, "Call the doctor". Ordinary things usually take no marker: *पानी लाइए*.

  Pronouns have two equally correct forms.

  | Pronoun | Short | Long |
  |---|---|---|
  | *मैं* | *मुझे* | *मुझको* |
  | *यह* | *इसे* | *इसको* |
  | *वह* | *उसे* | *उसको* |
  | *वे* | *उन्हें* | *उनको* |
  | *कौन* | *किसे* | *किसको* |

  A few verbs of contact take *से* instead. The main ones are *मिलना*, "to meet", *पूछना*, "to ask", *कहना*, "to say to", and *बात करना*, "to talk to". Pronouns join it as one word: *मुझसे, उससे, आपसे, उनसे*.

  **Unlike English**, Hindi cannot leave a named person bare as an object. "I know Ram" must be *मैं राम को जानता हूँ*.

  **Watch out:** "ask him" is *उससे पूछो*. Learn each verb together with its postposition.
vocabulary:
  - बुलाना = to call, to invite = bulānā
  - जानना = to know = jānnā
  - मिलना = to meet = milnā
  - पूछना = to ask = pūchnā
  - बात करना = to talk = bāt karnā
  - लाना = to bring = lānā
  - देखना = to see, to look at = dekhnā
  - किसे = whom = kise
  - मुझसे = from me, with me = mujhse
  - उससे = from him or her, with him or her = usse
  - उनसे = from them, with them = unse
examples:
  - <मैं|I|subject> <राम को|Ram|object> <जानता हूँ|know|verb>। = I know Ram. = maĩ rām ko jāntā hū̃.
  - <उस आदमी से|from that man|recipient> <पूछिए|please ask|verb>। = Please ask that man. = us ādmī se pūchie.
exercises:
  call-doctor:
    choice: डॉक्टर ___ बुलाइए। = Please call the doctor. = ḍôkṭar ___ bulāie.
    answer: को
    wrong: से | का
    why: A particular person as the object takes *को*.
  we-are-meeting-sita-tomorrow:
    choice: हम कल सीता ___ मिल रहे हैं। = We are meeting Sita tomorrow. = ham kal sītā ___ mil rahe haĩ.
    answer: से
    wrong: पर | की
    why: An arranged meeting is "with" someone, so *मिलना* takes *से*.
  i-do-not-know-him:
    choice: मैं ___ नहीं जानती। = I do not know him. = maĩ ___ nahī̃ jāntī.
    answer: उसे
    wrong: वह | उससे
    why: As an object, *वह* becomes *उसे*.
  give-child-some-milk:
    choice: ___ को दूध दो। = Give the child some milk. = ___ ko dūdh do.
    answer: बच्चे
    wrong: बच्चा | बच्चों
    why: Like every postposition, *को* needs the oblique, here the singular.
  ask-ram-right-now:
    gap: अभी राम ___ पूछो। = Ask Ram right now. = abhī rām ___ pūcho.
    answer: से
    wrong: का | में
    why: With *पूछना*, you ask "from" the person.
  whom-are-you-calling:
    gap: आप ___ बुला रहे हैं? = Whom are you calling? = āp ___ bulā rahe haĩ?
    answer: (किसे/किसको/किन्हें/किनको)
    wrong: कौन | किसका
    why: As an object, *कौन* changes to *किसे*.
  give-children-mangoes:
    gap: बच्चों ___ आम दीजिए। = Please give the children mangoes. = baccõ ___ ām dījie.
    answer: को
    wrong: से | के
    why: The children are the receivers, so they take *को*.
  talk-to-me-in-hindi:
    order: Please talk to me in Hindi.
    answer: मुझसे हिंदी में बात कीजिए। | हिंदी में मुझसे बात कीजिए।
    wrong: मुझे
    why: The verb *बात करना* takes *से*, which joins the pronoun.
  she-looking-boy:
    order: She is looking at that boy.
    answer: वह उस लड़के को देख रही है। | उस लड़के को वह देख रही है।
    wrong: लड़का
    why: A particular boy takes *को*, which makes the phrase oblique.
  i-know-sita:
    translate: I know Sita.
    answer: (मैं) सीता को (जानता/जानती) (हूँ/हूं)।
    wrong: से
    why: A named person cannot be an object without *को*.
  ask-them:
    translate: Please ask them. (polite)
    answer: (/कृपया/ज़रा/जरा/आप/कृपया आप) (उनसे/इनसे/उन से) (पूछिए/पूछिये/पूछें/पूछ लीजिए/पूछ लीजिये)।
    wrong: वे
    why: The person asked takes *से*, so *वे* becomes *उनसे*.
  bring-water:
    translate: Please bring water. (polite)
    answer: (/कृपया/ज़रा/जरा/आप/कृपया आप) पानी (लाइए/लाइये/ले आइए/ले आइये/लाएँ/लाएं)।
    wrong: को
    why: Water is not a particular person, so it takes no marker.
