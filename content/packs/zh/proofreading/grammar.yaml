# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - (能说/可以说) ... $

sets:
  pronoun: 我 你 您 他 她 我们 你们 他们 她们
  adjective: 忙 累 高兴 漂亮 饿 渴 冷 热 高 贵 便宜 好吃 开心 可爱 年轻 聪明
  degree-adjective: '@adjective 大 小 好 快 慢 多 少 难 远 近 长 矮 胖'
  measure-word: 个 本 只 杯 张 件 辆 条 位 瓶 碗 双 块 台 把 天 岁
  time-word: 明天 今天 昨天 后天 今晚
  place: 学校 商店 医院 北京 上海 中国 公园 超市 银行 机场 公司 图书馆 饭店 家

tables:
  measure: 书>本 猫>只 狗>只 苹果>个 朋友>个 学生>个 老师>个 哥哥>个 姐姐>个 弟弟>个 妹妹>个 孩子>个 电脑>台 桌子>张 椅子>把 咖啡>杯

patterns:
  clause-start: ^/,
  clause-end: $/,

rules:
  shi-with-adjective:
    pattern: '^ {pronoun}[是]{adjective} $'
    unless: '{adjective} !'
    replacement: 很
    reason: An adjective such as *{adjective}* is linked with *很*, not *是*.
    lesson: adjectives-with-hen
    wrong: 我是忙。 → 我很忙。
    right: 我是忙，可是我会去。 | 他是高老师。 | 她是漂亮！

  missing-measure-word:
    pattern:
      - '(有/买/买了/要/养了/看了) [{number = 一/两/三/四/五/六/七/八/九/十/几}]{noun: measure} (@clause-end/和/吗)'
      - '^ [{number = 两/三/五/六/七/八/九/十}]{noun = 书/猫/狗/苹果} $'
    unless:
      - 四书
      # Speech drops 个 here.
      - (有/买了/养了)一
      - 两孩子
    replacement: '{number}{measure(noun)}'
    reason: 'A number needs a measure word before *{noun}*: *{new}{noun}*.'
    lesson: measure-words
    wrong: 我有三书。 → 我有三本书。
    right: 我有三本书。 | 我有一书包的东西。 | 我有一朋友。 | 我有两孩子。

  liang-with-measure-word:
    pattern: '(@clause-start/有/要/买/了/是/这/那/喝/吃/我) [二]{measure-word}'
    unless: 二(位/把手/本 (大学/院校/毕业/生/学/的/线/$)/条城)
    replacement: 两
    reason: Before the measure word *{measure-word}*, "two" is *两*, not *二*.
    lesson: er-and-liang
    wrong: 二个人。 → 两个人。 | 我要二杯茶。 → 我要两杯茶。
    right: 第二个人。 | 十二个人。 | 我是二本毕业的。

  negating-you:
    pattern: '[不]有'
    unless:
      - (无/莫/不得/不能/岂/何/这/那/要/不可/绝/决/可/若/如/并/毫/没有/未尝)不有
      - 不有(趣/名/钱人/效/利/用/意思/力/序/益/害/关/求/所)
      # A rhetorical question.
      - 不有 ... (吗/嘛/么)
    replacement: 没
    reason: '*有* is negated with *没*, not *不*: *没有*.'
    lesson: you-and-meiyou
    wrong: 我不有钱。 → 我没有钱。
    right: 这本书不有趣。 | 你不有个哥哥吗？ | 为什么不能说不有？

  time-before-verb:
    pattern: '@clause-start {pronoun} [{verb = 去/来/回}({place}){time-word}] $'
    replacement: '{time-word}{verb}{place}'
    reason: The time *{time-word}* goes before the verb *{verb}*.
    lesson: time-before-verb
    wrong: 我去明天。 → 我明天去。 | 我去学校明天。 → 我明天去学校。
    right: 我去明天的会议。

  place-before-verb:
    pattern: '@clause-start {pronoun} [{verb = 学习/吃饭/看书}在{place}] $'
    unless: 在 ... 在
    replacement: 在{place}{verb}
    reason: The place *在{place}* goes before the verb *{verb}*.
    lesson: place-with-zai
    wrong: 我吃饭在家。 → 我在家吃饭。
    right: 我住在北京。 | 他工作在上海。

  le-after-mei:
    pattern: '(昨天/前天/上周/去年) ({pronoun}) [没{verb = 去/来/吃/看/买}了] $'
    unless: (从/自/就/再/久) ... 没
    replacement: 没{verb}
    reason: '*没{verb}* already says that it did not happen, so it takes no *了*.'
    lesson: past-negation-with-mei
    wrong: 我昨天没去了。 → 我昨天没去。
    right: 我好久没去了。

  ma-after-question-word:
    pattern: '@clause-start ({pronoun}/这/那) [{question = 是谁/叫什么名字/叫什么/是什么/是哪国人/在哪儿/在哪里/几岁/多大}吗] $'
    unless: (知道/记得/告诉/清楚/猜/问) ... 吗
    replacement: '{question}'
    reason: '*{question}* already asks the question, so it takes no *吗*.'
    lesson: question-words
    wrong: 你是谁吗？ → 你是谁？
    right: 你知道他是谁吗？ | 你想吃点什么吗？

  ma-after-choice-question:
    pattern: '^ {pronoun}{question = 是不是/有没有/要不要/喜不喜欢} [{noun: pack.noun}吗] $'
    replacement: '{noun}'
    reason: '*{question}* already asks the question, so it takes no *吗*.'
    lesson: choice-questions
    wrong: 你是不是学生吗？ → 你是不是学生？
    right: 你知道他是不是学生吗？

  hen-in-comparison:
    pattern: '比({pronoun}/昨天/今天) [{degree = 很/非常}{adjective: degree-adjective}] @clause-end'
    unless: [(相/对/无/好)比, (跟/和/与) ... 比]
    replacement: '{adjective}'
    reason: A comparison with *比* takes plain *{adjective}*, without *{degree}*.
    lesson: comparing-with-bi
    wrong: 他比我很高。 → 他比我高。
    right: 他比我高很多。

  ye-after-subject:
    pattern: '^ [也{pronoun}] (是/喜欢/想/要/有/很/去)'
    replacement: '{pronoun}也'
    reason: '*也* goes after the subject *{pronoun}*.'
    lesson: ye-and-dou
    wrong: 也我是学生。 → 我也是学生。
    right: 也许我是学生。
