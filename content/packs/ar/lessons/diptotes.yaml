title: Nouns that refuse “tanwīn”
note: |
  Some words, called **diptotes**, never take the n of -un, -an and -in. When indefinite they have only two endings: -u for the nominative, and **-a for both accusative and genitive**. So they never get the extra alif.

  | Group | Examples |
  |---|---|
  | plurals shaped like madāris or mafātīḥ | *مدارس*, *مساجد*, *مفاتيح* |
  | comparatives and basic colours | *أكبر*, *أفضل*, *أحمر* |
  | words with the added ending -āʾ | *صحراء*, *حمراء*, *أصدقاء* |
  | most place names and women's names | *مصر*, *بغداد*, *مريم* |
  | some men's names | *أحمد*, *عمر*, *يوسف* |

  Compare *رأيتُ بيوتًا* with *رأيتُ مساجدَ*, and *في بيوتٍ* with *في مساجدَ*. An ordinary adjective beside a diptote keeps its normal ending: *في مساجدَ قديمةٍ*.

  With *الـ*, or as the first noun of an iḍāfa, a diptote becomes regular and takes -i again: *في المساجدِ*, *في مساجدِ المدينةِ*.

  **Watch out:** this matters even in unvowelled writing. *أفضلًا* and *مدارسًا* are visible mistakes.
tip: The names ʿUmar and ʿAmr would look identical without vowels, so ʿAmr is written with a silent extra letter, *عمرو*. In the accusative it is not needed, because only ʿAmr takes the alif of -an.
vocabulary:
  - مَدَارِس = schools = madāris
  - مَسَاجِد = mosques = masājid
  - فَنَادِق = hotels = fanādiq
  - رَسَائِل = letters = rasāʾil
  - أَصْدِقَاء = friends = aṣdiqāʾ
  - أَحْمَر = red = aḥmar
  - بَغْدَاد = Baghdad = Baghdād
  - قَمِيص = shirt = qamīṣ
examples:
  - <زرنا|we visited|verb> <مساجدَ قديمةً|old mosques|object> <في بغدادَ|in Baghdad|place>. = We visited old mosques in Baghdad. = zurnā masājida qadīmatan fī Baghdāda.
  - <أريدُ|I want|verb> <فندقًا أفضلَ|a better hotel|object>. = I want a better hotel. = urīdu funduqan afḍala.
exercises:
  built-schools:
    choice: بنت الشركةُ ___ كثيرةً. = The company built many schools. = banat ash-sharikatu ___ kathīratan.
    answer: مدارسَ
    wrong: مدارسًا | مدارسُ
    why: This plural is a diptote, so its accusative is plain -a with no alif.
  to-baghdad:
    choice: سافرتُ إلى ___. = I travelled to Baghdad. = sāfartu ilā ___.
    answer: بغدادَ
    wrong: بغدادِ | بغدادٍ
    why: A diptote name takes -a even after a preposition.
  definite-regular:
    choice: الغرفُ في ___ صغيرةٌ. = The rooms in the hotels are small. = al-ghurafu fī ___ ṣaghīratun.
    answer: الفنادقِ
    wrong: الفنادقَ | الفنادقُ
    why: With the article, the word is regular again and takes the genitive -i.
  spot-diptote:
    choice: Which plural is a diptote?
    answer: مفاتيح
    wrong: بيوت | طلاب
    why: The plural mafātīḥ has the vowels a, ā and ī. That shape, like the a, ā and i of madāris, marks a diptote.
  red-shirt:
    gap: اشتريتُ قميصًا ___. = I bought a red shirt. = ishtaraytu qamīṣan ___.
    answer: أحمرَ
    wrong: أحمرًا | الأحمرَ
    why: The colour is accusative like the shirt, but cannot take -an.
  exam-was-easier:
    gap: كان الامتحانُ ___ من الدرسِ. = The exam was easier than the lesson. = kāna l-imtiḥānu ___ mina d-darsi.
    answer: أَسْهَلَ
    wrong: أَسْهَلًا | سَهْلًا
    why: A comparative takes no alif, even after *كان*.
  with-friends:
    gap: خرجتُ مع ___ من الجامعةِ. = I went out with friends from the university. = kharajtu maʿa ___ mina l-jāmiʿati.
    answer: أصدقاءَ | صديقاتٍ | أصحابٍ
    wrong: أصدقاءٍ | أصدقاءُ
    why: The added ending -āʾ makes a diptote, whose indefinite genitive is -a.
  wrote-long-letters:
    order: I wrote long letters.
    answer: كتبتُ رسائلَ طويلةً.
    wrong: رسائلًا
    why: The diptote has plain -a, while its ordinary adjective keeps -an.
  city-schools:
    order: I worked in the city's schools.
    answer: عملتُ في مدارسِ المدينةِ.
    wrong: مدارسَ
    why: As the first noun of an iḍāfa, the diptote takes -i again.
  bigger-house:
    translate: We want a bigger house.
    answer: (/نحن) نريد (بيتًا/منزلًا) أكبرَ.
    wrong: أكبرًا | بيت
    why: The noun takes the alif of -an, but the comparative does not.
  saw-many-mosques:
    translate: I saw many mosques.
    answer: (/أنا) (رأيتُ/شاهدتُ) (مساجدَ كثيرةً/الكثير من المساجد/كثيرًا من المساجد/العديد من المساجد). | (/أنا) (رأيتُ/شاهدتُ) مساجدَ عديدةً.
    wrong: مساجدًا | كثيرين
    why: The object *مساجد* is a diptote, so no alif is written.
  live-in-egypt:
    translate: We live in Egypt.
    answer: (/نحن) (نسكن/نعيش/نقيم) في مصرَ.
    wrong: مصرِ | مصرُ
    why: As the name of the country, *مصر* is a diptote and takes -a after *في*.
