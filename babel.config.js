// For Jest. Metro applies the same preset by default. It is a dependency of `expo`.
const expoPreset = require.resolve('babel-preset-expo', { paths: [require.resolve('expo')] });

module.exports = {
  // The profile of the phone's bundle. The default one compiles to ES5, which is slower.
  presets: [[expoPreset, { unstable_transformProfile: 'hermes-stable' }]],
};
