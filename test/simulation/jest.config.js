const appConfig = require('../../jest.config');

module.exports = {
  ...appConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/simulation/*.test.js'],
  // Includes compiling the server.
  testTimeout: 600_000,
};
