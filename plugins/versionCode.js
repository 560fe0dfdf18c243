/** The number by which a phone or a store orders builds: 1.2.3 is 1002003. Android's limit is 2,100,000,000. */
module.exports = function versionCode(version) {
  if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(version)) {
    throw new Error(
      `The version in package.json must be three numbers below 1000, such as 1.2.3, not ${version}.`,
    );
  }
  return version.split('.').reduce((code, part) => code * 1000 + Number(part), 0);
};
