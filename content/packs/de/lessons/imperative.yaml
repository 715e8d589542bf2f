title: Requests and instructions
note: |
  German has three words for "you", so it has three ways of telling someone what to do. The verb comes first in all of them.

  | To | How to form it | Example |
  |---|---|---|
  | *Sie* | verb, then *Sie* | *Kommen Sie!* |
  | *ihr* | the *ihr* form alone | *Kommt!* |
  | *du* | the *du* form without *-st* | *Komm!* |

  In the *du* command, a change from *e* to *i* or *ie* stays: *Sprich! Nimm! Lies!* An added umlaut goes: *Fahr! Schlaf!* Stems in *-s* keep the *s*, as in *Lies!*, and stems in *-t* keep their *e*: *Warte!* The verb *sein* is irregular: *sei, seid, seien Sie*.

  A separable prefix moves to the end as usual: *Ruf mich an!* For "don't", just add *nicht*: *Warte nicht!* Adding *bitte* turns a command into an ordinary polite request.

  **Watch out:** English always drops "you". German drops *du* and *ihr*, but *Sie* must stay.
vocabulary:
  - warten = to wait
  - langsam = slow, slowly
  - leise = quiet, quietly
  - geradeaus = straight on
  - nach links = to the left
  - nach rechts = to the right
examples:
  - <Gehen|go|verb> <Sie|you|subject> <nach rechts|to the right|place>! = Go right!
  - <Ruf|call|verb> <mich|me|object> <bitte|please|expression> <morgen|tomorrow|time> <an|up|verb>! = Please call me tomorrow!
exercises:
  polite-go:
    choice: ___ geradeaus! = Go straight on! (polite)
    answer: Gehen Sie
    wrong: Geht Sie | Gehst
    why: The polite command is the *-en* form followed by *Sie*.
  take-bus:
    choice: Paul, ___ den Bus! = Paul, take the bus!
    answer: nimm
    wrong: nehm | nimmst
    why: Take *-st* off *du nimmst*. The changed vowel stays.
  drive-slowly:
    choice: Anna, ___ bitte langsam! = Anna, please drive slowly!
    answer: fahr
    wrong: fährst | fährt
    why: The *du* command loses both the *-st* and the umlaut.
  children-quiet:
    choice: Kinder, ___ leise! = Children, be quiet!
    answer: seid
    wrong: sei | sind
    why: Several children are *ihr*, so use the *ihr* form without its pronoun.
  read-book:
    gap: ___ das Buch! = Read the book! (to one friend)
    answer: Lies
    why: The *ie* of *du liest* stays in the command.
  come-along:
    gap: ___ bitte mit! = Please come along! (to two friends)
    answer: Kommt
    why: Two friends get the *ihr* form, ending in *-t*.
  sleep-well:
    gap: ___ gut! = Sleep well! (to one friend)
    answer: Schlaf | Schlafe
    why: The umlaut of *du schläfst* disappears in the command.
  drive-left:
    order: Drive to the left! (polite)
    answer: Fahren Sie nach links!
    wrong: rechts
    why: The verb comes first and *Sie* directly after it.
  call-mother:
    order: Call your mother!
    answer: Ruf deine Mutter an!
    wrong: Rufst
    why: The bare stem opens the command and the prefix ends it.
  wait-here:
    translate: Wait here! (polite)
    answer: Warten Sie hier! | Warten Sie bitte hier! | Bitte warten Sie hier! | Warten Sie hier, bitte! | Bitte, warten Sie hier!
    why: The polite command must keep its *Sie*.
  speak-slowly:
    translate: Please speak slowly! (to one friend)
    answer: Sprich bitte langsam! | Bitte (sprich/rede) langsam! | (Sprich/Rede) langsam, bitte! | Rede bitte langsam! | Bitte, (sprich/rede) langsam!
    why: The command comes from *du sprichst*, so it keeps the *i*.
  get-up:
    translate: Get up! (to one friend)
    answer: (Steh/Stehe) auf!
    why: Drop *du* and *-st* from *du stehst auf*.
