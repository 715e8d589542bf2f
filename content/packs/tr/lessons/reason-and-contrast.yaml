title: Because, although and instead of
note: |
  Turkish can link two sentences with *çünkü* (because) or *ama* (but). More often, fluent speakers fold the reason or contrast into a clause that comes first and ends in a linking word. Each linking word demands a particular verb form.

  | Pattern | Meaning | Example |
  |---|---|---|
  | *-diği için* | because | *geç kaldığım için* |
  | *-eceği için* | because (future) | *gideceğim için* |
  | *-diği halde* | although | *bildiği halde* |
  | *-mesine rağmen* | although | *çalışmama rağmen* |
  | *-mek yerine* | instead of | *beklemek yerine* |
  | *-dikçe* | the more, as long as | *okudukça* |

  In the first four patterns, the possessive changes with the person. Dictionaries spell *halde* as *hâlde*. *Rağmen* also follows a noun in the dative: *yağmura rağmen*, "despite the rain".

  **Watch out:** the subject stays bare with *-diği için* and *-diği halde* (*Ali geldiği için*), but *rağmen* normally takes a genitive subject (*Ali'nin gelmesine rağmen*). Do not confuse reason with purpose: *öğrendiğim için* is "because I learned", while *öğrenmek için* is "in order to learn".
vocabulary:
  - rağmen = despite
  - cevap = answer
  - halde = although (after a participle)
  - yerine = instead of
  - sınav = exam
  - geçmek = to pass
  - trafik = traffic
  - pratik yapmak = to practise
examples:
  - <Otobüsü kaçırdığım için|because I missed the bus|detail> <geç kaldım|I was late|verb>. = I was late because I missed the bus.
  - <Çok çalışmasına rağmen|despite his working hard|detail> <sınavı|the exam|object> <geçemedi|he could not pass|verb>. = Although he studied hard, he couldn't pass the exam.
exercises:
  i-couldnt-come-because-i-was-ill:
    choice: Hasta ___ için gelemedim. = I couldn't come because I was ill.
    answer: olduğum
    wrong: olmak | oldum
    why: A reason takes *-duk* with a possessive; *olmak için* would be a purpose.
  we-walked-despite-rain:
    choice: ___ rağmen yürüdük. = We walked despite the rain.
    answer: Yağmura
    wrong: Yağmur | Yağmurdan
    why: The word *rağmen* takes the dative.
  although-she-knew-answer-she-didnt-say-it:
    choice: Cevabı ___ halde söylemedi. = Although she knew the answer, she didn't say it.
    answer: bildiği
    wrong: bilmesine | bildiğini
    why: Before *halde*, the participle has a possessive but no case.
  more-i-practise-better-i-speak:
    choice: Pratik ___ daha iyi konuşuyorum. = The more I practise, the better I speak.
    answer: yaptıkça
    wrong: yaptığım halde | yapmak yerine
    why: Two things that grow together are linked by *-dikçe*.
  although-we-left-early-we-were-late:
    gap: Erken ___ rağmen geç kaldık. = Although we left early, we were late. (çıkmak)
    answer: çıkmamıza | çıkmış olmamıza
    why: The verbal noun takes "our" and then the dative.
  im-going-to-bed-now-because-i-will-get-up-early-tomorrow:
    gap: Yarın erken ___ için şimdi yatıyorum. = I'm going to bed now because I will get up early tomorrow. (kalkmak)
    answer: kalkacağım
    why: A reason that lies in the future takes *-acak* with a possessive.
  lets-walk-instead-of-waiting:
    gap: Beklemek ___ yürüyelim. = Let's walk instead of waiting.
    answer: yerine
    why: The rejected option keeps *-mek* before *yerine*.
  we-were-late-because-there-was-traffic:
    order: We were late because there was traffic.
    answer: Trafik olduğu için geç kaldık.
    wrong: var
    why: Before *için*, *var* becomes *olduğu*, and its subject stays bare.
  although-i-was-tired-i-couldnt-sleep:
    order: Although I was tired, I couldn't sleep.
    answer: Yorgun olduğum halde uyuyamadım.
    wrong: rağmen
    why: The form *olduğum* goes with *halde*; *rağmen* would need *olmama*.
  thank-you-for-coming:
    translate: Thank you for coming. (polite)
    answer: Geldiğiniz için (/size) (/çok) (teşekkür ederim/teşekkürler/teşekkür ederiz). | Geldiğiniz için (/çok) sağ olun.
    why: Turkish thanks someone "because you came".
  i-didnt-buy-it-because-it-was-expensive:
    translate: I didn't buy it because it was expensive. (use için)
    answer: (/Ben) pahalı olduğu için (/onu) (/satın) almadım. | (/O) pahalı olduğu için, (/ben) (/onu) (/satın) almadım. | (Ben) onu pahalı olduğu için (satın) almadım.
    why: The adjective needs *olduğu* before *için*.
  we-went-despite-traffic:
    translate: We went despite the traffic.
    answer: (/Biz) (trafiğe rağmen/trafiğe karşın/trafik olmasına rağmen/trafik olduğu halde/trafik olduğu hâlde) gittik. | (Trafiğe/Trafik olmasına) rağmen, (/biz) gittik.
    why: The dative before *rağmen* softens the *k* of *trafik*.
