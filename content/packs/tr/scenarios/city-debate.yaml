level: B2
title: Should I leave Istanbul?
setting: A fish restaurant in Arnavutköy, Istanbul. A friend is thinking of moving to an Aegean village.
partner: { name: Cem, role: old friend }
goals:
  give-opinion: Give your opinion with a reason
  raise-objection: Concede a point and raise an objection
  offer-advice: Say what you would do in his place
phrases:
  - <Bu konuda|on this subject|detail> <sana|to you|recipient> <katılmıyorum|I do not join|verb>. = I don't agree with you on this.
  - <Şehre alıştığın için|because you are used to the city|detail> <orada sıkılacağını|that you will be bored there|object> <düşünüyorum|I think|verb>. = I think you'll be bored there, because you're used to the city.
  - <Haklısın|you are right|complement> <ama|but|connector> <orada iş bulup bulamayacağını|whether you can find work there|object> <bilmiyorsun|you do not know|verb>. = You're right, but you don't know whether you'll be able to find work there.
  - <Yerinde olsam|if I were in your place|detail> <hemen taşınmak yerine|instead of moving at once|detail> <birkaç ay|a few months|time> <denerdim|I would try|verb>. = If I were you, I'd try it for a few months instead of moving at once.
dialogue:
  - partner: <Her şeyi bırakıp|leave everything and|detail> <Ege'de bir köye taşınmayı|moving to a village on the Aegean|object> <düşünüyorum|I am thinking of|verb>. <Sen|you|subject> <ne|what|question> <dersin|would say|verb>? = I'm thinking of dropping everything and moving to a village on the Aegean. What do you say?
  - learner: <Şehre alıştığın için|because you are used to the city|detail> <orada sıkılacağını|that you will be bored there|object> <düşünüyorum|I think|verb>. = I think you'll be bored there, because you're used to the city.
    goal: give-opinion
  - partner: <Olabilir|it may be|verb> <ama|but|connector> <kiralar arttıkça|as rents rise|detail> <burada yaşamak|living here|subject> <zorlaşıyor|is getting hard|verb>. = Maybe, but the higher the rents go, the harder it is to live here.
  - learner: <Haklısın|you are right|complement> <ama|but|connector> <orada iş bulup bulamayacağını|whether you can find work there|object> <bilmiyorsun|you do not know|verb>. = You're right, but you don't know whether you'll be able to find work there.
    goal: raise-objection
  - partner: <Müdürüm|my manager|subject> <uzaktan çalışabileceğimi|that I can work remotely|object> <söylemişti|had said|verb>. <Sen olsan|if it were you|detail> <ne|what|question> <yapardın|would you do|verb>? = My manager did say that I could work remotely. What would you do?
  - learner: <Yerinde olsam|if I were in your place|detail> <hemen taşınmak yerine|instead of moving at once|detail> <birkaç ay|a few months|time> <denerdim|I would try|verb>. = If I were you, I'd try it for a few months instead of moving at once.
    goal: offer-advice
  - partner: <Mantıklı|sensible|complement>. <Aslında|actually|detail> <geçen yaz|last summer|time> <deneyecektim|I was going to try|verb> <ama|but|connector> <cesaret edemedim|I could not dare|verb>. = That makes sense. Actually, I was going to try last summer, but I didn't dare.
  - learner: <Bence|in my view|detail> <kışın|in winter|time> <git|go|verb>. <Köy hayatının nasıl olduğunu|what village life is like|object> <o zaman|then|time> <anlarsın|you will understand|verb>. = I think you should go in winter. That's when you'll see what village life is like.
  - partner: <Bunu|this|object> <hiç|never|negation> <düşünmemiştim|I had not thought|verb>. <Taşınsam|if I moved|detail> <ziyaretime|to visit me|detail> <gelir|come|verb> <miydin|would you|question>? = I'd never thought of that. If I moved, would you come and visit me?
  - learner: <Yalnız kalmayasın diye|so that you would not be lonely|detail> <her ay|every month|time> <gelirdim|I would come|verb>! = I'd come every month so that you wouldn't be lonely!
  - partner: <Keşke|if only|particle> <seninle|with you|detail> <daha önce|earlier|time> <konuşsaydım|I had talked|verb>. <İçim|my inside|subject> <rahatladı|relaxed|verb>. = I wish I'd talked to you sooner. I feel much better.
