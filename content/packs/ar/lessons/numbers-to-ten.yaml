title: Counting from one to ten
note: |
  "One" follows its noun like an adjective: *كتاب واحد* (kitāb wāḥid), *غرفة واحدة* (ghurfa wāḥida). "Two" is *اثنان* (ithnān), but pairs have their own noun ending, which comes later.

  The numbers **3 to 10** come first and take a **plural** noun. Each has two forms:

  | Number | Masculine noun | Feminine noun |
  |---|---|---|
  | 3 | *ثلاثة* (thalātha) | *ثلاث* (thalāth) |
  | 4 | *أربعة* (arbaʿa) | *أربع* (arbaʿ) |
  | 5 | *خمسة* (khamsa) | *خمس* (khams) |
  | 6 | *ستة* (sitta) | *ست* (sitt) |
  | 7 | *سبعة* (sabʿa) | *سبع* (sabʿ) |
  | 8 | *ثمانية* (thamāniya) | *ثماني* (thamānī) |
  | 9 | *تسعة* (tisʿa) | *تسع* (tisʿ) |
  | 10 | *عشرة* (ʿashara) | *عشر* (ʿashr) |

  The agreement is reversed. The form with *ة*, said -at before the noun, counts **masculine** things: *ثلاثة كتب* (thalāthat kutub), "three books", but *ثلاث سيارات* (thalāth sayyārāt), "three cars".

  **Watch out:** go by the gender of the singular, but use the plural. *ثلاثة كتاب* is wrong.
tip: From Egypt eastwards, prices are often written with the digits *٠١٢٣٤٥٦٧٨٩*. The circle *٥* is five and the dot *٠* is zero. Numbers run from left to right, so *١٥* is fifteen.
vocabulary:
  - وَاحِد = one = wāḥid
  - وَاحِدَة = one (feminine) = wāḥida
  - ثَلَاثَة = three (masculine nouns) = thalātha
  - ثَلَاث = three (feminine nouns) = thalāth
  - أَرْبَعَة = four (masculine nouns) = arbaʿa
  - أَرْبَع = four (feminine nouns) = arbaʿ
  - خَمْسَة = five (masculine nouns) = khamsa
  - خَمْس = five (feminine nouns) = khams
  - سِتَّة = six (masculine nouns) = sitta
  - سِتّ = six (feminine nouns) = sitt
  - سَبْعَة = seven (masculine nouns) = sabʿa
  - سَبْع = seven (feminine nouns) = sabʿ
  - عَشَرَة = ten (masculine nouns) = ʿashara
  - عَشْر = ten (feminine nouns) = ʿashr
  - يَوْم = day = yawm
  - أَيَّام = days = ayyām
  - سَاعَة = hour = sāʿa
  - سَاعَات = hours = sāʿāt
  - غُرَف = rooms = ghuraf
  - الْأُسْبُوع = the week = al-usbūʿ
examples:
  - <عندها|at her|place> <ثلاثة أولاد|three children|subject>. = She has three children. = ʿindahā thalāthat awlād.
  - <أعمل|I work|verb> <ثماني ساعات|eight hours|time>. = I work eight hours. = aʿmal thamānī sāʿāt.
exercises:
  three-books:
    choice: عندي ثلاثة ___. = I have three books. = ʿindī thalāthat ___.
    answer: كُتُب
    wrong: كِتَاب | كِتَابًا
    why: The numbers from three to ten take a plural, here *كتب* (kutub).
  four-rooms:
    choice: في البيت ___ غرف. = There are four rooms in the house. = fī l-bayt ___ ghuraf.
    answer: أَرْبَع
    wrong: أَرْبَعَة | سَبْعَة
    why: The singular *غرفة* (ghurfa) is feminine, so the number has no *ة*.
  seven-days:
    choice: في الأسبوع ___ أيام. = There are seven days in a week. = fī l-usbūʿ ___ ayyām.
    answer: سَبْعَة
    wrong: سَبْع | سِتّ
    why: The singular *يوم* (yawm) is masculine, so the number takes *ة*.
  one-car:
    choice: عندنا سيارة ___. = We have one car. = ʿindanā sayyāra ___.
    answer: وَاحِدَة
    wrong: وَاحِد | ثَلَاث
    why: "\"One\" follows its noun and agrees in the ordinary way, feminine with feminine."
  ten-students:
    gap: في الغرفة ___ طلاب. = There are ten students in the room. = fī l-ghurfa ___ ṭullāb.
    answer: عَشَرَة
    wrong: عَشْر | خَمْس
    why: A *طالب* (ṭālib) is masculine, so "ten" is the form with *ة*.
  six-hours:
    gap: أدرس ست ___. = I study for six hours. = adrus sitt ___.
    answer: سَاعَات
    wrong: سَاعَة | أَيَّام
    why: After "six", *ساعة* (sāʿa) must be plural.
  five-cars:
    gap: أمام الفندق ___ سيارات. = There are five cars in front of the hotel. = amāma l-funduq ___ sayyārāt.
    answer: خَمْس
    wrong: خَمْسَة | سِتَّة
    why: A car is feminine, so use the short form *خمس* (khams).
  want-three-rooms:
    order: I want three rooms.
    answer: أُرِيد ثَلَاث غُرَف.
    wrong: ثَلَاثَة
    why: The number comes before the noun and drops *ة* because a room is feminine.
  one-question:
    order: I have one question.
    answer: عِنْدِي سُؤَال وَاحِد.
    wrong: وَاحِدَة
    why: Unlike the higher numbers, *واحد* (wāḥid) comes after its noun.
  five-days:
    translate: five days
    answer: خَمْسَة أَيَّام
    wrong: خَمْس | يَوْم
    why: A day is masculine, so the number has *ة*, and the noun is plural.
  four-houses:
    translate: He has four houses.
    answer: (/هُوَ) (عِنْدَهُ/لديه/له/يملك/يمتلك) أَرْبَعَة (بُيُوت/منازل).
    wrong: أَرْبَع | بَيْت
    why: Go by the masculine singular *بيت* (bayt), which calls for *أربعة* (arbaʿa).
  ten-hours:
    translate: I work ten hours.
    answer: (/أَنَا) أَعْمَل (عَشْر/لِعَشْر/لمدة عَشْر/مدة عَشْر) سَاعَات.
    wrong: عَشَرَة | سَاعَة
    why: An hour is feminine, so "ten" is *عشر* (ʿashr), followed by the plural.
