export { EveryStandardScreen as default } from '@/features/compare/every-standard-screen';
