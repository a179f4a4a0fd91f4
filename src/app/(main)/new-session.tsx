export { NewSessionScreen as default } from '@/features/setup/new-session-screen';
