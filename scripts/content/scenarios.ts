import { z } from 'zod';

import { levelSchema } from '@/types/language';
import { FREE_SCENARIO_ID, type DialogueLine, type Scenario } from '@/types/pack';

import { parseSentence } from './notation';
import { createId, readKindKey, readYaml, slugSchema, textSchema, type PackSource } from './source';

const GOAL_COUNT = 3;

const scenarioSchema = z.strictObject({
  level: levelSchema,
  title: textSchema,
  setting: textSchema,
  partner: z.strictObject({ name: textSchema, role: textSchema }),
  goals: z.record(slugSchema, textSchema).default({}),
  phrases: z.array(textSchema).min(4).max(6),
  dialogue: z.array(z.looseObject({ goal: slugSchema.optional() })).min(10),
});

function checkGoals(scenario: Scenario): void {
  const goalIds = scenario.goals.map((goal) => goal.id);
  const expectedCount = scenario.id === FREE_SCENARIO_ID ? 0 : GOAL_COUNT;
  if (goalIds.length !== expectedCount) {
    throw new Error(`${goalIds.length} goals; expected ${expectedCount}`);
  }
  const metIds = scenario.dialogue.flatMap(
    (line) => (line.role === 'learner' && line.goalId) || [],
  );
  const unknownId = metIds.find((id) => !goalIds.includes(id));
  if (unknownId) throw new Error(`the dialogue names the unknown goal "${unknownId}"`);
  const unmetId = goalIds.find((id) => !metIds.includes(id));
  if (unmetId) throw new Error(`no learner line meets the goal "${unmetId}"`);
}

export function compileScenario(source: PackSource, slug: string): Scenario | undefined {
  const { language, problems } = source;
  const file = `scenarios/${slug}.yaml`;
  const entry = readYaml(source, file, scenarioSchema);
  if (!entry) return undefined;

  const dialogue = entry.dialogue.flatMap(
    ({ goal, ...line }, index) =>
      problems.attempt(`${file}: dialogue line ${index + 1}`, (): DialogueLine => {
        const [role, value] = readKindKey(line, [index % 2 === 0 ? 'partner' : 'learner']);
        return { ...parseSentence(value, language), role, goalId: goal };
      }) ?? [],
  );
  const scenario: Scenario = {
    ...entry,
    id: slug === FREE_SCENARIO_ID ? slug : createId(source, slug),
    goals: Object.entries(entry.goals).map(([id, text]) => ({ id, text })),
    phrases: entry.phrases.flatMap(
      (value) => problems.attempt(`${file}: phrases`, () => parseSentence(value, language)) ?? [],
    ),
    dialogue,
  };
  problems.attempt(`${file}: goals`, () => checkGoals(scenario));
  return scenario;
}
