export { BuildScreen as default } from '@/components/reading/build-screen';
