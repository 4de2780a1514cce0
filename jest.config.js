const PLATFORMS = ['ios', 'android'];

module.exports = {
  // The first render of a test file transforms and loads the screens.
  testTimeout: 120_000,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  })),
};
