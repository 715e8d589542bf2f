level: B1
title: Seeing a doctor
setting: The consulting room of a neighbourhood clinic in Yokohama.
partner: { name: Dr Nakamura, role: doctor }
goals:
  describe-symptoms: Describe your symptoms
  mention-allergies: Say whether you have any allergies
  ask-medicine: Ask when to take the medicine
phrases:
  - <のどが|throat|subject><痛い|painful|complement><んです|it is that|verb>。 = I have a sore throat. = のど が いたい ん です。
  - <昨日から|since yesterday|time><熱が|a fever|subject><下がりません|doesn't go down|verb>。 = I've had a fever since yesterday. = きのう から ねつ が さがりません。
  - <アレルギーは|as for allergies|topic><ありません|there are none|verb>。 = I have no allergies. = アレルギー は ありません。
  - <いつ|when|question><飲めば|if I take it|verb><いいですか|is it good?|expression>。 = When should I take it? = いつ のめば いい です か。
  - <仕事に|to work|place><行けますか|can I go?|verb>。 = Can I go to work? = しごと に いけます か。
dialogue:
  - partner: <どうぞ|please|expression><おかけください|take a seat|verb>。<今日は|as for today|time><どう|what|question><しましたか|happened?|verb>。 = Please take a seat. What brings you in today? = どうぞ おかけ ください。 きょう は どう しました か。
  - learner: <のどが|throat|subject><痛くて|is painful and|complement>、<熱も|a fever too|subject><あるんです|it is that there is|verb>。 = I have a sore throat, and a fever too. = のど が いたくて、 ねつ も ある ん です。
    goal: describe-symptoms
  - partner: <その症状は|as for those symptoms|topic><いつから|since when|question><続いていますか|have they continued?|verb>。 = How long have you had these symptoms? = その しょうじょう は いつ から つづいて います か。
  - learner: <おとといから|since two days ago|time><です|it is|verb>。<せきで|because of a cough|detail><よく|well|detail><眠れません|can't sleep|verb>。 = Since the day before yesterday. I can't sleep well because of a cough. = おととい から です。 せき で よく ねむれません。
  - partner: <風邪のよう|like a cold|complement><ですね|it is|verb>。<薬のアレルギーは|as for drug allergies|topic><ありますか|are there?|verb>。 = It looks like a cold. Are you allergic to any medicines? = かぜ の よう です ね。 くすり の アレルギー は あります か。
  - learner: <いいえ|no|expression>、<特に|in particular|detail><ありません|there are none|verb>。 = No, none in particular. = いいえ、 とくに ありません。
    goal: mention-allergies
  - partner: <では|then|connector>、<薬を|medicine|object><五日分|five days' worth|detail><出しておきます|I'll prescribe|verb>。 = Then I'll prescribe five days of medicine. = で は、 くすり を いつかぶん だして おきます。
  - learner: <いつ|when|question><飲めば|if I take it|verb><いいですか|is it good?|expression>。 = When should I take it? = いつ のめば いい です か。
    goal: ask-medicine
  - partner: <一日三回|three times a day|detail>、<食後に|after meals|time><飲んでください|please take|verb>。 = Take it three times a day, after meals. = いちにち さんかい、 しょくご に のんで ください。
  - learner: <熱が|the fever|subject><下がったら|when it goes down|verb>、<仕事に|to work|place><行けますか|can I go?|verb>。 = Can I go to work once the fever is down? = ねつ が さがったら、 しごと に いけます か。
  - partner: <ええ|yes|expression>。<でも|but|connector>、<無理は|as for overdoing it|topic><しないでください|please don't|verb>。<お大事に|take care|expression>。 = Yes, but don't overdo it. Get well soon. = ええ。 でも、 むり は しないで ください。 おだいじ に。
