import getPort from 'get-port';
import which from 'which';

export function requireProgram(name: string, advice: string): string {
  const programPath = which.sync(name, { nothrow: true });
  if (!programPath) throw new Error(`"${name}" is not on PATH. ${advice}`);
  return programPath;
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [purpose, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new Error(
        `Port ${port} (${purpose}) is in use. Stop the program that holds it and try again.`,
      );
    }
  }
}

export function findChromium(): string {
  const candidates = ['chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  return (
    process.env.CHROMIUM_PATH ||
    candidates.find(Boolean) ||
    requireProgram('chromium', 'Install it or set CHROMIUM_PATH.')
  );
}
