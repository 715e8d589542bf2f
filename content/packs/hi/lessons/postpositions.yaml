title: "In, on, from: postpositions"
note: |
  English puts words like "in" and "from" before a noun. Hindi puts them **after** it, so they are called postpositions.

  | Word | Meaning | Example |
  |---|---|---|
  | *में* (mẽ) | in | *भारत में* (bhārat mẽ) |
  | *पर* (par) | on, at | *मेज़ पर* (mez par) |
  | *से* (se) | from, by | *दिल्ली से* (dillī se) |
  | *तक* (tak) | up to, until | *कल तक* (kal tak) |

  The noun and its postposition form one block, which comes before the verb. "At home" is *घर पर* (ghar par), and "far from here" is *यहाँ से दूर* (yahā̃ se dūr).

  Word order does the job of English "the" and "there is". Start with the thing to say where it is: *किताब मेज़ पर है* (kitāb mez par hai), "The book is on the table". Start with the place to say what is there: *मेज़ पर किताब है* (mez par kitāb hai), "There is a book on the table".

  **Watch out:** *में* (mẽ), "in", has one stroke on top, and *मैं* (maĩ), "I", has two.
vocabulary:
  - में = in = mẽ
  - पर = on, at = par
  - से = from, by = se
  - तक = up to, until = tak
  - दिल्ली = Delhi = dillī
  - बाज़ार = market = bāzār
  - दुकान = shop = dukān
  - चीनी = sugar = cīnī
  - दूर = far = dūr
  - बंद = closed = band
  - फ़ोन = phone = fon
examples:
  - <मैं|I|subject> <दिल्ली से|from Delhi|place> <हूँ|am|verb>। = I am from Delhi. = maĩ dillī se hū̃.
  - <मेज़ पर|on the table|place> <एक किताब|a book|subject> <है|is|verb>। = There is a book on the table. = mez par ek kitāb hai.
exercises:
  delhi-is-in-india:
    choice: दिल्ली भारत ___ है। = Delhi is in India. = dillī bhārat ___ hai.
    answer: में
    wrong: मैं | पर
    why: "\"In\" is *में* (mẽ), with a single stroke on top."
  phone-is-on-chair:
    choice: फ़ोन कुर्सी ___ है। = The phone is on the chair. = fon kursī ___ hai.
    answer: पर
    wrong: से | तक
    why: Something resting on a surface takes *पर* (par).
  where-are-you-from:
    choice: आप कहाँ ___ हैं? = Where are you from? = āp kahā̃ ___ haĩ?
    answer: से
    wrong: में | तक
    why: Origin is shown by *से* (se) after the place word.
  which-means-in-city:
    choice: Which means "in the city"?
    answer: शहर में
    wrong: में शहर | शहर से
    why: The postposition *में* (mẽ) follows its noun.
  shop-is-closed-until-tomorrow:
    gap: दुकान कल ___ बंद है। = The shop is closed until tomorrow. = dukān kal ___ band hai.
    answer: तक
    wrong: से | पर
    why: An end point in time takes *तक* (tak).
  there-no-sugar-tea:
    gap: चाय ___ चीनी नहीं है। = There is no sugar in the tea. = cāy ___ cīnī nahī̃ hai.
    answer: में
    wrong: पर | से
    why: The sugar would be inside the tea, so use *में* (mẽ).
  market-is-far-from-here:
    gap: बाज़ार यहाँ ___ दूर है। = The market is far from here. = bāzār yahā̃ ___ dūr hai.
    answer: से
    wrong: तक | में
    why: Distance is measured from a point with *से* (se).
  my-mother-is-at-home:
    order: My mother is at home.
    answer: मेरी माँ घर पर हैं। | घर पर मेरी माँ हैं।
    wrong: से
    why: "\"At home\" is the block *घर पर* (ghar par)."
  there-is-hotel-in-market:
    order: There is a hotel in the market.
    answer: बाज़ार में एक होटल है। | एक होटल बाज़ार में है। | बाज़ार में होटल है।
    wrong: तक
    why: Starting with the place gives the sense of "there is".
  we-are-in-india:
    translate: We are in India.
    answer: (हम/हम लोग/) (भारत/इंडिया/हिंदुस्तान/हिन्दुस्तान) में हैं।
    wrong: मैं | से
    why: The place and *में* (mẽ) come between the subject and the verb.
  key-is-on-table:
    translate: The key is on the table.
    answer: (चाबी/चाभी) (मेज़/मेज/टेबल) (पर/पे/के ऊपर) है।
    wrong: में
    why: The key is already known, so it comes first.
  she-is-from-delhi:
    translate: She is from Delhi.
    answer: (वह/वो/यह/ये) दिल्ली (से/की) है। | (वे/वो/ये) दिल्ली (से/की) हैं।
    wrong: तक | पर
    why: Say "she Delhi from is", with *से* (se) after the city.
