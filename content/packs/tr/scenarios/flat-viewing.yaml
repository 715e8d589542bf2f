level: B1
title: Viewing a flat
setting: A third-floor flat to let in Kurtuluş, Istanbul.
partner: { name: Burak, role: estate agent }
goals:
  describe-needs: Describe the kind of flat that you want
  ask-costs: Ask what the rent includes
  request-repair: Point out a problem and ask for a repair
phrases:
  - <Depozito|the deposit|subject> <ne kadar|how much|question>? = How much is the deposit?
  - <Güneş alan, sessiz bir daire|a sun-getting, quiet flat|object> <arıyorum|I am looking for|verb>. = I'm looking for a quiet flat that gets the sun.
  - <Aidat|the service charge|subject> <kiraya|in the rent|detail> <dahil|included|complement> <mi|yes or no|question>? = Is the service charge included in the rent?
  - <Mutfaktaki musluk|the tap in the kitchen|subject> <bozulmuş|has evidently broken|verb>. <Tamir ettirebilir|can have repaired|verb> <misiniz|you, yes or no|question>? = The kitchen tap is broken. Can you have it repaired?
  - <Daireyi tutarsam|if I rent the flat|detail> <ne zaman|when|question> <taşınabilirim|can I move|verb>? = If I take the flat, when can I move in?
dialogue:
  - partner: <Buyurun|come in|expression>, <daire|the flat|subject> <burası|this place|complement>. <Nasıl bir ev|what kind of home|question> <arıyorsunuz|are you looking for|verb>? = Come in, this is the flat. What kind of home are you looking for?
  - learner: <Güneş alan, sessiz bir daire|a sun-getting, quiet flat|object> <arıyorum|I am looking for|verb>. = I'm looking for a quiet flat that gets the sun.
    goal: describe-needs
  - partner: <O zaman|then|connector> <burayı|this place|object> <seveceksiniz|you will love|verb>. <Salon|the living room|subject> <güneye|to the south|place> <bakıyor|looks|verb>. = Then you'll love this one. The living room faces south.
  - learner: <Aidat|the service charge|subject> <kiraya|in the rent|detail> <dahil|included|complement> <mi|yes or no|question>? = Is the service charge included in the rent?
    goal: ask-costs
  - partner: <Hayır|no|expression>, <aidat ve faturalar|the service charge and bills|subject> <ayrı|separately|detail> <ödeniyor|are paid|verb>. = No, the service charge and the bills are paid separately.
  - learner: <Mutfaktaki musluk|the tap in the kitchen|subject> <bozulmuş|has evidently broken|verb>. <Tamir ettirebilir|can have repaired|verb> <misiniz|you, yes or no|question>? = The kitchen tap is broken. Can you have it repaired?
    goal: request-repair
  - partner: <Haklısınız|you are right|complement>. <Ev sahibiyle|with the landlord|detail> <konuşup|speak and|verb> <hemen|at once|time> <yaptırırım|I will have it done|verb>. = You're right. I'll speak to the landlord and have it done at once.
  - learner: <Daireyi tutarsam|if I rent the flat|detail> <ne zaman|when|question> <taşınabilirim|can I move|verb>? = If I take the flat, when can I move in?
  - partner: <Sözleşme imzalanır imzalanmaz|as soon as the contract is signed|time> <taşınabilirsiniz|you can move|verb>. = You can move in as soon as the contract is signed.
  - learner: <Biraz|a little|detail> <düşünüp|think and|verb> <sizi|you|object> <yarın|tomorrow|time> <arayayım|let me phone|verb>. = Let me think it over and call you tomorrow.
  - partner: <Tabii|of course|expression>. <Başka bir sorunuz olursa|if you have another question|detail> <bana|to me|recipient> <yazın|write|verb>. = Of course. Message me if you have any other questions.
