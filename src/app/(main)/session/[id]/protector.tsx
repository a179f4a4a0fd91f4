export { SessionProtectorScreen as default } from '@/features/protector/session-protector-screen';
