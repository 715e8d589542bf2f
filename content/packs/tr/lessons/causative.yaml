title: 'Having things done: the causative'
note: |
  English says "have it repaired", "make her laugh" or "keep him waiting". Turkish puts the idea of causing inside the verb, straight after the stem.

  | Stem | Ending | Example |
  |---|---|---|
  | most stems | *-dir* or *-tir* | *yaptırmak*, have made |
  | two or more syllables, ending in a vowel, *l* or *r* | *-t* | *bekletmek*, keep waiting |
  | a few short stems | *-ir* or *-ar* | *bitirmek*, finish; *çıkarmak*, take out |

  The ending also turns a verb with no object into one that takes an object: *durmak* is to come to a stop, and *durdurmak* is to stop something.

  If the verb already has an object, the person who does the work takes the dative: *Arabayı ustaya tamir ettirdim*, "I had the mechanic repair the car".

  **Watch out:** *Saçımı kestim* says that you cut your hair yourself. After a visit to the hairdresser, say *Saçımı kestirdim*.
vocabulary:
  - kesmek = to cut
  - tamir etmek = to repair
  - usta = skilled tradesperson
  - boyamak = to paint
  - ödev = homework
  - polis = police
  - özür dilemek = to apologise
examples:
  - <Dün|yesterday|time> <saçımı|my hair|object> <kestirdim|I had cut|verb>. = I had my hair cut yesterday.
  - <Bu film|this film|subject> <beni|me|object> <çok|a lot|detail> <güldürdü|made laugh|verb>. = This film really made me laugh.
exercises:
  i-had-my-hair-cut:
    choice: Saçımı ___. = I had my hair cut.
    answer: kestirdim
    wrong: kestim | kesildim
    why: Someone else did the cutting, so the verb takes *-tir*.
  we-had-house-painted:
    choice: Evi ___. = We had the house painted.
    answer: boyattık
    wrong: boyadırdık | boyadık
    why: A longer stem ending in a vowel takes *-t*.
  i-had-mechanic-repair-car:
    choice: Arabayı ___ tamir ettirdim. = I had the mechanic repair the car.
    answer: ustaya
    wrong: ustayı | ustadan
    why: The car is the object, so the worker takes the dative.
  i-finished-my-homework:
    choice: Ödevimi ___. = I finished my homework.
    answer: bitirdim
    wrong: bittim | bittirdim
    why: The verb *bitmek* has the short causative *-ir*.
  police-stopped-car:
    gap: Polis arabayı ___. = The police stopped the car. (from durmak)
    answer: durdurdu | durdurmuş
    why: Making something stop needs *-dur*.
  ali-kept-us-waiting-for-hour:
    gap: Ali bizi bir saat ___. = Ali kept us waiting for an hour. (from beklemek)
    answer: bekletti
    why: The causative *-t* is followed by the past *-ti*.
  i-am-going-to-have-car-washed-tomorrow:
    gap: Yarın arabayı ___. = I am going to have the car washed tomorrow. (from yıkamak)
    answer: yıkatacağım | yıkatıyorum | yıkattıracağım
    why: The vowel stem takes *-t* before the future.
  i-need-to-have-my-phone-repaired:
    order: I need to have my phone repaired.
    answer: Telefonumu tamir ettirmem lazım.
    wrong: etmem
    why: The causative *ettir-* shows that someone else will do it.
  my-mother-had-me-clean-room:
    order: My mother had me clean the room.
    answer: Annem odayı bana temizletti. | Annem bana odayı temizletti. | Odayı bana annem temizletti. | Odayı annem bana temizletti. | Bana odayı annem temizletti.
    wrong: beni
    why: The room takes the accusative, so the cleaner takes the dative.
  you-made-me-laugh:
    translate: You made me laugh. (to a friend)
    answer: (/Sen) beni güldürdün. | Güldürdün beni.
    why: The verb *gülmek* has no direct object, so the person made to laugh is accusative.
  dont-keep-me-waiting:
    translate: Don't keep me waiting. (to a friend)
    answer: Beni bekletme. | Bekletme beni.
    why: The causative *-t* comes before the negative.
  we-had-house-built:
    translate: We had a house built. (use yapmak)
    answer: (/Biz) (bir) ev yaptırdık.
    why: After voiceless *p*, the causative is *-tır*.
