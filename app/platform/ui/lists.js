/** A phone's lists fill themselves on a timer. */
export function prepareLists() {}
