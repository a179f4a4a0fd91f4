export { AssessmentProtectorScreen as default } from '@/features/protector/assessment-protector-screen';
