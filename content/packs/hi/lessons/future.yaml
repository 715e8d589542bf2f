title: The future tense
note: |
  The future is one word with two endings. The first shows the person, and the second, -gā, -ge or -gī, shows gender and number.

  | Subject | Masculine | Feminine |
  |---|---|---|
  | *मैं* | *करूँगा* | *करूँगी* |
  | *तुम* | *करोगे* | *करोगी* |
  | *यह, वह* | *करेगा* | *करेगी* |
  | *हम, आप, वे* | *करेंगे* | *करेंगी* |

  After a stem that ends in a vowel, the endings are written with full letters: *जाऊँगा, जाएगा, जाएँगे*.

  Three verbs are shortened. *देना* gives *दूँगा, देगा, देंगे*. *लेना* gives *लूँगा, लेगा, लेंगे*. *होना* gives *होगा* and *होंगे*, "will be".

  The negative uses *नहीं*. The future is also a courteous way to make an offer: *आप चाय लेंगे*, asked as a question, is "Will you have some tea?"

  **Unlike English**, there is no separate word for "will", and no form of "to be" is added.

  **Watch out:** the future never takes *ने*. The verb agrees with its subject, even when it has an object.
vocabulary:
  - अगले हफ़्ते = next week = agle hafte
  - अगले साल = next year = agle sāl
  - ज़रूर = definitely = zarūr
  - फिर = again = phir
  - सीखना = to learn = sīkhnā
  - फ़ोन करना = to phone = fon karnā
  - होगा = will be = hogā
  - लेना = to take = lenā
  - देना = to give = denā
  - बाहर = outside = bāhar
examples:
  - <मैं|I|subject> <कल|tomorrow|time> <आपको|you|recipient> <फ़ोन करूँगी|will phone|verb>। = I will phone you tomorrow. (a woman speaking) = maĩ kal āpko fon karū̃gī.
  - <हम|we|subject> <अगले साल|next year|time> <भारत|India|place> <जाएँगे|will go|verb>। = We will go to India next year. = ham agle sāl bhārat jāẽge.
exercises:
  i-will-make-food:
    choice: मैं खाना ___। = I will make the food. (a man speaking) = maĩ khānā ___.
    answer: बनाऊँगा
    wrong: बनाएगा | बनाओगे
    why: The subject *मैं* takes -ū̃, followed by masculine -gā.
  sita-will-come-next-week:
    choice: सीता अगले हफ़्ते ___। = Sita will come next week. = sītā agle hafte ___.
    answer: आएगी
    wrong: आएगा | आऊँगी
    why: One other woman takes -egī.
  what-will-you-do:
    choice: तुम क्या ___? = What will you do? (to a male friend) = tum kyā ___?
    answer: करोगे
    wrong: करेगा | करूँगा
    why: The ending for *तुम* is -oge.
  we-will-buy-tickets:
    choice: ___ टिकट ख़रीदेंगे। = We will buy the tickets. = ___ ṭikaṭ k͟harīdẽge.
    answer: हम
    wrong: हमने | हमें
    why: The future never uses *ने*, even with an object.
  weather-will-be-good-tomorrow:
    gap: कल मौसम अच्छा ___। = The weather will be good tomorrow. = kal mausam acchā ___.
    answer: (होगा/रहेगा)
    wrong: होगी | था
    why: The future of *होना* is the short form *होगा*.
  i-will-give-you-money:
    gap: मैं आपको पैसे ___। = I will give you the money. (a woman speaking) = maĩ āpko paise ___.
    answer: (दूँगी/दूंगी/दे दूँगी/दे दूंगी)
    wrong: देगी | दूँगा
    why: The stem of *देना* loses its vowel before -ū̃gī.
  children-will-play-outside:
    gap: बच्चे बाहर ___। = The children will play outside. = bacce bāhar ___.
    answer: खेलेंगे
    wrong: खेलेगा | खेलोगे
    why: A masculine plural subject takes -ẽge.
  my-daughter-will-learn-hindi:
    order: My daughter will learn Hindi.
    answer: मेरी बेटी हिंदी सीखेगी।
    wrong: है
    why: The future is complete in one word, with no *है*.
  what-will-you-have:
    order: What will you have? (to a woman)
    answer: आप क्या लेंगी? | क्या लेंगी आप? | क्या लेंगी?
    wrong: लेगी
    why: Offers use *लेना*, in the feminine plural for *आप*.
  we-will-meet-again:
    translate: We will meet again.
    answer: (हम/हम लोग/) (फिर/फिर से/दोबारा/दुबारा) (मिलेंगे/मिलेंगी)।
    wrong: मिलेगा
    why: The subject *हम* takes the plural ending.
  i-will-not-go:
    translate: I will not go.
    answer: (मैं) नहीं (जाऊँगा/जाऊंगा/जाऊँगी/जाऊंगी)।
    wrong: मत | जाएगा
    why: Put *नहीं* before the form for *मैं*.
  he-will-definitely-come:
    translate: He will definitely come.
    answer: (वह/वो/यह/ये) (ज़रूर/जरूर/अवश्य/पक्का) (आएगा/आयेगा)। | (वह/वो/यह/ये) (आएगा/आयेगा) (ज़रूर/जरूर/अवश्य/पक्का)। | (वे/वो) (ज़रूर/जरूर) (आएँगे/आएंगे/आयेंगे)।
    wrong: आएगी
    why: One other man takes -egā, written with a full letter after *आ*.
