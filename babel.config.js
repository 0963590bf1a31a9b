module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no bundler to answer an import().
  env: {test: {plugins: ['dynamic-import-node']}},
};
