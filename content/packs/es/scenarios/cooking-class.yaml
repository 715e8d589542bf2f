level: B1
title: A cooking class
setting: An open-air kitchen in Teotitlán del Valle, near Oaxaca. Today's recipe is salsa verde.
partner: { name: Rosario, role: cooking teacher }
goals:
  ask-method: Ask how the salsa is made
  admit-mishap: Tell her that something has gone wrong
  ask-substitute: Ask what you could use instead at home
phrases:
  - ¿<Cómo|how|question> <se prepara|is prepared|verb> <la salsa|the sauce|subject>? = How is the salsa made?
  - ¿<Quiere|do you want|verb> <que pique la cebolla|that I chop the onion|object>? = Do you want me to chop the onion?
  - <Se|itself|particle> <me|on me|recipient> <quemó|burned|verb> <el ajo|the garlic|subject>. = I accidentally burned the garlic.
  - <Le|to it|recipient> <falta|is lacking|verb> <sal|salt|subject>. = It needs salt.
  - ¿<Qué|what|question> <podría usar|could I use|verb> <en su lugar|in its place|detail>? = What could I use instead?
dialogue:
  - partner: <Hoy|today|time> <haremos|we will make|verb> <salsa verde|green sauce|object>. ¿<La|it|object> <ha preparado|have you prepared|verb> <alguna vez|some time|time>? = Today we'll make salsa verde. Have you ever made it?
  - learner: <Nunca|never|negation>. ¿<Cómo|how|question> <se hace|is it made|verb>? = Never. How is it made?
    goal: ask-method
  - partner: <Primero|first|time> <se asan|are roasted|verb> <los tomates, los chiles y el ajo|the tomatillos, the chillies and the garlic|subject>. <No|not|negation> <deje de voltearlos|stop turning them|verb>. = First you roast the tomatillos, chillies and garlic. Keep turning them.
  - learner: <Ay|oh|expression>, <se|itself|particle> <me|on me|recipient> <quemó|burned|verb> <el ajo|the garlic|subject>. = Oh no, I've burned the garlic.
    goal: admit-mishap
  - partner: <No|not|negation> <se preocupe|worry|verb>, <tome|take|verb> <otro|another|object>. <Luego|then|time> <se muele|is ground|verb> <todo|everything|subject> <en el molcajete|in the stone mortar|place>. = Don't worry, take another. Then everything is ground in the stone mortar.
  - learner: <En casa|at home|place> <no|not|negation> <tengo|I have|verb> <molcajete|stone mortar|object>. ¿<Qué|what|question> <podría usar|could I use|verb>? = I don't have a stone mortar at home. What could I use?
    goal: ask-substitute
  - partner: <Use|use|verb> <la licuadora|the blender|object> <solo unos segundos|only a few seconds|time>, <para que no quede muy líquida|so that it does not end up very runny|detail>. = Use the blender for just a few seconds, so it doesn't turn out too runny.
  - learner: <Acabo de probarla|I have just tasted it|verb> <y|and|connector> <creo|I believe|verb> <que le falta sal|that it lacks salt|object>. = I've just tasted it and I think it needs salt.
  - partner: <Tiene razón|you have reason|expression>. <Póngale|put in it|verb> <una pizca|a pinch|object>. = You're right. Add a pinch.
  - learner: ¡<Ahora sí|now yes|expression>! <Nunca|never|negation> <había probado|I had tasted|verb> <una salsa tan rica|a sauce so tasty|object>. = That's it! I'd never tasted such a good salsa.
  - partner: <Me|me|recipient> <alegra|it gladdens|verb> <que le guste|that it pleases you|subject>. <Era|it was|verb> <la receta de mi abuela|the recipe of my grandmother|complement>. = I'm glad you like it. It was my grandmother's recipe.
