import boss from './boss.mjs';
import combat from './combat.mjs';
import dungeon from './dungeon.mjs';
import tavern from './tavern.mjs';
import travel from './travel.mjs';
import village from './village.mjs';

export default [boss, dungeon, tavern, travel, village, combat];
