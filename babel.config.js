// For Jest. Metro applies the same preset by default. It is a dependency of `expo`.
module.exports = {
  presets: [require.resolve('babel-preset-expo', { paths: [require.resolve('expo')] })],
};
