function isDependency(filename = '') {
  return filename.includes('node_modules');
}

// nativewind's JSX runtime drops a Pressable's style callback, so dependencies keep React's own.
module.exports = {
  overrides: [
    { include: isDependency, presets: ['babel-preset-expo'] },
    { exclude: isDependency, presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }]] },
  ],
};
