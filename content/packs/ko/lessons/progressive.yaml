title: "Actions in progress: 고 있어요"
note: |
  To stress that something is going on, add *-고 있어요* to the stem of an action verb. It works for this very moment and for longer projects, often with *요즘*, "these days".

  | Meaning | Form |
  |---|---|
  | is waiting | *기다리고 있어요* |
  | was waiting | *기다리고 있었어요* |
  | will be waiting | *기다리고 있을 거예요* |

  The tense goes on *있다*, and the first verb never changes.

  With verbs of wearing, the pattern also describes the result. *안경을 쓰고 있어요* usually means that someone has glasses on. It is used with *알다* too: *알고 있어요*, "I am aware of that".

  **Unlike English**, the form is optional. *지금 뭐 해요?* is a perfectly good "What are you doing?"

  **Watch out:** it cannot describe an arrangement, as English "I'm leaving tomorrow" does. Use the present or the future for that. Nor can it follow an adjective.
vocabulary:
  - 요즘 = these days = yojeum
  - 안경 = glasses = angyeong
  - 준비하다 = to prepare = junbihada
  - 청소하다 = to clean = cheongsohada
  - 요리하다 = to cook = yorihada
  - 열쇠 = key = yeolsoe
  - 그때 = at that time = geuttae
  - 엄마 = mum = eomma
examples:
  - <지금|now|time> <버스를|the bus|object> <기다리고 있어요|am waiting for|verb>. = I'm waiting for the bus now. = jigeum beoseureul gidarigo isseoyo.
  - <유나 씨는|Yuna|topic> <안경을|glasses|object> <쓰고 있어요|is wearing|verb>. = Yuna is wearing glasses. = yuna ssineun angyeongeul sseugo isseoyo.
exercises:
  cooking:
    choice: 엄마는 지금 ___ 있어요. = Mum is cooking now. = eommaneun jigeum ___ isseoyo.
    answer: 요리하고
    wrong: 요리해고 | 요리해서
    why: The pattern starts with the bare stem and *-고*.
  was-sleeping:
    choice: 그때 저는 ___. = I was sleeping at that time. = geuttae jeoneun ___.
    answer: 자고 있었어요
    wrong: 잤고 있어요 | 자고 있어요
    why: The past marker goes on *있다*.
  tomorrow:
    choice: 내일 부산에 ___. = I'm going to Busan tomorrow. = naeil busane ___.
    answer: 가요
    wrong: 가고 있어요 | 가고 있었어요
    why: An arrangement is not yet in progress, so use the plain present.
  adjective:
    choice: 요즘 날씨가 ___. = The weather is cold these days. = yojeum nalssiga ___.
    answer: 추워요
    wrong: 춥고 있어요 | 추워 있어요
    why: An adjective is a state and has no progressive.
  listening:
    gap: 음악을 ___ 있어요. = I'm listening to music. (듣다) = eumageul ___ isseoyo.
    answer: 듣고
    wrong: 들고 | 들어
    why: The *ㄷ* stays before the consonant of *-고*.
  wearing:
    gap: 민수 씨는 한복을 ___ 있어요. = Minsu is wearing hanbok. (입다) = minsu ssineun hanbogeul ___ isseoyo.
    answer: 입고
    wrong: 입어 | 입을
    why: With a verb of wearing, *-고 있어요* describes what someone has on.
  preparing:
    gap: 요즘 시험을 준비하고 ___. = I'm preparing for an exam these days. = yojeum siheomeul junbihago ___.
    answer: 있어요 | 있습니다
    wrong: 싶어요 | 예요
    why: A longer project in progress also ends in *있어요*.
  key:
    order: I'm looking for my key.
    answer: 제 열쇠를 찾고 있어요.
    wrong: 찾아
    why: The object comes first, and nothing separates *찾고* from *있어요*.
  cleaning:
    order: I was cleaning the room.
    answer: 방을 청소하고 있었어요.
    wrong: 청소했고
    why: The first verb stays bare even when the action is past.
  on-my-way:
    translate: I'm on my way now. (going, in progress)
    answer: (저는/전/저/제가/나는/) 지금 (가고 있어요/가고 있습니다/가는 중이에요). | 지금 (저는/전/저/제가/나는/) (가고 있어요/가고 있습니다/가는 중이에요).
    wrong: 싶어요 | 갈
    why: The journey has begun, so *가다* takes *-고 있어요*.
  lunch:
    translate: I'm in the middle of eating lunch.
    answer: (저는/전/저/제가/나는/) (/지금) 점심(을) (먹고 있어요/먹고 있습니다/먹는 중이에요).
    wrong: 먹어 | 없어요
    why: "\"In the middle of\" is exactly what *-고 있어요* stresses."
  what-doing:
    translate: What were you doing?
    answer: (뭐/뭘/뭐를/무엇을) 하고 (있었어요/계셨어요)?
    wrong: 했고 | 있어요
    why: An action in progress in the past ends in *있었어요*.
