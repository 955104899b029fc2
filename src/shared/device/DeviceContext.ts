import { createRequiredContext } from '@shared/utils/createRequiredContext';
import type { Device } from './Device';

export const [DeviceContext, useDevice] = createRequiredContext<Device>('DeviceContext');
