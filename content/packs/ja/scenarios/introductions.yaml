level: A1
title: Meeting someone new
setting: A language exchange evening at a community centre in Nakano, Tokyo.
partner: { name: Yuki, role: a regular at the language exchange }
goals:
  give-name: Say your name
  say-origin: Say where you are from
  ask-job: Ask what Yuki does
phrases:
  - <はじめまして|for the first time|expression>。 = Nice to meet you. = はじめまして。
  - <私は|as for me|topic><アレックス|Alex|complement><です|am|verb>。 = I'm Alex. = わたし は アレックス です。
  - <カナダから|from Canada|place><来ました|came|verb>。 = I'm from Canada. = カナダ から きました。
  - <お仕事は|as for your job|topic><何|what|question><ですか|is it?|verb>。 = What do you do? = おしごと は なん です か。
  - <よろしくお願いします|please treat me well|expression>。 = I look forward to getting to know you. = よろしく おねがいします。
dialogue:
  - partner: <はじめまして|nice to meet you|expression>。<ゆき|Yuki|complement><です|am|verb>。<お名前は|as for your name|topic>？ = Nice to meet you. I'm Yuki. What's your name? = はじめまして。 ゆき です。 おなまえ は？
  - learner: <アレックス|Alex|complement><です|am|verb>。<よろしくお願いします|please treat me well|expression>。 = I'm Alex. Pleased to meet you. = アレックス です。 よろしく おねがいします。
    goal: give-name
  - partner: <よろしくお願いします|please treat me well|expression>。<お国は|as for your country|topic><どちら|where|question><ですか|is it?|verb>。 = Pleased to meet you. Which country are you from? = よろしく おねがいします。 おくに は どちら です か。
  - learner: <カナダから|from Canada|place><来ました|came|verb>。 = I'm from Canada. = カナダ から きました。
    goal: say-origin
  - partner: <そうですか|is that so|expression>。<学生|student|complement><ですか|are you?|verb>。 = I see. Are you a student? = そう です か。 がくせい です か。
  - learner: <はい|yes|expression>。<ゆきさんのお仕事は|as for Yuki's job|topic><何|what|question><ですか|is it?|verb>。 = Yes. What do you do, Yuki? = はい。 ゆき さん の おしごと は なん です か。
    goal: ask-job
  - partner: <看護師|nurse|complement><です|am|verb>。<東京は|as for Tokyo|topic><どう|how|question><ですか|is it?|verb>。 = I'm a nurse. How do you like Tokyo? = かんごし です。 とうきょう は どう です か。
  - learner: <とても|very|detail><楽しい|fun|complement><です|is|verb>。 = It's a lot of fun. = とても たのしい です。
  - partner: <よかったです|that is good|expression>。<趣味は|as for hobbies|topic><何|what|question><ですか|is it?|verb>。 = I'm glad. What are your hobbies? = よかった です。 しゅみ は なん です か。
  - learner: <料理が|cooking|subject><好き|liked|complement><です|is|verb>。 = I like cooking. = りょうり が すき です。
  - partner: <私も|I too|topic><です|am|verb>！<また|again|time><話しましょう|let's talk|verb>。 = Me too! Let's talk again. = わたし も です！ また はなしましょう。
