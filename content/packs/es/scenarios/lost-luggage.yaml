level: B1
title: Reporting lost luggage
setting: The baggage desk at Cancún airport. The belt has stopped and your suitcase is not on it.
partner: { name: Óscar, role: airline agent }
goals:
  report-problem: Explain what has happened
  describe-suitcase: Describe your suitcase
  request-delivery: Ask them to deliver it to you
phrases:
  - <Mi maleta|my suitcase|subject> <no|not|negation> <ha llegado|has arrived|verb>. = My suitcase hasn't arrived.
  - <Hice|I made|verb> <escala|stopover|object> <en Panamá|in Panama|place>. = I had a stopover in Panama.
  - <Tiene|it has|verb> <una etiqueta con mi nombre|a tag with my name|object>. = It has a tag with my name on it.
  - <Necesito|I need|verb> <que la manden a mi hotel|that you send it to my hotel|object>. = I need you to send it to my hotel.
  - ¿<Quién|who|question> <cubre|covers|verb> <los gastos|the expenses|object>? = Who covers the expenses?
dialogue:
  - partner: <Buenas tardes|good afternoons|expression>. ¿<Tuvo|did you have|verb> <algún problema con su equipaje|any problem with your luggage|object>? = Good afternoon. Did you have a problem with your luggage?
  - learner: <Llevo|I carry|verb> <una hora|an hour|time> <esperando|waiting|verb> <y|and|connector> <mi maleta|my suitcase|subject> <no|not|negation> <ha salido|has come out|verb>. = I've been waiting for an hour and my suitcase hasn't come out.
    goal: report-problem
  - partner: <Lo lamento|I regret it|expression>. ¿<Me|to me|recipient> <la|it|object> <podría describir|could you describe|verb>? = I'm sorry. Could you describe it for me?
  - learner: <Es|it is|verb> <una maleta gris que tiene una cinta roja|a grey suitcase that has a red ribbon|complement>. = It's a grey suitcase with a red ribbon on it.
    goal: describe-suitcase
  - partner: <Según el sistema|according to the system|detail>, <se quedó|it stayed|verb> <en Panamá|in Panama|place>. <Llegará|it will arrive|verb> <mañana|tomorrow|time>. = According to the system, it was left in Panama. It will arrive tomorrow.
  - learner: <Necesito|I need|verb> <que la manden a mi hotel|that you send it to my hotel|object> <en cuanto llegue|as soon as it arrives|time>. = I need you to send it to my hotel as soon as it arrives.
    goal: request-delivery
  - partner: <Por supuesto|of course|expression>. <Anote|write down|verb> <la dirección|the address|object> <en este formulario|on this form|place>. = Of course. Write the address on this form.
  - learner: <Tendré que comprar|I will have to buy|verb> <ropa|clothing|object>. ¿<Ustedes|you all|subject> <cubren|cover|verb> <los gastos|the expenses|object>? = I'll have to buy clothes. Do you cover the cost?
  - partner: <Cubrimos|we cover|verb> <lo básico|what is basic|object>. <No|not|negation> <tire|throw away|verb> <los recibos|the receipts|object>. = We cover the basics. Don't throw away the receipts.
  - learner: <Está bien|it is well|expression>. <Espero|I hope|verb> <que no tarde más|that it does not take longer|object>. = All right. I hope it doesn't take any longer.
  - partner: <Le|to you|recipient> <avisaremos|we will give notice|verb> <cuando esté en camino|when it is on the way|time>. = We'll let you know when it's on its way.
