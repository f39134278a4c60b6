module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: ['./tests/phone/support/importAsRequire.cjs'] } },
};
