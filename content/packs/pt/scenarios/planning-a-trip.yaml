level: B1
title: Planning an Amazon trip
setting: A small tour agency near the Teatro Amazonas in Manaus.
partner: { name: Iara, role: tour guide }
goals:
  state-wish: Say what you would like to see or do
  ask-contingency: Ask what happens if the weather is bad
  ask-advice: Ask what you should take
phrases:
  - <Eu|I|subject> <gostaria de conhecer|would like to get to know|verb> <a floresta|the forest|object>. = I'd like to see the rainforest.
  - <O que|what|question> <acontece|happens|verb> <se|if|connector> <chover|it rains|verb>? = What happens if it rains?
  - <O que|what|question> <você|you|subject> <recomenda|recommend|verb> <que eu leve|that I take|object>? = What do you recommend I take?
  - <As refeições|the meals|subject> <estão|are|verb> <incluídas|included|complement>? = Are meals included?
dialogue:
  - partner: <Olá|hello|expression>! <Que tipo de passeio|what type of outing|question> <você|you|subject> <gostaria de fazer|would like to do|verb>? = Hello! What kind of trip would you like to take?
  - learner: <Eu|I|subject> <adoraria dormir|would love to sleep|verb> <na floresta|in the forest|place> <e|and|connector> <ver|to see|verb> <os botos|the river dolphins|object>. = I'd love to sleep in the forest and see the river dolphins.
    goal: state-wish
  - partner: <Se|if|connector> <você|you|subject> <tiver|have|verb> <três dias|three days|object>, <podemos subir|we can go up|verb> <o rio Negro|the Rio Negro|object> <de barco|by boat|detail>. = If you have three days, we can go up the Rio Negro by boat.
  - learner: <Tem chovido|it has been raining|verb> <muito|a lot|detail>. <O que|what|question> <acontece|happens|verb> <se|if|connector> <o tempo|the weather|subject> <estiver|is|verb> <ruim|bad|complement>? = It's been raining a lot. What happens if the weather is bad?
    goal: ask-contingency
  - partner: <A chuva|the rain|subject> <costuma passar|usually passes|verb> <rápido|fast|detail>. <Se|if|connector> <houver|there is|verb> <tempestade|storm|object>, <mudamos|we change|verb> <a data|the date|object>. = The rain usually passes quickly. If there's a storm, we change the date.
  - learner: <E|and|connector> <o que|what|question> <você|you|subject> <recomenda|recommend|verb> <que eu leve|that I take|object>? = And what do you recommend I take?
    goal: ask-advice
  - partner: <Repelente e capa de chuva|repellent and a rain cape|object>. <Eu|I|subject> <levaria|would take|verb> <uma lanterna|a torch|object> <também|also|detail>. = Insect repellent and a raincoat. I'd take a torch too.
  - learner: <As refeições|the meals|subject> <estão|are|verb> <incluídas|included|complement>? = Are meals included?
  - partner: <Estão|they are|verb>. <Tudo|everything|subject> <é preparado|is prepared|verb> <por uma família da região|by a family of the region|detail>. = They are. Everything is prepared by a local family.
  - learner: <Então|then|connector> <quero reservar|I want to book|verb>. <Tomara que|let's hope that|expression> <a gente|we|subject> <veja|see|verb> <muitos animais|many animals|object>! = Then I'd like to book. I hope we see lots of animals!
  - partner: <Combinado|agreed|expression>! <Quando|when|connector> <você|you|subject> <chegar|arrive|verb> <ao porto|at the port|place>, <procure|look for|verb> <o barco azul|the blue boat|object>. = It's a deal! When you get to the port, look for the blue boat.
