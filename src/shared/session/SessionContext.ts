import { createRequiredContext } from '@shared/utils/createRequiredContext';
import type { Session } from './Session';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
