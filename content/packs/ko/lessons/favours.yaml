title: "Doing favours: 아 주다 and 한테"
note: |
  When an action is done for someone's benefit, Korean adds the verb *주다*, "to give". Take the polite present, drop *요*, and follow it with a form of *주다*.

  | Use | Form | Meaning |
  |---|---|---|
  | asking | *열어 주세요* | please open it for me |
  | telling | *열어 줬어요* | opened it for someone |
  | offering | *열어 드릴까요?* | shall I open it for you? |

  *드리다* is the humble word for "give". Use it when you do the favour for someone senior, or for a customer. A little *좀* before the verb softens any request.

  The person who receives something takes *한테*, or *에게* in writing: *친구한테 사진을 보내 줬어요*. The particle *에* is for places, not people.

  **Watch out:** English "please" hides a difference. *쓰세요* is a polite instruction, but *써 주세요* asks for a favour. When you are the one who benefits, choose the second.
tip: To call a server in a restaurant, say *저기요* in a clear voice or press the bell on the table. Staff expect to be called and will not usually come to check on you.
vocabulary:
  - 주다 = to give = juda
  - 드리다 = to give (humble) = deurida
  - 좀 = a little, please = jom
  - 한테 = to (a person) = hante
  - 보내다 = to send = bonaeda
  - 가르치다 = to teach = gareuchida
  - 말하다 = to speak = malhada
  - 다시 = again = dasi
  - 주소 = address = juso
  - 잠깐 = a moment = jamkkan
examples:
  - <사진|a photo|object> <좀|please|detail> <찍어|take|verb> <주세요|give me|verb>. = Could you take a photo for me? = sajin jom jjigeo juseyo.
  - <동생한테|to my sibling|recipient> <책을|a book|object> <읽어|read|verb> <줬어요|gave|verb>. = I read a book to my little brother. = dongsaenghante chaegeul ilgeo jwosseoyo.
exercises:
  close:
    choice: 문 좀 ___ 주세요. = Please close the door for me. = mun jom ___ juseyo.
    answer: 닫아
    wrong: 닫고 | 닫어
    why: The form before *주세요* is the present *닫아요* without *요*.
  to-friend:
    choice: 친구___ 선물을 줬어요. = I gave my friend a present. = chingu___ seonmureul jwosseoyo.
    answer: 한테
    wrong: 에 | 에서
    why: A person who receives something takes *한테*.
  offer:
    choice: 제가 사진을 찍어 ___? = Shall I take a photo for you? (to an older stranger) = jega sajineul jjigeo ___?
    answer: 드릴까요
    wrong: 주세요 | 드세요
    why: A favour that you offer to someone senior uses humble *드리다*.
  again:
    choice: 다시 ___ 주세요. = Please say that again. = dasi ___ juseyo.
    answer: 말해
    wrong: 말하 | 말하고
    why: Verbs in *하다* become *해* before *주다*.
  write:
    gap: 여기에 주소를 ___ 주세요. = Please write the address here for me. (쓰다) = yeogie jusoreul ___ juseyo.
    answer: 써
    wrong: 쓰 | 쓰어
    why: The *ㅡ* drops just as it does in *써요*.
  taught:
    gap: 친구가 한국어를 ___ 줬어요. = My friend taught me Korean. (가르치다) = chinguga hangugeoreul ___ jwosseoyo.
    answer: 가르쳐
    wrong: 가르치 | 가르치고
    why: The stem merges with *어*, and *줬어요* shows that it was a kindness.
  bought:
    gap: 엄마가 옷을 사 ___. = Mum bought clothes for me. (주다) = eommaga oseul sa ___.
    answer: 줬어요 | 주었어요 | 주셨어요
    wrong: 드렸어요 | 주세요
    why: You received the favour, so it is the past of *주다*, never *드리다*.
  send:
    order: Please send the photo to me.
    answer: 저한테 사진을 보내 주세요. | 사진을 저한테 보내 주세요.
    wrong: 저에
    why: The receiver takes *한테*, and the two verbs stay together.
  open:
    order: Shall I open the window for you?
    answer: 창문을 열어 드릴까요?
    wrong: 주세요
    why: The main verb comes first and the humble "give" makes the offer.
  help:
    translate: Please help me.
    answer: (/저를/저) (좀) (도와주세요/도와 주세요).
    wrong: 돕아 | 드리세요
    why: The verb *돕다* becomes *도와*, and this common pair is written as one word.
  slowly:
    translate: Please speak slowly. (as a favour)
    answer: (/좀) 천천히 (말해/말씀해/이야기해/얘기해) 주세요. | 천천히 (/좀) (말해/말씀해/이야기해/얘기해) 주세요. | (좀) 천천히 말해주세요. | (좀) 천천히 (말씀해주세요/이야기해주세요/얘기해주세요). | 천천히 좀 (말해주세요/말씀해주세요).
    wrong: 말하 | 드릴까요
    why: You are the one who benefits, so ask with *-해 주세요*.
  wait:
    translate: Please wait a moment. (as a favour)
    answer: (잠깐/잠깐만/잠시만/잠시/조금만) (기다려 주세요/기다려주세요).
    wrong: 기다리 | 마세요
    why: The stem *기다리* merges with *어* into *기다려*.
