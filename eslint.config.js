const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'android/', 'ios/', '**/expo-env.d.ts', 'test-results/'] },
  expoConfig,
  prettierConfig,
]);
