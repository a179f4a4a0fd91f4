export { EventsScreen as default } from '@/features/detail/events-screen';
