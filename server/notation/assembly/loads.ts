export { inferLoadUnit } from '../lines/loads';
