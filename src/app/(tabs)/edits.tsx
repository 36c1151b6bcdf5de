export { MyEditsScreen as default } from '@/features/edits/screens/my-edits-screen';
