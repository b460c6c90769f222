/** Exports the production bundles for Android and iOS, and fails if one holds unneeded code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE = /^\/?dev\/|node_modules\/(maplibre-gl|react-native-web)\//;
// react-native-paper bundles a 1.3 MB Material icon font whenever a package that has it is installed.
const MATERIAL_ICON_SOURCE = /(MaterialCommunityIcons|MaterialDesignIcons)\.ttf$/;

// React Native ships no Hermes compiler for Linux on Arm.
const bytecodeOptions =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);

execFileSync('expo', ['export', '--source-maps', ...platformOptions, ...bytecodeOptions], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

for (const platform of PLATFORMS) {
  const directory = path.join('dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!sourceMapName) {
    throw new Error(`No source map in ${directory}`);
  }
  const sourceMapPath = path.join(directory, sourceMapName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const unneededSources = sources.filter(
    (source) => DEVELOPMENT_SOURCE.test(source) || MATERIAL_ICON_SOURCE.test(source),
  );
  if (unneededSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unneededSources.join(', ')}`);
  }
  const megabytes = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}
