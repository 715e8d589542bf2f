title: Saying, thinking and knowing that
note: |
  Where English has a clause with "that", Turkish makes the clause a noun and uses it as the object. Take the *-dik* or *-ecek* participle, add a possessive for its subject, then the case that the main verb needs, usually the accusative.

  | Original | Reported | English |
  |---|---|---|
  | *Ali geldi.* | *Ali'nin geldiğini söyledi.* | She said that Ali had come. |
  | *Geleceğim.* | *Geleceğimi söyledim.* | I said that I would come. |
  | *Hastasın.* | *Hasta olduğunu duydum.* | I heard that you were ill. |

  The form in *-dik* covers past and present, and *-ecek* covers what is still to come. English shifts tenses after "said"; Turkish does not. Sentences with no verb use *olmak*, so *var* becomes *olduğunu*, and *yok* or *değil* becomes *olmadığını*.

  **Watch out:** *demek* takes a direct quotation, while *söylemek* takes this pattern. Keep facts apart from requests: *geldiğimi söyledi* is "he said that I came", but *gelmemi söyledi* is "he told me to come".
vocabulary:
  - sanmak = to suppose
  - fark etmek = to notice
  - inanmak = to believe
  - haklı = right, justified
  - demek = to say
  - meşgul = busy
  - kazanmak = to win
examples:
  - <Ayşe|Ayşe|subject> <geç kalacağını|that she will be late|object> <söyledi|said|verb>. = Ayşe said that she would be late.
  - <Burada olduğunu|your being here|object> <bilmiyordum|I did not know|verb>. = I didn't know that you were here.
exercises:
  i-heard-that-ali-came-yesterday:
    choice: Ali'nin dün ___ duydum. = I heard that Ali came yesterday.
    answer: geldiğini
    wrong: geldiği | gelmesini
    why: A fact takes *-dik*, and the whole clause takes the accusative.
  i-said-that-i-would-come-tomorrow:
    choice: Yarın ___ söyledim. = I said that I would come tomorrow.
    answer: geleceğimi
    wrong: geleceğim | gelmemi
    why: The future participle takes "my" and then the accusative.
  i-think-that-you-are-right:
    choice: ___ haklı olduğunu düşünüyorum. = I think that you are right.
    answer: Senin
    wrong: Seni | Sana
    why: The subject of the reported clause takes the genitive.
  i-cant-believe-that-we-won:
    choice: Bizim ___ inanamıyorum. = I can't believe that we won.
    answer: kazandığımıza
    wrong: kazandığımızı | kazandığımızda
    why: The verb *inanmak* takes the dative, even on a whole clause.
  ayse-said-that-she-was-busy:
    gap: Ayşe meşgul ___ söyledi. = Ayşe said that she was busy.
    answer: olduğunu
    why: An adjective needs *olmak* to carry the endings.
  i-noticed-that-there-was-no-milk-at-home:
    gap: Evde süt ___ fark ettim. = I noticed that there was no milk at home.
    answer: olmadığını | kalmadığını | bulunmadığını
    why: In a reported clause, *yok* becomes *olmadığını*.
  i-dont-think-it-will-rain-tomorrow:
    gap: Yarın yağmur ___ sanmıyorum. = I don't think it will rain tomorrow. (yağmak)
    answer: yağacağını
    why: The rain is still to come, so the participle is *-acak*.
  i-didnt-know-that-ali-was-doctor:
    order: I didn't know that Ali was a doctor.
    answer: Ali'nin doktor olduğunu bilmiyordum. | Bilmiyordum Ali'nin doktor olduğunu.
    wrong: olmasını
    why: A fact takes *olduğunu*; *olmasını* would express a wish.
  they-said-that-they-had-not-seen-message:
    order: They said that they had not seen the message.
    answer: Mesajı görmediklerini söylediler.
    wrong: dediler
    why: A reported clause goes with *söylemek*, and "they" is *-leri*.
  i-know-that-you-love-me:
    translate: I know that you love me. (to someone close)
    answer: (/Ben) (/senin) beni sevdiğini biliyorum. | (Biliyorum/Biliyorum ki), (/sen) beni seviyorsun.
    why: The clause keeps its own object, *beni*, before the participle.
  i-said-that-i-was-tired:
    translate: I said that I was tired.
    answer: (/Ben) (yorgun olduğumu/yorulduğumu) söyledim. | (/Ben) yorgunum, dedim.
    why: The adjective takes *olduğum*, followed by the accusative.
  ali-said-that-he-would-wait:
    translate: Ali said that he would wait. (use söylemek)
    answer: Ali bekleyeceğini söyledi. | Ali, bekleyeceğini söyledi.
    why: The waiting lay in the future, so it takes *-ecek*.
