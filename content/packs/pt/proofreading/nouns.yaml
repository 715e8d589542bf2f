# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - « ... »
  - (se diz/diz-se/se escreve/escreve-se/o correto é/o certo é/que significa) ... $

sets:
  masculine-noun:
    words: >
      @pack.noun.m problema tema sistema programa idioma clima mapa cinema filme hotel parque museu
      banco apartamento computador telefone menino tio primo vinho chá minuto número jogo avião trem
    except: presente
  feminine-noun:
    words: >
      @pack.noun.f amiga menina tia prima professora aula música foto língua palavra pergunta
      universidade estação bicicleta camisa pizza maçã banana gata flor árvore
    except: laranja cabeça
  singular-noun: '@masculine-noun @feminine-noun'
  # Nouns that are also a verb form, before which o, a, os and as can be pronouns.
  verb-like: conta contas cozinha pesquisa pergunta perguntas trabalho almoço sonho caminho acordo emprego desafio jogo filme vaga renda
  number-word: dois duas três quatro cinco seis sete oito nove dez onze doze quinze vinte trinta quarenta cem
  count-digits: { matching: '^([2-9]|[1-9]\d\d?)$' }
  # Nouns whose article tells the sex of the person meant.
  person-noun: amigo amiga menino menina professor professora médico filho filha tio tia primo prima vizinho namorada homem mulher
  ambiguous-determiner: a nos esta estas nossa
  infinitive-shaped: { matching: '([aeiô]r(em|mos)?|[áê]-l[oa]s?)$' }
  time-noun: dia noite manhã tarde semana mês ano sábado domingo vez hora

tables:
  plural:
    - '@pack.noun.plural hotel>hotéis avião>aviões estação>estações trem>trens'
    - { words: '@singular-noun', rewrite: 'r$>res ([aeouáã])$>$1s' }
  masculine-plural: { pairs: '@plural', only: '@masculine-noun', except: ônibus }
  feminine-plural: { pairs: '@plural', only: '@feminine-noun', except: avó }
  class:
    - { words: '@masculine-noun', except: ônibus, value: ms }
    - { words: '@feminine-noun', value: fs }
    - { valuesOf: masculine-plural, except: pais, value: mp }
    - { valuesOf: feminine-plural, value: fp }
  class-name: ms>masculine_singular fs>feminine_singular mp>masculine_plural fp>feminine_plural
  contraction: >
    em+o>no em+a>na em+os>nos em+as>nas de+o>do de+a>da de+os>dos de+as>das a+o>ao a+os>aos
    por+o>pelo por+a>pela por+os>pelos por+as>pelas

paradigms:
  determiner:
    columns: ms fs mp fp
    rows:
      - o a os as
      - um uma uns umas
      - meu minha meus minhas
      - seu sua seus suas
      - nosso nossa nossos nossas
      - este esta estes estas
      - esse essa esses essas
      - do da dos das
      - no na nos nas
      - '- - dois duas'
  adjective:
    columns: ms fs mp fp
    rows: [bom boa bons boas]
    words: bonito lindo pequeno novo velho branco preto vermelho amarelo gostoso delicioso brasileiro favorito famoso simpático
    endings: [-o -a -os -as]

patterns:
  number: '{number: number-word}/{number: count-digits}'
  clause-end: $/,/mas/porque/e

