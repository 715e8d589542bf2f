# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - ^ ... सही है (या/?)

sets:
  masculine-noun:
    words: '@pack.noun.m'
    except: दोस्त डॉक्टर मेहमान पड़ोसी रिश्तेदार दही आम लोग पिता पति
  feminine-noun: { words: '@pack.noun.f कार', except: चीनी }
  noun: '@pack.noun कार कप वाला वाली वाले'
  postposition: में पर से को का की के ने तक
  infinitive-shaped: { matching: '(ना|ने)$' }
  habitual-shaped: { matching: '(ता|ती)$' }
  possession: कार गाड़ी किताब फ़ोन साइकिल कलम
  role: छात्र छात्रा डॉक्टर शिक्षक अध्यापक विद्यार्थी

tables:
  feminine: >
    मेरा>मेरी तेरा>तेरी तुम्हारा>तुम्हारी हमारा>हमारी आपका>आपकी उसका>उसकी उनका>उनकी बड़ा>बड़ी छोटा>छोटी
    नया>नई पुराना>पुरानी
  masculine: { inverseOf: feminine }
  oblique:
    words: कमरा लड़का बच्चा दरवाज़ा कुत्ता बेटा रास्ता महीना हफ़्ता घंटा कपड़ा जूता नाश्ता
    rewrite: ा$>े
  oblique-possessive: { words: मेरा तुम्हारा हमारा आपका उसका उनका, rewrite: ा$>े }
  ergative: मैं>मैंने हम>हमने तुम>तुमने आप>आपने
  experiencer: मैं>मुझे हम>हमें तुम>तुम्हें
  own: मेरा>अपना मेरी>अपनी मेरे>अपने
  copula: मैं>हूँ हम>हैं आप>हैं तुम>हो
  joined-pronoun: मैं+को>मुझे मैं+से>मुझसे वह+को>उसे वह+से>उससे वह+ने>उसने यह+को>इसे यह+में>इसमें वह+में>उसमें

patterns:
  # What follows a word that is mentioned rather than used.
  mention: (का/के) (मतलब/अर्थ/बहुवचन)/से वाक्य/(को/में) ... (कहते/फ़र्क/फर्क/अंतर)

