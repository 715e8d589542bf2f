title: Nouns before a postposition
note: |
  A postposition puts its noun into a special form, the **oblique**. In the singular, only masculine nouns in -ā change. In the plural, every noun ends in a nasal -õ.

  | Plain form | With a postposition |
  |---|---|
  | *कमरा* (kamrā), room | *कमरे में* (kamre mẽ) |
  | *घर* (ghar), house | *घर में* (ghar mẽ) |
  | *कमरे* (kamre), rooms | *कमरों में* (kamrõ mẽ) |
  | *दुकानें* (dukānẽ), shops | *दुकानों में* (dukānõ mẽ) |

  The change spreads through the whole phrase. Masculine adjectives and possessives in -ā switch to -e, even if the noun itself looks the same: *मेरे घर में* (mere ghar mẽ), "in my house". Feminine -ī stays as it is.

  "This" and "that" change too. *यह* (yah) becomes *इस* (is) and *वह* (vah) becomes *उस* (us). Their plurals become *इन* (in) and *उन* (un).

  English does something similar only with pronouns: "he" but "from him".

  **Watch out:** *कमरे में* (kamre mẽ) means "in the room", just one. It only looks like the plural.
vocabulary:
  - कमरों = rooms (before a postposition) = kamrõ
  - दुकानें = shops = dukānẽ
  - दुकानों = shops (before a postposition) = dukānõ
  - शहरों = cities (before a postposition) = śahrõ
  - इस = this (before a postposition) = is
  - उस = that (before a postposition) = us
  - इन = these (before a postposition) = in
  - उन = those (before a postposition) = un
  - थैला = bag = thailā
  - थैले = bag (before a postposition) = thaile
  - थैलों = bags (before a postposition) = thailõ
examples:
  - <राम|Ram|subject> <कमरे में|in the room|place> <है|is|verb>। = Ram is in the room. = rām kamre mẽ hai.
  - <इस शहर में|in this city|place> <दो स्टेशन|two stations|subject> <हैं|are|verb>। = There are two stations in this city. = is śahar mẽ do sṭeśan haĩ.
exercises:
  mangoes-are-in-bag:
    choice: आम ___ में हैं। = The mangoes are in the bag. = ām ___ mẽ haĩ.
    answer: थैले
    wrong: थैला | थैलों
    why: Masculine *थैला* (thailā) changes to -e before *में* (mẽ).
  there-ten-rooms-this-hotel:
    choice: ___ होटल में दस कमरे हैं। = There are ten rooms in this hotel. = ___ hoṭal mẽ das kamre haĩ.
    answer: इस
    wrong: यह | इन
    why: A postposition turns *यह* (yah) into *इस* (is).
  there-many-people-shops:
    choice: ___ में बहुत लोग हैं। = There are many people in the shops. = ___ mẽ bahut log haĩ.
    answer: दुकानों
    wrong: दुकानें | दुकान
    why: Every plural noun ends in -õ before a postposition.
  phone-is-on-my-table:
    choice: फ़ोन ___ मेज़ पर है। = The phone is on my table. = fon ___ mez par hai.
    answer: मेरी
    wrong: मेरे | मेरा
    why: Feminine forms do not change, and *मेज़* (mez) is feminine.
  there-four-rooms-our-house:
    gap: ___ घर में चार कमरे हैं। = There are four rooms in our house. = ___ ghar mẽ cār kamre haĩ.
    answer: हमारे
    wrong: हमारा | हमारी
    why: The noun *घर* (ghar) looks the same, but its possessive must become oblique.
  there-no-water-these-rooms:
    gap: इन ___ में पानी नहीं है। = There is no water in these rooms. = in ___ mẽ pānī nahī̃ hai.
    answer: कमरों
    wrong: कमरे | कमरा
    why: Several rooms followed by *में* (mẽ) need the -õ ending.
  book-is-on-that-chair:
    gap: किताब ___ कुर्सी पर है। = The book is on that chair. = kitāb ___ kursī par hai.
    answer: उस
    wrong: वह | उन
    why: The postposition *पर* (par) turns *वह* (vah) into *उस* (us).
  there-five-people-my-family:
    order: There are five people in my family.
    answer: मेरे परिवार में पाँच लोग हैं।
    wrong: मेरा
    why: The postposition reaches back and changes *मेरा* (merā) to *मेरे* (mere).
  there-good-hotels-big-cities:
    order: There are good hotels in big cities.
    answer: बड़े शहरों में अच्छे होटल हैं। | अच्छे होटल बड़े शहरों में हैं।
    wrong: शहर
    why: Only the phrase before *में* (mẽ) is oblique, so only *शहरों* (śahrõ) takes -õ.
  i-am-in-room:
    translate: I am in the room.
    answer: (मैं) कमरे में (हूँ/हूं)।
    wrong: कमरा | कमरों
    why: One room before *में* (mẽ) is *कमरे* (kamre).
  what-is-in-this-bag:
    translate: What is in this bag?
    answer: इस (थैले/बैग/थैली/झोले) में क्या है?
    wrong: यह | थैला
    why: Both "this" and "bag" take their oblique forms.
  key-is-in-my-room:
    translate: The key is in my room.
    answer: (चाबी/चाभी) मेरे कमरे में है।
    wrong: मेरा | कमरा
    why: The possessive and the noun both change to -e.
