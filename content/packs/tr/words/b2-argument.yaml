level: B2
words:
  savunmak:
    verb: savunmak = to defend, to argue
    forms: { present continuous: savunuyor, aorist: savunur }
    example: <Avukat|the lawyer|subject> <adamın suçsuz olduğunu|that the man is innocent|object> <savundu|argued|verb>. = The lawyer argued that the man was innocent.
    lesson: reported-speech
  iddia-etmek:
    verb: iddia etmek = to claim
    forms: { present continuous: iddia ediyor, aorist: iddia eder }
    example: <Beni görmediğini|that he did not see me|object> <iddia ediyor|he claims|verb>. = He claims that he didn't see me.
    lesson: reported-speech
  kanitlamak:
    verb: kanıtlamak = to prove
    forms: { present continuous: kanıtlıyor, aorist: kanıtlar }
    example: <Bunu kanıtlayabilseydim|if I could prove this|detail> <polise|to the police|place> <giderdim|I would go|verb>. = If I could prove it, I would go to the police.
    lesson: unreal-conditionals
  tahmin-etmek:
    verb: tahmin etmek = to guess, to predict
    forms: { present continuous: tahmin ediyor, aorist: tahmin eder }
    example: <Kimin aradığını|who phoned|object> <tahmin et|guess|verb>! = Guess who called!
    lesson: indirect-questions
  degerlendirmek:
    verb: değerlendirmek = to assess, to make good use of
    forms: { present continuous: değerlendiriyor, aorist: değerlendirir }
    example: <Yerinde olsam|if I were in your place|detail> <bu teklifi|this offer|object> <değerlendirirdim|I would consider|verb>. = If I were you, I would consider this offer.
    lesson: unreal-conditionals
  ertelemek:
    verb: ertelemek = to postpone
    forms: { present continuous: erteliyor, aorist: erteler }
    example: <Herkes katılabilsin diye|so that everyone could attend|detail> <toplantıyı|the meeting|object> <erteledik|we postponed|verb>. = We postponed the meeting so that everyone could attend.
    lesson: diye
  basvurmak:
    verb: başvurmak = to apply
    forms: { present continuous: başvuruyor, aorist: başvurur }
    note: The thing that you apply for takes the dative.
    example: <Bu işe|to this job|object> <geçen yıl da|last year too|time> <başvurmuştum|I had applied|verb>. = I had applied for this job last year too.
    lesson: past-perfect
  onlemek:
    verb: önlemek = to prevent
    forms: { present continuous: önlüyor, aorist: önler }
    example: <Dikkatli olsaydık|if we had been careful|detail> <kazayı|the accident|object> <önleyebilirdik|we could have prevented|verb>. = If we had been careful, we could have prevented the accident.
    lesson: unreal-conditionals
  ikna-etmek:
    verb: ikna etmek = to persuade
    forms: { present continuous: ikna ediyor, aorist: ikna eder }
    example: <Çok uğraşmama rağmen|despite my trying hard|detail> <onu|her|object> <ikna edemedim|I could not persuade|verb>. = Although I tried hard, I couldn't persuade her.
    lesson: reason-and-contrast
  uyarmak:
    verb: uyarmak = to warn
    forms: { present continuous: uyarıyor, aorist: uyarır }
    example: <Seni|you|object> <uyarmıştım|I had warned|verb>. = I did warn you.
    lesson: past-perfect
  tartismak:
    verb: tartışmak = to discuss, to argue
    forms: { present continuous: tartışıyor, aorist: tartışır }
    example: <Evi satıp satmayacağımızı|whether we will sell the house|object> <tartışıyoruz|we are discussing|verb>. = We're discussing whether to sell the house.
    lesson: indirect-questions
  artmak:
    verb: artmak = to increase
    forms: { present continuous: artıyor, aorist: artar }
    note: It takes no object. To increase something is *artırmak*.
    example: <Fiyatlar arttığı için|because prices rose|detail> <tatile|to holiday|place> <gidemedik|we could not go|verb>. = We couldn't go on holiday because prices went up.
    lesson: reason-and-contrast
  pisman:
    adjective: pişman = regretful
    example: <Gitmeseydim|if I had not gone|detail> <pişman|regretful|complement> <olurdum|I would have been|verb>. = If I hadn't gone, I would have regretted it.
    lesson: unreal-conditionals
  mumkun:
    adjective: mümkün = possible
    example: <Bunun mümkün olup olmadığını|whether this is possible|object> <bilmiyorum|I do not know|verb>. = I don't know whether this is possible.
    lesson: indirect-questions
  karmasik:
    adjective: karmaşık = complicated
    example: <Konu karmaşık olduğu için|because the subject is complicated|detail> <bir uzmana|to an expert|recipient> <danıştık|we consulted|verb>. = We consulted an expert because the matter was complicated.
    lesson: reason-and-contrast
  yaygin:
    adjective: yaygın = widespread, common
    example: <Bu hatanın çok yaygın olduğunu|that this mistake is very common|object> <fark ettim|I noticed|verb>. = I noticed that this mistake is very common.
    lesson: reported-speech
  verimli:
    adjective: verimli = productive, fertile
    example: <Toplantı verimli geçsin diye|so that the meeting would be productive|detail> <gündem|agenda|object> <hazırladım|I prepared|verb>. = I prepared an agenda so that the meeting would be productive.
    lesson: diye
  ragmen:
    postposition: rağmen = despite
    note: It follows a dative.
    example: <Her şeye rağmen|despite everything|detail> <umutluyum|I am hopeful|complement>. = Despite everything, I'm hopeful.
    lesson: reason-and-contrast
  oysa:
    conjunction: oysa = whereas, and yet
    example: <Gelmedi|he did not come|verb>, <oysa|and yet|connector> <söz vermişti|he had promised|verb>. = He didn't come, and yet he had promised.
    lesson: past-perfect
  ustelik:
    conjunction: üstelik = what is more
    example: <Geç kalmıştım|I had been late|verb>, <üstelik|what is more|connector> <cüzdanımı|my wallet|object> <unutmuştum|I had forgotten|verb>. = I was late and, what's more, I had forgotten my wallet.
    lesson: past-perfect
  neredeyse:
    adverb: neredeyse = almost
    example: <Neredeyse|almost|detail> <doğum gününü|your birthday|object> <unutacaktım|I was going to forget|verb>. = I almost forgot your birthday.
    lesson: past-perfect
  keske:
    particle: keşke = if only, I wish
    example: <Keşke|if only|particle> <seni|you|object> <dinleseydim|I had listened to|verb>. = I wish I had listened to you.
    lesson: unreal-conditionals
