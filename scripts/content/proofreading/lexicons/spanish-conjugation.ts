import { removeAccents } from '@/rules/orthography';
import type { Lexicon } from '@/scripts/content/proofreading/lexicon';
import { splitWords } from '@/scripts/content/proofreading/notation';
import { KEY_SEPARATOR } from '@/types/proofreading';

const PERSONS = ['yo', 'tu', 'el', 'nosotros', 'ellos'];
const TENSES = ['present', 'preterite', 'imperfect', 'future', 'conditional'] as const;

/** The forms of each tense, in the order of `PERSONS`. */
type Conjugation = Record<(typeof TENSES)[number], string[]>;

/** Tenses that `deriveConjugation` cannot tell from the dictionary's forms. */
const IRREGULAR_TENSES: Record<string, Partial<Conjugation>> = {
  ser: {
    present: splitWords('soy eres es somos son'),
    preterite: splitWords('fui fuiste fue fuimos fueron'),
    imperfect: splitWords('era eras era éramos eran'),
  },
  ir: {
    present: splitWords('voy vas va vamos van'),
    preterite: splitWords('fui fuiste fue fuimos fueron'),
    imperfect: splitWords('iba ibas iba íbamos iban'),
  },
  estar: {
    present: splitWords('estoy estás está estamos están'),
    preterite: splitWords('estuve estuviste estuvo estuvimos estuvieron'),
  },
  dar: {
    present: splitWords('doy das da damos dan'),
    preterite: splitWords('di diste dio dimos dieron'),
  },
  ver: {
    present: splitWords('veo ves ve vemos ven'),
    preterite: splitWords('vi viste vio vimos vieron'),
    imperfect: splitWords('veía veías veía veíamos veían'),
  },
  hacer: {
    present: splitWords('hago haces hace hacemos hacen'),
    preterite: splitWords('hice hiciste hizo hicimos hicieron'),
    ...conjugateFutureStem('har'),
  },
  decir: {
    present: splitWords('digo dices dice decimos dicen'),
    preterite: splitWords('dije dijiste dijo dijimos dijeron'),
    ...conjugateFutureStem('dir'),
  },
  poder: {
    present: splitWords('puedo puedes puede podemos pueden'),
    preterite: splitWords('pude pudiste pudo pudimos pudieron'),
    ...conjugateFutureStem('podr'),
  },
  saber: {
    present: splitWords('sé sabes sabe sabemos saben'),
    preterite: splitWords('supe supiste supo supimos supieron'),
    ...conjugateFutureStem('sabr'),
  },
  jugar: {
    present: splitWords('juego juegas juega jugamos juegan'),
    preterite: splitWords('jugué jugaste jugó jugamos jugaron'),
  },
};

function appendEndings(stem: string, endings: string): string[] {
  return splitWords(endings).map((ending) => stem + ending);
}

function conjugateFutureStem(stem: string): Pick<Conjugation, 'future' | 'conditional'> {
  return {
    future: appendEndings(stem, 'é ás á emos án'),
    conditional: appendEndings(stem, 'ía ías ía íamos ían'),
  };
}

function conjugateRegularly(infinitive: string): Conjugation {
  const stem = infinitive.slice(0, -2);
  const isArVerb = infinitive.endsWith('ar');
  return {
    present: appendEndings(stem, isArVerb ? 'o as a amos an' : `o es e ${infinitive.at(-2)}mos en`),
    preterite: appendEndings(stem, isArVerb ? 'é aste ó amos aron' : 'í iste ió imos ieron'),
    imperfect: appendEndings(stem, isArVerb ? 'aba abas aba ábamos aban' : 'ía ías ía íamos ían'),
    ...conjugateFutureStem(infinitive),
  };
}

