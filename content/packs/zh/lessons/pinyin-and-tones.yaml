title: Pinyin and the four tones
teachesScript: true
note: |
  Mandarin is written in characters, one for each syllable. **Pinyin** spells their sounds in Latin letters, and a mark over the vowel shows the **tone**, the way your pitch moves.

  | Tone | Pitch | Example |
  |---|---|---|
  | first | high and level | *妈* (mā), mum |
  | second | rising, like "What?" | *茶* (chá), tea |
  | third | low and dipping | *马* (mǎ), horse |
  | fourth | falling, like "No!" | *卖* (mài), sell |

  A syllable with no mark has the **neutral tone**, short and light, like the second half of *妈妈* (māma), mum.

  **Unlike English**, pitch is part of the word. *买* (mǎi) is "buy" and *卖* (mài) is "sell". Notice the small cross on top of "sell".

  You can already make sentences, because words never change their form. With *我* (wǒ), "I", you get *我买茶* (wǒ mǎi chá), "I buy tea".

  **Watch out:** learn the tone with every new word. It matters as much as the vowel.
tip: Most people in mainland China type in pinyin. Add the Chinese (Simplified) Pinyin keyboard to your phone, type "cha" with no tone mark and pick *茶* (chá) from the suggestions.
vocabulary:
  - 我 = I, me = wǒ
  - 妈 = mum = mā
  - 妈妈 = mum = māma
  - 马 = horse = mǎ
  - 茶 = tea = chá
  - 买 = to buy = mǎi
  - 卖 = to sell = mài
examples:
  - <我|I|subject><买|buy|verb><茶|tea|object>。 = I buy tea. = Wǒ mǎi chá.
  - <妈妈|mum|subject><卖|sells|verb><马|horses|object>。 = Mum sells horses. = Māma mài mǎ.
exercises:
  level-tone:
    choice: Which syllable is said high and level?
    answer: mā
    wrong: má | mǎ | mà
    why: The flat mark draws the first tone, which stays high like a sung note.
  rising-tone:
    choice: Which syllable rises, like a surprised "What?"
    answer: chá
    wrong: chā | chà
    why: The mark climbs from left to right, as your voice does in *茶* (chá), tea.
  falling-tone:
    choice: Which syllable falls sharply?
    answer: mài
    wrong: mái | mǎi
    why: The fourth tone drops from high to low, and its mark slopes down.
  neutral-tone:
    choice: How is the second syllable of māma said?
    answer: Short and light
    wrong: High and long | Sharply falling
    why: A syllable with no mark has the neutral tone and carries no stress.
  buy:
    gap: 我___茶。 = I buy tea. = Wǒ ___ chá.
    answer: 买
    wrong: 卖 | 马
    why: Buying is *买* (mǎi), with the low third tone and no cross on top.
  sell:
    gap: 妈妈___茶。 = Mum sells tea. = Māma ___ chá.
    answer: 卖
    wrong: 买 | 我
    why: Selling is *卖* (mài), with a falling tone and a cross on top.
  horse:
    gap: 我买___。 = I buy horses. = Wǒ mǎi ___.
    answer: 马
    wrong: 妈 | 茶
    why: The low tone gives *马* (mǎ), horse. Said high and level, it would be *妈* (mā), mum.
  mum-buys-tea:
    order: Mum buys tea.
    answer: 妈妈 买 茶。
    wrong: 卖
    why: The order is as in English, with *妈妈* (māma) first, then *买* (mǎi), then *茶* (chá).
  i-sell-horses:
    order: I sell horses.
    answer: 我 卖 马。
    wrong: 妈
    why: The verb *卖* (mài) stands in the middle, and *马* (mǎ) needs no plural ending.
  tea:
    translate: tea
    answer: 茶 | 茶叶
    wrong: 马 | 买
    why: Tea is *茶* (chá), said with the rising second tone.
  i-sell-tea:
    translate: I sell tea.
    answer: 我 卖 (茶/茶叶)。
    wrong: 买
    why: The falling tone of *卖* (mài) is all that tells a listener you are the seller.
  mum-buys-horses:
    translate: Mum buys horses.
    answer: (妈妈/妈) 买 马。
    wrong: 卖
    why: The verb *买* (mǎi) is the same for "buy" and "buys".
