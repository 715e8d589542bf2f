title: How long you do it
note: |
  A point in time goes before the verb, but a **length** of time goes after it, with no word for "for": *我等了十分钟*, "I waited for ten minutes".

  If there is an object, the duration slips in before it, with an optional *的*: *我学了两年（的）中文*. A pronoun, however, stays next to the verb: *我等了你十分钟*.

  | Mandarin | English |
  |---|---|
  | *我要住两年* | I'm going to stay for two years |
  | *我住了两年* | I lived there for two years |
  | *我住了两年了* | I have been living here for two years |
  | *我两年没回家了* | I haven't been home for two years |

  The second *了* in the third row means "so far": the stay continues. In the last row, time spent **not** doing something goes before the verb.

  Ask with *多长时间* or *多久* (duō jiǔ).

  **Watch out:** *年*, *天* and *分钟* take no measure word, but *月* needs one. *三个月* is three months; *三月* is March.
vocabulary:
  - 年 = year = nián
  - 月 = month = yuè
  - 天 = day = tiān
  - 分钟 = minute = fēnzhōng
  - 半 = half = bàn
  - 住 = to live, to stay = zhù
  - 多久 = how long = duō jiǔ
  - 每天 = every day = měi tiān
examples:
  - <我|I|subject><学了|have studied|verb><两年|two years|time><中文|Chinese|object><了|so far|particle>。 = I have been learning Chinese for two years. = Wǒ xué le liǎng nián Zhōngwén le.
  - <我们|we|subject><三个月|three months|time><没|have not|negation><见|meet|verb><了|so far|particle>。 = We haven't seen each other for three months. = Wǒmen sān ge yuè méi jiàn le.
exercises:
  slept-eight:
    choice: 我___。 = I slept for eight hours. = Wǒ ___.
    answer: 睡了八个小时
    wrong: 八个小时睡了 | 睡了八点
    why: A length of time follows the verb, and hours that pass are *小时*.
  still-there:
    choice: Which sentence makes clear that she still lives in Beijing?
    answer: 她在北京住了五年了。
    wrong: 她在北京住过五年。 | 她以前在北京住了五年。
    why: The final *了* means five years so far, and counting.
  three-months:
    choice: 他工作了___。 = He worked for three months. = Tā gōngzuò le ___.
    answer: 三个月
    wrong: 三月 | 三个年
    why: Months are counted with *个*, since *三月* is March.
  not-slept:
    choice: 他___了。 = He hasn't slept for two days. = Tā ___ le.
    answer: 两天没睡觉
    wrong: 没睡觉两个天 | 睡觉没两天
    why: Time spent not doing something goes before *没*.
  how-long:
    gap: 你等了___？ = How long did you wait? = Nǐ děng le ___?
    answer: 多久 | 多长时间 | 多少时间
    wrong: 什么时候 | 几点
    why: The question *多久* follows the verb, where the duration will go.
  so-far:
    gap: 我们认识十年___。 = We have known each other for ten years now. = Wǒmen rènshi shí nián ___.
    answer: 了 | 啦
    wrong: 过 | 的
    why: The friendship goes on, so the count ends in *了*.
  half-hour:
    gap: 我每天跑___个小时。 = I run for half an hour every day. = Wǒ měi tiān pǎo ___ ge xiǎoshí.
    answer: 半
    wrong: 两 | 分钟
    why: The word *半* stands where a number would, before *个小时*.
  watched-tv:
    order: He watched TV for two hours.
    answer: 他 看 了 两 个 小时 电视。 | 他 电视 看 了 两 个 小时。
    wrong: 点
    why: The duration goes between *看了* and the object.
  waited-for-you:
    order: I waited for you for ten minutes.
    answer: 我 等 了 你 十 分钟。 | 我 等 你 十 分钟 了。
    wrong: 给
    why: The pronoun *你* comes before the duration, and neither "for" is translated.
  stay-three-days:
    translate: We are going to stay for three days.
    answer: 我们 (要/会/打算/准备/) (住/待/呆) (三/3) 天。
    wrong: 个 | 了
    why: The duration follows the verb, and *天* needs no measure word.
  studying-one-year:
    translate: I have been studying Chinese for one year.
    answer: 我 (学/学习) 了 一 年 (的) (中文/汉语) 了。 | 我 已经 (学/学习) 了 一 年 (的) (中文/汉语) 了。 | 我 (学/学习) (中文/汉语) (已经) (学了/有/) 一 年 了。 | 我 已经 (学/学习) (中文/汉语) 一 年 了。 | 我 (中文/汉语) 学 了 一 年 了。
    wrong: 个
    why: You are still studying, so the sentence needs a final *了*.
  rest-five-minutes:
    translate: Let's rest for five minutes.
    answer: (我们/咱们/) 休息 (五/5) 分钟 吧。
    wrong: 个 | 给
    why: The length *五分钟* follows *休息* directly.
