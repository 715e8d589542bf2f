title: Lasting states with 着
note: |
  The particle *着* (zhe) after a verb describes a state that lasts once the action is over. Someone opened the door, and now *门开着*, "the door is open".

  | Use | Example | English |
  |---|---|---|
  | a state | *灯开着* | The light is on |
  | clothing | *她穿着红衣服* | She is wearing red |
  | what is in a place | *墙上挂着一张照片* | A photo hangs on the wall |
  | how you do something | *他站着吃饭* | He eats standing up |

  In the third pattern the place comes first, usually with no *在*. In the fourth, the verb with *着* is the background and the second verb is the main action.

  Negate a state with *没*: *门没开着*.

  **Watch out:** English "-ing" covers both *在* and *着*. Think of *在* as a video and *着* as a photograph. *她在穿衣服* means that she is getting dressed; *她穿着衣服* means that she has clothes on.
tip: Around Spring Festival you will see the character *福* (fú), good fortune, stuck on upside down. It is a pun, since *倒* (dào), "upside down", sounds like *到*, "arrive".
vocabulary:
  - 着 = particle of a lasting state = zhe
  - 门 = door = mén
  - 开 = to open, to turn on = kāi
  - 关 = to close, to turn off = guān
  - 灯 = light, lamp = dēng
  - 穿 = to wear, to put on = chuān
  - 红 = red = hóng
  - 墙 = wall = qiáng
  - 挂 = to hang = guà
  - 放 = to put = fàng
  - 躺 = to lie down = tǎng
  - 笑 = to smile, to laugh = xiào
  - 窗户 = window = chuānghu
examples:
  - <桌子上|on the table|place><放|put|verb><着|lasting|particle><一杯茶|a cup of tea|subject>。 = There is a cup of tea on the table. = Zhuōzi shang fàngzhe yì bēi chá.
  - <我们|we|subject><走着|walking|detail><去|go|verb><吧|let's|particle>。 = Let's go on foot. = Wǒmen zǒuzhe qù ba.
exercises:
  door-open:
    choice: 门___，进来吧。 = The door is open, so come in. = Mén ___, jìnlai ba.
    answer: 开着
    wrong: 在开 | 开过
    why: Nobody is opening it now. It stands open, which is *开着*.
  getting-dressed:
    choice: 等一下，我___衣服。 = Wait a moment, I'm getting dressed. = Děng yíxià, wǒ ___ yīfu.
    answer: 在穿
    wrong: 穿着 | 穿过
    why: Putting clothes on is an action in progress, so it takes *在*.
  read-lying:
    choice: 别___。 = Don't read lying down. = Bié ___.
    answer: 躺着看书
    wrong: 看书躺着 | 着躺看书
    why: The posture takes *着* and comes before the main action.
  on-wall:
    choice: 墙上___一张照片。 = A photo is hanging on the wall. = Qiáng shang ___ yì zhāng zhàopiàn.
    answer: 挂着
    wrong: 在挂 | 挂得
    why: The photo simply stays there, so the verb takes *着*.
  said-smiling:
    gap: 她笑___说：“谢谢。” = Smiling, she said thank you. = Tā xiào___ shuō, “Xièxie.”
    answer: 着
    wrong: 在 | 得
    why: The smile is the background to the speaking, so it takes *着*.
  window-closed:
    gap: 窗户___着呢。 = The window is closed. = Chuānghu ___zhe ne.
    answer: 关
    wrong: 开 | 放
    why: The verb *关* plus *着* gives the state that closing leaves behind.
  holding:
    gap: 他___着两本书。 = He is holding two books. = Tā ___zhe liǎng běn shū.
    answer: 拿 | 抱 | 捧
    wrong: 穿 | 站
    why: Taking something is *拿*, and keeping hold of it is *拿着*.
  wearing-red:
    order: She is wearing a red top.
    answer: 她 穿 着 一 件 红 衣服。 | 她 穿 着 (件) 红 衣服。 | 她 穿 一 件 红 衣服。
    wrong: 得
    why: What someone has on follows *穿着*.
  book-on-table:
    order: There is a book lying on the table.
    answer: 桌子 上 放 着 一 本 书。 | 桌子 上 放 着 本 书。
    wrong: 是
    why: The place opens the sentence, and the new thing comes after *放着*.
  light-on:
    translate: The light is still on.
    answer: 灯 还 (开/亮) 着 (呢)。 | 灯 还 是 (开/亮) 着 的。
    wrong: 在 | 上
    why: A light that has been left on is *开着*, with *还* before the verb.
  eats-standing:
    translate: He eats standing up.
    answer: 他 站 着 (吃饭/吃/吃东西)。
    wrong: 得
    why: The posture *站着* precedes the main verb.
  door-closed:
    translate: The door is closed. (it has been all day)
    answer: 门 关 着。 | 门 关 着 呢。 | 门 是 关 着 的。 | 门 一直 关 着。 | 门 一直 关 着 呢。
    wrong: 在 | 很
    why: A lasting state is *关着*, whereas *关了* reports the moment of closing.
