const { version } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // With the runtime's version, Babel imports its helpers instead of copying
    // them into every module.
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
  ],
};
