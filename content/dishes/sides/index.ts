import { DAIRY_AND_GRAIN_SIDES } from './dairy-and-grain';
import { FRUIT_SIDES } from './fruit';
import { SAVORY_SIDES } from './savory';

export const SIDES = { ...DAIRY_AND_GRAIN_SIDES, ...FRUIT_SIDES, ...SAVORY_SIDES };
