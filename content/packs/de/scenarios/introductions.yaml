level: A1
title: Meeting someone new
setting: A language exchange evening in a pub in Kreuzberg, Berlin, where everyone says du.
partner: { name: Jonas, role: student }
goals:
  give-name: Say your name
  say-origin: Say where you are from
  ask-back: Ask Jonas something about himself
phrases:
  - <Ich|I|subject> <heiße|am called|verb> <Alex|Alex|complement>. = My name is Alex.
  - <Ich|I|subject> <komme|come|verb> <aus Kanada|from Canada|place>. = I'm from Canada.
  - <Woher|from where|question> <kommst|come|verb> <du|you|subject>? = Where are you from?
  - <Was|what|question> <machst|do|verb> <du|you|subject> <beruflich|professionally|detail>? = What do you do for a living?
  - <Freut mich|pleases me|expression>! = Nice to meet you!
dialogue:
  - partner: <Hallo|hello|expression>, <ich|I|subject> <bin|am|verb> <Jonas|Jonas|complement>. <Wie|how|question> <heißt|are called|verb> <du|you|subject>? = Hello, I'm Jonas. What's your name?
  - learner: <Hallo|hello|expression>! <Ich|I|subject> <heiße|am called|verb> <Alex|Alex|complement>. = Hello! My name is Alex.
    goal: give-name
  - partner: <Freut mich|pleases me|expression>! <Woher|from where|question> <kommst|come|verb> <du|you|subject>? = Nice to meet you! Where are you from?
  - learner: <Ich|I|subject> <komme|come|verb> <aus Kanada|from Canada|place>. = I'm from Canada.
    goal: say-origin
  - partner: <Und|and|connector> <wo|where|question> <wohnst|live|verb> <du|you|subject> <jetzt|now|time>? = And where do you live now?
  - learner: <Hier in Kreuzberg|here in Kreuzberg|place>. <Kommst|come|verb> <du|you|subject> <aus Berlin|from Berlin|place>? = Here in Kreuzberg. Are you from Berlin?
    goal: ask-back
  - partner: <Ich|I|subject> <komme|come|verb> <aus Bremen|from Bremen|place>, <aber|but|connector> <ich|I|subject> <studiere|study|verb> <hier|here|place>. = I'm from Bremen, but I study here.
  - learner: <Was|what|question> <studierst|study|verb> <du|you|subject>? = What do you study?
  - partner: <Medizin|medicine|object>. <Und|and|connector> <was|what|question> <machst|do|verb> <du|you|subject> <in Berlin|in Berlin|place>? = Medicine. And what are you doing in Berlin?
  - learner: <Ich|I|subject> <arbeite|work|verb> <und|and|connector> <lerne|learn|verb> <Deutsch|German|object>. = I'm working and learning German.
  - partner: <Du|you|subject> <sprichst|speak|verb> <schon|already|time> <gut|well|detail>! <Willkommen|welcome|expression> <in Berlin|in Berlin|place>! = You already speak well! Welcome to Berlin!
