title: "If: real conditions with “-se”"
note: |
  For a condition that may well come true, add *-se* or *-sa* to a verb that already has a tense, usually the aorist. The short personal endings of the past tense follow.

  | Person | If ... come | If ... don't come |
  |---|---|---|
  | *ben* | *gelirsem* | *gelmezsem* |
  | *sen* | *gelirsen* | *gelmezsen* |
  | *o* | *gelirse* | *gelmezse* |
  | *biz* | *gelirsek* | *gelmezsek* |
  | *siz* | *gelirseniz* | *gelmezseniz* |

  Other tenses work too: *uyuyorsa* is "if she is sleeping", and *geldiyse* is "if he has come". So do words that are not verbs, with *y* after a vowel: *hastaysan*, "if you are ill"; *varsa*, "if there is"; *yoksa*, "if there isn't".

  The condition comes first. The result is usually in the aorist, the future or a command.

  **Watch out:** the word *eğer* can announce a condition, but unlike English "if" it is optional and cannot do the job without the ending.
vocabulary:
  - eğer = if
  - kaçırmak = to miss (a bus)
  - yetişmek = to make it in time
  - müsait = free, available
examples:
  - <Yağmur yağarsa|if rain falls|detail> <evde|at home|place> <kalırız|we will stay|verb>. = If it rains, we'll stay at home.
  - <Zamanın varsa|if you have time|detail> <kahve|coffee|object> <içelim|let's drink|verb>. = If you have time, let's have a coffee.
exercises:
  if-ali-comes-call-me:
    choice: Eğer Ali ___ beni ara. = If Ali comes, call me.
    answer: gelirse
    wrong: gelir | gelirsen
    why: The verb needs *-se* even after *eğer*, with no person ending for Ali.
  if-we-hurry-well-make-it:
    choice: Acele ___ yetişiriz. = If we hurry, we'll make it.
    answer: edersek
    wrong: ederseyiz | edersem
    why: The conditional uses *-k* for "we".
  if-you-are-ill-stay-at-home:
    choice: ___ evde kal. = If you are ill, stay at home.
    answer: Hastaysan
    wrong: Hastasan | Hastasın
    why: An adjective ending in a vowel takes *y* before *-sa*.
  if-you-dont-leave-now-youll-miss-train:
    choice: Şimdi ___ treni kaçıracaksın. = If you don't leave now, you'll miss the train.
    answer: çıkmazsan
    wrong: çıkarsan | çıkmazsın
    why: The negative aorist *-maz* is followed by *-san*.
  if-you-have-question-write-to-me:
    gap: Sorunuz ___ bana yazın. = If you have a question, write to me.
    answer: varsa | olursa | var ise
    why: The ending attaches directly to *var*.
  if-child-is-sleeping-dont-turn-on-television:
    gap: Çocuk ___ televizyonu açma. = If the child is sleeping, don't turn on the television. (uyumak)
    answer: uyuyorsa
    why: A condition about this moment builds on *-yor*.
  if-i-see-ali-ill-tell-him:
    gap: Ali'yi ___ söylerim. = If I see Ali, I'll tell him. (görmek)
    answer: görürsem
    why: The aorist *görür* takes *-se* and *-m*.
  if-weather-is-nice-well-go-to-park:
    order: If the weather is nice, we'll go to the park.
    answer: Hava güzel olursa parka gideriz. | Parka gideriz hava güzel olursa.
    wrong: olur
    why: A future state uses *olursa*, and the result is in the aorist.
  if-you-are-free-lets-meet-tomorrow:
    order: If you are free, let's meet tomorrow.
    answer: Müsaitsen yarın buluşalım. | Yarın müsaitsen buluşalım. | Yarın buluşalım müsaitsen.
    wrong: müsaitsin
    why: The adjective takes *-sen* for "if you are".
  if-you-want-come:
    translate: If you want, come. (to a friend)
    answer: (/Eğer) (/sen) (istersen/istiyorsan) gel. | (/Eğer) (/sen) (istersen/istiyorsan), gel. | Gel, (istersen/istiyorsan).
    why: The aorist *ister* takes *-sen*, and a command follows.
  if-it-is-expensive-dont-buy-it:
    translate: If it is expensive, don't buy it. (to a friend)
    answer: Pahalıysa alma. | (/Eğer) (/o) (pahalıysa/pahalı ise/pahalı olursa), (/onu) (/satın) alma.
    why: The adjective *pahalı* takes *-ysa*.
  if-there-is-no-tea-ill-drink-water:
    translate: If there is no tea, I'll drink water.
    answer: Çay yoksa su içerim. | (/Eğer) çay yoksa, (/ben) su (içerim/içeceğim/içeyim).
    why: The condition attaches to *yok*.
