# Short vowels are optional, so patterns and replacements are written without them.
ignoredCharacters: "\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652\u0670"

# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - « ... »

sets:
  feminine-noun: سيارة مدرسة مدينة غرفة جامعة حديقة شقة حقيبة طاولة بنت قهوة لغة شركة قرية مكتبة صورة قطة
  masculine-noun: بيت كتاب قلم باب ولد مطعم فندق مكتب هاتف قميص كلب مطبخ شارع مطار متحف
  adjective: كبير صغير جديد قديم جميل طويل قصير لذيذ سهل صعب رخيص سريع نظيف
  # Heads and owners that form a possessive phrase, and that no sentence puts side by side.
  part: باب مفتاح نافذة سقف عنوان
  whole: بيت غرفة سيارة مدرسة فندق مكتب شقة
  thing-plural: كتب بيوت سيارات أقلام أبواب مدن غرف مدارس مطاعم فنادق شوارع
  role: طالب طالبة معلم معلمة مدرس طبيب طبيبة مهندس مهندسة
  possessed-by-her: { matching: ها$ }
  present-stem: كتب ذهب درس عمل سكن شرب قرأ حب ريد تكلم عرف فهم لعب

tables:
  plural: كتاب>كتب قلم>أقلام بيت>بيوت ولد>أولاد يوم>أيام باب>أبواب طالب>طلاب رجل>رجال
  feminine-plural: سيارة>سيارات ساعة>ساعات سنة>سنوات بنت>بنات غرفة>غرف دقيقة>دقائق
  jussive: ذهبت>أذهب كتبت>أكتب درست>أدرس شربت>أشرب أكلت>آكل فهمت>أفهم ذهبنا>نذهب كتبنا>نكتب درسنا>ندرس أكلنا>نأكل فهمنا>نفهم

patterns:
  clause-end: $/،/,/جدا
  phrase-start: ^/هذه/هذا/عندي/لدي/هي/هو/أريد

