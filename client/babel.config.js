module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro understands import(); Jest does not.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
