export { StartScreen as default } from '@/features/map/screens/start-screen';
