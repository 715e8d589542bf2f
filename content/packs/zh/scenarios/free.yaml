level: A1
title: Free chat
setting: An open-air teahouse in People's Park, Chengdu, on a slow afternoon.
partner: { name: Xiaoyu, role: friendly local }
phrases:
  - <我|I|subject><很好|very good|complement>，<你|you|topic><呢|what about|particle>？ = I'm fine, and you? = Wǒ hěn hǎo, nǐ ne?
  - <我|I|subject><喜欢|like|verb><听音乐|listen to music|object>。 = I like listening to music. = Wǒ xǐhuan tīng yīnyuè.
  - <请|please|expression><再|again|detail><说|say|verb><一遍|one time|detail>。 = Please say that again. = Qǐng zài shuō yí biàn.
  - <这|this|subject><是|is|verb><什么意思|what meaning|question>？ = What does this mean? = Zhè shì shénme yìsi?
dialogue:
  - partner: <你好|hello|expression>！<你|you|subject><今天|today|time><忙|busy|complement><吗|yes or no|particle>？ = Hello! Are you busy today? = Nǐ hǎo! Nǐ jīntiān máng ma?
  - learner: <不|not|negation><忙|busy|complement>，<你|you|topic><呢|what about|particle>？ = No, and you? = Bù máng, nǐ ne?
  - partner: <我|I|subject><也|also|detail><不|not|negation><忙|busy|complement>。<你|you|subject><喜欢|like|verb><喝茶|drink tea|object><吗|yes or no|particle>？ = I'm not busy either. Do you like tea? = Wǒ yě bù máng. Nǐ xǐhuan hē chá ma?
  - learner: <我|I|subject><很|very|detail><喜欢|like|verb><绿茶|green tea|object>。 = I really like green tea. = Wǒ hěn xǐhuan lǜchá.
  - partner: <你|you|subject><周末|weekend|time><喜欢做|like to do|verb><什么|what|question>？ = What do you like doing at the weekend? = Nǐ zhōumò xǐhuan zuò shénme?
  - learner: <我|I|subject><喜欢|like|verb><听音乐|listen to music|object>。 = I like listening to music. = Wǒ xǐhuan tīng yīnyuè.
  - partner: <你|you|subject><会唱|can sing|verb><中文歌|Chinese songs|object><吗|yes or no|particle>？ = Can you sing any Chinese songs? = Nǐ huì chàng Zhōngwén gē ma?
  - learner: <不|not|negation><会|can|verb>，<我|I|subject><想学|want to learn|verb>。 = No, but I'd like to learn. = Bú huì, wǒ xiǎng xué.
  - partner: <我|I|subject><可以教|can teach|verb><你|you|object>！ = I can teach you! = Wǒ kěyǐ jiāo nǐ!
  - learner: <太好了|great|expression>，<谢谢|thanks|expression>！ = Great, thank you! = Tài hǎo le, xièxie!
  - partner: <不客气|don't be polite|expression>。<请|please|expression><喝|drink|verb><茶|tea|object>！ = You're welcome. Have some tea! = Bú kèqi. Qǐng hē chá!
