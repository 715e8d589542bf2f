title: Bigger and biggest
note: |
  To compare, put an adjective's three main consonants into the pattern of *أَكْبَر* (akbar). "Than" is *من*.

  | Adjective | Comparative | English |
  |---|---|---|
  | *كبير* | *أكبر* (akbar) | bigger, older |
  | *صغير* | *أصغر* (aṣghar) | smaller, younger |
  | *جميل* | *أجمل* (ajmal) | more beautiful |
  | *رخيص* | *أرخص* (arkhaṣ) | cheaper |
  | *كثير* | *أكثر* (akthar) | more |

  For "better", use *أفضل* (afḍal).

  The same word is also the superlative. **Unlike English**, position makes the difference. After a noun it compares: *بيت أكبر* is "a bigger house". Before an indefinite singular noun it means "the most": *أكبر بيت* is "the biggest house", although there is no article at all.

  **Watch out:** a comparative does not agree in gender or number. Say *السيارة أكبر*, never *أكبرة*. And do not put *أكثر* before an adjective to copy English "more". Say *أجمل*, not *أكثر جميل*.
vocabulary:
  - أَكْبَر = bigger, older = akbar
  - أَصْغَر = smaller, younger = aṣghar
  - أَجْمَل = more beautiful = ajmal
  - أَفْضَل = better, best = afḍal
  - أَكْثَر = more = akthar
  - رَخِيص = cheap = rakhīṣ
  - سَرِيع = fast = sarīʿ
  - قَرِيب = near = qarīb
  - الْحَافِلَة = the bus = al-ḥāfila
  - الْقَاهِرَة = Cairo = al-Qāhira
examples:
  - <الحافلة|the bus|subject> <أرخص|cheaper|complement> <من القطار|than the train|detail>. = The bus is cheaper than the train. = al-ḥāfila arkhaṣ min al-qiṭār.
  - <القاهرة|Cairo|subject> <أكبر مدينة|the biggest city|complement> <في مصر|in Egypt|place>. = Cairo is the biggest city in Egypt. = al-Qāhira akbar madīna fī Miṣr.
exercises:
  sister-older:
    choice: أختي ___ من عمر. = My sister is older than Omar. = ukhtī ___ min ʿUmar.
    answer: أكبر
    wrong: أكبرة | كبيرة
    why: The comparative stays *أكبر* even with a feminine subject.
  than:
    choice: الشقة أصغر ___ البيت. = The flat is smaller than the house. = ash-shaqqa aṣghar ___ al-bayt.
    answer: من
    wrong: على | مع
    why: "\"Than\" is *من*, the word you know as \"from\"."
  most-beautiful-city:
    choice: Which means "the most beautiful city"?
    answer: أجمل مدينة
    wrong: مدينة أجمل | المدينة جميلة
    why: Placed before a bare noun, *أجمل* is a superlative.
  cheaper-room:
    choice: أريد ___. = I want a cheaper room. = urīd ___.
    answer: غرفة أرخص
    wrong: أرخص غرفة | غرفة أكثر رخيصة
    why: After the noun, *أرخص* means "cheaper". Before it, it would mean "the cheapest".
  train-faster:
    gap: القطار ___ من الحافلة. = The train is faster than the bus. = al-qiṭār ___ min al-ḥāfila.
    answer: أسرع
    wrong: سريع | أكثر
    why: The consonants s, r and ʿ of *سريع* go into the pattern to give asraʿ.
  nearest-hotel:
    gap: أين ___ فندق؟ = Where is the nearest hotel? = ayna ___ funduq?
    answer: أقرب
    wrong: قريب | القريب
    why: From *قريب* comes *أقرب*, which needs no article before its noun.
  lesson-easier:
    gap: هذا الدرس ___. = This lesson is easier. = hādhā d-dars ___.
    answer: أسهل | أبسط | أيسر
    wrong: سهل | أصعب
    why: The adjective *سهل* becomes *أسهل*, and "than" can be left unsaid.
  best-restaurant:
    order: This is the best restaurant in the city.
    answer: هذا أفضل مطعم في المدينة.
    wrong: من
    why: For "the best", *أفضل* goes before the indefinite noun.
  my-room-smaller:
    order: My room is smaller than her room.
    answer: غرفتي أصغر من غرفتها.
    wrong: صغيرة
    why: The comparative and *من* stand between the two things compared.
  cairo-bigger:
    translate: Cairo is bigger than Beirut.
    answer: القاهرة أكبر من بيروت.
    wrong: كبيرة | أكثر
    why: Cities are feminine, but *أكبر* does not change.
  cheapest-ticket:
    translate: I want the cheapest ticket.
    answer: (/أنا) أريد (أرخص تذكرة/التذكرة الأرخص).
    wrong: رخيصة | من
    why: Putting *أرخص* before the bare noun makes it "the cheapest".
  tea-better:
    translate: Tea is better than coffee.
    answer: الشاي (أفضل/أحسن) من القهوة.
    wrong: أكثر | على
    why: "\"Better than\" is *أفضل من*, and both drinks take the article because they are meant in general."
