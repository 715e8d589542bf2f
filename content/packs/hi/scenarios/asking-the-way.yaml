level: A1
title: Asking the way
setting: A newspaper stall under the arcades of Connaught Place, Delhi.
partner: { name: Harpreet, role: newspaper seller }
goals:
  ask-location: Ask where the metro station is
  ask-distance: Ask whether it is far
  say-thanks: Say thank you for the help
phrases:
  - <मेट्रो स्टेशन|metro station|subject> <कहाँ|where|question> <है|is|verb>? = Where is the metro station? = meṭro sṭeśan kahā̃ hai?
  - <क्या|question marker|question> <वह|it|subject> <दूर|far|complement> <है|is|verb>? = Is it far? = kyā vah dūr hai?
  - <दाएँ|right|place> <या|or|connector> <बाएँ|left|place>? = Right or left? = dāẽ yā bāẽ?
  - <फिर से|again|detail> <बताइए|please tell|verb>। = Please tell me again. = phir se batāie.
  - <मदद के लिए|for the help|detail> <धन्यवाद|thank you|expression>। = Thank you for the help. = madad ke lie dhanyavād.
dialogue:
  - partner: <हाँ जी|yes|expression>, <बताइए|please tell|verb>। <आपको|to you|recipient> <कहाँ|where|question> <जाना है|is to go|verb>? = Yes, how can I help? Where do you need to go? = hā̃ jī, batāie. āpko kahā̃ jānā hai?
  - learner: <मेट्रो स्टेशन|metro station|subject> <कहाँ|where|question> <है|is|verb>? = Where is the metro station? = meṭro sṭeśan kahā̃ hai?
    goal: ask-location
  - partner: <सीधे|straight|place> <जाइए|please go|verb>, <फिर|then|connector> <बाएँ|left|place> <मुड़िए|please turn|verb>। = Go straight on, then turn left. = sīdhe jāie, phir bāẽ muṛie.
  - learner: <माफ़ कीजिए|excuse me|expression>, <दाएँ|right|place> <या|or|connector> <बाएँ|left|place>? = Sorry, right or left? = māf kījie, dāẽ yā bāẽ?
  - partner: <बाएँ|left|place>। <स्टेशन|station|subject> <बैंक के सामने|opposite the bank|place> <है|is|verb>। = Left. The station is opposite the bank. = bāẽ. sṭeśan baiṅk ke sāmne hai.
  - learner: <क्या|question marker|question> <वह|it|subject> <दूर|far|complement> <है|is|verb>? = Is it far? = kyā vah dūr hai?
    goal: ask-distance
  - partner: <नहीं|no|expression>, <बस|just|particle> <पाँच मिनट का रास्ता|a way of five minutes|complement> <है|is|verb>। = No, it is only five minutes away. = nahī̃, bas pā̃c minaṭ kā rāstā hai.
  - learner: <अच्छा|I see|expression>, <पहले|first|time> <सीधे|straight|place>, <फिर|then|connector> <बाएँ|left|place>। = I see, first straight on, then left. = acchā, pahle sīdhe, phir bāẽ.
  - partner: <बिल्कुल सही|exactly right|expression>। <सड़क|road|object> <ध्यान से|with care|detail> <पार कीजिए|please cross|verb>। = Exactly. Cross the road carefully. = bilkul sahī. saṛak dhyān se pār kījie.
  - learner: <मदद के लिए|for the help|detail> <धन्यवाद|thank you|expression>। = Thank you for the help. = madad ke lie dhanyavād.
    goal: say-thanks
  - partner: <कोई बात नहीं|no matter|expression>, <जी|polite particle|particle>! = Don't mention it! = koī bāt nahī̃, jī!
