title: Pinyin letters that surprise you
teachesScript: true
note: |
  Most pinyin letters sound roughly as you would expect. These do not.

  | Letter | Sounds like | Example |
  |---|---|---|
  | q | "ch" in cheese, lips spread | *去* (qù), go |
  | x | "sh" in sheep, lips spread | *洗* (xǐ), wash |
  | c | "ts" in cats | *菜* (cài), vegetables, dish |
  | z | "ds" in kids | *做* (zuò), make |
  | zh | "j", tongue pulled back | *中国* (Zhōngguó), China |
  | ch | "ch", tongue pulled back | *吃* (chī), eat |

  The vowel e on its own is close to the "er" in British "her", as in *喝* (hē), drink. The vowel i is usually "ee", but after zh, ch, sh, r, z, c and s it only prolongs the consonant as a buzz.

  For ü, say "ee" and round your lips, as in *绿茶* (lǜchá), green tea.

  **Watch out:** after j, q, x and y the two dots are left off, but the sound is still ü. So *去* (qù) rhymes with lǜ, never with "zoo".
vocabulary:
  - 去 = to go = qù
  - 洗 = to wash = xǐ
  - 菜 = vegetables, dish = cài
  - 做 = to make, to do = zuò
  - 中国 = China = Zhōngguó
  - 吃 = to eat = chī
  - 喝 = to drink = hē
  - 绿茶 = green tea = lǜchá
examples:
  - <我|I|subject><去|go|verb><中国|China|place>。 = I am going to China. = Wǒ qù Zhōngguó.
  - <妈妈|mum|subject><做|makes|verb><菜|dishes|object>。 = Mum cooks. = Māma zuò cài.
exercises:
  letter-q:
    choice: The q in qù is closest to which English sound?
    answer: ch in cheese
    wrong: k in key | qu in queen
    why: Pinyin q is never a k. Say *去* (qù) with the tip of your tongue behind your lower teeth.
  letter-c:
    choice: The c in cài is closest to which English sound?
    answer: ts in cats
    wrong: c in cat | s in sit
    why: The word *菜* (cài) starts with "ts" and a strong puff of air.
  letter-x:
    choice: The x in xǐ is closest to which English sound?
    answer: sh in sheep
    wrong: x in box | z in zoo
    why: Pinyin x is a thin, smiling "sh", as in *洗* (xǐ).
  hidden-dots:
    choice: Which syllable has the same vowel as lǜ?
    answer: qù
    wrong: lù | zhù
    why: After j, q, x and y, a written u is really ü.
  go:
    gap: 妈妈___中国。 = Mum is going to China. = Māma ___ Zhōngguó.
    answer: 去 | 要去
    wrong: 吃 | 洗
    why: Going is *去* (qù), and the place follows with no word for "to".
  drink:
    gap: 我___茶。 = I drink tea. = Wǒ ___ chá.
    answer: 喝
    wrong: 去 | 菜
    why: Drinking is *喝* (hē), which sounds like British "her", not "he".
  vegetables:
    gap: 我买___。 = I buy vegetables. = Wǒ mǎi ___.
    answer: 菜 | 蔬菜 | 青菜
    wrong: 茶 | 吃
    why: The look-alikes differ in sound. Vegetables are *菜* (cài) with "ts", and tea is *茶* (chá).
  wash-vegetables:
    order: I wash vegetables.
    answer: 我 洗 菜。
    wrong: 吃
    why: Washing is *洗* (xǐ), whose i is a clear "ee".
  mum-drinks:
    order: Mum drinks green tea.
    answer: 妈妈 喝 绿茶。
    wrong: 做
    why: The verb *喝* (hē) comes before *绿茶* (lǜchá). Round your lips for the ü.
  eat-vegetables:
    translate: I eat vegetables.
    answer: 我 吃 (菜/蔬菜/青菜)。
    wrong: 去 | 茶
    why: Eating is *吃* (chī). After ch, the i is a buzz and not "ee".
  buy-green-tea:
    translate: I buy green tea.
    answer: 我 买 绿茶。
    wrong: 菜
    why: The colour comes first in *绿茶* (lǜchá), just as in "green tea".
  go-to-china:
    translate: I am going to China.
    answer: 我 去 中国。 | 我 要 去 中国。
    wrong: 做
    why: The single verb *去* (qù) covers "am going to". The zh of *中国* (Zhōngguó) is like a j.
