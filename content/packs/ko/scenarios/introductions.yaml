level: A1
title: Meeting someone new
setting: A language exchange evening near Hongik University in Seoul.
partner: { name: Jimin, role: university student }
goals:
  give-name: Say your name
  say-country: Say where you are from
  ask-job: Ask what Jimin does
phrases:
  - <저는|I|topic> <알렉스예요|am Alex|complement>. = I'm Alex. = jeoneun allekseuyeyo.
  - <미국 사람이에요|am an America person|complement>. = I'm American. = miguk saramieyo.
  - <직업이|job|subject> <뭐예요|what is|question>? = What do you do? = jigeobi mwoyeyo?
  - <한국어를|Korean|object> <배워요|learn|verb>. = I'm learning Korean. = hangugeoreul baewoyo.
  - <만나서|meeting you|detail> <반가워요|am glad|verb>. = Nice to meet you. = mannaseo bangawoyo.
dialogue:
  - partner: <안녕하세요|hello|expression>! <저는|I|topic> <지민이에요|am Jimin|complement>. <이름이|name|subject> <뭐예요|what is|question>? = Hello! I'm Jimin. What's your name? = annyeonghaseyo! jeoneun jiminieyo. ireumi mwoyeyo?
  - learner: <안녕하세요|hello|expression>. <저는|I|topic> <알렉스예요|am Alex|complement>. = Hello. I'm Alex. = annyeonghaseyo. jeoneun allekseuyeyo.
    goal: give-name
  - partner: <반가워요|am glad|expression>. <어느 나라|which country|question> <사람이에요|person are you|complement>? = Nice to meet you. Which country are you from? = bangawoyo. eoneu nara saramieyo?
  - learner: <캐나다 사람이에요|am a Canada person|complement>. = I'm Canadian. = kaenada saramieyo.
    goal: say-country
  - partner: <아|ah|expression>, <그래요|is that so|expression>? <지금|now|time> <서울에|in Seoul|place> <살아요|live|verb>? = Oh, really? Do you live in Seoul now? = a, geuraeyo? jigeum seoure sarayo?
  - learner: <네|yes|expression>. <지민 씨는|you, Jimin|topic> <직업이|job|subject> <뭐예요|what is|question>? = Yes. What do you do, Jimin? = ne. jimin ssineun jigeobi mwoyeyo?
    goal: ask-job
  - partner: <저는|I|topic> <대학생이에요|am a university student|complement>. <디자인을|design|object> <공부해요|study|verb>. = I'm a university student. I study design. = jeoneun daehaksaengieyo. dijaineul gongbuhaeyo.
  - learner: <저는|I|topic> <회사원이에요|am an office worker|complement>. <저녁에|in the evening|time> <한국어를|Korean|object> <배워요|learn|verb>. = I work in an office. I learn Korean in the evenings. = jeoneun hoesawonieyo. jeonyeoge hangugeoreul baewoyo.
  - partner: <한국어 공부는|studying Korean|topic> <어때요|how is|question>? = How do you find studying Korean? = hangugeo gongbuneun eottaeyo?
  - learner: <아주|very|detail> <재미있어요|is fun|verb>. = It's great fun. = aju jaemiisseoyo.
  - partner: <좋아요|good|expression>! <다음 주에도|next week too|time> <오세요|please come|verb>. = Great! Come next week too. = joayo! daeum juedo oseyo.
