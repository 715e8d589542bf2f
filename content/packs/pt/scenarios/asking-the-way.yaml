level: A1
title: Asking the way
setting: A news stand in Liberdade, São Paulo. You are looking for the metro.
partner: { name: Marcos, role: news vendor }
goals:
  ask-location: Ask where the metro is
  ask-distance: Find out whether it is far
  say-thanks: Thank Marcos for his help
phrases:
  - <Com licença|with permission|expression>, <onde|where|question> <fica|is located|verb> <o metrô|the metro|subject>? = Excuse me, where is the metro?
  - <É|is it|verb> <longe daqui|far from here|place>? = Is it far from here?
  - <À direita|to the right|place> <ou|or|connector> <à esquerda|to the left|place>? = Right or left?
  - <Pode repetir|can you repeat|verb>, <por favor|please|expression>? = Can you say that again, please?
  - <Obrigado|thank you|expression> <pela ajuda|for the help|detail>. = Thanks for your help. (a woman says obrigada)
dialogue:
  - partner: <Boa tarde|good afternoon|expression>! <Posso ajudar|can I help|verb>? = Good afternoon! Can I help?
  - learner: <Por favor|please|expression>, <onde|where|question> <fica|is located|verb> <o metrô|the metro|subject>? = Where is the metro, please?
    goal: ask-location
  - partner: <Você|you|subject> <vai|go|verb> <reto|straight|place> <e|and|connector> <vira|turn|verb> <à direita|to the right|place> <na farmácia|at the pharmacy|place>. = You go straight on and turn right at the pharmacy.
  - learner: <Pode repetir|can you repeat|verb>, <por favor|please|expression>? = Can you say that again, please?
  - partner: <Claro|of course|expression>. <Reto|straight|place> <até a farmácia|as far as the pharmacy|place>. <Depois|afterwards|time>, <à direita|to the right|place>. = Of course. Straight on to the pharmacy. Then right.
  - learner: <É|is it|verb> <longe daqui|far from here|place>? = Is it far from here?
    goal: ask-distance
  - partner: <Não|no|expression>, <são|they are|verb> <cinco minutos|five minutes|complement> <a pé|on foot|detail>. = No, it's five minutes on foot.
  - learner: <A estação|the station|subject> <fica|is located|verb> <na praça|in the square|place>? = Is the station in the square?
  - partner: <Isso|that|expression>, <ao lado do banco|at the side of the bank|place>. = That's right, next to the bank.
  - learner: <Muito obrigada|thank you very much|expression> <pela ajuda|for the help|detail>! = Thank you very much for your help!
    goal: say-thanks
  - partner: <De nada|of nothing|expression>! <Bom passeio|good outing|expression>! = You're welcome! Enjoy your day out!
