# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - hangisi doğru ... $
  - ^ ... (doğru mu/hangisi doğru/ne demek)

sets:
  noun: '@pack.noun kalem kuş ağaç sınıf park market otel'
  # Loanwords with a back vowel and front suffixes, and stems that a suffix turns into another word.
  irregular-noun: saat kar ad hak et el eş iş ay su yaz
  back-noun: { words: '@noun', matching: '[aıou][^aeıioöuü]*$', except: saat kar }
  front-noun: [{ words: '@noun', matching: '[eiöü][^aeıioöuü]*$' }, saat]
  voiceless-noun: { words: '@noun', matching: '[çfhkpsşt]$' }
  number: iki üç dört beş altı yedi sekiz dokuz on yirmi otuz kırk elli birkaç kaç
  count-digits: { matching: '^([2-9]|[1-9]\d)$' }
  continuous-verb: { matching: '.[ıiuü]yor$' }
  genitive: { matching: '[ıiuü]n$' }
  food: çay kahve su süt ekmek çorba elma döner bira şarap

tables:
  plural: ['@pack.noun.plural', { words: '@back-noun', rewrite: $>lar }, { words: '@front-noun', rewrite: $>ler }]
  singular: { inverseOf: plural }
  low-vowel: [{ words: '@front-noun', value: e }, { words: '@back-noun', value: a }]
  accusative: '@pack.noun.accusative'
  my:
    - su>suyum
    - { words: '@noun', matching: '[aeıioöuü]$', except: havalimanı, rewrite: $>m }
  # Nouns whose last consonant softens, keyed by the accusative with that consonant unchanged.
  softened: >
    kitapı>kitabı kitapım>kitabım kitapa>kitaba köpeki>köpeği köpekim>köpeğim çocuku>çocuğu
    çocukum>çocuğum çocuka>çocuğa ekmeki>ekmeği bardakı>bardağı mutfaka>mutfağa sokaka>sokağa
    yataka>yatağa uçaka>uçağa hesapı>hesabı ilaçı>ilacı yemeki>yemeği gitiyorum>gidiyorum
    gitiyor>gidiyor gitiyoruz>gidiyoruz etiyorum>ediyorum
  dative: beni>bana seni>sana onu>ona bizi>bize sizi>size
  question-ending: sun>musun sunuz>musunuz um>muyum uz>muyuz
  aorist: >
    geler>gelir gelerim>gelirim alar>alır alarım>alırım bilerim>bilirim
    görer>görür görerim>görürüm kalar>kalır kalarım>kalırım olar>olur olarım>olurum verer>verir
    vererim>veririm durar>durur vurar>vurur öler>ölür varar>varır

