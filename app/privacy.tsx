import { LegalScreen } from '@/components/legal/legal-screen';

export default function PrivacyRoute() {
  return <LegalScreen page="privacy" />;
}
