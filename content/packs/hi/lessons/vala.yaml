title: The many uses of “vālā”
note: |
  The word *वाला* turns almost anything into "the one connected with it". It changes like an adjective, to *वाले* and *वाली*, and a noun or infinitive before it goes into the oblique.

  | After | Meaning | Example |
  |---|---|---|
  | a noun | the person who deals in it | *दूध वाला*, milkman |
  | a noun | having that feature | *चश्मे वाली लड़की*, the girl with glasses |
  | an adjective or place | the ... one | *लाल वाला*, the red one |
  | an infinitive | who does it | *हिंदी बोलने वाले लोग*, people who speak Hindi |
  | an infinitive, with "to be" | about to | *ट्रेन आने वाली है*, the train is about to come |

  When you point at something in a shop, *वाला* takes the gender of the thing you mean, even if you do not name it. For a sari, say *नीली वाली*.

  **Unlike English**, the whole description comes before the noun, so it often replaces a relative clause.

  **Watch out:** the infinitive must end in -ne.
tip: Mumbai's *डब्बे वाले*, the "box people", carry home-cooked lunches to offices by bicycle and local train, sorting them by codes marked on the lids.
vocabulary:
  - वाला = the one connected with = vālā
  - चश्मा = glasses = caśmā
  - नीला = blue = nīlā
  - साड़ी = sari = sāṛī
  - दिखाना = to show = dikhānā
  - रिक्शा = rickshaw = rikśā
  - अगला = next = aglā
examples:
  - <दिल्ली जाने वाली ट्रेन|the Delhi-going train|subject> <कहाँ|where|question> <है|is|verb>? = Where is the train that goes to Delhi? = dillī jāne vālī ṭren kahā̃ hai?
  - <फ़िल्म|film|subject> <शुरू होने वाली|about to start|complement> <है|is|verb>। = The film is about to start. = film śurū hone vālī hai.
exercises:
  bus-is-about-to-come:
    choice: बस ___ वाली है। = The bus is about to come. = bas ___ vālī hai.
    answer: आने
    wrong: आना | आती
    why: The infinitive is oblique before *वाला*.
  not-this-sari-show-me:
    choice: यह साड़ी नहीं, लाल ___ दिखाइए। = Not this sari. Show me the red one. = yah sāṛī nahī̃, lāl ___ dikhāie.
    answer: वाली
    wrong: वाला | वाले
    why: "\"The one\" stands for feminine *साड़ी*."
  who-is-man-with-glasses:
    choice: ___ वाला आदमी कौन है? = Who is the man with glasses? = ___ vālā ādmī kaun hai?
    answer: चश्मे
    wrong: चश्मे का | चश्मे से
    why: The oblique noun stands directly before *वाला*, with no postposition.
  ask-vegetable-seller:
    choice: सब्ज़ी ___ से पूछिए। = Ask the vegetable seller. (a man) = sabzī ___ se pūchie.
    answer: वाले
    wrong: वाला | वाली
    why: The seller is male, and *से* makes the word oblique.
  we-were-about-to-leave:
    gap: हम निकलने ___ थे। = We were about to leave. = ham nikalne ___ the.
    answer: (वाले/ही वाले/को)
    wrong: वाला | वाली
    why: "\"About to\" agrees with the plural subject."
  i-want-upstairs-room:
    gap: मुझे ऊपर ___ कमरा चाहिए। = I want the upstairs room. = mujhe ūpar ___ kamrā cāhie.
    answer: (वाला/का)
    wrong: वाली | वाले
    why: A place word plus *वाला* describes masculine *कमरा*.
  people-who-work-here-nice:
    gap: यहाँ काम ___ वाले लोग अच्छे हैं। = The people who work here are nice. = yahā̃ kām ___ vāle log acche haĩ.
    answer: करने
    wrong: करना | करते
    why: The -ne form with *वाले* replaces "who work".
  bus-goes-delhi-there:
    order: The bus that goes to Delhi is there.
    answer: दिल्ली जाने वाली बस वहाँ है। | वहाँ दिल्ली जाने वाली बस है।
    wrong: जो
    why: The whole description comes before *बस*.
  milkman-did-not-come-today:
    order: The milkman did not come today.
    answer: दूध वाला आज नहीं आया। | आज दूध वाला नहीं आया।
    wrong: वाली
    why: A noun plus *वाला* names the person who deals in it.
  it-is-about-to-rain:
    translate: It is about to rain.
    answer: बारिश (होने/आने) (/ही) वाली है। | बारिश (होनेवाली/आनेवाली) है। | बारिश शुरू होने (/ही) वाली है।
    wrong: होना | वाला
    why: Rain is "about to happen", and *बारिश* is feminine.
  i-want-big-one:
    translate: I want the big one. (a room)
    answer: (मुझे/मुझको/) (बड़ा वाला/बड़ावाला) (/कमरा) (चाहिए/चाहिये)। | मैं बड़ा वाला (/कमरा) (चाहता/चाहती) (हूँ/हूं)।
    wrong: वाली | एक
    why: Both words are masculine because they stand for *कमरा*.
  i-was-about-to-phone:
    translate: I was about to phone.
    answer: (मैं) (फ़ोन/फोन) करने (/ही) (वाला था/वाली थी)। | (मैं) (फ़ोन/फोन) (करनेवाला था/करनेवाली थी)।
    wrong: करना | मैंने
    why: Put the past of "to be" after *करने वाला*.
