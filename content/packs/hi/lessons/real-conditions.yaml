title: "If and then: real conditions"
note: |
  A condition has two halves. The first opens with *अगर*, "if", or formal *यदि*. The second opens with *तो*, "then".

  The verb in the "if" half shows how you view the chance.

  | Verb | Sense | Example |
  |---|---|---|
  | Future | quite likely | *अगर वह आएगा* |
  | Subjunctive | just possible, or polite | *अगर वह आए* |
  | Simple past | supposing it does happen | *अगर वह आया* |

  All three refer to the future. The result is usually a future or a request: *अगर बारिश हुई, तो हम घर पर रहेंगे*, "If it rains, we will stay at home". For something that may be true right now, use the present: *अगर आप तैयार हैं, तो चलिए*.

  "Otherwise" is *नहीं तो* or *वरना*.

  **Unlike English**, Hindi happily uses the future after "if".

  **Watch out:** English keeps "if" and drops "then". Hindi does the opposite. You may leave out *अगर*, but you need *तो*.
vocabulary:
  - अगर = if = agar
  - यदि = if (formal) = yadi
  - तो = then = to
  - वरना = otherwise = varnā
  - मेहनत = hard work = mehnat
  - सफल = successful = saphal
  - टैक्सी = taxi = ṭaiksī
  - छूटना = to be missed, to be left behind = chūṭnā
  - देर = delay = der
  - भी = also, too = bhī
examples:
  - <अगर|if|connector> <बारिश|rain|subject> <हुई|happened|verb>, <तो|then|connector> <हम|we|subject> <घर पर|at home|place> <रहेंगे|will stay|verb>। = If it rains, we will stay at home. = agar bāriś huī, to ham ghar par rahẽge.
  - <समय|time|subject> <हो|be|verb> <तो|then|connector> <ज़रूर|definitely|detail> <आइए|please come|verb>। = Do come if you have time. = samay ho to zarūr āie.
exercises:
  if-you-go-i-go:
    choice: अगर तुम चलोगे, ___ मैं भी चलूँगा। = If you go, I will go too. = agar tum caloge, ___ maĩ bhī calū̃gā.
    answer: तो
    wrong: कि | ताकि
    why: The result of a condition opens with *तो*.
  if-you-wish-we-can:
    choice: अगर आप ___, तो हम कल मिल सकते हैं। = If you wish, we can meet tomorrow. = agar āp ___, to ham kal mil sakte haĩ.
    answer: चाहें
    wrong: चाहिए | चाहना
    why: A polite possibility takes the subjunctive.
  if-bus-not-come-we:
    choice: अगर बस नहीं ___, तो हम टैक्सी लेंगे। = If the bus does not come, we will take a taxi. = agar bas nahī̃ ___, to ham ṭaiksī lẽge.
    answer: आई
    wrong: आया | आना
    why: The simple past can imagine a future event, and it agrees with *बस*.
  hurry-up-otherwise-we-be:
    choice: जल्दी चलो, ___ देर होगी। = Hurry up, otherwise we will be late. = jaldī calo, ___ der hogī.
    answer: वरना
    wrong: अगर | ताकि
    why: The word *वरना* introduces what happens if you do not.
  if-you-have-fever-rest:
    gap: ___ आपको बुख़ार है, तो आराम कीजिए। = If you have a fever, rest. = ___ āpko buk͟hār hai, to ārām kījie.
    answer: (अगर/यदि)
    wrong: वरना | कि
    why: The condition opens with *अगर*, here with a present fact.
  if-you-work-hard-you:
    gap: अगर तुम मेहनत करोगे, तो ज़रूर ___। = If you work hard, you will definitely learn. = agar tum mehnat karoge, to zarūr ___.
    answer: (सीखोगे/सीख जाओगे/सीख लोगे)
    wrong: सीखा | सीखेगा
    why: The result is a future, with the same subject *तुम*.
  tell-me-if-you-get:
    gap: भूख लगे ___ मुझे बताना। = Tell me if you get hungry. = bhūkh lage ___ mujhe batānā.
    answer: तो
    wrong: कि | और
    why: With *अगर* left out, *तो* alone marks the condition. The infinitive *बताना* serves as a familiar request for later.
  if-it-cheap-i-buy:
    order: If it is cheap, I will buy it.
    answer: (अगर) यह सस्ता होगा तो (मैं) ख़रीदूँगा। | यह अगर सस्ता होगा तो (मैं) ख़रीदूँगा। | (अगर) सस्ता होगा तो मैं (यह) ख़रीदूँगा।
    wrong: कि
    why: Hindi can use the future in both halves.
  if-you-need-help-phone:
    order: If you need help, phone me.
    answer: (अगर) मदद चाहिए तो (मुझे) फ़ोन कीजिए।
    wrong: वरना
    why: A request can be the result, and it still follows *तो*.
  if-ram-comes-sita-go:
    translate: If Ram comes, Sita will go.
    answer: (अगर/यदि/) राम (आएगा/आयेगा/आया/आए/आये/आता है), तो सीता (जाएगी/जायेगी/चली जाएगी/चली जायेगी)।
    wrong: कि
    why: The "if" verb may be future, past or subjunctive, but *तो* is needed.
  if-there-milk-make-tea:
    translate: If there is milk, make tea. (polite)
    answer: (अगर/यदि/) दूध (है/हो), तो चाय (बनाइए/बनाइये/बना दीजिए/बना दीजिये/बना लीजिए/बना लीजिये)।
    wrong: वरना
    why: A present state takes *है*, and the request follows *तो*.
  if-there-time-tomorrow-sita:
    translate: If there is time tomorrow, Sita will come.
    answer: (अगर/यदि/) कल (समय/वक़्त/वक्त) (होगा/हुआ/हो/मिला/मिले/मिलेगा), तो सीता (आएगी/आयेगी)। | कल (अगर/यदि) (समय/वक़्त/वक्त) (होगा/हुआ/हो/मिला/मिले/मिलेगा), तो सीता (आएगी/आयेगी)।
    wrong: था
    why: The free time lies in the future, so Hindi says "if there will be time".
