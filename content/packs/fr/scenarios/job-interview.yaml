level: B2
title: A job interview
setting: An interview for a project manager's post at a travel company in La Défense, just outside Paris.
partner: { name: Madame Lefèvre, role: hiring manager }
goals:
  present-career: Summarise your experience
  describe-challenge: Describe a problem that you solved
  ask-about-role: Ask a detailed question about the post
phrases:
  - <J'|I|subject><ai acquis|have acquired|verb> <une solide expérience|a solid experience|object> <dans ce domaine|in this field|place>. = I've gained solid experience in this field.
  - <Ce qui m'attire|that which attracts me|topic>, <c'|it|subject><est|is|verb> <le travail en équipe|the work in team|complement>. = What appeals to me is the teamwork.
  - <C'|it|subject><est|is|verb> <un projet auquel je tenais beaucoup|a project to which I held a lot|complement>. = It's a project that meant a lot to me.
  - <Avec le recul|with the distance|detail>, <j'|I|subject><aurais agi|would have acted|verb> <autrement|otherwise|detail>. = With hindsight, I would have acted differently.
  - <Quelles|what|question> <seraient|would be|verb> <mes principales responsabilités|my main responsibilities|subject> ? = What would my main responsibilities be?
dialogue:
  - partner: <Bonjour|hello|expression>, <installez-vous|settle yourself|verb>. <Pourriez|could|verb>-<vous|you|subject> <me|to me|recipient> <résumer|summarise|verb> <votre parcours|your path|object> ? = Hello, take a seat. Could you give me a summary of your career?
  - learner: <Après avoir étudié l'économie|after having studied economics|time>, <j'|I|subject><ai dirigé|have led|verb> <une équipe de six personnes|a team of six people|object> <dans une agence de voyages|in an agency of travels|place>. = After studying economics, I led a team of six at a travel agency.
    goal: present-career
  - partner: <Parlez|speak|verb>-<moi|to me|recipient> <d'une difficulté à laquelle vous avez dû faire face|of a difficulty to which you had to make face|object>. = Tell me about a difficulty you have had to face.
  - learner: <Un hôtel ayant fermé sans prévenir|a hotel having closed without warning|detail>, <j'|I|subject><ai fait reloger|had rehoused|verb> <quatre-vingts clients|eighty clients|object> <en une journée|in one day|time>. = When a hotel closed without warning, I had eighty clients rehoused in a single day.
    goal: describe-challenge
  - partner: <Avec le recul|with the distance|detail>, <qu'|what|question><auriez|would have|verb>-<vous|you|subject> <fait|done|verb> <différemment|differently|detail> ? = With hindsight, what would you have done differently?
  - learner: <Si j'avais prévu une solution de secours|if I had planned a backup solution|detail>, <nous|we|subject> <aurions perdu|would have lost|verb> <moins de temps|less time|object>. = If I had planned a fallback, we would have lost less time.
  - partner: <J'|I|subject><apprécie|appreciate|verb> <votre franchise|your frankness|object>. <Avez|have|verb>-<vous|you|subject> <des questions|some questions|object> ? = I appreciate your honesty. Do you have any questions?
  - learner: <Oui|yes|expression>. <Quels|what|question> <sont|are|verb> <les projets sur lesquels je travaillerais|the projects on which I would work|subject> ? = Yes. What projects would I be working on?
    goal: ask-about-role
  - partner: <Vous|you|subject> <développeriez|would develop|verb> <nos circuits en train|our tours by train|object>, <à condition que vous puissiez voyager|on condition that you can travel|detail>. = You would develop our rail tours, provided that you can travel.
  - learner: <C'|it|subject><est|is|verb> <justement|precisely|detail> <ce qui m'attire dans ce poste|that which attracts me in this post|complement>. = That's exactly what appeals to me about this job.
  - partner: <Très bien|very well|expression>. <Je|I|subject> <vous|you|object> <rappellerai|will call back|verb> <dès que nous aurons pris une décision|as soon as we will have taken a decision|time>. = Very good. I'll call you as soon as we have made a decision.
