export { DirectionsScreen as default } from '@/features/directions/screens/directions-screen';
