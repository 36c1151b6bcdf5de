export { InsightScreen as default } from '@/features/insight/screens/insight-screen';
