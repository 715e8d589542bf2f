title: Giving reasons with から and ので
note: |
  Both *から* and *ので* mean "because". **Unlike English** "because", they come after the reason, and the reason comes before the result. It helps to think of them as "so": *寒いから、窓を閉めます* (さむいから、まどをしめます), "It's cold, so I'll close the window".

  The word *から* states your own reasoning, and can follow plain or polite forms. The softer *ので* presents the reason as a simple fact, which suits excuses and requests. If you are late for work, it is the safer choice.

  | After | から | ので |
  |---|---|---|
  | verb | *行くから* (いくから) | *行くので* (いくので) |
  | i-adjective | *高いから* (たかいから) | *高いので* (たかいので) |
  | noun or na-adjective | *雨だから* (あめだから) | *雨なので* (あめなので) |

  Ask "why" with *どうして*, and answer with a plain form plus *からです*.

  **Watch out:** a noun needs *だ* before *から* but *な* before *ので*. Directly after a noun, *から* means "from".
tip: When a train runs late, the railway issues a *遅延証明書* (ちえんしょうめいしょ), a delay certificate that passengers can show at work or school.
vocabulary:
  - ので = because, so = ので
  - 閉めて = close something (te-form) = しめて
  - どうして = why = どうして
  - 遅れた = was late = おくれた
  - 遅れて = be late (te-form) = おくれて
  - 遅れる = to be late = おくれる
  - 急ぎましょう = let's hurry = いそぎましょう
  - 疲れた = got tired = つかれた
  - 疲れて = get tired (te-form) = つかれて
  - お金 = money = おかね
examples:
  - <頭が|head|subject><痛い|hurts|complement><ので|so|connector>、<帰ります|will go home|verb>。 = I have a headache, so I'm going home. = あたま が いたい ので、 かえります。
  - <雨だ|it is rain|complement><から|so|connector>、<バスで|by bus|detail><行きましょう|let's go|verb>。 = It's raining, so let's take the bus. = あめ だ から、 バス で いきましょう。
exercises:
  rain-node:
    choice: 雨___ので、家にいます。 = It's raining, so I'm staying at home. = あめ ___ ので、 いえ に います。
    answer: な
    wrong: だ | の
    why: A noun is linked to *ので* by *な*.
  holiday-kara:
    choice: 明日は休み___から、映画を見ます。 = I'm off tomorrow, so I'll see a film. = あした は やすみ ___ から、 えいが を みます。
    answer: だ
    wrong: な | の
    why: A noun takes *だ* before *から* when it gives a reason.
  direction:
    choice: Which sentence means "I'll buy it because it's cheap"?
    answer: やすい から、 かいます。
    wrong: かう から、 やすい です。 | から やすい、 かいます。
    why: The reason, *安い*, comes first and *から* follows it.
  cold-kara:
    choice: ___から、窓を閉めてください。 = It's cold, so please close the window. = ___ から、 まど を しめて ください。
    answer: さむい
    wrong: さむいだ | さむくて
    why: An i-adjective joins *から* directly.
  why:
    gap: ___日本語を勉強していますか。 = Why are you studying Japanese? = ___ にほんご を べんきょう して います か。
    answer: どうして | なぜ | なんで | 何で | 何故
    wrong: どこ | ので
    why: The question word for a reason is *どうして*.
  because-like:
    gap: アニメが好きだ___です。 = It's because I like anime. = アニメ が すき だ ___ です。
    answer: から
    wrong: ので | まで
    why: An answer that gives only the reason ends in *からです*.
  train-late:
    gap: 電車が___ので、タクシーで来ました。 = The train was delayed, so I came by taxi. (okureru) = でんしゃ が ___ ので、 タクシー で きました。
    answer: 遅れた | おくれた | 遅れました | おくれました | 遅れていた | おくれていた
    wrong: 遅れて | 遅れる
    why: The delay has already happened, so use the past before *ので*.
  no-time:
    order: We have no time, so let's hurry.
    answer: 時間 が ない から 急ぎましょう。
    wrong: だ
    why: The reason *時間がない* is closed by *から*.
  quiet-like:
    order: I like it because it is quiet.
    answer: 静か な ので 好き です。
    wrong: だ
    why: A na-adjective keeps *な* before *ので*.
  busy-not-go:
    translate: I'm busy, so I won't go. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (忙しい/いそがしい) (ので/から/です から/です ので)(/、) (行きません/いきません/行かない です/いかない です)。
    wrong: な | だ
    why: The reason *忙しい* leads, with no link word after an i-adjective.
  tired-sleep:
    translate: I got tired, so I'm going to bed. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (疲れた/つかれた/疲れました/つかれました/疲れて いる/つかれて いる) (から/ので)(/、) (/もう) (寝ます/ねます)。
    wrong: 疲れて | だ
    why: Use the ta-form for a reason, since *疲れてから* would mean "after getting tired".
  student-money:
    translate: I'm a student, so I have no money. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (学生/がくせい) (な ので/だ から/です から)(/、) (お金/おかね) (が/は) (ありません/ない です)。
    wrong: の | いません
    why: The noun *学生* needs *な* before *ので*, or *だ* before *から*.
