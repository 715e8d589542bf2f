level: B2
words:
  bien-que:
    conjunction: bien que = although
    note: It takes the subjunctive even when what follows is a fact.
    example: <Bien qu'|although|connector><il|he|subject> <soit|is|verb> <à la retraite|in retirement|complement>, <il|he|subject> <donne|gives|verb> <encore|still|time> <des cours|some lessons|object>. = Although he is retired, he still teaches.
    lesson: concession
  a-moins-que:
    conjunction: à moins que = unless
    note: It takes the subjunctive, often with a *ne* that is not a negation.
    example: <Nous|we|subject> <dînerons|will dine|verb> <dehors|outside|place>, <à moins qu'|unless|connector><il|it|subject> <ne pleuve|rains|verb>. = We'll have dinner outside unless it rains.
    lesson: conditions-without-si
  a-condition-que:
    conjunction: à condition que = provided that
    example: <Je|I|subject> <viens|come|verb>, <à condition que|provided that|connector> <tu|you|subject> <conduises|drive|verb>. = I'll come, provided that you drive.
    lesson: conditions-without-si
  des-que:
    conjunction: dès que = as soon as
    note: When the main verb is in the future, the verb after *dès que* is too.
    example: <Je|I|subject> <vous|you|object> <appellerai|will call|verb> <dès que|as soon as|connector> <j'|I|subject><aurai terminé|will have finished|verb>. = I'll call you as soon as I have finished.
    lesson: future-perfect
  jusqu-a-ce-que:
    conjunction: jusqu'à ce que = until
    example: <Remuez|stir|verb> <jusqu'à ce que|until|connector> <la sauce|the sauce|subject> <épaississe|thickens|verb>. = Stir until the sauce thickens.
    lesson: time-conjunctions
  tant-que:
    conjunction: tant que = as long as
    example: <Tant qu'|as long as|connector><il|he|subject> <aura|will have|verb> <de la fièvre|some fever|object>, <il|he|subject> <restera|will stay|verb> <au lit|in the bed|place>. = As long as he has a temperature, he'll stay in bed.
    lesson: time-conjunctions
  tandis-que:
    conjunction: tandis que = whereas, while
    example: <De plus|moreover|connector>, <les loyers|the rents|subject> <augmentent|rise|verb>, <tandis que|whereas|connector> <les salaires|the wages|subject> <stagnent|stagnate|verb>. = What's more, rents are rising, whereas wages are stagnating.
    lesson: argument-connectors
  au-cas-ou:
    conjunction: au cas où = in case
    note: Followed by the conditional.
    example: <Garde|keep|verb> <le ticket|the receipt|object> <au cas où|in case|connector> <tu|you|subject> <changerais|would change|verb> <d'avis|of opinion|object>. = Keep the receipt in case you change your mind.
    lesson: conditions-without-si
  si-bien-que:
    conjunction: si bien que = with the result that
    note: Unlike *bien que*, it takes the indicative.
    example: <Il|he|subject> <parlait|was speaking|verb> <très bas|very low|detail>, <si bien que|so that|connector> <personne|nobody|subject> <ne|not|negation> <l'|him|object><entendait|heard|verb>. = He was speaking very quietly, so nobody could hear him.
    lesson: expressing-consequence
  malgre:
    preposition: malgré = despite
    example: <Le match|the match|subject> <a eu lieu|took place|verb> <malgré la pluie|despite the rain|detail>. = The match went ahead despite the rain.
    lesson: concession
  selon:
    preposition: selon = according to, depending on
    example: <Selon le médecin|according to the doctor|detail>, <c'est|it is|connector> <le stress|the stress|subject> <qui|that|connector> <m'|me|object><empêche|prevents|verb> <de dormir|from sleeping|detail>. = According to the doctor, it's stress that is keeping me awake.
    lesson: cleft-sentences
  parmi:
    preposition: parmi = among
    example: <Il y avait|there were|verb> <trente invités|thirty guests|object>, <parmi lesquels|among whom|connector> <deux ministres|two ministers|object>. = There were thirty guests, among them two ministers.
    lesson: lequel
  cependant:
    adverb: cependant = however
    example: <L'idée|the idea|subject> <est|is|verb> <séduisante|appealing|complement>. <Cependant|however|connector>, <elle|it|subject> <comporte|involves|verb> <des risques|some risks|object>. = The idea is appealing. However, it carries risks.
    lesson: argument-connectors
  neanmoins:
    adverb: néanmoins = nevertheless
    example: <La situation|the situation|subject> <s'améliore|improves|verb>. <Elle|it|subject> <reste|remains|verb> <néanmoins|nevertheless|connector> <fragile|fragile|complement>. = The situation is improving. It nevertheless remains fragile.
    lesson: argument-connectors
  en-revanche:
    adverb: en revanche = on the other hand
    example: <Le train|the train|subject> <est|is|verb> <plus lent|more slow|complement>. <En revanche|on the other hand|connector>, <il|it|subject> <pollue|pollutes|verb> <moins|less|detail>. = The train is slower. On the other hand, it pollutes less.
    lesson: argument-connectors
  d-ailleurs:
    adverb: d'ailleurs = besides, incidentally
    example: <D'ailleurs|besides|connector>, <c'est|it is|connector> <toi|you|subject> <qui|who|connector> <as eu|had|verb> <cette idée|this idea|object>. = Besides, you're the one who had the idea.
    lesson: cleft-sentences
  en-effet:
    adverb: en effet = indeed, this is because
    note: It confirms or explains what came before, while *en fait* corrects it.
    example: <Il faut|it is necessary|verb> <économiser|to save|verb> <l'eau|the water|object>. <En effet|indeed|connector>, <les réserves|the reserves|subject> <sont|are|verb> <au plus bas|at the lowest|complement>. = We must save water, as reserves are at their lowest.
    lesson: argument-connectors
  par-consequent:
    adverb: par conséquent = consequently
    example: <Votre dossier|your file|subject> <est|is|verb> <incomplet|incomplete|complement>. <Par conséquent|consequently|connector>, <nous|we|subject> <devons|must|verb> <le|it|object> <refuser|refuse|verb>. = Your application is incomplete. Consequently, we must reject it.
    lesson: expressing-consequence
  certes:
    adverb: certes = admittedly
    example: <Certes|admittedly|connector>, <c'|it|subject><est|is|verb> <cher|expensive|complement>, <mais|but|connector> <la qualité|the quality|subject> <est|is|verb> <excellente|excellent|complement>. = Admittedly it's expensive, but the quality is excellent.
    lesson: argument-connectors
  desormais:
    adverb: désormais = from now on
    example: <Désormais|from now on|time>, <c'est|it is|connector> <Nadia|Nadia|subject> <qui|who|connector> <dirige|leads|verb> <l'équipe|the team|object>. = From now on, it's Nadia who leads the team.
    lesson: cleft-sentences
  eventuellement:
    adverb: éventuellement = possibly, if need be
    note: For "eventually", use *finalement* or *finir par*.
    example: <Au cas où|in case|connector> <vous|you|subject> <seriez|would be|verb> <absent|absent|complement>, <je|I|subject> <pourrais|could|verb> <éventuellement|possibly|detail> <repasser|come by again|verb>. = Should you be out, I could possibly call again.
    lesson: conditions-without-si
  davantage:
    adverb: davantage = more
    example: <J'|I|subject><aurais aimé|would have liked|verb> <voyager|to travel|verb> <davantage|more|detail>. = I would have liked to travel more.
    lesson: past-conditional
  forcement:
    adverb: forcément = necessarily, inevitably
    example: <C'|it|subject><est|is|verb> <pas|not|negation> <forcément|necessarily|detail> <une mauvaise idée|a bad idea|complement>. = It's not necessarily a bad idea.
    lesson: spoken-french
  aussitot:
    adverb: aussitôt = immediately
    example: <Elle|she|subject> <ouvrit|opened|verb> <la lettre|the letter|object> <et|and|connector> <reconnut|recognised|verb> <aussitôt|immediately|time> <l'écriture|the handwriting|object>. = She opened the letter and immediately recognised the handwriting.
    lesson: passe-simple
  a-peine:
    adverb: à peine = barely, hardly
    example: <J'|I|subject><étais|was|verb> <si fatigué|so tired|complement> <que|that|connector> <je|I|subject> <pouvais|could|verb> <à peine|barely|detail> <parler|speak|verb>. = I was so tired that I could barely speak.
    lesson: expressing-consequence
