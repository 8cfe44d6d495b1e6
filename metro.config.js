const { getDefaultConfig } = require('expo/metro-config');

// Both settings reduce the bytecode. See "Bytecode budget" in docs/releasing.md.
const config = getDefaultConfig(__dirname);

// Without `module`, @hookform/resolvers/zod resolves to its CommonJS build, which bundles a second
// copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

// Babel's CommonJS transform, React Native's default, emits fewer functions per module than Expo's.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
