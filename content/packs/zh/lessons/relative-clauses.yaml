title: "The one that: clauses before 的"
note: |
  English puts a describing clause after its noun: "the book **that I bought**". Mandarin puts every description first, however long, and links it with *的*: *我买的书*, literally "I-bought book". There are no words for "who", "which" or "that".

  | Mandarin | English |
  |---|---|
  | *妈妈做的菜* | the food that Mum makes |
  | *会说中文的人* | people who speak Chinese |
  | *我住的地方* | the place where I live |
  | *我到家的时候* | the time when I get home |

  The last row is the ordinary way to say "when" in a statement, and it comes before the main clause.

  Leave the noun out and *的* means "what" or "the one": *你说的* is "what you said". A word such as *那个* usually stands between *的* and the noun: *穿红衣服的那个人*.

  **Watch out:** do not translate the "who" of "the person who" as *谁*. Find the noun, and say it last.
vocabulary:
  - 地方 = place = dìfang
  - 时候 = time, moment = shíhou
  - 送 = to give as a present = sòng
  - 戴 = to wear (glasses, a hat) = dài
  - 眼镜 = glasses = yǎnjìng
  - 推荐 = to recommend = tuījiàn
  - 饭馆 = restaurant = fànguǎn
  - 东西 = thing = dōngxi
examples:
  - <你推荐的|that you recommended|detail><那家饭馆|that restaurant|subject><很不错|really good|complement>。 = The restaurant you recommended is really good. = Nǐ tuījiàn de nà jiā fànguǎn hěn búcuò.
  - <开车的时候|when driving|time><别|don't|negation><看|look at|verb><手机|phone|object>。 = Don't look at your phone when you drive. = Kāichē de shíhou bié kàn shǒujī.
exercises:
  book-i-bought:
    choice: Which phrase means "the book that I bought"?
    answer: 我买的书
    wrong: 书的我买 | 书那我买
    why: The clause *我买* comes first, then *的*, then the noun.
  person-with-glasses:
    choice: ___是我哥哥。 = The person who is wearing glasses is my older brother. = ___ shì wǒ gēge.
    answer: 戴眼镜的人
    wrong: 人谁戴眼镜 | 人的戴眼镜
    why: The noun *人* comes last, and there is no word for "who".
  place-i-work:
    choice: 这是___。 = This is the place where I work. = Zhè shì ___.
    answer: 我工作的地方
    wrong: 地方哪儿我工作 | 地方的我工作
    why: The clause is linked to *地方* by *的*, with no *哪儿*.
  when-eating:
    choice: 吃饭___别看电视。 = Don't watch TV when you eat. = Chīfàn ___ bié kàn diànshì.
    answer: 的时候
    wrong: 什么时候 | 时候的
    why: This "when" is not a question, so it is *的时候* after the clause.
  present:
    gap: 这是朋友送___礼物。 = This is a present that a friend gave me. = Zhè shì péngyou sòng ___ lǐwù.
    answer: 的 | 我的 | 给我的
    wrong: 了 | 得
    why: The giving describes the present, so it ends in *的* and needs no *了*.
  what-you-said:
    gap: 你___的我都懂。 = I understand everything you say. = Nǐ ___ de wǒ dōu dǒng.
    answer: 说 | 讲 | 所说
    wrong: 什么 | 话
    why: With no noun after it, *你说的* means "what you say".
  many-people:
    gap: 学中文的___很多。 = There are many people who study Chinese. = Xué Zhōngwén de ___ hěn duō.
    answer: 人
    wrong: 谁 | 他们
    why: The noun being described, *人*, follows *的*.
  mums-cooking:
    order: I like the food that Mum makes.
    answer: 我 喜欢 妈妈 做 的 菜。 | 妈妈 做 的 菜 我 喜欢。
    wrong: 得
    why: The whole phrase *妈妈做的菜* is the object of *喜欢*.
  recommended:
    order: The restaurant that he recommended is expensive.
    answer: 他 推荐 的 饭馆 很 贵。
    wrong: 谁
    why: The clause stays before *饭馆*, and together they form the subject.
  book-she-wrote:
    translate: This is the book that she wrote.
    answer: 这 (是/就是) 她 写 的 书。 | 这 (是/就是) 她 写 的 那 本 书。
    wrong: 了
    why: The clause *她写* precedes *的书*.
  place-i-live:
    translate: The place where I live is small.
    answer: 我 住 的 地方 (很/比较) 小。
    wrong: 哪儿
    why: Say "I-live place", *我住的地方*, and then describe it.
  things-you-bought:
    translate: Where are the things that you bought?
    answer: (你/您/你们) 买 的 (东西/那些东西) 在 (哪儿/哪里/哪)？ | (你/您) 买 的 东西 呢？
    wrong: 吗 | 了
    why: The subject is *你买的东西*, and the question follows it.
