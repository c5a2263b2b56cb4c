import type { ReactNode } from 'react';

import { WrappingRow } from '../../ui/wrapping-row';
import { FormField } from './form-field';

export function CredentialsFields(): ReactNode {
  return (
    <>
      <WrappingRow minItemWidth={260}>
        <FormField name="serverUrl" nextName="streamKey" inputMode="url" placeholder="rtmp://" />
        <FormField name="streamKey" nextName="username" secret />
      </WrappingRow>
      <WrappingRow minItemWidth={130}>
        <FormField name="username" nextName="password" optional />
        <FormField name="password" optional secret />
      </WrappingRow>
    </>
  );
}
