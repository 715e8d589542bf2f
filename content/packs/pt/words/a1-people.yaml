level: A1
words:
  mae:
    noun: mãe = mother
    gender: f
    article: a
    forms: { plural: mães }
    example: <Minha mãe|my mother|subject> <mora|lives|verb> <em Belém|in Belém|place>. = My mother lives in Belém.
    lesson: possessives
  pai:
    noun: pai = father
    gender: m
    article: o
    forms: { plural: pais }
    note: The plural *pais* means "parents"; *parentes* are relatives.
    example: <O pai dela|the father of her|subject> <é|is|verb> <motorista|driver|complement>. = Her father is a driver.
    lesson: possessives
  filho:
    noun: filho = son, child
    gender: m
    article: o
    forms: { plural: filhos }
    example: <Você|you|subject> <tem|have|verb> <filhos|children|object>? = Do you have children?
    lesson: ter-and-numbers
  filha:
    noun: filha = daughter
    gender: f
    article: a
    forms: { plural: filhas }
    example: <Nossa filha|our daughter|subject> <tem|has|verb> <seis anos|six years|object>. = Our daughter is six.
    lesson: ter-and-numbers
  irmao:
    noun: irmão = brother
    gender: m
    article: o
    forms: { plural: irmãos }
    example: <Meus irmãos|my brothers|subject> <são|are|verb> <professores|teachers|complement>. = My brothers are teachers.
    lesson: plurals
  irma:
    noun: irmã = sister
    gender: f
    article: a
    forms: { plural: irmãs }
    example: <Essa|this|subject> <é|is|verb> <a minha irmã|my sister|complement>. = This is my sister.
    lesson: demonstratives
  avo:
    noun: avó = grandmother
    gender: f
    article: a
    forms: { plural: avós }
    note: The accent tells *avó*, with an open vowel, from *avô*, "grandfather", with a closed one.
    example: <Minha avó|my grandmother|subject> <faz|makes|verb> <pão de queijo|bread of cheese|object>. = My grandmother makes cheese bread.
    lesson: querer-poder-fazer
  familia:
    noun: família = family
    gender: f
    article: a
    forms: { plural: famílias }
    example: <Minha família|my family|subject> <é|is|verb> <da Bahia|from Bahia|place>. = My family is from Bahia.
    lesson: contractions
  amigo:
    noun: amigo = friend
    gender: m
    article: o
    forms: { plural: amigos }
    example: <Vou jantar|I am going to dine|verb> <com um amigo|with a friend|detail>. = I'm going to have dinner with a friend.
    lesson: ir-and-future
  homem:
    noun: homem = man
    gender: m
    article: o
    forms: { plural: homens }
    example: <Quem|who|question> <é|is|verb> <aquele homem|that man|subject>? = Who is that man?
    lesson: question-words
  mulher:
    noun: mulher = woman, wife
    gender: f
    article: a
    forms: { plural: mulheres }
    example: <Aquela mulher|that woman|subject> <trabalha|works|verb> <no banco|at the bank|place>. = That woman works at the bank.
    lesson: demonstratives
  crianca:
    noun: criança = child
    gender: f
    article: a
    forms: { plural: crianças }
    note: Always feminine, even when the child is a boy.
    example: <As crianças|the children|subject> <estão brincando|are playing|verb>. = The children are playing.
    lesson: present-continuous
  pessoa:
    noun: pessoa = person
    gender: f
    article: a
    forms: { plural: pessoas }
    example: <Tem|is there|verb> <mesa|table|object> <para duas pessoas|for two people|detail>? = Is there a table for two?
    lesson: ter-and-numbers
  nome:
    noun: nome = name
    gender: m
    article: o
    forms: { plural: nomes }
    example: <Qual|which|question> <é|is|verb> <o nome dele|the name of him|subject>? = What is his name?
    lesson: question-words
  marido:
    noun: marido = husband
    gender: m
    article: o
    forms: { plural: maridos }
    example: <Meu marido|my husband|subject> <cozinha|cooks|verb> <bem|well|detail>. = My husband cooks well.
    lesson: present-ar
  namorada:
    noun: namorada = girlfriend
    gender: f
    article: a
    forms: { plural: namoradas }
    example: <A namorada dele|the girlfriend of him|subject> <é|is|verb> <argentina|Argentinian|complement>. = His girlfriend is Argentinian.
    lesson: possessives
  professor:
    noun: professor = teacher
    gender: m
    article: o
    forms: { plural: professores }
    note: Used for any teacher, from primary school up. A woman is a *professora*.
    example: <Ele|he|subject> <é|is|verb> <professor de inglês|teacher of English|complement>. = He is an English teacher.
    lesson: ser-and-pronouns
  medico:
    noun: médico = doctor
    gender: m
    article: o
    forms: { plural: médicos }
    example: <Preciso|I need|verb> <de um médico|of a doctor|object>. = I need a doctor.
    lesson: gostar-de
  cachorro:
    noun: cachorro = dog
    gender: m
    article: o
    forms: { plural: cachorros }
    example: <O cachorro|the dog|subject> <está|is|verb> <com sede|with thirst|complement>. = The dog is thirsty.
    lesson: estar
  gato:
    noun: gato = cat
    gender: m
    article: o
    forms: { plural: gatos }
    example: <O gato|the cat|subject> <está dormindo|is sleeping|verb> <no sofá|on the sofa|place>. = The cat is sleeping on the sofa.
    lesson: present-continuous
