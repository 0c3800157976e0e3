import { launchApp, readNewestDetail } from '../../../test/appHarness';
import { createFakePlatform } from '../../../test/fakePlatform';
import version1Records from './formatVersion1.json';

// The fixture stands for what users have stored. Never edit it; add one per format version.
it('opens every record of format version 1', async () => {
  const platform = createFakePlatform();
  for (const [key, record] of Object.entries(version1Records)) {
    platform.keyValueStore.values.set(key, JSON.stringify(record));
  }
  const app = await launchApp(platform);

  expect(app.settings.store.getState()).toEqual(version1Records.settings.data);
  expect(await readNewestDetail(app)).toEqual({
    session: version1Records['session/20270105T090030000Z-k3x9q2'].data,
    clips: version1Records['clips/20270105T090030000Z-k3x9q2'].data,
    timeline: [
      { epochMinute: 29_985_660, focusedMs: 28_000, unfocusedMs: 2_000, unmeasurableMs: 0 },
      { epochMinute: 29_985_661, focusedMs: 38_000, unfocusedMs: 0, unmeasurableMs: 12_000 },
    ],
  });
});