rules:
  feminine-adjective:
    pattern:
      - '@phrase-start {noun: feminine-noun} [{adjective}] @clause-end'
      - '^ ال{noun: feminine-noun} [(ال){adjective}] @clause-end'
    replacement: '{old}ة'
    reason: '*{noun}* is feminine, so its adjective is *{new}*.'
    lesson: adjectives
    wrong: عندي سيارة كبير. → عندي سيارة كبيرة.
    right: باب السيارة كبير. | هذا باب سيارة كبير. | قلت «عندي سيارة كبير جدا» بالخطأ.

  masculine-adjective:
    pattern:
      - '@phrase-start {noun: masculine-noun} [{adjective}ة] @clause-end'
      - '^ ال{noun: masculine-noun} [{adjective}ة] @clause-end'
    replacement: '{adjective}'
    reason: '*{noun}* is masculine, so its adjective is *{new}*.'
    lesson: adjectives
    wrong: البيت كبيرة. → البيت كبير.
    right: حديقة البيت كبيرة.

  feminine-demonstrative:
    pattern: '^ [هذا] (ال){noun: feminine-noun} ($/(ال){adjective}(ة))'
    replacement: هذه
    reason: '*{noun}* is feminine, so "this" is *هذه*.'
    lesson: this-and-that
    wrong: هذا سيارة. → هذه سيارة.
    right: هذا بيت.

  masculine-demonstrative:
    pattern: '^ [هذه] (ال){noun: masculine-noun} ($/(ال){adjective})'
    replacement: هذا
    reason: '*{noun}* is masculine, so "this" is *هذا*.'
    lesson: this-and-that
    wrong: هذه كتاب. → هذا كتاب.
    right: هذه كتب.

  definite-adjective:
    pattern: '^ (أنا) (أسكن/أعيش/أعمل) في ال{noun: masculine-noun} [{adjective}] $'
    replacement: ال{adjective}
    reason: '*ال{noun}* is definite, so its adjective is definite too: *{new}*.'
    lesson: definite-article
    wrong: أسكن في البيت كبير. → أسكن في البيت الكبير.
    right: البيت كبير. | المطبخ في البيت كبير.

  idafa:
    pattern: '(^/هذا/هذه/أين) [ال{noun: part}] ال{whole}'
    unless: العنوان
    replacement: '{noun}'
    reason: 'The first noun of a possessive phrase takes no article: *{noun} ال{whole}*.'
    lesson: idafa
    wrong: الباب البيت كبير. → باب البيت كبير.
    right: فتح المفتاح الغرفة.

  non-human-plural:
    pattern: '@phrase-start (ال){noun: thing-plural} [{article = ال/}{adjective = كثير/جميل/جديد/كبير/صغير/قديم}(ون/ين)] @clause-end'
    unless:
      - '{thing-plural} (ال)كثيرين'
      - ^ كتب
    replacement: '{article}{adjective}ة'
    reason: '*{noun}* is a plural of things, so its adjective is feminine singular: *{new}*.'
    lesson: non-human-plurals
    wrong: عندي كتب كثيرون. → عندي كتب كثيرة.
    right: كتب كثيرون عن هذا. | أصحاب السيارات كثيرون. | كتب كثيرون، وقرأ قليلون.

  present-be:
    pattern: '^ [أنا أكون] {role} $'
    replacement: أنا
    reason: 'The present needs no verb for "am": *أنا {role}*.'
    lesson: pronouns
    wrong: أنا أكون طالب. → أنا طالب.
    right: أريد أن أكون طالبا.

  verb-with-she:
    pattern: '^ هي (لا) [ي{stem: present-stem}]'
    unless:
      - ي{present-stem} ... {possessed-by-her}
      - ي{present-stem} (أحد/الجميع/الناس)
    replacement: ت{stem}
    reason: With *هي* the verb is *{new}*.
    lesson: present-singular
    wrong: هي يكتب. → هي تكتب.
    right: هي يعمل أبوها هنا. | هي لا يعرف أحد أين ذهبت.

  verb-with-i:
    pattern: '^ أنا (لا) [ي{stem: present-stem}] ($/في/إلى)'
    replacement: أ{stem}
    reason: With *أنا* the verb is *{new}*.
    lesson: present-singular
    wrong: أنا يسكن في عمان. → أنا أسكن في عمان.
    right: أنا يعمل أبي هنا.

  plural-after-number:
    pattern: '(^/عندي/لدي/أريد/اشتريت/قرأت) {number = ثلاثة/أربعة/خمسة/ستة/سبعة/ثمانية/تسعة/عشرة} [{plural}] ($/،)'
    replacement: '{plural(old)}'
    reason: 'Numbers from three to ten take a plural: *{number} {new}*.'
    lesson: numbers-to-ten
    wrong: عندي ثلاثة كتاب. → عندي ثلاثة كتب.
    right: عندي ثلاثة عشر كتابا. | حضر ثلاثة كتاب.

  feminine-plural-after-number:
    pattern: '(^/عندي/لدي/أريد/منذ/بعد/قبل) {number = ثلاث/أربع/ست/ثماني} [{feminine-plural}] ($/،)'
    replacement: '{feminine-plural(old)}'
    reason: 'Numbers from three to ten take a plural: *{number} {new}*.'
    lesson: numbers-to-ten
    wrong: عندي ثلاث سيارة. → عندي ثلاث سيارات.
    right: عندي ثلاث عشرة سيارة.

  jussive-after-lam:
    pattern: '^ (أنا/نحن) لم [{jussive}]'
    # In a question, or without the pronoun, the same letters can be lima, "why".
    unless: ['لم ... (؟/?)']
    replacement: '{jussive(old)}'
    reason: '*لم* is followed by the present stem, not the past: *لم {new}*.'
    lesson: negation-with-lam
    wrong: أنا لم ذهبت. → أنا لم أذهب. | أنا لَمْ ذَهَبْتُ → أنا لَمْ أذهب
    right: لم ذهبت؟ | لم ذهبت إلى السوق
