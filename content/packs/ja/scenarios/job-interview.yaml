level: B2
title: A job interview
setting: A meeting room at a travel company in Marunouchi, Tokyo.
partner: { name: Yamamoto, role: hiring manager }
goals:
  present-experience: Introduce yourself and your experience in humble speech
  explain-motivation: Explain why you applied
  ask-question: Ask a question about the job
phrases:
  - <スミスと|as Smith|complement><申します|am humbly called|verb>。 = My name is Smith. = スミス と もうします。
  - <ホテルで|at a hotel|place><営業を|sales|object><担当しております|am in charge of|verb>。 = I handle sales at a hotel. = ホテル で えいぎょう を たんとう して おります。
  - <経験を|my experience|object><生かしたいと|that I want to use|verb><考えております|am thinking|verb>。 = I hope to put my experience to use. = けいけん を いかしたい と かんがえて おります。
  - <一つ|one thing|object><伺っても|even if I ask|verb><よろしいでしょうか|would it be all right?|expression>。 = May I ask one question? = ひとつ うかがって も よろしい でしょう か。
  - <本日は|today|time><お時間を|your time|object><いただき|receiving|verb>、<ありがとうございました|thank you|expression>。 = Thank you for your time today. = ほんじつ は おじかん を いただき、 ありがとう ございました。
dialogue:
  - partner: <人事部の山本|Yamamoto of Personnel|complement><です|am|verb>。<まず|first|time>、<自己紹介を|a self-introduction|object><お願いできますか|may I request?|verb>。 = I'm Yamamoto from Personnel. Could you begin by introducing yourself? = じんじぶ の やまもと です。 まず、 じこ しょうかい を おねがい できます か。
  - learner: <スミスと|as Smith|complement><申します|am humbly called|verb>。<三年間|for three years|time>、<ホテルで|at a hotel|place><営業を|sales|object><担当してまいりました|have handled|verb>。 = My name is Smith. I have handled sales at a hotel for three years. = スミス と もうします。 さんねんかん、 ホテル で えいぎょう を たんとう して まいりました。
    goal: present-experience
  - partner: <当社を志望された理由を|the reason you chose our company|object><お聞かせください|please let me hear|verb>。 = Please tell me why you applied to us. = とうしゃ を しぼう された りゆう を おきかせ ください。
  - learner: <地方の魅力を海外に伝える御社の方針に|with your policy of promoting the regions abroad|detail><共感した|identified|verb><からです|it is because|connector>。 = Because I identify with your commitment to promoting regional Japan abroad. = ちほう の みりょく を かいがい に つたえる おんしゃ の ほうしん に きょうかん した から です。
    goal: explain-motivation
  - partner: <これまでに|so far|time><最も苦労なさったのは|what you struggled with most|topic><どんなこと|what kind of thing|question><ですか|is it?|verb>。 = What has been your greatest challenge so far? = これ まで に もっとも くろう なさった の は どんな こと です か。
  - learner: <苦情への対応|handling complaints|complement><です|it is|verb>。<最初は|at first|time><戸惑った|was at a loss|verb><ものの|although|connector>、<聞く力が|listening skills|subject><身につきました|were acquired|verb>。 = Handling complaints. Although I was at a loss at first, I learned how to listen. = くじょう へ の たいおう です。 さいしょ は とまどった ものの、 きく ちから が み に つきました。
  - partner: <なるほど|I see|expression>。<何かご質問は|as for any questions|topic><ございますか|are there?|verb>。 = I see. Do you have any questions? = なるほど。 なにか ごしつもん は ございます か。
  - learner: <入社後の研修について|about training after joining|detail><伺っても|even if I ask|verb><よろしいでしょうか|would it be all right?|expression>。 = May I ask about the training for new employees? = にゅうしゃご の けんしゅう に ついて うかがって も よろしい でしょう か。
    goal: ask-question
  - partner: <最初の三か月は|for the first three months|time>、<先輩と|with a senior colleague|detail><各地の支店を|branches around the country|object><回っていただきます|we have you tour|verb>。 = For the first three months you would visit our branches with a senior colleague. = さいしょ の さんかげつ は、 せんぱい と かくち の してん を まわって いただきます。
  - learner: <よく|well|detail><わかりました|understood|verb>。<本日は|today|time><ありがとうございました|thank you|expression>。 = That is very clear. Thank you for today. = よく わかりました。 ほんじつ は ありがとう ございました。
  - partner: <結果は|as for the result|topic><一週間以内に|within a week|time><ご連絡いたします|we will humbly inform|verb>。 = We will let you know the result within a week. = けっか は いっしゅうかん いない に ごれんらく いたします。
