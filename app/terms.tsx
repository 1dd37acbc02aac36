import { LegalScreen } from '@/components/legal/legal-screen';

export default function TermsRoute() {
  return <LegalScreen page="terms" />;
}
