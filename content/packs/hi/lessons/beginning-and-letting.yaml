title: Beginning, letting and keeping on
note: |
  Three everyday verbs take on new meanings after another verb.

  | Pattern | Meaning | Example |
  |---|---|---|
  | -ne + *लगना* | begin to | *वह रोने लगी* |
  | -ne + *देना* | let, allow | *उसे जाने दो* |
  | -tā + *रहना* | keep on | *वह बोलता रहा* |

  With *लगना* and *देना*, the first verb is an oblique infinitive and never changes. With *रहना*, both verbs agree with the subject: *वह बोलती रही*, "she kept talking".

  The person who is allowed to do something takes *को*: *बच्चों को खेलने दीजिए*, "Let the children play".

  In the past, only *देना* takes *ने*. Compare *माँ ने मुझे जाने दिया*, "Mother let me go", with *मैं किताब पढ़ने लगा*, "I began to read a book".

  **Unlike English** "let's", *देना* is only about permission. Suggestions use the subjunctive.

  **Watch out:** one syllable separates permission from a compound verb. *करने दो* is "let someone do it", while *कर दो* is "do it for me".
tip: You will often hear *रहने दीजिए*, "let it be", when someone waves away your offer to pay or to help with the dishes. It is polite to insist once.
vocabulary:
  - अचानक = suddenly = acānak
  - रात भर = all night = rāt bhar
  - दिन भर = all day = din bhar
  - अभ्यास = practice = abhyās
  - सीधे = straight on = sīdhe
examples:
  - <अचानक|suddenly|detail> <बारिश|rain|subject> <होने लगी|began to happen|verb>। = Suddenly it began to rain. = acānak bāriś hone lagī.
  - <मुझे|me|recipient> <सोचने दीजिए|please let think|verb>। = Please let me think. = mujhe socne dījie.
  - <वह|he|subject> <रात भर|all night|time> <पढ़ता रहा|kept studying|verb>। = He kept studying all night. = vah rāt bhar paṛhtā rahā.
exercises:
  child-began-to-cry:
    choice: बच्चा ___ लगा। = The child began to cry. = baccā ___ lagā.
    answer: रोने
    wrong: रोना | रोता
    why: "\"Begin to\" needs the oblique infinitive before *लगना*."
  let-him-come-in:
    choice: ___ अंदर आने दो। = Let him come in. = ___ andar āne do.
    answer: उसे
    wrong: वह | उसने
    why: The person given permission takes the *को* form.
  sita-kept-working-all-day:
    choice: सीता दिन भर काम ___ रही। = Sita kept working all day. = sītā din bhar kām ___ rahī.
    answer: करती
    wrong: करने | करता
    why: "\"Keep on\" uses the -tā form, agreeing with Sita."
  he-began-to-cook:
    choice: ___ खाना बनाने लगा। = He began to cook. = ___ khānā banāne lagā.
    answer: वह
    wrong: उसने | उसे
    why: The verb *लगना* takes no *ने*, even with an object.
  father-did-not-let-me:
    gap: पिता जी ने मुझे गाड़ी नहीं ___ दी। = Father did not let me drive the car. = pitā jī ne mujhe gāṛī nahī̃ ___ dī.
    answer: चलाने
    wrong: चला | चलाना
    why: Permission needs the -ne form of *चलाना*.
  keep-walking-straight-on:
    gap: सीधे चलते ___। = Please keep walking straight on. (polite) = sīdhe calte ___.
    answer: (रहिए/रहिये/जाइए/जाइये/रहें)
    wrong: लगिए | दीजिए
    why: Continuing is *रहना*, here as a polite request.
  everyone-began-to-laugh:
    gap: सब लोग हँसने ___। = Everyone began to laugh. = sab log hãsne ___.
    answer: (लगे/लग गए/लग गये)
    wrong: लगा | रहे
    why: The verb *लगना* agrees with plural *लोग*.
  let-children-play-outside:
    order: Let the children play outside.
    answer: बच्चों को बाहर खेलने दो। | बाहर बच्चों को खेलने दो।
    wrong: खेल
    why: The children take *को*, and the infinitive ends in -ne.
  i-begun-understand-hindi:
    order: I have begun to understand Hindi.
    answer: मैं हिंदी समझने लगी हूँ।
    wrong: मैंने
    why: The perfect of *लगना* describes a new habit or ability.
  let-me-go:
    translate: Please let me go. (polite)
    answer: (/कृपया/ज़रा/जरा/आप/कृपया आप) (मुझे/मुझको) जाने (दीजिए/दीजिये/दें)।
    wrong: मैं | जाना
    why: Use *मुझे*, the -ne form and the polite form of *देना*.
  she-began-to-dance:
    translate: She began to dance. (use lagnā)
    answer: (वह/वो/यह/ये) नाचने (लगी/लग गई/लग गयी)। | (वे/वो/ये) नाचने लगीं।
    wrong: उसने | नाचना
    why: The infinitive stays *नाचने*, and only *लगी* shows gender.
  we-kept-waiting:
    translate: We kept waiting.
    answer: (हम/हम लोग/) (इंतज़ार/इंतजार/इन्तज़ार/इन्तजार/प्रतीक्षा) (करते रहे/करती रहीं)।
    wrong: हमने | करने
    why: Both verbs agree with *हम*, and there is no *ने*.
