/** Every size limit, each far above real use. The README lists them. */
export const LIMITS = {
  campaignName: 80,
  noteTitle: 120,
  name: 200,
  line: 2_000,
  text: 200_000,
  condition: 30,
  hitPoints: 9999,
  quantity: 50,
  arrivalRound: 99,
  gold: 999_999_999,
  xp: 99_999_999,
  combatants: 300,
  backupBytes: 100_000_000,
  backupDepth: 64,
  backupValues: 8_000_000,
  backupObjects: 2_500_000,
};
