title: "Having and being there: 있어요, 없어요"
note: |
  One word, *있어요* (isseoyo), covers both "there is" and "have". Its opposite is a separate word, *없어요* (eopseoyo), "there isn't" or "don't have".

  The thing that exists is the subject of the sentence and takes the subject particle.

  | Noun ends in | Particle | Example |
  |---|---|---|
  | a consonant | *이* (i) | *시간이 있어요* (sigani isseoyo) |
  | a vowel | *가* (ga) | *차가 없어요* (chaga eopseoyo) |

  To name the owner, add a topic at the front. *저는 동생이 있어요* (jeoneun dongsaengi isseoyo) is literally "As for me, a younger sibling exists".

  Join two nouns with *하고* (hago), "and". Only the last one takes the subject particle: *빵하고 우유가 있어요* (ppanghago uyuga isseoyo), "There is bread and milk". In relaxed speech the subject particle is often dropped.

  **Watch out:** English uses "is" both for what something is and for whether it is there. Korean keeps them apart. *물이에요* (murieyo) means "It is water", while *물이 있어요* (muri isseoyo) means "There is water".
vocabulary:
  - 있어요 = there is, have = isseoyo
  - 없어요 = there isn't, don't have = eopseoyo
  - 가 = subject particle (after a vowel) = ga
  - 하고 = and, with = hago
  - 시간 = time = sigan
  - 돈 = money = don
  - 우산 = umbrella = usan
  - 빵 = bread = ppang
  - 시간이 = time (subject) = sigani
  - 돈이 = money (subject) = doni
  - 우산이 = umbrella (subject) = usani
  - 동생이 = younger sibling (subject) = dongsaengi
  - 차가 = car (subject) = chaga
  - 우유가 = milk (subject) = uyuga
  - 빵하고 = bread and = ppanghago
examples:
  - <시간|time|subject><이|subject marker|particle> <있어요|exists|verb>? = Do you have time? = sigani isseoyo?
  - <저는|as for me|topic> <차|car|subject><가|subject marker|particle> <없어요|does not exist|verb>. = I don't have a car. = jeoneun chaga eopseoyo.
exercises:
  book:
    choice: 책___ 있어요. = There is a book. = chaek___ isseoyo.
    answer: 이
    wrong: 가 | 는
    why: The noun *책* (chaek) ends in a consonant, so its subject particle is *이* (i).
  chair:
    choice: 의자___ 없어요. = There is no chair. = uija___ eopseoyo.
    answer: 가
    wrong: 이 | 은
    why: The noun *의자* (uija) ends in a vowel, so it takes *가* (ga).
  no-money:
    choice: 돈이 ___. = I have no money. = doni ___.
    answer: 없어요
    wrong: 있어요 | 예요
    why: Not having something has its own word, *없어요* (eopseoyo).
  there-is-water:
    choice: How do you say "There is water"?
    answer: 물이 있어요
    wrong: 물이에요 | 물가 있어요
    why: Being there is *있어요* (isseoyo), and *물* (mul) takes *이* (i). The ending *이에요* (ieyo) would say what it is.
  have-friend:
    gap: 한국 친구가 ___. = I have a Korean friend. = hanguk chinguga ___.
    answer: 있어요 | 있습니다
    wrong: 없어요 | 예요
    why: To have a friend, you say that a friend exists.
  room:
    gap: 방___ 있어요? = Is there a room? (subject particle) = bang___ isseoyo?
    answer: 이
    wrong: 가 | 는
    why: The final ng of *방* (bang) is a consonant.
  coffee-and-tea:
    gap: 커피___ 차가 있어요. = We have coffee and tea. = keopi___ chaga isseoyo.
    answer: 하고 | 와 | 랑
    wrong: 가 | 는
    why: The word *하고* (hago) attaches to the first of the two nouns.
  have-sibling:
    order: I have a younger sibling.
    answer: 저는 동생이 있어요.
    wrong: 동생가
    why: The owner is the topic, the sibling is the subject, and the verb comes last.
  bread-milk:
    order: There is bread and milk.
    answer: 빵하고 우유가 있어요.
    wrong: 없어요
    why: Only the last noun in the list takes the subject particle.
  no-time:
    translate: I don't have time.
    answer: (저는/전/저/제가/나는/) 시간(이/은/) (없어요/없습니다).
    wrong: 있어요 | 시간가
    why: Time is the subject of *없어요* (eopseoyo), and *시간* (sigan) ends in a consonant.
  umbrella:
    translate: Do you have an umbrella?
    answer: 우산(이/은/) (있어요/있으세요/있습니까)?
    wrong: 우산가 | 없어요
    why: Leave out "you" and ask whether an umbrella exists.
  have-car:
    translate: I have a car.
    answer: (저는/전/저/제가/나는/) (차/자동차)(가/) (있어요/있습니다).
    wrong: 차이 | 예요
    why: What you own is the subject, and *차* (cha) ends in a vowel.
