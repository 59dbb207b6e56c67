import type { ReactNode } from 'react';
import {
  PERMISSION_NAMES,
  type PermissionStatus,
} from '../../../src/services/permissions';
import { FakePermissions } from '../../fakes/systemFakes';
import type { PreviewPhone } from '../createPreviewPhone';
import { Checkbox, Select } from './fields';

export const INITIAL_DEVICE_SETTINGS = {
  isAirplaneMode: false,
  isWifi: true,
  isSignalWeak: false,
  isCallActive: false,
  hasHeadphones: true,
  permissions: new FakePermissions().statuses,
};
type DeviceSettings = typeof INITIAL_DEVICE_SETTINGS;

const SWITCH_LABELS = [
  ['isAirplaneMode', 'Airplane mode'],
  ['isWifi', 'Wi-Fi'],
  ['isSignalWeak', 'Weak GPS signal'],
  ['isCallActive', 'Phone call'],
  ['hasHeadphones', 'Headphones'],
] as const;
const PERMISSION_STATUSES: PermissionStatus[] = [
  'granted',
  'requestable',
  'blocked',
  'approximate',
];

export function applyDeviceSettings(
  { device, walker }: PreviewPhone,
  settings: DeviceSettings,
): void {
  const { isAirplaneMode, isWifi, isCallActive, hasHeadphones } = settings;
  walker.accuracyM = settings.isSignalWeak ? 200 : 5;
  device.audioSession.state = { isCallActive, hasHeadphones };
  device.permissions.statuses = settings.permissions;
  device.connectivity.setState({
    isOnline: !isAirplaneMode,
    isWifi: isWifi && !isAirplaneMode,
  });
  // On a phone, the user would now return from the system settings.
  device.appLifecycle.setForeground(true);
}

interface DeviceSectionProps {
  settings: DeviceSettings;
  onChange(settings: DeviceSettings): void;
}

export function DeviceSection({
  settings,
  onChange,
}: DeviceSectionProps): ReactNode {
  return (
    <>
      <section>
        <h2>Phone</h2>
        {SWITCH_LABELS.map(([key, label]) => (
          <Checkbox
            key={key}
            label={label}
            isChecked={settings[key]}
            onChange={(isChecked) =>
              onChange({ ...settings, [key]: isChecked })
            }
          />
        ))}
      </section>
      <section>
        <h2>Permissions</h2>
        {PERMISSION_NAMES.map((name) => (
          <Select
            key={name}
            label={name}
            options={PERMISSION_STATUSES}
            value={settings.permissions[name]}
            onChange={(status) =>
              onChange({
                ...settings,
                permissions: { ...settings.permissions, [name]: status },
              })
            }
          />
        ))}
      </section>
    </>
  );
}
