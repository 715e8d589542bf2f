level: B1
title: Seeing a doctor
setting: A clinic in San José, Costa Rica. You hurt your ankle on a hike yesterday.
partner: { name: Elena Vargas, role: doctor }
goals:
  explain-accident: Explain how it happened
  report-treatment: Say what you have done about it so far
  ask-recovery: Ask when you can be active again
phrases:
  - <Me torcí|I twisted|verb> <el tobillo|the ankle|object>. = I twisted my ankle.
  - <Estaba bajando|I was going down|verb> <cuando|when|connector> <me resbalé|I slipped|verb>. = I was on my way down when I slipped.
  - <Me|on myself|recipient> <he puesto|I have put|verb> <hielo|ice|object>. = I've put ice on it.
  - <Sigue|it continues|verb> <hinchado|swollen|complement>. = It's still swollen.
  - ¿<Cuándo|when|question> <podré volver a correr|will I be able to run again|verb>? = When will I be able to run again?
dialogue:
  - partner: <Buenos días|good days|expression>, <tome asiento|take a seat|expression>. ¿<Qué|what|question> <le|to you|recipient> <pasó|happened|verb>? = Good morning, have a seat. What happened to you?
  - learner: <Bajaba|I was going down|verb> <por un sendero|along a trail|place> <cuando|when|connector> <me resbalé|I slipped|verb> <y|and|connector> <me torcí|I twisted|verb> <el tobillo|the ankle|object>. = I was going down a trail when I slipped and twisted my ankle.
    goal: explain-accident
  - partner: <Está|it is|verb> <bastante hinchado|quite swollen|complement>. ¿<Ha tomado|have you taken|verb> <algo|something|object> <para el dolor|for the pain|detail>? = It's quite swollen. Have you taken anything for the pain?
  - learner: <Solo|only|detail> <me|on myself|recipient> <he puesto|I have put|verb> <hielo|ice|object>, <pero|but|connector> <me|to me|recipient> <sigue doliendo|it keeps hurting|verb>. = I've only put ice on it, but it still hurts.
    goal: report-treatment
  - partner: <No|not|negation> <creo|I believe|verb> <que esté roto|that it is broken|object>. <Parece|it seems|verb> <un esguince leve|a mild sprain|complement>. = I don't think it's broken. It looks like a mild sprain.
  - learner: <Qué alivio|what a relief|expression>. ¿<Cuándo|when|question> <podré volver a correr|will I be able to run again|verb>? = What a relief. When will I be able to run again?
    goal: ask-recovery
  - partner: <En unas tres semanas|in about three weeks|time>. <Por ahora|for now|time> <es|it is|verb> <importante|important|complement> <que descanse|that you rest|subject>. = In about three weeks. For now it's important that you rest.
  - learner: ¿<Es|is it|verb> <necesario|necessary|complement> <que use una venda|that I use a bandage|subject>? = Do I need to wear a bandage?
  - partner: <Sí|yes|expression>, <pero|but|connector> <no|not|negation> <duerma|sleep|verb> <con ella|with it|detail>. = Yes, but don't sleep in it.
  - learner: <Entendido|understood|expression>. ¿<Tengo que regresar|do I have to return|verb>? = Understood. Do I have to come back?
  - partner: <Venga|come|verb> <el viernes|the Friday|time> <para que veamos cómo sigue|so that we see how it goes on|detail>. = Come on Friday so we can see how it's doing.
