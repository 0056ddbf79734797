import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export default function RedirectToHome(): ReactElement {
  return <Redirect href="/" />;
}
