// Runs the app's ES modules in plain Node, with no other change to the code.
module.exports = {
  configFile: false,
  babelrc: false,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};
