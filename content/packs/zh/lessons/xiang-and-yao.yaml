title: Wanting with 想 and 要
note: |
  Two verbs share the work of "want". *想* (xiǎng) is a wish, like "would like to". *要* (yào) is firmer: you are ordering something, or you have decided to do it.

  | Pattern | Example | English |
  |---|---|---|
  | *想* + verb | *我想喝茶* (wǒ xiǎng hē chá) | I'd like some tea |
  | *要* + noun | *我要一杯茶* (wǒ yào yì bēi chá) | I'll have a tea |
  | *要* + verb | *我要去北京* (wǒ yào qù Běijīng) | I'm going to go to Beijing |

  To say that you don't want to do something, use *不想* (bù xiǎng). To turn down a thing, use *不要* (bú yào). Before a verb, *不要* is usually heard as the command "don't!".

  **Watch out:** directly before a noun, *想* means "to miss" or "to think about". *我想你* (wǒ xiǎng nǐ) is "I miss you", so "I'd like coffee" needs a verb: *我想喝咖啡* (wǒ xiǎng hē kāfēi).
tip: Ordering with a plain *我要* (wǒ yào), "I want", is not rude in China. Pointing at the menu and saying *我要这个* (wǒ yào zhège) is just what locals do.
vocabulary:
  - 想 = would like to, to miss, to think = xiǎng
  - 要 = to want, to be going to = yào
  - 米饭 = cooked rice = mǐfàn
  - 饺子 = dumplings = jiǎozi
  - 电影 = film = diànyǐng
  - 睡觉 = to sleep = shuìjiào
  - 这个 = this one = zhège
examples:
  - <我|I|subject><想看|would like to watch|verb><电影|film|object>。 = I'd like to see a film. = Wǒ xiǎng kàn diànyǐng.
  - <我们|we|subject><要|want|verb><两杯水|two glasses water|object>。 = We'll have two glasses of water. = Wǒmen yào liǎng bēi shuǐ.
exercises:
  this-one:
    choice: 我___这个。 = I'll have this one. = Wǒ ___ zhège.
    answer: 要
    wrong: 想 | 在
    why: A thing is ordered with *要* (yào).
  like-coffee:
    choice: 我___咖啡。 = I'd like some coffee. = Wǒ ___ kāfēi.
    answer: 想喝
    wrong: 想 | 喜欢
    why: For a wish, *想* (xiǎng) needs a verb. The verb *喜欢* (xǐhuan) is liking in general.
  not-want-work:
    choice: 他今天___工作。 = He doesn't feel like working today. = Tā jīntiān ___ gōngzuò.
    answer: 不想
    wrong: 没有 | 要不
    why: Not wanting to do something is *不想* (bù xiǎng).
  miss-mum:
    choice: 我很___妈妈。 = I really miss Mum. = Wǒ hěn ___ māma.
    answer: 想
    wrong: 要 | 有
    why: Directly before a person, *想* (xiǎng) means "miss".
  no-rice:
    gap: 谢谢，我不___米饭。 = Thanks, I don't want any rice. = Xièxie, wǒ bú ___ mǐfàn.
    answer: 要 | 想要 | 想吃
    wrong: 想 | 有
    why: A thing is turned down with *不要* (bú yào).
  like-to-go:
    gap: 她很___去中国。 = She would really like to go to China. = Tā hěn ___ qù Zhōngguó.
    answer: 想 | 想要
    wrong: 要 | 是
    why: A wish can be strong, so *很* (hěn) goes with *想* (xiǎng) but not with *要* (yào).
  how-many-cups:
    gap: 您___几杯？ = How many cups do you want? = Nín ___ jǐ bēi?
    answer: 要 | 想要
    wrong: 想 | 是
    why: No verb follows, only an amount, so the word is *要* (yào).
  what-eat:
    order: What would you like to eat?
    answer: 你 想 吃 什么？
    wrong: 的
    why: The action follows *想* (xiǎng), and *什么* (shénme) stays in the object's place.
  two-tickets:
    order: I want two tickets.
    answer: 我 要 两 张 票。
    wrong: 二
    why: At a counter, use *要* (yào) and the amount.
  want-sleep:
    translate: I want to sleep.
    answer: 我 (想/要/想要) 睡觉。 | 我 (想/要) (睡觉/睡) 了。
    wrong: 是
    why: The verb follows *想* (xiǎng) directly, with no word for "to".
  not-want-go:
    translate: She doesn't want to go.
    answer: 她 不 (想/愿意/想要/要) 去。
    wrong: 没
    why: The negative goes before *想* (xiǎng), because it is the wish that she lacks.
  eat-dumplings:
    translate: We would like to eat dumplings.
    answer: 我们 (想/想要/要) 吃 饺子。
    wrong: 喜欢
    why: The English "would like" is a wish, so it is *想* (xiǎng).
