level: A1
title: Meeting someone new
setting: A language exchange evening in a bookshop café in Kadıköy, Istanbul.
partner: { name: Elif, role: teacher at a language exchange }
goals:
  give-name: Say your name
  say-origin: Say where you are from
  say-job: Say what you do
phrases:
  - <Adınız|your name|subject> <ne|what|question>? = What is your name?
  - <Biraz|a little|detail> <Türkçe|Turkish|object> <biliyorum|I know|verb>. = I speak a little Turkish.
  - <Hoş bulduk|glad to be here|expression>. <Adım|my name|subject> <Sam|Sam|complement>. = Glad to be here. My name is Sam.
  - <Kanadalıyım|I am Canadian|complement>. <Siz|you|subject> <nerelisiniz|where are you from|question>? = I'm from Canada. Where are you from?
  - <Mühendisim|I am an engineer|complement>. <Ya siz|and you|question>? = I'm an engineer. And you?
dialogue:
  - partner: <Merhaba|hello|expression>, <hoş geldiniz|welcome|expression>! <Benim adım|my name|subject> <Elif|Elif|complement>. <Sizin adınız|your name|subject> <ne|what|question>? = Hello, welcome! My name is Elif. What is your name?
  - learner: <Hoş bulduk|glad to be here|expression>. <Adım|my name|subject> <Sam|Sam|complement>. = Glad to be here. My name is Sam.
    goal: give-name
  - partner: <Memnun oldum|I became pleased|expression>. <Nerelisiniz|where are you from|question>? = Nice to meet you. Where are you from?
  - learner: <Kanadalıyım|I am Canadian|complement>. <Siz|you|subject> <nerelisiniz|where are you from|question>? = I'm from Canada. Where are you from?
    goal: say-origin
  - partner: <İzmirliyim|I am from Izmir|complement>. <Ne iş|what work|question> <yapıyorsunuz|do you do|verb>? = I'm from Izmir. What do you do?
  - learner: <Mühendisim|I am an engineer|complement>. <Ya siz|and you|question>? = I'm an engineer. And you?
    goal: say-job
  - partner: <Ben|I|subject> <öğretmenim|am a teacher|complement>. <İstanbul'da|in Istanbul|place> <mı|yes or no|question> <oturuyorsunuz|you live|verb>? = I'm a teacher. Do you live in Istanbul?
  - learner: <Evet|yes|expression>, <Üsküdar'da|in Üsküdar|place> <oturuyorum|I live|verb>. = Yes, I live in Üsküdar.
  - partner: <Ne güzel|how nice|expression>! <Türkçeniz|your Turkish|subject> <çok iyi|very good|complement>. = How nice! Your Turkish is very good.
  - learner: <Teşekkür ederim|thank you|expression>. <Her gün|every day|time> <çalışıyorum|I study|verb>. = Thank you. I study every day.
  - partner: <Harika|wonderful|expression>! <Buyurun|please|expression>, <oturun|sit|verb>. = Wonderful! Please, have a seat.
