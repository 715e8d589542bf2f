level: A1
title: Meeting a neighbour
setting: The shared roof terrace of a block of flats in Jaipur, in the early evening.
partner: { name: Meera, role: neighbour }
goals:
  give-name: Say your name
  say-origin: Say where you are from
  ask-job: Ask what work Meera does
phrases:
  - <मेरा नाम|my name|subject> <सैम|Sam|complement> <है|is|verb>। = My name is Sam. = merā nām saim hai.
  - <मैं|I|subject> <कनाडा से|from Canada|place> <हूँ|am|verb>। = I am from Canada. = maĩ kanāḍā se hū̃.
  - <आप|you|subject> <क्या काम|what work|question> <करती हैं|do|verb>? = What work do you do? (to a woman) = āp kyā kām kartī haĩ?
  - <आपसे मिलकर|having met you|detail> <ख़ुशी|happiness|subject> <हुई|happened|verb>। = Pleased to meet you. = āpse milkar k͟huśī huī.
dialogue:
  - partner: <नमस्ते|hello|expression>! <मैं|I|subject> <मीरा|Meera|complement> <हूँ|am|verb>। <आपका नाम|your name|subject> <क्या|what|question> <है|is|verb>? = Hello! I'm Meera. What is your name? = namaste! maĩ mīrā hū̃. āpkā nām kyā hai?
  - learner: <नमस्ते|hello|expression>! <मेरा नाम|my name|subject> <सैम|Sam|complement> <है|is|verb>। = Hello! My name is Sam. = namaste! merā nām saim hai.
    goal: give-name
  - partner: <आप|you|subject> <कहाँ से|from where|question> <हैं|are|verb>? = Where are you from? = āp kahā̃ se haĩ?
  - learner: <मैं|I|subject> <कनाडा से|from Canada|place> <हूँ|am|verb>। <और|and|connector> <आप|you|subject>? = I am from Canada. And you? = maĩ kanāḍā se hū̃. aur āp?
    goal: say-origin
  - partner: <मैं|I|subject> <जयपुर से|from Jaipur|place> <हूँ|am|verb>। <मेरा काम भी|my work too|subject> <यहीं|right here|place> <है|is|verb>। = I am from Jaipur. My work is here too. = maĩ jaypur se hū̃. merā kām bhī yahī̃ hai.
  - learner: <आप|you|subject> <क्या काम|what work|question> <करती हैं|do|verb>? = What work do you do? = āp kyā kām kartī haĩ?
    goal: ask-job
  - partner: <मैं|I|subject> <डॉक्टर|doctor|complement> <हूँ|am|verb>। <आपको|to you|recipient> <जयपुर|Jaipur|subject> <पसंद है|is pleasing|verb>? = I am a doctor. Do you like Jaipur? = maĩ ḍôkṭar hū̃. āpko jaypur pasand hai?
  - learner: <जी हाँ|yes|expression>, <यह शहर|this city|subject> <बहुत सुंदर|very beautiful|complement> <है|is|verb>। = Yes, this city is very beautiful. = jī hā̃, yah śahar bahut sundar hai.
  - partner: <आपसे मिलकर|having met you|detail> <ख़ुशी|happiness|subject> <हुई|happened|verb>। = Pleased to meet you. = āpse milkar k͟huśī huī.
  - learner: <मुझे भी|to me too|recipient>। <धन्यवाद|thank you|expression>, <मीरा जी|Meera ji|expression>। = Me too. Thank you, Meera. = mujhe bhī. dhanyavād, mīrā jī.
  - partner: <फिर|again|time> <मिलेंगे|we will meet|verb>! = See you again! = phir milẽge!
