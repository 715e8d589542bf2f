title: Coming and going after the verb
note: |
  Add *来* to a verb for movement **towards the speaker**, and *去* for movement **away**. From inside a room you call *进来*, "come in"; from outside you say *进去*, "go in".

  | Path | Towards | Away |
  |---|---|---|
  | up | *上来* | *上去* |
  | down | *下来* | *下去* |
  | out | *出来* | *出去* |
  | back | *回来* | *回去* |
  | across | *过来* | *过去* |

  These pairs can follow another verb that says how things move, much like English "run out" or "bring back": *跑出去*, *带回来*. The pair *起来* means rising, as in *站起来*, "stand up".

  Some have figurative uses. *看起来* is "to look, to seem", *想起来* is "to recall", and *下去* after a verb can mean "to carry on".

  **Watch out:** a place goes **before** the final *来* or *去*. "Go back to Beijing" is *回北京去*, not *回去北京*, in standard Mandarin.
vocabulary:
  - 出 = to go out = chū
  - 下 = down, to go down = xià
  - 回 = to return = huí
  - 起来 = up (after a verb) = qǐlai
  - 下去 = to go down, to carry on = xiàqù
  - 出来 = to come out = chūlái
  - 带 = to bring, to take along = dài
  - 拿 = to take, to hold = ná
  - 站 = to stand = zhàn
  - 房间 = room = fángjiān
  - 护照 = passport = hùzhào
examples:
  - <孩子们|the children|subject><跑|run|verb><出去|out and away|detail><了|done|particle>。 = The children have run outside. = Háizimen pǎo chūqu le.
  - <她|she|subject><回|return|verb><上海|Shanghai|place><去|away|detail><了|done|particle>。 = She has gone back to Shanghai. = Tā huí Shànghǎi qù le.
exercises:
  come-up:
    choice: You are upstairs and call to a friend below. How do you say "Come up"?
    answer: 上来吧。
    wrong: 上去吧。 | 来上吧。
    why: The friend moves up and towards you, so it is *上* and then *来*.
  go-in:
    choice: 我们___吧。 = Let's go in. (you are both outside) = Wǒmen ___ ba.
    answer: 进去
    wrong: 进来 | 出去
    why: The movement leads in and away from where you stand, which is *进去*.
  back-to-room:
    choice: 他___了。 = He has gone back to his room. = Tā ___ le.
    answer: 回房间去
    wrong: 去回房间 | 房间回去
    why: The place sits between *回* and *去*.
  look-tired:
    choice: 你看___很累。 = You look tired. = Nǐ kàn ___ hěn lèi.
    answer: 起来
    wrong: 下去 | 回来
    why: An impression is given with *看起来*.
  stand-up:
    gap: 请站___。 = Please stand up. = Qǐng zhàn ___.
    answer: 起来
    wrong: 下去 | 出来
    why: Rising on the spot is *起来*.
  bring-here:
    gap: 明天你能带护照___吗？ = Can you bring your passport here tomorrow? = Míngtiān nǐ néng dài hùzhào ___ ma?
    answer: 来 | 过来
    wrong: 去 | 起来
    why: The verb *带* means "bring" once *来* points it towards the speaker.
  carry-on:
    gap: 中文很难，但是我想学___。 = Chinese is hard, but I want to carry on learning. = Zhōngwén hěn nán, dànshì wǒ xiǎng xué ___.
    answer: 下去
    wrong: 出来 | 起来
    why: Used figuratively, *下去* continues an action into the future.
  cat-ran-out:
    order: The cat ran out. (away from you)
    answer: 猫 跑 出 去 了。 | 猫 跑 了 出 去。
    wrong: 来
    why: The manner *跑* comes first, then the path *出*, then *去*.
  walked-in:
    order: She walked into the room. (where you are)
    answer: 她 走 进 房间 来 了。 | 她 走 进 了 房间 来。 | 她 走 进 了 房间。 | 她 走 进 房间 了。
    wrong: 去
    why: The place *房间* goes before the final *来*.
  when-back:
    translate: When are you coming back?
    answer: (你/您/你们) (什么时候/几点) 回 来？ | (你/您/你们) 什么时候 会 回来？
    wrong: 去 | 吗
    why: The return is towards the speaker, so it is *回来*.
  gone-out:
    translate: He has gone out.
    answer: 他 出 去 了。 | 他 (已经) (出去/出门) 了。
    wrong: 来
    why: The path *出* comes before *去*, the reverse of "go out".
  remembered:
    translate: I've remembered! (it has come back to me)
    answer: 我 (想/记) 起来 了！
    wrong: 下去
    why: A memory rises to mind with *想起来*.
