level: B1
title: Seeing a doctor
setting: The outpatient department of a community hospital in Nanjing.
partner: { name: Dr Zhou, role: doctor }
goals:
  describe-symptoms: Describe your symptoms
  give-duration: Say how long you have had them
  ask-dosage: Ask how to take the medicine
phrases:
  - <我|I|topic><嗓子|throat|subject><疼|hurts|complement>。 = I have a sore throat. = Wǒ sǎngzi téng.
  - <已经|already|detail><三天|three days|time><了|by now|particle>。 = It's been three days. = Yǐjīng sān tiān le.
  - <我|I|subject><对青霉素|to penicillin|detail><过敏|am allergic|verb>。 = I'm allergic to penicillin. = Wǒ duì qīngméisù guòmǐn.
  - <这个药|this medicine|topic><怎么|how|question><吃|eat|verb>？ = How do I take this medicine? = Zhège yào zěnme chī?
dialogue:
  - partner: <请坐|please sit|expression>。<您|you|topic><哪儿|where|question><不舒服|not comfortable|complement>？ = Have a seat. What seems to be the trouble? = Qǐng zuò. Nín nǎr bù shūfu?
  - learner: <我|I|topic><嗓子|throat|subject><疼|hurts|complement>，<还|also|detail><咳嗽|cough|verb>，<晚上|at night|time><睡不着|cannot fall asleep|verb>。 = I have a sore throat and a cough, and I can't sleep at night. = Wǒ sǎngzi téng, hái késou, wǎnshang shuì bu zháo.
    goal: describe-symptoms
  - partner: <多长时间|how long|question><了|by now|particle>？ = How long has it been? = Duō cháng shíjiān le?
  - learner: <已经|already|detail><三天|three days|time><了|by now|particle>。 = It's been three days. = Yǐjīng sān tiān le.
    goal: give-duration
  - partner: <把嘴|the mouth|object><张开|open|verb>。<是|it is|verb><感冒|a cold|complement>。<您|you|subject><对什么药|to any medicine|detail><过敏|are allergic|verb><吗|yes or no|particle>？ = Open your mouth. It's a cold. Are you allergic to any medicines? = Bǎ zuǐ zhāngkāi. Shì gǎnmào. Nín duì shénme yào guòmǐn ma?
  - learner: <我|I|subject><对青霉素|to penicillin|detail><过敏|am allergic|verb>。 = I'm allergic to penicillin. = Wǒ duì qīngméisù guòmǐn.
  - partner: <好|good|expression>，<我|I|subject><给您|for you|recipient><开|prescribe|verb><一点儿止咳药|some cough medicine|object>。 = All right, I'll prescribe some cough medicine. = Hǎo, wǒ gěi nín kāi yìdiǎnr zhǐkéyào.
  - learner: <这个药|this medicine|topic><怎么|how|question><吃|eat|verb>？ = How do I take it? = Zhège yào zěnme chī?
    goal: ask-dosage
  - partner: <一天三次|three times a day|time>，<饭后|after meals|time><吃|eat|verb>。 = Three times a day, after meals. = Yì tiān sān cì, fàn hòu chī.
  - learner: <我|I|subject><还|still|detail><需要|need|verb><再来|to come again|object><吗|yes or no|particle>？ = Do I need to come back? = Wǒ hái xūyào zài lái ma?
  - partner: <如果|if|connector><发烧|have a fever|verb>，<就|then|connector><再来|come again|verb>。<回去|go back|verb><好好|properly|detail><休息|rest|verb>。 = Come back if you get a fever. Go home and have a good rest. = Rúguǒ fāshāo, jiù zài lái. Huíqu hǎohǎo xiūxi.
