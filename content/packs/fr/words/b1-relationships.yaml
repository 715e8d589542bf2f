level: B1
words:
  amitie:
    noun: amitié = friendship
    gender: f
    article: l'
    forms: { plural: amitiés }
    example: <Ce qui|that which|subject> <compte|counts|verb>, <c'|it|subject><est|is|verb> <notre amitié|our friendship|complement>. = What matters is our friendship.
    lesson: ce-qui-ce-que
  amour:
    noun: amour = love
    gender: m
    article: l'
    forms: { plural: amours }
    example: <Toutes ses chansons|all her songs|subject> <parlent|speak|verb> <d'amour|of love|object>. = All her songs are about love.
    lesson: tout
  confiance:
    noun: confiance = trust, confidence
    gender: f
    article: la
    note: To trust someone is *faire confiance à quelqu'un*.
    example: <Je|I|subject> <veux|want|verb> <que|that|connector> <tu|you|subject> <me|to me|recipient> <fasses|make|verb> <confiance|trust|object>. = I want you to trust me.
    lesson: subjunctive-wishes
  conseil:
    noun: conseil = piece of advice
    gender: m
    article: le
    forms: { plural: conseils }
    note: Countable in French, so "some advice" is *des conseils*.
    example: <Merci|thanks|expression> <pour les conseils|for the pieces of advice|detail> <que|that|connector> <tu|you|subject> <m'|to me|recipient><as donnés|have given|verb>. = Thanks for the advice you gave me.
    lesson: participle-agreement
  souvenir:
    noun: souvenir = memory, souvenir
    gender: m
    article: le
    forms: { plural: souvenirs }
    note: The ability to remember is *la mémoire*.
    example: <Je|I|subject> <n'|not|negation><ai|have|verb> <aucun|no|negation> <souvenir de cette soirée|memory of that evening|object>. = I have no memory of that evening.
    lesson: ne-que-ni-aucun
  bonheur:
    noun: bonheur = happiness
    gender: m
    article: le
    forms: { plural: bonheurs }
    example: <Tes parents|your parents|subject> <ne|only|negation> <veulent|want|verb> <que|only|negation> <ton bonheur|your happiness|object>. = Your parents only want you to be happy.
    lesson: ne-que-ni-aucun
  colere:
    noun: colère = anger
    gender: f
    article: la
    forms: { plural: colères }
    example: <Il|he|subject> <était|was|verb> <en colère|in anger|complement> <parce que|because|connector> <j'|I|subject><avais oublié|had forgotten|verb> <son anniversaire|his birthday|object>. = He was angry because I had forgotten his birthday.
    lesson: pluperfect
  honte:
    noun: honte = shame
    gender: f
    article: la
    note: The h blocks elision, so it is *la honte*.
    example: <J'|I|subject><ai|have|verb> <honte|shame|object> <de ce que|of that which|connector> <j'|I|subject><ai dit|have said|verb>. = I'm ashamed of what I said.
    lesson: ce-qui-ce-que
  envie:
    noun: envie = desire, wish
    gender: f
    article: l'
    forms: { plural: envies }
    note: Mostly met in *avoir envie de*, "to feel like".
    example: <Nous|we|subject> <pouvons sortir|can go out|verb> <si|if|connector> <tu|you|subject> <en|of it|detail> <as|have|verb> <envie|desire|object>. = We can go out if you feel like it.
    lesson: pronoun-en
  humeur:
    noun: humeur = mood
    gender: f
    article: l'
    forms: { plural: humeurs }
    note: Humour, as in jokes, is *l'humour*.
    example: <Il|he|subject> <est|is|verb> <rarement|rarely|time> <de bonne humeur|of good mood|complement> <le matin|the morning|time>. = He's rarely in a good mood in the morning.
    lesson: adverbs
  manquer:
    verb: manquer = to be missed, to be lacking, to miss
    forms: { I: manque, we: manquons, past participle: manqué }
    note: The person who is missed is the subject, so *tu me manques* means "I miss you".
    example: <Ma famille|my family|subject> <me|to me|recipient> <manque|is missing|verb>. = I miss my family.
    lesson: manquer-and-plaire
  plaire:
    verb: plaire = to please, to appeal to
    forms: { he or she: plaît, they: plaisent, past participle: plu }
    example: <Ton cadeau|your present|subject> <lui|to her|recipient> <a plu|has pleased|verb> ? = Did she like your present?
    lesson: manquer-and-plaire
  se-disputer:
    verb: se disputer = to argue, to quarrel
    forms: { I: me dispute, we: nous disputons, past participle: disputé }
    example: <Ils|they|subject> <se disputent|argue|verb> <souvent|often|time> <à cause de l'argent|because of the money|detail>. = They often argue because of money.
    lesson: expressing-cause
  se-marier:
    verb: se marier = to get married
    forms: { I: me marie, we: nous marions, past participle: marié }
    note: To marry someone is *se marier avec quelqu'un*.
    example: <Il|it|subject> <neigeait|was snowing|verb> <le jour|the day|time> <où|when|connector> <nous|we|subject> <nous sommes mariés|got married|verb>. = It was snowing on the day we got married.
    lesson: relative-ou
  s-inquieter:
    verb: s'inquiéter = to worry
    forms: { I: m'inquiète, we: nous inquiétons, past participle: inquiété }
    example: <Appelle|call|verb> <ta mère|your mother|object> <pour qu'|so that|connector><elle|she|subject> <ne|not|negation> <s'inquiète|worries|verb> <pas|not|negation>. = Call your mother so that she doesn't worry.
    lesson: expressing-purpose
  s-excuser:
    verb: s'excuser = to apologise
    forms: { I: m'excuse, we: nous excusons, past participle: excusé }
    example: <À ta place|in your place|detail>, <je|I|subject> <m'excuserais|would apologise|verb>. = If I were you, I'd apologise.
    lesson: conditional
  mentir:
    verb: mentir = to lie, to tell a lie
    forms: { I: mens, we: mentons, past participle: menti }
    example: <J'|I|subject><ai compris|understood|verb> <qu'|that|connector><il|he|subject> <avait menti|had lied|verb>. = I realised that he had lied.
    lesson: pluperfect
  promettre:
    verb: promettre = to promise
    forms: { I: promets, we: promettons, past participle: promis }
    example: <Je|I|subject> <serai|will be|verb> <à l'heure|on time|complement>, <je|I|subject> <te|to you|recipient> <le|it|object> <promets|promise|verb>. = I'll be on time, I promise.
    lesson: double-pronouns
  remercier:
    verb: remercier = to thank
    forms: { I: remercie, we: remercions, past participle: remercié }
    example: <Remercie|thank|verb>-<les|them|object> <de ma part|from my part|detail>. = Thank them for me.
    lesson: imperative-with-pronouns
  embrasser:
    verb: embrasser = to kiss
    forms: { I: embrasse, we: embrassons, past participle: embrassé }
    note: To hug someone is *prendre quelqu'un dans ses bras*.
    example: <Elle|she|subject> <a embrassé|kissed|verb> <ses enfants|her children|object> <avant de partir|before leaving|time>. = She kissed her children before leaving.
    lesson: avant-de-and-apres
  regretter:
    verb: regretter = to regret, to be sorry
    forms: { I: regrette, we: regrettons, past participle: regretté }
    example: <Je|I|subject> <regrette|regret|verb> <que|that|connector> <vous|you|subject> <partiez|leave|verb> <si tôt|so early|time>. = I'm sorry that you're leaving so early.
    lesson: subjunctive-emotions
  partager:
    verb: partager = to share
    forms: { I: partage, we: partageons, past participle: partagé }
    example: <Mon fils|my son|subject> <refuse|refuses|verb> <de partager ses jouets|to share his toys|object>. = My son refuses to share his toys.
    lesson: verbs-with-a-and-de
  fier:
    adjective: fier = proud
    forms: { feminine: fière }
    note: The final r is pronounced, as in *hier*.
    example: <C'|it|subject><est|is|verb> <un résultat|a result|complement> <dont|of which|connector> <tu|you|subject> <peux être|can be|verb> <fier|proud|complement>. = It's a result you can be proud of.
    lesson: relative-dont
  decu:
    adjective: déçu = disappointed
    forms: { feminine: déçue }
    example: <Elle|she|subject> <est|is|verb> <déçue|disappointed|complement> <que|that|connector> <tu|you|subject> <ne|not|negation> <viennes|come|verb> <pas|not|negation>. = She's disappointed that you aren't coming.
    lesson: subjunctive-emotions
  jaloux:
    adjective: jaloux = jealous
    forms: { feminine: jalouse }
    example: <Je|I|subject> <ne|not|negation> <suis|am|verb> <ni|neither|negation> <jaloux|jealous|complement> <ni|nor|negation> <fâché|angry|complement>. = I'm neither jealous nor angry.
    lesson: ne-que-ni-aucun
  sensible:
    adjective: sensible = sensitive
    forms: { feminine: sensible }
    note: For "sensible", use *raisonnable* or *sensé*.
    example: <C'|it|subject><est|is|verb> <un enfant|a child|complement> <extrêmement|extremely|detail> <sensible|sensitive|complement>. = He's an extremely sensitive child.
    lesson: adverbs
  amoureux:
    adjective: amoureux = in love
    forms: { feminine: amoureuse }
    example: <Je|I|subject> <ne|not|negation> <crois|believe|verb> <pas|not|negation> <qu'|that|connector><il|he|subject> <soit|is|verb> <amoureux d'elle|in love of her|complement>. = I don't think he's in love with her.
    lesson: subjunctive-doubt
  honnete:
    adjective: honnête = honest
    forms: { feminine: honnête }
    example: <Il faut|it is necessary|verb> <que|that|connector> <je|I|subject> <sois|be|verb> <honnête|honest|complement> <avec toi|with you|detail>. = I have to be honest with you.
    lesson: irregular-subjunctive
