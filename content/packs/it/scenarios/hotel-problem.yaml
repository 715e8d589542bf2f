level: B1
title: A problem at the hotel
setting: The reception desk of a small hotel in Lecce, after a bad first night.
partner: { name: Valentina, role: receptionist }
goals:
  explain-problem: Explain what is wrong with your room
  request-room: Politely ask for another room
  request-discount: Ask for a discount or other compensation
phrases:
  - <L'aria condizionata|the air conditioning|subject> <non|not|negation> <funziona|works|verb>. = The air conditioning doesn't work.
  - <Avevo prenotato|I had booked|verb> <una camera tranquilla|a quiet room|object>. = I had booked a quiet room.
  - <Potrei cambiare|could I change|verb> <camera|room|object>? = Could I change rooms?
  - <Me|to me|recipient> <la|it|object> <può mostrare|can you show|verb>? = Can you show it to me?
  - <Sarebbe|would it be|verb> <possibile|possible|complement> <avere uno sconto|to have a discount|subject>? = Would it be possible to have a discount?
dialogue:
  - partner: <Buongiorno|good day|expression>! <Ha dormito|did you sleep|verb> <bene|well|detail>? = Good morning! Did you sleep well?
  - learner: <Purtroppo no|unfortunately not|expression>. <L'aria condizionata|the air conditioning|subject> <non|not|negation> <funziona|works|verb> <e|and|connector> <si sente|one hears|verb> <il traffico|the traffic|subject>. = I'm afraid not. The air conditioning doesn't work and you can hear the traffic.
    goal: explain-problem
  - partner: <Mi dispiace molto|I am very sorry|expression>. <Le|to you|recipient> <mando|I send|verb> <subito|at once|time> <un tecnico|a technician|object>. = I'm very sorry. I'll send you a technician right away.
  - learner: <Preferirei cambiare|I would prefer to change|verb> <camera|room|object>, <se possibile|if possible|detail>. = I'd rather change rooms, if possible.
    goal: request-room
  - partner: <Ne|of them|particle> <abbiamo|we have|verb> <una che dà sul cortile|one that gives onto the courtyard|object>. <Sarà|it will be|verb> <pronta|ready|complement> <a mezzogiorno|at noon|time>. = We have one that overlooks the courtyard. It will be ready at noon.
  - learner: <Perfetto|perfect|expression>. <Potrei avere|could I have|verb> <uno sconto|a discount|object> <per la prima notte|for the first night|detail>? = Perfect. Could I have a discount for the first night?
    goal: request-discount
  - partner: <Credo|I believe|verb> <che|that|connector> <sia|it is|verb> <giusto|fair|complement>. <Le|for you|recipient> <tolgo|I remove|verb> <trenta euro|thirty euros|object> <dal conto|from the bill|place>. = I think that's fair. I'll take thirty euros off your bill.
  - learner: <La ringrazio|I thank you|expression>. <Dove|where|question> <posso lasciare|can I leave|verb> <le valigie|the suitcases|object>? = Thank you. Where can I leave my suitcases?
  - partner: <Le|them|object> <lasci|leave|verb> <qui|here|place>. <Gliele|them for you|object> <portiamo|we carry|verb> <in camera|to the room|place>. = Leave them here. We'll take them to your room for you.
  - learner: <Grazie|thanks|expression>, <è stata|you have been|verb> <molto gentile|very kind|complement>. = Thank you, you've been very kind.
  - partner: <Si figuri|don't mention it|expression>, <e|and|connector> <ci|us|object> <scusi|excuse|verb> <per il disagio|for the inconvenience|detail>. = Not at all, and we apologise for the inconvenience.
