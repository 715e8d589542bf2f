title: "In the middle of it: 在 before a verb"
note: |
  You know *在* (zài) as "to be at". Before a verb it means that someone is "at it": the action is in progress. *正在* (zhèngzài) adds "right at this moment", and in conversation a final *呢* (ne) often joins in.

  | Mandarin | English |
  |---|---|
  | *你在做什么？* | What are you doing? |
  | *我在等朋友* | I'm waiting for a friend |
  | *他正在开会呢* | He's in a meeting right now |
  | *我没在睡觉* | I'm not sleeping |

  The same form serves for the past. Just add a time: *昨天八点我在吃饭*, "At eight yesterday I was eating". An action in progress is not complete, so its verb does not take *了*. States such as *是*, *有* and *知道* never take *在*.

  **Watch out:** English also uses "-ing" for plans, but Mandarin does not. "I'm leaving tomorrow" is simply *我明天走*.
vocabulary:
  - 正在 = right in the middle of = zhèngzài
  - 等 = to wait = děng
  - 开会 = to have a meeting = kāihuì
  - 打电话 = to make a phone call = dǎ diànhuà
  - 电视 = television = diànshì
  - 听 = to listen = tīng
  - 音乐 = music = yīnyuè
  - 做饭 = to cook = zuòfàn
examples:
  - <她|she|subject><在|in progress|particle><听|listen to|verb><音乐|music|object>。 = She is listening to music. = Tā zài tīng yīnyuè.
  - <我|I|subject><正在|right now|time><开车|drive|verb><呢|ongoing|particle>。 = I'm driving right now. = Wǒ zhèngzài kāichē ne.
exercises:
  cooking:
    choice: 爸爸___做饭。 = Dad is cooking. = Bàba ___ zuòfàn.
    answer: 在
    wrong: 是 | 过
    why: The action is under way, so it takes *在*. The English "is" is not *是*.
  plan:
    choice: Which sentence means "I'm going to Shanghai tomorrow"?
    answer: 我明天去上海。
    wrong: 我明天在去上海。 | 我正在去上海明天。
    why: A plan is not in progress, so the plain verb is enough.
  was-watching:
    choice: 昨天九点我___电视。 = At nine yesterday I was watching TV. = Zuótiān jiǔ diǎn wǒ ___ diànshì.
    answer: 在看
    wrong: 在看了 | 在了看
    why: An action in progress in the past has *在* and no *了*.
  state:
    choice: 我___他的名字。 = I know his name. = Wǒ ___ tā de míngzi.
    answer: 知道
    wrong: 在知道 | 正在知道
    why: Knowing is a state, so *知道* cannot be in progress.
  in-meeting:
    gap: 他们正___开会。 = They are in a meeting right now. = Tāmen zhèng___ kāihuì.
    answer: 在
    wrong: 是 | 了
    why: Together, *正在* stresses that it is going on at this very moment.
  sleeping:
    gap: 孩子在睡觉___。 = The child is sleeping, you know. = Háizi zài shuìjiào ___.
    answer: 呢 | 啊
    wrong: 过 | 吗
    why: A final *呢* draws attention to something that is going on.
  waiting:
    gap: 你在___谁？ = Who are you waiting for? = Nǐ zài ___ shéi?
    answer: 等
    wrong: 听 | 是
    why: The verb *等* follows *在* and includes the "for".
  on-phone:
    order: My older sister is on the phone right now.
    answer: 我 姐姐 正在 打电话。
    wrong: 上
    why: Mandarin says that she is making a call, with *正在* before the verb.
  what-reading:
    order: What book are you reading?
    answer: 你 在 看 什么 书？
    wrong: 过
    why: The marker *在* precedes *看*, and the question word stays with the object.
  what-doing:
    translate: What are you doing?
    answer: (你/您/你们) (在/正在) (做/干) 什么 (呢)？ | (你/您/你们) (做/干) 什么 呢？ | (你/你们) 在 (干嘛/干吗) (呢)？ | (你/你们) (干嘛/干吗) 呢？
    wrong: 是 | 吗
    why: The question is about this moment, so *在* comes before *做*.
  we-eating:
    translate: We are having a meal.
    answer: 我们 (在/正在) 吃饭 (呢)。 | 我们 吃饭 呢。
    wrong: 是 | 有
    why: The meal is in progress, so it is *在吃饭*.
  waiting-you:
    translate: I am waiting for you.
    answer: 我 (在/正在) 等 (你/您/你们) (呢)。 | 我 等 你 呢。
    wrong: 是
    why: The waiting is going on now, and the person follows *等* directly.
