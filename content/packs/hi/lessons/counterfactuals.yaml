title: What would have happened
note: |
  For something that is not true, or did not happen, use the -tā form **with no "to be"** in both halves: *अगर मेरे पास समय होता, तो मैं आता*, "If I had time, I would come".

  This simple form can refer to the present or the past. To place it firmly in the past, use the past form plus *होता*.

  | Hindi | English |
  |---|---|
  | *अगर तुम पूछते* | if you asked, if you had asked |
  | *अगर तुमने पूछा होता* | if you had asked |
  | *तो मैं बताता* | I would tell, I would have told |
  | *काश वह यहाँ होती* | if only she were here |

  The longer form takes *ने* wherever the simple past would. The simple form never does. In the feminine plural it gains a nasal: *वे आतीं*.

  **Unlike English**, Hindi has no word for "would", and both halves can use the same form.

  **Watch out:** do not add *था*. The phrase *मैं आता था* is a fact, "I used to come".
vocabulary:
  - काश = if only = kāś
  - होता = were, would be = hotā
  - अमीर = rich = amīr
  - जगह = place = jagah
  - जीतना = to win = jītnā
  - वक़्त = time = vaqt
  - ऐसा = such, like this = aisā
  - छाता = umbrella = chātā
  - भीगना = to get wet = bhīgnā
  - दुनिया = world = duniyā
examples:
  - <अगर|if|connector> <मेरे पास|near me|place> <पैसे|money|subject> <होते|were|verb>, <तो|then|connector> <मैं|I|subject> <घर|house|object> <ख़रीदती|would buy|verb>। = If I had money, I would buy a house. = agar mere pās paise hote, to maĩ ghar k͟harīdtī.
  - <काश|if only|expression> <तुमने|you|subject> <मुझे|me|recipient> <बताया होता|had told|verb>! = If only you had told me! = kāś tumne mujhe batāyā hotā!
exercises:
  if-i-rich-i-travel:
    choice: अगर मैं अमीर ___, तो दुनिया घूमता। = If I were rich, I would travel the world. = agar maĩ amīr ___, to duniyā ghūmtā.
    answer: होता
    wrong: था | हूँ
    why: An unreal state takes *होता*, not the factual past.
  if-you-invited-her-sita:
    choice: अगर तुम बुलाते, तो सीता ज़रूर ___। = If you had invited her, Sita would certainly have come. = agar tum bulāte, to sītā zarūr ___.
    answer: आती
    wrong: आती थी | आएगी
    why: The unreal result is the bare -tī form.
  if-he-worked-hard-he:
    choice: अगर ___ मेहनत की होती, तो वह जीत जाता। = If he had worked hard, he would have won. = agar ___ mehnat kī hotī, to vah jīt jātā.
    answer: उसने
    wrong: वह | उसे
    why: The longer form is built on the past of *करना*, so it needs *ने*.
  if-only-i-had-car:
    choice: काश मेरे पास गाड़ी ___! = If only I had a car! = kāś mere pās gāṛī ___!
    answer: होती
    wrong: होता | होगी
    why: The verb agrees with feminine *गाड़ी*.
  if-we-umbrella-we-not:
    gap: अगर छाता होता, तो हम नहीं ___। = If we had had an umbrella, we would not have got wet. (a mixed group) = agar chātā hotā, to ham nahī̃ ___.
    answer: (भीगते/भीगे होते)
    wrong: भीगे | भीगेंगे
    why: The unreal result takes the bare participle, plural for *हम*.
  if-only-i-could-sing:
    gap: ___ मैं गा सकता! = If only I could sing! = ___ maĩ gā saktā!
    answer: (काश/काश कि)
    wrong: शायद | ताकि
    why: A wish that cannot come true opens with *काश*.
  if-you-taken-medicine-you:
    gap: अगर आपने दवा ली ___, तो आप ठीक हो जाते। = If you had taken the medicine, you would have recovered. = agar āpne davā lī ___, to āp ṭhīk ho jāte.
    answer: होती
    wrong: होते | थी
    why: After *आपने*, both verb words agree with *दवा*.
  if-i-your-place-i:
    order: If I were in your place, I would not go.
    answer: अगर मैं आपकी जगह होता तो नहीं जाता। | मैं अगर आपकी जगह होता तो नहीं जाता। | अगर आपकी जगह मैं होता तो नहीं जाता। | अगर आपकी जगह होता तो मैं नहीं जाता। | मैं आपकी जगह होता तो नहीं जाता। | आपकी जगह मैं होता तो नहीं जाता। | आपकी जगह होता तो मैं नहीं जाता। | आपकी जगह अगर मैं होता तो नहीं जाता।
    wrong: था
    why: Both halves use the -tā form with nothing after it.
  if-only-we-bought-tickets:
    order: If only we had bought the tickets!
    answer: काश हमने टिकट ख़रीदे होते! | काश टिकट हमने ख़रीदे होते!
    wrong: थे
    why: A past regret uses the past form plus *होते*, matching the tickets.
  if-only-she-were-here:
    translate: If only she were here!
    answer: काश (/कि) (वह/वो) (यहाँ/यहां) होती! | काश (वे/वो) (यहाँ/यहां) होतीं!
    wrong: थी | है
    why: She is not here, so the verb is unreal *होती*.
  if-i-time-i-come:
    translate: If I had time, I would come.
    answer: (अगर/यदि/) (मेरे पास) (समय/वक़्त/वक्त) होता, तो (मैं) (आता/आती/आ जाता/आ जाती)। | (अगर/यदि/) (मुझे) (समय/वक़्त/वक्त) मिलता, तो मैं (आता/आती/आ जाता/आ जाती)।
    wrong: था | आऊँगा
    why: The first verb matches *समय*, and the second matches you.
  what-would-you-do:
    translate: What would you do? (polite, an imaginary situation)
    answer: (आप) क्या (करते/करतीं)?
    wrong: हैं | थे
    why: With nothing after it, *करते* means "would do".
