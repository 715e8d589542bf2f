title: When, before, after and while
note: |
  English puts "when" or "before" at the start of a clause. Korean puts it at the end, and each time word asks for its own form of the verb.

  | Meaning | Pattern | Example |
  |---|---|---|
  | when | *-(으)ㄹ 때* | *먹을 때* |
  | before | *-기 전에* | *먹기 전에* |
  | after | *-(으)ㄴ 후에* | *먹은 후에* |
  | while | *-(으)면서* | *먹으면서* |

  The forms before *전에* and *후에* are fixed, whatever the tense of the sentence. Nouns need no ending at all: *방학 때*, *식사 전에*, *수업 후에*.

  In these time clauses, only *때* can follow a past marker, which shows that the action was complete. *한국에 갈 때* can mean on the way to Korea, while *한국에 갔을 때* means once you were there.

  **Watch out:** *-(으)면서* is for one person doing two things at once. When two people are involved, use *-는 동안*: *아이가 자는 동안 일했어요*, "I worked while the child slept".
vocabulary:
  - 때 = time, when = ttae
  - 전에 = before = jeone
  - 후에 = after = hue
  - 동안 = during = dongan
  - 수업 = class = sueop
  - 방학 = school holidays = banghak
  - 어리다 = to be young = eorida
  - 졸업하다 = to graduate = joreopada
  - 샤워하다 = to shower = syawohada
  - 식사 = meal = siksa
examples:
  - <자기 전에|before sleeping|time> <책을|a book|object> <읽어요|read|verb>. = I read before going to sleep. = jagi jeone chaegeul ilgeoyo.
  - <어렸을 때|when I was young|time> <부산에|in Busan|place> <살았어요|lived|verb>. = I lived in Busan when I was little. = eoryeosseul ttae busane sarasseoyo.
exercises:
  before-eating:
    choice: 밥을 ___ 전에 손을 씻었어요. = I washed my hands before I ate. = babeul ___ jeone soneul ssiseosseoyo.
    answer: 먹기
    wrong: 먹은 | 먹었기
    why: The word *전에* always follows plain *-기*, even in a past sentence.
  after-class:
    choice: 수업이 ___ 후에 만나요. = Let's meet after class ends. = sueobi ___ hue mannayo.
    answer: 끝난
    wrong: 끝날 | 끝나기
    why: The word *후에* takes *-ㄴ*, even though the class has not ended yet.
  when-time:
    choice: 시간이 ___ 때 뭐 해요? = What do you do when you have time? = sigani ___ ttae mwo haeyo?
    answer: 있을
    wrong: 있는 | 있기
    why: The form before *때* is *-(으)ㄹ*, with no future meaning.
  two-people:
    choice: 제가 ___ 친구는 청소했어요. = While I cooked, my friend cleaned. = jega ___ chinguneun cheongsohaesseoyo.
    answer: 요리하는 동안
    wrong: 요리하면서 | 요리하기 전에
    why: Two different people act, so *-면서* is not possible.
  listening:
    gap: 음악을 ___ 공부해요. = I study while listening to music. (듣다) = eumageul ___ gongbuhaeyo.
    answer: 들으면서 | 들으며 | 듣는 동안
    wrong: 듣으면서 | 듣면서
    why: One person does both things, and *듣* becomes *들* before *으*.
  graduate:
    gap: ___ 후에 한국에서 일할 거예요. = I'm going to work in Korea after graduating. (졸업하다) = ___ hue hangugeseo ilhal geoyeyo.
    answer: 졸업한 | 졸업 | 졸업을 한 | 졸업하고 난
    wrong: 졸업할 | 졸업하기
    why: A vowel stem takes *-ㄴ* before *후에*.
  cold:
    gap: 날씨가 ___ 때 차를 마셔요. = I drink tea when the weather is cold. (춥다) = nalssiga ___ ttae chareul masyeoyo.
    answer: 추울
    wrong: 춥을 | 추운
    why: The *ㅂ* turns into *우*, followed by the *ㄹ* that *때* needs.
  driving:
    order: Please don't phone while driving.
    answer: 운전하면서 전화하지 마세요.
    wrong: 운전하기
    why: The background action takes *-면서* and comes first.
  jeju:
    order: It's a photo that I took when I went to Jeju Island.
    answer: 제주도에 갔을 때 찍은 사진이에요.
    wrong: 간
    why: You had already arrived, so the past marker comes before *때*.
  call:
    translate: Please call before you come.
    answer: (오기/오시기) 전에 (전화하세요/전화해 주세요/전화 주세요). | (오기/오시기) 전에, (전화하세요/전화해 주세요/전화해주세요/전화 주세요).
    wrong: 온 | 후에
    why: "\"Before\" is the stem with *-기 전에*."
  shower:
    translate: I showered after exercising.
    answer: (저는/전/저/제가/나는/) (운동한 후에/운동을 한 후에/운동한 다음에/운동한 뒤에/운동 후에/운동하고 나서/운동하고) (샤워했어요/샤워를 했어요). | (운동한 후에/운동을 한 후에/운동한 후/운동한 다음에/운동 후에), (샤워했어요/샤워를 했어요).
    wrong: 운동하기 | 전에
    why: The earlier action takes *-ㄴ 후에* and is named first.
  newspaper:
    translate: I read the newspaper while drinking coffee. (a habit)
    answer: (저는/전/저/제가/나는/) 커피(를) (마시면서/마시며) 신문(을) (읽어요/봐요/읽습니다). | (저는/전/저/제가/나는/) 커피(를) (마시면서/마시는 동안), 신문(을) (읽어요/봐요).
    wrong: 마시면 | 마신
    why: You do both at once, so the vowel stem takes *-면서*.
