level: B1
title: Viewing an apartment
setting: A one-bedroom apartment for rent in the Narvarte neighbourhood of Mexico City.
partner: { name: Beatriz, role: landlady }
goals:
  ask-included: Find out what the rent includes
  request-repair: Ask her to fix something before you move in
  propose-date: Say when you would like to move in
phrases:
  - ¿<Qué servicios|which utilities|question> <incluye|includes|verb> <la renta|the rent|subject>? = Which utilities does the rent include?
  - ¿<Se permiten|are allowed|verb> <mascotas|pets|subject>? = Are pets allowed?
  - ¿<Podría arreglar|could you fix|verb> <la ventana|the window|object>? = Could you fix the window?
  - <Me|to me|recipient> <gustaría|would be pleasing|verb> <mudarme|to move|subject> <en marzo|in March|time>. = I'd like to move in in March.
  - ¿<De cuánto|of how much|question> <es|is|verb> <el depósito|the deposit|subject>? = How much is the deposit?
dialogue:
  - partner: <Pase|come in|verb>, <por favor|please|expression>. <Este|this|subject> <es|is|verb> <el departamento|the apartment|complement>. ¿<Qué|what|question> <le|to you|recipient> <parece|does it seem|verb>? = Please come in. This is the apartment. What do you think?
  - learner: <Me|to me|recipient> <gusta|is pleasing|verb> <que tenga tanta luz|that it has so much light|subject>. ¿<Qué|what|question> <incluye|includes|verb> <la renta|the rent|subject>? = I like that it has so much light. What does the rent include?
    goal: ask-included
  - partner: <El agua y el mantenimiento|the water and the maintenance|object>. <El gas|the gas|subject> <se paga|is paid|verb> <aparte|separately|detail>. = Water and maintenance. Gas is paid separately.
  - learner: <Esa ventana|that window|subject> <está|is|verb> <rota|broken|complement>. ¿<Podría arreglarla|could you fix it|verb> <antes de que me mude|before I move|time>? = That window is broken. Could you fix it before I move in?
    goal: request-repair
  - partner: <No|not|negation> <lo|it|object> <había notado|I had noticed|verb>. <Pediré|I will ask|verb> <que cambien el vidrio|that they change the glass|object>. ¿<Cuándo|when|question> <se mudaría|would you move|verb>? = I hadn't noticed. I'll have the glass replaced. When would you move in?
  - learner: <Me|to me|recipient> <gustaría|would be pleasing|verb> <mudarme|to move|subject> <el primero de marzo|the first of March|time>. = I'd like to move in on the first of March.
    goal: propose-date
  - partner: <Sin problema|without problem|expression>. <Necesitaría|I would need|verb> <un mes de depósito y un aval|a month of deposit and a guarantor|object>. = No problem. I would need a month's deposit and a guarantor.
  - learner: <No|not|negation> <tengo|I have|verb> <aval|guarantor|object>. ¿<Aceptaría|would you accept|verb> <una carta de mi empresa|a letter from my company|object>? = I don't have a guarantor. Would you accept a letter from my company?
  - partner: <Sí|yes|expression>, <pero|but|connector> <en ese caso|in that case|detail> <serían|they would be|verb> <dos meses de depósito|two months of deposit|complement>. = Yes, but in that case it would be two months' deposit.
  - learner: <De acuerdo|agreed|expression>. <Se|to you|recipient> <la|it|object> <mandaré|I will send|verb> <mañana|tomorrow|time>. = Agreed. I'll send it to you tomorrow.
  - partner: <En cuanto la reciba|as soon as I receive it|time>, <prepararé|I will prepare|verb> <el contrato|the contract|object>. = As soon as I get it, I'll draw up the lease.
