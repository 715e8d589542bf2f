level: A1
title: Free chat
setting: A bench by the Alster lake in Hamburg, with time to talk about anything you like.
partner: { name: Lena, role: friendly local }
phrases:
  - <Gut|well|detail>, <danke|thanks|expression>. <Und|and|connector> <dir|to you|recipient>? = Fine, thanks. And you?
  - <Wie bitte|how please|expression>? = Pardon?
  - <Das|that|object> <verstehe|understand|verb> <ich|I|subject> <nicht|not|negation>. = I don't understand that.
  - <Was|what|question> <bedeutet|means|verb> <das|that|subject>? = What does that mean?
  - <Wie|how|question> <sagt|says|verb> <man|one|subject> <das|that|object> <auf Deutsch|in German|detail>? = How do you say that in German?
dialogue:
  - partner: <Hallo|hello|expression>, <ich|I|subject> <bin|am|verb> <Lena|Lena|complement>! <Wie|how|question> <geht|goes|verb> <es|it|subject> <dir|to you|recipient>? = Hello, I'm Lena! How are you?
  - learner: <Gut|well|detail>, <danke|thanks|expression>. <Und|and|connector> <dir|to you|recipient>? = Fine, thanks. And you?
  - partner: <Auch gut|also well|detail>! <Wohnst|live|verb> <du|you|subject> <in Hamburg|in Hamburg|place>? = I'm fine too! Do you live in Hamburg?
  - learner: <Nein|no|expression>, <ich|I|subject> <mache|make|verb> <hier|here|place> <Urlaub|holiday|object>. = No, I'm here on holiday.
  - partner: <Schön|nice|expression>! <Wie|how|question> <findest|find|verb> <du|you|subject> <die Stadt|the city|object>? = Nice! What do you think of the city?
  - learner: <Sie|it|subject> <ist|is|verb> <toll|great|complement>, <aber|but|connector> <es|it|subject> <regnet|rains|verb> <oft|often|time>. = It's great, but it often rains.
  - partner: <Das|that|subject> <stimmt|is right|verb>! <Was|what|question> <machst|do|verb> <du|you|subject> <gern|gladly|detail>? = That's true! What do you like doing?
  - learner: <Ich|I|subject> <höre|listen to|verb> <gern|gladly|detail> <Musik|music|object>. <Und|and|connector> <du|you|subject>? = I like listening to music. And you?
  - partner: <Ich|I|subject> <spiele|play|verb> <Gitarre|guitar|object>. <Magst|like|verb> <du|you|subject> <Jazz|jazz|object>? = I play the guitar. Do you like jazz?
  - learner: <Ja|yes|expression>, <sehr|very much|detail>! = Yes, very much!
  - partner: <Super|great|expression>! <Gehst|go|verb> <du|you|subject> <oft|often|time> <ins Konzert|to the concert|place>? = Great! Do you often go to concerts?
