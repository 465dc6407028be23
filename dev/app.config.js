require('tsx/cjs');
const production = require('../app.config.ts').default;

module.exports = (context) => ({
  ...production(context),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
});
