import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ElectionInfo, StreamProfile } from '../../setup/types';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { Film, Radio, SlidersHorizontal, Video } from '../../ui/icons';
import { Page } from '../../ui/page';
import { spacing } from '../../ui/theme';
import { runWithErrorToast } from '../../ui/toast';
import { WrappingRow } from '../../ui/wrapping-row';
import { useApplication, useSessionStatus } from '../application-context';
import { BoothHeading } from '../booth-heading';
import { LastSession } from './last-session';
import { ProfileSummary } from './profile-summary';

interface HomeScreenProps {
  profile: StreamProfile;
  election: ElectionInfo;
}

export function HomeScreen({ profile, election }: HomeScreenProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useApplication();
  const recovery = useSessionStatus((status) => status.recovery);

  function resumeBroadcast(): void {
    void runWithErrorToast(t('preflight.startFailed'), () => session.startSession());
  }

  return (
    <Page title={t('common.appName')}>
      {recovery && (
        <Banner
          tone="warning"
          title={t('home.recovery', { count: recovery.fragmentCount })}
          actions={<Button icon={Radio} label={t('home.resume')} onPress={resumeBroadcast} />}
        />
      )}
      <Columns
        left={
          <>
            <BoothHeading election={election} />
            <ProfileSummary profile={profile} />
          </>
        }
        right={
          <>
            <View style={styles.buttons}>
              <Button
                variant={recovery ? 'secondary' : 'primary'}
                icon={Video}
                label={t('preflight.title')}
                onPress={() => router.navigate('/preflight')}
              />
              <WrappingRow minItemWidth={136}>
                <Button
                  icon={SlidersHorizontal}
                  label={t('setup.title')}
                  onPress={() => router.navigate('/setup')}
                />
                <Button
                  icon={Film}
                  label={t('recordings.title')}
                  onPress={() => router.navigate('/recordings')}
                />
              </WrappingRow>
            </View>
            <LastSession />
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, paddingTop: spacing.xs },
});
