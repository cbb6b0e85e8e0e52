import './doubles/install';
import {keyValueStore} from '../../src/native/keyValueStore';
import {PLATFORMS, setPlatform} from './doubles/platform';

describe.each(PLATFORMS)('on %s', platform => {
  setPlatform(platform);

  test('returns null for a missing key', async () => {
    expect(await keyValueStore.getItem('settings')).toBeNull();
  });

  test('returns the stored value', async () => {
    await keyValueStore.setItem('settings', '{"fontSize":24}');

    expect(await keyValueStore.getItem('settings')).toBe('{"fontSize":24}');
  });
});
