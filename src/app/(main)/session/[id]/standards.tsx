export { AllStandardsScreen as default } from '@/features/compare/all-standards-screen';
