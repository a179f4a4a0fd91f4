export { MainNavigator as default } from '@/features/shell/main-navigator';

// A screen opened by a link has the tabs beneath it to go back to.
export const unstable_settings = { anchor: '(tabs)' };
