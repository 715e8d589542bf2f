level: A2
title: Buying a bullet train ticket
setting: The ticket office at Tokyo Station on a weekday morning.
partner: { name: Takahashi, role: ticket clerk }
goals:
  give-destination: Say where you want to go
  choose-seat: Choose a seat
  ask-platform: Ask which platform the train leaves from
phrases:
  - <京都まで|as far as Kyoto|place><行きたいです|want to go|verb>。 = I'd like to go to Kyoto. = きょうと まで いきたい です。
  - <片道で|as one way|detail><お願いします|I request|verb>。 = One way, please. = かたみち で おねがいします。
  - <窓側の席が|a window seat|subject><いい|good|complement><です|is|verb>。 = I'd prefer a window seat. = まどがわ の せき が いい です。
  - <どちらが|which of the two|question><早く|early|detail><着きますか|arrives?|verb>。 = Which one gets there sooner? = どちら が はやく つきます か。
  - <何番線から|from which platform|question><出ますか|does it leave?|verb>。 = Which platform does it leave from? = なんばんせん から でます か。
dialogue:
  - partner: <お待たせしました|I kept you waiting|expression>。<どちらまで|to where|question><ですか|is it?|verb>。 = Thank you for waiting. Where are you travelling to? = おまたせ しました。 どちら まで です か。
  - learner: <京都まで|as far as Kyoto|place><行きたいです|want to go|verb>。<片道で|as one way|detail><お願いします|I request|verb>。 = I'd like to go to Kyoto. One way, please. = きょうと まで いきたい です。 かたみち で おねがいします。
    goal: give-destination
  - partner: <十時ごろに|at around ten|time><のぞみとひかりが|a Nozomi and a Hikari|subject><あります|there are|verb>。 = There's a Nozomi and a Hikari at around ten. = じゅうじ ごろ に のぞみ と ひかり が あります。
  - learner: <どちらが|which of the two|question><早く|early|detail><着きますか|arrives?|verb>。 = Which one gets there sooner? = どちら が はやく つきます か。
  - partner: <のぞみ|the Nozomi|complement><です|it is|verb>。<窓側と通路側と|window side and aisle side|detail>、<どちらが|which|question><いい|good|complement><ですか|is?|verb>。 = The Nozomi. Would you prefer a window or an aisle seat? = のぞみ です。 まどがわ と つうろがわ と、 どちら が いい です か。
  - learner: <富士山を|Mount Fuji|object><見たい|want to see|verb><ので|because|connector>、<窓側が|the window side|subject><いい|good|complement><です|is|verb>。 = I'd like to see Mount Fuji, so a window seat, please. = ふじさん を みたい ので、 まどがわ が いい です。
    goal: choose-seat
  - partner: <では|then|connector>、<右側の席に|on a seat on the right|complement><します|I'll decide|verb><ね|all right?|particle>。 = Then I'll give you a seat on the right-hand side. = で は、 みぎがわ の せき に します ね。
  - learner: <カードで|by card|detail><払っても|even if I pay|verb><いいですか|is it all right?|expression>。 = May I pay by card? = カード で はらって も いい です か。
  - partner: <はい|yes|expression>。<こちらが|this|subject><切符|ticket|complement><です|is|verb>。 = Yes. Here is your ticket. = はい。 こちら が きっぷ です。
  - learner: <何番線から|from which platform|question><出ますか|does it leave?|verb>。 = Which platform does it leave from? = なんばんせん から でます か。
    goal: ask-platform
  - partner: <十八番線|platform 18|complement><です|it is|verb>。<お気をつけて|take care|expression>。 = Platform 18. Have a safe trip. = じゅうはち ばんせん です。 おき を つけて。
