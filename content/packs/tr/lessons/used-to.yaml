title: Was doing and used to do
note: |
  Turkish can stack the past ending on top of another tense. Added to *-iyor*, it describes what was going on. Added to the aorist, it describes an old habit, like English "used to" or "would".

  | Person | Was doing | Used to do |
  |---|---|---|
  | *ben* | *gidiyordum* | *giderdim* |
  | *sen* | *gidiyordun* | *giderdin* |
  | *o* | *gidiyordu* | *giderdi* |
  | *biz* | *gidiyorduk* | *giderdik* |
  | *siz* | *gidiyordunuz* | *giderdiniz* |
  | *onlar* | *gidiyorlardı* | *giderlerdi* |

  The negatives are *gitmiyordum* and *gitmezdim*. Notice that the *z* of the aorist negative now appears in every person. In questions, the past moves onto the particle: *Uyuyor muydun?*, "Were you sleeping?"

  **Watch out:** states such as knowing and wanting usually take *-iyordu* where English has the simple past. "I didn't know" is *bilmiyordum*. In a story, use *-iyordu* for the background and plain *-di* for the events.
vocabulary:
  - eskiden = in the old days
  - her yaz = every summer
  - köy = village
  - dede = grandfather
  - masal = folk tale
  - anlatmak = to tell
  - futbol = football
examples:
  - <Her yaz|every summer|time> <köye|to the village|place> <giderdik|we used to go|verb>. = We used to go to the village every summer.
  - <Saat sekizde|at eight o'clock|time> <çalışıyordum|I was working|verb>. = I was working at eight o'clock.
exercises:
  i-was-sleeping-at-ten-oclock:
    choice: Saat onda ___. = I was sleeping at ten o'clock.
    answer: uyuyordum
    wrong: uyuyorumdu | uyuyordım
    why: The past follows *-yor*, and the person comes last.
  we-used-to-play-football:
    choice: Eskiden futbol ___. = We used to play football.
    answer: oynardık
    wrong: oynarız | oynarızdı
    why: An old habit is the aorist plus the past, with *-k* for "we".
  i-didnt-use-to-drink-coffee:
    choice: Eskiden kahve ___. = I didn't use to drink coffee.
    answer: içmezdim
    wrong: içmemdi | içmerdim
    why: Before the past ending, the negative is *-mez* in every person.
  were-you-working:
    choice: Choose "Were you working?"
    answer: Çalışıyor muydun?
    wrong: Çalışıyor musun? | Çalışıyor mudun?
    why: The past joins the particle with *y*.
  it-was-raining-yesterday-morning:
    gap: Dün sabah yağmur ___. = It was raining yesterday morning. (yağmak)
    answer: yağıyordu
    why: Weather in progress takes *-ıyordu*.
  my-father-used-to-read-newspaper-every-day:
    gap: Babam her gün gazete ___. = My father used to read a newspaper every day. (okumak)
    answer: okurdu | okuyordu
    why: The aorist *okur* plus *-du* gives an old habit.
  we-were-waiting-for-you:
    gap: Biz seni ___. = We were waiting for you. (beklemek)
    answer: bekliyorduk
    why: The ongoing past ends in *-duk* for "we".
  my-grandfather-used-to-tell-us-tales:
    order: My grandfather used to tell us tales.
    answer: Dedem bize masal anlatırdı. | Bize dedem masal anlatırdı.
    wrong: anlatır
    why: The past ending turns a present habit into an old one.
  what-were-you-doing-at-eight-oclock:
    order: What were you doing at eight o'clock?
    answer: (Saat) sekizde ne yapıyordun? | Ne yapıyordun (saat) sekizde?
    wrong: yapardın
    why: An action in progress at one moment takes *-ıyordu*.
  i-didnt-know:
    translate: I didn't know.
    answer: (/Ben) bilmiyordum.
    why: Not knowing is a state, so it takes the ongoing past.
  ali-was-watching-television:
    translate: Ali was watching television.
    answer: Ali (televizyon/TV) (izliyordu/seyrediyordu).
    why: Add *-du* to the present form *izliyor*.
  i-used-to-smoke:
    translate: I used to smoke.
    answer: (/Ben) (eskiden) sigara (içerdim/içiyordum/kullanırdım/kullanıyordum). | Eskiden ben sigara (içerdim/içiyordum).
    why: The aorist with *-di* implies that the habit has ended.
