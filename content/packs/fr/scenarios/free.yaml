level: A1
title: Free chat
setting: A sunny café terrace beside the Canal Saint-Martin in Paris, with time to chat about anything.
partner: { name: Camille, role: friendly local }
phrases:
  - <Je|I|subject> <ne|not|negation> <comprends|understand|verb> <pas|not|negation>. = I don't understand.
  - <Vous|you|subject> <pouvez répéter|can repeat|verb>, <s'il vous plaît|please|expression> ? = Can you say that again, please?
  - <Plus lentement|more slowly|detail>, <s'il vous plaît|please|expression>. = More slowly, please.
  - <Qu'est-ce que|what|question> <ça|that|subject> <veut dire|wants to say|verb> ? = What does that mean?
  - <J'|I|subject><apprends|learn|verb> <le français|the French|object>. = I'm learning French.
dialogue:
  - partner: <Bonjour|hello|expression> ! <Je|I|subject> <m'appelle|call myself|verb> <Camille|Camille|complement>. <Comment|how|question> <ça|it|subject> <va|goes|verb> ? = Hello! My name is Camille. How are you?
  - learner: <Ça|it|subject> <va|goes|verb> <bien|well|detail>, <merci|thanks|expression>. <Et|and|connector> <vous|you|subject> ? = I'm fine, thanks. And you?
  - partner: <Très bien|very well|detail> ! <Vous|you|subject> <habitez|live|verb> <à Paris|in Paris|place> ? = Very well! Do you live in Paris?
  - learner: <Non|no|expression>, <je|I|subject> <suis|am|verb> <en vacances|on holidays|complement>. = No, I'm on holiday.
  - partner: <Super|great|expression> ! <Qu'est-ce que|what|question> <vous|you|subject> <aimez|like|verb> <ici|here|place> ? = Great! What do you like here?
  - learner: <J'|I|subject><aime|like|verb> <les musées et les parcs|the museums and the parks|object>. = I like the museums and the parks.
  - partner: <Moi aussi|me too|expression>. <Et|and|connector> <vous|you|subject> <aimez|like|verb> <la cuisine française|the French cooking|object> ? = Me too. And do you like French food?
  - learner: <Oui|yes|expression>, <j'|I|subject><adore|adore|verb> <le fromage|the cheese|object>. = Yes, I love cheese.
  - partner: <Il y a|there is|verb> <un joli marché couvert|a pretty covered market|object> <près d'ici|near here|place>. = There's a lovely covered market near here.
  - learner: <Il|it|subject> <est|is|verb> <ouvert|open|complement> <aujourd'hui|today|time> ? = Is it open today?
  - partner: <Oui|yes|expression>, <jusqu'à vingt heures|until twenty hours|time>. = Yes, until eight in the evening.
