import terms from './terms.json';

export const ABILITIES = Object.keys(terms.abilities);
