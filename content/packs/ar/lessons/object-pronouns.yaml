title: Me, you, him and her as endings
note: |
  **Unlike English**, Arabic attaches an object pronoun to the end of the verb. *أحبها* (uḥibbuhā) is a whole sentence: "I love her." The endings are the ones you use for owners, with one exception.

  | Arabic | Reading | English |
  |---|---|---|
  | *يَعْرِفُنِي* | yaʿrifunī | he knows me |
  | *يَعْرِفُكَ*, *يَعْرِفُكِ* | yaʿrifuka, yaʿrifuki | he knows you |
  | *يَعْرِفُهُ* | yaʿrifuhu | he knows him, it |
  | *يَعْرِفُهَا* | yaʿrifuhā | he knows her, it |
  | *يَعْرِفُنَا* | yaʿrifunā | he knows us |
  | *يَعْرِفُكُمْ* | yaʿrifukum | he knows you all |
  | *يَعْرِفُهُمْ* | yaʿrifuhum | he knows them |

  "It" follows the gender of the noun, and "them" for things is *ـها*.

  Prepositions take endings too: *معه* (maʿahu), "with him"; *منها* (minhā), "from her".

  **Watch out:** on a verb, "me" is *ـني* (-nī), not the plain -ī of "my". And separate pronouns such as *هو* cannot be objects, so *أعرف هو* is wrong.
tip: The greeting *السلام عليكم* (as-salāmu ʿalaykum), "peace be upon you", keeps the plural ending -kum even for one person. The reply turns it round, *وعليكم السلام* (wa-ʿalaykumu s-salām).
vocabulary:
  - يَعْرِف = he knows = yaʿrif
  - يُسَاعِد = he helps = yusāʿid
  - يَسْمَع = he hears = yasmaʿ
  - يَزُور = he visits = yazūr
  - يَقْرَأ = he reads = yaqraʾ
  - صَدِيق = friend = ṣadīq
  - الْآن = now = al-ān
examples:
  - <صديقي|my friend|subject> <يساعدني|helps me|verb>. = My friend helps me. = ṣadīqī yusāʿidunī.
  - <نزورهم|we visit them|verb> <كل أسبوع|every week|time>. = We visit them every week. = nazūruhum kull usbūʿ.
exercises:
  hear-me:
    choice: هل ___؟ = Can you hear me? = hal ___?
    answer: تسمعني
    wrong: تسمعي | أسمعك
    why: On a verb, "me" is -nī, added here to *تسمع*.
  book-it:
    choice: هذا كتاب جميل، وأنا ___ الآن. = This is a lovely book, and I am studying it now. = hādhā kitāb jamīl, wa-anā ___ l-ān.
    answer: أدرسه
    wrong: أدرسها | أدرس هو
    why: A book is masculine, so "it" is the ending -hu.
  keys-them:
    choice: أين المفاتيح؟ ___ الآن. = Where are the keys? I want them now. = ayna l-mafātīḥ? ___ l-ān.
    answer: أريدها
    wrong: أريدهم | أريده
    why: Keys are things, so "them" is the feminine singular -hā.
  teacher-helps-us:
    choice: المعلم ___. = The teacher helps us. = al-muʿallim ___.
    answer: يساعدنا
    wrong: نساعده | يساعدكم
    why: The prefix shows who helps, and the ending -nā shows who is helped.
  i-know-her:
    gap: هذه ليلى. أنا ___. = This is Layla. I know her. = hādhihi Laylā. anā ___.
    answer: أعرفها
    wrong: أعرفه | تعرفني
    why: Add -hā, "her", to *أعرف*.
  work-with-him:
    gap: عمر صديقي، وأعمل ___. = Omar is my friend, and I work with him. = ʿUmar ṣadīqī, wa-aʿmal ___.
    answer: معه
    wrong: معها | هو
    why: The preposition *مع* takes the ending -hu, just as a verb would.
  i-love-you:
    gap: أنا ___. = I love you. (to a woman) = anā ___.
    answer: أُحِبُّكِ
    wrong: أُحِبُّكَ | أُحِبُّهَا
    why: "\"You\" as an object is -ki for a woman."
  mother-visits-us:
    order: My mother visits us every week.
    answer: أمي تزورنا كل أسبوع. | تزورنا أمي كل أسبوع. | كل أسبوع تزورنا أمي. | كل أسبوع أمي تزورنا.
    wrong: نزورها
    why: In *تزورنا*, ta- is the mother and -nā is "us".
  manager-not-know-me:
    order: The manager doesn't know me.
    answer: المدير لا يعرفني. | لا يعرفني المدير. | المدير لا يعرفني أنا.
    wrong: أنا
    why: "\"Me\" is already inside *يعرفني*, so *أنا* is not needed."
  i-know-him:
    translate: I know him.
    answer: (/أنا) أعرفه (/هو).
    wrong: أعرف | هو
    why: The verb and its object make one word, *أعرفه*.
  we-help-them:
    translate: We help them. (a group of men)
    answer: (/نحن) نساعدهم.
    wrong: نساعدها | هم
    why: "\"Them\" for people is -hum, attached to *نساعد*."
  not-hear-you:
    translate: I don't hear you. (to a man)
    answer: (/أنا) لا أَسْمَعُكَ (/أنتَ).
    wrong: أَسْمَع | أنتَ
    why: Attach -ka to *أسمع* and put *لا* in front.
