level: B1
title: Viewing a flat
setting: A furnished one-bedroom flat to let on the third floor of an old building in central Grenoble.
partner: { name: Laurent, role: letting agent }
goals:
  ask-rent: Find out the rent and what it includes
  ask-area: Ask about the neighbourhood
  ask-application: Ask what you need in order to apply
phrases:
  - <Est-ce que|is it that|question> <les charges|the charges|subject> <sont|are|verb> <comprises|included|complement> ? = Are the service charges included?
  - <La chambre|the bedroom|subject> <donne|gives|verb> <sur la rue|onto the street|place> ? = Does the bedroom face the street?
  - <Comment|how|question> <est|is|verb> <le quartier|the neighbourhood|subject> <le soir|the evening|time> ? = What is the area like in the evening?
  - <J'|I|subject><aimerais emménager|would like to move in|verb> <le mois prochain|the next month|time>. = I'd like to move in next month.
  - <Quels documents|which documents|question> <faut-il fournir|is it necessary to provide|verb> ? = What documents do I have to provide?
dialogue:
  - partner: <Voici|here is|expression> <le séjour|the living room|object>, <qui|which|subject> <vient d'être repeint|has just been repainted|verb>. <Vous|you|subject> <avez|have|verb> <des questions|some questions|object> ? = This is the living room, which has just been repainted. Do you have any questions?
  - learner: <Oui|yes|expression>. <Quel|what|question> <est|is|verb> <le loyer|the rent|subject>, <charges comprises|charges included|detail> ? = Yes. What is the rent, including charges?
    goal: ask-rent
  - partner: <Sept cents euros|seven hundred euros|complement>, <avec l'eau et le chauffage|with the water and the heating|detail>. = Seven hundred euros, with water and heating.
  - learner: <Comme|as|connector> <je|I|subject> <travaille|work|verb> <chez moi|at my home|place>, <j'|I|subject><aimerais savoir|would like to know|verb> <si le quartier est calme|if the area is quiet|object>. = As I work from home, I'd like to know whether the area is quiet.
    goal: ask-area
  - partner: <Très calme|very quiet|complement>, <sauf le samedi matin|except the Saturday morning|time>, <à cause du marché|because of the market|detail>. = Very quiet, except on Saturday mornings, because of the market.
  - learner: <L'appartement|the flat|subject> <me|to me|recipient> <plaît|pleases|verb>. <Quand|when|question> <sera-t-il|will it be|verb> <libre|free|complement> ? = I like the flat. When will it be available?
  - partner: <Vous|you|subject> <pourriez emménager|could move in|verb> <dès le premier mars|from the first March|time>. = You could move in as early as the first of March.
  - learner: <Quels documents|which documents|question> <faut-il fournir|is it necessary to provide|verb> <pour le dossier|for the file|detail> ? = What documents do I have to provide for the application?
    goal: ask-application
  - partner: <Il faut|it is necessary|verb> <que|that|connector> <vous|you|subject> <m'|to me|recipient><envoyiez|send|verb> <une pièce d'identité et trois fiches de paie|an identity document and three payslips|object>. = You need to send me proof of identity and three payslips.
  - learner: <Je|I|subject> <vous|to you|recipient> <les|them|object> <enverrai|will send|verb> <ce soir|this evening|time>. = I'll send them to you this evening.
  - partner: <Parfait|perfect|expression>. <Vous|you|subject> <aurez|will have|verb> <une réponse|an answer|object> <avant vendredi|before Friday|time>. = Perfect. You'll have an answer before Friday.
