export { EditPlaceScreen as default } from '@/features/edits/screens/edit-place-screen';
