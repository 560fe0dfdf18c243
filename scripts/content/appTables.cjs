// The app's own tables. CommonJS reads JSON alike in every Node 20 and in Jest.
module.exports = {
  crBands: require('../../app/rules/boss/crBandRows.json'),
  terms: require('../../app/rules/terms.json'),
};
