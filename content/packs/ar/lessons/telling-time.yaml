title: Telling the time
note: |
  **Unlike English**, Arabic tells the time with ordinal numbers. Three o'clock is "the third hour": *الساعة الثالثة* (as-sāʿa ath-thālitha). Since *ساعة* is feminine, so is the number.

  | Hours | Arabic | Reading |
  |---|---|---|
  | 1 | *الواحدة* | al-wāḥida |
  | 2 | *الثانية* | ath-thāniya |
  | 3 | *الثالثة* | ath-thālitha |
  | 4 | *الرابعة* | ar-rābiʿa |
  | 5 | *الخامسة* | al-khāmisa |
  | 6 | *السادسة* | as-sādisa |
  | 7 | *السابعة* | as-sābiʿa |
  | 8 | *الثامنة* | ath-thāmina |
  | 9 | *التاسعة* | at-tāsiʿa |
  | 10 | *العاشرة* | al-ʿāshira |
  | 11 | *الحادية عشرة* | al-ḥādiyata ʿashra |
  | 12 | *الثانية عشرة* | ath-thāniyata ʿashra |

  Only one o'clock uses the plain number. Ask with *كم الساعة؟*, and use *في* for "at". The word *الساعة* can be dropped from the answer.

  Add *والنصف* for half past, *والربع* for quarter past, *والثلث*, "and the third", for twenty past, and *إلا ربعًا* for quarter to. The word *و* (wa-), "and", is always joined to the next word.

  **Watch out:** *ثلاث ساعات* means "three hours", not three o'clock.
vocabulary:
  - كَمْ = how much, how many = kam
  - السَّاعَة = the hour, o'clock = as-sāʿa
  - وَالنِّصْف = half past = wa-n-niṣf
  - وَالرُّبْع = quarter past = wa-r-rubʿ
  - وَالثُّلُث = twenty past = wa-th-thuluth
  - إِلَّا = less, except = illā
  - صَبَاحًا = in the morning = ṣabāḥan
  - مَسَاءً = in the evening = masāʾan
  - يَبْدَأ = he begins, it begins = yabdaʾ
  - الْقِطَار = the train = al-qiṭār
examples:
  - <الساعة|the hour|subject> <الخامسة والنصف|the fifth and the half|complement>. = It's half past five. = as-sāʿa al-khāmisa wa-n-niṣf.
  - <الدرس|the lesson|subject> <يبدأ|begins|verb> <في التاسعة صباحًا|at the ninth in the morning|time>. = The lesson begins at nine in the morning. = ad-dars yabdaʾ fī t-tāsiʿa ṣabāḥan.
exercises:
  four-oclock:
    choice: الساعة ___. = It is four o'clock. = as-sāʿa ___.
    answer: الرابعة
    wrong: أربع | الرابع
    why: Four o'clock is "the fourth hour", with a feminine ordinal.
  ask-time:
    choice: ___ الساعة؟ = What time is it? = ___ as-sāʿa?
    answer: كم
    wrong: متى | كيف
    why: Arabic asks "how much is the hour?", with *كم*.
  one-oclock:
    choice: الساعة ___. = It is one o'clock. = as-sāʿa ___.
    answer: الواحدة
    wrong: الواحد | الثانية
    why: One o'clock uses the plain number, made feminine and definite.
  twenty-past:
    choice: الساعة السابعة ___. = It is twenty past seven. = as-sāʿa as-sābiʿa ___.
    answer: والثلث
    wrong: والربع | والنصف
    why: Twenty minutes are a third of an hour, *الثلث*.
  train-at-six:
    gap: القطار في الساعة ___. = The train is at six o'clock. = al-qiṭār fī s-sāʿa ___.
    answer: السادسة
    wrong: ستة | السابعة
    why: "\"Sixth\" is *السادسة*, with consonants that differ from those of *ستة*."
  half-past-eight:
    gap: الساعة الثامنة ___. = It is half past eight. = as-sāʿa ath-thāmina ___.
    answer: والنصف | ونصف
    wrong: والربع | والثلث
    why: Half past is "and the half", written as one word.
  quarter-to-ten:
    gap: الساعة العاشرة ___ ربعًا. = It is quarter to ten. = as-sāʿa al-ʿāshira ___ rubʿan.
    answer: إلا
    wrong: إلى | في
    why: Arabic subtracts the quarter with *إلا*, "less", instead of saying "to".
  quarter-past-two:
    order: It is quarter past two.
    answer: الساعة الثانية والربع.
    wrong: ساعتان
    why: The hour comes first and the quarter is added after it.
  begin-at-seven:
    order: We begin at seven in the evening.
    answer: نبدأ في السابعة مساءً. | في السابعة مساءً نبدأ. | نبدأ مساءً في السابعة.
    wrong: صباحًا
    why: "\"At\" is *في*, and *مساءً* follows the hour."
  three-oclock:
    translate: It is three o'clock.
    answer: (/إنها) الساعة (/الآن) الثالثة. | إنها الثالثة. | الآن الساعة الثالثة. | الثالثة.
    wrong: ثلاث | ساعات
    why: Use the ordinal *الثالثة*. The plain number would count three hours.
  at-five:
    translate: at five o'clock
    answer: (في/عند) (الساعة) الخامسة | الساعةَ الخامسةَ
    wrong: خمس | على
    why: "\"At\" a time is *في*, followed by \"the fifth hour\"."
  half-past-nine:
    translate: It is half past nine.
    answer: (/إنها) الساعة (/الآن) التاسعة (والنصف/ونصف). | (إنها/الآن الساعة/) التاسعة (والنصف/ونصف).
    wrong: تسعة | بعد
    why: Name the ninth hour first, then add *والنصف*.
