/** A phone runs one copy of the app, and can open its database again without restarting. */
export const isOpenElsewhere = () => false;

export const relaunch = (launch) => launch();
