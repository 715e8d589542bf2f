level: B1
title: Viewing a flat
setting: A two-room flat on the third floor of an old building in Dresden's Neustadt district.
partner: { name: Herr Lehmann, role: landlord }
goals:
  explain-move: Explain why you are looking for a flat
  ask-costs: Ask about the service charges
  express-interest: Say that you are interested and ask which documents he needs
phrases:
  - <Ich|I|subject> <suche|look for|verb> <eine Wohnung|a flat|object>, <die|which|subject> <ruhig|quiet|complement> <ist|is|verb>. = I'm looking for a flat that is quiet.
  - <Wie hoch|how high|question> <sind|are|verb> <die Nebenkosten|the side costs|subject>? = How much are the service charges?
  - <Ab wann|from when|question> <wäre|would be|verb> <die Wohnung|the flat|subject> <frei|free|complement>? = When would the flat be available?
  - <Gehört|belongs|verb> <die Küche|the kitchen|subject> <zur Wohnung|to the flat|object>? = Does the kitchen come with the flat?
  - <Welche Unterlagen|which documents|question> <brauchen|need|verb> <Sie|you|subject> <von mir|from me|detail>? = Which documents do you need from me?
dialogue:
  - partner: <Kommen Sie herein|come in|expression>! <Darf|may|verb> <ich|I|subject> <fragen|ask|verb>, <warum|why|question> <Sie|you|subject> <umziehen möchten|would like to move|verb>? = Come in! May I ask why you'd like to move?
  - learner: <Ich|I|subject> <habe|have|verb> <hier|here|place> <eine Stelle|a job|object> <gefunden|found|verb>, <deshalb|therefore|connector> <suche|look for|verb> <ich|I|subject> <eine Wohnung|a flat|object>. = I've found a job here, so I'm looking for a flat.
    goal: explain-move
  - partner: <Die Wohnung|the flat|subject> <wurde|was|verb> <gerade|just|time> <renoviert|renovated|verb>. <Die Kaltmiete|the cold rent|subject> <beträgt|amounts to|verb> <sechshundert Euro|six hundred euros|object>. = The flat has just been renovated. The basic rent is six hundred euros.
  - learner: <Könnten|could|verb> <Sie|you|subject> <mir|to me|recipient> <sagen|say|verb>, <wie hoch|how high|question> <die Nebenkosten|the side costs|subject> <sind|are|verb>? = Could you tell me how much the service charges are?
    goal: ask-costs
  - partner: <Etwa zweihundert Euro|about two hundred euros|complement> <mit Heizung|with heating|detail>. <Um den Strom|of the electricity|object> <kümmern|take care|verb> <Sie|you|subject> <sich|yourself|object> <selbst|on your own|detail>. = About two hundred euros with heating. You take care of the electricity yourself.
  - learner: <Ist|is|verb> <es|it|subject> <nachts|at night|time> <wegen der Kneipen|because of the pubs|detail> <laut|loud|complement>? = Is it noisy at night because of the pubs?
  - partner: <Das Schlafzimmer|the bedroom|subject> <liegt|lies|verb> <zum Hof|towards the courtyard|place>, <deshalb|therefore|connector> <hört|hears|verb> <man|one|subject> <fast nichts|almost nothing|object>. = The bedroom faces the courtyard, so you hear almost nothing.
  - learner: <Ich|I|subject> <würde|would|verb> <die Wohnung|the flat|object> <gern|gladly|detail> <nehmen|take|verb>. <Welche Unterlagen|which documents|question> <brauchen|need|verb> <Sie|you|subject>? = I'd like to take the flat. Which documents do you need?
    goal: express-interest
  - partner: <Ihren Ausweis|your ID|object>, <drei Gehaltsnachweise|three payslips|object> <und|and|connector> <eine Schufa-Auskunft|a credit report|object>. = Your ID, three payslips and a credit report.
  - learner: <Ich|I|subject> <werde|will|verb> <Ihnen|to you|recipient> <alles|everything|object> <bis morgen|by tomorrow|time> <schicken|send|verb>. = I'll send you everything by tomorrow.
  - partner: <Sehr gut|very good|expression>. <Ich|I|subject> <melde mich|get in touch|verb>, <sobald|as soon as|connector> <ich|I|subject> <mich entschieden habe|have decided|verb>. = Very good. I'll be in touch as soon as I've decided.
