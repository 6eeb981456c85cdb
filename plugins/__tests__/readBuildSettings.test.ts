import { readBuildSettings } from '../readBuildSettings';

describe.each(['preview', 'production'])('a %s build', (buildProfile) => {
  it.each([undefined, '', 'http://api.example.com'])('rejects API_URL %j', (apiUrl) => {
    const environment = { BUILD_PROFILE: buildProfile, API_URL: apiUrl };

    expect(() => readBuildSettings(environment)).toThrow('API_URL must be an https:// URL');
  });

  it('accepts an HTTPS address and drops its trailing slash', () => {
    const environment = { BUILD_PROFILE: buildProfile, API_URL: 'https://api.example.com/' };

    expect(readBuildSettings(environment).apiUrl).toBe('https://api.example.com');
  });
});

it('treats empty variables as unset', () => {
  const environment = { BUILD_PROFILE: '', API_URL: '', BUGSNAG_API_KEY: '', HUB_SERVICE_UUID: '' };

  expect(readBuildSettings(environment)).toEqual(readBuildSettings({}));
});

it.each([
  [{ API_URL: 'api.example.com' }, 'apiUrl'],
  [{ API_URL: 'https://example.com/api' }, 'apiUrl'],
  [{ BUGSNAG_API_KEY: 'your-key' }, 'bugsnagApiKey'],
  [{ HUB_SERVICE_UUID: 'ffe0' }, 'serviceUuid'],
  [{ HUB_PAIRING_CHARACTERISTIC_UUID: 'ffe1' }, 'pairingCharacteristicUuid'],
  [{ HUB_FRAMES_CHARACTERISTIC_UUID: 'ffe2' }, 'framesCharacteristicUuid'],
])('rejects %j and names the setting', (environment, settingName) => {
  expect(() => readBuildSettings(environment)).toThrow(settingName);
});
