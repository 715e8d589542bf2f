level: A2
title: Buying a train ticket
setting: The reservation counter at Bhopal Junction.
partner: { name: Sunita, role: booking clerk }
goals:
  request-ticket: Say where and when you want to travel
  ask-arrival: Ask what time the train arrives
  choose-seat: Say which seat you would like
phrases:
  - <मुझे|to me|recipient> <कल|tomorrow|time> <दिल्ली|Delhi|place> <जाना है|is to go|verb>। = I need to go to Delhi tomorrow. = mujhe kal dillī jānā hai.
  - <ट्रेन|train|subject> <कितने बजे|at what time|question> <पहुँचेगी|will arrive|verb>? = What time will the train arrive? = ṭren kitne baje pahũcegī?
  - <खिड़की के पास|near the window|place> <सीट|seat|subject> <मिलेगी|will be available|verb>? = Can I get a seat by the window? = khiṛkī ke pās sīṭ milegī?
  - <किराया|fare|subject> <कितना|how much|question> <है|is|verb>? = How much is the fare? = kirāyā kitnā hai?
dialogue:
  - partner: <जी|yes|expression>, <बोलिए|please speak|verb>। <कहाँ का टिकट|a ticket for where|question> <चाहिए|is wanted|verb>, <और|and|connector> <कब का|for when|question>? = Yes, go ahead. Where do you want a ticket to, and for when? = jī, bolie. kahā̃ kā ṭikaṭ cāhie, aur kab kā?
  - learner: <मुझे|to me|recipient> <कल|tomorrow|time> <दिल्ली|Delhi|place> <जाना है|is to go|verb>। = I need to go to Delhi tomorrow. = mujhe kal dillī jānā hai.
    goal: request-ticket
  - partner: <एक ट्रेन|one train|subject> <सुबह छह बजे|at six in the morning|time> <चलती है|leaves|verb>। <उसमें|in it|place> <जगह|room|subject> <है|is|verb>। = There is a train at six in the morning. It has seats free. = ek ṭren subah chah baje caltī hai. usmẽ jagah hai.
  - learner: <वह|it|subject> <कितने बजे|at what time|question> <पहुँचेगी|will arrive|verb>? = What time will it arrive? = vah kitne baje pahũcegī?
    goal: ask-arrival
  - partner: <दोपहर डेढ़ बजे|at half past one in the afternoon|time>। <आपको|to you|recipient> <कौन-सी सीट|which seat|question> <चाहिए|is wanted|verb>? = At half past one in the afternoon. Which seat would you like? = dopahar ḍeṛh baje. āpko kaun-sī sīṭ cāhie?
  - learner: <खिड़की के पास|near the window|place> <सीट|seat|subject> <मिलेगी|will be available|verb>? = Can I get a seat by the window? = khiṛkī ke pās sīṭ milegī?
    goal: choose-seat
  - partner: <जी हाँ|yes|expression>। <इस फ़ॉर्म पर|on this form|place> <अपना नाम और उम्र|your name and age|object> <लिखिए|please write|verb>। = Yes. Write your name and age on this form. = jī hā̃. is fôrm par apnā nām aur umr likhie.
  - learner: <लीजिए|please take|verb>। <किराया|fare|subject> <कितना|how much|question> <है|is|verb>? = Here you are. How much is the fare? = lījie. kirāyā kitnā hai?
  - partner: <पंद्रह सौ रुपये|fifteen hundred rupees|complement>। <कार्ड भी|a card too|subject> <चलेगा|will work|verb>। = Fifteen hundred rupees. A card is fine too. = pandrah sau rupaye. kārḍ bhī calegā.
  - learner: <यह|this|subject> <मेरा कार्ड|my card|complement> <है|is|verb>। = This is my card. = yah merā kārḍ hai.
  - partner: <अपना टिकट|your ticket|object> <लीजिए|please take|verb>। <शुभ यात्रा|good journey|expression>! = Here is your ticket. Have a good journey! = apnā ṭikaṭ lījie. śubh yātrā!
