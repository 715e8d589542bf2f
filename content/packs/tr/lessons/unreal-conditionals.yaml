title: Unreal conditions and wishes
note: |
  For an imagined situation, attach *-se* directly to the stem, with no tense before it. For something that can no longer happen, add the past too: *-seydi*. The result usually takes the aorist with the past, which covers both "would" and "would have". After plain *-se*, the simple aorist is common too.

  | Kind | Example | English |
  |---|---|---|
  | real | *Gelirsen sevinirim.* | If you come, I'll be glad. |
  | imagined | *Gelsen sevinirdim.* | If you came, I'd be glad. |
  | contrary to fact | *Gelseydin sevinirdim.* | If you had come, I'd have been glad. |

  The *-seydi* form can also describe a present that is plainly untrue. For "were" and "had", use *olmak*: *param olsa*, "if I had money". "If I were you" is *senin yerinde olsam*.

  Put *keşke* before the same forms to make a wish (*Keşke gelse*, "I wish he would come") or a regret (*Keşke gelseydi*, "I wish he had come").

  **Watch out:** *varsa* is a real condition. For something that does not exist, say *olsa* or *olsaydı*.
tip: A bare conditional makes a gentle suggestion. *Biraz dinlensen?*, "What if you rested a little?", sounds more tactful than a command.
vocabulary:
  - keşke = if only
  - senin yerinde = in your place
  - zengin = rich
  - kabul etmek = to accept
  - dünya = world
  - gezmek = to travel around
examples:
  - <Bilseydim|if I had known|detail> <sana|to you|recipient> <söylerdim|I would have told|verb>. = If I had known, I would have told you.
  - <Keşke|if only|particle> <daha çok zamanım|more time of mine|subject> <olsa|there were|verb>. = I wish I had more time.
exercises:
  if-i-had-money-i-would-buy-this-house:
    choice: Param ___ bu evi alırdım. = If I had money, I would buy this house.
    answer: olsa
    wrong: varsa | olsam
    why: The money is imagined and is itself the subject, so the form is *olsa*.
  if-we-had-left-early-we-wouldnt-have-missed-train:
    choice: Erken ___ treni kaçırmazdık. = If we had left early, we wouldn't have missed the train.
    answer: çıksaydık
    wrong: çıkarsak | çıktıysak
    why: A past that did not happen takes *-saydı*.
  if-you-had-called-me-i-would-have-come:
    choice: Beni arasaydın ___. = If you had called me, I would have come.
    answer: gelirdim
    wrong: geldim | gelirim
    why: The unreal result is the aorist plus the past.
  i-wish-i-hadnt-said-that:
    choice: Keşke bunu ___. = I wish I hadn't said that.
    answer: söylemeseydim
    wrong: söylemezsem | söylemedim
    why: A regret is *keşke* with *-seydi*.
  if-i-were-you-i-would-accept:
    gap: Senin yerinde ___ kabul ederdim. = If I were you, I would accept.
    answer: (/ben) (olsam/olsaydım)
    why: The imagined "I were" is *olmak* with *-sa* and *-m*.
  i-wish-you-had-come-yesterday-too:
    gap: Keşke dün sen de ___. = I wish you had come yesterday too. (gelmek)
    answer: gelseydin | gelebilseydin | gelmiş olsaydın
    why: The chance is gone, so the wish takes *-seydi*.
  if-i-were-rich-i-wouldnt-work:
    gap: Zengin olsam ___. = If I were rich, I wouldn't work. (çalışmak)
    answer: çalışmazdım | çalışmam
    why: An imagined negative result is usually *-maz* plus the past.
  if-it-hadnt-rained-we-would-have-gone-to-park:
    order: If it hadn't rained, we would have gone to the park.
    answer: Yağmur yağmasaydı parka giderdik. | Parka giderdik yağmur yağmasaydı.
    wrong: yağmazsa
    why: It did rain, so the condition takes *-saydı*.
  if-i-had-time-i-would-travel-world:
    order: If I had time, I would travel the world.
    answer: Zamanım olsa dünyayı gezerdim. | Dünyayı gezerdim zamanım olsa.
    wrong: varsa
    why: Imagined possession uses *olsa* in place of *var*.
  if-i-had-known-i-would-have-come:
    translate: If I had known, I would have come.
    answer: Bilseydim gelirdim. | (/Eğer) (/ben) (bilseydim/bilsem/bilmiş olsaydım), (gelirdim/gelecektim). | (/Eğer) (/benim) haberim olsaydı, (gelirdim/gelecektim).
    why: The condition takes *-seydi* and the result takes the past aorist.
  i-wish-you-were-here:
    translate: I wish you were here. (to a friend)
    answer: Keşke (/sen/sen de) burada (olsaydın/olsan).
    why: A wish about being somewhere needs *olmak*.
  i-wish-we-had-waited:
    translate: I wish we had waited.
    answer: Keşke (/biz) (bekleseydik/beklemiş olsaydık). | Bekleseydik keşke.
    why: A regret takes *-seydi*, with *-k* for "we".
