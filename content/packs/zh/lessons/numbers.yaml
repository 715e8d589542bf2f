title: Numbers and age
note: |
  Ten words take you all the way to 99.

  | Numbers | Characters | Pinyin |
  |---|---|---|
  | 1, 2, 3 | *一、二、三* | yī, èr, sān |
  | 4, 5, 6 | *四、五、六* | sì, wǔ, liù |
  | 7, 8, 9 | *七、八、九* | qī, bā, jiǔ |
  | 10 | *十* | shí |

  A digit **after** *十* is added: *十三* (shísān) is 13. A digit **before** it multiplies: *三十* (sānshí) is 30. Do both for *三十五* (sānshíwǔ), 35. A hundred is *一百* (yìbǎi).

  For an age, put *岁* (suì) after the number: *我二十岁* (wǒ èrshí suì), "I am twenty". **Unlike English**, the sentence needs no verb, and *岁* is normally kept. Ask an adult of your own generation *你多大？* (nǐ duō dà), literally "you how big?".

  **Watch out:** *四* (sì) and *十* (shí) are easy to confuse. Four falls and ten rises.
tip: Four is unlucky because *四* (sì) sounds like *死* (sǐ), to die, and some buildings skip that floor. Eight suggests getting rich, so phone numbers full of eights sell for more.
vocabulary:
  - 二 = two = èr
  - 三 = three = sān
  - 四 = four = sì
  - 五 = five = wǔ
  - 六 = six = liù
  - 七 = seven = qī
  - 八 = eight = bā
  - 九 = nine = jiǔ
  - 十 = ten = shí
  - 百 = hundred = bǎi
  - 岁 = years old = suì
  - 多大 = how old = duō dà
examples:
  - <我|I|subject><二十八岁|twenty-eight years|complement>。 = I am twenty-eight. = Wǒ èrshíbā suì.
  - <你的猫|your cat|subject><多大|how big|question>？ = How old is your cat? = Nǐ de māo duō dà?
exercises:
  fourteen:
    choice: Which number is 14?
    answer: 十四
    wrong: 四十 | 一四
    why: A digit after ten is added, so 14 is *十四* (shísì).
  sixty:
    choice: Which number is 60?
    answer: 六十
    wrong: 十六 | 六百
    why: A digit before ten multiplies it, so 60 is *六十* (liùshí).
  seventy-nine:
    choice: Which number is 79?
    answer: 七十九
    wrong: 九十七 | 十七九
    why: Seven tens and nine make *七十九* (qīshíjiǔ).
  he-is-eight:
    choice: Which sentence means "He is eight"?
    answer: 他八岁。
    wrong: 他是八。 | 他很八岁。
    why: An age is the number plus *岁* (suì), with no verb.
  thirty:
    gap: 她___十岁。 = She is thirty. = Tā ___shí suì.
    answer: 三
    wrong: 二 | 五
    why: Thirty is three tens, *三十* (sānshí).
  nineteen:
    gap: 李明十九___。 = Li Ming is nineteen years old. = Lǐ Míng shíjiǔ ___.
    answer: 岁 | 岁了
    wrong: 大 | 百
    why: The one word *岁* (suì) means "years old".
  fifty-two:
    gap: 爸爸五___二岁。 = Dad is fifty-two. = Bàba wǔ___'èr suì.
    answer: 十
    wrong: 四 | 百
    why: The tens must be spoken, giving five, *十* (shí), two.
  forty-five:
    order: Mum is forty-five.
    answer: 妈妈 四 十 五 岁。 | 妈妈 四 十 五。
    wrong: 很
    why: Four before *十* (shí) makes forty, and the five after it is added.
  friend-age:
    order: How old is your friend?
    answer: 你 朋友 多大？
    wrong: 吗
    why: The question word *多大* (duō dà) stands where the age will go.
  i-twenty:
    translate: I am twenty years old.
    answer: 我 二 十 岁。 | 我 (二十/20) 岁 (了)。 | 我 今年 (二十/20) 岁 (了)。
    wrong: 很 | 百
    why: Twenty is two tens, *二十* (èrshí), and no verb is needed.
  she-seventeen:
    translate: She is seventeen years old.
    answer: 她 十 七 岁。 | 她 (十七/17) 岁 (了)。 | 她 今年 (十七/17) 岁 (了)。
    wrong: 九 | 一
    why: The teens begin with a bare *十* (shí).
  one-hundred:
    translate: one hundred (in characters)
    answer: 一 百
    wrong: 十 | 岁
    why: Unlike ten, *百* (bǎi) needs *一* (yī) in front.
