level: A1
title: Asking the way
setting: A hutong near the Drum Tower in Beijing. You cannot find the metro.
partner: { name: Mr Zhang, role: retired neighbour }
goals:
  ask-location: Ask where the metro station is
  ask-distance: Ask whether it is far
  give-thanks: Thank him for his help
phrases:
  - <请问|may I ask|expression>，<地铁站|metro station|subject><在|is at|verb><哪儿|where|question>？ = Excuse me, where is the metro station? = Qǐngwèn, dìtiězhàn zài nǎr?
  - <远|far|complement><吗|yes or no|particle>？ = Is it far? = Yuǎn ma?
  - <在|is at|verb><左边|left side|place><吗|yes or no|particle>？ = Is it on the left? = Zài zuǒbian ma?
  - <请|please|expression><说|speak|verb><慢一点儿|a little slower|detail>。 = Please speak more slowly. = Qǐng shuō màn yìdiǎnr.
  - <谢谢|thank|verb><您|you|object>！ = Thank you! = Xièxie nín!
dialogue:
  - partner: <你好|hello|expression>！<你|you|subject><要去|want to go|verb><哪儿|where|question>？ = Hello! Where are you trying to go? = Nǐ hǎo! Nǐ yào qù nǎr?
  - learner: <请问|may I ask|expression>，<地铁站|metro station|subject><在|is at|verb><哪儿|where|question>？ = Excuse me, where is the metro station? = Qǐngwèn, dìtiězhàn zài nǎr?
    goal: ask-location
  - partner: <往前|towards the front|place><走|walk|verb>，<然后|then|connector><往右|towards the right|place><拐|turn|verb>。 = Go straight on, then turn right. = Wǎng qián zǒu, ránhòu wǎng yòu guǎi.
  - learner: <远|far|complement><吗|yes or no|particle>？ = Is it far? = Yuǎn ma?
    goal: ask-distance
  - partner: <不|not|negation><远|far|complement>，<走路|on foot|detail><五分钟|five minutes|time>。 = No, five minutes on foot. = Bù yuǎn, zǒulù wǔ fēnzhōng.
  - learner: <地铁站|metro station|subject><在|is at|verb><左边|left side|place><吗|yes or no|particle>？ = Is the station on the left? = Dìtiězhàn zài zuǒbian ma?
  - partner: <对|right|expression>，<在|is at|verb><银行旁边|beside the bank|place>。 = Yes, next to the bank. = Duì, zài yínháng pángbiān.
  - learner: <好|good|expression>，<谢谢|thank|verb><您|you|object>！ = OK, thank you! = Hǎo, xièxie nín!
    goal: give-thanks
  - partner: <不客气|don't be polite|expression>。<车|cars|subject><很多|very many|complement>，<小心|be careful|verb>！ = You're welcome. There's a lot of traffic, so be careful! = Bú kèqi. Chē hěn duō, xiǎoxīn!
  - learner: <好的|all right|expression>，<再见|goodbye|expression>！ = I will. Goodbye! = Hǎo de, zàijiàn!
  - partner: <再见|goodbye|expression>，<慢走|walk slowly|expression>！ = Goodbye, take care! = Zàijiàn, màn zǒu!
