export { TaskScreen as default } from '@/features/assessment/task-screen';
