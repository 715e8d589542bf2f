level: A2
title: Planning the weekend
setting: Your friend Miriam phones on a Thursday evening in Munich. The forecast is sunny.
partner: { name: Miriam, role: friend }
goals:
  decline-with-reason: Turn down Saturday and give a reason
  suggest-activity: Suggest something to do on Sunday
  arrange-meeting: Propose a time and a place to meet
phrases:
  - <Am Samstag|on Saturday|time> <kann|can|verb> <ich|I|subject> <leider|unfortunately|detail> <nicht|not|negation>. = I'm afraid I can't on Saturday.
  - <Wollen|want|verb> <wir|we|subject> <an den See|to the lake|place> <fahren|to go|verb>? = Shall we go to the lake?
  - <Wo|where|question> <treffen|meet|verb> <wir|we|subject> <uns|each other|object>? = Where shall we meet?
  - <Das|that|subject> <passt|suits|verb> <mir|to me|recipient> <gut|well|detail>. = That suits me fine.
  - <Soll|shall|verb> <ich|I|subject> <etwas|something|object> <mitbringen|bring along|verb>? = Shall I bring anything?
dialogue:
  - partner: <Hallo|hello|expression>, <hier|here|place> <ist|is|verb> <Miriam|Miriam|subject>! <Hast|have|verb> <du|you|subject> <am Samstag|on Saturday|time> <Zeit|time|object>? = Hi, it's Miriam! Are you free on Saturday?
  - learner: <Leider|unfortunately|detail> <nicht|not|negation>, <weil|because|connector> <ich|I|subject> <arbeiten muss|must work|verb>. = I'm afraid not, because I have to work.
    goal: decline-with-reason
  - partner: <Schade|a pity|expression>! <Und|and|connector> <am Sonntag|on Sunday|time>? <Hast|have|verb> <du|you|subject> <eine Idee|an idea|object>? = What a pity! And on Sunday? Do you have any ideas?
  - learner: <Wir|we|subject> <könnten|could|verb> <an den Starnberger See|to Lake Starnberg|place> <fahren|go|verb>. = We could go to Lake Starnberg.
    goal: suggest-activity
  - partner: <Das|that|subject> <klingt|sounds|verb> <gut|good|complement>! <Nehmen|take|verb> <wir|we|subject> <das Auto oder die S-Bahn|the car or the suburban train|object>? = That sounds good! Shall we take the car or the train?
  - learner: <Die S-Bahn|the suburban train|subject> <ist|is|verb> <bequemer|more convenient|complement> <als das Auto|than the car|detail>. = The train is more convenient than the car.
  - partner: <Stimmt|is right|expression>. <Wann und wo|when and where|question> <treffen|meet|verb> <wir|we|subject> <uns|each other|object>? = True. When and where shall we meet?
  - learner: <Treffen|meet|verb> <wir|we|subject> <uns|each other|object> <um zehn Uhr|at ten o'clock|time> <am Marienplatz|at Marienplatz|place>! = Let's meet at ten o'clock at Marienplatz!
    goal: arrange-meeting
  - partner: <Das|that|subject> <passt|suits|verb> <mir|to me|recipient>. <Ich|I|subject> <kaufe|buy|verb> <uns|for us|recipient> <frische Brezeln|fresh pretzels|object>. = That suits me. I'll buy us fresh pretzels.
  - learner: <Dann|then|connector> <bringe|bring|verb> <ich|I|subject> <die Getränke|the drinks|object> <mit|along|verb>. = Then I'll bring the drinks.
  - partner: <Super|great|expression>, <ich|I|subject> <freue mich|am glad|verb>! <Bis Sonntag|until Sunday|expression>! = Great, I'm looking forward to it! See you on Sunday!
