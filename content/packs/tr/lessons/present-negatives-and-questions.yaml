title: Present negatives and questions
note: |
  A verb is made negative inside the word. Put *-mi* (*-mı, -mu, -mü*) between the stem and *-yor*: *geliyorum*, "I am coming", becomes *gelmiyorum*. The stem stays whole, so *anlamak* gives *anlamıyorum* and *gitmek* gives *gitmiyorum*.

  For a question, add the separate particle *mu* after *-yor* and move the personal ending onto it.

  | Person | Negative | Question |
  |---|---|---|
  | *ben* | *gelmiyorum* | *geliyor muyum?* |
  | *sen* | *gelmiyorsun* | *geliyor musun?* |
  | *o* | *gelmiyor* | *geliyor mu?* |
  | *biz* | *gelmiyoruz* | *geliyor muyuz?* |
  | *siz* | *gelmiyorsunuz* | *geliyor musunuz?* |
  | *onlar* | *gelmiyorlar* | *geliyorlar mı?* |

  The two combine freely: *Gelmiyor musun?* means "Aren't you coming?" **Unlike English**, Turkish needs no helping verb such as "do", and it does not use *değil* for an ordinary negative verb.

  **Watch out:** do not just add *mu* to the finished statement. Only the "they" ending stays on the verb; all the others follow the particle.
vocabulary:
  - anlamak = to understand
  - uyumak = to sleep
  - et = meat
  - bugün = today
  - İngilizce = English (language)
examples:
  - <Bugün|today|time> <çalışmıyorum|I am not working|verb>. = I am not working today.
  - <İngilizce|English|object> <biliyor|know|verb> <musunuz|do you|question>? = Do you speak English?
exercises:
  are-you-coming:
    choice: Choose "Are you coming?"
    answer: Geliyor musun?
    wrong: Geliyorsun mu? | Geliyor misin?
    why: The personal ending moves onto *mu*, which harmonises with *-yor*.
  i-dont-drink-coffee:
    choice: Ben kahve ___. = I don't drink coffee.
    answer: içmiyorum
    wrong: içmeyorum | içiyorum yok
    why: The negative *-mi* sits between the stem and *-yor*.
  child-is-not-sleeping:
    choice: Çocuk ___. = The child is not sleeping.
    answer: uyumuyor
    wrong: uyumiyor | uyumayor
    why: After *u*, the negative is *-mu*.
  are-they-waiting:
    choice: Onlar ___? = Are they waiting?
    answer: bekliyorlar mı
    wrong: bekliyor mular | bekliyorlar mu
    why: The ending *-lar* stays on the verb, and the particle harmonises with it.
  i-dont-know:
    gap: Ben ___. = I don't know. (bilmek)
    answer: bilmiyorum
    why: The order is stem, negative *-mi*, *-yor*, person.
  do-you-speak-turkish:
    gap: Siz Türkçe konuşuyor ___? = Do you speak Turkish?
    answer: musunuz
    why: The particle *mu* carries the ending for *siz*.
  we-are-not-going:
    gap: Biz ___. = We are not going. (gitmek)
    answer: gitmiyoruz
    why: The *t* stays hard because the negative begins with a consonant.
  my-mother-doesnt-eat-meat:
    order: My mother doesn't eat meat.
    answer: Annem et yemiyor.
    wrong: değil
    why: The verb holds its own negative, so *değil* is not needed.
  is-ali-sleeping:
    order: Is Ali sleeping?
    answer: Ali uyuyor mu? | Uyuyor mu Ali?
    wrong: musun
    why: For "he", the particle has no personal ending.
  i-dont-understand:
    translate: I don't understand.
    answer: (/Ben) (anlamıyorum/anlamadım).
    why: The stem *anla-* stays whole before *-mıyor*.
  are-you-working:
    translate: Are you working? (to a friend)
    answer: (/Sen) çalışıyor musun?
    why: The friendly ending *-sun* follows the particle.
  we-are-not-coming:
    translate: We are not coming.
    answer: (/Biz) gelmiyoruz.
    why: The negative *-mi* follows the stem, and *-uz* ends the word.
