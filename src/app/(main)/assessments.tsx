export { AssessmentListScreen as default } from '@/features/assessment/assessment-list-screen';
