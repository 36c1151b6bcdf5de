export { FilterScreen as default } from '@/features/filter/screens/filter-screen';
