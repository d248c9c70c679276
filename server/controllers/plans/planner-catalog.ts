import { ingredients } from '@sparegryde/catalog/ingredients';
import { recipes } from '@sparegryde/catalog/recipes';
import { createPlannerCatalog } from '@sparegryde/domain/planner/planner-catalog';
import once from 'lodash/once.js';

/** Built on first use, so that functions that never plan do not pay for it at start-up. */
export const getPlannerCatalog = once(() => createPlannerCatalog(recipes, ingredients));
