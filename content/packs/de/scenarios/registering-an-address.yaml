level: B1
title: Registering your address
setting: The citizens' office in Düsseldorf. You moved in last week, and one of your papers is missing.
partner: { name: Frau Nowak, role: registration clerk }
goals:
  state-purpose: Say why you have come
  ask-explanation: Ask her to explain an official term
  resolve-missing-document: Ask whether you can bring the missing paper later
phrases:
  - <Ich|I|subject> <möchte|would like|verb> <meinen Wohnsitz|my residence|object> <anmelden|to register|verb>. = I'd like to register my address.
  - <Ich|I|subject> <bin|am|verb> <vor einer Woche|a week ago|time> <eingezogen|moved in|verb>. = I moved in a week ago.
  - <Was|what|question> <ist|is|verb> <damit|with that|detail> <gemeint|meant|verb>? = What is meant by that?
  - <Kann|can|verb> <ich|I|subject> <das Formular|the form|object> <nachreichen|hand in later|verb>? = Can I hand in the form later?
  - <Wo|where|question> <muss|must|verb> <ich|I|subject> <unterschreiben|sign|verb>? = Where do I have to sign?
dialogue:
  - partner: <Guten Tag|good day|expression>, <nehmen Sie Platz|take a seat|expression>. <Worum|about what|question> <geht|goes|verb> <es|it|subject>? = Hello, take a seat. What is it about?
  - learner: <Ich|I|subject> <bin|am|verb> <hier|here|place>, <um|in order|connector> <meinen neuen Wohnsitz|my new residence|object> <anzumelden|to register|verb>. = I'm here to register my new address.
    goal: state-purpose
  - partner: <Dafür|for that|detail> <brauche|need|verb> <ich|I|subject> <Ihren Pass|your passport|object> <und|and|connector> <die Wohnungsgeberbestätigung|the landlord's confirmation|object>. = For that I need your passport and the landlord's confirmation.
  - learner: <Könnten|could|verb> <Sie|you|subject> <mir|to me|recipient> <erklären|explain|verb>, <was|what|question> <das|that|subject> <bedeutet|means|verb>? = Could you explain to me what that means?
    goal: ask-explanation
  - partner: <Das|that|subject> <ist|is|verb> <ein Formular|a form|complement>, <mit dem|with which|connector> <Ihr Vermieter|your landlord|subject> <den Einzug|the moving in|object> <bestätigt|confirms|verb>. = It's a form with which your landlord confirms that you have moved in.
  - learner: <Das|that|subject> <liegt|lies|verb> <zu Hause|at home|place>. <Wäre|would be|verb> <es|it|subject> <möglich|possible|complement>, <es|it|object> <später|later|time> <vorbeizubringen|to bring round|verb>? = That's at home. Would it be possible to bring it round later?
    goal: resolve-missing-document
  - partner: <Wenn|if|connector> <Sie|you|subject> <bis vier Uhr|by four o'clock|time> <wiederkommen|come back|verb>, <erledigen|deal with|verb> <wir|we|subject> <das|that|object> <noch heute|still today|time>. = If you come back by four o'clock, we'll get it done today.
  - learner: <Brauche|need|verb> <ich|I|subject> <dafür|for that|detail> <einen neuen Termin|a new appointment|object>? = Do I need a new appointment for that?
  - partner: <Nein|no|expression>, <warten|wait|verb> <Sie|you|subject> <einfach|simply|detail>, <bis|until|connector> <Sie|you|subject> <aufgerufen werden|are called|verb>. = No, just wait until you are called.
  - learner: <Danke|thanks|expression>. <Was|what|question> <kostet|costs|verb> <die Anmeldung|the registration|subject>? = Thank you. How much is the registration?
  - partner: <Sie|it|subject> <ist|is|verb> <kostenlos|free|complement>. <Die Bescheinigung|the certificate|object> <bekommen|get|verb> <Sie|you|subject> <dann sofort|then at once|time>. = It's free. You'll then get the certificate straight away.
