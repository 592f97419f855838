module.exports = {
  presets: ['babel-preset-expo'],
  // Unless Unistyles processes the app's source, its styles vanish without an error.
  plugins: [['react-native-unistyles/plugin', { root: '../src' }]],
};
