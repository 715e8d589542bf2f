level: B2
title: A job interview
setting: A meeting room at a software company in Levent, Istanbul.
partner: { name: Aylin, role: hiring manager }
goals:
  explain-motivation: Explain why you applied
  reflect-on-mistake: Describe a setback and what you would have done differently
  ask-conditions: Ask about the working conditions
phrases:
  - <Bu alanda|in this field|place> <beş yıllık deneyimim|my five years of experience|subject> <var|exists|verb>. = I have five years of experience in this field.
  - <Kendimi burada geliştirebileceğimi|that I can develop myself here|object> <düşündüğüm için|because I think|detail> <başvurdum|I applied|verb>. = I applied because I think I can develop here.
  - <Müşteriyle daha erken konuşsaydım|if I had spoken to the client earlier|detail> <bu sorun|this problem|subject> <çıkmazdı|would not have arisen|verb>. = If I had spoken to the client earlier, the problem wouldn't have arisen.
  - <Uzaktan çalışmanın mümkün olup olmadığını|whether remote work is possible|object> <öğrenmek|to learn|object> <isterim|I would like|verb>. = I'd like to know whether remote work is possible.
  - <Sonucun ne zaman belli olacağını|when the result will be clear|object> <sorabilir|can ask|verb> <miyim|I, yes or no|question>? = May I ask when the result will be known?
dialogue:
  - partner: <Geldiğiniz için|because you came|detail> <teşekkürler|thanks|expression>. <Bu pozisyona neden başvurduğunuzu|why you applied for this position|object> <anlatır|tell|verb> <mısınız|would you|question>? = Thanks for coming. Would you tell me why you applied for this position?
  - learner: <Kendimi burada geliştirebileceğimi|that I can develop myself here|object> <düşündüğüm için|because I think|detail> <başvurdum|I applied|verb>. = I applied because I think I can develop here.
    goal: explain-motivation
  - partner: <Peki|well|expression>, <planladığınız gibi gitmeyen bir proje|a project that did not go as you planned|subject> <oldu|there has been|verb> <mu|yes or no|question>? = And has there been a project that didn't go as you planned?
  - learner: <Evet|yes|expression>. <Çok çalışmamıza rağmen|despite our working hard|detail> <bir projeyi|one project|object> <zamanında|on time|time> <bitirememiştik|we had been unable to finish|verb>. = Yes. Although we worked hard, we once failed to finish a project on time.
  - partner: <O günlere dönebilseydiniz|if you could return to those days|detail> <neyi|what|question> <farklı|differently|detail> <yapardınız|would you do|verb>? = If you could go back, what would you do differently?
  - learner: <Müşteriyle daha erken konuşsaydım|if I had spoken to the client earlier|detail> <bu sorun|this problem|subject> <çıkmazdı|would not have arisen|verb>. = If I had spoken to the client earlier, the problem wouldn't have arisen.
    goal: reflect-on-mistake
  - partner: <Bundan ders çıkardığınızı|that you drew a lesson from it|object> <görüyorum|I see|verb>. <Sormak istediğiniz bir şey|something you want to ask|subject> <var|there is|verb> <mı|yes or no|question>? = I can see that you learned from it. Is there anything you'd like to ask?
  - learner: <Uzaktan çalışmanın mümkün olup olmadığını|whether remote work is possible|object> <öğrenmek|to learn|object> <isterim|I would like|verb>. = I'd like to know whether remote work is possible.
    goal: ask-conditions
  - partner: <İşler aksamadığı sürece|as long as work is not disrupted|detail> <haftada iki gün|two days a week|time> <evden|from home|place> <çalışabilirsiniz|you can work|verb>. = As long as the work doesn't suffer, you can work from home two days a week.
  - learner: <Sonucun ne zaman belli olacağını|when the result will be clear|object> <sorabilir|can ask|verb> <miyim|I, yes or no|question>? = May I ask when the result will be known?
  - partner: <Sizi fazla bekletmeyelim diye|so that we do not keep you waiting long|detail> <cumaya kadar|by Friday|time> <karar vereceğiz|we will decide|verb>. = We'll decide by Friday, so as not to keep you waiting long.
