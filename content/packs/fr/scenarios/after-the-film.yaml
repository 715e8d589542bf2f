level: B2
title: Disagreeing about a film
setting: A bar in the Latin Quarter of Paris, after a film at a cinema on the Rue Champollion. You and Raphaël say tu.
partner: { name: Raphaël, role: film-loving friend }
goals:
  give-review: Give a balanced opinion of the film
  disagree-with-reason: Disagree with him and say why
  suggest-change: Say what you would have done differently
phrases:
  - <Ce qui m'a plu|that which pleased me|topic>, <c'|it|subject><est|is|verb> <la mise en scène|the putting on stage|complement>. = What I liked was the direction.
  - <Je|I|subject> <m'attendais|was expecting|verb> <à mieux|to better|object>. = I was expecting better.
  - <L'intrigue|the plot|subject> <ne|not|negation> <tient|holds|verb> <pas|not|negation> <debout|upright|detail>. = The plot doesn't hold up.
  - <Bien qu'il soit un peu long|although it is a bit long|detail>, <il|it|subject> <vaut|is worth|verb> <le détour|the detour|object>. = Although it's a bit long, it's worth seeing.
  - <J'|I|subject><aurais préféré|would have preferred|verb> <une autre fin|another end|object>. = I would have preferred a different ending.
dialogue:
  - partner: <Quel chef-d'œuvre|what a masterpiece|expression> ! <Alors|so|connector>, <qu'est-ce que|what|question> <tu|you|subject> <en|of it|object> <as pensé|have thought|verb> ? = What a masterpiece! So, what did you think of it?
  - learner: <Bien que les images soient superbes|although the images are superb|detail>, <j'|I|subject><ai trouvé|have found|verb> <l'histoire|the story|object> <beaucoup trop lente|much too slow|complement>. = Although it looks superb, I found the story far too slow.
    goal: give-review
  - partner: <Mais|but|connector> <c'est cette lenteur qui|it is this slowness that|subject> <rend|makes|verb> <les personnages|the characters|object> <si touchants|so touching|complement> ! = But it's that slow pace that makes the characters so moving!
  - learner: <Au contraire|on the contrary|connector>, <ils|they|subject> <parlent|speak|verb> <tellement peu|so little|detail> <qu'on ne s'attache pas à eux|that one does not get attached to them|detail>. = On the contrary, they say so little that you don't come to care about them.
    goal: disagree-with-reason
  - partner: <Tu|you|subject> <exagères|exaggerate|verb>. <Reconnais|admit|verb> <quand même|all the same|detail> <que l'actrice est formidable|that the actress is terrific|object>. = You're exaggerating. At least admit that the lead actress is terrific.
  - learner: <C'|it|subject><est|is|verb> <sans doute|without doubt|detail> <le plus beau rôle qu'elle ait joué|the finest role that she has played|complement>. = It's probably the finest role she has played.
  - partner: <Et|and|connector> <si tu avais écrit le scénario|if you had written the script|detail>, <tu|you|subject> <aurais changé|would have changed|verb> <quoi|what|question> ? = And if you had written the script, what would you have changed?
  - learner: <J'|I|subject><aurais fait revenir|would have made come back|verb> <le frère|the brother|object> <avant qu'elle vende la maison|before she sells the house|time>. = I would have brought the brother back before she sells the house.
    goal: suggest-change
  - partner: <Ça|that|subject> <aurait été|would have been|verb> <plus gai|more cheerful|complement>, <mais|but|connector> <moins crédible|less credible|complement>. = That would have been happier, but less believable.
  - learner: <Peut-être|maybe|expression>. <La prochaine fois|the next time|time>, <c'est moi qui|it is I who|subject> <choisis|choose|verb> ! = Maybe. Next time, I'm choosing!
  - partner: <D'accord|agreed|expression>, <pourvu que|provided that|connector> <ce|it|subject> <soit|is|verb> <en version originale|in original version|complement> ! = Fine, as long as it isn't dubbed!