rules:
  number-and-noun:
    pattern: '(^/tenho/tem/temos/têm/quero/há/faz/com/por/comprei) @number [{noun: plural class !verb-like}]'
    unless:
      - dois {feminine-noun}
      - duas {masculine-noun}
      - '@number (tamanho/número/sábado/domingo)'
    replacement: '{plural(noun)}'
    reason: 'After *{number}* the noun is plural: *{new}*, not *{old}*.'
    lesson: plurals
    wrong: Tenho três gato. → Tenho três gatos. | Eu tenho 20 ano. → Eu tenho 20 anos.
    right: Às três trabalho. | Tem dois ônibus.

  plural-after-determiner:
    pattern:
      - '{determiner = os/uns/meus/seus/nossos/dos} [{noun: masculine-plural !verb-like}]'
      - '{determiner = as/umas/minhas/suas/nossas/nas} [{noun: feminine-plural !verb-like}]'
    unless: ['^ {word} {word} (é/está)', '{word} (família/mãe/marido/dinheiro)']
    replacement: '{plural(noun)}'
    reason: '*{determiner}* is plural, so the noun is plural too: *{new}*.'
    lesson: plurals
    wrong: Os gato dormem. → Os gatos dormem.
    right: Ela as cozinha bem.

  determiner-and-noun:
    # On its own, a is also the preposition: a trabalho, a caminho.
    pattern:
      - '[{determiner !ambiguous-determiner}] {noun: class !verb-like}'
      - '[um/meu/minha/do/no/na] {noun: class}'
      - '^ [a/esta] {noun: class} (é/está/foi/era/tem/$)'
    unless:
      - (o/a/os/as/cada/é/e/número/{class}) (meu/minha/seu/sua/nosso/um/uma) ({time-noun}/{verb-like}/mãe/pai/amigo/amiga/filho/filha) @clause-end
      - (cada/e/qualquer/^) um ({verb-like}/casa) {word !pack.adjective}
      - (as/às/das/os) (duas/dois) {singular-noun}
      - (e/{count-digits}) (um/uma) {class !singular-noun}
      - (sou/você é/ele é/ela é) {determiner} {person-noun}
      - ^ a (caminho/trabalho/prazo/tempo)
      - da (dinheiro/tempo/conselho/conselhos/jeito/prejuízo/aulas/leite)
      - '{determiner} (tamanho/número) {word !pack.text}'
      # Dá typed without its accent.
      - (isso/não/me/te/ele/ela/você) da
    replacement: '{determiner(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: noun-gender
    wrong: >
      Tenho dois casas. → Tenho duas casas. |
      A problema é grande. → O problema é grande. |
      Meu mãe canta. → Minha mãe canta.
    right: Viajo a trabalho. | Cheguei a tempo. | Ele nos conta tudo. | Se diz um casa ou uma casa?

  adjective-and-noun:
    pattern:
      - '(^/tenho/é/quero) {determiner} {noun: class !time-noun} (muito) [{adjective}] @clause-end'
      - '^ (o/a/) {determiner} {noun: singular-noun !time-noun} (é/está) (muito) [{adjective}] @clause-end'
      - '^ (os/as/) {determiner} {noun: class !singular-noun} (são/estão) (muito) [{adjective}] @clause-end'
    unless:
      - (no/na/nos/nas/do/da/dos/das) {class}
      - '{class !singular-noun} {adjective} (e/,) {word}'
      - (preto/branco/vermelho/amarelo) e (preto/branco/vermelho/amarelo/azul/verde)
      - palavra é
    replacement: '{adjective(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: A casa é bonito. → A casa é bonita.
    right: Cerveja é bom. | Na praia é bom. | Tenho uma foto preto e branco. | A palavra é bonito.

  contraction:
    pattern: '[{preposition = em/de/a/por} {article = o/a/os/as}] ({class}/{name}/meu/minha/seu/sua/$)'
    # The subject of an infinitive keeps its article apart: antes de o filme começar.
    unless:
      - (de/por/em) (o/a/os/as) {word} ... {infinitive-shaped !class}
      - de a {word} a
      - '{word} (em/de/a/por) (o/a/os/as) $'
    replacement: '{contraction(preposition, article)}'
    reason: '*{preposition}* and *{article}* join into *{new}*.'
    lesson: contractions
    wrong: Moro em o Brasil. → Moro no Brasil. | Gosto de a praia. → Gosto da praia.
    right: Saí antes de o filme começar. | Gosto de o ver. | Saí antes de o professor chamá-lo.
