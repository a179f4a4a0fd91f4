export { MeterScreen as default } from '@/features/meter/meter-screen';
