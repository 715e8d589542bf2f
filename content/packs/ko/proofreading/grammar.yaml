# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - ^ ... (맞아요/맞나요/틀려요) ?

# With `decomposed`, a syllable is tested as its jamo; U+11A8 to U+11C2 are the final consonants.
sets:
  noun: '@pack.noun 한국 미국 한국어 영어 서울 공부 운동 요리 수업 시험 엄마 아빠 컴퓨터 전화 라면 주스 저 이것 그것'
  closed-word: { matching: '[\u11a8-\u11c2]$', decomposed: true }
  closed-noun: { words: '@noun', matching: '[\u11a8-\u11c2]$', decomposed: true }
  # One syllable plus a particle is too often another word.
  open-noun: { words: '@long-noun', except: '@closed-noun' }
  long-noun: { words: '@noun', matching: .. }
  place: 집 학교 도서관 식당 회사 공원 카페 방 교실
  request: 주세요
  action-noun: 공부 운동 요리 청소 전화 숙제 일
  # Verbs that follow 와, "come".
  auxiliary: { matching: ^(봤|봐|본$|보세|있|줘|주세) }

tables:
  after-consonant: 를>을 는>은 가>이 와>과
  after-vowel: { inverseOf: after-consonant }
  native-number: 일>한 이>두 삼>세 사>네 오>다섯 육>여섯 칠>일곱 팔>여덟 구>아홉 십>열 십일>열한 십이>열두
  counting-form: 하나>한 둘>두 셋>세 넷>네 스물>스무
  b-irregular: >
    덥어>더워 춥어>추워 맵어>매워 어렵어>어려워 쉽어>쉬워 가깝아>가까워 가깝어>가까워 무겁어>무거워
    귀엽어>귀여워 고맙아>고마워 고맙어>고마워 돕아>도와 덥었어>더웠어 춥었어>추웠어 맵었어>매웠어
    어렵었어>어려웠어 쉽었어>쉬웠어
  eu-irregular: >
    바쁘어>바빠 바쁘아>바빠 아프어>아파 아프아>아파 예쁘어>예뻐 크어>커 쓰어>써 배고프어>배고파
    모르아>몰라 모르어>몰라 빠르아>빨라 다르아>달라 부르어>불러

