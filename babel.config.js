const path = require('node:path');

// Compiled components are larger, and no settings screen re-renders often enough to benefit.
const UNCOMPILED_DIRECTORIES = ['node_modules', path.join('components', 'settings')];

function isCompiledSource(fileName) {
  return !UNCOMPILED_DIRECTORIES.some((directory) => fileName.includes(directory));
}

// The React Compiler is enabled here because `experiments.reactCompiler` in app.config.ts would
// override `experimentalImportSupport: false` in metro.config.js.
module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('test')
    ? []
    : [[require.resolve('babel-plugin-react-compiler'), { sources: isCompiledSource }]],
});
