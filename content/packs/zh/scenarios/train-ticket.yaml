level: A2
title: Buying a train ticket
setting: The ticket window at Beijing West railway station.
partner: { name: Zhao Lei, role: ticket clerk }
goals:
  request-ticket: Say where and when you want to travel
  choose-seat: Choose a class of seat
  ask-arrival: Ask when the train arrives
phrases:
  - <我|I|subject><想买|want to buy|verb><一张去西安的票|a ticket to Xi'an|object>。 = I'd like a ticket to Xi'an. = Wǒ xiǎng mǎi yì zhāng qù Xī'ān de piào.
  - <有没有|have or not|verb><早一点儿的|an earlier one|object>？ = Is there an earlier one? = Yǒu méiyǒu zǎo yìdiǎnr de?
  - <我|I|subject><要|want|verb><二等座|second-class seat|object>。 = Second class, please. = Wǒ yào èrděngzuò.
  - <几点|what time|question><到|arrive|verb>？ = What time does it arrive? = Jǐ diǎn dào?
dialogue:
  - partner: <您好|hello|expression>，<您|you|subject><要去|want to go|verb><哪儿|where|question>？ = Hello, where are you travelling to? = Nín hǎo, nín yào qù nǎr?
  - learner: <我|I|subject><想买|want to buy|verb><一张明天去西安的票|a ticket to Xi'an for tomorrow|object>。 = I'd like a ticket to Xi'an for tomorrow. = Wǒ xiǎng mǎi yì zhāng míngtiān qù Xī'ān de piào.
    goal: request-ticket
  - partner: <有|there is|verb><下午两点的高铁|a 2 p.m. high-speed train|object>。 = There's a high-speed train at 2 p.m. = Yǒu xiàwǔ liǎng diǎn de gāotiě.
  - learner: <有没有|have or not|verb><早一点儿的|an earlier one|object>？ = Is there an earlier one? = Yǒu méiyǒu zǎo yìdiǎnr de?
  - partner: <有|there is|verb><上午九点的|a 9 a.m. one|object>。<要|want|verb><一等座还是二等座|first or second class|object>？ = There's one at 9 a.m. First or second class? = Yǒu shàngwǔ jiǔ diǎn de. Yào yīděngzuò háishi èrděngzuò?
  - learner: <我|I|subject><要|want|verb><二等座|second-class seat|object>。 = Second class, please. = Wǒ yào èrděngzuò.
    goal: choose-seat
  - partner: <请|please|expression><给|give|verb><我|me|recipient><您的证件|your ID|object>。 = Your ID, please. = Qǐng gěi wǒ nín de zhèngjiàn.
  - learner: <这|this|subject><是|is|verb><我的护照|my passport|complement>。<几点|what time|question><到|arrive|verb><西安|Xi'an|place>？ = Here's my passport. What time does it reach Xi'an? = Zhè shì wǒ de hùzhào. Jǐ diǎn dào Xī'ān?
    goal: ask-arrival
  - partner: <下午一点半|1.30 p.m.|time><到|arrive|verb>。<票价|the fare|subject><是|is|verb><五百五十块|550 yuan|complement>。 = At half past one. The fare is 550 yuan. = Xiàwǔ yī diǎn bàn dào. Piàojià shì wǔbǎi wǔshí kuài.
  - learner: <好|good|expression>，<我|I|subject><刷卡|swipe card|verb>。 = OK, I'll pay by card. = Hǎo, wǒ shuākǎ.
  - partner: <好了|done|expression>。<明天|tomorrow|time><请|please|expression><用护照|using passport|detail><进站|enter the station|verb>。 = All done. Use your passport to enter the station tomorrow. = Hǎo le. Míngtiān qǐng yòng hùzhào jìn zhàn.
