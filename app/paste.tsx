export { PasteScreen as default } from '@/components/reading/paste-screen';
