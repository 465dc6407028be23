require('tsx/cjs');
const production = require('../app.config.ts').default;

module.exports = { ...production, platforms: ['ios', 'android', 'web'], web: { output: 'single' } };
