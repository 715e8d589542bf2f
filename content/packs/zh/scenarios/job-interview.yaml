level: B2
title: A job interview
setting: A technology company in Pudong, Shanghai, is hiring for its overseas marketing team.
partner: { name: Ms Wu, role: hiring manager }
goals:
  describe-experience: Sum up your work experience
  describe-challenge: Explain how you dealt with a difficulty
  ask-about-role: Ask a question about the job
phrases:
  - <我|I|subject><有|have|verb><五年的相关经验|five years' relevant experience|object>。 = I have five years of relevant experience. = Wǒ yǒu wǔ nián de xiāngguān jīngyàn.
  - <我|I|subject><主要|mainly|detail><负责|am responsible for|verb><海外市场|overseas markets|object>。 = I'm mainly responsible for overseas markets. = Wǒ zhǔyào fùzé hǎiwài shìchǎng.
  - <即使|even if|connector><压力|pressure|subject><很大|great|complement>，<我|I|subject><也|still|detail><能保持|can stay|verb><冷静|calm|complement>。 = I stay calm even under pressure. = Jíshǐ yālì hěn dà, wǒ yě néng bǎochí lěngjìng.
  - <贵公司|your esteemed company|subject><是否|whether|question><提供|provides|verb><培训|training|object>？ = Does your company provide training? = Guì gōngsī shìfǒu tígōng péixùn?
dialogue:
  - partner: <您好|hello|expression>，<请|please|expression><先|first|time><简单|briefly|detail><介绍一下|introduce|verb><您的工作经历|your work history|object>。 = Hello. Please start with a short account of your career. = Nín hǎo, qǐng xiān jiǎndān jièshào yíxià nín de gōngzuò jīnglì.
  - learner: <我|I|subject><在广告公司|at an advertising firm|place><工作了|worked|verb><五年|five years|time>，<主要|mainly|detail><负责|responsible for|verb><海外市场|overseas markets|object>。 = I spent five years at an advertising firm, mainly on overseas markets. = Wǒ zài guǎnggào gōngsī gōngzuò le wǔ nián, zhǔyào fùzé hǎiwài shìchǎng.
    goal: describe-experience
  - partner: <您遇到过的最大挑战|the biggest challenge you have met|subject><是|is|verb><什么|what|question>？ = What is the biggest challenge you have faced? = Nín yùdàoguo de zuì dà tiǎozhàn shì shénme?
  - learner: <有一次|once|time><预算|budget|subject><被砍了|was cut|verb><一半|by half|detail>，<我|I|subject><调整了|adjusted|verb><方案|the plan|object>，<最后|in the end|time><按时|on time|detail><完成了|completed|verb><项目|the project|object>。 = Once our budget was halved. I reworked the plan and finished the project on time. = Yǒu yí cì yùsuàn bèi kǎn le yíbàn, wǒ tiáozhěng le fāng'àn, zuìhòu ànshí wánchéng le xiàngmù.
    goal: describe-challenge
  - partner: <这个职位|this post|subject><需要|requires|verb><经常出差|frequent travel|object>，<您|you|subject><能接受|can accept|verb><吗|yes or no|particle>？ = The post involves frequent travel. Would that suit you? = Zhège zhíwèi xūyào jīngcháng chūchāi, nín néng jiēshòu ma?
  - learner: <只要|as long as|connector><提前|in advance|time><安排|arrange|verb>，<就|then|connector><没有|there is no|verb><问题|problem|object>。 = As long as it's arranged in advance, that's no problem. = Zhǐyào tíqián ānpái, jiù méiyǒu wèntí.
  - partner: <您|you|subject><还|also|detail><有|have|verb><什么想了解的|anything you want to know|object><吗|yes or no|particle>？ = Is there anything you would like to know? = Nín hái yǒu shénme xiǎng liǎojiě de ma?
  - learner: <贵公司|your esteemed company|subject><是否|whether|question><为新员工|for new staff|recipient><提供|provides|verb><培训|training|object>？ = Does your company provide training for new staff? = Guì gōngsī shìfǒu wèi xīn yuángōng tígōng péixùn?
    goal: ask-about-role
  - partner: <是的|yes|expression>，<无论|no matter|connector><有没有|have or not|verb><经验|experience|object>，<都|in all cases|detail><要培训|must train|verb><一个月|one month|time>。 = Yes, everyone has a month's training, with or without experience. = Shì de, wúlùn yǒu méiyǒu jīngyàn, dōu yào péixùn yí ge yuè.
  - learner: <明白了|understood|expression>，<感谢|thank|verb><您给我这次机会|you for giving me this chance|object>。 = I see. Thank you for this opportunity. = Míngbai le, gǎnxiè nín gěi wǒ zhè cì jīhuì.
  - partner: <我们|we|subject><会|will|verb><在一周之内|within a week|time><通知|inform|verb><您|you|recipient><结果|the result|object>。 = We'll let you know within a week. = Wǒmen huì zài yì zhōu zhī nèi tōngzhī nín jiéguǒ.
