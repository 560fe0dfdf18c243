export const hapticTick = () => {};
