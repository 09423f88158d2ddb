const { createTransformer } = require('babel-jest');

// The layers below React need only their imports rewritten, which keeps their suites fast.
module.exports = createTransformer({
  babelrc: false,
  configFile: false,
  plugins: ['@babel/plugin-transform-export-namespace-from', '@babel/plugin-transform-modules-commonjs'],
});
