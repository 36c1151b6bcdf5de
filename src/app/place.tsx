export { DetailsScreen as default } from '@/features/place/screens/details-screen';
