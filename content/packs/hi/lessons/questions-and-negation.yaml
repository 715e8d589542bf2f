title: Asking questions and saying no
note: |
  To ask a yes-or-no question, put *क्या* (kyā) in front of a statement: *क्या आप ठीक हैं* (kyā āp ṭhīk haĩ) means "Are you all right?" In speech, a rising tone alone also works.

  To ask for information, put a question word **just before the verb**, where the answer would go.

  | Word | Meaning |
  |---|---|
  | *क्या* (kyā) | what |
  | *कौन* (kaun) | who |
  | *कहाँ* (kahā̃) | where |
  | *कब* (kab) | when |
  | *क्यों* (kyõ) | why |

  To make a sentence negative, put *नहीं* (nahī̃) before the verb: *मैं डॉक्टर नहीं हूँ* (maĩ ḍôkṭar nahī̃ hū̃). The polite short answers are *जी हाँ* (jī hā̃), "yes", and *जी नहीं* (jī nahī̃), "no".

  **Unlike English**, the subject and verb do not need to swap places, and the question word does not need to move to the front.

  **Watch out:** the position of *क्या* (kyā) decides its meaning. In front of a complete statement it only signals a question. Before the verb it means "what", as in *यह क्या है* (yah kyā hai), "What is this?"
vocabulary:
  - क्या = what = kyā
  - कौन = who = kaun
  - कहाँ = where = kahā̃
  - कब = when = kab
  - क्यों = why = kyõ
  - स्टेशन = station = sṭeśan
  - होटल = hotel = hoṭal
  - छुट्टी = holiday = chuṭṭī
  - उदास = sad = udās
examples:
  - <क्या|question marker|question> <आप|you|subject> <तैयार|ready|complement> <हैं|are|verb>? = Are you ready? = kyā āp taiyār haĩ?
  - <स्टेशन|station|subject> <कहाँ|where|question> <है|is|verb>? = Where is the station? = sṭeśan kahā̃ hai?
  - <यह|this|subject> <दूध|milk|complement> <नहीं|not|negation> <है|is|verb>। = This is not milk. = yah dūdh nahī̃ hai.
exercises:
  who-is-that:
    choice: वह ___ है? = Who is that? = vah ___ hai?
    answer: कौन
    wrong: कहाँ | कब
    why: Ask about a person with *कौन* (kaun).
  is-this-tea:
    choice: ___ यह चाय है? = Is this tea? = ___ yah cāy hai?
    answer: क्या
    wrong: कौन | कहाँ
    why: An opening *क्या* (kyā) turns a statement into a yes-or-no question.
  when-is-holiday:
    choice: छुट्टी ___ है? = When is the holiday? = chuṭṭī ___ hai?
    answer: कब
    wrong: क्यों | कौन
    why: Ask about time with *कब* (kab), just before the verb.
  which-is-polite-no:
    choice: Which is a polite "no"?
    answer: जी नहीं
    wrong: जी हाँ | क्यों नहीं
    why: Adding *जी* (jī) softens *नहीं* (nahī̃).
  where-is-ram:
    gap: राम ___ है? = Where is Ram? = rām ___ hai?
    answer: (कहाँ/कहां/किधर)
    wrong: यहाँ | कौन
    why: The question word *कहाँ* (kahā̃) stands where the place would go.
  food-is-not-ready:
    gap: खाना तैयार ___ है। = The food is not ready. = khānā taiyār ___ hai.
    answer: नहीं
    wrong: क्या | हाँ
    why: The negative *नहीं* (nahī̃) comes right before the verb.
  why-are-you-sad:
    gap: तुम उदास ___ हो? = Why are you sad? = tum udās ___ ho?
    answer: क्यों
    wrong: क्या | कब
    why: Ask for a reason with *क्यों* (kyõ).
  i-am-not-student:
    order: I am not a student.
    answer: मैं छात्र नहीं हूँ।
    wrong: है
    why: Put *नहीं* (nahī̃) between the noun and the verb.
  where-is-hotel:
    order: Where is the hotel?
    answer: होटल कहाँ है? | कहाँ है होटल?
    wrong: कब
    why: Name the thing first, then ask *कहाँ* (kahā̃) before the verb.
  what-is-this:
    translate: What is this?
    answer: (यह/ये) क्या है? | क्या है (यह/ये)?
    wrong: कौन
    why: Meaning "what", *क्या* (kyā) goes just before the verb.
  are-you-doctor:
    translate: Are you a doctor? (polite)
    answer: (क्या) आप (/एक) (डॉक्टर/डाक्टर) हैं? | आप (/एक) (डॉक्टर/डाक्टर) हैं क्या?
    wrong: है | कौन
    why: Keep the order of the statement and add *क्या* (kyā) in front.
  water-is-not-hot:
    translate: The water is not hot.
    answer: पानी (गरम/गर्म) नहीं (है)।
    wrong: हैं | क्या
    why: The word *नहीं* (nahī̃) follows the adjective and comes before the verb.
