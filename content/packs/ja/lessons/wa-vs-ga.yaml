title: Topic は or subject が?
note: |
  Both *は* (wa) and *が* (ga) can follow what English calls the subject. The difference is where the news is.

  The particle *は* sets up something already known, and the news comes **after** it. The particle *が* points at the word **before** it: this one is the news.

  | Japanese | It answers |
  |---|---|
  | *田中さんは先生です* (tanaka san wa sensei desu) | What does Ms Tanaka do? |
  | *田中さんが先生です* (tanaka san ga sensei desu) | Who is the teacher? |

  **Unlike English**, which shows this by stressing a word, Japanese changes the particle. Use *が* also for something you have just noticed: *バスが来ました* (basu ga kimashita), "Here's the bus".

  One sentence can have both, a topic and then one feature of it: *東京は人が多いです* (tōkyō wa hito ga ōi desu), "As for Tokyo, people are many".

  **Watch out:** a question word is never known information, so *だれ* (dare), *何* (nani) and *どれ* (dore) cannot take *は*. Ask with *が*, and answer with *が* too.
vocabulary:
  - 来ました = came = きました
  - 多い = many, much = おおい
examples:
  - <だれが|who|question><来ます|will come|verb><か|question marker|particle>。 = Who is coming? = だれ が きます か。
  - <東京は|as for Tokyo|topic><人が|people|subject><多い|many|complement><です|are|verb>。 = Tokyo has a lot of people. = とうきょう は ひと が おおい です。
exercises:
  who-comes:
    choice: だれ___来ますか。 = Who is coming? = だれ ___ きます か。
    answer: が
    wrong: は | を
    why: A question word cannot be the topic, so *だれ* (dare) takes *が* (ga).
  toilet-where:
    choice: トイレ___どこですか。 = Where is the toilet? = トイレ ___ どこ です か。
    answer: は
    wrong: を | に
    why: The unknown part comes later, so the toilet is the topic, with *は* (wa).
  answer-with-ga:
    choice: Someone asks who will go. Which reply means "I will"?
    answer: わたし が いきます。
    wrong: わたし は いきます。 | わたし を いきます。
    why: The news is the person, and *が* (ga) points at it.
  which-tasty:
    choice: どれ___おいしいですか。 = Which one is tasty? = どれ ___ おいしい です か。
    answer: が
    wrong: は | の
    why: The word *どれ* (dore) asks for new information, so it takes *が* (ga).
  bus-arrives:
    gap: あ、バス___来ました。 = Oh, here's the bus. = あ、 バス ___ きました。
    answer: が
    wrong: は | を
    why: You have just noticed the bus, so it takes *が* (ga).
  tokyo-people:
    gap: 東京は人___多いです。 = Tokyo has a lot of people. = とうきょう は ひと ___ おおい です。
    answer: が
    wrong: を | で
    why: Tokyo is the topic, and the feature described takes *が* (ga).
  that-person-who:
    gap: あの人___だれですか。 = Who is that person? = あの ひと ___ だれ です か。
    answer: は
    wrong: が | を
    why: You can both see the person, and the question word comes after, so use *は* (wa).
  who-bought:
    order: Who bought this?
    answer: だれ が これ を 買いました か。 | これ を だれ が 買いました か。 | これ は だれ が 買いました か。
    wrong: は
    why: The unknown buyer is the subject, so it is *だれが* (dare ga).
  shop-coffee:
    order: As for this shop, the coffee is good.
    answer: この 店 は コーヒー が おいしい です。
    wrong: を
    why: The shop is the topic with *は* (wa), and its feature takes *が* (ga).
  who-ate:
    translate: Who ate it?
    answer: (だれ/誰) が (食べました/たべました) か。 | (だれ/誰) が (それ/これ) を (食べました/たべました) か。 | (それ/これ) (を/は) (だれ/誰) が (食べました/たべました) か。
    wrong: は
    why: The subject is a question word, which rules out *は* (wa).
  ken-is-the-one:
    translate: Ken came. (answering "Who came?")
    answer: (ケンさん/ケン) が (来ました/きました)。
    wrong: は | を
    why: A question asked with *が* (ga) is answered with *が*.
  which-shop-cheap:
    translate: Which shop is cheap?
    answer: どの (店/みせ/お店/おみせ) が (安い/やすい) です か。
    wrong: は | どれ
    why: A phrase with *どの* (dono) is a question word too, so it takes *が* (ga).
