// Exports the production iOS and Android bundles and fails if either holds a module from dev/.
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const appDirectory = fileURLToPath(new URL('../app', import.meta.url));
const outputDirectory = join(appDirectory, 'dist');
const platforms = ['ios', 'android'];
const devModulePattern = /^(\/|(\.\.\/)*)(dev|e2e|bench)\/|@ashore\/dev/;

const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
execFileSync('npx', ['expo', 'export', '--source-maps', ...platformOptions], {
  cwd: appDirectory,
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: 'https://ashore.example', ...process.env },
});

for (const platform of platforms) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const mapFile = join(bundleDirectory, mapName);
  const { sources } = JSON.parse(readFileSync(mapFile, 'utf8'));
  const devModules = sources.filter((source) => devModulePattern.test(source));
  if (devModules.length > 0) {
    throw new Error(`The ${platform} bundle holds development modules: ${devModules.join(', ')}`);
  }
  const byteCount = statSync(mapFile.replace(/\.map$/, '')).size;
  console.log(`${platform}: ${sources.length} modules, ${byteCount} bytes, none from dev/`);
}
