/** The `screenLayout` of the tabs. A phone needs none, as it detaches the tabs that are not showing. */
export const tabLayout = undefined;
