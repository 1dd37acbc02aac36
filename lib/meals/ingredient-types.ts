import type { USDA_NUTRIENTS } from '@/content/ingredients/usda-nutrients';
import type { LocalizedText } from '@/lib/text/language';

export type HouseholdUnit = 'piece' | 'cup' | 'tablespoon' | 'teaspoon' | 'slice' | 'can';

export type Ingredient = {
  ndbNumber: keyof typeof USDA_NUTRIENTS;
  name: LocalizedText;
  /** Defined when the unit is `piece`. */
  pluralName?: LocalizedText;
  measure: {
    unit: HouseholdUnit;
    /** The weight of one unit. */
    grams: number;
    /** The smallest change that a person can serve. */
    stepGrams: number;
    /** The condition in which the ingredient is weighed. Undefined for a product that is weighed as sold. */
    state?: 'raw' | 'cooked' | 'dry' | 'drained' | 'peeled';
  };
};
