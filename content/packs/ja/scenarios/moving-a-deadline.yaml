level: B2
title: Negotiating a deadline
setting: A phone call to a client, a furniture retailer in Kobe, about an order that will be late.
partner: { name: Matsumoto, role: the client's purchasing manager }
goals:
  explain-delay: Apologise and explain the delay
  offer-compromise: Offer a compromise
  confirm-date: Commit to a new delivery date
phrases:
  - <いつも|always|time><お世話になっております|we are in your care|expression>。 = Thank you for your continued business. = いつも おせわ に なって おります。
  - <誠に|sincerely|detail><申し訳ございません|there is no excuse|expression>。 = I sincerely apologise. = まことに もうしわけ ございません。
  - <納期を|the delivery date|object><延ばしていただけないでしょうか|could we have you extend?|verb>。 = Could you possibly extend the deadline? = のうき を のばして いただけない でしょう か。
  - <半分だけ|just half|object><先に|in advance|time><送らせてください|please let us send|verb>。 = Please let us send half in advance. = はんぶん だけ さき に おくらせて ください。
  - <金曜日までに|by Friday|time><お届けいたします|we will humbly deliver|verb>。 = We will deliver by Friday. = きんようび まで に おとどけ いたします。
dialogue:
  - partner: <お電話代わりました|I have taken the call|expression>、<松本|Matsumoto|complement><です|am|verb>。<納品の件で|about the delivery|detail><何か|something|subject><ありましたか|was there?|verb>。 = Matsumoto speaking. Has something come up with the delivery? = おでんわ かわりました、 まつもと です。 のうひん の けん で なにか ありました か。
  - learner: <申し訳ございません|there is no excuse|expression>。<台風の影響で|owing to the typhoon|detail>、<生産が|production|subject><遅れております|is delayed|verb>。 = I'm very sorry. Production has been delayed by the typhoon. = もうしわけ ございません。 たいふう の えいきょう で、 せいさん が おくれて おります。
    goal: explain-delay
  - partner: <困りましたね|that is a problem|expression>。<広告を出した以上|now that we have advertised|detail>、<セールを|the sale|object><延期するわけにはいきません|we can't very well postpone|verb>。 = That's a problem. Now that we have advertised it, we can't postpone the sale. = こまりました ね。 こうこく を だした いじょう、 セール を えんき する わけ に は いきません。
  - learner: <では|then|connector>、<半分だけ|just half|object><予定どおり|as scheduled|detail><送らせていただけませんか|might we be allowed to send?|verb>。 = In that case, might we send half on schedule? = で は、 はんぶん だけ よてい どおり おくらせて いただけません か。
    goal: offer-compromise
  - partner: <それなら|in that case|connector><初日は|for the first day|time><足りるはずです|it should be enough|verb>。<残りは|as for the rest|topic><いつに|when|question><なりますか|will it be?|verb>。 = That should cover the first day. When will the rest come? = それ なら しょにち は たりる はず です。 のこり は いつ に なります か。
  - learner: <来週の金曜日までに|by Friday next week|time><必ず|without fail|detail><お届けいたします|we will humbly deliver|verb>。 = We will deliver it by Friday next week without fail. = らいしゅう の きんようび まで に かならず おとどけ いたします。
    goal: confirm-date
  - partner: <追加の送料は|as for the extra shipping|topic><どう|how|question><なりますか|will it be?|verb>。 = What about the extra shipping costs? = ついか の そうりょう は どう なります か。
  - learner: <もちろん|of course|detail>、<弊社が|our company|subject><負担いたします|will bear|verb>。 = We will cover them, of course. = もちろん、 へいしゃ が ふたん いたします。
  - partner: <わかりました|understood|verb>。<念のため|to be safe|detail>、<メールでも|by email too|detail><送っていただけますか|could you send it?|verb>。 = Very well. Could you put that in an email as well, just to be safe? = わかりました。 ねん の ため、 メール で も おくって いただけます か。
  - learner: <承知いたしました|humbly understood|verb>。<すぐに|at once|time><お送りします|I will send|verb>。 = Certainly. I will send it right away. = しょうち いたしました。 すぐ に おおくり します。
  - partner: <早めに|early|time><知らせていただいて|having you tell us|verb>、<助かりました|was a help|verb>。<失礼いたします|goodbye|expression>。 = I appreciate your telling us early. Goodbye. = はやめ に しらせて いただいて、 たすかりました。 しつれい いたします。