/** The dictionary does not label `forms`, so each stem is read from the shortest with an ending. */
function deriveConjugation(infinitive: string, forms: string[]): Conjugation | undefined {
  const formsByLength = [...forms].sort((first, second) => first.length - second.length);
  const findForm = (ending: RegExp): string =>
    formsByLength.find((form) => ending.test(form)) ?? '';
  const regular = conjugateRegularly(infinitive);
  const isArVerb = infinitive.endsWith('ar');
  const thirdPerson = findForm(isArVerb ? /as$/ : /es$/).slice(0, -1);
  // A longer match is a subjunctive: the verb's present has entries of its own.
  if (thirdPerson.length > infinitive.length) return undefined;
  const preteriteStem = findForm(/steis$/).replace(/steis$/, '');
  // A strong preterite stresses its stem: tuve, tuvo.
  const strongStem = preteriteStem.slice(0, -1);
  const isStrong = findForm(/ó$/) === '';
  const conjugation: Conjugation = {
    present: [
      isStrong ? findForm(/(g|zc|er)o$/) : findForm(/o$/),
      `${thirdPerson}s`,
      thirdPerson,
      `${infinitive.slice(0, -1)}mos`,
      `${thirdPerson}n`,
    ],
    preterite: [
      isStrong ? `${strongStem}e` : findForm(isArVerb ? /é$/ : /í$/),
      `${preteriteStem}ste`,
      isStrong ? `${strongStem}o` : findForm(/ó$/),
      `${preteriteStem}mos`,
      findForm(/ron$/),
    ],
    imperfect: regular.imperfect,
    ...conjugateFutureStem(findForm(/rán$/).replace(/án$/, '')),
  };
  const derivedForms = Object.values(conjugation).flat();
  return derivedForms.every((form) => forms.includes(form)) ? conjugation : undefined;
}

function conjugateVerb(infinitive: string, forms: string[]): Conjugation | undefined {
  const irregularTenses = IRREGULAR_TENSES[infinitive];
  return irregularTenses
    ? { ...conjugateRegularly(infinitive), ...irregularTenses }
    : deriveConjugation(infinitive, forms);
}

/** Maps the forms that regular endings make of `modelInfinitive` to those of `conjugation`. */
function listRegularizations(
  modelInfinitive: string,
  conjugation: Conjugation,
  tense: keyof Conjugation,
): [string, string][] {
  return conjugateRegularly(modelInfinitive)[tense].map((form, index) => [
    form,
    conjugation[tense][index] ?? form,
  ]);
}

/**
 * Adds the indicative of `infinitive`, and returns its forms. A tense is identified by its last
 * form, so `lexicon.conjugate(lexicon.tense-id(form), person)` changes only the person.
 */
export function addConjugation(
  lexicon: Lexicon,
  infinitive: string,
  dictionaryForms: string[],
  isWord: (spelling: string) => boolean,
): string[] {
  const conjugation = conjugateVerb(infinitive, dictionaryForms);
  if (!conjugation) return [];
  // Learners also extend a stem change to the other forms: quieremos.
  const [, , thirdPerson = ''] = conjugation.present;
  const modelInfinitives = [infinitive, thirdPerson.slice(0, -1) + infinitive.slice(-2)];
  for (const tense of TENSES) {
    const forms = conjugation[tense];
    const tenseId = forms.at(-1) ?? '';
    lexicon.addWords(`lexicon.${tense}`, forms);
    forms.forEach((form, index) => {
      lexicon.addWords(`lexicon.${PERSONS[index]}`, [form]);
      lexicon.addEntries('lexicon.tense-id', [[form, tenseId]]);
      lexicon.addEntries('lexicon.conjugate', [[tenseId + KEY_SEPARATOR + PERSONS[index], form]]);
      lexicon.addEntries('lexicon.lemma', [[form, infinitive]]);
    });
    lexicon.addEntries(
      `lexicon.regularized-${tense}`,
      modelInfinitives
        .flatMap((modelInfinitive) => listRegularizations(modelInfinitive, conjugation, tense))
        .filter(([spelling, form]) => !isWord(spelling) && spelling !== removeAccents(form)),
    );
  }
  return Object.values(conjugation).flat();
}
