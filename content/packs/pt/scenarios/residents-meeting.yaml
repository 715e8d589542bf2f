level: B2
title: At the residents' meeting
setting: A block of flats in Asa Norte, Brasília. The residents are debating a ban on short-term lets.
partner: { name: Otávio, role: building manager }
goals:
  give-opinion: Give your opinion with a reason
  answer-objection: Concede a point and answer it
  propose-compromise: Propose a compromise with a condition
phrases:
  - <A meu ver|to my seeing|expression>, <a proposta|the proposal|subject> <vai|goes|verb> <longe demais|too far|detail>. = In my view, the proposal goes too far.
  - <Embora|although|connector> <o senhor|you, sir|subject> <tenha razão|are right|verb>, <há|there are|verb> <outras soluções|other solutions|object>. = Although you are right, there are other solutions.
  - <Concordo|I agree|verb>, <contanto que|as long as|connector> <haja|there are|verb> <regras claras|clear rules|object>. = I agree, as long as there are clear rules.
  - <Que tal|how about|question> <fazermos|our doing|verb> <um teste|a test|object>? = How about we run a trial?
  - <Precisamos levar|we need to take|verb> <isso|that|object> <em conta|into account|detail>. = We need to take that into account.
dialogue:
  - partner: <Antes de votarmos|before our voting|time>, <quero ouvir|I want to hear|verb> <a sua opinião|your opinion|object>. <Devemos proibir|should we ban|verb> <o aluguel por temporada|the rental by season|object>? = Before we vote, I want to hear your view. Should we ban short-term lets?
  - learner: <A meu ver|to my seeing|expression>, <seria|it would be|verb> <um exagero|an excess|complement>, <já que|since|connector> <vários vizinhos|several neighbours|subject> <dependem|depend|verb> <dessa renda|on that income|object>. = In my view that would be going too far, since several neighbours depend on that income.
    goal: give-opinion
  - partner: <Mas|but|connector> <uma moradora|a resident|subject> <disse|said|verb> <que|that|connector> <tinha passado|she had spent|verb> <o Carnaval|the Carnival|object> <sem dormir|without sleeping|detail>. = But one resident said she had gone all Carnival without sleep.
  - learner: <Embora|although|connector> <ela|she|subject> <tenha razão|is right|verb>, <isso|that|subject> <não|not|negation> <teria acontecido|would have happened|verb> <se|if|connector> <houvesse|there were|verb> <regras claras|clear rules|object>. = Although she has a point, that wouldn't have happened if there were clear rules.
    goal: answer-objection
  - partner: <Por mais que|however much|connector> <a gente|we|subject> <avise|warn|verb>, <nem todos|not all|subject> <colaboram|cooperate|verb>. <O que|what|question> <você|you|subject> <propõe|propose|verb>? = However much we warn people, not everyone cooperates. What do you propose?
  - learner: <Podemos permitir|we can allow|verb> <o aluguel|the rental|object>, <contanto que|as long as|connector> <o dono|the owner|subject> <pague|pays|verb> <multa|fine|object> <em caso de barulho|in case of noise|detail>. = We can allow the lets, as long as the owner pays a fine if there is noise.
    goal: propose-compromise
  - partner: <Duvido|I doubt|verb> <que|that|connector> <os outros|the others|subject> <aceitem|will accept|verb>, <a não ser que|unless|connector> <a medida|the measure|subject> <seja|is|verb> <provisória|provisional|complement>. = I doubt the others will accept, unless the measure is temporary.
  - learner: <Que tal|how about|question> <fazermos|our doing|verb> <um teste de seis meses|a test of six months|object>? = How about we run a six-month trial?
  - partner: <E|and|connector> <se|if|connector> <as reclamações|the complaints|subject> <continuarem|continue|verb>? = And if the complaints continue?
  - learner: <Nesse caso|in that case|detail>, <eu|I|subject> <voto|vote|verb> <a favor da proibição|in favour of the ban|detail>. = In that case, I'll vote for the ban.
  - partner: <A proposta|the proposal|subject> <me|to me|recipient> <parece|seems|verb> <razoável|reasonable|complement>. <Vamos colocá-la|let's put it|verb> <em votação|to a vote|detail>. = The proposal seems reasonable to me. Let's put it to a vote.
