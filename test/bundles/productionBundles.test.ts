import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getTestBuildDirectory } from '../../tools/testBuilds';

const NON_PRODUCTION_SOURCE =
  /^\/(dev|test|e2e|tools|bench|evaluation)\/|^\/(app|src|modules)\/.*__tests__\//;
const BROWSER_SOURCE = /^\/(index\.web\.ts|src\/web\/|node_modules\/(@mediapipe|mediabunny|idb)\/)/;
const PHONE_SOURCE =
  /^\/(index\.ts|src\/native\/|modules\/|node_modules\/react-native-vision-camera)/;

function listBuildFiles(buildName: 'web' | 'phone'): string[] {
  const directory = getTestBuildDirectory(buildName);
  const relativePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return relativePaths.map((relativePath) => path.join(directory, relativePath));
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the source files of every bundle of `platform`. Throws if a bundle has no source map. */
function listSources(platform: string): string[] {
  return listBuildFiles(platform === 'web' ? 'web' : 'phone')
    .filter((filePath) => filePath.endsWith('.js') && path.dirname(filePath).endsWith(platform))
    .flatMap((bundlePath) => readJson<{ sources: string[] }>(`${bundlePath}.map`).sources);
}

describe.each([
  { platform: 'web', entry: '/index.web.ts', foreignSource: PHONE_SOURCE },
  { platform: 'android', entry: '/index.ts', foreignSource: BROWSER_SOURCE },
  { platform: 'ios', entry: '/index.ts', foreignSource: BROWSER_SOURCE },
])('the $platform export', ({ platform, entry, foreignSource }) => {
  const sources = listSources(platform);

  it('holds its entry and the screens', () => {
    expect(sources).toEqual(expect.arrayContaining([entry, '/app/session.tsx']));
  });

  it('holds no dev or test file', () => {
    expect(sources.filter((source) => NON_PRODUCTION_SOURCE.test(source))).toEqual([]);
  });

  it("holds none of the other target's adapters and libraries", () => {
    expect(sources.filter((source) => foreignSource.test(source))).toEqual([]);
  });
});

describe("the browser's face model", () => {
  const modelExtensions = ['wasm', 'data', 'binarypb'];

  it('is served with the web export', () => {
    const extensions = listBuildFiles('web').map((filePath) => path.extname(filePath).slice(1));
    expect(extensions).toEqual(expect.arrayContaining(modelExtensions));
  });

  it.each(['android', 'ios'])('is not among the assets of the %s export', (platform) => {
    const { fileMetadata } = readJson<{
      fileMetadata: Record<string, { assets: { ext: string }[] }>;
    }>(path.join(getTestBuildDirectory('phone'), 'metadata.json'));
    const extensions = fileMetadata[platform]!.assets.map((asset) => asset.ext);
    expect(extensions).toContain('ttf');
    expect(extensions.filter((extension) => modelExtensions.includes(extension))).toEqual([]);
  });
});
