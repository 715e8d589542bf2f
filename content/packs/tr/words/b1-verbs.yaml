level: B1
words:
  anlatmak:
    verb: anlatmak = to tell, to explain
    forms: { present continuous: anlatıyor, aorist: anlatır }
    example: <Anlattığın hikâye|the story you told|subject> <çok komikti|was very funny|complement>. = The story that you told was very funny.
    lesson: object-participles
  alismak:
    verb: alışmak = to get used to
    forms: { present continuous: alışıyor, aorist: alışır }
    example: <Erken kalkmaya|to getting up early|object> <alıştım|I got used|verb>. = I've got used to getting up early.
    lesson: verbal-nouns
  vazgecmek:
    verb: vazgeçmek = to give up on, to change one's mind
    forms: { present continuous: vazgeçiyor, aorist: vazgeçer }
    note: The abandoned plan takes the ablative.
    example: <Taşınmaktan|from moving|object> <vazgeçtik|we gave up|verb>. = We've decided against moving.
    lesson: verbal-nouns
  tasinmak:
    verb: taşınmak = to move house
    forms: { present continuous: taşınıyor, aorist: taşınır }
    example: <Üst kata|to the upper floor|place> <yeni bir aile|a new family|subject> <taşınmış|has reportedly moved|verb>. = I hear a new family has moved in upstairs.
    lesson: reported-past
  evlenmek:
    verb: evlenmek = to get married
    forms: { present continuous: evleniyor, aorist: evlenir }
    note: You marry "with" someone, using *ile*.
    example: <Evlenip|marry and|verb> <Almanya'ya|to Germany|place> <gittiler|they went|verb>. = They got married and went to Germany.
    lesson: ip-and-erek
  degistirmek:
    verb: değiştirmek = to change something
    forms: { present continuous: değiştiriyor, aorist: değiştirir }
    note: When something changes by itself, use *değişmek*.
    example: <Havlular|the towels|subject> <her gün|every day|time> <değiştiriliyor|are changed|verb>. = The towels are changed every day.
    lesson: passive
  kazanmak:
    verb: kazanmak = to win, to earn
    forms: { present continuous: kazanıyor, aorist: kazanır }
    example: <Kazanan takım|the team that wins|subject> <finale|to the final|place> <çıkacak|will go up|verb>. = The winning team will go through to the final.
    lesson: subject-participles
  harcamak:
    verb: harcamak = to spend
    forms: { present continuous: harcıyor, aorist: harcar }
    example: <Eskiden|in the old days|time> <kitaplara|to books|detail> <çok para|much money|object> <harcardım|I used to spend|verb>. = I used to spend a lot of money on books.
    lesson: used-to
  biriktirmek:
    verb: biriktirmek = to save up, to collect
    forms: { present continuous: biriktiriyor, aorist: biriktirir }
    example: <Para|money|object> <biriktirip|save and|verb> <bisiklet|bicycle|object> <aldım|I bought|verb>. = I saved up and bought a bicycle.
    lesson: ip-and-erek
  secmek:
    verb: seçmek = to choose
    forms: { present continuous: seçiyor, aorist: seçer }
    example: <Seçtiğin renk|the colour you chose|subject> <çok güzel|very nice|complement>. = The colour that you chose is lovely.
    lesson: object-participles
  paylasmak:
    verb: paylaşmak = to share
    forms: { present continuous: paylaşıyor, aorist: paylaşır }
    example: <Öğrenciyken|while a student|time> <odamı|my room|object> <bir arkadaşla|with a friend|detail> <paylaşıyordum|I was sharing|verb>. = When I was a student, I shared my room with a friend.
    lesson: when-and-while
  katilmak:
    verb: katılmak = to join, to agree with
    forms: { present continuous: katılıyor, aorist: katılır }
    example: <Toplantıya katılmanızı|your joining the meeting|object> <istiyorum|I want|verb>. = I want you to attend the meeting.
    lesson: verbal-nouns
  guvenmek:
    verb: güvenmek = to trust
    forms: { present continuous: güveniyor, aorist: güvenir }
    note: The person trusted takes the dative.
    example: <En güvendiğim kişi|the person I trust most|subject> <ablam|my older sister|complement>. = The person I trust most is my older sister.
    lesson: object-participles
  sasirmak:
    verb: şaşırmak = to be surprised
    forms: { present continuous: şaşırıyor, aorist: şaşırır }
    example: <Fiyatı görünce|on seeing the price|time> <şaşırdım|I was surprised|verb>. = I was surprised when I saw the price.
    lesson: when-and-while
  uzulmek:
    verb: üzülmek = to be sad, to be sorry
    forms: { present continuous: üzülüyor, aorist: üzülür }
    example: <Gelmezsen|if you do not come|detail> <çok|very|detail> <üzülürüm|I will be sad|verb>. = I'll be very sad if you don't come.
    lesson: real-conditionals
  bozulmak:
    verb: bozulmak = to break down, to go off
    forms: { present continuous: bozuluyor, aorist: bozulur }
    example: <Asansör|the lift|subject> <yine|again|time> <bozulmuş|has evidently broken|verb>. = It looks as if the lift has broken down again.
    lesson: reported-past
  pisirmek:
    verb: pişirmek = to cook something
    forms: { present continuous: pişiriyor, aorist: pişirir }
    example: <Bu yemek|this dish|subject> <fırında|in the oven|place> <pişirilir|is cooked|verb>. = This dish is cooked in the oven.
    lesson: passive
  kacirmak:
    verb: kaçırmak = to miss (a bus or a chance)
    forms: { present continuous: kaçırıyor, aorist: kaçırır }
    example: <Son vapuru kaçırırsak|if we miss the last ferry|detail> <taksiye|to a taxi|place> <bineriz|we will get on|verb>. = If we miss the last ferry, we'll take a taxi.
    lesson: real-conditionals
  ozlemek:
    verb: özlemek = to miss, to long for
    forms: { present continuous: özlüyor, aorist: özler }
    example: <Seninle konuşmayı|talking with you|object> <özlemişim|I find I have missed|verb>. = I hadn't realised how much I missed talking to you.
    lesson: reported-past
  tamir-etmek:
    verb: tamir etmek = to repair
    forms: { present continuous: tamir ediyor, aorist: tamir eder }
    example: <Bisikletimi|my bicycle|object> <nerede|where|question> <tamir ettirebilirim|can I have repaired|verb>? = Where can I get my bicycle repaired?
    lesson: causative
