tables:
  accented:
    - nao>não sao>são voce>você voces>vocês tambem>também entao>então amanha>amanhã portugues>português
    - pairs: '@lexicon.accented'
      except: '@lexicon.foreign @pack.name avo avos bebe vitoria gloria'
  lookalike: [cafe>café, { pairs: '@lexicon.accented', only: '@lexicon.foreign' }]

rules:
  missing-accent:
    pattern: '[{accented}]'
    unless: ['{capitalized} {name}', '(chamo/chama) {word}']
    replacement: '{accented(old)}'
    reason: 'This word needs its written mark: *{new}*, not *{old}*.'
    lesson: ser-and-pronouns
    wrong: Voce nao fala. → Você não fala.
    right: Esta casa e a minha. | Que ideia!

  missing-accent-on-lookalike:
    pattern: (um/uma/meu/minha/seu/sua/quero/de) [{lookalike}] (@clause-end/é/com/por)
    replacement: '{lookalike(old)}'
    reason: In Portuguese this word is written *{new}*, not *{old}*.
    lesson: ser-and-pronouns
    wrong: Quero um cafe. → Quero um café.
    right: Como se diz cafe?
