level: B1
title: Viewing a flat
setting: A one-bedroom flat for rent near the university in Padua.
partner: { name: Roberto, role: landlord }
goals:
  describe-needs: Explain what you are looking for
  ask-costs: Ask about the rent and what it includes
  propose-date: Propose a date to move in
phrases:
  - <Cerco|I seek|verb> <un bilocale arredato|a furnished two-room flat|object>. = I'm looking for a furnished one-bedroom flat.
  - <Le spese|the expenses|subject> <sono|are|verb> <incluse|included|complement>? = Are the charges included?
  - <Bisogna versare|is it necessary to pay|verb> <una cauzione|a deposit|object>? = Is there a deposit to pay?
  - <Si possono tenere|can one keep|verb> <animali|animals|subject>? = Are pets allowed?
  - <Vorrei trasferirmi|I would like to move|verb> <a settembre|in September|time>. = I'd like to move in September.
dialogue:
  - partner: <Prego|please|expression>, <si accomodi|come in|verb>. <Che tipo di casa|what kind of home|question> <sta cercando|are you seeking|verb>? = Please, come in. What kind of place are you looking for?
  - learner: <Cerco|I seek|verb> <un bilocale tranquillo|a quiet two-room flat|object> <in cui|in which|connector> <possa lavorare|I can work|verb>. = I'm looking for a quiet one-bedroom flat where I can work.
    goal: describe-needs
  - partner: <Allora|then|connector> <penso|I think|verb> <che|that|connector> <questo|this one|subject> <sia|is|verb> <perfetto|perfect|complement>. <Guardi|look|verb> <che luce|what light|object>! = Then I think this one is perfect. Look at the light!
  - learner: <Quant'è|how much is|question> <l'affitto|the rent|subject>? <Le spese|the expenses|subject> <sono|are|verb> <incluse|included|complement>? = How much is the rent? Are the charges included?
    goal: ask-costs
  - partner: <Ottocento euro|eight hundred euros|complement>, <condominio incluso|building charges included|detail>. <Le bollette|the bills|subject> <si pagano|are paid|verb> <a parte|separately|detail>. = Eight hundred euros, including the service charge. Bills are paid separately.
  - learner: <Dovrei versare|would I have to pay|verb> <anche una cauzione|also a deposit|object>? = Would I have to pay a deposit too?
  - partner: <Sì|yes|expression>, <due mensilità|two months' rent|object>. <Gliele|them to you|object> <restituirò|I will return|verb> <alla fine del contratto|at the end of the contract|time>. = Yes, two months' rent. I'll give it back to you at the end of the contract.
  - learner: <D'accordo|agreed|expression>. <Potrei trasferirmi|could I move|verb> <il primo settembre|the first September|time>? = All right. Could I move in on the first of September?
    goal: propose-date
  - partner: <Certo|certainly|expression>, <purché|provided that|connector> <mi|to me|recipient> <dia|you give|verb> <una risposta|an answer|object> <entro venerdì|by Friday|time>. = Of course, as long as you give me an answer by Friday.
  - learner: <Prima di decidere|before deciding|time> <vorrei leggere|I would like to read|verb> <il contratto|the contract|object>. = Before I decide I'd like to read the contract.
  - partner: <Naturalmente|naturally|expression>. <Glielo|it to you|object> <mando|I send|verb> <stasera|this evening|time>. = Naturally. I'll send it to you this evening.
