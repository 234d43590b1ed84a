import type { Translator } from '../foundation/i18n/translator';

export interface NewCategoryGroup {
  name: string;
  categoryNames: string[];
}

export interface StarterGroup {
  name: string;
  categories: { name: string; isSuggested: boolean }[];
}

/** Returns the categories that New Budget offers. Those with `isSuggested` start selected. */
export function listStarterGroups(t: Translator): StarterGroup[] {
  return [
    createGroup(t('Everyday'), {
      suggestedNames: [t('Groceries'), t('Dining Out'), t('Transportation'), t('Household')],
      otherNames: [t('Children'), t('Pets')],
    }),
    createGroup(t('Bills'), {
      suggestedNames: [t('Rent or Mortgage'), t('Utilities'), t('Phone & Internet'), t('Insurance')],
      otherNames: [t('Subscriptions'), t('Debt Payments')],
    }),
    createGroup(t('Lifestyle'), {
      suggestedNames: [t('Health'), t('Clothing'), t('Entertainment')],
      otherNames: [t('Gifts'), t('Education')],
    }),
    createGroup(t('Savings Goals'), {
      suggestedNames: [t('Emergency Fund')],
      otherNames: [t('Vacation'), t('Retirement')],
    }),
  ];
}

function createGroup(
  groupName: string,
  { suggestedNames, otherNames }: { suggestedNames: string[]; otherNames: string[] },
): StarterGroup {
  return {
    name: groupName,
    categories: [...suggestedNames, ...otherNames].map((name) => ({
      name,
      isSuggested: suggestedNames.includes(name),
    })),
  };
}
