title: "When it happens to you: 被"
note: |
  The word *被* (bèi) is the mirror image of *把*. The thing affected comes first, then *被* and the doer, then the verb and its outcome.

  | Mandarin | English |
  |---|---|
  | *弟弟把蛋糕吃了* | My brother ate the cake |
  | *蛋糕被弟弟吃了* | The cake was eaten by my brother |
  | *蛋糕被吃了* | The cake got eaten |
  | *蛋糕没被吃完* | The cake wasn't all eaten |

  The doer may be left out, or be a vague *人*, "someone". As with *把*, the verb usually needs something after it, and negatives go before *被*. In speech, *让* (ràng) and *叫* can replace *被*, but then the doer must be named.

  **Unlike English**, everyday Mandarin keeps the passive mostly for mishaps: things stolen, broken or found out.

  **Watch out:** a neutral English passive often needs no marker at all. "The tickets have been bought" is *票买好了*, and "This book was written by her" is *这本书是她写的*.
vocabulary:
  - 被 = by (passive marker) = bèi
  - 蛋糕 = cake = dàngāo
  - 偷 = to steal = tōu
  - 自行车 = bicycle = zìxíngchē
  - 钱包 = wallet = qiánbāo
  - 杯子 = cup = bēizi
  - 打破 = to break = dǎpò
  - 发现 = to discover = fāxiàn
  - 借 = to borrow, to lend = jiè
  - 老板 = boss = lǎobǎn
  - 批评 = to criticise = pīpíng
examples:
  - <我的自行车|my bicycle|subject><被人|by someone|detail><偷|steal|verb><了|done|particle>。 = My bike has been stolen. = Wǒ de zìxíngchē bèi rén tōu le.
  - <那本书|that book|subject><被|passive|particle><借走|borrow away|verb><了|done|particle>。 = That book is out on loan. = Nà běn shū bèi jièzǒu le.
exercises:
  fish-eaten:
    choice: 鱼___猫吃了。 = The fish was eaten by the cat. = Yú ___ māo chī le.
    answer: 被
    wrong: 把 | 从
    why: The fish suffers the action, so it takes *被*. With *把* the fish would eat the cat.
  cup-broken:
    choice: 杯子___。 = The cup was broken by me. = Bēizi ___.
    answer: 被我打破了
    wrong: 打破了被我 | 被打破了我
    why: The doer follows *被* and precedes the verb.
  not-found-out:
    choice: 他___发现。 = He wasn't found out. = Tā ___ fāxiàn.
    answer: 没被
    wrong: 被没 | 被不
    why: The negative *没* goes before *被*.
  neutral:
    choice: Which is the natural way to say "This dish was made by Dad"?
    answer: 这个菜是爸爸做的。
    wrong: 这个菜被爸爸做。 | 这个菜把爸爸做了。
    why: Nothing has gone wrong. You are only naming the cook, which takes *是……的*.
  criticised:
    gap: 我___老板批评了。 = I got told off by the boss. = Wǒ ___ lǎobǎn pīpíng le.
    answer: 被 | 让 | 叫 | 给 | 挨
    wrong: 把 | 对
    why: You were on the receiving end, so the boss follows *被*.
  by-someone:
    gap: 我的行李被___拿走了。 = My luggage was taken away by someone. = Wǒ de xíngli bèi ___ názǒu le.
    answer: 人 | 别人 | 谁 | 什么人
    wrong: 把 | 的
    why: An unknown doer is simply *人*.
  active:
    gap: 妹妹___蛋糕吃完了。 = My younger sister ate all the cake. = Mèimei ___ dàngāo chīwán le.
    answer: 把 | 将
    wrong: 被 | 对
    why: The doer comes first here, so the sentence needs *把* and not *被*.
  car-borrowed:
    order: My car has been borrowed by a friend.
    answer: 我 的 车 被 朋友 借 走 了。 | 车 被 我 的 朋友 借 走 了。 | 我 (的) 车 被 朋友 借 (走) 了。 | 车 被 我 朋友 借 走 了。
    wrong: 是
    why: The car leads, followed by *被朋友* and the outcome *借走了*.
  not-stolen:
    order: The passport wasn't stolen.
    answer: 护照 没 被 偷。
    wrong: 不
    why: It did not happen, so *没* precedes *被*.
  wallet-stolen:
    translate: My wallet was stolen.
    answer: 我 (的) 钱包 被 (偷/偷走) 了。 | 我 (的) 钱包 (被/让/叫) 人 (偷/偷走) 了。
    wrong: 把 | 是
    why: The thief is unknown, so *被* stands directly before the verb.
  cake-dog:
    translate: The cake was eaten by the dog.
    answer: 蛋糕 (被/让/叫) 狗 (吃/吃掉/吃完/给吃) 了。 | 蛋糕 (被/让/叫) 狗 给 (吃掉/吃完) 了。
    wrong: 把
    why: The dog comes between *被* and the verb, and *了* completes it.
  seen-by-teacher:
    translate: We were discovered by the teacher.
    answer: 我们 (被/让/叫) 老师 发现 了。
    wrong: 把 | 从
    why: Being caught is a typical mishap for *被*.
