import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { AndroidConfig } from 'expo/config-plugins';

const CHECKOUT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
];

interface ReactNativeLinks {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

interface ExpoLinks {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

/** A copy of the app in a temporary directory, so that the checkout gets no native projects. */
export class NativeProject {
  private readonly directory = fs.mkdtempSync(path.join(os.tmpdir(), 'hotalumi-prebuild-'));

  async runPrebuild(): Promise<void> {
    for (const name of PREBUILD_INPUTS) {
      fs.cpSync(path.join(CHECKOUT_DIRECTORY, name), this.resolvePath(name), { recursive: true });
    }
    const modulesDirectory = path.join(CHECKOUT_DIRECTORY, 'node_modules');
    fs.symlinkSync(modulesDirectory, this.resolvePath('node_modules'), 'junction');
    await this.runExpoTool('cli', ['prebuild', '--no-install']);
  }

  removeDirectory(): void {
    fs.rmSync(this.directory, { recursive: true });
  }

  resolvePath(relativePath: string): string {
    return path.join(this.directory, relativePath);
  }

  readText(relativePath: string): string {
    return fs.readFileSync(this.resolvePath(relativePath), 'utf8');
  }

  /** Returns what Gradle or CocoaPods links: package names, and their Android manifests. */
  async resolveLinkedLibraries(platform: 'android' | 'ios') {
    const runAutolinking = async <T>(command: string): Promise<T> =>
      JSON.parse(await this.runExpoTool('autolinking', [command, '--json', '-p', platform]));
    const [{ dependencies }, { modules }] = await Promise.all([
      runAutolinking<ReactNativeLinks>('react-native-config'),
      runAutolinking<ExpoLinks>('resolve'),
    ]);
    const androidProjects = [
      ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
      ...modules.flatMap(({ projects }) => projects ?? []),
    ];

    return {
      packageNames: [
        ...Object.keys(dependencies),
        ...modules.map((expoModule) => expoModule.packageName),
      ],
      manifestPaths: androidProjects
        .flatMap(({ sourceDir }) =>
          ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((fileName) =>
            path.join(sourceDir, 'src/main', fileName),
          ),
        )
        .filter((manifestPath) => fs.existsSync(manifestPath)),
    };
  }

  private async runExpoTool(toolName: string, args: string[]): Promise<string> {
    const toolPath = path.join(CHECKOUT_DIRECTORY, 'node_modules/expo/bin', toolName);
    const { stdout } = await promisify(execFile)(process.execPath, [toolPath, ...args], {
      cwd: this.directory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    return stdout;
  }
}

/** Merges as Gradle does, given `manifestPaths` from the lowest priority to the highest. */
export async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    const elements = [manifest['uses-permission'], manifest['uses-permission-sdk-23']];
    for (const { $: attributes } of elements.flatMap((list) => list ?? [])) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}
