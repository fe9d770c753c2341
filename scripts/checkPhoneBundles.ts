/** Fails when an exported phone bundle holds a module from dev/, test/ or server/. Reads the source maps. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const FORBIDDEN_SOURCE = /^\/?(dev|test|server)\/|\.test\.tsx?$/;

const exportDirectory = process.argv[2] ?? 'dist';

for (const platform of ['ios', 'android']) {
  const bundleDirectory = join(exportDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${bundleDirectory} has no source map. Export with --source-maps.`);

  const mapPath = join(bundleDirectory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  if (!sources.includes('/index.ts'))
    throw new Error(`${mapPath} does not list sources relative to the project.`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}.`);

  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB`);
}
