export { RootNavigator as default } from '@/features/shell/root-navigator';
