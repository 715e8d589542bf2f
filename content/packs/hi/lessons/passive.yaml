title: The passive with “jānā”
note: |
  To form the passive, put the past form of the verb before *जाना*. Both agree with the thing affected, and *जाना* carries the tense.

  | Hindi | English |
  |---|---|
  | *यहाँ हिंदी बोली जाती है* | Hindi is spoken here |
  | *पुल बनाया जा रहा है* | a bridge is being built |
  | *चिट्ठी भेजी गई* | the letter was sent |
  | *टिकट दिए जाएँगे* | tickets will be given |

  A person affected often keeps *को*, and the verb is then masculine singular: *उन्हें बुलाया गया*, "they were invited". The doer is usually left out. Formal writing adds one with *द्वारा*, and *ने* is never used.

  **Unlike English**, a negative passive with *से* expresses that someone is unable to do something or cannot bring themselves to. It works even with verbs that have no object: *मुझसे चला नहीं जाता*, "I just can't walk".

  **Watch out:** a bare stem before *जाना* is a compound verb, not a passive. *खा गया* is "ate up", but *खाया गया* is "was eaten".
tip: Official announcements favour the passive. At railway stations, listen for *यात्रियों को सूचित किया जाता है*, "passengers are hereby informed".
vocabulary:
  - पुल = bridge = pul
  - द्वारा = by (formal) = dvārā
  - मनाना = to celebrate = manānā
  - दिवाली = Diwali (feminine) = divālī
  - चोर = thief = cor
  - पकड़ना = to catch = pakaṛnā
  - सरकार = government = sarkār
  - बदलना = to change = badalnā
  - नियम = rule = niyam
  - रद्द = cancelled = radd
  - सड़क = road (feminine) = saṛak
  - इतना = this much, so much = itnā
  - नया = new = nayā
  - नई = new (feminine) = naī
examples:
  - <दिवाली|Diwali|subject> <पूरे भारत में|all over India|place> <मनाई जाती है|is celebrated|verb>। = Diwali is celebrated all over India. = divālī pūre bhārat mẽ manāī jātī hai.
  - <मुझसे|by me|detail> <यह शोर|this noise|subject> <नहीं|not|negation> <सहा जाता|is borne|verb>। = I cannot bear this noise. = mujhse yah śor nahī̃ sahā jātā.
exercises:
  tea-is-sold-here:
    choice: यहाँ चाय ___ जाती है। = Tea is sold here. = yahā̃ cāy ___ jātī hai.
    answer: बेची
    wrong: बेच | बेचा
    why: The passive needs the past form, feminine to match *चाय*.
  thief-was-caught-yesterday:
    choice: चोर कल पकड़ा ___। = The thief was caught yesterday. = cor kal pakṛā ___.
    answer: गया
    wrong: लिया | दिया
    why: Only *जाना* makes a passive, here in its past form.
  girls-were-invited:
    choice: लड़कियों को ___। = The girls were invited. = laṛkiyõ ko ___.
    answer: बुलाया गया
    wrong: बुलाई गईं | बुला गया
    why: With *को* after the people, the verb stays masculine singular.
  i-just-cannot-eat-so:
    choice: ___ इतना खाना नहीं खाया जाता। = I just cannot eat so much food. = ___ itnā khānā nahī̃ khāyā jātā.
    answer: मुझसे
    wrong: मैंने | मैं
    why: In the passive of inability, the person takes *से*.
  new-road-is-being-built:
    gap: नई सड़क बनाई ___ रही है। = A new road is being built. = naī saṛak banāī ___ rahī hai.
    answer: जा
    wrong: गई | जाती
    why: The continuous passive puts the stem *जा* before *रही है*.
  money-will-be-sent-tomorrow:
    gap: पैसे कल भेजे ___। = The money will be sent tomorrow. = paise kal bheje ___.
    answer: (जाएँगे/जाएंगे/जायेंगे)
    wrong: जाएगा | गए
    why: The future goes on *जाना*, plural to match *पैसे*.
  this-rule-changed-by-government:
    gap: यह नियम सरकार ___ बदला गया। = This rule was changed by the government. (formal) = yah niyam sarkār ___ badlā gayā.
    answer: (द्वारा/के द्वारा/की ओर से/की तरफ़ से/की तरफ से)
    wrong: ने | को
    why: A formal passive names its doer with *द्वारा*.
  this-ticket-cannot-be-changed:
    order: This ticket cannot be changed.
    answer: यह टिकट बदला नहीं जा सकता। | यह टिकट नहीं बदला जा सकता।
    wrong: गया
    why: The verb *सकना* follows the stem of *जाना*.
  three-trains-were-cancelled:
    order: Three trains were cancelled.
    answer: तीन ट्रेनें रद्द की गईं।
    wrong: किया
    why: Both verbs are feminine, and the last one shows the plural.
  hindi-is-spoken-here:
    translate: Hindi is spoken here.
    answer: (यहाँ/यहां) (हिंदी/हिन्दी) बोली जाती है। | (हिंदी/हिन्दी) (यहाँ/यहां) बोली जाती है।
    wrong: बोलती | जाता
    why: A general fact uses the habitual of *जाना* after *बोली*.
  letter-was-written-in-hindi:
    translate: The letter was written in Hindi. (use the passive)
    answer: चिट्ठी (हिंदी/हिन्दी) में लिखी (गई/गयी)(/ थी)। | (पत्र/ख़त/खत) (हिंदी/हिन्दी) में लिखा गया(/ था)।
    wrong: लिख | ने
    why: Both verbs agree with feminine *चिट्ठी*.
  what-can-be-done:
    translate: What can be done? (use saknā)
    answer: क्या किया जा सकता है? | क्या हो सकता है?
    wrong: कर | गया
    why: The passive *किया जाना* is cut to its stem before *सकता है*.
