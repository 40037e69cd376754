import createConfig from '../../app.config';

function loadConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'http://example.com', 'example.com', 'https://'])(
  'a release build refuses the server address %j',
  (apiUrl) => {
    expect(() => loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'requires an https:// URL in EXPO_PUBLIC_API_URL',
    );
  },
);

test.each([
  ['production', 'https://example.com/api'],
  ['development', 'http://localhost:4300/api'],
])('a %s build passes %s to the app', (mode, apiUrl) => {
  expect(loadConfig({ NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl }).extra).toEqual({ apiUrl });
});

test('omits the Firebase plugins when no Google services file is named', () => {
  const { plugins } = loadConfig({ GOOGLE_SERVICES_JSON: '', GOOGLE_SERVICES_PLIST: '' });
  expect(JSON.stringify(plugins)).not.toContain('firebase');
});

test.each(['GOOGLE_SERVICES_JSON', 'GOOGLE_SERVICES_PLIST'])('%s adds the Firebase plugins', (name) => {
  expect(loadConfig({ [name]: './firebase-file' }).plugins).toContain('@react-native-firebase/crashlytics');
});
