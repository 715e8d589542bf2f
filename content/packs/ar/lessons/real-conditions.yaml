title: If and when with “idhā”
note: |
  For something that may really happen, "if" is *إذا* (idhā). **Unlike English**, the verb after it is normally in the **past tense**, even though you mean the future: *إذا درستَ*, "if you study". For "if not", use *إذا لم* with the jussive.

  The result can be another past verb: *إذا درستَ نجحتَ*, "If you study, you pass." In careful Arabic, most other results begin with *فـ* (fa-), "then":

  | Result | Example | English |
  |---|---|---|
  | future | *فسأذهب* | then I will go |
  | negative future | *فلن أذهب* | then I won't go |
  | command | *فاذهب* | then go |
  | no verb | *فأنا هنا* | then I am here |

  Newspapers often drop *فـ* before a future, but keep it in these exercises.

  If the condition has no verb of its own, supply *كان*: *إذا كان الطقس جميلًا*, "if the weather is nice".

  In formal writing you will also meet *إنْ* (in), which works in much the same way.

  **Watch out:** the future prefix *سـ* belongs in the result, never straight after *إذا*.
tip: A well-known proverb is built on this pattern. *إذا كان الكلام من فضة فالسكوت من ذهب* means "If speech is silver, then silence is gold".
vocabulary:
  - إِذَا = if, when = idhā
  - نَجَحَ = he succeeded, he passed = najaḥa
  - تَأَخَّرَ = he was late = taʾakhkhara
  - وَجَدَ = he found = wajada
  - اِتَّصِلْ = call! = ittaṣil
  - بِي = me (after "call") = bī
  - يَنْجَح = he succeeds, he passes = yanjaḥ
examples:
  - <إذا|if|connector> <تأخر|was late|verb> <القطار|the train|subject> <فسنذهب|then we will go|verb> <بالحافلة|by the bus|detail>. = If the train is late, we'll go by bus. = idhā taʾakhkhara l-qiṭār fa-sa-nadhhab bi-l-ḥāfila.
  - <إذا|when|connector> <وصلتَ|you arrived|verb> <فاتصل|then call|verb> <بي|me|object>. = When you arrive, call me. = idhā waṣalta fa-ttaṣil bī.
exercises:
  if-i-travel:
    choice: إذا ___ إلى مصر فسأزور المتحف. = If I travel to Egypt, I will visit the museum. = idhā ___ ilā Miṣr fa-sa-azūr al-matḥaf.
    answer: سَافَرْتُ
    wrong: سَأُسَافِرُ | أَنْ أُسَافِرَ
    why: The verb after *إذا* is past in form, though future in meaning.
  command-result:
    choice: إذا وجدتَ المفتاح ___ الباب. = If you find the key, open the door. = idhā wajadta l-miftāḥ ___ al-bāb.
    answer: فافتح
    wrong: وافتح | أن تفتح
    why: A command as the result must begin with *فـ*.
  if-not-study:
    choice: إذا ___ تدرس فلن تنجح. = If you don't study, you won't pass. = idhā ___ tadrus fa-lan tanjaḥ.
    answer: لم
    wrong: لن | ليس
    why: The condition is past in form, so its negative is *لم*.
  if-you-are-ill:
    choice: إذا ___ مريضًا فلا تخرج. = If you are ill, don't go out. = idhā ___ marīḍan fa-lā takhruj.
    answer: كُنْتَ
    wrong: أَنْتَ | سَتَكُونُ
    why: The condition needs a verb, so "you are" becomes *كنتَ*.
  then-will-not:
    gap: إذا كان الطقس باردًا ___ نخرج. = If the weather is cold, we won't go out. (in careful Arabic) = idhā kāna ṭ-ṭaqs bāridan ___ nakhruj.
    answer: فلن
    wrong: ولن | فلم
    why: A result with *لن* takes *فـ* in front.
  if-i-have-time:
    gap: إذا ___ عندي وقت فسأساعدك. = If I have time, I will help you. = idhā ___ ʿindī waqt fa-sa-usāʿiduka.
    answer: كان
    wrong: كنت | سيكون
    why: "\"Have\" is not a verb, so *كان* is supplied, agreeing with \"time\"."
  if-she-passes:
    gap: ___ نجحت ليلى فستدرس في الجامعة. = If Layla passes, she will study at university. = ___ najaḥat Laylā fa-sa-tadrus fī l-jāmiʿa.
    answer: إذا | إن
    wrong: هل | لأن
    why: Passing is a real possibility, so the word is *إذا*.
  if-late-call:
    order: If you are late, call me. (start with "if")
    answer: إذا تأخرتَ فاتصل بي.
    wrong: ستتأخرُ
    why: The past verb follows *إذا*, and *فـ* opens the command.
  if-closed-return:
    order: If the restaurant is closed, we will come back. (start with "if")
    answer: إذا كان المطعم مغلقًا فسنرجع.
    wrong: مغلق
    why: The supplied verb *كان* gives its description -an.
  if-you-go:
    translate: If you go, I will go. (to a man; in careful Arabic)
    answer: (إذا/إن) (ذهبتَ/ذهبتَ أنتَ)، (فسأذهب/فسوف أذهب/ذهبتُ) (/أنا). | (/أنا) (سأذهب/سوف أذهب) (إذا/إن) ذهبتَ (/أنتَ). | إن تذهبْ، أذهبْ.
    wrong: ستذهبُ | فلن
    why: The condition is in the past, and the result stacks fa- and sa- on *أذهب*.
  if-i-find-book:
    translate: If I find the book, I will help you. (to a man; in careful Arabic)
    answer: (إذا/إن) وجدتُ الكتاب، (فسأساعدك/فسوف أساعدك/ساعدتك). | (سأساعدك/سوف أساعدك) (إذا/إن) وجدتُ الكتاب. | إن أجد الكتاب، أساعدْك.
    wrong: هل | أن
    why: English "I find" becomes the past *وجدتُ* after *إذا*.
  if-he-studies:
    translate: If he studies, he will pass. (in careful Arabic)
    answer: (إذا/إن) درس، (فسينجح/فسوف ينجح/نجح). | (سينجح/سوف ينجح) (إذا/إن) درس. | إن يدرسْ، ينجحْ. | (إذا/إن) درس، ينجح.
    wrong: سيدرس | لم
    why: Only the result carries the future prefix.