rules:
  plural-harmony:
    pattern: ['[{noun: front-noun}lar]', '[{noun: back-noun}ler]']
    replacement: '{plural(noun)}'
    reason: 'By vowel harmony the plural of *{noun}* is *{new}*.'
    lesson: plurals-and-harmony
    wrong: Evlar büyük. → Evler büyük. | Kitapler burada. → Kitaplar burada.
    right: Saatler geçti.

  voiceless-suffix:
    pattern: '[{noun: voiceless-noun}(da/de){ending = n/yım/yim/yız/yiz/ki/}]'
    unless: ['{back-noun}de(yim/yiz)', '{front-noun}da(yım/yız)']
    replacement: '{noun}t{low-vowel(noun)}{ending}'
    reason: '*{noun}* ends in a voiceless consonant, so *d* becomes *t*: *{new}*.'
    lesson: locative
    wrong: Kitapda resim var. → Kitapta resim var.
    right: Kitap da burada.

  locative-harmony:
    pattern:
      - '[{noun: front-noun !irregular-noun}{consonant = d/t}a{ending = n/}]'
      - '[{noun: back-noun !irregular-noun}{consonant = d/t}e{ending = n/}]'
    replacement: '{noun}{consonant}{low-vowel(noun)}{ending}'
    reason: 'By vowel harmony the ending of *{noun}* has *{low-vowel(noun)}*: *{new}*.'
    lesson: locative
    wrong: Annem evda. → Annem evde.
    right: Bu saatte evde.

  singular-after-number:
    pattern: '({number}/{number: count-digits}) [{noun: singular}]'
    unless:
      - kırk haramiler
      - (saat/numara/sınıf/oda) ({number}/{count-digits})
      - '{word} (altı/yedi/kaç) (çocuklar/arkadaşlar/kızlar)'
      - (kardeşler/arkadaşlar) ($/,)
      - '{genitive} altı'
      # The plural ending can mean "they are".
      - ^ onlar ... {singular} $
      - kardeşler (ve/ama/biliyor)
      - ({noun}/yaş/yer) altı
      - üç aylar
    replacement: '{singular(noun)}'
    reason: 'After *{number}* the noun stays singular: *{number} {new}*.'
    lesson: numbers
    wrong: İki kitaplar aldım. → İki kitap aldım.
    right: >
      Onlar üç kardeşler. |
      Onlar iki öğrenciler. |
      Kaç kardeşler biliyor musun? |
      On sekiz yaş altı öğrenciler giremez. |
      Üç aylar başladı.

  verb-last:
    pattern: '^ (ben) [{verb = istiyorum/içiyorum} ({count = bir}) {object: food}] $'
    replacement: '{count} {object} {verb}'
    reason: In a plain sentence the verb *{verb}* comes last.
    lesson: word-order
    wrong: İstiyorum çay. → Çay istiyorum.
    right: Çay istiyorum.

  possessed-after-vowel:
    pattern: '^ benim (bir) [{noun: my}] (var/yok) $'
    replacement: '{my(noun)}'
    reason: 'After *benim* the thing owned takes the ending for "my": *{new}*.'
    lesson: having
    wrong: Benim araba var. → Benim arabam var.
    right: Benim için para yok.

  possessed-after-consonant:
    pattern: '^ benim (bir) [{noun: accusative !my}] (var/yok) $'
    unless: havalimanı
    replacement: '{accusative(noun)}m'
    reason: 'After *benim* the thing owned takes the ending for "my": *{new}*.'
    lesson: having
    wrong: Benim bir kitap var. → Benim bir kitabım var.
    right: Benim bir kitabım var.

  person-on-question-particle:
    pattern: '[{verb: continuous-verb}{person: question-ending} (mu/mı/mi)] $'
    replacement: '{verb} {question-ending(person)}'
    reason: 'The personal ending moves onto the question particle: *{new}*.'
    lesson: present-negatives-and-questions
    wrong: Geliyorsun mu? → Geliyor musun?
    right: Geldin mi? | Geliyorlar mı?

  question-particle-apart:
    pattern: '[{verb: continuous-verb}{particle = musunuz/musun/muyum/muyuz/mu}]'
    replacement: '{verb} {particle}'
    reason: The question particle *{particle}* is written as a separate word.
    lesson: question-particle
    wrong: Geliyormusun? → Geliyor musun?
    right: Geliyormuşsun.

  dative-verb:
    pattern: '[{dative}] {verb = bakıyorum/bakıyor/bakıyorsun/baktım/baktı/güveniyorum/inanıyorum/yardım ediyorum/yardım et} $'
    replacement: '{dative(old)}'
    reason: '*{verb}* takes the dative: *{new}*, not *{old}*.'
    lesson: verb-cases
    wrong: Seni bakıyorum. → Sana bakıyorum.
    right: Seni seviyorum.

  consonant-softening:
    pattern: '[{softened}]'
    replacement: '{softened(old)}'
    reason: 'The last consonant of the stem softens before a vowel: *{new}*, not *{old}*.'
    lesson: consonant-softening
    wrong: Kitapı okudum. → Kitabı okudum.
    right: Sütü içtim. | Hangisi doğru, kitapı mı kitabı mı?

  definite-object:
    pattern: '^ (ben) {demonstrative = bu/şu} [{noun = kitap/çay/kahve/elma/araba/ev/çorba/çanta/şehir}] (okudum/okuyorum/içtim/yedim/aldım/gördüm/seviyorum/sevdim/beğendim/istiyorum) $'
    replacement: '{accusative(noun)}'
    reason: '*{demonstrative}* makes the object definite, so it takes the accusative: *{new}*.'
    lesson: accusative
    wrong: Bu kitap okudum. → Bu kitabı okudum.
    right: Bu sabah okudum. | Kitap okudum.

  irregular-aorist:
    pattern: '[{aorist}] $'
    replacement: '{aorist(old)}'
    reason: 'This short verb has an irregular aorist vowel: *{new}*, not *{old}*.'
    lesson: aorist
    wrong: Her gün geler. → Her gün gelir.
    right: Her gün gider. | Tavuğu yumurtaya bularım.
