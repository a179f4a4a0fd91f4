export { EditScreen as default } from '@/features/detail/edit-screen';
