// Never contacted: the tests answer `fetch` themselves.
process.env.EXPO_PUBLIC_SERVER_URL = 'http://caesura.test';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: preset.displayName,
    roots: ['<rootDir>/src'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', '(.pnpm|@shopify/flash-list|'),
    ),
  };
}

// The limit bounds a hang. A first run compiles all of React Native within one test.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
