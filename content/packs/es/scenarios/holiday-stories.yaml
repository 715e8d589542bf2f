level: A2
title: Back from a trip
setting: The office kitchen in Lima, on your first morning back from a holiday.
partner: { name: Martín, role: colleague }
goals:
  say-destination: Say where you went
  tell-activity: Tell him something you did
  describe-scene: Describe what the place or the weather was like
phrases:
  - <Fui|I went|verb> <a Cusco|to Cusco|place> <con unos amigos|with some friends|detail>. = I went to Cusco with some friends.
  - <Estuvimos|we were|verb> <allí|there|place> <una semana|a week|time>. = We were there for a week.
  - <Visitamos|we visited|verb> <las ruinas|the ruins|object>. = We visited the ruins.
  - <Hacía|it made|verb> <frío|cold|object> <y|and|connector> <había|there was|verb> <niebla|fog|object>. = It was cold and foggy.
  - <La pasé|I spent it|verb> <muy bien|very well|detail>. = I had a great time.
dialogue:
  - partner: ¡<Ya|already|time> <volviste|you returned|verb>! ¿<Adónde|to where|question> <fuiste|did you go|verb> <de vacaciones|on holiday|detail>? = You're back! Where did you go on holiday?
  - learner: <Fui|I went|verb> <a Cusco|to Cusco|place> <con unos amigos|with some friends|detail>. = I went to Cusco with some friends.
    goal: say-destination
  - partner: ¡<Qué envidia|what envy|expression>! ¿<Y|and|connector> <qué|what|question> <hicieron|did you all do|verb>? = I'm so jealous! And what did you do?
  - learner: <Tomamos|we took|verb> <el tren|the train|object> <y|and|connector> <visitamos|we visited|verb> <Machu Picchu|Machu Picchu|object>. = We took the train and visited Machu Picchu.
    goal: tell-activity
  - partner: ¿<Cómo|how|question> <estaba|was|verb> <el clima|the weather|subject> <cuando llegaron|when you arrived|time>? = What was the weather like when you got there?
  - learner: <Había|there was|verb> <niebla|fog|object>, <pero|but|connector> <luego|then|time> <salió|came out|verb> <el sol|the sun|subject>. = It was foggy, but then the sun came out.
    goal: describe-scene
  - partner: <Tuvieron|you all had|verb> <suerte|luck|object>. <Cuando yo fui|when I went|time>, <llovió|it rained|verb> <todo el día|all the day|time>. = You were lucky. When I went, it rained all day.
  - learner: ¡<Qué lástima|what a pity|expression>! ¿<Cuándo|when|question> <fuiste|did you go|verb>? = What a shame! When did you go?
  - partner: <Hace cinco años|five years ago|time>, <en enero|in January|time>. ¿<Tomaste|did you take|verb> <fotos|photos|object>? = Five years ago, in January. Did you take photos?
  - learner: <Muchísimas|very many|object>. <Te|to you|recipient> <las|them|object> <muestro|I show|verb> <en el almuerzo|at the lunch|time>. = Loads. I'll show you them at lunch.
  - partner: <Genial|great|expression>. <Te|you|object> <busco|I look for|verb> <a la una|at the one|time>. = Great. I'll come and get you at one.
