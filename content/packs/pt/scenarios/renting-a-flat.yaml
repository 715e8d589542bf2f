level: B1
title: Viewing a flat
setting: A furnished one-bedroom flat in Trindade, Florianópolis.
partner: { name: Renata, role: letting agent }
goals:
  state-needs: Explain what you are looking for
  ask-costs: Find out what the rent includes
  negotiate-rent: Try to negotiate the rent
phrases:
  - <Procuro|I look for|verb> <um lugar que seja tranquilo|a place that is quiet|object>. = I'm looking for somewhere quiet.
  - <O condomínio|the building fee|subject> <está|is|verb> <incluído|included|complement>? = Is the building fee included?
  - <O proprietário|the owner|subject> <daria|would give|verb> <um desconto|a discount|object>? = Would the owner give a discount?
  - <Posso pagar|I can pay|verb> <uma caução|a deposit|object>. = I can pay a deposit.
  - <Quando|when|question> <eu|I|subject> <poderia me mudar|could move|verb>? = When could I move in?
dialogue:
  - partner: <Pode entrar|you can enter|verb>! <Que tipo de apartamento|what type of flat|question> <você|you|subject> <está procurando|are looking for|verb>? = Come in! What kind of flat are you looking for?
  - learner: <Procuro|I look for|verb> <um lugar que seja tranquilo|a place that is quiet|object>, <porque|because|connector> <trabalho|I work|verb> <em casa|at home|place>. = I'm looking for somewhere quiet, because I work from home.
    goal: state-needs
  - partner: <Aqui|here|place> <quase não|almost not|negation> <tem|there is|verb> <barulho|noise|object>. <O aluguel|the rent|subject> <é|is|verb> <de três mil reais|of three thousand reais|complement>. = There's hardly any noise here. The rent is three thousand reais.
  - learner: <O condomínio|the building fee|subject> <está|is|verb> <incluído|included|complement> <nesse valor|in that amount|detail>? = Is the building fee included in that?
    goal: ask-costs
  - partner: <Está|it is|verb>, <mas|but|connector> <a luz e a internet|the electricity and the internet|subject> <são pagas|are paid|verb> <à parte|separately|detail>. = It is, but electricity and internet are paid separately.
  - learner: <Se|if|connector> <eu|I|subject> <ficasse|stayed|verb> <dois anos|two years|time>, <o proprietário|the owner|subject> <daria|would give|verb> <um desconto|a discount|object>? = If I stayed two years, would the owner give me a discount?
    goal: negotiate-rent
  - partner: <Talvez|perhaps|detail> <ele|he|subject> <aceite|may accept|verb> <dois mil e oitocentos|two thousand eight hundred|object>. <Você|you|subject> <tem|have|verb> <fiador|guarantor|object>? = He might accept two thousand eight hundred. Do you have a guarantor?
  - learner: <Não|not|negation> <tenho|I have|verb>, <mas|but|connector> <poderia pagar|I could pay|verb> <uma caução|a deposit|object>. = I don't, but I could pay a deposit.
  - partner: <Tudo bem|all well|expression>. <Vou falar|I am going to speak|verb> <com ele|with him|detail> <ainda hoje|still today|time>. = That's fine. I'll speak to him later today.
  - learner: <Espero|I hope|verb> <que|that|connector> <dê certo|it works out|verb>. = I hope it works out.
  - partner: <Assim que|as soon as|connector> <eu|I|subject> <tiver|have|verb> <uma resposta|an answer|object>, <ligo|I call|verb> <para você|to you|recipient>. = As soon as I have an answer, I'll call you.
