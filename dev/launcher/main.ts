import { DEFAULT_PORTS } from '@/dev/emulator';
import { OWNER_IDENTITY } from '@/dev/test-identity';
import type { ModelSettings } from '@/functions/partner/ModelPartner';
import { formatRestoreCode } from '@/rules/restore-code';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@/scripts/expo-cli';
import { readModelSettings } from '@/scripts/model-settings';
import { ROOT_DIRECTORY } from '@/scripts/paths';

import { startBackend } from './backend';
import { startChild } from './child-process';
import { requireFreePorts } from './prerequisites';

const printOutput = (text: string): boolean => process.stdout.write(text);

function printInstructions({ baseUrl, model }: ModelSettings): void {
  const partnerLines = baseUrl
    ? `The partner is the model "${model}".`
    : `The partner is scripted. To connect any OpenAI-compatible model server, run:
  TUTOR_BASE_URL=http://localhost:11434/v1 TUTOR_MODEL=<name> TUTOR_API_KEY=<key> npm run dev`;
  console.log(`
Verbena is running at http://localhost:${DEFAULT_PORTS.app}
${partnerLines}
The restore code ${formatRestoreCode(OWNER_IDENTITY.restoreCode)} unlocks every language. Ctrl-C stops everything.
`);
}

async function runDevelopmentStack(): Promise<void> {
  const model = readModelSettings();
  if (model.baseUrl && !model.model)
    throw new Error('TUTOR_BASE_URL is set, so TUTOR_MODEL must name a model.');
  await requireFreePorts(DEFAULT_PORTS);
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });

  const backend = await startBackend({
    ports: DEFAULT_PORTS,
    model,
    rebuildsOnChange: true,
    onOutput: printOutput,
  });
  const expo = startChild(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--web', '--localhost', '--port', String(DEFAULT_PORTS.app)],
    {
      cwd: ROOT_DIRECTORY,
      // CI=true would turn Metro's reloading off.
      env: {
        ...EXPO_ENVIRONMENT,
        CI: undefined,
        BROWSER: 'none',
        EXPO_PUBLIC_HAS_MODEL: model.baseUrl ? '1' : '',
      },
      readyPattern: /Waiting on/,
      onOutput: printOutput,
    },
  );
  try {
    await expo.ready;
    printInstructions(model);
    await Promise.race([interrupted, backend.exited, expo.exited]);
  } finally {
    await Promise.all([backend.stop(), expo.stop()]);
  }
}

runDevelopmentStack().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
