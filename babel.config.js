module.exports = {
  presets: [
    [
      'babel-preset-expo',
      // Outlining moves a callback out of its worklet, where the UI thread cannot call it.
      { 'react-compiler': { environment: { enableFunctionOutlining: false } } },
    ],
  ],
};
