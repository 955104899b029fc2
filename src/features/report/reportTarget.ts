import type { Schemas } from '@shared/api/types';

export type ReportTarget =
  | { type: 'message'; message: Schemas['Message'] }
  | { type: 'user'; user: Schemas['User'] }
  | { type: 'server'; server: Schemas['Server'] };

export function getTargetId(target: ReportTarget): string {
  switch (target.type) {
    case 'message':
      return target.message.id;
    case 'user':
      return target.user.id;
    case 'server':
      return target.server.id;
  }
}

/** Returns the reported user or the author of the reported message. */
export function getTargetUser(target: ReportTarget): Schemas['User'] | undefined {
  switch (target.type) {
    case 'message':
      return target.message.author;
    case 'user':
      return target.user;
    case 'server':
      return undefined;
  }
}
