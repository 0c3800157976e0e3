import fs from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('react-native-vision-camera/package.json'));
const SOURCE_PATH =
  'android/src/main/java/com/margelo/nitro/camera/hybrids/recording/HybridVideoRecorder.kt';

test('the installed Android recorder shares one executor between all recordings', () => {
  const source = fs.readFileSync(path.join(PACKAGE_DIRECTORY, SOURCE_PATH), 'utf8');
  expect(source.match(/IdentifiableExecutor\(/g)).toHaveLength(1);
  expect(source).toMatch(/companion object \{\s+val executor = IdentifiableExecutor\(/);
});
