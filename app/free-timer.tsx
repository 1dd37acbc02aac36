export { FreeTimerScreen as default } from '@/components/session/free-timer-screen';