rules:
  feminine-agreement:
    pattern: '[{feminine}] {noun: feminine-noun} ($/है/थी/कहाँ/यहाँ/बहुत/अच्छी/में/पर)'
    unless:
      - '{feminine-noun} (में/पर) ... (है/था/नहीं/{noun})'
      - '{feminine-noun} ... {infinitive-shaped}'
      - से (बड़ा/छोटा/पुराना/नया)
    replacement: '{feminine(old)}'
    reason: '*{noun}* is feminine, so it takes *{new}*, not *{old}*.'
    lesson: possessives
    wrong: यह मेरा किताब है। → यह मेरी किताब है।
    right: मेरा किताब पढ़ने का मन है। | यह मेरा चाय का कप है।

  masculine-agreement:
    pattern: '[{masculine}] {noun: masculine-noun} ($/है/था/कहाँ है/{word !noun !postposition} है $)'
    unless:
      - से {masculine}
      - '{masculine-noun} {word habitual-shaped}'
    replacement: '{masculine(old)}'
    reason: '*{noun}* is masculine, so it takes *{new}*, not *{old}*.'
    lesson: possessives
    wrong: यह मेरी घर है। → यह मेरा घर है।
    right: वह मेरी दोस्त है। | यह मेरी घर की चाबी है। | बड़ी काम करती है।

  ergative:
    pattern: '^ [{ergative}] (कल/आज/) ((चाय/कॉफ़ी) {verb = पी}/(पानी/दूध) {verb = पिया}/(खाना/आम/केला) {verb = खाया}/रोटी {verb = खाई}/किताब {verb = पढ़ी}/काम {verb = किया}) $'
    replacement: '{ergative(old)}'
    reason: 'With the past form *{verb}* and an object, the doer takes *ने*: *{new}*.'
    lesson: ergative-ne
    wrong: मैं चाय पी। → मैंने चाय पी।
    right: मैं चाय पी रहा हूँ।

  oblique-noun:
    pattern: '[{oblique}] {postposition = में/से/को/ने/का/के}'
    unless:
      - '{oblique-possessive} {oblique}'
      - (बड़ा/छोटा/नया/पुराना/अच्छा/अगला/पिछला/आधा) {oblique}
      - '{oblique} का {oblique}'
      - '@mention'
    replacement: '{oblique(old)}'
    reason: Before *{postposition}*, *{old}* becomes *{new}*.
    lesson: oblique-case
    wrong: वह कमरा में है। → वह कमरे में है।
    right: >
      पिता को बुलाओ। |
      कमरा बड़ा है। |
      कमरा का मतलब क्या है? |
      कुत्ता को अंग्रेज़ी में क्या कहते हैं? |
      कमरा में सही है या कमरे में?

  oblique-phrase:
    pattern: '[{possessive: oblique-possessive} {noun: oblique}] {postposition = में/से/को/ने/का/के}'
    replacement: '{oblique-possessive(possessive)} {oblique(noun)}'
    reason: Before *{postposition}*, *{old}* becomes *{new}*.
    lesson: oblique-case
    wrong: मेरा कमरा में मेज़ है। → मेरे कमरे में मेज़ है।
    right: मेरा कमरा बड़ा है।

  experiencer:
    pattern: '^ [{experiencer}] {noun} (बहुत) {verb = पसंद है/पसंद नहीं है/चाहिए} $'
    replacement: '{experiencer(old)}'
    reason: With *{verb}* the person is *{new}*, not *{old}*.
    lesson: likes-and-needs
    wrong: मैं चाय पसंद है। → मुझे चाय पसंद है।
    right: मैं चाय पसंद करता हूँ।

  respectful-question:
    pattern: '(^/,/नमस्ते) आप [कैसा (है/हैं/हो)] $'
    replacement: कैसे हैं
    reason: '*आप* takes plural forms: *कैसे हैं*.'
    lesson: levels-of-you
    wrong: आप कैसा है? → आप कैसे हैं?
    right: आप कैसी हैं? | आप कैसा महसूस कर रहे हैं?

  copula:
    pattern: '^ {pronoun: copula} (एक/बहुत/) ({role}/ठीक/ख़ुश/खुश/कैसे/कैसी/कहाँ/तैयार/बीमार) [है/हूँ] $'
    replacement: '{copula(pronoun)}'
    reason: With *{pronoun}* the verb is *{new}*, not *{old}*.
    lesson: hona-and-word-order
    wrong: मैं ठीक है। → मैं ठीक हूँ।
    right: मैं ठीक हूं। | आप कैसे हो?

  having:
    pattern: '^ [मुझे] (एक) {noun: possession} (नहीं) है $'
    replacement: मेरे पास
    reason: 'Owning a thing such as *{noun}* takes *मेरे पास*, not *मुझे*.'
    lesson: having
    wrong: मुझे कार है। → मेरे पास कार है।
    right: मुझे बुख़ार है।

  own:
    pattern: '^ मैं [{own}] {noun} ({postposition}/के साथ/) {verb: word habitual-shaped} (हूँ/हूं) $'
    replacement: '{own(old)}'
    reason: 'What belongs to the subject *मैं* takes *{new}*, not *{old}*.'
    lesson: apna
    wrong: मैं मेरा काम करता हूँ। → मैं अपना काम करता हूँ।
    right: वह मेरा काम करता है।

  pronoun-with-postposition:
    pattern: '[{pronoun = मैं/वह/यह} {postposition}]'
    unless: '@mention'
    replacement: '{joined-pronoun(pronoun, postposition)}'
    reason: '*{pronoun}* changes its form with *{postposition}*: *{new}*.'
    lesson: postpositions
    wrong: वह ने खाना खाया। → उसने खाना खाया।
    right: वह घर में है। | यह और वह में क्या अंतर है?
