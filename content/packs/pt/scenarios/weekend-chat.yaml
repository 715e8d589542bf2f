level: A2
title: How was your weekend?
setting: Monday morning by the office coffee flask in Curitiba.
partner: { name: Bruno, role: colleague }
goals:
  tell-event: Say what you did at the weekend
  describe-scene: Describe the weather or the place
  ask-back: Ask about Bruno's weekend
phrases:
  - <No sábado|on the Saturday|time> <eu|I|subject> <fui|went|verb> <ao parque|to the park|place>. = On Saturday I went to the park.
  - <O dia|the day|subject> <estava|was|verb> <lindo|beautiful|complement>. = It was a beautiful day.
  - <Tinha|there was|verb> <muita gente|many people|object>. = There were lots of people.
  - <E você|and you|topic>, <o que|what|question> <fez|did you do|verb>? = And what did you do?
  - <Que pena|what a pity|expression>! = What a shame!
dialogue:
  - partner: <Bom dia|good day|expression>! <Como|how|question> <foi|was|verb> <o fim de semana|the end of week|subject>? = Morning! How was your weekend?
  - learner: <Foi|it was|verb> <ótimo|great|complement>! <Fui|I went|verb> <de trem|by train|detail> <para Morretes|to Morretes|place>. = It was great! I took the train to Morretes.
    goal: tell-event
  - partner: <Adoro|I love|verb> <esse passeio|that outing|object>! <Como|how|question> <estava|was|verb> <o tempo|the weather|subject>? = I love that trip! What was the weather like?
  - learner: <Estava|it was|verb> <quente|hot|complement> <e|and|connector> <a cidade|the town|subject> <estava|was|verb> <cheia|full|complement>. = It was hot and the town was crowded.
    goal: describe-scene
  - partner: <Você|you|subject> <provou|tasted|verb> <o barreado|the barreado stew|object>? <É|it is|verb> <o prato típico de lá|the typical dish of there|complement>. = Did you try barreado? It's the local dish.
  - learner: <Provei|I tasted|verb> <e|and|connector> <adorei|I loved|verb>. <E você|and you|topic>, <o que|what|question> <fez|did you do|verb>? = I did, and I loved it. And what did you do?
    goal: ask-back
  - partner: <Fui|I went|verb> <ao estádio|to the stadium|place> <com a minha filha|with my daughter|detail>. = I went to the stadium with my daughter.
  - learner: <O seu time|your team|subject> <ganhou|won|verb>? = Did your team win?
  - partner: <Estava ganhando|it was winning|verb>, <mas|but|connector> <perdeu|it lost|verb> <no final|at the end|time>. = They were winning, but they lost in the end.
  - learner: <Que pena|what a pity|expression>! <Quer|do you want|verb> <um cafezinho|a little coffee|object>? = What a shame! Would you like a coffee?
  - partner: <Quero|I want|verb>, <obrigado|thank you|expression>. <Hoje|today|time> <eu|I|subject> <estou precisando|am needing|verb>! = Yes, thanks. I need one today!
