export { BackupScreen as default } from '@/features/storage/backup-screen';
