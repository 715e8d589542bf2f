title: Measure words
note: |
  English says "three cups of tea" but "three books". Mandarin treats every noun like tea: between a number and a noun there must be a **measure word**.

  | Measure word | Used for | Example |
  |---|---|---|
  | *个* (gè) | people, most things | *三个人* (sān ge rén), three people |
  | *本* (běn) | books | *一本书* (yì běn shū), a book |
  | *杯* (bēi) | cups, glasses | *一杯茶* (yì bēi chá), a cup of tea |
  | *只* (zhī) | many animals | *四只猫* (sì zhī māo), four cats |
  | *张* (zhāng) | flat things | *五张票* (wǔ zhāng piào), five tickets |

  You also use one after *这* (zhè), this, *那* (nà), that, and *几* (jǐ), how many: *这本书* (zhè běn shū), "this book".

  Learn each noun with its measure word. If you forget it, *个* will be understood. It is usually said lightly, with no tone.

  **Watch out:** never leave the measure word out. *三书* is wrong; say *三本书* (sān běn shū).
vocabulary:
  - 个 = general measure word = gè
  - 本 = measure word for books = běn
  - 杯 = cup of = bēi
  - 只 = measure word for animals = zhī
  - 张 = measure word for flat things = zhāng
  - 票 = ticket = piào
  - 狗 = dog = gǒu
  - 几 = how many = jǐ
examples:
  - <我|I|subject><有|have|verb><三本书|three volumes book|object>。 = I have three books. = Wǒ yǒu sān běn shū.
  - <那个人|that person|subject><是|is|verb><谁|who|question>？ = Who is that person? = Nàge rén shì shéi?
exercises:
  three-books:
    choice: Which phrase means "three books"?
    answer: 三本书
    wrong: 三书 | 三书本
    why: The measure word *本* (běn) must stand between the number and the noun.
  one-dog:
    choice: 他有一___狗。 = He has a dog. = Tā yǒu yì ___ gǒu.
    answer: 只
    wrong: 本 | 张
    why: A dog is an animal, so it is counted with *只* (zhī).
  four-tickets:
    choice: 我买四___票。 = I'll buy four tickets. = Wǒ mǎi sì ___ piào.
    answer: 张
    wrong: 杯 | 只
    why: Tickets are flat, so they take *张* (zhāng).
  five-students:
    choice: 这儿有五___学生。 = There are five students here. = Zhèr yǒu wǔ ___ xuésheng.
    answer: 个
    wrong: 只 | 的
    why: People are counted with *个* (gè).
  cup-coffee:
    gap: 我喝一___咖啡。 = I'll have a cup of coffee. = Wǒ hē yì ___ kāfēi.
    answer: 杯
    wrong: 本 | 的
    why: The cup, *杯* (bēi), is itself the measure word, and there is no "of".
  this-book:
    gap: 这___书很好。 = This book is good. = Zhè ___ shū hěn hǎo.
    answer: 本
    wrong: 张 | 是
    why: After *这* (zhè), a book takes *本* (běn), just as it does after a number.
  how-many-children:
    gap: 你有___个孩子？ = How many children do you have? = Nǐ yǒu ___ ge háizi?
    answer: 几 | 多少
    wrong: 什么 | 吗
    why: The question word *几* (jǐ) stands where the number will go.
  three-cats:
    order: She has three cats.
    answer: 她 有 三 只 猫。
    wrong: 本
    why: The order is number, *只* (zhī), noun.
  that-cup:
    order: That cup of tea is mine.
    answer: 那 杯 茶 是 我 的。
    wrong: 张
    why: The measure word *杯* (bēi) links *那* (nà) to the tea.
  six-books:
    translate: I have six books.
    answer: 我 有 (六/6) 本 书。
    wrong: 张 | 只
    why: English needs no word here, but Mandarin needs *本* (běn).
  glass-water:
    translate: a glass of water
    answer: 一 杯 水
    wrong: 的 | 本
    why: The "a" is the number *一* (yī), followed by *杯* (bēi) and the noun.
  how-many-tickets:
    translate: How many tickets do you have?
    answer: (你/您/你们) 有 (几/多少) 张 票？ | (你/您/你们) 有 多少 票？
    wrong: 吗 | 本
    why: The word *几* (jǐ) needs the measure word *张* (zhāng) and takes no *吗* (ma).
