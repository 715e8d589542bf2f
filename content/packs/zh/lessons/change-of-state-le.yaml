title: "Things have changed: 了 at the end"
note: |
  At the end of a sentence, *了* (le) announces a **new situation**: this is true now, and it wasn't before. It often has nothing to do with the past. English says the same with "now", "has become" or "any more".

  | Without | With | The change |
  |---|---|---|
  | *天气很冷* | *天气冷了* | It has turned cold |
  | *他十八岁* | *他十八岁了* | He's eighteen now |
  | *我不去* | *我不去了* | I'm not going after all |
  | *我没有钱* | *我没有钱了* | I have no money left |

  An adjective with this *了* usually loses its *很*. The word *已经* (yǐjīng), already, usually brings *了* with it.

  For a change that is just about to happen, put *快* (kuài) or *快要* before the verb: *快下雨了*, "It's about to rain".

  **Watch out:** *不……了* means "no longer", not "didn't". *我不喝酒了* says that you have given up drinking.
tip: At a Chinese table, a host will keep urging you to eat more. The polite way to stop is *我吃饱了* (wǒ chībǎo le), "I'm full now", and you may need to say it more than once.
vocabulary:
  - 天气 = weather = tiānqì
  - 已经 = already = yǐjīng
  - 快 = fast, soon = kuài
  - 饿 = hungry = è
  - 酒 = alcohol = jiǔ
  - 电 = electricity = diàn
  - 开始 = to begin = kāishǐ
  - 现在 = now = xiànzài
examples:
  - <我的手机|my phone|subject><没|has no|negation><电|power|object><了|now|particle>。 = My phone has run out of battery. = Wǒ de shǒujī méi diàn le.
  - <电影|film|subject><快|soon|time><开始|begins|verb><了|change|particle>。 = The film is about to start. = Diànyǐng kuài kāishǐ le.
exercises:
  turned-hot:
    choice: 天气___。 = The weather has turned hot. = Tiānqì ___.
    answer: 热了
    wrong: 很热 | 是热
    why: An adjective plus *了* reports a change, while *很热* only describes.
  no-longer:
    choice: Which sentence means "I don't drink coffee any more"?
    answer: 我不喝咖啡了。
    wrong: 我没喝咖啡。 | 我还没喝咖啡。
    why: A habit that has stopped is *不* plus a final *了*.
  nearly-there:
    choice: 我们___到了。 = We are about to arrive. = Wǒmen ___ dào le.
    answer: 快
    wrong: 已经 | 没
    why: The frame *快……了* points to a change that is just ahead.
  can-swim-now:
    choice: 孩子___。 = The child can swim now. = Háizi ___.
    answer: 会游泳了
    wrong: 游泳了 | 了会游泳
    why: The skill is new, so *了* closes the whole statement with *会*.
  no-time-left:
    gap: 我们没有时间___。 = We have no time left. = Wǒmen méiyǒu shíjiān ___.
    answer: 了 | 啦
    wrong: 的 | 吗
    why: There was time before and there is none now, which *了* signals.
  already-ten:
    gap: ___十点了。 = It's already ten o'clock. = ___ shí diǎn le.
    answer: 已经 | 都
    wrong: 快 | 还
    why: The hour has been reached, so *已经* pairs with *了*.
  not-after-all:
    gap: 他明天___来了。 = He isn't coming tomorrow after all. = Tā míngtiān ___ lái le.
    answer: 不 | 不会
    wrong: 没 | 没有
    why: A changed plan takes *不……了*, even though it is about tomorrow.
  about-to-rain:
    order: It's about to rain.
    answer: 快 下雨 了。
    wrong: 已经
    why: The coming event sits between *快* and *了*.
  already-sixty:
    order: My dad is already sixty.
    answer: 我 爸爸 已经 六 十 岁 了。 | 我 爸爸 已经 六 十 了。
    wrong: 很
    why: Reaching an age is a change, so the sentence ends with *了*.
  got-hungry:
    translate: I'm hungry now. (I wasn't before)
    answer: 我 饿 了。 | 我 (现在/已经/肚子) 饿 了。 | 现在 我 饿 了。
    wrong: 有 | 是
    why: The hunger is new, so a final *了* does the work of "now".
  gave-up-alcohol:
    translate: She doesn't drink alcohol any more.
    answer: 她 不 喝 酒 了。 | 她 (现在/已经/再也) 不 喝 酒 了。 | 她 不再 喝 酒 (了)。
    wrong: 没
    why: The words "any more" are carried by *了* after a sentence with *不*.
  has-job-now:
    translate: He has a job now. (he didn't before)
    answer: 他 (现在) 有 工作 了。 | 现在 他 有 工作 了。
    wrong: 快
    why: The job is a new situation, so *了* comes at the end and *现在* is optional.
