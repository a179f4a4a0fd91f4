export { ComparisonReportScreen as default } from '@/features/compare/comparison-report-screen';
