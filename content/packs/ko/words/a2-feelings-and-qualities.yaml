level: A2
words:
  deopda:
    adjective: 덥다 = to be hot (weather) = deopda
    forms: { polite present: 더워요, before a noun: 더운 }
    note: For the air and how you feel. Hot food or objects are *뜨겁다*.
    example: <대구는|Daegu|topic> <여름에|in summer|time> <아주|very|detail> <더워요|is hot|verb>. = Daegu is very hot in summer. = daeguneun yeoreume aju deowoyo.
    lesson: b-irregular
  chupda:
    adjective: 춥다 = to be cold (weather) = chupda
    forms: { polite present: 추워요, before a noun: 추운 }
    note: A cold drink or hand is *차갑다*.
    example: <추우면|if you are cold|verb> <이거|this|object> <입으세요|please put on|verb>. = Put this on if you're cold. = chuumyeon igeo ibeuseyo.
    lesson: conditionals
  maepda:
    adjective: 맵다 = to be spicy = maepda
    forms: { polite present: 매워요, before a noun: 매운 }
    example: <떡볶이가|the tteokbokki|subject> <너무|too|detail> <매웠어요|was spicy|verb>. = The tteokbokki was too spicy. = tteokbokkiga neomu maewosseoyo.
    lesson: b-irregular
  eoryeopda:
    adjective: 어렵다 = to be difficult = eoryeopda
    forms: { polite present: 어려워요, before a noun: 어려운 }
    example: <발음이|the pronunciation|subject> <어려워요|is difficult|verb>. = The pronunciation is difficult. = bareumi eoryeowoyo.
    lesson: b-irregular
  swipda:
    adjective: 쉽다 = to be easy = swipda
    forms: { polite present: 쉬워요, before a noun: 쉬운 }
    example: <이 책은|this book|topic> <쉽고|is easy and|verb> <재미있어요|is fun|verb>. = This book is easy and fun. = i chaegeun swipgo jaemiisseoyo.
    lesson: and-but
  gakkapda:
    adjective: 가깝다 = to be near = gakkapda
    forms: { polite present: 가까워요, before a noun: 가까운 }
    example: <집이|home|subject> <가까워서|is near, so|verb> <걸어가요|go on foot|verb>. = My home is close, so I walk. = jibi gakkawoseo georeogayo.
    lesson: reasons
  mugeopda:
    adjective: 무겁다 = to be heavy = mugeopda
    forms: { polite present: 무거워요, before a noun: 무거운 }
    example: <그 상자는|that box|topic> <무거울 거예요|will be heavy|verb>. = That box is probably heavy. = geu sangjaneun mugeoul geoyeyo.
    lesson: b-irregular
  gwiyeopda:
    adjective: 귀엽다 = to be cute = gwiyeopda
    forms: { polite present: 귀여워요, before a noun: 귀여운 }
    example: <아기가|the baby|subject> <정말|really|detail> <귀여워요|is cute|verb>. = The baby is really cute. = agiga jeongmal gwiyeowoyo.
    lesson: b-irregular
  gomapda:
    adjective: 고맙다 = to be thankful = gomapda
    forms: { polite present: 고마워요, before a noun: 고마운 }
    example: <와 줘서|for coming|detail> <고마워요|am thankful|verb>. = Thanks for coming. = wa jwoseo gomawoyo.
    lesson: reasons
  bappeuda:
    adjective: 바쁘다 = to be busy = bappeuda
    forms: { polite present: 바빠요, before a noun: 바쁜 }
    example: <요즘|these days|time> <많이|very|detail> <바쁘세요|are you busy|verb>? = Are you very busy these days? = yojeum mani bappeuseyo?
    lesson: honorifics
  apeuda:
    adjective: 아프다 = to hurt, to be ill = apeuda
    forms: { polite present: 아파요, before a noun: 아픈 }
    example: <목이|throat|subject> <아파요|hurts|verb>. = I have a sore throat. = mogi apayo.
    lesson: eu-and-reu-stems
  yeppeuda:
    adjective: 예쁘다 = to be pretty = yeppeuda
    forms: { polite present: 예뻐요, before a noun: 예쁜 }
    example: <색이|the colour|subject> <참|very|detail> <예뻐요|is pretty|verb>. = The colour is very pretty. = saegi cham yeppeoyo.
    lesson: eu-and-reu-stems
  keuda:
    adjective: 크다 = to be big = keuda
    forms: { polite present: 커요, before a noun: 큰 }
    note: A tall person's height is "big", never "high".
    example: <형은|my brother|topic> <키가|height|subject> <커요|is big|verb>. = My older brother is tall. = hyeongeun kiga keoyo.
    lesson: eu-and-reu-stems
  baegopeuda:
    adjective: 배고프다 = to be hungry = baegopeuda
    forms: { polite present: 배고파요, before a noun: 배고픈 }
    example: <배고프면|if you are hungry|verb> <먼저|first|time> <드세요|please eat|verb>. = If you're hungry, go ahead and eat. = baegopeumyeon meonjeo deuseyo.
    lesson: conditionals
  seulpeuda:
    adjective: 슬프다 = to be sad = seulpeuda
    forms: { polite present: 슬퍼요, before a noun: 슬픈 }
    example: <영화가|the film|subject> <슬퍼서|was sad, so|verb> <울었어요|cried|verb>. = The film was so sad that I cried. = yeonghwaga seulpeoseo ureosseoyo.
    lesson: reasons
  ppareuda:
    adjective: 빠르다 = to be fast = ppareuda
    forms: { polite present: 빨라요, before a noun: 빠른 }
    example: <여기는|here|topic> <인터넷이|the internet|subject> <빨라요|is fast|verb>. = The internet is fast here. = yeogineun inteonesi ppallayo.
    lesson: eu-and-reu-stems
  dareuda:
    adjective: 다르다 = to be different = dareuda
    forms: { polite present: 달라요, before a noun: 다른 }
    example: <사진하고|from the photo|detail> <색이|the colour|subject> <달라요|is different|verb>. = The colour is different from the photo. = sajinhago saegi dallayo.
    lesson: eu-and-reu-stems
  piryohada:
    adjective: 필요하다 = to be needed = piryohada
    forms: { polite present: 필요해요, before a noun: 필요한 }
    note: An adjective, so the thing needed takes *이* or *가*.
    example: <봉투|a bag|subject> <필요하세요|do you need|verb>? = Do you need a bag? = bongtu piryohaseyo?
    lesson: honorifics
  chinjeolhada:
    adjective: 친절하다 = to be kind = chinjeolhada
    forms: { polite present: 친절해요, before a noun: 친절한 }
    example: <사장님이|the owner|subject> <아주|very|detail> <친절하세요|is kind|verb>. = The owner is very kind. = sajangnimi aju chinjeolhaseyo.
    lesson: honorifics
  himdeulda:
    adjective: 힘들다 = to be hard, to be tiring = himdeulda
    forms: { polite present: 힘들어요, before a noun: 힘든 }
    note: For what takes energy. What is hard to understand is *어렵다*.
    example: <일이|the work|subject> <힘들지만|is hard but|verb> <재미있어요|is fun|verb>. = The work is hard but fun. = iri himdeuljiman jaemiisseoyo.
    lesson: and-but
  siwonhada:
    adjective: 시원하다 = to be cool, to be refreshing = siwonhada
    forms: { polite present: 시원해요, before a noun: 시원한 }
    note: Also said of a hot soup or bath that makes you feel refreshed.
    example: <창문을|the window|object> <열면|if you open|verb> <시원할 거예요|will be cool|verb>. = It'll be cool if you open the window. = changmuneul yeolmyeon siwonhal geoyeyo.
    lesson: conditionals
