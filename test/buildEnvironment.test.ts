import { readBuildEnvironment } from '../plugins/buildEnvironment';

const VALUES = {
  EXPO_PUBLIC_API_URL: 'https://127.0.0.1',
  APPLE_TEAM_ID: 'AB12CD34EF',
  GOOGLE_MAPS_API_KEY: 'key',
};

test('a development build requires no variable', () => {
  expect(readBuildEnvironment({ NODE_ENV: 'development' })).toEqual({});
});

test('a production build reads the three variables', () => {
  expect(readBuildEnvironment({ NODE_ENV: 'production', ...VALUES })).toEqual(VALUES);
});

test.each(Object.keys(VALUES))('a production build fails without %s', (name) => {
  expect(() => readBuildEnvironment({ NODE_ENV: 'production', ...VALUES, [name]: '' })).toThrow(
    `${name} is not set`,
  );
});

test('a production build rejects a cleartext API URL', () => {
  const environment = { NODE_ENV: 'production', ...VALUES, EXPO_PUBLIC_API_URL: 'http://127.0.0.1' };
  expect(() => readBuildEnvironment(environment)).toThrow('must be an https:// URL');
});
