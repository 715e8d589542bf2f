title: When the verb comes first
note: |
  **Unlike English**, written Arabic likes to begin with the verb. The order is verb, subject, object: *كتب الطالب رسالة*, "The student wrote a letter." It is the normal order for stories and reports.

  A verb that stands **before** its subject stays **singular**, however many people are acting. It agrees only in gender. A verb **after** its subject agrees in number too.

  | English | Verb first | Subject first |
  |---|---|---|
  | The men students arrived. | *وصل الطلاب* | *الطلاب وصلوا* |
  | The women students arrived. | *وصلت الطالبات* | *الطالبات وصلن* |
  | The boys are playing. | *يلعب الأولاد* | *الأولاد يلعبون* |

  One sentence can show both rules: *دخل الضيوف وجلسوا*, "The guests came in and sat down." The first verb comes before the guests and is singular. The second comes after them and is plural.

  **Watch out:** you will hear *وصلوا الطلاب* in dialects, but it is an error in the standard language.
tip: Arabic newspapers usually put the subject first in a headline, with a present-tense verb. The report underneath then retells it verb first, in the past.
vocabulary:
  - دَخَلَ = he entered = dakhala
  - جَلَسَ = he sat = jalasa
  - الضُّيُوف = the guests = aḍ-ḍuyūf
  - الْأَطْفَال = the children = al-aṭfāl
  - الْبَنَات = the girls = al-banāt
  - الْمُهَنْدِسُون = the engineers = al-muhandisūn
  - ثُمَّ = then = thumma
examples:
  - <شرب|drank|verb> <الضيوف|the guests|subject> <القهوة|the coffee|object>. = The guests drank the coffee. = shariba ḍ-ḍuyūf al-qahwa.
  - <أكل|ate|verb> <الأطفال|the children|subject> <ثم|then|connector> <خرجوا|they went out|verb>. = The children ate and then went out. = akala l-aṭfāl thumma kharajū.
exercises:
  teachers-arrived:
    choice: ___ المعلمون أمس. = The teachers arrived yesterday. = ___ l-muʿallimūn ams.
    answer: وصل
    wrong: وصلوا | وصلت
    why: The verb comes first, so it is singular, and masculine like *المعلمون*.
  girls-went:
    choice: ___ البنات إلى السوق. = The girls went to the market. = ___ al-banāt ilā s-sūq.
    answer: ذهبت
    wrong: ذهبن | ذهبوا
    why: Before a feminine plural subject, use the "she" form.
  guests-sat:
    choice: الضيوف ___ في الحديقة. = The guests sat in the garden. = aḍ-ḍuyūf ___ fī l-ḥadīqa.
    answer: جلسوا
    wrong: جلس | جلسنا
    why: Here the subject comes first, so the verb must be plural.
  engineers-work:
    choice: ___ المهندسون في المطار. = The engineers work at the airport. = ___ al-muhandisūn fī l-maṭār.
    answer: يعمل
    wrong: يعملون | تعمل
    why: The rule holds in the present too, so the opening verb is singular *يعمل*.
  second-verb-plural:
    gap: دخل الطلاب ثم ___. = The students came in and then sat down. = dakhala ṭ-ṭullāb thumma ___.
    answer: جلسوا
    wrong: جلس | جلستم
    why: The second verb comes after the students have been named, so it is plural.
  where-teachers-live:
    gap: أين ___ المعلمون؟ = Where do the teachers live? = ayna ___ al-muʿallimūn?
    answer: يسكن | يعيش | يقيم
    wrong: يسكنون | تسكن
    why: After a question word the verb still precedes its subject, so it stays singular.
  women-study:
    gap: ___ الطالبات العربية. = The women students study Arabic. = ___ aṭ-ṭālibāt al-ʿarabiyya.
    answer: تدرس | تتعلم
    wrong: يدرسن | يدرسون
    why: An opening verb shows gender but not number, so it is *تدرس*.
  children-drank:
    order: The children drank the milk.
    answer: شرب الأطفال الحليب.
    wrong: شربنا
    why: The singular *شرب* can only stand before its plural subject.
  engineers-returned:
    order: The engineers returned from Egypt.
    answer: المهندسون رجعوا من مصر.
    wrong: رجعت
    why: The plural *رجعوا* can only stand after its subject.
  guests-arrived:
    translate: The guests arrived. (verb first)
    answer: وصل الضيوف.
    wrong: وصلوا
    why: With the verb first, the plural is shown by the noun alone.
  girls-went-out:
    translate: The girls went out. (verb first)
    answer: خرجت (البنات/الفتيات).
    wrong: خرجن | خرجوا
    why: The verb takes the feminine -at but stays singular.
  students-understood:
    translate: The students understood the lesson. (men; verb first)
    answer: فهم (الطلاب/الطلبة/التلاميذ) الدرس.
    wrong: فهموا | الطالب
    why: The order is singular verb, plural subject, object.
