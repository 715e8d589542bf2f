title: "From, to and how far: 从, 到 and 离"
note: |
  English uses "from" both for a starting point and for a distance. Mandarin keeps them apart.

  *从* (cóng) marks where a movement or a period **starts**, and *到* (dào) where it ends. *离* (lí) measures the **gap** between two places when nothing is moving.

  | Mandarin | English |
  |---|---|
  | *我从家去机场* | I go to the airport from home |
  | *我从九点到五点工作* | I work from nine to five |
  | *从这儿到机场要一个小时* | It takes an hour from here to the airport |
  | *我家离机场很远* | My home is far from the airport |

  All these phrases come before the verb or adjective. With an amount of time, *要* means "it takes". Sentences with *离* usually end in *远*, far, or *近*, near, so *离* also translates the "to" of "close to".

  **Watch out:** *我家从学校很远* is wrong. Your home is not travelling anywhere, so use *离*.
vocabulary:
  - 从 = from = cóng
  - 离 = away from = lí
  - 近 = near = jìn
  - 机场 = airport = jīchǎng
  - 小时 = hour = xiǎoshí
  - 公司 = company, office = gōngsī
  - 地铁站 = metro station = dìtiězhàn
  - 出发 = to set off = chūfā
examples:
  - <我家|my home|subject><离地铁站|from the metro station|place><很近|very near|complement>。 = I live close to the metro station. = Wǒ jiā lí dìtiězhàn hěn jìn.
  - <从北京到上海|from Beijing to Shanghai|place><要|takes|verb><五个小时|five hours|object>。 = It takes five hours from Beijing to Shanghai. = Cóng Běijīng dào Shànghǎi yào wǔ ge xiǎoshí.
exercises:
  far-from-school:
    choice: 我家___学校很远。 = My home is far from the school. = Wǒ jiā ___ xuéxiào hěn yuǎn.
    answer: 离
    wrong: 从 | 在
    why: This is a distance and nothing moves, so "from" is *离*.
  came-from:
    choice: 他是___上海来的。 = He came from Shanghai. = Tā shì ___ Shànghǎi lái de.
    answer: 从
    wrong: 离 | 到
    why: Shanghai is where his journey started, which takes *从*.
  close-to:
    choice: 公司___这儿很近。 = The office is close to here. = Gōngsī ___ zhèr hěn jìn.
    answer: 离
    wrong: 给 | 对
    why: A short distance is still a gap, so it takes *离*.
  set-off:
    choice: 我们___。 = We set off from the school. = Wǒmen ___.
    answer: 从学校出发
    wrong: 出发从学校 | 离学校出发
    why: The starting point takes *从* and comes before the verb.
  monday-to-saturday:
    gap: 她从星期一___星期六都上班。 = She works from Monday to Saturday. = Tā cóng xīngqīyī ___ xīngqīliù dōu shàngbān.
    answer: 到 | 至
    wrong: 去 | 离
    why: The end of a period is marked by *到*.
  from-tomorrow:
    gap: 我们___明天开始。 = We'll start from tomorrow. = Wǒmen ___ míngtiān kāishǐ.
    answer: 从
    wrong: 离 | 跟
    why: A starting point in time takes *从*, just as a place does.
  takes-hour:
    gap: 从这儿到机场___一个小时。 = It takes an hour from here to the airport. = Cóng zhèr dào jīchǎng ___ yí ge xiǎoshí.
    answer: 要 | 需要 | 得 | 要花
    wrong: 想 | 离
    why: Before an amount of time, *要* means "takes".
  airport-far:
    order: Is the airport far from here?
    answer: 机场 离 这儿 远 吗？ | 这儿 离 机场 远 吗？
    wrong: 从
    why: The phrase *离这儿* stands before the adjective.
  nine-to-five:
    order: I work from nine to five.
    answer: 我 从 九 点 到 五 点 工作。 | 我 从 九 点 工作 到 五 点。 | 从 九 点 到 五 点 我 工作。 | 我 九 点 到 五 点 工作。
    wrong: 离
    why: The period opens with *从* before the verb and ends with *到*.
  hospital-near:
    translate: The hospital is close to my home.
    answer: 医院 离 我 家 (很) 近。 | 我 家 离 医院 (很) 近。 | 医院 在 我 家 附近。 | 医院 离 我 的 家 很 近。 | 我 的 家 离 医院 很 近。
    wrong: 从
    why: The two places stand on either side of *离*, with *很近* last.
  beijing-to-shanghai:
    translate: from Beijing to Shanghai
    answer: 从 北京 到 上海
    wrong: 离
    why: A route has a start with *从* and an end with *到*.
  not-far:
    translate: The school is not far from here.
    answer: 学校 离 (这儿/这里/这) 不 远。 | (这儿/这里) 离 学校 不 远。
    wrong: 从
    why: The negative goes with *远*, never before *离*.
