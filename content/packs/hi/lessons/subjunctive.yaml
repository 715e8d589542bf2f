title: Shall I? The subjunctive
note: |
  Take -gā, -ge or -gī off the future and what remains is the subjunctive. It presents an action as possible or desired rather than certain, and it does not show gender.

  | Subject | *करना* | *जाना* |
  |---|---|---|
  | *मैं* | *करूँ* | *जाऊँ* |
  | *तुम* | *करो* | *जाओ* |
  | *वह* | *करे* | *जाए* |
  | *हम, आप, वे* | *करें* | *जाएँ* |

  The verb *होना* has *हो* with *वह* and *तुम*, *हों* with *हम, आप* and *वे*, and *होऊँ* with *मैं*.

  Use it to ask for instructions, as in *मैं क्या करूँ*, "What shall I do?", and to make suggestions, as in *चलें*, "Shall we go?" It is also usual after *शायद*, "perhaps", and required after *ताकि*, "so that", and *ज़रूरी है कि*, "it is necessary that".

  **Unlike English**, Hindi cannot say "I want you to come" with an infinitive. It says "I want that you come": *मैं चाहता हूँ कि आप आएँ*.

  **Watch out:** the negative that goes with the subjunctive is *न* rather than *नहीं*.
tip: Good wishes are in the subjunctive. Say *जन्मदिन मुबारक हो* for a birthday, and *बधाई हो* for a wedding, a baby or a new job.
vocabulary:
  - शायद = perhaps = śāyad
  - ताकि = so that = tāki
  - कि = that = ki
  - न = not = na
  - ज़रूरी = necessary = zarūrī
  - यात्रा = journey = yātrā
  - शुभ = auspicious, good = śubh
  - अब = now = ab
examples:
  - <मैं|I|subject> <खिड़की|window|object> <खोलूँ|shall open|verb>? = Shall I open the window? = maĩ khiṛkī kholū̃?
  - <माँ|mother|subject> <चाहती हैं|wants|verb> <कि|that|connector> <मैं|I|subject> <घर|home|place> <आऊँ|should come|verb>। = Mother wants me to come home. = mā̃ cāhtī haĩ ki maĩ ghar āū̃.
exercises:
  shall-i-make-tea:
    choice: मैं चाय ___? = Shall I make tea? = maĩ cāy ___?
    answer: बनाऊँ
    wrong: बनाए | बनाओ
    why: An offer uses the subjunctive, which ends in -ū̃ for *मैं*.
  i-want-you-stay-here:
    choice: मैं चाहती हूँ कि आप यहाँ ___। = I want you to stay here. = maĩ cāhtī hū̃ ki āp yahā̃ ___.
    answer: रुकें
    wrong: रुकना | रुकेंगे
    why: A wish about someone else needs *कि* and the subjunctive.
  perhaps-he-may-not-come:
    choice: शायद वह आज ___ आए। = Perhaps he may not come today. = śāyad vah āj ___ āe.
    answer: न
    wrong: मत | ने
    why: The subjunctive is negated with *न*.
  it-necessary-child-drink-milk:
    choice: ज़रूरी है कि बच्चा दूध ___। = It is necessary that the child drink milk. = zarūrī hai ki baccā dūdh ___.
    answer: पिए
    wrong: पीता | पिएगा
    why: A requirement is not yet a fact, so it takes the subjunctive. The stem *पी* shortens before the ending.
  speak-slowly-so-i-can:
    gap: धीरे बोलिए ताकि मैं समझ ___। = Speak slowly so that I can understand. = dhīre bolie tāki maĩ samajh ___.
    answer: (सकूँ/सकूं/पाऊँ/पाऊं/जाऊँ/जाऊं/लूँ/लूं)
    wrong: सकता | सके
    why: A purpose after *ताकि* takes the subjunctive for *मैं*.
  may-your-journey-be-good:
    gap: आपकी यात्रा शुभ ___। = May your journey be a good one. = āpkī yātrā śubh ___.
    answer: (हो/रहे)
    wrong: है | होगी
    why: A wish uses the subjunctive of *होना*.
  where-shall-we-meet:
    gap: हम कहाँ ___? = Where shall we meet? (use the subjunctive) = ham kahā̃ ___?
    answer: मिलें
    wrong: मिले | मिलूँ
    why: The form for *हम* is nasal. Without the dot it would mean "met".
  i-want-you-learn-hindi:
    order: I want you to learn Hindi.
    answer: मैं चाहता हूँ (कि) तुम हिंदी सीखो।
    wrong: सीखना
    why: The second clause has its own subject and a subjunctive verb.
  perhaps-it-will-rain-tomorrow:
    order: Perhaps it will rain tomorrow.
    answer: शायद कल बारिश हो। | कल शायद बारिश हो। | शायद बारिश कल हो।
    wrong: है
    why: After *शायद*, the subjunctive *हो* keeps it uncertain.
  what-shall-i-do:
    translate: What shall I do? (asking for advice)
    answer: (मैं) क्या (करूँ/करूं)?
    wrong: करूँगा | करे
    why: Asking for advice takes the subjunctive, not the future.
  shall-we-go-now:
    translate: Shall we go now?
    answer: (/क्या) (अब/अभी) (/हम) (चलें/जाएँ/जाएं/जायें)? | (/क्या) (/हम) (अब/अभी) (चलें/जाएँ/जाएं/जायें)? | (/हम) (अब/अभी) चलें क्या? | चलें अब?
    wrong: चलूँ
    why: A suggestion that includes you both uses the plural subjunctive.
  she-wants-me-to-come:
    translate: She wants me to come.
    answer: (वह/वो/यह/ये) चाहती है (कि) मैं (आऊँ/आऊं/आ जाऊँ/आ जाऊं)। | (वे/वो/ये) चाहती हैं (कि) मैं (आऊँ/आऊं/आ जाऊँ/आ जाऊं)।
    wrong: मुझे | आना
    why: Say "she wants that I come", with *मैं* as a new subject.
