level: A1
words:
  famille:
    noun: famille = family
    gender: f
    article: la
    forms: { plural: familles }
    example: <Ma famille|my family|subject> <habite|lives|verb> <au Canada|in the Canada|place>. = My family lives in Canada.
    lesson: countries-and-cities
  mere:
    noun: mère = mother
    gender: f
    article: la
    forms: { plural: mères }
    example: <Sa mère|his mother|subject> <est|is|verb> <italienne|Italian|complement>. = His mother is Italian.
    lesson: possessive-adjectives
  pere:
    noun: père = father
    gender: m
    article: le
    forms: { plural: pères }
    example: <Mon père|my father|subject> <cuisine|cooks|verb> <très bien|very well|detail>. = My father cooks very well.
    lesson: er-verbs
  frere:
    noun: frère = brother
    gender: m
    article: le
    forms: { plural: frères }
    example: <Tu|you|subject> <as|have|verb> <un frère|a brother|object> ? = Do you have a brother?
    lesson: yes-no-questions
  soeur:
    noun: sœur = sister
    gender: f
    article: la
    forms: { plural: sœurs }
    example: <C'|this|subject><est|is|verb> <ma petite sœur|my little sister|complement>. = This is my little sister.
    lesson: adjective-position
  fils:
    noun: fils = son
    gender: m
    article: le
    forms: { plural: fils }
    note: The l is silent and the s is pronounced, so it sounds like "feess".
    example: <Notre fils|our son|subject> <a|has|verb> <six ans|six years|object>. = Our son is six.
    lesson: avoir
  fille:
    noun: fille = girl, daughter
    gender: f
    article: la
    forms: { plural: filles }
    note: After a possessive, as in *ma fille*, it means "daughter".
    example: <Leur fille|their daughter|subject> <étudie|studies|verb> <à Lille|in Lille|place>. = Their daughter is studying in Lille.
    lesson: possessive-adjectives
  garcon:
    noun: garçon = boy
    gender: m
    article: le
    forms: { plural: garçons }
    example: <Les garçons|the boys|subject> <sont|are|verb> <dans le jardin|in the garden|place>. = The boys are in the garden.
    lesson: plurals
  enfant:
    noun: enfant = child
    gender: m
    article: l'
    forms: { plural: enfants }
    example: <Nous|we|subject> <n'|not|negation><avons|have|verb> <pas|not|negation> <d'enfants|any children|object>. = We don't have any children.
    lesson: de-after-negation
  homme:
    noun: homme = man
    gender: m
    article: l'
    forms: { plural: hommes }
    example: <Qui|who|question> <est|is|verb> <l'homme|the man|subject> <sur la photo|on the photo|place> ? = Who is the man in the photo?
    lesson: question-words
  femme:
    noun: femme = woman, wife
    gender: f
    article: la
    forms: { plural: femmes }
    note: The first e is pronounced like an a, so it rhymes with *madame*.
    example: <Je|I|subject> <voyage|travel|verb> <avec ma femme|with my wife|detail>. = I'm travelling with my wife.
    lesson: possessive-adjectives
  mari:
    noun: mari = husband
    gender: m
    article: le
    forms: { plural: maris }
    example: <Son mari|her husband|subject> <ne|not|negation> <parle|speaks|verb> <pas|not|negation> <anglais|English|object>. = Her husband doesn't speak English.
    lesson: negation
  ami:
    noun: ami = friend
    gender: m
    article: l'
    forms: { plural: amis, feminine: amie }
    example: <Nous|we|subject> <allons inviter|are going to invite|verb> <des amis|some friends|object>. = We're going to invite some friends.
    lesson: near-future
  parent:
    noun: parent = parent, relative
    gender: m
    article: le
    forms: { plural: parents }
    example: <Mes parents|my parents|subject> <arrivent|arrive|verb> <demain|tomorrow|time>. = My parents arrive tomorrow.
    lesson: possessive-adjectives
  grand-mere:
    noun: grand-mère = grandmother
    gender: f
    article: la
    forms: { plural: grands-mères }
    note: In this word *grand* takes no feminine e.
    example: <Ma grand-mère|my grandmother|subject> <adore|adores|verb> <les roses|the roses|object>. = My grandmother loves roses.
    lesson: er-verbs
  grand-pere:
    noun: grand-père = grandfather
    gender: m
    article: le
    forms: { plural: grands-pères }
    example: <Ton grand-père|your grandfather|subject> <a|has|verb> <quel âge|what age|question> ? = How old is your grandfather?
    lesson: question-words
  bebe:
    noun: bébé = baby
    gender: m
    article: le
    forms: { plural: bébés }
    note: Masculine even when the baby is a girl.
    example: <Le bébé|the baby|subject> <a|has|verb> <trois mois|three months|object>. = The baby is three months old.
    lesson: avoir
  nom:
    noun: nom = name, surname
    gender: m
    article: le
    forms: { plural: noms }
    note: On a form, *nom* asks for your surname.
    example: <Quel|what|question> <est|is|verb> <votre nom|your name|subject> ? = What is your name?
    lesson: question-words
  prenom:
    noun: prénom = first name
    gender: m
    article: le
    forms: { plural: prénoms }
    example: <C'|it|subject><est|is|verb> <un joli prénom|a pretty first name|complement>. = That's a pretty name.
    lesson: adjective-position
  personne:
    noun: personne = person
    gender: f
    article: la
    forms: { plural: personnes }
    note: The noun is feminine even when the person is a man.
    example: <Je|I|subject> <voudrais|would like|verb> <une table|a table|object> <pour quatre personnes|for four people|detail>. = I'd like a table for four.
    lesson: numbers
  voisin:
    noun: voisin = neighbour
    gender: m
    article: le
    forms: { plural: voisins, feminine: voisine }
    example: <Nos voisins|our neighbours|subject> <sont|are|verb> <très gentils|very kind|complement>. = Our neighbours are very kind.
    lesson: adjective-agreement
  etudiant:
    noun: étudiant = student
    gender: m
    article: l'
    forms: { plural: étudiants, feminine: étudiante }
    note: Used for higher education. A school pupil is *un élève*.
    example: <Il|he|subject> <est|is|verb> <étudiant|student|complement> <à Rennes|in Rennes|place>. = He's a student in Rennes.
    lesson: etre-and-pronouns
  professeur:
    noun: professeur = teacher
    gender: m
    article: le
    forms: { plural: professeurs, feminine: professeure }
    note: Used for secondary school teachers too, and often shortened to *prof*.
    example: <Le professeur|the teacher|subject> <est|is|verb> <de Marseille|from Marseille|place>. = The teacher is from Marseille.
    lesson: etre-and-pronouns
  medecin:
    noun: médecin = doctor
    gender: m
    article: le
    forms: { plural: médecins }
    note: This is the person. The science is *la médecine*.
    example: <Tu|you|subject> <dois aller|must go|verb> <chez le médecin|to the doctor's|place>. = You must go to the doctor.
    lesson: vouloir-pouvoir-devoir
  chien:
    noun: chien = dog
    gender: m
    article: le
    forms: { plural: chiens, feminine: chienne }
    example: <Votre chien|your dog|subject> <est|is|verb> <adorable|adorable|complement> ! = Your dog is adorable!
    lesson: possessive-adjectives
  chat:
    noun: chat = cat
    gender: m
    article: le
    forms: { plural: chats }
    example: <Elle|she|subject> <a|has|verb> <deux chats|two cats|object>. = She has two cats.
    lesson: avoir
  travail:
    noun: travail = work, job
    gender: m
    article: le
    forms: { plural: travaux }
    note: It never means "travel". The plural often means building work or roadworks.
    example: <Je|I|subject> <vais|go|verb> <au travail|to the work|place> <à pied|on foot|detail>. = I walk to work.
    lesson: aller-and-contractions
  age:
    noun: âge = age
    gender: m
    article: l'
    forms: { plural: âges }
    example: <Nous|we|subject> <avons|have|verb> <le même âge|the same age|object>. = We're the same age.
    lesson: avoir
