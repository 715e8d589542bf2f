level: B2
title: A word about the noise
setting: A landing in an old building in Nice. Your upstairs neighbour, a musician, has rehearsed past midnight three times this week.
partner: { name: Bastien, role: upstairs neighbour }
goals:
  explain-problem: Explain politely how the noise affects you
  acknowledge-view: Acknowledge his side while holding your ground
  propose-compromise: Propose a compromise with a condition
phrases:
  - <Je|I|subject> <me permets|allow myself|verb> <de vous parler du bruit|to speak to you of the noise|object>. = I hope you don't mind me raising the noise.
  - <On|one|subject> <entend|hears|verb> <tout|everything|object>, <si bien que|so that|connector> <je|I|subject> <dors|sleep|verb> <mal|badly|detail>. = You can hear everything, so I sleep badly.
  - <J'|I|subject><aurais préféré|would have preferred|verb> <que vous me préveniez|that you warn me|object>. = I would rather you had warned me.
  - <Je|I|subject> <comprends|understand|verb> <votre point de vue|your point of view|object>. = I understand your point of view.
  - <D'accord|agreed|expression>, <à condition que|on condition that|connector> <ça|it|subject> <reste|remains|verb> <exceptionnel|exceptional|complement>. = All right, as long as it's a one-off.
dialogue:
  - partner: <Ah, bonjour|ah, hello|expression> ! <Vous|you|subject> <habitez|live|verb> <en dessous|underneath|place>, <n'est-ce pas|is it not|question> ? <Il y a|there is|verb> <un souci|a worry|object> ? = Oh, hello! You live downstairs, don't you? Is something wrong?
  - learner: <Vos répétitions|your rehearsals|subject> <finissent|finish|verb> <si tard|so late|time> <que je n'arrive plus à dormir|that I no longer manage to sleep|detail>. = Your rehearsals end so late that I can't get to sleep any more.
    goal: explain-problem
  - partner: <Vous|you|subject> <auriez dû|should have|verb> <me|to me|recipient> <le|it|object> <dire|say|verb> ! <Nous|we|subject> <préparons|prepare|verb> <un concert|a concert|object>, <et|and|connector> <je|I|subject> <travaille|work|verb> <toute la journée|all the day|time>. = You should have told me! We're preparing for a concert, and I work all day.
  - learner: <Je|I|subject> <comprends|understand|verb> <que vous ayez besoin de répéter|that you have need to rehearse|object>. <Cependant|however|connector>, <je|I|subject> <me lève|get up|verb> <à six heures|at six hours|time>. = I understand that you need to rehearse. However, I get up at six.
    goal: acknowledge-view
  - partner: <Un studio|a studio|subject> <nous|to us|recipient> <coûterait|would cost|verb> <trop cher|too dear|detail>. <Que|what|question> <proposez|propose|verb>-<vous|you|subject> ? = A studio would cost us too much. What do you suggest?
  - learner: <Vous|you|subject> <pourriez jouer|could play|verb> <en semaine|in week|time>, <à condition d'arrêter à vingt et une heures|on condition of stopping at twenty-one hours|detail>. = You could play on weekdays, provided you stop at nine.
    goal: propose-compromise
  - partner: <Ça|that|subject> <me|to me|recipient> <paraît|seems|verb> <raisonnable|reasonable|complement>. <Et|and|connector> <le samedi|the Saturday|time> ? = That seems reasonable. And on Saturdays?
  - learner: <Jouez|play|verb> <plus tard|later|time>, <pourvu que|provided that|connector> <vous|you|subject> <me|me|object> <préveniez|warn|verb>. = Play later, as long as you let me know.
  - partner: <Entendu|understood|expression>. <Prenez|take|verb> <mon numéro|my number|object>, <au cas où nous oublierions l'heure|in case we would forget the hour|detail>. = Agreed. Take my number, in case we lose track of time.
  - learner: <Merci|thanks|expression> <d'avoir pris le temps de m'écouter|for having taken the time to listen to me|detail>. = Thank you for taking the time to listen.
  - partner: <C'est moi qui|it is I who|subject> <vous|you|object> <remercie|thank|verb>. <Je|I|subject> <vous|for you|recipient> <garderai|will keep|verb> <une place|a seat|object> <au concert|at the concert|place> ! = I should be thanking you. I'll save you a seat at the concert!
