import { z } from 'zod';

import { isAtOrBelow } from '@/rules/level';
import { levelSchema } from '@/types/language';
import { FREE_SCENARIO_ID, type Lesson, type Pack, type Unit } from '@/types/pack';

import { compileLesson } from './lessons';
import { prepareOptionsForDisplay } from './option-display';
import { findDuplicates } from './problems';
import { compileScenario } from './scenarios';
import {
  createId,
  listYamlSlugs,
  readYaml,
  slugSchema,
  textSchema,
  type PackSource,
} from './source';
import { compileWords } from './words';

const COURSE_FILE = 'course.yaml';

const courseSchema = z.strictObject({
  version: z.coerce.number().int().positive(),
  partner: z.strictObject({
    variety: textSchema,
    politeness: textSchema,
    typicalErrors: z.array(textSchema),
  }),
  units: z.record(
    slugSchema,
    z.strictObject({ level: levelSchema, title: textSchema, lessons: z.array(slugSchema).min(1) }),
  ),
  scenarios: z.array(slugSchema),
});

function checkListing(source: PackSource, subdirectory: string, listedSlugs: string[]): void {
  for (const slug of findDuplicates(listedSlugs, String)) {
    source.problems.add(`${COURSE_FILE}: ${subdirectory}`, `duplicate id "${slug}"`);
  }
  for (const slug of listYamlSlugs(source, subdirectory)) {
    if (!listedSlugs.includes(slug)) {
      source.problems.add(`${subdirectory}/${slug}.yaml`, `not listed in ${COURSE_FILE}`);
    }
  }
}

function checkUnitOrder(source: PackSource, units: Unit[]): void {
  units.forEach((unit, index) => {
    const previousLevel = units[index - 1]?.level ?? unit.level;
    if (!isAtOrBelow(previousLevel, unit.level)) {
      source.problems.add(`${COURSE_FILE}: ${unit.id}`, `${unit.level} follows ${previousLevel}`);
    }
  });
}

function checkUniqueExercises(source: PackSource, lessons: Lesson[]): void {
  const idPrefixLength = createId(source, '').length;
  const entries = lessons.flatMap((lesson) =>
    lesson.exercises.map((exercise) => ({
      location: `lessons/${lesson.id.slice(idPrefixLength)}.yaml: ${exercise.id.slice(lesson.id.length + 1)}`,
      id: exercise.id,
      question: `${exercise.prompt} → ${exercise.answers[0]}`,
    })),
  );
  for (const { location, id } of findDuplicates(entries, (entry) => entry.id)) {
    source.problems.add(location, `duplicate id "${id}"`);
  }
  for (const { location, question } of findDuplicates(entries, (entry) => entry.question)) {
    source.problems.add(location, `duplicate exercise "${question}"`);
  }
}

/** Compiles one language. The result is complete only when `source.problems` stays empty. */
export function compilePack(source: PackSource): Pack | undefined {
  const course = readYaml(source, COURSE_FILE, courseSchema);
  if (!course) return undefined;

  const syllabus = Object.entries(course.units).flatMap(([unitSlug, { lessons, ...fields }]) => {
    const unit: Unit = { id: createId(source, `unit-${unitSlug}`), ...fields };
    return lessons.map((slug) => ({ slug, unit }));
  });
  const units = [...new Set(syllabus.map(({ unit }) => unit))];
  checkUnitOrder(source, units);
  checkListing(
    source,
    'lessons',
    syllabus.map(({ slug }) => slug),
  );
  checkListing(source, 'scenarios', [...course.scenarios, FREE_SCENARIO_ID]);

  const words = compileWords(source, new Map(syllabus.map(({ slug, unit }) => [slug, unit.level])));
  const lessons = prepareOptionsForDisplay(
    syllabus.flatMap(({ slug, unit }, index) => compileLesson(source, slug, unit, index + 1) ?? []),
    words,
  );
  checkUniqueExercises(source, lessons);

  const scenarios = course.scenarios.flatMap((slug) => compileScenario(source, slug) ?? []);
  const freeScenario = compileScenario(source, FREE_SCENARIO_ID);
  if (!freeScenario) return undefined;
  return {
    version: course.version,
    languageCode: source.language.code,
    partnerGuidance: course.partner,
    units,
    lessons,
    words,
    scenarios,
    freeScenario,
  };
}
