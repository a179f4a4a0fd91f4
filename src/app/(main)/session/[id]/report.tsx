export { SessionReportScreen as default } from '@/features/report/session-report-screen';
