export { ScanScreen as default } from '@/components/reading/scan-screen';
