title: Adjectives that agree
note: |
  Most adjectives that end in -ā change to match their noun. The same three endings appear all over Hindi grammar, so they are worth learning well.

  | Noun | Ending | Example |
  |---|---|---|
  | Masculine singular | -ā | *बड़ा कमरा* (baṛā kamrā) |
  | Masculine plural or respected | -e | *बड़े कमरे* (baṛe kamre) |
  | Feminine, one or several | -ī | *बड़ी मेज़* (baṛī mez) |

  Adjectives that end in a consonant or a different vowel do not change. Among them are *साफ़* (sāf), "clean", *लाल* (lāl), "red", and *सुंदर* (sundar), "beautiful". A few in -ā are fixed too, such as *बढ़िया* (baṛhiyā), "excellent".

  As in English, an adjective stands before its noun or in the "is" part of the sentence, and it agrees in both places: *अच्छी चाय* (acchī cāy), "good tea", and *चाय अच्छी है* (cāy acchī hai), "the tea is good". Put *बहुत* (bahut) in front for "very".

  **Watch out:** the adjective follows the noun's gender, not its last letter. "Cold water" is *ठंडा पानी* (ṭhaṇḍā pānī), because the noun is masculine. A mixed group of people counts as masculine plural.
vocabulary:
  - बड़ी = big (feminine) = baṛī
  - बड़े = big (masculine plural) = baṛe
  - अच्छी = good (feminine) = acchī
  - अच्छे = good (masculine plural) = acche
  - छोटी = small (feminine) = choṭī
  - छोटे = small (masculine plural) = choṭe
  - ठंडा = cold = ṭhaṇḍā
  - ठंडी = cold (feminine) = ṭhaṇḍī
  - ठंडे = cold (masculine plural) = ṭhaṇḍe
  - साफ़ = clean = sāf
  - लाल = red = lāl
  - सुंदर = beautiful = sundar
  - बहुत = very = bahut
examples:
  - <चाय|tea|subject> <बहुत अच्छी|very good|complement> <है|is|verb>। = The tea is very good. = cāy bahut acchī hai.
  - <ये कमरे|these rooms|subject> <बड़े|big|complement> <हैं|are|verb>। = These rooms are big. = ye kamre baṛe haĩ.
exercises:
  this-book-is-good:
    choice: यह किताब ___ है। = This book is good. = yah kitāb ___ hai.
    answer: अच्छी
    wrong: अच्छा | अच्छे
    why: The noun *किताब* (kitāb) is feminine, so the adjective ends in -ī.
  water-is-cold:
    choice: पानी ___ है। = The water is cold. = pānī ___ hai.
    answer: ठंडा
    wrong: ठंडी | ठंडे
    why: The noun *पानी* (pānī) is masculine despite its last letter.
  bananas-are-small:
    choice: केले ___ हैं। = The bananas are small. = kele ___ haĩ.
    answer: छोटे
    wrong: छोटा | छोटी
    why: A masculine plural noun takes -e.
  car-is-red:
    choice: गाड़ी ___ है। = The car is red. = gāṛī ___ hai.
    answer: लाल
    wrong: लाली | लाले
    why: The adjective *लाल* (lāl) does not end in -ā, so it never changes.
  friends-are-good:
    gap: दोस्त ___ हैं। = The friends are good. (a mixed group) = dost ___ haĩ.
    answer: अच्छे
    wrong: अच्छा | अच्छी
    why: A mixed group counts as masculine plural.
  tables-are-big:
    gap: मेज़ें ___ हैं। = The tables are big. = mezẽ ___ haĩ.
    answer: बड़ी
    wrong: बड़े | बड़ा
    why: The feminine ending stays -ī in the plural.
  my-tea-is-cold:
    gap: मेरी चाय ___ है। = My tea is cold. = merī cāy ___ hai.
    answer: (ठंडी/ठण्डी)
    wrong: ठंडा | ठंडे
    why: Both "my" and "cold" agree with feminine *चाय* (cāy).
  this-city-is-very-big:
    order: This city is very big. (śahar is masculine)
    answer: यह शहर बहुत बड़ा है। | यह बहुत बड़ा शहर है।
    wrong: बड़ी
    why: The noun *शहर* (śahar) is masculine, and *बहुत* (bahut) goes before the adjective.
  my-little-sister-is-here:
    order: My little sister is here.
    answer: मेरी छोटी बहन यहाँ है। | यहाँ मेरी छोटी बहन है।
    wrong: छोटा
    why: The order is "my", adjective, noun, and all three are feminine.
  food-is-very-good:
    translate: The food is very good.
    answer: खाना बहुत (अच्छा/बढ़िया) है।
    wrong: अच्छी
    why: The noun *खाना* (khānā) is masculine singular.
  rooms-are-clean:
    translate: The rooms are clean.
    answer: कमरे (साफ़/साफ) हैं।
    wrong: कमरा | है
    why: The adjective *साफ़* (sāf) stays the same with a plural noun.
  my-car-is-small:
    translate: My car is small.
    answer: मेरी (गाड़ी/कार) छोटी है।
    wrong: मेरा | छोटा
    why: Feminine *गाड़ी* (gāṛī) puts -ī on both "my" and "small".
