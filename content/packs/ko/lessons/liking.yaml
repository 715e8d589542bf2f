title: "Likes and dislikes: 좋아요, 좋아해요"
note: |
  Korean has two ways to say that you like something. They look alike but take different particles.

  | Word | Literally | Example |
  |---|---|---|
  | *좋아요* (joayo) | is good | *커피가 좋아요* (keopiga joayo) |
  | *좋아해요* (joahaeyo) | likes | *커피를 좋아해요* (keopireul joahaeyo) |
  | *싫어요* (sireoyo) | is unwelcome | *비가 싫어요* (biga sireoyo) |
  | *싫어해요* (sireohaeyo) | dislikes | *비를 싫어해요* (bireul sireohaeyo) |

  The shorter words are adjectives. They describe the thing, so the thing is the subject and takes *이* (i) or *가* (ga). The longer words are verbs, like English "like", so the thing is an object and takes *을* (eul) or *를* (reul).

  For your own tastes, and in questions to your listener, either will do. To report someone else's, use the verb.

  A gentler way to express dislike is *안 좋아해요* (an joahaeyo). This verb is not made from a noun, so the negative does not split it.

  **Watch out:** don't mix the two patterns. *커피를 좋아요* (keopireul joayo) is wrong, because an adjective cannot have an object.
tip: A cheerful *좋아요* (joayo) is also how you say "Sounds good!" to a suggestion, and it is the label on the Like button in Korean apps.
vocabulary:
  - 좋아해요 = like = joahaeyo
  - 싫어요 = is unwelcome = sireoyo
  - 싫어해요 = dislike = sireohaeyo
  - 비 = rain = bi
  - 음악 = music = eumak
  - 고양이 = cat = goyangi
  - 음식 = food = eumsik
  - 음식을 = food (object) = eumsigeul
  - 고양이를 = cat (object) = goyangireul
  - 김치를 = kimchi (object) = gimchireul
  - 비를 = rain (object) = bireul
  - 노래가 = song (subject) = noraega
  - 술을 = alcohol (object) = sureul
  - 유나 = Yuna (a name) = yuna
  - 씨는 = Mr, Ms (topic) = ssineun
examples:
  - <저는|as for me|topic> <바다가|the sea|subject> <좋아요|is good|verb>. = I like the sea. = jeoneun badaga joayo.
  - <민수 씨는|as for Minsu|topic> <산을|mountains|object> <좋아해요|likes|verb>. = Minsu likes the mountains. = minsu ssineun saneul joahaeyo.
exercises:
  coffee:
    choice: 저는 커피를 ___. = I like coffee. = jeoneun keopireul ___.
    answer: 좋아해요
    wrong: 좋아요 | 좋어해요
    why: The object particle *를* (reul) needs the verb, not the adjective.
  korea:
    choice: 저는 한국___ 좋아요. = I like Korea. = jeoneun hanguk___ joayo.
    answer: 이
    wrong: 을 | 를
    why: The adjective *좋아요* (joayo) describes a subject, and *한국* (hanguk) ends in a consonant.
  sibling-milk:
    choice: 동생은 우유를 ___. = My younger brother dislikes milk. = dongsaengeun uyureul ___.
    answer: 싫어해요
    wrong: 싫어요 | 없어요
    why: Someone else's dislike, with an object, takes the verb.
  not-like:
    choice: 고기를 ___. = I don't like meat. = gogireul ___.
    answer: 안 좋아해요
    wrong: 안 좋아요 | 좋아해요 안
    why: An object needs the verb *좋아해요* (joahaeyo), with the negative in front of it.
  music:
    gap: 음악___ 좋아해요. = I like music. (subject or object particle) = eumak___ joahaeyo.
    answer: 을
    wrong: 이 | 를
    why: The verb takes an object, and *음악* (eumak) ends in a consonant.
  exam:
    gap: 저는 시험___ 싫어요. = I dislike exams. (subject or object particle) = jeoneun siheom___ sireoyo.
    answer: 이
    wrong: 을 | 가
    why: The word *싫어요* (sireoyo) is an adjective, so the exam is its subject.
  this-cafe:
    gap: 저는 이 카페가 ___. = I like this café. = jeoneun i kapega ___.
    answer: 좋아요 | 좋습니다 | 마음에 들어요
    wrong: 좋아해요 | 싫어해요
    why: The café has the subject particle *가* (ga), so the adjective follows.
  friend-cats:
    order: My friend likes cats.
    answer: 친구는 고양이를 좋아해요. | 고양이를 친구는 좋아해요.
    wrong: 좋아요
    why: Another person's taste is reported with the verb.
  this-song:
    order: I like this song.
    answer: 저는 이 노래가 좋아요. | 이 노래가 저는 좋아요.
    wrong: 좋아해요
    why: The subject particle on *노래가* (noraega) calls for the adjective.
  korean-food:
    translate: I like Korean food.
    answer: (저는/전/저/제가/나는/) 한국 음식(을) (좋아해요/좋아합니다). | (저는/전/나는/) 한국 음식(이) 좋아요.
    wrong: 음식를 | 싫어해요
    why: With the verb *좋아해요* (joahaeyo), the food is an object and takes *을* (eul).
  like-kimchi:
    translate: Do you like kimchi?
    answer: 김치(를) (좋아해요/좋아하세요)? | 김치(가) 좋아요?
    wrong: 김치을 | 있어요
    why: Pair *김치를* (gimchireul) with the verb, or *김치가* (gimchiga) with the adjective.
  yuna-rain:
    translate: Yuna (유나 씨) dislikes rain.
    answer: 유나 씨(는/가) 비(를) (싫어해요/싫어합니다/안 좋아해요). | 유나 씨(는/가) 비(를) 좋아하지 않아요.
    wrong: 싫어요 | 비가
    why: These are someone else's feelings, so use the verb with an object.
