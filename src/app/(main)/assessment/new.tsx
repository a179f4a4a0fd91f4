export { NewAssessmentScreen as default } from '@/features/assessment/new-assessment-screen';
