capitalizedWords: polite-pronoun

# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - « ... »
  - (si dice/si scrive/è corretto/cosa significa) ... $

sets:
  polite-pronoun: lei
  # Nouns with two genders, and words that are more often something else.
  excluded-noun: >
    fine fronte capitale radio medico architetto avvocato ministro sindaco capo soprano parente cliente
    cosa ora ancora prima sopra sotto dopo verso senza contro fa sta era sei sono stato tutto tanto
    quanto poco molto troppo altro uno otto quattro cento zero loro mio tuo suo nostro vostro questo
    quello meno meglio dentro dietro quando adesso presto subito solo ciao no ho io lo la le via rosa
    viola lama boa auto foto moto metro euro eco piano portafogli buongiorno @quality
  masculine-noun:
    - words: '@pack.noun.m cinema programma tema sistema clima film bar sport ragazzo nonno'
      except: '@excluded-noun'
    - words: '@lexicon.noun.m'
      only: '@pack.text zio specchio stadio'
      matching: ..(o|ore)$
      except: '@excluded-noun @lexicon.adjective'
  feminine-noun:
    - words: '@pack.noun.f pizza pasta amica figlia zia bambina lingua musica lezione'
      except: '@excluded-noun'
    - words: '@lexicon.noun.f'
      only: '@pack.text'
      matching: ..(?<!ist)(a|à|ione)$
      except: '@excluded-noun @lexicon.adjective @masculine-noun collega'
  singular-noun: '@masculine-noun @feminine-noun'
  # Nouns that are also a verb form: la porto, lo cucina.
  verb-like:
    words: '@class'
    only: '@lexicon.verb'
    except: libro libri anno anni acqua amico amica amici
  impure-initial: { matching: '^(s[^aeiouàèéìòù]|z|gn|ps|x|y)' }
  # Nouns whose article tells the sex of the person meant.
  person-noun: amico amica ragazzo ragazza bambino bambina studente figlio figlia zio zia nonno nonna uomo donna
  ends-in-e: { matching: e$ }
  vowel-initial: { matching: '^(?!i[aeou])[aeiouàèé]' }
  number-word: due tre quattro cinque sette otto nove dieci undici dodici quindici venti trenta quaranta cento
  count-digits: { matching: '^([2-9]|[1-9]\d\d?)$' }
  relative: >
    madre padre fratello sorella figlio figlia marito moglie nonno nonna zio zia cugino cugina mamma papà
    suocero suocera cognato cognata
  # Verbs after which su means "up".
  phrasal-verb: { matching: '^(vado$|vai$|tir|port|mett|mess|butt|vien|ven[gi])' }

tables:
  plural:
    pairs: '@pack.noun.plural zio>zii @lexicon.plural'
    only: '@singular-noun'
  masculine-plural: { pairs: '@plural', only: '@masculine-noun', matching: '[oea]$' }
  feminine-plural: { pairs: '@plural', only: '@feminine-noun', matching: '[oea]$' }
  class:
    - { words: '@masculine-plural', except: cinema video, value: ms }
    - { words: '@feminine-plural', value: fs }
    - { valuesOf: masculine-plural, matching: i$, except: '@excluded-noun @number-word', value: mp }
    - valuesOf: feminine-plural
      except: '@excluded-noun @lexicon.noun.m @number-word'
      value: fp
  class-name: ms>masculine_singular fs>feminine_singular mp>masculine_plural fp>feminine_plural
  onset:
    words: '@class @singular-noun'
    rewrite: ^(s[^aeiouàèéìòù]|z|gn|ps|x|y|i[aeou]).*>impure ^[aeiouàèéh].*>vowel .+>plain
  possessive-article: ms>il fs>la
  preposition-stem: a>a di>de da>da in>ne su>su
  article-ending: il>l lo>llo la>lla i>i gli>gli le>lle
  before-impure: il>lo un>uno i>gli del>dello al>allo nel>nello dei>degli quel>quello

paradigms:
  quality:
    columns: ms fs mp fp
    rows: [simpatico simpatica simpatici simpatiche]
    words: >
      bello brutto piccolo nuovo vecchio buono rosso nero bianco giallo italiano famoso preferito
      moderno antico lungo corto alto caldo freddo delizioso stanco contento
    endings: [-co -ca -chi -che, -go -ga -ghi -ghe, -io -ia -i -ie, -o -a -i -e]
  article:
    columns: ms+plain ms+impure ms+vowel fs+plain fs+impure mp+plain mp+impure mp+vowel fp+plain fp+impure fp+vowel
    rows:
      - il lo - la la i gli gli le le le
      - un uno un una una - - - - - -

patterns:
  number: '{number: number-word}/{number: count-digits}'
  clause-end: $/,/ma/perché/e

