title: "Having and not having: 有 and 没有"
note: |
  The verb *有* (yǒu) means "to have". It is the one verb that never takes *不* (bù). Its negative is *没有* (méiyǒu), often shortened in speech to *没* (méi).

  | Mandarin | English |
  |---|---|
  | *我有时间* (wǒ yǒu shíjiān) | I have time |
  | *我没有时间* (wǒ méiyǒu shíjiān) | I don't have time |
  | *你有时间吗？* (nǐ yǒu shíjiān ma) | Do you have time? |

  The short answers are *有* for yes and *没有* for no. Nothing is needed for "any" or "some".

  With a place as its subject, *有* means "there is" or "there are". *这儿有水* (zhèr yǒu shuǐ) is literally "here has water". **Unlike English**, the place comes first and there is no empty "there" to open the sentence.

  **Watch out:** *不有* does not exist, whether you are talking about the past, the present or the future.
vocabulary:
  - 有 = to have, there is = yǒu
  - 没有 = to not have = méiyǒu
  - 没 = not (with 有 and past events) = méi
  - 时间 = time = shíjiān
  - 钱 = money = qián
  - 孩子 = child = háizi
  - 这儿 = here = zhèr
  - 那儿 = there = nàr
  - 家 = home, family = jiā
examples:
  - <他|he|subject><没|not|negation><有|has|verb><车|car|object>。 = He doesn't have a car. = Tā méiyǒu chē.
  - <我家|my home|place><有|has|verb><咖啡|coffee|object>。 = There is coffee at my place. = Wǒ jiā yǒu kāfēi.
exercises:
  no-money:
    choice: 我___钱。 = I don't have any money. = Wǒ ___ qián.
    answer: 没有
    wrong: 不有 | 不是
    why: The verb *有* (yǒu) is only ever negated with *没* (méi).
  has-children:
    choice: 她___孩子。 = She has children. = Tā ___ háizi.
    answer: 有
    wrong: 是 | 的
    why: Having is *有* (yǒu). With *是* (shì) she would be a child herself.
  not-student:
    choice: 他___是学生。 = He is not a student. = Tā ___ shì xuésheng.
    answer: 不
    wrong: 没 | 没有
    why: The verb here is *是* (shì), which keeps *不* (bù).
  short-no:
    choice: 你有猫吗？___。 = Do you have a cat? No. = Nǐ yǒu māo ma? ___.
    answer: 没有
    wrong: 不是 | 不有
    why: A short answer repeats the verb, and its negative is *没有* (méiyǒu).
  no-phone:
    gap: 爸爸___有手机。 = Dad doesn't have a mobile phone. = Bàba ___ yǒu shǒujī.
    answer: 没
    wrong: 不 | 很
    why: Before *有* (yǒu), "not" is *没* (méi).
  anyone-here:
    gap: 这儿___人吗？ = Is there anyone here? = Zhèr ___ rén ma?
    answer: 有
    wrong: 是 | 的
    why: A place plus *有* (yǒu) means "there is". This is also how you ask if a seat is taken.
  no-water:
    gap: 那儿___水。 = There is no water there. = Nàr ___ shuǐ.
    answer: 没有 | 没
    wrong: 不 | 有
    why: For "there is no", the place is followed by *没有* (méiyǒu).
  have-green-tea:
    order: Do you have green tea? (to the staff)
    answer: 你们 有 绿茶 吗？ | 绿茶 你们 有 吗？ | 有 绿茶 吗？
    wrong: 不
    why: The statement with *有* (yǒu) becomes a question with *吗* (ma).
  no-fish-here:
    order: There are no fish here.
    answer: 这儿 没有 鱼。
    wrong: 不
    why: The place *这儿* (zhèr) comes first, as the subject of *没有* (méiyǒu).
  no-time:
    translate: I don't have time.
    answer: 我 (没有/没) (时间/空)。
    wrong: 不 | 有
    why: The English "don't have" is *没有* (méiyǒu), never *不* (bù) plus the verb.
  chinese-friends:
    translate: He has Chinese friends.
    answer: 他 有 中国 朋友。
    wrong: 是
    why: The country *中国* (Zhōngguó) describes the friends and follows *有* (yǒu) with them.
  no-children:
    translate: They don't have children.
    answer: (他们/她们) (没有/没) (孩子/小孩)。
    wrong: 不 | 有
    why: After *没有* (méiyǒu), the noun needs no plural or "any".
