import type { Translator } from '../../../foundation/i18n/translator';

interface NameParameters {
  name: string;
}

export const DASHBOARD_TITLES = {
  addDashboardCard: (t, { name }: NameParameters) => t('Added {{name}} to Reports', { name }),
  addDefaultDashboardCards: (t) => t('Added the default cards to Reports'),
  editDashboardCard: (t, { name }: NameParameters) => t('Edited {{name}} in Reports', { name }),
  removeDashboardCard: (t, { name }: NameParameters) => t('Removed {{name}} from Reports', { name }),
  moveDashboardCard: (t, { name }: NameParameters) => t('Moved {{name}} in Reports', { name }),
  deleteCustomReport: (t, { name }: NameParameters) => t('Deleted report {{name}}', { name }),
  addDashboardPage: (t, { name }: NameParameters) => t('Added page {{name}}', { name }),
  renameDashboardPage: (t, { name }: NameParameters) => t('Renamed a page to {{name}}', { name }),
  deleteDashboardPage: (t, { name }: NameParameters) => t('Deleted page {{name}}', { name }),
  moveDashboardPage: (t, { name }: NameParameters) => t('Moved page {{name}}', { name }),
} satisfies Record<string, (t: Translator, parameters: never) => string>;
