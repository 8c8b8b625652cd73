const { expo } = require('../app/app.json');

module.exports = { ...expo, web: { output: 'single' } };
