level: A2
title: Making weekend plans
setting: A friend in Bogotá calls you on Thursday evening.
partner: { name: Camila, role: your friend }
goals:
  suggest-activity: Suggest something to do
  decline-time: Turn down a time and give a reason
  agree-meeting: Agree where and when to meet
phrases:
  - ¿<Por qué|why|question> <no|not|negation> <vamos|we go|verb> <al cine|to the cinema|place>? = Why don't we go to the cinema?
  - <No|not|negation> <puedo|I can|verb> <porque|because|connector> <tengo que trabajar|I have to work|verb>. = I can't because I have to work.
  - ¿<Qué|what|question> <te|to you|recipient> <parece|seems|verb> <el domingo|the Sunday|subject>? = How about Sunday?
  - <Nos vemos|we see each other|verb> <a las ocho|at the eight|time>. = See you at eight.
dialogue:
  - partner: ¡<Hola|hello|expression>! ¿<Qué|what|question> <quieres hacer|do you want to do|verb> <este fin de semana|this weekend|time>? = Hi! What do you want to do this weekend?
  - learner: ¿<Por qué|why|question> <no|not|negation> <subimos|we go up|verb> <a Monserrate|to Monserrate|place>? <Nunca|never|negation> <he ido|I have gone|verb>. = Why don't we go up Monserrate? I've never been.
    goal: suggest-activity
  - partner: ¡<Me|to me|recipient> <encanta|is delightful|verb> <la idea|the idea|subject>! ¿<Puedes|can you|verb> <el sábado|the Saturday|time>? = I love the idea! Can you make Saturday?
  - learner: <El sábado|the Saturday|time> <no|not|negation> <puedo|I can|verb> <porque|because|connector> <tengo que trabajar|I have to work|verb>. = I can't on Saturday because I have to work.
    goal: decline-time
  - partner: <Entonces|then|connector> <el domingo|the Sunday|time>, <pero|but|connector> <hay que llegar|one has to arrive|verb> <temprano|early|time>. = Sunday then, but we need to get there early.
  - learner: ¿<Nos vemos|shall we see each other|verb> <a las siete|at the seven|time> <en la entrada|at the entrance|place>? = Shall we meet at seven at the entrance?
    goal: agree-meeting
  - partner: <Listo|ready|expression>. ¿<Prefieres|do you prefer|verb> <caminar o tomar el teleférico|to walk or to take the cable car|object>? = Done. Would you rather walk or take the cable car?
  - learner: <Prefiero|I prefer|verb> <caminar|to walk|object>. ¿<Qué|what|question> <llevo|do I bring|verb>? = I'd rather walk. What shall I bring?
  - partner: <Lleva|bring|verb> <agua y una chaqueta|water and a jacket|object>. <Arriba|up there|place> <hace|it makes|verb> <frío|cold|object>. = Bring water and a jacket. It's cold at the top.
  - learner: <Bueno|good|expression>. <Después|afterwards|time> <te|you|object> <invito|I invite|verb> <a desayunar|to have breakfast|detail>. = OK. Breakfast is on me afterwards.
  - partner: ¡<Qué rico|how tasty|expression>! <Hasta el domingo|until the Sunday|expression>. = Lovely! See you on Sunday.
