// The app's own table. CommonJS reads JSON alike in every Node 20 and in Jest.
module.exports = require('../../app/rules/crBandRows.json');
