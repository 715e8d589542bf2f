title: "Verb pairs: doing and happening"
note: |
  English uses one verb in "I open the door" and "the door opens". Japanese has a pair. The **transitive** verb says that someone does it, and takes *を*. The **intransitive** verb says that it happens, and its subject takes *が*.

  | Meaning | Someone does it | It happens |
  |---|---|---|
  | open | *開ける* (あける) | *開く* (あく) |
  | close | *閉める* (しめる) | *閉まる* (しまる) |
  | switch on | *つける* | *つく* |
  | switch off | *消す* (けす) | *消える* (きえる) |
  | break | *壊す* (こわす) | *壊れる* (こわれる) |
  | begin | *始める* (はじめる) | *始まる* (はじまる) |

  Within a pair, a verb ending in *す* is transitive, and one ending in the sound "aru" is nearly always intransitive.

  To describe a state, use the intransitive verb with *いる*: *窓が開いています* (まどがあいています), "The window is open". The transitive verb with *ある* adds that someone left it so on purpose: *窓が開けてあります* (まどがあけてあります).

  **Watch out:** *窓を開けています* (まどをあけています) has a person in it, who is opening the window or keeping it open.
tip: If you break something borrowed, apologise with the transitive *壊してしまいました* (こわしてしまいました). Saying *壊れました* (こわれました), "it broke", can sound like dodging the blame.
vocabulary:
  - ドア = door = ドア
  - 電気 = light, electricity = でんき
  - 授業 = class = じゅぎょう
  - 始まります = begins = はじまります
  - 壊れて = break, by itself (te-form) = こわれて
  - 壊して = break something (te-form) = こわして
  - 壊す = to break something = こわす
  - 会議 = meeting = かいぎ
  - 始めましょう = let's begin = はじめましょう
  - 始まりました = began = はじまりました
  - ついて = come on, of a light (te-form) = ついて
  - つけて = switch on (te-form) = つけて
  - 消えて = go out (te-form) = きえて
  - 閉まって = close, by itself (te-form) = しまって
  - 弟 = younger brother = おとうと
  - 壊しました = broke something = こわしました
  - 壊れました = broke, by itself = こわれました
  - 開いて = open, by itself (te-form) = あいて
  - 消えました = went out = きえました
  - 消しました = switched off = けしました
readings:
  開きました: あきました
  開けました: あけました
  開けていました: あけて いました
  消して: けして
  消えって: きえって
examples:
  - <ドアが|the doors|subject><閉まります|will close|verb>。 = The doors are closing. = ドア が しまります。
  - <寝る前に|before sleeping|time><電気を|the light|object><消します|switch off|verb>。 = I turn off the light before bed. = ねる まえ に でんき を けします。
exercises:
  door-opened:
    choice: 風でドアが___。 = The door opened in the wind. = かぜ で ドア が ___。
    answer: 開きました
    wrong: 開けました | 開けていました
    why: Nobody opened it, so use the intransitive *開く*.
  turn-off:
    choice: 電気を___ください。 = Please turn off the light. = でんき を ___ ください。
    answer: 消して
    wrong: 消えて | 消えって
    why: You are asking someone to act on the light, so use *消す*.
  class-begins:
    choice: 授業___始まります。 = The class is starting. = じゅぎょう ___ はじまります。
    answer: が
    wrong: を | で
    why: The verb *始まる* is intransitive and cannot take an object.
  left-chilled:
    choice: ビールはもう冷やして___。 = The beer has already been put to chill. = ビール は もう ひやして ___。
    answer: あります
    wrong: なります | します
    why: Someone did it in preparation, so the transitive verb takes *ある*.
  clock-broken:
    gap: この時計は___います。 = This clock is broken. = この とけい は ___ います。
    answer: 壊れて | こわれて | 故障して | こしょうして
    wrong: 壊して | 壊す
    why: A state with no one acting uses the intransitive *壊れる*.
  lets-begin:
    gap: 会議を___。 = Let's begin the meeting. (polite) = かいぎ を ___。
    answer: 始めましょう | はじめましょう | 開始しましょう | かいししましょう
    wrong: 始まります | 始まりました
    why: The particle *を* calls for the transitive *始める*.
  light-on:
    gap: 部屋の電気が___います。 = The light in the room is on. = へや の でんき が ___ います。
    answer: ついて | 点いて
    wrong: つけて | 消えて
    why: The light is the subject of a state, so use *つく* with *いる*.
  shop-closed:
    order: That shop over there is closed.
    answer: あの 店 は 閉まって います。
    wrong: あります
    why: The verb *閉まる* is intransitive, so the state after closing takes *いる*, not *ある*.
  brother-broke:
    order: My younger brother broke the camera.
    answer: 弟 が カメラ を 壊しました。 | カメラ を 弟 が 壊しました。
    wrong: 壊れました
    why: There is a culprit and an object, so the verb is *壊す*.
  close-door:
    translate: Please close the door.
    answer: ドア を (閉めて/しめて) (ください/下さい)。
    wrong: 閉まって | が
    why: A request to act on something needs the transitive *閉める*.
  window-open:
    translate: The window is open. (polite, just describing what you see)
    answer: (窓/まど) (が/は) (開いて/あいて) (います/ます)。
    wrong: 開けて | を
    why: A plain state is the intransitive *開く* with *いる*.
  light-went-out:
    translate: The light went out. (polite)
    answer: (電気/でんき/明かり/あかり/ライト) が (消えました/きえました)。
    wrong: 消しました | を
    why: It happened by itself, so use *が* and *消える*.
