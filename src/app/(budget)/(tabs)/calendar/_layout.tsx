export { TabStack as default } from '../../../../ui/tab-stack';

export const unstable_settings = { anchor: 'index' };
