level: A2
title: At the doctor's
setting: A family doctor's practice in Stuttgart on a wet Monday in November. You have a bad cold.
partner: { name: Frau Dr. Wagner, role: family doctor }
goals:
  describe-symptoms: Describe your symptoms
  say-duration: Say how long you have had them
  ask-sick-note: Ask for a sick note for work
phrases:
  - <Ich|I|subject> <fühle mich|feel myself|verb> <nicht|not|negation> <gut|well|complement>. = I don't feel well.
  - <Mir|to me|recipient> <tut|does|verb> <der Hals|the throat|subject> <weh|hurt|verb>. = My throat hurts.
  - <Ich|I|subject> <habe|have|verb> <seit drei Tagen|since three days|time> <Fieber|fever|object>. = I've had a fever for three days.
  - <Ich|I|subject> <brauche|need|verb> <eine Krankschreibung|a sick note|object>. = I need a sick note.
  - <Wie oft|how often|question> <soll|shall|verb> <ich|I|subject> <die Tabletten|the tablets|object> <nehmen|take|verb>? = How often should I take the tablets?
dialogue:
  - partner: <Guten Morgen|good morning|expression>! <Was|what|question> <fehlt|is lacking|verb> <Ihnen|to you|recipient> <denn|then|particle>? = Good morning! What seems to be the trouble?
  - learner: <Ich|I|subject> <habe|have|verb> <Husten und Halsschmerzen|cough and throat pains|object>. = I have a cough and a sore throat.
    goal: describe-symptoms
  - partner: <Seit wann|since when|question> <haben|have|verb> <Sie|you|subject> <das|that|object>? = How long have you had that?
  - learner: <Seit drei Tagen|since three days|time>. <Gestern|yesterday|time> <hatte|had|verb> <ich|I|subject> <auch|also|detail> <Fieber|fever|object>. = For three days. Yesterday I had a fever too.
    goal: say-duration
  - partner: <Sie|you|subject> <haben|have|verb> <eine starke Erkältung|a strong cold|object>. <Bleiben|stay|verb> <Sie|you|subject> <ein paar Tage|a few days|time> <zu Hause|at home|place>. = You have a bad cold. Stay at home for a few days.
  - learner: <Dann|then|connector> <brauche|need|verb> <ich|I|subject> <eine Krankschreibung|a sick note|object> <für die Arbeit|for the work|detail>. = Then I need a sick note for work.
    goal: ask-sick-note
  - partner: <Natürlich|of course|expression>. <Ich|I|subject> <schreibe|write|verb> <Sie|you|object> <bis Freitag|until Friday|time> <krank|sick|verb>. = Of course. I'll sign you off until Friday.
  - learner: <Muss|must|verb> <ich|I|subject> <Medikamente|medicines|object> <nehmen|take|verb>? = Do I have to take any medicine?
  - partner: <Nur wenn|only if|connector> <Sie|you|subject> <Schmerzen|pains|object> <haben|have|verb>. <Trinken|drink|verb> <Sie|you|subject> <viel Tee|much tea|object>. = Only if you are in pain. Drink plenty of tea.
  - learner: <Das|that|object> <mache|do|verb> <ich|I|subject>. <Vielen Dank|many thanks|expression>! = I will. Thank you very much!
  - partner: <Kommen|come|verb> <Sie|you|subject> <wieder|again|verb>, <wenn|if|connector> <es|it|subject> <nicht|not|negation> <besser|better|complement> <wird|becomes|verb>. <Gute Besserung|good recovery|expression>! = Come back if it doesn't get better. Get well soon!
