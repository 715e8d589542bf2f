title: Asking who, what and where
note: |
  **Unlike English**, Mandarin does not move a question word to the front. It stands exactly where the answer will stand. *你喝什么？* (nǐ hē shénme) is literally "You drink what?", and the reply swaps one word in: *我喝茶* (wǒ hē chá).

  | Word | Meaning | Example |
  |---|---|---|
  | *什么* (shénme) | what | *这是什么？* (zhè shì shénme) What is this? |
  | *谁* (shéi) | who | *谁去？* (shéi qù) Who is going? |
  | *哪儿* (nǎr) | where | *你去哪儿？* (nǐ qù nǎr) Where are you going? |
  | *怎么样* (zěnmeyàng) | how is it | *茶怎么样？* (chá zěnmeyàng) How is the tea? |

  *什么* can also come before a noun: *什么书* (shénme shū), "what book". In the south you will hear *哪里* (nǎli) for *哪儿*.

  **Watch out:** a question word already makes a question, so do not add *吗* (ma). "Who are you?" is *你是谁？* (nǐ shì shéi), never *你是谁吗？*
tip: To ask an older person or a business contact their name, say *您贵姓* (nín guìxìng), "your honourable surname?". The reply begins *我姓* (wǒ xìng) and leaves out the "honourable".
vocabulary:
  - 什么 = what = shénme
  - 谁 = who = shéi
  - 哪儿 = where = nǎr
  - 怎么样 = how is it = zěnmeyàng
  - 这 = this = zhè
  - 名字 = name = míngzi
examples:
  - <你|you|subject><叫|are called|verb><什么名字|what name|question>？ = What is your name? = Nǐ jiào shénme míngzi?
  - <谁|who|question><喝|drinks|verb><咖啡|coffee|object>？ = Who is having coffee? = Shéi hē kāfēi?
exercises:
  who-are-you:
    choice: 你是___？ = Who are you? = Nǐ shì ___?
    answer: 谁
    wrong: 谁吗 | 哪儿
    why: The word *谁* (shéi) makes the question, so *吗* (ma) must stay out.
  buy-what:
    choice: Which sentence means "What are you buying?"
    answer: 你买什么？
    wrong: 什么你买？ | 你什么买？
    why: The thing bought follows *买* (mǎi), and so does *什么* (shénme).
  going-where:
    choice: 他们去___？ = Where are they going? = Tāmen qù ___?
    answer: 哪儿
    wrong: 什么 | 哪儿吗
    why: A place is asked about with *哪儿* (nǎr) and no particle.
  still-ma:
    choice: 你看书___？ = Do you read books? = Nǐ kàn shū ___?
    answer: 吗
    wrong: 什么 | 谁
    why: This question asks for yes or no, so it does take *吗* (ma).
  who-teacher:
    gap: ___是老师？ = Who is the teacher? = ___ shì lǎoshī?
    answer: 谁 | 哪位
    wrong: 什么 | 吗
    why: Here *谁* (shéi) comes first because it is the subject.
  how-fish:
    gap: 鱼___？ = How is the fish? = Yú ___?
    answer: 怎么样 | 怎样 | 如何
    wrong: 什么 | 哪儿
    why: To ask for an opinion, put *怎么样* (zěnmeyàng) straight after the thing.
  what-tea:
    gap: 你喜欢___茶？ = What tea do you like? = Nǐ xǐhuan ___ chá?
    answer: 什么 | 哪种
    wrong: 谁 | 吗
    why: The word *什么* (shénme) stands where "green" would stand in the answer.
  her-name:
    order: What is her name?
    answer: 她 叫 什么 名字？ | 她 (名字) 叫 什么？
    wrong: 吗
    why: The name would follow *叫* (jiào), so "what name" goes there.
  likes-whom:
    order: Who does he like?
    answer: 他 喜欢 谁？
    wrong: 吗
    why: The person liked is the object, so *谁* (shéi) comes last.
  what-is-this:
    translate: What is this?
    answer: 这 是 什么？ | 这个 是 什么？ | 这 是 什么 东西？
    wrong: 吗
    why: The order is "this is what", with no *吗* (ma).
  where-you-going:
    translate: Where are you going?
    answer: (你/您/你们) 去 (哪儿/哪里/哪)？ | (你/您/你们) 要 去 (哪儿/哪里/哪)？
    wrong: 吗 | 是
    why: The destination follows *去* (qù), and so does *哪儿* (nǎr).
  who-eats-meat:
    translate: Who eats meat?
    answer: 谁 吃 肉？
    wrong: 吗 | 什么
    why: The eater is the subject, so *谁* (shéi) opens the sentence.
