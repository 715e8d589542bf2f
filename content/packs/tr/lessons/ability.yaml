title: Can and can't
note: |
  Turkish says "can" inside the verb. Add *-ebil* or *-abil* to the stem, with *y* after a vowel, and then a tense, most often the aorist: *gelebilirim*, "I can come". The same form means "may", so it also asks permission: *Girebilir miyim?*

  The negative looks different. Drop *bil* and use *-eme* or *-ama*.

  | Person | Can | Can't |
  |---|---|---|
  | *ben* | *gelebilirim* | *gelemem* |
  | *sen* | *gelebilirsin* | *gelemezsin* |
  | *o* | *gelebilir* | *gelemez* |
  | *biz* | *gelebiliriz* | *gelemeyiz* |
  | *siz* | *gelebilirsiniz* | *gelemezsiniz* |

  **Unlike English** "can", these forms work in every tense: *gelemedim* is "I couldn't come", and *göremiyorum* is "I can't see" at this moment. In a café, *Su alabilir miyim?* is the everyday "Can I have some water?"

  **Watch out:** one vowel separates "can't" from "won't". *Gelemem* means "I can't come", but *gelmem* means "I won't come", which is a refusal.
vocabulary:
  - girmek = to enter
  - yüzmek = to swim
  - duymak = to hear
  - hesap = bill
  - maalesef = unfortunately
examples:
  - <Kartla|by card|detail> <ödeyebilir|can pay|verb> <miyim|I, yes or no|question>? = Can I pay by card?
  - <Maalesef|unfortunately|expression> <yarın|tomorrow|time> <gelemem|I cannot come|verb>. = Unfortunately, I can't come tomorrow.
exercises:
  i-can-come-tomorrow:
    choice: Yarın ___. = I can come tomorrow.
    answer: gelebilirim
    wrong: gelbilirim | gelabilirim
    why: The stem has a front vowel and takes *-ebil*.
  i-cant-work-today:
    choice: Bugün ___. = I can't work today.
    answer: çalışamam
    wrong: çalışmam | çalışabilmem
    why: Inability is *-ama*, with no *bil*.
  can-i-have-bill:
    choice: Hesabı ___ miyim? = Can I have the bill?
    answer: alabilir
    wrong: alabilirim | alebilir
    why: The person is on the particle, so the verb ends in *-ir*.
  i-couldnt-sleep-yesterday:
    choice: Dün ___. = I couldn't sleep yesterday.
    answer: uyuyamadım
    wrong: uyumadım | uyuyamam
    why: Inability is *-yama* after a vowel, followed here by the past.
  we-can-wait-here:
    gap: Biz burada ___. = We can wait here. (beklemek)
    answer: bekleyebiliriz
    why: A *y* joins the vowel stem to *-ebil*.
  ali-cant-come-this-evening:
    gap: Ali bu akşam ___. = Ali can't come this evening. (gelmek)
    answer: gelemez | gelemiyor | gelemeyecek
    why: For "he", the negative is *-eme* followed by *z*.
  can-we-swim-here:
    gap: Burada ___ miyiz? = Can we swim here? (yüzmek)
    answer: yüzebilir
    why: The question asks permission with *-ebilir*.
  can-i-ask-question:
    order: Can I ask a question?
    answer: (Bir) soru sorabilir miyim?
    wrong: misin
    why: The particle carries the ending for "I".
  i-cant-hear-you-well:
    order: I can't hear you well.
    answer: Seni iyi duyamıyorum. | İyi duyamıyorum seni.
    wrong: duyamıyorsun | sana
    why: Inability at this moment combines *-ama* with the present.
  may-i-come-in:
    translate: May I come in? (use girmek)
    answer: (/Ben) (/içeri/içeriye) girebilir miyim?
    why: Permission is asked with *-ebilir miyim*.
  i-couldnt-find-key:
    translate: I couldn't find the key.
    answer: (/Ben) anahtarı bulamadım.
    why: The order is stem, *-ama*, past, person.
  you-can-sit-here:
    translate: You can sit here. (polite)
    answer: (/Siz) (buraya/burada) oturabilirsiniz.
    why: The stem *otur-* takes *-abilir*, then the polite ending.
