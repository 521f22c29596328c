const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: ['babel-plugin-dynamic-import-node'],
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*/)?(@?react-native|@?expo|@legendapp|lucide|marked|uqr|standard-navigation))',
  ],
});

module.exports = { testTimeout: 60_000, projects: ['ios', 'android'].map(project) };
