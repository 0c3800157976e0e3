import { delay } from 'es-toolkit/promise';
import pLimit from 'p-limit';

import type { AppPlatform } from '../../src/ports/platform';
import type { FakePlatform } from '../fakePlatform';

type Method = (...args: unknown[]) => unknown;

function interceptMethods<T extends object>(
  port: T,
  methodNames: (keyof T)[],
  intercept: (invoke: () => unknown, args: unknown[], methodName: keyof T) => unknown,
): T {
  return new Proxy(port, {
    get(target, property) {
      const methodName = property as keyof T;
      const method = (target[methodName] as Method).bind(target);
      if (!methodNames.includes(methodName)) return method;
      return (...args: unknown[]) => intercept(() => method(...args), args, methodName);
    },
  });
}

/**
 * One app process on the fake ports. It can be killed before or after any storage operation;
 * from then on its calls have no effect and never settle.
 */
export class SimulatedProcess {
  readonly platform: AppPlatform;
  isKilled = false;
  awaitsUntilKill = Infinity;
  storeLatencyMs = 0;
  private readonly runExclusive = pLimit(1);

  constructor(
    readonly fakes: FakePlatform,
    listener?: { onWriteRequested(entries: [string, string][]): void; onKilled(): void },
  ) {
    const checkKillPoint = async () => {
      if (!this.isKilled && this.awaitsUntilKill-- <= 0) {
        this.isKilled = true;
        listener?.onKilled();
      }
      if (this.isKilled) await new Promise(() => {});
    };
    const runKillable = async (invoke: () => unknown) => {
      await checkKillPoint();
      return Promise.resolve(this.isKilled || invoke()).finally(checkKillPoint);
    };

    this.platform = {
      ...fakes,
      sessionLock: interceptMethods(fakes.sessionLock, ['tryAcquire'], runKillable),
      clipStorage: interceptMethods(fakes.clipStorage, ['probeClip', 'deleteClip'], runKillable),
      keyValueStore: interceptMethods(
        fakes.keyValueStore,
        ['listKeys', 'getMany', 'setMany', 'removeMany'],
        (invoke, [entries], methodName) => {
          if (methodName === 'setMany') listener?.onWriteRequested(entries as [string, string][]);
          return this.runExclusive(async () => {
            if (this.storeLatencyMs) await delay(this.storeLatencyMs);
            return runKillable(invoke);
          });
        },
      ),
      clipRecorder: {
        getFileExtension: () => fakes.clipRecorder.getFileExtension(),
        start: (filePath) => {
          if (this.isKilled) throw new Error(`start("${filePath}") was called after the kill.`);
          const { started, finished, stop } = fakes.clipRecorder.start(filePath);
          return {
            started: started.finally(checkKillPoint),
            finished: finished.finally(checkKillPoint),
            stop: () => this.isKilled || stop(),
          };
        },
      },
    };
  }
}
