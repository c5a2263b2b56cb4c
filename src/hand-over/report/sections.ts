import { formatISO } from 'date-fns/formatISO';
import type { TFunction } from 'i18next';

import type { DeviceInfo } from '../../../modules/webcast';
import { formatByteSize } from '../../i18n/format';
import { isInManifest } from '../files/file-status';
import { formatFingerprint } from '../files/fingerprint';
import type { Inventory } from '../files/inventory';
import { formatDateAndTime, formatEarlierVersion } from '../labels';
import type { BoothDay } from '../timeline/types';
import type { HandOver } from '../types';
import { type Html, html } from './html';

export interface ReportData {
  day: BoothDay;
  deviceInfo: DeviceInfo;
  inventory: Inventory;
  handOver: HandOver;
  earlierVersions: HandOver[];
}

export function renderFingerprint(t: TFunction, { handOver, earlierVersions }: ReportData): Html {
  const { fingerprint, faultyFileCount: count } = handOver;
  return html`<div class="fingerprint">
      <small>${t('handOver.fingerprintHint')}</small>
      <code id="fingerprint">${formatFingerprint(fingerprint)}</code>
    </div>
    ${earlierVersions.map((earlier) => html`<p>${formatEarlierVersion(t, earlier)}</p>`)}
    ${count > 0 && html`<p><b>${t('handOver.faultyFiles', { count })}</b> ${t('handOver.faultyFilesHint')}</p>`}`;
}

export function renderBoothDetails(t: TFunction, { day, inventory }: ReportData): Html {
  const { state, district, acNumber, psNumber, psSuffix } = day.election;
  const files = inventory.files.filter((file) => isInManifest(file.status));
  const sizeBytes = files.reduce((total, file) => total + file.sizeBytes, 0);
  const fileCount = t('recordings.fragmentCount', { count: files.length });
  return renderDetails([
    [t('setup.state'), state],
    [t('setup.district'), district],
    [t('setup.acNumber'), acNumber],
    [t('setup.psNumber'), psNumber + psSuffix],
    [t('handOver.report.started'), formatDateAndTime(t, day.start.wallTimeMs)],
    [t('handOver.report.ended'), formatDateAndTime(t, day.end.wallTimeMs)],
    [t('handOver.report.footage'), `${fileCount}, ${formatByteSize(t, sizeBytes)}`],
  ]);
}

export function renderDeviceDetails(t: TFunction, { day, deviceInfo, handOver }: ReportData): Html {
  return renderDetails([
    [t('handOver.report.model'), `${deviceInfo.manufacturer} ${deviceInfo.model}`],
    [t('handOver.report.deviceId'), deviceInfo.deviceId],
    [t('handOver.report.osVersion'), deviceInfo.osVersion],
    [t('handOver.report.app'), `${t('common.appName')} ${deviceInfo.appVersion}`],
    [t('handOver.report.timeZone'), formatTimeZone(day.start.wallTimeMs)],
    [t('handOver.report.preparedAt'), formatDateAndTime(t, handOver.preparedAt)],
    // Android does not let an app read these, so the field is filled in by hand.
    [t('handOver.report.serialNumber'), ''],
  ]);
}

export function renderSignatureFields(t: TFunction, heading: string): Html {
  const labels = t('handOver.report.signatureFields', { returnObjects: true });
  return html`<div><b>${heading}</b>${labels.map((label) => html`<p>${label}</p>`)}</div>`;
}

function renderDetails(details: [label: string, value: string][]): Html {
  const rows = details.map(
    ([label, value]) =>
      html`<dt>${label}</dt>
        <dd><bdi>${value}</bdi></dd>`,
  );
  return html`<dl>${rows}</dl>`;
}

function formatTimeZone(wallTimeMs: number): string {
  const utcOffset = formatISO(wallTimeMs, { representation: 'time' }).slice('HH:mm:ss'.length);
  return utcOffset === 'Z' ? 'UTC' : `UTC${utcOffset}`;
}
