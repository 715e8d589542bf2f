title: "How well you do it: 得"
note: |
  To comment on how someone does something, put *得* (de) straight after the verb and then a description: *他跑得很快*, "He runs fast". The description is an ordinary adjective, so *很* and *不* go with it and not with the verb.

  | Mandarin | English |
  |---|---|
  | *她唱得很好* | She sings well |
  | *她唱得不好* | She doesn't sing well |
  | *她唱得怎么样？* | How does she sing? |

  The same form covers a habit or one past occasion, and the verb takes no *了*.

  Because *得* must touch the verb, an object has to get out of the way. Either say the verb twice, *他说中文说得很好*, or move the object forward, *他中文说得很好*. The second is more common in speech.

  **Watch out:** *他说中文得很好* is wrong, since *得* cannot follow a noun. And although *得* sounds just like *的*, they are written differently.
tip: Say a few words and someone will tell you *你中文说得真好*. The traditional modest reply is *哪里哪里* (nǎli nǎli), literally "where, where?", though younger people often just say thank you.
vocabulary:
  - 得 = links a verb to how it is done = de
  - 跑 = to run = pǎo
  - 唱 = to sing = chàng
  - 歌 = song = gē
  - 睡 = to sleep = shuì
  - 晚 = late = wǎn
  - 早 = early = zǎo
  - 漂亮 = beautiful = piàoliang
examples:
  - <你|you|subject><说|speak|verb><得|in a way that is|particle><太快了|too fast|complement>。 = You're speaking too fast. = Nǐ shuō de tài kuài le.
  - <她|she|subject><汉字|characters|topic><写|writes|verb><得|in a way that is|particle><很漂亮|very beautiful|complement>。 = She writes characters beautifully. = Tā Hànzì xiě de hěn piàoliang.
exercises:
  runs-fast:
    choice: 他跑___很快。 = He runs fast. = Tā pǎo ___ hěn kuài.
    answer: 得
    wrong: 的 | 了
    why: A verb is linked to its description by *得*.
  not-well:
    choice: 我___。 = I don't sing well. = Wǒ ___.
    answer: 唱得不好
    wrong: 不唱得好 | 唱不得好
    why: You do sing, so *不* belongs with *好*.
  with-object:
    choice: Which sentence means "She speaks English well"?
    answer: 她英语说得很好。
    wrong: 她说英语得很好。 | 她说得英语很好。
    why: The object moves forward so that *得* can sit between *说* and the description.
  slept-late:
    choice: 我昨天___很晚。 = I went to bed late yesterday. = Wǒ zuótiān ___ hěn wǎn.
    answer: 睡得
    wrong: 睡了得 | 睡得了
    why: The pattern takes no *了*, even for a past occasion.
  how-sleep:
    gap: 你睡得___？ = How did you sleep? = Nǐ shuì de ___?
    answer: 怎么样 | 好吗 | 好不好 | 如何 | 怎样
    wrong: 什么 | 怎么
    why: The question *怎么样* stands where the description will go.
  repeat-verb:
    gap: 他唱歌___得很好。 = He sings well. = Tā chàng gē ___ de hěn hǎo.
    answer: 唱
    wrong: 歌 | 是
    why: After the object *歌*, the verb is repeated to carry *得*.
  came-early:
    gap: 你今天来得很___。 = You came early today. = Nǐ jīntiān lái de hěn ___.
    answer: 早
    wrong: 早上 | 晚
    why: The description after *得* is an adjective, here *早*.
  eats-slowly:
    order: My younger brother eats slowly.
    answer: 我 弟弟 吃 得 很 慢。
    wrong: 是
    why: The order is verb, *得*, description.
  runs-faster:
    order: She runs faster than me.
    answer: 她 跑 得 比 我 快。 | 她 比 我 跑 得 快。
    wrong: 很
    why: The phrase *比我* may stand before the adjective or the verb, and *很* drops out.
  sing-well:
    translate: You sing very well.
    answer: (你/您/你们) 唱 得 (很/非常/真) (好/好听)。 | (你/您) (唱歌/歌) 唱 得 (很/非常/真) (好/好听)。 | (你/您) 唱歌 (很/非常/真) 好听。
    wrong: 的
    why: Praise for an action follows the verb and *得*.
  slept-badly:
    translate: I didn't sleep well.
    answer: 我 睡 得 (不/不太) 好。 | 我 (没/没有) 睡 好。 | 我 睡觉 睡 得 (不/不太) 好。
    wrong: 的
    why: You did sleep, so the negative describes how, after *得*.
  speaks-too-fast:
    translate: He speaks too fast.
    answer: 他 (说/讲) 得 太 快 (了)。 | 他 说话 (说得) 太 快 (了)。
    wrong: 很
    why: The description *太快了* follows *说得*.
