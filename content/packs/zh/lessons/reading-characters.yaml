title: How characters are built
teachesScript: true
note: |
  Characters are made from a few hundred parts that come back again and again. The simplest began as pictures: *人* (rén) is a walking person, *口* (kǒu) an open mouth, *女* (nǚ) a woman and *水* (shuǐ) flowing water.

  Most characters join two parts. One, the **radical**, hints at the meaning. The other often hints at the sound: *妈* (mā), mum, is "woman" plus the sound of *马* (mǎ).

  | Radical | Hints at | Found in |
  |---|---|---|
  | *亻* | person | *你* (nǐ), you; *他* (tā), he |
  | *女* | woman | *她* (tā), she; *妈* (mā), mum |
  | *口* | mouth | *吃* (chī), eat; *喝* (hē), drink |
  | *氵* | water | *洗* (xǐ), wash; *汤* (tāng), soup |

  **Unlike English**, Chinese leaves no spaces between words, and its full stop is a small circle.

  **Watch out:** "he" and "she" sound exactly alike. Only the radical on the left tells *他* (tā) from *她* (tā).
vocabulary:
  - 人 = person = rén
  - 口 = mouth = kǒu
  - 女 = female = nǚ
  - 水 = water = shuǐ
  - 你 = you = nǐ
  - 他 = he, him = tā
  - 她 = she, her = tā
  - 汤 = soup = tāng
examples:
  - <她|she|subject><喝|drinks|verb><水|water|object>。 = She drinks water. = Tā hē shuǐ.
  - <他|he|subject><做|makes|verb><汤|soup|object>。 = He makes soup. = Tā zuò tāng.
exercises:
  person:
    choice: Which character is a picture of a walking person?
    answer: 人
    wrong: 口 | 水
    why: The two strokes of *人* (rén) look like a pair of legs.
  liquid:
    choice: Which character has the water radical?
    answer: 汤
    wrong: 他 | 吃
    why: The three drops on the left of *汤* (tāng), soup, are a squeezed form of water.
  mouth:
    choice: Which character names something done with the mouth?
    answer: 喝
    wrong: 洗 | 妈
    why: The small square on the left of *喝* (hē), drink, is *口* (kǒu), mouth.
  sound-part:
    choice: Which part gives the character for mum (mā) its sound?
    answer: 马
    wrong: 女 | 口
    why: In *妈* (mā), the horse *马* (mǎ) lends its sound and the woman gives the meaning.
  she:
    gap: ___喝茶。 = She drinks tea. = ___ hē chá.
    answer: 她
    wrong: 他 | 你
    why: The woman radical marks *她* (tā) as "she".
  he:
    gap: ___去中国。 = He is going to China. = ___ qù Zhōngguó.
    answer: 他
    wrong: 她 | 你
    why: The person radical marks *他* (tā) as "he".
  water:
    gap: 我买___。 = I buy water. = Wǒ mǎi ___.
    answer: 水
    wrong: 人 | 汤
    why: On its own, water is *水* (shuǐ), a stream with splashes on both sides.
  you-wash:
    order: You wash the vegetables.
    answer: 你 洗 菜。
    wrong: 汤
    why: Both *洗* (xǐ) and *汤* (tāng) have the water radical, but only the first means "wash".
  she-makes-soup:
    order: She makes soup.
    answer: 她 做 汤。
    wrong: 他
    why: Look at the left side to pick *她* (tā), she.
  he-drinks-water:
    translate: He drinks water.
    answer: 他 喝 水。
    wrong: 她 | 吃
    why: Both verbs have a mouth, but *喝* (hē) is for liquids.
  you-buy-tea:
    translate: You buy tea.
    answer: (你/您) 买 (茶/茶叶)。 | 你们 买 (茶/茶叶)。
    wrong: 他
    why: The word *你* (nǐ), you, shares its person radical with *他* (tā), so check the right side.
  i-drink-soup:
    translate: I drink soup.
    answer: 我 喝 汤。
    wrong: 洗 | 吃
    why: In Mandarin, *汤* (tāng) is drunk, so its verb is *喝* (hē).
