level: A1
title: Asking the way
setting: A newspaper kiosk in a side street of Sultanahmet, Istanbul. You are looking for the Grand Bazaar.
partner: { name: Hasan, role: kiosk owner }
goals:
  ask-location: Ask where the Grand Bazaar is
  ask-distance: Ask whether it is far
  ask-transport: Ask about a tram or bus
phrases:
  - <Kayboldum|I got lost|verb>. = I'm lost.
  - <Lütfen|please|expression> <haritada|on the map|place> <gösterin|show|verb>. = Please show me on the map.
  - <Affedersiniz|excuse me|expression>, <Kapalıçarşı|the Grand Bazaar|subject> <nerede|where|question>? = Excuse me, where is the Grand Bazaar?
  - <Buradan|from here|place> <uzak|far|complement> <mı|yes or no|question>? = Is it far from here?
  - <Oraya|to there|place> <tramvay|tram|subject> <var|there is|verb> <mı|yes or no|question>? = Is there a tram that goes there?
dialogue:
  - partner: <İyi günler|good days|expression>! <Buyurun|go ahead|expression>, <nereyi|what place|question> <arıyorsunuz|are you looking for|verb>? = Good afternoon! What are you looking for?
  - learner: <Affedersiniz|excuse me|expression>, <Kapalıçarşı|the Grand Bazaar|subject> <nerede|where|question>? = Excuse me, where is the Grand Bazaar?
    goal: ask-location
  - partner: <Düz|straight|detail> <gidin|go|verb>, <sonra|then|time> <sola|to the left|place> <dönün|turn|verb>. = Go straight on, then turn left.
  - learner: <Buradan|from here|place> <uzak|far|complement> <mı|yes or no|question>? = Is it far from here?
    goal: ask-distance
  - partner: <Çok uzak|very far|complement> <değil|is not|negation>. <On beş dakika|fifteen minutes|time>. = It's not very far. Fifteen minutes.
  - learner: <Oraya|to there|place> <tramvay|tram|subject> <var|there is|verb> <mı|yes or no|question>? = Is there a tram that goes there?
    goal: ask-transport
  - partner: <Evet|yes|expression>, <var|there is|verb>. <Beyazıt'ta|at Beyazıt|place> <inin|get off|verb>. = Yes, there is. Get off at Beyazıt.
  - learner: <Durak|the stop|subject> <nerede|where|question>? = Where is the stop?
  - partner: <Hemen şurada|just over there|place>, <sağda|on the right|place>. = Just over there, on the right.
  - learner: <Çok teşekkür ederim|thank you very much|expression>. <Kolay gelsin|may it come easy|expression>! = Thank you very much. Have a good day at work!
  - partner: <Rica ederim|you are welcome|expression>. <İyi günler|good days|expression>! = You're welcome. Have a good day!
