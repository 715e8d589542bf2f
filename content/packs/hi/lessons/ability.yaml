title: "Can and could: “saknā”"
note: |
  To say that someone can do something, put the bare **stem** of the verb before *सकना*. The stem never changes, and *सकना* takes all the endings.

  | Hindi | English |
  |---|---|
  | *मैं आ सकता हूँ* | I can come |
  | *वह नहीं आ सकती* | she cannot come |
  | *हम आ सकेंगे* | we will be able to come |
  | *वह नहीं आ सका* | he could not come (on that occasion) |
  | *वह तैर सकता था* | he could swim (in those days) |

  As in English, the same verb asks for permission and makes polite requests: *क्या मैं अंदर आ सकता हूँ* is "May I come in?"

  **Unlike English** "can", *सकना* cannot stand alone. To answer "Yes, I can", repeat the stem: *हाँ, आ सकता हूँ*.

  **Watch out:** *सकना* never takes *ने*, even in the past with an object. "I could not buy the ticket" is *मैं टिकट नहीं ख़रीद सका*, and the verb agrees with the subject.
vocabulary:
  - सकना = to be able to = saknā
  - चलाना = to drive = calānā
  - चलना = to walk, to move = calnā
  - समझना = to understand = samajhnā
  - बताना = to tell = batānā
  - खोलना = to open = kholnā
  - खिड़की = window = khiṛkī
  - फ़ोटो = photo = foṭo
examples:
  - <क्या|question marker|question> <मैं|I|subject> <यहाँ|here|place> <बैठ सकता हूँ|can sit|verb>? = May I sit here? (a man speaking) = kyā maĩ yahā̃ baiṭh saktā hū̃?
  - <वह|she|subject> <कल|yesterday|time> <नहीं|not|negation> <आ सकी|could come|verb>। = She could not come yesterday. = vah kal nahī̃ ā sakī.
exercises:
  i-can-read-hindi:
    choice: मैं हिंदी ___ सकता हूँ। = I can read Hindi. = maĩ hindī ___ saktā hū̃.
    answer: पढ़
    wrong: पढ़ना | पढ़ता
    why: Only the bare stem stands before *सकना*.
  sita-can-drive-car:
    choice: सीता गाड़ी चला ___ है। = Sita can drive a car. = sītā gāṛī calā ___ hai.
    answer: सकती
    wrong: सकता | सकते
    why: The verb *सकना* agrees with Sita.
  i-could-not-see-film:
    choice: ___ फ़िल्म नहीं देख सका। = I could not see the film. = ___ film nahī̃ dekh sakā.
    answer: मैं
    wrong: मैंने | मुझे
    why: With *सकना* there is never a *ने*.
  we-not-be-able-come:
    choice: हम कल नहीं आ ___। = We will not be able to come tomorrow. = ham kal nahī̃ ā ___.
    answer: सकेंगे
    wrong: सके | सकेगा
    why: "\"Will be able\" is the future of *सकना*, plural for *हम*."
  can-you-open-window:
    gap: क्या आप खिड़की ___ सकते हैं? = Can you open the window? = kyā āp khiṛkī ___ sakte haĩ?
    answer: खोल
    wrong: खोलना | खोलिए
    why: The request is carried by *सकते हैं*, so *खोलना* is a bare stem.
  you-can-go-right-now:
    gap: तुम अभी जा ___ हो। = You can go right now. (to a male friend) = tum abhī jā ___ ho.
    answer: सकते
    wrong: सकता | सकती
    why: A male *तुम* takes the plural -te.
  i-can-help-you:
    gap: मैं आपकी मदद ___ सकती हूँ। = I can help you. = maĩ āpkī madad ___ saktī hū̃.
    answer: कर
    wrong: करना | करती
    why: "\"To help\" is *मदद करना*, and its stem is *कर*."
  may-i-take-photo:
    order: May I take a photo?
    answer: (क्या) मैं फ़ोटो ले सकती हूँ? | (मैं) फ़ोटो ले सकती हूँ (क्या)?
    wrong: लेना
    why: Permission uses the stem *ले* with *सकना*.
  my-father-cannot-walk-fast:
    order: My father cannot walk fast.
    answer: मेरे पिता तेज़ नहीं चल सकते। | मेरे पिता तेज़ चल नहीं सकते।
    wrong: सकता
    why: A father takes the plural, and the negative drops *हैं*.
  i-can-speak-hindi:
    translate: I can speak Hindi. (use saknā)
    answer: (मैं) (हिंदी/हिन्दी) बोल (सकता/सकती/लेता/लेती) (हूँ/हूं)।
    wrong: बोलना
    why: Use the stem *बोल*, then the form that fits your gender.
  can-you-come-tomorrow:
    translate: Can you come tomorrow? (polite)
    answer: (क्या) आप कल आ (सकते हैं/सकती हैं/सकेंगे/सकेंगी)? | (क्या) कल आप आ (सकते हैं/सकती हैं/सकेंगे/सकेंगी)? | (आप कल/कल आप) आ (सकते हैं/सकती हैं/सकेंगे/सकेंगी) क्या?
    wrong: आना | सकता
    why: The stem of *आना* is just *आ*.
  she-cannot-swim:
    translate: She cannot swim. (use saknā)
    answer: (वह/वो/यह/ये) नहीं तैर सकती(/ है)। | (वह/वो/यह/ये) तैर नहीं सकती(/ है)। | (वे/वो/ये) (नहीं तैर/तैर नहीं) (सकतीं/सकती हैं)।
    wrong: तैरना | सकता
    why: The negative may stand before the stem or between the two verbs.
