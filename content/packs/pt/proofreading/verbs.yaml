sets:
  infinitive:
    words: '@pack.verb ser ir ter dançar cantar nadar cozinhar viajar ler'
    matching: r$
  given-name: ana maria joão pedro paulo carlos josé lucas júlia marcos

tables:
  estar: sou>estou somos>estamos é>está
  ter: sou>tenho estou>tenho somos>temos é>tem
  future-subjunctive: >
    ter>tiver ser>for ir>for estar>estiver fazer>fizer poder>puder querer>quiser saber>souber
    dizer>disser trazer>trouxer dar>der
  conhecer: sei>conheço sabe>conhece sabemos>conhecemos
  person: eu>eu você>ele ele>ele ela>ele nós>nos eles>eles elas>eles vocês>eles gente>ele

paradigms:
  present:
    columns: eu ele nos eles
    rows:
      - sou é somos são
      - estou está estamos estão
      - tenho tem temos têm
      - vou vai vamos vão
      - quero quer queremos querem
      - posso pode podemos podem
      - falo fala falamos falam
      - moro mora moramos moram
      - gosto gosta gostamos gostam
      - trabalho trabalha trabalhamos trabalham
      - estudo estuda estudamos estudam
      - preciso precisa precisamos precisam

rules:
  estar-com:
    pattern: '(^/eu/nós/,) (não) [sou/somos] com (muita/muito/) {noun = fome/sede/sono/frio/calor/medo/pressa/saudade}'
    replacement: '{estar(old)}'
    reason: '*Com {noun}* is a passing state, so it takes *{new}*, not *{old}*.'
    lesson: ser-vs-estar
    wrong: Sou com fome. → Estou com fome.
    right: É com medo que ele fala.

  age-with-ter:
    pattern:
      - '[sou/estou/somos] @number anos (@clause-end/de idade)'
      - ^ (ele/ela/você) [é] @number anos @clause-end
    unless: estou @number anos ,
    replacement: '{ter(old)}'
    reason: 'Age is something you have in Portuguese: *{new}*, not *{old}*.'
    lesson: ter-and-numbers
    wrong: Sou 20 anos. → Tenho 20 anos.
    right: Sou dois anos mais velho. | Estou com 20 anos. | Estou dois anos, depois volto.

  gostar-de:
    pattern: '(^/,/mas) (eu/você/ele/ela/nós/eles/) (não/também/) [(gosto/gosta/gostamos/gostam) (muito)] ({next: class !time-noun}/{next: infinitive})'
    unless: (mãe/pai/amigo/amiga/filho/filha/professor/professora) @clause-end
    replacement: '{old} de'
    reason: '*Gostar* needs *de* before what is liked: *{new} {next}*.'
    lesson: gostar-de
    wrong: Gosto café. → Gosto de café. | Eu gosto muito dançar. → Eu gosto muito de dançar.
    right: É um gosto conhecer você. | Gosto muito.

  future-subjunctive:
    pattern: '{conjunction = quando/se} (eu/você/ele/ela/a gente) (não) [{future-subjunctive}]'
    replacement: '{future-subjunctive(old)}'
    reason: 'After *{conjunction}*, a future event takes *{new}*, not the infinitive *{old}*.'
    lesson: future-subjunctive
    wrong: Quando eu ter tempo, viajo. → Quando eu tiver tempo, viajo.
    right: Quando eu chegar, ligo. | É para eu fazer.

  knowing-a-person:
    pattern: '[sei/sabe/sabemos] (a/o) {person: word given-name} $'
    unless: sabe ... ?
    replacement: '{conhecer(old)}'
    reason: 'Knowing a person such as *{person}* is *conhecer*: *{new}*.'
    lesson: saber-vs-conhecer
    wrong: Sei a Ana. → Conheço a Ana.
    right: Sei a resposta. | Sabe a Ana?

  verb-after-pronoun:
    pattern:
      - '^ {pronoun: person} (não/também/) [{present}]'
      - ^ a {pronoun = gente} (não) [{present}]
    unless:
      - ^ gente
      - é (que/quem)
      - '{word} (tem/é) ... que {word} {word}'
      - pode ser
      # The pronoun is a topic or a mentioned word.
      - é (melhor/a {word} vez/(um) (pronome/plural/singular))
      - sou eu
      - (ele/ela/você/eles/elas/vocês) (não) (quero/tenho certeza (de)) que
      - tem (hora/horas/dia/dias) que
    replacement: '{present(old, person(pronoun))}'
    reason: With *{pronoun}* the verb is *{new}*, not *{old}*.
    lesson: present-ar
    wrong: Eu fala inglês. → Eu falo inglês. | A gente vamos. → A gente vai.
    right: >
      Eu é que sei. |
      Gente, vamos! |
      Eu é a primeira vez. |
      Ele sou eu. |
      Ela tenho certeza que vem. |
      Nós é plural.
