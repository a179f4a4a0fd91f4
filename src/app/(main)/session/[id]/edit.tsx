export { EditSessionScreen as default } from '@/features/setup/edit-session-screen';
