export { MissingRecordScreen as default } from '@/components/ui/missing-record-screen';
