level: A1
words:
  hola:
    expression: hola = hello
    note: The *h* is silent.
    example: <Hola|hello|expression>, <soy|I am|verb> <Daniela|Daniela|complement>. = Hello, I'm Daniela.
    lesson: ser-and-pronouns
  adios:
    expression: adiós = goodbye
    example: <Adiós|goodbye|expression>, <voy|I go|verb> <a clase|to class|place>. = Bye, I'm going to class.
    lesson: ir-and-near-future
  gracias:
    expression: gracias = thank you
    note: To thank someone for something, say *gracias por*, never *gracias para*.
    example: <Gracias|thanks|expression>, <usted|you|subject> <es|are|verb> <muy amable|very kind|complement>. = Thank you, you're very kind.
    lesson: ser-and-pronouns
  por-favor:
    expression: por favor = please
    example: ¿<Puedes repetir|can you repeat|verb>, <por favor|please|expression>? = Can you say that again, please?
    lesson: stem-changing-verbs
  perdon:
    expression: perdón = sorry, excuse me
    note: To get past someone, say *con permiso* instead.
    example: <Perdón|pardon|expression>, ¿<qué hora|what hour|question> <es|is it|verb>? = Excuse me, what time is it?
    lesson: telling-time
  tambien:
    adverb: también = also, too
    example: <Nosotros|we|subject> <también|also|detail> <somos|are|verb> <de Canadá|from Canada|place>. = We're from Canada too.
    lesson: ser-and-pronouns
  pero:
    conjunction: pero = but
    example: <Tengo|I have|verb> <frío|cold|object>, <pero|but|connector> <no|not|negation> <tengo|I have|verb> <suéter|sweater|object>. = I'm cold, but I don't have a sweater.
    lesson: tener
  porque:
    conjunction: porque = because
    note: As two words with an accent, *por qué* means "why".
    example: <Estudio|I study|verb> <español|Spanish|object> <porque|because|connector> <trabajo|I work|verb> <en Monterrey|in Monterrey|place>. = I study Spanish because I work in Monterrey.
    lesson: present-ar
  donde:
    adverb: dónde = where
    example: ¿<De dónde|from where|question> <son|are|verb> <ustedes|you all|subject>? = Where are you all from?
    lesson: question-words
  cuando:
    adverb: cuándo = when
    example: ¿<Cuándo|when|question> <llegan|arrive|verb> <tus papás|your parents|subject>? = When do your parents arrive?
    lesson: question-words
  como:
    adverb: cómo = how
    note: Without the accent, *como* means "like", "as" or "I eat".
    example: ¿<Cómo|how|question> <está|is|verb> <tu mamá|your mum|subject>? = How is your mum?
    lesson: written-accents
  quien:
    pronoun: quién = who
    forms: { plural: quiénes }
    example: ¿<Quién|who|question> <es|is|verb> <la chica de la foto|the girl of the photo|subject>? = Who is the girl in the photo?
    lesson: question-words
  cuanto:
    pronoun: cuánto = how much
    forms: { feminine: cuánta, plural: cuántos }
    example: ¿<Cuánto|how much|question> <es|is it|verb> <por persona|per person|detail>? = How much is it per person?
    lesson: question-words
  bien:
    adverb: bien = well, fine
    note: To say how you are, use *estoy bien*, never *soy bien*.
    example: <Todos|all|subject> <estamos|we are|verb> <bien|well|complement>, <gracias|thanks|expression>. = We're all fine, thanks.
    lesson: estar
  mal:
    adverb: mal = badly, wrong
    example: <Duermo|I sleep|verb> <mal|badly|detail> <en los aviones|in the planes|place>. = I sleep badly on planes.
    lesson: stem-changing-verbs
  muy:
    adverb: muy = very
    example: <Tus amigas|your friends|subject> <son|are|verb> <muy simpáticas|very nice|complement>. = Your friends are very nice.
    lesson: adjective-agreement
  mas:
    adverb: más = more
    example: ¿<Hay|are there|verb> <más tortillas|more tortillas|object>? = Are there any more tortillas?
    lesson: hay-and-numbers
  algo:
    pronoun: algo = something
    example: ¿<Quieres|do you want|verb> <algo de tomar|something to drink|object>? = Would you like something to drink?
    lesson: stem-changing-verbs
  mucho:
    adverb: mucho = a lot
    example: <Me|to me|recipient> <gusta|is pleasing|verb> <mucho|a lot|detail> <este lugar|this place|subject>. = I really like this place.
    lesson: gustar
  otro:
    adjective: otro = other, another
    forms: { feminine: otra, plural: otros }
    note: It takes no *un* or *una* in front, so "another coffee" is *otro café*.
    example: <Necesito|I need|verb> <otra cuchara|another spoon|object>. = I need another spoon.
    lesson: adjective-agreement
