export { AssessmentReportScreen as default } from '@/features/assessment/assessment-report-screen';
