import type { ReactElement } from 'react';
import { RegisterScreen } from '../../../../features/register/register-screen';

export default function AllAccountsRoute(): ReactElement {
  return <RegisterScreen accountId={null} />;
}
