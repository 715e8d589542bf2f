level: A2
title: Making weekend plans
setting: An office kitchen in Fukuoka on a Friday afternoon.
partner: { name: Kenta, role: colleague }
goals:
  suggest-activity: Suggest something to do
  decline-time: Turn down a time and give a reason
  agree-place: Agree where to meet
phrases:
  - <一緒に|together|detail><海に|to the sea|place><行きませんか|won't you go?|verb>。 = Would you like to go to the seaside together? = いっしょ に うみ に いきません か。
  - <朝は|as for the morning|topic><ちょっと|a little|expression>。 = The morning is a bit difficult. = あさ は ちょっと。
  - <用事が|an errand|subject><あります|there is|verb><から|because|connector>。 = It's because I have something to do. = ようじ が あります から。
  - <午後は|as for the afternoon|topic><どう|how|question><ですか|is it?|verb>。 = How about the afternoon? = ごご は どう です か。
  - <駅で|at the station|place><会いましょう|let's meet|verb>。 = Let's meet at the station. = えき で あいましょう。
dialogue:
  - partner: <お疲れさまです|thanks for your work|expression>。<明日|tomorrow|time>、<どこかに|to somewhere|place><出かけませんか|won't you go out?|verb>。 = Hi there. Would you like to go out somewhere tomorrow? = おつかれさま です。 あした、 どこか に でかけません か。
  - learner: <いいですね|sounds good|expression>。<海に|to the sea|place><行きませんか|won't you go?|verb>。 = Sounds good. How about going to the seaside? = いい です ね。 うみ に いきません か。
    goal: suggest-activity
  - partner: <行きましょう|let's go|verb>！<朝九時は|as for nine in the morning|topic><どう|how|question><ですか|is it?|verb>。 = Let's! How about nine in the morning? = いきましょう！ あさ くじ は どう です か。
  - learner: <歯医者に|to the dentist|place><行く|go|verb><ので|because|connector>、<朝は|as for the morning|topic><ちょっと|a little|expression>。 = I'm going to the dentist, so the morning is a bit difficult. = はいしゃ に いく ので、 あさ は ちょっと。
    goal: decline-time
  - partner: <じゃあ|then|connector>、<一時に|on one o'clock|time><しましょう|let's decide|verb>。<どこで|where|question><会いますか|shall we meet?|verb>。 = Then let's make it one o'clock. Where shall we meet? = じゃあ、 いちじ に しましょう。 どこ で あいます か。
  - learner: <博多駅の改札で|at Hakata Station's ticket gate|place><会いましょう|let's meet|verb>。 = Let's meet at the ticket gate at Hakata Station. = はかた えき の かいさつ で あいましょう。
    goal: agree-place
  - partner: <わかりました|understood|verb>。<海で|at the sea|place><何を|what|question><したいですか|do you want to do?|verb>。 = Got it. What do you want to do there? = わかりました。 うみ で なに を したい です か。
  - learner: <泳いで|swim and|verb>、<魚を|fish|object><食べたいです|want to eat|verb>。 = I want to swim and then eat some fish. = およいで、 さかな を たべたい です。
  - partner: <いい店を|a good restaurant|object><知っています|I know|verb><よ|you know|particle>。<予約しましょうか|shall I book?|verb>。 = I know a good place. Shall I book it? = いい みせ を しって います よ。 よやく しましょう か。
  - learner: <はい|yes|expression>、<お願いします|I request|verb>。 = Yes, please. = はい、 おねがいします。
  - partner: <楽しみ|something to look forward to|complement><ですね|it is, isn't it|verb>。<また明日|again tomorrow|expression>！ = I'm looking forward to it. See you tomorrow! = たのしみ です ね。 また あした！
