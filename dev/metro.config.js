const { createMetroConfig } = require('../scripts/createMetroConfig');

module.exports = createMetroConfig(__dirname, 'dev/samples/generateSamples.ts');
