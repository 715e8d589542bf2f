title: Liking and needing with “mujhe”
note: |
  In Hindi you do not like a thing: it is pleasing **to you**. The person takes *को* (ko), "to", and the thing is the subject. *मुझे चाय पसंद है* (mujhe cāy pasand hai) is literally "to me tea pleasing is".

  Most pronouns have a one-word "to" form.

  | Pronoun | "To" form |
  |---|---|
  | *मैं* (maĩ) | *मुझे* (mujhe) |
  | *तुम* (tum) | *तुम्हें* (tumhẽ) |
  | *आप* (āp) | *आपको* (āpko) |
  | *वह* (vah) | *उसे* (use) |
  | *हम* (ham) | *हमें* (hamẽ) |
  | *वे* (ve) | *उन्हें* (unhẽ) |

  A name simply adds the postposition: *राम को* (rām ko). The verb agrees with what is liked, so several things take *हैं* (haĩ).

  The same pattern with *चाहिए* (cāhie) means "want" or "need": *मुझे पानी चाहिए* (mujhe pānī cāhie). It takes no *है* (hai) after it. With *पता* (patā), it means "know": *मुझे पता है* (mujhe patā hai), "I know".

  **Watch out:** English makes you want to begin with *मैं* (maĩ). With liking, needing and knowing in these patterns, use *मुझे* (mujhe) instead.
tip: Hosts expect a guest to refuse food once or twice out of politeness, and will insist. If you really have had enough, hold a hand over your plate and say *बस* (bas), "enough".
vocabulary:
  - पसंद = pleasing, liked = pasand
  - चाहिए = is needed, is wanted = cāhie
  - को = to = ko
  - तुम्हें = to you (familiar) = tumhẽ
  - आपको = to you (polite) = āpko
  - उसे = to him, to her = use
  - हमें = to us = hamẽ
  - उन्हें = to them = unhẽ
  - पता = knowledge, address = patā
  - मदद = help = madad
  - कॉफ़ी = coffee = kôfī
examples:
  - <मुझे|to me|recipient> <चाय|tea|subject> <पसंद है|is pleasing|verb>। = I like tea. = mujhe cāy pasand hai.
  - <हमें|to us|recipient> <एक कमरा|a room|subject> <चाहिए|is needed|verb>। = We need a room. = hamẽ ek kamrā cāhie.
exercises:
  i-like-coffee:
    choice: ___ कॉफ़ी पसंद है। = I like coffee. = ___ kôfī pasand hai.
    answer: मुझे
    wrong: मैं | मेरा
    why: The coffee is pleasing "to me", *मुझे* (mujhe).
  i-like-bananas:
    choice: मुझे केले पसंद ___। = I like bananas. = mujhe kele pasand ___.
    answer: हैं
    wrong: हूँ | है
    why: The bananas are the subject, so the verb is plural.
  what-do-you-need:
    choice: ___ क्या चाहिए? = What do you need? (polite) = ___ kyā cāhie?
    answer: आपको
    wrong: आप | आपका
    why: The person who needs something takes *को* (ko).
  ram-likes-delhi:
    choice: राम ___ दिल्ली पसंद है। = Ram likes Delhi. = rām ___ dillī pasand hai.
    answer: को
    wrong: का | से
    why: A name is followed by *को* (ko) in this pattern.
  we-need-help:
    gap: ___ मदद चाहिए। = We need help. = ___ madad cāhie.
    answer: (हमें/हमको)
    wrong: हम | हमारा
    why: The "to" form of *हम* (ham) is *हमें* (hamẽ).
  they-need-two-tickets:
    gap: उन्हें दो टिकट ___। = They need two tickets. = unhẽ do ṭikaṭ ___.
    answer: (चाहिए/चाहिये/चाहिएँ/चाहिएं)
    wrong: पसंद | हैं
    why: The word *चाहिए* (cāhie) ends the sentence by itself.
  i-dont-know:
    gap: ___ पता नहीं। = I don't know. = ___ patā nahī̃.
    answer: (मुझे/मुझको)
    wrong: मैं | मेरे
    why: With *पता* (patā), the fact is known "to me".
  do-you-like-this-city:
    order: Do you like this city? (to a friend)
    answer: (क्या) तुम्हें यह शहर पसंद है? | (क्या) यह शहर तुम्हें पसंद है? | तुम्हें यह शहर पसंद है क्या? | यह शहर तुम्हें पसंद है क्या?
    wrong: तुम
    why: The friend is *तुम्हें* (tumhẽ), and the verb agrees with the city.
  i-do-not-want-sugar:
    order: I do not want sugar.
    answer: मुझे चीनी नहीं चाहिए। | चीनी मुझे नहीं चाहिए।
    wrong: मैं
    why: Put *नहीं* (nahī̃) just before *चाहिए* (cāhie).
  i-like-hindi:
    translate: I like Hindi.
    answer: (मुझे/मुझको) (हिंदी/हिन्दी) (पसंद/पसन्द/अच्छी लगती) है। | (हिंदी/हिन्दी) (मुझे/मुझको) (पसंद/पसन्द/अच्छी लगती) है।
    wrong: मैं | हूँ
    why: Hindi is the subject, so the verb is *है* (hai).
  i-need-water:
    translate: I need water.
    answer: (मुझे/मुझको) पानी (चाहिए/चाहिये/की ज़रूरत है/की जरूरत है)।
    wrong: मैं | हूँ
    why: Start with *मुझे* (mujhe) and end with *चाहिए* (cāhie).
  she-does-not-like-milk:
    translate: She does not like milk.
    answer: (उसे/उसको/इसे/उन्हें) दूध (पसंद नहीं/पसन्द नहीं/नहीं पसंद/नहीं पसन्द/अच्छा नहीं लगता) (है)।
    wrong: वह | उसकी
    why: "\"To her\" is *उसे* (use), the same as \"to him\"."
