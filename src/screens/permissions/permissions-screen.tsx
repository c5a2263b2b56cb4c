import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  hasAllPermissions,
  hasRequiredPermissions,
} from '../../permissions/permissions-controller';
import type { PermissionName } from '../../permissions/types';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { ArrowRight, Film } from '../../ui/icons';
import { Page } from '../../ui/page';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { useApplication, useRecordingsRevision } from '../application-context';
import { PermissionRow } from './permission-row';

const PERMISSION_NAMES: PermissionName[] = [
  'camera',
  'microphone',
  'storage',
  'doNotDisturb',
  'batteryExemption',
  'notifications',
];

export function PermissionsScreen({ onContinue }: { onContinue(): void }): ReactNode {
  const { t } = useTranslation();
  const { permissions, recordings } = useApplication();
  const statuses = useStore(permissions.store);
  const permitted = hasRequiredPermissions(statuses);
  const allGranted = hasAllPermissions(statuses);
  // Footage outlives the app's data, so it must be reachable before Setup is saved.
  useRecordingsRevision();
  const hasFootage = recordings.listDates().length > 0;

  return (
    <Page
      title={t('permissions.title')}
      actions={
        <>
          {permitted && hasFootage && (
            <Button
              icon={Film}
              label={t('recordings.title')}
              onPress={() => router.navigate('/recordings')}
            />
          )}
          <Button
            variant="primary"
            icon={ArrowRight}
            label={t('permissions.continue')}
            disabled={!permitted}
            onPress={onContinue}
          />
        </>
      }
    >
      <Columns
        rightFlex={2.3}
        left={
          <>
            <Text variant="heading">{t('common.appName')}</Text>
            <Text variant="caption" color={colors.textMuted}>
              {t('permissions.introduction')} {t('permissions.privacy')}
            </Text>
            {!permitted && <Banner size="small" tone="neutral" title={t('permissions.required')} />}
            {permitted && !allGranted && (
              <Banner size="small" tone="warning" title={t('permissions.skippable')} />
            )}
            {allGranted && <Banner size="small" tone="success" title={t('permissions.complete')} />}
          </>
        }
        right={
          <View>
            {PERMISSION_NAMES.map((name, index) => (
              <PermissionRow key={name} number={index + 1} name={name} status={statuses[name]} />
            ))}
          </View>
        }
      />
    </Page>
  );
}
