level: B2
title: Debating tourism and rents
setting: A long after-dinner conversation in the Roma neighbourhood of Mexico City.
partner: { name: Emilio, role: journalist and friend }
goals:
  give-opinion: Give your opinion with a reason
  concede-point: Concede a point while holding your position
  propose-measure: Say what you would do if you were in charge
phrases:
  - <No|not|negation> <creo|I believe|verb> <que sea tan sencillo|that it is so simple|object>. = I don't think it's that simple.
  - <Aunque tengas razón|even if you are right|detail>, <hay|there are|verb> <otros factores|other factors|object>. = Even if you're right, there are other factors.
  - <Lo que falta|what is lacking|subject> <es|is|verb> <vivienda|housing|complement>. = What's lacking is housing.
  - <Si dependiera de mí|if it depended on me|detail>, <pondría|I would put|verb> <límites|limits|object>. = If it were up to me, I'd set limits.
dialogue:
  - partner: <Este barrio|this neighbourhood|subject> <se ha vuelto|has become|verb> <carísimo|very expensive|complement>. ¿<No|not|negation> <crees|do you believe|verb> <que es culpa del turismo|that it is the fault of tourism|object>? = This neighbourhood has become so expensive. Don't you think tourism is to blame?
  - learner: <Dudo|I doubt|verb> <que sea la única causa|that it is the only cause|object>, <ya que|since|connector> <se construye|is built|verb> <muy poca vivienda|very little housing|subject>. = I doubt it's the only cause, since very little housing gets built.
    goal: give-opinion
  - partner: <Pues|well|connector> <a mi vecina|to my neighbour|recipient> <le|to her|recipient> <pidieron|they asked|verb> <que se fuera|that she leave|object> <para alojar turistas|to lodge tourists|detail>. = Well, my neighbour was asked to leave so they could put up tourists.
  - learner: <Reconozco|I admit|verb> <que es injusto|that it is unfair|object>. <Aun así|even so|connector>, <muchas familias|many families|subject> <viven|live|verb> <del turismo|from tourism|detail>. = I admit that's unfair. Even so, many families make their living from tourism.
    goal: concede-point
  - partner: <Sí|yes|expression>, <pero|but|connector> <por mucho que trabajen|however much they work|detail>, <no|not|negation> <pueden vivir|they can live|verb> <aquí|here|place>. ¿<Tú|you|subject> <qué|what|question> <harías|would do|verb>? = Yes, but however hard they work, they can't live here. What would you do?
  - learner: <Si dependiera de mí|if it depended on me|detail>, <cobraría|I would charge|verb> <un impuesto que financiara vivienda|a tax that would fund housing|object>. = If it were up to me, I'd charge a tax that would fund housing.
    goal: propose-measure
  - partner: <Funcionaría|it would work|verb>, <siempre y cuando|as long as|connector> <el dinero|the money|subject> <llegara|arrived|verb> <a los vecinos|to the residents|recipient>. = It would work, as long as the money reached the residents.
  - learner: <Por eso|for that reason|connector> <deberían ser|it should be|verb> <ellos|they|subject> <quienes lo administraran|who managed it|complement>. = That's why they should be the ones to manage it.
  - partner: <Ojalá|if only|expression> <alguien|someone|subject> <lo|it|object> <hubiera propuesto|had proposed|verb> <hace diez años|ten years ago|time>. = If only someone had proposed that ten years ago.
  - learner: <Ya que eres periodista|since you are a journalist|detail>, <podrías escribir|you could write|verb> <sobre eso|about that|detail>. = Since you're a journalist, you could write about it.
  - partner: <Lo|it|object> <haré|I will do|verb>, <con tal de que|provided that|connector> <me|me|object> <dejes citarte|you let quote you|verb>. = I will, provided you let me quote you.
