title: Numbers and telling the time
note: |
  The numbers from one to ten are *一* (ichi), *二* (ni), *三* (san), *四* (yon), *五* (go), *六* (roku), *七* (nana), *八* (hachi), *九* (kyū) and *十* (jū). Larger ones combine them: *十二* (jūni) is ten plus two, and *二十* (nijū) is two tens.

  For the hour, add *時* (ji): *三時* (sanji) is three o'clock. Add *半* (han) for half past, and ask with *何時* (nanji). Three hours have special readings.

  | Time | Japanese |
  |---|---|
  | 4:00 | *四時* (yoji) |
  | 7:00 | *七時* (shichiji) |
  | 9:00 | *九時* (kuji) |

  To say when something happens, put *に* (ni) after the clock time: *六時に起きます* (rokuji ni okimasu), "I get up at six". For a stretch of time, use *から* (kara) "from" and *まで* (made) "until". **Unlike English**, all three follow the time.

  **Watch out:** words such as *今日* (kyō) "today", *明日* (ashita) "tomorrow" and *毎日* (mainichi) "every day" take no *に*, just as English does not say "on tomorrow".
tip: The number four can also be read "shi", like the word for death, so some hospitals and hotels skip it in room numbers.
vocabulary:
  - 六時 = six o'clock = ろくじ
  - 起きます = get up = おきます
  - 今 = now = いま
  - 何時 = what time = なんじ
  - 三時 = three o'clock = さんじ
  - 仕事 = work, job = しごと
  - 五時 = five o'clock = ごじ
  - まで = until, as far as = まで
  - から = from = から
  - 七時 = seven o'clock = しちじ
  - 半 = half past = はん
  - 十一時 = eleven o'clock = じゅういちじ
  - 寝ます = go to bed = ねます
  - 十時 = ten o'clock = じゅうじ
  - 四時 = four o'clock = よじ
examples:
  - <毎日|every day|time><六時に|at six|time><起きます|get up|verb>。 = I get up at six every day. = まいにち ろくじ に おきます。
  - <学校は|as for school|topic><九時から|from nine|time><三時まで|until three|time><です|is|verb>。 = School is from nine to three. = がっこう は くじ から さんじ まで です。
exercises:
  four-oclock:
    choice: How is 四時, four o'clock, read?
    answer: よじ
    wrong: よんじ | しじ
    why: Before the word for "o'clock", four shortens to *よ* (yo).
  at-six:
    choice: 六時___起きます。 = I get up at six. = ろくじ ___ おきます。
    answer: に
    wrong: で | を
    why: The clock time of an action takes *に* (ni).
  tomorrow-no-particle:
    choice: ___学校に行きます。 = I go to school every day. = ___ がっこう に いきます。
    answer: まいにち
    wrong: まいにちに | まいにちで
    why: The word *毎日* (mainichi) is not a point on the clock, so it takes no particle.
  nine-oclock:
    choice: How is 九時, nine o'clock, read?
    answer: くじ
    wrong: きゅうじ | ろくじ
    why: Nine is usually *きゅう* (kyū), but the hour is always *くじ* (kuji).
  what-time:
    gap: 今___ですか。 = What time is it now? = いま ___ です か。
    answer: 何時 | なんじ
    wrong: どこ | 三時
    why: Put "what" in the place of the number to get *何時* (nanji).
  until-five:
    gap: 仕事は五時___です。 = Work is until five. = しごと は ごじ ___ です。
    answer: まで
    wrong: から | に
    why: The end of a stretch of time is marked by *まで* (made).
  half-past:
    gap: 今七時___です。 = It is half past seven now. = いま しちじ ___ です。
    answer: 半 | はん | 三十分 | 30分 | さんじゅっぷん | さんじっぷん
    wrong: まで | に
    why: The word *半* (han), "half", follows the hour.
  sleep-eleven:
    order: I go to bed at eleven.
    answer: 十一時 に 寝ます。
    wrong: で
    why: Eleven is ten plus one, and the clock time takes *に* (ni).
  shop-hours:
    order: The shop is open from ten until seven.
    answer: 店 は 十時 から 七時 まで です。
    wrong: に
    why: Each particle follows its own time, *から* (kara) for the start and *まで* (made) for the end.
  three-now:
    translate: It is three o'clock now.
    answer: (今/いま) (/は) (三時/さんじ/3時) です。
    wrong: に | 四時
    why: Nothing happens at this time, so *三時* (sanji) goes straight before *です* (desu).
  up-at-seven:
    translate: I get up at seven.
    answer: (/私 は/わたし は/僕 は/ぼく は) (七時/しちじ/ななじ/7時) に (起きます/おきます)。
    wrong: で | 寝ます
    why: The time of an action is marked by *に* (ni).
  when-sleep:
    translate: What time do you go to bed?
    answer: (/あなた は) (何時/なんじ) に (寝ます/ねます) か。
    wrong: を | まで
    why: The question word *何時* (nanji) takes *に* (ni) just as the answer will.
