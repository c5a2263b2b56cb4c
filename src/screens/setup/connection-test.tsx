import { type } from 'arktype';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import type { LinkFailure } from '../../../modules/webcast';
import { credentialsSchema } from '../../setup/setup-schema';
import type { CredentialsInput } from '../../setup/types';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { PlugZap } from '../../ui/icons';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { runWithErrorToast } from '../../ui/toast';
import { useApplication } from '../application-context';

interface TestResult {
  credentials: CredentialsInput;
  failure: LinkFailure | null;
}

/** A result is shown only while the form still holds the credentials that were tested. */
export function ConnectionTest(): ReactNode {
  const { t } = useTranslation();
  const { setup } = useApplication();
  const { control, setError } = useFormContext<CredentialsInput>();
  const [serverUrl, streamKey, username, password] = useWatch({
    control,
    name: ['serverUrl', 'streamKey', 'username', 'password'],
  });
  const credentials = { serverUrl, streamKey, username, password };
  const [testing, setTesting] = useState(false);
  const [result, setResult] = useState<TestResult | null>(null);

  async function testConnection(): Promise<void> {
    const validated = credentialsSchema(credentials);
    if (validated instanceof type.errors) {
      validated.issues.forEach(({ path, message }, index) =>
        setError(path[0] as keyof CredentialsInput, { message }, { shouldFocus: index === 0 }),
      );
      return;
    }
    Keyboard.dismiss();
    setResult(null);
    setTesting(true);
    await runWithErrorToast(t('setup.testFailed'), async () =>
      setResult({ credentials, failure: await setup.testConnection(credentials) }),
    );
    setTesting(false);
  }

  return (
    <>
      {/* Above the button, which may be at the bottom edge of the screen when it is pressed. */}
      {result && shallow(result.credentials, credentials) && (
        <ResultBanner failure={result.failure} />
      )}
      <Button
        icon={PlugZap}
        label={t(testing ? 'setup.testing' : 'setup.testConnection')}
        busy={testing}
        onPress={testConnection}
      />
    </>
  );
}

function ResultBanner({ failure }: Pick<TestResult, 'failure'>): ReactNode {
  const { t } = useTranslation();
  if (!failure) {
    return (
      <Banner tone="success" title={t('setup.testPassed')} detail={t('setup.testPassedDetail')} />
    );
  }
  return (
    <>
      <Banner
        tone="danger"
        title={t(`link.${failure.cause}.title`)}
        detail={t(`link.${failure.cause}.advice`)}
      />
      <Text selectable variant="caption" color={colors.textMuted}>
        {t('setup.technicalDetail', { message: failure.message })}
      </Text>
    </>
  );
}
