level: B1
title: A bag left on the ferry
setting: The information desk at the Kadıköy ferry pier, Istanbul.
partner: { name: Kemal, role: pier attendant }
goals:
  explain-loss: Explain what you lost and where
  describe-item: Describe it and what was inside
  ask-collection: Ask how to get it back
phrases:
  - <Bulunursa|if it is found|detail> <beni|me|object> <arar|phone|verb> <mısınız|would you|question>? = Would you call me if it is found?
  - <Vapurdan inerken|while getting off the ferry|time> <çantamı|my bag|object> <koltukta|on the seat|place> <unutmuşum|I evidently forgot|verb>. = I must have left my bag on the seat as I got off the ferry.
  - <Siyah bir sırt çantası|a black backpack|complement>. <İçinde|inside it|place> <cüzdanım|my wallet|subject> <vardı|there was|verb>. = It's a black backpack. My wallet was in it.
  - <Çantamı almak için|to get my bag|detail> <ne|what|question> <yapmam|my doing|subject> <gerekiyor|is needed|verb>? = What do I need to do to get my bag?
dialogue:
  - partner: <İyi günler|good days|expression>, <buyurun|go ahead|expression>. <Bir sorun|a problem|subject> <mu|yes or no|question> <var|there is|verb>? = Good afternoon, how can I help? Is something wrong?
  - learner: <Vapurdan inerken|while getting off the ferry|time> <çantamı|my bag|object> <koltukta|on the seat|place> <unutmuşum|I evidently forgot|verb>. = I must have left my bag on the seat as I got off the ferry.
    goal: explain-loss
  - partner: <Geçmiş olsun|may it be past|expression>. <Hangi vapurla|by which ferry|question> <geldiniz|did you come|verb>? = Sorry to hear that. Which ferry did you come on?
  - learner: <Saat ikide Eminönü'nden kalkan vapurla|by the ferry that left Eminönü at two|detail>. <Üst katta|on the upper deck|place> <oturuyordum|I was sitting|verb>. = The one that left Eminönü at two. I was sitting on the upper deck.
  - partner: <Kaybettiğiniz çantayı|the bag you lost|object> <tarif eder|describe|verb> <misiniz|would you|question>? = Would you describe the bag that you lost?
  - learner: <Siyah bir sırt çantası|a black backpack|complement>. <İçinde|inside it|place> <cüzdanım|my wallet|subject> <vardı|there was|verb>. = It's a black backpack. My wallet was in it.
    goal: describe-item
  - partner: <Şanslısınız|you are lucky|complement>! <Bir yolcu|a passenger|subject> <bulup|find and|verb> <görevliye|to the attendant|recipient> <teslim etmiş|reportedly handed in|verb>. = You're in luck! Apparently a passenger found it and handed it in.
  - learner: <Çantamı almak için|to get my bag|detail> <ne|what|question> <yapmam|my doing|subject> <gerekiyor|is needed|verb>? = What do I need to do to get my bag?
    goal: ask-collection
  - partner: <Vapur dönünce|when the ferry returns|time> <kimliğinizi göstererek|by showing your ID|detail> <alabilirsiniz|you can take|verb>. = When the ferry returns, you can collect it by showing your ID.
  - learner: <Neyse ki|luckily|expression> <pasaportum|my passport|subject> <yanımda|at my side|place>. <Burada|here|place> <beklerim|I will wait|verb>. = Luckily I have my passport on me. I'll wait here.
  - partner: <Tamam|all right|expression>. <Beklerken|while waiting|time> <şu formu|this form here|object> <doldurun|fill in|verb> <lütfen|please|expression>. = All right. Please fill in this form while you wait.