rules:
  object-particle-after-consonant:
    pattern: '[{noun: closed-word}를]'
    replacement: '{noun}을'
    reason: '*{noun}* ends in a consonant, so it takes *을*, not *를*.'
    lesson: object-particle
    wrong: 책를 읽어요. → 책을 읽어요.
    right: 커피를 마셔요. | 책를 맞아요?

  object-particle-after-vowel:
    pattern: '[{noun: open-noun}을]'
    replacement: '{noun}를'
    reason: '*{noun}* ends in a vowel, so it takes *를*, not *을*.'
    lesson: object-particle
    wrong: 커피을 마셔요. → 커피를 마셔요.
    right: 가을이 좋아요. | 집을 지을 거예요.

  particle-after-consonant:
    # Many nouns plus 가 name a profession (음악가), so only a few are checked for it.
    pattern:
      - '[{noun: closed-noun long-noun}{particle = 는/와}]'
      - '[{noun = 책/집/밥/돈/옷}{particle = 는/와}]'
      - '[{noun = 책/밥/돈/옷/학생/선생님/사람/이름/동생/가족/시간/가방/음식/부모님}{particle = 가}]'
    unless:
      - '{noun}와 $'
      - '{noun}와 {auxiliary}'
    replacement: '{noun}{after-consonant(particle)}'
    reason: '*{noun}* ends in a consonant, so it takes *{after-consonant(particle)}*, not *{particle}*.'
    lesson: topic-particle
    wrong: 선생님는 바빠요. → 선생님은 바빠요.
    right: 먹는 것을 좋아해요. | 그는 여행가예요. | 한국와 봤어?

  particle-after-vowel:
    pattern: '[{noun: open-noun}{particle = 은/이}]'
    replacement: '{noun}{after-vowel(particle)}'
    reason: '*{noun}* ends in a vowel, so it takes *{after-vowel(particle)}*, not *{particle}*.'
    lesson: topic-particle
    wrong: 친구은 학생이에요. → 친구는 학생이에요.
    right: 친구이고 동료예요.

  copula-after-consonant:
    pattern: '[{noun: closed-noun}(예요/이예요)]'
    replacement: '{noun}이에요'
    reason: '*{noun}* ends in a consonant, so it takes *이에요*.'
    lesson: copula
    wrong: 학생예요. → 학생이에요.
    right: 고양이예요. | 친구예요.

  who-as-subject:
    pattern: ['^ [누구는] (왔어요/와요/있어요/했어요) $', '[누구가]']
    unless: 누구가 (무슨/뭐예요)
    replacement: 누가
    reason: '"Who" as a subject is *누가*, not *{old}*.'
    lesson: question-words
    wrong: 누구는 왔어요? → 누가 왔어요?
    right: 누구는 가고 누구는 안 가요. | 누구는 몰라? | 누구가 무슨 뜻이에요?

  place-of-action:
    pattern: '[{place}에] ({noun}(을/를)) {verb = 공부해요/공부했어요/공부합니다/운동해요/운동했어요/먹어요/먹었어요/마셔요/읽어요/놀아요}'
    replacement: '{place}에서'
    reason: '*{place}* is where the action happens, so it takes *에서*, not *에*.'
    lesson: place-particles
    wrong: 집에 공부해요. → 집에서 공부해요.
    right: 집에 있어요. | 학교에 공부하러 가요.

  liking-with-object:
    pattern: '{noun}(을/를) (정말/아주/너무/많이/) [{stem = 좋아/싫어}요] $'
    replacement: '{stem}해요'
    reason: '*{noun}* is marked as an object, so the verb is *{new}*, not *{old}*.'
    lesson: liking
    wrong: 커피를 좋아요. → 커피를 좋아해요.
    right: 커피가 좋아요.

  hour-with-native-number:
    pattern: '[{number = 삼/사/오/육/칠/팔/구/십/십일/십이}] 시(에/예요/입니다/부터/까지/쯤/)'
    replacement: '{native-number(number)}'
    reason: 'Hours take native Korean numbers: *{new} 시*, not *{old} 시*.'
    lesson: telling-time
    wrong: 삼 시에 만나요. → 세 시에 만나요.
    right: 이 시를 좋아해요. | 삼십 분이에요.

  number-before-counter:
    pattern: '[{counting-form}] {counter = 개/명/살/시/잔/마리/권/병}(을/를/이/가/에/이에요/예요/만/)'
    unless:
      - (중/다/하나/둘) (하나/둘) (개/병/살/시)
      - (하나/둘/셋/넷) (살 {word}/병(에/이)/잔 {word !request})
      - (우리/저희/너희) (둘/셋/넷)
    replacement: '{counting-form(old)}'
    reason: '*{old}* shortens to *{new}* before the counter *{counter}*.'
    lesson: native-numbers
    wrong: 사과 둘 개 주세요. → 사과 두 개 주세요.
    right: 사과 하나 주세요. | 하나 살 거예요. | 우리 둘 개 키워요. | 너희 둘 살이 빠졌네.

  b-irregular:
    pattern: '[{stem: b-irregular}{ending = 요/서}]'
    replacement: '{b-irregular(stem)}{ending}'
    reason: 'The *ㅂ* of this stem turns into a vowel here: *{new}*, not *{old}*.'
    lesson: b-irregular
    wrong: 오늘 덥어요. → 오늘 더워요.
    right: 옷을 입어요.

  eu-irregular:
    pattern: '[{stem: eu-irregular}{ending = 요/서}]'
    replacement: '{eu-irregular(stem)}{ending}'
    reason: 'This stem loses its *ㅡ* before a vowel: *{new}*, not *{old}*.'
    lesson: eu-and-reu-stems
    wrong: 오늘 바쁘어요. → 오늘 바빠요.
    right: 오늘 바쁘네요.

  negating-hada:
    pattern: '[안 {noun: action-noun}{verb = 해요/했어요/합니다/했습니다/해}]'
    unless:
      - '{place} 안'
      # 안 can mean "the inside".
      - '{word} 안 청소(해요/했어요/합니다/했습니다/해)'
    replacement: '{noun} 안 {verb}'
    reason: '*안* goes between *{noun}* and *{verb}*.'
    lesson: negation
    wrong: 안 공부해요. → 공부 안 해요.
    right: 안 좋아해요. | 냉장고 안 청소했어요.
