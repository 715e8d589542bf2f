level: A1
title: Meeting someone new
setting: A language exchange evening in a bookshop in Wudaokou, Beijing's student quarter.
partner: { name: Li Ming, role: university student }
goals:
  give-name: Say your name
  give-origin: Say where you are from
  ask-question: Ask Li Ming something about himself
phrases:
  - <我|I|subject><叫|am called|verb><安娜|Anna|complement>。 = My name is Anna. = Wǒ jiào Ānnà.
  - <我|I|subject><是|am|verb><英国人|Britain person|complement>。 = I'm British. = Wǒ shì Yīngguórén.
  - <你|you|subject><是|are|verb><哪里人|where person|question>？ = Where are you from? = Nǐ shì nǎli rén?
  - <很高兴|very glad|complement><认识|get to know|verb><你|you|object>。 = Nice to meet you. = Hěn gāoxìng rènshi nǐ.
dialogue:
  - partner: <你好|hello|expression>！<我|I|subject><叫|am called|verb><李明|Li Ming|complement>。<你|you|subject><叫|are called|verb><什么名字|what name|question>？ = Hello! I'm Li Ming. What's your name? = Nǐ hǎo! Wǒ jiào Lǐ Míng. Nǐ jiào shénme míngzi?
  - learner: <你好|hello|expression>！<我|I|subject><叫|am called|verb><安娜|Anna|complement>。 = Hello! My name is Anna. = Nǐ hǎo! Wǒ jiào Ānnà.
    goal: give-name
  - partner: <你|you|subject><是|are|verb><哪国人|which country person|question>？ = Which country are you from? = Nǐ shì nǎ guó rén?
  - learner: <我|I|subject><是|am|verb><英国人|Britain person|complement>。 = I'm British. = Wǒ shì Yīngguórén.
    goal: give-origin
  - partner: <欢迎|welcome|expression><来|come to|verb><北京|Beijing|place>！ = Welcome to Beijing! = Huānyíng lái Běijīng!
  - learner: <谢谢|thanks|expression>！<你|you|subject><是|are|verb><北京人|Beijing person|complement><吗|yes or no|particle>？ = Thanks! Are you from Beijing? = Xièxie! Nǐ shì Běijīngrén ma?
    goal: ask-question
  - partner: <不是|no|expression>，<我|I|subject><是|am|verb><上海人|Shanghai person|complement>。<你|you|subject><是|are|verb><学生|student|complement><吗|yes or no|particle>？ = No, I'm from Shanghai. Are you a student? = Bú shì, wǒ shì Shànghǎirén. Nǐ shì xuésheng ma?
  - learner: <不是|no|expression>，<我|I|subject><是|am|verb><老师|teacher|complement>。 = No, I'm a teacher. = Bú shì, wǒ shì lǎoshī.
  - partner: <很高兴|very glad|complement><认识|get to know|verb><你|you|object>！ = Nice to meet you! = Hěn gāoxìng rènshi nǐ!
  - learner: <我|I|subject><也|also|detail><很高兴|very glad|complement>。 = Nice to meet you too. = Wǒ yě hěn gāoxìng.
  - partner: <来|come|expression>，<请|please|expression><坐|sit|verb>！ = Come and have a seat! = Lái, qǐng zuò!
