level: B1
title: A bag left on the metro
setting: The service desk at Tiyu Xilu metro station, Guangzhou, just after rush hour.
partner: { name: Lin Na, role: station attendant }
goals:
  report-loss: Explain what you lost and where
  describe-bag: Describe the bag and what is in it
  arrange-collection: Arrange to get it back
phrases:
  - <我|I|subject><把包|the bag|object><忘在|forgot on|verb><车上|the train|place><了|done|particle>。 = I left my bag on the train. = Wǒ bǎ bāo wàng zài chē shang le.
  - <里面|inside|place><装着|is holding|verb><我的电脑|my computer|object>。 = My computer is inside. = Lǐmiàn zhuāngzhe wǒ de diànnǎo.
  - <还|still|detail><找得到|can find|verb><吗|yes or no|particle>？ = Can it still be found? = Hái zhǎo de dào ma?
  - <我|I|subject><应该去|should go|verb><哪儿|where|question><取|collect|verb>？ = Where should I collect it? = Wǒ yīnggāi qù nǎr qǔ?
dialogue:
  - partner: <您好|hello|expression>，<别|don't|negation><着急|worry|verb>，<出|happen|verb><什么事|what matter|question><了|done|particle>？ = Hello, take it easy. What's happened? = Nín hǎo, bié zháojí, chū shénme shì le?
  - learner: <我|I|subject><把背包|the backpack|object><忘在|forgot on|verb><三号线的车上|a Line 3 train|place><了|done|particle>。 = I left my backpack on a Line 3 train. = Wǒ bǎ bēibāo wàng zài sān hào xiàn de chē shang le.
    goal: report-loss
  - partner: <您|you|subject><是|it was|verb><什么时候|when|question><下车|get off|verb><的|that|particle>？ = When did you get off? = Nín shì shénme shíhou xià chē de?
  - learner: <十分钟以前|ten minutes ago|time>。<车|train|subject><开走了|had left|verb><我|I|subject><才|only then|detail><想起来|remembered|verb>。 = Ten minutes ago. I only remembered after the train had left. = Shí fēnzhōng yǐqián. Chē kāizǒu le wǒ cái xiǎng qǐlai.
  - partner: <您的包|your bag|subject><是|is|verb><什么样的|what kind|question>？ = What does your bag look like? = Nín de bāo shì shénmeyàng de?
  - learner: <是|is|verb><蓝色的|a blue one|complement>，<里面|inside|place><装着|is holding|verb><电脑和两本书|a computer and two books|object>。 = It's blue, with a computer and two books inside. = Shì lánsè de, lǐmiàn zhuāngzhe diànnǎo hé liǎng běn shū.
    goal: describe-bag
  - partner: <好消息|good news|expression>，<您的包|your bag|subject><被我同事|by my colleague|detail><找到了|was found|verb>。 = Good news, my colleague has found your bag. = Hǎo xiāoxi, nín de bāo bèi wǒ tóngshì zhǎodào le.
  - learner: <太好了|great|expression>！<我|I|subject><应该去|should go|verb><哪儿|where|question><取|collect|verb>？ = Wonderful! Where should I collect it? = Tài hǎo le! Wǒ yīnggāi qù nǎr qǔ?
    goal: arrange-collection
  - partner: <带着护照|bringing passport|detail><去|go to|verb><广州塔站|Canton Tower station|place><就行|and that will do|complement>。 = Just go to Canton Tower station with your passport. = Dàizhe hùzhào qù Guǎngzhōu Tǎ zhàn jiù xíng.
  - learner: <我|I|subject><马上|at once|time><过去|go over|verb>，<非常感谢|many thanks|expression>！ = I'll go straight there. Thank you so much! = Wǒ mǎshàng guòqu, fēicháng gǎnxiè!
  - partner: <不用谢|no need to thank|expression>，<我|I|subject><先|first|time><给他们|to them|recipient><打个电话|make a call|verb>。 = Not at all. I'll ring ahead. = Búyòng xiè, wǒ xiān gěi tāmen dǎ ge diànhuà.