rules:
  article-before-s-cluster:
    pattern:
      - '[il/un/del/al/nel/quel] {noun: impure-initial masculine-noun}'
      - '[i/dei] {noun: impure-initial class !singular-noun !ends-in-e}'
    replacement: '{before-impure(old)}'
    reason: 'The first sound of *{noun}* calls for *{new}*, not *{old}*.'
    lesson: definite-articles
    wrong: Il studente legge. → Lo studente legge. | Ho un zaino. → Ho uno zaino.
    right: Il sole splende.

  article-and-noun:
    pattern:
      - '[{article}] {noun: class !verb-like}'
      - '[il/i/un] {noun: class}'
      - '(con/per/tra/è/ho/hai/ha/vorrei/piace/piacciono) [la/le/lo/gli/una] {noun: class}'
    unless:
      - (l'/ne {word}/e/a/per/numero/ogni) (uno/una)
      - (i/gli/le) {singular-noun}
      - (sono/sei/lui è/lei è) {article} {person-noun}
      - '{article} {class} {class !verb-like}'
      - (all'/dall'/n'è) (uno/una)
      # An object pronoun that starts the main clause.
      - (se/che/quando) ({word}) (piace/piacciono/ho/hai/ha) (lo/la/le/gli) {verb-like}
      - (porta a porta/faccia a faccia/testa a testa)
    replacement: '{article(old, class(noun), onset(noun))}'
    reason: '*{noun}* is {class-name(class(noun))} and takes *{new}*, not *{old}*.'
    lesson: noun-gender
    wrong: >
      La problema è grande. → Il problema è grande. |
      Ho un casa. → Ho una casa. |
      I amici arrivano. → Gli amici arrivano.
    right: >
      La porto io. |
      Le uova e la mano. |
      Lo cucina lui. |
      Ci vediamo all'una sabato. |
      Ce n'è uno domenica. |
      Se ti piace la regalo a te. |
      È un faccia a faccia. |
      Si dice il problema o la problema?

  elided-article:
    pattern: '[{article = il/lo/la} {noun: vowel-initial singular-noun !verb-like}]'
    replacement: l'{noun}
    reason: "Before the vowel of *{noun}*, *{article}* becomes *l'*."
    lesson: definite-articles
    wrong: Il amico parla. → L'amico parla.
    right: Lo aiuto io.

  no-apostrophe-in-masculine:
    pattern: "[un' {noun: masculine-noun vowel-initial}]"
    replacement: un {noun}
    reason: '*{noun}* is masculine, so *un* has no apostrophe.'
    lesson: noun-gender
    wrong: Ho un'amico. → Ho un amico.
    right: Ho un'amica.

  number-and-noun:
    pattern: '(^/ho/hai/ha/abbiamo/hanno/sono/vorrei/prendo/compro/per/da/con/tra/fra) @number [{noun: plural class !verb-like}]'
    unless:
      - '@number (signore/signora/signorina/taglia/colore/numero/mattina/sera/sabato/domenica)'
      - per @number {word} (inclusa/incluso/compresa/compreso)
    replacement: '{plural(noun)}'
    reason: 'After *{number}* the noun is plural: *{new}*, not *{old}*.'
    lesson: plurals
    wrong: Ho due gatto. → Ho due gatti. | Ho 20 anno. → Ho 20 anni.
    right: Alle tre lavoro. | Vorrei due caffè. | Una camera per due colazione inclusa.

  adjective-and-noun:
    pattern:
      - "(^/ho/è/sono/vorrei) ({article}/l'/un') (mio/mia/miei/mie/) {noun: class} (molto) [{quality}] @clause-end"
      - "^ (il/lo/la/l'/mia/mio/questa) (mio/mia/) {noun: class singular-noun} è (molto) [{quality}] @clause-end"
      - '^ (i/gli/le) (miei/mie/) {noun: class !singular-noun} sono (molto) [{quality}] @clause-end'
    unless:
      - '{class !singular-noun} {quality} (e/,) {word}'
      - (sera/mattina/notte/domenica/sabato/settimana/volta/giorno/estate) è
      - sono {article} {word} (stanco/stanca/contento/contenta)
      - (lingua è italiano/parola è)
    replacement: '{quality(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Le case bello. → Le case belle. | La pizza è buono. → La pizza è buona.
    right: >
      Ho una borsa rosso scuro. |
      La sera è stanco. |
      La mia lingua è italiano. |
      La parola è bello.

  article-before-possessive:
    pattern:
      - '^ [mio/tuo/nostro] {noun: masculine-noun class !relative}'
      - '^ [mia/tua/nostra] {noun: feminine-noun class !relative}'
    unless:
      - '{class} (,/!)'
      - (dio/signore/signora/amore/tesoro/colpa/compito/dovere/intenzione/errore)
    replacement: '{possessive-article(class(noun))} {old}'
    reason: 'A possessive before *{noun}* needs the article: *{new} {noun}*.'
    lesson: possessives
    wrong: Mio libro è nuovo. → Il mio libro è nuovo.
    right: Mio fratello è alto. | Mio Dio!

  articulated-preposition:
    pattern: '[{preposition: preposition-stem} {article: article-ending}] {class}'
    unless:
      - (in/là/lì/più/qui/{phrasal-verb}) su
      - ^ su ... !
      # Dà typed without its accent.
      - (mi/ti/gli/le/ci/vi/non/lui/lei) da
    replacement: '{preposition-stem(preposition)}{article-ending(article)}'
    reason: '*{preposition}* and *{article}* join into *{new}*.'
    lesson: articulated-prepositions
    wrong: Vado a il mercato. → Vado al mercato.
    right: Vengo con il treno. | Metto su il caffè. | Portiamo su le valigie. | Su le mani!
