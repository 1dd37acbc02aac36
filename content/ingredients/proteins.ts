import type { Ingredient } from '@/lib/meals/ingredient-types';

export const PROTEIN_INGREDIENTS = {
  egg: {
    ndbNumber: '01123',
    name: { es: 'huevo', en: 'egg' },
    pluralName: { es: 'huevos', en: 'eggs' },
    measure: { unit: 'piece', grams: 50, stepGrams: 50, state: 'raw' },
  },
  boiledEgg: {
    ndbNumber: '01129',
    name: { es: 'huevo duro', en: 'hard-boiled egg' },
    pluralName: { es: 'huevos duros', en: 'hard-boiled eggs' },
    measure: { unit: 'piece', grams: 50, stepGrams: 50, state: 'cooked' },
  },
  eggWhite: {
    ndbNumber: '01124',
    name: { es: 'clara', en: 'egg white' },
    pluralName: { es: 'claras', en: 'egg whites' },
    measure: { unit: 'piece', grams: 33, stepGrams: 33, state: 'raw' },
  },
  chickenBreast: {
    ndbNumber: '05064',
    name: { es: 'filete de pechuga', en: 'chicken cutlet' },
    pluralName: { es: 'filetes de pechuga', en: 'chicken cutlets' },
    measure: { unit: 'piece', grams: 100, stepGrams: 50, state: 'cooked' },
  },
  shreddedChicken: {
    ndbNumber: '05065',
    name: { es: 'pollo deshebrado', en: 'shredded chicken' },
    measure: { unit: 'cup', grams: 140, stepGrams: 35, state: 'cooked' },
  },
  chickenThigh: {
    ndbNumber: '05083',
    name: { es: 'muslo de pollo sin piel ni hueso', en: 'boneless skinless chicken thigh' },
    pluralName: { es: 'muslos de pollo sin piel ni hueso', en: 'boneless skinless chicken thighs' },
    measure: { unit: 'piece', grams: 70, stepGrams: 70, state: 'cooked' },
  },
  beefSteak: {
    ndbNumber: '13156',
    name: { es: 'bistec de res', en: 'thin beef steak' },
    pluralName: { es: 'bisteces de res', en: 'thin beef steaks' },
    measure: { unit: 'piece', grams: 80, stepGrams: 40, state: 'cooked' },
  },
  grilledFlank: {
    ndbNumber: '13070',
    name: { es: 'falda de res en tiras', en: 'sliced flank steak' },
    measure: { unit: 'cup', grams: 140, stepGrams: 35, state: 'cooked' },
  },
  shreddedBeef: {
    ndbNumber: '13069',
    name: { es: 'res deshebrada', en: 'shredded beef' },
    measure: { unit: 'cup', grams: 140, stepGrams: 35, state: 'cooked' },
  },
  beefShank: {
    ndbNumber: '13228',
    name: { es: 'chambarete en trozos', en: 'diced beef shank' },
    measure: { unit: 'cup', grams: 140, stepGrams: 35, state: 'cooked' },
  },
  groundBeef: {
    ndbNumber: '13047',
    name: { es: 'carne molida de res', en: 'ground beef' },
    measure: { unit: 'cup', grams: 200, stepGrams: 50, state: 'raw' },
  },
  porkLoin: {
    ndbNumber: '10027',
    name: { es: 'lomo de cerdo en trozos', en: 'diced pork loin' },
    measure: { unit: 'cup', grams: 140, stepGrams: 35, state: 'cooked' },
  },
  porkLeg: {
    ndbNumber: '10011',
    name: { es: 'pierna de cerdo deshebrada', en: 'pulled pork leg' },
    measure: { unit: 'cup', grams: 140, stepGrams: 35, state: 'cooked' },
  },
  turkeyHam: {
    ndbNumber: '05600',
    name: { es: 'jamón de pavo', en: 'turkey ham' },
    measure: { unit: 'slice', grams: 20, stepGrams: 20 },
  },
  tuna: {
    ndbNumber: '15121',
    name: { es: 'atún en agua', en: 'tuna in water' },
    measure: { unit: 'can', grams: 100, stepGrams: 50, state: 'drained' },
  },
  tilapia: {
    ndbNumber: '15262',
    name: { es: 'filete de tilapia', en: 'tilapia fillet' },
    pluralName: { es: 'filetes de tilapia', en: 'tilapia fillets' },
    measure: { unit: 'piece', grams: 90, stepGrams: 45, state: 'cooked' },
  },
  snapper: {
    ndbNumber: '15102',
    name: { es: 'filete de huachinango', en: 'snapper fillet' },
    pluralName: { es: 'filetes de huachinango', en: 'snapper fillets' },
    measure: { unit: 'piece', grams: 100, stepGrams: 50, state: 'cooked' },
  },
  shrimp: {
    ndbNumber: '15151',
    name: { es: 'camarón pelado', en: 'peeled shrimp' },
    pluralName: { es: 'camarones pelados', en: 'peeled shrimp' },
    measure: { unit: 'piece', grams: 10, stepGrams: 20, state: 'cooked' },
  },
  quesoFresco: {
    ndbNumber: '01228',
    name: { es: 'queso fresco', en: 'queso fresco' },
    measure: { unit: 'tablespoon', grams: 8, stepGrams: 8 },
  },
  panela: {
    ndbNumber: '01228',
    name: { es: 'queso panela', en: 'panela cheese' },
    measure: { unit: 'slice', grams: 30, stepGrams: 15 },
  },
  oaxacaCheese: {
    ndbNumber: '01026',
    name: { es: 'queso Oaxaca deshebrado', en: 'shredded Oaxaca cheese' },
    measure: { unit: 'cup', grams: 100, stepGrams: 25 },
  },
  requeson: {
    ndbNumber: '01037',
    name: { es: 'requesón', en: 'requesón cheese' },
    measure: { unit: 'tablespoon', grams: 15, stepGrams: 30 },
  },
  cottageCheese: {
    ndbNumber: '01012',
    name: { es: 'queso cottage', en: 'cottage cheese' },
    measure: { unit: 'cup', grams: 220, stepGrams: 55 },
  },
  milk: {
    ndbNumber: '01085',
    name: { es: 'leche descremada', en: 'skim milk' },
    measure: { unit: 'cup', grams: 240, stepGrams: 120 },
  },
  yogurt: {
    ndbNumber: '01117',
    name: { es: 'yogur natural bajo en grasa', en: 'plain low-fat yogurt' },
    measure: { unit: 'cup', grams: 240, stepGrams: 60 },
  },
  cream: {
    ndbNumber: '01056',
    name: { es: 'crema', en: 'sour cream' },
    measure: { unit: 'tablespoon', grams: 15, stepGrams: 15 },
  },
} satisfies Record<string, Ingredient>;
