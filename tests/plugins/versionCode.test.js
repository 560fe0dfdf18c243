import versionCode from '../../plugins/versionCode';

test('a later version has a higher code, above the 1 that the first release had', () => {
  const versions = ['1.0.0', '1.0.1', '1.0.999', '1.1.0', '1.10.0', '2.0.0', '999.999.999'];
  expect(versions.map(versionCode)).toEqual([1e6, 1000001, 1000999, 1001000, 1010000, 2e6, 999999999]);
});

test.each(['1.0', '1.0.1000', '1.1.0-beta.1'])('%s, which has no code of its own, is refused', (version) => {
  expect(() => versionCode(version)).toThrow('three numbers below 1000');
});
