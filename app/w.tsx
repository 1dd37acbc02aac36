export { SharedLinkScreen as default } from '@/components/sharing/shared-link-screen';
